use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "SCREAMING_SNAKE_CASE")]
#[sqlx(type_name = "text", rename_all = "SCREAMING_SNAKE_CASE")]
pub enum NavPointKind {
    Vfr,
    Ifr,
    Navaid,
    User,
}

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NavPoint {
    pub id: String,
    pub code: String,
    pub name: String,
    pub kind: NavPointKind,
    pub lat: f64,
    pub lon: f64,
    pub compulsory: bool,
    pub aerodrome_ids: Vec<String>,
    /// For example `VOR-DME` or `NDB`.
    #[schema(required = true)]
    pub navaid_type: Option<String>,
    /// With its unit, such as `113.450 MHz` or `375 kHz`.
    #[schema(required = true)]
    pub frequency: Option<String>,
}

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NavPointsResponse {
    /// Changes with the content.
    pub version: String,
    /// Time of the last successful provider fetch; null if there was none.
    #[schema(required = true)]
    pub as_of_utc: Option<DateTime<Utc>>,
    pub nav_points: Vec<NavPoint>,
}
