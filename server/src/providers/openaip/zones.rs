use chrono::{DateTime, Utc};
use serde::Deserialize;

use super::names::clean_text;
use super::{Length, fetch_layer};
use crate::config::BaseUrl;
use crate::designator::normalize_designator;
use crate::models::{AltitudeReference, Frequency, Zone, ZoneType};
use crate::providers::geojson::{Feature, RawArea};
use crate::providers::{ProviderClient, ProviderError, parse_records};

const AIRSPACE_CLASSES: [&str; 7] = ["A", "B", "C", "D", "E", "F", "G"];

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct Airspace {
    #[serde(rename = "_id")]
    id: String,
    name: String,
    #[serde(rename = "type")]
    type_code: u16,
    icao_class: Option<usize>,
    activity: Option<u16>,
    lower_limit: Limit,
    upper_limit: Limit,
    frequencies: Option<Vec<AirspaceFrequency>>,
    remarks: Option<String>,
    active_from: Option<DateTime<Utc>>,
    active_until: Option<DateTime<Utc>>,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct Limit {
    #[serde(flatten)]
    height: Length,
    reference_datum: u8,
}

#[derive(Deserialize)]
struct AirspaceFrequency {
    value: String,
    name: Option<String>,
}

pub async fn fetch_zones(
    client: &ProviderClient,
    base_url: &BaseUrl,
) -> Result<Vec<Zone>, ProviderError> {
    Ok(parse_records(
        "airspace",
        fetch_layer(client, base_url, "asp").await?,
        convert_airspace,
    ))
}

fn convert_airspace(feature: Feature<Airspace, RawArea>) -> Result<Zone, String> {
    let airspace = feature.properties;
    let name = clean_text(&airspace.name);
    let zone_type = convert_zone_type(airspace.type_code);
    let (lower_ft, lower_ref) = convert_limit(&airspace.lower_limit)?;
    let (upper_ft, upper_ref) = convert_limit(&airspace.upper_limit)?;
    let frequencies = airspace
        .frequencies
        .into_iter()
        .flatten()
        .map(|frequency| Frequency {
            label: clean_text(frequency.name.as_deref().unwrap_or(&name)),
            mhz: frequency.value,
        })
        .collect();
    Ok(Zone {
        id: airspace.id,
        designator: normalize_designator(&name),
        name,
        zone_type,
        source_type_name: (zone_type == ZoneType::Other)
            .then(|| get_type_name(airspace.type_code).to_owned()),
        class: airspace
            .icao_class
            .and_then(|index| AIRSPACE_CLASSES.get(index))
            .map(ToString::to_string),
        activity: get_activity_name(airspace.activity, airspace.type_code).map(str::to_owned),
        lower_ft,
        lower_ref,
        upper_ft,
        upper_ref,
        geometry: feature.geometry.to_geometry()?,
        frequencies,
        remarks: airspace
            .remarks
            .as_deref()
            .map(clean_text)
            .filter(|remarks| !remarks.is_empty()),
        active_from_utc: airspace.active_from,
        active_until_utc: airspace.active_until,
    })
}

fn convert_limit(limit: &Limit) -> Result<(i32, AltitudeReference), String> {
    let reference = match limit.reference_datum {
        0 => AltitudeReference::Agl,
        1 => AltitudeReference::Amsl,
        2 => AltitudeReference::Fl,
        datum => return Err(format!("unknown referenceDatum {datum}")),
    };
    Ok((limit.height.to_feet()?.round() as i32, reference))
}

fn convert_zone_type(type_code: u16) -> ZoneType {
    match type_code {
        1 => ZoneType::R,
        2 => ZoneType::D,
        3 => ZoneType::P,
        4 => ZoneType::Ctr,
        5 => ZoneType::Tmz,
        6 => ZoneType::Rmz,
        7 => ZoneType::Tma,
        8 => ZoneType::Tra,
        9 => ZoneType::Tsa,
        10 => ZoneType::Fir,
        12 => ZoneType::Adiz,
        13 => ZoneType::Atz,
        14 | 36 => ZoneType::Matz,
        30 => ZoneType::Mrt,
        33 => ZoneType::Fis,
        _ => ZoneType::Other,
    }
}

fn get_type_name(type_code: u16) -> &'static str {
    match type_code {
        11 => "UIR",
        15 => "Airway",
        16 => "MTR",
        17 => "Alert area",
        18 => "Warning area",
        19 => "Protected area",
        20 => "HTZ",
        21 => "Gliding sector",
        22 => "TRP",
        23 => "TIZ",
        24 => "TIA",
        25 => "MTA",
        26 => "CTA",
        27 => "ACC sector",
        28 => "Sporting area",
        29 => "Overflight restriction",
        31 => "TFR",
        32 => "VFR sector",
        34 => "LTA",
        35 => "UTA",
        _ => "Other",
    }
}

fn get_activity_name(activity_code: Option<u16>, type_code: u16) -> Option<&'static str> {
    match (activity_code, type_code) {
        (Some(1), _) => Some("PARACHUTING"),
        (_, 21) => Some("GLIDING"),
        _ => None,
    }
}
