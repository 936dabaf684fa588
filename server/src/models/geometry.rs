use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

/// `[longitude, latitude]` in degrees.
pub type Position = [f64; 2];

/// A closed list of positions. A polygon's first ring is its outline and the others are holes.
pub type Ring = Vec<Position>;

/// A GeoJSON geometry; positions are `[longitude, latitude]`.
#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(tag = "type")]
pub enum Geometry {
    Polygon {
        #[schema(value_type = Vec<Vec<Vec<f64>>>)]
        coordinates: Vec<Ring>,
    },
    MultiPolygon {
        #[schema(value_type = Vec<Vec<Vec<Vec<f64>>>>)]
        coordinates: Vec<Vec<Ring>>,
    },
}
