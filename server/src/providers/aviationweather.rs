//! The aviationweather.gov Data API.

use chrono::serde::ts_seconds;
use chrono::{DateTime, Utc};
use serde::Deserialize;
use serde_json::Value;

use super::{ProviderError, parse_records};
use crate::location_code::{FIR_CODE, LocationCode};
use crate::models::{Ring, WeatherReport, WeatherReportKind};
use crate::state::AppState;
use crate::weather::report::build_report;
use crate::weather::sigmet::SigmetBulletin;

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct MetarRecord {
    icao_id: LocationCode,
    raw_ob: String,
    /// `reportTime` can be rounded to the hour.
    #[serde(with = "ts_seconds")]
    obs_time: DateTime<Utc>,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct TafRecord {
    icao_id: LocationCode,
    #[serde(rename = "rawTAF")]
    raw_taf: String,
    issue_time: DateTime<Utc>,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct SigmetRecord {
    fir_id: String,
    series_id: String,
    raw_sigmet: String,
    #[serde(with = "ts_seconds")]
    valid_time_from: DateTime<Utc>,
    #[serde(with = "ts_seconds")]
    valid_time_to: DateTime<Utc>,
    geom: Option<String>,
    #[serde(default)]
    coords: Value,
}

#[derive(Deserialize)]
struct Vertex {
    lat: f64,
    lon: f64,
}

pub async fn fetch_reports(
    state: &AppState,
    kind: WeatherReportKind,
    stations: &[String],
) -> Result<Vec<WeatherReport>, ProviderError> {
    let path = match kind {
        WeatherReportKind::Metar => "/metar",
        WeatherReportKind::Taf => "/taf",
    };
    let records = fetch_records(state, path, &[("ids", &stations.join(","))]).await?;
    Ok(parse_reports(kind, records))
}

pub fn parse_reports(kind: WeatherReportKind, records: Vec<Value>) -> Vec<WeatherReport> {
    match kind {
        WeatherReportKind::Metar => parse_records(
            "aviationweather.gov METAR",
            records,
            |record: MetarRecord| {
                build_report(kind, &record.icao_id, &record.raw_ob, record.obs_time)
            },
        ),
        WeatherReportKind::Taf => {
            parse_records("aviationweather.gov TAF", records, |record: TafRecord| {
                build_report(kind, &record.icao_id, &record.raw_taf, record.issue_time)
            })
        }
    }
}

/// Returns the SIGMETs of the Polish FIR, selected from the worldwide list.
pub async fn fetch_sigmets(state: &AppState) -> Result<Vec<SigmetBulletin>, ProviderError> {
    let records = fetch_records(state, &state.config.aviationweather_sigmet_path, &[]).await?;
    let has_local_record = records.iter().any(|record| record["firId"] == FIR_CODE);
    let mut bulletins = parse_sigmets(records);
    // The worldwide list is never empty, so an empty one says nothing about Poland.
    if bulletins.is_empty() {
        return Err(ProviderError::Malformed(
            "no international SIGMET record".to_owned(),
        ));
    }
    bulletins.retain(|bulletin| bulletin.fir_code == FIR_CODE);
    if bulletins.is_empty() && has_local_record {
        return Err(ProviderError::Malformed(format!(
            "no {FIR_CODE} SIGMET record is readable"
        )));
    }
    Ok(bulletins)
}

pub fn parse_sigmets(records: Vec<Value>) -> Vec<SigmetBulletin> {
    parse_records(
        "aviationweather.gov SIGMET",
        records,
        |record: SigmetRecord| {
            Ok(SigmetBulletin {
                rings: read_outlines(&record).unwrap_or_default(),
                fir_code: record.fir_id,
                sequence: record.series_id,
                message: record.raw_sigmet,
                valid_from: record.valid_time_from,
                valid_to: record.valid_time_to,
            })
        },
    )
}

/// Returns `None` for a line, or if a vertex is incomplete.
fn read_outlines(record: &SigmetRecord) -> Option<Vec<Ring>> {
    let outlines: Vec<Vec<Vertex>> = match record.geom.as_deref()? {
        "AREA" => vec![Vec::deserialize(&record.coords).ok()?],
        "AREAS" => Vec::deserialize(&record.coords).ok()?,
        _ => return None,
    };
    let convert_outline = |outline: &Vec<Vertex>| {
        outline
            .iter()
            .map(|vertex| [vertex.lon, vertex.lat])
            .collect()
    };
    Some(outlines.iter().map(convert_outline).collect())
}

async fn fetch_records(
    state: &AppState,
    path: &str,
    query: &[(&str, &str)],
) -> Result<Vec<Value>, ProviderError> {
    let client = &state.provider_client;
    let request = client.get(&state.config.aviationweather_base_url.join(path));
    let body = client
        .fetch_bytes(request.query(query).query(&[("format", "json")]))
        .await?;
    // "No data" is a 204 without a body.
    if body.is_empty() {
        return Ok(Vec::new());
    }
    Ok(serde_json::from_slice(&body)?)
}
