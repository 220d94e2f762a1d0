use futures_util::future::join_all;
use serde_json::json;
use sqlx::PgPool;

use crate::harness::{
    TestApp, assert_fields, build_checkout, build_line, build_path, collect_field,
};

#[sqlx::test]
async fn checkout_creates_a_submitted_order_with_the_contact_details(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let seller = app.create_seller().await;
    let buyer = app.create_user().await;
    let item = seller.create_item(json!({})).await;
    let contact = json!({ "contactPhone": "+34 600 000 000", "message": "Afternoons" });
    let checkout = build_checkout(&[build_line(&item, 1)], contact.clone());

    let order = buyer.post("/orders", checkout).await.json()["orders"][0].take();

    assert_fields(&order, json!({ "number": 1001, "status": "submitted" }));
    assert_fields(&order, contact);
}

#[sqlx::test]
async fn total_is_the_exact_sum_of_the_lines(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let seller = app.create_seller().await;
    let buyer = app.create_user().await;
    let holder = seller
        .create_item(json!({ "price": "0.10", "stock": 5 }))
        .await;
    let coin = seller.create_item(json!({ "price": "45.05" })).await;
    let lines = [build_line(&holder, 3), build_line(&coin, 1)];

    let order = buyer.submit_checkout(&lines).await.json()["orders"][0].take();

    assert_eq!(collect_field(&order["lines"], "qty"), json!([3, 1]));
    assert_eq!(order["total"], "45.35");
}

#[sqlx::test]
async fn checkout_reserves_the_stock(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let seller = app.create_seller().await;
    let buyer = app.create_user().await;
    let item = seller.create_item(json!({ "stock": 5 })).await;

    buyer
        .submit_checkout(&[build_line(&item, 2)])
        .await
        .assert_status(201);

    assert_eq!(buyer.get_item(&item).await["stock"], 3);
}

#[sqlx::test]
async fn largest_line_does_not_overflow_the_total(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let seller = app.create_seller().await;
    let buyer = app.create_user().await;
    let item = seller
        .create_item(json!({ "price": "999999999999.99", "stock": 99_999 }))
        .await;

    let response = buyer.submit_checkout(&[build_line(&item, 99_999)]).await;

    assert_eq!(
        response.json()["orders"][0]["total"],
        "99998999999999000.01"
    );
}

#[sqlx::test]
async fn line_keeps_title_and_price_after_the_item_changes(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let (seller, buyer, item, order) = app.create_order_with_parties().await;

    seller
        .edit_item(&item, json!({ "title": "Renamed", "price": "99" }))
        .await
        .assert_status(200);

    assert_eq!(
        buyer.get(&build_path("/orders", &order)).await.json(),
        order
    );
}

#[sqlx::test]
async fn line_shows_the_first_photo_of_its_item(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let seller = app.create_seller().await;
    let buyer = app.create_user().await;
    let item = seller.create_item(json!({})).await;
    let first_photo = seller.create_photo(&item).await;
    seller.create_photo(&item).await;

    let order = buyer.create_order(&item).await;

    assert_eq!(order["lines"][0]["photo"], first_photo);
}

#[sqlx::test]
async fn fifty_concurrent_buyers_of_one_coin_create_one_order(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let seller = app.create_seller().await;
    let item = seller.create_item(json!({})).await;
    let buyers = join_all((0..50).map(|_| app.create_user())).await;
    let lines = [build_line(&item, 1)];

    let responses = join_all(buyers.iter().map(|buyer| buyer.submit_checkout(&lines))).await;

    let refusals = responses.iter().filter(|response| response.status == 409);
    assert_eq!(refusals.count(), 49);
    assert_eq!(app.count_rows("orders").await, 1);
    assert_eq!(seller.get_item(&item).await["stock"], 0);
}

#[sqlx::test]
async fn fifty_concurrent_retries_of_one_checkout_create_one_order(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let seller = app.create_seller().await;
    let buyer = app.create_user().await;
    let item = seller.create_item(json!({ "stock": 100 })).await;
    let checkout = build_checkout(&[build_line(&item, 1)], json!({}));

    let responses = join_all((0..50).map(|_| buyer.post("/orders", checkout.clone()))).await;

    assert!(
        responses
            .iter()
            .all(|response| response.json() == responses[0].json())
    );
    assert_eq!(app.count_rows("orders").await, 1);
    assert_eq!(seller.get_item(&item).await["stock"], 99);
}

