use std::panic::AssertUnwindSafe;
use std::sync::Arc;
use std::time::{Duration, Instant};

use chrono::Utc;
use futures_util::FutureExt;
use sqlx::{Connection, PgConnection, PgExecutor, PgTransaction};
use tokio::sync::Mutex;
use tokio_cron_scheduler::{JobScheduler, JobSchedulerError};

use super::{JOBS, Job, JobError};
use crate::db::sources;
use crate::state::AppState;

/// How often the scheduler looks for due jobs. The times of the last runs are in the database,
/// so a restart or a second instance does not repeat a fetch.
/// It is a cron expression (every second) because the scheduler never runs a repeated job again
/// once a tick is later than its interval.
const POLL_SCHEDULE: &str = "* * * * * *";
/// Ends a run that hangs on a database connection that the network dropped silently.
const RUN_TIMEOUT: Duration = Duration::from_mins(30);

pub async fn start_scheduler(state: Arc<AppState>) -> Result<JobScheduler, JobSchedulerError> {
    let scheduler = JobScheduler::new().await?;
    for &job in JOBS.iter().filter(|job| (job.is_enabled)(&state.config)) {
        let state = state.clone();
        let run_lock = Arc::new(Mutex::new(()));
        let poll = tokio_cron_scheduler::Job::new_async(POLL_SCHEDULE, move |_, _| {
            Box::pin(poll_job(state.clone(), job, run_lock.clone()))
        })?;
        scheduler.add(poll).await?;
    }
    scheduler.start().await?;
    Ok(scheduler)
}

async fn poll_job(state: Arc<AppState>, job: &Job, run_lock: Arc<Mutex<()>>) {
    let Ok(_guard) = run_lock.try_lock() else {
        return;
    };
    match tokio::time::timeout(RUN_TIMEOUT, run_job_if_due(&state, job)).await {
        Ok(Ok(())) => {}
        Ok(Err(error)) => tracing::warn!(source = job.source, %error, "refresh failed"),
        Err(_elapsed) => tracing::warn!(source = job.source, "refresh timed out"),
    }
}

/// Runs `job` unless its source is fresh or another instance is running it.
pub async fn run_job_if_due(state: &AppState, job: &Job) -> Result<(), JobError> {
    if !is_job_due(state, &state.pool, job).await? {
        return Ok(());
    }
    let mut connection = open_connection(state).await?;
    let mut transaction = connection.begin().await?;
    // Another instance may have finished a run between the first check and the lock.
    if sources::try_lock_source(&mut *transaction, job.source).await?
        && is_job_due(state, &mut *transaction, job).await?
    {
        return run_and_record(state, job, transaction).await;
    }
    transaction.rollback().await?;
    Ok(connection.close().await?)
}

/// Runs `job` regardless of its schedule and of other instances.
pub async fn run_job(state: &AppState, job: &Job) -> Result<(), JobError> {
    let mut connection = open_connection(state).await?;
    run_and_record(state, job, connection.begin().await?).await
}

/// A job holds its connection while it waits for a provider, so it takes none from the pool that
/// serves requests.
async fn open_connection(state: &AppState) -> sqlx::Result<PgConnection> {
    PgConnection::connect_with(&state.pool.connect_options()).await
}

async fn is_job_due(
    state: &AppState,
    executor: impl PgExecutor<'_>,
    job: &Job,
) -> sqlx::Result<bool> {
    let statuses = sources::list_statuses(executor).await?;
    let interval = state.config.refresh_interval.unwrap_or(job.interval);
    Ok(job.is_due(&statuses, interval, Utc::now()))
}

async fn run_and_record(
    state: &AppState,
    job: &Job,
    mut transaction: PgTransaction<'_>,
) -> Result<(), JobError> {
    let started_at = Instant::now();
    let mut savepoint = transaction.begin().await?;
    let run = AssertUnwindSafe((job.run)(state, &mut savepoint)).catch_unwind();
    let outcome = run.await.unwrap_or(Err(JobError::Panic));
    match &outcome {
        Ok(()) => {
            savepoint.commit().await?;
            sources::record_success(&mut *transaction, job.source).await?;
        }
        Err(error) => {
            savepoint.rollback().await?;
            let message = error.to_string().replace('\0', "");
            sources::record_failure(&mut *transaction, job.source, &message).await?;
        }
    }
    for &dataset in job.datasets {
        sources::notify_status_changed(&mut *transaction, dataset).await?;
    }
    transaction.commit().await?;
    outcome.inspect(
        |()| tracing::info!(source = job.source, duration = ?started_at.elapsed(), "refreshed"),
    )
}
