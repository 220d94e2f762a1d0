use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use crate::harness::{TestApp, TestResponse, TestUser, build_checkout, build_line, merge_json};

/// A buyer and one item with a stock of 3.
struct Shop {
    app: TestApp,
    seller: TestUser,
    buyer: TestUser,
    item: Value,
}

impl Shop {
    async fn create(pool: PgPool) -> Self {
        let app = TestApp::start(pool).await;
        let seller = app.create_seller().await;
        let buyer = app.create_user().await;
        let item = seller.create_item(json!({ "stock": 3 })).await;
        Self {
            app,
            seller,
            buyer,
            item,
        }
    }

    /// Submits a checkout of the item, and asserts that it left no order and reserved no stock.
    async fn submit_refused_checkout(&self, overrides: Value) -> TestResponse {
        let checkout = build_checkout(&[build_line(&self.item, 1)], overrides);
        let response = self.buyer.post("/orders", checkout).await;
        assert_eq!(self.app.count_rows("orders").await, 0);
        assert_eq!(self.seller.get_item(&self.item).await["stock"], 3);
        response
    }

    async fn submit_refused_line(&self, overrides: Value) -> TestResponse {
        let line = merge_json(build_line(&self.item, 1), overrides);
        self.submit_refused_checkout(json!({ "lines": [line] }))
            .await
    }
}

#[sqlx::test]
async fn forged_price_is_refused(pool: PgPool) {
    let shop = Shop::create(pool).await;

    let response = shop.submit_refused_line(json!({ "price": "0.01" })).await;

    let error = response.assert_error(409, "price_changed");
    assert_eq!(error["itemIds"], json!([shop.item["id"]]));
}

#[sqlx::test]
async fn changed_currency_is_refused(pool: PgPool) {
    let shop = Shop::create(pool).await;

    let response = shop.submit_refused_line(json!({ "currency": "MXN" })).await;

    response.assert_error(409, "price_changed");
}

#[sqlx::test]
async fn zero_quantity_is_refused(pool: PgPool) {
    let shop = Shop::create(pool).await;

    let response = shop.submit_refused_line(json!({ "qty": 0 })).await;

    response.assert_invalid_field("lines[0].qty");
}

#[sqlx::test]
async fn negative_quantity_is_refused(pool: PgPool) {
    let shop = Shop::create(pool).await;

    let response = shop.submit_refused_line(json!({ "qty": -1 })).await;

    response.assert_invalid_field("lines[0].qty");
}

#[sqlx::test]
async fn quantity_above_the_stock_is_refused(pool: PgPool) {
    let shop = Shop::create(pool).await;

    let response = shop.submit_refused_line(json!({ "qty": 4 })).await;

    response.assert_error(409, "out_of_stock");
}

#[sqlx::test]
async fn unknown_item_is_refused(pool: PgPool) {
    let shop = Shop::create(pool).await;

    let response = shop
        .submit_refused_line(json!({ "itemId": Uuid::new_v4() }))
        .await;

    response.assert_error(409, "out_of_stock");
}

#[sqlx::test]
async fn archived_item_is_refused(pool: PgPool) {
    let shop = Shop::create(pool).await;
    shop.seller
        .edit_item(&shop.item, json!({ "status": "archived" }))
        .await
        .assert_status(200);

    let response = shop.submit_refused_checkout(json!({})).await;

    response.assert_error(409, "out_of_stock");
}

#[sqlx::test]
async fn empty_cart_is_refused(pool: PgPool) {
    let shop = Shop::create(pool).await;

    let response = shop.submit_refused_checkout(json!({ "lines": [] })).await;

    response.assert_invalid_field("lines");
}

#[sqlx::test]
async fn repeated_item_is_refused(pool: PgPool) {
    let shop = Shop::create(pool).await;
    let line = build_line(&shop.item, 2);

    let response = shop
        .submit_refused_checkout(json!({ "lines": [line, line] }))
        .await;

    response.assert_invalid_field("lines");
}

#[sqlx::test]
async fn cart_of_51_lines_is_refused(pool: PgPool) {
    let shop = Shop::create(pool).await;
    let lines: Value = (0..51)
        .map(|_| json!({ "itemId": Uuid::new_v4(), "qty": 1, "price": "1" }))
        .collect();

    let response = shop
        .submit_refused_checkout(json!({ "lines": lines }))
        .await;

    response.assert_invalid_field("lines");
}

#[sqlx::test]
async fn invalid_email_is_refused(pool: PgPool) {
    let shop = Shop::create(pool).await;

    let response = shop
        .submit_refused_checkout(json!({ "contactEmail": "ana@" }))
        .await;

    response.assert_invalid_field("contactEmail");
}

#[sqlx::test]
async fn message_of_501_characters_is_refused(pool: PgPool) {
    let shop = Shop::create(pool).await;

    let response = shop
        .submit_refused_checkout(json!({ "message": "x".repeat(501) }))
        .await;

    response.assert_invalid_field("message");
}
