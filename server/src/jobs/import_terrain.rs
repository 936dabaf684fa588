use std::collections::HashSet;
use std::time::Duration;

use super::{Job, JobError, ensure_plausible_count};
use crate::db::terrain::{self, StoredTile};
use crate::encoding::compress_gzip;
use crate::models::DatasetName;
use crate::providers::{ProviderError, skadi};
use crate::state::AppState;
use crate::terrain::{encode_cells, reduce_by_maximum};

/// Latitude and longitude of a degree square's south-west corner.
type Square = (i32, i32);

/// Open Baltic, for which SRTM has no file. Any other square without a file stays unknown.
const SEA_SQUARES: [Square; 4] = [(55, 16), (55, 17), (55, 18), (55, 19)];

pub const JOB: Job = Job {
    source: "terrain",
    datasets: &[DatasetName::Terrain],
    interval: Duration::from_hours(24),
    depends_on: &[],
    is_enabled: |_| true,
    run: |state, _| Box::pin(import_terrain(state)),
};

/// Each tile commits by itself, outside the job's transaction, so an interrupted import resumes
/// with the first missing tile.
async fn import_terrain(state: &AppState) -> Result<(), JobError> {
    let squares = list_missing_squares(state).await?;
    let mut malformed_tile_error = None;
    for (&(lat, lon), number) in squares.iter().zip(1..) {
        match build_tile(state, (lat, lon)).await {
            Ok(Some(tile)) => {
                terrain::save_tile(&state.pool, &tile).await?;
                tracing::info!(
                    lat,
                    lon,
                    "imported terrain tile {number} of {}",
                    squares.len()
                );
            }
            Ok(None) => tracing::debug!(lat, lon, "the provider has no terrain tile"),
            Err(JobError::Provider(ProviderError::Malformed(reason))) => {
                tracing::warn!(lat, lon, reason, "skipped a terrain tile");
                malformed_tile_error = Some(ProviderError::Malformed(format!(
                    "tile {lat},{lon}: {reason}"
                )));
            }
            Err(error) => return Err(error),
        }
    }
    if let Some(error) = malformed_tile_error {
        return Err(error.into());
    }
    let tiles = terrain::list_tiles(&state.pool).await?;
    let land_tile_count = tiles.iter().filter(|tile| tile.file_name.is_some()).count();
    ensure_plausible_count("land tiles", land_tile_count, 0)
}

/// A tile whose file has left the storage directory counts as missing.
async fn list_missing_squares(state: &AppState) -> Result<Vec<Square>, JobError> {
    let mut imported = HashSet::new();
    for tile in terrain::list_tiles(&state.pool).await? {
        let is_complete = match &tile.file_name {
            Some(file_name) => state.storage.has_file(file_name).await?,
            None => true,
        };
        if is_complete {
            imported.insert((tile.lat, tile.lon));
        }
    }
    let bounds = state.config.terrain_bounds;
    Ok((bounds.south..bounds.north)
        .flat_map(|lat| (bounds.west..bounds.east).map(move |lon| (lat, lon)))
        .filter(|square| !imported.contains(square))
        .collect())
}

/// Returns `None` if the terrain of the square is unknown.
async fn build_tile(state: &AppState, (lat, lon): Square) -> Result<Option<StoredTile>, JobError> {
    let sea_tile = StoredTile {
        lat,
        lon,
        file_name: None,
        size_bytes: 0,
    };
    let Some(download) = skadi::fetch_tile(
        &state.provider_client,
        &state.config.skadi_base_url,
        lat,
        lon,
    )
    .await?
    else {
        return Ok(SEA_SQUARES.contains(&(lat, lon)).then_some(sea_tile));
    };
    let conversion = tokio::task::spawn_blocking(move || convert_tile(&download));
    let Some(content) = conversion.await.map_err(|_| JobError::Panic)?? else {
        return Ok(Some(sea_tile));
    };
    let file_name = state.storage.write_file("bin.gz", &content).await?;
    Ok(Some(StoredTile {
        lat,
        lon,
        file_name: Some(file_name),
        size_bytes: content.len() as i32,
    }))
}

/// Returns the content of the tile's file, or `None` if the square is all sea.
fn convert_tile(download: &[u8]) -> Result<Option<Vec<u8>>, ProviderError> {
    let cells = reduce_by_maximum(&skadi::decode_tile(download)?);
    let has_land = cells.iter().any(|&elevation| elevation != 0);
    Ok(has_land.then(|| compress_gzip(&encode_cells(&cells))))
}
