//! Builds the recogniser's output from text, so that tests need no model.

use proptest::test_runner::{Config, RngSeed};

use crate::ocr::alphabet::{BLANK, CLASS_COUNT, classify_character};
use crate::ocr::{Frame, Lattice};
use crate::region::{Point, Region};
use crate::side::{Shape, Side, Token, extract_tokens};

const FRAMES_PER_CHARACTER: usize = 3;
const CHARACTER_ASPECT_RATIO: f32 = 0.5;
pub const TEXT_HEIGHT: f32 = 0.1;

pub fn create_seeded_config() -> Config {
    Config {
        cases: 64,
        rng_seed: RngSeed::Fixed(1869),
        failure_persistence: None,
        ..Config::default()
    }
}

/// Returns a frame in which the blank has the probability that `alternatives` leave.
pub fn build_frame(alternatives: &[(char, f32)]) -> Frame {
    let mut frame = [0.0; CLASS_COUNT];
    frame[BLANK] = 1.0;
    for &(character, probability) in alternatives {
        frame[classify_character(character).unwrap()] += probability;
        frame[BLANK] = f32::max(frame[BLANK] - probability, 0.0);
    }
    frame
}

/// Returns the frames of a line that is read with certainty.
pub fn build_frames(text: &str) -> Vec<Frame> {
    text.chars()
        .flat_map(|character| {
            let mut frames = [build_frame(&[]); FRAMES_PER_CHARACTER];
            frames[1] = build_frame(&[(character, 1.0)]);
            frames
        })
        .collect()
}

/// Returns the tokens of a horizontal line centred on `(x, y)`.
pub fn build_line(text: &str, (x, y): (f32, f32), height: f32) -> Vec<Token> {
    let width = CHARACTER_ASPECT_RATIO * height * text.chars().count() as f32;
    extract_tokens(
        &Lattice::new(build_frames(text)),
        Region::from_box(Point::new(x, y), width, height),
    )
}

/// Returns a side with `lines` centred one below the other.
pub fn build_side(shape: Shape, lines: &[&str]) -> Side {
    let tokens = lines
        .iter()
        .enumerate()
        .flat_map(|(index, text)| {
            build_line(text, (0.0, 1.2 * TEXT_HEIGHT * index as f32), TEXT_HEIGHT)
        })
        .collect();
    Side { shape, tokens }
}
