use exergo_spreadsheets::limits::{MAX_COLUMN_COUNT, MAX_FILE_BYTES, MAX_ROW_COUNT};
use exergo_spreadsheets::{ImportError, Table};
use rust_xlsxwriter::Format;

use crate::support::*;

#[track_caller]
fn assert_too_large(file: impl AsRef<[u8]>, expected_unit: &str) {
    let error = Table::from_bytes(file.as_ref()).map(drop).unwrap_err();
    assert!(
        matches!(error, ImportError::TooLarge { unit, .. } if unit.starts_with(expected_unit)),
        "{error}"
    );
}

fn build_rows(row_count: usize) -> String {
    format!("Country,Denomination\n{}", "Peru,1 sol\n".repeat(row_count))
}

#[test]
fn file_at_the_row_limit_is_read() {
    assert_eq!(
        Table::from_bytes(build_rows(MAX_ROW_COUNT).as_bytes())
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
    let mut workbook = build_workbook(&[MINIMAL_SHEET]);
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
    let mut workbook = build_workbook(&[MINIMAL_SHEET]);
    let text = "x".repeat(32_000);
    workbook.worksheets_mut()[0]
        .write_column(2, 0, vec![text.as_str(); 2_200])
        .unwrap();

    assert_too_large(workbook.save_to_buffer().unwrap(), "bytes of cell text");
}

#[test]
fn workbook_that_repeats_a_long_blank_string_is_refused() {
    let mut workbook = build_workbook(&[MINIMAL_SHEET]);
    let text = " ".repeat(32_000);
    workbook.worksheets_mut()[0]
        .write_column(2, 0, vec![text.as_str(); 2_200])
        .unwrap();

    assert_too_large(workbook.save_to_buffer().unwrap(), "bytes of cell text");
}

#[test]
fn workbook_with_an_overlong_number_format_is_refused() {
    let mut workbook = build_workbook(&[MINIMAL_SHEET]);
    let format = Format::new().set_num_format("0".repeat(2_000));
    workbook.worksheets_mut()[0]
        .write_with_format(2, 0, 1, &format)
        .unwrap();

    assert_too_large(workbook.save_to_buffer().unwrap(), "bytes in one XML tag");
}

#[test]
fn workbook_with_an_overlong_font_name_is_refused() {
    let font_name = "x".repeat(2_000);

    let file = replace_in_workbook(build_workbook(&[MINIMAL_SHEET]), &[("Calibri", &font_name)]);

    assert_too_large(file, "bytes in one XML tag");
}

#[test]
fn workbook_with_an_overlong_relationship_is_refused() {
    let target = format!(r#"Target="{}""#, "x".repeat(2_000));

    let file = replace_in_workbook(
        build_workbook(&[MINIMAL_SHEET]),
        &[(r#"Target="styles.xml""#, &target)],
    );

    assert_too_large(file, "bytes in one XML tag");
}

#[test]
fn workbook_part_has_its_size_limit_under_another_name() {
    let padded_tag = format!("<sheets>{}", " ".repeat(3_000_000));

    let file = replace_in_workbook(
        build_workbook(&[MINIMAL_SHEET]),
        &[("workbook.xml", "index.xml"), ("<sheets>", &padded_tag)],
    );

    assert_too_large(file, "decompressed bytes");
}
