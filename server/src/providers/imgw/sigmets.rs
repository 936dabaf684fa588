use chrono::{DateTime, Utc};
use serde::Deserialize;
use serde_json::Value;

use super::fetch_product;
use crate::location_code::FIR_CODE;
use crate::models::{Geometry, Ring};
use crate::providers::{ProviderError, parse_records};
use crate::state::AppState;
use crate::weather::sigmet::SigmetBulletin;

/// `is_valid` is not read: it has been seen false on a SIGMET that was never cancelled.
#[derive(Deserialize)]
struct SigmetRecord {
    id: String,
    message: String,
    valid_from: DateTime<Utc>,
    valid_to: DateTime<Utc>,
    #[serde(default)]
    geojson: Value,
}

#[derive(Deserialize)]
struct Feature {
    geometry: Geometry,
}

pub async fn fetch_sigmets(state: &AppState) -> Result<Vec<SigmetBulletin>, ProviderError> {
    parse_sigmets(fetch_product(state, "new_sigmet").await?)
}

/// Fails if there are records and none is readable, which must not pass for "no SIGMET".
pub fn parse_sigmets(records: Vec<Value>) -> Result<Vec<SigmetBulletin>, ProviderError> {
    let record_count = records.len();
    let bulletins = parse_records("IMGW SIGMET", records, |record: SigmetRecord| {
        Ok(SigmetBulletin {
            fir_code: FIR_CODE.to_owned(),
            rings: read_outlines(&record.geojson),
            sequence: record.id,
            message: record.message,
            valid_from: record.valid_from,
            valid_to: record.valid_to,
        })
    });
    if bulletins.is_empty() && record_count > 0 {
        return Err(ProviderError::Malformed(format!(
            "none of {record_count} SIGMET records is readable"
        )));
    }
    Ok(bulletins)
}

/// `geojson` can be something other than a collection of polygons; the area is then unknown.
fn read_outlines(geojson: &Value) -> Vec<Ring> {
    Vec::<Feature>::deserialize(&geojson["features"])
        .unwrap_or_default()
        .into_iter()
        .flat_map(|feature| match feature.geometry {
            Geometry::Polygon { coordinates } => vec![coordinates],
            Geometry::MultiPolygon { coordinates } => coordinates,
        })
        .filter_map(|polygon| polygon.into_iter().next())
        .collect()
}
