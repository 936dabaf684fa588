use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "SCREAMING_SNAKE_CASE")]
#[sqlx(type_name = "text", rename_all = "SCREAMING_SNAKE_CASE")]
pub enum FuelSource {
    SupplierA,
    SupplierB,
    Aeroclub,
    Private,
    Pilot,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "SCREAMING_SNAKE_CASE")]
#[sqlx(type_name = "text", rename_all = "SCREAMING_SNAKE_CASE")]
pub enum FuelType {
    #[serde(rename = "AVGAS_100LL")]
    #[sqlx(rename = "AVGAS_100LL")]
    Avgas100ll,
    #[serde(rename = "UL91")]
    #[sqlx(rename = "UL91")]
    Ul91,
    Mogas,
    #[serde(rename = "JET_A1")]
    #[sqlx(rename = "JET_A1")]
    JetA1,
    Diesel,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "SCREAMING_SNAKE_CASE")]
#[sqlx(type_name = "text", rename_all = "SCREAMING_SNAKE_CASE")]
pub enum FuelStatus {
    Pending,
    Approved,
    Rejected,
}

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct FuelPrice {
    pub fuel: FuelType,
    #[schema(required = true)]
    pub price_pln: Option<f64>,
    #[schema(required = true)]
    pub quantity_l: Option<i32>,
    pub price_updated_at: DateTime<Utc>,
}

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct FuelPoint {
    pub id: String,
    pub aerodrome_id: String,
    #[schema(required = true)]
    pub aerodrome_icao: Option<String>,
    pub source: FuelSource,
    #[schema(required = true)]
    pub supplier_name: Option<String>,
    pub fuels: Vec<FuelType>,
    pub prices: Vec<FuelPrice>,
    #[schema(required = true)]
    pub note: Option<String>,
    pub status: FuelStatus,
}

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct FuelResponse {
    /// Time of the last successful provider fetch; null if there was none.
    #[schema(required = true)]
    pub as_of_utc: Option<DateTime<Utc>>,
    pub fuel_points: Vec<FuelPoint>,
}
