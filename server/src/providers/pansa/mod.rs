//! The JSON routes behind PANSA's airspace use plan map.

mod reservations;

use chrono::{DateTime, NaiveDateTime, Utc};
use serde::Deserialize;
use serde_json::Value;

pub use reservations::{Reservation, ReservedArea};

use super::{ProviderClient, ProviderError, parse_records};
use crate::config::BaseUrl;
use crate::models::{Period, PlanType};

const MAX_ATTEMPT_COUNT: usize = 3;

/// One plan as published, before its designators are matched to zones.
pub struct PlanSnapshot {
    pub validity: Period,
    pub updated_at: DateTime<Utc>,
    /// Empty until the plan is published.
    pub areas: Vec<ReservedArea>,
}

#[derive(Deserialize, PartialEq)]
#[serde(rename_all = "camelCase")]
struct Configuration {
    last_update: String,
    dates: Value,
}

/// Returns `None` if PANSA names no validity window for `plan_type`.
pub async fn fetch_plan(
    client: &ProviderClient,
    base_url: &BaseUrl,
    plan_type: PlanType,
) -> Result<Option<PlanSnapshot>, ProviderError> {
    let (window_key, path) = match plan_type {
        PlanType::Aup => ("aup", "/map-configuration/aup"),
        PlanType::Uup => ("uup", "/map-configuration/uup"),
        PlanType::NextAup => ("aupNext", "/map-configuration/nextAup"),
    };
    let configuration_url = base_url.join("/meta/configuration");
    let fetch_configuration = || client.fetch_json::<Configuration>(client.get(&configuration_url));
    for _ in 0..MAX_ATTEMPT_COUNT {
        let configuration = fetch_configuration().await?;
        let Some(validity) = parse_window(&configuration.dates[window_key])? else {
            return Ok(None);
        };
        let features = fetch_features(client, &base_url.join(path)).await?;
        // The plan does not state its own validity, so an update between the requests could pair
        // it with another day's window.
        if fetch_configuration().await? == configuration {
            return build_snapshot(&configuration, validity, features).map(Some);
        }
    }
    Err(ProviderError::Malformed(
        "the configuration changed during every attempt".to_owned(),
    ))
}

async fn fetch_features(client: &ProviderClient, url: &str) -> Result<Vec<Value>, ProviderError> {
    match client.fetch_json(client.get(url)).await {
        Err(ProviderError::Status(reqwest::StatusCode::NOT_FOUND)) => Ok(Vec::new()),
        result => result,
    }
}

fn build_snapshot(
    configuration: &Configuration,
    validity: Period,
    features: Vec<Value>,
) -> Result<PlanSnapshot, ProviderError> {
    let is_published = !features.is_empty();
    let areas = parse_records("use plan feature", features, |feature| {
        reservations::convert_feature(feature, &validity)
    });
    let mut periods = areas
        .iter()
        .flat_map(|area| &area.reservations)
        .map(|reservation| &reservation.period);
    if is_published
        && !periods
            .any(|period| period.from_utc < validity.to_utc && period.to_utc > validity.from_utc)
    {
        return Err(ProviderError::Malformed(
            "no reservation lies in the plan's validity window".to_owned(),
        ));
    }
    let updated_at = parse_time(&configuration.last_update).unwrap_or(validity.from_utc);
    Ok(PlanSnapshot {
        validity,
        updated_at,
        areas,
    })
}

fn parse_window(window: &Value) -> Result<Option<Period>, ProviderError> {
    let is_blank = |bound: &Value| bound.is_null() || bound == "";
    if is_blank(&window[0]) && is_blank(&window[1]) {
        return Ok(None);
    }
    match [&window[0], &window[1]].map(|bound| bound.as_str().and_then(parse_time)) {
        [Some(from_utc), Some(to_utc)] if from_utc < to_utc => {
            Ok(Some(Period { from_utc, to_utc }))
        }
        _ => Err(ProviderError::Malformed(format!(
            "invalid validity window {window}"
        ))),
    }
}

/// Accepts RFC 3339, and UTC times without an offset.
fn parse_time(text: &str) -> Option<DateTime<Utc>> {
    text.parse().ok().or_else(|| {
        ["%Y-%m-%d %H:%M", "%Y-%m-%d %H:%M:%S", "%Y-%m-%dT%H:%M:%S"]
            .iter()
            .find_map(|format| NaiveDateTime::parse_from_str(text, format).ok())
            .map(|time| time.and_utc())
    })
}
