use reqwest::Method;
use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use crate::harness::{TestApp, assert_fields, build_path, collect_field};

/// Returns how many items a search for `text` finds in a shop that has one item.
async fn count_matches(pool: PgPool, text: &str) -> usize {
    let app = TestApp::start(pool).await;
    let seller = app.create_seller().await;
    let fields = json!({
        "title": "50 céntimos de la II República",
        "country": "España",
        "countryCode": "ES",
        "year": 1937,
        "catalogReference": "KM-754.1",
    });
    seller.create_item(fields).await;

    let request = seller
        .build_request(Method::GET, "/shop/items")
        .query(&[("search", text)]);
    seller.send(request).await.json()["items"]
        .as_array()
        .unwrap()
        .len()
}

/// Returns the prices of a shop of five items, in the order of `sort`, read two at a time.
async fn list_sorted_prices(pool: PgPool, sort: &str) -> Value {
    let app = TestApp::start(pool).await;
    let seller = app.create_seller().await;
    for price in ["20", "100", "20", "3", "20"] {
        seller.create_item(json!({ "price": price })).await;
    }

    let path = format!("/shop/items?limit=2&sort={sort}");
    collect_field(&seller.get_all_pages(&path, "items").await, "price")
}

#[sqlx::test]
async fn shopper_sees_an_item_with_its_seller_and_photos(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let seller = app.create_seller().await;
    let buyer = app.create_user().await;
    let item = seller.create_item(json!({})).await;
    let photo = seller.create_photo(&item).await;

    let page = buyer.get("/shop/items").await.json();

    assert_fields(
        &page["items"][0],
        json!({ "sellerName": "Numismática Sol", "photos": [photo] }),
    );
    assert_eq!(buyer.get_rendition_statuses(&photo).await, [200; 3]);
}

#[sqlx::test]
async fn list_filters_by_category(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let seller = app.create_seller().await;
    seller.create_item(json!({ "category": "coin" })).await;
    let album = seller.create_item(json!({ "category": "material" })).await;

    let page = seller.get("/shop/items?category=material").await.json();

    assert_eq!(page["items"], json!([album]));
}

#[sqlx::test]
async fn sold_out_item_stays_listed(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let seller = app.create_seller().await;
    let buyer = app.create_user().await;
    let item = seller.create_item(json!({ "stock": 0 })).await;

    assert_eq!(
        buyer.get("/shop/items").await.json()["items"],
        json!([item])
    );
}

#[sqlx::test]
async fn archived_item_is_hidden_from_shoppers(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let seller = app.create_seller().await;
    let buyer = app.create_user().await;
    let item = seller.create_item(json!({})).await;

    seller
        .edit_item(&item, json!({ "status": "archived" }))
        .await
        .assert_status(200);

    assert_eq!(buyer.get("/shop/items").await.json()["items"], json!([]));
    buyer
        .get(&build_path("/shop/items", &item))
        .await
        .assert_error(404, "not_found");
}

#[sqlx::test]
async fn restored_item_is_listed_again(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let seller = app.create_seller().await;
    let buyer = app.create_user().await;
    let item = seller.create_item(json!({ "status": "archived" })).await;

    let restored_item = seller
        .edit_item(&item, json!({ "status": "active" }))
        .await
        .json();

    assert_eq!(
        buyer.get("/shop/items").await.json()["items"],
        json!([restored_item])
    );
}

#[sqlx::test]
async fn lookup_leaves_out_archived_and_unknown_items(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let seller = app.create_seller().await;
    let buyer = app.create_user().await;
    let item = seller.create_item(json!({})).await;
    let archived_item = seller.create_item(json!({ "status": "archived" })).await;
    let ids = json!([archived_item["id"], item["id"], Uuid::new_v4()]);

    let response = buyer
        .post("/shop/items/lookup", json!({ "ids": ids }))
        .await;

    assert_eq!(response.json()["items"], json!([item]));
}

#[sqlx::test]
async fn newest_sort_continues_across_pages(pool: PgPool) {
    let prices = list_sorted_prices(pool, "newest").await;

    assert_eq!(prices, json!(["20.00", "3.00", "20.00", "100.00", "20.00"]));
}

#[sqlx::test]
async fn ascending_price_sort_continues_across_pages(pool: PgPool) {
    let prices = list_sorted_prices(pool, "price_ascending").await;

    assert_eq!(prices, json!(["3.00", "20.00", "20.00", "20.00", "100.00"]));
}

#[sqlx::test]
async fn descending_price_sort_continues_across_pages(pool: PgPool) {
    let prices = list_sorted_prices(pool, "price_descending").await;

    assert_eq!(prices, json!(["100.00", "20.00", "20.00", "20.00", "3.00"]));
}

#[sqlx::test]
async fn search_ignores_case_and_accents(pool: PgPool) {
    assert_eq!(count_matches(pool, "CENTIMOS repúblicá").await, 1);
}

#[sqlx::test]
async fn search_matches_the_start_of_a_word(pool: PgPool) {
    assert_eq!(count_matches(pool, "cént 193").await, 1);
}

#[sqlx::test]
async fn search_requires_every_word(pool: PgPool) {
    assert_eq!(count_matches(pool, "céntimos francia").await, 0);
}

#[sqlx::test]
async fn search_finds_the_country_in_the_other_language(pool: PgPool) {
    assert_eq!(count_matches(pool, "spain").await, 1);
}

#[sqlx::test]
async fn search_ignores_punctuation_in_a_catalog_reference(pool: PgPool) {
    assert_eq!(count_matches(pool, "km# 754").await, 1);
}

#[sqlx::test]
async fn search_operators_are_plain_text(pool: PgPool) {
    assert_eq!(count_matches(pool, r"!(céntimos | ' \ % :*").await, 1);
}

#[sqlx::test]
async fn blank_search_lists_everything(pool: PgPool) {
    assert_eq!(count_matches(pool, " ").await, 1);
}
