//! The airspace zones that item E names.

use std::collections::BTreeSet;
use std::sync::LazyLock;

use regex::{Captures, Regex};

use crate::designator::normalize_designator;
use crate::text::collapse_whitespace;

/// A longer range is a pair of unrelated numbers, such as a zone followed by a time.
const MAX_RANGE_LENGTH: u32 = 30;

/// A bare `D`, `R` or `P` prefix is left out: it also names taxiways, stands and NOTAM series.
static NUMBERED_ZONE: LazyLock<Regex> = LazyLock::new(|| {
    Regex::new(
        r"(?x)\b(?<prefix>EP\s?(?:TRA|TSA|TR|TS|MRT|D|R|P)|TRA|TSA|MRT)\s?(?<number>[0-9]{1,4})(?<suffix>[A-Z]{0,3})
          (?:\s?-\s?(?<last_number>[0-9]{1,4})(?<last_suffix>[A-Z]?)\b)?",
    )
    .expect("NUMBERED_ZONE is a valid pattern")
});
static AERODROME_ZONE: LazyLock<Regex> = LazyLock::new(|| {
    Regex::new(r"\bATZ\sEP[A-Z]{2,3}\b").expect("AERODROME_ZONE is a valid pattern")
});

/// Returns sorted, distinct designators in the form of `Zone::designator`.
pub fn find_zone_designators(item_e: &str) -> Vec<String> {
    let text = collapse_whitespace(item_e);
    let designators: BTreeSet<String> = NUMBERED_ZONE
        .captures_iter(&text)
        .flat_map(|captures| expand_zone_names(&captures))
        .chain(
            AERODROME_ZONE
                .find_iter(&text)
                .map(|found| found.as_str().to_owned()),
        )
        .filter_map(|name| normalize_designator(&name))
        .collect();
    designators.into_iter().collect()
}

/// Expands the abbreviations `EPD53AB`, `EPTR12A-12C` and `EPTR120-123`.
fn expand_zone_names(captures: &Captures) -> Vec<String> {
    let prefix = captures["prefix"].replace(' ', "");
    let (number, suffix) = (&captures["number"], &captures["suffix"]);
    let mut names = vec![format!("{prefix}{number}{suffix}")];
    if suffix.len() > 1
        && suffix
            .as_bytes()
            .windows(2)
            .all(|pair| pair[0] + 1 == pair[1])
    {
        names = suffix
            .chars()
            .map(|sector| format!("{prefix}{number}{sector}"))
            .collect();
    }
    let Some(last_number) = captures.name("last_number").map(|found| found.as_str()) else {
        return names;
    };
    if last_number == number {
        if let (Some(first), Some(last)) = (
            suffix.chars().next(),
            captures["last_suffix"].chars().next(),
        ) {
            names.extend((first..=last).map(|sector| format!("{prefix}{number}{sector}")));
        }
    } else if let (Ok(first), Ok(last)) = (number.parse::<u32>(), last_number.parse::<u32>())
        && last <= first + MAX_RANGE_LENGTH
    {
        names.extend((first + 1..=last).map(|zone_number| format!("{prefix}{zone_number}")));
    }
    names
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn normalizes_each_spelling() {
        let designators =
            find_zone_designators("EP D24, TSA 02B AND\nEPTR130A ACT. ATZ\nEPPTA CLSD. EPD24");
        assert_eq!(designators, ["ATZ EPPTA", "EPD24", "EPTR130A", "EPTS2B"]);
    }

    #[test]
    fn splits_combined_sectors() {
        assert_eq!(
            find_zone_designators("EP D53AB 0600 - 2200"),
            ["EPD53A", "EPD53B"]
        );
    }

    #[test]
    fn expands_sector_and_number_ranges() {
        let expected = [
            "EPTR12A", "EPTR12B", "EPTR12C", "EPTR701", "EPTR702", "EPTR703",
        ];
        assert_eq!(
            find_zone_designators("EPTR12A-12C, EPTR701 - 703"),
            expected
        );
    }

    #[test]
    fn ignores_taxiways_aerodromes_and_notam_numbers() {
        assert!(find_zone_designators("EPRA TWY D1 CLSD, STAND P12, SEE D1234/26").is_empty());
    }
}
