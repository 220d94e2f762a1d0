//! What was read on one side of a piece: the output of `scan` and the input of `resolve`.

use crate::lexicon::data::Topic;
use crate::lexicon::{MIN_CONFIDENCE, Meaning, Phrase, PhraseMatch, find_phrases};
use crate::ocr::Lattice;
use crate::region::{Baseline, Region, measure_angle_difference};

// Gaps are in line heights.
const MAX_WORD_GAP: f32 = 1.6;
/// A portrait or a crest often interrupts a rim legend.
const MAX_RIM_WORD_GAP: f32 = 4.0;
const MAX_WORD_OVERLAP: f32 = 0.05;
const MAX_LINE_GAP: f32 = 1.0;
/// In units of the piece.
const MAX_LINE_INDENT: f32 = 0.25;
const MAX_STACKED_ANGLE: f32 = 0.6;
/// The largest difference between the distances of two mirrored tokens from the centre.
const MAX_MIRROR_ASYMMETRY: f32 = 0.15;
/// A phrase that is fewer frames from the end of an arc may be part of a longer word.
const MIN_ARC_MARGIN: usize = 2;
const TRUNCATED_PHRASE_FACTOR: f32 = 0.5;
const MIN_SUPERSEDING_LENGTH: usize = 4;
const MAX_SUPERSEDING_HEIGHT_RATIO: f32 = 1.6;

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
    let convert_match = |phrase_match: PhraseMatch| {
        let frames = phrase_match.frames;
        let margin = frames.start.min(lattice.frames.len() - frames.end);
        let may_be_truncated = region.baseline != Baseline::Straight && margin < MIN_ARC_MARGIN;
        let factor = if may_be_truncated {
            TRUNCATED_PHRASE_FACTOR
        } else {
            1.0
        };
        Token {
            phrase: phrase_match.phrase,
            region: region.slice_width(to_fraction(frames.start), to_fraction(frames.end)),
            confidence: phrase_match.confidence * factor,
        }
    };
    find_phrases(lattice)
        .into_iter()
        .map(convert_match)
        .collect()
}

impl Side {
    /// Lowers the confidence of each token that lies within a longer phrase of another line, such as
    /// CENT in a crop of ARGENTINA, or a digit in a legend that was read upside down.
    pub fn discount_overlaps(&self) -> Side {
        let long_tokens: Vec<&Token> = self
            .tokens
            .iter()
            .filter(|token| token.phrase.classes.len() >= MIN_SUPERSEDING_LENGTH)
            .collect();
        let discount_token = |token: &Token| {
            let discount = long_tokens
                .iter()
                .filter(|other| other.supersedes_token(token))
                .map(|other| other.confidence)
                .fold(0.0, f32::max);
            Token {
                confidence: token.confidence * (1.0 - discount),
                ..*token
            }
        };
        Side {
            shape: self.shape,
            tokens: self
                .tokens
                .iter()
                .map(discount_token)
                .filter(|token| token.confidence >= MIN_CONFIDENCE)
                .collect(),
        }
    }
}

impl Token {
    pub fn count_legible_symbols(&self) -> f32 {
        self.confidence * self.phrase.classes.len() as f32
    }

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
            && offset.x.abs() < upper.width.midpoint(lower.width) + MAX_LINE_INDENT
            && (0.5..1.0 + MAX_LINE_GAP).contains(&line_distance)
    }

    /// Whether `right` is on the same baseline, on the other side of a crest.
    pub fn is_mirrored_by(&self, right: &Token) -> bool {
        let (left, right) = (&self.region, &right.region);
        let offset = left.measure_offset(right.center);
        offset.x > left.width.max(left.height)
            && offset.y.abs() < left.height
            && (left.center.norm() - right.center.norm()).abs() < MAX_MIRROR_ASYMMETRY
            && measure_angle_difference(left.advance_by(offset.x).angle, right.angle)
                < MAX_STACKED_ANGLE
    }

    fn supersedes_token(&self, other: &Token) -> bool {
        self.phrase.classes.len() > other.phrase.classes.len()
            && self.count_legible_symbols() > other.count_legible_symbols()
            && other.region.height < MAX_SUPERSEDING_HEIGHT_RATIO * self.region.height
            && self.region.height < MAX_SUPERSEDING_HEIGHT_RATIO * other.region.height
            && self.phrase.meanings != other.phrase.meanings
            && self.region.contains_point(other.region.center)
    }

    /// Whether both tokens were read from the same part of the piece.
    pub fn overlaps_token(&self, other: &Token) -> bool {
        let pad_region = |region: Region| region.pad_width(region.height / 4.0);
        pad_region(self.region).contains_point(other.region.center)
            || pad_region(other.region).contains_point(self.region.center)
    }
}
