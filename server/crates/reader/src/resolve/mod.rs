//! Decides the fields of a piece from the tokens of its sides. An empty field is better than a
//! wrong one, so each field is a vote that needs a minimum and a margin.

mod denomination;
mod issuer;
mod numbers;
#[cfg(test)]
mod tests;
mod votes;
mod year;

use chrono::{Datelike, Utc};
use exergo_catalog::PieceType;

use crate::lexicon::data::{CURRENCIES, Currency, Topic, Unit, list_currencies};
use crate::side::{Shape, Side};
use denomination::{collect_denomination_votes, is_issued};
use issuer::{infer_issuer, select_issuer};
use year::{collect_year_votes, select_year};

const MIN_TOPIC_CONFIDENCE: f32 = 0.9;
const MIN_BANKNOTE_SIGN_COUNT: usize = 2;

#[derive(Debug, Default, PartialEq)]
pub struct Fields {
    pub piece_type: Option<PieceType>,
    pub issuer: Option<&'static str>,
    pub value: Option<f64>,
    pub unit: Option<&'static Unit>,
    pub year: Option<i32>,
}

pub fn resolve_side(side: &Side) -> Fields {
    resolve_fields(std::slice::from_ref(side))
}

/// Returns empty fields unless the text shows that the object is a coin, a banknote or a medal.
pub fn resolve_fields(sides: &[Side]) -> Fields {
    let sides: &[Side] = &sides
        .iter()
        .map(Side::discount_overlaps)
        .collect::<Vec<_>>();
    let shape = resolve_shape(sides);
    let votes = collect_denomination_votes(sides);
    let named_issuer = select_issuer(sides, &votes.units);
    let year_votes = collect_year_votes(sides, named_issuer);
    let max_year = Utc::now().year();

    // Each resolved field narrows the currencies that the next one is checked against.
    let mut currencies: Vec<&Currency> = CURRENCIES.values().flatten().collect();
    let issuer = named_issuer
        .or_else(|| infer_issuer(sides, select_year(&year_votes, &currencies, max_year)));
    if let Some(code) = issuer {
        currencies = list_currencies(code).iter().collect();
    }
    let inscribed_unit = votes.select_unit(&currencies);
    currencies.retain(|currency| {
        inscribed_unit
            .is_none_or(|unit| unit.id == currency.unit || currency.get_unit().is_part_of(unit))
    });
    let value = votes.select_value(&currencies, shape);
    let year_votes = year_votes.scale_totals(|year| f32::from(Some(f64::from(year)) != value));
    let year = select_year(&year_votes, &currencies, max_year);
    currencies.retain(|currency| year.is_none_or(|year| currency.includes_year(year)));
    currencies.retain(|currency| value.is_some_and(|value| is_issued(currency, shape, value)));
    let unit = find_only_unit(&currencies).or(inscribed_unit);

    let has_denomination = value.is_some() && inscribed_unit.is_some();
    let is_medal = !has_denomination && has_topic(sides, Topic::Medal);
    let piece_type = match shape {
        Shape::Round if is_medal => Some(PieceType::Medal),
        Shape::Round => Some(PieceType::Coin),
        Shape::Rectangular => Some(PieceType::Banknote),
        Shape::Unknown => None,
    };
    let is_piece = if shape == Shape::Round {
        issuer.is_some() || has_denomination || year.is_some() || is_medal
    } else {
        // Any printed paper may name a country or show a number.
        let signs = [
            named_issuer.is_some(),
            votes.has_unit_word(),
            value.is_some(),
            has_topic(sides, Topic::Banknote),
        ];
        signs.into_iter().filter(|&is_present| is_present).count() >= MIN_BANKNOTE_SIGN_COUNT
    };
    if is_piece {
        Fields {
            piece_type,
            issuer,
            value,
            unit,
            year,
        }
    } else {
        Fields::default()
    }
}

fn resolve_shape(sides: &[Side]) -> Shape {
    match sides.iter().find(|side| side.shape != Shape::Unknown) {
        Some(side) => side.shape,
        None if has_topic(sides, Topic::Banknote) => Shape::Rectangular,
        None => Shape::Unknown,
    }
}

fn has_topic(sides: &[Side], topic: Topic) -> bool {
    sides
        .iter()
        .flat_map(|side| &side.tokens)
        .any(|token| token.has_topic(topic) && token.confidence >= MIN_TOPIC_CONFIDENCE)
}

fn find_only_unit(currencies: &[&Currency]) -> Option<&'static Unit> {
    let first = currencies.first()?;
    currencies
        .iter()
        .all(|currency| currency.unit == first.unit)
        .then(|| first.get_unit())
}
