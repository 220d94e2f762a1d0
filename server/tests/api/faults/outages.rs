use std::fs;

use reqwest::Method;
use serde_json::json;
use sqlx::PgPool;
use uuid::Uuid;

use crate::harness::{
    EventSocket, TestApp, block_before_write, build_jpeg, build_photo_form, wait_until,
};

async fn drop_server_connections(app: &TestApp) {
    app.execute_sql(
        "SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity
         WHERE datname = current_database() AND application_name = 'exergo-server'",
    )
    .await;
}

/// Replaces the directory with a file, since permissions would not stop a test that runs as root.
fn break_storage(app: &TestApp) {
    let directory = app.storage_directory();
    fs::rename(directory, directory.with_extension("unmounted")).unwrap();
    fs::write(directory, "").unwrap();
}

fn repair_storage(app: &TestApp) {
    let directory = app.storage_directory();
    fs::remove_file(directory).unwrap();
    fs::rename(directory.with_extension("unmounted"), directory).unwrap();
}

#[sqlx::test]
async fn requests_succeed_after_database_connections_are_dropped(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.create_user().await;
    let piece = user.create_piece(json!({})).await;

    drop_server_connections(&app).await;

    assert_eq!(user.get_piece(&piece).await, piece);
}

#[sqlx::test]
async fn jobs_run_after_database_connections_are_dropped(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.create_user().await;
    drop_server_connections(&app).await;

    user.request_password_reset(&user.email)
        .await
        .assert_status(204);

    app.wait_for_jobs().await;
    assert_eq!(app.mailer.list_mails_to(&user.email).len(), 1);
}

#[sqlx::test]
async fn worker_is_replaced_after_a_database_error(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.create_user().await;
    app.execute_sql("ALTER FUNCTION apalis.get_jobs RENAME TO unavailable")
        .await;
    user.request_password_reset(&user.email)
        .await
        .assert_status(204);
    let is_replaced = async || {
        app.count_rows("apalis.workers WHERE worker_type = 'mail'")
            .await
            > 1
    };
    wait_until("the mail worker is replaced", is_replaced).await;

    app.execute_sql("ALTER FUNCTION apalis.unavailable RENAME TO get_jobs")
        .await;

    app.wait_for_jobs().await;
    assert_eq!(app.mailer.list_mails_to(&user.email).len(), 1);
}

#[sqlx::test]
async fn clients_pull_again_after_listen_is_interrupted(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.create_user().await;
    let mut socket = EventSocket::subscribe(&user).await;

    drop_server_connections(&app).await;

    assert_eq!(socket.receive_event().await, "pieces");
}

#[sqlx::test]
async fn revocation_missed_by_listen_still_closes_the_socket(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.create_user().await;
    let mut socket = EventSocket::subscribe(&user).await;
    app.execute_sql("DELETE FROM sessions").await;

    app.execute_sql(
        "SELECT pg_terminate_backend(pid) FROM pg_stat_activity
         WHERE datname = current_database() AND query LIKE 'LISTEN%'",
    )
    .await;

    assert_eq!(socket.receive_close_code().await, 4401);
}

#[sqlx::test]
async fn smtp_outage_delays_a_mail_and_fails_no_request(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let seller = app.create_seller().await;
    let buyer = app.create_user().await;
    let item = seller.create_item(json!({})).await;
    app.mailer.fail_next_sends(1);

    buyer.create_order(&item).await;

    app.wait_for_jobs().await;
    assert_eq!(app.mailer.list_mails_to(&seller.email).len(), 1);
}

#[sqlx::test]
async fn upload_to_unwritable_storage_is_not_acknowledged(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.create_user().await;
    let piece = user.create_piece(json!({})).await;
    break_storage(&app);

    let response = user.upload_photo(&piece, build_jpeg()).await;

    response.assert_error(500, "internal_error");
    assert_eq!(user.get_piece(&piece).await, piece);
}

#[sqlx::test]
async fn upload_can_be_retried_after_storage_is_repaired(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.create_user().await;
    let piece = user.create_piece(json!({})).await;
    let photo_id = Uuid::new_v4();
    let upload = || user.post_form("/photos", build_photo_form(photo_id, &piece, build_jpeg()));
    break_storage(&app);
    upload().await.assert_status(500);
    repair_storage(&app);

    let photo = upload().await.json();

    assert_eq!(user.get_rendition_statuses(&photo).await, [200; 3]);
}

#[sqlx::test]
async fn file_cleanup_is_retried_until_storage_is_repaired(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.create_user().await;
    user.create_piece_with_photo().await;
    break_storage(&app);
    user.delete_account().await;
    let is_retry_scheduled = async || app.count_rows("apalis.jobs").await > 1;
    wait_until("a retry is scheduled", is_retry_scheduled).await;

    repair_storage(&app);

    app.wait_for_jobs().await;
    assert_eq!(app.list_photo_files().len(), 0);
}

#[sqlx::test]
async fn account_deletion_completes_after_the_client_disconnects(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.create_user().await;
    let request = user.build_request(Method::DELETE, "/account");
    let (lock, response) = block_before_write(&app.pool, request, "photos").await;

    response.abort();
    // One more round trip lets the server notice the closed connection.
    user.get("/account").await.assert_status(200);
    lock.rollback().await.unwrap();

    let is_deleted = async || app.count_rows("users").await == 0;
    wait_until("the account is deleted", is_deleted).await;
}
