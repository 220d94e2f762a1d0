use exergo_catalog::PieceType;
use exergo_spreadsheets::{Conversion, PieceRecord};
use rust_xlsxwriter::{Format, Formula, IntoExcelData};

use crate::support::*;

const COINS: (&str, &[&str]) = ("Monedas", &["Nombre|País|Año", "1 Sol|Perú|1950"]);
const BANKNOTES: (&str, &[&str]) = ("Billetes", &["Año|Nombre|País", "1928|100 Pesetas|España"]);

fn import_sheets(sheets: &[(&str, &[&str])]) -> Conversion {
    import_file(build_workbook(sheets).save_to_buffer().unwrap())
}

fn import_typed_value(header: &str, value: impl IntoExcelData, number_format: &str) -> PieceRecord {
    let mut workbook = build_workbook(&[("Sheet", &[&format!("Denomination|{header}"), "1 sol"])]);
    let format = Format::new().set_num_format(number_format);
    workbook.worksheets_mut()[0]
        .write_with_format(1, 1, value, &format)
        .unwrap();
    import_file(workbook.save_to_buffer().unwrap())
        .pieces
        .remove(0)
}

#[test]
fn sheets_with_different_column_orders_are_merged() {
    let pieces = import_sheets(&[COINS, BANKNOTES]).pieces;

    assert_eq!((pieces[0].year, pieces[1].year), (Some(1950), Some(1928)));
}

#[test]
fn sheet_name_gives_the_type() {
    let pieces = import_sheets(&[COINS, BANKNOTES]).pieces;

    assert_eq!(
        (pieces[0].piece_type, pieces[1].piece_type),
        (PieceType::Coin, PieceType::Banknote)
    );
}

#[test]
fn sheet_name_gives_the_country_when_no_column_does() {
    let pieces = import_sheets(&[("Francia", &["Valor facial|Año", "5 francos|1960"])]).pieces;

    assert_eq!(pieces[0].country_code.as_deref(), Some("FR"));
}

#[test]
fn sheet_name_gives_the_country_when_only_another_sheet_has_the_column() {
    let pieces = import_sheets(&[COINS, ("Francia", &["Nombre|Año", "5 Francos|1960"])]).pieces;

    assert_eq!(pieces[1].country_code.as_deref(), Some("FR"));
}

#[test]
fn repeated_header_keeps_one_column_per_occurrence_across_sheets() {
    let rows: &[&str] = &["Nombre|Año|Caja|Caja", "1 Sol|1950|A|B"];

    let pieces = import_sheets(&[("Monedas", rows), ("Medallas", rows)]).pieces;

    assert_eq!(list_note_lines(&pieces[1]), ["Caja: A", "Caja: B"]);
}

#[test]
fn workbook_part_can_have_another_name() {
    let file = replace_in_workbook(build_workbook(&[COINS]), &[("workbook.xml", "index.xml")]);

    assert_eq!(import_file(file).pieces.len(), 1);
}

#[test]
fn summary_sheet_is_skipped_and_reported() {
    let conversion = import_sheets(&[("Por país", &["País|Valor", "Perú|12"]), COINS]);

    assert_eq!(conversion.pieces.len(), 1);
    assert_eq!(conversion.report.skipped_sheet_names, ["Por país"]);
}

#[test]
fn wish_list_sheet_is_skipped_and_reported() {
    let conversion = import_sheets(&[COINS, ("Wish list", COINS.1)]);

    assert_eq!(conversion.report.skipped_sheet_names, ["Wish list"]);
}

#[test]
fn number_cell_is_never_ambiguous() {
    assert_eq!(
        import_typed_value("Price paid", 1.126, "General").price_paid,
        build_amount("1.13")
    );
}

#[test]
fn binary_rounding_error_is_not_kept_in_the_notes() {
    let piece = import_typed_value("Price paid", 0.1 + 0.2, "General");

    assert_eq!(
        (piece.price_paid, piece.notes),
        (build_amount("0.30"), None)
    );
}

#[test]
fn date_cell_is_never_ambiguous() {
    let date = build_date("2025-02-03");

    assert_eq!(
        import_typed_value("Purchase date", &date.unwrap(), "dd/mm/yyyy").acquired_at,
        date
    );
}

#[test]
fn formula_cell_gives_its_stored_result() {
    let formula = Formula::new("=2*3").set_result("6");

    assert_eq!(
        import_typed_value("Price paid", formula, "General").price_paid,
        build_amount("6")
    );
}
