use lettre::message::Mailbox;

use super::{ConfigError, Environment};

const MIN_TOKEN_SECRET_BYTES: usize = 32;

pub struct AuthConfig {
    pub token_secret: String,
    pub smtp_url: String,
    pub mail_from: Mailbox,
    /// Reverse proxies in front of the server that each append to `X-Forwarded-For`.
    pub trusted_proxy_count: usize,
    pub hourly_codes_per_client: u32,
    pub hourly_writes_per_client: u32,
}

impl AuthConfig {
    pub(super) fn from_environment(environment: &Environment) -> Result<Self, ConfigError> {
        let token_secret: String = environment.get_required("TOKEN_SECRET")?;
        if token_secret.len() < MIN_TOKEN_SECRET_BYTES {
            let reason = format!(
                "expected at least {MIN_TOKEN_SECRET_BYTES} bytes, got {}",
                token_secret.len()
            );
            return Err(ConfigError::Invalid {
                name: "TOKEN_SECRET",
                reason,
            });
        }
        Ok(Self {
            token_secret,
            smtp_url: environment.get_required("SMTP_URL")?,
            mail_from: environment.get_required("MAIL_FROM")?,
            trusted_proxy_count: environment.get_or("TRUSTED_PROXY_COUNT", "0")?,
            hourly_codes_per_client: environment.get_or("RATE_LIMIT_CODES_PER_CLIENT", "30")?,
            hourly_writes_per_client: environment.get_or("RATE_LIMIT_WRITES_PER_CLIENT", "300")?,
        })
    }
}
