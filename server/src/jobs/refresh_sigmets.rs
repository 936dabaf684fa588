//! SIGMETs of the Polish FIR from IMGW, or from aviationweather.gov when IMGW fails.

use std::time::Duration;

use chrono::Utc;
use sqlx::PgConnection;

use super::{Job, JobError};
use crate::db::weather;
use crate::models::DatasetName;
use crate::providers::{aviationweather, imgw};
use crate::state::AppState;
use crate::weather::sigmet::build_sigmets;

pub const JOB: Job = Job {
    source: "sigmet",
    datasets: &[DatasetName::Sigmet],
    interval: Duration::from_mins(5),
    depends_on: &[],
    is_enabled: |_| true,
    run: |state, connection| Box::pin(refresh_sigmets(state, connection)),
};

async fn refresh_sigmets(state: &AppState, connection: &mut PgConnection) -> Result<(), JobError> {
    let bulletins = match imgw::fetch_sigmets(state).await {
        Ok(bulletins) => bulletins,
        Err(error) => {
            tracing::warn!(%error, "IMGW failed; using aviationweather.gov for SIGMETs");
            aviationweather::fetch_sigmets(state).await?
        }
    };
    Ok(weather::replace_sigmets(connection, &build_sigmets(bulletins, Utc::now())).await?)
}
