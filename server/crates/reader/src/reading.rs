use exergo_catalog::{Condition, Language, PieceType, find_issuer};

use crate::lexicon::data::Unit;
use crate::resolve::Fields;

/// The suggestions for one piece. A field is `None` when the photos do not determine it.
#[derive(Clone, Debug, Default, PartialEq)]
pub struct Reading {
    pub piece_type: Option<PieceType>,
    /// A number without separators and, when it is known, the unit: `100 pesetas`, `½ dollar`.
    pub denomination: Option<String>,
    pub country: Option<String>,
    pub country_code: Option<String>,
    /// Gregorian.
    pub year: Option<i32>,
    pub condition: Option<Condition>,
}

impl Reading {
    /// Returns `None` when every field is empty.
    pub(crate) fn from_fields(fields: Fields, language: Language) -> Option<Self> {
        (fields != Fields::default()).then(|| Self {
            piece_type: fields.piece_type,
            denomination: fields
                .value
                .map(|value| format_denomination(value, fields.unit, language)),
            country: fields
                .issuer
                .and_then(find_issuer)
                .map(|issuer| issuer.name(language).to_owned()),
            country_code: fields.issuer.map(str::to_owned),
            year: fields.year,
            condition: None,
        })
    }
}

fn format_denomination(value: f64, unit: Option<&Unit>, language: Language) -> String {
    let number = match value {
        0.1 => "1/10".to_owned(),
        0.25 => "¼".to_owned(),
        0.5 => "½".to_owned(),
        2.5 => "2½".to_owned(),
        _ => value.to_string(),
    };
    let Some(unit) = unit else { return number };
    let [singular, plural] = match language {
        Language::En => &unit.en,
        Language::Es => &unit.es,
    };
    format!("{number} {}", if value <= 1.0 { singular } else { plural })
}

#[cfg(test)]
mod tests {
    use super::*;
    use crate::lexicon::data::UNITS;

    fn find_unit(id: &str) -> Option<&'static Unit> {
        UNITS.iter().find(|unit| unit.id == id)
    }

    #[test]
    fn large_value_has_no_separators() {
        assert_eq!(
            format_denomination(1e10, find_unit("dinar"), Language::En),
            "10000000000 dinars"
        );
    }

    #[test]
    fn fraction_takes_the_singular() {
        assert_eq!(
            format_denomination(0.5, find_unit("dollar"), Language::En),
            "½ dollar"
        );
    }

    #[test]
    fn unit_is_in_the_requested_language() {
        assert_eq!(
            format_denomination(5.0, find_unit("pound"), Language::Es),
            "5 libras"
        );
    }

    #[test]
    fn unknown_unit_leaves_the_number_alone() {
        assert_eq!(format_denomination(20.0, None, Language::Es), "20");
    }

    #[test]
    fn empty_fields_give_no_reading() {
        assert_eq!(Reading::from_fields(Fields::default(), Language::En), None);
    }
}
