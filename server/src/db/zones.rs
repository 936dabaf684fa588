use sqlx::PgExecutor;
use sqlx::types::Json;

use super::unwrap_json_rows;
use crate::models::Zone;

/// Sectors of one zone share borders, so listing them together makes the reply compress better.
pub async fn list_zones(executor: impl PgExecutor<'_>) -> sqlx::Result<Vec<Zone>> {
    sqlx::query_scalar!(
        r#"SELECT data AS "data: Json<Zone>" FROM zones ORDER BY data ->> 'name', id"#
    )
    .fetch_all(executor)
    .await
    .map(unwrap_json_rows)
}

pub async fn count_zones(executor: impl PgExecutor<'_>) -> sqlx::Result<i64> {
    sqlx::query_scalar!(r#"SELECT count(*) AS "count!" FROM zones"#)
        .fetch_one(executor)
        .await
}

pub async fn replace_zones(executor: impl PgExecutor<'_>, zones: &[Zone]) -> sqlx::Result<()> {
    sqlx::query!(
        "WITH received AS (
             SELECT DISTINCT ON (1) data ->> 'id' AS id, data FROM jsonb_array_elements($1) AS data
         ), removed AS (
             DELETE FROM zones WHERE id NOT IN (SELECT id FROM received)
         )
         INSERT INTO zones AS stored (id, data) SELECT id, data FROM received
         ON CONFLICT (id) DO UPDATE SET data = excluded.data WHERE stored.data <> excluded.data",
        Json(zones) as _
    )
    .execute(executor)
    .await?;
    Ok(())
}
