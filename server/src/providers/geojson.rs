//! Validation of the GeoJSON geometry that providers send.

use serde::Deserialize;

use crate::coordinates::round_degrees;
use crate::models::{Geometry, Position, Ring};

const MIN_CLOSED_RING_LENGTH: usize = 4;

/// A position as sent: longitude, latitude and possibly an elevation.
type RawPosition = Vec<f64>;

#[derive(Deserialize)]
pub struct Feature<Properties, Shape> {
    pub properties: Properties,
    pub geometry: Shape,
}

#[derive(Deserialize)]
pub struct RawPoint {
    coordinates: RawPosition,
}

#[derive(Deserialize)]
#[serde(tag = "type")]
pub enum RawArea {
    Polygon {
        coordinates: Vec<Vec<RawPosition>>,
    },
    MultiPolygon {
        coordinates: Vec<Vec<Vec<RawPosition>>>,
    },
}

impl RawPoint {
    pub fn to_position(&self) -> Result<Position, String> {
        convert_position(&self.coordinates)
    }
}

impl RawArea {
    /// Rounds the positions, drops repeated ones and closes the rings.
    pub fn to_geometry(&self) -> Result<Geometry, String> {
        match self {
            Self::Polygon { coordinates } => Ok(Geometry::Polygon {
                coordinates: convert_polygon(coordinates)?,
            }),
            Self::MultiPolygon { coordinates } if coordinates.is_empty() => {
                Err("MultiPolygon has no polygon".to_owned())
            }
            Self::MultiPolygon { coordinates } => Ok(Geometry::MultiPolygon {
                coordinates: coordinates
                    .iter()
                    .map(|rings| convert_polygon(rings))
                    .collect::<Result<_, _>>()?,
            }),
        }
    }
}

fn convert_polygon(rings: &[Vec<RawPosition>]) -> Result<Vec<Ring>, String> {
    if rings.is_empty() {
        return Err("polygon has no ring".to_owned());
    }
    rings.iter().map(|ring| convert_ring(ring)).collect()
}

fn convert_ring(positions: &[RawPosition]) -> Result<Ring, String> {
    let mut ring: Ring = positions
        .iter()
        .chain(positions.first())
        .map(|position| convert_position(position))
        .collect::<Result<_, _>>()?;
    ring.dedup();
    if ring.len() < MIN_CLOSED_RING_LENGTH {
        return Err("ring has fewer than 3 corners".to_owned());
    }
    Ok(ring)
}

pub fn convert_position(position: &[f64]) -> Result<Position, String> {
    match *position {
        [lon @ -180.0..=180.0, lat @ -90.0..=90.0, ..] => Ok([lon, lat].map(round_degrees)),
        _ => Err(format!("{position:?} is not a longitude and a latitude")),
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn closes_open_ring() {
        let ring = convert_ring(&[vec![20.0, 52.0], vec![21.0, 52.0], vec![21.0, 53.0]]).unwrap();

        assert_eq!(
            ring,
            [[20.0, 52.0], [21.0, 52.0], [21.0, 53.0], [20.0, 52.0]]
        );
    }

    #[test]
    fn rejects_ring_without_area() {
        assert!(convert_ring(&[vec![20.0, 52.0], vec![21.0, 52.0], vec![20.0, 52.0]]).is_err());
    }

    #[test]
    fn rounds_position_and_drops_elevation() {
        assert_eq!(
            convert_position(&[20.123456, 52.654321, 98.0]),
            Ok([20.12346, 52.65432])
        );
    }

    #[test]
    fn rejects_latitude_out_of_range() {
        assert!(convert_position(&[20.0, 152.0]).is_err());
    }
}
