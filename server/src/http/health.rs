use std::sync::Arc;

use axum::Json;
use axum::extract::State;
use axum::http::StatusCode;

use crate::db::sources;
use crate::jobs::JOBS;
use crate::models::{HealthResponse, SourceHealth};
use crate::state::AppState;

/// The state of the database and of each configured source.
#[utoipa::path(get, path = "/health", responses(
    (status = 200, body = HealthResponse),
    (status = 503, description = "The database is unreachable", body = HealthResponse),
))]
pub async fn get_health(State(state): State<Arc<AppState>>) -> (StatusCode, Json<HealthResponse>) {
    let data_mode = state.config.data_mode;
    let Ok(statuses) = sources::list_statuses(&state.pool).await else {
        let health = HealthResponse {
            database: false,
            data_mode,
            sources: Vec::new(),
        };
        return (StatusCode::SERVICE_UNAVAILABLE, Json(health));
    };
    let sources = JOBS
        .iter()
        .filter(|job| !job.datasets.is_empty() && (job.is_enabled)(&state.config))
        .map(|job| {
            let status = statuses.iter().find(|status| status.source == job.source);
            SourceHealth {
                source: job.source.to_owned(),
                as_of_utc: status.and_then(|status| status.as_of),
                last_error: status.and_then(|status| status.last_error.clone()),
            }
        })
        .collect();
    (
        StatusCode::OK,
        Json(HealthResponse {
            database: true,
            data_mode,
            sources,
        }),
    )
}
