use serde_json::{Value, json};
use sqlx::PgPool;
use trawers_server::jobs::import_terrain::JOB;
use wiremock::ResponseTemplate;

use crate::support::*;

const WEST_TILE_PATH: &str = "/skadi/N55/N55E014.hgt.gz";
const EAST_TILE_PATH: &str = "/skadi/N55/N55E015.hgt.gz";

/// The bounds cover 14E and 15E, which have land, and 16E, which is open sea.
async fn start_with_west_tile(pool: PgPool) -> TestApp {
    let app = TestApp::start_with(pool, &[("TERRAIN_BOUNDS", "55,14,56,17")]).await;
    app.mock_skadi_tile(WEST_TILE_PATH, 304).await;
    app
}

async fn find_tile(app: &TestApp, lon: i32) -> Option<Value> {
    app.get_json("/terrain").await["tiles"]
        .as_array()
        .unwrap()
        .iter()
        .find(|tile| tile["lon"] == lon)
        .cloned()
}

#[sqlx::test]
async fn serves_tile_as_little_endian_cells(pool: PgPool) {
    let app = start_with_west_tile(pool).await;
    app.run_job(&JOB).await.unwrap();

    let response = app
        .get(find_tile(&app, 14).await.unwrap()["url"].as_str().unwrap())
        .await;

    assert!(
        response.headers()["cache-control"]
            .to_str()
            .unwrap()
            .contains("immutable")
    );
    assert_eq!(
        response.bytes().await.unwrap(),
        304_i16.to_le_bytes().repeat(240 * 240)
    );
}

#[sqlx::test]
async fn lists_absent_sea_square_without_file(pool: PgPool) {
    let app = start_with_west_tile(pool).await;

    app.run_job(&JOB).await.unwrap();

    assert_eq!(
        find_tile(&app, 16).await,
        Some(json!({"lat": 55, "lon": 16, "url": null, "sizeBytes": 0}))
    );
}

#[sqlx::test]
async fn leaves_absent_land_square_unknown(pool: PgPool) {
    let app = start_with_west_tile(pool).await;

    app.run_job(&JOB).await.unwrap();

    assert_eq!(find_tile(&app, 15).await, None);
}

#[sqlx::test]
async fn lists_square_of_sea_floor_without_file(pool: PgPool) {
    let app = start_with_west_tile(pool).await;
    app.mock_skadi_tile(EAST_TILE_PATH, -60).await;

    app.run_job(&JOB).await.unwrap();

    assert_eq!(find_tile(&app, 15).await.unwrap()["url"], Value::Null);
}

#[sqlx::test]
async fn fails_when_provider_has_no_land(pool: PgPool) {
    let app = TestApp::start_with(pool, &[("TERRAIN_BOUNDS", "55,14,56,17")]).await;

    assert!(app.run_job(&JOB).await.is_err());
}

#[sqlx::test]
async fn imports_remaining_tiles_after_malformed_one(pool: PgPool) {
    let app = TestApp::start_with(pool, &[("TERRAIN_BOUNDS", "55,14,56,17")]).await;
    app.mock_provider(
        WEST_TILE_PATH,
        ResponseTemplate::new(200).set_body_string("not gzip"),
    )
    .await;
    app.mock_skadi_tile(EAST_TILE_PATH, 100).await;

    assert!(app.run_job(&JOB).await.is_err());

    assert!(find_tile(&app, 15).await.is_some());
}

#[sqlx::test]
async fn restores_file_lost_from_storage(pool: PgPool) {
    let app = start_with_west_tile(pool).await;
    app.run_job(&JOB).await.unwrap();
    for entry in std::fs::read_dir(&app.state.config.storage_directory).unwrap() {
        std::fs::remove_file(entry.unwrap().path()).unwrap();
    }

    app.run_job(&JOB).await.unwrap();

    assert_eq!(
        app.get(find_tile(&app, 14).await.unwrap()["url"].as_str().unwrap())
            .await
            .status(),
        200
    );
}

#[sqlx::test]
async fn survives_provider_failures(pool: PgPool) {
    let app = start_with_west_tile(pool).await;

    assert_survives_provider_failures(
        &app,
        &JOB,
        EAST_TILE_PATH,
        &build_skadi_tile(100),
        "/terrain",
    )
    .await;
}
