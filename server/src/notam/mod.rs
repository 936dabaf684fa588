//! Turns autorouter rows into the NOTAMs that the API serves.

mod designators;
mod geometry;
mod limits;
mod normalize;
mod pairing;
mod schedule;
#[cfg(test)]
mod tests;

use std::collections::HashSet;

use chrono::{DateTime, Utc};

use crate::models::Notam;
use crate::providers::autorouter::NotamRow;

/// Returns the NOTAMs in force at `now` or later, one per language pair, ordered by id.
pub fn build_notams(rows: &[NotamRow], now: DateTime<Utc>) -> Vec<Notam> {
    let published_rows = || rows.iter().filter(|row| !row.is_suppressed());
    let superseded_ids: HashSet<String> = published_rows()
        .filter_map(NotamRow::get_superseded_id)
        .collect();
    let mut current_rows: Vec<&NotamRow> = published_rows()
        .filter(|row| {
            !row.is_cancellation()
                && !row.has_expired(now)
                && !superseded_ids.contains(&row.get_id())
        })
        .collect();
    current_rows.sort_by_cached_key(|row| row.get_id());
    current_rows.dedup_by_key(|row| row.get_id());
    pairing::pair_languages(&current_rows)
        .into_iter()
        .map(|(row, polish_row)| normalize::normalize_row(row, polish_row, now))
        .collect()
}
