//! Merges the sheets that list pieces into one table.

mod layout;

use exergo_catalog::PieceType;

use crate::error::{ImportError, check_limit};
use crate::limits::{MAX_COLUMN_COUNT, MAX_ROW_COUNT};
use crate::reading::{Row, Sheet, read_sheets};
use crate::values::keywords::find_piece_type;
use crate::values::text::{abbreviate_text, fold_text};
use layout::{Layout, detect_layouts};

const COLNECT_FOOTER_PREFIX: &str = "end of colnect list";

/// The data rows of a file, with column indexes that all its sheets share.
#[derive(Debug, Default)]
pub struct Table {
    /// Empty for a column without a header.
    pub(crate) headers: Vec<String>,
    pub(crate) sheets: Vec<DataSheet>,
    skipped_sheet_names: Vec<String>,
}

#[derive(Debug)]
pub(crate) struct DataSheet {
    pub name: Option<String>,
    /// The type that the sheet's name or title states, as in "Billetes".
    pub piece_type: Option<PieceType>,
    pub rows: Vec<Row>,
}

impl Table {
    /// Parses a CSV or XLSX file. The format is determined by content.
    pub fn from_bytes(bytes: &[u8]) -> Result<Self, ImportError> {
        let sheets = read_sheets(bytes)?;
        if sheets.is_empty() {
            return Err(ImportError::Empty);
        }
        let layouts = detect_layouts(&sheets);

        let mut table = Self::default();
        for (sheet, layout) in sheets.into_iter().zip(layouts) {
            match layout {
                Some(layout) => table.add_sheet(sheet, layout)?,
                None => table.skipped_sheet_names.extend(sheet.name),
            }
        }
        if table.sheets.is_empty() {
            return Err(ImportError::from_cause("no table was found"));
        }
        if table.row_count() == 0 {
            return Err(ImportError::Empty);
        }
        check_limit(table.row_count(), MAX_ROW_COUNT, "rows")?;
        Ok(table)
    }

    pub fn row_count(&self) -> usize {
        self.sheets.iter().map(|sheet| sheet.rows.len()).sum()
    }

    /// Non-empty sheets that list no owned pieces, such as summaries.
    pub fn skipped_sheet_names(&self) -> &[String] {
        &self.skipped_sheet_names
    }

    pub(crate) fn rows(&self) -> impl Iterator<Item = &Row> {
        self.sheets.iter().flat_map(|sheet| &sheet.rows)
    }

    fn add_sheet(&mut self, sheet: Sheet, layout: Layout) -> Result<(), ImportError> {
        let mut title_rows = sheet.rows;
        let mut rows = title_rows.split_off(layout.first_data_index);
        let header_row = title_rows.pop_if(|_| layout.has_header);
        rows.pop_if(|row| is_colnect_footer(row));

        let new_indexes = self.merge_headers(list_headers(header_row.as_ref(), &rows))?;
        for row in &mut rows {
            row.remap_columns(&new_indexes);
        }

        let titles = title_rows.iter().flat_map(Row::cells).map(|cell| cell.text);
        let piece_type = sheet
            .name
            .as_deref()
            .into_iter()
            .chain(titles)
            .find_map(find_piece_type);
        self.sheets.push(DataSheet {
            name: sheet.name,
            piece_type,
            rows,
        });
        Ok(())
    }

    /// Returns the table's column index for each header of a sheet. A header
    /// that the sheet repeats gets one column per occurrence.
    fn merge_headers(&mut self, headers: Vec<String>) -> Result<Vec<usize>, ImportError> {
        let mut unmatched_keys: Vec<(usize, String)> = self
            .headers
            .iter()
            .map(|header| fold_text(header))
            .enumerate()
            .collect();
        let mut indexes = Vec::new();
        for header in headers {
            let key = fold_text(&header);
            match unmatched_keys.iter().position(|(_, other)| *other == key) {
                Some(position) => indexes.push(unmatched_keys.remove(position).0),
                None => {
                    indexes.push(self.headers.len());
                    self.headers.push(header);
                }
            }
        }
        check_limit(self.headers.len(), MAX_COLUMN_COUNT, "columns")?;
        Ok(indexes)
    }
}

fn list_headers(header_row: Option<&Row>, rows: &[Row]) -> Vec<String> {
    let cells = header_row.into_iter().chain(rows).flat_map(Row::cells);
    let column_count = cells.map(|cell| cell.column_index + 1).max().unwrap_or(0);
    let mut headers = vec![String::new(); column_count];
    for cell in header_row.into_iter().flat_map(Row::cells) {
        headers[cell.column_index] = abbreviate_text(cell.text);
    }
    headers
}

fn is_colnect_footer(row: &Row) -> bool {
    row.cells()
        .next()
        .is_some_and(|cell| fold_text(cell.text).starts_with(COLNECT_FOOTER_PREFIX))
}
