//! Stock reservations. Privileged, because a buyer's request changes a seller's rows.

use sqlx::{PgConnection, query, query_as};
use uuid::Uuid;

use crate::models::checkout::LockedItem;

/// Locks the items in id order, so that concurrent checkouts cannot deadlock.
pub async fn lock_items(
    connection: &mut PgConnection,
    item_ids: &[Uuid],
) -> sqlx::Result<Vec<LockedItem>> {
    query_as!(
        LockedItem,
        r#"SELECT id, seller_id, price, currency, stock, status AS "status: _"
           FROM shop_items
           WHERE id = ANY($1)
           ORDER BY id
           FOR NO KEY UPDATE"#,
        item_ids,
    )
    .fetch_all(connection)
    .await
}

/// Takes the ordered quantities out of the stock. The items must be locked.
pub async fn reserve_stock(connection: &mut PgConnection, order_ids: &[Uuid]) -> sqlx::Result<()> {
    add_ordered_quantities(connection, order_ids, -1).await
}

/// Returns the ordered quantities to the stock. The items must be locked.
pub async fn release_stock(connection: &mut PgConnection, order_ids: &[Uuid]) -> sqlx::Result<()> {
    add_ordered_quantities(connection, order_ids, 1).await
}

async fn add_ordered_quantities(
    connection: &mut PgConnection,
    order_ids: &[Uuid],
    sign: i64,
) -> sqlx::Result<()> {
    query!(
        "UPDATE shop_items
         SET stock = stock + $2 * ordered.quantity
         FROM (
             SELECT item_id, sum(quantity) AS quantity
             FROM order_lines
             WHERE order_id = ANY($1)
             GROUP BY item_id
         ) AS ordered
         WHERE id = ordered.item_id",
        order_ids,
        sign,
    )
    .execute(connection)
    .await?;
    Ok(())
}
