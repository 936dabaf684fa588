//! IMGW, the Polish meteorological service. Only raw text and times are read, since its decoded
//! fields are inconsistent.

mod sigmets;

use chrono::{DateTime, Utc};
use serde::Deserialize;
use serde::de::DeserializeOwned;
use serde_json::Value;

pub use sigmets::{fetch_sigmets, parse_sigmets};

use super::{ProviderError, parse_records};
use crate::location_code::{FIR_CODE, LocationCode};
use crate::models::{Gamet, WeatherReport, WeatherReportKind};
use crate::state::AppState;
use crate::weather::gamet::build_gamet;
use crate::weather::report::build_report;

#[derive(Deserialize)]
struct ReportRecord {
    station: LocationCode,
    message: String,
    date: DateTime<Utc>,
}

#[derive(Deserialize)]
struct GametRecord {
    message: String,
}

/// Returns the reports of all Polish stations; there is at least one.
pub async fn fetch_reports(
    state: &AppState,
    kind: WeatherReportKind,
) -> Result<Vec<WeatherReport>, ProviderError> {
    let (product, container_key) = match kind {
        WeatherReportKind::Metar => ("metar", "metars"),
        WeatherReportKind::Taf => ("taf", "tafs"),
    };
    let reply: Value = fetch_product(state, product).await?;
    let records = list_entries(&reply)
        .flat_map(|(_, station)| collect_messages(&station[container_key]))
        .collect();
    let reports = parse_records("IMGW report", records, |record: ReportRecord| {
        build_report(kind, &record.station, &record.message, record.date)
    });
    if reports.is_empty() {
        return Err(ProviderError::Malformed(format!("no {product} record")));
    }
    Ok(reports)
}

pub async fn fetch_gamets(
    state: &AppState,
    now: DateTime<Utc>,
) -> Result<Vec<Gamet>, ProviderError> {
    let reply: Value = fetch_product(state, "gamet").await?;
    let parse_area = |(area, container): (&String, &Value)| {
        parse_records(
            "IMGW GAMET",
            collect_messages(container),
            |record: GametRecord| build_gamet(area, &record.message, now),
        )
    };
    Ok(list_entries(&reply[FIR_CODE])
        .flat_map(parse_area)
        .collect())
}

pub async fn fetch_chart_image(state: &AppState) -> Result<Vec<u8>, ProviderError> {
    let client = &state.provider_client;
    client
        .fetch_bytes(client.get(&state.config.imgw_base_url.join("/image/significant/pl")))
        .await
}

/// Further parameters, such as `count`, make the service answer 400.
async fn fetch_product<T: DeserializeOwned>(
    state: &AppState,
    product: &str,
) -> Result<T, ProviderError> {
    let client = &state.provider_client;
    let request = client.get(&state.config.imgw_base_url.join("/data/last"));
    client
        .fetch_json(request.query(&[("params", product), ("format", "json")]))
        .await
}

fn list_entries(value: &Value) -> impl Iterator<Item = (&String, &Value)> {
    value.as_object().into_iter().flatten()
}

/// Collects every object with a `message`: the keys between a station and its records vary by
/// report type, and that of a SPECI is not documented.
fn collect_messages(value: &Value) -> Vec<Value> {
    match value {
        Value::Object(fields) if fields.contains_key("message") => vec![value.clone()],
        Value::Object(fields) => fields.values().flat_map(collect_messages).collect(),
        Value::Array(items) => items.iter().flat_map(collect_messages).collect(),
        _ => Vec::new(),
    }
}
