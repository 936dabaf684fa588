use reqwest::{Method, StatusCode};
use sqlx::PgPool;

use crate::support::{TestApp, build_feedback};

const EMAIL: &str = "pilot@example.test";

async fn post_forwarded_feedback(app: &TestApp, forwarded_for: &str) -> StatusCode {
    let request = app
        .request(Method::POST, "/feedback")
        .header("X-Forwarded-For", forwarded_for);
    request
        .json(&build_feedback())
        .send()
        .await
        .unwrap()
        .status()
}

#[sqlx::test]
async fn refuses_immediate_resend_on_another_instance(pool: PgPool) {
    let first_instance = TestApp::start(pool.clone()).await;
    let second_instance = TestApp::start(pool).await;
    first_instance.receive_code(EMAIL).await;

    let response = second_instance.request_code(EMAIL).await;
    assert_eq!(response.status(), StatusCode::TOO_MANY_REQUESTS);
    assert!(response.headers().contains_key("retry-after"));
}

#[sqlx::test]
async fn mails_five_codes_per_address_and_hour(pool: PgPool) {
    let app = TestApp::start(pool).await;
    for _ in 0..7 {
        app.request_code(EMAIL).await;
        app.advance_rate_limits(30).await;
    }
    assert_eq!(app.smtp.list_mails(EMAIL).len(), 5);
}

#[sqlx::test]
async fn limits_codes_per_client_across_addresses(pool: PgPool) {
    let app = TestApp::start_with(pool, &[("RATE_LIMIT_CODES_PER_CLIENT", "1")]).await;
    app.receive_code(EMAIL).await;
    assert_eq!(
        app.request_code("other@example.test").await.status(),
        StatusCode::TOO_MANY_REQUESTS
    );
}

#[sqlx::test]
async fn ignores_forwarded_header_without_trusted_proxy(pool: PgPool) {
    let app = TestApp::start_with(pool, &[("RATE_LIMIT_WRITES_PER_CLIENT", "1")]).await;
    post_forwarded_feedback(&app, "192.0.2.1").await;
    assert_eq!(
        post_forwarded_feedback(&app, "192.0.2.2").await,
        StatusCode::TOO_MANY_REQUESTS
    );
}

#[sqlx::test]
async fn identifies_client_by_entry_of_trusted_proxy(pool: PgPool) {
    let settings = [
        ("RATE_LIMIT_WRITES_PER_CLIENT", "1"),
        ("TRUSTED_PROXY_COUNT", "1"),
    ];
    let app = TestApp::start_with(pool, &settings).await;
    post_forwarded_feedback(&app, "192.0.2.1").await;

    assert_eq!(
        post_forwarded_feedback(&app, "192.0.2.2").await,
        StatusCode::NO_CONTENT
    );
    assert_eq!(
        post_forwarded_feedback(&app, "192.0.2.9, 192.0.2.1").await,
        StatusCode::TOO_MANY_REQUESTS
    );
}
