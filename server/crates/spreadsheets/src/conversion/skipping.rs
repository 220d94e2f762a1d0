//! Recognizes the rows that are not owned pieces.

use super::row_reader::RowReader;
use super::{ImportOptions, SkipReason};
use crate::mapping::ImportField;
use crate::reading::Row;
use crate::values::amount::parse_quantity;
use crate::values::denomination::starts_with_denomination;
use crate::values::keywords::{Ownership, is_total_label};

/// In a table with at least this many columns, a row of one cell is a heading.
const MIN_COLUMN_COUNT_FOR_HEADINGS: usize = 4;

pub fn find_skip_reason(
    row: &Row,
    reader: &RowReader,
    options: &ImportOptions,
) -> Option<SkipReason> {
    if let Some(id) = reader.exported_id {
        return options
            .existing_piece_ids
            .contains(&id)
            .then_some(SkipReason::AlreadyInCollection);
    }
    let quantity = reader
        .get_cell(ImportField::Quantity)
        .and_then(|cell| parse_quantity(cell.text));

    if is_repeated_header(row, reader) {
        Some(SkipReason::RepeatedHeader)
    } else if is_total_row(row) {
        Some(SkipReason::TotalRow)
    } else if !has_piece_name(reader) || is_heading(row, reader) {
        Some(SkipReason::MissingDenomination)
    } else if reader.ownership == Ownership::NotOwned {
        Some(SkipReason::NotOwned)
    } else if quantity == Some(0) {
        Some(SkipReason::ZeroQuantity)
    } else {
        None
    }
}

fn is_repeated_header(row: &Row, reader: &RowReader) -> bool {
    row.cells()
        .all(|cell| cell.text == reader.columns[cell.column_index].header)
}

fn is_total_row(row: &Row) -> bool {
    row.cells()
        .next()
        .is_some_and(|cell| is_total_label(cell.text))
}

fn has_piece_name(reader: &RowReader) -> bool {
    [
        ImportField::Denomination,
        ImportField::Unit,
        ImportField::Title,
    ]
    .into_iter()
    .filter_map(|field| reader.get_cell(field))
    .any(|cell| cell.text.contains(char::is_alphanumeric))
}

fn is_heading(row: &Row, reader: &RowReader) -> bool {
    reader.columns.len() >= MIN_COLUMN_COUNT_FOR_HEADINGS
        && row.cells().len() == 1
        && !row.cells().any(|cell| starts_with_denomination(cell.text))
}
