//! Extractors that identify who sent a request.

use std::net::{IpAddr, SocketAddr};
use std::sync::Arc;

use axum::extract::{ConnectInfo, FromRequestParts, OptionalFromRequestParts};
use axum::http::header::AUTHORIZATION;
use axum::http::request::Parts;
use axum::http::{HeaderMap, StatusCode};
use uuid::Uuid;

use super::ApiError;
use crate::db::accounts;
use crate::state::AppState;

/// Rejects with 401. As an `Option`, an expired or revoked token counts as no token.
pub struct Session {
    pub id: Uuid,
    pub user_id: Uuid,
}

impl OptionalFromRequestParts<Arc<AppState>> for Session {
    type Rejection = ApiError;

    async fn from_request_parts(
        parts: &mut Parts,
        state: &Arc<AppState>,
    ) -> Result<Option<Self>, ApiError> {
        let token = parts
            .headers
            .get(AUTHORIZATION)
            .and_then(|value| value.to_str().ok()?.strip_prefix("Bearer "));
        let Some(id) = token.and_then(|token| state.auth.token_keys.decode_session_id(token))
        else {
            return Ok(None);
        };
        let session = accounts::find_session(&state.pool, id).await?;
        Ok(session.map(|row| Self {
            id,
            user_id: row.user_id,
        }))
    }
}

impl FromRequestParts<Arc<AppState>> for Session {
    type Rejection = ApiError;

    async fn from_request_parts(
        parts: &mut Parts,
        state: &Arc<AppState>,
    ) -> Result<Self, ApiError> {
        Option::<Self>::from_request_parts(parts, state)
            .await?
            .ok_or_else(|| {
                ApiError::new(
                    StatusCode::UNAUTHORIZED,
                    "unauthorized",
                    "the Bearer token is missing, expired or revoked",
                )
            })
    }
}

/// The subject of the per-client rate limits: an IPv4 address or an IPv6 /64 network.
pub struct ClientKey(pub String);

impl FromRequestParts<Arc<AppState>> for ClientKey {
    type Rejection = ApiError;

    async fn from_request_parts(
        parts: &mut Parts,
        state: &Arc<AppState>,
    ) -> Result<Self, ApiError> {
        let ConnectInfo(peer) = ConnectInfo::<SocketAddr>::from_request_parts(parts, state)
            .await
            .map_err(ApiError::internal)?;
        let address = find_forwarded_address(&parts.headers, state.config.auth.trusted_proxy_count)
            .unwrap_or(peer.ip());
        Ok(Self(match address.to_canonical() {
            IpAddr::V4(address) => address.to_string(),
            IpAddr::V6(address) => format!("{:x}", address.to_bits() >> 64),
        }))
    }
}

/// Counts from the right, because the client controls every entry before those of the trusted proxies.
fn find_forwarded_address(headers: &HeaderMap, trusted_proxy_count: usize) -> Option<IpAddr> {
    let values = headers.get_all("x-forwarded-for").iter();
    let mut entries = values.flat_map(|value| value.as_bytes().split(|&byte| byte == b','));
    let entry = entries.nth_back(trusted_proxy_count.checked_sub(1)?)?;
    str::from_utf8(entry).ok()?.trim().parse().ok()
}
