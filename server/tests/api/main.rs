//! Integration tests: the real router and jobs on PostgreSQL, with mock providers.

mod activations;
mod aerodromes;
mod aip;
mod airspace_dataset;
mod area_weather;
mod auth;
mod briefing_datasets;
mod events;
mod fuel;
mod fuel_feed;
mod health;
mod lifecycle;
mod nav_points;
mod notams;
mod post_bodies;
mod rate_limits;
mod reports;
mod requests;
mod support;
mod terrain;
mod weather;
mod zones;
