use std::sync::Arc;

use axum::extract::State;
use axum::response::Response;

use super::{ApiError, Negotiation};
use crate::cache::{CachedResponse, compute_version};
use crate::db::{aip, sources};
use crate::jobs::refresh_aip;
use crate::models::{AipResponse, DatasetName};
use crate::state::AppState;

/// The document trees of the AIP issues in force.
#[utoipa::path(get, path = "/aip", responses(
    (status = 200, body = AipResponse),
    (status = 304, description = "The client has the current version"),
))]
pub async fn list_aip_volumes(
    State(state): State<Arc<AppState>>,
    negotiation: Negotiation,
) -> Result<Response, ApiError> {
    let build = async {
        let as_of_utc = sources::get_as_of(&state.pool, refresh_aip::JOB.source).await?;
        let volumes = aip::list_volumes(&state.pool).await?;
        let version = compute_version(&volumes);
        let body = AipResponse {
            version: version.clone(),
            as_of_utc,
            volumes,
        };
        Ok::<_, ApiError>(CachedResponse::encode_versioned(body, version, as_of_utc).await)
    };
    let cached = state
        .cache
        .get_or_build(DatasetName::Aip, "", build)
        .await?;
    Ok(negotiation.build_response(&cached))
}
