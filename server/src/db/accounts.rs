use chrono::{DateTime, Utc};
use sqlx::{PgExecutor, PgPool};
use uuid::Uuid;

pub async fn replace_code(
    executor: impl PgExecutor<'_>,
    email: &str,
    code_hash: &str,
    expires_at: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO sign_in_codes (email, code_hash, expires_at) VALUES ($1, $2, $3)
         ON CONFLICT (email) DO UPDATE SET code_hash = $2, expires_at = $3, attempt_count = 0",
        email,
        code_hash,
        expires_at,
    )
    .execute(executor)
    .await?;
    Ok(())
}

/// Counts one attempt and returns the hash to compare, or `None` if no attempt remains.
/// The row lock of the single statement makes the limit hold under concurrent requests.
pub async fn claim_code_attempt(
    executor: impl PgExecutor<'_>,
    email: &str,
    max_attempt_count: i32,
) -> sqlx::Result<Option<String>> {
    sqlx::query_scalar!(
        "UPDATE sign_in_codes SET attempt_count = attempt_count + 1
         WHERE email = $1 AND attempt_count < $2 AND expires_at > now()
         RETURNING code_hash",
        email,
        max_attempt_count,
    )
    .fetch_optional(executor)
    .await
}

pub struct SessionRow {
    pub id: Uuid,
    pub user_id: Uuid,
}

/// Deletes the code and opens a session, creating the user at the first sign-in.
/// Returns `None` if a concurrent request has used or replaced the code.
pub async fn exchange_code_for_session(
    executor: impl PgExecutor<'_>,
    email: &str,
    code_hash: &str,
    expires_at: DateTime<Utc>,
) -> sqlx::Result<Option<SessionRow>> {
    sqlx::query_as!(
        SessionRow,
        "WITH used_code AS (
             DELETE FROM sign_in_codes WHERE email = $1 AND code_hash = $2 RETURNING email
         ), account AS (
             INSERT INTO users (email) SELECT email FROM used_code
             ON CONFLICT (email) DO UPDATE SET email = excluded.email
             RETURNING id
         )
         INSERT INTO sessions (user_id, expires_at) SELECT id, $3 FROM account
         RETURNING id, user_id",
        email,
        code_hash,
        expires_at,
    )
    .fetch_optional(executor)
    .await
}

pub async fn find_session(
    executor: impl PgExecutor<'_>,
    session_id: Uuid,
) -> sqlx::Result<Option<SessionRow>> {
    sqlx::query_as!(
        SessionRow,
        "SELECT id, user_id FROM sessions WHERE id = $1 AND expires_at > now()",
        session_id,
    )
    .fetch_optional(executor)
    .await
}

pub async fn delete_session(executor: impl PgExecutor<'_>, session_id: Uuid) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM sessions WHERE id = $1", session_id)
        .execute(executor)
        .await?;
    Ok(())
}

/// Sessions and error reports cascade. Approved fuel stations stay, without their reporter.
pub async fn delete_user(pool: &PgPool, user_id: Uuid) -> sqlx::Result<()> {
    let mut transaction = pool.begin().await?;
    sqlx::query!(
        "DELETE FROM fuel_stations WHERE reported_by = $1 AND status <> 'APPROVED'",
        user_id
    )
    .execute(&mut *transaction)
    .await?;
    sqlx::query!(
        "WITH deleted_user AS (DELETE FROM users WHERE id = $1 RETURNING email)
         DELETE FROM sign_in_codes WHERE email IN (SELECT email FROM deleted_user)",
        user_id,
    )
    .execute(&mut *transaction)
    .await?;
    transaction.commit().await
}

pub async fn delete_expired_credentials(executor: impl PgExecutor<'_>) -> sqlx::Result<()> {
    sqlx::query!(
        "WITH expired_codes AS (DELETE FROM sign_in_codes WHERE expires_at < now())
         DELETE FROM sessions WHERE expires_at < now()"
    )
    .execute(executor)
    .await?;
    Ok(())
}
