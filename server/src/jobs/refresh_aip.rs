//! The three AIP volumes: document trees, aerodrome chart links and IFR points.

use std::time::Duration;

use chrono::Utc;
use sqlx::PgConnection;

use super::{Job, JobError, ensure_plausible_count};
use crate::db::aip;
use crate::models::{AipVolume, AipVolumeKind, DatasetName};
use crate::providers::eaip::CurrentIssue;
use crate::state::AppState;

/// More failed aerodrome pages in one volume mean an outage, not bad records.
const MAX_PAGE_FAILURE_COUNT: usize = 5;

pub const JOB: Job = Job {
    source: "aip",
    datasets: &[DatasetName::Aip],
    interval: Duration::from_hours(6),
    depends_on: &[],
    is_enabled: |_| true,
    run: |state, connection| Box::pin(refresh_aip(state, connection)),
};

async fn refresh_aip(state: &AppState, connection: &mut PgConnection) -> Result<(), JobError> {
    let stored_volumes = aip::list_volumes(&mut *connection).await?;
    for kind in [AipVolumeKind::Vfr, AipVolumeKind::Ifr, AipVolumeKind::Mil] {
        let issue = CurrentIssue::fetch(state, kind, Utc::now().date_naive()).await?;
        ensure_plausible_volume(
            &issue.volume,
            stored_volumes.iter().find(|volume| volume.kind == kind),
        )?;
        aip::store_volume(&mut *connection, &issue.volume).await?;
        refresh_charts(state, connection, &issue).await?;
        if kind == AipVolumeKind::Ifr {
            let points = issue.fetch_ifr_points(state).await?;
            ensure_plausible_count(
                "IFR points",
                points.len(),
                aip::count_ifr_points(&mut *connection).await?,
            )?;
            aip::replace_ifr_points(&mut *connection, &points).await?;
        }
    }
    Ok(())
}

fn ensure_plausible_volume(
    received: &AipVolume,
    stored: Option<&AipVolume>,
) -> Result<(), JobError> {
    if let Some(stored) = stored
        && received.effective_date < stored.effective_date
    {
        return Err(JobError::Implausible(format!(
            "received issue {}, {} is stored",
            received.issue, stored.issue
        )));
    }
    let stored_count = stored.map_or(0, |volume| volume.nodes.len() as i64);
    ensure_plausible_count("AIP sections", received.nodes.len(), stored_count)
}

/// An aerodrome whose page fails keeps its previous links, which carry their own effective date.
async fn refresh_charts(
    state: &AppState,
    connection: &mut PgConnection,
    issue: &CurrentIssue,
) -> Result<(), JobError> {
    let pages = issue.list_aerodrome_pages();
    let mut failure_count = 0;
    for page in &pages {
        match issue.fetch_charts(state, page).await {
            Ok(charts) => {
                aip::store_charts(&mut *connection, issue.volume.kind, &page.icao, &charts).await?
            }
            Err(error) => {
                tracing::warn!(icao = page.icao, %error, "skipped an aerodrome page");
                failure_count += 1;
                if failure_count > MAX_PAGE_FAILURE_COUNT.min(pages.len() / 2) {
                    return Err(error.into());
                }
            }
        }
    }
    let icao_codes: Vec<String> = pages.into_iter().map(|page| page.icao).collect();
    Ok(aip::delete_charts_except(connection, issue.volume.kind, &icao_codes).await?)
}
