//! Invented provider replies for the airspace, aerodrome and terrain jobs.

use serde_json::{Value, json};
use trawers_server::encoding::compress_gzip;
use wiremock::ResponseTemplate;

use super::TestApp;

pub const AIRSPACE_PATH: &str = "/openaip/pl_asp.geojson";
pub const AIRPORT_PATH: &str = "/openaip/pl_apt.geojson";

pub fn build_square(west: f64) -> Value {
    let east = west + 0.5;
    let ring = [
        [west, 52.0],
        [east, 52.0],
        [east, 52.5],
        [west, 52.5],
        [west, 52.0],
    ];
    json!({"type": "Polygon", "coordinates": [ring]})
}

/// An openAIP airspace from the surface to FL095. `type_code` 4 is a CTR and 9 a TSA.
pub fn build_airspace(id: &str, name: &str, type_code: u8) -> Value {
    json!({
        "geometry": build_square(20.0),
        "properties": {
            "_id": id, "name": name, "type": type_code, "icaoClass": 3,
            "lowerLimit": {"value": 0, "unit": 1, "referenceDatum": 0},
            "upperLimit": {"value": 95, "unit": 6, "referenceDatum": 2},
        },
    })
}

pub fn build_point_feature(properties: Value) -> Value {
    json!({"geometry": {"type": "Point", "coordinates": [20.5, 52.25]}, "properties": properties})
}

pub fn build_feature_collection(features: &[Value]) -> Value {
    json!({"type": "FeatureCollection", "features": features})
}

pub fn build_skadi_tile(elevation_m: i16) -> Vec<u8> {
    compress_gzip(&elevation_m.to_be_bytes().repeat(3 * 3))
}

impl TestApp {
    pub async fn mock_features(&self, provider_path: &str, features: &[Value]) {
        self.mock_provider_json(provider_path, &build_feature_collection(features))
            .await;
    }

    pub async fn mock_skadi_tile(&self, provider_path: &str, elevation_m: i16) {
        let response = ResponseTemplate::new(200).set_body_bytes(build_skadi_tile(elevation_m));
        self.mock_provider(provider_path, response).await;
    }

    pub async fn count_provider_requests(&self, provider_path: &str) -> usize {
        let requests = self.providers.received_requests().await.unwrap();
        requests
            .iter()
            .filter(|request| request.url.path() == provider_path)
            .count()
    }
}
