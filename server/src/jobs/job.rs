use std::time::Duration;

use chrono::{DateTime, Utc};
use futures_util::future::BoxFuture;
use sqlx::PgConnection;

use crate::config::Config;
use crate::db::sources::SourceStatus;
use crate::models::DatasetName;
use crate::providers::ProviderError;
use crate::state::AppState;

/// The delay after one failure. It doubles with each further one, up to the job's interval.
const FIRST_RETRY_DELAY: Duration = Duration::from_secs(10);
const MAX_RETRY_DELAY: Duration = Duration::from_mins(30);

#[derive(Debug, thiserror::Error)]
pub enum JobError {
    #[error(transparent)]
    Provider(#[from] ProviderError),
    #[error("implausible data: {0}")]
    Implausible(String),
    #[error("database error: {0}")]
    Database(#[from] sqlx::Error),
    #[error("storage error: {0}")]
    Storage(#[from] std::io::Error),
    #[error("the job panicked")]
    Panic,
}

type RunFunction =
    for<'a> fn(&'a AppState, &'a mut PgConnection) -> BoxFuture<'a, Result<(), JobError>>;

pub struct Job {
    /// The key in `source_status` and the name in `/health`.
    pub source: &'static str,
    /// The datasets whose replies show this source's `asOfUtc`.
    pub datasets: &'static [DatasetName],
    pub interval: Duration,
    /// Sources whose tables this job reads. It waits for their first run, and runs again after
    /// each of their successful runs.
    pub depends_on: &'static [&'static str],
    pub is_enabled: fn(&Config) -> bool,
    /// Fetches and stores the source. The connection is inside the transaction that holds the
    /// source's lock and records the outcome; an error rolls back whatever the job wrote to it.
    pub run: RunFunction,
}

impl Job {
    pub(super) fn is_due(
        &self,
        statuses: &[SourceStatus],
        interval: Duration,
        now: DateTime<Utc>,
    ) -> bool {
        let find_status = |source: &str| statuses.iter().find(|status| status.source == source);
        let dependencies: Option<Vec<_>> = self
            .depends_on
            .iter()
            .map(|source| find_status(source))
            .collect();
        let Some(dependencies) = dependencies else {
            return false;
        };
        let Some(status) = find_status(self.source) else {
            return true;
        };
        let has_newer_dependency = dependencies
            .iter()
            .any(|dependency| dependency.as_of > Some(status.attempted_at));
        has_newer_dependency
            || now >= status.attempted_at + compute_delay(interval, status.failure_count)
    }
}

fn compute_delay(interval: Duration, failure_count: i32) -> Duration {
    match failure_count.unsigned_abs() {
        0 => interval,
        count => FIRST_RETRY_DELAY
            .saturating_mul(2_u32.saturating_pow(count - 1))
            .min(MAX_RETRY_DELAY)
            .min(interval),
    }
}

/// Refuses a download that is empty or has less than half of the `stored_count` records.
pub fn ensure_plausible_count(
    record_kind: &str,
    received_count: usize,
    stored_count: i64,
) -> Result<(), JobError> {
    if received_count == 0 || (received_count as i64) * 2 < stored_count {
        return Err(JobError::Implausible(format!(
            "received {received_count} {record_kind}, {stored_count} are stored"
        )));
    }
    Ok(())
}

#[cfg(test)]
mod tests {
    use super::*;

    const NOW: DateTime<Utc> = DateTime::UNIX_EPOCH;
    const JOB: Job = Job {
        source: "plans",
        datasets: &[],
        interval: Duration::from_hours(1),
        depends_on: &["zones"],
        is_enabled: |_| true,
        run: |_, _| Box::pin(async { Ok(()) }),
    };

    fn build_status(source: &str, age_seconds: u64, failure_count: i32) -> SourceStatus {
        let attempted_at = NOW - Duration::from_secs(age_seconds);
        SourceStatus {
            source: source.to_owned(),
            as_of: (failure_count == 0).then_some(attempted_at),
            attempted_at,
            failure_count,
            last_error: None,
        }
    }

    fn is_due_after(age_seconds: u64, failure_count: i32) -> bool {
        let statuses = [
            build_status("zones", 9000, 0),
            build_status("plans", age_seconds, failure_count),
        ];
        JOB.is_due(&statuses, JOB.interval, NOW)
    }

    #[test]
    fn waits_for_first_run_of_dependency() {
        assert!(!JOB.is_due(&[], JOB.interval, NOW));
    }

    #[test]
    fn runs_although_dependency_failed() {
        assert!(JOB.is_due(&[build_status("zones", 1, 1)], JOB.interval, NOW));
    }

    #[test]
    fn runs_again_after_dependency_refreshed() {
        assert!(JOB.is_due(
            &[build_status("zones", 1, 0), build_status("plans", 2, 0)],
            JOB.interval,
            NOW
        ));
    }

    #[test]
    fn skips_source_within_interval() {
        assert_eq!(
            [is_due_after(3599, 0), is_due_after(3600, 0)],
            [false, true]
        );
    }

    #[test]
    fn doubles_retry_delay() {
        assert_eq!(
            [
                is_due_after(10, 1),
                is_due_after(39, 3),
                is_due_after(40, 3)
            ],
            [true, false, true]
        );
    }

    #[test]
    fn caps_retry_delay() {
        assert!(is_due_after(MAX_RETRY_DELAY.as_secs(), 1000));
    }
}
