//! Expands item D into UTC periods.
//!
//! Every doubt resolves to `None`, which means "in effect throughout".

mod days;
mod parser;
#[cfg(test)]
mod tests;
mod tokens;

use chrono::{DateTime, Days, NaiveDate, NaiveTime, TimeDelta, Utc};
use sunrise::{Coordinates, SolarDay, SolarEvent};

use super::geometry::offset_position;
use crate::models::{NotamCircle, Period};
use parser::{MINUTES_PER_DAY, Rule, Window, parse_rules};
use tokens::TimeOfDay;

const DAYS_PER_YEAR: usize = 366;
/// A weekly window that covers the start of validity begins at most this long before it.
const LOOKBACK: Days = Days::new(7);
/// Covers the whole FIR; the Q-line radius 999 is not a distance.
const MAX_SOLAR_RADIUS_NM: f64 = 250.0;

/// Returns the sorted, disjoint periods of `text` inside `validity`. `area` locates `SR` and `SS`.
pub fn expand_schedule(
    text: &str,
    validity: &Period,
    area: Option<&NotamCircle>,
) -> Option<Vec<Period>> {
    let rules = parse_rules(text)?;
    let first_date = validity.from_utc.date_naive().checked_sub_days(LOOKBACK)?;
    let dates: Vec<NaiveDate> = first_date
        .iter_days()
        .take_while(|date| *date <= validity.to_utc.date_naive())
        .collect();
    if names_date_outside(&rules, &dates) {
        return None;
    }

    let mut periods = Vec::new();
    for rule in &rules {
        for date in dates.iter().filter(|date| applies_on(rule, **date)) {
            for window in &rule.windows {
                let period = resolve_window(window, *date, area)?;
                periods.push(Period {
                    from_utc: period.from_utc.max(validity.from_utc),
                    to_utc: period.to_utc.min(validity.to_utc),
                });
            }
        }
    }
    periods.retain(|period| period.from_utc < period.to_utc);
    (!periods.is_empty()).then(|| merge_periods(periods))
}

/// A date outside items B to C is a typing error or a misread month, so the schedule is unreliable.
fn names_date_outside(rules: &[Rule], dates: &[NaiveDate]) -> bool {
    rules
        .iter()
        .flat_map(|rule| &rule.days)
        .any(|range| range.is_dated() && !dates.iter().any(|date| range.contains(*date)))
}

fn applies_on(rule: &Rule, date: NaiveDate) -> bool {
    rule.days.iter().any(|range| range.contains(date))
        && !rule.excluded_days.iter().any(|range| range.contains(date))
}

fn resolve_window(window: &Window, date: NaiveDate, area: Option<&NotamCircle>) -> Option<Period> {
    // By convention 2359 is the end of the day, so consecutive days leave no gap.
    let end = match window.end {
        TimeOfDay::Clock { minutes } if minutes == MINUTES_PER_DAY - 1 => TimeOfDay::Clock {
            minutes: MINUTES_PER_DAY,
        },
        other => other,
    };
    let from_utc = resolve_time(window.start, date, area)?.into_iter().min()?;
    let end_dates = date
        .iter_days()
        .take(DAYS_PER_YEAR)
        .filter(|end_date| window.end_day.is_none_or(|day| day.matches(*end_date)));
    for end_date in end_dates {
        let to_utc = resolve_time(end, end_date, area)?.into_iter().max()?;
        if to_utc > from_utc {
            return Some(Period { from_utc, to_utc });
        }
    }
    None
}

/// A solar time varies across `area`, so it resolves to one instant per sampled boundary point.
fn resolve_time(
    time: TimeOfDay,
    date: NaiveDate,
    area: Option<&NotamCircle>,
) -> Option<Vec<DateTime<Utc>>> {
    let midnight = date.and_time(NaiveTime::MIN).and_utc();
    let (event, offset_minutes) = match time {
        TimeOfDay::Clock { minutes } => return Some(vec![midnight + TimeDelta::minutes(minutes)]),
        TimeOfDay::Sunrise { offset_minutes } => (SolarEvent::Sunrise, offset_minutes),
        TimeOfDay::Sunset { offset_minutes } => (SolarEvent::Sunset, offset_minutes),
    };
    let area = area?;
    (0..360)
        .step_by(45)
        .map(|bearing_deg| {
            let radius_nm = area.radius_nm.min(MAX_SOLAR_RADIUS_NM);
            let [lon, lat] =
                offset_position([area.lon, area.lat], f64::from(bearing_deg), radius_nm);
            let event_time = SolarDay::new(Coordinates::new(lat, lon)?, date).event_time(event)?;
            Some(
                midnight
                    + TimeDelta::minutes((event_time - midnight).num_minutes() + offset_minutes),
            )
        })
        .collect()
}

fn merge_periods(mut periods: Vec<Period>) -> Vec<Period> {
    periods.sort_by_key(|period| period.from_utc);
    let mut merged: Vec<Period> = Vec::new();
    for period in periods {
        match merged.last_mut() {
            Some(last) if period.from_utc <= last.to_utc => {
                last.to_utc = last.to_utc.max(period.to_utc)
            }
            _ => merged.push(period),
        }
    }
    merged
}
