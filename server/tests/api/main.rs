//! Integration tests: the real router and jobs on PostgreSQL, with mock providers.

mod aip;
mod area_weather;
mod auth;
mod briefing_datasets;
mod fuel;
mod fuel_feed;
mod health;
mod notams;
mod post_bodies;
mod rate_limits;
mod reports;
mod support;
mod weather;
