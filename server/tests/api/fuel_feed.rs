use serde_json::{Value, json};
use sqlx::PgPool;
use trawers_server::jobs::JobError;
use trawers_server::jobs::refresh_fuel::JOB;

use crate::support::{TestApp, assert_survives_provider_failures};

const UPDATED_AT: &str = "2026-06-01T06:00:00Z";

async fn start_app(pool: PgPool) -> TestApp {
    let settings = [
        ("FUEL_FEED_URL", "{providers}/fuel"),
        ("FUEL_FEED_TOKEN", "feed-token"),
    ];
    let app = TestApp::start_with(pool, &settings).await;
    app.insert_aerodromes().await;
    app
}

fn build_station(icao: &str, price_pln: f64, updated_at: &str) -> Value {
    json!({"icao": icao, "fuels": [{"fuel": "UL91", "pricePln": price_pln, "quantityL": null, "updatedAt": updated_at}]})
}

async fn import_stations(app: &TestApp, stations: &[Value]) -> Result<(), JobError> {
    app.providers.reset().await;
    app.mock_provider_json("/fuel", &json!({"stations": stations}))
        .await;
    app.run_job(&JOB).await
}

async fn get_prices(app: &TestApp, icao: &str) -> Value {
    let body = app.get_json("/fuel").await;
    let mut fuel_points = body["fuelPoints"].as_array().unwrap().iter();
    fuel_points
        .find(|point| point["aerodromeIcao"] == icao)
        .unwrap()["prices"]
        .clone()
}

#[sqlx::test]
async fn serves_price_with_unknown_quantity_as_null(pool: PgPool) {
    let app = start_app(pool).await;
    import_stations(&app, &[build_station("EPEL", 10.9, UPDATED_AT)])
        .await
        .unwrap();
    let expected = json!([{"fuel": "UL91", "pricePln": 10.9, "quantityL": null, "priceUpdatedAt": UPDATED_AT}]);
    assert_eq!(get_prices(&app, "EPEL").await, expected);
}

#[sqlx::test]
async fn sends_feed_token(pool: PgPool) {
    let app = start_app(pool).await;
    import_stations(&app, &[build_station("EPEL", 10.9, UPDATED_AT)])
        .await
        .unwrap();
    let requests = app.providers.received_requests().await.unwrap();
    assert_eq!(requests[0].headers["authorization"], "Bearer feed-token");
}

#[sqlx::test]
async fn adds_new_station_and_keeps_omitted_one(pool: PgPool) {
    let app = start_app(pool).await;
    import_stations(&app, &[build_station("EPEL", 10.9, UPDATED_AT)])
        .await
        .unwrap();
    import_stations(&app, &[build_station("EPGL", 11.2, UPDATED_AT)])
        .await
        .unwrap();
    assert_eq!(get_prices(&app, "EPGL").await[0]["pricePln"], 11.2);
    assert_eq!(get_prices(&app, "EPEL").await[0]["pricePln"], 10.9);
}

#[sqlx::test]
async fn keeps_the_newest_value(pool: PgPool) {
    let app = start_app(pool).await;
    for (price_pln, updated_at) in [
        (10.9, UPDATED_AT),
        (11.5, "2026-06-03T06:00:00Z"),
        (9.0, "2026-06-02T06:00:00Z"),
    ] {
        import_stations(&app, &[build_station("EPEL", price_pln, updated_at)])
            .await
            .unwrap();
    }
    assert_eq!(get_prices(&app, "EPEL").await[0]["pricePln"], 11.5);
}

#[sqlx::test]
async fn skips_bad_records(pool: PgPool) {
    let app = start_app(pool).await;
    let stations = [
        json!({"icao": 7}),
        build_station("EPEL", 10_900.0, UPDATED_AT),
        build_station("EPEL", 10.9, "2999-01-01T00:00:00Z"),
        build_station("EPGL", 11.2, UPDATED_AT),
    ];
    import_stations(&app, &stations).await.unwrap();
    assert_eq!(get_prices(&app, "EPEL").await, json!([]));
    assert_eq!(get_prices(&app, "EPGL").await[0]["pricePln"], 11.2);
}

#[sqlx::test]
async fn treats_feed_without_stations_as_failure(pool: PgPool) {
    let app = start_app(pool).await;
    assert!(import_stations(&app, &[]).await.is_err());
    assert_eq!(app.get_json("/fuel").await["asOfUtc"], Value::Null);
}

#[sqlx::test]
async fn keeps_prices_through_provider_failures(pool: PgPool) {
    let app = start_app(pool).await;
    let feed = json!({"stations": [build_station("EPEL", 10.9, UPDATED_AT)]});
    app.mock_provider_json("/fuel", &feed).await;
    assert_survives_provider_failures(&app, &JOB, "^/fuel", feed.to_string().as_bytes(), "/fuel")
        .await;
}
