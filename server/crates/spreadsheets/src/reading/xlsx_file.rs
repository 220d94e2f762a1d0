use std::borrow::Cow;
use std::io::{self, Cursor, Read};

use calamine::{DataRef, Reader, SheetType, Xlsx};
use rust_decimal::Decimal;
use rust_decimal::prelude::FromPrimitive;
use zip::ZipArchive;

use super::{Cell, Sheet, SheetBuilder};
use crate::error::{ImportError, check_limit};
use crate::limits::{
    MAX_EXPANDED_BYTES, MAX_METADATA_PART_BYTES, MAX_SHARED_STRINGS_BYTES, MAX_SHEET_COUNT,
};
use crate::values::text::abbreviate_text;

pub fn read_xlsx(bytes: &[u8]) -> Result<Vec<Sheet>, ImportError> {
    check_expanded_size(bytes)?;
    let mut workbook = Xlsx::new(Cursor::new(bytes)).map_err(ImportError::from_cause)?;
    let sheet_names: Vec<String> = workbook
        .sheets_metadata()
        .iter()
        .filter(|sheet| sheet.typ == SheetType::WorkSheet)
        .map(|sheet| sheet.name.clone())
        .collect();
    check_limit(sheet_names.len(), MAX_SHEET_COUNT, "sheets")?;

    let mut builder = SheetBuilder::default();
    let mut sheets = Vec::new();
    for name in sheet_names {
        // `worksheet_range` would allocate the whole bounding box of a sparse sheet.
        let mut reader = workbook
            .worksheet_cells_reader(&name)
            .map_err(ImportError::from_cause)?;
        while let Some(source) = reader.next_cell().map_err(ImportError::from_cause)? {
            let (row_index, column_index) = source.get_position();
            let cell = Cell {
                column_index: column_index as usize,
                text: &format_value(source.get_value()),
                is_number: matches!(source.get_value(), DataRef::Int(_) | DataRef::Float(_)),
            };
            builder.add_cell(row_index.saturating_add(1), cell)?;
        }
        sheets.push(builder.finish_sheet(Some(abbreviate_text(&name))));
    }
    Ok(sheets)
}

/// Decompresses every part into a sink, since the declared sizes can be false.
fn check_expanded_size(bytes: &[u8]) -> Result<(), ImportError> {
    let mut archive = ZipArchive::new(Cursor::new(bytes)).map_err(ImportError::from_cause)?;
    let mut total_bytes = 0;
    for index in 0..archive.len() {
        let part = archive.by_index(index).map_err(ImportError::from_cause)?;
        let part_limit = get_part_limit(part.name_raw());
        let part_bytes = io::copy(&mut part.take(part_limit as u64 + 1), &mut io::sink())
            .map_err(ImportError::from_cause)? as usize;
        total_bytes += part_bytes;
        check_limit(
            part_bytes,
            part_limit,
            "decompressed bytes in one workbook part",
        )?;
        check_limit(total_bytes, MAX_EXPANDED_BYTES, "decompressed bytes")?;
    }
    Ok(())
}

fn get_part_limit(part_name: &[u8]) -> usize {
    let part_name = part_name.to_ascii_lowercase();
    let has_suffix = |suffix: &str| part_name.ends_with(suffix.as_bytes());
    if has_suffix("sharedstrings.xml") {
        MAX_SHARED_STRINGS_BYTES
    } else if has_suffix("styles.xml")
        || has_suffix("workbook.xml")
        || has_suffix("workbook.xml.rels")
    {
        MAX_METADATA_PART_BYTES
    } else {
        MAX_EXPANDED_BYTES
    }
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
