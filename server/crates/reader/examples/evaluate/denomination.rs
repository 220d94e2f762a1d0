//! Compares an English denomination such as `¼ dollar` with a label.

use std::sync::LazyLock;

use serde::Deserialize;
use unicode_normalization::UnicodeNormalization;

pub struct Denomination {
    value: f64,
    /// Empty when the reader gave no unit.
    unit_name: String,
}

#[derive(Deserialize)]
struct UnitNames {
    /// Singular and plural.
    en: [String; 2],
}

static UNIT_NAMES: LazyLock<Vec<UnitNames>> = LazyLock::new(|| {
    serde_json::from_str(include_str!("../../data/units.json"))
        .expect("data/units.json is an array of units")
});

const CENTS_PER_UNIT: [(&str, f64); 3] = [("dollar", 100.0), ("dime", 10.0), ("cent", 1.0)];

impl Denomination {
    pub fn from_text(text: &str) -> Option<Self> {
        let (number, unit) = text.split_once(' ').unwrap_or((text, ""));
        let value = match number {
            "1/10" => 0.1,
            "¼" => 0.25,
            "½" => 0.5,
            "2½" => 2.5,
            _ => number.parse().ok()?,
        };
        Some(Self {
            value,
            unit_name: unit.to_owned(),
        })
    }

    pub fn matches_value(&self, value: f64, unit: &str) -> bool {
        self.value == value || self.has_equal_amount(value, unit)
    }

    pub fn matches_value_and_unit(&self, value: f64, unit: &str) -> bool {
        (self.value == value && self.has_unit(unit)) || self.has_equal_amount(value, unit)
    }

    /// 25 cents equals ¼ dollar.
    fn has_equal_amount(&self, value: f64, unit: &str) -> bool {
        let actual = CENTS_PER_UNIT.iter().find(|(name, _)| self.has_unit(name));
        let expected = CENTS_PER_UNIT.iter().find(|(name, _)| *name == unit);
        actual
            .zip(expected)
            .is_some_and(|(actual, expected)| self.value * actual.1 == value * expected.1)
    }

    fn has_unit(&self, singular: &str) -> bool {
        UNIT_NAMES.iter().any(|names| {
            names.en.contains(&self.unit_name) && remove_accents(&names.en[0]) == singular
        })
    }
}

fn remove_accents(text: &str) -> String {
    text.replace('ł', "l")
        .replace('đ', "d")
        .nfd()
        .filter(char::is_ascii)
        .collect()
}
