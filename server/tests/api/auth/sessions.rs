use serde_json::json;
use sqlx::PgPool;

use crate::harness::TestApp;

async fn expire_access_tokens(app: &TestApp) {
    app.execute_sql("UPDATE access_tokens SET expires_at = expires_at - interval '15 minutes'")
        .await;
}

#[sqlx::test]
async fn access_token_expires_after_15_minutes(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.create_user().await;

    expire_access_tokens(&app).await;

    user.get("/account").await.assert_error(401, "unauthorized");
}

#[sqlx::test]
async fn refresh_replaces_an_expired_access_token(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.create_user().await;
    expire_access_tokens(&app).await;

    let session = user.refresh_session().await.json();

    user.with_session(&session)
        .get("/account")
        .await
        .assert_status(200);
}

#[sqlx::test]
async fn refresh_can_be_repeated_after_a_lost_response(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.create_user().await;
    user.refresh_session().await.assert_status(200);

    let session = user.refresh_session().await.json();

    user.with_session(&session)
        .get("/account")
        .await
        .assert_status(200);
}

#[sqlx::test]
async fn refresh_keeps_the_previous_access_token_valid(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.create_user().await;

    user.refresh_session().await.assert_status(200);

    user.get("/account").await.assert_status(200);
}

#[sqlx::test]
async fn expired_session_cannot_be_refreshed(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.create_user().await;

    app.execute_sql("UPDATE sessions SET expires_at = now()")
        .await;

    user.refresh_session()
        .await
        .assert_error(401, "unauthorized");
}

#[sqlx::test]
async fn refresh_token_is_not_an_access_token(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.create_user().await;

    let client = user.with_session(&json!({ "accessToken": user.refresh_token }));

    client
        .get("/account")
        .await
        .assert_error(401, "unauthorized");
}

#[sqlx::test]
async fn logout_revokes_both_tokens(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.create_user().await;

    user.log_out().await;

    user.get("/account").await.assert_error(401, "unauthorized");
    user.refresh_session()
        .await
        .assert_error(401, "unauthorized");
}

#[sqlx::test]
async fn logout_keeps_other_sessions(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.create_user().await;
    let second_device = user.create_second_session().await;

    user.log_out().await;

    second_device.get("/account").await.assert_status(200);
}

#[sqlx::test]
async fn tokens_are_stored_as_hashes(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.create_user().await;
    let access_token = user.access_token.as_ref().unwrap();

    let matching_rows = format!(
        "sessions, access_tokens
         WHERE refresh_token_hash = sha256('{}') AND token_hash = sha256('{access_token}')",
        user.refresh_token
    );

    assert_eq!(app.count_rows(&matching_rows).await, 1);
}
