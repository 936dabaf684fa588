use sqlx::PgExecutor;

pub struct StoredTile {
    pub lat: i32,
    pub lon: i32,
    /// `None` if the square is all sea.
    pub file_name: Option<String>,
    pub size_bytes: i32,
}

pub async fn list_tiles(executor: impl PgExecutor<'_>) -> sqlx::Result<Vec<StoredTile>> {
    sqlx::query_as!(
        StoredTile,
        "SELECT lat, lon, file_name, size_bytes FROM terrain_tiles ORDER BY lat, lon"
    )
    .fetch_all(executor)
    .await
}

pub async fn save_tile(executor: impl PgExecutor<'_>, tile: &StoredTile) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO terrain_tiles (lat, lon, file_name, size_bytes) VALUES ($1, $2, $3, $4)
         ON CONFLICT (lat, lon) DO UPDATE SET file_name = $3, size_bytes = $4",
        tile.lat,
        tile.lon,
        tile.file_name,
        tile.size_bytes
    )
    .execute(executor)
    .await?;
    Ok(())
}
