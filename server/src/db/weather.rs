use chrono::{DateTime, Utc};
use sqlx::PgExecutor;
use sqlx::types::Json;

use super::unwrap_json_rows;
use crate::models::{Gamet, Sigmet, WeatherReport, WeatherReportKind};

pub struct StoredChart {
    pub file_name: String,
    pub valid_utc: DateTime<Utc>,
}

/// `stations` of `None` selects every station.
pub async fn list_reports(
    executor: impl PgExecutor<'_>,
    kind: WeatherReportKind,
    stations: Option<&[String]>,
) -> sqlx::Result<Vec<WeatherReport>> {
    sqlx::query_as!(
        WeatherReport,
        r#"SELECT station, kind AS "kind: _", raw, issued_utc, fetched_at
           FROM weather_reports
           WHERE kind = $1 AND ($2::text[] IS NULL OR station = ANY($2))
           ORDER BY station"#,
        kind as WeatherReportKind,
        stations
    )
    .fetch_all(executor)
    .await
}

/// Stores `reports`, one per station, unless a newer one is stored. A station that is absent from
/// them keeps its last report for three days.
pub async fn merge_reports(
    executor: impl PgExecutor<'_>,
    kind: WeatherReportKind,
    reports: &[WeatherReport],
) -> sqlx::Result<()> {
    sqlx::query!(
        r#"WITH received AS (
               SELECT * FROM jsonb_to_recordset($2)
                   AS report (station text, raw text, "issuedUtc" timestamptz, "fetchedAt" timestamptz)
           ), deleted AS (
               DELETE FROM weather_reports
               WHERE kind = $1 AND fetched_at < now() - interval '3 days'
                   AND station NOT IN (SELECT station FROM received)
           )
           INSERT INTO weather_reports AS stored (kind, station, raw, issued_utc, fetched_at)
           SELECT $1, station, raw, "issuedUtc", "fetchedAt" FROM received
           ON CONFLICT (kind, station) DO UPDATE
           SET raw = excluded.raw, issued_utc = excluded.issued_utc, fetched_at = excluded.fetched_at
           WHERE excluded.issued_utc > stored.issued_utc
               OR (excluded.issued_utc = stored.issued_utc AND excluded.raw <> stored.raw)"#,
        kind as WeatherReportKind,
        Json(reports) as _
    )
    .execute(executor)
    .await?;
    Ok(())
}

pub async fn list_sigmets(executor: impl PgExecutor<'_>) -> sqlx::Result<Vec<Sigmet>> {
    sqlx::query_scalar!(r#"SELECT data AS "data: Json<Sigmet>" FROM sigmets ORDER BY id"#)
        .fetch_all(executor)
        .await
        .map(unwrap_json_rows)
}

pub async fn replace_sigmets(
    executor: impl PgExecutor<'_>,
    sigmets: &[Sigmet],
) -> sqlx::Result<()> {
    sqlx::query!(
        "WITH received AS (
             SELECT data->>'id' AS id, data FROM jsonb_array_elements($1) AS data
         ), deleted AS (
             DELETE FROM sigmets WHERE id NOT IN (SELECT id FROM received)
         )
         INSERT INTO sigmets (id, data) SELECT id, data FROM received
         ON CONFLICT (id) DO UPDATE SET data = excluded.data
         WHERE sigmets.data <> excluded.data",
        Json(sigmets) as _
    )
    .execute(executor)
    .await?;
    Ok(())
}

pub async fn list_gamets(executor: impl PgExecutor<'_>) -> sqlx::Result<Vec<Gamet>> {
    sqlx::query_scalar!(r#"SELECT data AS "data: Json<Gamet>" FROM gamets ORDER BY position"#)
        .fetch_all(executor)
        .await
        .map(unwrap_json_rows)
}

pub async fn replace_gamets(executor: impl PgExecutor<'_>, gamets: &[Gamet]) -> sqlx::Result<()> {
    sqlx::query!(
        "WITH deleted AS (DELETE FROM gamets WHERE position > jsonb_array_length($1))
         INSERT INTO gamets (data, position) SELECT * FROM jsonb_array_elements($1) WITH ORDINALITY
         ON CONFLICT (position) DO UPDATE SET data = excluded.data
         WHERE gamets.data <> excluded.data",
        Json(gamets) as _
    )
    .execute(executor)
    .await?;
    Ok(())
}

pub async fn get_newest_chart(executor: impl PgExecutor<'_>) -> sqlx::Result<Option<StoredChart>> {
    sqlx::query_as!(
        StoredChart,
        "SELECT file_name, valid_utc FROM sigwx_charts ORDER BY stored_at DESC LIMIT 1"
    )
    .fetch_optional(executor)
    .await
}

/// An image that is already stored keeps its valid time.
pub async fn insert_chart(executor: impl PgExecutor<'_>, chart: &StoredChart) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO sigwx_charts (file_name, valid_utc) VALUES ($1, $2) ON CONFLICT DO NOTHING",
        chart.file_name,
        chart.valid_utc
    )
    .execute(executor)
    .await?;
    Ok(())
}

/// Deletes all but the newest `retained_count` charts, and returns their file names.
pub async fn delete_old_charts(
    executor: impl PgExecutor<'_>,
    retained_count: i64,
) -> sqlx::Result<Vec<String>> {
    sqlx::query_scalar!(
        "DELETE FROM sigwx_charts
         WHERE file_name IN (SELECT file_name FROM sigwx_charts ORDER BY stored_at DESC OFFSET $1)
         RETURNING file_name",
        retained_count
    )
    .fetch_all(executor)
    .await
}
