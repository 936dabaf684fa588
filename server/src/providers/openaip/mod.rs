//! openAIP's daily GeoJSON exports for Poland.

mod aerodromes;
mod names;
mod nav_points;
mod runways;
mod zones;

use serde::Deserialize;
use serde_json::Value;

pub use aerodromes::fetch_aerodromes;
pub use nav_points::{fetch_navaids, fetch_vfr_points};
pub use zones::fetch_zones;

use super::{ProviderClient, ProviderError};
use crate::config::BaseUrl;

pub const COUNTRY: &str = "PL";
const METERS_PER_FOOT: f64 = 0.3048;

#[derive(Deserialize)]
struct FeatureCollection {
    features: Vec<Value>,
}

#[derive(Deserialize)]
struct Length {
    value: f64,
    unit: u8,
}

impl Length {
    fn to_feet(&self) -> Result<f64, String> {
        match self.unit {
            0 => Ok(self.value / METERS_PER_FOOT),
            1 => Ok(self.value),
            6 => Ok(self.value * 100.0),
            unit => Err(format!("unknown length unit {unit}")),
        }
    }
}

async fn fetch_layer(
    client: &ProviderClient,
    base_url: &BaseUrl,
    layer: &str,
) -> Result<Vec<Value>, ProviderError> {
    let url = base_url.join(&format!("/pl_{layer}.geojson"));
    Ok(client
        .fetch_json::<FeatureCollection>(client.get(&url))
        .await?
        .features)
}
