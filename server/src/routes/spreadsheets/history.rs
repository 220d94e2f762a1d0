use axum::extract::State;
use axum::http::StatusCode;
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::db::spreadsheets::imports;
use crate::error::{ApiError, ApiResult};
use crate::models::import::{ImportResult, ImportSummary};
use crate::models::piece_edit::Visibility;
use crate::models::session::AuthenticatedUser;
use crate::routes::extract::{Json, Path};
use crate::routes::guards::begin_write;
use crate::state::AppState;
use crate::{db, jobs};

#[derive(Serialize, ToSchema)]
pub struct ImportList {
    imports: Vec<ImportSummary>,
}

/// List the imports that still have pieces, newest first.
#[utoipa::path(
    get,
    path = "/imports",
    operation_id = "listImports",
    responses((status = OK, body = ImportList))
)]
pub async fn list_imports(
    State(state): State<AppState>,
    user: AuthenticatedUser,
) -> ApiResult<Json<ImportList>> {
    let mut transaction = state.database.begin_user_transaction(user.id).await?;
    let mut imports = imports::list_summaries(&mut transaction, user.id, None).await?;
    transaction.commit().await?;
    imports.retain(|import| import.remaining_count > 0);
    Ok(Json(ImportList { imports }))
}

/// Get an import with its report.
#[utoipa::path(
    get,
    path = "/imports/{id}",
    operation_id = "getImport",
    responses((status = OK, body = ImportResult))
)]
pub async fn get_import(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<ImportResult>> {
    let mut transaction = state.database.begin_user_transaction(user.id).await?;
    let result = imports::find_import(&mut transaction, user.id, id).await?;
    transaction.commit().await?;
    result
        .map(Json)
        .ok_or_else(|| ApiError::new_not_found_error("import"))
}

/// Delete an import and its pieces, including their later edits and photos.
#[utoipa::path(
    delete,
    path = "/imports/{id}",
    operation_id = "undoImport",
    responses((status = NO_CONTENT))
)]
pub async fn undo_import(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Path(id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    let mut transaction = begin_write(&state, user.id).await?;
    let piece_ids = imports::list_imported_piece_ids(&mut transaction, user.id, id).await?;
    let storage_keys = db::pieces::delete_pieces(&mut transaction, user.id, &piece_ids).await?;
    if !imports::delete_import(&mut transaction, user.id, id).await? {
        return Err(ApiError::new_not_found_error("import"));
    }
    jobs::enqueue_file_removal(&mut transaction, &storage_keys).await?;
    db::events::publish_piece_change(&mut transaction, user.id, Visibility::Viewers).await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}
