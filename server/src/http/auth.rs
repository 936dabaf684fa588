use std::sync::Arc;

use axum::Json;
use axum::extract::State;
use axum::http::StatusCode;
use chrono::Utc;

use super::caller::{ClientKey, Session};
use super::{ApiError, ValidatedJson};
use crate::auth::code::{self, CODE_LIFETIME, MAX_ATTEMPT_COUNT};
use crate::auth::rate_limit::{CODE_RESEND_SECONDS, RateLimit};
use crate::auth::token::SESSION_LIFETIME;
use crate::db::accounts;
use crate::models::{CodeRequest, CodeResponse, ErrorResponse, SessionResponse, VerifyRequest};
use crate::state::AppState;

/// Mails a one-time code. The reply does not depend on whether the address has an account.
#[utoipa::path(post, path = "/auth/code", request_body = CodeRequest, responses(
    (status = 200, body = CodeResponse),
    (status = 422, body = ErrorResponse),
    (status = 429, body = ErrorResponse),
    (status = 503, description = "The mail was not accepted", body = ErrorResponse),
))]
pub async fn request_code(
    State(state): State<Arc<AppState>>,
    ClientKey(client): ClientKey,
    ValidatedJson(CodeRequest { email, language }): ValidatedJson<CodeRequest>,
) -> Result<Json<CodeResponse>, ApiError> {
    let recipient = email
        .parse()
        .map_err(|error| ApiError::invalid_field("email", error))?;
    for (limit, subject) in [
        (RateLimit::CodesPerClient, &client),
        (RateLimit::CodeResend, &email),
        (RateLimit::HourlyCodesPerAddress, &email),
        (RateLimit::DailyCodesPerAddress, &email),
    ] {
        state
            .auth
            .rate_limiter
            .count_request(&state.pool, limit, subject)
            .await?;
    }

    let code = code::generate_code();
    let code_hash = code::hash_code(code.clone())
        .await
        .map_err(ApiError::internal)?;
    accounts::replace_code(&state.pool, &email, &code_hash, Utc::now() + CODE_LIFETIME).await?;
    state
        .auth
        .mailer
        .send_code(recipient, &code, language)
        .await
        .map_err(|error| {
            // The SMTP reply can quote the recipient.
            let cause = error.to_string().replace(&email, "<recipient>");
            tracing::warn!(?cause, "cannot send a sign-in code");
            ApiError::new(
                StatusCode::SERVICE_UNAVAILABLE,
                "mail_unavailable",
                "the mail server did not accept the message",
            )
        })?;
    Ok(Json(CodeResponse {
        resend_after_seconds: CODE_RESEND_SECONDS,
    }))
}

/// Exchanges a code for a session token. The first sign-in creates the account.
#[utoipa::path(post, path = "/auth/verify", request_body = VerifyRequest, responses(
    (status = 200, body = SessionResponse),
    (status = 400, description = "The code is wrong, used, expired or out of attempts", body = ErrorResponse),
    (status = 422, body = ErrorResponse),
    (status = 429, body = ErrorResponse),
))]
pub async fn verify_code(
    State(state): State<Arc<AppState>>,
    ClientKey(client): ClientKey,
    ValidatedJson(VerifyRequest { email, code }): ValidatedJson<VerifyRequest>,
) -> Result<Json<SessionResponse>, ApiError> {
    state
        .auth
        .rate_limiter
        .count_request(&state.pool, RateLimit::WritesPerClient, &client)
        .await?;
    let code_hash = accounts::claim_code_attempt(&state.pool, &email, MAX_ATTEMPT_COUNT)
        .await?
        .ok_or_else(build_invalid_code_error)?;
    if !code::verify_code(code, code_hash.clone()).await {
        return Err(build_invalid_code_error());
    }

    let expires_at = Utc::now() + SESSION_LIFETIME;
    let session = accounts::exchange_code_for_session(&state.pool, &email, &code_hash, expires_at)
        .await?
        .ok_or_else(build_invalid_code_error)?;
    let token = state
        .auth
        .token_keys
        .encode_token(session.id, expires_at)
        .map_err(ApiError::internal)?;
    Ok(Json(SessionResponse {
        token,
        user_id: session.user_id,
        email,
    }))
}

fn build_invalid_code_error() -> ApiError {
    ApiError::new(
        StatusCode::BAD_REQUEST,
        "invalid_code",
        "code: is wrong or no longer valid",
    )
    .with_field("code")
}

/// Revokes the request's Bearer token.
#[utoipa::path(delete, path = "/auth/session", responses((status = 204), (status = 401, body = ErrorResponse)))]
pub async fn delete_session(
    State(state): State<Arc<AppState>>,
    session: Session,
) -> Result<StatusCode, ApiError> {
    accounts::delete_session(&state.pool, session.id).await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Deletes the caller's address, sessions, error reports and unapproved fuel points.
#[utoipa::path(delete, path = "/account", responses((status = 204), (status = 401, body = ErrorResponse)))]
pub async fn delete_account(
    State(state): State<Arc<AppState>>,
    session: Session,
) -> Result<StatusCode, ApiError> {
    accounts::delete_user(&state.pool, session.user_id).await?;
    Ok(StatusCode::NO_CONTENT)
}
