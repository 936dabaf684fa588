use sqlx::types::Json;
use sqlx::{PgConnection, PgExecutor};

use super::unwrap_json_rows;
use crate::models::Notam;
use crate::providers::autorouter::AccessToken;

/// `locations` of `None` selects every NOTAM.
pub async fn list_notams(
    executor: impl PgExecutor<'_>,
    locations: Option<&[String]>,
) -> sqlx::Result<Vec<Notam>> {
    sqlx::query_scalar!(
        r#"SELECT data AS "data: Json<Notam>" FROM notams
           WHERE $1::text[] IS NULL OR data->'locations' ?| $1
           ORDER BY id"#,
        locations
    )
    .fetch_all(executor)
    .await
    .map(unwrap_json_rows)
}

/// Leaves out expired NOTAMs, so that the count falls during an outage as the real one does.
pub async fn count_unexpired_notams(executor: impl PgExecutor<'_>) -> sqlx::Result<i64> {
    sqlx::query_scalar!(
        r#"SELECT count(*) AS "count!" FROM notams
           WHERE coalesce((data->>'toUtc')::timestamptz > now(), true)"#
    )
    .fetch_one(executor)
    .await
}

pub async fn list_fetched_locations(executor: impl PgExecutor<'_>) -> sqlx::Result<Vec<String>> {
    sqlx::query_scalar!("SELECT code FROM notam_locations ORDER BY code")
        .fetch_all(executor)
        .await
}

/// Reads every source of codes, since each lacks some aerodromes that have NOTAMs.
pub async fn list_polish_aerodrome_codes(
    executor: impl PgExecutor<'_>,
) -> sqlx::Result<Vec<String>> {
    sqlx::query_scalar!(
        r#"SELECT icao AS "icao!" FROM (
               SELECT icao FROM aerodromes
               UNION SELECT data ->> 'icao' FROM ourairports_aerodromes
               UNION SELECT icao FROM aerodrome_charts
           ) AS known
           WHERE icao ~ '^EP[A-Z]{2}$'
           ORDER BY icao"#
    )
    .fetch_all(executor)
    .await
}

pub async fn replace_notams(
    connection: &mut PgConnection,
    locations: &[String],
    notams: &[Notam],
) -> sqlx::Result<()> {
    sqlx::query!(
        "WITH received AS (
             SELECT data->>'id' AS id, data FROM jsonb_array_elements($1) AS data
         ), deleted AS (
             DELETE FROM notams WHERE id NOT IN (SELECT id FROM received)
         )
         INSERT INTO notams (id, data) SELECT id, data FROM received
         ON CONFLICT (id) DO UPDATE SET data = excluded.data
         WHERE notams.data <> excluded.data",
        Json(notams) as _
    )
    .execute(&mut *connection)
    .await?;
    sqlx::query!(
        "WITH deleted AS (DELETE FROM notam_locations WHERE code <> ALL($1))
         INSERT INTO notam_locations (code) SELECT unnest($1::text[]) ON CONFLICT DO NOTHING",
        locations
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Returns the stored token of `client_id` if it outlasts a fetch.
pub async fn find_valid_token(
    executor: impl PgExecutor<'_>,
    client_id: &str,
) -> sqlx::Result<Option<AccessToken>> {
    sqlx::query_as!(
        AccessToken,
        "SELECT access_token AS value, issued_at, expires_at FROM autorouter_tokens
         WHERE client_id = $1 AND expires_at > now() + interval '2 minutes'",
        client_id
    )
    .fetch_optional(executor)
    .await
}

pub async fn store_token(
    executor: impl PgExecutor<'_>,
    client_id: &str,
    token: &AccessToken,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO autorouter_tokens (client_id, access_token, issued_at, expires_at)
         VALUES ($1, $2, $3, $4)
         ON CONFLICT (client_id) DO UPDATE SET access_token = $2, issued_at = $3, expires_at = $4",
        client_id,
        token.value,
        token.issued_at,
        token.expires_at
    )
    .execute(executor)
    .await?;
    Ok(())
}
