use exergo_spreadsheets::{ImportError, Table};

use crate::support::*;

#[track_caller]
fn assert_unreadable(file: impl AsRef<[u8]>) {
    let result = Table::from_bytes(file.as_ref());
    assert!(
        matches!(result, Err(ImportError::Unreadable(_))),
        "{result:?}"
    );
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
    assert_unreadable(&build_workbook(&[MINIMAL_SHEET]).save_to_buffer().unwrap()[..2_000]);
}

#[test]
fn workbook_whose_sheets_refer_to_one_part_is_unreadable() {
    let workbook = build_workbook(&[MINIMAL_SHEET, ("Medals", MINIMAL_SHEET.1)]);

    assert_unreadable(replace_in_workbook(
        workbook,
        &[(
            r#"Target="worksheets/sheet2.xml""#,
            r#"Target="worksheets/sheet1.xml""#,
        )],
    ));
}

#[test]
fn prose_is_unreadable() {
    assert_unreadable(
        "Dear Marta,\n\nThe fair opens on Sunday, and I will bring the albums that you asked for.\nSee you there.\n",
    );
}

#[test]
fn empty_file_is_refused() {
    assert!(matches!(Table::from_bytes(b""), Err(ImportError::Empty)));
}

#[test]
fn header_without_rows_is_refused() {
    assert!(matches!(
        Table::from_bytes(b"Country,Denomination\n"),
        Err(ImportError::Empty)
    ));
}
