use axum::extract::State;
use axum::http::StatusCode;
use uuid::Uuid;

use super::load_piece;
use crate::error::ApiResult;
use crate::models::piece_edit::Visibility;
use crate::models::session::AuthenticatedUser;
use crate::routes::extract::Path;
use crate::routes::guards::begin_write;
use crate::state::AppState;
use crate::{db, jobs};

/// Delete a piece and its photos. A deletion wins over every edit.
#[utoipa::path(
    delete,
    path = "/pieces/{id}",
    operation_id = "deletePiece",
    responses((status = NO_CONTENT, description = "Also when the caller has already deleted it"))
)]
pub async fn delete_piece(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Path(id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    let mut transaction = begin_write(&state, user.id).await?;
    if db::pieces::is_deleted(&mut transaction, user.id, id).await? {
        return Ok(StatusCode::NO_CONTENT);
    }
    let piece = load_piece(&mut transaction, user.id, id).await?;

    let storage_keys = db::pieces::delete_pieces(&mut transaction, user.id, &[piece.id]).await?;
    jobs::enqueue_file_removal(&mut transaction, &storage_keys).await?;
    db::events::publish_piece_change(&mut transaction, user.id, Visibility::Viewers).await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}
