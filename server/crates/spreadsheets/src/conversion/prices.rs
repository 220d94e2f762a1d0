use rust_decimal::{Decimal, RoundingStrategy};

use super::ImportWarningCode::{AmountRounded, CurrencyMismatch, InvalidAmount, UnknownCurrency};
use super::row_reader::RowReader;
use crate::mapping::ImportField;
use crate::reading::Cell;
use crate::values::amount::{AmountText, DecimalSeparator};
use crate::values::currency::{has_currency_code_format, parse_currency};

/// Exclusive: a price has at most 12 integer digits.
const AMOUNT_LIMIT: i64 = 1_000_000_000_000;
const PRICE_FIELDS: [ImportField; 3] = [
    ImportField::PricePaid,
    ImportField::UnitPricePaid,
    ImportField::SellingPrice,
];

pub struct Prices {
    pub price_paid: Option<Decimal>,
    pub selling_price: Option<Decimal>,
    pub currency: String,
}

struct Price<'a> {
    cell: Cell<'a>,
    amount: Decimal,
    currency: String,
}

pub fn read_prices(reader: &mut RowReader, quantity: i32, default_currency: &str) -> Prices {
    let price_column = reader
        .columns
        .iter()
        .find(|column| column.field.is_amount());
    let file_currency = price_column
        .map_or(default_currency, |column| &column.currency)
        .to_owned();
    let row_currency = reader.parse_cell(ImportField::Currency, UnknownCurrency, |cell, _| {
        parse_currency(cell.text, default_currency)
            .or_else(|| has_currency_code_format(cell.text).then(|| cell.text.to_owned()))
    });

    // An amount in an unknown currency must not count towards another currency's total.
    if row_currency.is_none() && reader.get_cell(ImportField::Currency).is_some() {
        for cell in PRICE_FIELDS
            .map(|field| reader.get_cell(field))
            .into_iter()
            .flatten()
        {
            reader.add_note(cell);
        }
        return Prices {
            price_paid: None,
            selling_price: None,
            currency: file_currency,
        };
    }

    let price_paid = read_price_paid(reader, quantity, row_currency.as_deref());
    let mut selling_price = read_price(
        reader,
        ImportField::SellingPrice,
        1,
        row_currency.as_deref(),
    );
    let currency = match price_paid.as_ref().or(selling_price.as_ref()) {
        Some(price) => price.currency.clone(),
        None => row_currency.unwrap_or(file_currency),
    };
    // A piece has one currency.
    if let Some(price) = selling_price.take_if(|price| price.currency != currency) {
        reader.reject_cell(price.cell, CurrencyMismatch);
    }
    Prices {
        price_paid: price_paid.map(|price| price.amount),
        selling_price: selling_price.map(|price| price.amount),
        currency,
    }
}

fn read_price_paid<'a>(
    reader: &mut RowReader<'a>,
    quantity: i32,
    row_currency: Option<&str>,
) -> Option<Price<'a>> {
    let Some(total_price) = read_price(reader, ImportField::PricePaid, 1, row_currency) else {
        return read_price(reader, ImportField::UnitPricePaid, quantity, row_currency);
    };
    if let Some(cell) = reader.get_cell(ImportField::UnitPricePaid) {
        reader.add_note(cell);
    }
    Some(total_price)
}

/// The currency comes from the cell, else from the row, else from the column.
fn read_price<'a>(
    reader: &mut RowReader<'a>,
    field: ImportField,
    multiplier: i32,
    row_currency: Option<&str>,
) -> Option<Price<'a>> {
    let cell = reader.get_cell(field)?;
    let (exact_amount, currency) = reader.parse_cell(field, InvalidAmount, |cell, column| {
        let text = AmountText::from_text(cell.text)?;
        let separator = if cell.is_number {
            DecimalSeparator::Point
        } else {
            column.decimal_separator
        };
        let amount = text.to_decimal(separator)?.checked_mul(multiplier.into())?;
        let implied_currency = row_currency.unwrap_or(&column.currency);
        let currency = match &text.currency_text {
            Some(symbol) => parse_currency(symbol, implied_currency)?,
            None => implied_currency.to_owned(),
        };
        (round_amount(amount) < AMOUNT_LIMIT.into()).then_some((amount, currency))
    })?;

    let amount = round_amount(exact_amount);
    if amount != exact_amount {
        reader.reject_cell(cell, AmountRounded);
    }
    Some(Price {
        cell,
        amount,
        currency,
    })
}

fn round_amount(amount: Decimal) -> Decimal {
    let mut rounded = amount.round_dp_with_strategy(2, RoundingStrategy::MidpointAwayFromZero);
    rounded.rescale(2);
    rounded
}
