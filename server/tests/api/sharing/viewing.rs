use serde_json::json;
use sqlx::PgPool;
use uuid::Uuid;

use super::{PRIVATE_MARKER, build_private_fields};
use crate::harness::{
    GPS_MARKER, TestApp, assert_fields, build_jpeg, build_path, build_rotated_jpeg_with_gps,
    collect_field, get_id, merge_json,
};

fn has_gps_data(file: &[u8]) -> bool {
    file.windows(GPS_MARKER.len())
        .any(|window| window == GPS_MARKER)
}

#[sqlx::test]
async fn viewer_sees_pieces_and_photos(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let (owner, viewer) = app.create_owner_and_viewer().await;
    let (piece, photo) = owner.create_piece_with_photo().await;

    let page = viewer.get_shared_pieces(&owner).await.json();

    assert_fields(
        &page["pieces"][0],
        json!({ "id": piece["id"], "photos": [photo] }),
    );
    assert_eq!(viewer.get_rendition_statuses(&photo).await, [200; 3]);
}

#[sqlx::test]
async fn shared_piece_has_only_the_public_keys(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let (owner, viewer) = app.create_owner_and_viewer().await;
    owner.create_piece(build_private_fields()).await;

    let page = viewer.get_shared_pieces(&owner).await.json();

    let keys: Vec<_> = page["pieces"][0]
        .as_object()
        .unwrap()
        .keys()
        .cloned()
        .collect();
    assert_eq!(
        keys.join(" "),
        "catalogReference composition condition country countryCode createdAt denomination \
         gradeLabel id mintMark photos quantity title type year yearLabel"
    );
}

#[sqlx::test]
async fn selling_price_setting_reveals_no_other_private_field(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let (owner, viewer) = app.create_owner_and_viewer().await;
    let fields = merge_json(build_private_fields(), json!({ "sellingPrice": "20.00" }));
    owner.create_piece(fields).await;

    owner.show_selling_prices().await;

    let response = viewer.get_shared_pieces(&owner).await;
    assert_fields(
        &response.json()["pieces"][0],
        json!({ "sellingPrice": "20.00", "currency": "EUR" }),
    );
    assert!(!response.text().contains(PRIVATE_MARKER));
}

#[sqlx::test]
async fn private_edit_changes_neither_order_nor_cursor_of_a_page(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let (owner, viewer) = app.create_owner_and_viewer().await;
    let piece = owner
        .create_piece(json!({ "denomination": "5 pesetas" }))
        .await;
    owner
        .create_piece(json!({ "createdAt": "2020-01-01T00:00:00Z" }))
        .await;
    let path = format!("/share/collections/{}/pieces?limit=1", owner.id);
    let page_before = viewer.get(&path).await.json();

    owner
        .edit_piece(&piece, build_private_fields())
        .await
        .assert_status(200);

    assert_eq!(viewer.get(&path).await.json(), page_before);
}

#[sqlx::test]
async fn pages_contain_each_piece_once_despite_equal_timestamps(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let (owner, viewer) = app.create_owner_and_viewer().await;
    let mut piece_ids = [(); 5].map(|()| Uuid::new_v4());
    for id in piece_ids {
        owner.create_piece(json!({ "id": id })).await;
    }
    let path = format!("/share/collections/{}/pieces?limit=2", owner.id);

    let pieces = viewer.get_all_pages(&path, "pieces").await;

    piece_ids.sort_by_key(|&id| std::cmp::Reverse(id));
    assert_eq!(collect_field(&pieces, "id"), json!(piece_ids));
}

#[sqlx::test]
async fn empty_shared_collection_is_an_empty_page(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let (owner, viewer) = app.create_owner_and_viewer().await;

    let page = viewer.get_shared_pieces(&owner).await.json();

    assert_eq!(
        page,
        json!({ "pieces": [], "cursor": null, "hasMore": false })
    );
}

