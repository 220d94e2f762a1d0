use image::{GenericImageView, ImageFormat, Rgb, RgbImage};
use serde_json::{Value, json};
use sqlx::PgPool;

use crate::harness::{
    TestApp, TestUser, assert_fields, build_image, build_path, build_rotated_jpeg_with_gps,
    encode_image, get_id,
};

async fn get_dimensions(user: &TestUser, photo: &Value, path_suffix: &str) -> (u32, u32) {
    let response = user
        .get(&format!("/photos/{}{path_suffix}", get_id(photo)))
        .await;
    image::load_from_memory(&response.body)
        .unwrap()
        .dimensions()
}

/// A disc with a diameter of 400 pixels, left of the centre of a 1200×900 image.
fn build_coin_jpeg() -> Vec<u8> {
    let image = RgbImage::from_fn(1200, 900, |x, y| {
        let is_inside = (f64::from(x) - 500.0).hypot(f64::from(y) - 450.0) < 200.0;
        if is_inside {
            Rgb([200, 160, 70])
        } else {
            Rgb([30, 40, 60])
        }
    });
    encode_image(&image, ImageFormat::Jpeg)
}

#[sqlx::test]
async fn each_rendition_has_its_size(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.create_user().await;
    let piece = user.create_piece(json!({})).await;
    let file = encode_image(&build_image(2000, 1000), ImageFormat::Jpeg);

    let photo = user.upload_photo(&piece, file).await.json();

    assert_fields(
        &photo,
        json!({ "width": 2000, "height": 1000, "crop": null }),
    );
    assert_eq!(get_dimensions(&user, &photo, "").await, (2000, 1000));
    assert_eq!(get_dimensions(&user, &photo, "/medium").await, (1600, 800));
    assert_eq!(get_dimensions(&user, &photo, "/thumb").await, (480, 240));
}

#[sqlx::test]
async fn original_above_4000_pixels_is_downscaled(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.create_user().await;
    let piece = user.create_piece(json!({})).await;
    let file = encode_image(&build_image(5000, 100), ImageFormat::Jpeg);

    let photo = user.upload_photo(&piece, file).await.json();

    assert_fields(&photo, json!({ "width": 4000, "height": 80 }));
    assert_eq!(get_dimensions(&user, &photo, "").await, (4000, 80));
}

#[sqlx::test]
async fn orientation_is_applied(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.create_user().await;
    let piece = user.create_piece(json!({})).await;

    let photo = user
        .upload_photo(&piece, build_rotated_jpeg_with_gps())
        .await
        .json();

    assert_fields(&photo, json!({ "width": 48, "height": 64 }));
    assert_eq!(get_dimensions(&user, &photo, "/thumb").await, (48, 64));
}

#[sqlx::test]
async fn crop_locates_the_coin(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.create_user().await;
    let piece = user.create_piece(json!({})).await;

    let photo = user.upload_photo(&piece, build_coin_jpeg()).await.json();

    assert_eq!(photo["crop"]["shape"], "disc");
    assert!(
        photo["crop"]["x"].as_u64().unwrap().abs_diff(300) < 30,
        "{photo}"
    );
}

#[sqlx::test]
async fn only_the_thumbnail_is_cropped_to_the_coin(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.create_user().await;
    let piece = user.create_piece(json!({})).await;

    let photo = user.upload_photo(&piece, build_coin_jpeg()).await.json();

    let (thumbnail_width, thumbnail_height) = get_dimensions(&user, &photo, "/thumb").await;
    assert!(thumbnail_width.abs_diff(thumbnail_height) < 10);
    assert_eq!(get_dimensions(&user, &photo, "").await, (1200, 900));
    assert_eq!(get_dimensions(&user, &photo, "/medium").await, (1200, 900));
}

#[sqlx::test]
async fn photo_of_an_album_is_not_cropped_to_a_coin(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let seller = app.create_seller().await;
    let album = seller.create_item(json!({ "category": "material" })).await;

    let photo = seller.upload_photo(&album, build_coin_jpeg()).await.json();

    assert!(photo["crop"].is_null());
}

#[sqlx::test]
async fn original_is_served_with_its_detected_content_type(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.create_user().await;
    let piece = user.create_piece(json!({})).await;
    let file = encode_image(&build_image(64, 48), ImageFormat::Png);
    let photo = user.upload_photo(&piece, file).await.json();

    let response = user.get(&build_path("/photos", &photo)).await;

    assert_eq!(response.headers["content-type"], "image/png");
}

#[sqlx::test]
async fn photo_must_not_be_cached(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.create_user().await;
    let (_, photo) = user.create_piece_with_photo().await;

    let response = user.get(&build_path("/photos", &photo)).await;

    assert_eq!(response.headers["cache-control"], "no-store");
}

#[sqlx::test]
async fn foreign_photo_is_not_found_in_any_rendition(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.create_user().await;
    let other_user = app.create_user().await;
    let (_, photo) = user.create_piece_with_photo().await;

    assert_eq!(other_user.get_rendition_statuses(&photo).await, [404; 3]);
}
