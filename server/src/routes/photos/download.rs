//! A photo can be read by its owner, by the viewers of its piece, and by every user if it shows
//! a shop item.

use anyhow::Context;
use axum::body::Body;
use axum::extract::State;
use axum::http::header::{CONTENT_LENGTH, CONTENT_TYPE};
use axum::response::{IntoResponse, Response};
use tokio_util::io::ReaderStream;
use uuid::Uuid;

use crate::db;
use crate::error::{ApiError, ApiResult};
use crate::models::session::AuthenticatedUser;
use crate::photos::Rendition;
use crate::routes::extract::Path;
use crate::routes::openapi::BinaryFile;
use crate::state::AppState;

const STREAM_BUFFER_BYTES: usize = 128 * 1024;

/// Download the full image, which has no metadata apart from orientation and colour profile.
#[utoipa::path(
    get,
    path = "/photos/{id}",
    operation_id = "getPhoto",
    responses((
        status = OK,
        content((BinaryFile = "image/jpeg"), (BinaryFile = "image/png"), (BinaryFile = "image/webp"))
    ))
)]
pub async fn get_original(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Path(id): Path<Uuid>,
) -> ApiResult<Response> {
    stream_rendition(&state, user, id, Rendition::Original).await
}

/// Download the whole image at up to 1600 pixels.
#[utoipa::path(
    get,
    path = "/photos/{id}/medium",
    operation_id = "getPhotoMedium",
    responses((status = OK, body = BinaryFile, content_type = "image/jpeg"))
)]
pub async fn get_medium(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Path(id): Path<Uuid>,
) -> ApiResult<Response> {
    stream_rendition(&state, user, id, Rendition::Medium).await
}

/// Download the photo's `crop`, or the whole image without one, at up to 480 pixels.
#[utoipa::path(
    get,
    path = "/photos/{id}/thumb",
    operation_id = "getPhotoThumbnail",
    responses((status = OK, body = BinaryFile, content_type = "image/jpeg"))
)]
pub async fn get_thumbnail(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Path(id): Path<Uuid>,
) -> ApiResult<Response> {
    stream_rendition(&state, user, id, Rendition::Thumbnail).await
}

async fn stream_rendition(
    state: &AppState,
    user: AuthenticatedUser,
    photo_id: Uuid,
    rendition: Rendition,
) -> ApiResult<Response> {
    let mut transaction = state.database.begin_user_transaction(user.id).await?;
    let photo = db::photos::find_readable_file(&mut transaction, photo_id).await?;
    transaction.commit().await?;
    let photo = photo.ok_or_else(|| ApiError::new_not_found_error("photo"))?;

    let file = state.storage.open_file(photo.storage_key, rendition).await;
    let file = file.with_context(|| format!("cannot open storage key {}", photo.storage_key))?;
    let content_type = match rendition {
        Rendition::Original => photo.content_type,
        Rendition::Medium | Rendition::Thumbnail => "image/jpeg".to_owned(),
    };
    let headers = [
        (CONTENT_TYPE, content_type),
        (CONTENT_LENGTH, file.metadata().await?.len().to_string()),
    ];
    let body = Body::from_stream(ReaderStream::with_capacity(file, STREAM_BUFFER_BYTES));
    Ok((headers, body).into_response())
}
