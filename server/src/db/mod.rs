//! SQL, as plain functions that take an executor.

pub mod accounts;
pub mod aerodromes;
pub mod aip;
pub mod fuel;
pub mod nav_points;
pub mod notams;
pub mod ourairports;
pub mod rate_limits;
pub mod reports;
pub mod sources;
pub mod terrain;
pub mod use_plans;
pub mod weather;
pub mod zones;

use std::time::Duration;

use sqlx::postgres::{PgConnectOptions, PgPoolOptions};
use sqlx::types::Json;
use sqlx::{Connection, PgConnection, PgPool};

use crate::server::StartError;

const MAX_CONNECTION_COUNT: u32 = 10;
/// Shorter than the app's request timeout, so that an outage reaches it as a 503.
const ACQUIRE_TIMEOUT: Duration = Duration::from_secs(5);

pub async fn connect_and_migrate(options: &PgConnectOptions) -> Result<PgPool, StartError> {
    // A single connection fails at once with the cause, where a pool reports only its timeout.
    let mut connection = PgConnection::connect_with(options).await?;
    sqlx::migrate!().run(&mut connection).await?;
    connection.close().await?;
    Ok(PgPoolOptions::new()
        .max_connections(MAX_CONNECTION_COUNT)
        .acquire_timeout(ACQUIRE_TIMEOUT)
        .connect_lazy_with(options.clone()))
}

fn unwrap_json_rows<T>(rows: Vec<Json<T>>) -> Vec<T> {
    rows.into_iter().map(|Json(value)| value).collect()
}
