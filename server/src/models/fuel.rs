use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

#[derive(Clone, Copy, Debug, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "SCREAMING_SNAKE_CASE")]
#[sqlx(type_name = "fuel_source", rename_all = "SCREAMING_SNAKE_CASE")]
pub enum FuelSource {
    SupplierA,
    SupplierB,
    Aeroclub,
    Private,
    Pilot,
}

#[derive(
    Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord, Deserialize, Serialize, ToSchema, sqlx::Type,
)]
#[serde(rename_all = "SCREAMING_SNAKE_CASE")]
#[sqlx(type_name = "fuel_type", rename_all = "SCREAMING_SNAKE_CASE")]
pub enum FuelType {
    #[serde(rename = "AVGAS_100LL")]
    #[sqlx(rename = "AVGAS_100LL")]
    Avgas100Ll,
    Ul91,
    Mogas,
    JetA1,
    Diesel,
}

#[derive(Clone, Copy, Debug, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "SCREAMING_SNAKE_CASE")]
#[sqlx(type_name = "fuel_status", rename_all = "SCREAMING_SNAKE_CASE")]
pub enum FuelStatus {
    Pending,
    Approved,
    Rejected,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct FuelPrice {
    pub fuel: FuelType,
    /// Per litre, with VAT and excise.
    #[schema(required = true)]
    pub price_pln: Option<f64>,
    /// Null is unknown; 0 is empty.
    #[schema(required = true)]
    pub quantity_l: Option<i32>,
    pub price_updated_at: DateTime<Utc>,
}

#[derive(Debug, Serialize, ToSchema)]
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

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct FuelResponse {
    /// The last successful fetch of the price feed. Null also when the feed is not configured.
    #[schema(required = true)]
    pub as_of_utc: Option<DateTime<Utc>>,
    pub fuel_points: Vec<FuelPoint>,
}

/// One fuel's values at one of supplier A's stations.
#[derive(Debug)]
pub struct StationPrice {
    pub icao: String,
    pub price: FuelPrice,
}
