use serde_json::{Value, json};
use sqlx::PgPool;

use crate::harness::{PASSWORD, TestApp, TestResponse, assert_fields, build_sign_up};

async fn sign_up(app: &TestApp, overrides: Value) -> TestResponse {
    app.anonymous
        .post("/auth/signup", build_sign_up(overrides))
        .await
}

#[sqlx::test]
async fn signup_returns_a_valid_session(pool: PgPool) {
    let app = TestApp::start(pool).await;

    let session = sign_up(&app, json!({})).await.json();

    let account = app.anonymous.with_session(&session).get("/account").await;
    assert_eq!(account.json(), session["user"]);
}

#[sqlx::test]
async fn signup_creates_a_collector_with_the_default_settings(pool: PgPool) {
    let app = TestApp::start(pool).await;

    let session = sign_up(&app, json!({})).await.json();

    let expected = json!({ "role": "collector", "watermarkText": "", "defaultCurrency": "EUR" });
    assert_fields(&session["user"], expected);
}

#[sqlx::test]
async fn email_is_trimmed_and_stored_in_lower_case(pool: PgPool) {
    let app = TestApp::start(pool).await;

    let response = sign_up(&app, json!({ "email": " Ana@Example.com " })).await;

    assert_eq!(response.json()["user"]["email"], "ana@example.com");
}

#[sqlx::test]
async fn signup_takes_a_default_currency(pool: PgPool) {
    let app = TestApp::start(pool).await;

    let response = sign_up(&app, json!({ "defaultCurrency": "MXN" })).await;

    assert_eq!(response.json()["user"]["defaultCurrency"], "MXN");
}

#[sqlx::test]
async fn signup_cannot_set_the_role(pool: PgPool) {
    let app = TestApp::start(pool).await;

    let response = sign_up(&app, json!({ "role": "seller" })).await;

    assert_eq!(response.json()["user"]["role"], "collector");
}

#[sqlx::test]
async fn email_in_another_case_is_taken(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.create_user().await;

    let response = sign_up(&app, json!({ "email": user.email.to_uppercase() })).await;

    response.assert_error(409, "email_taken");
}

#[sqlx::test]
async fn malformed_email_is_refused(pool: PgPool) {
    let app = TestApp::start(pool).await;

    for email in [
        "ana",
        "ana@",
        "ana@example",
        "a na@example.com",
        "a@example.com\r\nBcc: b@example.com",
    ] {
        let response = sign_up(&app, json!({ "email": email })).await;

        response.assert_invalid_field("email");
    }
}

#[sqlx::test]
async fn password_of_seven_characters_is_refused(pool: PgPool) {
    let app = TestApp::start(pool).await;

    let response = sign_up(&app, json!({ "password": "ñ".repeat(7) })).await;

    response.assert_invalid_field("password");
}

#[sqlx::test]
async fn password_of_72_bytes_is_refused(pool: PgPool) {
    let app = TestApp::start(pool).await;

    let response = sign_up(&app, json!({ "password": "ñ".repeat(36) })).await;

    response.assert_invalid_field("password");
}

#[sqlx::test]
async fn blank_display_name_is_refused(pool: PgPool) {
    let app = TestApp::start(pool).await;

    let response = sign_up(&app, json!({ "displayName": "  " })).await;

    response.assert_invalid_field("displayName");
}

#[sqlx::test]
async fn password_is_stored_as_a_bcrypt_hash(pool: PgPool) {
    let app = TestApp::start(pool).await;
    app.create_user().await;

    let query = sqlx::query_scalar("SELECT password_hash FROM users");
    let password_hash: String = query.fetch_one(&app.pool).await.unwrap();

    assert!(bcrypt::verify(PASSWORD, &password_hash).unwrap());
}
