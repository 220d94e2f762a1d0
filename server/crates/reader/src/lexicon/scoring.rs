//! Turns alignments into probabilities. Phrases that overlap compete for their frames.

use std::ops::Range;

use super::alignment::{Alignment, align_phrases};
use super::numerals::{COMMON_YEARS, is_face_value};
use super::phrases::{Meaning, Phrase};
use crate::ocr::alphabet::is_han_character;
use crate::ocr::{Character, Lattice};

// Scores are natural logarithms of the odds that a phrase is really inscribed.
const WORD_BASE_SCORE: f32 = -6.6;
const LETTER_SCORE: f32 = 2.5;
const HAN_CHARACTER_EXTRA_SCORE: f32 = 2.0;
/// Flattens the scores of words, because errors in neighbouring letters are correlated.
const WORD_TEMPERATURE: f32 = 1.5;
const NUMERAL_BASE_SCORE: f32 = -0.7;
const DIGIT_SCORE: f32 = 1.3;
/// For a numeral that is neither a face value nor in `COMMON_YEARS`.
const UNCOMMON_NUMERAL_PENALTY: f32 = 2.0;

const ADJACENT_LETTER_PENALTY: f32 = 1.4;
/// High enough that a part of a serial number is not a numeral.
const ADJACENT_DIGIT_PENALTY: f32 = 8.0;
const MAX_ADJACENT_FRAME_GAP: usize = 6;
const MIN_SCORE: f32 = -4.0;
pub const MIN_CONFIDENCE: f32 = 0.02;

pub struct PhraseMatch {
    pub phrase: &'static Phrase,
    pub frames: Range<usize>,
    /// From 0 to 1.
    pub confidence: f32,
}

/// Returns the phrases that may be in a line, competing readings of the same frames included.
pub fn find_phrases(lattice: &Lattice) -> Vec<PhraseMatch> {
    let alignments = align_phrases(&lattice.frames);
    let legible_words: Vec<&Alignment> = alignments
        .iter()
        .filter(|alignment| {
            alignment.phrase.get_numeral().is_none()
                && score_word(alignment.phrase) > alignment.cost
        })
        .collect();
    let candidates: Vec<(&Alignment, f64)> = alignments
        .iter()
        .filter_map(|alignment| {
            let neighbors = list_neighbors(&alignment.frames, &lattice.characters, &legible_words);
            let score = score_alignment(alignment, &neighbors);
            (score >= MIN_SCORE).then(|| (alignment, f64::from(score).exp()))
        })
        .collect();

    // The forward-backward algorithm over all sets of candidates that do not overlap.
    let frame_count = lattice.frames.len();
    let spans = candidates
        .iter()
        .map(|(alignment, odds)| (alignment.frames.clone(), *odds));
    let forward = accumulate_odds(spans.clone(), frame_count);
    let mirrored_spans =
        spans.map(|(frames, odds)| (frame_count - frames.end..frame_count - frames.start, odds));
    let backward = accumulate_odds(mirrored_spans, frame_count);

    candidates
        .into_iter()
        .map(|(Alignment { phrase, frames, .. }, odds)| {
            let confidence = forward[frames.start] * odds * backward[frame_count - frames.end]
                / forward[frame_count];
            let confidence = (confidence as f32 / get_max_probability(phrase)).min(1.0);
            PhraseMatch {
                phrase,
                frames: frames.clone(),
                confidence,
            }
        })
        .filter(|phrase_match| phrase_match.confidence >= MIN_CONFIDENCE)
        .collect()
}

/// Element `i` is the summed odds of every set of disjoint spans within the first `i` frames.
fn accumulate_odds(
    spans: impl Iterator<Item = (Range<usize>, f64)>,
    frame_count: usize,
) -> Vec<f64> {
    let mut spans_by_end = vec![Vec::new(); frame_count + 1];
    for (frames, odds) in spans {
        spans_by_end[frames.end].push((frames.start, odds));
    }
    let mut totals = vec![1.0; frame_count + 1];
    for end in 1..=frame_count {
        let ending_odds: f64 = spans_by_end[end]
            .iter()
            .map(|&(start, odds)| totals[start] * odds)
            .sum();
        totals[end] = totals[end - 1] + ending_odds;
    }
    totals
}

