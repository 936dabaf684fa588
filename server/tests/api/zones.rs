use reqwest::{Method, StatusCode};
use serde_json::{Value, json};
use sqlx::PgPool;
use trawers_server::jobs::{refresh_aerodromes, refresh_zones};

use crate::support::*;

async fn import_zones(app: &TestApp, features: &[Value]) -> Value {
    app.providers.reset().await;
    app.mock_features(AIRSPACE_PATH, features).await;
    app.run_job(&refresh_zones::JOB).await.unwrap();
    app.get_json("/zones").await
}

fn build_airspaces(count: usize) -> Vec<Value> {
    (1..=count)
        .map(|number| build_airspace(&format!("z{number}"), &format!("EPTS{number}"), 9))
        .collect()
}

#[sqlx::test]
async fn has_no_as_of_before_first_import(pool: PgPool) {
    let reply = TestApp::start(pool).await.get_json("/zones").await;

    assert_eq!(reply["asOfUtc"], Value::Null);
}

#[sqlx::test]
async fn converts_airspace_to_zone(pool: PgPool) {
    let app = TestApp::start(pool).await;

    let reply = import_zones(&app, &[build_airspace("z1", "EPTS 02B", 9)]).await;

    let expected = json!([{
        "id": "z1", "name": "EPTS 02B", "designator": "EPTS2B", "type": "TSA",
        "sourceTypeName": null, "class": "D", "activity": null,
        "lowerFt": 0, "lowerRef": "AGL", "upperFt": 9500, "upperRef": "FL",
        "geometry": build_square(20.0), "frequencies": [], "remarks": null,
        "activeFromUtc": null, "activeUntilUtc": null,
    }]);
    assert_eq!(reply["zones"], expected);
}

#[sqlx::test]
async fn keeps_unmapped_type_with_source_name(pool: PgPool) {
    let app = TestApp::start(pool).await;

    let reply = import_zones(&app, &[build_airspace("z1", "HILL", 21)]).await;

    assert_eq!(reply["zones"][0]["type"], "OTHER");
    assert_eq!(reply["zones"][0]["sourceTypeName"], "Gliding sector");
}

#[sqlx::test]
async fn types_ctr_of_military_aerodrome_as_matz(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let airbase =
        build_point_feature(json!({"_id": "a1", "name": "BASE", "type": 5, "icaoCode": "EPXM"}));
    app.mock_features(AIRPORT_PATH, &[airbase]).await;
    app.run_job(&refresh_aerodromes::JOB).await.unwrap();

    let reply = import_zones(
        &app,
        &[
            build_airspace("z1", "CTR EPXC", 4),
            build_airspace("z2", "CTR EPXM", 4),
        ],
    )
    .await;

    assert_eq!(
        [&reply["zones"][0]["type"], &reply["zones"][1]["type"]],
        ["CTR", "MATZ"]
    );
}

#[sqlx::test]
async fn skips_bad_records(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let mut features = build_airspaces(4);
    features[0]["geometry"]["coordinates"] = json!([[[20.0, 52.0]]]);
    features[1]["properties"]["name"] = json!("NUL\u{0}");
    features[2] = json!({});

    let reply = import_zones(&app, &features).await;

    assert_eq!(reply["zones"].as_array().unwrap().len(), 1);
}

#[sqlx::test]
async fn imports_repeated_id_once(pool: PgPool) {
    let app = TestApp::start(pool).await;

    let reply = import_zones(&app, &[build_airspaces(1), build_airspaces(1)].concat()).await;

    assert_eq!(reply["zones"].as_array().unwrap().len(), 1);
}

#[sqlx::test]
async fn removes_withdrawn_zone_and_changes_version(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let before = import_zones(&app, &build_airspaces(3)).await;

    let after = import_zones(&app, &build_airspaces(2)).await;

    assert_eq!(after["zones"].as_array().unwrap().len(), 2);
    assert_ne!(after["version"], before["version"]);
}

#[sqlx::test]
async fn keeps_zones_when_download_shrinks_implausibly(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let expected = import_zones(&app, &build_airspaces(5)).await;

    for count in [0, 2] {
        app.providers.reset().await;
        app.mock_features(AIRSPACE_PATH, &build_airspaces(count))
            .await;

        assert!(app.run_job(&refresh_zones::JOB).await.is_err());
        assert_eq!(app.get_json("/zones").await, expected);
    }
}

#[sqlx::test]
async fn survives_provider_failures(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let export = build_feature_collection(&build_airspaces(2));
    app.mock_provider_json(AIRSPACE_PATH, &export).await;

    assert_survives_provider_failures(
        &app,
        &refresh_zones::JOB,
        AIRSPACE_PATH,
        export.to_string().as_bytes(),
        "/zones",
    )
    .await;
}

#[sqlx::test]
async fn answers_304_with_new_as_of_after_unchanged_refresh(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let before = import_zones(&app, &build_airspaces(1)).await;
    let etag = app.get("/zones").await.headers()["etag"].clone();
    let after = import_zones(&app, &build_airspaces(1)).await;

    let response = app
        .request(Method::GET, "/zones")
        .header("if-none-match", etag)
        .send()
        .await
        .unwrap();

    assert_eq!(response.status(), StatusCode::NOT_MODIFIED);
    assert_eq!(
        response.headers()["x-as-of-utc"],
        after["asOfUtc"].as_str().unwrap()
    );
    assert_ne!(after["asOfUtc"], before["asOfUtc"]);
}

#[sqlx::test]
async fn compresses_only_if_client_accepts_gzip(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let client = reqwest::Client::builder().no_gzip().build().unwrap();

    for (accept_encoding, is_compressed) in [
        ("br, gzip;q=0.5", true),
        ("gzip;q=0", false),
        ("identity", false),
    ] {
        let response = client
            .get(format!("{}/zones", app.base_url))
            .header("accept-encoding", accept_encoding)
            .send()
            .await
            .unwrap();

        assert_eq!(
            response.headers().contains_key("content-encoding"),
            is_compressed,
            "{accept_encoding}"
        );
        assert_eq!(
            response.bytes().await.unwrap().starts_with(b"{"),
            !is_compressed,
            "{accept_encoding}"
        );
    }
}
