//! The same content gives the same pieces however the file was saved.

use encoding_rs::WINDOWS_1252;
use exergo_spreadsheets::ImportError;

use crate::support::*;

const FIXTURES: [(&str, u8); 4] = [
    (NUMISTA, b','),
    (COLNECT, b','),
    (HOMEMADE, b';'),
    (OPEN_NUMISMAT, b';'),
];

/// `transform_file` receives the text of a fixture and its delimiter.
#[track_caller]
fn assert_same_pieces<File: AsRef<[u8]>>(transform_file: impl Fn(&str, u8) -> File) {
    for (text, delimiter) in FIXTURES {
        assert_eq!(
            import_file(transform_file(text, delimiter)).pieces,
            import_file(text).pieces
        );
    }
}

fn replace_delimiter(text: &str, old_delimiter: u8, new_delimiter: u8) -> Vec<u8> {
    let mut reader = csv::ReaderBuilder::new()
        .delimiter(old_delimiter)
        .has_headers(false)
        .flexible(true)
        .from_reader(text.as_bytes());
    let mut writer = csv::WriterBuilder::new()
        .delimiter(new_delimiter)
        .flexible(true)
        .from_writer(Vec::new());
    for record in reader.records() {
        writer.write_record(&record.unwrap()).unwrap();
    }
    writer.into_inner().unwrap()
}

#[test]
fn commas_give_the_same_pieces() {
    assert_same_pieces(|text, delimiter| replace_delimiter(text, delimiter, b','));
}

#[test]
fn semicolons_give_the_same_pieces() {
    assert_same_pieces(|text, delimiter| replace_delimiter(text, delimiter, b';'));
}

#[test]
fn tabs_give_the_same_pieces() {
    assert_same_pieces(|text, delimiter| replace_delimiter(text, delimiter, b'\t'));
}

#[test]
fn windows_1252_gives_the_same_pieces() {
    assert_same_pieces(|text, _| WINDOWS_1252.encode(text).0.into_owned());
}

#[test]
fn utf_8_with_byte_order_mark_gives_the_same_pieces() {
    assert_same_pieces(|text, _| format!("\u{feff}{text}"));
}

#[test]
fn utf_16_gives_the_same_pieces() {
    assert_same_pieces(|text, _| {
        format!("\u{feff}{text}")
            .encode_utf16()
            .flat_map(u16::to_le_bytes)
            .collect::<Vec<_>>()
    });
}

#[test]
fn crlf_line_endings_give_the_same_pieces() {
    assert_same_pieces(|text, _| text.replace('\n', "\r\n"));
}

#[test]
fn cr_line_endings_give_the_same_pieces() {
    assert_same_pieces(|text, _| text.replace('\n', "\r"));
}

#[test]
fn empty_rows_give_the_same_pieces() {
    assert_same_pieces(|text, _| text.replace('\n', "\n\n"));
}

#[test]
fn title_row_gives_the_same_pieces() {
    assert_same_pieces(|text, _| format!("My collection, as of 2025\n\n{text}"));
}

#[test]
fn uppercase_file_gives_the_same_pieces_in_uppercase() {
    let format_pieces = |text: &str| format!("{:?}", import_file(text).pieces).to_uppercase();

    for (text, _) in FIXTURES {
        assert_eq!(format_pieces(&text.to_uppercase()), format_pieces(text));
    }
}

#[test]
fn unclosed_quote_is_refused_with_its_row_number() {
    let file =
        "Country,Denomination,Year\nPeru,1 sol,1950\nChile,\"1 peso,1933\nCuba,5 centavos,1961\n";

    let error = try_import(file, &[]).unwrap_err();

    assert!(
        matches!(&error, ImportError::Unreadable(cause) if cause.contains("row 3")),
        "{error}"
    );
}
