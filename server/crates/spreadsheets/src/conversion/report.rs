use rust_decimal::Decimal;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

/// Everything in a file that did not become a piece field as written.
#[derive(Clone, Debug, Default, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ImportReport {
    pub skipped_rows: Vec<SkippedRow>,
    pub skipped_sheet_names: Vec<String>,
    pub warnings: Vec<ImportWarning>,
    /// For comparison with the totals of the source file.
    pub invested_totals: Vec<InvestedTotal>,
}

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SkippedRow {
    #[schema(required)]
    pub sheet_name: Option<String>,
    /// One-based, as a spreadsheet program shows it.
    pub row_number: u32,
    pub reason: SkipReason,
    /// The first values of the row.
    pub excerpt: String,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum SkipReason {
    /// The row has neither a denomination nor a title.
    MissingDenomination,
    /// The status is sold, wish list or similar.
    NotOwned,
    ZeroQuantity,
    RepeatedHeader,
    TotalRow,
    /// The row is an export of a piece that the collection still has.
    AlreadyInCollection,
}

/// One kind of problem in one column of one sheet.
#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ImportWarning {
    pub code: ImportWarningCode,
    #[schema(required)]
    pub sheet_name: Option<String>,
    pub column_index: u32,
    pub header: String,
    /// The value in the first of `rowNumbers`.
    pub sample_value: String,
    pub row_numbers: Vec<u32>,
}

/// The original value is kept in the notes unless a variant states otherwise.
#[derive(Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ImportWarningCode {
    /// The notes reached their limit in this column; the remainder is not stored.
    NotesTruncated,
    InvalidAmount,
    AmountRounded,
    UnknownCurrency,
    /// The selling price has another currency than the price paid.
    CurrencyMismatch,
    InvalidDate,
    InvalidQuantity,
    TextTooLong,
    UnknownType,
    /// The text is kept in `yearLabel`.
    UnknownYear,
    /// The text is kept in `gradeLabel`.
    UnknownGrade,
}

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
pub struct InvestedTotal {
    pub currency: String,
    pub amount: Decimal,
}
