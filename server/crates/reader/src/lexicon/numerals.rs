//! The numbers that can be inscribed on a piece.

use std::ops::RangeInclusive;

/// Four-digit years of every supported calendar.
const YEARS: RangeInclusive<u64> = 1280..=2590;
/// Years of an era, days of a month and halves of a split date.
const SMALL_NUMBERS: RangeInclusive<u64> = 1..=140;
pub const COMMON_YEARS: RangeInclusive<f64> = 1780.0..=2040.0;
pub const ROMAN_YEARS: RangeInclusive<i32> = 1700..=2050;

const FRACTIONS: [(&str, f64); 4] = [("1/10", 0.1), ("1/4", 0.25), ("1/2", 0.5), ("21/2", 2.5)];
/// Face values that few issuers use.
const IRREGULAR_VALUES: [u64; 13] = [
    3,
    4,
    6,
    8,
    15,
    40,
    80,
    250,
    2500,
    25_000,
    250_000,
    25_000_000,
    250_000_000,
];
const MAX_VALUE_EXPONENT: u32 = 14;

fn list_regular_values() -> impl Iterator<Item = u64> {
    (0..=MAX_VALUE_EXPONENT)
        .flat_map(|exponent| [1, 2, 5].map(|digit| digit * 10_u64.pow(exponent)))
        .chain([25])
}

/// Whether `value` is 25, or 1, 2 or 5 times a power of ten.
pub fn is_regular_value(value: f64) -> bool {
    list_regular_values().any(|regular| regular as f64 == value)
}

pub fn is_face_value(value: f64) -> bool {
    is_regular_value(value)
        || IRREGULAR_VALUES
            .iter()
            .any(|&irregular| irregular as f64 == value)
        || FRACTIONS.iter().any(|&(_, fraction)| fraction == value)
}

/// Returns the text and value of each numeral. A numeral may be repeated.
pub fn list_numerals() -> impl Iterator<Item = (String, f64)> {
    let integers = list_regular_values()
        .chain(IRREGULAR_VALUES)
        .chain(SMALL_NUMBERS)
        .chain(YEARS);
    integers
        .map(|integer| (integer.to_string(), integer as f64))
        .chain((0..10).map(|digit| (format!("0{digit}"), f64::from(digit))))
        .chain(FRACTIONS.map(|(text, value)| (text.to_owned(), value)))
}

pub fn format_roman_numeral(mut number: i32) -> String {
    const VALUES: [i32; 13] = [1000, 900, 500, 400, 100, 90, 50, 40, 10, 9, 5, 4, 1];
    const SYMBOLS: [&str; 13] = [
        "M", "CM", "D", "CD", "C", "XC", "L", "XL", "X", "IX", "V", "IV", "I",
    ];
    let mut text = String::new();
    for (value, symbol) in VALUES.into_iter().zip(SYMBOLS) {
        text += &symbol.repeat((number / value) as usize);
        number %= value;
    }
    text
}
