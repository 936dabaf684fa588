use std::time::Duration;

use sqlx::PgConnection;

use super::{Job, JobError};
use crate::db::{accounts, rate_limits, reports};

const DIAGNOSTICS_RETENTION_DAYS: i32 = 90;

pub const JOB: Job = Job {
    source: "retention",
    datasets: &[],
    interval: Duration::from_hours(1),
    depends_on: &[],
    is_enabled: |_| true,
    run: |_, connection| Box::pin(delete_expired_records(connection)),
};

async fn delete_expired_records(connection: &mut PgConnection) -> Result<(), JobError> {
    accounts::delete_expired_credentials(&mut *connection).await?;
    rate_limits::delete_expired_windows(&mut *connection).await?;
    reports::delete_old_diagnostics(connection, DIAGNOSTICS_RETENTION_DAYS).await?;
    Ok(())
}
