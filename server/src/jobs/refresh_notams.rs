//! NOTAMs of the Polish FIR and of every Polish aerodrome, from autorouter.

use std::time::Duration;

use chrono::{TimeDelta, Utc};
use reqwest::StatusCode;
use sqlx::PgConnection;

use super::{Job, JobError, ensure_plausible_count};
use crate::config::AutorouterCredentials;
use crate::db::notams;
use crate::location_code::FIR_CODE;
use crate::models::DatasetName;
use crate::notam::build_notams;
use crate::providers::ProviderError;
use crate::providers::autorouter::{self, AccessToken, NotamRow};
use crate::state::AppState;

/// A refused token younger than this is kept, so that retries do not use up the account's tokens.
const MIN_TOKEN_AGE: TimeDelta = TimeDelta::minutes(30);

pub const JOB: Job = Job {
    source: "notams",
    datasets: &[DatasetName::Notams],
    interval: Duration::from_mins(10),
    depends_on: &["aerodromes"],
    is_enabled: |config| config.autorouter_credentials.is_some(),
    run: |state, connection| Box::pin(refresh_notams(state, connection)),
};

async fn refresh_notams(state: &AppState, connection: &mut PgConnection) -> Result<(), JobError> {
    let credentials = state
        .config
        .autorouter_credentials
        .as_ref()
        .expect("is_enabled requires credentials");
    let mut locations = notams::list_polish_aerodrome_codes(&mut *connection).await?;
    locations.push(FIR_CODE.to_owned());

    let rows = fetch_rows(state, credentials, &locations).await?;
    let current_notams = build_notams(&rows, Utc::now());
    let stored_count = notams::count_unexpired_notams(&mut *connection).await?;
    ensure_plausible_count("NOTAMs", current_notams.len(), stored_count)?;
    Ok(notams::replace_notams(connection, &locations, &current_notams).await?)
}

async fn fetch_rows(
    state: &AppState,
    credentials: &AutorouterCredentials,
    locations: &[String],
) -> Result<Vec<NotamRow>, JobError> {
    let token = match notams::find_valid_token(&state.pool, &credentials.client_id).await? {
        Some(token) => token,
        None => renew_token(state, credentials).await?,
    };
    match autorouter::fetch_rows(state, &token, locations).await {
        Err(ProviderError::Status(StatusCode::UNAUTHORIZED))
            if Utc::now() - token.issued_at >= MIN_TOKEN_AGE =>
        {
            let token = renew_token(state, credentials).await?;
            Ok(autorouter::fetch_rows(state, &token, locations).await?)
        }
        result => Ok(result?),
    }
}

/// Stores the token through the pool: the job's transaction rolls back if the fetch then fails.
async fn renew_token(
    state: &AppState,
    credentials: &AutorouterCredentials,
) -> Result<AccessToken, JobError> {
    let token = autorouter::request_token(state, credentials).await?;
    notams::store_token(&state.pool, &credentials.client_id, &token).await?;
    Ok(token)
}
