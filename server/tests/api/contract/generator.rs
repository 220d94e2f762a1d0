//! Builds valid values from the schemas in `openapi.json`, and fuzzed variants of them.

use serde_json::{Value, json};
use uuid::Uuid;

use crate::harness::openapi::DOCUMENT;

pub fn list_fuzzed_values() -> Vec<Value> {
    let numbers = json!([0, -1, 0.5, 1e308, i32::MAX, i32::MIN, u64::MAX]);
    let other_types = json!([null, true, [], [null], {}]);
    let texts = json!([
        "",
        " ",
        "a\0b",
        "\r\n",
        "' OR 1=1 --",
        "%_\\:*&|!",
        "../..",
        "🪙\u{202e}"
    ]);
    let long_texts = json!(["9".repeat(40), "x".repeat(5000)]);
    let dates = json!([
        "+262142-12-31",
        "-9999-01-01",
        "0000-01-01T00:00:00+23:59",
        "9999-12-31T23:59:60Z",
        "2016-06-15T12:00:60Z"
    ]);
    [numbers, other_types, texts, long_texts, dates]
        .iter()
        .flat_map(|values| values.as_array().unwrap().clone())
        .collect()
}

/// Returns a value that `schema` accepts, with every optional property. A property whose name is
/// a key of `known_values` gets that value, so that the request can reach existing records.
pub fn build_valid_value(schema: &Value, known_values: &Value) -> Value {
    if let Some(reference) = schema["$ref"].as_str() {
        return build_valid_value(DOCUMENT.pointer(&reference[1..]).unwrap(), known_values);
    }
    if let Some(variants) = schema.get("oneOf") {
        return build_valid_value(&variants[0], known_values);
    }
    if let Some(variants) = schema.get("enum") {
        return variants[0].clone();
    }

    let first_type = schema["type"].get(0).unwrap_or(&schema["type"]);
    match (first_type.as_str().unwrap(), schema["format"].as_str()) {
        ("object", _) => build_valid_object(schema, known_values),
        ("array", _) => json!([build_valid_value(&schema["items"], known_values)]),
        ("string", Some("uuid")) => json!(Uuid::new_v4()),
        ("string", Some("email")) => json!(format!("{}@example.com", Uuid::new_v4())),
        ("string", Some("date")) => json!("2024-06-01"),
        ("string", Some("date-time")) => json!("2024-06-01T00:00:00Z"),
        ("string", _) => json!("1".repeat(schema["minLength"].as_u64().unwrap_or(1) as usize)),
        ("integer", _) => json!(1),
        ("boolean", _) => json!(true),
        _ => Value::Null,
    }
}

fn build_valid_object(schema: &Value, known_values: &Value) -> Value {
    let mut object = json!({});
    for (name, property) in schema["properties"].as_object().into_iter().flatten() {
        object[name] = match known_values.get(name) {
            Some(known_value) => known_value.clone(),
            None => build_valid_value(property, known_values),
        };
    }
    object
}

/// Returns the JSON pointer of `value` itself and of everything nested in it.
pub fn list_pointers(value: &Value) -> Vec<String> {
    let children: Vec<(String, &Value)> = match value {
        Value::Object(object) => object
            .iter()
            .map(|(name, child)| (name.clone(), child))
            .collect(),
        Value::Array(array) => array
            .iter()
            .enumerate()
            .map(|(index, child)| (index.to_string(), child))
            .collect(),
        _ => Vec::new(),
    };
    let mut pointers = vec![String::new()];
    for (name, child) in children {
        pointers.extend(
            list_pointers(child)
                .iter()
                .map(|pointer| format!("/{name}{pointer}")),
        );
    }
    pointers
}

/// Returns `value` as it appears in a path, a query string or a form.
pub fn format_as_text(value: &Value) -> String {
    value
        .as_str()
        .map_or_else(|| value.to_string(), str::to_owned)
}
