//! Scheduled jobs, one per file. Each copies one source into the database.

pub mod delete_expired_records;
pub mod import_terrain;
mod job;
pub mod refresh_aerodromes;
pub mod refresh_aip;
pub mod refresh_fuel;
pub mod refresh_gamets;
pub mod refresh_nav_points;
pub mod refresh_notams;
pub mod refresh_ourairports;
pub mod refresh_sigmets;
pub mod refresh_sigwx;
pub mod refresh_use_plans;
pub mod refresh_weather;
pub mod refresh_zones;
mod runner;

pub use job::{Job, JobError, ensure_plausible_count};
pub use runner::{run_job, run_job_if_due, start_scheduler};

pub const JOBS: &[&Job] = &[
    &refresh_ourairports::JOB,
    &refresh_aerodromes::JOB,
    &refresh_zones::JOB,
    &refresh_nav_points::JOB,
    &refresh_use_plans::AUP_JOB,
    &refresh_use_plans::UUP_JOB,
    &refresh_use_plans::NEXT_AUP_JOB,
    &import_terrain::JOB,
    &refresh_fuel::JOB,
    &delete_expired_records::JOB,
    &refresh_weather::METAR_JOB,
    &refresh_weather::TAF_JOB,
    &refresh_sigmets::JOB,
    &refresh_gamets::JOB,
    &refresh_sigwx::JOB,
    &refresh_notams::JOB,
    &refresh_aip::JOB,
];
