//! Single pieces. A transaction that writes one holds [`super::users::lock_user`] of its owner.

use std::collections::BTreeMap;

use exergo_catalog::{Condition, PieceType};
use sqlx::types::Json;
use sqlx::{PgConnection, query, query_as, query_scalar};
use uuid::Uuid;

use super::sync::allocate_revisions;
use crate::models::piece::{AiStatus, Piece, Suggestion};
use crate::models::piece_edit::{FieldTimestamps, PieceField};
use crate::models::timestamp::Timestamp;

pub async fn find_piece(
    connection: &mut PgConnection,
    owner_id: Uuid,
    piece_id: Uuid,
) -> sqlx::Result<Option<Piece>> {
    query_as!(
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
           WHERE owner_id = $1 AND id = $2"#,
        owner_id,
        piece_id,
    )
    .fetch_optional(connection)
    .await
}

pub async fn is_deleted(
    connection: &mut PgConnection,
    owner_id: Uuid,
    piece_id: Uuid,
) -> sqlx::Result<bool> {
    query_scalar!(
        r#"SELECT EXISTS (
               SELECT FROM piece_tombstones WHERE owner_id = $1 AND piece_id = $2
           ) AS "exists!""#,
        owner_id,
        piece_id,
    )
    .fetch_one(connection)
    .await
}

pub async fn get_field_timestamps(
    connection: &mut PgConnection,
    owner_id: Uuid,
    piece_id: Uuid,
) -> sqlx::Result<FieldTimestamps> {
    query!(
        r#"SELECT initial_timestamp,
               field_timestamps AS "edited: Json<BTreeMap<PieceField, Timestamp>>"
           FROM pieces
           WHERE owner_id = $1 AND id = $2"#,
        owner_id,
        piece_id,
    )
    .map(|row| FieldTimestamps {
        initial: row.initial_timestamp.into(),
        edited: row.edited.0,
    })
    .fetch_one(connection)
    .await
}

/// Returns false when another user's piece has the same id.
pub async fn insert_piece(
    connection: &mut PgConnection,
    owner_id: Uuid,
    piece: &Piece,
) -> sqlx::Result<bool> {
    // Only claims the id, so that one statement writes the fields of new and edited pieces.
    let result = query!(
        "INSERT INTO pieces (owner_id, id, type, currency, created_at, initial_timestamp, revision)
         VALUES ($1, $2, $3, $4, $5, $6, 0)
         ON CONFLICT (id) DO NOTHING",
        owner_id,
        piece.id,
        piece.piece_type as PieceType,
        piece.currency,
        piece.created_at.to_utc(),
        piece.updated_at.to_utc(),
    )
    .execute(&mut *connection)
    .await?;
    if result.rows_affected() == 0 {
        return Ok(false);
    }
    let timestamps = FieldTimestamps::new(piece.updated_at);
    update_piece(connection, owner_id, piece, &timestamps).await?;
    Ok(true)
}

/// Writes the fields of `piece` under a new revision. Its photos are not written.
pub async fn update_piece(
    connection: &mut PgConnection,
    owner_id: Uuid,
    piece: &Piece,
    timestamps: &FieldTimestamps,
) -> sqlx::Result<()> {
    let revision = allocate_revisions(connection, owner_id, 1).await?;
    query!(
        "UPDATE pieces
         SET revision = $3, updated_at = $4, field_timestamps = $5, type = $6, denomination = $7,
             country = $8, country_code = $9, year = $10, condition = $11, title = $12,
             year_label = $13, grade_label = $14, mint_mark = $15, catalog_reference = $16,
             composition = $17, quantity = $18, notes = $19, price_paid = $20,
             selling_price = $21, currency = $22, acquired_from = $23, acquired_at = $24,
             storage_location = $25, serial_number = $26, ai_status = $27,
             analysis_suggestion = $28
         WHERE owner_id = $1 AND id = $2",
        owner_id,
        piece.id,
        revision,
        timestamps.find_newest_timestamp().to_utc(),
        Json(&timestamps.edited) as _,
        piece.piece_type as PieceType,
        piece.denomination,
        piece.country,
        piece.country_code,
        piece.year,
        piece.condition as Option<Condition>,
        piece.title,
        piece.year_label,
        piece.grade_label,
        piece.mint_mark,
        piece.catalog_reference,
        piece.composition,
        piece.quantity,
        piece.notes,
        piece.price_paid,
        piece.selling_price,
        piece.currency,
        piece.acquired_from,
        piece.acquired_at,
        piece.storage_location,
        piece.serial_number,
        piece.ai_status as AiStatus,
        piece.analysis_suggestion.as_ref() as Option<&Json<Suggestion>>,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Gives the piece a new revision, so that devices pull a change of its photos.
pub async fn bump_revision(
    connection: &mut PgConnection,
    owner_id: Uuid,
    piece_id: Uuid,
) -> sqlx::Result<()> {
    let revision = allocate_revisions(connection, owner_id, 1).await?;
    query!(
        "UPDATE pieces SET revision = $3 WHERE owner_id = $1 AND id = $2",
        owner_id,
        piece_id,
        revision
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Replaces the pieces with tombstones and returns the storage keys of their photos.
pub async fn delete_pieces(
    connection: &mut PgConnection,
    owner_id: Uuid,
    piece_ids: &[Uuid],
) -> sqlx::Result<Vec<Uuid>> {
    let first_revision = allocate_revisions(connection, owner_id, piece_ids.len() as i64).await?;
    let storage_keys = query_scalar!(
        "DELETE FROM photos WHERE owner_id = $1 AND piece_id = ANY($2) RETURNING storage_key",
        owner_id,
        piece_ids,
    )
    .fetch_all(&mut *connection)
    .await?;
    query!(
        "WITH deleted AS (DELETE FROM pieces WHERE owner_id = $1 AND id = ANY($2) RETURNING id)
         INSERT INTO piece_tombstones (owner_id, piece_id, revision)
         SELECT $1, id, $3 + row_number() OVER () - 1 FROM deleted",
        owner_id,
        piece_ids,
        first_revision,
    )
    .execute(connection)
    .await?;
    Ok(storage_keys)
}
