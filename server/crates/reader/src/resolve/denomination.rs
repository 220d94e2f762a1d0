//! Resolves the face value and its unit.

use super::numbers::{Number, combine_confidences, list_numbers};
use super::votes::Votes;
use crate::lexicon::data::{Currency, Unit};
use crate::lexicon::numerals::is_regular_value;
use crate::lexicon::{Meaning, UnitForm};
use crate::region::Baseline;
use crate::side::{Shape, Side, Token};

const MIN_VALUE_VOTES: f32 = 0.48;
const MIN_VALUE_RATIO: f32 = 1.5;
pub const MIN_UNIT_VOTES: f32 = 0.5;
const MIN_WEAK_UNIT_VOTES: f32 = 0.1;
const MIN_SYMBOL_VOTES: f32 = 0.2;
const MIN_UNIT_RATIO: f32 = 1.5;
/// The weight of a number that has a unit beside it.
const PAIR_WEIGHT: f32 = 2.0;
const SYMBOL_PAIR_WEIGHT: f32 = 1.5;
const NUMBER_WORD_WEIGHT: f32 = 1.0;
/// The vote for a value of 1 that a unit in the singular casts.
const SINGULAR_WEIGHT: f32 = 0.22;
/// Several windows cover the numeral of a coin, so one reading alone does not decide.
const COIN_NUMERAL_WEIGHT: f32 = 0.45;
/// A numeral without a unit has full weight from this height; a smaller one has less.
const LARGE_COIN_NUMERAL_HEIGHT: f32 = 0.5;
const LARGE_BANKNOTE_NUMERAL_HEIGHT: f32 = 0.22;
/// Ornaments are often read as one digit.
const SINGLE_DIGIT_FACTOR: f32 = 0.5;
const IRREGULAR_VALUE_FACTOR: f32 = 0.4;
const UNISSUED_VALUE_FACTOR: f32 = 0.1;
const MIN_MODERN_YEAR: i32 = 1950;
const MIN_DOMINANT_UNIT_RATIO: f32 = 5.0;
const MAX_COIN_VALUE: f64 = 250_000.0;

#[derive(Debug)]
pub struct DenominationVotes {
    pub values: Votes<f64>,
    pub units: Votes<&'static Unit>,
    /// Units read only as a sign or an abbreviation, which many units share.
    pub symbols: Votes<&'static Unit>,
}

/// A token read as a unit. A token has one for each unit with that spelling.
struct UnitToken<'a> {
    token: &'a Token,
    unit: &'static Unit,
    form: UnitForm,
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
            let pair_weights = units.iter().map(|unit| weigh_pair(number, unit));
            let weight = pair_weights.fold(weigh_number(number, side.shape), f32::max);
            votes.values.add_vote(number.value, weight);
        }
        for unit_token @ &UnitToken { token, unit, form } in &units {
            let pair_weights = numbers.iter().map(|number| weigh_pair(number, unit_token));
            let weight = pair_weights.fold(0.0, f32::max);
            match form {
                UnitForm::Symbol => votes.symbols.add_vote(unit, weight),
                _ => votes
                    .units
                    .add_vote(unit, weight.max(token.confidence.powi(2))),
            }
        }
        let singular_confidence = find_max_confidence(&units, UnitForm::Singular)
            * (1.0 - find_max_confidence(&units, UnitForm::Plural));
        votes
            .values
            .add_vote(1.0, SINGULAR_WEIGHT * singular_confidence);
    }
    votes
}

fn list_units(side: &Side) -> Vec<UnitToken<'_>> {
    let mut units = Vec::new();
    for token in &side.tokens {
        for meaning in &token.phrase.meanings {
            if let Meaning::Unit(unit, form) = *meaning {
                units.push(UnitToken { token, unit, form });
            }
        }
    }
    units
}

/// Returns the confidence of the best unit that is in `form`.
fn find_max_confidence(units: &[UnitToken], form: UnitForm) -> f32 {
    units
        .iter()
        .filter(|unit| unit.form == form)
        .map(|unit| unit.token.confidence)
        .fold(0.0, f32::max)
}

fn weigh_pair(number: &Number, &UnitToken { token, unit, form }: &UnitToken) -> f32 {
    let weight = if form == UnitForm::Symbol {
        SYMBOL_PAIR_WEIGHT
    } else {
        PAIR_WEIGHT
    };
    let confidence = combine_confidences(number.confidence, token.confidence);
    // Adjacency makes a short word credible, but does not tell which digits a numeral has.
    let number_confidence = if number.is_numeral() {
        number.confidence.powi(2)
    } else {
        confidence
    };
    weight * number.measure_agreement(token, unit, form) * confidence.powi(2) * number_confidence
}

