//! Infers the decimal separator, date order and currency of each column.

use super::ImportField;
use crate::reading::Cell;
use crate::table::Table;
use crate::values::FormatEvidence;
use crate::values::amount::{AmountText, DecimalSeparator};
use crate::values::currency::{find_header_currency, parse_currency};
use crate::values::date::{DateOrder, DateText};
use crate::values::lists::split_list_items;
use crate::values::text::abbreviate_text;

/// A currency that fewer amounts state is an exception, not the column's currency.
const MIN_STATED_CURRENCY_PERCENT: usize = 20;

#[derive(Clone)]
pub struct AmbiguousValue {
    pub row_number: u32,
    pub text: String,
}

/// The evidence of all values of one column.
#[derive(Clone)]
pub struct FormatInference<Format> {
    required_formats: Vec<Format>,
    first_ambiguous_value: Option<AmbiguousValue>,
}

impl<Format: Copy + PartialEq> FormatInference<Format> {
    fn add_evidence(&mut self, evidence: FormatEvidence<Format>, row_number: u32, text: &str) {
        match evidence {
            FormatEvidence::Requires(format) if !self.required_formats.contains(&format) => {
                self.required_formats.push(format);
            }
            FormatEvidence::Ambiguous if self.first_ambiguous_value.is_none() => {
                let text = abbreviate_text(text);
                self.first_ambiguous_value = Some(AmbiguousValue { row_number, text });
            }
            _ => {}
        }
    }

    /// Returns the format for the column's ambiguous values, `Ok(None)` if it
    /// has none, or the first of them if the other values do not decide.
    pub fn resolve_format(&self) -> Result<Option<Format>, AmbiguousValue> {
        match (&self.first_ambiguous_value, &self.required_formats[..]) {
            (None, _) => Ok(None),
            (Some(_), [format]) => Ok(Some(*format)),
            (Some(value), _) => Err(value.clone()),
        }
    }
}

pub fn infer_decimal_separators(
    table: &Table,
    includes_column: impl Fn(usize) -> bool,
) -> Vec<FormatInference<DecimalSeparator>> {
    infer_formats(table, includes_column, |text| {
        AmountText::from_text(text).map_or(FormatEvidence::Neutral, |amount| amount.get_evidence())
    })
}

pub fn infer_date_orders(
    table: &Table,
    includes_column: impl Fn(usize) -> bool,
) -> Vec<FormatInference<DateOrder>> {
    infer_formats(table, includes_column, |text| {
        DateText::from_text(text).get_evidence()
    })
}

fn infer_formats<Format: Copy + PartialEq>(
    table: &Table,
    includes_column: impl Fn(usize) -> bool,
    get_evidence: impl Fn(&str) -> FormatEvidence<Format>,
) -> Vec<FormatInference<Format>> {
    let empty_inference = FormatInference {
        required_formats: Vec::new(),
        first_ambiguous_value: None,
    };
    let mut inferences = vec![empty_inference; table.headers.len()];
    let is_relevant = |cell: &Cell| !cell.is_number && includes_column(cell.column_index);
    for row in table.rows() {
        for cell in row.cells().filter(is_relevant) {
            let inference = &mut inferences[cell.column_index];
            let items = split_list_items(cell.text);
            for text in items.as_deref().unwrap_or(&[cell.text]) {
                inference.add_evidence(get_evidence(text), row.number, text);
            }
        }
    }
    inferences
}

/// Returns, for each column, the currency of the amounts that state none.
pub fn infer_currencies(
    headers: &[String],
    samples: &[Vec<&str>],
    fields: &[ImportField],
    default_currency: &str,
) -> Vec<String> {
    let stated_currencies: Vec<Option<String>> = headers
        .iter()
        .zip(samples)
        .map(|(header, values)| {
            find_header_currency(header, default_currency)
                .or_else(|| find_value_currency(values, default_currency))
        })
        .collect();
    let file_currency = stated_currencies
        .iter()
        .zip(fields)
        .find_map(|(currency, field)| currency.as_deref().filter(|_| field.is_amount()))
        .unwrap_or(default_currency);
    stated_currencies
        .iter()
        .map(|currency| currency.as_deref().unwrap_or(file_currency).to_owned())
        .collect()
}

fn find_value_currency(values: &[&str], default_currency: &str) -> Option<String> {
    let amounts: Vec<AmountText> = values
        .iter()
        .filter_map(|text| AmountText::from_text(text))
        .collect();
    let currencies: Vec<String> = amounts
        .iter()
        .filter_map(|amount| parse_currency(amount.currency_text.as_ref()?, default_currency))
        .collect();
    let currency = currencies.first()?;
    let is_common = currencies.len() * 100 >= amounts.len() * MIN_STATED_CURRENCY_PERCENT;
    (is_common && currencies.iter().all(|other| other == currency)).then(|| currency.clone())
}
