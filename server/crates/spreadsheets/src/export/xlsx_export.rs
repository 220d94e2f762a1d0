use std::ops::RangeInclusive;

use chrono::Datelike;
use exergo_catalog::Language;
use rust_xlsxwriter::{Format, Workbook};

use super::columns::{EXPORT_COLUMNS, ExportValue};
use crate::error::ExportError;
use crate::piece_record::PieceRecord;

/// Excel has no dates before 1900, and treats 1900 as a leap year.
const EXCEL_DATE_YEARS: RangeInclusive<i32> = 1901..=9999;

/// Writes a workbook with typed cells. Text is never written as a formula.
pub fn write_xlsx(pieces: &[PieceRecord], language: Language) -> Result<Vec<u8>, ExportError> {
    let header_format = Format::new().set_bold();
    let amount_format = Format::new().set_num_format("#,##0.00");
    let date_format = Format::new().set_num_format("yyyy-mm-dd");

    let mut workbook = Workbook::new();
    let sheet = workbook.add_worksheet_with_low_memory()?;
    sheet.set_name(match language {
        Language::En => "Collection",
        Language::Es => "Colección",
    })?;
    sheet.set_freeze_panes(1, 0)?;
    sheet.autofilter(0, 0, pieces.len() as u32, EXPORT_COLUMNS.len() as u16 - 1)?;
    for (column_index, column) in (0..).zip(&EXPORT_COLUMNS) {
        sheet.set_column_width(column_index, column.width)?;
        sheet.write_string_with_format(
            0,
            column_index,
            column.get_header(language),
            &header_format,
        )?;
    }

    for (row_index, piece) in (1..).zip(pieces) {
        for (column_index, column) in (0..).zip(&EXPORT_COLUMNS) {
            let Some(value) = (column.get_value)(piece, language) else {
                continue;
            };
            match value {
                ExportValue::Text(text) => sheet.write_string(row_index, column_index, text),
                ExportValue::Integer(number) => sheet.write_number(row_index, column_index, number),
                ExportValue::Amount(amount) => {
                    sheet.write_with_format(row_index, column_index, amount, &amount_format)
                }
                ExportValue::Date(date) if EXCEL_DATE_YEARS.contains(&date.year()) => {
                    sheet.write_with_format(row_index, column_index, &date, &date_format)
                }
                ExportValue::Date(date) => {
                    sheet.write_string(row_index, column_index, date.to_string())
                }
            }?;
        }
    }
    Ok(workbook.save_to_buffer()?)
}
