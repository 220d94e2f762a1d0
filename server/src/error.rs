//! The error type of every handler, and its JSON representation.

use axum::Json;
use axum::http::{HeaderValue, StatusCode, header};
use axum::response::{IntoResponse, Response};
use exergo_photos::PhotoError;
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

pub type ApiResult<T> = Result<T, ApiError>;

#[derive(Debug, thiserror::Error)]
pub enum ApiError {
    #[error("{message}")]
    Refused { code: ErrorCode, message: String },

    #[error("the items in itemIds are not for sale or have less stock than qty")]
    OutOfStock { item_ids: Vec<Uuid> },

    #[error("the items in itemIds have a different price or currency")]
    PriceChanged { item_ids: Vec<Uuid> },

    #[error("too many attempts; retry in {retry_after_seconds} seconds")]
    RateLimited { retry_after_seconds: i32 },

    #[error(transparent)]
    Photo(#[from] PhotoError),

    #[error(transparent)]
    Database(#[from] sqlx::Error),

    #[error(transparent)]
    Io(#[from] std::io::Error),

    #[error(transparent)]
    Internal(#[from] anyhow::Error),
}

/// The stable identifier of an error, which the app translates.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ErrorCode {
    AmbiguousColumn,
    CursorExpired,
    DuplicateImport,
    EmailTaken,
    Forbidden,
    InternalError,
    InvalidColumnMapping,
    InvalidCredentials,
    InvalidImage,
    InvalidResetCode,
    InvalidShareCode,
    InvalidStatusTransition,
    MethodNotAllowed,
    NotFound,
    NothingRead,
    OpenOrderLimitReached,
    OutOfStock,
    OwnShareCode,
    PayloadTooLarge,
    PhotoLimitReached,
    PieceDeleted,
    PriceChanged,
    RateLimited,
    ReaderBusy,
    RequestIncomplete,
    SpreadsheetEmpty,
    SpreadsheetTooLarge,
    SpreadsheetUnreadable,
    StockChanged,
    Unauthorized,
    UnsupportedImage,
    ValidationFailed,
    WrongPassword,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ErrorBody {
    code: ErrorCode,
    /// Technical English that names the field and the limit. Not meant for display.
    message: String,
    /// The affected shop items. Present only with `out_of_stock` and `price_changed`.
    #[serde(skip_serializing_if = "Vec::is_empty")]
    item_ids: Vec<Uuid>,
}

impl ErrorCode {
    fn status(self) -> StatusCode {
        use ErrorCode::*;
        match self {
            InvalidCredentials | Unauthorized => StatusCode::UNAUTHORIZED,
            Forbidden => StatusCode::FORBIDDEN,
            InvalidShareCode | NotFound | PieceDeleted => StatusCode::NOT_FOUND,
            RequestIncomplete => StatusCode::REQUEST_TIMEOUT,
            MethodNotAllowed => StatusCode::METHOD_NOT_ALLOWED,
            CursorExpired
            | DuplicateImport
            | EmailTaken
            | InvalidStatusTransition
            | OpenOrderLimitReached
            | OutOfStock
            | OwnShareCode
            | PhotoLimitReached
            | PriceChanged
            | StockChanged => StatusCode::CONFLICT,
            PayloadTooLarge | SpreadsheetTooLarge => StatusCode::PAYLOAD_TOO_LARGE,
            SpreadsheetUnreadable | UnsupportedImage => StatusCode::UNSUPPORTED_MEDIA_TYPE,
            AmbiguousColumn | InvalidColumnMapping | InvalidImage | InvalidResetCode
            | NothingRead | SpreadsheetEmpty | ValidationFailed | WrongPassword => {
                StatusCode::UNPROCESSABLE_ENTITY
            }
            RateLimited => StatusCode::TOO_MANY_REQUESTS,
            InternalError => StatusCode::INTERNAL_SERVER_ERROR,
            ReaderBusy => StatusCode::SERVICE_UNAVAILABLE,
        }
    }
}

impl ApiError {
    pub fn new(code: ErrorCode, message: impl Into<String>) -> Self {
        Self::Refused {
            code,
            message: message.into(),
        }
    }

    pub fn new_validation_error(message: impl Into<String>) -> Self {
        Self::new(ErrorCode::ValidationFailed, message)
    }

    /// The same error for a resource that does not exist and for one that belongs to another user.
    pub fn new_not_found_error(resource_name: &str) -> Self {
        Self::new(ErrorCode::NotFound, format!("{resource_name} not found"))
    }

    /// For an account that was deleted after the request was authenticated.
    pub fn new_account_deleted_error() -> Self {
        Self::new(ErrorCode::Unauthorized, "the account no longer exists")
    }

    pub fn code(&self) -> ErrorCode {
        match self {
            Self::Refused { code, .. } => *code,
            Self::OutOfStock { .. } => ErrorCode::OutOfStock,
            Self::PriceChanged { .. } => ErrorCode::PriceChanged,
            Self::RateLimited { .. } => ErrorCode::RateLimited,
            Self::Photo(PhotoError::UnsupportedFormat) => ErrorCode::UnsupportedImage,
            Self::Photo(PhotoError::Corrupt(_)) => ErrorCode::InvalidImage,
            Self::Photo(PhotoError::TooManyPixels { .. }) => ErrorCode::PayloadTooLarge,
            Self::Database(_) | Self::Io(_) | Self::Internal(_) => ErrorCode::InternalError,
        }
    }

    fn to_body(&self) -> ErrorBody {
        let code = self.code();
        let message = match code {
            ErrorCode::InternalError => "internal server error".to_owned(),
            _ => self.to_string(),
        };
        let item_ids = match self {
            Self::OutOfStock { item_ids } | Self::PriceChanged { item_ids } => item_ids.clone(),
            _ => Vec::new(),
        };
        ErrorBody {
            code,
            message,
            item_ids,
        }
    }
}

impl IntoResponse for ApiError {
    fn into_response(self) -> Response {
        if self.code() == ErrorCode::InternalError {
            tracing::error!("request failed: {self:#}");
        }
        let mut response = (self.code().status(), Json(self.to_body())).into_response();
        if let Self::RateLimited {
            retry_after_seconds,
        } = self
        {
            let retry_after = HeaderValue::from(retry_after_seconds);
            response
                .headers_mut()
                .insert(header::RETRY_AFTER, retry_after);
        }
        response
    }
}
