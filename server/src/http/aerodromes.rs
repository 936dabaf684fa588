use std::sync::Arc;

use axum::extract::State;
use axum::response::Response;

use super::{ApiError, Negotiation};
use crate::cache::{CachedResponse, compute_version};
use crate::db;
use crate::jobs::refresh_aerodromes;
use crate::models::{AerodromesResponse, DatasetName};
use crate::state::AppState;

/// The aerodromes of Poland and of the neighbouring border regions.
#[utoipa::path(get, path = "/aerodromes", responses(
    (status = 200, body = AerodromesResponse),
    (status = 304, description = "`If-None-Match` is current; `X-As-Of-Utc` has the fetch time"),
))]
pub async fn list_aerodromes(
    State(state): State<Arc<AppState>>,
    negotiation: Negotiation,
) -> Result<Response, ApiError> {
    let cached = state
        .cache
        .get_or_build(DatasetName::Aerodromes, "", load_aerodromes(&state))
        .await?;
    Ok(negotiation.build_response(&cached))
}

async fn load_aerodromes(state: &AppState) -> sqlx::Result<CachedResponse> {
    let as_of_utc = db::sources::get_as_of(&state.pool, refresh_aerodromes::JOB.source).await?;
    let aerodromes = db::aerodromes::list_aerodromes(&state.pool).await?;
    let version = compute_version(&aerodromes);
    let body = AerodromesResponse {
        version: version.clone(),
        as_of_utc,
        aerodromes,
    };
    Ok(CachedResponse::encode_versioned(body, version, as_of_utc).await)
}
