use futures_util::future::join_all;
use reqwest::StatusCode;
use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::{
    TestApp, build_diagnostics, build_error_report, build_feedback, build_fuel_report,
};

async fn start_signed_in(pool: PgPool) -> (TestApp, String) {
    let app = TestApp::start(pool).await;
    app.insert_aerodromes().await;
    let token = app.sign_in("pilot@example.test").await;
    (app, token)
}

#[sqlx::test]
async fn requires_sign_in_for_reports_but_not_feedback(pool: PgPool) {
    let app = TestApp::start(pool).await;
    for (path, body, expected) in [
        (
            "/fuel-reports",
            build_fuel_report(),
            StatusCode::UNAUTHORIZED,
        ),
        (
            "/error-reports",
            build_error_report(),
            StatusCode::UNAUTHORIZED,
        ),
        ("/feedback", build_feedback(), StatusCode::NO_CONTENT),
    ] {
        assert_eq!(
            app.post(path, None, &body).await.status(),
            expected,
            "{path}"
        );
    }
}

#[sqlx::test]
async fn stores_retried_request_once(pool: PgPool) {
    let (app, token) = start_signed_in(pool).await;
    for (path, body, view) in [
        ("/fuel-reports", build_fuel_report(), "pending_fuel_reports"),
        ("/error-reports", build_error_report(), "new_error_reports"),
        ("/feedback", build_feedback(), "new_feedback"),
    ] {
        let responses = join_all((0..4).map(|_| app.post(path, Some(&token), &body))).await;
        assert!(
            responses
                .iter()
                .all(|response| response.status() == StatusCode::NO_CONTENT),
            "{path}"
        );
        assert_eq!(app.list_rows(view).await.len(), 1, "{view}");
    }
}

#[sqlx::test]
async fn names_the_refused_field(pool: PgPool) {
    let (app, token) = start_signed_in(pool).await;
    for (path, mut body, field, value) in [
        (
            "/fuel-reports",
            build_fuel_report(),
            "aerodromeId",
            json!("unknown"),
        ),
        ("/fuel-reports", build_fuel_report(), "fuels", json!([])),
        (
            "/fuel-reports",
            build_fuel_report(),
            "fuels",
            json!(vec!["UL91"; 6]),
        ),
        (
            "/fuel-reports",
            build_fuel_report(),
            "note",
            json!("ż".repeat(501)),
        ),
        ("/error-reports", build_error_report(), "text", json!(" \n")),
        (
            "/error-reports",
            build_error_report(),
            "category",
            json!("WEATHER"),
        ),
        (
            "/feedback",
            build_feedback(),
            "text",
            json!("ż".repeat(2001)),
        ),
        ("/feedback", build_feedback(), "id", json!("1")),
        (
            "/diagnostics",
            build_diagnostics(),
            "stack",
            json!("x".repeat(8001)),
        ),
    ] {
        body[field] = value;
        let response = app.post(path, Some(&token), &body).await;
        assert_eq!(
            response.status(),
            StatusCode::UNPROCESSABLE_ENTITY,
            "{path} {field}"
        );
        assert_eq!(
            response.json::<Value>().await.unwrap()["field"],
            field,
            "{path}"
        );
    }
}

#[sqlx::test]
async fn stores_text_verbatim_up_to_the_limit(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let text = format!("{:ż<2000}", "'); DROP TABLE feedback; -- <b>🛩</b>\n");
    let mut feedback = build_feedback();
    feedback["text"] = json!(text);
    app.post("/feedback", None, &feedback).await;
    assert_eq!(app.list_rows("feedback").await[0]["text"], text);
}

#[sqlx::test]
async fn shows_maintainer_the_aerodrome_and_reporter(pool: PgPool) {
    let (app, token) = start_signed_in(pool).await;
    app.post("/error-reports", Some(&token), &build_error_report())
        .await;
    let rows = app
        .list_rows("(SELECT aerodrome_name, reporter_email FROM new_error_reports)")
        .await;
    assert_eq!(
        rows,
        [json!({"aerodrome_name": "Łąka", "reporter_email": "pilot@example.test"})]
    );
}

#[sqlx::test]
async fn stores_diagnostics_without_identity_or_location(pool: PgPool) {
    let (app, token) = start_signed_in(pool).await;
    let mut report = build_diagnostics();
    report["lat"] = json!(52.1);
    app.post("/diagnostics", Some(&token), &report).await;

    let rows = app.list_rows("diagnostics").await;
    let mut columns: Vec<_> = rows[0].as_object().unwrap().keys().collect();
    columns.sort();
    assert_eq!(
        columns,
        [
            "app_version",
            "error_name",
            "platform",
            "received_on",
            "stack"
        ]
    );
}

#[sqlx::test]
async fn runs_the_sql_of_the_maintainer_guide(pool: PgPool) {
    let app = TestApp::start(pool).await;
    app.insert_aerodromes().await;
    for section in include_str!("../../../docs/maintainer.md")
        .split("```sql")
        .skip(1)
    {
        app.execute_sql(section.split_once("```").unwrap().0).await;
    }
    assert!(app.get_json("/fuel").await.to_string().contains("AEROCLUB"));
}
