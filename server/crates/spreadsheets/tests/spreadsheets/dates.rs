use exergo_spreadsheets::{ColumnMapping, DateOrder, ImportError, ImportField, ImportWarningCode};

use crate::support::*;

#[track_caller]
fn assert_date(text: &str, expected: &str) {
    assert_eq!(
        import_value("Purchase date", text).acquired_at,
        build_date(expected)
    );
}

#[test]
fn numeric_dates_are_read_in_any_unambiguous_order() {
    assert_date("2024/04/03", "2024-04-03");
    assert_date("20240403", "2024-04-03");
    assert_date("23.4.2024", "2024-04-23");
    assert_date("4/23/24", "2024-04-23");
}

#[test]
fn month_names_are_read_in_both_languages() {
    assert_date("3 de abril de 2024", "2024-04-03");
    assert_date("03-dic-98", "1998-12-03");
    assert_date("June 3rd, 2024", "2024-06-03");
}

#[test]
fn time_of_day_is_ignored() {
    assert_date("2024-04-03T23:30:00+02:00", "2024-04-03");
}

#[test]
fn excel_day_number_is_a_date() {
    assert_date("45385", "2024-04-03");
}

#[test]
fn another_value_of_the_column_decides_the_order() {
    let pieces = import_column("Purchase date", &["03/02/2025", "04/23/2024"]).pieces;

    assert_eq!(pieces[0].acquired_at, build_date("2025-03-02"));
}

#[test]
fn undecided_order_is_refused() {
    let result = try_import(build_column_file("Purchase date", &["03/02/2025"]), &[]);

    assert!(matches!(
        result,
        Err(ImportError::AmbiguousColumn {
            option_name: "dateOrder",
            ..
        })
    ));
}

#[test]
fn month_name_does_not_decide_the_order_of_numeric_dates() {
    let result = try_import(
        build_column_file("Purchase date", &["03 02 2025", "3 May 2024"]),
        &[],
    );

    assert!(matches!(result, Err(ImportError::AmbiguousColumn { .. })));
}

#[test]
fn chosen_order_resolves_the_ambiguity() {
    let mapping = ColumnMapping {
        date_order: Some(DateOrder::MonthFirst),
        ..build_mapping(2, ImportField::AcquiredAt)
    };

    let conversion = try_import(
        build_column_file("Purchase date", &["03/02/2025"]),
        &[mapping],
    )
    .unwrap();

    assert_eq!(conversion.pieces[0].acquired_at, build_date("2025-03-02"));
}

#[test]
fn impossible_date_goes_to_the_notes() {
    let conversion = import_column("Purchase date", &["31/02/2024"]);

    assert_eq!(
        conversion.pieces[0].notes.as_deref(),
        Some("Purchase date: 31/02/2024")
    );
    assert_eq!(
        list_warning_codes(&conversion),
        [ImportWarningCode::InvalidDate]
    );
}

#[test]
fn year_alone_is_not_a_date() {
    assert_eq!(import_value("Purchase date", "2019").acquired_at, None);
}
