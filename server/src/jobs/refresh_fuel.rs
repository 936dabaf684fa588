use std::time::Duration;

use sqlx::PgConnection;

use super::{Job, JobError};
use crate::db::fuel;
use crate::models::DatasetName;
use crate::providers::fuel_feed;
use crate::state::AppState;

pub const JOB: Job = Job {
    source: "fuel",
    datasets: &[DatasetName::Fuel],
    interval: Duration::from_mins(15),
    depends_on: &[],
    is_enabled: |config| config.fuel_feed_url.is_some(),
    run: |state, connection| Box::pin(refresh_fuel(state, connection)),
};

/// Deletes nothing: a value that the feed omits stays, with its own time.
async fn refresh_fuel(state: &AppState, connection: &mut PgConnection) -> Result<(), JobError> {
    let Some(url) = &state.config.fuel_feed_url else {
        return Ok(());
    };
    let prices = fuel_feed::fetch_prices(
        &state.provider_client,
        url.as_str(),
        state.config.fuel_feed_token.as_deref(),
    )
    .await?;
    if prices.is_empty() {
        return Err(JobError::Implausible(
            "the fuel feed has no valid entry".to_owned(),
        ));
    }
    for price in &prices {
        fuel::upsert_supplier_price(connection, price).await?;
    }
    Ok(())
}
