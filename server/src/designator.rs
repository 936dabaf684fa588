//! The key that joins zones, use plans and NOTAMs, which each spell it differently.

use std::sync::LazyLock;

use regex::Regex;

use crate::text::collapse_whitespace;

// A sector letter after a space counts only at the end or before a bracket; elsewhere it is the
// first word of the zone's name, as in `EPD51 K/MIĘDZYRZECZA`.
static NUMBERED_ZONE: LazyLock<Regex> = LazyLock::new(|| {
    Regex::new(r"^(?:EP[ -]?)?(TSA?|TRA?|MRT|NPZ|D|R|P)[ -]?0*([0-9]+)(?: ([A-Z][0-9]?)(?:$| \()|([A-Z]{1,2}[0-9]?)?\b)").unwrap()
});
static TRAFFIC_ZONE: LazyLock<Regex> = LazyLock::new(|| {
    Regex::new(r"^(?:RMZ/)?ATZ ?(EP[A-Z]{2})(?: ([A-Z][0-9]?)(?:$| \()|([A-Z][0-9]?)?\b)").unwrap()
});

/// Returns the designator that `text` starts with, in the spelling of PANSA's use plan:
/// `TS 02B` gives `EPTS2B`, and `ATZ EPGL A` gives `ATZ EPGLA`.
pub fn normalize_designator(text: &str) -> Option<String> {
    let text = collapse_whitespace(text).to_uppercase();
    if let Some(parts) = TRAFFIC_ZONE.captures(&text) {
        let sector = parts
            .get(2)
            .or(parts.get(3))
            .map_or("", |part| part.as_str());
        return Some(format!("ATZ {}{sector}", &parts[1]));
    }
    let parts = NUMBERED_ZONE.captures(&text)?;
    let sector = parts
        .get(3)
        .or(parts.get(4))
        .map_or("", |part| part.as_str());
    Some(format!(
        "EP{}{}{sector}",
        parts[1].trim_end_matches('A'),
        &parts[2]
    ))
}

#[cfg(test)]
mod tests {
    use super::*;

    #[track_caller]
    fn assert_normalized(spellings: &[&str], expected: &str) {
        for spelling in spellings {
            assert_eq!(
                normalize_designator(spelling).as_deref(),
                Some(expected),
                "{spelling}"
            );
        }
    }

    #[test]
    fn ignores_prefix_spaces_case_and_leading_zeros() {
        assert_normalized(&["EPTS2B", "TS 02B", "tsa 2 b", " EPTS  002B "], "EPTS2B");
    }

    #[test]
    fn joins_sector_of_traffic_zone() {
        assert_normalized(&["ATZ EPGLA", "ATZ EPGL A", "RMZ/ATZ EPGL A"], "ATZ EPGLA");
    }

    #[test]
    fn drops_name_after_designator() {
        assert_normalized(&["EPD51 GÓRKA", "EPD51 (GÓRKA)", "EPD51 K/GÓRKI"], "EPD51");
    }

    #[test]
    fn adds_prefix_to_military_route() {
        assert_normalized(&["MRT100", "EPMRT100"], "EPMRT100");
    }

    #[test]
    fn finds_no_designator_in_other_names() {
        for name in ["CTR EPWA", "RMZ EPBC", "DUKLA", "PRUSZCZ AREA A", ""] {
            assert_eq!(normalize_designator(name), None, "{name}");
        }
    }
}
