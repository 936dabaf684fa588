//! The Trawers API: scheduled jobs copy provider data into PostgreSQL, and HTTP routes serve it.

pub mod auth;
pub mod cache;
pub mod config;
pub mod coordinates;
pub mod db;
pub mod designator;
pub mod encoding;
pub mod http;
pub mod jobs;
pub mod location_code;
#[cfg(all(target_os = "linux", target_env = "gnu"))]
mod memory;
pub mod models;
pub mod notam;
pub mod notifications;
pub mod providers;
pub mod server;
pub mod state;
pub mod storage;
pub mod terrain;
pub mod text;
pub mod use_plan;
pub mod weather;
