use serde_json::json;
use sqlx::PgPool;

use crate::harness::{EventSocket, PASSWORD, TestApp, assert_fields, build_path};

#[sqlx::test]
async fn deleted_account_cannot_sign_in(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.create_user().await;

    user.delete_account().await;

    user.get("/account").await.assert_status(401);
    user.refresh_session().await.assert_status(401);
    user.log_in(&user.email, PASSWORD)
        .await
        .assert_error(401, "invalid_credentials");
}

#[sqlx::test]
async fn deletion_leaves_no_row_of_the_user(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.create_user().await;
    let piece = user.create_piece(json!({})).await;
    user.delete_piece(&piece).await.assert_status(204);
    user.create_piece_with_photo().await;
    user.issue_share_code().await;

    user.delete_account().await;

    for table in [
        "users",
        "sessions",
        "access_tokens",
        "pieces",
        "piece_tombstones",
        "photos",
        "share_codes",
    ] {
        assert_eq!(app.count_rows(table).await, 0, "{table}");
    }
}

#[sqlx::test]
async fn deletion_removes_the_photo_files(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.create_user().await;
    for _ in 0..5 {
        user.create_piece_with_photo().await;
    }
    assert_eq!(app.list_photo_files().len(), 15);

    user.delete_account().await;

    app.wait_for_jobs().await;
    assert_eq!(app.list_photo_files().len(), 0);
}

#[sqlx::test]
async fn deletion_keeps_the_photos_of_other_users(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.create_user().await;
    let other_user = app.create_user().await;
    user.create_piece_with_photo().await;
    let (_, photo) = other_user.create_piece_with_photo().await;

    user.delete_account().await;

    app.wait_for_jobs().await;
    assert_eq!(other_user.get_rendition_statuses(&photo).await, [200; 3]);
}

#[sqlx::test]
async fn failed_deletion_removes_nothing(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.create_user().await;
    let (piece, photo) = user.create_piece_with_photo().await;
    // Enqueueing the file cleanup is the last step of the transaction.
    app.execute_sql("ALTER TABLE apalis.jobs ADD CHECK (false)")
        .await;

    user.delete("/account")
        .await
        .assert_error(500, "internal_error");

    assert_eq!(user.get_piece(&piece).await["photos"], json!([photo]));
    assert_eq!(user.get_rendition_statuses(&photo).await, [200; 3]);
}

#[sqlx::test]
async fn deletion_of_an_owner_ends_the_access_of_viewers(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let (owner, viewer) = app.create_owner_and_viewer().await;

    owner.delete_account().await;

    viewer.get_shared_pieces(&owner).await.assert_status(404);
    assert_eq!(app.count_rows("share_accesses").await, 0);
}

#[sqlx::test]
async fn deletion_of_an_owner_notifies_the_viewers(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let (owner, viewer) = app.create_owner_and_viewer().await;
    let mut socket = EventSocket::subscribe(&viewer).await;

    owner.delete_account().await;

    assert_eq!(socket.receive_event().await, "shared_collections");
}

#[sqlx::test]
async fn deletion_of_a_viewer_removes_their_access(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let (owner, viewer) = app.create_owner_and_viewer().await;

    viewer.delete_account().await;

    assert_eq!(owner.get("/share/code").await.json()["viewerCount"], 0);
}

#[sqlx::test]
async fn deletion_of_a_buyer_removes_their_orders(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let seller = app.create_seller().await;
    let buyer = app.create_user().await;
    let item = seller.create_item(json!({})).await;
    buyer.create_order(&item).await;

    buyer.delete_account().await;

    assert_eq!(
        seller.get("/seller/orders").await.json()["orders"],
        json!([])
    );
}

#[sqlx::test]
async fn deletion_of_a_buyer_releases_only_the_stock_of_open_orders(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let seller = app.create_seller().await;
    let buyer = app.create_user().await;
    let item = seller.create_item(json!({ "stock": 5 })).await;
    let completed_order = buyer.create_order(&item).await;
    seller
        .set_order_status(&completed_order, "completed")
        .await
        .assert_status(200);
    buyer.create_order(&item).await;
    buyer.create_order(&item).await;

    buyer.delete_account().await;

    assert_eq!(seller.get_item(&item).await["stock"], 4);
}

#[sqlx::test]
async fn deletion_of_a_seller_removes_their_items_and_photos(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let seller = app.create_seller().await;
    let buyer = app.create_user().await;
    let item = seller.create_item(json!({})).await;
    seller.create_photo(&item).await;

    seller.delete_account().await;

    app.wait_for_jobs().await;
    assert_eq!(buyer.get("/shop/items").await.json()["items"], json!([]));
    assert_eq!(app.list_photo_files().len(), 0);
}

#[sqlx::test]
async fn buyer_keeps_a_cancelled_order_when_the_seller_is_deleted(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let (seller, buyer, _, order) = app.create_order_with_parties().await;

    seller.delete_account().await;

    let stored_order = buyer.get(&build_path("/orders", &order)).await.json();
    let expected = json!({ "status": "cancelled", "sellerName": null, "lines": order["lines"] });
    assert_fields(&stored_order, expected);
}

#[sqlx::test]
async fn buyer_is_mailed_when_the_seller_is_deleted(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let seller = app.create_seller().await;
    let buyer = app.create_user().await;
    let item = seller.create_item(json!({})).await;
    buyer.create_order(&item).await;

    seller.delete_account().await;

    app.wait_for_jobs().await;
    let mails = app.mailer.list_mails_to(&buyer.email);
    assert_eq!(mails[0].subject, "Order #1001: cancelled");
}
