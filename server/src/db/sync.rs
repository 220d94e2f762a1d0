//! The change feed of a collection: pieces and tombstones in revision order.

use sqlx::{PgConnection, query, query_as, query_scalar};
use uuid::Uuid;

use super::prefer_index_order;
use crate::models::page::{Page, PageSize};
use crate::models::piece::Piece;
use crate::models::sync::{PieceChange, SyncPosition};

/// Reserves `count` consecutive revisions and returns the first. The owner's row stays locked
/// until the transaction ends, so a reader never sees a revision before a lower one.
pub async fn allocate_revisions(
    connection: &mut PgConnection,
    owner_id: Uuid,
    count: i64,
) -> sqlx::Result<i64> {
    let last_revision = query_scalar!(
        "UPDATE users SET piece_revision = piece_revision + $2 WHERE id = $1
         RETURNING piece_revision",
        owner_id,
        count,
    )
    .fetch_one(connection)
    .await?;
    Ok(last_revision - count + 1)
}

/// Returns the newest committed position of the owner's collection.
pub async fn find_head(
    connection: &mut PgConnection,
    owner_id: Uuid,
) -> sqlx::Result<Option<SyncPosition>> {
    query_as!(
        SyncPosition,
        "SELECT sync_epoch AS epoch, piece_revision AS revision
         FROM users, installation
         WHERE users.id = $1",
        owner_id,
    )
    .fetch_optional(connection)
    .await
}

/// Lists the changes above `after_revision` up to `head_revision`. The upper bound makes the two
/// queries consistent: whatever is written between them gets a revision above it.
pub async fn list_changes(
    connection: &mut PgConnection,
    owner_id: Uuid,
    after_revision: i64,
    head_revision: i64,
    size: PageSize,
) -> sqlx::Result<Page<PieceChange>> {
    prefer_index_order(connection).await?;
    let pieces = query_as!(
        Piece,
        r#"SELECT id, revision, type AS "piece_type: _", denomination, country, country_code,
               year, condition AS "condition: _", title, year_label, grade_label, mint_mark,
               catalog_reference, composition, quantity, notes, price_paid, selling_price,
               currency, acquired_from, acquired_at, storage_location, serial_number,
               ai_status AS "ai_status: _", analysis_suggestion AS "analysis_suggestion: _",
               created_at, updated_at,
               to_json(ARRAY(
                   SELECT photo_to_json(photos) FROM photos
                   WHERE piece_id = pieces.id ORDER BY position
               )) AS "photos!: _"
           FROM pieces
           WHERE owner_id = $1 AND revision > $2 AND revision <= $3
           ORDER BY revision
           LIMIT $4"#,
        owner_id,
        after_revision,
        head_revision,
        size.query_limit(),
    )
    .fetch_all(&mut *connection)
    .await?;
    let mut changes = query!(
        "SELECT piece_id, revision
         FROM piece_tombstones
         WHERE owner_id = $1 AND revision > $2 AND revision <= $3
         ORDER BY revision
         LIMIT $4",
        owner_id,
        after_revision,
        head_revision,
        size.query_limit(),
    )
    .map(|row| PieceChange::Deleted {
        piece_id: row.piece_id,
        revision: row.revision,
    })
    .fetch_all(connection)
    .await?;

    changes.extend(pieces.into_iter().map(Box::new).map(PieceChange::Saved));
    changes.sort_by_key(PieceChange::revision);
    Ok(Page::new(changes, size))
}
