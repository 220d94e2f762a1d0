//! A transaction that writes an import holds [`crate::db::users::lock_user`] of its owner.

use exergo_spreadsheets::{ImportReport, PieceRecord};
use sqlx::types::Json;
use sqlx::{PgConnection, query, query_as, query_scalar};
use uuid::Uuid;

use crate::db::sync::allocate_revisions;
use crate::models::import::{ImportResult, ImportSummary, NewImport};

/// Bounds the size of one statement's parameters.
const INSERT_BATCH_SIZE: usize = 5000;

pub async fn insert_import(
    connection: &mut PgConnection,
    owner_id: Uuid,
    import: &NewImport,
) -> sqlx::Result<()> {
    let pieces = &import.conversion.pieces;
    query!(
        "INSERT INTO imports (owner_id, id, file_name, file_hash, imported_count, report)
         VALUES ($1, $2, $3, $4, $5, $6)",
        owner_id,
        import.id,
        import.file_name,
        import.file_hash,
        pieces.len() as i32,
        Json(&import.conversion.report) as _,
    )
    .execute(&mut *connection)
    .await?;

    for (batch_index, batch) in pieces.chunks(INSERT_BATCH_SIZE).enumerate() {
        insert_pieces(
            connection,
            owner_id,
            import.id,
            batch,
            batch_index * INSERT_BATCH_SIZE,
        )
        .await?;
    }
    Ok(())
}

/// Pieces without `created_at` get timestamps that descend by one millisecond, so that a
/// collection sorted by newest shows them in file order. `start_index` is the index of
/// `pieces[0]` in the import.
async fn insert_pieces(
    connection: &mut PgConnection,
    owner_id: Uuid,
    import_id: Uuid,
    pieces: &[PieceRecord],
    start_index: usize,
) -> sqlx::Result<()> {
    let first_revision = allocate_revisions(connection, owner_id, pieces.len() as i64).await?;
    query!(
        "INSERT INTO pieces (
             id, owner_id, import_id, revision, created_at,
             type, denomination, title, country, country_code, year, year_label, condition,
             grade_label, mint_mark, catalog_reference, composition, quantity, price_paid,
             selling_price, currency, acquired_from, acquired_at, storage_location,
             serial_number, notes
         )
         SELECT gen_random_uuid(), $1, $2, $3 + ordinal - 1,
             coalesce(created_at, now() - ($4 + ordinal) * interval '1 millisecond'),
             type, denomination, title, country, country_code, year, year_label, condition,
             grade_label, mint_mark, catalog_reference, composition, quantity, price_paid,
             selling_price, currency, acquired_from, acquired_at, storage_location,
             serial_number, notes
         FROM unnest(
             $5::timestamptz[], $6::piece_type[], $7::text[], $8::text[], $9::text[], $10::text[],
             $11::integer[], $12::text[], $13::piece_condition[], $14::text[], $15::text[],
             $16::text[], $17::text[], $18::integer[], $19::numeric[], $20::numeric[],
             $21::text[], $22::text[], $23::date[], $24::text[], $25::text[], $26::text[]
         ) WITH ORDINALITY AS imported (
             created_at, type, denomination, title, country, country_code, year, year_label,
             condition, grade_label, mint_mark, catalog_reference, composition, quantity,
             price_paid, selling_price, currency, acquired_from, acquired_at, storage_location,
             serial_number, notes, ordinal
         )",
        owner_id,
        import_id,
        first_revision,
        start_index as i64,
        collect_column(pieces, |piece| piece.created_at) as _,
        collect_column(pieces, |piece| piece.piece_type) as _,
        collect_column(pieces, |piece| &piece.denomination) as _,
        collect_column(pieces, |piece| &piece.title) as _,
        collect_column(pieces, |piece| &piece.country) as _,
        collect_column(pieces, |piece| &piece.country_code) as _,
        collect_column(pieces, |piece| piece.year) as _,
        collect_column(pieces, |piece| &piece.year_label) as _,
        collect_column(pieces, |piece| piece.condition) as _,
        collect_column(pieces, |piece| &piece.grade_label) as _,
        collect_column(pieces, |piece| &piece.mint_mark) as _,
        collect_column(pieces, |piece| &piece.catalog_reference) as _,
        collect_column(pieces, |piece| &piece.composition) as _,
        collect_column(pieces, |piece| piece.quantity) as _,
        collect_column(pieces, |piece| piece.price_paid) as _,
        collect_column(pieces, |piece| piece.selling_price) as _,
        collect_column(pieces, |piece| &piece.currency) as _,
        collect_column(pieces, |piece| &piece.acquired_from) as _,
        collect_column(pieces, |piece| piece.acquired_at) as _,
        collect_column(pieces, |piece| &piece.storage_location) as _,
        collect_column(pieces, |piece| &piece.serial_number) as _,
        collect_column(pieces, |piece| &piece.notes) as _,
    )
    .execute(connection)
    .await?;
    Ok(())
}

