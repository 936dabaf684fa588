use std::time::Duration;

use sha2::{Digest, Sha256};
use sqlx::PgPool;

use crate::config::AuthConfig;
use crate::db::rate_limits;

pub const CODE_RESEND_SECONDS: i32 = 30;
const HOUR_SECONDS: i32 = 60 * 60;
const DAY_SECONDS: i32 = 24 * HOUR_SECONDS;

#[derive(Clone, Copy, Debug)]
pub enum RateLimit {
    CodeResend,
    HourlyCodesPerAddress,
    DailyCodesPerAddress,
    CodesPerClient,
    WritesPerClient,
    /// Shared by all clients, so that a crash report needs no client address.
    Diagnostics,
}

#[derive(Debug, thiserror::Error)]
pub enum RateLimitError {
    #[error("too many requests; retry after {} s", retry_after.as_secs())]
    Exceeded { retry_after: Duration },
    #[error(transparent)]
    Database(#[from] sqlx::Error),
}

/// Counts in PostgreSQL, so that a limit holds across instances.
pub struct RateLimiter {
    key_salt: String,
    hourly_codes_per_client: u32,
    hourly_writes_per_client: u32,
}

impl RateLimiter {
    pub fn new(config: &AuthConfig) -> Self {
        Self {
            key_salt: config.token_secret.clone(),
            hourly_codes_per_client: config.hourly_codes_per_client,
            hourly_writes_per_client: config.hourly_writes_per_client,
        }
    }

    /// Counts one request of `subject`, an email address or a client, against `limit`.
    pub async fn count_request(
        &self,
        pool: &PgPool,
        limit: RateLimit,
        subject: &str,
    ) -> Result<(), RateLimitError> {
        let (max_request_count, window_seconds) = match limit {
            RateLimit::CodeResend => (1, CODE_RESEND_SECONDS),
            RateLimit::HourlyCodesPerAddress => (5, HOUR_SECONDS),
            RateLimit::DailyCodesPerAddress => (15, DAY_SECONDS),
            RateLimit::CodesPerClient => (self.hourly_codes_per_client, HOUR_SECONDS),
            RateLimit::WritesPerClient => (self.hourly_writes_per_client, HOUR_SECONDS),
            RateLimit::Diagnostics => (1000, HOUR_SECONDS),
        };
        let key = Sha256::digest(format!("{limit:?}:{subject}:{}", self.key_salt));
        let usage = rate_limits::count_request(pool, &key, window_seconds).await?;
        if usage.request_count.unsigned_abs() > max_request_count {
            let retry_after = Duration::from_secs(usage.remaining_seconds.unsigned_abs().into());
            return Err(RateLimitError::Exceeded { retry_after });
        }
        Ok(())
    }
}
