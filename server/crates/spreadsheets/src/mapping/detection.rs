//! Proposes a field for each column from its header and its values.

use std::sync::LazyLock;

use super::ImportField;
use super::rules::{RULES, Requirement, ValueKind};
use crate::export::EXPORT_COLUMNS;
use crate::table::Table;
use crate::values::currency::is_currency;
use crate::values::date::{DateOrder, DateText};
use crate::values::denomination::{extract_denomination, is_bare_number, starts_with_denomination};
use crate::values::grade::parse_grade;
use crate::values::keywords::{Ownership, find_piece_type, parse_ownership};
use crate::values::lists::{split_list_items, split_list_names};
use crate::values::text::fold_text;

const SAMPLE_SIZE: usize = 200;
const MAX_UNIT_WORD_COUNT: usize = 2;
const HEADER_STOP_WORDS: &[&str] = &["de", "del", "la", "en", "of", "the", "in"];

/// The header keys of each entry of `RULES`.
static RULE_KEYS: LazyLock<Vec<Vec<String>>> = LazyLock::new(|| {
    RULES
        .iter()
        .map(|(_, _, headers)| headers.split('|').map(build_header_key).collect())
        .collect()
});

/// Reduces "Precio de compra (EUR)" and "PRECIO_COMPRA" to the same key.
fn build_header_key(header: &str) -> String {
    let header = fold_text(header);
    let name = header.split(['(', '[']).next().unwrap_or_default();
    name.split(|character: char| !character.is_alphanumeric() && character != '#')
        .filter(|word| !HEADER_STOP_WORDS.contains(word) && !is_currency(word))
        .collect()
}

/// Returns every field that a column with this header can hold.
pub fn list_candidate_fields(header: &str) -> Vec<ImportField> {
    let key = build_header_key(header);
    let rules = RULES.iter().zip(RULE_KEYS.iter());
    rules
        .filter(|(_, keys)| keys.contains(&key))
        .map(|((field, _, _), _)| *field)
        .collect()
}

/// Returns the first non-empty values of each column.
pub fn sample_columns(table: &Table) -> Vec<Vec<&str>> {
    let mut samples = vec![Vec::new(); table.headers.len()];
    for cell in table.rows().flat_map(|row| row.cells()) {
        if samples[cell.column_index].len() < SAMPLE_SIZE {
            samples[cell.column_index].push(cell.text);
        }
    }
    samples
}

pub fn detect_fields(headers: &[String], samples: &[Vec<&str>]) -> Vec<ImportField> {
    let mut detector = Detector {
        keys: headers
            .iter()
            .map(|header| build_header_key(header))
            .collect(),
        samples,
        fields: vec![None; headers.len()],
    };
    detector.apply_rules();
    if detector.find_column(ImportField::ExportedId).is_some() {
        detector.assign_export_headers();
    } else {
        detector.prefer_title_over_face_value();
        detector.detect_quantity_as_face_value();
        detector.detect_name_as_unit();
        detector.detect_value_as_estimate();
    }
    let fields = detector.fields.into_iter();
    fields
        .map(|field| field.unwrap_or(ImportField::LabeledNote))
        .collect()
}

struct Detector<'a> {
    keys: Vec<String>,
    samples: &'a [Vec<&'a str>],
    fields: Vec<Option<ImportField>>,
}

