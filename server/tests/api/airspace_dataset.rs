//! Imports of the full Polish dataset.

use std::collections::HashSet;

use serde::de::DeserializeOwned;
use sqlx::PgPool;
use trawers_server::encoding::compress_gzip;
use trawers_server::jobs::refresh_use_plans::{AUP_JOB, NEXT_AUP_JOB, UUP_JOB};
use trawers_server::jobs::{
    import_terrain, refresh_aerodromes, refresh_nav_points, refresh_ourairports, refresh_zones,
};
use trawers_server::models::*;
use wiremock::matchers::any;
use wiremock::{Mock, Request, ResponseTemplate};

use crate::support::*;

fn respond_with_dataset_file(request: &Request) -> ResponseTemplate {
    let segments: Vec<_> = request.url.path_segments().unwrap().collect();
    let (provider, name) = (segments[0], segments[segments.len() - 1]);
    let extension = if provider == "pansa" { ".json" } else { "" };
    match std::fs::read(get_dataset_path(&format!(
        "poland/{provider}/{name}{extension}"
    ))) {
        Ok(content) => ResponseTemplate::new(200).set_body_bytes(content),
        Err(_) => ResponseTemplate::new(404),
    }
}

async fn start_with_dataset(pool: PgPool) -> TestApp {
    let app = TestApp::start(pool).await;
    Mock::given(any())
        .respond_with(respond_with_dataset_file)
        .mount(&app.providers)
        .await;
    for job in [
        &refresh_ourairports::JOB,
        &refresh_aerodromes::JOB,
        &refresh_zones::JOB,
        &refresh_nav_points::JOB,
    ] {
        app.run_job(job).await.unwrap();
    }
    app
}

async fn get_model<T: DeserializeOwned>(app: &TestApp, path: &str) -> T {
    app.get(path).await.json().await.unwrap()
}

#[sqlx::test]
#[ignore = "needs DATASET_DIRECTORY"]
async fn imports_every_zone(pool: PgPool) {
    let ZonesResponse { zones, .. } = get_model(&start_with_dataset(pool).await, "/zones").await;

    assert_eq!(zones.len(), 1028);
    assert_eq!(
        zones
            .iter()
            .filter(|zone| zone.zone_type == ZoneType::Matz)
            .count(),
        15
    );
    let follows_plan = |zone: &&Zone| {
        matches!(
            zone.zone_type,
            ZoneType::Tsa | ZoneType::Tra | ZoneType::Mrt | ZoneType::Atz | ZoneType::D
        )
    };
    assert_eq!(
        zones
            .iter()
            .filter(follows_plan)
            .find(|zone| zone.designator.is_none()),
        None
    );
}

#[sqlx::test]
#[ignore = "needs DATASET_DIRECTORY"]
async fn imports_every_aerodrome_and_point(pool: PgPool) {
    let app = start_with_dataset(pool).await;

    let AerodromesResponse { aerodromes, .. } = get_model(&app, "/aerodromes").await;
    let NavPointsResponse { nav_points, .. } = get_model(&app, "/navpoints").await;

    assert_eq!(
        aerodromes
            .iter()
            .filter(|aerodrome| aerodrome.country == "PL")
            .count(),
        404
    );
    assert_eq!(nav_points.len(), 439 + 58);
}

#[sqlx::test]
#[ignore = "needs DATASET_DIRECTORY"]
async fn matches_every_reserved_area_that_has_geometry(pool: PgPool) {
    let app = start_with_dataset(pool).await;
    app.run_job(&UUP_JOB).await.unwrap();

    for (job, plan_type, reservation_count, unmatched_count) in [
        (&AUP_JOB, "AUP", 469, 76),
        (&NEXT_AUP_JOB, "NEXT_AUP", 457, 82),
    ] {
        app.run_job(job).await.unwrap();
        let reply: ActivationsResponse =
            get_model(&app, &format!("/activations?plan={plan_type}")).await;
        let plan = reply.plan.unwrap();

        let unmatched: HashSet<_> = plan
            .activations
            .iter()
            .map(|activation| &activation.zone_id)
            .filter(|id| id.starts_with("plan-"))
            .collect();
        // A designator that openAIP lists twice gets each reservation twice.
        assert!(plan.activations.len() >= reservation_count);
        assert_eq!(unmatched.len(), unmatched_count);
        assert_eq!(plan.zones, []);
    }
}

#[sqlx::test]
#[ignore = "needs DATASET_DIRECTORY"]
async fn compresses_static_datasets_below_500_kb(pool: PgPool) {
    let app = start_with_dataset(pool).await;

    let mut total_bytes = 0;
    for path in ["/zones", "/aerodromes", "/navpoints"] {
        total_bytes += compress_gzip(&app.get(path).await.bytes().await.unwrap()).len();
    }

    assert!(total_bytes < 500_000, "{total_bytes} bytes");
}

#[sqlx::test]
#[ignore = "needs DATASET_DIRECTORY"]
async fn reduces_terrain_below_4_mb_and_keeps_highest_summit(pool: PgPool) {
    let app = start_with_dataset(pool).await;

    app.run_job(&import_terrain::JOB).await.unwrap();

    let TerrainResponse { tiles, .. } = get_model(&app, "/terrain").await;
    assert_eq!(tiles.len(), 84 + 4);
    let total_bytes: i32 = tiles.iter().map(|tile| tile.size_bytes).sum();
    assert!(total_bytes < 4_000_000, "{total_bytes} bytes");

    // Rysy, 49.1795N 20.0881E.
    let tatra_tile = tiles
        .iter()
        .find(|tile| (tile.lat, tile.lon) == (49, 20))
        .unwrap();
    let cells = app
        .get(tatra_tile.url.as_ref().unwrap())
        .await
        .bytes()
        .await
        .unwrap();
    let summit_m = i16::from_le_bytes(cells.as_chunks().0[196 * 240 + 21]);
    assert!((2500..2600).contains(&summit_m), "{summit_m} m");
}
