use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::{AltitudeReference, Geometry};

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Period {
    pub from_utc: DateTime<Utc>,
    pub to_utc: DateTime<Utc>,
}

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NotamCircle {
    pub lat: f64,
    pub lon: f64,
    pub radius_nm: f64,
}

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NotamLimit {
    pub ft: i32,
    #[serde(rename = "ref")]
    pub reference: AltitudeReference,
}

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Notam {
    /// For example `A1234/26`; the English number of a language pair.
    pub id: String,
    pub location: String,
    /// Item A.
    pub locations: Vec<String>,
    pub text: String,
    /// Item E of the paired Polish NOTAM.
    #[schema(required = true)]
    pub text_pl: Option<String>,
    #[schema(required = true)]
    pub id_pl: Option<String>,
    pub from_utc: DateTime<Utc>,
    #[schema(required = true)]
    pub to_utc: Option<DateTime<Utc>>,
    pub permanent: bool,
    pub estimated_end: bool,
    #[schema(required = true)]
    pub q_code: Option<String>,
    pub scope: String,
    pub traffic: String,
    /// Item F, else the Q-line level.
    #[schema(required = true)]
    pub lower: Option<NotamLimit>,
    /// Item G, else the Q-line level.
    #[schema(required = true)]
    pub upper: Option<NotamLimit>,
    #[schema(required = true)]
    pub q_circle: Option<NotamCircle>,
    pub fir_wide: bool,
    /// The polygon or circle of item E, else the Q-line circle; null if FIR-wide.
    #[schema(required = true)]
    pub geometry: Option<Geometry>,
    /// True if `geometry` comes from item E.
    pub exact_geometry: bool,
    /// Raw item D.
    #[schema(required = true)]
    pub schedule: Option<String>,
    /// Item D expanded; null means in effect throughout.
    #[schema(required = true)]
    pub periods: Option<Vec<Period>>,
    /// Set when the expansion stops before the NOTAM ends; it counts as in effect afterwards.
    #[schema(required = true)]
    pub periods_until_utc: Option<DateTime<Utc>>,
    /// The `Zone.designator` values that item E names.
    pub zone_designators: Vec<String>,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "SCREAMING_SNAKE_CASE")]
#[sqlx(type_name = "text", rename_all = "SCREAMING_SNAKE_CASE")]
pub enum NotamSourceStatus {
    Ok,
    NotConfigured,
    Unavailable,
    NotCovered,
}

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NotamLocationStatus {
    pub location: String,
    pub status: NotamSourceStatus,
    /// Time of the last successful provider fetch; null if there was none.
    #[schema(required = true)]
    pub as_of_utc: Option<DateTime<Utc>>,
}

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NotamsResponse {
    /// Time of the last successful provider fetch; null if there was none.
    #[schema(required = true)]
    pub as_of_utc: Option<DateTime<Utc>>,
    pub status: NotamSourceStatus,
    pub locations: Vec<NotamLocationStatus>,
    pub notams: Vec<Notam>,
}
