//! Resolves the Gregorian year.

use super::votes::Votes;
use crate::lexicon::Meaning;
use crate::lexicon::data::{CALENDARS, Calendar, Currency, Topic};
use crate::lexicon::numerals::COMMON_YEARS;
use crate::side::{Shape, Side, Token};

const MIN_YEAR_VOTES: f32 = 0.4;
const MIN_YEAR_RATIO: f32 = 1.5;
const MIN_YEAR: i32 = 1500;
/// Applied to a year in which the issuer did not use the unit.
const UNISSUED_YEAR_FACTOR: f32 = 0.1;
/// Few pieces are older than `COMMON_YEARS`, and a worn 9 is easily read as 5 or 6.
const EARLY_YEAR_FACTOR: f32 = 0.3;
const DATE_WORD_BONUS: f32 = 1.5;
const ANNIVERSARY_INTERVAL: i32 = 25;
const SPLIT_DATE_CENTURIES: [&str; 4] = ["17", "18", "19", "20"];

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
                votes.add_vote(
                    year,
                    token.confidence.powi(2) * weigh_context(token, year, side),
                );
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
        } else if !currencies
            .iter()
            .any(|currency| currency.includes_year(year))
        {
            UNISSUED_YEAR_FACTOR
        } else if !COMMON_YEARS.contains(&f64::from(year)) {
            EARLY_YEAR_FACTOR
        } else {
            1.0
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

/// Returns the factor by which its neighbours make `token` likelier to be the year of issue.
fn weigh_context(token: &Token, year: i32, side: &Side) -> f32 {
    let (mut support, mut discount) = (0.0_f32, 0.0_f32);
    for other in &side.tokens {
        let other_year = other
            .phrase
            .get_numeral()
            .filter(|value| COMMON_YEARS.contains(value));
        // The start of a range is never the year of issue. Its end is, on an anniversary such as
        // 1810-1910, but not when the range is a lifetime.
        let is_historical = match other_year.map(|value| year - value as i32) {
            Some(..0) => token.is_before(other),
            Some(duration) => {
                side.shape != Shape::Round
                    && duration % ANNIVERSARY_INTERVAL != 0
                    && other.is_before(token)
            }
            None => false,
        };
        if is_historical {
            discount = discount.max(other.confidence);
        } else if other.has_topic(Topic::Date) && follows_date_word(token, other) {
            support = support.max(other.confidence);
        }
    }
    (1.0 + DATE_WORD_BONUS * support) * (1.0 - discount)
}

fn follows_date_word(year: &Token, word: &Token) -> bool {
    // The padding leaves room for DE between the month and the year.
    let padded = Token {
        region: word.region.pad_width(word.region.height),
        ..*word
    };
    word.is_before(year) || padded.is_before(year) || word.is_above(year)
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
        for right in halves.clone().filter(|right| left.is_mirrored_by(right)) {
            if let Ok(year) = format!("{}{}", left.phrase.text, right.phrase.text).parse() {
                votes.add_vote(year, left.confidence * right.confidence.powi(2));
            }
        }
    }
}
