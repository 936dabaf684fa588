use serde_json::{Value, json};
use sqlx::PgPool;
use trawers_server::jobs::refresh_notams::JOB;
use wiremock::matchers::{path, query_param};
use wiremock::{Mock, ResponseTemplate};

use crate::support::{
    NOTAM_PATH, ProviderFailure, TOKEN_PATH, TestApp, assert_survives_provider_failures,
    list_field_values, mock_autorouter, start_with_autorouter,
};

fn build_row(number: u32, location: &str) -> Value {
    json!({
        "id": number, "series": "A", "number": number, "year": 27, "type": "N", "fir": "EPWW",
        "itema": [location], "iteme": "RWY CLSD", "startvalidity": 1_700_000_000, "endvalidity": 2_147_483_647,
    })
}

fn build_fir_rows(row_count: u32) -> Vec<Value> {
    (1..=row_count)
        .map(|number| build_row(number, "EPWW"))
        .collect()
}

async fn start_with_rows(pool: PgPool, rows: Vec<Value>) -> TestApp {
    let app = start_with_autorouter(pool, &["EPKK", "EPWA", "LKMT"].map(String::from)).await;
    mock_autorouter(&app, rows).await;
    app
}

async fn list_ids(app: &TestApp) -> Vec<Value> {
    list_field_values(&app.get_json("/notams").await["notams"], "id")
}

async fn count_token_requests(app: &TestApp) -> usize {
    let requests = app.providers.received_requests().await.unwrap();
    requests
        .iter()
        .filter(|request| request.url.path() == TOKEN_PATH)
        .count()
}

async fn execute_sql(app: &TestApp, statement: &'static str) {
    sqlx::query(statement)
        .execute(&app.state.pool)
        .await
        .unwrap();
    app.clear_cache();
}

#[sqlx::test]
async fn reports_not_configured_without_credentials(pool: PgPool) {
    let reply = TestApp::start(pool)
        .await
        .get_json("/notams?location=EPWA")
        .await;

    assert_eq!(reply["status"], "NOT_CONFIGURED");
    assert_eq!(
        reply["locations"],
        json!([{"location": "EPWA", "status": "NOT_CONFIGURED", "asOfUtc": null}])
    );
}

#[sqlx::test]
async fn reports_unavailable_before_first_fetch(pool: PgPool) {
    let reply = start_with_rows(pool, Vec::new())
        .await
        .get_json("/notams?location=EPWA")
        .await;

    assert_eq!(reply["status"], "UNAVAILABLE");
    assert_eq!(
        list_field_values(&reply["locations"], "status"),
        ["UNAVAILABLE"]
    );
}

#[sqlx::test]
async fn filters_by_location_with_status_for_each(pool: PgPool) {
    let app = start_with_rows(pool, vec![build_row(1, "EPWW"), build_row(2, "EPWA")]).await;
    app.run_job(&JOB).await.unwrap();

    let reply = app.get_json("/notams?location=EPKK,epwa,LKMT").await;

    assert_eq!(list_field_values(&reply["notams"], "id"), ["A0002/27"]);
    assert_eq!(
        list_field_values(&reply["locations"], "status"),
        ["OK", "OK", "NOT_COVERED"]
    );
}

#[sqlx::test]
async fn serves_old_notams_as_unavailable(pool: PgPool) {
    let app = start_with_rows(pool, build_fir_rows(1)).await;
    app.run_job(&JOB).await.unwrap();
    execute_sql(
        &app,
        "UPDATE source_status SET as_of = as_of - interval '61 minutes'",
    )
    .await;

    let reply = app.get_json("/notams").await;

    assert_eq!(reply["status"], "UNAVAILABLE");
    assert_eq!(list_field_values(&reply["notams"], "id"), ["A0001/27"]);
}

#[sqlx::test]
async fn requests_code_known_only_to_ourairports(pool: PgPool) {
    let app = start_with_rows(pool, vec![build_row(1, "EPBD")]).await;
    execute_sql(
        &app,
        r#"INSERT INTO ourairports_aerodromes (id, data) VALUES ('1', '{"icao": "EPBD"}')"#,
    )
    .await;

    app.run_job(&JOB).await.unwrap();

    assert_eq!(list_ids(&app).await, ["A0001/27"]);
}

#[sqlx::test]
async fn reads_every_page(pool: PgPool) {
    let app = start_with_rows(pool, build_fir_rows(250)).await;

    app.run_job(&JOB).await.unwrap();

    assert_eq!(list_ids(&app).await.len(), 250);
}

