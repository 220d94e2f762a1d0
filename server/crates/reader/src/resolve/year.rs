//! Resolves the Gregorian year.

use super::votes::Votes;
use crate::lexicon::Meaning;
use crate::lexicon::data::{CALENDARS, Calendar, Currency};
use crate::region::measure_angle_difference;
use crate::side::{Shape, Side, Token};

const MIN_YEAR_VOTES: f32 = 0.4;
const MIN_YEAR_RATIO: f32 = 1.5;
const MIN_YEAR: i32 = 1500;
/// Applied to a year in which the issuer did not use the unit.
const UNISSUED_YEAR_FACTOR: f32 = 0.1;
const SPLIT_DATE_CENTURIES: [&str; 4] = ["17", "18", "19", "20"];
/// The halves of a split date are equally far from the centre of the coin, within this distance.
const MAX_SPLIT_DATE_ASYMMETRY: f32 = 0.15;
const MAX_SPLIT_DATE_ANGLE: f32 = 0.5;

pub fn collect_year_votes(sides: &[Side], issuer: Option<&str>) -> Votes<i32> {
    let calendars: Vec<&Calendar> = CALENDARS
        .iter()
        .filter(|calendar| {
            calendar
                .issuers
                .iter()
                .any(|code| Some(code.as_str()) == issuer)
        })
        .collect();
    let mut votes = Votes::new();
    for side in sides {
        for token in &side.tokens {
            if let Some(year) = read_year(token, side, &calendars) {
                votes.add_vote(year, token.confidence.powi(2));
            }
        }
        if side.shape == Shape::Round {
            add_split_dates(side, &mut votes);
        }
    }
    votes
}

pub fn select_year(votes: &Votes<i32>, currencies: &[&Currency], max_year: i32) -> Option<i32> {
    let get_prior = |year: i32| {
        if !(MIN_YEAR..=max_year).contains(&year) {
            0.0
        } else if currencies
            .iter()
            .any(|currency| currency.includes_year(year))
        {
            1.0
        } else {
            UNISSUED_YEAR_FACTOR
        }
    };
    votes
        .scale_totals(get_prior)
        .select_winner(MIN_YEAR_VOTES, MIN_YEAR_RATIO)
}

fn read_year(token: &Token, side: &Side, calendars: &[&'static Calendar]) -> Option<i32> {
    let has_era_prefix = |calendar: &'static Calendar| {
        side.tokens.iter().any(|era| {
            era.phrase.meanings.contains(&Meaning::Era(calendar)) && era.is_before(token)
        })
    };
    token
        .phrase
        .meanings
        .iter()
        .find_map(|meaning| match *meaning {
            Meaning::RomanYear(year) => Some(year),
            Meaning::Numeral(value) => calendars
                .iter()
                .filter(|calendar| calendar.prefix.is_none() || has_era_prefix(calendar))
                .find_map(|calendar| calendar.convert_year(value as i32))
                .or((token.phrase.classes.len() == 4).then_some(value as i32)),
            _ => None,
        })
}

/// Adds the dates that a crest divides, such as 19 on its left and 48 on its right.
fn add_split_dates(side: &Side, votes: &mut Votes<i32>) {
    let halves = side
        .tokens
        .iter()
        .filter(|token| token.phrase.classes.len() == 2);
    for left in halves
        .clone()
        .filter(|token| SPLIT_DATE_CENTURIES.contains(&token.phrase.text.as_str()))
    {
        for right in halves.clone().filter(|right| is_mirrored(left, right)) {
            if let Ok(year) = format!("{}{}", left.phrase.text, right.phrase.text).parse() {
                votes.add_vote(year, left.confidence * right.confidence);
            }
        }
    }
}

fn is_mirrored(left: &Token, right: &Token) -> bool {
    let (left, right) = (&left.region, &right.region);
    let offset = left.measure_offset(right.center);
    offset.x > left.width.max(left.height)
        && offset.y.abs() < left.height
        && (left.center.norm() - right.center.norm()).abs() < MAX_SPLIT_DATE_ASYMMETRY
        && measure_angle_difference(left.advance_by(offset.x).angle, right.angle)
            < MAX_SPLIT_DATE_ANGLE
}
