use serde_json::{Value, json};

use super::*;

/// 2027-01-11T12:00:00Z
const NOW_SECONDS: i64 = 1_799_668_800;
const DAY_SECONDS: i64 = 86_400;

fn build_row(overrides: Value) -> NotamRow {
    let mut row = json!({
        "series": "D", "number": 12, "year": 27, "type": "N",
        "fir": "EPWW", "code23": "RT", "code45": "CA", "traffic": "IV ", "purpose": "BO", "scope": "W ",
        "lower": 0, "upper": 35, "lat": 620_384_165, "lon": 238_609_294, "radius": 5,
        "itema": ["EPWW"], "iteme": "AREA ACTIVE",
        "startvalidity": NOW_SECONDS - DAY_SECONDS, "endvalidity": NOW_SECONDS + DAY_SECONDS,
    });
    row.as_object_mut()
        .unwrap()
        .extend(overrides.as_object().unwrap().clone());
    serde_json::from_value(row).unwrap()
}

fn build_from_overrides<const COUNT: usize>(overrides: [Value; COUNT]) -> Vec<Notam> {
    build_notams(
        &overrides.map(build_row),
        DateTime::from_timestamp(NOW_SECONDS, 0).unwrap(),
    )
}

fn get_ids(notams: &[Notam]) -> Vec<&str> {
    notams.iter().map(|notam| notam.id.as_str()).collect()
}

#[test]
fn decodes_q_line() {
    let notam = build_from_overrides([json!({})]).remove(0);
    let circle = notam.q_circle.unwrap();
    assert_eq!(
        (circle.lat, circle.lon, circle.radius_nm),
        (52.0, 20.0, 5.0)
    );
    assert_eq!(
        (
            notam.q_code.as_deref(),
            notam.traffic.as_str(),
            notam.scope.as_str()
        ),
        (Some("QRTCA"), "IV", "W")
    );
    assert_eq!(notam.upper.unwrap().ft, 3500);
    assert!(notam.geometry.is_some() && !notam.exact_geometry && !notam.fir_wide);
}

#[test]
fn treats_each_sentinel_end_as_permanent() {
    for end in [json!(2_147_483_647), json!(4_294_967_295_u32), json!(null)] {
        let notam = build_from_overrides([json!({"endvalidity": end})]).remove(0);
        assert!(notam.permanent && notam.to_utc.is_none(), "{end}");
    }
}

#[test]
fn drops_expired_notam_unless_end_is_estimated() {
    let notams = build_from_overrides([
        json!({"number": 1, "endvalidity": NOW_SECONDS}),
        json!({"number": 2, "endvalidity": NOW_SECONDS - 60, "estimation": "EST"}),
    ]);
    assert_eq!(get_ids(&notams), ["D0002/27"]);
}

#[test]
fn replacement_removes_referred_notam() {
    let replacement = json!({"number": 13, "type": "R", "referredseries": "D", "referrednumber": 12, "referredyear": 27});
    assert_eq!(
        get_ids(&build_from_overrides([json!({}), replacement])),
        ["D0013/27"]
    );
}

#[test]
fn cancellation_removes_referred_notam_and_itself() {
    let cancellation = json!({"number": 13, "type": "C", "referredseries": "D", "referrednumber": 12, "referredyear": 27});
    assert!(build_from_overrides([json!({}), cancellation]).is_empty());
}

#[test]
fn drops_suppressed_and_repeated_rows() {
    let notams = build_from_overrides([
        json!({}),
        json!({}),
        json!({"number": 13, "suppressed": true}),
    ]);
    assert_eq!(get_ids(&notams), ["D0012/27"]);
}

#[test]
fn pairs_polish_translation() {
    let polish = json!({"series": "N", "iteme": "STREFA AKTYWNA", "startvalidity": NOW_SECONDS - DAY_SECONDS + 300});
    let notams = build_from_overrides([polish, json!({})]);
    assert_eq!(get_ids(&notams), ["D0012/27"]);
    assert_eq!(
        (notams[0].id_pl.as_deref(), notams[0].text_pl.as_deref()),
        (Some("N0012/27"), Some("STREFA AKTYWNA"))
    );
}

#[test]
fn keeps_both_notams_when_they_differ() {
    for polish in [
        json!({"series": "N", "radius": 6}),
        json!({"series": "N", "itema": ["EPWA"]}),
        json!({"series": "N", "endvalidity": NOW_SECONDS + DAY_SECONDS + 301}),
        json!({"series": "N", "endvalidity": null}),
        json!({"series": "P"}),
    ] {
        assert_eq!(
            build_from_overrides([json!({}), polish.clone()]).len(),
            2,
            "{polish}"
        );
    }
}

#[test]
fn fir_wide_notam_has_no_geometry() {
    let notam = build_from_overrides([json!({"radius": 241})]).remove(0);
    assert!(notam.fir_wide && notam.geometry.is_none());
}

#[test]
fn notam_without_position_is_not_fir_wide() {
    let notam = build_from_overrides([json!({"lat": null, "lon": null})]).remove(0);
    assert!(!notam.fir_wide && notam.geometry.is_none());
}

#[test]
fn keeps_unparseable_schedule_as_text_without_periods() {
    let notam = build_from_overrides([json!({"itemd": "0800-1000 1200 1400"})]).remove(0);
    assert_eq!(notam.schedule.as_deref(), Some("0800-1000 1200 1400"));
    assert!(notam.periods.is_none());
}

#[test]
fn marks_end_of_expansion_only_when_notam_can_outlast_it() {
    let notams = build_from_overrides([
        json!({"number": 1, "itemd": "0800-1000"}),
        json!({"number": 2, "itemd": "0800-1000", "estimation": "EST"}),
        json!({"number": 3, "itemd": "0800-1000", "endvalidity": null}),
    ]);
    assert_eq!(notams[0].periods_until_utc, None);
    assert_eq!(notams[1].periods_until_utc, notams[1].to_utc);
    assert_eq!(
        notams[2].periods_until_utc,
        "2027-04-13T00:00:00Z".parse().ok()
    );
}
