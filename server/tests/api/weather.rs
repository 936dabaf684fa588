//! METAR and TAF.

use chrono::{DateTime, SubsecRound, TimeDelta, Utc};
use reqwest::StatusCode;
use serde_json::{Value, json};
use sqlx::PgPool;
use trawers_server::jobs::refresh_weather::{METAR_JOB, TAF_JOB};
use wiremock::ResponseTemplate;

use crate::support::{
    ProviderFailure, TestApp, assert_survives_provider_failures, list_field_values,
};

const IMGW_PATH: &str = "/imgw/data/last";
const FALLBACK_PATH: &str = "/aviationweather/metar";

fn get_past_time(age_minutes: i64) -> DateTime<Utc> {
    Utc::now().trunc_subsecs(0) - TimeDelta::minutes(age_minutes)
}

fn build_imgw_station(station: &str, age_minutes: i64) -> Value {
    let build_record = |message: String| json!({"station": station, "message": message, "date": get_past_time(age_minutes)});
    json!({
        "metars": {"sa": {"pl": [build_record(format!("METAR {station} CAVOK="))]}},
        "tafs": {"fc": {"pl": [build_record(format!("TAF {station} 9999\n  TEMPO BR =\n"))]}},
    })
}

fn build_imgw_reply() -> Value {
    json!({"EPKK": build_imgw_station("EPKK", 30), "EPWA": build_imgw_station("EPWA", 30)})
}

fn build_fallback_metar(station: &str, age_minutes: i64) -> Value {
    json!({"icaoId": station, "rawOb": format!("METAR {station} FG"), "obsTime": get_past_time(age_minutes).timestamp()})
}

async fn start_with_imgw(pool: PgPool) -> TestApp {
    let app = TestApp::start(pool).await;
    app.mock_provider_json(IMGW_PATH, &build_imgw_reply()).await;
    app
}

async fn list_raw_reports(app: &TestApp, path: &str) -> Vec<Value> {
    list_field_values(&app.get_json(path).await["reports"], "raw")
}

#[sqlx::test]
async fn has_no_as_of_time_before_first_fetch(pool: PgPool) {
    let reply = TestApp::start(pool).await.get_json("/weather/metar").await;

    assert_eq!(reply, json!({"asOfUtc": null, "reports": []}));
}

#[sqlx::test]
async fn serves_metar_and_taf_separately(pool: PgPool) {
    let app = start_with_imgw(pool).await;
    app.run_job(&METAR_JOB).await.unwrap();
    app.run_job(&TAF_JOB).await.unwrap();

    assert_eq!(
        list_raw_reports(&app, "/weather/metar?station=EPWA").await,
        ["METAR EPWA CAVOK"]
    );
    assert_eq!(
        list_raw_reports(&app, "/weather/taf?station=EPWA").await,
        ["TAF EPWA 9999 TEMPO BR"]
    );
}

#[sqlx::test]
async fn accepts_station_list_in_any_case_and_spacing(pool: PgPool) {
    let app = start_with_imgw(pool).await;
    app.run_job(&METAR_JOB).await.unwrap();

    let reports = list_raw_reports(&app, "/weather/metar?station=epwa, EPKK,EPBC,EPWA,").await;

    assert_eq!(reports, ["METAR EPKK CAVOK", "METAR EPWA CAVOK"]);
}

#[sqlx::test]
async fn names_field_of_invalid_station_list(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let long_list: Vec<String> = (0..101).map(|index| format!("K{index:03}")).collect();

    for list in ["WARSZAWA".to_owned(), long_list.join(",")] {
        let response = app.get(&format!("/weather/metar?station={list}")).await;

        assert_eq!(response.status(), StatusCode::UNPROCESSABLE_ENTITY);
        assert_eq!(response.json::<Value>().await.unwrap()["field"], "station");
    }
}

