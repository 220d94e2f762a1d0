use exergo_server::jobs::maintenance::{delete_expired_rows, sweep_orphan_files};
use sqlx::PgPool;

use super::sweep_aged_files;
use crate::harness::TestApp;

/// Leaves three files without a row.
async fn create_orphan_files(app: &TestApp) {
    app.create_user().await.create_piece_with_photo().await;
    app.execute_sql("DELETE FROM photos").await;
}

#[sqlx::test]
async fn sweep_removes_only_files_without_a_row(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.create_user().await;
    create_orphan_files(&app).await;
    let (_, photo) = user.create_piece_with_photo().await;

    sweep_aged_files(&app).await.unwrap();

    assert_eq!(app.list_photo_files().len(), 3);
    assert_eq!(user.get_rendition_statuses(&photo).await, [200; 3]);
}

#[sqlx::test]
async fn sweep_keeps_the_files_of_an_upload_in_progress(pool: PgPool) {
    let app = TestApp::start(pool).await;
    create_orphan_files(&app).await;

    sweep_orphan_files(&app.state).await.unwrap();

    assert_eq!(app.list_photo_files().len(), 3);
}

#[sqlx::test]
async fn sweep_refuses_the_storage_directory_of_another_database(pool: PgPool) {
    let app = TestApp::start(pool).await;
    create_orphan_files(&app).await;
    app.execute_sql("UPDATE installation SET id = gen_random_uuid()")
        .await;

    let error = sweep_orphan_files(&app.state).await.unwrap_err();

    assert!(error.to_string().contains("not paired"), "{error}");
}

#[sqlx::test]
async fn cleanup_deletes_an_expired_access_token_but_not_its_session(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.create_user().await;
    app.execute_sql("UPDATE access_tokens SET expires_at = now()")
        .await;

    delete_expired_rows(&app.state).await.unwrap();

    assert_eq!(app.count_rows("access_tokens").await, 0);
    user.refresh_session().await.assert_status(200);
}

#[sqlx::test]
async fn cleanup_deletes_finished_jobs(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.create_user().await;
    user.request_password_reset(&user.email)
        .await
        .assert_status(204);
    app.wait_for_jobs().await;

    delete_expired_rows(&app.state).await.unwrap();

    assert_eq!(app.count_rows("apalis.jobs").await, 0);
}
