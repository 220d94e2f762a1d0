use rust_decimal::Decimal;
use serde::Deserialize;
use utoipa::openapi::{ObjectBuilder, RefOr, Schema, Type};
use utoipa::{PartialSchema, ToSchema};

use super::IntoValue;

pub type Price = BoundedDecimal<12, 2>;

/// A non-negative decimal string with a decimal point or comma. It is never rounded: more than
/// `INTEGER_DIGITS` before the separator or `SCALE` after it is an error.
#[derive(Clone, Copy, Debug, Deserialize)]
#[serde(try_from = "String")]
pub struct BoundedDecimal<const INTEGER_DIGITS: usize, const SCALE: usize>(Decimal);

impl<const INTEGER_DIGITS: usize, const SCALE: usize> TryFrom<String>
    for BoundedDecimal<INTEGER_DIGITS, SCALE>
{
    type Error = String;

    fn try_from(text: String) -> Result<Self, String> {
        let is_valid = match text.split_once(['.', ',']) {
            Some((integer, fraction)) => {
                is_digits(integer, INTEGER_DIGITS) && is_digits(fraction, SCALE)
            }
            None => is_digits(&text, INTEGER_DIGITS),
        };
        if !is_valid {
            return Err(format!(
                "must be a non-negative decimal with at most {INTEGER_DIGITS} integer digits \
                 and {SCALE} decimals"
            ));
        }
        let value = Decimal::from_str_exact(&text.replace(',', "."));
        value.map(Self).map_err(|error| error.to_string())
    }
}

fn is_digits(text: &str, max_length: usize) -> bool {
    (1..=max_length).contains(&text.len()) && text.bytes().all(|byte| byte.is_ascii_digit())
}

impl<const INTEGER_DIGITS: usize, const SCALE: usize> IntoValue
    for BoundedDecimal<INTEGER_DIGITS, SCALE>
{
    type Value = Decimal;

    fn into_value(self) -> Decimal {
        self.0
    }
}

impl<const INTEGER_DIGITS: usize, const SCALE: usize> PartialSchema
    for BoundedDecimal<INTEGER_DIGITS, SCALE>
{
    fn schema() -> RefOr<Schema> {
        let pattern = match SCALE {
            0 => format!("^[0-9]{{1,{INTEGER_DIGITS}}}$"),
            _ => format!("^[0-9]{{1,{INTEGER_DIGITS}}}([.,][0-9]{{1,{SCALE}}})?$"),
        };
        ObjectBuilder::new()
            .schema_type(Type::String)
            .pattern(Some(pattern))
            .into()
    }
}

impl<const INTEGER_DIGITS: usize, const SCALE: usize> ToSchema
    for BoundedDecimal<INTEGER_DIGITS, SCALE>
{
}

#[cfg(test)]
mod tests {
    use proptest::prelude::*;
    use proptest::test_runner::RngSeed;

    use super::*;

    fn parse_price(text: &str) -> Option<Decimal> {
        Price::try_from(text.to_owned()).ok().into_value()
    }

    proptest! {
        #![proptest_config(ProptestConfig {
            rng_seed: RngSeed::Fixed(1),
            ..ProptestConfig::default()
        })]

        #[test]
        fn every_amount_parses_exactly(cents in 0..100_000_000_000_000_i64, separator in "[.,]") {
            let text = format!("{}{separator}{:02}", cents / 100, cents % 100);

            prop_assert_eq!(parse_price(&text), Some(Decimal::new(cents, 2)));
        }

        #[test]
        fn extra_decimals_are_refused_not_rounded(text in "[0-9]{1,12}[.,][0-9]{3,30}") {
            prop_assert_eq!(parse_price(&text), None);
        }

        #[test]
        fn extra_integer_digits_are_refused(text in "[0-9]{13,40}") {
            prop_assert_eq!(parse_price(&text), None);
        }

        #[test]
        fn any_other_character_is_refused(text in "[0-9]{0,3}[^0-9.,][0-9]{0,2}") {
            prop_assert_eq!(parse_price(&text), None);
        }

        #[test]
        fn thousands_separators_are_refused(text in "[0-9]{1,3}[.,][0-9]{3}[.,][0-9]{2}") {
            prop_assert_eq!(parse_price(&text), None);
        }
    }
}
