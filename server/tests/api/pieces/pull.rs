use std::cell::Cell;
use std::collections::BTreeMap;

use futures_util::future::join_all;
use serde_json::{Value, json};
use sqlx::PgPool;

use crate::harness::{TestApp, TestResponse, TestUser, assert_fields, build_path, get_id};

async fn pull_changes_after(user: &TestUser, page: &Value) -> TestResponse {
    let cursor = page["cursor"].as_str().unwrap();
    user.get(&format!("/pieces?limit=2&cursor={cursor}")).await
}

/// A device's copy of the collection, built only from incremental pulls.
struct Replica {
    last_page: Value,
    pieces_by_id: BTreeMap<String, Value>,
}

impl Replica {
    fn new(empty_page: &Value) -> Self {
        Self {
            last_page: empty_page.clone(),
            pieces_by_id: BTreeMap::new(),
        }
    }

    async fn pull_all_pages(&mut self, user: &TestUser) {
        loop {
            self.last_page = pull_changes_after(user, &self.last_page).await.json();
            for piece in self.last_page["pieces"].as_array().unwrap() {
                self.pieces_by_id
                    .insert(get_id(piece).to_owned(), piece.clone());
            }
            for id in self.last_page["deletedIds"].as_array().unwrap() {
                self.pieces_by_id.remove(id.as_str().unwrap());
            }
            if self.last_page["hasMore"] == false {
                return;
            }
        }
    }
}

/// Leaves two pieces in each of five rounds.
async fn create_edit_and_delete_pieces(user: &TestUser) {
    for year in 1901..=1905 {
        user.create_piece(json!({})).await;
        let edited_piece = user.create_piece(json!({})).await;
        let deleted_piece = user.create_piece(json!({})).await;
        user.edit_piece(&edited_piece, json!({ "year": year }))
            .await
            .assert_status(200);
        user.delete_piece(&deleted_piece).await.assert_status(204);
    }
}

#[sqlx::test]
async fn pull_contains_no_foreign_piece(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.create_user().await;
    let other_user = app.create_user().await;
    other_user.create_piece(json!({})).await;

    let page = user.get("/pieces").await.json();

    assert_fields(
        &page,
        json!({ "pieces": [], "deletedIds": [], "hasMore": false }),
    );
}

#[sqlx::test]
async fn pages_contain_each_piece_once(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.create_user().await;
    let mut pieces = Vec::new();
    for _ in 0..5 {
        pieces.push(user.create_piece(json!({})).await);
    }

    let pulled_pieces = user.get_all_pages("/pieces?limit=2", "pieces").await;

    assert_eq!(pulled_pieces, json!(pieces));
}

#[sqlx::test]
async fn pull_returns_only_what_changed_after_the_cursor(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.create_user().await;
    let piece = user.create_piece(json!({})).await;
    user.create_piece(json!({})).await;
    let first_page = user.get("/pieces").await.json();
    let edited_piece = user
        .edit_piece(&piece, json!({ "year": 1870 }))
        .await
        .json();

    let page = pull_changes_after(&user, &first_page).await.json();

    assert_eq!(page["pieces"], json!([edited_piece]));
}

#[sqlx::test]
async fn pull_reports_a_deletion(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.create_user().await;
    let piece = user.create_piece(json!({})).await;
    let first_page = user.get("/pieces").await.json();
    user.delete_piece(&piece).await.assert_status(204);

    let page = pull_changes_after(&user, &first_page).await.json();

    assert_fields(&page, json!({ "pieces": [], "deletedIds": [piece["id"]] }));
}

#[sqlx::test]
async fn pull_reports_a_new_photo(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.create_user().await;
    let piece = user.create_piece(json!({})).await;
    let first_page = user.get("/pieces").await.json();
    let photo = user.create_photo(&piece).await;

    let page = pull_changes_after(&user, &first_page).await.json();

    assert_eq!(page["pieces"][0]["photos"], json!([photo]));
}

#[sqlx::test]
async fn pull_reports_a_removed_photo(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.create_user().await;
    let (_, photo) = user.create_piece_with_photo().await;
    let first_page = user.get("/pieces").await.json();
    user.delete(&build_path("/photos", &photo))
        .await
        .assert_status(204);

    let page = pull_changes_after(&user, &first_page).await.json();

    assert_eq!(page["pieces"][0]["photos"], json!([]));
}

#[sqlx::test]
async fn cursor_misses_no_change_under_concurrent_writers(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.create_user().await;
    let empty_page = user.get("/pieces").await.json();
    let mut concurrent_replica = Replica::new(&empty_page);
    let is_writing = Cell::new(true);

    let write = async {
        join_all((0..16).map(|_| create_edit_and_delete_pieces(&user))).await;
        is_writing.set(false);
    };
    let pull = async {
        while is_writing.get() {
            concurrent_replica.pull_all_pages(&user).await;
        }
        concurrent_replica.pull_all_pages(&user).await;
    };
    tokio::join!(write, pull);

    let mut expected_replica = Replica::new(&empty_page);
    expected_replica.pull_all_pages(&user).await;
    assert_eq!(expected_replica.pieces_by_id.len(), 160);
    assert_eq!(
        concurrent_replica.pieces_by_id,
        expected_replica.pieces_by_id
    );
}

#[sqlx::test]
async fn cursor_ahead_of_the_database_is_expired(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.create_user().await;
    user.create_piece(json!({})).await;
    let first_page = user.get("/pieces").await.json();
    app.execute_sql("DELETE FROM pieces; UPDATE users SET piece_revision = 0")
        .await;

    let response = pull_changes_after(&user, &first_page).await;

    response.assert_error(409, "cursor_expired");
}

#[sqlx::test]
async fn malformed_cursor_is_refused(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.create_user().await;

    let response = user.get("/pieces?cursor=malformed").await;

    response.assert_invalid_field("cursor");
}

#[sqlx::test]
async fn limit_above_1000_is_refused(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.create_user().await;

    let response = user.get("/pieces?limit=1001").await;

    response.assert_invalid_field("limit");
}
