use csv::{QuoteStyle, Terminator, WriterBuilder};
use exergo_catalog::Language;

use super::columns::{EXPORT_COLUMNS, ExportValue};
use crate::error::ExportError;
use crate::formula_escape::escape_formula;
use crate::piece_record::PieceRecord;

/// Without it, Excel reads the file in the system code page.
const BYTE_ORDER_MARK: &str = "\u{feff}";

/// Writes UTF-8 CSV in the dialect that Excel expects for `language`.
pub fn write_csv(pieces: &[PieceRecord], language: Language) -> Result<Vec<u8>, ExportError> {
    let (delimiter, decimal_separator) = match language {
        Language::En => (b',', "."),
        Language::Es => (b';', ","),
    };
    let mut writer = WriterBuilder::new()
        .delimiter(delimiter)
        .terminator(Terminator::CRLF)
        .quote_style(QuoteStyle::Always)
        .from_writer(Vec::from(BYTE_ORDER_MARK));

    writer.write_record(
        EXPORT_COLUMNS
            .iter()
            .map(|column| column.get_header(language)),
    )?;
    for piece in pieces {
        let values = EXPORT_COLUMNS
            .iter()
            .map(|column| (column.get_value)(piece, language));
        writer.write_record(values.map(|value| format_value(value, decimal_separator)))?;
    }
    Ok(writer
        .into_inner()
        .map_err(|error| csv::Error::from(error.into_error()))?)
}

fn format_value(value: Option<ExportValue>, decimal_separator: &str) -> String {
    match value {
        None => String::new(),
        Some(ExportValue::Text(text)) => escape_formula(&text),
        Some(ExportValue::Integer(number)) => number.to_string(),
        Some(ExportValue::Amount(amount)) => format!("{amount:.2}").replace('.', decimal_separator),
        Some(ExportValue::Date(date)) => date.to_string(),
    }
}
