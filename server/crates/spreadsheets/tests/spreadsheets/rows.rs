use exergo_spreadsheets::{ImportWarningCode, SkipReason};

use crate::support::*;

fn list_skips_after_one_piece(rows: &str) -> Vec<(u32, SkipReason)> {
    list_skipped_rows(&import_file(format!(
        "Title,Country,Quantity,Price\n1 sol,Peru,1,4\n{rows}\n"
    )))
}

#[test]
fn total_row_is_skipped() {
    assert_eq!(
        list_skips_after_one_piece("TOTAL:,,1,4"),
        [(3, SkipReason::TotalRow)]
    );
}

#[test]
fn repeated_header_is_skipped() {
    assert_eq!(
        list_skips_after_one_piece("Title,Country,Quantity,Price"),
        [(3, SkipReason::RepeatedHeader)]
    );
}

#[test]
fn section_heading_is_skipped() {
    assert_eq!(
        list_skips_after_one_piece("EUROPE,,,"),
        [(3, SkipReason::MissingDenomination)]
    );
}

#[test]
fn row_with_zero_quantity_is_skipped() {
    assert_eq!(
        list_skips_after_one_piece("1 peso,Chile,0,"),
        [(3, SkipReason::ZeroQuantity)]
    );
}

#[test]
fn row_number_counts_blank_rows_but_not_line_breaks_in_a_cell() {
    let rows = "\"1 peso\nholed\",Cuba,1,2\n\n1 peso,Chile,0,";

    assert_eq!(
        list_skips_after_one_piece(rows),
        [(5, SkipReason::ZeroQuantity)]
    );
}

#[test]
fn skipped_row_has_an_excerpt_of_its_values() {
    let report = import_file("Country,Year,Denomination\nPeru,1950,1 sol\nChile,1933,\n").report;

    assert_eq!(report.skipped_rows[0].excerpt, "Chile · 1933");
}

#[test]
fn overlong_text_is_abbreviated_and_kept_whole_in_the_notes() {
    let text = "ñ".repeat(41);

    let conversion = import_column("Mint mark", &[&text]);

    assert_eq!(conversion.pieces[0].mint_mark, Some("ñ".repeat(39) + "…"));
    assert_eq!(
        conversion.pieces[0].notes,
        Some(format!("Mint mark: {text}"))
    );
    assert_eq!(
        list_warning_codes(&conversion),
        [ImportWarningCode::TextTooLong]
    );
}

#[test]
fn truncated_notes_are_reported() {
    let conversion = import_column("Notes", &[&"ñ".repeat(1001)]);

    assert_eq!(conversion.pieces[0].notes, Some("ñ".repeat(999) + "…"));
    assert_eq!(
        list_warning_codes(&conversion),
        [ImportWarningCode::NotesTruncated]
    );
}

#[test]
fn value_beyond_the_last_header_goes_to_the_notes() {
    let conversion = import_file("Country,Denomination,\nPeru,1 sol,holed\n");

    assert_eq!(conversion.pieces[0].notes.as_deref(), Some("holed"));
}

#[test]
fn unknown_country_keeps_its_text_without_a_code() {
    let piece = &import_file("Country,Denomination\nAtlantis,1 obol\n").pieces[0];

    assert_eq!(
        (piece.country.as_deref(), &piece.country_code),
        (Some("Atlantis"), &None)
    );
}
