//! Vertical limits from items F and G and from the Q-line.

use std::sync::LazyLock;

use regex::Regex;

use crate::models::{AltitudeReference, NotamLimit};

const FEET_PER_METRE: f64 = 1.0 / 0.3048;
const UNLIMITED_FLIGHT_LEVEL: u16 = 999;

static HEIGHT: LazyLock<Regex> = LazyLock::new(|| {
    Regex::new(
        r"^(?<value>[0-9]{1,6}(?:\.[0-9]+)?)(?<unit>FT|M)(?<reference>AMSL|MSL|AGL|SFC|GND)$",
    )
    .expect("HEIGHT is a valid pattern")
});

/// Returns the limit in `item`, or that of `q_line_level` if `item` is absent or unreadable.
pub fn resolve_limit(item: Option<&str>, q_line_level: Option<u16>) -> Option<NotamLimit> {
    item.and_then(parse_limit)
        .or(q_line_level.map(convert_flight_level))
}

fn parse_limit(item: &str) -> Option<NotamLimit> {
    let text: String = item.to_ascii_uppercase().split_whitespace().collect();
    match text.trim_end_matches(['.', ')']) {
        "GND" | "SFC" => Some(convert_flight_level(0)),
        "UNL" => Some(convert_flight_level(UNLIMITED_FLIGHT_LEVEL)),
        other => match other.strip_prefix("FL") {
            Some(level) => level.parse().ok().map(convert_flight_level),
            None => parse_height(other),
        },
    }
}

fn parse_height(text: &str) -> Option<NotamLimit> {
    let captures = HEIGHT.captures(text)?;
    let feet_per_unit = if &captures["unit"] == "M" {
        FEET_PER_METRE
    } else {
        1.0
    };
    let reference = match &captures["reference"] {
        "AMSL" | "MSL" => AltitudeReference::Amsl,
        _ => AltitudeReference::Agl,
    };
    Some(NotamLimit {
        ft: (captures["value"].parse::<f64>().ok()? * feet_per_unit).round() as i32,
        reference,
    })
}

/// Level 000 means the surface.
fn convert_flight_level(level: u16) -> NotamLimit {
    let reference = if level == 0 {
        AltitudeReference::Agl
    } else {
        AltitudeReference::Fl
    };
    NotamLimit {
        ft: i32::from(level) * 100,
        reference,
    }
}

#[cfg(test)]
mod tests {
    use super::*;
    use AltitudeReference::{Agl, Amsl, Fl};

    #[test]
    fn prefers_item_to_q_line() {
        for (item, ft, reference) in [
            ("GND", 0, Agl),
            ("5500FT AMSL", 5500, Amsl),
            ("1 000 FT AGL", 1000, Agl),
            ("300M AGL", 984, Agl),
            ("FL095", 9500, Fl),
            ("UNL", 99_900, Fl),
        ] {
            assert_eq!(
                resolve_limit(Some(item), Some(10)),
                Some(NotamLimit { ft, reference }),
                "{item}"
            );
        }
    }

    #[test]
    fn falls_back_to_q_line_for_unreadable_item() {
        assert_eq!(
            resolve_limit(Some("SEE TEXT"), Some(65)),
            Some(NotamLimit {
                ft: 6500,
                reference: Fl
            })
        );
    }

    #[test]
    fn is_unknown_without_either_source() {
        assert_eq!(resolve_limit(None, None), None);
    }
}
