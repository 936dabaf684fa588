mod accounts;
mod app;
mod autorouter;
mod datasets;
mod failures;
mod json;
mod smtp;

pub use accounts::*;
pub use app::*;
pub use autorouter::*;
pub use datasets::*;
pub use failures::*;
pub use json::*;
pub use smtp::*;
