//! SIGMET, GAMET and the low-level chart.

use chrono::{TimeDelta, Utc};
use serde_json::{Value, json};
use sqlx::PgPool;
use trawers_server::jobs::{refresh_gamets, refresh_sigmets, refresh_sigwx};
use wiremock::ResponseTemplate;

use crate::support::{TestApp, assert_survives_provider_failures, list_field_values};

const IMGW_PATH: &str = "/imgw/data/last";
const FALLBACK_PATH: &str = "/aviationweather/isigmet";
const CHART_PATH: &str = "/imgw/image/significant/pl";
const CHART_IMAGE: &[u8] = b"GIF89a first chart\x00;";

fn build_imgw_sigmet(sequence: &str) -> Value {
    json!({
        "id": sequence,
        "message": format!("EPWW SIGMET {sequence} EPWW WARSZAWA FIR SEV ICE FCST"),
        "valid_from": Utc::now(),
        "valid_to": Utc::now() + TimeDelta::hours(4),
        "is_valid": false,
        "geojson": {"features": [{"geometry": {"type": "Polygon", "coordinates": [[[20, 52], [21, 52], [21, 53], [20, 52]]]}}]},
    })
}

fn build_fallback_sigmet(fir_code: &str) -> Value {
    let outline = json!([{"lon": 20, "lat": 52}, {"lon": 21, "lat": 52}, {"lon": 21, "lat": 53}]);
    json!({
        "firId": fir_code,
        "seriesId": "T01",
        "rawSigmet": format!("{fir_code} SIGMET T01 EMBD TS OBS="),
        "validTimeFrom": Utc::now().timestamp(),
        "validTimeTo": Utc::now().timestamp() + 3600,
        "geom": "AREAS",
        "coords": [outline, outline],
    })
}

fn build_gamet_reply() -> Value {
    let validity = format!(
        "{}/{}",
        Utc::now().format("%d%H00"),
        (Utc::now() + TimeDelta::hours(6)).format("%d%H00")
    );
    json!({"EPWW": {
        "A1": {"gamets": [{"message": format!("EPWW GAMET VALID {validity} EPWA-\nSFC VIS: 3000M BR=")}]},
        "A2": {"gamets": [{"message": null}]},
    }})
}

async fn import_sigmets(app: &TestApp, records: Value) -> Value {
    app.providers.reset().await;
    app.mock_provider_json(IMGW_PATH, &records).await;
    app.run_job(&refresh_sigmets::JOB).await.unwrap();
    app.get_json("/sigmet").await["sigmets"].take()
}

async fn import_chart(app: &TestApp, image: &[u8]) -> Value {
    app.providers.reset().await;
    app.mock_provider(CHART_PATH, ResponseTemplate::new(200).set_body_bytes(image))
        .await;
    app.run_job(&refresh_sigwx::JOB).await.unwrap();
    app.get_json("/sigwx").await["chart"].take()
}

#[sqlx::test]
async fn serves_sigmet_and_skips_bad_record(pool: PgPool) {
    let app = TestApp::start(pool).await;

    let sigmets = import_sigmets(&app, json!([build_imgw_sigmet("I01"), {"id": 7}])).await;

    assert_eq!(list_field_values(&sigmets, "hazard"), ["SEV ICE"]);
    assert_eq!(sigmets[0]["geometry"]["type"], "Polygon");
}

#[sqlx::test]
async fn keeps_sigmet_without_geometry(pool: PgPool) {
    let mut record = build_imgw_sigmet("I01");
    record["geojson"] = json!([]);

    let sigmets = import_sigmets(&TestApp::start(pool).await, json!([record])).await;

    assert_eq!(list_field_values(&sigmets, "geometry"), [Value::Null]);
}

#[sqlx::test]
async fn empty_imgw_list_means_no_sigmet(pool: PgPool) {
    let app = TestApp::start(pool).await;
    import_sigmets(&app, json!([build_imgw_sigmet("I01")])).await;

    assert_eq!(import_sigmets(&app, json!([])).await, json!([]));
}

#[sqlx::test]
async fn unreadable_sigmets_do_not_mean_none(pool: PgPool) {
    let app = TestApp::start(pool).await;
    app.mock_provider_json(IMGW_PATH, &json!([{"id": 7}])).await;
    app.mock_provider_json(
        FALLBACK_PATH,
        &json!([{"firId": "EPWW"}, build_fallback_sigmet("LKAA")]),
    )
    .await;

    assert!(app.run_job(&refresh_sigmets::JOB).await.is_err());
}

