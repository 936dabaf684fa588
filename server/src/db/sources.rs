use chrono::{DateTime, Utc};
use sqlx::PgExecutor;

use crate::models::DatasetName;
use crate::notifications::STATUS_CHANGED_CHANNEL;

#[derive(Debug)]
pub struct SourceStatus {
    pub source: String,
    /// End of the last successful run.
    pub as_of: Option<DateTime<Utc>>,
    /// Start of the last finished run.
    pub attempted_at: DateTime<Utc>,
    /// Failed runs since the last successful one.
    pub failure_count: i32,
    pub last_error: Option<String>,
}

pub async fn list_statuses(executor: impl PgExecutor<'_>) -> sqlx::Result<Vec<SourceStatus>> {
    sqlx::query_as!(
        SourceStatus,
        "SELECT source, as_of, attempted_at, failure_count, last_error FROM source_status"
    )
    .fetch_all(executor)
    .await
}

/// Returns the time of the last successful fetch of `source`. Read it before the data, so that a
/// concurrent refresh can make the data newer than this time but never older.
pub async fn get_as_of(
    executor: impl PgExecutor<'_>,
    source: &str,
) -> sqlx::Result<Option<DateTime<Utc>>> {
    let as_of = sqlx::query_scalar!("SELECT as_of FROM source_status WHERE source = $1", source)
        .fetch_optional(executor)
        .await?;
    Ok(as_of.flatten())
}

/// Takes the advisory lock of `source` until the transaction ends; false if another holds it.
pub async fn try_lock_source(executor: impl PgExecutor<'_>, source: &str) -> sqlx::Result<bool> {
    sqlx::query_scalar!(
        r#"SELECT pg_try_advisory_xact_lock(hashtextextended('source:' || $1, 0)) AS "is_locked!""#,
        source
    )
    .fetch_one(executor)
    .await
}

pub async fn record_success(executor: impl PgExecutor<'_>, source: &str) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO source_status (source, as_of, attempted_at, failure_count)
         VALUES ($1, clock_timestamp(), now(), 0)
         ON CONFLICT (source) DO UPDATE
         SET as_of = excluded.as_of, attempted_at = now(), failure_count = 0, last_error = NULL",
        source
    )
    .execute(executor)
    .await?;
    Ok(())
}

pub async fn record_failure(
    executor: impl PgExecutor<'_>,
    source: &str,
    error: &str,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO source_status (source, attempted_at, failure_count, last_error)
         VALUES ($1, now(), 1, $2)
         ON CONFLICT (source) DO UPDATE
         SET attempted_at = now(), failure_count = source_status.failure_count + 1, last_error = $2",
        source,
        error
    )
    .execute(executor)
    .await?;
    Ok(())
}

/// Makes every instance drop its cached replies of `dataset` when the transaction commits.
pub async fn notify_status_changed(
    executor: impl PgExecutor<'_>,
    dataset: DatasetName,
) -> sqlx::Result<()> {
    sqlx::query!(
        "SELECT FROM pg_notify($1, $2)",
        STATUS_CHANGED_CHANNEL,
        dataset as DatasetName
    )
    .execute(executor)
    .await?;
    Ok(())
}
