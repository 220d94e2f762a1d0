//! Spreadsheet imports and exports.

pub mod exports;
pub mod imports;
