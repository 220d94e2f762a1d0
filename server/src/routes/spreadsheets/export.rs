//! Exports have every field of every piece, with headers in the account's language.

use axum::body::Body;
use axum::extract::State;
use axum::http::header::{CONTENT_DISPOSITION, CONTENT_TYPE};
use axum::response::{IntoResponse, Response};
use exergo_catalog::Language;
use exergo_spreadsheets::{ExportError, PieceRecord, write_csv, write_xlsx};

use super::archive::{ArchiveContent, stream_archive};
use crate::db::spreadsheets::exports;
use crate::error::ApiResult;
use crate::models::session::AuthenticatedUser;
use crate::routes::openapi::BinaryFile;
use crate::state::AppState;

const CSV_FILE_NAME: &str = "collection.csv";
const XLSX_FILE_NAME: &str = "collection.xlsx";
const XLSX_CONTENT_TYPE: &str = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet";

/// Download the collection as UTF-8 CSV.
#[utoipa::path(
    get,
    path = "/exports/collection.csv",
    operation_id = "exportCsv",
    responses((status = OK, body = BinaryFile, content_type = "text/csv"))
)]
pub async fn export_csv(
    State(state): State<AppState>,
    user: AuthenticatedUser,
) -> ApiResult<Response> {
    let file = write_collection(&state, user, write_csv).await?;
    Ok(build_attachment(
        CSV_FILE_NAME,
        "text/csv; charset=utf-8",
        file.into(),
    ))
}

/// Download the collection as an Excel workbook.
#[utoipa::path(
    get,
    path = "/exports/collection.xlsx",
    operation_id = "exportXlsx",
    responses((status = OK, body = BinaryFile, content_type = XLSX_CONTENT_TYPE))
)]
pub async fn export_xlsx(
    State(state): State<AppState>,
    user: AuthenticatedUser,
) -> ApiResult<Response> {
    let file = write_collection(&state, user, write_xlsx).await?;
    Ok(build_attachment(
        XLSX_FILE_NAME,
        XLSX_CONTENT_TYPE,
        file.into(),
    ))
}

/// Download both spreadsheets and the original photos as a streamed archive.
#[utoipa::path(
    get,
    path = "/exports/collection.zip",
    operation_id = "exportZip",
    responses((status = OK, body = BinaryFile, content_type = "application/zip"))
)]
pub async fn export_zip(
    State(state): State<AppState>,
    user: AuthenticatedUser,
) -> ApiResult<Response> {
    let spreadsheets = write_collection(&state, user, |pieces, language| {
        Ok(vec![
            (CSV_FILE_NAME, write_csv(pieces, language)?),
            (XLSX_FILE_NAME, write_xlsx(pieces, language)?),
        ])
    })
    .await?;
    let mut transaction = state.database.begin_user_transaction(user.id).await?;
    let photos = exports::list_photos(&mut transaction, user.id).await?;
    transaction.commit().await?;

    let body = stream_archive(
        ArchiveContent {
            spreadsheets,
            photos,
        },
        state.storage,
    );
    Ok(build_attachment("collection.zip", "application/zip", body))
}

async fn write_collection<Output: Send + 'static>(
    state: &AppState,
    user: AuthenticatedUser,
    write_pieces: fn(&[PieceRecord], Language) -> Result<Output, ExportError>,
) -> anyhow::Result<Output> {
    // Acquired first, so that a waiting export holds no pieces in memory.
    let permit = state.spreadsheet_pool.acquire_permit().await;
    let mut transaction = state.database.begin_user_transaction(user.id).await?;
    let pieces = exports::list_pieces(&mut transaction, user.id).await?;
    transaction.commit().await?;
    Ok(permit
        .run_task(move || write_pieces(&pieces, user.language))
        .await??)
}

fn build_attachment(file_name: &str, content_type: &str, body: Body) -> Response {
    let headers = [
        (CONTENT_TYPE, content_type.to_owned()),
        (
            CONTENT_DISPOSITION,
            format!("attachment; filename=\"{file_name}\""),
        ),
    ];
    (headers, body).into_response()
}
