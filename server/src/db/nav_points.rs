use sqlx::PgExecutor;
use sqlx::types::Json;

use super::unwrap_json_rows;
use crate::models::{NavPoint, NavPointKind};

pub async fn list_nav_points(executor: impl PgExecutor<'_>) -> sqlx::Result<Vec<NavPoint>> {
    sqlx::query_scalar!(r#"SELECT data AS "data: Json<NavPoint>" FROM nav_points ORDER BY id"#)
        .fetch_all(executor)
        .await
        .map(unwrap_json_rows)
}

pub async fn count_nav_points(
    executor: impl PgExecutor<'_>,
    kind: NavPointKind,
) -> sqlx::Result<i64> {
    sqlx::query_scalar!(
        r#"SELECT count(*) AS "count!" FROM nav_points WHERE data ->> 'kind' = $1"#,
        kind as NavPointKind
    )
    .fetch_one(executor)
    .await
}

pub async fn replace_nav_points(
    executor: impl PgExecutor<'_>,
    nav_points: &[NavPoint],
) -> sqlx::Result<()> {
    sqlx::query!(
        "WITH received AS (
             SELECT DISTINCT ON (1) data ->> 'id' AS id, data FROM jsonb_array_elements($1) AS data
         ), removed AS (
             DELETE FROM nav_points WHERE id NOT IN (SELECT id FROM received)
         )
         INSERT INTO nav_points AS stored (id, data) SELECT id, data FROM received
         ON CONFLICT (id) DO UPDATE SET data = excluded.data WHERE stored.data <> excluded.data",
        Json(nav_points) as _
    )
    .execute(executor)
    .await?;
    Ok(())
}
