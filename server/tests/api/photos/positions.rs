use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use crate::harness::{TestApp, TestUser, build_path, collect_field};

async fn create_three_photos(user: &TestUser, piece: &Value) -> [Value; 3] {
    let create = async || user.create_photo(piece).await["id"].take();
    [create().await, create().await, create().await]
}

#[track_caller]
fn assert_photo_order(piece: &Value, expected_ids: &[Value]) {
    let expected_positions: Vec<_> = (0..expected_ids.len()).collect();
    assert_eq!(collect_field(&piece["photos"], "id"), json!(expected_ids));
    assert_eq!(
        collect_field(&piece["photos"], "position"),
        json!(expected_positions)
    );
}

#[sqlx::test]
async fn photos_are_in_upload_order(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.create_user().await;
    let piece = user.create_piece(json!({})).await;

    let photo_ids = create_three_photos(&user, &piece).await;

    assert_photo_order(&user.get_piece(&piece).await, &photo_ids);
}

#[sqlx::test]
async fn reorder_puts_unlisted_photos_last(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.create_user().await;
    let piece = user.create_piece(json!({})).await;
    let [first, second, third] = create_three_photos(&user, &piece).await;

    let response = user
        .edit_piece(&piece, json!({ "photoIds": [third] }))
        .await;

    assert_photo_order(&response.json(), &[third, first, second]);
}

#[sqlx::test]
async fn reorder_ignores_unknown_and_repeated_ids(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.create_user().await;
    let piece = user.create_piece(json!({})).await;
    let [first, second, third] = create_three_photos(&user, &piece).await;
    let photo_ids = json!([Uuid::new_v4(), second, second, third, first]);

    let response = user
        .edit_piece(&piece, json!({ "photoIds": photo_ids }))
        .await;

    assert_photo_order(&response.json(), &[second, third, first]);
}

#[sqlx::test]
async fn older_reorder_loses(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.create_user().await;
    let piece = user.create_piece(json!({})).await;
    let [first, second, third] = create_three_photos(&user, &piece).await;
    user.edit_piece(&piece, json!({ "photoIds": [third] }))
        .await
        .assert_status(200);
    let older_edit = json!({ "photoIds": [second], "updatedAt": "2024-06-01T00:00:00Z" });

    let response = user.edit_piece(&piece, older_edit).await;

    assert_photo_order(&response.json(), &[third, first, second]);
}

#[sqlx::test]
async fn deletion_closes_the_gap(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.create_user().await;
    let piece = user.create_piece(json!({})).await;
    let [first, second, third] = create_three_photos(&user, &piece).await;

    let response = user
        .delete(&format!("/photos/{}", first.as_str().unwrap()))
        .await;

    response.assert_status(204);
    assert_photo_order(&user.get_piece(&piece).await, &[second, third]);
}

#[sqlx::test]
async fn deletion_removes_the_files(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.create_user().await;
    let (_, photo) = user.create_piece_with_photo().await;

    user.delete(&build_path("/photos", &photo))
        .await
        .assert_status(204);

    app.wait_for_jobs().await;
    assert_eq!(app.list_photo_files().len(), 0);
}
