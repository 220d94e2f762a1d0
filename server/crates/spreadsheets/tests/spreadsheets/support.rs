use std::io::{self, Cursor, Read, Write};

use chrono::NaiveDate;
use exergo_spreadsheets::{
    ColumnMapping, Conversion, ImportError, ImportField, ImportOptions, ImportWarningCode,
    PieceRecord, SkipReason, Table, convert_table,
};
use rust_decimal::Decimal;
use rust_xlsxwriter::Workbook;
use zip::write::SimpleFileOptions;
use zip::{ZipArchive, ZipWriter};

pub const NUMISTA: &str = include_str!("../fixtures/numista.csv");
pub const COLNECT: &str = include_str!("../fixtures/colnect.csv");
pub const HOMEMADE: &str = include_str!("../fixtures/homemade-es.csv");
pub const OPEN_NUMISMAT: &str = include_str!("../fixtures/opennumismat.csv");
pub const MINIMAL_SHEET: (&str, &[&str]) = ("Coins", &["Country|Denomination", "Peru|1 sol"]);

pub fn build_options() -> ImportOptions {
    ImportOptions {
        column_mapping: Vec::new(),
        default_currency: "CHF".to_owned(),
        existing_piece_ids: Default::default(),
        now: "2026-06-01T00:00:00Z".parse().unwrap(),
    }
}

pub fn build_mapping(column_index: u32, field: ImportField) -> ColumnMapping {
    ColumnMapping {
        column_index,
        field,
        decimal_separator: None,
        date_order: None,
        currency: None,
    }
}

pub fn try_import(
    file: impl AsRef<[u8]>,
    column_mapping: &[ColumnMapping],
) -> Result<Conversion, ImportError> {
    let options = ImportOptions {
        column_mapping: column_mapping.to_vec(),
        ..build_options()
    };
    convert_table(&Table::from_bytes(file.as_ref())?, &options)
}

pub fn import_file(file: impl AsRef<[u8]>) -> Conversion {
    try_import(file, &[]).unwrap()
}

/// Builds a CSV file with one piece per value. The values are in column 2.
pub fn build_column_file(header: &str, values: &[&str]) -> String {
    let rows = values
        .iter()
        .map(|value| format!("Spain,1 peseta,\"{value}\"\n"));
    format!(
        "Country,Denomination,{header}\n{}",
        rows.collect::<String>()
    )
}

pub fn import_column(header: &str, values: &[&str]) -> Conversion {
    import_file(build_column_file(header, values))
}

pub fn import_value(header: &str, value: &str) -> PieceRecord {
    import_column(header, &[value]).pieces.remove(0)
}

/// Builds a workbook of text cells. Each row separates its cells with `|`.
pub fn build_workbook(sheets: &[(&str, &[&str])]) -> Workbook {
    let mut workbook = Workbook::new();
    for (name, rows) in sheets {
        let sheet = workbook.add_worksheet().set_name(*name).unwrap();
        sheet
            .write_row_matrix(0, 0, rows.iter().map(|row| row.split('|')))
            .unwrap();
    }
    workbook
}

/// Saves `workbook` with each pair of old and new text replaced in the names
/// and the XML of its parts.
pub fn replace_in_workbook(mut workbook: Workbook, replacements: &[(&str, &str)]) -> Vec<u8> {
    let replace_text = |text: String| {
        replacements
            .iter()
            .fold(text, |text, (old, new)| text.replace(old, new))
    };
    let mut source = ZipArchive::new(Cursor::new(workbook.save_to_buffer().unwrap())).unwrap();
    let mut target = ZipWriter::new(Cursor::new(Vec::new()));
    for index in 0..source.len() {
        let part = source.by_index(index).unwrap();
        let name = replace_text(String::from_utf8(part.name_raw().to_vec()).unwrap());
        let xml = replace_text(io::read_to_string(part).unwrap());
        target
            .start_file(name, SimpleFileOptions::default())
            .unwrap();
        target.write_all(xml.as_bytes()).unwrap();
    }
    target.finish().unwrap().into_inner()
}

/// Builds a ZIP archive whose only part is `part_bytes` spaces.
pub fn build_archive(part_name: &str, part_bytes: u64) -> Vec<u8> {
    let mut archive = ZipWriter::new(Cursor::new(Vec::new()));
    archive
        .start_file(part_name, SimpleFileOptions::default())
        .unwrap();
    io::copy(&mut io::repeat(b' ').take(part_bytes), &mut archive).unwrap();
    archive.finish().unwrap().into_inner()
}

pub fn list_skipped_rows(conversion: &Conversion) -> Vec<(u32, SkipReason)> {
    conversion
        .report
        .skipped_rows
        .iter()
        .map(|row| (row.row_number, row.reason))
        .collect()
}

pub fn list_warning_codes(conversion: &Conversion) -> Vec<ImportWarningCode> {
    conversion
        .report
        .warnings
        .iter()
        .map(|warning| warning.code)
        .collect()
}

pub fn list_invested_totals(conversion: &Conversion) -> Vec<String> {
    let totals = conversion.report.invested_totals.iter();
    totals
        .map(|total| format!("{} {}", total.amount, total.currency))
        .collect()
}

pub fn list_note_lines(piece: &PieceRecord) -> Vec<&str> {
    piece.notes.as_deref().unwrap_or_default().lines().collect()
}

pub fn build_amount(text: &str) -> Option<Decimal> {
    Some(text.parse().unwrap())
}

pub fn build_date(text: &str) -> Option<NaiveDate> {
    Some(text.parse().unwrap())
}
