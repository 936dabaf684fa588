//! Errors, limits and CORS, which all routes share.

use reqwest::{Method, Response};
use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::TestApp;

const ALLOWED_ORIGIN: &str = "https://app.example";

async fn assert_error(response: Response, status: u16, code: &str, field: Option<&str>) {
    assert_eq!(response.status(), status);
    let body: Value = response.json().await.unwrap();
    assert_eq!(
        (body["code"].as_str(), body["field"].as_str()),
        (Some(code), field),
        "{body}"
    );
}

#[sqlx::test]
async fn names_invalid_query_parameter(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let oversized = format!("plan={}", "A".repeat(5000));

    for query in [
        "",
        "plan=TOMORROW",
        "plan=AUP&plan=UUP",
        "plan=%00",
        &oversized,
    ] {
        assert_error(
            app.get(&format!("/activations?{query}")).await,
            422,
            "invalid_field",
            Some("plan"),
        )
        .await;
    }
}

#[sqlx::test]
async fn names_invalid_body_field(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let id = uuid::Uuid::new_v4();

    for body in [
        json!({"id": id, "kind": "IDEA"}),
        json!({"id": id, "kind": "IDEA", "text": 7}),
        json!({"id": id, "kind": "IDEA", "text": "a\u{0}b"}),
    ] {
        let response = app
            .request(Method::POST, "/feedback")
            .json(&body)
            .send()
            .await
            .unwrap();

        assert_error(response, 422, "invalid_field", Some("text")).await;
    }
}

#[sqlx::test]
async fn refuses_body_over_64_kib(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let body = json!({"text": "a".repeat(64 * 1024)});

    let response = app
        .request(Method::POST, "/feedback")
        .json(&body)
        .send()
        .await
        .unwrap();

    assert_error(response, 413, "body_too_large", Some("body")).await;
}

#[sqlx::test]
async fn refuses_body_that_is_not_json(pool: PgPool) {
    let app = TestApp::start(pool).await;

    for (content_type, status, code) in [
        ("application/json", 400, "malformed_json"),
        ("text/plain", 415, "unsupported_media_type"),
    ] {
        let request = app
            .request(Method::POST, "/feedback")
            .header("content-type", content_type);

        assert_error(request.body("{").send().await.unwrap(), status, code, None).await;
    }
}

#[sqlx::test]
async fn answers_unknown_path_with_json(pool: PgPool) {
    let app = TestApp::start(pool).await;

    for path in ["/unknown", "/files/absent.png", "/files/"] {
        assert_error(app.get(path).await, 404, "not_found", None).await;
    }
}

#[sqlx::test]
async fn answers_unknown_method_with_json(pool: PgPool) {
    let app = TestApp::start(pool).await;

    let response = app.request(Method::DELETE, "/zones").send().await.unwrap();

    assert_error(response, 405, "method_not_allowed", None).await;
}

#[sqlx::test]
async fn ends_request_that_outlasts_timeout(pool: PgPool) {
    let app = TestApp::start_with(pool.clone(), &[("REQUEST_TIMEOUT_SECONDS", "1")]).await;
    let mut transaction = pool.begin().await.unwrap();
    sqlx::query("LOCK TABLE zones")
        .execute(&mut *transaction)
        .await
        .unwrap();

    assert_error(app.get("/zones").await, 408, "request_timeout", None).await;
}

#[sqlx::test]
async fn allows_only_configured_origin(pool: PgPool) {
    let app = TestApp::start_with(
        pool,
        &[("CORS_ORIGINS", "http://localhost:1, https://app.example/")],
    )
    .await;

    for (origin, is_allowed) in [(ALLOWED_ORIGIN, true), ("https://other.example", false)] {
        let response = app
            .request(Method::GET, "/zones")
            .header("origin", origin)
            .send()
            .await
            .unwrap();

        assert_eq!(
            response
                .headers()
                .contains_key("access-control-allow-origin"),
            is_allowed,
            "{origin}"
        );
    }
}

#[sqlx::test]
async fn allows_conditional_request_from_browser(pool: PgPool) {
    let app = TestApp::start_with(pool, &[("CORS_ORIGINS", ALLOWED_ORIGIN)]).await;
    let get_header = async |method: Method, name: &str| {
        let request = app
            .request(method, "/zones")
            .header("origin", ALLOWED_ORIGIN)
            .header("access-control-request-method", "GET");
        request.send().await.unwrap().headers()[name]
            .to_str()
            .unwrap()
            .to_owned()
    };

    assert!(
        get_header(Method::OPTIONS, "access-control-allow-headers")
            .await
            .contains("if-none-match")
    );
    assert!(
        get_header(Method::GET, "access-control-expose-headers")
            .await
            .contains("x-as-of-utc")
    );
}

#[sqlx::test]
async fn serves_committed_openapi_file(pool: PgPool) {
    let committed: Value = serde_json::from_str(include_str!("../../openapi.json")).unwrap();

    let served = TestApp::start(pool).await.get_json("/openapi.json").await;

    assert!(
        served == committed,
        "openapi.json is out of date; run `npm run codegen`"
    );
}
