//! AIRAC cycles and the directory names of eAIP issues.

use chrono::{Datelike, NaiveDate, TimeDelta};

use crate::models::AipVolumeKind;

const CYCLE_DAYS: i64 = 28;
/// Effective date of cycle 2001.
const REFERENCE_DATE: NaiveDate = NaiveDate::from_ymd_opt(2020, 1, 2).unwrap();
/// Not every cycle has an amendment.
const CANDIDATE_COUNT: i64 = 7;

pub struct Issue {
    /// For example `AIRAC AMDT VFR 11-26`.
    pub name: String,
    pub effective_date: NaiveDate,
    /// The directory under the base URL, with a leading and a trailing slash.
    pub path: String,
}

/// Returns the issues that can be in force on `today`, newest first.
pub fn list_candidate_issues(kind: AipVolumeKind, today: NaiveDate) -> Vec<Issue> {
    let current_cycle = (today - REFERENCE_DATE).num_days().div_euclid(CYCLE_DAYS);
    (0..CANDIDATE_COUNT)
        .map(|age| {
            build_issue(
                kind,
                REFERENCE_DATE + TimeDelta::days((current_cycle - age) * CYCLE_DAYS),
            )
        })
        .collect()
}

fn build_issue(kind: AipVolumeKind, effective_date: NaiveDate) -> Issue {
    let (volume_directory, prefix) = match kind {
        AipVolumeKind::Ifr => ("eaipifr", "AIRAC AMDT"),
        AipVolumeKind::Vfr => ("eaipvfr", "AIRAC AMDT VFR"),
        AipVolumeKind::Mil => ("eaipmil", "AIRAC AMDT MIL"),
    };
    let cycle_number = i64::from(effective_date.ordinal0()) / CYCLE_DAYS + 1;
    let name = format!("{prefix} {cycle_number:02}-{}", effective_date.format("%y"));
    let path = format!(
        "/{volume_directory}/{name}_{}/",
        effective_date.format("%Y_%m_%d")
    );
    Issue {
        name,
        effective_date,
        path,
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    fn list_paths(kind: AipVolumeKind, today: &str) -> Vec<String> {
        list_candidate_issues(kind, today.parse().unwrap())
            .into_iter()
            .map(|issue| issue.path)
            .collect()
    }

    #[test]
    fn changes_issue_on_effective_date() {
        assert_eq!(
            list_paths(AipVolumeKind::Vfr, "2026-10-28")[0],
            "/eaipvfr/AIRAC AMDT VFR 10-26_2026_10_01/"
        );
        assert_eq!(
            list_paths(AipVolumeKind::Vfr, "2026-10-29")[0],
            "/eaipvfr/AIRAC AMDT VFR 11-26_2026_10_29/"
        );
    }

    #[test]
    fn restarts_numbering_each_year() {
        let expected = [
            "/eaipifr/AIRAC AMDT 01-27_2027_01_21/",
            "/eaipifr/AIRAC AMDT 13-26_2026_12_24/",
        ];
        assert_eq!(list_paths(AipVolumeKind::Ifr, "2027-01-25")[..2], expected);
    }
}
