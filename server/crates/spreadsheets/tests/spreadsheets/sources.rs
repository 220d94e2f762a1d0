//! The layouts of the catalogue programs and of a home-made file.

use exergo_catalog::{Condition, PieceType};
use exergo_spreadsheets::SkipReason;

use crate::support::*;

#[test]
fn numista_prices_use_the_currency_of_the_header() {
    assert_eq!(list_invested_totals(&import_file(NUMISTA)), ["19.00 GBP"]);
}

#[test]
fn numista_denomination_comes_from_the_title() {
    let pieces = import_file(NUMISTA).pieces;

    let denominations: Vec<_> = pieces
        .iter()
        .filter_map(|piece| piece.denomination.as_deref())
        .collect();
    assert_eq!(
        denominations,
        ["5 Pesetas", "6 Pence", "6 Pence", "10 Piastres", "20 Mark"]
    );
}

#[test]
fn numista_identical_rows_are_separate_pieces() {
    let pieces = import_file(NUMISTA).pieces;

    assert_eq!(pieces[1], pieces[2]);
}

#[test]
fn numista_gregorian_year_is_the_year_and_the_shown_year_is_the_label() {
    let piece = &import_file(NUMISTA).pieces[3];

    assert_eq!(
        (piece.year, piece.year_label.as_deref()),
        (Some(1977), Some("1397"))
    );
}

#[test]
fn numista_second_grade_column_goes_to_the_notes() {
    let piece = &import_file(NUMISTA).pieces[3];

    assert_eq!(piece.grade_label.as_deref(), Some("UNC"));
    assert!(list_note_lines(piece).contains(&"Grade: MS 64"));
}

#[test]
fn numista_estimate_is_not_a_selling_price() {
    let piece = &import_file(NUMISTA).pieces[0];

    assert_eq!(piece.selling_price, None);
    assert!(list_note_lines(piece).contains(&"Estimate (GBP): 0.2"));
}

#[test]
fn numista_category_gives_the_type() {
    assert_eq!(
        import_file(NUMISTA).pieces[4].piece_type,
        PieceType::Banknote
    );
}

#[test]
fn numista_private_columns_fill_the_private_fields() {
    let piece = &import_file(NUMISTA).pieces[0];

    assert_eq!(piece.storage_location.as_deref(), Some("Tray 4"));
    assert_eq!(piece.acquired_from.as_deref(), Some("Plaza Mayor"));
    assert_eq!(piece.acquired_at, build_date("2023-11-19"));
    assert_eq!(list_note_lines(piece)[0], "From a \"junk\" box, cleaned");
}

#[test]
fn numista_spanish_subset_uses_the_issuer_as_country() {
    let file = "Cantidad,Año,Año gregoriano,Título,Emisor,Grado\n2,1394,1974,1 Dirham - Hasán II,Marruecos,MBC\n";

    let piece = &import_file(file).pieces[0];

    assert_eq!(piece.country_code.as_deref(), Some("MA"));
    assert_eq!(
        (piece.denomination.as_deref(), piece.quantity),
        (Some("1 Dirham"), 2)
    );
}

#[test]
fn colnect_wish_list_row_is_the_only_skipped_row() {
    assert_eq!(
        list_skipped_rows(&import_file(COLNECT)),
        [(10, SkipReason::NotOwned)]
    );
}

#[test]
fn colnect_values_come_from_the_collection_list() {
    let piece = &import_file(COLNECT).pieces[0];

    assert_eq!(
        (piece.quantity, piece.condition),
        (1, Some(Condition::Good))
    );
    assert_eq!(list_note_lines(piece)[0], "signed 1980");
}

#[test]
fn colnect_values_of_other_lists_go_to_the_notes() {
    let piece = &import_file(COLNECT).pieces[0];

    assert_eq!(
        list_note_lines(piece)[1..3],
        ["Quantity (Swap): 4", "Condition (Swap): FA"]
    );
}

#[test]
fn colnect_list_items_decide_the_decimal_separator() {
    let file = "Name;List;Price\n1 Sol;Collection;[1.250]\n1 Peso;Collection;[0,75]\n";

    assert_eq!(import_file(file).pieces[0].price_paid, build_amount("1250"));
}

#[test]
fn colnect_issue_period_gives_a_label_and_no_year() {
    let piece = &import_file(COLNECT).pieces[0];

    assert_eq!(
        (piece.year, piece.year_label.as_deref()),
        (None, Some("1978-1986"))
    );
}

#[test]
fn colnect_single_issue_year_is_the_year() {
    assert_eq!(import_file(COLNECT).pieces[1].year, Some(1988));
}

#[test]
fn colnect_title_line_gives_the_type() {
    assert_eq!(
        import_file(COLNECT).pieces[0].piece_type,
        PieceType::Banknote
    );
}

#[test]
fn ucoin_variety_is_the_star_year_for_spain() {
    let file =
        "Country,Year,Var.,Denomination,Number,Quantity\nSpain,1957,71,5 pesetas,KM# 786,1\n";

    let piece = &import_file(file).pieces[0];

    assert_eq!(
        (piece.year, piece.year_label.as_deref()),
        (Some(1971), Some("1957*71"))
    );
}

#[test]
fn ucoin_variety_of_another_country_goes_to_the_notes() {
    let file =
        "Country,Year,Var.,Denomination,Number,Quantity\nTurkey,1957,71,10.000 lira,KM# 1027,1\n";

    let piece = &import_file(file).pieces[0];

    assert_eq!(
        (piece.year, piece.notes.as_deref()),
        (Some(1957), Some("Var.: 71"))
    );
}

#[test]
fn open_numismat_sold_and_wished_rows_are_skipped() {
    assert_eq!(
        list_skipped_rows(&import_file(OPEN_NUMISMAT)),
        [(3, SkipReason::NotOwned), (5, SkipReason::NotOwned)]
    );
}

#[test]
fn open_numismat_value_and_unit_form_the_denomination() {
    assert_eq!(
        import_file(OPEN_NUMISMAT).pieces[1].denomination.as_deref(),
        Some("0,5 Balboa")
    );
}

#[test]
fn open_numismat_total_paid_is_preferred_to_the_price() {
    assert_eq!(
        import_file(OPEN_NUMISMAT).pieces[0].price_paid,
        build_amount("1210.75")
    );
}

#[test]
fn homemade_cantidad_and_nombre_form_the_denomination() {
    let piece = &import_file(HOMEMADE).pieces[0];

    assert_eq!(
        (piece.denomination.as_deref(), piece.quantity),
        (Some("50 Pesetas"), 1)
    );
}

#[test]
fn homemade_euro_sign_gives_the_currency_of_the_column() {
    assert_eq!(
        list_invested_totals(&import_file(HOMEMADE)),
        ["2109.90 EUR"]
    );
}

#[test]
fn homemade_row_with_only_a_country_is_skipped() {
    assert_eq!(
        list_skipped_rows(&import_file(HOMEMADE)),
        [(5, SkipReason::MissingDenomination)]
    );
}

#[test]
fn homemade_country_alias_resolves_and_keeps_its_text() {
    let piece = &import_file(HOMEMADE).pieces[1];

    assert_eq!(
        (piece.country.as_deref(), piece.country_code.as_deref()),
        (Some("UK"), Some("GB"))
    );
}

#[test]
fn homemade_comment_that_is_a_type_name_gives_the_type() {
    assert_eq!(
        import_file(HOMEMADE).pieces[3].piece_type,
        PieceType::Banknote
    );
}
