//! Coordinates, and their text form in NOTAMs and the AIP: `514037.25N 0190453E`.

use std::ops::Range;
use std::sync::LazyLock;

use regex::Regex;

use crate::models::Position;

pub struct CoordinateMatch {
    pub position: Position,
    /// Byte range in the searched text.
    pub range: Range<usize>,
}

static COORDINATE_PAIR: LazyLock<Regex> = LazyLock::new(|| {
    Regex::new(r"\b([0-9]{6}(?:[.,][0-9]+)?) ?N[\s,]*([0-9]{7}(?:[.,][0-9]+)?) ?E")
        .expect("COORDINATE_PAIR is a valid pattern")
});

/// Finds the valid north-east coordinate pairs in `text`, in order.
pub fn find_coordinates(text: &str) -> Vec<CoordinateMatch> {
    COORDINATE_PAIR
        .captures_iter(text)
        .filter_map(|captures| {
            let lat = parse_degrees(&captures[1], 2).filter(|lat| *lat <= 90.0)?;
            let lon = parse_degrees(&captures[2], 3).filter(|lon| *lon <= 180.0)?;
            Some(CoordinateMatch {
                position: [lon, lat],
                range: captures.get(0)?.range(),
            })
        })
        .collect()
}

/// Rounds to five decimal places, about one metre.
pub fn round_degrees(degrees: f64) -> f64 {
    (degrees * 1e5).round() / 1e5
}

fn parse_degrees(digits: &str, degree_digit_count: usize) -> Option<f64> {
    let (degrees, remainder) = digits.split_at(degree_digit_count);
    let (minutes, seconds) = remainder.split_at(2);
    let degrees: f64 = degrees.parse().ok()?;
    let minutes: f64 = minutes.parse().ok()?;
    let seconds: f64 = seconds.replace(',', ".").parse().ok()?;
    (minutes < 60.0 && seconds < 60.0)
        .then(|| round_degrees(degrees + minutes / 60.0 + seconds / 3600.0))
}

#[cfg(test)]
mod tests {
    use super::*;

    fn find_positions(text: &str) -> Vec<Position> {
        find_coordinates(text)
            .iter()
            .map(|found| found.position)
            .collect()
    }

    #[test]
    fn accepts_spacing_and_decimal_variants() {
        for text in [
            "523000N 0201500E",
            "1.523000N0201500E",
            "523000,0N\n0201500.00E",
        ] {
            assert_eq!(find_positions(text), [[20.25, 52.5]], "{text}");
        }
    }

    #[test]
    fn rejects_impossible_minutes_and_extra_digits() {
        assert!(find_positions("526000N 0201500E 1523000N 0201500E").is_empty());
    }
}
