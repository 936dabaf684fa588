use serde_json::Value;

/// Returns `field` of each object in `array`.
pub fn list_field_values(array: &Value, field: &str) -> Vec<Value> {
    array
        .as_array()
        .unwrap()
        .iter()
        .map(|item| item[field].clone())
        .collect()
}
