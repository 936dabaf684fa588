use chrono::{DateTime, TimeDelta, Utc};
use jsonwebtoken::errors::Error;
use jsonwebtoken::{Algorithm, DecodingKey, EncodingKey, Header, Validation};
use serde::{Deserialize, Serialize};
use uuid::Uuid;

pub const SESSION_LIFETIME: TimeDelta = TimeDelta::days(180);

#[derive(Serialize, Deserialize)]
struct Claims {
    /// Id of the `sessions` row.
    jti: Uuid,
    exp: i64,
}

pub struct TokenKeys {
    encoding_key: EncodingKey,
    decoding_key: DecodingKey,
}

impl TokenKeys {
    pub fn new(secret: &str) -> Result<Self, Error> {
        Ok(Self {
            encoding_key: EncodingKey::from_secret(secret.as_bytes())?,
            decoding_key: DecodingKey::from_secret(secret.as_bytes())?,
        })
    }

    pub fn encode_token(
        &self,
        session_id: Uuid,
        expires_at: DateTime<Utc>,
    ) -> Result<String, Error> {
        let claims = Claims {
            jti: session_id,
            exp: expires_at.timestamp(),
        };
        jsonwebtoken::encode(&Header::new(Algorithm::HS256), &claims, &self.encoding_key)
    }

    /// Returns `None` for a malformed, forged or expired token.
    pub fn decode_session_id(&self, token: &str) -> Option<Uuid> {
        jsonwebtoken::decode::<Claims>(
            token,
            &self.decoding_key,
            &Validation::new(Algorithm::HS256),
        )
        .ok()
        .map(|data| data.claims.jti)
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    fn create_token(secret: &str, lifetime: TimeDelta) -> String {
        let keys = TokenKeys::new(secret).unwrap();
        keys.encode_token(Uuid::nil(), Utc::now() + lifetime)
            .unwrap()
    }

    #[test]
    fn rejects_expired_token() {
        let secret = "a".repeat(32);
        let token = create_token(&secret, TimeDelta::hours(-1));
        assert_eq!(
            TokenKeys::new(&secret).unwrap().decode_session_id(&token),
            None
        );
    }

    #[test]
    fn rejects_token_signed_with_another_secret() {
        let token = create_token(&"a".repeat(32), SESSION_LIFETIME);
        assert_eq!(
            TokenKeys::new(&"b".repeat(32))
                .unwrap()
                .decode_session_id(&token),
            None
        );
    }
}
