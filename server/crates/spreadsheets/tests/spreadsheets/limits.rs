use std::io::{self, Cursor, Read};

use exergo_spreadsheets::limits::{MAX_COLUMN_COUNT, MAX_FILE_BYTES, MAX_ROW_COUNT};
use exergo_spreadsheets::{ImportError, Table};
use zip::ZipWriter;
use zip::write::SimpleFileOptions;

use crate::support::*;

const SHEET: (&str, &[&str]) = ("Coins", &["Country|Denomination", "Peru|1 sol"]);

#[track_caller]
fn assert_too_large(file: impl AsRef<[u8]>, expected_unit: &str) {
    let error = Table::read(file.as_ref()).map(drop).unwrap_err();
    assert!(
        matches!(error, ImportError::TooLarge { unit, .. } if unit.starts_with(expected_unit)),
        "{error}"
    );
}

#[track_caller]
fn assert_unreadable(file: impl AsRef<[u8]>) {
    let result = Table::read(file.as_ref());
    assert!(
        matches!(result, Err(ImportError::Unreadable(_))),
        "{result:?}"
    );
}

fn build_rows(row_count: usize) -> String {
    format!("Country,Denomination\n{}", "Peru,1 sol\n".repeat(row_count))
}

fn build_archive(part_name: &str, part_bytes: u64) -> Vec<u8> {
    let mut archive = ZipWriter::new(Cursor::new(Vec::new()));
    archive
        .start_file(part_name, SimpleFileOptions::default())
        .unwrap();
    io::copy(&mut io::repeat(b' ').take(part_bytes), &mut archive).unwrap();
    archive.finish().unwrap().into_inner()
}

#[test]
fn file_at_the_row_limit_is_read() {
    assert_eq!(
        Table::read(build_rows(MAX_ROW_COUNT).as_bytes())
            .unwrap()
            .row_count(),
        MAX_ROW_COUNT
    );
}

#[test]
fn file_over_the_row_limit_is_refused() {
    assert_too_large(build_rows(MAX_ROW_COUNT + 1), "rows");
}

#[test]
fn file_over_the_column_limit_is_refused() {
    assert_too_large(
        format!("{}x\n", "x,".repeat(MAX_COLUMN_COUNT)).repeat(2),
        "columns",
    );
}

#[test]
fn file_over_the_size_limit_is_refused() {
    assert_too_large(vec![b'x'; MAX_FILE_BYTES + 1], "bytes");
}

#[test]
fn sparse_workbook_is_refused() {
    let mut workbook = build_workbook(&[SHEET]);
    workbook.worksheets_mut()[0]
        .write(1_048_575, 16_383, "x")
        .unwrap();

    assert_too_large(workbook.save_to_buffer().unwrap(), "rows");
}

#[test]
fn workbook_that_expands_past_the_limit_is_refused() {
    assert_too_large(
        build_archive("xl/sharedStrings.xml", 40_000_000),
        "decompressed bytes",
    );
}

#[test]
fn workbook_that_repeats_a_long_shared_string_is_refused() {
    let mut workbook = build_workbook(&[SHEET]);
    let text = "x".repeat(32_000);
    workbook.worksheets_mut()[0]
        .write_column(2, 0, vec![text.as_str(); 2_200])
        .unwrap();

    assert_too_large(workbook.save_to_buffer().unwrap(), "bytes of cell text");
}

#[test]
fn image_is_unreadable() {
    assert_unreadable(b"\xff\xd8\xff\xe0\0\x10JFIF\0\x01\x01,\0\x01\n\0\x01,\0\0\xff\xdb");
}

#[test]
fn archive_without_a_workbook_is_unreadable() {
    assert_unreadable(build_archive("word/document.xml", 10));
}

#[test]
fn truncated_workbook_is_unreadable() {
    assert_unreadable(&build_workbook(&[SHEET]).save_to_buffer().unwrap()[..2_000]);
}

#[test]
fn prose_is_unreadable() {
    assert_unreadable(
        "Dear Marta,\n\nThe fair opens on Sunday, and I will bring the albums that you asked for.\nSee you there.\n",
    );
}

#[test]
fn empty_file_is_refused() {
    assert!(matches!(Table::read(b""), Err(ImportError::Empty)));
}

#[test]
fn header_without_rows_is_refused() {
    assert!(matches!(
        Table::read(build_rows(0).as_bytes()),
        Err(ImportError::Empty)
    ));
}
