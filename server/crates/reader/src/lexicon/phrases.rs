//! Compiles the data files into one list of phrases.

use std::collections::BTreeMap;
use std::sync::LazyLock;

use super::data::{CALENDARS, Calendar, LEGENDS, NUMBER_WORDS, Topic, UNITS, Unit, VOCABULARY};
use super::numerals::{ROMAN_YEARS, format_roman_numeral, list_numerals};
use crate::ocr::alphabet::{Class, SEPARATOR, classify_character};

/// A beaded border is often read as MM or MMI.
const MIN_ROMAN_YEAR_LENGTH: usize = 4;

pub static PHRASES: LazyLock<Vec<Phrase>> = LazyLock::new(compile_phrases);

#[derive(Debug)]
pub struct Phrase {
    pub text: String,
    /// The symbols of `text` without separators, which the recogniser often omits.
    pub classes: Vec<Class>,
    /// CENT, for example, is several units and the French for 100.
    pub meanings: Vec<Meaning>,
}

#[derive(Clone, Copy, Debug, PartialEq)]
pub enum Meaning {
    IssuerName(&'static str),
    IssuerHint(&'static str),
    Unit(&'static Unit, UnitForm),
    Numeral(f64),
    NumberWord { language: &'static str, value: f64 },
    RomanYear(i32),
    Era(&'static Calendar),
    Vocabulary(Topic),
}

#[derive(Clone, Copy, Debug, PartialEq)]
pub enum UnitForm {
    Singular,
    Plural,
    Invariant,
    Symbol,
}

impl Phrase {
    /// Whether the phrase is a unit that is spelled out.
    pub fn is_unit_word(&self) -> bool {
        self.meanings
            .iter()
            .any(|meaning| matches!(meaning, Meaning::Unit(_, form) if *form != UnitForm::Symbol))
    }

    pub fn get_numeral(&self) -> Option<f64> {
        self.meanings.iter().find_map(|meaning| match meaning {
            Meaning::Numeral(value) => Some(*value),
            _ => None,
        })
    }
}

fn compile_phrases() -> Vec<Phrase> {
    let mut phrases = PhraseSet::default();
    for (code, legends) in LEGENDS.iter() {
        phrases.add_meaning(&legends.names, Meaning::IssuerName(code));
        phrases.add_meaning(&legends.hints, Meaning::IssuerHint(code));
        let bank_names = legends.names.iter().filter(|name| is_bank_name(name));
        phrases.add_meaning(bank_names, Meaning::Vocabulary(Topic::Banknote));
    }
    for unit in UNITS.iter() {
        phrases.add_meaning(&unit.singular, Meaning::Unit(unit, UnitForm::Singular));
        phrases.add_meaning(&unit.plural, Meaning::Unit(unit, UnitForm::Plural));
        phrases.add_meaning(&unit.invariant, Meaning::Unit(unit, UnitForm::Invariant));
        phrases.add_meaning(&unit.symbols, Meaning::Unit(unit, UnitForm::Symbol));
    }
    for (language, words) in NUMBER_WORDS.iter() {
        for (word, &value) in words {
            phrases.add_meaning([word], Meaning::NumberWord { language, value });
        }
    }
    for (text, value) in list_numerals() {
        phrases.add_meaning([&text], Meaning::Numeral(value));
    }
    for year in ROMAN_YEARS {
        let text = format_roman_numeral(year);
        if text.len() >= MIN_ROMAN_YEAR_LENGTH {
            phrases.add_meaning([&text], Meaning::RomanYear(year));
        }
    }
    for calendar in CALENDARS.iter() {
        phrases.add_meaning(&calendar.prefix, Meaning::Era(calendar));
    }
    for (&topic, words) in VOCABULARY.iter() {
        phrases.add_meaning(words, Meaning::Vocabulary(topic));
    }
    phrases.0.into_values().collect()
}

#[derive(Default)]
struct PhraseSet(BTreeMap<Vec<Class>, Phrase>);

impl PhraseSet {
    fn add_meaning<'a>(&mut self, texts: impl IntoIterator<Item = &'a String>, meaning: Meaning) {
        for text in texts {
            let phrase = self
                .0
                .entry(classify_text(text))
                .or_insert_with_key(|classes| Phrase {
                    text: text.clone(),
                    classes: classes.clone(),
                    meanings: Vec::new(),
                });
            if !phrase.meanings.contains(&meaning) {
                phrase.meanings.push(meaning);
            }
        }
    }
}

fn is_bank_name(name: &str) -> bool {
    VOCABULARY[&Topic::Banknote]
        .iter()
        .any(|word| name.contains(word))
}

fn classify_text(text: &str) -> Vec<Class> {
    text.chars()
        .map(|character| {
            classify_character(character).unwrap_or_else(|| {
                panic!("character {character:?} of phrase {text:?} is not in the alphabet")
            })
        })
        .filter(|&class| class != SEPARATOR)
        .collect()
}
