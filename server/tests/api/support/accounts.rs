use reqwest::{Method, Response, StatusCode};
use serde_json::{Value, json};
use sqlx::AssertSqlSafe;
use uuid::Uuid;

use super::TestApp;

/// The id of the aerodrome that [`TestApp::insert_aerodromes`] stores without an ICAO code.
pub const STRIP_ID: &str = "strip-1";

impl TestApp {
    pub async fn post(&self, path: &str, token: Option<&str>, body: &Value) -> Response {
        let mut request = self.request(Method::POST, path).json(body);
        if let Some(token) = token {
            request = request.bearer_auth(token);
        }
        request.send().await.unwrap()
    }

    pub async fn delete(&self, path: &str, token: &str) -> StatusCode {
        let request = self.request(Method::DELETE, path).bearer_auth(token);
        request.send().await.unwrap().status()
    }

    pub async fn request_code(&self, email: &str) -> Response {
        self.post(
            "/auth/code",
            None,
            &json!({"email": email, "language": "en"}),
        )
        .await
    }

    pub async fn verify_code(&self, email: &str, code: &str) -> Response {
        self.post("/auth/verify", None, &json!({"email": email, "code": code}))
            .await
    }

    pub async fn receive_code(&self, email: &str) -> String {
        assert_eq!(self.request_code(email).await.status(), StatusCode::OK);
        self.smtp.get_latest_code(email)
    }

    /// Returns the session token.
    pub async fn sign_in(&self, email: &str) -> String {
        let code = self.receive_code(email).await;
        let session: Value = self.verify_code(email, &code).await.json().await.unwrap();
        session["token"].as_str().unwrap().to_owned()
    }

    /// Moves the rate-limit windows `seconds` towards their end.
    pub async fn advance_rate_limits(&self, seconds: u32) {
        self.execute_sql(&format!(
            "UPDATE rate_limits SET resets_at = resets_at - interval '{seconds} s'"
        ))
        .await;
    }

    /// Stores Elbląg (EPEL), Gliwice (EPGL) and a strip without a code.
    pub async fn insert_aerodromes(&self) {
        self.execute_sql(&format!(
            r#"INSERT INTO aerodromes (id, data) VALUES
               ('elblag', '{{"icao": "EPEL", "name": "Elbląg"}}'),
               ('gliwice', '{{"icao": "EPGL", "name": "Gliwice"}}'),
               ('{STRIP_ID}', '{{"name": "Łąka"}}')"#
        ))
        .await;
    }

    pub async fn execute_sql(&self, sql: &str) {
        sqlx::raw_sql(AssertSqlSafe(sql))
            .execute(&self.state.pool)
            .await
            .unwrap();
    }

    pub async fn list_rows(&self, table: &str) -> Vec<Value> {
        let sql = format!("SELECT to_jsonb(record) FROM {table} AS record");
        sqlx::query_scalar(AssertSqlSafe(sql))
            .fetch_all(&self.state.pool)
            .await
            .unwrap()
    }
}

pub fn build_fuel_report() -> Value {
    json!({"id": Uuid::new_v4(), "aerodromeId": STRIP_ID, "fuels": ["UL91", "MOGAS"], "note": "Gotówka"})
}

pub fn build_error_report() -> Value {
    json!({"id": Uuid::new_v4(), "aerodromeId": STRIP_ID, "category": "FREQUENCY", "text": "Now 122.305"})
}

pub fn build_feedback() -> Value {
    json!({"id": Uuid::new_v4(), "kind": "IDEA", "text": "Wind correction"})
}

pub fn build_diagnostics() -> Value {
    json!({"appVersion": "1.0.0", "platform": "IOS", "errorName": "TypeError", "stack": "run (main.jsbundle:1:5)"})
}
