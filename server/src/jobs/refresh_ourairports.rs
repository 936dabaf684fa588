use std::time::Duration;

use sqlx::PgConnection;

use super::{Job, JobError, ensure_plausible_count};
use crate::state::AppState;
use crate::{db, providers};

/// Fills the table that the aerodrome job merges, so an outage here never holds back openAIP's data.
pub const JOB: Job = Job {
    source: "ourairports",
    datasets: &[],
    interval: Duration::from_hours(24),
    depends_on: &[],
    is_enabled: |_| true,
    run: |state, connection| Box::pin(refresh_ourairports(state, connection)),
};

async fn refresh_ourairports(
    state: &AppState,
    connection: &mut PgConnection,
) -> Result<(), JobError> {
    let aerodromes = providers::ourairports::fetch_aerodromes(
        &state.provider_client,
        &state.config.ourairports_base_url,
    )
    .await?;
    let stored_count = db::ourairports::count_aerodromes(&mut *connection).await?;
    ensure_plausible_count("aerodromes", aerodromes.len(), stored_count)?;
    Ok(db::ourairports::replace_aerodromes(connection, &aerodromes).await?)
}
