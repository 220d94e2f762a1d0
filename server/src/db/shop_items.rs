//! The shop catalog. A user sees the active items and their own archived ones.

use exergo_catalog::Condition;
use sqlx::{PgConnection, query, query_as};
use uuid::Uuid;

use super::force_custom_plans;
use crate::models::page::{Page, PageSize};
use crate::models::shop_item::{
    ShopCategory, ShopItem, ShopItemFilter, ShopItemKey, ShopItemStatus, ShopSort,
};

pub async fn find_item(
    connection: &mut PgConnection,
    item_id: Uuid,
) -> sqlx::Result<Option<ShopItem>> {
    Ok(find_items(connection, &[item_id]).await?.pop())
}

/// Returns the items in the order of `item_ids`.
pub async fn find_items(
    connection: &mut PgConnection,
    item_ids: &[Uuid],
) -> sqlx::Result<Vec<ShopItem>> {
    query_as!(
        ShopItem,
        r#"SELECT id AS "id!", seller_id AS "seller_id!", category AS "category!: _",
               title AS "title!", description AS "description!", price AS "price!",
               currency AS "currency!", stock AS "stock!", status AS "status!: _", denomination,
               country, country_code, year, condition AS "condition: _", catalog_reference,
               mint_mark, composition, weight_grams, diameter_millimeters, mintage,
               created_at AS "created_at!",
               (SELECT display_name FROM sellers WHERE id = item.seller_id) AS "seller_name!",
               to_json(ARRAY(
                   SELECT photo FROM shop_photos WHERE shop_item_id = item.id ORDER BY position
               )) AS "photos!: _"
           FROM unnest($1::uuid[]) WITH ORDINALITY AS requested (id, index)
           JOIN visible_shop_items item USING (id)
           ORDER BY requested.index"#,
        item_ids,
    )
    .fetch_all(connection)
    .await
}

pub async fn list_keys(
    connection: &mut PgConnection,
    filter: &ShopItemFilter,
    sort: ShopSort,
    after: Option<ShopItemKey>,
    size: PageSize,
) -> sqlx::Result<Page<ShopItemKey>> {
    force_custom_plans(connection).await?;
    let keys = query_as!(
        ShopItemKey,
        r#"SELECT id AS "id!", price AS "price!", created_at AS "created_at!"
           FROM visible_shop_items
           WHERE ($1::uuid IS NULL OR seller_id = $1)
               AND ($2::shop_item_status IS NULL OR status = $2)
               AND ($3::shop_category IS NULL OR category = $3)
               AND ($4::text IS NULL OR search_vector @@ to_tsquery('shop_search', $4))
               AND ($6::uuid IS NULL OR CASE $5::text
                   WHEN 'newest' THEN (created_at, id) < ($7, $6)
                   WHEN 'price_ascending' THEN (price, id) > ($8, $6)
                   WHEN 'price_descending' THEN (price, id) < ($8, $6)
               END)
           ORDER BY
               CASE WHEN $5 = 'price_ascending' THEN price END,
               CASE WHEN $5 = 'price_ascending' THEN id END,
               CASE WHEN $5 = 'price_descending' THEN price END DESC,
               CASE WHEN $5 = 'newest' THEN created_at END DESC,
               id DESC
           LIMIT $9"#,
        filter.seller_id,
        filter.status as Option<ShopItemStatus>,
        filter.category as Option<ShopCategory>,
        filter.search.as_deref().map(build_prefix_query),
        sort as ShopSort,
        after.map(|key| key.id),
        after.map(|key| key.created_at.to_utc()),
        after.map(|key| key.price),
        size.query_limit(),
    )
    .fetch_all(connection)
    .await?;
    Ok(Page::new(keys, size))
}

/// Builds a `tsquery` that requires each word of `search` as a prefix. Only letters and digits
/// are kept, so `search` cannot contribute an operator.
fn build_prefix_query(search: &str) -> String {
    let terms: Vec<_> = search
        .split(|character: char| !character.is_alphanumeric())
        .filter(|word| !word.is_empty())
        .map(|word| format!("{word}:*"))
        .collect();
    terms.join(" & ")
}

/// Keeps checkouts from changing the item's stock until the transaction ends.
pub async fn lock_own_item(
    connection: &mut PgConnection,
    seller_id: Uuid,
    item_id: Uuid,
) -> sqlx::Result<()> {
    query!(
        "SELECT id FROM shop_items WHERE seller_id = $1 AND id = $2 FOR NO KEY UPDATE",
        seller_id,
        item_id
    )
    .fetch_optional(connection)
    .await?;
    Ok(())
}

/// Returns false when an item with the same id exists.
pub async fn insert_item(connection: &mut PgConnection, item: &ShopItem) -> sqlx::Result<bool> {
    // Only claims the id, so that one statement writes the fields of new and edited items.
    let result = query!(
        "INSERT INTO shop_items (
             seller_id, id, created_at, category, title, description, price, currency, stock
         )
         VALUES ($1, $2, $3, $4, '', '', 0, '', 0)
         ON CONFLICT (id) DO NOTHING",
        item.seller_id,
        item.id,
        item.created_at.to_utc(),
        item.category as ShopCategory,
    )
    .execute(&mut *connection)
    .await?;
    if result.rows_affected() == 0 {
        return Ok(false);
    }
    update_item(connection, item).await?;
    Ok(true)
}

/// Writes the fields of `item`. Its photos are not written.
pub async fn update_item(connection: &mut PgConnection, item: &ShopItem) -> sqlx::Result<()> {
    query!(
        "UPDATE shop_items
         SET category = $3, title = $4, description = $5, price = $6, currency = $7, stock = $8,
             status = $9, denomination = $10, country = $11, country_code = $12,
             issuer_names = $13, year = $14, condition = $15, catalog_reference = $16,
             mint_mark = $17, composition = $18, weight_grams = $19, diameter_millimeters = $20,
             mintage = $21
         WHERE seller_id = $1 AND id = $2",
        item.seller_id,
        item.id,
        item.category as ShopCategory,
        item.title,
        item.description,
        item.price,
        item.currency,
        item.stock,
        item.status as ShopItemStatus,
        item.denomination,
        item.country,
        item.country_code,
        item.join_issuer_names(),
        item.year,
        item.condition as Option<Condition>,
        item.catalog_reference,
        item.mint_mark,
        item.composition,
        item.weight_grams,
        item.diameter_millimeters,
        item.mintage,
    )
    .execute(connection)
    .await?;
    Ok(())
}
