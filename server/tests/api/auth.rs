use futures_util::future::join_all;
use reqwest::StatusCode;
use serde_json::{Value, json};
use sqlx::PgPool;
use trawers_server::jobs::delete_expired_records;

use crate::support::{REFUSED_DOMAIN, TestApp, build_error_report, build_fuel_report};

const EMAIL: &str = "pilot@example.test";

fn build_wrong_code(code: &str) -> String {
    format!("{:06}", (code.parse::<u32>().unwrap() + 1) % 1_000_000)
}

#[sqlx::test]
async fn accepts_token_from_mailed_code_on_another_instance(pool: PgPool) {
    let token = TestApp::start(pool.clone()).await.sign_in(EMAIL).await;
    let other_instance = TestApp::start(pool).await;
    assert_eq!(
        other_instance.delete("/auth/session", &token).await,
        StatusCode::NO_CONTENT
    );
}

#[sqlx::test]
async fn writes_mail_in_requested_language(pool: PgPool) {
    let app = TestApp::start(pool).await;
    app.post(
        "/auth/code",
        None,
        &json!({"email": EMAIL, "language": "pl"}),
    )
    .await;
    assert!(
        app.smtp.list_mails(EMAIL)[0]
            .content
            .contains("Kod logowania")
    );
}

#[sqlx::test]
async fn ignores_case_and_surrounding_spaces_in_email(pool: PgPool) {
    let app = TestApp::start(pool).await;
    app.request_code(" Pilot@Example.TEST ").await;
    let response = app
        .verify_code("PILOT@example.test", &app.smtp.get_latest_code(EMAIL))
        .await;
    assert_eq!(response.json::<Value>().await.unwrap()["email"], EMAIL);
}

#[sqlx::test]
async fn rejects_email_with_header_line(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let response = app
        .request_code("pilot@example.test\r\nBcc: other@example.test")
        .await;
    assert_eq!(response.json::<Value>().await.unwrap()["field"], "email");
}

#[sqlx::test]
async fn stores_code_as_argon2_hash(pool: PgPool) {
    let app = TestApp::start(pool).await;
    app.receive_code(EMAIL).await;
    let rows = app.list_rows("sign_in_codes").await;
    assert!(
        rows[0]["code_hash"]
            .as_str()
            .unwrap()
            .starts_with("$argon2id$")
    );
}

#[sqlx::test]
async fn accepts_code_once_under_concurrent_requests(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let code = app.receive_code(EMAIL).await;
    let responses = join_all((0..5).map(|_| app.verify_code(EMAIL, &code))).await;
    assert_eq!(
        responses
            .iter()
            .filter(|response| response.status() == StatusCode::OK)
            .count(),
        1
    );
}

#[sqlx::test]
async fn rejects_code_after_ten_minutes(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let code = app.receive_code(EMAIL).await;
    app.execute_sql("UPDATE sign_in_codes SET expires_at = expires_at - interval '10 min'")
        .await;
    assert_eq!(
        app.verify_code(EMAIL, &code).await.status(),
        StatusCode::BAD_REQUEST
    );
}

#[sqlx::test]
async fn accepts_code_at_fifth_attempt(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let code = app.receive_code(EMAIL).await;
    let wrong_code = build_wrong_code(&code);
    join_all((0..4).map(|_| app.verify_code(EMAIL, &wrong_code))).await;
    assert_eq!(app.verify_code(EMAIL, &code).await.status(), StatusCode::OK);
}

#[sqlx::test]
async fn compares_only_five_of_many_concurrent_attempts(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let code = app.receive_code(EMAIL).await;
    let wrong_code = build_wrong_code(&code);
    join_all((0..20).map(|_| app.verify_code(EMAIL, &wrong_code))).await;

    assert_eq!(app.list_rows("sign_in_codes").await[0]["attempt_count"], 5);
    assert_eq!(
        app.verify_code(EMAIL, &code).await.status(),
        StatusCode::BAD_REQUEST
    );
}

#[sqlx::test]
async fn keeps_account_across_sign_ins(pool: PgPool) {
    let app = TestApp::start(pool).await;
    app.sign_in(EMAIL).await;
    app.advance_rate_limits(30).await;
    app.sign_in(EMAIL).await;
    assert_eq!(app.list_rows("users").await.len(), 1);
}

#[sqlx::test]
async fn replies_equally_with_and_without_account(pool: PgPool) {
    let app = TestApp::start(pool).await;
    app.sign_in(EMAIL).await;
    app.advance_rate_limits(30).await;

    let mut replies = Vec::new();
    for email in [EMAIL, "new@example.test"] {
        let code_reply = app.request_code(email).await.text().await.unwrap();
        let wrong_code = build_wrong_code(&app.smtp.get_latest_code(email));
        replies.push((
            code_reply,
            app.verify_code(email, &wrong_code)
                .await
                .text()
                .await
                .unwrap(),
        ));
    }
    assert_eq!(replies[0], replies[1]);
}

#[sqlx::test]
async fn reports_mail_that_smtp_server_refuses(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let response = app.request_code(&format!("pilot@{REFUSED_DOMAIN}")).await;
    assert_eq!(response.status(), StatusCode::SERVICE_UNAVAILABLE);
    assert_eq!(
        response.json::<Value>().await.unwrap()["code"],
        "mail_unavailable"
    );
}

#[sqlx::test]
async fn revokes_only_the_token_that_signs_out(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let phone_token = app.sign_in(EMAIL).await;
    app.advance_rate_limits(30).await;
    let tablet_token = app.sign_in(EMAIL).await;
    app.delete("/auth/session", &phone_token).await;

    assert_eq!(
        app.delete("/auth/session", &phone_token).await,
        StatusCode::UNAUTHORIZED
    );
    assert_eq!(
        app.delete("/auth/session", &tablet_token).await,
        StatusCode::NO_CONTENT
    );
}

#[sqlx::test]
async fn deletes_personal_data_and_keeps_approved_station(pool: PgPool) {
    let app = TestApp::start(pool).await;
    app.insert_aerodromes().await;
    let token = app.sign_in(EMAIL).await;
    app.post("/fuel-reports", Some(&token), &build_fuel_report())
        .await;
    app.execute_sql("UPDATE fuel_stations SET status = 'APPROVED'")
        .await;
    app.post("/fuel-reports", Some(&token), &build_fuel_report())
        .await;
    app.post("/error-reports", Some(&token), &build_error_report())
        .await;

    assert_eq!(app.delete("/account", &token).await, StatusCode::NO_CONTENT);

    for table in [
        "users",
        "sessions",
        "sign_in_codes",
        "error_reports",
        "pending_fuel_reports",
    ] {
        assert_eq!(app.list_rows(table).await, Vec::<Value>::new(), "{table}");
    }
    let stations = app
        .list_rows("(SELECT reported_by FROM fuel_stations WHERE source = 'PILOT')")
        .await;
    assert_eq!(stations, [json!({"reported_by": null})]);
}

#[sqlx::test]
async fn deletes_only_expired_records(pool: PgPool) {
    let app = TestApp::start(pool).await;
    app.receive_code("expired@example.test").await;
    app.execute_sql("UPDATE sign_in_codes SET expires_at = now()")
        .await;
    app.receive_code(EMAIL).await;
    app.run_job(&delete_expired_records::JOB).await.unwrap();
    assert_eq!(
        app.list_rows("(SELECT email FROM sign_in_codes)").await,
        [json!({"email": EMAIL})]
    );
}
