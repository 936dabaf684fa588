use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::{AltitudeReference, Frequency, Geometry};

#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "SCREAMING_SNAKE_CASE")]
#[sqlx(type_name = "text", rename_all = "SCREAMING_SNAKE_CASE")]
pub enum ZoneType {
    Ctr,
    Tma,
    Tsa,
    Tra,
    Matz,
    Atz,
    D,
    R,
    P,
    Mrt,
    Rmz,
    Tmz,
    Adiz,
    Fis,
    Fir,
    Other,
}

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Zone {
    pub id: String,
    pub name: String,
    /// Normalised use-plan key, such as `EPTS2B` or `ATZ EPGLA`.
    #[schema(required = true)]
    pub designator: Option<String>,
    #[serde(rename = "type")]
    pub zone_type: ZoneType,
    /// The provider's type name when `type` is `OTHER`.
    #[schema(required = true)]
    pub source_type_name: Option<String>,
    #[schema(required = true)]
    pub class: Option<String>,
    /// For example `PARACHUTING` or `GLIDING`.
    #[schema(required = true)]
    pub activity: Option<String>,
    /// Feet, also for a flight level. The surface is 0 `AGL`.
    pub lower_ft: i32,
    pub lower_ref: AltitudeReference,
    /// Feet, also for a flight level. FL999 means unlimited.
    pub upper_ft: i32,
    pub upper_ref: AltitudeReference,
    pub geometry: Geometry,
    pub frequencies: Vec<Frequency>,
    #[schema(required = true)]
    pub remarks: Option<String>,
    #[schema(required = true)]
    pub active_from_utc: Option<DateTime<Utc>>,
    #[schema(required = true)]
    pub active_until_utc: Option<DateTime<Utc>>,
}

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ZonesResponse {
    /// Changes with the content.
    pub version: String,
    /// Time of the last successful provider fetch; null if there was none.
    #[schema(required = true)]
    pub as_of_utc: Option<DateTime<Utc>>,
    pub zones: Vec<Zone>,
}
