use serde::Deserialize;

use super::names::{clean_text, convert_to_display_case};
use super::runways::{RunwayDirection, pair_runways};
use super::{COUNTRY, Length, fetch_layer};
use crate::config::BaseUrl;
use crate::models::{Aerodrome, AerodromeKind, Frequency};
use crate::providers::geojson::{Feature, RawPoint};
use crate::providers::{ProviderClient, ProviderError, parse_records};

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct Airport {
    #[serde(rename = "_id")]
    id: String,
    name: String,
    icao_code: Option<String>,
    #[serde(rename = "type")]
    type_code: u16,
    elevation: Option<Length>,
    frequencies: Option<Vec<AirportFrequency>>,
    runways: Option<Vec<RunwayDirection>>,
    telephone_services: Option<Vec<TelephoneService>>,
}

#[derive(Deserialize)]
struct AirportFrequency {
    value: String,
    name: Option<String>,
    #[serde(rename = "type")]
    type_code: Option<u16>,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct TelephoneService {
    phone_number: Option<String>,
}

pub async fn fetch_aerodromes(
    client: &ProviderClient,
    base_url: &BaseUrl,
) -> Result<Vec<Aerodrome>, ProviderError> {
    Ok(parse_records(
        "airport",
        fetch_layer(client, base_url, "apt").await?,
        convert_airport,
    ))
}

fn convert_airport(feature: Feature<Airport, RawPoint>) -> Result<Aerodrome, String> {
    let airport = feature.properties;
    let [lon, lat] = feature.geometry.to_position()?;
    Ok(Aerodrome {
        id: airport.id,
        icao: airport
            .icao_code
            .map(|code| code.trim().to_uppercase())
            .filter(|code| !code.is_empty()),
        name: convert_to_display_case(&clean_text(&airport.name)),
        kind: convert_kind(airport.type_code),
        country: COUNTRY.to_owned(),
        lat,
        lon,
        elevation_ft: airport
            .elevation
            .and_then(|elevation| elevation.to_feet().ok())
            .map(|feet| feet.round() as i32),
        runways: pair_runways(airport.runways.unwrap_or_default()),
        frequencies: airport
            .frequencies
            .into_iter()
            .flatten()
            .map(convert_frequency)
            .collect(),
        phones: airport
            .telephone_services
            .into_iter()
            .flatten()
            .filter_map(|service| service.phone_number)
            .collect(),
        website: None,
        registry_no: None,
        charts: Vec::new(),
    })
}

fn convert_kind(type_code: u16) -> AerodromeKind {
    match type_code {
        1 => AerodromeKind::Glider,
        3 => AerodromeKind::International,
        4 | 7 => AerodromeKind::Heliport,
        5 => AerodromeKind::Military,
        6 => AerodromeKind::Ultralight,
        8 => AerodromeKind::Closed,
        10 => AerodromeKind::Water,
        11..=13 => AerodromeKind::LandingStrip,
        _ => AerodromeKind::Civil,
    }
}

fn convert_frequency(frequency: AirportFrequency) -> Frequency {
    let service_name = match frequency.type_code {
        Some(0) => "Approach",
        Some(1) => "Apron",
        Some(5) => "Delivery",
        Some(7) => "FIS",
        Some(8) => "Gliding",
        Some(9) => "Ground",
        Some(10) => "Information",
        Some(13) => "Radar",
        Some(14) => "Tower",
        Some(15) => "ATIS",
        Some(22) => "AFIS",
        _ => "Radio",
    };
    Frequency {
        label: clean_text(frequency.name.as_deref().unwrap_or(service_name)),
        mhz: frequency.value,
    }
}
