use serde::Deserialize;

use super::{Length, METERS_PER_FOOT};
use crate::models::{Runway, RunwaySurface};

/// Opposite directions differ by 18, but the export also has pairs such as 03/20 and 10/26.
const RECIPROCAL_DIFFERENCES: std::ops::RangeInclusive<u8> = 16..=20;

/// The export has one entry per direction.
#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct RunwayDirection {
    designator: String,
    true_heading: Option<f64>,
    surface: Option<Surface>,
    dimension: Option<Dimension>,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct Surface {
    main_composite: Option<u16>,
}

#[derive(Deserialize)]
struct Dimension {
    length: Option<Length>,
}

/// Joins each direction with its reciprocal, the lower number first.
pub fn pair_runways(directions: Vec<RunwayDirection>) -> Vec<Runway> {
    let mut remaining: Vec<Runway> = directions.into_iter().map(convert_direction).collect();
    let mut runways = Vec::new();
    while !remaining.is_empty() {
        let first = remaining.remove(0);
        let reciprocal_index = (0..remaining.len())
            .filter(|&index| is_reciprocal(&first.designator, &remaining[index].designator))
            .min_by_key(|&index| {
                (
                    remaining[index].surface != first.surface,
                    remaining[index].length_m != first.length_m,
                )
            });
        runways.push(match reciprocal_index {
            Some(index) => join_directions(first, remaining.remove(index)),
            None => first,
        });
    }
    runways
}

fn convert_direction(direction: RunwayDirection) -> Runway {
    let length_ft = direction
        .dimension
        .and_then(|dimension| dimension.length?.to_feet().ok());
    Runway {
        designator: direction.designator.trim().to_uppercase(),
        length_m: length_ft
            .map(|feet| (feet * METERS_PER_FOOT).round() as i32)
            .filter(|&meters| meters > 0),
        surface: match direction.surface.and_then(|surface| surface.main_composite) {
            Some(0 | 5) => RunwaySurface::Asphalt,
            Some(1) => RunwaySurface::Concrete,
            Some(2) => RunwaySurface::Grass,
            Some(3) => RunwaySurface::Sand,
            Some(4) => RunwaySurface::Water,
            Some(12) => RunwaySurface::Gravel,
            Some(13) => RunwaySurface::Earth,
            _ => RunwaySurface::Unknown,
        },
        true_heading_deg: direction.true_heading.map(|degrees| degrees.round() as i32),
    }
}

fn join_directions(first: Runway, second: Runway) -> Runway {
    let mut directions = [first, second];
    directions
        .sort_by_key(|direction| split_designator(&direction.designator).map(|(number, _)| number));
    let [lower, higher] = directions;
    Runway {
        designator: format!("{}/{}", lower.designator, higher.designator),
        // The shorter of two declared lengths is the safe one to show.
        length_m: lower.length_m.into_iter().chain(higher.length_m).min(),
        ..lower
    }
}

fn is_reciprocal(first: &str, second: &str) -> bool {
    let (Some((first_number, first_side)), Some((second_number, second_side))) =
        (split_designator(first), split_designator(second))
    else {
        return false;
    };
    let opposite_side = match first_side {
        "L" => "R",
        "R" => "L",
        side => side,
    };
    RECIPROCAL_DIFFERENCES.contains(&first_number.abs_diff(second_number))
        && second_side == opposite_side
}

fn split_designator(designator: &str) -> Option<(u8, &str)> {
    let number = designator.trim_end_matches(char::is_alphabetic);
    Some((number.parse().ok()?, &designator[number.len()..]))
}

#[cfg(test)]
mod tests {
    use super::*;

    fn pair_designators(designators: &[&str]) -> Vec<String> {
        let directions = designators.iter().map(|designator| RunwayDirection {
            designator: designator.to_string(),
            true_heading: None,
            surface: None,
            dimension: None,
        });
        pair_runways(directions.collect())
            .into_iter()
            .map(|runway| runway.designator)
            .collect()
    }

    #[test]
    fn pairs_parallel_runways_by_opposite_side() {
        assert_eq!(
            pair_designators(&["09L", "09R", "27L", "27R"]),
            ["09L/27R", "09R/27L"]
        );
    }

    #[test]
    fn puts_lower_number_first() {
        assert_eq!(pair_designators(&["28", "10"]), ["10/28"]);
    }

    #[test]
    fn keeps_direction_without_reciprocal() {
        assert_eq!(pair_designators(&["34", "09", "27"]), ["34", "09/27"]);
    }
}