#[sqlx::test]
async fn fallback_selects_polish_sigmets(pool: PgPool) {
    let app = TestApp::start(pool).await;
    app.mock_provider_json(
        FALLBACK_PATH,
        &json!([
            build_fallback_sigmet("LKAA"),
            {},
            build_fallback_sigmet("EPWW")
        ]),
    )
    .await;

    app.run_job(&refresh_sigmets::JOB).await.unwrap();

    let sigmets = &app.get_json("/sigmet").await["sigmets"];
    assert_eq!(list_field_values(sigmets, "firCode"), ["EPWW"]);
    assert_eq!(sigmets[0]["geometry"]["type"], "MultiPolygon");
}

#[sqlx::test]
async fn sigmets_survive_failures_of_each_provider(pool: PgPool) {
    let app = TestApp::start(pool).await;

    for (path, record) in [
        (IMGW_PATH, build_imgw_sigmet("I01")),
        (FALLBACK_PATH, build_fallback_sigmet("EPWW")),
    ] {
        let reply = json!([record]);
        app.providers.reset().await;
        app.mock_provider_json(path, &reply).await;

        assert_survives_provider_failures(
            &app,
            &refresh_sigmets::JOB,
            path,
            reply.to_string().as_bytes(),
            "/sigmet",
        )
        .await;
    }
}

#[sqlx::test]
async fn serves_gamet_and_skips_bad_record(pool: PgPool) {
    let app = TestApp::start(pool).await;
    app.mock_provider_json(IMGW_PATH, &build_gamet_reply())
        .await;

    app.run_job(&refresh_gamets::JOB).await.unwrap();

    let gamets = &app.get_json("/gamet").await["gamets"];
    assert_eq!(list_field_values(gamets, "area"), ["A1"]);
    assert!(gamets[0]["validFrom"].as_str().unwrap() < gamets[0]["validTo"].as_str().unwrap());
}

#[sqlx::test]
async fn gamet_reply_without_forecasts_is_failure(pool: PgPool) {
    let app = TestApp::start(pool).await;
    app.mock_provider_json(IMGW_PATH, &json!({"EPWW": {}}))
        .await;

    assert!(app.run_job(&refresh_gamets::JOB).await.is_err());
}

#[sqlx::test]
async fn gamets_survive_provider_failures(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let reply = build_gamet_reply();
    app.mock_provider_json(IMGW_PATH, &reply).await;

    assert_survives_provider_failures(
        &app,
        &refresh_gamets::JOB,
        IMGW_PATH,
        reply.to_string().as_bytes(),
        "/gamet",
    )
    .await;
}

#[sqlx::test]
async fn serves_chart_image_with_detected_type(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let chart = import_chart(&app, CHART_IMAGE).await;

    let response = app.get(chart["imageUrl"].as_str().unwrap()).await;

    assert_eq!(response.headers()["content-type"], "image/gif");
    assert_eq!(response.bytes().await.unwrap(), CHART_IMAGE);
}

#[sqlx::test]
async fn advances_valid_time_only_when_image_changes(pool: PgPool) {
    const OLD_VALID_TIME: &str = "2020-01-01T06:00:00Z";
    let app = TestApp::start(pool.clone()).await;
    import_chart(&app, CHART_IMAGE).await;
    sqlx::query("UPDATE sigwx_charts SET valid_utc = $1::timestamptz")
        .bind(OLD_VALID_TIME)
        .execute(&pool)
        .await
        .unwrap();

    assert_eq!(
        import_chart(&app, CHART_IMAGE).await["validUtc"],
        OLD_VALID_TIME
    );
    assert_ne!(
        import_chart(&app, b"GIF89a second chart\x00;").await["validUtc"],
        OLD_VALID_TIME
    );
}

#[sqlx::test]
async fn deletes_file_of_old_chart(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let first_chart = import_chart(&app, CHART_IMAGE).await;

    for index in 0..8 {
        import_chart(&app, format!("GIF89a chart {index}\0;").as_bytes()).await;
    }

    assert_eq!(
        app.get(first_chart["imageUrl"].as_str().unwrap())
            .await
            .status(),
        404
    );
}

#[sqlx::test]
async fn chart_survives_provider_failures(pool: PgPool) {
    let app = TestApp::start(pool).await;
    import_chart(&app, CHART_IMAGE).await;

    assert_survives_provider_failures(&app, &refresh_sigwx::JOB, CHART_PATH, CHART_IMAGE, "/sigwx")
        .await;
}
