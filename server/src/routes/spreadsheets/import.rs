use anyhow::Context;
use axum::extract::State;
use chrono::Utc;
use exergo_spreadsheets::{
    ColumnDescription, ImportError, ImportOptions, Table, convert_table, describe_columns,
};
use serde::Serialize;
use sha2::{Digest, Sha256};
use utoipa::ToSchema;
use uuid::Uuid;

use super::form::ImportRequest;
use crate::blocking::{BlockingPermit, read_file};
use crate::db;
use crate::db::spreadsheets::imports;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::models::import::{ImportResult, NewImport};
use crate::models::piece_edit::Visibility;
use crate::routes::account::load_user;
use crate::routes::extract::{AuthenticatedUpload, Created, Json};
use crate::routes::guards::begin_write;
use crate::state::AppState;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ImportPreview {
    /// Non-empty rows below the header, including those that an import will skip.
    row_count: u32,
    columns: Vec<ColumnDescription>,
    skipped_sheet_names: Vec<String>,
}

/// Detect the columns of a spreadsheet. Nothing is stored.
#[utoipa::path(
    post,
    path = "/imports/preview",
    operation_id = "previewImport",
    request_body(content = ImportRequest, content_type = "multipart/form-data"),
    responses((status = OK, body = ImportPreview))
)]
pub async fn preview_import(
    State(state): State<AppState>,
    AuthenticatedUpload(user, request): AuthenticatedUpload<ImportRequest>,
) -> ApiResult<Json<ImportPreview>> {
    let mut transaction = state.database.begin_user_transaction(user.id).await?;
    let default_currency = load_user(&mut transaction, user.id).await?.default_currency;
    transaction.commit().await?;

    let build_preview = move || {
        let table = Table::from_bytes(&read_file(request.file.content)?)?;
        Ok(Json(ImportPreview {
            row_count: table.row_count() as u32,
            columns: describe_columns(&table, &request.column_mapping, &default_currency)?,
            skipped_sheet_names: table.skipped_sheet_names().to_vec(),
        }))
    };
    state.spreadsheet_pool.run_task(build_preview).await?
}

/// Import all the pieces of a spreadsheet, or none. A replay of `id` returns the first result.
///
/// Fails with `ambiguous_column` when a price or date can be read in two ways, and with
/// `duplicate_import` when the collection has pieces from an identical file.
#[utoipa::path(
    post,
    path = "/imports",
    operation_id = "createImport",
    request_body(content = ImportRequest, content_type = "multipart/form-data"),
    responses((status = CREATED, body = ImportResult))
)]
pub async fn create_import(
    State(state): State<AppState>,
    AuthenticatedUpload(user, request): AuthenticatedUpload<ImportRequest>,
) -> ApiResult<Created<ImportResult>> {
    let allow_duplicate = request.allow_duplicate;
    // Held until the pieces are inserted, so that it also bounds the converted files in memory.
    let permit = state.spreadsheet_pool.acquire_permit().await;
    // Converted before the user is locked, so that their other writes do not wait for it.
    let import = convert_upload(&state, &permit, user.id, request).await?;

    let mut transaction = begin_write(&state, user.id).await?;
    if let Some(first_result) = imports::find_import(&mut transaction, user.id, import.id).await? {
        return Ok(Created(first_result));
    }
    if !allow_duplicate
        && imports::has_pieces_from_file(&mut transaction, user.id, &import.file_hash).await?
    {
        let message = "file has already been imported; set allowDuplicate to import it again";
        return Err(ApiError::new(ErrorCode::DuplicateImport, message));
    }
    imports::insert_import(&mut transaction, user.id, &import).await?;
    db::events::publish_piece_change(&mut transaction, user.id, Visibility::Viewers).await?;
    let result = imports::find_import(&mut transaction, user.id, import.id).await?;
    transaction.commit().await?;
    Ok(Created(result.context("the inserted import is missing")?))
}

async fn convert_upload(
    state: &AppState,
    permit: &BlockingPermit,
    user_id: Uuid,
    request: ImportRequest,
) -> ApiResult<NewImport> {
    let mut transaction = state.database.begin_user_transaction(user_id).await?;
    let piece_ids = imports::list_collection_piece_ids(&mut transaction, user_id).await?;
    let options = ImportOptions {
        column_mapping: request.column_mapping,
        default_currency: load_user(&mut transaction, user_id).await?.default_currency,
        existing_piece_ids: piece_ids.into_iter().collect(),
        now: Utc::now(),
    };
    transaction.commit().await?;

    let convert_file = move || {
        let bytes = read_file(request.file.content)?;
        Ok(NewImport {
            id: request.id.unwrap_or_else(Uuid::new_v4),
            file_name: request.file.name,
            file_hash: Sha256::digest(&bytes).to_vec(),
            conversion: convert_table(&Table::from_bytes(&bytes)?, &options)?,
        })
    };
    permit.run_task(convert_file).await?
}

impl From<ImportError> for ApiError {
    fn from(error: ImportError) -> Self {
        let code = match error {
            ImportError::Unreadable(_) => ErrorCode::SpreadsheetUnreadable,
            ImportError::TooLarge { .. } => ErrorCode::SpreadsheetTooLarge,
            ImportError::Empty => ErrorCode::SpreadsheetEmpty,
            ImportError::AmbiguousColumn { .. } => ErrorCode::AmbiguousColumn,
            ImportError::InvalidMapping(_) => ErrorCode::InvalidColumnMapping,
        };
        Self::new(code, error.to_string())
    }
}
