use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Frequency {
    pub label: String,
    pub mhz: String,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "SCREAMING_SNAKE_CASE")]
#[sqlx(type_name = "text", rename_all = "SCREAMING_SNAKE_CASE")]
pub enum AltitudeReference {
    Amsl,
    Agl,
    Fl,
}

pub const SURFACE: (i32, AltitudeReference) = (0, AltitudeReference::Agl);
pub const UNLIMITED: (i32, AltitudeReference) = (99_900, AltitudeReference::Fl);
