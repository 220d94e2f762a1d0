//! Photo rows. A transaction that writes one holds [`super::users::lock_user`] of its owner.

use sqlx::types::Json;
use sqlx::{PgConnection, query, query_as, query_scalar};
use uuid::Uuid;

use crate::models::photo::{Photo, PhotoParent, StoredImage};

pub struct PhotoFile {
    pub storage_key: Uuid,
    /// Of the original.
    pub content_type: String,
}

pub struct DeletedPhoto {
    pub parent: PhotoParent,
    pub storage_key: Uuid,
}

/// Adds the photo after the other photos of `parent`. Returns `None` when `photo_id` is in use.
pub async fn insert_photo(
    connection: &mut PgConnection,
    owner_id: Uuid,
    photo_id: Uuid,
    parent: PhotoParent,
    image: &StoredImage,
) -> sqlx::Result<Option<Photo>> {
    query!(
        r#"INSERT INTO photos (
               owner_id, id, piece_id, shop_item_id, storage_key, content_type, width, height,
               crop, position
           )
           VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9,
                   (SELECT count(*) FROM photos WHERE piece_id = $3 OR shop_item_id = $4))
           ON CONFLICT (id) DO NOTHING
           RETURNING photo_to_json(photos) AS "photo!: Json<Photo>""#,
        owner_id,
        photo_id,
        parent.piece_id(),
        parent.shop_item_id(),
        image.storage_key,
        image.content_type,
        image.width,
        image.height,
        image.crop.map(Json) as _,
    )
    .map(|row| row.photo.0)
    .fetch_optional(connection)
    .await
}

/// Finds a photo of the transaction's user, of a collection shared with them, or of the shop.
pub async fn find_readable_file(
    connection: &mut PgConnection,
    photo_id: Uuid,
) -> sqlx::Result<Option<PhotoFile>> {
    query_as!(
        PhotoFile,
        r#"SELECT storage_key AS "storage_key!", content_type AS "content_type!"
           FROM readable_photos
           WHERE id = $1"#,
        photo_id,
    )
    .fetch_optional(connection)
    .await
}

/// `photo_ids` must be all the photos of one parent.
pub async fn update_positions(
    connection: &mut PgConnection,
    owner_id: Uuid,
    photo_ids: &[Uuid],
) -> sqlx::Result<()> {
    query!(
        "UPDATE photos SET position = array_position($2, id) - 1
         WHERE owner_id = $1 AND id = ANY($2)",
        owner_id,
        photo_ids,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Deletes the photo and closes the gap in the positions of its parent.
pub async fn delete_photo(
    connection: &mut PgConnection,
    owner_id: Uuid,
    photo_id: Uuid,
) -> sqlx::Result<Option<DeletedPhoto>> {
    let row = query!(
        "DELETE FROM photos WHERE owner_id = $1 AND id = $2
         RETURNING piece_id, shop_item_id, position, storage_key",
        owner_id,
        photo_id,
    )
    .fetch_optional(&mut *connection)
    .await?;
    let Some(row) = row else { return Ok(None) };

    query!(
        "UPDATE photos SET position = position - 1
         WHERE (piece_id = $1 OR shop_item_id = $2) AND position > $3",
        row.piece_id,
        row.shop_item_id,
        row.position,
    )
    .execute(connection)
    .await?;
    let parent = PhotoParent::from_ids(row.piece_id, row.shop_item_id);
    Ok(Some(DeletedPhoto {
        parent: parent.expect("a check constraint requires exactly one parent"),
        storage_key: row.storage_key,
    }))
}

/// Returns those of `storage_keys` that no photo has. Privileged.
pub async fn filter_unreferenced_keys(
    connection: &mut PgConnection,
    storage_keys: &[Uuid],
) -> sqlx::Result<Vec<Uuid>> {
    query_scalar!(
        r#"SELECT key AS "key!"
           FROM unnest($1::uuid[]) AS key
           WHERE NOT EXISTS (SELECT FROM photos WHERE storage_key = key)"#,
        storage_keys,
    )
    .fetch_all(connection)
    .await
}
