//! Maps one autorouter row to the API's NOTAM.

use chrono::{DateTime, NaiveTime, TimeDelta, Utc};

use super::designators::find_zone_designators;
use super::geometry::{build_circle_ring, parse_exact_ring};
use super::limits::resolve_limit;
use super::schedule::expand_schedule;
use crate::models::{Geometry, Notam, NotamCircle, Period};
use crate::providers::autorouter::NotamRow;

/// The Q-line circle of the whole FIR has a radius of about 240 NM.
const FIR_WIDE_RADIUS_NM: f64 = 200.0;
/// How far ahead a schedule is expanded.
const SCHEDULE_HORIZON: TimeDelta = TimeDelta::days(92);

pub fn normalize_row(row: &NotamRow, polish_row: Option<&NotamRow>, now: DateTime<Utc>) -> Notam {
    let q_circle = row.q_line.get_circle();
    let exact_ring = parse_exact_ring(&row.text, q_circle.as_ref());
    let exact_geometry = exact_ring.is_some();
    let is_local = |circle: &&NotamCircle| circle.radius_nm < FIR_WIDE_RADIUS_NM;
    let ring = exact_ring.or_else(|| q_circle.as_ref().filter(is_local).map(build_circle_ring));
    let (periods, periods_until_utc) = match expand_periods(row, q_circle.as_ref(), now) {
        Some((periods, until)) => (Some(periods), until),
        None => (None, None),
    };
    Notam {
        id: row.get_id(),
        location: row.locations.first().unwrap_or(&row.q_line.fir).clone(),
        locations: row.locations.clone(),
        text: row.text.clone(),
        text_pl: polish_row.map(|polish| polish.text.clone()),
        id_pl: polish_row.map(NotamRow::get_id),
        from_utc: row.start,
        to_utc: row.get_end(),
        permanent: row.get_end().is_none(),
        estimated_end: row.is_end_estimated(),
        q_code: row.q_line.get_code(),
        scope: row.q_line.scope.clone(),
        traffic: row.q_line.traffic.clone(),
        lower: resolve_limit(row.lower_limit.as_deref(), row.q_line.lower),
        upper: resolve_limit(row.upper_limit.as_deref(), row.q_line.upper),
        fir_wide: ring.is_none() && q_circle.is_some() && row.locations.contains(&row.q_line.fir),
        q_circle,
        geometry: ring.map(|ring| Geometry::Polygon {
            coordinates: vec![ring],
        }),
        exact_geometry,
        schedule: row.get_schedule().map(str::to_owned),
        periods,
        periods_until_utc,
        zone_designators: find_zone_designators(&row.text),
    }
}

/// Returns the periods since yesterday, and the time at which they stop if the NOTAM can outlast them.
/// The result depends on the date of `now` only, so an unchanged NOTAM changes once a day at most.
fn expand_periods(
    row: &NotamRow,
    q_circle: Option<&NotamCircle>,
    now: DateTime<Utc>,
) -> Option<(Vec<Period>, Option<DateTime<Utc>>)> {
    let today = now.date_naive().and_time(NaiveTime::MIN).and_utc();
    let horizon = row.start.max(today).checked_add_signed(SCHEDULE_HORIZON)?;
    let until = row.get_end().map_or(horizon, |end| end.min(horizon));
    let mut periods = expand_schedule(
        row.get_schedule()?,
        &Period {
            from_utc: row.start,
            to_utc: until,
        },
        q_circle,
    )?;
    periods.retain(|period| period.to_utc > today - TimeDelta::days(1));
    let is_complete = row.get_end() == Some(until) && !row.is_end_estimated();
    Some((periods, (!is_complete).then_some(until)))
}
