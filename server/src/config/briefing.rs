//! Settings of the weather and NOTAM providers.

use super::{ConfigError, Environment};
use crate::location_code::LocationCode;

/// Reporting aerodromes near the Polish border.
const DEFAULT_NEIGHBOUR_STATIONS: &str =
    "EDAH,EDDB,EDDC,ETNL,EKRN,EYKA,EYPA,EYVI,LKMT,LKPD,LKPR,LKTB,LZKZ,LZSL,LZTT,LZZI";

pub struct AutorouterCredentials {
    pub client_id: String,
    pub client_secret: String,
}

pub fn read_autorouter_credentials(
    environment: &Environment,
) -> Result<Option<AutorouterCredentials>, ConfigError> {
    const ID_NAME: &str = "AUTOROUTER_CLIENT_ID";
    const SECRET_NAME: &str = "AUTOROUTER_CLIENT_SECRET";
    match (
        environment.get_optional(ID_NAME)?,
        environment.get_optional(SECRET_NAME)?,
    ) {
        (Some(client_id), Some(client_secret)) => Ok(Some(AutorouterCredentials {
            client_id,
            client_secret,
        })),
        (Some(_), None) => Err(ConfigError::Missing(SECRET_NAME)),
        (None, Some(_)) => Err(ConfigError::Missing(ID_NAME)),
        (None, None) => Ok(None),
    }
}

pub fn read_neighbour_stations(
    environment: &Environment,
) -> Result<Vec<LocationCode>, ConfigError> {
    environment.get_list_or("NEIGHBOUR_STATIONS", DEFAULT_NEIGHBOUR_STATIONS)
}

/// Returns the path with exactly one leading slash.
pub fn read_sigmet_path(environment: &Environment) -> Result<String, ConfigError> {
    let path: String = environment.get_or("AVIATIONWEATHER_SIGMET_PATH", "/isigmet")?;
    Ok(format!("/{}", path.trim_start_matches('/')))
}
