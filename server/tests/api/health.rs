use sqlx::PgPool;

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
