use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::{AltitudeReference, Zone};

#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "SCREAMING_SNAKE_CASE")]
#[sqlx(type_name = "text", rename_all = "SCREAMING_SNAKE_CASE")]
pub enum PlanType {
    Aup,
    Uup,
    NextAup,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "SCREAMING_SNAKE_CASE")]
#[sqlx(type_name = "text", rename_all = "SCREAMING_SNAKE_CASE")]
pub enum ActivationStatus {
    Planned,
    Activated,
}

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Activation {
    /// A zone in `/zones` or in `UsePlan.zones`. It is in neither for a reservation without geometry.
    pub zone_id: String,
    pub designator: String,
    pub plan_type: PlanType,
    pub from_utc: DateTime<Utc>,
    pub to_utc: DateTime<Utc>,
    #[schema(required = true)]
    pub lower_ft: Option<i32>,
    #[schema(required = true)]
    pub lower_ref: Option<AltitudeReference>,
    #[schema(required = true)]
    pub upper_ft: Option<i32>,
    #[schema(required = true)]
    pub upper_ref: Option<AltitudeReference>,
    pub status: ActivationStatus,
    /// The organisation that holds the reservation.
    #[schema(required = true)]
    pub unit: Option<String>,
    #[schema(required = true)]
    pub remarks: Option<String>,
}

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct UsePlan {
    pub plan_type: PlanType,
    pub valid_from_utc: DateTime<Utc>,
    pub valid_to_utc: DateTime<Utc>,
    pub updated_utc: DateTime<Utc>,
    pub activations: Vec<Activation>,
    /// Zones known only to this plan, and zones of `/zones` (same `id`) whose geometry the plan overrides.
    pub zones: Vec<Zone>,
}

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ActivationsResponse {
    /// Time of the last successful provider fetch; null if there was none.
    #[schema(required = true)]
    pub as_of_utc: Option<DateTime<Utc>>,
    /// Null if the plan is not published.
    #[schema(required = true)]
    pub plan: Option<UsePlan>,
}
