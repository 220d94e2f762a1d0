//! The Exergo API server. Dependencies run one way: `routes` → `jobs` → `db` → `models`.

mod blocking;
pub mod config;
mod credentials;
pub mod db;
pub mod error;
mod events;
pub mod jobs;
pub mod mail;
pub mod models;
pub mod photos;
pub mod reader;
pub mod routes;
pub mod server;
pub mod state;
