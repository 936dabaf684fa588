//! Setting types that validate themselves when parsed.

use std::str::FromStr;
use std::time::Duration;

use axum::http::HeaderValue;
use reqwest::Url;

use crate::models::DataMode;

/// An HTTP or HTTPS address to which paths are appended.
#[derive(Clone, Debug)]
pub struct BaseUrl(String);

impl BaseUrl {
    /// Appends `path`, which starts with a slash.
    pub fn join(&self, path: &str) -> String {
        format!("{}{path}", self.0)
    }
}

impl FromStr for BaseUrl {
    type Err = String;

    fn from_str(text: &str) -> Result<Self, String> {
        Ok(Self(
            parse_http_url(text)?
                .as_str()
                .trim_end_matches('/')
                .to_owned(),
        ))
    }
}

/// A web origin in the form that browsers send: scheme, host and port.
#[derive(Clone, Debug)]
pub struct Origin(pub HeaderValue);

impl FromStr for Origin {
    type Err = String;

    fn from_str(text: &str) -> Result<Self, String> {
        let origin = parse_http_url(text)?.origin().ascii_serialization();
        HeaderValue::try_from(origin)
            .map(Self)
            .map_err(|error| error.to_string())
    }
}

fn parse_http_url(text: &str) -> Result<Url, String> {
    Url::parse(text)
        .ok()
        .filter(|url| matches!(url.scheme(), "http" | "https"))
        .ok_or_else(|| "expected a URL that starts with http:// or https://".to_owned())
}

/// A positive whole number of seconds.
#[derive(Clone, Copy, Debug)]
pub struct Seconds(pub Duration);

impl FromStr for Seconds {
    type Err = String;

    fn from_str(text: &str) -> Result<Self, String> {
        match text.parse::<u32>() {
            Ok(seconds @ 1..) => Ok(Self(Duration::from_secs(seconds.into()))),
            _ => Err(format!(
                "expected a positive whole number of seconds, got {text:?}"
            )),
        }
    }
}

/// An area in whole degrees, written `south,west,north,east`.
#[derive(Clone, Copy, Debug, PartialEq)]
pub struct DegreeBounds {
    pub south: i32,
    pub west: i32,
    pub north: i32,
    pub east: i32,
}

impl FromStr for DegreeBounds {
    type Err = String;

    fn from_str(text: &str) -> Result<Self, String> {
        let degrees: Result<Vec<i32>, _> =
            text.split(',').map(|part| part.trim().parse()).collect();
        match degrees.as_deref() {
            Ok(
                &[
                    south @ -90..=90,
                    west @ -180..=180,
                    north @ -90..=90,
                    east @ -180..=180,
                ],
            ) if south < north && west < east => Ok(Self {
                south,
                west,
                north,
                east,
            }),
            _ => Err(format!(
                "expected south,west,north,east in whole degrees, got {text:?}"
            )),
        }
    }
}

impl FromStr for DataMode {
    type Err = String;

    fn from_str(text: &str) -> Result<Self, String> {
        match text.to_uppercase().as_str() {
            "LIVE" => Ok(Self::Live),
            "SAMPLE" => Ok(Self::Sample),
            _ => Err(format!("expected LIVE or SAMPLE, got {text:?}")),
        }
    }
}
