//! Tests that `openapi.json` drives, so that they cover every route, including future ones.

mod document;
mod generator;
mod malformed_requests;
