//! Each request is valid except for one fuzzed part. The harness checks every response against
//! `openapi.json`, so these tests only add that none is a server error.

use reqwest::RequestBuilder;
use reqwest::header::CONTENT_TYPE;
use reqwest::multipart::Form;
use serde_json::{Value, json};
use sqlx::PgPool;

use super::generator::{build_valid_value, format_as_text, list_fuzzed_values, list_pointers};
use crate::harness::openapi::{Operation, list_operations};
use crate::harness::{TestApp, TestUser, build_file_part, build_jpeg};

const JSON_TYPE: &str = "application/json";
const FORM_TYPE: &str = "multipart/form-data";

/// A seller who has a record of every kind.
struct Fixture {
    _app: TestApp,
    user: TestUser,
    /// By the first segment of the paths that take the id.
    record_ids: Value,
    known_values: Value,
}

impl Fixture {
    async fn create(pool: PgPool) -> Self {
        let app = TestApp::start(pool).await;
        let (user, owner) = (app.create_seller().await, app.create_user().await);
        user.issue_share_code().await;
        user.redeem_code(&owner.issue_share_code().await)
            .await
            .assert_status(200);
        let (piece, photo) = user.create_piece_with_photo().await;
        let item = user
            .create_item(json!({ "price": "1", "stock": 100 }))
            .await;
        let edited_item = user.create_item(json!({ "stock": 1 })).await;
        let order = user.create_order(&item).await;
        Self {
            _app: app,
            user,
            record_ids: json!({
                "pieces": piece["id"],
                "photos": photo["id"],
                "shop": edited_item["id"],
                "orders": order["id"],
                "share": owner.id,
            }),
            known_values: json!({
                "currency": "EUR",
                "defaultCurrency": "EUR",
                "countryCode": "ES",
                "expectedStock": 1,
                "itemId": item["id"],
                "pieceId": piece["id"],
                "shopItemId": null,
            }),
        }
    }

    fn build_request(&self, operation: &Operation) -> RequestBuilder {
        let first_segment = operation.path_template.split('/').nth(1).unwrap();
        let path = operation.fill_path(&format_as_text(&self.record_ids[first_segment]));
        self.user.build_request(operation.method.clone(), &path)
    }

    async fn assert_no_server_error(&self, request: RequestBuilder, description: &str) {
        let response = self.user.send(request).await;
        assert!(response.status < 500, "{description}: {}", response.text());
    }
}

fn list_operations_with_body(media_type: &str) -> Vec<(Operation, &'static Value)> {
    let find_schema = |operation: Operation| {
        let content = operation.definition["requestBody"]["content"].get(media_type)?;
        Some((operation, &content["schema"]))
    };
    list_operations()
        .into_iter()
        .filter_map(find_schema)
        .collect()
}

fn build_form(fields: &Value, fuzzed_name: &str, fuzzed_value: &Value) -> Form {
    let mut form = Form::new();
    for (name, value) in fields.as_object().unwrap().clone() {
        form = match name.as_str() {
            name if name == fuzzed_name => form.text(name.to_owned(), format_as_text(fuzzed_value)),
            "file" => form.part(name, build_file_part(build_jpeg())),
            _ if value.is_null() => form,
            _ => form.text(name, format_as_text(&value)),
        };
    }
    form
}

#[sqlx::test]
async fn generated_json_bodies_pass_validation(pool: PgPool) {
    let fixture = Fixture::create(pool).await;

    for (operation, schema) in list_operations_with_body(JSON_TYPE) {
        let body = build_valid_value(schema, &fixture.known_values);
        let response = fixture
            .user
            .send(fixture.build_request(&operation).json(&body))
            .await
            .text();

        assert!(
            !response.contains("validation_failed"),
            "{}: {response}",
            operation.id()
        );
    }
}

#[sqlx::test]
async fn fuzzed_json_fields_cause_no_server_error(pool: PgPool) {
    let fixture = Fixture::create(pool).await;

    for (operation, schema) in list_operations_with_body(JSON_TYPE) {
        let build_body = || build_valid_value(schema, &fixture.known_values);
        for pointer in list_pointers(&build_body()) {
            for value in list_fuzzed_values() {
                let description = format!("{} with {pointer} = {value}", operation.id());
                let mut body = build_body();
                *body.pointer_mut(&pointer).unwrap() = value;

                let request = fixture.build_request(&operation).json(&body);
                fixture.assert_no_server_error(request, &description).await;
            }
        }
    }
}

#[sqlx::test]
async fn fuzzed_form_fields_cause_no_server_error(pool: PgPool) {
    let fixture = Fixture::create(pool).await;

    for (operation, schema) in list_operations_with_body(FORM_TYPE) {
        let fields = build_valid_value(schema, &fixture.known_values);
        for name in fields.as_object().unwrap().keys() {
            for value in list_fuzzed_values() {
                let description = format!("{} with {name} = {value}", operation.id());
                let form = build_form(&fields, name, &value);

                let request = fixture.build_request(&operation).multipart(form);
                fixture.assert_no_server_error(request, &description).await;
            }
        }
    }
}

#[sqlx::test]
async fn fuzzed_parameters_cause_no_server_error(pool: PgPool) {
    let fixture = Fixture::create(pool).await;

    for operation in list_operations() {
        for parameter in operation.definition["parameters"]
            .as_array()
            .into_iter()
            .flatten()
        {
            for value in list_fuzzed_values().iter().map(format_as_text) {
                let name = &parameter["name"];
                let description = format!("{} with {name} = {value}", operation.id());

                let request = if parameter["in"] == "path" {
                    fixture
                        .user
                        .build_request(operation.method.clone(), &operation.fill_path(&value))
                } else {
                    fixture.build_request(&operation).query(&[(name, value)])
                };
                fixture.assert_no_server_error(request, &description).await;
            }
        }
    }
}

#[sqlx::test]
async fn malformed_bodies_are_refused(pool: PgPool) {
    let fixture = Fixture::create(pool).await;
    let operations = [JSON_TYPE, FORM_TYPE]
        .into_iter()
        .flat_map(list_operations_with_body);
    let content_types = [
        JSON_TYPE,
        FORM_TYPE,
        "multipart/form-data; boundary=x",
        "text/plain",
    ];
    let bodies: [&[u8]; 6] = [
        b"",
        b"{\"a\":",
        b"\"\\ud800\"",
        b"\xff\xfe\0",
        &[b'['; 10_000],
        b"--x\r\nContent-Disposition: form-data; name=\"file\"\r\n\r\ntruncated",
    ];

    for (operation, _) in operations {
        for content_type in content_types {
            for body in bodies {
                let request = fixture
                    .build_request(&operation)
                    .header(CONTENT_TYPE, content_type);
                let status = fixture.user.send(request.body(body)).await.status;

                assert!((400..500).contains(&status), "{}: {status}", operation.id());
            }
        }
    }
}
