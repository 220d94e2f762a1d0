use axum::extract::State;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::load_piece;
use crate::db;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::models::page::{Cursor, Page, PageSize};
use crate::models::piece::Piece;
use crate::models::session::AuthenticatedUser;
use crate::models::sync::{PieceChange, SyncPosition};
use crate::models::timestamp::Timestamp;
use crate::routes::extract::{Json, Path, Query};
use crate::state::AppState;

#[derive(Deserialize, IntoParams)]
pub struct PieceQuery {
    /// From the previous page or pull. Without it the list starts at the oldest change.
    #[param(value_type = Option<String>)]
    cursor: Option<Cursor<SyncPosition>>,
    #[serde(default)]
    limit: PageSize,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PiecePage {
    pieces: Vec<Piece>,
    deleted_ids: Vec<Uuid>,
    /// For the next page or, when `hasMore` is false, for the next pull.
    cursor: String,
    has_more: bool,
    /// Lets the client correct its clock.
    server_time: Timestamp,
}

impl PiecePage {
    fn new(changes: Page<PieceChange>, head: SyncPosition) -> Self {
        let revision = match changes.rows.last() {
            Some(last_change) if changes.has_more => last_change.revision(),
            _ => head.revision,
        };
        let mut page = Self {
            pieces: Vec::with_capacity(changes.rows.len()),
            deleted_ids: Vec::new(),
            cursor: Cursor(SyncPosition { revision, ..head }).encode(),
            has_more: changes.has_more,
            server_time: Timestamp::now(),
        };
        for change in changes.rows {
            match change {
                PieceChange::Saved(piece) => page.pieces.push(*piece),
                PieceChange::Deleted { piece_id, .. } => page.deleted_ids.push(piece_id),
            }
        }
        page
    }
}

/// Pull the caller's pieces that were saved or deleted after a cursor.
///
/// After a database restore an older cursor fails with `cursor_expired`.
#[utoipa::path(
    get,
    path = "/pieces",
    operation_id = "listPieces",
    params(PieceQuery),
    responses((status = OK, body = PiecePage))
)]
pub async fn list_pieces(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Query(query): Query<PieceQuery>,
) -> ApiResult<Json<PiecePage>> {
    let mut transaction = state.database.begin_user_transaction(user.id).await?;
    let Some(head) = db::sync::find_head(&mut transaction, user.id).await? else {
        return Err(ApiError::new_account_deleted_error());
    };
    let after_revision = match query.cursor {
        None => 0,
        Some(Cursor(position)) if position.is_ancestor_of(head) => position.revision,
        Some(_) => {
            let message = "cursor: is not in the history of this database; pull from the start";
            return Err(ApiError::new(ErrorCode::CursorExpired, message));
        }
    };
    let changes = db::sync::list_changes(
        &mut transaction,
        user.id,
        after_revision,
        head.revision,
        query.limit,
    )
    .await?;
    transaction.commit().await?;
    Ok(Json(PiecePage::new(changes, head)))
}

/// Read one of the caller's pieces.
#[utoipa::path(
    get,
    path = "/pieces/{id}",
    operation_id = "getPiece",
    responses((status = OK, body = Piece))
)]
pub async fn get_piece(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<Piece>> {
    let mut transaction = state.database.begin_user_transaction(user.id).await?;
    let piece = load_piece(&mut transaction, user.id, id).await?;
    transaction.commit().await?;
    Ok(Json(piece))
}
