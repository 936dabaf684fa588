use std::sync::Arc;

use axum::extract::State;
use axum::response::Response;
use serde::Deserialize;
use utoipa::IntoParams;
use validator::Validate;

use super::{ApiError, Negotiation, ValidatedQuery};
use crate::cache::CachedResponse;
use crate::db;
use crate::jobs::refresh_use_plans::get_source_name;
use crate::models::{ActivationsResponse, DatasetName, ErrorResponse, PlanType};
use crate::state::AppState;

#[derive(Deserialize, IntoParams, Validate)]
#[into_params(parameter_in = Query)]
pub struct ActivationsQuery {
    plan: PlanType,
}

/// One airspace use plan, with its reservations matched to zones.
#[utoipa::path(get, path = "/activations", params(ActivationsQuery), responses(
    (status = 200, body = ActivationsResponse),
    (status = 422, body = ErrorResponse),
))]
pub async fn list_activations(
    State(state): State<Arc<AppState>>,
    ValidatedQuery(query): ValidatedQuery<ActivationsQuery>,
    negotiation: Negotiation,
) -> Result<Response, ApiError> {
    let variant = get_source_name(query.plan);
    let cached = state
        .cache
        .get_or_build(
            DatasetName::Activations,
            variant,
            load_plan(&state, query.plan),
        )
        .await?;
    Ok(negotiation.build_response(&cached))
}

async fn load_plan(state: &AppState, plan_type: PlanType) -> sqlx::Result<CachedResponse> {
    let as_of_utc = db::sources::get_as_of(&state.pool, get_source_name(plan_type)).await?;
    let plan = db::use_plans::find_plan(&state.pool, plan_type).await?;
    Ok(CachedResponse::encode(ActivationsResponse { as_of_utc, plan }).await)
}
