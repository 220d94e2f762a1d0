use serde_json::{Value, json};
use sqlx::PgPool;

use crate::harness::{
    TestApp, assert_fields, build_item, build_jpeg, build_path, collect_field, merge_json,
};

fn build_all_fields() -> Value {
    json!({
        "category": "banknote",
        "title": "8 reales columnario",
        "description": "Pátina de monetario.",
        "price": "1250.50",
        "currency": "MXN",
        "stock": 7,
        "denomination": "8 reales",
        "country": "México",
        "countryCode": "MX",
        "year": 1761,
        "condition": "au",
        "catalogReference": "KM-105",
        "mintMark": "Mo",
        "composition": "Plata .917",
        "weightGrams": "27.067",
        "diameterMillimeters": "38.5",
        "mintage": "10712525000",
    })
}

#[sqlx::test]
async fn every_field_is_stored(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let seller = app.create_seller().await;

    let item = seller.create_item(build_all_fields()).await;

    assert_fields(&seller.get_item(&item).await, build_all_fields());
}

#[sqlx::test]
async fn every_field_can_be_edited(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let seller = app.create_seller().await;
    let item = seller.create_item(json!({})).await;

    let response = seller.edit_item(&item, build_all_fields()).await;

    assert_fields(&response.json(), build_all_fields());
}

#[sqlx::test]
async fn edit_changes_only_the_given_fields(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let seller = app.create_seller().await;
    let item = seller.create_item(build_all_fields()).await;
    let changes = json!({ "title": "Columnario", "year": null, "mintMark": null });

    let response = seller.edit_item(&item, changes.clone()).await;

    assert_eq!(response.json(), merge_json(item, changes));
}

#[sqlx::test]
async fn edits_do_not_undo_concurrent_reservations(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let seller = app.create_seller().await;
    let buyer = app.create_user().await;
    let item = seller.create_item(json!({ "stock": 10 })).await;

    for _ in 0..10 {
        let edit = seller.edit_item(&item, json!({ "title": "Duro" }));
        let (response, _) = tokio::join!(edit, buyer.create_order(&item));
        response.assert_status(200);
    }

    assert_eq!(seller.get_item(&item).await["stock"], 0);
}

#[sqlx::test]
async fn edit_with_the_current_expected_stock_is_applied(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let seller = app.create_seller().await;
    let item = seller.create_item(json!({ "stock": 2 })).await;

    let response = seller
        .edit_item(&item, json!({ "stock": 5, "expectedStock": 2 }))
        .await;

    assert_eq!(response.json()["stock"], 5);
}

#[sqlx::test]
async fn edit_with_an_outdated_expected_stock_changes_nothing(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let (seller, _, item, _) = app.create_order_with_parties().await;
    let changes = json!({ "title": "Duro", "stock": 2, "expectedStock": item["stock"] });

    let response = seller.edit_item(&item, changes).await;

    response.assert_error(409, "stock_changed");
    assert_fields(
        &seller.get_item(&item).await,
        json!({ "title": item["title"], "stock": 0 }),
    );
}

#[sqlx::test]
async fn replay_returns_the_stored_item(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let seller = app.create_seller().await;
    let item = seller.create_item(json!({})).await;

    let replayed_item = seller
        .create_item(json!({ "id": item["id"], "stock": 9 }))
        .await;

    assert_eq!(replayed_item, item);
}

#[sqlx::test]
async fn negative_stock_is_refused(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let seller = app.create_seller().await;
    let item = seller.create_item(json!({})).await;

    let response = seller.edit_item(&item, json!({ "stock": -1 })).await;

    response.assert_invalid_field("stock");
}

#[sqlx::test]
async fn photos_can_be_reordered(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let seller = app.create_seller().await;
    let item = seller.create_item(json!({})).await;
    let first = seller.create_photo(&item).await;
    let second = seller.create_photo(&item).await;
    let photo_ids = json!([second["id"], first["id"]]);

    let response = seller
        .edit_item(&item, json!({ "photoIds": photo_ids }))
        .await;

    assert_eq!(collect_field(&response.json()["photos"], "id"), photo_ids);
}

#[sqlx::test]
async fn own_list_has_archived_items_and_no_foreign_ones(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let seller = app.create_seller().await;
    let item = seller.create_item(json!({})).await;
    let archived_item = seller.create_item(json!({ "status": "archived" })).await;
    app.create_seller().await.create_item(json!({})).await;

    let page = seller.get("/seller/items").await.json();

    assert_eq!(page["items"], json!([archived_item, item]));
}

#[sqlx::test]
async fn own_list_filters_by_status(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let seller = app.create_seller().await;
    seller.create_item(json!({})).await;
    let archived_item = seller.create_item(json!({ "status": "archived" })).await;

    let page = seller.get("/seller/items?status=archived").await.json();

    assert_eq!(page["items"], json!([archived_item]));
}

#[sqlx::test]
async fn collector_cannot_use_seller_routes(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let seller = app.create_seller().await;
    let user = app.create_user().await;
    let item = seller.create_item(json!({})).await;

    let responses = [
        user.post("/shop/items", build_item(json!({}))).await,
        user.edit_item(&item, json!({ "price": "1" })).await,
        user.upload_photo(&item, build_jpeg()).await,
        user.get("/seller/items").await,
        user.get("/seller/orders").await,
        user.get("/seller/summary").await,
    ];

    assert_eq!(responses.map(|response| response.status), [403; 6]);
}

#[sqlx::test]
async fn seller_cannot_change_a_foreign_item(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let seller = app.create_seller().await;
    let item = seller.create_item(json!({})).await;
    let other_seller = app.create_seller().await;
    let photo = seller.create_photo(&item).await;
    let item_before = seller.get_item(&item).await;
    let overwrite = build_item(json!({ "id": item["id"], "price": "1" }));

    let responses = [
        other_seller.post("/shop/items", overwrite).await,
        other_seller.edit_item(&item, json!({ "price": "1" })).await,
        other_seller.upload_photo(&item, build_jpeg()).await,
        other_seller.delete(&build_path("/photos", &photo)).await,
    ];

    assert_eq!(responses.map(|response| response.status), [404; 4]);
    assert_eq!(seller.get_item(&item).await, item_before);
}
