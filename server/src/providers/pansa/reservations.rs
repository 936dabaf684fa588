//! A reservation is never dropped for an unreadable part. The part widens instead: a time to the
//! plan's validity, a level to the zone's limit, and a geometry to none.

use serde::Deserialize;
use serde_json::Value;

use super::parse_time;
use crate::designator::normalize_designator;
use crate::models::{ActivationStatus, AltitudeReference, Geometry, Period, SURFACE, UNLIMITED};
use crate::providers::geojson::RawArea;

pub struct ReservedArea {
    pub designator: String,
    /// PANSA's type name, such as `TSA` or `ADHOC`.
    pub element_type: Option<String>,
    pub geometry: Option<Geometry>,
    pub reservations: Vec<Reservation>,
}

pub struct Reservation {
    pub period: Period,
    pub lower: Option<(i32, AltitudeReference)>,
    pub upper: Option<(i32, AltitudeReference)>,
    pub status: ActivationStatus,
    pub unit: Option<String>,
    pub remarks: Option<String>,
}

#[derive(Deserialize)]
pub struct PlanFeature {
    properties: Properties,
    #[serde(default)]
    geometry: Value,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct Properties {
    designator: String,
    airspace_element_type: Option<String>,
    airspace_reservations: Vec<Value>,
}

pub fn convert_feature(feature: PlanFeature, validity: &Period) -> Result<ReservedArea, String> {
    let properties = feature.properties;
    let designator = properties.designator.trim();
    if designator.is_empty() {
        return Err("designator is empty".to_owned());
    }
    Ok(ReservedArea {
        designator: normalize_designator(designator).unwrap_or_else(|| designator.to_uppercase()),
        element_type: properties.airspace_element_type,
        geometry: RawArea::deserialize(feature.geometry)
            .ok()
            .and_then(|area| area.to_geometry().ok()),
        reservations: properties
            .airspace_reservations
            .iter()
            .filter(|reservation| reservation["reservationStatus"] != "CANCELLED")
            .map(|reservation| convert_reservation(reservation, validity))
            .collect(),
    })
}

fn convert_reservation(reservation: &Value, validity: &Period) -> Reservation {
    let get_text = |field: &str| {
        reservation[field]
            .as_str()
            .map(str::trim)
            .filter(|text| !text.is_empty())
    };
    let period = Period {
        from_utc: get_text("startDate")
            .and_then(parse_time)
            .unwrap_or(validity.from_utc),
        to_utc: get_text("endDate")
            .and_then(parse_time)
            .unwrap_or(validity.to_utc),
    };
    Reservation {
        period: if period.from_utc < period.to_utc {
            period
        } else {
            validity.clone()
        },
        lower: get_text("lowerAltitude").and_then(parse_altitude),
        upper: get_text("upperAltitude").and_then(parse_altitude),
        status: match get_text("reservationStatus") {
            Some("ACTIVATED") => ActivationStatus::Activated,
            _ => ActivationStatus::Planned,
        },
        unit: get_text("unit").map(str::to_owned),
        remarks: get_text("remarks").map(str::to_owned),
    }
}

/// `A061` is 6,100 ft AMSL, and `F095` is a flight level.
fn parse_altitude(text: &str) -> Option<(i32, AltitudeReference)> {
    let prefix = text.trim_end_matches(|character: char| character.is_ascii_digit());
    let feet = text[prefix.len()..]
        .parse::<u16>()
        .ok()
        .map(|hundreds| i32::from(hundreds) * 100);
    match prefix {
        "GND" | "SFC" => Some(SURFACE),
        "UNL" => Some(UNLIMITED),
        "A" => Some((feet?, AltitudeReference::Amsl)),
        "F" | "FL" => Some((feet?, AltitudeReference::Fl)),
        _ => None,
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn parses_altitude_in_hundreds_of_feet() {
        assert_eq!(
            parse_altitude("A061"),
            Some((6100, AltitudeReference::Amsl))
        );
    }

    #[test]
    fn parses_two_digit_flight_level() {
        assert_eq!(parse_altitude("F95"), Some((9500, AltitudeReference::Fl)));
    }

    #[test]
    fn parses_surface_as_zero_above_ground() {
        assert_eq!(parse_altitude("GND"), Some((0, AltitudeReference::Agl)));
    }

    #[test]
    fn leaves_unknown_altitude_unset() {
        assert_eq!(parse_altitude("M0300"), None);
    }
}
