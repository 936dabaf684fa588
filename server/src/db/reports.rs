use sqlx::PgExecutor;
use uuid::Uuid;

use crate::models::{DiagnosticsRequest, ErrorReportRequest, FeedbackRequest, FuelReportRequest};

pub async fn is_known_aerodrome(
    executor: impl PgExecutor<'_>,
    aerodrome_id: &str,
) -> sqlx::Result<bool> {
    sqlx::query_scalar!(
        r#"SELECT EXISTS (SELECT FROM aerodromes WHERE id = $1) AS "exists!""#,
        aerodrome_id
    )
    .fetch_one(executor)
    .await
}

pub async fn insert_fuel_report(
    executor: impl PgExecutor<'_>,
    report: &FuelReportRequest,
    user_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO fuel_stations (id, aerodrome_key, source, fuels, note, status, reported_by)
         VALUES ($1, $2, 'PILOT', $3, nullif($4, ''), 'PENDING', $5)
         ON CONFLICT (id) DO NOTHING",
        report.id,
        report.aerodrome_id,
        &report.fuels as _,
        report.note.as_deref().map(str::trim),
        user_id,
    )
    .execute(executor)
    .await?;
    Ok(())
}

pub async fn insert_error_report(
    executor: impl PgExecutor<'_>,
    report: &ErrorReportRequest,
    user_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO error_reports (id, aerodrome_id, category, text, user_id) VALUES ($1, $2, $3, $4, $5)
         ON CONFLICT (id) DO NOTHING",
        report.id, report.aerodrome_id, report.category as _, report.text.trim(), user_id,
    )
    .execute(executor)
    .await?;
    Ok(())
}

pub async fn insert_feedback(
    executor: impl PgExecutor<'_>,
    feedback: &FeedbackRequest,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO feedback (id, kind, text) VALUES ($1, $2, $3) ON CONFLICT (id) DO NOTHING",
        feedback.id,
        feedback.kind as _,
        feedback.text.trim(),
    )
    .execute(executor)
    .await?;
    Ok(())
}

pub async fn insert_diagnostics(
    executor: impl PgExecutor<'_>,
    report: &DiagnosticsRequest,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO diagnostics (app_version, platform, error_name, stack) VALUES ($1, $2, $3, $4)",
        report.app_version, report.platform as _, report.error_name, report.stack,
    )
    .execute(executor)
    .await?;
    Ok(())
}

pub async fn delete_old_diagnostics(
    executor: impl PgExecutor<'_>,
    retention_days: i32,
) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM diagnostics WHERE received_on < current_date - $1::integer",
        retention_days
    )
    .execute(executor)
    .await?;
    Ok(())
}
