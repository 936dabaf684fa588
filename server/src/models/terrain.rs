use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

/// One degree square, named by its south-west corner.
#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TerrainTile {
    pub lat: i32,
    pub lon: i32,
    /// A path under the API address; null if the square is all sea. The file holds `cellsPerDegree`²
    /// little-endian int16 values, rows north to south, columns west to east. Each is the cell's
    /// maximum elevation in metres, rounded up by at most 3 m: sea is 0 and a void is -32768.
    #[schema(required = true)]
    pub url: Option<String>,
    /// Compressed size of the file.
    pub size_bytes: i32,
}

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TerrainResponse {
    /// Time of the last successful provider fetch; null if there was none.
    #[schema(required = true)]
    pub as_of_utc: Option<DateTime<Utc>>,
    pub cells_per_degree: i32,
    /// A square absent from this list is unknown.
    pub tiles: Vec<TerrainTile>,
}
