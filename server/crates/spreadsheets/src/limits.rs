//! Limits on an imported file.

const MEBIBYTE: usize = 1024 * 1024;

pub const MAX_FILE_BYTES: usize = 20 * MEBIBYTE;
/// Rows below the header, over all sheets.
pub const MAX_ROW_COUNT: usize = 100_000;
pub const MAX_COLUMN_COUNT: usize = 200;

/// The header is one of this many leading non-empty rows.
pub(crate) const HEADER_SEARCH_ROW_COUNT: usize = 50;
pub(crate) const MAX_SHEET_COUNT: usize = 300;
/// Text of all cells, before trimming. In a workbook, many cells can share one long string.
pub(crate) const MAX_TEXT_BYTES: usize = 64 * MEBIBYTE;

/// Decompressed size of all parts of a workbook.
pub(crate) const MAX_EXPANDED_BYTES: usize = 128 * MEBIBYTE;
/// calamine holds the shared strings, styles and sheet index in memory at
/// several times their XML size, so these parts have lower limits.
pub(crate) const MAX_SHARED_STRINGS_BYTES: usize = 32 * MEBIBYTE;
pub(crate) const MAX_METADATA_PART_BYTES: usize = 2 * MEBIBYTE;
/// A number format, font name or relationship, which calamine copies for each reference to it.
pub(crate) const MAX_COPIED_TAG_BYTES: usize = 1024;
