use exergo_server::routes::build_openapi;
use reqwest::Method;
use sqlx::PgPool;
use uuid::Uuid;

use crate::harness::openapi::{DOCUMENT, list_operations};
use crate::harness::{Client, TestApp};

/// `subscribeToEvents` takes its token in the first message.
const PUBLIC_OPERATION_IDS: [&str; 8] = [
    "logIn",
    "logOut",
    "refreshSession",
    "requestPasswordReset",
    "confirmPasswordReset",
    "signUp",
    "subscribeToEvents",
    "checkHealth",
];

async fn assert_private_routes_refuse(client: &Client) {
    for operation in list_operations() {
        if PUBLIC_OPERATION_IDS.contains(&operation.id()) {
            continue;
        }
        let path = operation.fill_path(&Uuid::new_v4().to_string());
        let request = client.build_request(operation.method.clone(), &path);

        assert_eq!(client.send(request).await.status, 401, "{}", operation.id());
    }
}

#[test]
fn committed_document_is_current() {
    let generated_document = serde_json::to_value(build_openapi()).unwrap();

    assert!(
        generated_document == *DOCUMENT,
        "openapi.json is stale; run `npm run generate`"
    );
}

#[test]
fn only_the_expected_operations_are_documented_as_public() {
    let public_ids: Vec<_> = list_operations()
        .iter()
        .filter(|operation| operation.definition.get("security").is_some())
        .map(|operation| operation.id())
        .collect();

    assert_eq!(public_ids, PUBLIC_OPERATION_IDS);
}

#[test]
fn no_integer_needs_a_bigint_in_the_app() {
    assert!(!DOCUMENT.to_string().contains("int64"));
}

#[sqlx::test]
async fn every_private_route_refuses_a_request_without_a_token(pool: PgPool) {
    let app = TestApp::start(pool).await;

    assert_private_routes_refuse(&app.anonymous).await;
}

#[sqlx::test]
async fn every_private_route_refuses_a_revoked_token(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.create_user().await;

    user.log_out().await;

    assert_private_routes_refuse(&user).await;
}

#[sqlx::test]
async fn health_answers_a_head_request(pool: PgPool) {
    let app = TestApp::start(pool).await;

    let response = app
        .anonymous
        .build_request(Method::HEAD, "/health")
        .send()
        .await;

    assert_eq!(response.unwrap().status(), 204);
}

#[sqlx::test]
async fn unknown_route_returns_a_json_error(pool: PgPool) {
    let app = TestApp::start(pool).await;

    app.anonymous
        .get("/unknown")
        .await
        .assert_error(404, "not_found");
}

#[sqlx::test]
async fn unsupported_method_returns_a_json_error(pool: PgPool) {
    let app = TestApp::start(pool).await;

    app.anonymous
        .delete("/health")
        .await
        .assert_error(405, "method_not_allowed");
}

#[sqlx::test]
async fn oversized_json_body_is_refused(pool: PgPool) {
    let app = TestApp::start(pool).await;

    let response = app
        .anonymous
        .log_in("ana@example.com", &"x".repeat(64 * 1024))
        .await;

    response.assert_error(413, "payload_too_large");
}
