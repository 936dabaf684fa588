//! AWS Terrain Tiles in the Skadi layout: one gzipped grid of big-endian `i16` per degree square.

use std::io::Read;

use flate2::read::GzDecoder;
use reqwest::StatusCode;

use super::{ProviderClient, ProviderError};
use crate::config::BaseUrl;
use crate::terrain::ElevationGrid;

const MAX_SIDE_LENGTH: u64 = 3601;

/// Returns the compressed tile, or `None` if the provider has no file for the square.
pub async fn fetch_tile(
    client: &ProviderClient,
    base_url: &BaseUrl,
    lat: i32,
    lon: i32,
) -> Result<Option<Vec<u8>>, ProviderError> {
    let row = format!("{}{:02}", if lat < 0 { 'S' } else { 'N' }, lat.abs());
    let column = format!("{}{:03}", if lon < 0 { 'W' } else { 'E' }, lon.abs());
    let url = base_url.join(&format!("/{row}/{row}{column}.hgt.gz"));
    match client.fetch_bytes(client.get(&url)).await {
        Err(ProviderError::Status(StatusCode::NOT_FOUND)) => Ok(None),
        result => result.map(Some),
    }
}

/// Takes the grid's size from the file, since mirrors hold 1″ or 3″ samples.
pub fn decode_tile(compressed: &[u8]) -> Result<ElevationGrid, ProviderError> {
    let mut bytes = Vec::new();
    GzDecoder::new(compressed)
        .take(MAX_SIDE_LENGTH.pow(2) * 2 + 1)
        .read_to_end(&mut bytes)
        .map_err(|error| ProviderError::Malformed(error.to_string()))?;
    let side_length = (bytes.len() / 2).isqrt();
    if side_length < 2 || side_length.pow(2) * 2 != bytes.len() {
        return Err(ProviderError::Malformed(format!(
            "{} bytes are not a square grid",
            bytes.len()
        )));
    }
    let samples = bytes
        .as_chunks()
        .0
        .iter()
        .map(|&pair| i16::from_be_bytes(pair))
        .collect();
    Ok(ElevationGrid {
        side_length,
        samples,
    })
}
