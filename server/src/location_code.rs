use std::fmt::{self, Display};
use std::str::FromStr;

use serde::Deserialize;

/// A four-character ICAO location indicator in upper case.
#[derive(Clone, Debug, PartialEq, Eq, PartialOrd, Ord, Deserialize)]
#[serde(try_from = "String")]
pub struct LocationCode(String);

/// The flight information region that the server covers.
pub const FIR_CODE: &str = "EPWW";

/// Whether `code` is in Poland.
pub fn is_polish_code(code: &str) -> bool {
    code.starts_with("EP")
}

impl FromStr for LocationCode {
    type Err = String;

    fn from_str(text: &str) -> Result<Self, String> {
        let code = text.trim();
        if code.len() != 4 || !code.bytes().all(|byte| byte.is_ascii_alphanumeric()) {
            return Err(format!("expected a four-character ICAO code, got {code:?}"));
        }
        Ok(Self(code.to_ascii_uppercase()))
    }
}

impl TryFrom<String> for LocationCode {
    type Error = String;

    fn try_from(text: String) -> Result<Self, String> {
        text.parse()
    }
}

impl Display for LocationCode {
    fn fmt(&self, formatter: &mut fmt::Formatter) -> fmt::Result {
        formatter.write_str(&self.0)
    }
}
