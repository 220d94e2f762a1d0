use futures_util::future::join_all;
use reqwest::multipart::Form;
use serde_json::json;
use sqlx::PgPool;
use uuid::Uuid;

use crate::harness::{TestApp, build_jpeg, build_photo_form, get_id};

async fn assert_file_is_refused(pool: PgPool, file: Vec<u8>, status: u16, code: &str) {
    let app = TestApp::start(pool).await;
    let user = app.create_user().await;
    let piece = user.create_piece(json!({})).await;

    let response = user.upload_photo(&piece, file).await;

    response.assert_error(status, code);
    assert_eq!(user.get_piece(&piece).await, piece);
    assert_eq!(app.list_photo_files().len(), 0);
}

#[sqlx::test]
async fn file_that_is_no_image_is_refused(pool: PgPool) {
    assert_file_is_refused(pool, b"plain text".to_vec(), 415, "unsupported_image").await;
}

#[sqlx::test]
async fn truncated_image_is_refused(pool: PgPool) {
    let mut file = build_jpeg();
    file.truncate(file.len() - 20);

    assert_file_is_refused(pool, file, 422, "invalid_image").await;
}

#[sqlx::test]
async fn file_above_32_mib_is_refused(pool: PgPool) {
    let mut file = build_jpeg();
    file.extend(vec![0; 32 * 1024 * 1024]);

    assert_file_is_refused(pool, file, 413, "payload_too_large").await;
}

#[sqlx::test]
async fn image_above_64_megapixels_is_refused(pool: PgPool) {
    let mut file = build_jpeg();
    let frame_offset = file
        .windows(2)
        .position(|marker| marker == [0xff, 0xc0])
        .unwrap();
    let height_and_width = 10_000_u16.to_be_bytes().repeat(2);
    file[frame_offset + 5..frame_offset + 9].copy_from_slice(&height_and_width);

    assert_file_is_refused(pool, file, 413, "payload_too_large").await;
}

#[sqlx::test]
async fn ninth_photo_is_refused(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.create_user().await;
    let piece = user.create_piece(json!({})).await;
    join_all((0..8).map(|_| user.create_photo(&piece))).await;

    let response = user.upload_photo(&piece, build_jpeg()).await;

    response.assert_error(409, "photo_limit_reached");
}

#[sqlx::test]
async fn concurrent_uploads_cannot_exceed_the_limit(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.create_user().await;
    let piece = user.create_piece(json!({})).await;

    let responses = join_all((0..12).map(|_| user.upload_photo(&piece, build_jpeg()))).await;

    let refusals = responses.iter().filter(|response| response.status == 409);
    assert_eq!(refusals.count(), 4);
    assert_eq!(app.list_photo_files().len(), 8 * 3);
}

#[sqlx::test]
async fn replay_of_the_eighth_photo_returns_the_stored_one(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.create_user().await;
    let piece = user.create_piece(json!({})).await;
    let photos = join_all((0..8).map(|_| user.create_photo(&piece))).await;
    let form = build_photo_form(get_id(&photos[7]).parse().unwrap(), &piece, build_jpeg());

    let response = user.post_form("/photos", form).await;

    assert_eq!(response.json(), photos[7]);
}

#[sqlx::test]
async fn concurrent_replays_store_one_photo(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.create_user().await;
    let piece = user.create_piece(json!({})).await;
    let photo_id = Uuid::new_v4();
    let upload = || user.post_form("/photos", build_photo_form(photo_id, &piece, build_jpeg()));

    let (first, second) = tokio::join!(upload(), upload());

    assert_eq!(first.json(), second.json());
    assert_eq!(app.list_photo_files().len(), 3);
}

#[sqlx::test]
async fn foreign_piece_takes_no_photo(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.create_user().await;
    let other_user = app.create_user().await;
    let piece = user.create_piece(json!({})).await;

    let response = other_user.upload_photo(&piece, build_jpeg()).await;

    response.assert_error(404, "not_found");
    assert_eq!(app.list_photo_files().len(), 0);
}

#[sqlx::test]
async fn id_of_a_foreign_photo_cannot_be_taken(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.create_user().await;
    let other_user = app.create_user().await;
    let piece = user.create_piece(json!({})).await;
    let (_, foreign_photo) = other_user.create_piece_with_photo().await;
    let form = build_photo_form(
        get_id(&foreign_photo).parse().unwrap(),
        &piece,
        build_jpeg(),
    );

    let response = user.post_form("/photos", form).await;

    response.assert_error(404, "not_found");
    assert_eq!(
        other_user.get_rendition_statuses(&foreign_photo).await,
        [200; 3]
    );
    assert_eq!(app.list_photo_files().len(), 3);
}

#[sqlx::test]
async fn upload_with_two_parents_is_refused(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.create_user().await;
    let piece = user.create_piece(json!({})).await;
    let form = build_photo_form(Uuid::new_v4(), &piece, build_jpeg())
        .text("shopItemId", Uuid::new_v4().to_string());

    let response = user.post_form("/photos", form).await;

    response.assert_error(422, "validation_failed");
}

#[sqlx::test]
async fn upload_without_a_file_is_refused(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.create_user().await;
    let form = Form::new().text("id", Uuid::new_v4().to_string());

    let response = user.post_form("/photos", form).await;

    response.assert_invalid_field("file");
}
