use chrono::{DateTime, NaiveDate, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::Frequency;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "SCREAMING_SNAKE_CASE")]
#[sqlx(type_name = "text", rename_all = "SCREAMING_SNAKE_CASE")]
pub enum AerodromeKind {
    International,
    Civil,
    Military,
    Glider,
    Ultralight,
    LandingStrip,
    Heliport,
    Water,
    Closed,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "SCREAMING_SNAKE_CASE")]
#[sqlx(type_name = "text", rename_all = "SCREAMING_SNAKE_CASE")]
pub enum RunwaySurface {
    Asphalt,
    Concrete,
    Grass,
    Gravel,
    Earth,
    Sand,
    Water,
    Unknown,
}

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Runway {
    /// Both directions, such as `09L/27R`.
    pub designator: String,
    #[schema(required = true)]
    pub length_m: Option<i32>,
    pub surface: RunwaySurface,
    #[schema(required = true)]
    pub true_heading_deg: Option<i32>,
}

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Chart {
    pub title: String,
    pub url: String,
    #[schema(required = true)]
    pub effective_date: Option<NaiveDate>,
}

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Aerodrome {
    pub id: String,
    #[schema(required = true)]
    pub icao: Option<String>,
    pub name: String,
    pub kind: AerodromeKind,
    /// ISO 3166-1 alpha-2 code.
    pub country: String,
    pub lat: f64,
    pub lon: f64,
    #[schema(required = true)]
    pub elevation_ft: Option<i32>,
    pub runways: Vec<Runway>,
    pub frequencies: Vec<Frequency>,
    pub phones: Vec<String>,
    #[schema(required = true)]
    pub website: Option<String>,
    #[schema(required = true)]
    pub registry_no: Option<String>,
    pub charts: Vec<Chart>,
}

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AerodromesResponse {
    /// Changes with the content.
    pub version: String,
    /// Time of the last successful provider fetch; null if there was none.
    #[schema(required = true)]
    pub as_of_utc: Option<DateTime<Utc>>,
    pub aerodromes: Vec<Aerodrome>,
}
