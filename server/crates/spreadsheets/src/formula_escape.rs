//! Spreadsheet programs evaluate a CSV field that starts with a formula
//! prefix. A leading apostrophe keeps the field text.

const FORMULA_PREFIXES: [char; 6] = ['=', '+', '-', '@', '\t', '\r'];

/// Leading apostrophes are skipped so that escaping `'=1` is reversible.
fn needs_escape(text: &str) -> bool {
    text.trim_start_matches('\'').starts_with(FORMULA_PREFIXES)
}

pub fn escape_formula(text: &str) -> String {
    if needs_escape(text) {
        format!("'{text}")
    } else {
        text.to_owned()
    }
}

pub fn unescape_formula(text: &str) -> &str {
    text.strip_prefix('\'')
        .filter(|remainder| needs_escape(remainder))
        .unwrap_or(text)
}
