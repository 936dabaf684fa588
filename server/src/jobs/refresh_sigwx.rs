//! The low-level significant weather chart from IMGW.

use std::time::Duration;

use chrono::{TimeDelta, Utc};
use sqlx::PgConnection;

use super::{Job, JobError};
use crate::db::sources;
use crate::db::weather::{self, StoredChart};
use crate::models::DatasetName;
use crate::providers::{ProviderError, imgw};
use crate::state::AppState;
use crate::weather::sigwx::{derive_valid_time, detect_image_extension};

const SOURCE: &str = "sigwx";
/// Two days of charts, so that the URL in a phone's cached reply still resolves.
const RETAINED_CHART_COUNT: i64 = 8;
/// After a longer gap between fetches, the time at which the image changed is unknown.
const MAX_OBSERVATION_GAP: TimeDelta = TimeDelta::minutes(30);

pub const JOB: Job = Job {
    source: SOURCE,
    datasets: &[DatasetName::Sigwx],
    interval: Duration::from_mins(10),
    depends_on: &[],
    is_enabled: |_| true,
    run: |state, connection| Box::pin(refresh_chart(state, connection)),
};

async fn refresh_chart(state: &AppState, connection: &mut PgConnection) -> Result<(), JobError> {
    let image = imgw::fetch_chart_image(state).await?;
    let extension = detect_image_extension(&image).ok_or_else(|| {
        ProviderError::Malformed("chart is not a complete PNG, GIF, JPEG or WebP image".to_owned())
    })?;
    let now = Utc::now();
    let previous_fetch = sources::get_as_of(&mut *connection, SOURCE).await?;
    let chart = StoredChart {
        file_name: state.storage.write_file(extension, &image).await?,
        valid_utc: derive_valid_time(
            now,
            previous_fetch.is_some_and(|time| now - time <= MAX_OBSERVATION_GAP),
        ),
    };
    weather::insert_chart(&mut *connection, &chart).await?;
    for file_name in weather::delete_old_charts(connection, RETAINED_CHART_COUNT).await? {
        state.storage.remove_file(&file_name).await?;
    }
    Ok(())
}
