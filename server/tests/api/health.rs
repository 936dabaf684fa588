use serde_json::Value;
use sqlx::PgPool;
use trawers_server::jobs::refresh_zones;

use crate::support::TestApp;

#[sqlx::test]
async fn reports_live_data_by_default(pool: PgPool) {
    let health = TestApp::start(pool).await.get_json("/health").await;

    assert_eq!(health["dataMode"], "LIVE");
}

#[sqlx::test]
async fn reports_configured_data_mode(pool: PgPool) {
    let app = TestApp::start_with(pool, &[("DATA_MODE", "SAMPLE")]).await;

    assert_eq!(app.get_json("/health").await["dataMode"], "SAMPLE");
}

#[sqlx::test]
async fn reports_failure_of_source(pool: PgPool) {
    let app = TestApp::start(pool).await;
    app.run_job(&refresh_zones::JOB).await.unwrap_err();

    let health = app.get_json("/health").await;

    let sources = health["sources"].as_array().unwrap();
    let zones = sources
        .iter()
        .find(|source| source["source"] == "zones")
        .unwrap();
    assert_eq!(zones["lastError"], "provider answered 404 Not Found");
    assert_eq!(zones["asOfUtc"], Value::Null);
}
