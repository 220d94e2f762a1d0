use serde_json::{Value, json};
use sqlx::PgPool;

use super::{FILE, import_file, list_pieces};
use crate::harness::{TestApp, TestUser, assert_fields, build_path};

/// A user who has imported [`FILE`].
struct Fixture {
    app: TestApp,
    user: TestUser,
    import_path: String,
    pieces: Value,
}

impl Fixture {
    async fn create(pool: PgPool) -> Self {
        let app = TestApp::start(pool).await;
        let user = app.create_user().await;
        let import_path = build_path("/imports", &import_file(&user, FILE).await.json());
        let pieces = list_pieces(&user).await;
        Self {
            app,
            user,
            import_path,
            pieces,
        }
    }

    async fn undo_import(&self) {
        self.user.delete(&self.import_path).await.assert_status(204);
    }

    async fn list_imports(&self) -> Value {
        self.user.get("/imports").await.json()["imports"].take()
    }
}

#[sqlx::test]
async fn undo_keeps_the_pieces_that_were_not_imported(pool: PgPool) {
    let fixture = Fixture::create(pool).await;
    let piece = fixture.user.create_piece(json!({})).await;

    fixture.undo_import().await;

    assert_eq!(list_pieces(&fixture.user).await, json!([piece]));
}

#[sqlx::test]
async fn undo_reaches_other_devices_as_deleted_ids(pool: PgPool) {
    let fixture = Fixture::create(pool).await;
    let page = fixture.user.get("/pieces").await.json();

    fixture.undo_import().await;

    let path = format!("/pieces?cursor={}", page["cursor"].as_str().unwrap());
    let changes = fixture.user.get(&path).await.json();
    assert_eq!(changes["deletedIds"].as_array().unwrap().len(), 2);
}

#[sqlx::test]
async fn undo_removes_the_files_of_photos_added_later(pool: PgPool) {
    let fixture = Fixture::create(pool).await;
    fixture.user.create_photo(&fixture.pieces[0]).await;

    fixture.undo_import().await;

    fixture.app.wait_for_jobs().await;
    assert!(fixture.app.list_photo_files().is_empty());
}

#[sqlx::test]
async fn undone_file_can_be_imported_again_without_confirmation(pool: PgPool) {
    let fixture = Fixture::create(pool).await;

    fixture.undo_import().await;

    import_file(&fixture.user, FILE).await.assert_status(201);
}

#[sqlx::test]
async fn import_does_not_exist_for_another_user(pool: PgPool) {
    let fixture = Fixture::create(pool).await;
    let other_user = fixture.app.create_user().await;

    other_user
        .get(&fixture.import_path)
        .await
        .assert_error(404, "not_found");
    other_user
        .delete(&fixture.import_path)
        .await
        .assert_error(404, "not_found");
    assert_eq!(
        other_user.get("/imports").await.json()["imports"],
        json!([])
    );
}

#[sqlx::test]
async fn list_shows_the_decoded_file_name(pool: PgPool) {
    let fixture = Fixture::create(pool).await;

    assert_eq!(
        fixture.list_imports().await[0]["fileName"],
        "mi colección.csv"
    );
}

#[sqlx::test]
async fn list_leaves_deleted_pieces_out_of_the_remaining_count(pool: PgPool) {
    let fixture = Fixture::create(pool).await;

    fixture
        .user
        .delete_piece(&fixture.pieces[0])
        .await
        .assert_status(204);

    assert_fields(
        &fixture.list_imports().await[0],
        json!({ "importedCount": 2, "remainingCount": 1, "editedCount": 0 }),
    );
}

#[sqlx::test]
async fn list_counts_pieces_with_edits_or_photos_as_edited(pool: PgPool) {
    let fixture = Fixture::create(pool).await;

    fixture
        .user
        .edit_piece(&fixture.pieces[0], json!({ "year": 1975 }))
        .await
        .assert_status(200);
    fixture.user.create_photo(&fixture.pieces[1]).await;

    assert_eq!(fixture.list_imports().await[0]["editedCount"], 2);
}
