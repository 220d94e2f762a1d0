//! Writes pieces as CSV or XLSX files that import without loss.

mod columns;
mod csv_export;
mod xlsx_export;

pub(crate) use columns::EXPORT_COLUMNS;
pub use csv_export::write_csv;
pub use xlsx_export::write_xlsx;
