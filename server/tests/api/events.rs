use sqlx::PgPool;
use trawers_server::jobs::refresh_zones;

use crate::support::*;

async fn correct_aerodrome(pool: &PgPool) {
    sqlx::query("INSERT INTO aerodrome_corrections (aerodrome_key) VALUES ('EPXA')")
        .execute(pool)
        .await
        .unwrap();
}

#[sqlx::test]
async fn announces_change_over_websocket(pool: PgPool) {
    let app = TestApp::start(pool.clone()).await;
    let mut client = EventClient::connect(&app.base_url).await;

    correct_aerodrome(&pool).await;

    assert_eq!(client.receive_dataset().await.unwrap(), "aerodromes");
}

#[sqlx::test]
async fn announces_change_as_server_sent_event(pool: PgPool) {
    let app = TestApp::start(pool.clone()).await;
    let mut response = app.get("/events").await;

    correct_aerodrome(&pool).await;

    assert_eq!(
        response.chunk().await.unwrap().unwrap(),
        "data: {\"dataset\":\"aerodromes\"}\n\n"
    );
}

#[sqlx::test]
async fn stays_silent_when_refresh_changes_nothing(pool: PgPool) {
    let app = TestApp::start(pool.clone()).await;
    let mut client = EventClient::connect(&app.base_url).await;
    app.mock_features(AIRSPACE_PATH, &[build_airspace("z1", "EPTS1", 9)])
        .await;
    app.run_job(&refresh_zones::JOB).await.unwrap();
    client.wait_for_dataset("zones").await;

    app.run_job(&refresh_zones::JOB).await.unwrap();
    correct_aerodrome(&pool).await;

    assert_eq!(client.receive_dataset().await.unwrap(), "aerodromes");
}
