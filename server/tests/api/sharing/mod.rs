mod codes;
mod row_policies;
mod viewing;

use serde_json::{Value, json};

/// Every private value contains this text, or is a number that does.
const PRIVATE_MARKER: &str = "7654321";

fn build_private_fields() -> Value {
    json!({
        "denomination": "5 pesetas",
        "pricePaid": PRIVATE_MARKER,
        "sellingPrice": PRIVATE_MARKER,
        "notes": PRIVATE_MARKER,
        "acquiredFrom": PRIVATE_MARKER,
        "storageLocation": PRIVATE_MARKER,
        "serialNumber": PRIVATE_MARKER,
    })
}