fn score_alignment(alignment: &Alignment, neighbors: &[&Character]) -> f32 {
    let Alignment { phrase, cost, .. } = alignment;
    let weigh_neighbors = |is_counted: &dyn Fn(&char) -> bool| -> f32 {
        neighbors
            .iter()
            .filter(|neighbor| is_counted(&neighbor.symbol))
            .map(|neighbor| neighbor.probability.powi(2))
            .sum()
    };
    let penalty = cost + ADJACENT_LETTER_PENALTY * weigh_neighbors(&char::is_ascii_alphabetic);
    match phrase.get_numeral() {
        Some(value) => {
            // One digit beside a slash belongs to a fraction; a year there ends a date.
            let is_one_digit = phrase.classes.len() == 1;
            let digit_penalty = ADJACENT_DIGIT_PENALTY
                * weigh_neighbors(&|symbol| {
                    symbol.is_ascii_digit() || (*symbol == '/' && is_one_digit)
                });
            score_numeral(phrase, value) - penalty - digit_penalty
        }
        // Roman years differ in single letters, so their scores must stay sharp.
        None if matches!(phrase.meanings[..], [Meaning::RomanYear(_)]) => {
            score_word(phrase) - penalty
        }
        None => (score_word(phrase) - penalty) / WORD_TEMPERATURE,
    }
}

/// Returns the score of a perfect reading.
fn score_word(phrase: &Phrase) -> f32 {
    let han_count = phrase.text.matches(is_han_character).count();
    WORD_BASE_SCORE
        + LETTER_SCORE * phrase.classes.len() as f32
        + HAN_CHARACTER_EXTRA_SCORE * han_count as f32
}

/// Returns the score of a perfect reading.
fn score_numeral(phrase: &Phrase, value: f64) -> f32 {
    let is_common = COMMON_YEARS.contains(&value) || is_face_value(value);
    let penalty = if is_common {
        0.0
    } else {
        UNCOMMON_NUMERAL_PENALTY
    };
    NUMERAL_BASE_SCORE + DIGIT_SCORE * phrase.classes.len() as f32 - penalty
}

/// A perfectly read numeral has confidence 1 however short it is, because the resolver judges it by
/// its size and its neighbours.
fn get_max_probability(phrase: &Phrase) -> f32 {
    phrase.get_numeral().map_or(1.0, |value| {
        1.0 / (1.0 + (-score_numeral(phrase, value)).exp())
    })
}

/// Returns the characters directly before and after `frames`, except one that ends or starts one of
/// `legible_words`, since the recogniser often omits the space between words.
fn list_neighbors<'a>(
    frames: &Range<usize>,
    characters: &'a [Character],
    legible_words: &[&Alignment],
) -> Vec<&'a Character> {
    let ends_word = |character: &Character| {
        legible_words
            .iter()
            .any(|word| character.frames.contains(&(word.frames.end - 1)))
    };
    let starts_word = |character: &Character| {
        legible_words
            .iter()
            .any(|word| character.frames.contains(&word.frames.start))
    };
    let previous = characters
        .iter()
        .rfind(|character| character.frames.end <= frames.start)
        .filter(|character| frames.start - character.frames.end <= MAX_ADJACENT_FRAME_GAP)
        .filter(|character| !ends_word(character));
    let next = characters
        .iter()
        .find(|character| character.frames.start >= frames.end)
        .filter(|character| character.frames.start - frames.end <= MAX_ADJACENT_FRAME_GAP)
        .filter(|character| !starts_word(character));
    previous.into_iter().chain(next).collect()
}
