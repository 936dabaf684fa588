//! Rules for weather products that do not depend on the provider.

pub mod gamet;
pub mod report;
pub mod sigmet;
pub mod sigwx;

use crate::text::collapse_whitespace;

/// Joins the lines of a bulletin and removes its end-of-message sign.
fn flatten_message(message: &str) -> String {
    collapse_whitespace(&message.replace('=', " "))
}
