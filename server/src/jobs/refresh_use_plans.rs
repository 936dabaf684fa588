//! One job per plan, so that a failure of one does not hold back the others.

use std::time::Duration;

use chrono::Utc;
use sqlx::PgConnection;

use super::{Job, JobError, ensure_plausible_count, refresh_zones};
use crate::db::{use_plans, zones};
use crate::models::{DatasetName, PlanType, UsePlan};
use crate::providers::pansa;
use crate::state::AppState;
use crate::use_plan::build_use_plan;

pub const AUP_JOB: Job = Job {
    source: get_source_name(PlanType::Aup),
    datasets: &[DatasetName::Activations],
    interval: Duration::from_mins(5),
    depends_on: &[refresh_zones::JOB.source],
    is_enabled: |_| true,
    run: |state, connection| Box::pin(refresh_plan(state, connection, PlanType::Aup)),
};

pub const UUP_JOB: Job = Job {
    source: get_source_name(PlanType::Uup),
    run: |state, connection| Box::pin(refresh_plan(state, connection, PlanType::Uup)),
    ..AUP_JOB
};

pub const NEXT_AUP_JOB: Job = Job {
    source: get_source_name(PlanType::NextAup),
    run: |state, connection| Box::pin(refresh_plan(state, connection, PlanType::NextAup)),
    ..AUP_JOB
};

pub const fn get_source_name(plan_type: PlanType) -> &'static str {
    match plan_type {
        PlanType::Aup => "aup",
        PlanType::Uup => "uup",
        PlanType::NextAup => "next_aup",
    }
}

async fn refresh_plan(
    state: &AppState,
    connection: &mut PgConnection,
    plan_type: PlanType,
) -> Result<(), JobError> {
    let snapshot = pansa::fetch_plan(
        &state.provider_client,
        &state.config.pansa_base_url,
        plan_type,
    )
    .await?;
    let stored = use_plans::find_plan(&mut *connection, plan_type).await?;
    let Some(snapshot) = snapshot else {
        return handle_unpublished_plan(connection, plan_type, stored).await;
    };
    let same_day_plan = stored
        .as_ref()
        .filter(|plan| plan.valid_to_utc == snapshot.validity.to_utc);
    if snapshot.areas.is_empty() && same_day_plan.is_none() {
        return handle_unpublished_plan(connection, plan_type, stored).await;
    }
    let plan = build_use_plan(
        plan_type,
        snapshot,
        &zones::list_zones(&mut *connection).await?,
    );
    // Plans of different days vary widely in size, and an update may omit what has ended.
    let stored_count = same_day_plan.map_or(0, count_remaining_activations);
    ensure_plausible_count("reservations", plan.activations.len(), stored_count)?;
    Ok(use_plans::save_plan(connection, &plan).await?)
}

fn count_remaining_activations(plan: &UsePlan) -> i64 {
    let now = Utc::now();
    plan.activations
        .iter()
        .filter(|activation| activation.to_utc > now)
        .count() as i64
}

/// Removes the `stored` plan once the AUP has taken over from it. At 06:00Z yesterday's next AUP
/// is the only plan for today until the AUP job succeeds.
async fn handle_unpublished_plan(
    connection: &mut PgConnection,
    plan_type: PlanType,
    stored: Option<UsePlan>,
) -> Result<(), JobError> {
    if plan_type == PlanType::Aup {
        return Err(JobError::Implausible("the current AUP is empty".to_owned()));
    }
    let Some(stored) = stored else {
        return Ok(());
    };
    let now = Utc::now();
    let aup = use_plans::find_plan(&mut *connection, PlanType::Aup).await?;
    let is_in_force = (stored.valid_from_utc..stored.valid_to_utc).contains(&now);
    let is_covered_by_aup = aup.is_some_and(|aup| aup.valid_to_utc >= stored.valid_to_utc);
    if !is_in_force || is_covered_by_aup {
        use_plans::delete_plan(connection, plan_type).await?;
    }
    Ok(())
}
