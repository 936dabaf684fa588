use sqlx::PgExecutor;
use sqlx::types::Json;

use super::unwrap_json_rows;
use crate::models::Aerodrome;

pub async fn list_aerodromes(executor: impl PgExecutor<'_>) -> sqlx::Result<Vec<Aerodrome>> {
    sqlx::query_scalar!(
        r#"SELECT data AS "data: Json<Aerodrome>" FROM ourairports_aerodromes ORDER BY id"#
    )
    .fetch_all(executor)
    .await
    .map(unwrap_json_rows)
}

pub async fn count_aerodromes(executor: impl PgExecutor<'_>) -> sqlx::Result<i64> {
    sqlx::query_scalar!(r#"SELECT count(*) AS "count!" FROM ourairports_aerodromes"#)
        .fetch_one(executor)
        .await
}

pub async fn replace_aerodromes(
    executor: impl PgExecutor<'_>,
    aerodromes: &[Aerodrome],
) -> sqlx::Result<()> {
    sqlx::query!(
        "WITH received AS (
             SELECT DISTINCT ON (1) data ->> 'id' AS id, data FROM jsonb_array_elements($1) AS data
         ), removed AS (
             DELETE FROM ourairports_aerodromes WHERE id NOT IN (SELECT id FROM received)
         )
         INSERT INTO ourairports_aerodromes AS stored (id, data) SELECT id, data FROM received
         ON CONFLICT (id) DO UPDATE SET data = excluded.data WHERE stored.data <> excluded.data",
        Json(aerodromes) as _
    )
    .execute(executor)
    .await?;
    Ok(())
}
