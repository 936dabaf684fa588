//! Supplier A's prices and quantities. `docs/fuel-feed.md` is the contract.

use chrono::{DateTime, TimeDelta, Utc};
use serde::Deserialize;
use serde_json::Value;

use super::{ProviderClient, ProviderError, parse_records};
use crate::models::{FuelPrice, FuelType, StationPrice};

/// Catches a price given per cubic metre or in grosze.
const MAX_PRICE_PLN: f64 = 100.0;
/// A later time would never turn stale, and would block every correct update.
const MAX_CLOCK_SKEW: TimeDelta = TimeDelta::hours(1);

#[derive(Deserialize)]
struct Feed {
    stations: Vec<Value>,
}

#[derive(Deserialize)]
struct Station {
    icao: String,
    fuels: Vec<Value>,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct FuelEntry {
    fuel: FuelType,
    price_pln: Option<f64>,
    quantity_l: Option<i32>,
    updated_at: DateTime<Utc>,
}

pub async fn fetch_prices(
    client: &ProviderClient,
    url: &str,
    token: Option<&str>,
) -> Result<Vec<StationPrice>, ProviderError> {
    let mut request = client.get(url);
    if let Some(token) = token {
        request = request.bearer_auth(token);
    }
    let feed: Feed = client.fetch_json(request).await?;
    Ok(
        parse_records("fuel station", feed.stations, convert_station)
            .into_iter()
            .flatten()
            .collect(),
    )
}

fn convert_station(station: Station) -> Result<Vec<StationPrice>, String> {
    let icao = station.icao.trim().to_uppercase();
    if icao.len() != 4 || !icao.bytes().all(|byte| byte.is_ascii_uppercase()) {
        return Err(format!("icao must be four letters, got {icao:?}"));
    }
    let prices = parse_records("fuel price", station.fuels, convert_entry);
    Ok(prices
        .into_iter()
        .map(|price| StationPrice {
            icao: icao.clone(),
            price,
        })
        .collect())
}

fn convert_entry(entry: FuelEntry) -> Result<FuelPrice, String> {
    if let Some(price) = entry
        .price_pln
        .filter(|&price| price <= 0.0 || price > MAX_PRICE_PLN)
    {
        return Err(format!(
            "pricePln must be above 0 and at most {MAX_PRICE_PLN}, got {price}"
        ));
    }
    if let Some(quantity) = entry.quantity_l.filter(|&quantity| quantity < 0) {
        return Err(format!("quantityL must not be negative, got {quantity}"));
    }
    if !(DateTime::UNIX_EPOCH..Utc::now() + MAX_CLOCK_SKEW).contains(&entry.updated_at) {
        return Err(format!(
            "updatedAt must be between 1970 and now, got {}",
            entry.updated_at
        ));
    }
    Ok(FuelPrice {
        fuel: entry.fuel,
        price_pln: entry.price_pln,
        quantity_l: entry.quantity_l,
        price_updated_at: entry.updated_at,
    })
}
