//! Conditional requests and content encoding for cached replies.

use std::convert::Infallible;

use axum::body::Body;
use axum::extract::FromRequestParts;
use axum::http::header::{
    ACCEPT_ENCODING, CACHE_CONTROL, CONTENT_ENCODING, CONTENT_TYPE, ETAG, IF_NONE_MATCH, VARY,
};
use axum::http::request::Parts;
use axum::http::{HeaderMap, HeaderName, HeaderValue, StatusCode};
use axum::response::Response;

use crate::cache::CachedResponse;

pub const AS_OF_HEADER: HeaderName = HeaderName::from_static("x-as-of-utc");

/// What a request's headers say about the representation that the client has and accepts.
pub struct Negotiation {
    if_none_match: Option<HeaderValue>,
    accepts_gzip: bool,
}

impl<State: Sync> FromRequestParts<State> for Negotiation {
    type Rejection = Infallible;

    async fn from_request_parts(parts: &mut Parts, _: &State) -> Result<Self, Infallible> {
        Ok(Self {
            if_none_match: parts.headers.get(IF_NONE_MATCH).cloned(),
            accepts_gzip: split_list(parts.headers.get(ACCEPT_ENCODING)).any(is_gzip_accepted),
        })
    }
}

impl Negotiation {
    /// Returns 304 if the client has `cached`, else 200 with its body.
    pub fn build_response(&self, cached: &CachedResponse) -> Response {
        let mut headers = HeaderMap::with_capacity(12);
        headers.insert(ETAG, cached.etag.clone());
        headers.insert(CACHE_CONTROL, HeaderValue::from_static("no-cache"));
        headers.insert(VARY, HeaderValue::from_static("accept-encoding"));
        if let Some(as_of) = &cached.as_of {
            headers.insert(AS_OF_HEADER, as_of.clone());
        }
        let mut response = Response::new(Body::empty());
        if self.has_etag(&cached.etag) {
            *response.status_mut() = StatusCode::NOT_MODIFIED;
        } else {
            headers.insert(CONTENT_TYPE, HeaderValue::from_static("application/json"));
            if self.accepts_gzip {
                headers.insert(CONTENT_ENCODING, HeaderValue::from_static("gzip"));
            }
            let body = if self.accepts_gzip {
                &cached.gzip
            } else {
                &cached.json
            };
            *response.body_mut() = body.clone().into();
        }
        *response.headers_mut() = headers;
        response
    }

    /// Uses the weak comparison of RFC 9110, which ignores the `W/` prefix.
    fn has_etag(&self, etag: &HeaderValue) -> bool {
        split_list(self.if_none_match.as_ref()).any(|candidate| {
            candidate == "*"
                || Some(candidate.trim_start_matches("W/").as_bytes())
                    == etag.as_bytes().strip_prefix(b"W/")
        })
    }
}

fn split_list(header: Option<&HeaderValue>) -> impl Iterator<Item = &str> {
    header
        .and_then(|value| value.to_str().ok())
        .into_iter()
        .flat_map(|list| list.split(','))
        .map(str::trim)
}

fn is_gzip_accepted(coding: &str) -> bool {
    let (name, weight) = coding.split_once(';').unwrap_or((coding, ""));
    let is_refused = weight
        .trim()
        .strip_prefix("q=")
        .is_some_and(|value| value.parse() == Ok(0.0));
    name.trim().eq_ignore_ascii_case("gzip") && !is_refused
}
