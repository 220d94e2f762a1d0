use exergo_spreadsheets::{
    ColumnMapping, DecimalSeparator, ImportError, ImportField, ImportWarningCode,
};

use crate::support::*;

#[track_caller]
fn assert_price(text: &str, expected: &str) {
    assert_eq!(
        import_value("Price paid", text).price_paid,
        build_amount(expected)
    );
}

#[test]
fn digit_grouping_is_ignored() {
    assert_price("1,234.50", "1234.50");
    assert_price("1.234,50", "1234.50");
    assert_price("1\u{a0}234,5", "1234.50");
    assert_price("1'234.50", "1234.50");
    assert_price("1.234.567", "1234567");
}

#[test]
fn another_value_of_the_column_decides_the_separator() {
    let pieces = import_column("Price paid", &["1.250", "0,75"]).pieces;

    assert_eq!(pieces[0].price_paid, build_amount("1250"));
}

#[test]
fn undecided_separator_is_refused_with_the_value_and_its_row() {
    let error = try_import(build_column_file("Price paid", &["12", "1.250"]), &[]).unwrap_err();

    assert!(
        matches!(error, ImportError::AmbiguousColumn { row_number: 3, value, .. } if value == "1.250")
    );
}

#[test]
fn conflicting_separators_do_not_decide_an_ambiguous_value() {
    let result = try_import(
        build_column_file("Price paid", &["0,75", "2.5", "1.250"]),
        &[],
    );

    assert!(matches!(result, Err(ImportError::AmbiguousColumn { .. })));
}

#[test]
fn chosen_separator_resolves_the_ambiguity() {
    let mapping = ColumnMapping {
        decimal_separator: Some(DecimalSeparator::Point),
        ..build_mapping(2, ImportField::PricePaid)
    };

    let conversion = try_import(build_column_file("Price paid", &["1.250"]), &[mapping]).unwrap();

    assert_eq!(conversion.pieces[0].price_paid, build_amount("1.25"));
}

#[test]
fn text_in_a_price_column_goes_to_the_notes() {
    let conversion = import_column("Price paid", &["gift"]);

    assert_eq!(
        conversion.pieces[0].notes.as_deref(),
        Some("Price paid: gift")
    );
    assert_eq!(
        list_warning_codes(&conversion),
        [ImportWarningCode::InvalidAmount]
    );
}

#[test]
fn negative_amount_is_not_a_price() {
    let conversion = import_column("Price paid", &["-5", "(5)", "5-"]);

    assert_eq!(conversion.report.warnings[0].row_numbers, [2, 3, 4]);
}

#[test]
fn amount_with_thirteen_digits_is_not_a_price() {
    assert_eq!(import_value("Price paid", "1000000000000").price_paid, None);
}

#[test]
fn rounded_amount_is_reported() {
    let conversion = import_column("Price paid", &["0.125"]);

    assert_eq!(conversion.pieces[0].price_paid, build_amount("0.13"));
    assert_eq!(
        list_warning_codes(&conversion),
        [ImportWarningCode::AmountRounded]
    );
}

#[test]
fn each_amount_keeps_the_currency_that_it_states() {
    let conversion = import_column("Price paid", &["£3", "4 usd", "€ 5", "6"]);

    assert_eq!(
        list_invested_totals(&conversion),
        ["6.00 CHF", "5.00 EUR", "3.00 GBP", "4.00 USD"]
    );
}

#[test]
fn rare_currency_does_not_apply_to_the_other_amounts() {
    let conversion = import_column("Price paid", &["1", "1", "1", "1", "1", "$9"]);

    assert_eq!(list_invested_totals(&conversion), ["5.00 CHF", "9.00 USD"]);
}

#[test]
fn dollar_sign_means_pesos_in_a_peso_column() {
    assert_eq!(import_value("Precio (MXN)", "$150").currency, "MXN");
}

#[test]
fn selling_price_in_another_currency_goes_to_the_notes() {
    let conversion = import_file("Denomination,Price paid,Selling price\n1 peso,5 EUR,8 USD\n");

    assert_eq!(
        conversion.pieces[0].notes.as_deref(),
        Some("Selling price: 8 USD")
    );
    assert_eq!(
        list_warning_codes(&conversion),
        [ImportWarningCode::CurrencyMismatch]
    );
}

#[test]
fn price_in_an_unknown_currency_is_left_out_of_the_totals() {
    let conversion =
        import_file("Denomination,Price,Currency\n1 peso,5,EUR\n1 sol,6,EUR\n1 real,500,ptas\n");

    assert_eq!(list_invested_totals(&conversion), ["11.00 EUR"]);
    assert_eq!(
        list_note_lines(&conversion.pieces[2]),
        ["Currency: ptas", "Price: 500"]
    );
}

#[test]
fn unit_price_is_multiplied_by_the_quantity() {
    let conversion = import_file("Denomination,Quantity,Unit price\n1 peso,3,2.50\n");

    assert_eq!(conversion.pieces[0].price_paid, build_amount("7.50"));
}

#[test]
fn separator_in_a_quantity_groups_thousands() {
    assert_eq!(import_value("Quantity", "10.000").quantity, 10_000);
}

#[test]
fn invalid_quantity_gives_one_piece_and_a_note() {
    let piece = import_value("Quantity", "several");

    assert_eq!(
        (piece.quantity, piece.notes.as_deref()),
        (1, Some("Quantity: several"))
    );
}

#[test]
fn header_currency_is_read_between_full_width_parentheses() {
    assert_eq!(import_value("Price（USD）", "5").currency, "USD");
}
