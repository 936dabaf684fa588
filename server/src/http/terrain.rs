use std::sync::Arc;

use axum::extract::State;
use axum::response::Response;

use super::{ApiError, Negotiation};
use crate::cache::CachedResponse;
use crate::db;
use crate::jobs::import_terrain;
use crate::models::{DatasetName, TerrainResponse, TerrainTile};
use crate::state::AppState;
use crate::storage::build_file_url;
use crate::terrain::CELLS_PER_DEGREE;

/// The index of the terrain tiles.
#[utoipa::path(get, path = "/terrain", responses((status = 200, body = TerrainResponse)))]
pub async fn list_terrain_tiles(
    State(state): State<Arc<AppState>>,
    negotiation: Negotiation,
) -> Result<Response, ApiError> {
    let cached = state
        .cache
        .get_or_build(DatasetName::Terrain, "", load_index(&state))
        .await?;
    Ok(negotiation.build_response(&cached))
}

async fn load_index(state: &AppState) -> sqlx::Result<CachedResponse> {
    let as_of_utc = db::sources::get_as_of(&state.pool, import_terrain::JOB.source).await?;
    let tiles = db::terrain::list_tiles(&state.pool)
        .await?
        .into_iter()
        .map(|tile| TerrainTile {
            lat: tile.lat,
            lon: tile.lon,
            url: tile.file_name.as_deref().map(build_file_url),
            size_bytes: tile.size_bytes,
        })
        .collect();
    let body = TerrainResponse {
        as_of_utc,
        cells_per_degree: CELLS_PER_DEGREE as i32,
        tiles,
    };
    Ok(CachedResponse::encode(body).await)
}
