//! Orders. Buyer and seller read them under a row policy; every write is privileged.

use sqlx::{PgConnection, query, query_as, query_scalar};
use uuid::Uuid;

use super::force_custom_plans;
use crate::models::checkout::{Checkout, OrderDraft};
use crate::models::order::{Order, OrderParty, OrderStatus};
use crate::models::page::{Page, PageSize};

pub struct OrderFilter {
    pub user_id: Uuid,
    /// The side that the user is on.
    pub party: OrderParty,
    pub status: Option<OrderStatus>,
}

pub struct OrderKey {
    pub id: Uuid,
    pub number: i32,
}

pub async fn find_order(
    connection: &mut PgConnection,
    order_id: Uuid,
) -> sqlx::Result<Option<Order>> {
    Ok(find_orders(connection, &[order_id]).await?.pop())
}

/// Returns the orders in the order of `order_ids`.
pub async fn find_orders(
    connection: &mut PgConnection,
    order_ids: &[Uuid],
) -> sqlx::Result<Vec<Order>> {
    query_as!(
        Order,
        r#"SELECT orders.id, number, buyer_id, seller_id, total, currency, contact_name,
               contact_email, contact_phone, message, status AS "status: _", created_at,
               updated_at,
               (SELECT display_name FROM sellers WHERE id = orders.seller_id) AS seller_name,
               to_json(ARRAY(
                   SELECT json_build_object(
                       'itemId', item_id, 'title', title, 'price', price::text, 'qty', quantity,
                       'photo', (
                           SELECT photo FROM shop_photos
                           WHERE shop_item_id = item_id AND position = 0
                       )
                   )
                   FROM order_lines WHERE order_id = orders.id ORDER BY position
               )) AS "lines!: _"
           FROM unnest($1::uuid[]) WITH ORDINALITY AS requested (id, index)
           JOIN orders USING (id)
           ORDER BY requested.index"#,
        order_ids,
    )
    .fetch_all(connection)
    .await
}

/// Lists the newest order first.
pub async fn list_keys(
    connection: &mut PgConnection,
    filter: &OrderFilter,
    before_number: Option<i32>,
    size: PageSize,
) -> sqlx::Result<Page<OrderKey>> {
    force_custom_plans(connection).await?;
    let keys = query_as!(
        OrderKey,
        "SELECT id, number
         FROM orders
         WHERE CASE WHEN $2 THEN seller_id ELSE buyer_id END = $1
             AND ($3::order_status IS NULL OR status = $3)
             AND ($4::integer IS NULL OR number < $4)
         ORDER BY number DESC
         LIMIT $5",
        filter.user_id,
        filter.party == OrderParty::Seller,
        filter.status as Option<OrderStatus>,
        before_number,
        size.query_limit(),
    )
    .fetch_all(connection)
    .await?;
    Ok(Page::new(keys, size))
}

pub async fn list_ids_of_checkout(
    connection: &mut PgConnection,
    checkout: &Checkout,
) -> sqlx::Result<Vec<Uuid>> {
    query_scalar!(
        "SELECT id FROM orders WHERE checkout_id = $1 AND buyer_id = $2 ORDER BY number",
        checkout.id,
        checkout.buyer_id,
    )
    .fetch_all(connection)
    .await
}

pub async fn count_open_orders(
    connection: &mut PgConnection,
    buyer_id: Uuid,
) -> sqlx::Result<usize> {
    let count = query_scalar!(
        r#"SELECT count(*) AS "count!" FROM orders WHERE buyer_id = $1 AND is_open"#,
        buyer_id
    )
    .fetch_one(connection)
    .await?;
    Ok(count as usize)
}

pub async fn count_new_orders(connection: &mut PgConnection, seller_id: Uuid) -> sqlx::Result<i32> {
    query_scalar!(
        r#"SELECT count(*)::integer AS "count!"
           FROM orders
           WHERE seller_id = $1 AND status = 'submitted'"#,
        seller_id,
    )
    .fetch_one(connection)
    .await
}

pub async fn insert_order(
    connection: &mut PgConnection,
    checkout: &Checkout,
    draft: &OrderDraft<'_>,
) -> sqlx::Result<Uuid> {
    let order_id = query_scalar!(
        "INSERT INTO orders (
             checkout_id, buyer_id, contact_name, contact_email, contact_phone, message,
             seller_id, currency, total
         )
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)
         RETURNING id",
        checkout.id,
        checkout.buyer_id,
        checkout.contact_name,
        checkout.contact_email,
        checkout.contact_phone,
        checkout.message,
        draft.seller_id,
        draft.currency,
        draft.compute_total(),
    )
    .fetch_one(&mut *connection)
    .await?;

    let (item_ids, quantities): (Vec<_>, Vec<_>) = draft
        .lines
        .iter()
        .map(|line| (line.item_id, line.quantity))
        .unzip();
    query!(
        "INSERT INTO order_lines (order_id, position, item_id, quantity, title, price)
         SELECT $1, line.position, line.item_id, line.quantity, item.title, item.price
         FROM unnest($2::uuid[], $3::integer[])
             WITH ORDINALITY AS line (item_id, quantity, position)
         JOIN shop_items item ON item.id = line.item_id",
        order_id,
        &item_ids,
        &quantities,
    )
    .execute(connection)
    .await?;
    Ok(order_id)
}

/// Locks the order and returns its current status.
pub async fn lock_order(
    connection: &mut PgConnection,
    order_id: Uuid,
) -> sqlx::Result<Option<OrderStatus>> {
    query_scalar!(
        r#"SELECT status AS "status: OrderStatus" FROM orders WHERE id = $1 FOR UPDATE"#,
        order_id
    )
    .fetch_optional(connection)
    .await
}

pub async fn update_status(
    connection: &mut PgConnection,
    order_id: Uuid,
    status: OrderStatus,
) -> sqlx::Result<()> {
    query!(
        "UPDATE orders SET status = $2, updated_at = now() WHERE id = $1",
        order_id,
        status as OrderStatus
    )
    .execute(connection)
    .await?;
    Ok(())
}
