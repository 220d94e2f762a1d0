use iso_currency::Currency;

use super::text::fold_text;

/// Currencies that are written with a plain `$` at home.
const DOLLAR_SIGN_CURRENCIES: &[&str] = &[
    "USD", "MXN", "ARS", "CLP", "COP", "CUP", "DOP", "UYU", "CAD", "AUD", "NZD", "SGD", "HKD",
];

/// Parses an ISO 4217 code, a symbol or a name. `$` means `default_currency`
/// if that currency uses the sign, and USD otherwise.
pub fn parse_currency(text: &str, default_currency: &str) -> Option<String> {
    let code = match fold_text(text).as_str() {
        "€" | "euro" | "euros" => "EUR",
        "£" => "GBP",
        "r$" => "BRL",
        "mx$" => "MXN",
        "¥" if default_currency == "CNY" => "CNY",
        "¥" => "JPY",
        "$" if DOLLAR_SIGN_CURRENCIES.contains(&default_currency) => default_currency,
        "$" | "us$" | "u$s" => "USD",
        other => Currency::from_code(&other.to_uppercase())?.code(),
    };
    Some(code.to_owned())
}

/// Finds the currency in a header such as "Buying price (USD)" or "Precio €".
pub fn find_header_currency(header: &str, default_currency: &str) -> Option<String> {
    fold_text(header)
        .rsplit([' ', '_', '(', ')', '[', ']'])
        .find_map(|word| parse_currency(word, default_currency))
}

pub fn is_currency(text: &str) -> bool {
    parse_currency(text, "USD").is_some()
}

/// The API accepts any three uppercase letters, such as the withdrawn ESP.
pub fn has_currency_code_format(text: &str) -> bool {
    text.len() == 3 && text.bytes().all(|byte| byte.is_ascii_uppercase())
}
