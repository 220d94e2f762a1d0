mod create;
mod delete;
mod edit;
mod pull;
mod validation;

use serde_json::{Value, json};

/// A distinct value for every field that a user can edit.
fn build_all_fields() -> Value {
    json!({
        "type": "banknote",
        "denomination": "100 pesetas",
        "country": "España",
        "countryCode": "ES",
        "year": 1953,
        "condition": "xf",
        "title": "Julio Romero de Torres",
        "yearLabel": "7 de abril de 1953",
        "gradeLabel": "EBC+",
        "mintMark": "FNMT",
        "catalogReference": "P-145a",
        "composition": "Papel",
        "quantity": 3,
        "notes": "Line one\nLine 'two'; DROP TABLE pieces; --",
        "pricePaid": "12.50",
        "sellingPrice": "999999999999.99",
        "currency": "USD",
        "acquiredFrom": "Plaza Mayor",
        "acquiredAt": "2023-05-14",
        "storageLocation": "Album 2",
        "serialNumber": "3A 0123456",
        "aiStatus": "done",
    })
}