impl Detector<'_> {
    fn apply_rules(&mut self) {
        for ((field, requirement, _), keys) in RULES.iter().zip(RULE_KEYS.iter()) {
            for key in keys {
                for index in 0..self.keys.len() {
                    if self.keys[index] == *key && self.can_assign(index, *field, *requirement) {
                        self.fields[index] = Some(*field);
                    }
                }
            }
        }
    }

    fn can_assign(&self, index: usize, field: ImportField, requirement: Requirement) -> bool {
        let is_column_available = self.fields[index].is_none() && !self.samples[index].is_empty();
        let is_field_available = field.is_repeatable() || self.find_column(field).is_none();
        is_column_available
            && is_field_available
            && match requirement {
                Requirement::Always => true,
                Requirement::Values(kind) => {
                    self.has_majority(index, |text| is_of_kind(text, kind))
                }
                Requirement::Assigned(other) => self.find_column(other).is_some(),
            }
    }

    /// In Exergo's own files a header has one meaning, whatever the values are.
    fn assign_export_headers(&mut self) {
        for column in &EXPORT_COLUMNS {
            let keys = [column.english_header, column.spanish_header].map(build_header_key);
            if let Some(index) = self.keys.iter().position(|key| keys.contains(key)) {
                self.unassign_field(column.field);
                self.fields[index] = Some(column.field);
            }
        }
    }

    /// Catalogues give the face value in main units (3 pence is 0.0125), and
    /// the denomination in the title.
    fn prefer_title_over_face_value(&mut self) {
        let has_unit_header = self
            .find_column_with_key(ImportField::Unit, &["unit", "unidad"])
            .is_some();
        if !has_unit_header
            && self.has_field_majority(ImportField::Title, |text| {
                extract_denomination(text).is_some()
            })
        {
            self.unassign_field(ImportField::Unit);
            if self.has_field_majority(ImportField::Denomination, is_bare_number) {
                self.unassign_field(ImportField::Denomination);
            }
        }
    }

    /// "cantidad" is the face value when the row has a unit and no other number for it.
    fn detect_quantity_as_face_value(&mut self) {
        let has_unit = self
            .find_column(ImportField::Unit)
            .or(self.find_unit_in_name_column())
            .is_some();
        if has_unit
            && self.find_column(ImportField::Denomination).is_none()
            && let Some(index) = self
                .keys
                .iter()
                .position(|key| key == "cantidad" || key == "amount")
        {
            self.fields[index] = Some(ImportField::Denomination);
        }
    }

    /// "nombre" is the unit when the face value is a bare number.
    fn detect_name_as_unit(&mut self) {
        if self.find_column(ImportField::Unit).is_none()
            && self.has_field_majority(ImportField::Denomination, is_bare_number)
            && let Some(index) = self.find_unit_in_name_column()
        {
            self.fields[index] = Some(ImportField::Unit);
        }
    }

    /// "value" is the market value when the piece has a title and the value has no unit.
    fn detect_value_as_estimate(&mut self) {
        if self.find_column(ImportField::Title).is_some()
            && self.find_column(ImportField::Unit).is_none()
            && let Some(index) =
                self.find_column_with_key(ImportField::Denomination, &["value", "valor"])
            && !self.has_majority(index, starts_with_denomination)
        {
            self.fields[index] = None;
        }
    }

    /// Only single words count: "Pesetas" is a unit, but "Morgan Dollar" is a title.
    fn find_unit_in_name_column(&self) -> Option<usize> {
        self.find_column_with_key(ImportField::Title, &["name", "nombre"])
            .filter(|index| {
                self.has_majority(*index, |text| {
                    !text.contains(|character: char| {
                        character.is_numeric() || character.is_whitespace()
                    })
                })
            })
    }

    fn find_column(&self, field: ImportField) -> Option<usize> {
        self.fields
            .iter()
            .position(|assigned| *assigned == Some(field))
    }

    fn find_column_with_key(&self, field: ImportField, keys: &[&str]) -> Option<usize> {
        self.find_column(field)
            .filter(|index| keys.contains(&self.keys[*index].as_str()))
    }

    fn unassign_field(&mut self, field: ImportField) {
        if let Some(index) = self.find_column(field) {
            self.fields[index] = None;
        }
    }

    fn has_field_majority(&self, field: ImportField, predicate: impl Fn(&str) -> bool) -> bool {
        self.find_column(field)
            .is_some_and(|index| self.has_majority(index, predicate))
    }

    fn has_majority(&self, index: usize, predicate: impl Fn(&str) -> bool) -> bool {
        let values = &self.samples[index];
        values.iter().filter(|text| predicate(text)).count() * 2 > values.len()
    }
}

fn is_of_kind(text: &str, kind: ValueKind) -> bool {
    match kind {
        // The length excludes "euro" and "euros", which are also units.
        ValueKind::CurrencyCode => text.chars().count() <= 3 && is_currency(text),
        ValueKind::FullDenomination => starts_with_denomination(text),
        // Colnect writes "[]" for an ungraded piece.
        ValueKind::Grade => parse_grade(text).is_some() || split_list_items(text).is_some(),
        ValueKind::NonNumeric => !is_bare_number(text),
        ValueKind::OwnershipStatus => {
            split_list_names(text).any(|name| parse_ownership(name) != Ownership::Unknown)
        }
        ValueKind::TypeName => find_piece_type(text).is_some(),
        ValueKind::UnitName => {
            // Numista appends the period: "Peseta (1868-2001)".
            let text = text.split('(').next().unwrap_or_default();
            !text.contains(char::is_numeric)
                && text.split_whitespace().count() <= MAX_UNIT_WORD_COUNT
        }
        ValueKind::YearWithoutDay => DateText::from_text(text)
            .to_date(DateOrder::DayFirst)
            .is_none(),
    }
}
