use std::collections::BTreeMap;
use std::fs;
use std::io::{Cursor, Read};

use reqwest::Method;
use serde_json::json;
use sqlx::PgPool;
use zip::ZipArchive;

use super::import_file;
use crate::harness::{Client, TestApp, get_id};

async fn download_archive(client: &Client) -> BTreeMap<String, Vec<u8>> {
    let body = client.get("/exports/collection.zip").await.body;
    let mut archive = ZipArchive::new(Cursor::new(body)).unwrap();
    let mut files = BTreeMap::new();
    for index in 0..archive.len() {
        let mut entry = archive.by_index(index).unwrap();
        let mut bytes = Vec::new();
        entry.read_to_end(&mut bytes).unwrap();
        files.insert(
            String::from_utf8_lossy(entry.name_raw()).into_owned(),
            bytes,
        );
    }
    files
}

#[sqlx::test]
async fn export_uses_the_language_of_the_account(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.anonymous.sign_up(json!({ "language": "es" })).await;

    let text = user.get("/exports/collection.csv").await.text();

    assert!(text.contains("Precio pagado"), "{text}");
}

#[sqlx::test]
async fn viewer_exports_nothing_of_a_shared_collection(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let (owner, viewer) = app.create_owner_and_viewer().await;
    owner.create_piece_with_photo().await;

    let files = download_archive(&viewer).await;

    assert_eq!(
        Vec::from_iter(files.keys()),
        ["collection.csv", "collection.xlsx"]
    );
    assert_eq!(
        String::from_utf8_lossy(&files["collection.csv"])
            .lines()
            .count(),
        1
    );
}

#[sqlx::test]
async fn archive_has_the_original_photo_under_a_safe_name(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.create_user().await;
    let piece = user
        .create_piece(json!({ "country": "../Perú", "denomination": "1/2 sol" }))
        .await;
    let photo = user.create_photo(&piece).await;

    let files = download_archive(&user).await;

    let original = user.get(&format!("/photos/{}", get_id(&photo))).await.body;
    assert_eq!(
        files[&format!("photos/Perú-1-2-sol_{}_1.jpg", get_id(&piece))],
        original
    );
}

#[sqlx::test]
async fn archive_lists_a_photo_whose_file_is_missing(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.create_user().await;
    let (piece, _) = user.create_piece_with_photo().await;
    app.list_photo_files()
        .iter()
        .try_for_each(fs::remove_file)
        .unwrap();

    let files = download_archive(&user).await;

    assert!(String::from_utf8_lossy(&files["missing-photos.txt"]).contains(get_id(&piece)));
}

#[sqlx::test]
async fn read_error_aborts_the_archive_download(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.create_user().await;
    user.create_piece_with_photo().await;
    for path in app.list_photo_files() {
        fs::remove_file(&path).unwrap();
        fs::create_dir(&path).unwrap();
    }

    let request = user.build_request(Method::GET, "/exports/collection.zip");
    let download = async { request.send().await?.bytes().await };

    assert!(download.await.is_err());
}

#[sqlx::test]
async fn importing_an_export_restores_only_the_deleted_piece(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.create_user().await;
    user.create_piece(json!({})).await;
    let deleted_piece = user.create_piece(json!({})).await;
    let file = user.get("/exports/collection.xlsx").await.body;
    user.delete_piece(&deleted_piece).await.assert_status(204);

    let result = import_file(&user, file).await.json();

    assert_eq!(result["importedCount"], 1);
    assert_eq!(result["skippedRows"][0]["reason"], "already_in_collection");
}
