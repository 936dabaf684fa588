//! The types of the HTTP API. `openapi.json` and the app's types are generated from them.

mod account;
mod aerodrome;
mod aip;
mod common;
mod error;
mod event;
mod fuel;
mod geometry;
mod health;
mod nav_point;
mod notam;
mod report;
mod terrain;
mod use_plan;
mod weather;
mod zone;

pub use account::*;
pub use aerodrome::*;
pub use aip::*;
pub use common::*;
pub use error::*;
pub use event::*;
pub use fuel::*;
pub use geometry::*;
pub use health::*;
pub use nav_point::*;
pub use notam::*;
pub use report::*;
pub use terrain::*;
pub use use_plan::*;
pub use weather::*;
pub use zone::*;
