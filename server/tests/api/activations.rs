use chrono::{DateTime, SubsecRound, TimeDelta, Utc};
use serde_json::{Value, json};
use sqlx::PgPool;
use trawers_server::jobs::refresh_use_plans::{AUP_JOB, NEXT_AUP_JOB, UUP_JOB};
use trawers_server::jobs::refresh_zones;
use wiremock::matchers::path;
use wiremock::{Mock, ResponseTemplate};

use crate::support::*;

const CONFIGURATION_PATH: &str = "/pansa/meta/configuration";
const AUP_PATH: &str = "/pansa/map-configuration/aup";
const UUP_PATH: &str = "/pansa/map-configuration/uup";
const NEXT_AUP_PATH: &str = "/pansa/map-configuration/nextAup";
const DAY: TimeDelta = TimeDelta::days(1);

fn get_day_start() -> DateTime<Utc> {
    "2030-05-01T06:00:00Z".parse().unwrap()
}

fn build_configuration(day_start: DateTime<Utc>) -> Value {
    let format_time = |day_count: i32| {
        (day_start + DAY * day_count)
            .format("%Y-%m-%d %H:%M")
            .to_string()
    };
    let [today, tomorrow] = [0, 1].map(|day| [format_time(day), format_time(day + 1)]);
    json!({"lastUpdate": format_time(0), "dates": {"aup": today, "uup": today, "aupNext": tomorrow}})
}

fn build_area(designator: &str, geometry: Value, start: DateTime<Utc>) -> Value {
    json!({"geometry": geometry, "properties": {
        "designator": designator, "airspaceElementType": "TSA",
        "airspaceReservations": [{
            "startDate": start, "endDate": start + TimeDelta::hours(2),
            "lowerAltitude": "A035", "upperAltitude": "F095",
            "unit": "MIL", "remarks": "", "reservationStatus": "PLANNED",
        }],
    }})
}

async fn publish_plan(app: &TestApp, day_start: DateTime<Utc>, plan_path: &str, areas: &[Value]) {
    app.providers.reset().await;
    app.mock_provider_json(CONFIGURATION_PATH, &build_configuration(day_start))
        .await;
    app.mock_provider_json(plan_path, &json!(areas)).await;
}

/// Imports the zone `z1`, named `TS 02B`, and an AUP of `areas`. Returns the app and the plan.
async fn import_aup(pool: PgPool, areas: &[Value]) -> (TestApp, Value) {
    let app = TestApp::start(pool).await;
    publish_plan(&app, get_day_start(), AUP_PATH, areas).await;
    app.mock_features(AIRSPACE_PATH, &[build_airspace("z1", "TS 02B", 9)])
        .await;
    app.run_job(&refresh_zones::JOB).await.unwrap();
    app.run_job(&AUP_JOB).await.unwrap();
    let plan = app.get_json("/activations?plan=AUP").await["plan"].take();
    (app, plan)
}

fn build_known_area() -> Value {
    build_area("EPTS2B", build_square(20.0), get_day_start())
}

#[sqlx::test]
async fn matches_reservation_to_zone_by_designator(pool: PgPool) {
    let (_, plan) = import_aup(pool, &[build_known_area(), json!({"properties": {}})]).await;

    let expected = json!({
        "planType": "AUP", "updatedUtc": "2030-05-01T06:00:00Z", "zones": [],
        "validFromUtc": "2030-05-01T06:00:00Z", "validToUtc": "2030-05-02T06:00:00Z",
        "activations": [{
            "zoneId": "z1", "designator": "EPTS2B", "planType": "AUP", "status": "PLANNED",
            "fromUtc": "2030-05-01T06:00:00Z", "toUtc": "2030-05-01T08:00:00Z",
            "lowerFt": 3500, "lowerRef": "AMSL", "upperFt": 9500, "upperRef": "FL",
            "unit": "MIL", "remarks": null,
        }],
    });
    assert_eq!(plan, expected);
}

#[sqlx::test]
async fn overrides_zone_geometry_with_plan_geometry(pool: PgPool) {
    let (_, plan) = import_aup(
        pool,
        &[build_area("EPTS2B", build_square(21.0), get_day_start())],
    )
    .await;

    assert_eq!(plan["zones"][0]["id"], "z1");
    assert_eq!(plan["zones"][0]["geometry"], build_square(21.0));
}

#[sqlx::test]
async fn adds_zone_known_only_to_plan(pool: PgPool) {
    let (_, plan) = import_aup(
        pool,
        &[build_area("EPTS99", build_square(21.0), get_day_start())],
    )
    .await;

    assert_eq!(plan["zones"][0]["id"], plan["activations"][0]["zoneId"]);
    assert_eq!(plan["zones"][0]["lowerFt"], 3500);
}

