//! METAR and TAF: Polish stations from IMGW, and neighbouring ones from aviationweather.gov, which
//! also replaces IMGW when that fails.

use std::time::Duration;

use sqlx::PgConnection;

use super::{Job, JobError};
use crate::db::weather;
use crate::location_code::is_polish_code;
use crate::models::{DatasetName, WeatherReport, WeatherReportKind};
use crate::providers::{aviationweather, imgw};
use crate::state::AppState;
use crate::weather::report::select_newest_reports;

/// The Polish stations to request from aviationweather.gov, which lacks most military ones.
const FALLBACK_STATIONS: [&str; 17] = [
    "EPBY", "EPGD", "EPIR", "EPKK", "EPKT", "EPLB", "EPLL", "EPML", "EPMO", "EPPO", "EPRA", "EPRZ",
    "EPSC", "EPSY", "EPWA", "EPWR", "EPZG",
];

pub const METAR_JOB: Job = Job {
    source: "metar",
    datasets: &[DatasetName::Weather],
    interval: Duration::from_mins(5),
    depends_on: &[],
    is_enabled: |_| true,
    run: |state, connection| Box::pin(refresh_reports(state, connection, WeatherReportKind::Metar)),
};

pub const TAF_JOB: Job = Job {
    source: "taf",
    run: |state, connection| Box::pin(refresh_reports(state, connection, WeatherReportKind::Taf)),
    ..METAR_JOB
};

async fn refresh_reports(
    state: &AppState,
    connection: &mut PgConnection,
    kind: WeatherReportKind,
) -> Result<(), JobError> {
    let neighbour_stations = state
        .config
        .neighbour_stations
        .iter()
        .map(ToString::to_string)
        .collect();
    let reports = match imgw::fetch_reports(state, kind).await {
        Ok(reports) => add_neighbour_reports(state, kind, reports, neighbour_stations).await,
        Err(error) => {
            tracing::warn!(?kind, %error, "IMGW failed; using aviationweather.gov");
            fetch_fallback_reports(state, kind, neighbour_stations).await?
        }
    };
    Ok(weather::merge_reports(connection, kind, &select_newest_reports(reports)).await?)
}

/// A failure here must not discard the Polish reports.
async fn add_neighbour_reports(
    state: &AppState,
    kind: WeatherReportKind,
    mut reports: Vec<WeatherReport>,
    neighbour_stations: Vec<String>,
) -> Vec<WeatherReport> {
    match aviationweather::fetch_reports(state, kind, &neighbour_stations).await {
        Ok(neighbour_reports) => reports.extend(neighbour_reports),
        Err(error) => tracing::warn!(?kind, %error, "neighbouring stations were not refreshed"),
    }
    reports
}

async fn fetch_fallback_reports(
    state: &AppState,
    kind: WeatherReportKind,
    mut stations: Vec<String>,
) -> Result<Vec<WeatherReport>, JobError> {
    stations.extend(FALLBACK_STATIONS.map(str::to_owned));
    let reports = aviationweather::fetch_reports(state, kind, &stations).await?;
    if !reports.iter().any(|report| is_polish_code(&report.station)) {
        return Err(JobError::Implausible(
            "IMGW failed and aviationweather.gov has no Polish report".to_owned(),
        ));
    }
    Ok(reports)
}
