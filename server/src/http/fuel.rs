use std::sync::Arc;

use axum::Json;
use axum::extract::State;
use axum::http::header::CACHE_CONTROL;
use axum::response::IntoResponse;

use super::ApiError;
use super::caller::Session;
use crate::db::{fuel, sources};
use crate::jobs::refresh_fuel;
use crate::models::FuelResponse;
use crate::state::AppState;

/// The approved fuel points. A valid Bearer token adds the caller's pending ones.
#[utoipa::path(get, path = "/fuel", responses((status = 200, body = FuelResponse)))]
pub async fn list_fuel_points(
    State(state): State<Arc<AppState>>,
    session: Option<Session>,
) -> Result<impl IntoResponse, ApiError> {
    let as_of_utc = sources::get_as_of(&state.pool, refresh_fuel::JOB.source).await?;
    let fuel_points =
        fuel::list_fuel_points(&state.pool, session.map(|session| session.user_id)).await?;
    // The reply depends on the caller, so neither the response cache nor a proxy may hold it.
    Ok((
        [(CACHE_CONTROL, "private, no-store")],
        Json(FuelResponse {
            as_of_utc,
            fuel_points,
        }),
    ))
}
