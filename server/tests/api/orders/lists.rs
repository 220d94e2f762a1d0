use serde_json::json;
use sqlx::PgPool;

use crate::harness::{TestApp, build_path, collect_field};

#[sqlx::test]
async fn buyer_and_seller_list_the_newest_order_first(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let seller = app.create_seller().await;
    let buyer = app.create_user().await;
    let item = seller.create_item(json!({ "stock": 3 })).await;
    for _ in 0..3 {
        buyer.create_order(&item).await;
    }

    let submitted_orders = buyer.get_all_pages("/orders?limit=2", "orders").await;
    let received_orders = seller
        .get_all_pages("/seller/orders?limit=2", "orders")
        .await;

    assert_eq!(
        collect_field(&submitted_orders, "number"),
        json!([1003, 1002, 1001])
    );
    assert_eq!(received_orders, submitted_orders);
}

#[sqlx::test]
async fn received_orders_are_not_listed_as_purchases(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let seller = app.create_seller().await;
    let buyer = app.create_user().await;
    let item = seller.create_item(json!({})).await;
    buyer.create_order(&item).await;

    assert_eq!(seller.get("/orders").await.json()["orders"], json!([]));
}

#[sqlx::test]
async fn inbox_filters_by_status(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let (seller, buyer, _, order) = app.create_order_with_parties().await;
    buyer
        .create_order(&seller.create_item(json!({})).await)
        .await;
    let contacted_order = seller.set_order_status(&order, "contacted").await.json();

    let page = seller.get("/seller/orders?status=contacted").await.json();

    assert_eq!(page["orders"], json!([contacted_order]));
}

#[sqlx::test]
async fn summary_counts_only_submitted_orders(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let (seller, buyer, _, order) = app.create_order_with_parties().await;
    buyer
        .create_order(&seller.create_item(json!({})).await)
        .await;
    seller
        .set_order_status(&order, "contacted")
        .await
        .assert_status(200);

    let summary = seller.get("/seller/summary").await.json();

    assert_eq!(summary["newOrderCount"], 1);
}

#[sqlx::test]
async fn other_seller_cannot_read_an_order(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let (_, _, _, order) = app.create_order_with_parties().await;
    let other_seller = app.create_seller().await;

    let response = other_seller.get(&build_path("/orders", &order)).await;

    response.assert_error(404, "not_found");
    assert_eq!(
        other_seller.get("/orders").await.json()["orders"],
        json!([])
    );
    assert_eq!(
        other_seller.get("/seller/orders").await.json()["orders"],
        json!([])
    );
}
