use chrono::{Datelike, Timelike};
use proptest::prelude::*;
use proptest::test_runner::RngSeed;

use super::*;

const WARSAW: NotamCircle = NotamCircle {
    lat: 52.1667,
    lon: 20.9667,
    radius_nm: 0.0,
};

fn build_period(from: &str, to: &str) -> Period {
    Period {
        from_utc: format!("{from}:00Z").parse().unwrap(),
        to_utc: format!("{to}:00Z").parse().unwrap(),
    }
}

/// Monday 11 to Sunday 17 January 2027.
fn build_week() -> Period {
    build_period("2027-01-11T00:00", "2027-01-18T00:00")
}

/// Formats each period as `DDhhmm-DDhhmm`.
fn format_expansion(text: &str, validity: &Period) -> Option<String> {
    let periods = expand_schedule(text, validity, Some(&WARSAW))?;
    let labels: Vec<String> = periods
        .iter()
        .map(|period| {
            format!(
                "{}-{}",
                period.from_utc.format("%d%H%M"),
                period.to_utc.format("%d%H%M")
            )
        })
        .collect();
    Some(labels.join(" "))
}

#[track_caller]
fn assert_expansion(text: &str, validity: &Period, expected: &str) {
    assert_eq!(format_expansion(text, validity).as_deref(), Some(expected));
}

#[test]
fn repeats_bare_times_daily() {
    let validity = build_period("2027-01-11T08:00", "2027-01-13T12:00");
    assert_expansion(
        "0800-1200",
        &validity,
        "110800-111200 120800-121200 130800-131200",
    );
}

#[test]
fn continues_past_midnight_and_clips_to_validity() {
    let validity = build_period("2027-01-11T02:00", "2027-01-12T22:00");
    assert_expansion(
        "DAILY 2000-0600",
        &validity,
        "110200-110600 112000-120600 122000-122200",
    );
}

#[test]
fn merges_consecutive_whole_days() {
    assert_expansion("EVERY MON-FRI H24", &build_week(), "110000-160000");
}

#[test]
fn omits_excepted_days() {
    assert_expansion(
        "0000-2359 EXC WED SAT-SUN",
        &build_week(),
        "110000-130000 140000-160000",
    );
}

#[test]
fn wraps_weekday_range_around_sunday() {
    assert_expansion(
        "SAT-MON 0900-1000",
        &build_week(),
        "110900-111000 160900-161000 170900-171000",
    );
}

#[test]
fn gives_each_date_group_its_own_times() {
    let expected = "110800-110900 120600-120700 121400-121500 140800-140900 150800-150900";
    assert_expansion(
        "11 14-15 0800-0900,\n12 0600-0700 1400-1500",
        &build_week(),
        expected,
    );
}

#[test]
fn applies_month_to_following_days_across_year_end() {
    let validity = build_period("2026-12-01T00:00", "2027-01-31T00:00");
    let expected = "192000-200000 282000-290000 032000-040000";
    assert_expansion("DEC 19 28 2000-0000, JAN 03 2000-0000", &validity, expected);
}

#[test]
fn ends_window_on_named_day() {
    assert_expansion("FRI 2000-SUN 0700", &build_week(), "152000-170700");
}

#[test]
fn treats_days_without_times_as_whole_days() {
    assert_expansion("TUE AND THU", &build_week(), "120000-130000 140000-150000");
}

#[test]
fn resolves_sunset_to_next_sunrise() {
    // Warsaw in mid-January: sunset near 14:47Z, sunrise near 06:40Z.
    let periods = expand_schedule("MON SS-SR", &build_week(), Some(&WARSAW)).unwrap();
    let expected = build_period("2027-01-11T14:47", "2027-01-12T06:40");
    assert_eq!(periods.len(), 1);
    assert!(
        (periods[0].from_utc - expected.from_utc)
            .num_minutes()
            .abs()
            <= 4,
        "{periods:?}"
    );
    assert!(
        (periods[0].to_utc - expected.to_utc).num_minutes().abs() <= 4,
        "{periods:?}"
    );
}

#[test]
fn applies_solar_offsets() {
    let plain = expand_schedule("MON SR-SS", &build_week(), Some(&WARSAW)).unwrap();
    let shifted =
        expand_schedule("MON SR MINUS30-SS PLUS 15", &build_week(), Some(&WARSAW)).unwrap();
    assert_eq!((shifted[0].from_utc - plain[0].from_utc).num_minutes(), -30);
    assert_eq!((shifted[0].to_utc - plain[0].to_utc).num_minutes(), 15);
}

