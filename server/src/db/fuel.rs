use std::collections::{BTreeSet, HashMap};

use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use crate::models::{FuelPoint, FuelPrice, FuelSource, FuelStatus, FuelType, StationPrice};

/// Returns the approved stations, and the pending ones that `user_id` reported.
pub async fn list_fuel_points(
    pool: &PgPool,
    user_id: Option<Uuid>,
) -> sqlx::Result<Vec<FuelPoint>> {
    let mut prices_by_station = list_prices_by_station(pool).await?;
    let stations = sqlx::query!(
        r#"SELECT DISTINCT ON (station.id)
                  station.id, aerodrome.id AS aerodrome_id, aerodrome.icao,
                  station.source AS "source: FuelSource", supplier.name AS "supplier_name?",
                  station.fuels AS "fuels: Vec<FuelType>", station.note, station.status AS "status: FuelStatus"
           FROM fuel_stations AS station
           JOIN aerodromes AS aerodrome ON station.aerodrome_key IN (aerodrome.id, aerodrome.icao)
           LEFT JOIN fuel_suppliers AS supplier ON supplier.source = station.source
           WHERE station.status = 'APPROVED' OR (station.status = 'PENDING' AND station.reported_by = $1)
           ORDER BY station.id, aerodrome.id"#,
        user_id,
    )
    .fetch_all(pool)
    .await?;

    let fuel_points = stations.into_iter().map(|station| {
        let prices = prices_by_station.remove(&station.id).unwrap_or_default();
        let priced_fuels = prices.iter().map(|price| price.fuel);
        let fuels: BTreeSet<FuelType> = station.fuels.into_iter().chain(priced_fuels).collect();
        FuelPoint {
            id: station.id.to_string(),
            aerodrome_id: station.aerodrome_id,
            aerodrome_icao: station.icao,
            source: station.source,
            supplier_name: station.supplier_name,
            fuels: fuels.into_iter().collect(),
            prices,
            note: station.note,
            status: station.status,
        }
    });
    Ok(fuel_points.collect())
}

async fn list_prices_by_station(pool: &PgPool) -> sqlx::Result<HashMap<Uuid, Vec<FuelPrice>>> {
    let rows = sqlx::query!(
        r#"SELECT station_id, fuel AS "fuel: FuelType", price_pln, quantity_l, updated_at
           FROM fuel_prices ORDER BY fuel"#
    )
    .fetch_all(pool)
    .await?;

    let mut prices_by_station: HashMap<Uuid, Vec<FuelPrice>> = HashMap::new();
    for row in rows {
        prices_by_station
            .entry(row.station_id)
            .or_default()
            .push(FuelPrice {
                fuel: row.fuel,
                price_pln: row.price_pln,
                quantity_l: row.quantity_l,
                price_updated_at: row.updated_at,
            });
    }
    Ok(prices_by_station)
}

/// Adds supplier A's station if it is new. An older or identical value writes no row, and so announces no change.
pub async fn upsert_supplier_price(
    connection: &mut PgConnection,
    entry: &StationPrice,
) -> sqlx::Result<()> {
    let StationPrice { icao, price } = entry;
    sqlx::query!(
        "INSERT INTO fuel_stations (aerodrome_key, source, fuels) VALUES ($1, 'SUPPLIER_A', ARRAY[$2::fuel_type])
         ON CONFLICT DO NOTHING",
        icao, price.fuel as _,
    )
    .execute(&mut *connection)
    .await?;
    sqlx::query!(
        "INSERT INTO fuel_prices AS stored (station_id, fuel, price_pln, quantity_l, updated_at)
         SELECT id, $2, $3, $4, $5 FROM fuel_stations WHERE aerodrome_key = $1 AND source = 'SUPPLIER_A'
         ON CONFLICT (station_id, fuel) DO UPDATE SET price_pln = $3, quantity_l = $4, updated_at = $5
         WHERE stored.updated_at <= $5 AND stored IS DISTINCT FROM excluded",
        icao, price.fuel as _, price.price_pln, price.quantity_l, price.price_updated_at,
    )
    .execute(connection)
    .await?;
    Ok(())
}
