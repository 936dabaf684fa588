use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SourceHealth {
    pub source: String,
    /// Time of the last successful provider fetch; null if there was none.
    #[schema(required = true)]
    pub as_of_utc: Option<DateTime<Utc>>,
    #[schema(required = true)]
    pub last_error: Option<String>,
}

/// `SAMPLE` makes the app mark the data as unfit for flight.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "SCREAMING_SNAKE_CASE")]
#[sqlx(type_name = "text", rename_all = "SCREAMING_SNAKE_CASE")]
pub enum DataMode {
    Live,
    Sample,
}

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct HealthResponse {
    pub database: bool,
    pub data_mode: DataMode,
    pub sources: Vec<SourceHealth>,
}
