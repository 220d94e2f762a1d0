//! The viewer's side of sharing. The views return only what the transaction's user may see.

use sqlx::{PgConnection, query, query_as, query_scalar};
use uuid::Uuid;

use super::prefer_index_order;
use crate::models::page::{Page, PageSize};
use crate::models::sharing::{RecencyKey, SharedCollection, SharedPiece};

pub async fn find_collection(
    connection: &mut PgConnection,
    owner_id: Uuid,
) -> sqlx::Result<Option<SharedCollection>> {
    query_as!(
        SharedCollection,
        r#"SELECT owner_id AS "owner_id!", display_name AS "display_name!",
               show_selling_price AS "show_selling_price!", piece_count AS "piece_count!",
               preview_photos AS "preview_photos!: _", redeemed_at AS "redeemed_at!"
           FROM shared_collections
           WHERE owner_id = $1"#,
        owner_id,
    )
    .fetch_optional(connection)
    .await
}

pub async fn list_collections(
    connection: &mut PgConnection,
    after: Option<RecencyKey>,
    size: PageSize,
) -> sqlx::Result<Page<SharedCollection>> {
    let collections = query_as!(
        SharedCollection,
        r#"SELECT owner_id AS "owner_id!", display_name AS "display_name!",
               show_selling_price AS "show_selling_price!", piece_count AS "piece_count!",
               preview_photos AS "preview_photos!: _", redeemed_at AS "redeemed_at!"
           FROM shared_collections
           WHERE (redeemed_at, owner_id) < (coalesce($1::timestamptz, 'infinity'), $2)
           ORDER BY redeemed_at DESC, owner_id DESC
           LIMIT $3"#,
        after.map(|key| key.timestamp.to_utc()),
        after.map_or(Uuid::max(), |key| key.id),
        size.query_limit(),
    )
    .fetch_all(connection)
    .await?;
    Ok(Page::new(collections, size))
}

pub async fn has_access(connection: &mut PgConnection, owner_id: Uuid) -> sqlx::Result<bool> {
    query_scalar!(
        r#"SELECT EXISTS (SELECT FROM active_accesses WHERE owner_id = $1) AS "exists!""#,
        owner_id
    )
    .fetch_one(connection)
    .await
}

pub async fn list_pieces(
    connection: &mut PgConnection,
    owner_id: Uuid,
    after: Option<RecencyKey>,
    size: PageSize,
) -> sqlx::Result<Page<SharedPiece>> {
    prefer_index_order(connection).await?;
    let pieces = query_as!(
        SharedPiece,
        r#"SELECT id AS "id!", type AS "piece_type!: _", denomination, country, country_code,
               year, condition AS "condition: _", title, year_label, grade_label, mint_mark,
               catalog_reference, composition, quantity AS "quantity!", selling_price, currency,
               photos AS "photos!: _", created_at AS "created_at!"
           FROM shared_pieces
           WHERE owner_id = $1 AND (created_at, id) < (coalesce($2::timestamptz, 'infinity'), $3)
           ORDER BY created_at DESC, id DESC
           LIMIT $4"#,
        owner_id,
        after.map(|key| key.timestamp.to_utc()),
        after.map_or(Uuid::max(), |key| key.id),
        size.query_limit(),
    )
    .fetch_all(connection)
    .await?;
    Ok(Page::new(pieces, size))
}

/// Returns false when the viewer had no access.
pub async fn delete_access(
    connection: &mut PgConnection,
    viewer_id: Uuid,
    owner_id: Uuid,
) -> sqlx::Result<bool> {
    let result = query!(
        "DELETE FROM share_accesses WHERE viewer_id = $1 AND owner_id = $2",
        viewer_id,
        owner_id
    )
    .execute(connection)
    .await?;
    Ok(result.rows_affected() == 1)
}
