use std::fmt::Display;

use crate::MAX_PIXEL_COUNT;

#[derive(Debug, PartialEq, Eq, thiserror::Error)]
pub enum PhotoError {
    #[error("file is not a JPEG, PNG or WebP image")]
    UnsupportedFormat,
    #[error("image is corrupt or truncated: {0}")]
    Corrupt(String),
    #[error("image of {width}x{height} pixels exceeds the limit of {MAX_PIXEL_COUNT} pixels")]
    TooManyPixels { width: u32, height: u32 },
}

impl PhotoError {
    pub(crate) fn from_cause(cause: impl Display) -> Self {
        Self::Corrupt(cause.to_string())
    }
}
