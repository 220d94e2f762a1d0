use exergo_catalog::find_issuer;
use proptest::prelude::*;

use super::data::{CALENDARS, CURRENCIES, LEGENDS, UNITS};
use super::find_phrases;
use super::numerals::format_roman_numeral;
use crate::ocr::{Frame, Lattice};
use crate::test_support::{build_frame, build_frames, create_seeded_config};

fn list_likely_phrases(frames: Vec<Frame>) -> Vec<&'static str> {
    find_phrases(&Lattice::new(frames))
        .into_iter()
        .filter(|phrase_match| phrase_match.confidence > 0.5)
        .map(|phrase_match| phrase_match.phrase.text.as_str())
        .collect()
}

#[test]
fn words_are_found_without_spaces_between_them() {
    assert_eq!(
        list_likely_phrases(build_frames("CINCOPESETAS")),
        ["CINCO", "PESETAS"]
    );
}

#[test]
fn long_word_is_found_despite_a_misread_letter() {
    assert_eq!(
        list_likely_phrases(build_frames("GUATXMALA")),
        ["GUATEMALA"]
    );
}

#[test]
fn second_best_letter_completes_a_short_word() {
    let ambiguous_letter = vec![build_frame(&[('X', 0.6), ('U', 0.4)])];
    let frames = [build_frames("C"), ambiguous_letter, build_frames("BA")].concat();

    assert_eq!(list_likely_phrases(frames), ["CUBA"]);
}

#[test]
fn word_inside_a_longer_word_is_not_found() {
    assert_eq!(list_likely_phrases(build_frames("CENTRAL")), ["CENTRAL"]);
}

#[test]
fn cyrillic_word_is_found_from_latin_lookalikes() {
    assert_eq!(list_likely_phrases(build_frames("KONEEK")), ["КОПЕЕК"]);
}

#[test]
fn thousands_separators_are_ignored() {
    assert_eq!(list_likely_phrases(build_frames("10.000")), ["10000"]);
}

#[test]
fn empty_line_has_no_phrase() {
    assert!(list_likely_phrases(Vec::new()).is_empty());
}

#[test]
fn roman_numeral_uses_subtractive_notation() {
    assert_eq!(format_roman_numeral(1949), "MCMXLIX");
}

#[test]
fn every_issuer_code_is_in_the_catalog() {
    let codes = LEGENDS
        .keys()
        .chain(CURRENCIES.keys())
        .chain(CALENDARS.iter().flat_map(|calendar| &calendar.issuers))
        .chain(UNITS.iter().flat_map(|unit| &unit.main_issuer));

    let unknown_codes: Vec<_> = codes.filter(|code| find_issuer(code).is_none()).collect();

    assert!(unknown_codes.is_empty(), "{unknown_codes:?}");
}

#[test]
fn every_current_issuer_has_a_legend() {
    let uncovered: Vec<_> = exergo_catalog::list_issuers()
        .iter()
        .filter(|issuer| !issuer.is_former && !LEGENDS.contains_key(&issuer.code))
        .collect();

    assert!(uncovered.is_empty(), "{uncovered:?}");
}

#[test]
fn every_currency_has_a_known_unit() {
    let unknown: Vec<_> = CURRENCIES
        .values()
        .flatten()
        .filter(|currency| UNITS.iter().all(|unit| unit.id != currency.unit))
        .collect();

    assert!(unknown.is_empty(), "{unknown:?}");
}

proptest! {
    #![proptest_config(create_seeded_config())]

    #[test]
    fn serial_number_contains_no_numeral(serial in "[A-Z][0-9]{2}19[0-9]{3}[1-9]") {
        let phrases = list_likely_phrases(build_frames(&serial));

        prop_assert!(phrases.iter().all(|text| text.parse::<u64>().is_err()), "{phrases:?}");
    }

    #[test]
    fn confidence_is_a_probability_for_any_text(text in "[A-Z0-9 $/]{0,60}") {
        for phrase_match in find_phrases(&Lattice::new(build_frames(&text))) {
            prop_assert!((0.0..=1.0).contains(&phrase_match.confidence));
        }
    }
}
