//! Parsers for the text of one cell.

pub mod amount;
pub mod currency;
pub mod date;
pub mod denomination;
pub mod grade;
pub mod keywords;
pub mod lists;
pub mod text;
pub mod year;

/// What one value shows about the format of its column.
#[derive(Clone, Copy, Debug, PartialEq)]
pub enum FormatEvidence<Format> {
    /// The value is valid in this format only.
    Requires(Format),
    /// The value has a different meaning in each format.
    Ambiguous,
    /// The value does not depend on the format.
    Neutral,
}
