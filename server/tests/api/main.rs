//! Integration tests: the real router and jobs on PostgreSQL, with mock providers.

mod health;
mod support;
