use sqlx::PgExecutor;

pub struct WindowUsage {
    pub request_count: i32,
    pub remaining_seconds: i32,
}

/// Counts one request in the key's window, and starts a new window if the last one has ended.
pub async fn count_request(
    executor: impl PgExecutor<'_>,
    key: &[u8],
    window_seconds: i32,
) -> sqlx::Result<WindowUsage> {
    sqlx::query_as!(
        WindowUsage,
        r#"INSERT INTO rate_limits AS stored (key, request_count, resets_at)
           VALUES ($1, 1, now() + $2::integer * interval '1 second')
           ON CONFLICT (key) DO UPDATE SET
               request_count = CASE WHEN stored.resets_at <= now() THEN 1 ELSE stored.request_count + 1 END,
               resets_at = CASE WHEN stored.resets_at <= now() THEN excluded.resets_at ELSE stored.resets_at END
           RETURNING request_count,
                     ceil(extract(epoch FROM resets_at - now()))::integer AS "remaining_seconds!""#,
        key, window_seconds,
    )
    .fetch_one(executor)
    .await
}

pub async fn delete_expired_windows(executor: impl PgExecutor<'_>) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM rate_limits WHERE resets_at < now()")
        .execute(executor)
        .await?;
    Ok(())
}
