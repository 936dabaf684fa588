use std::sync::Arc;

use axum::extract::State;
use axum::response::Response;
use chrono::{TimeDelta, Utc};
use serde::Deserialize;
use utoipa::IntoParams;
use validator::Validate;

use super::location_filter::LocationFilter;
use super::{ApiError, Negotiation, ValidatedQuery};
use crate::cache::CachedResponse;
use crate::db::{notams, sources};
use crate::jobs::refresh_notams;
use crate::location_code::FIR_CODE;
use crate::models::{
    DatasetName, ErrorResponse, NotamLocationStatus, NotamSourceStatus, NotamsResponse,
};
use crate::state::AppState;

/// Older NOTAMs are still sent, with the status `UNAVAILABLE`.
const MAX_DATA_AGE: TimeDelta = TimeDelta::hours(1);

#[derive(Deserialize, Validate, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct LocationQuery {
    /// Up to 100 comma-separated item A codes; every fetched location if absent.
    #[serde(default)]
    #[param(value_type = Option<String>)]
    location: LocationFilter,
}

/// Current and future NOTAMs. An empty list means "none" only for a location whose status is `OK`.
#[utoipa::path(get, path = "/notams", params(LocationQuery), responses(
    (status = 200, body = NotamsResponse),
    (status = 422, body = ErrorResponse),
))]
pub async fn list_notams(
    State(state): State<Arc<AppState>>,
    negotiation: Negotiation,
    ValidatedQuery(LocationQuery { location }): ValidatedQuery<LocationQuery>,
) -> Result<Response, ApiError> {
    let build = async {
        let body = load_notams(&state, location.get_codes()).await?;
        Ok::<_, ApiError>(CachedResponse::encode(body).await)
    };
    let cached = state
        .cache
        .get_or_build(DatasetName::Notams, &location.get_cache_variant(), build)
        .await?;
    Ok(negotiation.build_response(&cached))
}

async fn load_notams(
    state: &AppState,
    requested_codes: Option<&[String]>,
) -> sqlx::Result<NotamsResponse> {
    if state.config.autorouter_credentials.is_none() {
        return Ok(build_response_without_data(
            NotamSourceStatus::NotConfigured,
            requested_codes,
        ));
    }
    let Some(as_of) = sources::get_as_of(&state.pool, refresh_notams::JOB.source).await? else {
        return Ok(build_response_without_data(
            NotamSourceStatus::Unavailable,
            requested_codes,
        ));
    };
    // Every failed run invalidates the cache, so a cached `OK` does not outlive an outage.
    let status = if Utc::now() - as_of > MAX_DATA_AGE {
        NotamSourceStatus::Unavailable
    } else {
        NotamSourceStatus::Ok
    };
    let fetched_codes = notams::list_fetched_locations(&state.pool).await?;
    let describe_location = |code: &String| {
        let (status, as_of_utc) = if fetched_codes.contains(code) {
            (status, Some(as_of))
        } else {
            (NotamSourceStatus::NotCovered, None)
        };
        NotamLocationStatus {
            location: code.clone(),
            status,
            as_of_utc,
        }
    };
    Ok(NotamsResponse {
        as_of_utc: Some(as_of),
        status,
        locations: requested_codes
            .unwrap_or(&fetched_codes)
            .iter()
            .map(describe_location)
            .collect(),
        notams: notams::list_notams(&state.pool, requested_codes).await?,
    })
}

fn build_response_without_data(
    status: NotamSourceStatus,
    requested_codes: Option<&[String]>,
) -> NotamsResponse {
    let locations = requested_codes
        .map_or_else(|| vec![FIR_CODE.to_owned()], <[String]>::to_vec)
        .into_iter()
        .map(|location| NotamLocationStatus {
            location,
            status,
            as_of_utc: None,
        })
        .collect();
    NotamsResponse {
        as_of_utc: None,
        status,
        locations,
        notams: Vec::new(),
    }
}
