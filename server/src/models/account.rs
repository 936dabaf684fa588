use serde::{Deserialize, Deserializer, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;
use validator::Validate;

#[derive(Clone, Copy, Debug, Deserialize, ToSchema)]
#[serde(rename_all = "lowercase")]
pub enum Language {
    En,
    Pl,
}

#[derive(Deserialize, ToSchema, Validate)]
pub struct CodeRequest {
    #[serde(deserialize_with = "deserialize_email")]
    #[schema(format = Email, max_length = 254)]
    #[validate(email(message = "must be an email address"), length(max = 254))]
    pub email: String,
    /// The language of the mail.
    pub language: Language,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CodeResponse {
    pub resend_after_seconds: i32,
}

#[derive(Deserialize, ToSchema, Validate)]
pub struct VerifyRequest {
    #[serde(deserialize_with = "deserialize_email")]
    #[schema(format = Email, max_length = 254)]
    #[validate(email(message = "must be an email address"), length(max = 254))]
    pub email: String,
    #[schema(min_length = 6, max_length = 6)]
    #[validate(length(equal = 6, message = "must have 6 digits"))]
    pub code: String,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SessionResponse {
    /// Sent back as `Authorization: Bearer <token>`.
    pub token: String,
    pub user_id: Uuid,
    pub email: String,
}

/// Letter case and surrounding spaces must neither create a second account nor reset a rate limit.
fn deserialize_email<'de, D: Deserializer<'de>>(deserializer: D) -> Result<String, D::Error> {
    Ok(String::deserialize(deserializer)?.trim().to_lowercase())
}
