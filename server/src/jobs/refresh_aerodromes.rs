use std::time::Duration;

use sqlx::PgConnection;

use super::{Job, JobError, ensure_plausible_count, refresh_ourairports};
use crate::db;
use crate::models::{Aerodrome, AerodromeKind, DatasetName};
use crate::providers::openaip::{self, COUNTRY};
use crate::state::AppState;

/// Two records this close in both coordinates (at most 1 km) describe one aerodrome.
const SAME_SITE_TOLERANCE_DEG: f64 = 0.008;

pub const JOB: Job = Job {
    source: "aerodromes",
    datasets: &[DatasetName::Aerodromes],
    interval: Duration::from_hours(12),
    depends_on: &[refresh_ourairports::JOB.source],
    is_enabled: |_| true,
    run: |state, connection| Box::pin(refresh_aerodromes(state, connection)),
};

/// Polish aerodromes come from openAIP; OurAirports adds their websites and the foreign ones.
async fn refresh_aerodromes(
    state: &AppState,
    connection: &mut PgConnection,
) -> Result<(), JobError> {
    let mut aerodromes =
        openaip::fetch_aerodromes(&state.provider_client, &state.config.openaip_base_url).await?;
    let stored_count = db::aerodromes::count_aerodromes(&mut *connection, COUNTRY).await?;
    ensure_plausible_count("aerodromes", aerodromes.len(), stored_count)?;

    let (polish, foreign): (Vec<_>, Vec<_>) = db::ourairports::list_aerodromes(&mut *connection)
        .await?
        .into_iter()
        .partition(|aerodrome| aerodrome.country == COUNTRY);
    for aerodrome in &mut aerodromes {
        aerodrome.website = polish
            .iter()
            .filter(|other| is_same_aerodrome(aerodrome, other))
            .find_map(|other| other.website.clone());
    }
    aerodromes.extend(foreign.into_iter().filter(|aerodrome| {
        !matches!(
            aerodrome.kind,
            AerodromeKind::Closed | AerodromeKind::Heliport
        )
    }));
    Ok(db::aerodromes::replace_aerodromes(connection, &aerodromes).await?)
}

fn is_same_aerodrome(first: &Aerodrome, second: &Aerodrome) -> bool {
    match (&first.icao, &second.icao) {
        (Some(first_code), Some(second_code)) => first_code == second_code,
        _ => {
            let offset_deg = (first.lat - second.lat)
                .abs()
                .max((first.lon - second.lon).abs());
            offset_deg <= SAME_SITE_TOLERANCE_DEG && second.kind != AerodromeKind::Heliport
        }
    }
}
