//! The lateral extent of a NOTAM: the exact area in item E, or the Q-line circle.

use std::sync::LazyLock;

use geo::{Destination, Distance, Haversine, Point, Polygon, Validation};
use regex::Regex;

use crate::coordinates::{CoordinateMatch, find_coordinates, round_degrees};
use crate::models::{NotamCircle, Position};
use crate::text::collapse_whitespace;

const METRES_PER_NM: f64 = 1852.0;
const CIRCLE_VERTEX_COUNT: u32 = 36;
/// A vertex farther than this outside the Q-line circle is taken for a typing error.
const Q_CIRCLE_TOLERANCE_NM: f64 = 10.0;

/// Punctuation and an optional vertex number.
static VERTEX_SEPARATOR: LazyLock<Regex> = LazyLock::new(|| {
    Regex::new(r"^[ ,;.-]*(?:[0-9]{1,2} ?[.:)]? ?)?$").expect("VERTEX_SEPARATOR is a valid pattern")
});
static LIST_HEADING: LazyLock<Regex> = LazyLock::new(|| {
    Regex::new(r"(?:LATERAL LIMITS|GRANICE POZIOME)(?: ?\(WGS-84\))?[ :]*(?:1[.:)] ?)?$")
        .expect("LIST_HEADING is a valid pattern")
});
static LIST_TERMINATOR: LazyLock<Regex> = LazyLock::new(|| {
    Regex::new(r"^[ ,.]*(?:VERTICAL LIMITS|GRANICE PIONOWE)")
        .expect("LIST_TERMINATOR is a valid pattern")
});
static RADIUS_WORD: LazyLock<Regex> =
    LazyLock::new(|| Regex::new("RADIUS|PROMIEN").expect("RADIUS_WORD is a valid pattern"));
/// Matches the text that precedes a centre: `RADIUS 2NM CENTERED ON`, or `2NM RADIUS CENTERED ON`.
static RADIUS_PHRASE: LazyLock<Regex> = LazyLock::new(|| {
    Regex::new(r"(?:(?:RADIUS|PROMIENIU)(?: OF)?:? ?([0-9]+(?:[.,][0-9]+)?) ?(NM|KM|M)|([0-9]+(?:[.,][0-9]+)?) ?(NM|KM|M) RADIUS)\b[A-Z :]{0,50}$")
        .expect("RADIUS_PHRASE is a valid pattern")
});
static CURVED_BOUNDARY: LazyLock<Regex> = LazyLock::new(|| {
    Regex::new(r"\b(?:ARC|SEMICIRCLE|ALONG|EITHER SIDE|LUK|LUKU|POLKOLE|WZDLUZ)\b")
        .expect("CURVED_BOUNDARY is a valid pattern")
});

/// Returns the closed ring that `item_e` defines, if it defines exactly one plain polygon or circle.
pub fn parse_exact_ring(item_e: &str, q_circle: Option<&NotamCircle>) -> Option<Vec<Position>> {
    let text = collapse_whitespace(item_e);
    let coordinates = find_coordinates(&text);
    let is_plausible = |found: &CoordinateMatch| {
        q_circle.is_none_or(|circle| is_near_circle(found.position, circle))
    };
    if CURVED_BOUNDARY.is_match(&text) || !coordinates.iter().all(is_plausible) {
        return None;
    }
    match (coordinates.as_slice(), RADIUS_WORD.find_iter(&text).count()) {
        ([centre], 1) => parse_circle(&text, centre),
        ([_, _, _, ..], 0) => parse_polygon(&text, &coordinates),
        _ => None,
    }
}

/// Returns a closed ring that contains `circle`: its edges, not its vertices, touch the circle.
pub fn build_circle_ring(circle: &NotamCircle) -> Vec<Position> {
    let step_deg = 360.0 / f64::from(CIRCLE_VERTEX_COUNT);
    let vertex_radius_nm = circle.radius_nm / (step_deg / 2.0).to_radians().cos();
    (0..=CIRCLE_VERTEX_COUNT)
        .map(|index| f64::from(index % CIRCLE_VERTEX_COUNT) * -step_deg)
        .map(|bearing_deg| offset_position([circle.lon, circle.lat], bearing_deg, vertex_radius_nm))
        .collect()
}

pub fn offset_position(origin: Position, bearing_deg: f64, distance_nm: f64) -> Position {
    let destination = Haversine.destination(
        Point::from(origin),
        bearing_deg,
        distance_nm * METRES_PER_NM,
    );
    [
        round_degrees(destination.x()),
        round_degrees(destination.y()),
    ]
}

fn is_near_circle(position: Position, circle: &NotamCircle) -> bool {
    let distance_nm = Haversine.distance(Point::from(position), Point::new(circle.lon, circle.lat))
        / METRES_PER_NM;
    distance_nm <= circle.radius_nm + Q_CIRCLE_TOLERANCE_NM
}

