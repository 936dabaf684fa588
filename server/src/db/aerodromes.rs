use sqlx::PgExecutor;
use sqlx::types::Json;

use super::unwrap_json_rows;
use crate::models::Aerodrome;

/// Returns the aerodromes with their AIP charts and the maintainer's corrections.
pub async fn list_aerodromes(executor: impl PgExecutor<'_>) -> sqlx::Result<Vec<Aerodrome>> {
    sqlx::query_scalar!(
        r#"SELECT aerodromes.data || jsonb_strip_nulls(jsonb_build_object(
               'phones', coalesce(by_id.phones, by_icao.phones),
               'frequencies', coalesce(by_id.frequencies, by_icao.frequencies),
               'website', coalesce(by_id.website, by_icao.website),
               'registryNo', coalesce(by_id.registry_no, by_icao.registry_no),
               'charts', (
                   SELECT jsonb_agg(chart ORDER BY volume <> 'VFR', volume, position)
                   FROM aerodrome_charts,
                       jsonb_array_elements(charts) WITH ORDINALITY AS item (chart, position)
                   WHERE aerodrome_charts.icao = aerodromes.icao
               )
           )) AS "data!: Json<Aerodrome>"
           FROM aerodromes
           LEFT JOIN aerodrome_corrections AS by_id ON by_id.aerodrome_key = aerodromes.id
           LEFT JOIN aerodrome_corrections AS by_icao ON by_icao.aerodrome_key = aerodromes.icao
           ORDER BY aerodromes.id"#
    )
    .fetch_all(executor)
    .await
    .map(unwrap_json_rows)
}

pub async fn list_military_icao_codes(executor: impl PgExecutor<'_>) -> sqlx::Result<Vec<String>> {
    sqlx::query_scalar!(
        r#"SELECT icao AS "icao!" FROM aerodromes
           WHERE icao IS NOT NULL AND data ->> 'kind' = 'MILITARY'"#
    )
    .fetch_all(executor)
    .await
}

pub async fn count_aerodromes(executor: impl PgExecutor<'_>, country: &str) -> sqlx::Result<i64> {
    sqlx::query_scalar!(
        r#"SELECT count(*) AS "count!" FROM aerodromes WHERE data ->> 'country' = $1"#,
        country
    )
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
             DELETE FROM aerodromes WHERE id NOT IN (SELECT id FROM received)
         )
         INSERT INTO aerodromes AS stored (id, data) SELECT id, data FROM received
         ON CONFLICT (id) DO UPDATE SET data = excluded.data WHERE stored.data <> excluded.data",
        Json(aerodromes) as _
    )
    .execute(executor)
    .await?;
    Ok(())
}
