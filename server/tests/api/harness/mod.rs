mod app;
mod client;
mod factories;
mod fakes;
mod images;
mod locks;
pub mod openapi;
mod process;
mod socket;

use std::time::Duration;

pub use app::TestApp;
pub use client::{Client, TestResponse};
pub use factories::*;
pub use images::*;
pub use locks::block_before_write;
pub use process::{ServerProcess, build_server_command};
use serde_json::Value;
pub use socket::EventSocket;

/// Only bounds how long a failing test takes.
const WAIT_TIMEOUT: Duration = Duration::from_secs(60);
const POLL_INTERVAL: Duration = Duration::from_millis(25);

pub async fn wait_until(condition_name: &str, condition: impl AsyncFn() -> bool) {
    let poll = async {
        while !condition().await {
            tokio::time::sleep(POLL_INTERVAL).await;
        }
    };
    let result = tokio::time::timeout(WAIT_TIMEOUT, poll).await;
    assert!(result.is_ok(), "timed out waiting until {condition_name}");
}

pub fn get_id(record: &Value) -> &str {
    record["id"].as_str().expect("the record has an id")
}

/// Returns the array of the values that the elements of `records` have for `key`.
pub fn collect_field(records: &Value, key: &str) -> Value {
    let records = records.as_array().expect("records is an array");
    records.iter().map(|record| record[key].clone()).collect()
}

/// Asserts that `actual` has every key of `expected`, with the same value.
#[track_caller]
pub fn assert_fields(actual: &Value, expected: Value) {
    for (key, expected_value) in expected.as_object().expect("expected is an object") {
        assert_eq!(actual.get(key), Some(expected_value), "{key} of {actual}");
    }
}
