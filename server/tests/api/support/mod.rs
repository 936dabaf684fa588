mod accounts;
mod app;
mod datasets;
mod failures;
mod smtp;

pub use accounts::*;
pub use app::*;
pub use datasets::*;
pub use failures::*;
pub use smtp::*;
