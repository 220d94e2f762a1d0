//! Decides the fields of a piece from the tokens of its sides. An empty field is better than a
//! wrong one, so each field is a vote that needs a minimum and a margin.

mod denomination;
mod issuer;
mod numbers;
mod piece_type;
#[cfg(test)]
mod tests;
mod votes;
mod year;

use chrono::{Datelike, Utc};
use exergo_catalog::PieceType;

use crate::lexicon::data::{CURRENCIES, Currency, Unit, list_currencies};
use crate::side::{Shape, Side};
use denomination::{collect_denomination_votes, is_issued};
use issuer::{infer_issuer, select_issuer};
use piece_type::{is_piece, resolve_shape, select_piece_type};
use year::{collect_year_votes, select_year};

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
    let sides: Vec<Side> = sides.iter().map(Side::discount_overlaps).collect();
    let fields = select_fields(&sides);
    if is_piece(&sides, &fields) {
        fields
    } else {
        Fields::default()
    }
}

/// Returns the winner of each vote, whatever the object is.
pub fn select_fields(sides: &[Side]) -> Fields {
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
    currencies.retain(|currency| shape != Shape::Rectangular || currency.has_banknotes());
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
    let unit = find_only_unit(&currencies)
        .or(inscribed_unit)
        .or_else(|| issuer.and_then(|_| votes.infer_unit(&currencies, shape, max_year)));

    let piece_type = select_piece_type(sides, shape, value.is_some() && inscribed_unit.is_some());
    Fields {
        piece_type,
        issuer,
        value,
        unit,
        year,
    }
}

fn find_only_unit(currencies: &[&Currency]) -> Option<&'static Unit> {
    let first = currencies.first()?;
    currencies
        .iter()
        .all(|currency| currency.unit == first.unit)
        .then(|| first.get_unit())
}
