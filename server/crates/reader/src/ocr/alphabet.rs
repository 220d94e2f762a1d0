//! The reduced alphabet in which the recogniser's output and the lexicon are compared.

use unicode_normalization::UnicodeNormalization;

/// Index of a symbol in a frame of probabilities.
pub type Class = usize;

/// The CTC blank: no character starts in this frame.
pub const BLANK: Class = 0;
/// A space or a punctuation mark.
pub const SEPARATOR: Class = 1;
pub const CLASS_COUNT: usize = 96;

const SYMBOLS: &str = "_ 0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZ$£/БГДЖЗИЛПФЦЧШЫЬЮЯΣΩ\
    中五人令伍佰元共分十千华和国圆國壹平成拾日昭本民港澳灣百臺華行角贰銀银門香";

/// Cyrillic and Greek letters, and at the same index the symbol that has the same shape.
const HOMOGLYPHS: (&str, &str) = (
    "АВЕІЈКМНОРСТУХЪΑΒΓΔΕΖΗΙΚΛΜΝΟΠΡΤΥΦΧ",
    "ABEIJKMHOPCTYXЬABГДEZHIKЛMNOПPTYФX",
);

/// A symbol, the symbols that the recogniser outputs in its place, and the fraction of their
/// probability that counts for it. The model has no output for most Cyrillic and Greek letters.
pub const CONFUSIONS: &[(char, &str, f32)] = &[
    ('0', "O", 0.5),
    ('0', "CDQ", 0.03),
    ('1', "I", 0.3),
    ('1', "LJT/", 0.05),
    ('2', "Z", 0.15),
    ('5', "S", 0.12),
    ('6', "G", 0.08),
    ('8', "BS", 0.06),
    ('9', "GQ", 0.1),
    ('B', "8", 0.2),
    ('C', "G", 0.08),
    ('D', "O0", 0.05),
    ('E', "F", 0.08),
    ('G', "C6", 0.15),
    ('I', "1", 0.3),
    ('I', "LT", 0.08),
    ('O', "0", 0.5),
    ('O', "DQC", 0.05),
    ('Q', "O0", 0.2),
    ('S', "5$", 0.2),
    ('U', "V", 0.5),
    ('Z', "2", 0.2),
    ('$', "S", 0.2),
    ('Б', "B65E", 0.6),
    ('Г', "TFRI", 0.5),
    ('Д', "AЛ4DI", 0.5),
    ('Ж', "XK", 0.6),
    ('З', "3", 0.8),
    ('И', "NHMU", 0.6),
    ('Л', "ANJПI", 0.5),
    ('П', "NTHIMR", 0.5),
    ('Ф', "O0", 0.6),
    ('Ц', "ULI", 0.5),
    ('Ч', "4YH", 0.6),
    ('Ш', "W", 0.8),
    ('Ы', "BI", 0.5),
    ('Ь', "B6", 0.7),
    ('Ю', "O0", 0.6),
    ('Я', "RA9", 0.5),
    ('Σ', "EZ2", 0.6),
    ('Ω', "O0Q2N", 0.5),
];

/// Returns the class of `character` ignoring case and accents, or `None` for a letter outside the
/// alphabet.
pub fn classify_character(character: char) -> Option<Class> {
    let base = character.nfkd().next()?.to_uppercase().next()?;
    let symbol = HOMOGLYPHS
        .0
        .chars()
        .zip(HOMOGLYPHS.1.chars())
        .find_map(|(letter, symbol)| (letter == base).then_some(symbol))
        .unwrap_or(base);
    match SYMBOLS.chars().position(|candidate| candidate == symbol) {
        Some(class) if class != BLANK => Some(class),
        _ if symbol.is_alphanumeric() => None,
        _ => Some(SEPARATOR),
    }
}

pub fn get_symbol(class: Class) -> char {
    SYMBOLS
        .chars()
        .nth(class)
        .expect("class is below CLASS_COUNT")
}

pub fn is_han_character(character: char) -> bool {
    ('\u{4e00}'..='\u{9fff}').contains(&character)
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn class_count_equals_the_number_of_symbols() {
        assert_eq!(SYMBOLS.chars().count(), CLASS_COUNT);
    }

    #[test]
    fn case_and_accents_are_ignored() {
        assert_eq!(classify_character('ñ').map(get_symbol), Some('N'));
    }

    #[test]
    fn cyrillic_homoglyph_maps_to_the_latin_letter() {
        assert_eq!(classify_character('Р').map(get_symbol), Some('P'));
    }

    #[test]
    fn punctuation_is_a_separator() {
        assert_eq!(classify_character('·'), Some(SEPARATOR));
    }

    #[test]
    fn letter_outside_the_alphabet_has_no_class() {
        assert_eq!(classify_character('猫'), None);
    }
}
