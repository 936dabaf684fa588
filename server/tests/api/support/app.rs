use std::sync::Arc;
use std::time::Duration;

use reqwest::{Method, RequestBuilder, Response, StatusCode};
use serde_json::Value;
use sqlx::{ConnectOptions, PgPool};
use tempfile::TempDir;
use tokio::net::TcpListener;
use tokio::task::JoinHandle;
use trawers_server::config::{Config, Environment};
use trawers_server::jobs::{self, Job, JobError};
use trawers_server::models::DatasetName;
use trawers_server::server;
use trawers_server::state::AppState;
use wiremock::matchers::path;
use wiremock::{Mock, MockServer, ResponseTemplate};

use super::SmtpServer;

const WAIT_TIMEOUT: Duration = Duration::from_secs(60);
const WAIT_POLL_INTERVAL: Duration = Duration::from_millis(25);

/// Each is served by the mock under `/<name>`, and configured by `<NAME>_BASE_URL`.
const PROVIDER_NAMES: [&str; 8] = [
    "openaip",
    "ourairports",
    "pansa",
    "skadi",
    "imgw",
    "aviationweather",
    "autorouter",
    "eaip",
];

pub type Settings = Vec<(String, String)>;

/// The router on a local port. No scheduler runs: a test calls [`TestApp::run_job`].
pub struct TestApp {
    pub state: Arc<AppState>,
    pub providers: MockServer,
    pub smtp: SmtpServer,
    pub base_url: String,
    /// The environment that `state.config` was read from.
    pub settings: Settings,
    client: reqwest::Client,
    server: JoinHandle<()>,
    _storage_directory: TempDir,
}

impl TestApp {
    pub async fn start(pool: PgPool) -> Self {
        Self::start_with(pool, &[]).await
    }

    /// `overrides` are environment variables; `{providers}` in a value is the mock's address.
    pub async fn start_with(pool: PgPool, overrides: &[(&str, &str)]) -> Self {
        let providers = MockServer::builder().start().await;
        let storage_directory = TempDir::new().unwrap();
        let mut settings = build_settings(&pool, &providers, &storage_directory);
        let smtp = SmtpServer::start().await;
        settings.push(("SMTP_URL".to_owned(), smtp.url.clone()));
        settings.extend(overrides.iter().map(|(name, value)| {
            (
                name.to_string(),
                value.replace("{providers}", &providers.uri()),
            )
        }));
        let state = Arc::new(AppState::new(build_config(&settings), pool).unwrap());
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let base_url = format!("http://{}", listener.local_addr().unwrap());
        let serve = server::serve(state.clone(), listener);
        let app = Self {
            state,
            providers,
            smtp,
            base_url,
            settings,
            client: reqwest::Client::new(),
            server: tokio::spawn(async { serve.await.unwrap() }),
            _storage_directory: storage_directory,
        };
        // The first reply proves that the server is subscribed to database notifications.
        app.get("/health").await;
        app
    }

    pub fn request(&self, method: Method, path: &str) -> RequestBuilder {
        self.client
            .request(method, format!("{}{path}", self.base_url))
    }

    pub async fn get(&self, path: &str) -> Response {
        self.request(Method::GET, path).send().await.unwrap()
    }

    /// Returns the body of a reply that must be 200.
    pub async fn get_json(&self, path: &str) -> Value {
        let response = self.get(path).await;
        assert_eq!(response.status(), StatusCode::OK, "GET {path}");
        response.json().await.unwrap()
    }

    /// Runs `job` now. The next request sees its result without waiting for the notification.
    pub async fn run_job(&self, job: &Job) -> Result<(), JobError> {
        let outcome = jobs::run_job(&self.state, job).await;
        self.clear_cache();
        outcome
    }

    pub fn clear_cache(&self) {
        for dataset in DatasetName::ALL {
            self.state.cache.invalidate(dataset);
        }
    }

    /// Answers `provider_path` with `response` until `self.providers.reset()`.
    pub async fn mock_provider(&self, provider_path: &str, response: ResponseTemplate) {
        Mock::given(path(provider_path))
            .respond_with(response)
            .mount(&self.providers)
            .await;
    }

    pub async fn mock_provider_json(&self, provider_path: &str, body: &Value) {
        self.mock_provider(
            provider_path,
            ResponseTemplate::new(200).set_body_json(body),
        )
        .await;
    }
}

impl Drop for TestApp {
    fn drop(&mut self) {
        self.state.is_shutting_down.send_replace(true);
        self.server.abort();
    }
}

fn build_settings(pool: &PgPool, providers: &MockServer, storage_directory: &TempDir) -> Settings {
    let mut settings = vec![
        ("TOKEN_SECRET".to_owned(), "s".repeat(32)),
        ("MAIL_FROM".to_owned(), "no-reply@trawers.test".to_owned()),
        (
            "DATABASE_URL".to_owned(),
            pool.connect_options().to_url_lossy().to_string(),
        ),
        (
            "STORAGE_DIRECTORY".to_owned(),
            storage_directory.path().display().to_string(),
        ),
    ];
    settings.extend(PROVIDER_NAMES.map(|name| {
        (
            format!("{}_BASE_URL", name.to_uppercase()),
            format!("{}/{name}", providers.uri()),
        )
    }));
    settings
}

pub fn build_config(settings: &[(String, String)]) -> Config {
    Config::from_environment(&Environment::from_iter(settings.iter().cloned())).unwrap()
}

/// Polls `condition` until it holds, and panics with `description` after the timeout.
pub async fn wait_until(description: &str, mut condition: impl AsyncFnMut() -> bool) {
    let poll = async {
        while !condition().await {
            tokio::time::sleep(WAIT_POLL_INTERVAL).await;
        }
    };
    let outcome = tokio::time::timeout(WAIT_TIMEOUT, poll).await;
    assert!(outcome.is_ok(), "timed out waiting until {description}");
}
