#[derive(Debug, thiserror::Error)]
pub enum ImportError {
    #[error("file is not a readable CSV or XLSX spreadsheet: {0}")]
    Unreadable(String),
    #[error("file exceeds the limit of {limit} {unit}")]
    TooLarge { limit: usize, unit: &'static str },
    #[error("file has no data rows")]
    Empty,
    #[error(
        "value {value:?} in row {row_number} of column {column_index} ({header:?}) is ambiguous; \
         set {option_name} for that column in columnMapping"
    )]
    AmbiguousColumn {
        column_index: usize,
        header: String,
        row_number: u32,
        value: String,
        option_name: &'static str,
    },
    #[error("columnMapping is invalid: {0}")]
    InvalidMapping(String),
}

impl ImportError {
    pub(crate) fn from_cause(cause: impl std::fmt::Display) -> Self {
        Self::Unreadable(cause.to_string())
    }
}

/// Returns [`ImportError::TooLarge`] if `value` exceeds `limit`.
pub(crate) fn check_limit(
    value: usize,
    limit: usize,
    unit: &'static str,
) -> Result<(), ImportError> {
    if value > limit {
        return Err(ImportError::TooLarge { limit, unit });
    }
    Ok(())
}

#[derive(Debug, thiserror::Error)]
pub enum ExportError {
    #[error("cannot write CSV: {0}")]
    Csv(#[from] csv::Error),
    #[error("cannot write XLSX: {0}")]
    Xlsx(#[from] rust_xlsxwriter::XlsxError),
}