#[sqlx::test]
async fn keeps_both_outlines_of_one_designator(pool: PgPool) {
    let second_outline = build_area("EPTS2B", build_square(21.0), get_day_start());

    let (_, plan) = import_aup(pool, &[build_known_area(), second_outline]).await;

    assert_eq!(plan["activations"][0]["zoneId"], "z1");
    assert_eq!(plan["activations"][1]["zoneId"], plan["zones"][0]["id"]);
    assert_ne!(plan["zones"][0]["id"], "z1");
}

#[sqlx::test]
async fn keeps_reservation_without_geometry(pool: PgPool) {
    let (_, plan) = import_aup(pool, &[build_area("EPTS99", Value::Null, get_day_start())]).await;

    assert_eq!(plan["activations"][0]["designator"], "EPTS99");
    assert_eq!(plan["zones"], json!([]));
}

#[sqlx::test]
async fn widens_unreadable_end_to_plan_validity(pool: PgPool) {
    let mut area = build_known_area();
    area["properties"]["airspaceReservations"][0]["endDate"] = json!("soon");

    let (_, plan) = import_aup(pool, &[area]).await;

    assert_eq!(plan["activations"][0]["toUtc"], plan["validToUtc"]);
}

#[sqlx::test]
async fn reports_unpublished_plan_as_checked(pool: PgPool) {
    let app = TestApp::start(pool).await;
    publish_plan(&app, get_day_start(), NEXT_AUP_PATH, &[]).await;

    app.run_job(&NEXT_AUP_JOB).await.unwrap();

    let reply = app.get_json("/activations?plan=NEXT_AUP").await;
    assert!(
        reply["plan"].is_null() && reply["asOfUtc"].is_string(),
        "{reply}"
    );
}

#[sqlx::test]
async fn keeps_published_plan_when_reply_turns_empty(pool: PgPool) {
    let app = TestApp::start(pool).await;
    publish_plan(&app, get_day_start(), UUP_PATH, &[build_known_area()]).await;
    app.run_job(&UUP_JOB).await.unwrap();
    let expected = app.get_json("/activations?plan=UUP").await;

    publish_plan(&app, get_day_start(), UUP_PATH, &[]).await;

    assert!(app.run_job(&UUP_JOB).await.is_err());
    assert_eq!(app.get_json("/activations?plan=UUP").await, expected);
}

#[sqlx::test]
async fn keeps_next_aup_after_rollover_until_aup_replaces_it(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let today = Utc::now().trunc_subsecs(0) - TimeDelta::hours(1);
    let areas = [build_area("EPTS2B", Value::Null, today)];
    publish_plan(&app, today - DAY, NEXT_AUP_PATH, &areas).await;
    app.run_job(&NEXT_AUP_JOB).await.unwrap();
    publish_plan(&app, today, AUP_PATH, &areas).await;

    app.run_job(&NEXT_AUP_JOB).await.unwrap();
    assert!(app.get_json("/activations?plan=NEXT_AUP").await["plan"].is_object());

    app.run_job(&AUP_JOB).await.unwrap();
    app.run_job(&NEXT_AUP_JOB).await.unwrap();
    assert!(app.get_json("/activations?plan=NEXT_AUP").await["plan"].is_null());
}

#[sqlx::test]
async fn retries_when_rollover_happens_between_requests(pool: PgPool) {
    let app = TestApp::start(pool).await;
    publish_plan(&app, get_day_start(), AUP_PATH, &[build_known_area()]).await;
    let previous_day =
        ResponseTemplate::new(200).set_body_json(build_configuration(get_day_start() - DAY));
    Mock::given(path(CONFIGURATION_PATH))
        .respond_with(previous_day)
        .up_to_n_times(1)
        .with_priority(1)
        .mount(&app.providers)
        .await;

    app.run_job(&AUP_JOB).await.unwrap();

    assert_eq!(
        app.get_json("/activations?plan=AUP").await["plan"]["validFromUtc"],
        "2030-05-01T06:00:00Z"
    );
}

#[sqlx::test]
async fn refuses_plan_of_another_day(pool: PgPool) {
    let app = TestApp::start(pool).await;
    publish_plan(&app, get_day_start() + DAY, AUP_PATH, &[build_known_area()]).await;

    assert!(app.run_job(&AUP_JOB).await.is_err());
}

#[sqlx::test]
async fn survives_provider_failures(pool: PgPool) {
    let (app, _) = import_aup(pool, &[build_known_area()]).await;

    for (provider_path, body) in [
        (AUP_PATH, json!([build_known_area()])),
        (CONFIGURATION_PATH, build_configuration(get_day_start())),
    ] {
        assert_survives_provider_failures(
            &app,
            &AUP_JOB,
            provider_path,
            body.to_string().as_bytes(),
            "/activations?plan=AUP",
        )
        .await;
    }
}