#[test]
fn widens_solar_window_over_large_area() {
    let region = NotamCircle {
        radius_nm: 200.0,
        ..WARSAW
    };
    let local = expand_schedule("MON SR-SS", &build_week(), Some(&WARSAW)).unwrap();
    let regional = expand_schedule("MON SR-SS", &build_week(), Some(&region)).unwrap();
    assert!(regional[0].from_utc < local[0].from_utc && regional[0].to_utc > local[0].to_utc);
}

#[test]
fn rejects_solar_times_without_position() {
    assert!(expand_schedule("SR-SS", &build_week(), None).is_none());
}

#[test]
fn rejects_malformed_or_ambiguous_text() {
    for text in [
        "",
        "0800-1000 1200 1400",
        "0800-2500",
        "0860-1000",
        "0800-1000 12",
        "MON-15 0800-1000",
        "MON-FRI 0800-1000 EXC HOL",
        "H24 EXC SUN 0800-1000",
        "0800-1000 LT",
    ] {
        assert_eq!(format_expansion(text, &build_week()), None, "{text}");
    }
}

#[test]
fn rejects_date_outside_validity() {
    assert_eq!(format_expansion("12 25 0800-1000", &build_week()), None);
}

#[test]
fn rejects_schedule_that_is_never_in_effect() {
    assert_eq!(
        format_expansion(
            "SAT 0800-1000",
            &build_period("2027-01-11T00:00", "2027-01-13T00:00")
        ),
        None
    );
}

const WEEKDAY_NAMES: [&str; 7] = ["MON", "TUE", "WED", "THU", "FRI", "SAT", "SUN"];
const LEXEMES: [&str; 18] = [
    "MON", "FRI", "JAN", "FEB", "12", "31", "0000", "0800", "2359", "2400", "-", ",", "SR", "SS",
    "H24", "EXC", "DAILY", "PLUS30",
];

proptest! {
    #![proptest_config(ProptestConfig {
        rng_seed: RngSeed::Fixed(1),
        failure_persistence: None,
        cases: 1000,
        ..ProptestConfig::default()
    })]

    #[test]
    fn weekly_schedule_agrees_with_hourly_model(
        weekdays in prop::collection::btree_set(0..7u32, 1..7),
        start_hour in 0..24u32,
        duration_hours in 1..24u32,
    ) {
        let names: Vec<&str> = weekdays.iter().map(|index| WEEKDAY_NAMES[*index as usize]).collect();
        let text = format!("{} {start_hour:02}00-{:02}00", names.join(" "), (start_hour + duration_hours) % 24);
        let validity = build_week();
        let periods = expand_schedule(&text, &validity, None).unwrap();
        for hour_index in 0..7 * 24 {
            let instant = validity.from_utc + TimeDelta::hours(hour_index);
            let expected = (0..duration_hours).any(|elapsed_hours| {
                let start = instant - TimeDelta::hours(elapsed_hours.into());
                start.hour() == start_hour && weekdays.contains(&start.weekday().num_days_from_monday())
            });
            let actual = periods.iter().any(|period| (period.from_utc..period.to_utc).contains(&instant));
            prop_assert_eq!(actual, expected, "{} at {}", text, instant);
        }
    }

    #[test]
    fn periods_are_sorted_disjoint_and_inside_validity(
        lexemes in prop::collection::vec(prop::sample::select(&LEXEMES[..]), 1..6),
    ) {
        let validity = build_period("2027-01-11T09:30", "2027-02-14T17:00");
        if let Some(periods) = expand_schedule(&lexemes.join(" "), &validity, Some(&WARSAW)) {
            prop_assert!(periods[0].from_utc >= validity.from_utc);
            prop_assert!(periods[periods.len() - 1].to_utc <= validity.to_utc);
            prop_assert!(periods.iter().all(|period| period.from_utc < period.to_utc));
            prop_assert!(periods.windows(2).all(|pair| pair[0].to_utc < pair[1].from_utc));
        }
    }

    #[test]
    fn unknown_suffix_rejects_whole_schedule(suffix in "[Q-Zż#/]{5,12}\\PC{0,20}") {
        let text = format!("DAILY 0800-1200 {suffix}");
        prop_assert!(expand_schedule(&text, &build_week(), Some(&WARSAW)).is_none());
    }
}
