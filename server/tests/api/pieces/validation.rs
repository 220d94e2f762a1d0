use serde_json::{Value, json};
use sqlx::PgPool;

use crate::harness::{TestApp, build_piece};

async fn assert_field_is_refused(pool: PgPool, field_name: &str, value: Value) {
    let app = TestApp::start(pool).await;
    let user = app.create_user().await;

    let response = user
        .post("/pieces", build_piece(json!({ field_name: value })))
        .await;

    response.assert_invalid_field(field_name);
    assert_eq!(app.count_rows("pieces").await, 0);
}

/// Creates a piece with `value` and returns what the server stored for it.
async fn store_field(pool: PgPool, field_name: &str, value: Value) -> Value {
    let app = TestApp::start(pool).await;
    let user = app.create_user().await;
    user.create_piece(json!({ field_name: value })).await[field_name].take()
}

#[sqlx::test]
async fn future_year_is_refused(pool: PgPool) {
    assert_field_is_refused(pool, "year", json!(3000)).await;
}

#[sqlx::test]
async fn year_before_500_bc_is_refused(pool: PgPool) {
    assert_field_is_refused(pool, "year", json!(-501)).await;
}

#[sqlx::test]
async fn year_500_bc_is_accepted(pool: PgPool) {
    assert_eq!(store_field(pool, "year", json!(-500)).await, -500);
}

#[sqlx::test]
async fn negative_price_is_refused(pool: PgPool) {
    assert_field_is_refused(pool, "pricePaid", json!("-1")).await;
}

#[sqlx::test]
async fn price_as_a_json_number_is_refused(pool: PgPool) {
    assert_field_is_refused(pool, "sellingPrice", json!(12.5)).await;
}

#[sqlx::test]
async fn decimal_comma_is_stored_as_a_point(pool: PgPool) {
    assert_eq!(store_field(pool, "pricePaid", json!("12,5")).await, "12.50");
}

#[sqlx::test]
async fn zero_price_has_two_decimals(pool: PgPool) {
    assert_eq!(store_field(pool, "pricePaid", json!("0")).await, "0.00");
}

#[sqlx::test]
async fn zero_quantity_is_refused(pool: PgPool) {
    assert_field_is_refused(pool, "quantity", json!(0)).await;
}

#[sqlx::test]
async fn malformed_currency_is_refused(pool: PgPool) {
    assert_field_is_refused(pool, "currency", json!("€")).await;
}

#[sqlx::test]
async fn unknown_country_code_is_refused(pool: PgPool) {
    assert_field_is_refused(pool, "countryCode", json!("ATLANTIS")).await;
}

#[sqlx::test]
async fn nonexistent_date_is_refused(pool: PgPool) {
    assert_field_is_refused(pool, "acquiredAt", json!("2023-02-30")).await;
}

#[sqlx::test]
async fn nul_character_is_refused(pool: PgPool) {
    assert_field_is_refused(pool, "notes", json!("a\0b")).await;
}

#[sqlx::test]
async fn text_over_its_limit_is_refused(pool: PgPool) {
    assert_field_is_refused(pool, "denomination", json!("x".repeat(61))).await;
}

#[sqlx::test]
async fn text_length_counts_characters_not_bytes(pool: PgPool) {
    let text = json!("🪙".repeat(60));

    assert_eq!(store_field(pool, "denomination", text.clone()).await, text);
}

#[sqlx::test]
async fn text_is_trimmed(pool: PgPool) {
    assert_eq!(store_field(pool, "country", json!(" Perú\n")).await, "Perú");
}

#[sqlx::test]
async fn blank_text_is_stored_as_null(pool: PgPool) {
    assert_eq!(store_field(pool, "title", json!("  ")).await, Value::Null);
}
