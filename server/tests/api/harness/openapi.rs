//! The committed `openapi.json`, as the app's generated client sees it.

use std::collections::HashMap;
use std::sync::LazyLock;

use boon::{Compiler, SchemaIndex, Schemas};
use reqwest::Method;
use reqwest::header::CONTENT_TYPE;
use serde_json::Value;

use super::TestResponse;

const DOCUMENT_URL: &str = "urn:exergo:openapi";

pub static DOCUMENT: LazyLock<Value> =
    LazyLock::new(|| serde_json::from_str(include_str!("../../../openapi.json")).unwrap());
static VALIDATOR: LazyLock<Validator> = LazyLock::new(Validator::compile);

pub struct Operation {
    pub method: Method,
    /// With its parameters in braces.
    pub path_template: &'static str,
    pub definition: &'static Value,
}

impl Operation {
    pub fn id(&self) -> &'static str {
        self.definition["operationId"].as_str().unwrap()
    }

    /// Replaces the path parameter, if there is one, with `value`.
    pub fn fill_path(&self, value: &str) -> String {
        let fill_segment = |segment: &'static str| {
            if segment.starts_with('{') {
                value
            } else {
                segment
            }
        };
        let segments: Vec<_> = self.path_template.split('/').map(fill_segment).collect();
        segments.join("/")
    }

    fn matches_request(&self, method: &Method, path: &str) -> bool {
        let mut segment_pairs = self.path_template.split('/').zip(path.split('/'));
        self.method == method
            && self.path_template.split('/').count() == path.split('/').count()
            && segment_pairs
                .all(|(expected, actual)| expected == actual || expected.starts_with('{'))
    }
}

/// The paths are in alphabetical order, so a literal segment precedes a parameter.
pub fn list_operations() -> Vec<Operation> {
    let mut operations = Vec::new();
    for (path_template, path_item) in DOCUMENT["paths"].as_object().unwrap() {
        for (method, definition) in path_item.as_object().unwrap() {
            operations.push(Operation {
                method: method.to_uppercase().parse().unwrap(),
                path_template,
                definition,
            });
        }
    }
    operations
}

pub(super) fn assert_response_matches_schema(method: &Method, path: &str, response: &TestResponse) {
    let operations = list_operations();
    let Some(operation) = operations
        .iter()
        .find(|operation| operation.matches_request(method, path))
    else {
        assert!(
            matches!(response.status, 404 | 405),
            "{method} {path} is not documented"
        );
        return;
    };
    let context = format!("{method} {path} with status {}", response.status);
    let responses = &operation.definition["responses"];
    let definition = match response.status {
        400.. => &responses["default"],
        status => &responses[status.to_string()],
    };
    assert!(definition.is_object(), "{context} is not documented");

    let Some(content) = definition.get("content") else {
        assert!(response.body.is_empty(), "{context} has a body");
        return;
    };
    let content_type = response.headers[CONTENT_TYPE].to_str().unwrap();
    let media_type = content_type.split(';').next().unwrap();
    assert!(
        content.get(media_type).is_some(),
        "{context} has the undocumented type {media_type}"
    );
    if media_type == "application/json" {
        let reference = content[media_type]["schema"]["$ref"].as_str().unwrap();
        let body = serde_json::from_slice(&response.body).unwrap();
        if let Err(error) = VALIDATOR
            .schemas
            .validate(&body, VALIDATOR.indices[reference])
        {
            panic!("{context} does not match {reference}: {error:#}");
        }
    }
}

struct Validator {
    schemas: Schemas,
    /// By the `$ref` of each component schema.
    indices: HashMap<String, SchemaIndex>,
}

impl Validator {
    fn compile() -> Self {
        let mut compiler = Compiler::new();
        compiler.enable_format_assertions();
        compiler
            .add_resource(DOCUMENT_URL, DOCUMENT.clone())
            .unwrap();

        let mut schemas = Schemas::new();
        let mut indices = HashMap::new();
        for name in DOCUMENT["components"]["schemas"]
            .as_object()
            .unwrap()
            .keys()
        {
            let reference = format!("#/components/schemas/{name}");
            let index = compiler.compile(&format!("{DOCUMENT_URL}{reference}"), &mut schemas);
            indices.insert(reference, index.unwrap());
        }
        Self { schemas, indices }
    }
}
