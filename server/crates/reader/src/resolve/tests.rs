use exergo_catalog::PieceType;
use proptest::prelude::*;
use proptest::sample::select;

use super::{Fields, resolve_fields, resolve_side};
use crate::lexicon::numerals::format_roman_numeral;
use crate::side::Shape;
use crate::test_support::{TEXT_HEIGHT, build_line, build_side, create_seeded_config};

fn resolve_coin(lines: &[&str]) -> Fields {
    resolve_side(&build_side(Shape::Round, lines))
}

fn resolve_banknote(lines: &[&str]) -> Fields {
    resolve_side(&build_side(Shape::Rectangular, lines))
}

/// Resolves a banknote that has `numeral` printed large in a corner.
fn resolve_banknote_with_numeral(numeral: &str, lines: &[&str]) -> Fields {
    let mut side = build_side(Shape::Rectangular, lines);
    side.tokens.extend(build_line(numeral, (-1.6, -0.7), 0.4));
    resolve_side(&side)
}

fn get_denomination(fields: &Fields) -> Option<(f64, &str)> {
    Some((fields.value?, fields.unit?.id.as_str()))
}

#[test]
fn coin_legends_give_every_field() {
    let fields = resolve_coin(&["REY DE ESPAÑA", "25 PTAS", "1975"]);

    assert_eq!(fields.piece_type, Some(PieceType::Coin));
    assert_eq!(fields.issuer, Some("ES"));
    assert_eq!(get_denomination(&fields), Some((25.0, "peseta")));
    assert_eq!(fields.year, Some(1975));
}

#[test]
fn both_sides_are_merged() {
    let obverse = build_side(Shape::Round, &["REPUBLICA DE CHILE"]);
    let reverse = build_side(Shape::Round, &["20 CENTAVOS"]);

    let fields = resolve_fields(&[obverse, reverse]);

    assert_eq!(fields.issuer, Some("CL"));
    assert_eq!(get_denomination(&fields), Some((20.0, "centavo")));
}

#[test]
fn motto_identifies_the_issuer() {
    assert_eq!(resolve_coin(&["IN GOD WE TRUST"]).issuer, Some("US"));
}

#[test]
fn unit_of_a_single_issuer_identifies_it() {
    assert_eq!(resolve_coin(&["20 FORINT"]).issuer, Some("HU"));
}

#[test]
fn unit_of_several_issuers_identifies_none() {
    assert_eq!(resolve_coin(&["20 CENTAVOS"]).issuer, None);
}

#[test]
fn two_named_countries_leave_the_issuer_empty() {
    assert_eq!(
        resolve_coin(&["GUATEMALA", "NICARAGUA", "1950"]).issuer,
        None
    );
}

#[test]
fn number_words_combine_across_lines() {
    let fields = resolve_banknote(&["FIVE", "HUNDRED", "RUPEES"]);

    assert_eq!(get_denomination(&fields), Some((500.0, "rupee")));
}

#[test]
fn tens_and_ones_are_added() {
    assert_eq!(resolve_coin(&["TWENTY FIVE CENTS"]).value, Some(25.0));
}

#[test]
fn cent_before_a_unit_is_the_number_100() {
    let fields = resolve_banknote(&["BANQUE DE FRANCE", "CENT FRANCS"]);

    assert_eq!(get_denomination(&fields), Some((100.0, "franc")));
}

#[test]
fn number_word_of_two_languages_counts_a_unit_of_either() {
    assert_eq!(
        get_denomination(&resolve_coin(&["UN FRANC"])),
        Some((1.0, "franc"))
    );
}

#[test]
fn short_number_word_does_not_count_a_unit_of_another_language() {
    assert_eq!(resolve_coin(&["ESPAÑA", "ON PESETAS"]).value, None);
}

#[test]
fn fraction_in_words_is_a_value() {
    assert_eq!(
        get_denomination(&resolve_coin(&["HALF DOLLAR"])),
        Some((0.5, "dollar"))
    );
}

#[test]
fn fraction_in_digits_is_a_value() {
    assert_eq!(
        get_denomination(&resolve_coin(&["2 1/2 GULDEN"])),
        Some((2.5, "gulden"))
    );
}

#[test]
fn dollar_sign_is_the_unit_of_the_issuer() {
    let fields = resolve_coin(&["ESTADOS UNIDOS MEXICANOS", "$10"]);

    assert_eq!(get_denomination(&fields), Some((10.0, "peso")));
}

#[test]
fn euro_common_side_gives_cents_of_the_euro_area() {
    let fields = resolve_coin(&["50", "EURO", "CENT"]);

    assert_eq!(fields.issuer, Some("EU"));
    assert_eq!(get_denomination(&fields), Some((50.0, "euro_cent")));
}

