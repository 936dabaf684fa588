use serde::Deserialize;

use super::fetch_layer;
use super::names::{clean_text, convert_to_display_case};
use crate::config::BaseUrl;
use crate::models::{NavPoint, NavPointKind};
use crate::providers::geojson::{Feature, RawPoint};
use crate::providers::{ProviderClient, ProviderError, parse_records};

/// Indexed by the export's `type`. A Doppler VOR is the same to a pilot as a conventional one.
const NAVAID_TYPES: [&str; 9] = [
    "DME", "TACAN", "NDB", "VOR", "VOR-DME", "VORTAC", "VOR", "VOR-DME", "VORTAC",
];
const KILOHERTZ_UNIT: u8 = 1;

#[derive(Deserialize)]
struct ReportingPoint {
    #[serde(rename = "_id")]
    id: String,
    name: String,
    compulsory: Option<bool>,
    airports: Option<Vec<String>>,
}

#[derive(Deserialize)]
struct Navaid {
    #[serde(rename = "_id")]
    id: String,
    name: String,
    identifier: String,
    #[serde(rename = "type")]
    type_code: usize,
    frequency: Option<NavaidFrequency>,
}

#[derive(Deserialize)]
struct NavaidFrequency {
    value: String,
    unit: u8,
}

pub async fn fetch_vfr_points(
    client: &ProviderClient,
    base_url: &BaseUrl,
) -> Result<Vec<NavPoint>, ProviderError> {
    Ok(parse_records(
        "reporting point",
        fetch_layer(client, base_url, "rpp").await?,
        convert_reporting_point,
    ))
}

pub async fn fetch_navaids(
    client: &ProviderClient,
    base_url: &BaseUrl,
) -> Result<Vec<NavPoint>, ProviderError> {
    Ok(parse_records(
        "navaid",
        fetch_layer(client, base_url, "nav").await?,
        convert_navaid,
    ))
}

fn convert_reporting_point(feature: Feature<ReportingPoint, RawPoint>) -> Result<NavPoint, String> {
    let point = feature.properties;
    let [lon, lat] = feature.geometry.to_position()?;
    let name = clean_text(&point.name);
    Ok(NavPoint {
        id: point.id,
        code: name.to_uppercase(),
        name,
        kind: NavPointKind::Vfr,
        lat,
        lon,
        compulsory: point.compulsory.unwrap_or(false),
        aerodrome_ids: point.airports.unwrap_or_default(),
        navaid_type: None,
        frequency: None,
    })
}

fn convert_navaid(feature: Feature<Navaid, RawPoint>) -> Result<NavPoint, String> {
    let navaid = feature.properties;
    let [lon, lat] = feature.geometry.to_position()?;
    Ok(NavPoint {
        id: navaid.id,
        code: navaid.identifier.trim().to_uppercase(),
        name: convert_to_display_case(&clean_text(&navaid.name)),
        kind: NavPointKind::Navaid,
        lat,
        lon,
        compulsory: false,
        aerodrome_ids: Vec::new(),
        navaid_type: NAVAID_TYPES.get(navaid.type_code).map(ToString::to_string),
        frequency: navaid.frequency.map(format_frequency),
    })
}

fn format_frequency(frequency: NavaidFrequency) -> String {
    match frequency.unit {
        KILOHERTZ_UNIT => format!("{} kHz", frequency.value.trim_end_matches(".000")),
        _ => format!("{} MHz", frequency.value),
    }
}
