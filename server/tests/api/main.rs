//! Tests of the HTTP API. Each starts a server on its own database, which `#[sqlx::test]`
//! creates through `DATABASE_URL`.

mod account;
mod analysis;
mod auth;
mod cli;
mod contract;
mod events;
mod faults;
mod harness;
mod orders;
mod photos;
mod pieces;
mod sharing;
mod shop;
mod spreadsheets;
