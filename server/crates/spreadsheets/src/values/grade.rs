use std::sync::LazyLock;

use exergo_catalog::Condition;
use regex::Regex;

use super::text::fold_text;

/// Where two patterns match at the same offset, the earlier one wins.
const GRADE_PATTERNS: [(Condition, &str); 7] = [
    (
        Condition::Au,
        "au|a ?unc|(?:about|almost) unc(?:irculated)?|casi (?:sc|sin circular)",
    ),
    (
        Condition::Unc,
        "unc|uncirculated|ms|bu|bunc|fdc|sc|sin circular|plancha|flor de cuno|mint state|proof|prf|pf",
    ),
    (
        Condition::Xf,
        "xf|ef|ebc|extra fine|extremely fine|excelente|extraordinariamente bien conservad[ao]",
    ),
    (
        Condition::Vf,
        "vf|mbc|very fine|muy bien conservad[ao]|muy buen[ao]",
    ),
    (
        Condition::Good,
        "g|vg|f|fi|bc|good|fine|bien conservad[ao]|buen[ao]",
    ),
    (Condition::Fair, "fa|fr|ag|rc|fair|about good|regular"),
    (Condition::Poor, "p|po|mc|poor|mal[ao]?"),
];

/// One capture group per entry of `GRADE_PATTERNS`.
static GRADE: LazyLock<Regex> = LazyLock::new(|| {
    let groups = GRADE_PATTERNS
        .map(|(_, pattern)| format!("({pattern})"))
        .join("|");
    Regex::new(&format!("(?:^|[^a-z])(?:{groups})(?:[^a-z]|$)")).unwrap()
});
static SHELDON_NUMBER: LazyLock<Regex> = LazyLock::new(|| {
    Regex::new(r"^(?:(?:pr|sp|pmg|ngc|pcgs)[ -]?)*([0-9]{2})(?:[ a-z+]*)$").unwrap()
});

/// Maps an English, Spanish or Sheldon grade to a condition. A split grade
/// such as "VF/XF" gives its first part.
pub fn parse_grade(text: &str) -> Option<Condition> {
    let grade = fold_text(text)
        .replace('.', "")
        .replace("s/c", "sc")
        .replace(['−', '–'], "-");
    if matches!(
        grade.replace(' ', "").split('/').next(),
        Some("sc-" | "-sc")
    ) {
        return Some(Condition::Au);
    }
    match GRADE.captures(&grade) {
        Some(captures) => {
            let index = captures.iter().skip(1).position(|group| group.is_some())?;
            Some(GRADE_PATTERNS[index].0)
        }
        None => parse_sheldon_number(&grade),
    }
}

/// Numbers up to 10 are not read, since they can be marks out of ten.
fn parse_sheldon_number(grade: &str) -> Option<Condition> {
    match SHELDON_NUMBER.captures(grade)?[1].parse().ok()? {
        12..=15 => Some(Condition::Good),
        20..=35 => Some(Condition::Vf),
        40..=45 => Some(Condition::Xf),
        50..=58 => Some(Condition::Au),
        60..=70 => Some(Condition::Unc),
        _ => None,
    }
}
