use sqlx::{PgConnection, query_scalar};
use uuid::Uuid;

pub async fn get_installation_id(connection: &mut PgConnection) -> sqlx::Result<Uuid> {
    query_scalar!("SELECT id FROM installation")
        .fetch_one(connection)
        .await
}

pub async fn rotate_sync_epoch(connection: &mut PgConnection) -> sqlx::Result<Uuid> {
    query_scalar!("UPDATE installation SET sync_epoch = gen_random_uuid() RETURNING sync_epoch")
        .fetch_one(connection)
        .await
}
