use unicode_normalization::UnicodeNormalization;
use unicode_normalization::char::is_combining_mark;

const MAX_EXCERPT_LENGTH: usize = 80;
/// Keywords are matched in this many leading characters of a cell.
const MAX_FOLDED_LENGTH: usize = 200;

/// Lowercases `text`, removes accents and replaces compatibility characters,
/// such as full-width digits and no-break spaces.
pub fn fold_text(text: &str) -> String {
    let text = truncate_text(text, MAX_FOLDED_LENGTH);
    if text.is_ascii() {
        return text.to_ascii_lowercase();
    }
    text.nfkd()
        .filter(|character| !is_combining_mark(*character))
        .flat_map(char::to_lowercase)
        .collect()
}

/// Returns the folded alphanumeric words of `text`, separated by one space.
pub fn normalize_words(text: &str) -> String {
    fold_text(text)
        .split(|character: char| !character.is_alphanumeric())
        .filter(|word| !word.is_empty())
        .collect::<Vec<_>>()
        .join(" ")
}

/// Tests whether normalized `words` contain `phrase` as whole words.
pub fn contains_phrase(words: &str, phrase: &str) -> bool {
    format!(" {words} ").contains(&format!(" {phrase} "))
}

/// Returns the first `max_length` characters of `text`.
pub fn truncate_text(text: &str, max_length: usize) -> &str {
    if text.len() <= max_length {
        return text;
    }
    match text.char_indices().nth(max_length) {
        Some((end_offset, _)) => &text[..end_offset],
        None => text,
    }
}

/// Shortens `text` to one line for a preview, a report or an error message.
pub fn abbreviate_text(text: &str) -> String {
    let excerpt = truncate_text(text, MAX_EXCERPT_LENGTH);
    let ellipsis = if excerpt.len() < text.len() {
        "…"
    } else {
        ""
    };
    excerpt.replace(char::is_control, " ") + ellipsis
}
