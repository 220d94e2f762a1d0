//! What was read on one side of a piece: the output of `scan` and the input of `resolve`.

use crate::lexicon::data::Topic;
use crate::lexicon::{Meaning, Phrase, find_phrases};
use crate::ocr::Lattice;
use crate::region::{Baseline, Region, measure_angle_difference};

// Gaps are in line heights.
const MAX_WORD_GAP: f32 = 1.6;
/// A portrait or a crest often interrupts a rim legend.
const MAX_RIM_WORD_GAP: f32 = 4.0;
const MAX_WORD_OVERLAP: f32 = 0.05;
const MAX_LINE_GAP: f32 = 1.0;
const MAX_STACKED_ANGLE: f32 = 0.6;

#[derive(Clone, Copy, Debug, PartialEq)]
pub enum Shape {
    Round,
    Rectangular,
    Unknown,
}

pub struct Side {
    pub shape: Shape,
    pub tokens: Vec<Token>,
}

/// One reading of a phrase. An inscription that is read several times gives several tokens.
#[derive(Clone, Copy, Debug)]
pub struct Token {
    pub phrase: &'static Phrase,
    pub region: Region,
    /// From 0 to 1.
    pub confidence: f32,
}

/// Returns the tokens of the line that was recognised in `region`.
pub fn extract_tokens(lattice: &Lattice, region: Region) -> Vec<Token> {
    let to_fraction = |frame: usize| frame as f32 / lattice.frames.len() as f32;
    find_phrases(lattice)
        .into_iter()
        .map(|found| Token {
            phrase: found.phrase,
            region: region.slice_width(
                to_fraction(found.frames.start),
                to_fraction(found.frames.end),
            ),
            confidence: found.confidence,
        })
        .collect()
}

impl Token {
    pub fn has_topic(&self, topic: Topic) -> bool {
        self.phrase.meanings.contains(&Meaning::Vocabulary(topic))
    }

    /// Whether `next` is the following word on the same baseline.
    pub fn is_before(&self, next: &Token) -> bool {
        let (first, second) = (&self.region, &next.region);
        let height = first.height.max(second.height);
        let offset = first.measure_offset(second.center);
        let gap = (offset.x - first.width.midpoint(second.width)) / height;
        let max_gap = if first.baseline == Baseline::Straight {
            MAX_WORD_GAP
        } else {
            MAX_RIM_WORD_GAP
        };
        first.baseline == second.baseline
            && measure_angle_difference(first.advance_by(offset.x).angle, second.angle)
                < MAX_STACKED_ANGLE
            && offset.y.abs() < height / 2.0
            && (-MAX_WORD_OVERLAP..max_gap).contains(&gap)
    }

    /// Whether `next` is on the following line.
    pub fn is_above(&self, next: &Token) -> bool {
        let (upper, lower) = (&self.region, &next.region);
        let offset = upper.measure_offset(lower.center);
        let line_distance = offset.y / upper.height.midpoint(lower.height);
        measure_angle_difference(upper.angle, lower.angle) < MAX_STACKED_ANGLE
            && offset.x.abs() < upper.width.midpoint(lower.width) + upper.height.min(lower.height)
            && (0.5..1.0 + MAX_LINE_GAP).contains(&line_distance)
    }

    /// Whether both tokens were read from the same part of the piece.
    pub fn overlaps_token(&self, other: &Token) -> bool {
        let pad_region = |region: Region| region.pad_width(region.height / 4.0);
        pad_region(self.region).contains_point(other.region.center)
            || pad_region(other.region).contains_point(self.region.center)
    }
}
