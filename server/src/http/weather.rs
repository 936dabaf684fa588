use std::sync::Arc;

use axum::extract::State;
use axum::response::Response;
use serde::Deserialize;
use utoipa::IntoParams;
use validator::Validate;

use super::location_filter::LocationFilter;
use super::{ApiError, Negotiation, ValidatedQuery};
use crate::cache::CachedResponse;
use crate::db::{sources, weather};
use crate::jobs::{refresh_gamets, refresh_sigmets, refresh_sigwx, refresh_weather};
use crate::models::{
    DatasetName, ErrorResponse, GametsResponse, SigmetsResponse, SigwxChart, SigwxResponse,
    WeatherReportKind, WeatherResponse,
};
use crate::state::AppState;
use crate::storage::build_file_url;

#[derive(Deserialize, Validate, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct StationQuery {
    /// Up to 100 comma-separated ICAO codes; every station if absent.
    #[serde(default)]
    #[param(value_type = Option<String>)]
    station: LocationFilter,
}

/// The newest METAR or SPECI of each station.
#[utoipa::path(get, path = "/weather/metar", params(StationQuery), responses(
    (status = 200, body = WeatherResponse),
    (status = 422, body = ErrorResponse),
))]
pub async fn list_metars(
    State(state): State<Arc<AppState>>,
    negotiation: Negotiation,
    ValidatedQuery(query): ValidatedQuery<StationQuery>,
) -> Result<Response, ApiError> {
    let cached = load_reports(&state, WeatherReportKind::Metar, &query.station).await?;
    Ok(negotiation.build_response(&cached))
}

/// The newest TAF of each station.
#[utoipa::path(get, path = "/weather/taf", params(StationQuery), responses(
    (status = 200, body = WeatherResponse),
    (status = 422, body = ErrorResponse),
))]
pub async fn list_tafs(
    State(state): State<Arc<AppState>>,
    negotiation: Negotiation,
    ValidatedQuery(query): ValidatedQuery<StationQuery>,
) -> Result<Response, ApiError> {
    let cached = load_reports(&state, WeatherReportKind::Taf, &query.station).await?;
    Ok(negotiation.build_response(&cached))
}

async fn load_reports(
    state: &AppState,
    kind: WeatherReportKind,
    filter: &LocationFilter,
) -> sqlx::Result<Arc<CachedResponse>> {
    let source = match kind {
        WeatherReportKind::Metar => refresh_weather::METAR_JOB.source,
        WeatherReportKind::Taf => refresh_weather::TAF_JOB.source,
    };
    let build = async {
        let as_of_utc = sources::get_as_of(&state.pool, source).await?;
        let reports = weather::list_reports(&state.pool, kind, filter.get_codes()).await?;
        Ok(CachedResponse::encode(WeatherResponse { as_of_utc, reports }).await)
    };
    let variant = format!("{source}:{}", filter.get_cache_variant());
    state
        .cache
        .get_or_build(DatasetName::Weather, &variant, build)
        .await
}

/// The SIGMETs of the Warszawa FIR that had not expired at `asOfUtc`.
#[utoipa::path(get, path = "/sigmet", responses((status = 200, body = SigmetsResponse)))]
pub async fn list_sigmets(
    State(state): State<Arc<AppState>>,
    negotiation: Negotiation,
) -> Result<Response, ApiError> {
    let build = async {
        let as_of_utc = sources::get_as_of(&state.pool, refresh_sigmets::JOB.source).await?;
        let sigmets = weather::list_sigmets(&state.pool).await?;
        Ok::<_, ApiError>(CachedResponse::encode(SigmetsResponse { as_of_utc, sigmets }).await)
    };
    let cached = state
        .cache
        .get_or_build(DatasetName::Sigmet, "", build)
        .await?;
    Ok(negotiation.build_response(&cached))
}

/// The GAMET forecasts by area, newest first within an area.
#[utoipa::path(get, path = "/gamet", responses((status = 200, body = GametsResponse)))]
pub async fn list_gamets(
    State(state): State<Arc<AppState>>,
    negotiation: Negotiation,
) -> Result<Response, ApiError> {
    let build = async {
        let as_of_utc = sources::get_as_of(&state.pool, refresh_gamets::JOB.source).await?;
        let gamets = weather::list_gamets(&state.pool).await?;
        Ok::<_, ApiError>(CachedResponse::encode(GametsResponse { as_of_utc, gamets }).await)
    };
    let cached = state
        .cache
        .get_or_build(DatasetName::Gamet, "", build)
        .await?;
    Ok(negotiation.build_response(&cached))
}

/// The newest low-level significant weather chart.
#[utoipa::path(get, path = "/sigwx", responses((status = 200, body = SigwxResponse)))]
pub async fn get_sigwx_chart(
    State(state): State<Arc<AppState>>,
    negotiation: Negotiation,
) -> Result<Response, ApiError> {
    let build = async {
        let as_of_utc = sources::get_as_of(&state.pool, refresh_sigwx::JOB.source).await?;
        let chart = weather::get_newest_chart(&state.pool)
            .await?
            .map(|stored| SigwxChart {
                image_url: build_file_url(&stored.file_name),
                valid_utc: stored.valid_utc,
            });
        Ok::<_, ApiError>(CachedResponse::encode(SigwxResponse { as_of_utc, chart }).await)
    };
    let cached = state
        .cache
        .get_or_build(DatasetName::Sigwx, "", build)
        .await?;
    Ok(negotiation.build_response(&cached))
}
