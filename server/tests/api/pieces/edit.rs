use chrono::{TimeDelta, Utc};
use serde_json::{Value, json};
use sqlx::PgPool;

use super::build_all_fields;
use crate::harness::{TestApp, TestUser, assert_fields, merge_json};

const EARLIER: &str = "2024-02-01T00:00:00.000Z";
const LATER: &str = "2024-03-01T00:00:00.000Z";

async fn edit_piece_at(user: &TestUser, piece: &Value, updated_at: &str, changes: Value) -> Value {
    let body = merge_json(changes, json!({ "updatedAt": updated_at }));
    user.edit_piece(piece, body).await.json()
}

#[sqlx::test]
async fn every_field_can_be_edited(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.create_user().await;
    let piece = user.create_piece(json!({})).await;

    edit_piece_at(&user, &piece, LATER, build_all_fields()).await;

    assert_fields(&user.get_piece(&piece).await, build_all_fields());
}

#[sqlx::test]
async fn absent_fields_keep_their_values(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.create_user().await;
    let piece = user.create_piece(build_all_fields()).await;

    let edited_piece = edit_piece_at(&user, &piece, LATER, json!({ "year": 1954 })).await;

    assert_eq!(
        edited_piece,
        merge_json(piece, json!({ "year": 1954, "updatedAt": LATER }))
    );
}

#[sqlx::test]
async fn null_clears_a_field(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.create_user().await;
    let piece = user.create_piece(build_all_fields()).await;
    let changes = json!({ "notes": null, "year": null, "pricePaid": null, "condition": null });

    let edited_piece = edit_piece_at(&user, &piece, LATER, changes.clone()).await;

    assert_fields(&edited_piece, changes);
}

#[sqlx::test]
async fn required_field_cannot_be_cleared(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.create_user().await;
    let piece = user.create_piece(json!({})).await;

    let response = user.edit_piece(&piece, json!({ "currency": null })).await;

    response.assert_invalid_field("currency");
}

#[sqlx::test]
async fn one_invalid_field_rejects_the_whole_edit(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.create_user().await;
    let piece = user.create_piece(json!({})).await;

    let response = user
        .edit_piece(&piece, json!({ "title": "Duro", "year": 3000 }))
        .await;

    response.assert_invalid_field("year");
    assert_eq!(user.get_piece(&piece).await, piece);
}

#[sqlx::test]
async fn older_edit_of_another_field_is_kept(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.create_user().await;
    let piece = user.create_piece(json!({})).await;
    edit_piece_at(&user, &piece, LATER, json!({ "title": "Duro" })).await;

    let merged_piece = edit_piece_at(&user, &piece, EARLIER, json!({ "year": 1870 })).await;

    assert_fields(
        &merged_piece,
        json!({ "title": "Duro", "year": 1870, "updatedAt": LATER }),
    );
}

#[sqlx::test]
async fn every_field_has_its_own_timestamp(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.create_user().await;
    let piece = user.create_piece(json!({})).await;
    let mut updated_at = Utc::now();

    for (name, value) in build_all_fields().as_object().unwrap() {
        updated_at -= TimeDelta::seconds(1);
        edit_piece_at(
            &user,
            &piece,
            &updated_at.to_rfc3339(),
            json!({ name: value }),
        )
        .await;
    }

    assert_fields(&user.get_piece(&piece).await, build_all_fields());
}

#[sqlx::test]
async fn older_edit_of_the_same_field_loses(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.create_user().await;
    let piece = user.create_piece(json!({})).await;
    edit_piece_at(&user, &piece, LATER, json!({ "title": "Later" })).await;

    let merged_piece = edit_piece_at(&user, &piece, EARLIER, json!({ "title": "Earlier" })).await;

    assert_eq!(merged_piece["title"], "Later");
}

#[sqlx::test]
async fn edit_older_than_the_creation_loses(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.create_user().await;
    let piece = user
        .create_piece(json!({ "title": "Later", "updatedAt": LATER }))
        .await;

    let merged_piece = edit_piece_at(&user, &piece, EARLIER, json!({ "title": "Earlier" })).await;

    assert_eq!(merged_piece, piece);
}

#[sqlx::test]
async fn edit_with_an_equal_timestamp_is_applied(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.create_user().await;
    let piece = user.create_piece(json!({})).await;
    edit_piece_at(&user, &piece, LATER, json!({ "title": "First" })).await;

    let merged_piece = edit_piece_at(&user, &piece, LATER, json!({ "title": "Second" })).await;

    assert_eq!(merged_piece["title"], "Second");
}

#[sqlx::test]
async fn clock_a_year_ahead_does_not_block_later_edits(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.create_user().await;
    let next_year = (Utc::now() + TimeDelta::days(365)).to_rfc3339();
    let piece = user.create_piece(json!({ "updatedAt": next_year })).await;
    edit_piece_at(&user, &piece, &next_year, json!({ "title": "Ahead" })).await;
    let changes = json!({ "title": "Now", "year": 1870 });

    let response = user.edit_piece(&piece, changes.clone()).await;

    assert_fields(&response.json(), changes);
}

#[sqlx::test]
async fn concurrent_edits_of_different_fields_are_all_kept(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.create_user().await;
    let piece = user.create_piece(json!({})).await;
    let fields = build_all_fields();
    let edits = fields
        .as_object()
        .unwrap()
        .iter()
        .map(|(name, value)| edit_piece_at(&user, &piece, LATER, json!({ name: value })));

    futures_util::future::join_all(edits).await;

    assert_fields(&user.get_piece(&piece).await, fields);
}

#[sqlx::test]
async fn foreign_piece_cannot_be_edited(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.create_user().await;
    let other_user = app.create_user().await;
    let piece = user.create_piece(json!({})).await;

    let response = other_user.edit_piece(&piece, json!({ "year": 1870 })).await;

    response.assert_error(404, "not_found");
    assert_eq!(user.get_piece(&piece).await, piece);
}
