use crate::error::{ImportError, check_limit};
use crate::limits::MAX_COLUMN_COUNT;

#[derive(Clone, Copy, Debug)]
pub struct Cell<'a> {
    pub column_index: usize,
    pub text: &'a str,
    /// The workbook stored a number, so a point in `text` is a decimal point.
    pub is_number: bool,
}

/// The non-empty cells of a row. They share one buffer, because a file within
/// the limits can have ten million of them.
#[derive(Debug)]
pub struct Row {
    /// One-based, as a spreadsheet program shows it.
    pub number: u32,
    buffer: String,
    spans: Vec<CellSpan>,
}

#[derive(Debug)]
struct CellSpan {
    end_offset: u32,
    column_index: u16,
    is_number: bool,
}

impl Row {
    pub fn new(number: u32) -> Self {
        Self {
            number,
            buffer: String::new(),
            spans: Vec::new(),
        }
    }

    pub fn push_cell(&mut self, cell: Cell) -> Result<(), ImportError> {
        check_limit(cell.column_index + 1, MAX_COLUMN_COUNT, "columns")?;
        // Binary files contain NUL, and PostgreSQL text cannot.
        if cell.text.contains('\0') {
            let cause = format!("row {} contains a NUL character", self.number);
            return Err(ImportError::Unreadable(cause));
        }
        self.buffer.push_str(cell.text);
        self.spans.push(CellSpan {
            end_offset: self.buffer.len() as u32,
            column_index: cell.column_index as u16,
            is_number: cell.is_number,
        });
        Ok(())
    }

    pub fn cells(&self) -> impl ExactSizeIterator<Item = Cell<'_>> {
        let mut start_offset = 0;
        self.spans.iter().map(move |span| {
            let text = &self.buffer[start_offset..span.end_offset as usize];
            start_offset = span.end_offset as usize;
            Cell {
                column_index: span.column_index.into(),
                text,
                is_number: span.is_number,
            }
        })
    }

    /// Moves the cell of column `index` to column `new_indexes[index]`.
    pub fn remap_columns(&mut self, new_indexes: &[usize]) {
        for span in &mut self.spans {
            span.column_index = new_indexes[usize::from(span.column_index)] as u16;
        }
    }
}
