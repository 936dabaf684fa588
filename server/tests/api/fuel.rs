use reqwest::Method;
use serde_json::{Value, json};
use sqlx::PgPool;
use trawers_server::models::DatasetName;

use crate::support::{STRIP_ID, TestApp, build_fuel_report, wait_until};

async fn start_with_report(pool: PgPool) -> (TestApp, String) {
    let app = TestApp::start(pool).await;
    app.insert_aerodromes().await;
    let token = app.sign_in("submitter@example.test").await;
    app.post("/fuel-reports", Some(&token), &build_fuel_report())
        .await;
    (app, token)
}

async fn list_strip_statuses(app: &TestApp, token: &str) -> Vec<String> {
    let response = app
        .request(Method::GET, "/fuel")
        .bearer_auth(token)
        .send()
        .await
        .unwrap();
    let body: Value = response.error_for_status().unwrap().json().await.unwrap();
    let fuel_points = body["fuelPoints"].as_array().unwrap().iter();
    fuel_points
        .filter(|point| point["aerodromeId"] == STRIP_ID)
        .map(|point| point["status"].as_str().unwrap().to_owned())
        .collect()
}

#[sqlx::test]
async fn lists_supplier_station_with_its_name(pool: PgPool) {
    let app = TestApp::start(pool).await;
    app.insert_aerodromes().await;
    let station = &app.get_json("/fuel").await["fuelPoints"][0];
    assert_eq!(station["aerodromeIcao"], "EPEL");
    assert_eq!(station["supplierName"], "Warter Aviation");
    assert_eq!(station["fuels"], json!(["AVGAS_100LL", "UL91"]));
}

#[sqlx::test]
async fn shows_pending_point_to_submitter_only(pool: PgPool) {
    let (app, submitter_token) = start_with_report(pool).await;
    let other_token = app.sign_in("other@example.test").await;

    assert_eq!(
        list_strip_statuses(&app, &submitter_token).await,
        ["PENDING"]
    );
    assert!(list_strip_statuses(&app, &other_token).await.is_empty());
    assert!(!app.get_json("/fuel").await.to_string().contains(STRIP_ID));
}

#[sqlx::test]
async fn forbids_caching_of_the_reply(pool: PgPool) {
    let app = TestApp::start(pool).await;
    assert_eq!(
        app.get("/fuel").await.headers()["cache-control"],
        "private, no-store"
    );
}

#[sqlx::test]
async fn answers_expired_token_as_anonymous(pool: PgPool) {
    let (app, token) = start_with_report(pool).await;
    app.execute_sql("UPDATE sessions SET expires_at = now()")
        .await;
    assert!(list_strip_statuses(&app, &token).await.is_empty());
}

#[sqlx::test]
async fn shows_approved_point_to_others(pool: PgPool) {
    let (app, _) = start_with_report(pool).await;
    let other_token = app.sign_in("other@example.test").await;
    app.execute_sql("UPDATE fuel_stations SET status = 'APPROVED' WHERE status = 'PENDING'")
        .await;
    assert_eq!(list_strip_statuses(&app, &other_token).await, ["APPROVED"]);
}

#[sqlx::test]
async fn hides_rejected_point_from_submitter(pool: PgPool) {
    let (app, token) = start_with_report(pool).await;
    app.execute_sql("UPDATE fuel_stations SET status = 'REJECTED' WHERE status = 'PENDING'")
        .await;
    assert!(list_strip_statuses(&app, &token).await.is_empty());
}

#[sqlx::test]
async fn announces_maintainer_edit(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let mut events = app.state.events.subscribe();
    app.execute_sql("INSERT INTO fuel_stations (aerodrome_key, source, fuels) VALUES ('EPGL', 'AEROCLUB', '{UL91}')").await;
    wait_until("the fuel event arrives", async || {
        events.try_recv() == Ok(DatasetName::Fuel)
    })
    .await;
}

#[sqlx::test]
async fn keeps_station_across_aerodrome_import(pool: PgPool) {
    let (app, token) = start_with_report(pool).await;
    app.execute_sql("DELETE FROM aerodromes").await;
    app.insert_aerodromes().await;
    assert_eq!(list_strip_statuses(&app, &token).await, ["PENDING"]);
}
