mod app;
mod datasets;
mod failures;

pub use app::*;
pub use datasets::*;
pub use failures::*;
