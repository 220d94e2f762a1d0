use std::ops::Range;

use super::alphabet::{BLANK, CLASS_COUNT, get_symbol};

/// The probability of each class at one horizontal position of a text line.
pub type Frame = [f32; CLASS_COUNT];

/// The recogniser's output for one line. It keeps every alternative, so that the lexicon can find
/// a word whose letters are not the most probable ones.
pub struct Lattice {
    pub frames: Vec<Frame>,
    /// The most probable text (greedy CTC decoding), separators included.
    pub characters: Vec<Character>,
}

pub struct Character {
    pub symbol: char,
    pub frames: Range<usize>,
    pub probability: f32,
}

impl Lattice {
    pub fn new(frames: Vec<Frame>) -> Self {
        let mut characters: Vec<Character> = Vec::new();
        for (index, frame) in frames.iter().enumerate() {
            let class = (0..CLASS_COUNT)
                .max_by(|&a, &b| frame[a].total_cmp(&frame[b]))
                .unwrap_or(BLANK);
            if class == BLANK {
                continue;
            }
            let (symbol, probability) = (get_symbol(class), frame[class]);
            match characters.last_mut() {
                Some(last) if last.symbol == symbol && last.frames.end == index => {
                    last.frames.end += 1;
                    last.probability = last.probability.max(probability);
                }
                _ => characters.push(Character {
                    symbol,
                    frames: index..index + 1,
                    probability,
                }),
            }
        }
        Self { frames, characters }
    }

    /// Returns roughly the number of characters that were read with certainty. Text that is upside
    /// down scores lower than the same text upright.
    pub fn measure_legibility(&self) -> f32 {
        self.characters
            .iter()
            .filter(|character| character.symbol.is_ascii_alphanumeric())
            .map(|character| character.probability.powi(6))
            .sum()
    }
}
