//! GAMET area forecasts.

use std::cmp::Reverse;
use std::sync::LazyLock;

use chrono::{DateTime, Datelike, Days, NaiveTime, TimeDelta, Utc};
use regex::Regex;

use crate::models::Gamet;

static VALIDITY: LazyLock<Regex> = LazyLock::new(|| {
    Regex::new(r"VALID\s+([0-9]{6})/([0-9]{6})").expect("VALIDITY is a valid pattern")
});

/// Keeps the line breaks of `message`, since a GAMET has one element a line.
pub fn build_gamet(area: &str, message: &str, now: DateTime<Utc>) -> Result<Gamet, String> {
    if message.trim().is_empty() {
        return Err(format!("message of area {area} is blank"));
    }
    let validity = VALIDITY.captures(message);
    let resolve_group = |index: usize| resolve_day_time(&validity.as_ref()?[index], now);
    Ok(Gamet {
        area: area.to_owned(),
        raw: message.trim().replace('\r', ""),
        valid_from: resolve_group(1),
        valid_to: resolve_group(2),
    })
}

/// Keeps the newest forecast of each area, and older ones that are not known to have expired.
pub fn select_current_gamets(mut gamets: Vec<Gamet>, now: DateTime<Utc>) -> Vec<Gamet> {
    gamets.sort_by_cached_key(|gamet| (gamet.area.clone(), Reverse(gamet.valid_to)));
    gamets.dedup_by(|gamet, newer| {
        gamet.area == newer.area && gamet.valid_to.is_some_and(|end| end <= now)
    });
    gamets
}

/// Resolves six digits, `DDhhmm`, to the latest such time that is at most two days after `now`.
fn resolve_day_time(group: &str, now: DateTime<Utc>) -> Option<DateTime<Utc>> {
    let number: u32 = group.parse().ok()?;
    let (day, hour, minute) = (number / 10_000, number / 100 % 100, number % 100);
    let latest_date = now.date_naive() + Days::new(2);
    let date = (0..62)
        .map(|age_days| latest_date - Days::new(age_days))
        .find(|date| date.day() == day)?;
    (hour <= 24 && minute < 60).then(|| {
        date.and_time(NaiveTime::MIN).and_utc() + TimeDelta::minutes((hour * 60 + minute).into())
    })
}

#[cfg(test)]
mod tests {
    use super::*;

    fn get_now() -> DateTime<Utc> {
        "2027-01-01T01:00:00Z".parse().unwrap()
    }

    fn build_for_period(area: &str, period: &str) -> Gamet {
        build_gamet(area, &format!("EPWW GAMET VALID {period} EPWA-"), get_now()).unwrap()
    }

    #[test]
    fn resolves_validity_across_year_end() {
        let gamet = build_for_period("A1", "312200/010400");
        assert_eq!(gamet.valid_from, "2026-12-31T22:00:00Z".parse().ok());
        assert_eq!(gamet.valid_to, "2027-01-01T04:00:00Z".parse().ok());
    }

    #[test]
    fn leaves_unreadable_validity_unknown() {
        assert_eq!(build_for_period("A1", "NIL").valid_to, None);
    }

    #[test]
    fn drops_expired_forecast_only_when_area_has_newer_one() {
        let current = build_for_period("A1", "312200/010400");
        let only_expired = build_for_period("A2", "311600/312200");
        let gamets = vec![
            only_expired.clone(),
            build_for_period("A1", "311600/312200"),
            current.clone(),
        ];
        assert_eq!(
            select_current_gamets(gamets, get_now()),
            [current, only_expired]
        );
    }
}
