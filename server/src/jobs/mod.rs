//! Scheduled jobs, one per file. Each copies one source into the database.

mod job;
mod runner;

pub use job::{Job, JobError, ensure_plausible_count};
pub use runner::{run_job, run_job_if_due, start_scheduler};

pub const JOBS: &[&Job] = &[];
