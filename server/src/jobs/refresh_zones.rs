use std::time::Duration;

use sqlx::PgConnection;

use super::{Job, JobError, ensure_plausible_count, refresh_aerodromes};
use crate::db::{aerodromes, zones};
use crate::models::{DatasetName, ZoneType};
use crate::providers::openaip;
use crate::state::AppState;

pub const JOB: Job = Job {
    source: "zones",
    datasets: &[DatasetName::Zones],
    interval: Duration::from_hours(12),
    depends_on: &[refresh_aerodromes::JOB.source],
    is_enabled: |_| true,
    run: |state, connection| Box::pin(refresh_zones(state, connection)),
};

async fn refresh_zones(state: &AppState, connection: &mut PgConnection) -> Result<(), JobError> {
    let mut zones =
        openaip::fetch_zones(&state.provider_client, &state.config.openaip_base_url).await?;
    ensure_plausible_count(
        "zones",
        zones.len(),
        zones::count_zones(&mut *connection).await?,
    )?;

    // openAIP types and names a military control zone like a civil one: `CTR EPxx`.
    let military_codes = aerodromes::list_military_icao_codes(&mut *connection).await?;
    for zone in zones
        .iter_mut()
        .filter(|zone| zone.zone_type == ZoneType::Ctr)
    {
        let is_military =
            |word: &str| word == "MCTR" || military_codes.iter().any(|code| code == word);
        if zone.name.split(' ').any(is_military) {
            zone.zone_type = ZoneType::Matz;
        }
    }
    Ok(zones::replace_zones(connection, &zones).await?)
}
