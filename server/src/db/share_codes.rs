//! The owner's side of sharing, and the redemption of a code.

use sqlx::{PgConnection, query, query_as, query_scalar};
use uuid::Uuid;

use crate::models::page::{Page, PageSize};
use crate::models::sharing::{RecencyKey, ShareCode, Viewer};

/// Returns the active code, or the private state when there is none.
pub async fn get_current_code(
    connection: &mut PgConnection,
    owner_id: Uuid,
) -> sqlx::Result<ShareCode> {
    let share_code = query!(
        r#"SELECT code, show_selling_price, created_at,
               (SELECT count(*)::integer FROM share_accesses WHERE owner_id = $1) AS "viewer_count!"
           FROM share_codes
           WHERE owner_id = $1 AND active"#,
        owner_id,
    )
    .map(|row| ShareCode {
        code: Some(row.code),
        show_selling_price: row.show_selling_price,
        viewer_count: row.viewer_count,
        created_at: Some(row.created_at.into()),
    })
    .fetch_optional(connection)
    .await?;
    Ok(share_code.unwrap_or_default())
}

/// Returns false when `code` has been issued before.
pub async fn insert_code(
    connection: &mut PgConnection,
    owner_id: Uuid,
    code: &str,
    show_selling_price: bool,
) -> sqlx::Result<bool> {
    let result = query!(
        "INSERT INTO share_codes (owner_id, code, show_selling_price) VALUES ($1, $2, $3)
         ON CONFLICT (code) DO NOTHING",
        owner_id,
        code,
        show_selling_price,
    )
    .execute(connection)
    .await?;
    Ok(result.rows_affected() == 1)
}

/// Returns false when the owner has no active code.
pub async fn update_price_visibility(
    connection: &mut PgConnection,
    owner_id: Uuid,
    show_selling_price: bool,
) -> sqlx::Result<bool> {
    let result = query!(
        "UPDATE share_codes SET show_selling_price = $2 WHERE owner_id = $1 AND active",
        owner_id,
        show_selling_price,
    )
    .execute(connection)
    .await?;
    Ok(result.rows_affected() == 1)
}

/// Deactivates the owner's code, removes every access and returns the former viewers' ids.
pub async fn deactivate_code(
    connection: &mut PgConnection,
    owner_id: Uuid,
) -> sqlx::Result<Vec<Uuid>> {
    query!(
        "UPDATE share_codes SET active = false WHERE owner_id = $1 AND active",
        owner_id
    )
    .execute(&mut *connection)
    .await?;
    query_scalar!(
        "DELETE FROM share_accesses WHERE owner_id = $1 RETURNING viewer_id",
        owner_id
    )
    .fetch_all(connection)
    .await
}

pub async fn list_viewers(
    connection: &mut PgConnection,
    owner_id: Uuid,
    after: Option<RecencyKey>,
    size: PageSize,
) -> sqlx::Result<Page<Viewer>> {
    let viewers = query_as!(
        Viewer,
        r#"SELECT viewer_id AS "viewer_id!", display_name AS "display_name!",
               redeemed_at AS "redeemed_at!"
           FROM collection_viewers
           WHERE owner_id = $1
               AND (redeemed_at, viewer_id) < (coalesce($2::timestamptz, 'infinity'), $3)
           ORDER BY redeemed_at DESC, viewer_id DESC
           LIMIT $4"#,
        owner_id,
        after.map(|key| key.timestamp.to_utc()),
        after.map_or(Uuid::max(), |key| key.id),
        size.query_limit(),
    )
    .fetch_all(connection)
    .await?;
    Ok(Page::new(viewers, size))
}

/// Returns the owner of `code` if it is active, and keeps it active until the transaction
/// ends. Privileged.
pub async fn lock_active_code(
    connection: &mut PgConnection,
    code: &str,
) -> sqlx::Result<Option<Uuid>> {
    query_scalar!(
        "SELECT owner_id FROM share_codes WHERE code = $1 AND active FOR SHARE",
        code
    )
    .fetch_optional(connection)
    .await
}

/// Privileged.
pub async fn grant_access(
    connection: &mut PgConnection,
    viewer_id: Uuid,
    owner_id: Uuid,
    code: &str,
) -> sqlx::Result<()> {
    query!(
        "INSERT INTO share_accesses (viewer_id, owner_id, code) VALUES ($1, $2, $3)
         ON CONFLICT (viewer_id, owner_id) DO NOTHING",
        viewer_id,
        owner_id,
        code,
    )
    .execute(connection)
    .await?;
    Ok(())
}
