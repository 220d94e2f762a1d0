//! Resolves the face value and its unit.

use super::numbers::{Number, combine_confidences, list_numbers};
use super::votes::Votes;
use crate::lexicon::data::{Currency, Unit};
use crate::lexicon::numerals::is_regular_value;
use crate::lexicon::{Meaning, UnitForm};
use crate::region::Baseline;
use crate::side::{Shape, Side, Token};

const MIN_VALUE_VOTES: f32 = 0.6;
const MIN_VALUE_RATIO: f32 = 1.5;
pub const MIN_UNIT_VOTES: f32 = 0.5;
/// The weight of a number that has a unit beside it.
const PAIR_WEIGHT: f32 = 2.0;
const SYMBOL_PAIR_WEIGHT: f32 = 1.0;
const NUMBER_WORD_WEIGHT: f32 = 1.0;
/// The vote for a value of 1 that a unit in the singular casts.
const SINGULAR_WEIGHT: f32 = 0.4;
/// A numeral without a unit has full weight from this height; a smaller one has less.
const LARGE_COIN_NUMERAL_HEIGHT: f32 = 0.5;
const LARGE_BANKNOTE_NUMERAL_HEIGHT: f32 = 0.22;
/// Ornaments are often read as one digit.
const SINGLE_DIGIT_FACTOR: f32 = 0.5;
const IRREGULAR_VALUE_FACTOR: f32 = 0.6;
const UNISSUED_VALUE_FACTOR: f32 = 0.1;
const MAX_COIN_VALUE: f64 = 250_000.0;

#[derive(Debug)]
pub struct DenominationVotes {
    pub values: Votes<f64>,
    pub units: Votes<&'static Unit>,
    /// Units read only as a sign or an abbreviation, which many units share.
    pub symbols: Votes<&'static Unit>,
}

pub fn collect_denomination_votes(sides: &[Side]) -> DenominationVotes {
    let mut votes = DenominationVotes {
        values: Votes::new(),
        units: Votes::new(),
        symbols: Votes::new(),
    };
    for side in sides {
        let numbers = list_numbers(side);
        let units = list_units(side);
        for number in &numbers {
            let pair_weights = units
                .iter()
                .map(|&(token, _, form)| weigh_pair(number, token, form));
            votes.values.add_vote(
                number.value,
                pair_weights.fold(weigh_number(number, side.shape), f32::max),
            );
        }
        for &(token, unit, form) in &units {
            let pair_weight = numbers
                .iter()
                .map(|number| weigh_pair(number, token, form))
                .fold(0.0, f32::max);
            match form {
                UnitForm::Symbol => votes.symbols.add_vote(unit, pair_weight),
                _ => votes
                    .units
                    .add_vote(unit, pair_weight.max(token.confidence.powi(2))),
            }
        }
        let singulars = units
            .iter()
            .filter(|(_, _, form)| *form == UnitForm::Singular);
        votes.values.add_vote(
            1.0,
            SINGULAR_WEIGHT
                * singulars
                    .map(|(token, ..)| token.confidence)
                    .fold(0.0, f32::max),
        );
    }
    votes
}

fn list_units(side: &Side) -> Vec<(&Token, &'static Unit, UnitForm)> {
    let mut units = Vec::new();
    for token in &side.tokens {
        for meaning in &token.phrase.meanings {
            if let Meaning::Unit(unit, form) = *meaning {
                units.push((token, unit, form));
            }
        }
    }
    units
}

fn weigh_pair(number: &Number, unit_token: &Token, form: UnitForm) -> f32 {
    if !number.agrees_with_unit(unit_token, form) {
        return 0.0;
    }
    let weight = if form == UnitForm::Symbol {
        SYMBOL_PAIR_WEIGHT
    } else {
        PAIR_WEIGHT
    };
    let confidence = combine_confidences(number.confidence, unit_token.confidence);
    // Adjacency makes a short word credible, but does not tell which digits a numeral has.
    weight
        * confidence.powi(2)
        * if number.is_numeral() {
            number.confidence
        } else {
            confidence
        }
}

fn weigh_number(number: &Number, shape: Shape) -> f32 {
    if !number.is_numeral() {
        return NUMBER_WORD_WEIGHT * number.confidence.powi(4);
    }
    let region = number.tokens[0].region;
    let large_height = if shape == Shape::Round {
        LARGE_COIN_NUMERAL_HEIGHT
    } else {
        LARGE_BANKNOTE_NUMERAL_HEIGHT
    };
    let size_factor = (region.height / large_height).min(1.0).powi(2);
    let digit_factor = match (number.value < 10.0, region.baseline) {
        (false, _) => 1.0,
        (true, Baseline::Straight) => SINGLE_DIGIT_FACTOR,
        (true, _) => 0.0,
    };
    number.confidence.powi(2) * size_factor * digit_factor
}

/// Whether `currency` has a piece of this shape and face value.
pub fn is_issued(currency: &Currency, shape: Shape, value: f64) -> bool {
    let is_coin = currency
        .coins
        .as_ref()
        .map_or(value <= MAX_COIN_VALUE, |values| values.contains(&value));
    let is_banknote = || {
        currency
            .banknotes
            .as_ref()
            .map_or(!currency.get_unit().is_coin_only, |values| {
                values.contains(&value)
            })
    };
    match shape {
        Shape::Round => is_coin,
        Shape::Rectangular => is_banknote(),
        Shape::Unknown => is_coin || is_banknote(),
    }
}

impl DenominationVotes {
    /// Returns the inscribed unit, among those of `currencies`.
    pub fn select_unit(&self, currencies: &[&Currency]) -> Option<&'static Unit> {
        let weigh_unit =
            |unit: &Unit| f32::from(currencies.iter().any(|currency| currency.unit == unit.id));
        // Units that share a spelling tie, and the first in units.json wins.
        self.units
            .scale_totals(weigh_unit)
            .select_winner(MIN_UNIT_VOTES, 1.0)
            .or_else(|| {
                self.symbols
                    .scale_totals(weigh_unit)
                    .select_winner(0.15, 1.5)
            })
    }

    /// Returns the face value, preferring one that was issued in one of `currencies`.
    pub fn select_value(&self, currencies: &[&Currency], shape: Shape) -> Option<f64> {
        let get_prior = |value: f64| {
            if !currencies
                .iter()
                .any(|currency| is_issued(currency, shape, value))
            {
                UNISSUED_VALUE_FACTOR
            } else if is_regular_value(value) || value == 25.0 {
                1.0
            } else {
                IRREGULAR_VALUE_FACTOR
            }
        };
        self.values
            .scale_totals(get_prior)
            .select_winner(MIN_VALUE_VOTES, MIN_VALUE_RATIO)
    }
}
