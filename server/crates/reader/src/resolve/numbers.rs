//! Finds the numbers on a side, in digits or words, and the unit beside each.

use crate::lexicon::data::Topic;
use crate::lexicon::numerals::is_face_value;
use crate::lexicon::{Meaning, UnitForm};
use crate::side::{Side, Token};

/// How much more often two tokens are adjacent when both are really inscribed than by chance.
const ADJACENCY_LIKELIHOOD_RATIO: f32 = 25.0;
const MAX_WORD_COUNT: usize = 4;
const MIN_MULTIPLIER: f64 = 100.0;

#[derive(Clone, Debug)]
pub struct Number<'a> {
    pub value: f64,
    pub confidence: f32,
    /// One numeral, or the number words in reading order.
    pub tokens: Vec<&'a Token>,
}

impl<'a> Number<'a> {
    pub fn is_numeral(&self) -> bool {
        self.tokens[0].phrase.get_numeral().is_some()
    }

    pub fn is_followed_by(&self, token: &Token) -> bool {
        self.tokens
            .last()
            .is_some_and(|last| last.is_before(token) || last.is_above(token))
    }

    /// Whether `token`, a unit in the given form, is placed and inflected to go with this number.
    pub fn agrees_with_unit(&self, token: &Token, form: UnitForm) -> bool {
        let first = self.tokens[0];
        let is_adjacent =
            self.is_followed_by(token) || token.is_before(first) || token.is_above(first);
        match form {
            UnitForm::Symbol => {
                self.is_numeral() && (first.is_before(token) || token.is_before(first))
            }
            UnitForm::Plural => is_adjacent && self.value > 1.0,
            // A plural whose last letter is illegible reads as the singular.
            UnitForm::Singular | UnitForm::Invariant => is_adjacent,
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
            let start_number = |value| Number {
                value,
                confidence: token.confidence,
                tokens: vec![token],
            };
            match *meaning {
                Meaning::Numeral(value) => readings.push(start_number(value)),
                Meaning::NumberWord { language, value } => {
                    extend_number(start_number(value), language, side, &mut readings)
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
    }
    numbers
        .iter()
        .filter(|number| is_face_value(number.value))
        .map(|number| Number {
            confidence: number.confidence * (1.0 - measure_doubt(number, &numbers, side)),
            ..number.clone()
        })
        .collect()
}

/// Returns the probability that `number` is part of a longer inscription, or a weight or an age.
fn measure_doubt(number: &Number, numbers: &[Number], side: &Side) -> f32 {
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

/// Adds `number` to `output`, and every longer number that the following words of `language` make.
fn extend_number<'a>(
    number: Number<'a>,
    language: &str,
    side: &'a Side,
    output: &mut Vec<Number<'a>>,
) {
    for token in &side.tokens {
        if let Some(value) =
            find_word_value(token, language).and_then(|next| append_value(number.value, next))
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
                },
                language,
                side,
                output,
            );
        }
    }
    output.push(number);
}

fn find_word_value(token: &Token, expected_language: &str) -> Option<f64> {
    token
        .phrase
        .meanings
        .iter()
        .find_map(|meaning| match *meaning {
            Meaning::NumberWord { language, value } if language == expected_language => Some(value),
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
