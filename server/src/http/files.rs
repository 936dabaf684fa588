use std::path::Path;

use axum::Router;
use axum::handler::HandlerWithoutStateExt;
use axum::http::HeaderValue;
use axum::http::header::CACHE_CONTROL;
use axum::middleware::map_response;
use axum::response::Response;
use tower_http::services::ServeDir;

use super::reject_unknown_path;

/// Serves the files of [`crate::storage::Storage`].
pub fn build_file_service(storage_directory: &Path) -> Router {
    let files = ServeDir::new(storage_directory)
        .precompressed_gzip()
        .append_index_html_on_directories(false)
        .fallback(reject_unknown_path.into_service());
    Router::new()
        .fallback_service(files)
        .layer(map_response(mark_immutable))
}

/// A file's name is the hash of its content, so a client never needs to revalidate it.
async fn mark_immutable(mut response: Response) -> Response {
    if response.status().is_success() {
        let directives = HeaderValue::from_static("public, max-age=31536000, immutable");
        response.headers_mut().insert(CACHE_CONTROL, directives);
    }
    response
}
