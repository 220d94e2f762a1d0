//! Finds the numbers on a side, in digits or words, and the unit beside each.

use crate::lexicon::data::{Topic, Unit};
use crate::lexicon::numerals::is_face_value;
use crate::lexicon::{Meaning, UnitForm};
use crate::side::{Side, Token};

/// How much more often two tokens are adjacent when both are really inscribed than by chance.
const ADJACENCY_LIKELIHOOD_RATIO: f32 = 25.0;
const LEADING_UNIT_AGREEMENT: f32 = 0.3;
/// Low because many windows lie above a unit, and an emblem in one is read as a numeral.
const STACKED_NUMERAL_AGREEMENT: f32 = 0.33;
const MAX_WORD_COUNT: usize = 4;
/// Far more than a piece has. It bounds the time spent on a page full of number words.
const MAX_NUMBER_COUNT: usize = 2000;
const MIN_MULTIPLIER: f64 = 100.0;

#[derive(Clone, Debug)]
pub struct Number<'a> {
    pub value: f64,
    pub confidence: f32,
    /// `None` for a numeral.
    pub language: Option<&'static str>,
    /// One numeral, or the number words in reading order.
    pub tokens: Vec<&'a Token>,
}

impl<'a> Number<'a> {
    pub fn is_numeral(&self) -> bool {
        self.language.is_none()
    }

    pub fn is_followed_by(&self, token: &Token) -> bool {
        self.tokens
            .last()
            .is_some_and(|last| last.is_before(token) || last.is_above(token))
    }

    /// Returns how usual it is for `token`, a unit in the given form, to be placed and inflected as
    /// it is beside this number, from 0 to 1.
    pub fn measure_agreement(&self, token: &Token, unit: &Unit, form: UnitForm) -> f32 {
        let first = self.tokens[0];
        match form {
            UnitForm::Symbol => f32::from(
                self.is_numeral()
                    && (first.is_before(token)
                        || token.is_before(first)
                        || first.is_mirrored_by(token)),
            ),
            // The converse is allowed: a plural whose last letter is illegible reads as a singular.
            UnitForm::Plural if self.value <= 1.0 => 0.0,
            _ if !self.is_numeral() && !is_in_language_of(first, unit) => 0.0,
            _ if self.is_numeral() && first.is_above(token) => STACKED_NUMERAL_AGREEMENT,
            _ if self.is_followed_by(token) => 1.0,
            _ if token.is_before(first) || token.is_above(first) => LEADING_UNIT_AGREEMENT,
            _ => 0.0,
        }
    }

    fn count_symbols(&self) -> usize {
        self.tokens
            .iter()
            .map(|token| token.phrase.classes.len())
            .sum()
    }

    /// Whether this is a partial reading of `other`, as 10 is of 100 and FIVE of FIVE HUNDRED.
    fn is_part_of(&self, other: &Number) -> bool {
        self.count_symbols() < other.count_symbols()
            && self.tokens.iter().all(|part| {
                other.tokens.iter().any(|whole| {
                    whole.phrase.text.contains(&part.phrase.text) && whole.overlaps_token(part)
                })
            })
    }
}

/// Returns the probability that two adjacent tokens that belong together are both inscribed.
pub fn combine_confidences(first: f32, second: f32) -> f32 {
    let joint = first * second;
    ADJACENCY_LIKELIHOOD_RATIO * joint / (ADJACENCY_LIKELIHOOD_RATIO * joint + 1.0 - joint)
}

/// Returns the numbers of `side` that can be a face value.
pub fn list_numbers(side: &Side) -> Vec<Number<'_>> {
    let mut numbers = Vec::new();
    for token in &side.tokens {
        let mut readings = Vec::new();
        for meaning in &token.phrase.meanings {
            let start_number = |value, language| Number {
                value,
                language,
                confidence: token.confidence,
                tokens: vec![token],
            };
            match *meaning {
                Meaning::Numeral(value) => readings.push(start_number(value, None)),
                Meaning::NumberWord { language, value } => {
                    extend_number(start_number(value, Some(language)), side, &mut readings)
                }
                _ => {}
            }
        }
        // CINCO is the same number in Spanish and Portuguese.
        readings.sort_by(|a, b| {
            a.value
                .total_cmp(&b.value)
                .then(b.confidence.total_cmp(&a.confidence))
        });
        readings.dedup_by_key(|number| number.value);
        numbers.extend(readings);
        if numbers.len() >= MAX_NUMBER_COUNT {
            break;
        }
    }
    numbers
        .iter()
        .filter(|number| is_face_value(number.value))
        .map(|number| Number {
            confidence: number.confidence * (1.0 - measure_discount(number, &numbers, side)),
            ..number.clone()
        })
        .collect()
}

/// Returns the probability that `number` is part of a longer inscription, or a weight or an age.
fn measure_discount(number: &Number, numbers: &[Number], side: &Side) -> f32 {
    // CENT is the French for 100 only before another unit.
    if let [word] = number.tokens[..]
        && word.phrase.is_unit_word()
    {
        let units = side.tokens.iter().filter(|token| {
            token.phrase.is_unit_word()
                && number.is_followed_by(token)
                && !token.overlaps_token(word)
        });
        return 1.0 - units.map(|token| token.confidence).fold(0.0, f32::max);
    }
    let longer_numbers = numbers
        .iter()
        .filter(|other| number.is_part_of(other))
        .map(|other| other.confidence);
    let measures = side
        .tokens
        .iter()
        .filter(|token| token.has_topic(Topic::Measure) && number.is_followed_by(token));
    longer_numbers
        .chain(measures.map(|token| token.confidence))
        .fold(0.0, f32::max)
}

/// Adds `number` to `output`, and every longer number that the following words make.
fn extend_number<'a>(number: Number<'a>, side: &'a Side, output: &mut Vec<Number<'a>>) {
    for token in &side.tokens {
        if let Some(value) = find_word_value(token, number.language)
            .and_then(|next| append_value(number.value, next))
            && number.tokens.len() < MAX_WORD_COUNT
            && number.is_followed_by(token)
        {
            let confidence = combine_confidences(number.confidence, token.confidence);
            let tokens = [number.tokens.as_slice(), &[token]].concat();
            extend_number(
                Number {
                    value,
                    confidence,
                    tokens,
                    ..number
                },
                side,
                output,
            );
        }
    }
    output.push(number);
}

fn is_in_language_of(word: &Token, unit: &Unit) -> bool {
    word.phrase.meanings.iter().any(|meaning| match meaning {
        Meaning::NumberWord { language, .. } => unit.accepts_number_language(language),
        _ => false,
    })
}

fn find_word_value(token: &Token, expected_language: Option<&str>) -> Option<f64> {
    token
        .phrase
        .meanings
        .iter()
        .find_map(|meaning| match *meaning {
            Meaning::NumberWord { language, value } if Some(language) == expected_language => {
                Some(value)
            }
            _ => None,
        })
}

/// FIVE HUNDRED multiplies and TWENTY FIVE adds.
fn append_value(value: f64, next: f64) -> Option<f64> {
    let is_multiplier = next > value && (next >= MIN_MULTIPLIER || next == 10.0);
    let result = if is_multiplier {
        value * next
    } else {
        value + next
    };
    ((is_multiplier || (value >= 20.0 && next < value)) && is_face_value(result)).then_some(result)
}