#[sqlx::test]
async fn retry_succeeds_although_it_took_the_last_unit(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let seller = app.create_seller().await;
    let buyer = app.create_user().await;
    let item = seller.create_item(json!({})).await;
    let checkout = build_checkout(&[build_line(&item, 1)], json!({}));
    let first_result = buyer.post("/orders", checkout.clone()).await.json();

    assert_eq!(buyer.post("/orders", checkout).await.json(), first_result);
}

#[sqlx::test]
async fn checkout_id_of_another_buyer_does_not_return_their_order(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let seller = app.create_seller().await;
    let buyer = app.create_user().await;
    let other_user = app.create_user().await;
    let item = seller.create_item(json!({})).await;
    let checkout = build_checkout(&[build_line(&item, 1)], json!({}));
    buyer
        .post("/orders", checkout.clone())
        .await
        .assert_status(201);

    let response = other_user.post("/orders", checkout).await;

    response.assert_error(409, "out_of_stock");
}

#[sqlx::test]
async fn carts_in_opposite_order_do_not_deadlock(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let seller = app.create_seller().await;
    let buyer = app.create_user().await;
    let other_buyer = app.create_user().await;
    let first = build_line(&seller.create_item(json!({ "stock": 20 })).await, 1);
    let second = build_line(&seller.create_item(json!({ "stock": 20 })).await, 1);
    let (lines, reversed_lines) = ([first.clone(), second.clone()], [second, first]);

    for _ in 0..10 {
        let responses = tokio::join!(
            buyer.submit_checkout(&lines),
            other_buyer.submit_checkout(&reversed_lines)
        );

        assert_eq!((responses.0.status, responses.1.status), (201, 201));
    }
}

#[sqlx::test]
async fn cart_with_two_sellers_splits(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let seller = app.create_seller().await;
    let buyer = app.create_user().await;
    let item = seller.create_item(json!({})).await;
    let other_seller = app.create_seller().await;
    let other_item = other_seller.create_item(json!({})).await;

    let response = buyer
        .submit_checkout(&[build_line(&item, 1), build_line(&other_item, 1)])
        .await;

    assert_eq!(
        collect_field(&response.json()["orders"], "sellerId"),
        json!([seller.id, other_seller.id])
    );
}

#[sqlx::test]
async fn cart_with_two_currencies_splits(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let seller = app.create_seller().await;
    let buyer = app.create_user().await;
    let item = seller.create_item(json!({})).await;
    let other_item = seller
        .create_item(json!({ "currency": "USD", "price": "7" }))
        .await;

    let response = buyer
        .submit_checkout(&[build_line(&item, 1), build_line(&other_item, 1)])
        .await;

    let orders = &response.json()["orders"];
    assert_eq!(collect_field(orders, "currency"), json!(["EUR", "USD"]));
    assert_eq!(collect_field(orders, "total"), json!(["45.00", "7.00"]));
}

#[sqlx::test]
async fn sold_out_item_of_one_seller_prevents_every_order(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let seller = app.create_seller().await;
    let buyer = app.create_user().await;
    let item = seller.create_item(json!({})).await;
    let sold_out_item = app
        .create_seller()
        .await
        .create_item(json!({ "stock": 0 }))
        .await;

    let response = buyer
        .submit_checkout(&[build_line(&item, 1), build_line(&sold_out_item, 1)])
        .await;

    let error = response.assert_error(409, "out_of_stock");
    assert_eq!(error["itemIds"], json!([sold_out_item["id"]]));
    assert_eq!(app.count_rows("orders").await, 0);
    assert_eq!(seller.get_item(&item).await["stock"], 1);
}

#[sqlx::test]
async fn eleventh_open_order_is_refused(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let seller = app.create_seller().await;
    let buyer = app.create_user().await;
    let item = seller.create_item(json!({ "stock": 20 })).await;
    join_all((0..10).map(|_| buyer.create_order(&item))).await;

    let response = buyer.submit_checkout(&[build_line(&item, 1)]).await;

    response.assert_error(409, "open_order_limit_reached");
}

#[sqlx::test]
async fn closed_orders_do_not_count_towards_the_limit(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let seller = app.create_seller().await;
    let buyer = app.create_user().await;
    let item = seller.create_item(json!({ "stock": 20 })).await;
    let orders = join_all((0..10).map(|_| buyer.create_order(&item))).await;
    seller
        .set_order_status(&orders[0], "completed")
        .await
        .assert_status(200);

    let response = buyer.submit_checkout(&[build_line(&item, 1)]).await;

    response.assert_status(201);
}
