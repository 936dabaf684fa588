//! One module per upstream service: its requests, and the conversion of its format to the models.

pub mod autorouter;
pub mod aviationweather;
mod client;
pub mod eaip;
pub mod fuel_feed;
pub mod geojson;
pub mod imgw;
pub mod openaip;
pub mod ourairports;
pub mod pansa;
mod records;
pub mod skadi;

pub use client::{ProviderClient, ProviderError};
pub use records::{convert_records, parse_records};
