//! GAMET area forecasts from IMGW.

use std::time::Duration;

use chrono::Utc;
use sqlx::PgConnection;

use super::{Job, JobError, ensure_plausible_count};
use crate::db::weather;
use crate::models::DatasetName;
use crate::providers::imgw;
use crate::state::AppState;
use crate::weather::gamet::select_current_gamets;

pub const JOB: Job = Job {
    source: "gamet",
    datasets: &[DatasetName::Gamet],
    interval: Duration::from_mins(10),
    depends_on: &[],
    is_enabled: |_| true,
    run: |state, connection| Box::pin(refresh_gamets(state, connection)),
};

async fn refresh_gamets(state: &AppState, connection: &mut PgConnection) -> Result<(), JobError> {
    let now = Utc::now();
    let gamets = select_current_gamets(imgw::fetch_gamets(state, now).await?, now);
    // The count halves whenever two overlapping issues become one, so only zero is implausible.
    ensure_plausible_count("GAMETs", gamets.len(), 0)?;
    Ok(weather::replace_gamets(connection, &gamets).await?)
}