#[sqlx::test]
async fn adds_neighbouring_stations(pool: PgPool) {
    let app = start_with_imgw(pool).await;
    app.mock_provider_json(FALLBACK_PATH, &json!([build_fallback_metar("LKMT", 10)]))
        .await;
    app.run_job(&METAR_JOB).await.unwrap();

    assert_eq!(
        list_field_values(&app.get_json("/weather/metar").await["reports"], "station"),
        ["EPKK", "EPWA", "LKMT"]
    );
}

#[sqlx::test]
async fn fallback_replaces_only_older_reports(pool: PgPool) {
    let app = start_with_imgw(pool).await;
    app.run_job(&METAR_JOB).await.unwrap();
    app.providers.reset().await;
    app.mock_provider(IMGW_PATH, ResponseTemplate::new(503))
        .await;
    let records = json!([
        build_fallback_metar("EPKK", 60),
        {},
        build_fallback_metar("EPWA", 5)
    ]);
    app.mock_provider_json(FALLBACK_PATH, &records).await;

    app.run_job(&METAR_JOB).await.unwrap();

    assert_eq!(
        list_raw_reports(&app, "/weather/metar").await,
        ["METAR EPKK CAVOK", "METAR EPWA FG"]
    );
}

#[sqlx::test]
async fn fallback_without_polish_report_is_failure(pool: PgPool) {
    let app = TestApp::start(pool).await;
    app.mock_provider_json(IMGW_PATH, &json!({})).await;
    app.mock_provider_json(FALLBACK_PATH, &json!([build_fallback_metar("LKMT", 10)]))
        .await;

    assert!(app.run_job(&METAR_JOB).await.is_err());
    assert!(app.get_json("/weather/metar").await["asOfUtc"].is_null());
}

#[sqlx::test]
async fn bad_record_keeps_previous_report_of_its_station(pool: PgPool) {
    let app = start_with_imgw(pool).await;
    app.run_job(&METAR_JOB).await.unwrap();
    let mut reply =
        json!({"EPGD": build_imgw_station("EPGD", 0), "EPWA": build_imgw_station("EPWA", 0)});
    reply["EPWA"]["metars"]["sa"]["pl"][0]["date"] = json!("yesterday");
    app.providers.reset().await;
    app.mock_provider_json(IMGW_PATH, &reply).await;

    app.run_job(&METAR_JOB).await.unwrap();

    assert_eq!(
        list_field_values(&app.get_json("/weather/metar").await["reports"], "station"),
        ["EPGD", "EPKK", "EPWA"]
    );
}

#[sqlx::test]
async fn unchanged_report_keeps_its_fetch_time(pool: PgPool) {
    let app = start_with_imgw(pool).await;
    app.run_job(&METAR_JOB).await.unwrap();
    let expected = app.get_json("/weather/metar").await;

    app.run_job(&METAR_JOB).await.unwrap();

    assert_eq!(
        app.get_json("/weather/metar").await["reports"],
        expected["reports"]
    );
}

#[sqlx::test]
async fn reports_survive_imgw_failures(pool: PgPool) {
    let app = start_with_imgw(pool).await;
    let body = build_imgw_reply().to_string();

    for (job, api_path) in [(&METAR_JOB, "/weather/metar"), (&TAF_JOB, "/weather/taf")] {
        assert_survives_provider_failures(&app, job, "^/imgw/", body.as_bytes(), api_path).await;
    }
}

#[sqlx::test]
async fn reports_survive_fallback_failures(pool: PgPool) {
    let app = start_with_imgw(pool).await;
    app.run_job(&METAR_JOB).await.unwrap();
    let expected = app.get_json("/weather/metar").await;
    app.providers.reset().await;
    let body = json!([build_fallback_metar("EPWA", 5)]).to_string();

    for failure in ProviderFailure::ALL {
        failure
            .assert_job_fails(&app, &METAR_JOB, FALLBACK_PATH, body.as_bytes())
            .await;

        assert_eq!(
            app.get_json("/weather/metar").await,
            expected,
            "after {failure:?}"
        );
    }
}
