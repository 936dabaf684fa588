//! Extractors that validate their value and name the field at fault.

use std::fmt::Display;

use axum::Json;
use axum::extract::rejection::JsonRejection;
use axum::extract::{FromRequest, FromRequestParts, Request};
use axum::http::StatusCode;
use axum::http::request::Parts;
use serde::de::DeserializeOwned;
use serde_json::Value;
use validator::{Validate, ValidationError, ValidationErrors, ValidationErrorsKind};

use super::ApiError;
use crate::encoding::contains_nul;

pub const MAX_BODY_BYTES: usize = 64 * 1024;
const MAX_QUERY_BYTES: usize = 4 * 1024;
const NUL_REASON: &str = "must not contain a NUL character";

/// A JSON body that passed its `validator` rules and has no NUL character in any string.
pub struct ValidatedJson<T>(pub T);

impl<T: DeserializeOwned + Validate, State: Send + Sync> FromRequest<State> for ValidatedJson<T> {
    type Rejection = ApiError;

    async fn from_request(request: Request, state: &State) -> Result<Self, ApiError> {
        let Json(json) = Json::<Value>::from_request(request, state)
            .await
            .map_err(convert_json_rejection)?;
        let mut fields = json.as_object().into_iter().flatten();
        if let Some((field, _)) = fields.find(|(_, value)| contains_nul(value)) {
            return Err(ApiError::invalid_field(field, NUL_REASON));
        }
        validate(serde_path_to_error::deserialize(json)).map(Self)
    }
}

/// A query string that passed its `validator` rules and has no NUL character.
pub struct ValidatedQuery<T>(pub T);

impl<T: DeserializeOwned + Validate, State: Send + Sync> FromRequestParts<State>
    for ValidatedQuery<T>
{
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, _: &State) -> Result<Self, ApiError> {
        let pairs = form_urlencoded::parse(parts.uri.query().unwrap_or_default().as_bytes());
        for (name, value) in pairs {
            if value.len() > MAX_QUERY_BYTES {
                return Err(ApiError::invalid_field(
                    &name,
                    format!("must be at most {MAX_QUERY_BYTES} bytes"),
                ));
            }
            if value.contains('\0') {
                return Err(ApiError::invalid_field(&name, NUL_REASON));
            }
        }
        validate(serde_path_to_error::deserialize(
            serde_urlencoded::Deserializer::new(pairs),
        ))
        .map(Self)
    }
}

fn convert_json_rejection(rejection: JsonRejection) -> ApiError {
    let status = rejection.status();
    match status {
        StatusCode::PAYLOAD_TOO_LARGE => ApiError::new(
            status,
            "body_too_large",
            format!("body: must be at most {MAX_BODY_BYTES} bytes"),
        )
        .with_field("body"),
        StatusCode::UNSUPPORTED_MEDIA_TYPE => ApiError::new(
            status,
            "unsupported_media_type",
            "Content-Type must be application/json",
        ),
        _ => ApiError::new(status, "malformed_json", rejection.body_text()),
    }
}

fn validate<T: Validate>(
    parsed: Result<T, serde_path_to_error::Error<impl Display>>,
) -> Result<T, ApiError> {
    let value = parsed.map_err(convert_parse_error)?;
    value
        .validate()
        .map_err(|errors| convert_validation_errors("", &errors))?;
    Ok(value)
}

fn convert_parse_error(error: serde_path_to_error::Error<impl Display>) -> ApiError {
    let reason = error.inner().to_string();
    let parent = error.path().iter().next().map(|_| error.path().to_string());
    // serde reports a missing or repeated field at its parent, and names it only in the message.
    let name = ["missing field `", "duplicate field `"]
        .iter()
        .find_map(|prefix| reason.strip_prefix(prefix)?.strip_suffix('`'));
    let field = match (parent, name) {
        (Some(parent), Some(name)) => format!("{parent}.{name}"),
        (Some(parent), None) => parent,
        (None, name) => name.unwrap_or("body").to_owned(),
    };
    ApiError::invalid_field(&field, reason)
}

/// Reports the first field of `errors` in alphabetical order, so that the reply is deterministic.
fn convert_validation_errors(prefix: &str, errors: &ValidationErrors) -> ApiError {
    let (name, kind) = errors
        .errors()
        .iter()
        .min_by_key(|(name, _)| *name)
        .expect("a failed validation has an error");
    let field = format!("{prefix}{}", convert_to_camel_case(name));
    match kind {
        ValidationErrorsKind::Field(violations) => {
            ApiError::invalid_field(&field, describe_violation(&violations[0]))
        }
        ValidationErrorsKind::Struct(nested) => {
            convert_validation_errors(&format!("{field}."), nested)
        }
        ValidationErrorsKind::List(items) => {
            let (index, nested) = items.first_key_value().expect("a failed list has an item");
            convert_validation_errors(&format!("{field}[{index}]."), nested)
        }
    }
}

fn describe_violation(violation: &ValidationError) -> String {
    if let Some(message) = &violation.message {
        return message.to_string();
    }
    let subject = if violation.code == "length" {
        "length "
    } else {
        ""
    };
    match (violation.params.get("min"), violation.params.get("max")) {
        (Some(min), Some(max)) => format!("{subject}must be between {min} and {max}"),
        (Some(min), None) => format!("{subject}must be at least {min}"),
        (None, Some(max)) => format!("{subject}must be at most {max}"),
        (None, None) => format!("failed the {} check", violation.code),
    }
}

fn convert_to_camel_case(snake_case: &str) -> String {
    let mut words = snake_case.split('_').filter(|word| !word.is_empty());
    let first_word = words.next().unwrap_or_default().to_owned();
    words.fold(first_word, |name, word| {
        name + &word[..1].to_uppercase() + &word[1..]
    })
}
