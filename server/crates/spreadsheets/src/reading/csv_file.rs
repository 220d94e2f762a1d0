use std::borrow::Cow;
use std::io::Cursor;

use chardetng::{EncodingDetector, Iso2022JpDetection, Utf8Detection};
use csv::{ReaderBuilder, StringRecord};
use csv_nose::{Quote, Sniffer};

use super::{Cell, Sheet, SheetBuilder};
use crate::error::ImportError;
use crate::formula_escape::unescape_formula;

const LINE_BREAKS: [char; 2] = ['\r', '\n'];

pub fn read_csv(bytes: &[u8]) -> Result<Sheet, ImportError> {
    let text = decode_text(bytes);
    if text.trim().is_empty() {
        return Err(ImportError::Empty);
    }
    let metadata = Sniffer::new()
        .quote(Quote::Some(b'"'))
        .sniff_reader(Cursor::new(text.as_bytes()))
        .map_err(ImportError::from_cause)?;
    let mut reader = ReaderBuilder::new()
        .delimiter(metadata.dialect.delimiter)
        .flexible(true)
        .from_reader(text.as_bytes());
    // Unlike `has_headers(false)`, this keeps no copies of a first row of any size.
    reader.set_headers(StringRecord::new());

    let mut builder = SheetBuilder::default();
    let mut record = StringRecord::new();
    let mut row_number = 1;
    let mut start_offset = 0;
    while reader
        .read_record(&mut record)
        .map_err(ImportError::from_cause)?
    {
        let end_offset = reader.position().byte() as usize;
        let source = text[start_offset..end_offset].trim_end_matches(LINE_BREAKS);
        start_offset += source.len();
        row_number += count_leading_line_breaks(source);
        check_quotes(source, row_number)?;
        for (column_index, field) in record.iter().enumerate() {
            let text = unescape_formula(field);
            builder.add_cell(
                row_number,
                Cell {
                    column_index,
                    text,
                    is_number: false,
                },
            )?;
        }
    }
    Ok(builder.finish_sheet(None))
}

fn decode_text(bytes: &[u8]) -> Cow<'_, str> {
    let mut detector = EncodingDetector::new(Iso2022JpDetection::Deny);
    detector.feed(bytes, true);
    detector
        .guess(Some(b"es"), Utf8Detection::Allow)
        .decode(bytes)
        .0
}

/// The reader skips blank lines, but a spreadsheet program numbers them.
fn count_leading_line_breaks(source: &str) -> u32 {
    let prefix = &source[..source.len() - source.trim_start_matches(LINE_BREAKS).len()];
    prefix
        .matches('\n')
        .count()
        .max(prefix.matches('\r').count()) as u32
}

/// An unclosed quote would merge the following rows into one cell.
fn check_quotes(source: &str, row_number: u32) -> Result<(), ImportError> {
    let source = source.trim_start_matches(LINE_BREAKS);
    let is_multiline = source.contains('\n') || source.contains('\r');
    if is_multiline && source.matches('"').count() % 2 == 1 {
        let cause = format!("row {row_number} has an unclosed quote");
        return Err(ImportError::Unreadable(cause));
    }
    Ok(())
}
