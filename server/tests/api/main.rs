//! Integration tests: the real router and jobs on PostgreSQL, with mock providers.

mod auth;
mod fuel;
mod fuel_feed;
mod health;
mod post_bodies;
mod rate_limits;
mod reports;
mod support;
