use std::ops::RangeInclusive;
use std::sync::LazyLock;

use chrono::Datelike;
use regex::Regex;

use super::amount::parse_quantity;
use super::date::{DateOrder, DateText};
use super::text::fold_text;

/// Years in which Spanish coins carried the year of striking inside stars.
const STAR_DATE_YEARS: RangeInclusive<i32> = 1868..=1982;

fn compile_pattern(pattern: &str) -> Regex {
    Regex::new(&format!("^(?:{pattern})$")).unwrap()
}

/// "44 BC", "44 a.C.", "-44"
static BEFORE_COMMON_ERA: LazyLock<Regex> = LazyLock::new(|| {
    compile_pattern(r"([0-9]{1,4}) ?(?:bce?|a ?(?:de )?j?c)|(?:[-−]|bc ?)([0-9]{1,4})")
});
/// "AD 117", "117 d.C."
static COMMON_ERA: LazyLock<Regex> =
    LazyLock::new(|| compile_pattern(r"([0-9]{1,4}) ?(?:ad|ce|d ?(?:de )?j?c)|ad ?([0-9]{1,4})"));
/// "1966*70", "1966 (*19-70)", "1957 (74)"
static STAR_DATE: LazyLock<Regex> =
    LazyLock::new(|| compile_pattern(r"([0-9]{4}) ?(\(?(?:[*★]|estrella).*|\([0-9]{2}\))"));
/// "ND (1984)", "1407 (1987)"
static PARENTHESIZED_YEAR: LazyLock<Regex> =
    LazyLock::new(|| compile_pattern(r"[^(]*\(([0-9]{4})\)"));
/// "ca. 1850", "1943-S", "1987 (1407)"
static ANNOTATED_YEAR: LazyLock<Regex> = LazyLock::new(|| {
    compile_pattern(
        r"(?:(?:ca?|circa|hacia|nd|sf) ?)?([0-9]{4})(?:[ -]?[a-z]{1,3})*(?: ?\([^)]*\))?",
    )
});
/// "1383 AH": Hijri, Solar Hijri, Buddhist, Vikram Samvat and Ethiopian eras.
static OTHER_ERA: LazyLock<Regex> =
    LazyLock::new(|| compile_pattern(r"[0-9]+ ?(?:ah|sh|be|vs|ee)\b.*"));
static TRAILING_DIGITS: LazyLock<Regex> =
    LazyLock::new(|| compile_pattern(r"(?:[ (*★]|estrella)*(?:1[89][ *★-]*)?([0-9]{2})[ *★)]*"));

/// Returns the Gregorian year of striking, if `text` states exactly one that
/// is not after `current_year`. Ranges and other calendars give `None`.
pub fn parse_year(text: &str, current_year: i32) -> Option<i32> {
    // Catalogues write 0 for an undated piece.
    let is_valid = |year: &i32| (-500..=current_year).contains(year) && *year != 0;
    if let Some(year) = text.parse().ok().or_else(|| parse_quantity(text)) {
        return Some(year).filter(is_valid);
    }

    let label = fold_text(text).replace('.', "");
    if let Some(captures) = STAR_DATE.captures(&label) {
        let shown_year = captures[1].parse().ok()?;
        return parse_star_year(&captures[2], shown_year)
            .or(Some(shown_year))
            .filter(is_valid);
    }
    if let Some(year) = capture_number(&BEFORE_COMMON_ERA, &label) {
        return Some(-year).filter(is_valid);
    }
    if let Some(date) = DateText::from_text(text).to_date(DateOrder::DayFirst) {
        // A two-digit year does not state the century of a piece.
        return Some(date.year())
            .filter(|year| is_valid(year) && label.contains(&year.to_string()));
    }
    // Of the two years in "1407 (1987)" or "1987 (1407)", the later is Gregorian.
    [
        capture_number(&COMMON_ERA, &label),
        capture_number(&PARENTHESIZED_YEAR, &label),
        capture_number(&ANNOTATED_YEAR, &label).filter(|_| !OTHER_ERA.is_match(&label)),
    ]
    .into_iter()
    .flatten()
    .filter(is_valid)
    .max()
}

/// Expands the star digits ("74", "*19-74") of a Spanish coin dated `shown_year`.
pub fn parse_star_year(text: &str, shown_year: i32) -> Option<i32> {
    let digits = capture_number(&TRAILING_DIGITS, &fold_text(text))?;
    let year = shown_year + (digits - shown_year).rem_euclid(100);
    (STAR_DATE_YEARS.contains(&shown_year) && STAR_DATE_YEARS.contains(&year)).then_some(year)
}

/// Parses the first group of `pattern` that took part in the match.
fn capture_number(pattern: &Regex, text: &str) -> Option<i32> {
    let group = pattern.captures(text)?.iter().skip(1).flatten().next()?;
    group.as_str().parse().ok()
}
