//! Matching of a published plan's designators to the stored zones.

use std::collections::HashSet;

use crate::models::{Activation, Geometry, PlanType, SURFACE, UNLIMITED, UsePlan, Zone, ZoneType};
use crate::providers::pansa::{PlanSnapshot, Reservation, ReservedArea};

pub fn build_use_plan(plan_type: PlanType, snapshot: PlanSnapshot, zones: &[Zone]) -> UsePlan {
    let mut plan = UsePlan {
        plan_type,
        valid_from_utc: snapshot.validity.from_utc,
        valid_to_utc: snapshot.validity.to_utc,
        updated_utc: snapshot.updated_at,
        activations: Vec::new(),
        zones: Vec::new(),
    };
    let mut matched_designators = HashSet::new();
    for (index, area) in merge_equal_areas(snapshot.areas).iter().enumerate() {
        let (zone_ids, plan_zones) = if matched_designators.insert(&area.designator) {
            match_area(area, zones)
        } else {
            // A second outline under one designator must not replace the first.
            add_plan_zone(area, format!("plan-{}-{index}", area.designator))
        };
        plan.zones.extend(plan_zones);
        for zone_id in zone_ids {
            plan.activations.extend(
                area.reservations
                    .iter()
                    .map(|reservation| build_activation(plan_type, &zone_id, area, reservation)),
            );
        }
    }
    plan
}

/// Drops areas without reservations, and joins those with the same designator and geometry.
fn merge_equal_areas(areas: Vec<ReservedArea>) -> Vec<ReservedArea> {
    let mut merged: Vec<ReservedArea> = Vec::new();
    for area in areas
        .into_iter()
        .filter(|area| !area.reservations.is_empty())
    {
        match merged
            .iter_mut()
            .find(|other| other.designator == area.designator && other.geometry == area.geometry)
        {
            Some(other) => other.reservations.extend(area.reservations),
            None => merged.push(area),
        }
    }
    merged
}

/// Returns the ids of the zones that `area` reserves, and the zones that the plan must carry.
/// openAIP has several zones for some designators; the reservation applies to all of them.
fn match_area(area: &ReservedArea, zones: &[Zone]) -> (Vec<String>, Vec<Zone>) {
    let matches: Vec<&Zone> = zones
        .iter()
        .filter(|zone| zone.designator.as_ref() == Some(&area.designator))
        .collect();
    if matches.is_empty() {
        return add_plan_zone(area, format!("plan-{}", area.designator));
    }
    let overrides = match &area.geometry {
        Some(geometry) if matches.iter().all(|zone| zone.geometry != *geometry) => matches
            .iter()
            .map(|&zone| Zone {
                geometry: geometry.clone(),
                ..zone.clone()
            })
            .collect(),
        _ => Vec::new(),
    };
    (
        matches.iter().map(|zone| zone.id.clone()).collect(),
        overrides,
    )
}

fn add_plan_zone(area: &ReservedArea, id: String) -> (Vec<String>, Vec<Zone>) {
    let zone = area
        .geometry
        .clone()
        .map(|geometry| build_plan_zone(area, id.clone(), geometry));
    (vec![id], zone.into_iter().collect())
}

/// The plan states no limits for a zone, so they are the envelope of its reservations.
fn build_plan_zone(area: &ReservedArea, id: String, geometry: Geometry) -> Zone {
    let lower_limits = area
        .reservations
        .iter()
        .map(|reservation| reservation.lower.unwrap_or(SURFACE));
    let upper_limits = area
        .reservations
        .iter()
        .map(|reservation| reservation.upper.unwrap_or(UNLIMITED));
    let (lower_ft, lower_ref) = lower_limits
        .min_by_key(|&(feet, _)| feet)
        .unwrap_or(SURFACE);
    let (upper_ft, upper_ref) = upper_limits
        .max_by_key(|&(feet, _)| feet)
        .unwrap_or(UNLIMITED);
    let zone_type = match area.element_type.as_deref() {
        Some("TSA") => ZoneType::Tsa,
        Some("TRA") => ZoneType::Tra,
        Some("MRT") => ZoneType::Mrt,
        Some("ATZ") => ZoneType::Atz,
        Some("D") => ZoneType::D,
        Some("R") => ZoneType::R,
        Some("P") => ZoneType::P,
        _ => ZoneType::Other,
    };
    Zone {
        id,
        name: area.designator.clone(),
        designator: Some(area.designator.clone()),
        zone_type,
        source_type_name: area
            .element_type
            .clone()
            .filter(|_| zone_type == ZoneType::Other),
        class: None,
        activity: None,
        lower_ft,
        lower_ref,
        upper_ft,
        upper_ref,
        geometry,
        frequencies: Vec::new(),
        remarks: None,
        active_from_utc: None,
        active_until_utc: None,
    }
}

fn build_activation(
    plan_type: PlanType,
    zone_id: &str,
    area: &ReservedArea,
    reservation: &Reservation,
) -> Activation {
    let (lower_ft, lower_ref) = reservation.lower.unzip();
    let (upper_ft, upper_ref) = reservation.upper.unzip();
    Activation {
        zone_id: zone_id.to_owned(),
        designator: area.designator.clone(),
        plan_type,
        from_utc: reservation.period.from_utc,
        to_utc: reservation.period.to_utc,
        lower_ft,
        lower_ref,
        upper_ft,
        upper_ref,
        status: reservation.status,
        unit: reservation.unit.clone(),
        remarks: reservation.remarks.clone(),
    }
}