#[sqlx::test]
async fn splits_long_code_list_into_requests(pool: PgPool) {
    let codes: Vec<String> = ('A'..='C')
        .flat_map(|third| ('A'..='Z').map(move |fourth| format!("EP{third}{fourth}")))
        .collect();
    let app = start_with_autorouter(pool, &codes).await;
    mock_autorouter(
        &app,
        codes
            .iter()
            .zip(1..)
            .map(|(code, number)| build_row(number, code))
            .collect(),
    )
    .await;

    app.run_job(&JOB).await.unwrap();

    assert_eq!(list_ids(&app).await.len(), codes.len());
}

#[sqlx::test]
async fn fails_when_list_changes_between_pages(pool: PgPool) {
    let app = start_with_rows(pool, build_fir_rows(102)).await;
    Mock::given(query_param("offset", "100"))
        .respond_with(
            ResponseTemplate::new(200)
                .set_body_json(json!({"total": 101, "rows": [build_row(102, "EPWW")]})),
        )
        .with_priority(1)
        .mount(&app.providers)
        .await;

    assert!(app.run_job(&JOB).await.is_err());
}

#[sqlx::test]
async fn removes_withdrawn_notam_and_skips_bad_record(pool: PgPool) {
    let app = start_with_rows(pool, build_fir_rows(2)).await;
    app.run_job(&JOB).await.unwrap();
    mock_autorouter(&app, vec![build_row(2, "EPWW"), json!({"itema": ["EPWW"]})]).await;

    app.run_job(&JOB).await.unwrap();

    assert_eq!(list_ids(&app).await, ["A0002/27"]);
}

#[sqlx::test]
async fn refuses_empty_or_shrunken_list(pool: PgPool) {
    let app = start_with_rows(pool, build_fir_rows(10)).await;
    app.run_job(&JOB).await.unwrap();

    for row_count in [0, 4] {
        mock_autorouter(&app, build_fir_rows(row_count)).await;

        assert!(app.run_job(&JOB).await.is_err());
        assert_eq!(list_ids(&app).await.len(), 10);
    }
}

#[sqlx::test]
async fn reuses_token_of_failed_run(pool: PgPool) {
    let app = start_with_rows(pool, build_fir_rows(1)).await;
    ProviderFailure::ServiceUnavailable
        .assert_job_fails(&app, &JOB, NOTAM_PATH, b"")
        .await;

    app.run_job(&JOB).await.unwrap();

    assert_eq!(count_token_requests(&app).await, 1);
}

#[sqlx::test]
async fn renews_expired_token(pool: PgPool) {
    let app = start_with_rows(pool, build_fir_rows(1)).await;
    app.run_job(&JOB).await.unwrap();
    execute_sql(&app, "UPDATE autorouter_tokens SET expires_at = now()").await;

    app.run_job(&JOB).await.unwrap();

    assert_eq!(count_token_requests(&app).await, 2);
}

#[sqlx::test]
async fn renews_refused_token(pool: PgPool) {
    let app = start_with_rows(pool, build_fir_rows(1)).await;
    app.run_job(&JOB).await.unwrap();
    execute_sql(&app, "UPDATE autorouter_tokens SET access_token = 'revoked', issued_at = now() - interval '1 hour'").await;

    app.run_job(&JOB).await.unwrap();

    assert_eq!(count_token_requests(&app).await, 2);
}

#[sqlx::test]
async fn repeated_refusals_do_not_use_up_tokens(pool: PgPool) {
    let app = start_with_rows(pool, build_fir_rows(1)).await;
    Mock::given(path(NOTAM_PATH))
        .respond_with(ResponseTemplate::new(401))
        .with_priority(1)
        .mount(&app.providers)
        .await;

    for _ in 0..3 {
        assert!(app.run_job(&JOB).await.is_err());
    }

    assert_eq!(count_token_requests(&app).await, 1);
}

#[sqlx::test]
async fn notams_survive_provider_failures(pool: PgPool) {
    let app = start_with_rows(pool, build_fir_rows(3)).await;
    let body = json!({"total": 3, "rows": build_fir_rows(3)}).to_string();

    assert_survives_provider_failures(&app, &JOB, NOTAM_PATH, body.as_bytes(), "/notams").await;
}

#[sqlx::test]
async fn notams_survive_token_failures(pool: PgPool) {
    let app = start_with_rows(pool, build_fir_rows(1)).await;
    app.run_job(&JOB).await.unwrap();
    execute_sql(&app, "DELETE FROM autorouter_tokens").await;
    let expected = app.get_json("/notams").await;

    for failure in ProviderFailure::ALL {
        failure
            .assert_job_fails(
                &app,
                &JOB,
                TOKEN_PATH,
                br#"{"access_token": "token", "expires_in": 3600}"#,
            )
            .await;

        assert_eq!(app.get_json("/notams").await, expected, "after {failure:?}");
    }
}
