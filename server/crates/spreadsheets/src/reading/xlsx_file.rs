use std::borrow::Cow;
use std::cell::RefCell;
use std::collections::HashSet;
use std::io::{self, Cursor, Read, Seek, SeekFrom};

use calamine::{DataRef, Reader, SheetType, Xlsx};
use rust_decimal::Decimal;
use rust_decimal::prelude::FromPrimitive;

use super::xlsx_parts::check_parts;
use super::{Cell, Sheet, SheetBuilder};
use crate::error::{ImportError, check_limit};
use crate::limits::MAX_SHEET_COUNT;
use crate::values::text::abbreviate_text;

/// A cursor whose position stays readable while calamine owns it.
struct SharedCursor<'a>(&'a RefCell<Cursor<&'a [u8]>>);

impl Read for SharedCursor<'_> {
    fn read(&mut self, buffer: &mut [u8]) -> io::Result<usize> {
        self.0.borrow_mut().read(buffer)
    }
}

impl Seek for SharedCursor<'_> {
    fn seek(&mut self, position: SeekFrom) -> io::Result<u64> {
        self.0.borrow_mut().seek(position)
    }
}

pub fn read_xlsx(bytes: &[u8]) -> Result<Vec<Sheet>, ImportError> {
    check_parts(bytes)?;
    let cursor = RefCell::new(Cursor::new(bytes));
    let mut workbook = Xlsx::new(SharedCursor(&cursor)).map_err(ImportError::from_cause)?;
    let sheet_names: Vec<String> = workbook
        .sheets_metadata()
        .iter()
        .filter(|sheet| sheet.typ == SheetType::WorkSheet)
        .map(|sheet| sheet.name.clone())
        .collect();
    check_limit(sheet_names.len(), MAX_SHEET_COUNT, "sheets")?;

    let mut builder = SheetBuilder::default();
    let mut sheets = Vec::new();
    let mut sheet_offsets = HashSet::new();
    for name in sheet_names {
        // `worksheet_range` would allocate the whole bounding box of a sparse sheet.
        let mut reader = workbook
            .worksheet_cells_reader(&name)
            .map_err(ImportError::from_cause)?;
        let name = abbreviate_text(&name);
        // The size limit counts a part once, so it must not be parsed for several sheets.
        if !sheet_offsets.insert(cursor.borrow().position()) {
            let cause = format!("sheet {name:?} refers to the part of another sheet");
            return Err(ImportError::Unreadable(cause));
        }
        while let Some(source) = reader.next_cell().map_err(ImportError::from_cause)? {
            let (row_index, column_index) = source.get_position();
            let cell = Cell {
                column_index: column_index as usize,
                text: &format_value(source.get_value()),
                is_number: matches!(source.get_value(), DataRef::Int(_) | DataRef::Float(_)),
            };
            builder.add_cell(row_index.saturating_add(1), cell)?;
        }
        sheets.push(builder.finish_sheet(Some(name)));
    }
    Ok(sheets)
}

fn format_value<'a>(value: &'a DataRef) -> Cow<'a, str> {
    match value {
        DataRef::Empty => "".into(),
        DataRef::SharedString(text) => (*text).into(),
        DataRef::String(text) | DataRef::DateTimeIso(text) | DataRef::DurationIso(text) => {
            text.into()
        }
        DataRef::Int(number) => number.to_string().into(),
        // The conversion to `Decimal` removes binary rounding error: 0.1 + 0.2 gives 0.3.
        DataRef::Float(number) => match Decimal::from_f64(*number) {
            Some(decimal) => decimal.normalize().to_string().into(),
            None => format!("{number:e}").into(),
        },
        DataRef::DateTime(serial) => match serial.as_datetime().filter(|_| serial.is_datetime()) {
            Some(datetime) => datetime.date().to_string().into(),
            None => serial.as_f64().to_string().into(),
        },
        DataRef::Bool(flag) => flag.to_string().into(),
        DataRef::Error(error) => error.to_string().into(),
    }
}
