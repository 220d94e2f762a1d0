//! Converts collectors' spreadsheets to pieces, and pieces to spreadsheets.
//!
//! An import has three steps: [`Table::from_bytes`] parses the file,
//! [`describe_columns`] proposes a field for each column, and
//! [`convert_table`] applies that mapping with the user's corrections.

mod conversion;
mod error;
mod export;
mod formula_escape;
pub mod limits;
mod mapping;
mod piece_record;
mod reading;
mod table;
mod values;

pub use conversion::{
    Conversion, ImportOptions, ImportReport, ImportWarning, ImportWarningCode, InvestedTotal,
    SkipReason, SkippedRow, convert_table,
};
pub use error::{ExportError, ImportError};
pub use export::{write_csv, write_xlsx};
pub use mapping::{ColumnDescription, ColumnMapping, ImportField, describe_columns};
pub use piece_record::PieceRecord;
pub use table::Table;
pub use values::{amount::DecimalSeparator, date::DateOrder};