fn collect_column<'a, Value>(
    pieces: &'a [PieceRecord],
    get_value: impl Fn(&'a PieceRecord) -> Value,
) -> Vec<Value> {
    pieces.iter().map(get_value).collect()
}

pub async fn find_import(
    connection: &mut PgConnection,
    owner_id: Uuid,
    import_id: Uuid,
) -> sqlx::Result<Option<ImportResult>> {
    let summary = list_summaries(connection, owner_id, Some(import_id))
        .await?
        .pop();
    let report = query_scalar!(
        r#"SELECT report AS "report: Json<ImportReport>"
           FROM imports
           WHERE owner_id = $1 AND id = $2"#,
        owner_id,
        import_id,
    )
    .fetch_optional(connection)
    .await?;
    Ok(summary
        .zip(report)
        .map(|(summary, Json(report))| ImportResult { summary, report }))
}

/// Lists the owner's imports, newest first, or only the one with `import_id`.
pub async fn list_summaries(
    connection: &mut PgConnection,
    owner_id: Uuid,
    import_id: Option<Uuid>,
) -> sqlx::Result<Vec<ImportSummary>> {
    query_as!(
        ImportSummary,
        r#"SELECT id, file_name, imported_count, created_at,
               remaining_count::integer AS "remaining_count!",
               edited_count::integer AS "edited_count!"
           FROM imports, LATERAL (
               SELECT count(*) AS remaining_count,
                   count(*) FILTER (
                       WHERE field_timestamps <> '{}'
                           OR pieces.id IN (SELECT piece_id FROM photos WHERE owner_id = $1)
                   ) AS edited_count
               FROM pieces
               WHERE owner_id = $1 AND import_id = imports.id
           ) AS counts
           WHERE owner_id = $1 AND ($2::uuid IS NULL OR id = $2)
           ORDER BY created_at DESC"#,
        owner_id,
        import_id,
    )
    .fetch_all(connection)
    .await
}

/// Tests whether the collection still has a piece from a file with `file_hash`.
pub async fn has_pieces_from_file(
    connection: &mut PgConnection,
    owner_id: Uuid,
    file_hash: &[u8],
) -> sqlx::Result<bool> {
    query_scalar!(
        r#"SELECT EXISTS (
               SELECT FROM imports
               JOIN pieces ON pieces.owner_id = $1 AND pieces.import_id = imports.id
               WHERE imports.owner_id = $1 AND file_hash = $2
           ) AS "exists!""#,
        owner_id,
        file_hash,
    )
    .fetch_one(connection)
    .await
}

/// Lists the ids of all the owner's pieces.
pub async fn list_collection_piece_ids(
    connection: &mut PgConnection,
    owner_id: Uuid,
) -> sqlx::Result<Vec<Uuid>> {
    query_scalar!("SELECT id FROM pieces WHERE owner_id = $1", owner_id)
        .fetch_all(connection)
        .await
}

pub async fn list_imported_piece_ids(
    connection: &mut PgConnection,
    owner_id: Uuid,
    import_id: Uuid,
) -> sqlx::Result<Vec<Uuid>> {
    query_scalar!(
        "SELECT id FROM pieces WHERE owner_id = $1 AND import_id = $2",
        owner_id,
        import_id
    )
    .fetch_all(connection)
    .await
}

/// Deletes the import, but not its pieces. Returns false when it does not exist.
pub async fn delete_import(
    connection: &mut PgConnection,
    owner_id: Uuid,
    import_id: Uuid,
) -> sqlx::Result<bool> {
    let result = query!(
        "DELETE FROM imports WHERE owner_id = $1 AND id = $2",
        owner_id,
        import_id
    )
    .execute(connection)
    .await?;
    Ok(result.rows_affected() == 1)
}
