use std::sync::Arc;

use axum::extract::State;
use axum::response::Response;

use super::{ApiError, Negotiation};
use crate::cache::{CachedResponse, compute_version};
use crate::db;
use crate::jobs::refresh_nav_points;
use crate::models::{DatasetName, NavPointsResponse};
use crate::state::AppState;

/// VFR points, IFR points and navaids.
#[utoipa::path(get, path = "/navpoints", responses(
    (status = 200, body = NavPointsResponse),
    (status = 304, description = "`If-None-Match` is current; `X-As-Of-Utc` has the fetch time"),
))]
pub async fn list_nav_points(
    State(state): State<Arc<AppState>>,
    negotiation: Negotiation,
) -> Result<Response, ApiError> {
    let cached = state
        .cache
        .get_or_build(DatasetName::Navpoints, "", load_nav_points(&state))
        .await?;
    Ok(negotiation.build_response(&cached))
}

async fn load_nav_points(state: &AppState) -> sqlx::Result<CachedResponse> {
    let as_of_utc = db::sources::get_as_of(&state.pool, refresh_nav_points::JOB.source).await?;
    let mut nav_points = db::nav_points::list_nav_points(&state.pool).await?;
    nav_points.extend(db::aip::list_ifr_points(&state.pool).await?);
    let version = compute_version(&nav_points);
    let body = NavPointsResponse {
        version: version.clone(),
        as_of_utc,
        nav_points,
    };
    Ok(CachedResponse::encode_versioned(body, version, as_of_utc).await)
}
