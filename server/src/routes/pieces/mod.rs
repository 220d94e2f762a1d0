mod analyze;
mod create;
mod delete;
mod read;
mod update;

use axum::extract::DefaultBodyLimit;
use sqlx::PgConnection;
use utoipa_axum::router::{OpenApiRouter, UtoipaMethodRouterExt};
use utoipa_axum::routes;
use uuid::Uuid;

use super::extract::MAX_PHOTO_FORM_BYTES;
use crate::db;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::models::input::NullableText;
use crate::models::piece::Piece;
use crate::state::AppState;

type Title = NullableText<200>;
type YearLabel = NullableText<40>;
type GradeLabel = NullableText<40>;
type Notes = NullableText<1000>;
type AcquiredFrom = NullableText<120>;
type StorageLocation = NullableText<120>;
type SerialNumber = NullableText<60>;

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::default()
        .routes(routes!(read::list_pieces, create::create_piece))
        .routes(routes!(
            read::get_piece,
            update::update_piece,
            delete::delete_piece
        ))
        .routes(routes!(analyze::analyze_piece).layer(DefaultBodyLimit::max(MAX_PHOTO_FORM_BYTES)))
}

/// Fails with `piece_deleted` for a tombstone of the owner, and with `not_found` otherwise.
pub async fn load_piece(
    connection: &mut PgConnection,
    owner_id: Uuid,
    piece_id: Uuid,
) -> ApiResult<Piece> {
    if let Some(piece) = db::pieces::find_piece(connection, owner_id, piece_id).await? {
        return Ok(piece);
    }
    ensure_not_deleted(connection, owner_id, piece_id).await?;
    Err(ApiError::new_not_found_error("piece"))
}

async fn ensure_not_deleted(
    connection: &mut PgConnection,
    owner_id: Uuid,
    piece_id: Uuid,
) -> ApiResult<()> {
    if db::pieces::is_deleted(connection, owner_id, piece_id).await? {
        let message = format!("piece {piece_id} has been deleted");
        return Err(ApiError::new(ErrorCode::PieceDeleted, message));
    }
    Ok(())
}
