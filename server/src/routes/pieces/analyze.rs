use std::fs::File;

use axum::extract::State;
use exergo_catalog::Language;
use utoipa::ToSchema;

use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::models::piece::Suggestion;
use crate::reader::MAX_PHOTOS_PER_ANALYSIS;
use crate::routes::extract::{AuthenticatedUpload, Json, PhotoForm};
use crate::routes::openapi::BinaryFile;
use crate::state::AppState;

#[derive(ToSchema)]
struct AnalyzePieceRequest {
    /// One side of the piece, or both.
    #[schema(rename = "file", value_type = Vec<BinaryFile>, min_items = 1, max_items = 2)]
    files: Vec<File>,
    /// The language of the suggested text. Defaults to the account's.
    language: Option<Language>,
}

impl TryFrom<PhotoForm> for AnalyzePieceRequest {
    type Error = ApiError;

    fn try_from(form: PhotoForm) -> ApiResult<Self> {
        if !(1..=MAX_PHOTOS_PER_ANALYSIS).contains(&form.files.len()) {
            let message = format!("file: must be given 1 to {MAX_PHOTOS_PER_ANALYSIS} times");
            return Err(ApiError::new_validation_error(message));
        }
        Ok(Self {
            language: form.parse_optional("language")?,
            files: form.files,
        })
    }
}

/// Read a piece from its photos, which are not stored.
///
/// Fails with `nothing_read` when nothing is legible, and with `reader_busy` during a burst.
#[utoipa::path(
    post,
    path = "/pieces/analyze",
    operation_id = "analyzePiece",
    request_body(content = AnalyzePieceRequest, content_type = "multipart/form-data"),
    responses((status = OK, body = Suggestion))
)]
pub async fn analyze_piece(
    State(state): State<AppState>,
    AuthenticatedUpload(user, form): AuthenticatedUpload<PhotoForm>,
) -> ApiResult<Json<Suggestion>> {
    let request = AnalyzePieceRequest::try_from(form)?;
    let language = request.language.unwrap_or(user.language);
    match state
        .analyzer
        .try_analyze_photos(request.files, language)
        .await?
    {
        Some(suggestion) => Ok(Json(suggestion)),
        None => Err(ApiError::new(
            ErrorCode::NothingRead,
            "file: shows no legible coin or banknote",
        )),
    }
}
