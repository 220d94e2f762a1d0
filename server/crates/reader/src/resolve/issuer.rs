//! Resolves the issuer from names, rulers and mottos.

use std::collections::BTreeMap;

use super::denomination::MIN_UNIT_VOTES;
use super::votes::Votes;
use crate::lexicon::Meaning;
use crate::lexicon::data::{CURRENCIES, Unit, list_currencies};
use crate::side::{Side, Token};

const MIN_ISSUER_VOTES: f32 = 0.55;
const MIN_ISSUER_RATIO: f32 = 1.4;
const HINT_WEIGHT: f32 = 0.6;
/// Applied to an issuer that used an inscribed unit.
const MATCHING_UNIT_FACTOR: f32 = 1.5;
/// Applied to an issuer that used none of the inscribed units.
const MISMATCHED_UNIT_FACTOR: f32 = 0.6;
/// A unit identifies the issuer only when it is read this well.
const MIN_IDENTIFYING_UNIT_VOTES: f32 = 0.65;

pub fn select_issuer(sides: &[Side], unit_votes: &Votes<&'static Unit>) -> Option<&'static str> {
    let units: Vec<&Unit> = unit_votes
        .iter()
        .filter(|&(_, total)| total >= MIN_UNIT_VOTES)
        .map(|(unit, _)| unit)
        .collect();
    let weigh_units = |code: &str| {
        if units.is_empty() {
            1.0
        } else if list_currencies(code)
            .iter()
            .any(|currency| units.iter().any(|unit| unit.id == currency.unit))
        {
            MATCHING_UNIT_FACTOR
        } else {
            MISMATCHED_UNIT_FACTOR
        }
    };
    collect_issuer_votes(sides)
        .scale_totals(weigh_units)
        .select_winner(MIN_ISSUER_VOTES, MIN_ISSUER_RATIO)
}

/// Each phrase votes once, with its best reading.
fn collect_issuer_votes(sides: &[Side]) -> Votes<&'static str> {
    let mut best_tokens: BTreeMap<&str, &Token> = BTreeMap::new();
    for token in sides.iter().flat_map(|side| &side.tokens) {
        let best = best_tokens.entry(&token.phrase.text).or_insert(token);
        if token.confidence > best.confidence {
            *best = token;
        }
    }
    let mut votes = Votes::new();
    for token in best_tokens.values() {
        for meaning in &token.phrase.meanings {
            match *meaning {
                Meaning::IssuerName(code) => votes.add_vote(code, token.confidence),
                Meaning::IssuerHint(code) => votes.add_vote(code, HINT_WEIGHT * token.confidence),
                _ => {}
            }
        }
    }
    votes
}

/// Returns the issuer that an inscribed unit implies: the only one in `year`, or the main one.
pub fn infer_issuer(sides: &[Side], year: Option<i32>) -> Option<&'static str> {
    let mut votes = Votes::new();
    for token in sides.iter().flat_map(|side| &side.tokens) {
        if let [Meaning::Unit(unit, _)] = token.phrase.meanings[..]
            && token.phrase.is_unit_word()
            && let Some(code) = find_unit_issuer(unit, year)
        {
            votes.add_vote(code, token.confidence.powi(2));
        }
    }
    votes.select_winner(MIN_IDENTIFYING_UNIT_VOTES, MIN_ISSUER_RATIO)
}

fn find_unit_issuer(unit: &'static Unit, year: Option<i32>) -> Option<&'static str> {
    let issuer_codes: Vec<&str> = CURRENCIES
        .iter()
        .filter(|(_, currencies)| {
            currencies.iter().any(|currency| {
                currency.unit == unit.id && year.is_none_or(|year| currency.includes_year(year))
            })
        })
        .map(|(code, _)| code.as_str())
        .collect();
    match issuer_codes[..] {
        [only_code] => Some(only_code),
        _ => unit
            .main_issuer
            .as_deref()
            .filter(|code| issuer_codes.contains(code)),
    }
}
