use std::collections::HashMap;
use std::fs::File;

use axum::extract::multipart::{Field, MultipartError, MultipartRejection};
use axum::extract::{FromRequest, Multipart, Request};
use axum::http::StatusCode;
use serde::de::DeserializeOwned;
use serde_json::Value;
use tokio::io::{AsyncSeekExt, AsyncWriteExt};

use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::reader::MAX_PHOTOS_PER_ANALYSIS;
use crate::state::AppState;

const MAX_PHOTO_BYTES: usize = 32 * 1024 * 1024;
const MAX_TEXT_PART_BYTES: usize = 1024;
const MAX_PART_COUNT: usize = 8;
/// The body limit for routes that take a [`PhotoForm`]. It leaves room for the part headers.
pub const MAX_PHOTO_FORM_BYTES: usize = MAX_PHOTOS_PER_ANALYSIS * MAX_PHOTO_BYTES + 64 * 1024;

/// A multipart body. Its `file` parts are spooled to temporary files, so that an upload that is
/// slow or waiting to be processed holds no memory.
#[derive(Default)]
pub struct PhotoForm {
    pub files: Vec<File>,
    text_parts: HashMap<String, String>,
}

impl PhotoForm {
    pub fn parse_optional<T: DeserializeOwned>(&self, name: &str) -> ApiResult<Option<T>> {
        let value = Value::from(self.text_parts.get(name).cloned());
        serde_json::from_value(value)
            .map_err(|error| ApiError::new_validation_error(format!("{name}: {error}")))
    }

    pub fn parse_required<T: DeserializeOwned>(&self, name: &str) -> ApiResult<T> {
        self.parse_optional(name)?
            .ok_or_else(|| ApiError::new_validation_error(format!("{name}: is required")))
    }
}

impl FromRequest<AppState> for PhotoForm {
    type Rejection = ApiError;

    async fn from_request(request: Request, state: &AppState) -> ApiResult<Self> {
        let mut multipart = Multipart::from_request(request, state).await?;
        let mut form = Self::default();
        for _ in 0..=MAX_PART_COUNT {
            let Some(part) = multipart.next_field().await? else {
                return Ok(form);
            };
            let name = part.name().unwrap_or_default().to_owned();
            if name == "file" {
                form.files.push(spool_file(part, MAX_PHOTO_BYTES).await?);
            } else {
                let text = read_text(part, &name, MAX_TEXT_PART_BYTES).await?;
                form.text_parts.insert(name, text);
            }
        }
        let message = format!("the body must have at most {MAX_PART_COUNT} parts");
        Err(ApiError::new_validation_error(message))
    }
}

pub async fn spool_file(mut part: Field<'_>, max_bytes: usize) -> ApiResult<File> {
    let mut file = tokio::fs::File::from_std(tempfile::tempfile()?);
    let mut byte_count = 0;
    // An oversized part is read to its end, or to the body limit: a client that is still
    // sending would see a reset connection instead of the error.
    while let Some(chunk) = part.chunk().await? {
        byte_count += chunk.len();
        if byte_count <= max_bytes {
            file.write_all(&chunk).await?;
        }
    }
    if byte_count > max_bytes {
        let message = format!("file: must have at most {max_bytes} bytes, not {byte_count}");
        return Err(ApiError::new(ErrorCode::PayloadTooLarge, message));
    }
    file.flush().await?;
    file.rewind().await?;
    Ok(file.into_std().await)
}

pub async fn read_text(mut part: Field<'_>, name: &str, max_bytes: usize) -> ApiResult<String> {
    let mut bytes = Vec::new();
    while let Some(chunk) = part.chunk().await? {
        bytes.extend_from_slice(&chunk);
        if bytes.len() > max_bytes {
            let message = format!("{name}: must have at most {max_bytes} bytes");
            return Err(ApiError::new_validation_error(message));
        }
    }
    Ok(String::from_utf8_lossy(&bytes).into_owned())
}

impl From<MultipartRejection> for ApiError {
    fn from(rejection: MultipartRejection) -> Self {
        Self::new_validation_error(rejection.body_text())
    }
}

impl From<MultipartError> for ApiError {
    fn from(error: MultipartError) -> Self {
        let code = match error.status() {
            StatusCode::PAYLOAD_TOO_LARGE => ErrorCode::PayloadTooLarge,
            StatusCode::BAD_REQUEST => ErrorCode::ValidationFailed,
            _ => ErrorCode::RequestIncomplete,
        };
        Self::new(code, error.body_text())
    }
}
