//! Each test holds a table lock to stop a request at a chosen statement, and then kills the
//! server process with SIGKILL.

use reqwest::multipart::Form;
use reqwest::{Method, RequestBuilder};
use serde_json::json;
use sqlx::PgPool;
use uuid::Uuid;

use super::sweep_aged_files;
use crate::harness::{
    ServerProcess, TestApp, block_before_write, build_file_part, build_jpeg, build_photo_form,
};

/// Kills `process` while `request` waits to write to `table`, and starts a new server.
async fn crash_before_write(
    process: ServerProcess,
    request: RequestBuilder,
    table: &str,
) -> TestApp {
    let pool = process.pool.clone();
    let (lock, response) = block_before_write(&pool, request, table).await;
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

#[sqlx::test]
#[ignore = "needs OCR_MODEL_DIRECTORY"]
async fn import_that_a_crash_interrupted_can_be_repeated(pool: PgPool) {
    let process = ServerProcess::start(pool).await;
    let user = process.anonymous.sign_up(json!({})).await;
    let file = b"Denomination,Year\n5 pesetas,1957\n1 sol,1950\n";
    let build_form = || Form::new().part("file", build_file_part(file.to_vec()));
    let request = user
        .build_request(Method::POST, "/imports")
        .multipart(build_form());

    // The import's own row is written before its pieces.
    let app = crash_before_write(process, request, "pieces").await;

    let user = user.connect_to(app.anonymous.address);
    user.post_form("/imports", build_form()).await.json();
    assert_eq!(app.count_rows("imports").await, 1);
    assert_eq!(app.count_rows("pieces").await, 2);
}
