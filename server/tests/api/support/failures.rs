//! The failures that every provider must survive.

use std::sync::Arc;
use std::time::Duration;

use trawers_server::db::sources;
use trawers_server::jobs::{self, Job};
use trawers_server::state::AppState;
use wiremock::matchers::path_regex;
use wiremock::{Mock, Request, ResponseTemplate};

use super::{TestApp, build_config};

const SHORT_PROVIDER_TIMEOUT: Duration = Duration::from_millis(500);

#[derive(Clone, Copy, Debug, PartialEq)]
pub enum ProviderFailure {
    Timeout,
    ServiceUnavailable,
    HtmlBody,
    EmptyBody,
    TruncatedBody,
}

impl ProviderFailure {
    pub const ALL: [Self; 5] = [
        Self::Timeout,
        Self::ServiceUnavailable,
        Self::HtmlBody,
        Self::EmptyBody,
        Self::TruncatedBody,
    ];

    fn build_response(self, valid_body: &[u8]) -> ResponseTemplate {
        let success = ResponseTemplate::new(200);
        match self {
            Self::Timeout => success
                .set_body_bytes(valid_body)
                .set_delay(SHORT_PROVIDER_TIMEOUT * 100),
            Self::ServiceUnavailable => ResponseTemplate::new(503),
            Self::HtmlBody => success.set_body_raw(
                "<!doctype html><html><body>Maintenance</body></html>",
                "text/html",
            ),
            Self::EmptyBody => success,
            Self::TruncatedBody => success.set_body_bytes(&valid_body[..valid_body.len() / 2]),
        }
    }

    /// Runs `job` while the provider paths that match `path_pattern` fail, and asserts that it
    /// reports an error.
    pub async fn assert_job_fails(
        self,
        app: &TestApp,
        job: &Job,
        path_pattern: &str,
        valid_body: &[u8],
    ) {
        // wiremock sorts its mocks by priority, after which a scoped guard removes the wrong one.
        let scope = Arc::new(());
        let weak_scope = Arc::downgrade(&scope);
        Mock::given(path_regex(path_pattern))
            .and(move |_: &Request| weak_scope.strong_count() > 0)
            .respond_with(self.build_response(valid_body))
            .with_priority(1)
            .mount(&app.providers)
            .await;
        let mut config = build_config(&app.settings);
        if self == Self::Timeout {
            config.provider_timeout = SHORT_PROVIDER_TIMEOUT;
        }
        let state = AppState::new(config, app.state.pool.clone()).unwrap();
        let outcome = jobs::run_job(&state, job).await;
        app.clear_cache();
        assert!(
            outcome.is_err(),
            "{} succeeded despite {self:?}",
            job.source
        );
    }
}

/// Runs `job` against the mocks already mounted, then once per [`ProviderFailure`] on the paths
/// that match `path_pattern`. Asserts that each failure is recorded and that the reply of
/// `api_path`, including `asOfUtc`, stays the same. `valid_body` is the reply to truncate.
pub async fn assert_survives_provider_failures(
    app: &TestApp,
    job: &Job,
    path_pattern: &str,
    valid_body: &[u8],
    api_path: &str,
) {
    app.run_job(job).await.unwrap();
    let expected = app.get_json(api_path).await;
    assert!(expected["asOfUtc"].is_string(), "{api_path} has no asOfUtc");

    for (failure, expected_failure_count) in ProviderFailure::ALL.into_iter().zip(1..) {
        failure
            .assert_job_fails(app, job, path_pattern, valid_body)
            .await;

        assert_eq!(app.get_json(api_path).await, expected, "after {failure:?}");
        let statuses = sources::list_statuses(&app.state.pool).await.unwrap();
        let status = statuses
            .iter()
            .find(|status| status.source == job.source)
            .unwrap();
        assert_eq!(
            status.failure_count, expected_failure_count,
            "after {failure:?}"
        );
    }
}
