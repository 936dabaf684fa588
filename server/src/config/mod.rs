//! Settings from the environment, validated at start. `docs/deployment.md` describes each one.

mod auth;
mod briefing;
mod environment;
mod values;

use std::net::SocketAddr;
use std::path::PathBuf;
use std::time::Duration;

use reqwest::Url;
use sqlx::postgres::PgConnectOptions;

pub use auth::AuthConfig;
pub use briefing::AutorouterCredentials;
pub use environment::{ConfigError, Environment};
pub use values::{BaseUrl, DegreeBounds, Origin, Seconds};

use crate::location_code::LocationCode;
use crate::models::DataMode;

pub struct Config {
    pub database: PgConnectOptions,
    pub storage_directory: PathBuf,
    pub bind_address: SocketAddr,
    pub data_mode: DataMode,
    pub cors_origins: Vec<Origin>,
    pub request_timeout: Duration,
    pub provider_timeout: Duration,
    /// Replaces the interval of every job.
    pub refresh_interval: Option<Duration>,
    pub auth: AuthConfig,
    pub fuel_feed_url: Option<Url>,
    pub fuel_feed_token: Option<String>,
    pub terrain_bounds: DegreeBounds,
    pub openaip_base_url: BaseUrl,
    pub ourairports_base_url: BaseUrl,
    pub pansa_base_url: BaseUrl,
    pub skadi_base_url: BaseUrl,
    pub imgw_base_url: BaseUrl,
    pub aviationweather_base_url: BaseUrl,
    pub aviationweather_sigmet_path: String,
    pub neighbour_stations: Vec<LocationCode>,
    pub autorouter_base_url: BaseUrl,
    pub autorouter_credentials: Option<AutorouterCredentials>,
    pub eaip_base_url: BaseUrl,
}

impl Config {
    pub fn from_environment(environment: &Environment) -> Result<Self, ConfigError> {
        Ok(Self {
            database: environment.get_required("DATABASE_URL")?,
            storage_directory: environment.get_required("STORAGE_DIRECTORY")?,
            bind_address: environment.get_or("BIND_ADDRESS", "127.0.0.1:8080")?,
            data_mode: environment.get_or("DATA_MODE", "LIVE")?,
            cors_origins: environment.get_list("CORS_ORIGINS")?,
            request_timeout: environment
                .get_or::<Seconds>("REQUEST_TIMEOUT_SECONDS", "15")?
                .0,
            provider_timeout: environment
                .get_or::<Seconds>("PROVIDER_TIMEOUT_SECONDS", "60")?
                .0,
            refresh_interval: environment
                .get_optional("REFRESH_INTERVAL_SECONDS")?
                .map(|Seconds(interval)| interval),
            auth: AuthConfig::from_environment(environment)?,
            fuel_feed_url: environment.get_optional("FUEL_FEED_URL")?,
            fuel_feed_token: environment.get_optional("FUEL_FEED_TOKEN")?,
            terrain_bounds: environment.get_or("TERRAIN_BOUNDS", "48,13,56,25")?,
            openaip_base_url: environment.get_or(
                "OPENAIP_BASE_URL",
                "https://s3.openaip.net/openaip-system-exports",
            )?,
            ourairports_base_url: environment.get_or(
                "OURAIRPORTS_BASE_URL",
                "https://davidmegginson.github.io/ourairports-data",
            )?,
            pansa_base_url: environment.get_or("PANSA_BASE_URL", "https://airspace.pansa.pl")?,
            skadi_base_url: environment.get_or(
                "SKADI_BASE_URL",
                "https://s3.amazonaws.com/elevation-tiles-prod/skadi",
            )?,
            imgw_base_url: environment.get_or("IMGW_BASE_URL", "https://aviation-api.imgw.pl")?,
            aviationweather_base_url: environment.get_or(
                "AVIATIONWEATHER_BASE_URL",
                "https://aviationweather.gov/api/data",
            )?,
            aviationweather_sigmet_path: briefing::read_sigmet_path(environment)?,
            neighbour_stations: briefing::read_neighbour_stations(environment)?,
            autorouter_credentials: briefing::read_autorouter_credentials(environment)?,
            autorouter_base_url: environment
                .get_or("AUTOROUTER_BASE_URL", "https://api.autorouter.aero/v1.0")?,
            eaip_base_url: environment.get_or("EAIP_BASE_URL", "https://docs.pansa.pl/ais")?,
        })
    }
}
