use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "lowercase")]
#[sqlx(type_name = "text", rename_all = "lowercase")]
pub enum DatasetName {
    Zones,
    Activations,
    Aerodromes,
    Navpoints,
    Weather,
    Sigmet,
    Gamet,
    Sigwx,
    Notams,
    Aip,
    Terrain,
    Fuel,
}

impl DatasetName {
    pub const ALL: [Self; 12] = [
        Self::Zones,
        Self::Activations,
        Self::Aerodromes,
        Self::Navpoints,
        Self::Weather,
        Self::Sigmet,
        Self::Gamet,
        Self::Sigwx,
        Self::Notams,
        Self::Aip,
        Self::Terrain,
        Self::Fuel,
    ];
}

/// A message of `/events`: the content of `dataset` changed.
#[derive(Clone, Copy, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
pub struct DatasetEvent {
    pub dataset: DatasetName,
}
