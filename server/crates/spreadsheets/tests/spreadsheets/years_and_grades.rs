use exergo_catalog::Condition::{self, *};
use exergo_spreadsheets::ImportWarningCode;

use crate::support::*;

#[track_caller]
fn assert_labeled_year(text: &str, expected: Option<i32>) {
    let piece = import_value("Year", text);
    assert_eq!(
        (piece.year, piece.year_label.as_deref()),
        (expected, Some(text))
    );
}

#[track_caller]
fn assert_labeled_grade(text: &str, expected: Condition) {
    let piece = import_value("Grade", text);
    assert_eq!(
        (piece.condition, piece.grade_label.as_deref()),
        (Some(expected), Some(text))
    );
}

#[test]
fn plain_year_has_no_label() {
    let piece = import_value("Year", "1966");

    assert_eq!((piece.year, piece.year_label), (Some(1966), None));
}

#[test]
fn star_date_gives_the_year_of_striking() {
    assert_labeled_year("1966*70", Some(1970));
    assert_labeled_year("1966 (*19-69)", Some(1969));
    assert_labeled_year("1957 (74)", Some(1974));
    assert_labeled_year("1897 *19 *62", Some(1962));
}

#[test]
fn era_gives_the_sign_of_the_year() {
    assert_labeled_year("44 BC", Some(-44));
    assert_labeled_year("211 a. C.", Some(-211));
    assert_labeled_year("AD 117", Some(117));
    assert_labeled_year("98 d.C.", Some(98));
}

#[test]
fn annotations_around_a_year_are_ignored() {
    assert_labeled_year("ND (1984)", Some(1984));
    assert_labeled_year("ca. 1850", Some(1850));
    assert_labeled_year("1943-S", Some(1943));
}

#[test]
fn dual_date_gives_the_gregorian_year() {
    assert_labeled_year("1407 (1987)", Some(1987));
    assert_labeled_year("1987 (1407)", Some(1987));
    assert_labeled_year("5745 (1985)", Some(1985));
}

#[test]
fn range_gives_no_year() {
    assert_labeled_year("1957-1967", None);
    assert_labeled_year("2 BC-AD 4", None);
}

#[test]
fn other_calendar_gives_no_year() {
    assert_labeled_year("AH 1383", None);
    assert_labeled_year("1383 AH", None);
}

#[test]
fn year_outside_the_accepted_range_is_only_a_label() {
    assert_labeled_year("2530", None);
    assert_labeled_year("550 BC", None);
}

#[test]
fn spanish_grades_map_to_conditions() {
    assert_labeled_grade("MC", Poor);
    assert_labeled_grade("BC+", Good);
    assert_labeled_grade("m.b.c.", Vf);
    assert_labeled_grade("EBC-", Xf);
    assert_labeled_grade("SC-", Au);
    assert_labeled_grade("casi sin circular", Au);
    assert_labeled_grade("S/C", Unc);
}

#[test]
fn english_grades_map_to_conditions() {
    assert_labeled_grade("About Good", Fair);
    assert_labeled_grade("Very Good", Good);
    assert_labeled_grade("Very Fine", Vf);
    assert_labeled_grade("EF", Xf);
    assert_labeled_grade("About Uncirculated", Au);
    assert_labeled_grade("Brilliant Uncirculated", Unc);
}

#[test]
fn sheldon_grades_map_to_conditions() {
    assert_labeled_grade("PO-1", Poor);
    assert_labeled_grade("F-12", Good);
    assert_labeled_grade("58 EPQ", Au);
    assert_labeled_grade("PCGS MS65", Unc);
}

#[test]
fn split_grade_gives_its_first_part() {
    assert_labeled_grade("VF/XF", Vf);
}

#[test]
fn unknown_grade_is_kept_as_label_and_reported() {
    let conversion = import_column("Grade", &["shiny"]);

    assert_eq!(conversion.pieces[0].grade_label.as_deref(), Some("shiny"));
    assert_eq!(
        list_warning_codes(&conversion),
        [ImportWarningCode::UnknownGrade]
    );
}

#[test]
fn year_in_a_number_format_has_no_label() {
    let piece = import_value("Year", "1966.0");

    assert_eq!((piece.year, piece.year_label), (Some(1966), None));
}
