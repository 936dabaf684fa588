//! One NOTAM as autorouter sends it. Only the number and items A, B and E are required, so that
//! an unusual header does not lose the NOTAM.

use chrono::serde::ts_seconds;
use chrono::{DateTime, Utc};
use serde::{Deserialize, Deserializer};

use crate::coordinates::round_degrees;
use crate::models::NotamCircle;

/// `endvalidity` of a permanent NOTAM is this or greater, or null.
const PERMANENT_END_SECONDS: i64 = i32::MAX as i64;
const DEGREES_PER_UNIT: f64 = 90.0 / (1 << 30) as f64;

#[derive(Debug, Deserialize)]
pub struct NotamRow {
    pub series: char,
    pub number: u32,
    pub year: u32,
    #[serde(rename = "type", default, deserialize_with = "deserialize_trimmed")]
    message_type: String,
    #[serde(
        rename = "referredseries",
        default,
        deserialize_with = "deserialize_trimmed"
    )]
    referred_series: String,
    #[serde(rename = "referrednumber")]
    referred_number: Option<u32>,
    #[serde(rename = "referredyear")]
    referred_year: Option<u32>,
    #[serde(flatten)]
    pub q_line: QLine,
    #[serde(rename = "itema")]
    pub locations: Vec<String>,
    #[serde(rename = "startvalidity", with = "ts_seconds")]
    pub start: DateTime<Utc>,
    #[serde(rename = "endvalidity")]
    end_seconds: Option<i64>,
    #[serde(default, deserialize_with = "deserialize_trimmed")]
    estimation: String,
    #[serde(rename = "itemd", default, deserialize_with = "deserialize_trimmed")]
    schedule: String,
    #[serde(rename = "iteme", deserialize_with = "deserialize_trimmed")]
    pub text: String,
    #[serde(rename = "itemf")]
    pub lower_limit: Option<String>,
    #[serde(rename = "itemg")]
    pub upper_limit: Option<String>,
    suppressed: Option<bool>,
}

#[derive(Debug, PartialEq, Deserialize)]
pub struct QLine {
    #[serde(default, deserialize_with = "deserialize_trimmed")]
    pub fir: String,
    #[serde(rename = "code23", default, deserialize_with = "deserialize_trimmed")]
    subject: String,
    #[serde(rename = "code45", default, deserialize_with = "deserialize_trimmed")]
    condition: String,
    #[serde(default, deserialize_with = "deserialize_trimmed")]
    pub traffic: String,
    #[serde(default, deserialize_with = "deserialize_trimmed")]
    purpose: String,
    #[serde(default, deserialize_with = "deserialize_trimmed")]
    pub scope: String,
    /// Flight level.
    pub lower: Option<u16>,
    /// Flight level.
    pub upper: Option<u16>,
    lat: Option<i32>,
    lon: Option<i32>,
    #[serde(rename = "radius")]
    radius_nm: Option<f64>,
}

impl NotamRow {
    /// For example `P0825/17`.
    pub fn get_id(&self) -> String {
        format_id(&self.series.to_string(), self.number, self.year)
    }

    /// Returns the id of the NOTAM that this one replaces or cancels.
    pub fn get_superseded_id(&self) -> Option<String> {
        let id = format_id(
            &self.referred_series,
            self.referred_number?,
            self.referred_year?,
        );
        (matches!(self.message_type.as_str(), "R" | "C") && id != self.get_id()).then_some(id)
    }

    /// Returns `None` for a permanent NOTAM.
    pub fn get_end(&self) -> Option<DateTime<Utc>> {
        DateTime::from_timestamp(
            self.end_seconds
                .filter(|seconds| *seconds < PERMANENT_END_SECONDS)?,
            0,
        )
    }

    pub fn get_schedule(&self) -> Option<&str> {
        (!self.schedule.is_empty()).then_some(&self.schedule)
    }

    pub fn is_cancellation(&self) -> bool {
        self.message_type == "C"
    }

    pub fn is_end_estimated(&self) -> bool {
        self.estimation == "EST"
    }

    pub fn is_suppressed(&self) -> bool {
        self.suppressed == Some(true)
    }

    /// A NOTAM with an estimated end stays in force until it is replaced or cancelled.
    pub fn has_expired(&self, now: DateTime<Utc>) -> bool {
        !self.is_end_estimated() && self.get_end().is_some_and(|end| end <= now)
    }
}

impl QLine {
    /// For example `QMRLC`.
    pub fn get_code(&self) -> Option<String> {
        let code = format!("Q{}{}", self.subject, self.condition);
        (code.len() == 5).then_some(code)
    }

    pub fn get_circle(&self) -> Option<NotamCircle> {
        let convert_angle = |units: i32| round_degrees(f64::from(units) * DEGREES_PER_UNIT);
        let (lat, lon) = (convert_angle(self.lat?), convert_angle(self.lon?));
        // 0N 0E is a missing position, and a radius below 1 NM is rounded down to 0.
        let has_position = (lat, lon) != (0.0, 0.0) && lat.abs() <= 90.0;
        has_position.then_some(NotamCircle {
            lat,
            lon,
            radius_nm: self.radius_nm?.max(1.0),
        })
    }
}

fn format_id(series: &str, number: u32, year: u32) -> String {
    format!("{series}{number:04}/{:02}", year % 100)
}

/// Reads null as an empty string.
fn deserialize_trimmed<'de, D: Deserializer<'de>>(deserializer: D) -> Result<String, D::Error> {
    Ok(Option::<String>::deserialize(deserializer)?
        .unwrap_or_default()
        .trim()
        .to_owned())
}
