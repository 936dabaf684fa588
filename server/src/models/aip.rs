use chrono::{DateTime, NaiveDate, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "SCREAMING_SNAKE_CASE")]
#[sqlx(type_name = "text", rename_all = "SCREAMING_SNAKE_CASE")]
pub enum AipVolumeKind {
    Ifr,
    Vfr,
    Mil,
}

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AipNode {
    pub id: String,
    #[schema(required = true)]
    pub parent_id: Option<String>,
    pub title: String,
    #[schema(required = true)]
    pub title_pl: Option<String>,
    #[schema(required = true)]
    pub pdf_url: Option<String>,
}

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AipVolume {
    pub kind: AipVolumeKind,
    pub issue: String,
    pub effective_date: NaiveDate,
    /// The tree as a flat list in document order.
    pub nodes: Vec<AipNode>,
}

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AipResponse {
    /// Changes with the content.
    pub version: String,
    /// Time of the last successful provider fetch; null if there was none.
    #[schema(required = true)]
    pub as_of_utc: Option<DateTime<Utc>>,
    pub volumes: Vec<AipVolume>,
}
