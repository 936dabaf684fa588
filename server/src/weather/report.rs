//! METAR and TAF reports.

use std::cmp::Reverse;

use chrono::{DateTime, TimeDelta, Utc};

use super::flatten_message;
use crate::location_code::LocationCode;
use crate::models::{WeatherReport, WeatherReportKind};

/// A report dated later than this would hide every correct one until that date.
const MAX_TIME_AHEAD: TimeDelta = TimeDelta::hours(2);

/// Builds a report whose text is on one line without `=`, and so the same from either provider.
pub fn build_report(
    kind: WeatherReportKind,
    station: &LocationCode,
    message: &str,
    issued_utc: DateTime<Utc>,
) -> Result<WeatherReport, String> {
    let (station, raw, fetched_at) = (station.to_string(), flatten_message(message), Utc::now());
    if !raw.contains(&station) {
        return Err(format!("message does not name station {station}"));
    }
    if issued_utc > fetched_at + MAX_TIME_AHEAD {
        return Err(format!(
            "issue time {issued_utc} of {station} is in the future"
        ));
    }
    Ok(WeatherReport {
        station,
        kind,
        raw,
        issued_utc,
        fetched_at,
    })
}

/// Keeps one report per station: one with content before a NIL, then the newest, then a correction.
pub fn select_newest_reports(mut reports: Vec<WeatherReport>) -> Vec<WeatherReport> {
    reports.sort_by_cached_key(|report| {
        let has_group = |group: &str| report.raw.split(' ').any(|word| word == group);
        let is_correction = has_group("COR") || has_group("AMD");
        (
            report.station.clone(),
            report.raw.ends_with(" NIL"),
            Reverse((report.issued_utc, is_correction)),
        )
    });
    reports.dedup_by(|report, previous| report.station == previous.station);
    reports
}

#[cfg(test)]
mod tests {
    use super::*;

    fn build_metar(message: &str, issued_seconds: i64) -> Result<WeatherReport, String> {
        let issued_utc = DateTime::from_timestamp(issued_seconds, 0).unwrap();
        build_report(
            WeatherReportKind::Metar,
            &"EPWA".parse().unwrap(),
            message,
            issued_utc,
        )
    }

    fn select_message(candidates: [(&str, i64); 2]) -> String {
        let reports = candidates.map(|(message, seconds)| build_metar(message, seconds).unwrap());
        select_newest_reports(reports.to_vec()).remove(0).raw
    }

    #[test]
    fn flattens_message() {
        assert_eq!(
            build_metar("METAR EPWA\n   CAVOK =\n", 0).unwrap().raw,
            "METAR EPWA CAVOK"
        );
    }

    #[test]
    fn rejects_message_of_another_station() {
        assert!(build_metar("METAR EPKK CAVOK", 0).is_err());
    }

    #[test]
    fn rejects_future_issue_time() {
        assert!(build_metar("METAR EPWA CAVOK", Utc::now().timestamp() + 86_400).is_err());
    }

    #[test]
    fn selects_newest_report() {
        assert_eq!(
            select_message([("METAR EPWA CAVOK", 0), ("SPECI EPWA FG", 60)]),
            "SPECI EPWA FG"
        );
    }

    #[test]
    fn prefers_correction_with_same_time() {
        assert_eq!(
            select_message([("METAR EPWA CAVOK", 0), ("METAR COR EPWA FG", 0)]),
            "METAR COR EPWA FG"
        );
    }

    #[test]
    fn prefers_content_to_newer_nil() {
        assert_eq!(
            select_message([("METAR EPWA NIL=", 60), ("METAR EPWA FG", 0)]),
            "METAR EPWA FG"
        );
    }
}
