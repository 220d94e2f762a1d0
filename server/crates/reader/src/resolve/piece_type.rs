//! Decides whether the object is a piece, and of which type.

use exergo_catalog::PieceType;

use super::Fields;
use crate::lexicon::Meaning;
use crate::lexicon::data::Topic;
use crate::side::{Shape, Side, Token};

const MIN_TOPIC_CONFIDENCE: f32 = 0.9;
const MIN_WORD_CONFIDENCE: f32 = 0.5;
/// Any printed paper may name a country or show a number, so one indicator is not enough.
const MIN_BANKNOTE_INDICATOR_COUNT: usize = 2;

pub fn resolve_shape(sides: &[Side]) -> Shape {
    match sides.iter().find(|side| side.shape != Shape::Unknown) {
        Some(side) => side.shape,
        None if has_topic(sides, Topic::Banknote) => Shape::Rectangular,
        None => Shape::Unknown,
    }
}

pub fn select_piece_type(
    sides: &[Side],
    shape: Shape,
    has_denomination: bool,
) -> Option<PieceType> {
    match shape {
        Shape::Round if !has_denomination && has_topic(sides, Topic::Medal) => {
            Some(PieceType::Medal)
        }
        Shape::Round => Some(PieceType::Coin),
        Shape::Rectangular => Some(PieceType::Banknote),
        Shape::Unknown => None,
    }
}

/// Whether the text confirms the type that the shape suggests.
pub fn is_piece(sides: &[Side], fields: &Fields) -> bool {
    match fields.piece_type {
        Some(PieceType::Medal) => true,
        Some(PieceType::Coin) => {
            fields.issuer.is_some()
                || fields.year.is_some()
                || (fields.value.is_some() && fields.unit.is_some())
        }
        Some(PieceType::Banknote) | None => {
            let indicators = [
                fields.issuer.is_some()
                    && list_tokens(sides, MIN_WORD_CONFIDENCE).any(has_issuer_name),
                fields.value.is_some(),
                list_tokens(sides, MIN_WORD_CONFIDENCE).any(|token| token.phrase.is_unit_word()),
                has_topic(sides, Topic::Banknote),
            ];
            indicators
                .into_iter()
                .filter(|&is_present| is_present)
                .count()
                >= MIN_BANKNOTE_INDICATOR_COUNT
        }
    }
}

fn has_issuer_name(token: &Token) -> bool {
    token
        .phrase
        .meanings
        .iter()
        .any(|meaning| matches!(meaning, Meaning::IssuerName(_) | Meaning::IssuerHint(_)))
}

fn has_topic(sides: &[Side], topic: Topic) -> bool {
    list_tokens(sides, MIN_TOPIC_CONFIDENCE).any(|token| token.has_topic(topic))
}

fn list_tokens(sides: &[Side], min_confidence: f32) -> impl Iterator<Item = &Token> {
    sides
        .iter()
        .flat_map(|side| &side.tokens)
        .filter(move |token| token.confidence >= min_confidence)
}