#[sqlx::test]
async fn collection_summary_has_name_count_and_first_photos(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let (owner, viewer) = app.create_owner_and_viewer().await;
    let (piece, first_photo) = owner.create_piece_with_photo().await;
    owner.create_photo(&piece).await;
    owner.create_piece(json!({})).await;

    let response = viewer
        .get(&format!("/share/collections/{}", owner.id))
        .await;

    let expected =
        json!({ "displayName": "Olga", "pieceCount": 2, "previewPhotos": [first_photo] });
    assert_fields(&response.json(), expected);
}

#[sqlx::test]
async fn viewer_lists_the_collections_newest_first(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let (owner, viewer) = app.create_owner_and_viewer().await;
    let second_owner = app.create_user().await;
    viewer
        .redeem_code(&second_owner.issue_share_code().await)
        .await
        .assert_status(200);

    let collections = viewer
        .get_all_pages("/share/collections?limit=1", "collections")
        .await;

    assert_eq!(
        collect_field(&collections, "ownerId"),
        json!([second_owner.id, owner.id])
    );
}

#[sqlx::test]
async fn leaving_ends_the_access(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let (owner, viewer) = app.create_owner_and_viewer().await;

    let response = viewer
        .delete(&format!("/share/collections/{}", owner.id))
        .await;

    response.assert_status(204);
    viewer.get_shared_pieces(&owner).await.assert_status(404);
}

#[sqlx::test]
async fn other_user_cannot_view_a_shared_collection(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let other_user = app.create_user().await;
    let (owner, _) = app.create_owner_and_viewer().await;
    let (_, photo) = owner.create_piece_with_photo().await;

    let summary = other_user
        .get(&format!("/share/collections/{}", owner.id))
        .await;

    summary.assert_error(404, "not_found");
    other_user
        .get_shared_pieces(&owner)
        .await
        .assert_error(404, "not_found");
    assert_eq!(other_user.get_rendition_statuses(&photo).await, [404; 3]);
}

#[sqlx::test]
async fn access_is_not_mutual(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let (owner, viewer) = app.create_owner_and_viewer().await;
    let (_, photo) = viewer.create_piece_with_photo().await;

    owner.get_shared_pieces(&viewer).await.assert_status(404);
    assert_eq!(owner.get_rendition_statuses(&photo).await, [404; 3]);
}

#[sqlx::test]
async fn viewer_cannot_read_through_the_routes_of_the_owner(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let (owner, viewer) = app.create_owner_and_viewer().await;
    let piece = owner.create_piece(build_private_fields()).await;

    viewer
        .get(&build_path("/pieces", &piece))
        .await
        .assert_status(404);
    assert_eq!(viewer.get("/pieces").await.json()["pieces"], json!([]));
}

#[sqlx::test]
async fn viewer_cannot_write(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let (owner, viewer) = app.create_owner_and_viewer().await;
    let (piece, photo) = owner.create_piece_with_photo().await;
    let piece_before = owner.get_piece(&piece).await;

    let responses = [
        viewer.edit_piece(&piece, json!({ "year": 1870 })).await,
        viewer.upload_photo(&piece, build_jpeg()).await,
        viewer.delete(&build_path("/photos", &photo)).await,
        viewer.delete_piece(&piece).await,
    ];

    assert_eq!(responses.map(|response| response.status), [404; 4]);
    assert_eq!(owner.get_piece(&piece).await, piece_before);
}

#[sqlx::test]
async fn gps_data_does_not_reach_a_viewer(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let (owner, viewer) = app.create_owner_and_viewer().await;
    let piece = owner.create_piece(json!({})).await;
    let file = build_rotated_jpeg_with_gps();
    assert!(has_gps_data(&file));
    let photo = owner.upload_photo(&piece, file).await.json();

    for path_suffix in ["", "/medium", "/thumb"] {
        let response = viewer
            .get(&format!("/photos/{}{path_suffix}", get_id(&photo)))
            .await;

        response.assert_status(200);
        assert!(!has_gps_data(&response.body));
    }
}
