use serde_json::json;
use sqlx::PgPool;

use crate::harness::{PASSWORD, TestApp, TestResponse, TestUser, assert_fields};

const NEW_PASSWORD: &str = "a different password";

async fn change_password(user: &TestUser, current_password: &str) -> TestResponse {
    let body = json!({ "currentPassword": current_password, "newPassword": NEW_PASSWORD });
    user.post("/account/password", body).await
}

#[sqlx::test]
async fn settings_are_stored(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.create_user().await;
    let settings = json!({
        "displayName": "Íñigo",
        "language": "es",
        "watermarkText": "Coll-X",
        "defaultCurrency": "USD",
    });

    user.patch("/account", settings.clone())
        .await
        .assert_status(200);

    assert_fields(&user.get("/account").await.json(), settings);
}

#[sqlx::test]
async fn absent_settings_keep_their_values(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.create_user().await;

    let response = user.patch("/account", json!({ "language": "es" })).await;

    assert_fields(
        &response.json(),
        json!({ "displayName": "Ana", "defaultCurrency": "EUR" }),
    );
}

#[sqlx::test]
async fn watermark_of_41_characters_is_refused(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.create_user().await;

    let response = user
        .patch("/account", json!({ "watermarkText": "x".repeat(41) }))
        .await;

    response.assert_invalid_field("watermarkText");
}

#[sqlx::test]
async fn collector_cannot_set_the_role(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.create_user().await;

    let response = user.patch("/account", json!({ "role": "seller" })).await;

    assert_eq!(response.json()["role"], "collector");
}

#[sqlx::test]
async fn password_change_replaces_the_password(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.create_user().await;

    change_password(&user, PASSWORD).await.assert_status(204);

    user.log_in(&user.email, NEW_PASSWORD)
        .await
        .assert_status(200);
    user.log_in(&user.email, PASSWORD).await.assert_status(401);
}

#[sqlx::test]
async fn password_change_revokes_only_the_other_sessions(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.create_user().await;
    let second_device = user.create_second_session().await;

    change_password(&user, PASSWORD).await.assert_status(204);

    user.get("/account").await.assert_status(200);
    second_device.get("/account").await.assert_status(401);
}

#[sqlx::test]
async fn wrong_current_password_changes_nothing(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.create_user().await;

    let response = change_password(&user, "incorrect").await;

    response.assert_error(422, "wrong_password");
    user.log_in(&user.email, PASSWORD).await.assert_status(200);
}

#[sqlx::test]
async fn password_change_is_refused_after_ten_failures(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.create_user().await;
    for _ in 0..10 {
        change_password(&user, "incorrect").await.assert_status(422);
    }

    let response = change_password(&user, PASSWORD).await;

    response.assert_error(429, "rate_limited");
}
