use serde_json::{Value, json};
use sqlx::PgPool;
use trawers_server::jobs::refresh_nav_points;

use crate::support::*;

const NAVAID_PATH: &str = "/openaip/pl_nav.geojson";

fn build_navaid() -> Value {
    build_point_feature(json!({
        "_id": "n1", "name": "POLANA", "identifier": "POL", "type": 2,
        "frequency": {"value": "375.000", "unit": 1},
    }))
}

async fn start_with_nav_points(pool: PgPool) -> TestApp {
    let app = TestApp::start(pool).await;
    let vfr_point = build_point_feature(
        json!({"_id": "v1", "name": "NOVEMBER", "compulsory": true, "airports": ["a1", "a2"]}),
    );
    app.mock_features(
        "/openaip/pl_rpp.geojson",
        &[vfr_point, json!({"geometry": null})],
    )
    .await;
    app.mock_features(NAVAID_PATH, &[build_navaid()]).await;
    app.run_job(&refresh_nav_points::JOB).await.unwrap();
    app
}

#[sqlx::test]
async fn serves_valid_navaids_and_vfr_points(pool: PgPool) {
    let reply = start_with_nav_points(pool)
        .await
        .get_json("/navpoints")
        .await;

    let expected = json!([
        {
            "id": "n1", "code": "POL", "name": "Polana", "kind": "NAVAID", "lat": 52.25, "lon": 20.5,
            "compulsory": false, "aerodromeIds": [], "navaidType": "NDB", "frequency": "375 kHz",
        },
        {
            "id": "v1", "code": "NOVEMBER", "name": "NOVEMBER", "kind": "VFR", "lat": 52.25, "lon": 20.5,
            "compulsory": true, "aerodromeIds": ["a1", "a2"], "navaidType": null, "frequency": null,
        },
    ]);
    assert_eq!(reply["navPoints"], expected);
}

#[sqlx::test]
async fn survives_provider_failures(pool: PgPool) {
    let app = start_with_nav_points(pool).await;
    let export = build_feature_collection(&[build_navaid()]).to_string();

    assert_survives_provider_failures(
        &app,
        &refresh_nav_points::JOB,
        NAVAID_PATH,
        export.as_bytes(),
        "/navpoints",
    )
    .await;
}
