use std::time::Duration;

use sqlx::PgConnection;

use super::{Job, JobError, ensure_plausible_count};
use crate::db::nav_points::{count_nav_points, replace_nav_points};
use crate::models::{DatasetName, NavPointKind};
use crate::providers::openaip;
use crate::state::AppState;

pub const JOB: Job = Job {
    source: "navpoints",
    datasets: &[DatasetName::Navpoints],
    interval: Duration::from_hours(12),
    depends_on: &[],
    is_enabled: |_| true,
    run: |state, connection| Box::pin(refresh_nav_points(state, connection)),
};

async fn refresh_nav_points(
    state: &AppState,
    connection: &mut PgConnection,
) -> Result<(), JobError> {
    let (client, base_url) = (&state.provider_client, &state.config.openaip_base_url);
    let vfr_points = openaip::fetch_vfr_points(client, base_url).await?;
    let navaids = openaip::fetch_navaids(client, base_url).await?;

    let stored_count = count_nav_points(&mut *connection, NavPointKind::Vfr).await?;
    ensure_plausible_count("VFR points", vfr_points.len(), stored_count)?;
    let stored_count = count_nav_points(&mut *connection, NavPointKind::Navaid).await?;
    ensure_plausible_count("navaids", navaids.len(), stored_count)?;
    Ok(replace_nav_points(connection, &[vfr_points, navaids].concat()).await?)
}