fn parse_circle(text: &str, centre: &CoordinateMatch) -> Option<Vec<Position>> {
    let (_, [value, unit]) = RADIUS_PHRASE
        .captures(&text[..centre.range.start])?
        .extract();
    let metres_per_unit = match unit {
        "NM" => METRES_PER_NM,
        "KM" => 1000.0,
        _ => 1.0,
    };
    let radius_nm = value.replace(',', ".").parse::<f64>().ok()? * metres_per_unit / METRES_PER_NM;
    let [lon, lat] = centre.position;
    (radius_nm > 0.0).then(|| {
        build_circle_ring(&NotamCircle {
            lat,
            lon,
            radius_nm,
        })
    })
}

fn parse_polygon(text: &str, vertices: &[CoordinateMatch]) -> Option<Vec<Position>> {
    // Other text between two vertices is a mistyped vertex, a boundary description or a second area.
    if !vertices
        .windows(2)
        .all(|pair| VERTEX_SEPARATOR.is_match(&text[pair[0].range.end..pair[1].range.start]))
    {
        return None;
    }
    let (first, last) = (vertices.first()?, vertices.last()?);
    let mut ring: Vec<Position> = vertices.iter().map(|vertex| vertex.position).collect();
    if first.position != last.position {
        // Without both headings an open list can be a route or a set of separate obstacles.
        if !LIST_HEADING.is_match(&text[..first.range.start])
            || !LIST_TERMINATOR.is_match(&text[last.range.end..])
        {
            return None;
        }
        ring.push(first.position);
    }
    Polygon::new(ring.clone().into(), Vec::new())
        .is_valid()
        .then_some(ring)
}

#[cfg(test)]
mod tests {
    use super::*;

    const Q_CIRCLE: NotamCircle = NotamCircle {
        lat: 52.0,
        lon: 20.0,
        radius_nm: 15.0,
    };
    const TRIANGLE: [Position; 4] = [[20.0, 52.0], [20.0, 52.1], [20.2, 52.1], [20.0, 52.0]];

    fn parse_ring(item_e: &str) -> Option<Vec<Position>> {
        parse_exact_ring(item_e, Some(&Q_CIRCLE))
    }

    #[test]
    fn parses_numbered_closed_polygon() {
        let text = "AREA: 1. 520000N 0200000E,\n2.520600N0200000E 3. 520600N\n0201200E - 1. 520000N 0200000E.";
        assert_eq!(parse_ring(text).unwrap(), TRIANGLE);
    }

    #[test]
    fn closes_open_list_between_limit_headings() {
        let text = "LATERAL LIMITS: 520000N 0200000E 520600N 0200000E 520600N 0201200E VERTICAL LIMITS: GND-FL095";
        assert_eq!(parse_ring(text).unwrap(), TRIANGLE);
    }

    #[test]
    fn parses_circle_in_each_phrasing() {
        let expected = build_circle_ring(&NotamCircle {
            radius_nm: 2.0,
            ..Q_CIRCLE
        });
        for phrase in [
            "CIRCLE RADIUS 2NM CENTERED ON POINT:",
            "CIRCLE WITH 2.0 NM RADIUS CENTRED ON",
            "KOLO O PROMIENIU 3,704KM I SRODKU W",
        ] {
            assert_eq!(
                parse_ring(&format!("{phrase} 520000N 0200000E")).as_ref(),
                Some(&expected),
                "{phrase}"
            );
        }
    }

    #[test]
    fn circle_ring_is_closed_and_contains_circle() {
        let ring = build_circle_ring(&NotamCircle {
            radius_nm: 60.0,
            ..Q_CIRCLE
        });
        assert_eq!(ring.first(), ring.last());
        assert!((53.0..53.01).contains(&ring[0][1]), "{:?}", ring[0]);
    }

    #[test]
    fn rejects_ambiguous_areas() {
        for (case, text) in [
            (
                "separate obstacles",
                "CRANES: 520000N 0200000E 520600N 0200000E 520600N 0201200E",
            ),
            (
                "border",
                "520000N 0200000E 520600N 0200000E 520600N 0201200E THEN BY THE BORDER TO 520000N 0200000E",
            ),
            (
                "mistyped vertex",
                "520000N 0200000E 520300NE0195000 520600N 0200000E 520600N 0201200E 520000N 0200000E",
            ),
            (
                "outside Q-line circle",
                "520000N 0200000E 530600N 0200000E 520600N 0201200E 520000N 0200000E",
            ),
            (
                "self-intersection",
                "520000N 0200000E 520600N 0201200E 520600N 0200000E 520000N 0201200E 520000N 0200000E",
            ),
            (
                "two circles",
                "RADIUS 1NM CENTERED ON 520000N 0200000E AND RADIUS 2NM CENTERED ON 520600N 0200000E",
            ),
            ("position only", "LASER AT 520000N 0200000E"),
        ] {
            assert_eq!(parse_ring(text), None, "{case}");
        }
    }
}
