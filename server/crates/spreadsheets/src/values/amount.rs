use std::sync::LazyLock;

use regex::Regex;
use rust_decimal::Decimal;
use rust_decimal::prelude::ToPrimitive;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::FormatEvidence;
use super::currency::is_currency;
use super::text::fold_text;

const MAX_QUANTITY: i32 = 99_999;

static POINT_NUMBER: LazyLock<Regex> = LazyLock::new(|| {
    Regex::new(r"^([0-9]*|[1-9][0-9]{0,2}([, '’][0-9]{3})+)(\.[0-9]+)?$").unwrap()
});
static COMMA_NUMBER: LazyLock<Regex> =
    LazyLock::new(|| Regex::new(r"^([0-9]*|[1-9][0-9]{0,2}([. '’][0-9]{3})+)(,[0-9]+)?$").unwrap());
static NUMBER_SPAN: LazyLock<Regex> =
    LazyLock::new(|| Regex::new(r"[.,]?[0-9]([0-9., '’]*[0-9])?").unwrap());

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum DecimalSeparator {
    Point,
    Comma,
}

/// A non-negative number with an optional currency, before its decimal
/// separator is known.
pub struct AmountText {
    point_value: Option<Decimal>,
    comma_value: Option<Decimal>,
    /// The code or symbol beside the number.
    pub currency_text: Option<String>,
}

impl AmountText {
    pub fn from_text(text: &str) -> Option<Self> {
        let text = fold_text(text);
        let number = NUMBER_SPAN.find(&text)?;
        let currency_text = match (text[..number.start()].trim(), text[number.end()..].trim()) {
            ("", "") => None,
            (affix, "") | ("" | "$", affix) if is_currency(affix) => Some(affix.to_owned()),
            _ => return None,
        };
        Some(Self {
            point_value: parse_number(number.as_str(), &POINT_NUMBER, '.'),
            comma_value: parse_number(number.as_str(), &COMMA_NUMBER, ','),
            currency_text,
        })
    }

    pub fn get_evidence(&self) -> FormatEvidence<DecimalSeparator> {
        match (self.point_value, self.comma_value) {
            (Some(_), None) => FormatEvidence::Requires(DecimalSeparator::Point),
            (None, Some(_)) => FormatEvidence::Requires(DecimalSeparator::Comma),
            (Some(point), Some(comma)) if point != comma => FormatEvidence::Ambiguous,
            _ => FormatEvidence::Neutral,
        }
    }

    /// `separator` decides only when the text is valid with both separators.
    pub fn to_decimal(&self, separator: DecimalSeparator) -> Option<Decimal> {
        match separator {
            DecimalSeparator::Point => self.point_value.or(self.comma_value),
            DecimalSeparator::Comma => self.comma_value.or(self.point_value),
        }
    }
}

fn parse_number(text: &str, pattern: &Regex, separator: char) -> Option<Decimal> {
    if !pattern.is_match(text) {
        return None;
    }
    let digits: String = text.chars().filter(char::is_ascii_digit).collect();
    let scale = text
        .split_once(separator)
        .map_or(0, |(_, fraction)| fraction.len());
    Decimal::try_from_i128_with_scale(digits.parse().ok()?, scale as u32).ok()
}

/// Parses a count from 0 to 99,999. A count has no fraction, so "10.000" is ten thousand.
pub fn parse_quantity(text: &str) -> Option<i32> {
    let amount = AmountText::from_text(text).filter(|amount| amount.currency_text.is_none())?;
    let quantity = amount.point_value.max(amount.comma_value)?;
    quantity
        .to_i32()
        .filter(|count| quantity.is_integer() && *count <= MAX_QUANTITY)
}