fn weigh_number(number: &Number, shape: Shape) -> f32 {
    if !number.is_numeral() {
        return NUMBER_WORD_WEIGHT * number.confidence.powi(4);
    }
    let region = number.tokens[0].region;
    let (weight, large_height) = match shape {
        Shape::Round => (COIN_NUMERAL_WEIGHT, LARGE_COIN_NUMERAL_HEIGHT),
        _ => (1.0, LARGE_BANKNOTE_NUMERAL_HEIGHT),
    };
    let size_factor = (region.height / large_height).min(1.0).powi(2);
    let digit_factor = match (number.value < 10.0, region.baseline) {
        (false, _) => 1.0,
        (true, Baseline::Straight) => SINGLE_DIGIT_FACTOR,
        (true, _) => 0.0,
    };
    let value_factor = if is_regular_value(number.value) {
        1.0
    } else {
        IRREGULAR_VALUE_FACTOR
    };
    weight * number.confidence.powi(2) * size_factor * digit_factor * value_factor
}

/// Whether `currency` has a piece of this shape and face value.
pub fn is_issued(currency: &Currency, shape: Shape, value: f64) -> bool {
    let is_coin = currency
        .coins
        .as_ref()
        .map_or(value <= MAX_COIN_VALUE, |values| values.contains(&value));
    let is_banknote = || {
        currency.has_banknotes()
            && currency
                .banknotes
                .as_ref()
                .is_none_or(|values| values.contains(&value))
    };
    match shape {
        Shape::Round => is_coin,
        Shape::Rectangular => is_banknote(),
        Shape::Unknown => is_coin || is_banknote(),
    }
}

fn is_used(unit: &Unit, currencies: &[&Currency]) -> bool {
    currencies.iter().any(|currency| currency.unit == unit.id)
}

impl DenominationVotes {
    /// Returns the inscribed unit, among those of `currencies`.
    pub fn select_unit(&self, currencies: &[&Currency]) -> Option<&'static Unit> {
        let weigh_unit = |unit: &Unit| f32::from(is_used(unit, currencies));
        let units = self.units.scale_totals(weigh_unit);
        // Units that share a spelling tie, and the first in units.json wins.
        let Some(unit) = units.select_winner(MIN_UNIT_VOTES, 1.0) else {
            let symbols = self.symbols.scale_totals(weigh_unit);
            return symbols.select_winner(MIN_SYMBOL_VOTES, MIN_UNIT_RATIO);
        };
        let subunits = units.scale_totals(|other| f32::from(other.is_part_of(unit)));
        subunits
            .select_winner(MIN_WEAK_UNIT_VOTES, 1.0)
            .or(Some(unit))
    }

    /// Chooses among the few `currencies` of one issuer when no unit is clearly inscribed: the unit
    /// with a weak vote or, for a banknote, the one that nearly all its modern issues use.
    pub fn infer_unit(
        &self,
        currencies: &[&Currency],
        shape: Shape,
        current_year: i32,
    ) -> Option<&'static Unit> {
        let mut modern_years = Votes::new();
        for currency in currencies {
            let year_count =
                currency.to.unwrap_or(current_year) - currency.from.max(MIN_MODERN_YEAR);
            modern_years.add_vote(currency.get_unit(), year_count.max(0) as f32);
        }
        let weak_units = self
            .units
            .scale_totals(|unit| f32::from(is_used(unit, currencies)));
        let dominant_unit = modern_years.select_winner(1.0, MIN_DOMINANT_UNIT_RATIO);
        weak_units
            .select_winner(MIN_WEAK_UNIT_VOTES, MIN_UNIT_RATIO)
            .or(dominant_unit.filter(|_| shape == Shape::Rectangular))
    }

    /// Returns the face value, preferring one that was issued in one of `currencies`.
    pub fn select_value(&self, currencies: &[&Currency], shape: Shape) -> Option<f64> {
        let get_prior = |value: f64| {
            let is_plausible = currencies
                .iter()
                .any(|currency| is_issued(currency, shape, value));
            if is_plausible {
                1.0
            } else {
                UNISSUED_VALUE_FACTOR
            }
        };
        self.values
            .scale_totals(get_prior)
            .select_winner(MIN_VALUE_VOTES, MIN_VALUE_RATIO)
    }
}
