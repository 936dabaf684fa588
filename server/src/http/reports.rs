use std::sync::Arc;

use axum::extract::State;
use axum::http::StatusCode;

use super::caller::{ClientKey, Session};
use super::{ApiError, ValidatedJson};
use crate::auth::rate_limit::RateLimit;
use crate::db::reports;
use crate::models::{
    DiagnosticsRequest, ErrorReportRequest, ErrorResponse, FeedbackRequest, FuelReportRequest,
};
use crate::state::AppState;

/// Adds a pending fuel point. Needs a Bearer token.
#[utoipa::path(post, path = "/fuel-reports", request_body = FuelReportRequest, responses(
    (status = 204),
    (status = 401, body = ErrorResponse),
    (status = 422, body = ErrorResponse),
    (status = 429, body = ErrorResponse),
))]
pub async fn create_fuel_report(
    State(state): State<Arc<AppState>>,
    session: Session,
    ClientKey(client): ClientKey,
    ValidatedJson(report): ValidatedJson<FuelReportRequest>,
) -> Result<StatusCode, ApiError> {
    state
        .auth
        .rate_limiter
        .count_request(&state.pool, RateLimit::WritesPerClient, &client)
        .await?;
    ensure_known_aerodrome(&state, &report.aerodrome_id).await?;
    reports::insert_fuel_report(&state.pool, &report, session.user_id).await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Reports an error in an aerodrome's data. Needs a Bearer token.
#[utoipa::path(post, path = "/error-reports", request_body = ErrorReportRequest, responses(
    (status = 204),
    (status = 401, body = ErrorResponse),
    (status = 422, body = ErrorResponse),
    (status = 429, body = ErrorResponse),
))]
pub async fn create_error_report(
    State(state): State<Arc<AppState>>,
    session: Session,
    ClientKey(client): ClientKey,
    ValidatedJson(report): ValidatedJson<ErrorReportRequest>,
) -> Result<StatusCode, ApiError> {
    state
        .auth
        .rate_limiter
        .count_request(&state.pool, RateLimit::WritesPerClient, &client)
        .await?;
    ensure_known_aerodrome(&state, &report.aerodrome_id).await?;
    reports::insert_error_report(&state.pool, &report, session.user_id).await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Stores anonymous feedback.
#[utoipa::path(post, path = "/feedback", request_body = FeedbackRequest, responses(
    (status = 204),
    (status = 422, body = ErrorResponse),
    (status = 429, body = ErrorResponse),
))]
pub async fn create_feedback(
    State(state): State<Arc<AppState>>,
    ClientKey(client): ClientKey,
    ValidatedJson(feedback): ValidatedJson<FeedbackRequest>,
) -> Result<StatusCode, ApiError> {
    state
        .auth
        .rate_limiter
        .count_request(&state.pool, RateLimit::WritesPerClient, &client)
        .await?;
    reports::insert_feedback(&state.pool, &feedback).await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Stores a crash report. Reads neither the token nor the client's address.
#[utoipa::path(post, path = "/diagnostics", request_body = DiagnosticsRequest, responses(
    (status = 204),
    (status = 422, body = ErrorResponse),
    (status = 429, body = ErrorResponse),
))]
pub async fn create_diagnostics(
    State(state): State<Arc<AppState>>,
    ValidatedJson(report): ValidatedJson<DiagnosticsRequest>,
) -> Result<StatusCode, ApiError> {
    state
        .auth
        .rate_limiter
        .count_request(&state.pool, RateLimit::Diagnostics, "")
        .await?;
    reports::insert_diagnostics(&state.pool, &report).await?;
    Ok(StatusCode::NO_CONTENT)
}

async fn ensure_known_aerodrome(state: &AppState, aerodrome_id: &str) -> Result<(), ApiError> {
    if reports::is_known_aerodrome(&state.pool, aerodrome_id).await? {
        return Ok(());
    }
    Err(ApiError::invalid_field(
        "aerodromeId",
        "no aerodrome has this id",
    ))
}
