//! Parses a file into sheets of non-empty rows, within the limits.

mod csv_file;
mod row;
mod xlsx_file;
mod xlsx_parts;

pub use row::{Cell, Row};

use crate::error::{ImportError, check_limit};
use crate::limits::{HEADER_SEARCH_ROW_COUNT, MAX_FILE_BYTES, MAX_ROW_COUNT, MAX_TEXT_BYTES};

const ZIP_SIGNATURE: &[u8] = b"PK\x03\x04";

pub struct Sheet {
    /// `None` for a CSV file.
    pub name: Option<String>,
    pub rows: Vec<Row>,
}

pub fn read_sheets(bytes: &[u8]) -> Result<Vec<Sheet>, ImportError> {
    check_limit(bytes.len(), MAX_FILE_BYTES, "bytes")?;
    let mut sheets = if bytes.starts_with(ZIP_SIGNATURE) {
        xlsx_file::read_xlsx(bytes)?
    } else {
        vec![csv_file::read_csv(bytes)?]
    };
    sheets.retain(|sheet| !sheet.rows.is_empty());
    Ok(sheets)
}

/// Groups cells into rows, and counts rows and text over all sheets of a file.
#[derive(Default)]
struct SheetBuilder {
    rows: Vec<Row>,
    total_row_count: usize,
    total_text_bytes: usize,
}

impl SheetBuilder {
    fn add_cell(&mut self, row_number: u32, cell: Cell) -> Result<(), ImportError> {
        self.total_text_bytes += cell.text.len();
        check_limit(self.total_text_bytes, MAX_TEXT_BYTES, "bytes of cell text")?;
        let text = cell.text.trim();
        if text.is_empty() {
            return Ok(());
        }

        if self.rows.last().is_none_or(|row| row.number != row_number) {
            self.start_row(row_number)?;
        }
        let row = self.rows.last_mut().expect("start_row added a row");
        row.push_cell(Cell { text, ..cell })
    }

    fn start_row(&mut self, row_number: u32) -> Result<(), ImportError> {
        self.total_row_count += 1;
        // The header's index is not known yet; `Table::from_bytes` checks the exact count.
        let row_count = self.total_row_count.max(row_number as usize);
        check_limit(
            row_count.saturating_sub(HEADER_SEARCH_ROW_COUNT),
            MAX_ROW_COUNT,
            "rows",
        )?;
        self.rows.push(Row::new(row_number));
        Ok(())
    }

    fn finish_sheet(&mut self, name: Option<String>) -> Sheet {
        let rows = std::mem::take(&mut self.rows);
        Sheet { name, rows }
    }
}
