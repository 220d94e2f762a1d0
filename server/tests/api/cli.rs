//! The operator's subcommands.

use sqlx::PgPool;

use crate::harness::{TestApp, build_server_command};

async fn run_subcommand(app: &TestApp, arguments: &[&str]) -> std::process::Output {
    build_server_command(&app.pool)
        .args(arguments)
        .output()
        .await
        .unwrap()
}

#[sqlx::test]
async fn grant_seller_changes_the_role_of_a_signed_in_user(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.create_user().await;

    let output = run_subcommand(&app, &["grant-seller", &user.email.to_uppercase()]).await;

    assert!(output.status.success());
    assert_eq!(user.get("/account").await.json()["role"], "seller");
}

#[sqlx::test]
async fn grant_seller_fails_for_an_unknown_email(pool: PgPool) {
    let app = TestApp::start(pool).await;

    let output = run_subcommand(&app, &["grant-seller", "unknown@example.com"]).await;

    assert!(!output.status.success());
    assert!(String::from_utf8_lossy(&output.stderr).contains("no account has the email"));
}

#[sqlx::test]
async fn rotate_sync_epoch_expires_existing_cursors(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.create_user().await;
    let cursor = user.get("/pieces").await.json()["cursor"].take();

    run_subcommand(&app, &["rotate-sync-epoch"]).await;

    let response = user
        .get(&format!("/pieces?cursor={}", cursor.as_str().unwrap()))
        .await;
    response.assert_error(409, "cursor_expired");
}
