//! Deletes an account and everything that refers to it. Privileged.

use sqlx::{PgConnection, query, query_as, query_scalar};
use uuid::Uuid;

use super::{events, stock};
use crate::models::event::ServerEvent;

/// What remains to be done outside the database.
pub struct DeletedAccount {
    pub storage_keys: Vec<Uuid>,
    /// The open orders that the user had received as a seller.
    pub cancelled_orders: Vec<CancelledOrder>,
}

pub struct CancelledOrder {
    pub id: Uuid,
    pub buyer_id: Uuid,
}

/// The transaction must hold [`super::users::lock_user`].
pub async fn delete_account(
    connection: &mut PgConnection,
    user_id: Uuid,
) -> sqlx::Result<DeletedAccount> {
    let item_ids = list_affected_item_ids(connection, user_id).await?;
    stock::lock_items(connection, &item_ids).await?;
    let counterparty_ids = lock_orders(connection, user_id).await?;

    release_reserved_stock(connection, user_id).await?;
    let cancelled_orders = cancel_received_orders(connection, user_id).await?;
    let storage_keys = query_scalar!(
        "DELETE FROM photos WHERE owner_id = $1 RETURNING storage_key",
        user_id
    )
    .fetch_all(&mut *connection)
    .await?;

    events::publish_event(connection, &counterparty_ids, ServerEvent::Orders).await?;
    events::publish_to_sharing_peers(connection, user_id).await?;
    events::publish_session_revocation(connection, user_id).await?;
    if !item_ids.is_empty() {
        events::publish_shop_change(connection).await?;
    }

    // Foreign keys cascade to every other row of the user.
    query!("DELETE FROM users WHERE id = $1", user_id)
        .execute(connection)
        .await?;
    Ok(DeletedAccount {
        storage_keys,
        cancelled_orders,
    })
}

/// Lists the items that the user sells or has reserved.
async fn list_affected_item_ids(
    connection: &mut PgConnection,
    user_id: Uuid,
) -> sqlx::Result<Vec<Uuid>> {
    query_scalar!(
        r#"SELECT id AS "id!" FROM shop_items WHERE seller_id = $1
           UNION
           SELECT item_id
           FROM orders
           JOIN order_lines ON order_id = orders.id
           WHERE buyer_id = $1 AND is_open"#,
        user_id,
    )
    .fetch_all(connection)
    .await
}

/// Locks the user's orders on both sides and returns the ids of the other parties.
async fn lock_orders(connection: &mut PgConnection, user_id: Uuid) -> sqlx::Result<Vec<Uuid>> {
    query_scalar!(
        r#"WITH locked AS (
               SELECT CASE WHEN buyer_id = $1 THEN seller_id ELSE buyer_id END AS counterparty_id
               FROM orders
               WHERE buyer_id = $1 OR seller_id = $1
               ORDER BY id
               FOR UPDATE
           )
           SELECT DISTINCT counterparty_id AS "id!" FROM locked WHERE counterparty_id IS NOT NULL"#,
        user_id,
    )
    .fetch_all(connection)
    .await
}

async fn release_reserved_stock(connection: &mut PgConnection, buyer_id: Uuid) -> sqlx::Result<()> {
    let order_ids = query_scalar!(
        "SELECT id FROM orders WHERE buyer_id = $1 AND is_open",
        buyer_id
    )
    .fetch_all(&mut *connection)
    .await?;
    stock::release_stock(connection, &order_ids).await
}

async fn cancel_received_orders(
    connection: &mut PgConnection,
    seller_id: Uuid,
) -> sqlx::Result<Vec<CancelledOrder>> {
    query_as!(
        CancelledOrder,
        "UPDATE orders SET status = 'cancelled', updated_at = now()
         WHERE seller_id = $1 AND is_open
         RETURNING id, buyer_id",
        seller_id,
    )
    .fetch_all(connection)
    .await
}
