//! Poland publishes most NOTAMs twice: in an English series and, under the same number, in a Polish one.

use std::collections::{HashMap, HashSet};

use chrono::{DateTime, TimeDelta, Utc};

use crate::providers::autorouter::NotamRow;

/// English series, then Polish series.
const SERIES_PAIRS: [(char, char); 6] = [
    ('A', 'P'),
    ('C', 'M'),
    ('D', 'N'),
    ('E', 'U'),
    ('G', 'J'),
    ('H', 'L'),
];
const TIME_TOLERANCE: TimeDelta = TimeDelta::minutes(5);

/// Returns each row with its Polish translation, if any. A paired Polish row is not listed by itself.
pub fn pair_languages<'a>(rows: &[&'a NotamRow]) -> Vec<(&'a NotamRow, Option<&'a NotamRow>)> {
    let rows_by_number: HashMap<_, _> = rows
        .iter()
        .map(|row| ((row.series, row.number, row.year), *row))
        .collect();
    let find_translation = |row: &NotamRow| {
        let (_, polish_series) = SERIES_PAIRS
            .iter()
            .find(|(english_series, _)| *english_series == row.series)?;
        let candidate = *rows_by_number.get(&(*polish_series, row.number, row.year))?;
        is_translation(row, candidate).then_some(candidate)
    };
    let mut pairs: Vec<_> = rows
        .iter()
        .map(|row| (*row, find_translation(row)))
        .collect();
    let translation_ids: HashSet<String> = pairs
        .iter()
        .filter_map(|(_, translation)| translation.map(NotamRow::get_id))
        .collect();
    pairs.retain(|(row, _)| !translation_ids.contains(&row.get_id()));
    pairs
}

fn is_translation(english: &NotamRow, polish: &NotamRow) -> bool {
    let are_ends_close = match (english.get_end(), polish.get_end()) {
        (Some(english_end), Some(polish_end)) => are_times_close(english_end, polish_end),
        (english_end, polish_end) => english_end == polish_end,
    };
    english.locations == polish.locations
        && english.q_line == polish.q_line
        && are_times_close(english.start, polish.start)
        && are_ends_close
}

fn are_times_close(first: DateTime<Utc>, second: DateTime<Utc>) -> bool {
    (first - second).abs() <= TIME_TOLERANCE
}
