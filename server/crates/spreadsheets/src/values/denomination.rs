use std::sync::LazyLock;

use regex::Regex;

use super::keywords::parse_piece_type;

static BARE_NUMBER: LazyLock<Regex> = LazyLock::new(|| Regex::new(r"^\pN[\pN.,/⁄\s]*$").unwrap());
static NUMBER_AND_UNIT: LazyLock<Regex> =
    LazyLock::new(|| Regex::new(r"^\pN[\pN.,/⁄\s]*\pL").unwrap());
static SUBTITLE_START: LazyLock<Regex> =
    LazyLock::new(|| Regex::new(r#"\s([-–—]\s|[("“])"#).unwrap());

/// "100", "0,5", "1/4", "½"
pub fn is_bare_number(text: &str) -> bool {
    BARE_NUMBER.is_match(text)
}

/// "25 Pesetas" and "2000 Lire", but not "1921 Morgan Dollar".
pub fn starts_with_denomination(text: &str) -> bool {
    let first_number = text
        .split_whitespace()
        .next()
        .and_then(|word| word.parse::<u32>().ok());
    let starts_with_year =
        first_number.is_some_and(|number| (1000..2100).contains(&number) && number % 500 != 0);
    NUMBER_AND_UNIT.is_match(text) && !starts_with_year
}

/// Returns the denomination of a catalogue title, such as
/// "5 Francs - Napoleon III" or "Denarius - Trajan".
pub fn extract_denomination(title: &str) -> Option<&str> {
    let prefix = SUBTITLE_START.split(title).next()?.trim_end();
    let is_unit_name = prefix.len() < title.len()
        && prefix.chars().all(char::is_alphabetic)
        && parse_piece_type(prefix).is_none();
    (starts_with_denomination(prefix) || is_unit_name).then_some(prefix)
}
