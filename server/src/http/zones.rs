use std::sync::Arc;

use axum::extract::State;
use axum::response::Response;

use super::{ApiError, Negotiation};
use crate::cache::{CachedResponse, compute_version};
use crate::db;
use crate::jobs::refresh_zones;
use crate::models::{DatasetName, ZonesResponse};
use crate::state::AppState;

/// Every airspace zone.
#[utoipa::path(get, path = "/zones", responses(
    (status = 200, body = ZonesResponse),
    (status = 304, description = "`If-None-Match` is current; `X-As-Of-Utc` has the fetch time"),
))]
pub async fn list_zones(
    State(state): State<Arc<AppState>>,
    negotiation: Negotiation,
) -> Result<Response, ApiError> {
    let cached = state
        .cache
        .get_or_build(DatasetName::Zones, "", load_zones(&state))
        .await?;
    Ok(negotiation.build_response(&cached))
}

async fn load_zones(state: &AppState) -> sqlx::Result<CachedResponse> {
    let as_of_utc = db::sources::get_as_of(&state.pool, refresh_zones::JOB.source).await?;
    let zones = db::zones::list_zones(&state.pool).await?;
    let version = compute_version(&zones);
    let body = ZonesResponse {
        version: version.clone(),
        as_of_utc,
        zones,
    };
    Ok(CachedResponse::encode_versioned(body, version, as_of_utc).await)
}
