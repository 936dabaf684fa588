//! Record-by-record conversion, so that one bad record does not fail an import.

use std::fmt::Display;

use serde::de::DeserializeOwned;
use serde_json::Value;

use crate::encoding::contains_nul;

/// Deserialises each of `values` and passes it to `convert`. A record that fails either step is
/// logged under `record_kind` and skipped.
pub fn parse_records<Record: DeserializeOwned, Model>(
    record_kind: &str,
    values: Vec<Value>,
    mut convert: impl FnMut(Record) -> Result<Model, String>,
) -> Vec<Model> {
    convert_records(record_kind, values, |value| {
        if contains_nul(&value) {
            return Err("text contains a NUL character".to_owned());
        }
        convert(serde_path_to_error::deserialize(value).map_err(|error| error.to_string())?)
    })
}

/// Passes each of `records` to `convert`, and logs and skips those that fail.
pub fn convert_records<Record, Model, Reason: Display>(
    record_kind: &str,
    records: impl IntoIterator<Item = Record>,
    mut convert: impl FnMut(Record) -> Result<Model, Reason>,
) -> Vec<Model> {
    records
        .into_iter()
        .enumerate()
        .filter_map(|(index, record)| {
            convert(record)
                .inspect_err(
                    |reason| tracing::warn!(record_kind, index, %reason, "skipped a record"),
                )
                .ok()
        })
        .collect()
}
