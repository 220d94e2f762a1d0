//! The files under `data/`. docs/reader.md describes how to extend them.

use std::collections::BTreeMap;
use std::sync::LazyLock;

use serde::Deserialize;

macro_rules! load_data {
    ($file:literal) => {
        LazyLock::new(|| {
            serde_json::from_str(include_str!(concat!("../../data/", $file))).expect(concat!(
                "data/",
                $file,
                " matches its Rust type"
            ))
        })
    };
}

/// By issuer code.
pub static LEGENDS: LazyLock<BTreeMap<String, Legends>> = load_data!("legends.json");
/// By issuer code.
pub static CURRENCIES: LazyLock<BTreeMap<String, Vec<Currency>>> = load_data!("currencies.json");
/// The value of each number word, by language code.
pub static NUMBER_WORDS: LazyLock<BTreeMap<String, BTreeMap<String, f64>>> =
    load_data!("numbers.json");
pub static UNITS: LazyLock<Vec<Unit>> = load_data!("units.json");
pub static CALENDARS: LazyLock<Vec<Calendar>> = load_data!("calendars.json");
pub static VOCABULARY: LazyLock<BTreeMap<Topic, Vec<String>>> = load_data!("vocabulary.json");

static UNITS_BY_ID: LazyLock<BTreeMap<&str, &Unit>> =
    LazyLock::new(|| UNITS.iter().map(|unit| (unit.id.as_str(), unit)).collect());

#[derive(Debug, Default, Deserialize)]
#[serde(default, deny_unknown_fields)]
pub struct Legends {
    /// The issuer's name and its bank's, as inscribed.
    pub names: Vec<String>,
    /// Rulers, mottos and cities, which count for less than a name.
    pub hints: Vec<String>,
}

#[derive(Debug, Default, PartialEq, Deserialize)]
#[serde(default, deny_unknown_fields, rename_all = "camelCase")]
pub struct Unit {
    pub id: String,
    /// Singular and plural display names.
    pub en: [String; 2],
    pub es: [String; 2],
    /// Inscribed forms that follow a value of at most 1.
    pub singular: Vec<String>,
    /// Inscribed forms that follow a value above 1.
    pub plural: Vec<String>,
    /// Inscribed forms that follow any value.
    pub invariant: Vec<String>,
    /// Signs and abbreviations, which count only beside a number.
    pub symbols: Vec<String>,
    /// The languages of the number words that precede the unit; empty means English.
    languages: Vec<String>,
    pub is_coin_only: bool,
    /// The id of the larger unit that is inscribed with this one, as in EURO CENT.
    part_of: Option<String>,
    /// The issuer to assume when the piece names none.
    pub main_issuer: Option<String>,
}

/// A period in which an issuer used a unit.
#[derive(Debug, Deserialize)]
#[serde(deny_unknown_fields)]
pub struct Currency {
    pub unit: String,
    pub from: i32,
    pub to: Option<i32>,
    /// Face values of the coins; `None` allows every usual value.
    pub coins: Option<Vec<f64>>,
    /// Face values of the banknotes; `None` allows every usual value.
    pub banknotes: Option<Vec<f64>>,
}

#[derive(Debug, PartialEq, Deserialize)]
#[serde(deny_unknown_fields, rename_all = "camelCase")]
pub struct Calendar {
    pub name: String,
    pub issuers: Vec<String>,
    /// The era name that precedes the year.
    pub prefix: Option<String>,
    pub from: i32,
    pub to: i32,
    /// In Gregorian years.
    year_length: f64,
    offset: f64,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord, Deserialize)]
#[serde(rename_all = "lowercase")]
pub enum Topic {
    /// Common to many issuers. Listing CENTRAL keeps it from being read as CENT.
    Generic,
    /// Precedes the name of the issuer, such as REPUBLICA or BANK OF.
    Title,
    /// Precedes the year of issue: a month or SERIES.
    Date,
    Banknote,
    Medal,
    /// Follows a number that is not a face value, such as GRAMOS.
    Measure,
}

impl Unit {
    pub fn is_part_of(&self, other: &Unit) -> bool {
        self.part_of.as_ref() == Some(&other.id)
    }

    pub fn accepts_number_language(&self, language: &str) -> bool {
        self.languages.iter().any(|own| own == language)
            || (self.languages.is_empty() && language == "en")
    }
}

impl Currency {
    pub fn get_unit(&self) -> &'static Unit {
        UNITS_BY_ID[self.unit.as_str()]
    }

    pub fn has_banknotes(&self) -> bool {
        self.banknotes.as_ref().map_or_else(
            || !self.get_unit().is_coin_only,
            |values| !values.is_empty(),
        )
    }

    pub fn includes_year(&self, year: i32) -> bool {
        year >= self.from && self.to.is_none_or(|to| year <= to)
    }
}

impl Calendar {
    /// Returns the Gregorian year in which most of `year` falls.
    pub fn convert_year(&self, year: i32) -> Option<i32> {
        (self.from..=self.to)
            .contains(&year)
            .then(|| (f64::from(year) * self.year_length + self.offset) as i32)
    }
}

pub fn list_currencies(issuer_code: &str) -> &'static [Currency] {
    CURRENCIES.get(issuer_code).map_or(&[], Vec::as_slice)
}
