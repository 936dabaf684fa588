//! One module per upstream service: its requests, and the conversion of its format to the models.

mod client;
mod records;

pub use client::{ProviderClient, ProviderError};
pub use records::{convert_records, parse_records};
