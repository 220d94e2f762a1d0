use serde_json::{Value, json};
use sqlx::PgPool;

use crate::harness::{TestApp, TestUser, build_jpeg};

async fn create_deleted_piece(user: &TestUser) -> Value {
    let piece = user.create_piece(json!({})).await;
    user.delete_piece(&piece).await.assert_status(204);
    piece
}

#[sqlx::test]
async fn deletion_can_be_repeated(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.create_user().await;
    let piece = create_deleted_piece(&user).await;

    user.delete_piece(&piece).await.assert_status(204);
}

#[sqlx::test]
async fn deletion_wins_over_a_later_edit(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.create_user().await;
    let piece = create_deleted_piece(&user).await;

    let response = user.edit_piece(&piece, json!({ "year": 1870 })).await;

    response.assert_error(404, "piece_deleted");
}

#[sqlx::test]
async fn replayed_creation_does_not_restore_a_deleted_piece(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.create_user().await;
    let piece = create_deleted_piece(&user).await;

    let response = user.post("/pieces", piece).await;

    response.assert_error(404, "piece_deleted");
}

#[sqlx::test]
async fn deleted_piece_takes_no_photo(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.create_user().await;
    let piece = create_deleted_piece(&user).await;

    let response = user.upload_photo(&piece, build_jpeg()).await;

    response.assert_error(404, "piece_deleted");
}

#[sqlx::test]
async fn tombstone_is_not_revealed_to_other_users(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.create_user().await;
    let other_user = app.create_user().await;
    let piece = create_deleted_piece(&user).await;

    let response = other_user.edit_piece(&piece, json!({})).await;

    response.assert_error(404, "not_found");
}

#[sqlx::test]
async fn deletion_removes_the_photo_files(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.create_user().await;
    let (piece, photo) = user.create_piece_with_photo().await;

    user.delete_piece(&piece).await.assert_status(204);

    app.wait_for_jobs().await;
    assert_eq!(user.get_rendition_statuses(&photo).await, [404; 3]);
    assert_eq!(app.list_photo_files().len(), 0);
}

#[sqlx::test]
async fn foreign_piece_cannot_be_deleted(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.create_user().await;
    let other_user = app.create_user().await;
    let piece = user.create_piece(json!({})).await;

    let response = other_user.delete_piece(&piece).await;

    response.assert_error(404, "not_found");
    assert_eq!(user.get_piece(&piece).await, piece);
}
