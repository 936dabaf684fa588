//! The HTTP API: one module per resource, and the router that joins them.

mod activations;
mod aerodromes;
mod aip;
mod auth;
mod caller;
mod error;
mod events;
mod extract;
mod files;
mod fuel;
mod health;
mod location_filter;
mod nav_points;
mod negotiation;
mod notams;
mod reports;
mod routes;
mod terrain;
mod weather;
mod zones;

use std::sync::Arc;
use std::time::Duration;

use axum::extract::{DefaultBodyLimit, Request, State};
use axum::http::header::{AUTHORIZATION, CONTENT_TYPE, ETAG, IF_NONE_MATCH, RETRY_AFTER};
use axum::http::{Method, StatusCode};
use axum::middleware::{Next, from_fn_with_state};
use axum::response::Response;
use axum::routing::get;
use axum::{Json, Router};
use tower_http::cors::{AllowOrigin, CorsLayer};
use tower_http::trace::TraceLayer;
use utoipa::openapi::OpenApi;

pub use error::ApiError;
pub use extract::{ValidatedJson, ValidatedQuery};
pub use negotiation::Negotiation;

use crate::config::Config;
use crate::state::AppState;
use crate::storage;

const PREFLIGHT_MAX_AGE: Duration = Duration::from_hours(2);

pub fn build_openapi() -> OpenApi {
    let mut openapi = routes::build_routes().into_openapi();
    // utoipa adds an empty licence when Cargo.toml names none.
    openapi.info.license = None;
    openapi
}

pub fn build_router(state: Arc<AppState>) -> Router {
    let config = &state.config;
    Router::from(routes::build_routes())
        .route("/openapi.json", get(async || Json(build_openapi())))
        .nest_service(
            storage::URL_PREFIX,
            files::build_file_service(&config.storage_directory),
        )
        .fallback(reject_unknown_path)
        .method_not_allowed_fallback(reject_unknown_method)
        .layer((
            TraceLayer::new_for_http(),
            build_cors_layer(config),
            from_fn_with_state(config.request_timeout, enforce_timeout),
            DefaultBodyLimit::max(extract::MAX_BODY_BYTES),
        ))
        .with_state(state)
}

fn build_cors_layer(config: &Config) -> CorsLayer {
    CorsLayer::new()
        .allow_origin(AllowOrigin::list(
            config.cors_origins.iter().map(|origin| origin.0.clone()),
        ))
        .allow_methods([Method::GET, Method::POST, Method::DELETE])
        .allow_headers([AUTHORIZATION, CONTENT_TYPE, IF_NONE_MATCH])
        .expose_headers([ETAG, RETRY_AFTER, negotiation::AS_OF_HEADER])
        .max_age(PREFLIGHT_MAX_AGE)
}

async fn enforce_timeout(
    State(timeout): State<Duration>,
    request: Request,
    next: Next,
) -> Result<Response, ApiError> {
    tokio::time::timeout(timeout, next.run(request))
        .await
        .map_err(|_elapsed| {
            let message = format!("the request did not finish within {} s", timeout.as_secs());
            ApiError::new(StatusCode::REQUEST_TIMEOUT, "request_timeout", message)
        })
}

async fn reject_unknown_path() -> ApiError {
    ApiError::new(
        StatusCode::NOT_FOUND,
        "not_found",
        "no resource has this path",
    )
}

async fn reject_unknown_method(method: Method) -> ApiError {
    ApiError::new(
        StatusCode::METHOD_NOT_ALLOWED,
        "method_not_allowed",
        format!("this path does not accept {method}"),
    )
}
