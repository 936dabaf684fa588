//! Email sign-in: one-time codes, the mail that carries them, session tokens and rate limits.

pub mod code;
pub mod mailer;
pub mod rate_limit;
pub mod token;

use crate::config::AuthConfig;
use mailer::Mailer;
use rate_limit::RateLimiter;
use token::TokenKeys;

/// The parts of sign-in that are built once from the configuration.
pub struct Auth {
    pub mailer: Mailer,
    pub rate_limiter: RateLimiter,
    pub token_keys: TokenKeys,
}

#[derive(Debug, thiserror::Error)]
pub enum AuthSetupError {
    #[error("SMTP_URL is invalid: {0}")]
    SmtpUrl(#[from] lettre::transport::smtp::Error),
    #[error("TOKEN_SECRET is invalid: {0}")]
    TokenSecret(#[from] jsonwebtoken::errors::Error),
}

impl Auth {
    pub fn new(config: &AuthConfig) -> Result<Self, AuthSetupError> {
        Ok(Self {
            mailer: Mailer::new(&config.smtp_url, config.mail_from.clone())?,
            rate_limiter: RateLimiter::new(config),
            token_keys: TokenKeys::new(&config.token_secret)?,
        })
    }
}
