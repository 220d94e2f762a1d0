//! Extractors whose rejections are [`ApiError`]s.

mod authentication;
mod client_address;
mod multipart;

pub use authentication::{AuthenticatedUpload, Seller};
use axum::extract::rejection::{JsonRejection, PathRejection, QueryRejection};
use axum::extract::{FromRequest, FromRequestParts};
use axum::http::StatusCode;
use axum::response::{IntoResponse, Response};
pub use client_address::ClientAddress;
pub use multipart::{MAX_PHOTO_FORM_BYTES, PhotoForm, read_text, spool_file};
use serde::Serialize;

use super::MAX_JSON_BODY_BYTES;
use crate::error::{ApiError, ErrorCode};

#[derive(FromRequest)]
#[from_request(via(axum::Json), rejection(ApiError))]
pub struct Json<T>(pub T);

#[derive(FromRequestParts)]
#[from_request(via(axum::extract::Path), rejection(ApiError))]
pub struct Path<T>(pub T);

#[derive(FromRequestParts)]
#[from_request(via(axum::extract::Query), rejection(ApiError))]
pub struct Query<T>(pub T);

/// A JSON response with status 201.
pub struct Created<T>(pub T);

impl<T: Serialize> IntoResponse for Json<T> {
    fn into_response(self) -> Response {
        axum::Json(self.0).into_response()
    }
}

impl<T: Serialize> IntoResponse for Created<T> {
    fn into_response(self) -> Response {
        (StatusCode::CREATED, Json(self.0)).into_response()
    }
}

impl From<JsonRejection> for ApiError {
    fn from(rejection: JsonRejection) -> Self {
        if rejection.status() == StatusCode::PAYLOAD_TOO_LARGE {
            let message = format!("the body exceeds {MAX_JSON_BODY_BYTES} bytes");
            return Self::new(ErrorCode::PayloadTooLarge, message);
        }
        match rejection {
            // The connection stalled or broke, so the same request may succeed later.
            JsonRejection::BytesRejection(_) => {
                Self::new(ErrorCode::RequestIncomplete, rejection.body_text())
            }
            _ => Self::new_validation_error(rejection.body_text()),
        }
    }
}

impl From<PathRejection> for ApiError {
    fn from(rejection: PathRejection) -> Self {
        Self::new(ErrorCode::NotFound, rejection.body_text())
    }
}

impl From<QueryRejection> for ApiError {
    fn from(rejection: QueryRejection) -> Self {
        Self::new_validation_error(rejection.body_text())
    }
}
