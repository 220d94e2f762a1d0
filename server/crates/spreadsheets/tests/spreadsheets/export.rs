use std::io::Cursor;

use calamine::{Reader, Xlsx};
use chrono::{DateTime, NaiveDate};
use exergo_catalog::{Condition, Language, PieceType, list_issuers};
use exergo_spreadsheets::{
    ImportOptions, PieceRecord, SkipReason, Table, convert_table, write_csv, write_xlsx,
};
use proptest::prelude::*;
use proptest::test_runner::RngSeed;
use proptest::{collection, option, sample};
use rust_decimal::Decimal;
use uuid::Uuid;

use crate::support::*;

const FRAGMENTS: &[&str] = &[
    ",",
    ";",
    "\t",
    "\"",
    "'",
    "\n",
    "\r\n",
    "\r",
    " ",
    "|",
    "🪙",
    "👩‍👩‍👧",
    "=1+1",
    "=SUM(A1:A9)",
    "+",
    "-",
    "@",
    "ñ",
    "007",
    "1.250",
    "03/02/2025",
    "[1]",
    "_x000D_",
    "<b>&amp;",
    "Total",
    "billete",
    "5 Pesetas - ",
    "España",
    "MBC",
    "END of Colnect list",
];

fn generate_text(max_length: usize) -> impl Strategy<Value = Option<String>> {
    let fragment =
        prop_oneof![3 => sample::select(FRAGMENTS).prop_map(String::from), 1 => "\\PC{1,60}"];
    collection::vec(fragment, 0..5).prop_map(move |fragments| {
        let text: String = fragments.concat().chars().take(max_length).collect();
        Some(text.trim().to_owned()).filter(|text| !text.is_empty())
    })
}

fn generate_amount() -> impl Strategy<Value = Option<Decimal>> {
    option::of(
        prop_oneof![0..1_000_000_i64, 0..100_000_000_000_000_i64]
            .prop_map(|cents| Decimal::new(cents, 2)),
    )
}

prop_compose! {
    fn generate_piece()(
        id in any::<u128>(),
        piece_type in sample::select(&[PieceType::Coin, PieceType::Banknote, PieceType::Medal][..]),
        denomination in generate_text(60),
        title in generate_text(200),
        country in generate_text(60),
        issuer_index in option::of(0..list_issuers().len()),
        year in option::of(-500..=2026),
        year_label in generate_text(40),
        condition in option::of(sample::select(&Condition::ALL[..])),
        grade_label in generate_text(40),
        mint_mark in generate_text(40),
        catalog_reference in generate_text(120),
        composition in generate_text(120),
        quantity in 1..=99_999,
        price_paid in generate_amount(),
        selling_price in generate_amount(),
        currency in "EUR|USD|MXN|ESP",
        acquired_from in generate_text(120),
        acquisition_day in option::of(690_000..739_000),
        storage_location in generate_text(120),
        serial_number in generate_text(60),
        notes in generate_text(1000),
        creation_microseconds in 0..1_700_000_000_000_000_i64,
    ) -> PieceRecord {
        PieceRecord {
            exported_id: Some(Uuid::from_u128(id)),
            country_code: issuer_index.map(|index| list_issuers()[index].code.clone()),
            acquired_at: acquisition_day.and_then(NaiveDate::from_num_days_from_ce_opt),
            created_at: DateTime::from_timestamp_micros(creation_microseconds),
            piece_type, denomination, title, country, year, year_label, condition, grade_label,
            mint_mark, catalog_reference, composition, quantity, price_paid, selling_price,
            currency, acquired_from, storage_location, serial_number, notes,
        }
    }
}

proptest! {
    #![proptest_config(ProptestConfig {
        rng_seed: RngSeed::Fixed(1966),
        failure_persistence: None,
        ..ProptestConfig::default()
    })]

    #[test]
    fn csv_export_imports_with_every_field_unchanged(
        pieces in collection::vec(generate_piece().boxed(), 1..6),
        language in sample::select(&[Language::En, Language::Es][..]),
    ) {
        prop_assert_eq!(import_file(write_csv(&pieces, language)?).pieces, pieces);
    }

    #[test]
    fn xlsx_export_imports_with_every_field_unchanged(
        pieces in collection::vec(generate_piece().boxed(), 1..6),
        language in sample::select(&[Language::En, Language::Es][..]),
    ) {
        prop_assert_eq!(import_file(write_xlsx(&pieces, language)?).pieces, pieces);
    }
}

fn build_piece() -> PieceRecord {
    PieceRecord {
        exported_id: Some(Uuid::from_u128(1)),
        notes: Some("=1+1".to_owned()),
        ..import_value("Price paid", "12.5")
    }
}

fn export_csv_text(language: Language) -> String {
    String::from_utf8(write_csv(&[build_piece()], language).unwrap()).unwrap()
}

#[test]
fn csv_escapes_text_that_starts_like_a_formula() {
    assert!(export_csv_text(Language::En).contains(r#","'=1+1","#));
}

#[test]
fn xlsx_has_no_formula_for_text_that_starts_like_one() {
    let file = write_xlsx(&[build_piece()], Language::En).unwrap();

    let formulas = Xlsx::new(Cursor::new(file))
        .unwrap()
        .worksheet_formula("Collection")
        .unwrap();

    assert!(formulas.is_empty());
}

#[test]
fn spanish_csv_uses_the_dialect_of_spanish_excel() {
    let text = export_csv_text(Language::Es);

    assert!(text.starts_with("\u{feff}\"Tipo\";\"Valor facial\";"));
    assert!(text.contains(r#";"12,50";"#));
}

#[test]
fn row_appended_to_an_export_gets_its_country_code() {
    let file = export_csv_text(Language::En) + "Coin,1 sol,Peru\r\n";

    assert_eq!(
        import_file(file).pieces[1].country_code.as_deref(),
        Some("PE")
    );
}

#[test]
fn exported_piece_that_the_collection_still_has_is_skipped() {
    let table = Table::from_bytes(export_csv_text(Language::En).as_bytes()).unwrap();
    let options = ImportOptions {
        existing_piece_ids: [Uuid::from_u128(1)].into(),
        ..build_options()
    };

    let conversion = convert_table(&table, &options).unwrap();

    assert_eq!(
        list_skipped_rows(&conversion),
        [(2, SkipReason::AlreadyInCollection)]
    );
}
