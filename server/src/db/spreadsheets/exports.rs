use exergo_spreadsheets::PieceRecord;
use sqlx::{PgConnection, query_as};
use uuid::Uuid;

/// A photo, with the fields of its piece that name its file.
pub struct ExportedPhoto {
    pub piece_id: Uuid,
    pub piece_name: String,
    pub position: i32,
    pub storage_key: Uuid,
    pub content_type: String,
}

/// Lists the whole collection, newest first.
pub async fn list_pieces(
    connection: &mut PgConnection,
    owner_id: Uuid,
) -> sqlx::Result<Vec<PieceRecord>> {
    query_as!(
        PieceRecord,
        r#"SELECT id AS "exported_id?", type AS "piece_type: _", denomination, title, country,
               country_code, year, year_label, condition AS "condition: _", grade_label,
               mint_mark, catalog_reference, composition, quantity, price_paid, selling_price,
               currency, acquired_from, acquired_at, storage_location, serial_number, notes,
               created_at AS "created_at?"
           FROM pieces
           WHERE owner_id = $1
           ORDER BY created_at DESC, id DESC"#,
        owner_id,
    )
    .fetch_all(connection)
    .await
}

pub async fn list_photos(
    connection: &mut PgConnection,
    owner_id: Uuid,
) -> sqlx::Result<Vec<ExportedPhoto>> {
    query_as!(
        ExportedPhoto,
        r#"SELECT pieces.id AS piece_id, position, storage_key, content_type,
               concat_ws(' ', country, coalesce(denomination, title), year) AS "piece_name!"
           FROM photos
           JOIN pieces ON pieces.id = photos.piece_id
           WHERE photos.owner_id = $1
           ORDER BY pieces.id, position"#,
        owner_id,
    )
    .fetch_all(connection)
    .await
}
