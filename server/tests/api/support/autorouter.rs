//! A mock of autorouter with its paging and its limit of 40 codes.

use std::collections::HashMap;

use serde_json::{Value, json};
use sqlx::PgPool;
use wiremock::matchers::{bearer_token, path};
use wiremock::{Mock, Request, ResponseTemplate};

use super::TestApp;

pub const TOKEN_PATH: &str = "/autorouter/oauth2/token";
pub const NOTAM_PATH: &str = "/autorouter/notam";
const ACCESS_TOKEN: &str = "current-token";

/// Starts an app that has autorouter credentials and an aerodrome for each of `icao_codes`.
pub async fn start_with_autorouter(pool: PgPool, icao_codes: &[String]) -> TestApp {
    sqlx::query(
        "INSERT INTO aerodromes (id, data)
         SELECT icao, jsonb_build_object('icao', icao, 'name', icao) FROM unnest($1) AS icao",
    )
    .bind(icao_codes)
    .execute(&pool)
    .await
    .unwrap();
    let settings = [
        ("AUTOROUTER_CLIENT_ID", "operator@trawers.test"),
        ("AUTOROUTER_CLIENT_SECRET", "secret"),
    ];
    TestApp::start_with(pool, &settings).await
}

/// Replaces all mocks, and forgets the requests received so far.
pub async fn mock_autorouter(app: &TestApp, rows: Vec<Value>) {
    app.providers.reset().await;
    app.mock_provider_json(
        TOKEN_PATH,
        &json!({"access_token": ACCESS_TOKEN, "expires_in": 3600}),
    )
    .await;
    Mock::given(path(NOTAM_PATH))
        .and(bearer_token(ACCESS_TOKEN))
        .respond_with(move |request: &Request| build_page(request, &rows))
        .mount(&app.providers)
        .await;
    app.mock_provider(NOTAM_PATH, ResponseTemplate::new(401))
        .await;
}

fn build_page(request: &Request, rows: &[Value]) -> ResponseTemplate {
    let query: HashMap<_, _> = request.url.query_pairs().collect();
    let mut codes: Vec<Value> = serde_json::from_str(&query["itemas"]).unwrap();
    codes.truncate(40);
    let matching_rows: Vec<&Value> = rows
        .iter()
        .filter(|row| {
            row["itema"]
                .as_array()
                .unwrap()
                .iter()
                .any(|code| codes.contains(code))
        })
        .collect();
    let page: Vec<_> = matching_rows
        .iter()
        .skip(query["offset"].parse().unwrap())
        .take(100)
        .collect();
    ResponseTemplate::new(200).set_body_json(json!({"total": matching_rows.len(), "rows": page}))
}
