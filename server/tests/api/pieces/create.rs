use futures_util::future::join_all;
use serde_json::json;
use sqlx::PgPool;
use uuid::Uuid;

use super::build_all_fields;
use crate::harness::{TestApp, assert_fields, build_path, build_piece};

#[sqlx::test]
async fn every_field_is_stored(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.create_user().await;

    let piece = user.create_piece(build_all_fields()).await;

    assert_fields(&user.get_piece(&piece).await, build_all_fields());
}

#[sqlx::test]
async fn absent_fields_get_their_defaults(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.create_user().await;

    let piece = user.create_piece(json!({})).await;

    let expected = json!({
        "denomination": null,
        "quantity": 1,
        "aiStatus": "none",
        "photos": [],
        "createdAt": piece["updatedAt"],
    });
    assert_fields(&piece, expected);
}

#[sqlx::test]
async fn timestamps_are_utc_with_milliseconds(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.create_user().await;
    let timestamps = json!({
        "createdAt": "2024-03-01T10:00:00+02:00",
        "updatedAt": "2024-03-02T10:00:00.123999Z",
    });

    let piece = user.create_piece(timestamps).await;

    assert_eq!(piece["createdAt"], "2024-03-01T08:00:00.000Z");
    assert_eq!(piece["updatedAt"], "2024-03-02T10:00:00.123Z");
}

#[sqlx::test]
async fn replay_returns_the_stored_piece_with_its_later_edits(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.create_user().await;
    let piece = user.create_piece(json!({})).await;
    let edited_piece = user
        .edit_piece(&piece, json!({ "year": 1957 }))
        .await
        .json();

    let replayed_piece = user.create_piece(json!({ "id": piece["id"] })).await;

    assert_eq!(replayed_piece, edited_piece);
}

#[sqlx::test]
async fn concurrent_replays_create_one_piece(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.create_user().await;
    let id = Uuid::new_v4();

    join_all((0..10).map(|_| user.create_piece(json!({ "id": id })))).await;

    assert_eq!(app.count_rows("pieces").await, 1);
}

#[sqlx::test]
async fn id_of_a_foreign_piece_cannot_be_taken(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.create_user().await;
    let other_user = app.create_user().await;
    let piece = user.create_piece(json!({})).await;
    let body = build_piece(json!({ "id": piece["id"], "title": "Overwritten" }));

    let response = other_user.post("/pieces", body).await;

    response.assert_error(404, "not_found");
    assert_eq!(user.get_piece(&piece).await, piece);
}

#[sqlx::test]
async fn foreign_piece_cannot_be_read(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.create_user().await;
    let other_user = app.create_user().await;
    let piece = user.create_piece(json!({})).await;

    let response = other_user.get(&build_path("/pieces", &piece)).await;

    response.assert_error(404, "not_found");
}
