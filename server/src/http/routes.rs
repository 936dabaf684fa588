use std::sync::Arc;

use utoipa::OpenApi;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use crate::models;
use crate::state::AppState;

#[derive(OpenApi)]
#[openapi(
    info(
        title = "Trawers API",
        description = "Briefing data for VFR flights in Polish airspace."
    ),
    components(schemas(models::ErrorResponse))
)]
struct ApiDescription;

pub fn build_routes() -> OpenApiRouter<Arc<AppState>> {
    OpenApiRouter::with_openapi(ApiDescription::openapi())
        .routes(routes!(super::zones::list_zones))
        .routes(routes!(super::activations::list_activations))
        .routes(routes!(super::aerodromes::list_aerodromes))
        .routes(routes!(super::nav_points::list_nav_points))
        .routes(routes!(super::terrain::list_terrain_tiles))
        .routes(routes!(super::weather::list_metars))
        .routes(routes!(super::weather::list_tafs))
        .routes(routes!(super::weather::list_sigmets))
        .routes(routes!(super::weather::list_gamets))
        .routes(routes!(super::weather::get_sigwx_chart))
        .routes(routes!(super::notams::list_notams))
        .routes(routes!(super::aip::list_aip_volumes))
        .routes(routes!(super::health::get_health))
        .routes(routes!(super::events::stream_events))
        .routes(routes!(super::fuel::list_fuel_points))
        .routes(routes!(super::auth::request_code))
        .routes(routes!(super::auth::verify_code))
        .routes(routes!(super::auth::delete_session))
        .routes(routes!(super::auth::delete_account))
        .routes(routes!(super::reports::create_fuel_report))
        .routes(routes!(super::reports::create_error_report))
        .routes(routes!(super::reports::create_feedback))
        .routes(routes!(super::reports::create_diagnostics))
}