#[test]
fn euro_coin_of_20_is_cents_when_cent_is_illegible() {
    assert_eq!(
        get_denomination(&resolve_coin(&["20", "EURO"])),
        Some((20.0, "euro_cent"))
    );
}

#[test]
fn unit_is_inferred_from_issuer_and_year() {
    let fields = resolve_banknote_with_numeral("500", &["BANCO DE PORTUGAL", "1966"]);

    assert_eq!(get_denomination(&fields), Some((500.0, "escudo")));
}

#[test]
fn unit_stays_empty_when_the_issuer_had_several() {
    let fields = resolve_banknote_with_numeral("50", &["BANCO CENTRAL DO BRASIL"]);

    assert_eq!((fields.value, fields.unit), (Some(50.0), None));
}

#[test]
fn undated_banknote_takes_the_dominant_unit_of_its_issuer() {
    let fields = resolve_banknote_with_numeral("50", &["BANCO DE GUATEMALA"]);

    assert_eq!(get_denomination(&fields), Some((50.0, "quetzal")));
}

#[test]
fn banknote_never_takes_a_unit_of_coins() {
    let fields = resolve_banknote_with_numeral("20", &["BANK OF JAMAICA", "CENT"]);

    assert_eq!(get_denomination(&fields), Some((20.0, "dollar")));
}

#[test]
fn value_that_was_never_issued_is_rejected() {
    assert_eq!(
        resolve_banknote_with_numeral("25", &["BANK OF ENGLAND"]).value,
        None
    );
}

#[test]
fn weight_is_not_a_value() {
    assert_eq!(resolve_coin(&["ESPAÑA", "CINCO GRAMOS"]).value, None);
}

#[test]
fn value_2000_is_not_a_year() {
    assert_eq!(
        resolve_banknote(&["BANCO DE ESPAÑA", "2000 PESETAS"]).year,
        None
    );
}

#[test]
fn year_before_the_currency_existed_is_rejected() {
    assert_eq!(resolve_coin(&["2 EURO", "1957"]).year, None);
}

#[test]
fn future_year_is_rejected() {
    assert_eq!(resolve_coin(&["CANADA", "2500"]).year, None);
}

#[test]
fn anniversary_gives_its_later_year() {
    assert_eq!(resolve_coin(&["CANADA", "1867-1967"]).year, Some(1967));
}

#[test]
fn lifetime_on_a_banknote_gives_no_year() {
    assert_eq!(
        resolve_banknote(&["BANK OF ENGLAND", "1874-1965"]).year,
        None
    );
}

#[test]
fn year_after_a_month_outweighs_another() {
    let fields = resolve_banknote(&["1874", "BANCO DE ESPAÑA", "NOVIEMBRE DE 1965"]);

    assert_eq!(fields.year, Some(1965));
}

#[test]
fn date_split_by_a_crest_is_joined() {
    let mut side = build_side(Shape::Round, &["NEDERLAND"]);
    side.tokens
        .extend(build_line("19", (-0.6, -0.4), TEXT_HEIGHT));
    side.tokens
        .extend(build_line("67", (0.6, -0.4), TEXT_HEIGHT));

    assert_eq!(resolve_side(&side).year, Some(1967));
}

#[test]
fn hijri_year_is_converted() {
    assert_eq!(resolve_coin(&["EMPIRE CHERIFIEN", "1371"]).year, Some(1952));
}

#[test]
fn japanese_era_year_is_converted() {
    assert_eq!(resolve_coin(&["日本国", "昭和45"]).year, Some(1970));
}

#[test]
fn round_piece_with_a_medal_word_and_no_value_is_a_medal() {
    assert_eq!(
        resolve_coin(&["EXPOSICION", "1888"]).piece_type,
        Some(PieceType::Medal)
    );
}

#[test]
fn clock_face_is_no_piece() {
    assert_eq!(resolve_coin(&["12", "QUARTZ", "6"]), Fields::default());
}

#[test]
fn paper_that_only_names_a_country_is_no_piece() {
    assert_eq!(resolve_banknote(&["MADE IN PORTUGAL"]), Fields::default());
}

proptest! {
    #![proptest_config(create_seeded_config())]

    #[test]
    fn year_in_digits_is_read(year in 1780..=2025_i32) {
        prop_assert_eq!(resolve_coin(&[&year.to_string()]).year, Some(year));
    }

    #[test]
    fn year_in_roman_numerals_is_read(year in 1801..=1999) {
        let numeral = format_roman_numeral(year);
        prop_assume!(numeral.len() >= 4);

        prop_assert_eq!(resolve_coin(&[&numeral]).year, Some(year));
    }

    #[test]
    fn face_value_in_digits_is_read(digit in select(vec![1, 2, 5]), exponent in 1..10_u32) {
        let value = digit * 10_u64.pow(exponent);

        let fields = resolve_banknote(&[&format!("{value} PESOS")]);

        prop_assert_eq!(fields.value, Some(value as f64));
    }
}
