use std::collections::BTreeSet;

use serde::Deserialize;

use crate::location_code::LocationCode;

const MAX_CODE_COUNT: usize = 100;

/// A query parameter that lists ICAO codes, separated by commas. The codes are sorted and distinct.
#[derive(Default, Deserialize)]
#[serde(try_from = "String")]
pub struct LocationFilter(Vec<String>);

impl LocationFilter {
    /// Returns `None` if the parameter is absent or blank, which selects every location.
    pub fn get_codes(&self) -> Option<&[String]> {
        (!self.0.is_empty()).then_some(&self.0)
    }

    pub fn get_cache_variant(&self) -> String {
        self.0.join(",")
    }
}

impl TryFrom<String> for LocationFilter {
    type Error = String;

    fn try_from(list: String) -> Result<Self, String> {
        let codes = list
            .split(',')
            .filter(|item| !item.trim().is_empty())
            .map(str::parse)
            .collect::<Result<BTreeSet<LocationCode>, _>>()?;
        if codes.len() > MAX_CODE_COUNT {
            return Err(format!("must list at most {MAX_CODE_COUNT} codes"));
        }
        Ok(Self(codes.iter().map(ToString::to_string).collect()))
    }
}
