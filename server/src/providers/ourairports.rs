//! The worldwide `airports.csv` of OurAirports.

use std::ops::RangeInclusive;

use serde::Deserialize;

use super::geojson::convert_position;
use super::{ProviderClient, ProviderError, convert_records};
use crate::config::BaseUrl;
use crate::models::{Aerodrome, AerodromeKind};

// Poland's bounding box with a margin of 100 NM.
const LATITUDE_RANGE: RangeInclusive<f64> = 47.3..=56.6;
const LONGITUDE_RANGE: RangeInclusive<f64> = 11.3..=26.9;

#[derive(Deserialize)]
struct AirportRow {
    id: u32,
    ident: String,
    #[serde(rename = "type")]
    type_name: String,
    name: String,
    latitude_deg: f64,
    longitude_deg: f64,
    elevation_ft: Option<i32>,
    iso_country: String,
    icao_code: Option<String>,
    gps_code: Option<String>,
    home_link: Option<String>,
}

/// Returns the aerodromes in and around Poland.
pub async fn fetch_aerodromes(
    client: &ProviderClient,
    base_url: &BaseUrl,
) -> Result<Vec<Aerodrome>, ProviderError> {
    let csv = client
        .fetch_bytes(client.get(&base_url.join("/airports.csv")))
        .await?;
    // CSV has no closing bracket, so the final line break is the only sign of a complete file.
    if !csv.ends_with(b"\n") {
        return Err(ProviderError::Malformed(
            "airports.csv ends inside a row".to_owned(),
        ));
    }
    let is_out_of_range = |row: &AirportRow| {
        !LATITUDE_RANGE.contains(&row.latitude_deg) || !LONGITUDE_RANGE.contains(&row.longitude_deg)
    };
    let rows = csv::Reader::from_reader(csv.as_slice())
        .into_deserialize()
        .filter(|row| !row.as_ref().is_ok_and(is_out_of_range));
    Ok(convert_records("OurAirports row", rows, |row| {
        convert_row(row.map_err(|error| error.to_string())?)
    }))
}

fn convert_row(row: AirportRow) -> Result<Aerodrome, String> {
    let [lon, lat] = convert_position(&[row.longitude_deg, row.latitude_deg])?;
    Ok(Aerodrome {
        id: format!("ourairports-{}", row.id),
        icao: [row.icao_code, row.gps_code, Some(row.ident)]
            .into_iter()
            .flatten()
            .find(|code| is_icao_code(code)),
        name: row.name,
        kind: match row.type_name.as_str() {
            "large_airport" => AerodromeKind::International,
            "heliport" => AerodromeKind::Heliport,
            "seaplane_base" => AerodromeKind::Water,
            "closed" => AerodromeKind::Closed,
            "balloonport" => AerodromeKind::LandingStrip,
            _ => AerodromeKind::Civil,
        },
        country: row.iso_country,
        lat,
        lon,
        elevation_ft: row.elevation_ft,
        runways: Vec::new(),
        frequencies: Vec::new(),
        phones: Vec::new(),
        website: row
            .home_link
            .filter(|link| link.starts_with("http://") || link.starts_with("https://")),
        registry_no: None,
        charts: Vec::new(),
    })
}

fn is_icao_code(code: &str) -> bool {
    code.len() == 4 && code.bytes().all(|byte| byte.is_ascii_uppercase())
}
