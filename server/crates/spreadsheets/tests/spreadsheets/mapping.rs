use exergo_spreadsheets::ImportField::{self, *};
use exergo_spreadsheets::{ColumnDescription, ImportError, Table, describe_columns};

use crate::support::*;

const FILE: &str = "Country,Denomination,Box\nPeru,1 sol,Chile\n";

fn describe_file(text: &str) -> Vec<ColumnDescription> {
    describe_columns(&Table::from_bytes(text.as_bytes()).unwrap(), &[], "EUR").unwrap()
}

fn detect_fields(text: &str) -> Vec<ImportField> {
    describe_file(text)
        .iter()
        .map(|column| column.field)
        .collect()
}

#[test]
fn headers_match_without_case_accents_or_separators() {
    let file = "PAIS,valor_facial,PrecioCompra,Conservacion\nPerú,1 sol,3,MBC\n";

    assert_eq!(
        detect_fields(file),
        [Country, Denomination, PricePaid, Condition]
    );
}

#[test]
fn moneda_with_full_denominations_is_the_denomination() {
    assert_eq!(
        detect_fields("Moneda,Valor\n5 pesetas,12\n"),
        [Denomination, LabeledNote]
    );
}

#[test]
fn moneda_with_unit_names_is_the_unit() {
    assert_eq!(
        detect_fields("Valor,Moneda\n5,pesetas\n2,euros\n"),
        [Denomination, Unit]
    );
}

#[test]
fn moneda_with_currency_codes_is_the_currency() {
    assert_eq!(
        detect_fields("Denominación,Precio,Moneda\n5 pesetas,3,USD\n"),
        [Denomination, PricePaid, Currency]
    );
}

#[test]
fn estado_with_ownership_values_is_the_status() {
    assert_eq!(
        detect_fields("Denominación,Estado\n1 sol,Vendida\n"),
        [Denomination, Status]
    );
}

#[test]
fn date_with_years_is_the_year() {
    assert_eq!(
        detect_fields("Denomination,Date\n1 cent,1943-S\n"),
        [Denomination, Year]
    );
}

#[test]
fn empty_columns_are_not_described() {
    assert_eq!(
        detect_fields("Country,Year,Denomination\nPeru,,1 sol\n"),
        [Country, Denomination]
    );
}

#[test]
fn sample_values_are_the_first_three_distinct_values() {
    let columns = describe_file(&build_column_file(
        "Grade",
        &["VF", "", "VF", "XF", "F", "AU"],
    ));

    assert_eq!(columns[2].sample_values, ["VF", "XF", "F"]);
}

#[test]
fn ambiguous_value_is_described_for_an_unmapped_column() {
    let columns = describe_file(&build_column_file("Outlay", &["3", "1.250"]));

    assert_eq!(columns[2].ambiguous_amount.as_deref(), Some("1.250"));
}

#[test]
fn correction_moves_the_displaced_column_to_the_notes() {
    let piece = &try_import(FILE, &[build_mapping(2, Country)])
        .unwrap()
        .pieces[0];

    assert_eq!(
        (piece.country.as_deref(), piece.notes.as_deref()),
        (Some("Chile"), Some("Country: Peru"))
    );
}

#[test]
fn ignored_column_is_left_out_of_the_notes() {
    assert_eq!(
        try_import(FILE, &[build_mapping(2, Ignore)])
            .unwrap()
            .pieces[0]
            .notes,
        None
    );
}

#[test]
fn unknown_headers_can_be_mapped_manually() {
    let file = "Pays;Valeur;Millésime\nFrance;5 francs;1960\n";

    let conversion = try_import(file, &[build_mapping(1, Denomination)]).unwrap();

    assert_eq!(
        list_note_lines(&conversion.pieces[0]),
        ["Pays: France", "Millésime: 1960"]
    );
}

#[test]
fn file_without_a_header_keeps_its_first_row() {
    let file = "France;5 francs;1960\nPeru;1 sol;1950\n";

    assert_eq!(
        try_import(file, &[build_mapping(1, Denomination)])
            .unwrap()
            .pieces
            .len(),
        2
    );
}

#[test]
fn mapping_without_denomination_or_title_is_refused() {
    let result = try_import(FILE, &[build_mapping(1, Ignore)]);

    assert!(matches!(result, Err(ImportError::InvalidMapping(_))));
}

#[test]
fn field_assigned_to_two_columns_is_refused() {
    let result = try_import(
        FILE,
        &[build_mapping(0, Country), build_mapping(2, Country)],
    );

    assert!(matches!(result, Err(ImportError::InvalidMapping(_))));
}

#[test]
fn column_index_out_of_range_is_refused() {
    let result = try_import(FILE, &[build_mapping(3, Notes)]);

    assert!(matches!(result, Err(ImportError::InvalidMapping(_))));
}

#[test]
fn monetary_system_is_the_unit_in_a_file_without_titles() {
    assert_eq!(
        detect_fields("Face value,Currency\n5,Franc (1960-2001)\n"),
        [Denomination, Unit]
    );
}

#[test]
fn value_beside_a_title_is_not_the_face_value() {
    assert_eq!(
        detect_fields("Name,Value\nMorgan Dollar,80\n"),
        [Title, LabeledNote]
    );
}
