//! Each test holds a table lock to stop a request at a chosen statement, and then kills the
//! server process with SIGKILL.

use reqwest::{Method, RequestBuilder};
use serde_json::json;
use sqlx::PgPool;
use uuid::Uuid;

use super::sweep_aged_files;
use crate::harness::ServerProcess;
use crate::harness::{TestApp, build_jpeg, build_photo_form, wait_until};

/// Kills `process` while `request` waits to write to `table`, and starts a new server.
async fn crash_before_write(
    process: ServerProcess,
    request: RequestBuilder,
    table: &str,
) -> TestApp {
    let pool = process.pool.clone();
    let mut lock = pool.begin().await.unwrap();
    let lock_statement = sqlx::AssertSqlSafe(format!("LOCK TABLE {table} IN SHARE MODE"));
    sqlx::query(lock_statement)
        .execute(&mut *lock)
        .await
        .unwrap();

    let response = tokio::spawn(request.send());
    // Only a request has written before it waits, and so has a transaction id.
    let is_blocked = async || {
        let query = sqlx::query(
            "SELECT FROM pg_stat_activity
             WHERE datname = current_database() AND wait_event = 'relation'
                 AND backend_xid IS NOT NULL",
        );
        query.fetch_optional(&pool).await.unwrap().is_some()
    };
    wait_until("the request is blocked", is_blocked).await;
    let temporary_directory = process.kill().await;
    lock.rollback().await.unwrap();

    assert!(
        response.await.unwrap().is_err(),
        "the request was acknowledged"
    );
    TestApp::start_in(pool, temporary_directory, |_| {}).await
}

#[sqlx::test]
#[ignore = "needs OCR_MODEL_DIRECTORY"]
async fn crash_during_an_upload_leaves_only_orphan_files(pool: PgPool) {
    let process = ServerProcess::start(pool).await;
    let user = process.anonymous.sign_up(json!({})).await;
    let (piece, photo) = user.create_piece_with_photo().await;
    let form = build_photo_form(Uuid::new_v4(), &piece, build_jpeg());
    let request = user.build_request(Method::POST, "/photos").multipart(form);

    let app = crash_before_write(process, request, "photos").await;

    assert_eq!(app.list_photo_files().len(), 6);
    sweep_aged_files(&app).await.unwrap();
    assert_eq!(app.list_photo_files().len(), 3);
    let user = user.connect_to(app.anonymous.address);
    assert_eq!(user.get_piece(&piece).await["photos"], json!([photo]));
    assert_eq!(user.get_rendition_statuses(&photo).await, [200; 3]);
}

#[sqlx::test]
#[ignore = "needs OCR_MODEL_DIRECTORY"]
async fn crash_during_an_account_deletion_removes_nothing(pool: PgPool) {
    let process = ServerProcess::start(pool).await;
    let user = process.anonymous.sign_up(json!({})).await;
    let (piece, photo) = user.create_piece_with_photo().await;
    let request = user.build_request(Method::DELETE, "/account");

    // The photo rows are deleted before the pieces.
    let app = crash_before_write(process, request, "pieces").await;

    app.wait_for_jobs().await;
    let user = user.connect_to(app.anonymous.address);
    assert_eq!(user.get_piece(&piece).await["photos"], json!([photo]));
    assert_eq!(user.get_rendition_statuses(&photo).await, [200; 3]);
}

#[sqlx::test]
#[ignore = "needs OCR_MODEL_DIRECTORY"]
async fn crash_after_an_account_deletion_still_removes_the_files(pool: PgPool) {
    let process = ServerProcess::start(pool.clone()).await;
    let user = process.anonymous.sign_up(json!({})).await;
    user.create_piece_with_photo().await;
    user.delete_account().await;

    let app = TestApp::start_in(pool, process.kill().await, |_| {}).await;

    app.wait_for_jobs().await;
    assert_eq!(app.list_photo_files().len(), 0);
}
