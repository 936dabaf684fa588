//! Seeded property tests: whatever a client posts, the reply is a success or a JSON 4xx.

use proptest::prelude::*;
use proptest::strategy::ValueTree;
use proptest::test_runner::TestRunner;
use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::{
    TestApp, build_diagnostics, build_error_report, build_feedback, build_fuel_report,
};

const CASE_COUNT: usize = 200;

fn generate_json() -> impl Strategy<Value = Value> {
    let scalar = prop_oneof![
        Just(Value::Null),
        any::<bool>().prop_map(Value::from),
        any::<i64>().prop_map(Value::from),
        any::<f64>().prop_map(Value::from),
        "(?s).{0,12}".prop_map(Value::from),
        "[a'\"\\\\%\\x00\r\n ż🛩]{0,8}".prop_map(Value::from),
        "[a-z.+\" ż]{0,6}@[a-z.ż\\[\\]-]{0,6}\\.test".prop_map(Value::from),
        (0..9000_usize).prop_map(|length| Value::from("ż".repeat(length))),
    ];
    scalar.prop_recursive(2, 8, 6, |inner| {
        prop_oneof![
            prop::collection::vec(inner.clone(), 0..6).prop_map(Value::from),
            prop::collection::btree_map(".{0,4}", inner, 0..3).prop_map(|fields| json!(fields)),
        ]
    })
}

/// Replaces or removes one field of `valid_body`, or replaces the whole body.
fn generate_body(valid_body: Value) -> impl Strategy<Value = Value> {
    let fields: Vec<String> = valid_body.as_object().unwrap().keys().cloned().collect();
    let edited_body = (
        prop::sample::select(fields),
        prop::option::weighted(0.9, generate_json()),
    )
        .prop_map(move |(field, value)| {
            let mut body = valid_body.as_object().unwrap().clone();
            match value {
                Some(value) => body.insert(field, value),
                None => body.remove(&field),
            };
            Value::from(body)
        });
    prop_oneof![9 => edited_body, 1 => generate_json()]
}

async fn assert_no_server_error(pool: PgPool, path: &str, valid_body: Value) {
    let settings = [
        ("RATE_LIMIT_CODES_PER_CLIENT", "1000"),
        ("RATE_LIMIT_WRITES_PER_CLIENT", "1000"),
    ];
    let app = TestApp::start_with(pool, &settings).await;
    app.insert_aerodromes().await;
    let token = app.sign_in("pilot@example.test").await;
    let strategy = generate_body(valid_body);
    let mut runner = TestRunner::deterministic();

    for _ in 0..CASE_COUNT {
        let body = strategy.new_tree(&mut runner).unwrap().current();
        let response = app.post(path, Some(&token), &body).await;
        assert!(
            !response.status().is_server_error(),
            "{} for {body}",
            response.status()
        );
        if response.status().is_client_error() {
            let error: Value = response.json().await.unwrap();
            assert!(
                error["code"].is_string() && error["message"].is_string(),
                "{error} for {body}"
            );
        }
    }
}

#[sqlx::test]
async fn handles_any_code_request(pool: PgPool) {
    assert_no_server_error(
        pool,
        "/auth/code",
        json!({"email": "a@example.test", "language": "pl"}),
    )
    .await;
}

#[sqlx::test]
async fn handles_any_verify_request(pool: PgPool) {
    assert_no_server_error(
        pool,
        "/auth/verify",
        json!({"email": "a@example.test", "code": "123456"}),
    )
    .await;
}

#[sqlx::test]
async fn handles_any_fuel_report(pool: PgPool) {
    assert_no_server_error(pool, "/fuel-reports", build_fuel_report()).await;
}

#[sqlx::test]
async fn handles_any_error_report(pool: PgPool) {
    assert_no_server_error(pool, "/error-reports", build_error_report()).await;
}

#[sqlx::test]
async fn handles_any_feedback(pool: PgPool) {
    assert_no_server_error(pool, "/feedback", build_feedback()).await;
}

#[sqlx::test]
async fn handles_any_diagnostics(pool: PgPool) {
    assert_no_server_error(pool, "/diagnostics", build_diagnostics()).await;
}
