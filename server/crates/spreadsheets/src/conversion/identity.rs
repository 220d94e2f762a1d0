//! Reads the fields that identify a piece: type, name, country, year and grade.

use exergo_catalog::{Condition, PieceType, find_issuer, resolve_issuer};

use super::ImportWarningCode::{TextTooLong, UnknownGrade, UnknownType, UnknownYear};
use super::row_reader::RowReader;
use crate::mapping::ImportField;
use crate::table::DataSheet;
use crate::values::amount::parse_quantity;
use crate::values::denomination::{extract_denomination, starts_with_denomination};
use crate::values::grade::parse_grade;
use crate::values::keywords::{find_piece_type, parse_piece_type};
use crate::values::year::{parse_star_year, parse_year};

const MAX_DENOMINATION_LENGTH: usize = 60;
const MAX_TITLE_LENGTH: usize = 200;
const MAX_COUNTRY_LENGTH: usize = 60;
const MAX_LABEL_LENGTH: usize = 40;

pub fn read_piece_type(reader: &mut RowReader, sheet: &DataSheet) -> PieceType {
    let stated_type = reader.parse_cell(ImportField::Type, UnknownType, |cell, _| {
        find_piece_type(cell.text)
    });
    // "Commemorative coins" says more than the type does.
    if let Some(cell) = reader.get_cell(ImportField::Type)
        && stated_type.is_some()
        && parse_piece_type(cell.text).is_none()
    {
        reader.add_note(cell);
    }
    stated_type
        .or_else(|| {
            reader
                .get_cells(ImportField::Notes)
                .find_map(|cell| parse_piece_type(cell.text))
        })
        .or(sheet.piece_type)
        .unwrap_or(PieceType::Coin)
}

pub fn read_denomination_and_title(reader: &mut RowReader) -> (Option<String>, Option<String>) {
    let denomination = read_denomination(reader);
    let title = reader.read_text(ImportField::Title, MAX_TITLE_LENGTH);
    if denomination.is_some() || !reader.allows_inference() {
        return (denomination, title);
    }
    let denomination = title
        .as_deref()
        .and_then(extract_denomination)
        .filter(|text| text.chars().count() <= MAX_DENOMINATION_LENGTH)
        .map(str::to_owned);
    let title = title.filter(|title| Some(title) != denomination.as_ref());
    (denomination, title)
}

fn read_denomination(reader: &mut RowReader) -> Option<String> {
    let Some(value) = reader.read_text(ImportField::Denomination, MAX_DENOMINATION_LENGTH) else {
        return reader.read_text(ImportField::Unit, MAX_DENOMINATION_LENGTH);
    };
    let Some(unit) = reader.get_cell(ImportField::Unit) else {
        return Some(value);
    };
    if starts_with_denomination(&value) {
        reader.add_note(unit);
        return Some(value);
    }
    let denomination = format!("{value} {}", unit.text);
    if denomination.chars().count() > MAX_DENOMINATION_LENGTH {
        reader.reject_cell(unit, TextTooLong);
        return Some(value);
    }
    Some(denomination)
}

/// Returns the country as written and its issuer code.
pub fn read_country(reader: &mut RowReader, sheet: &DataSheet) -> (Option<String>, Option<String>) {
    let mut country = reader.read_text(ImportField::Country, MAX_COUNTRY_LENGTH);
    let mut issuer = None;
    if let Some(cell) = reader.get_cell(ImportField::CountryCode) {
        issuer = find_issuer(cell.text).or_else(|| find_issuer(&cell.text.to_uppercase()));
        if issuer.is_none() {
            reader.add_note(cell);
        }
    }
    if issuer.is_none() && reader.allows_inference() {
        // A workbook can have one sheet per country in place of a country column.
        if country.is_none() {
            country = sheet.name.clone().filter(|name| {
                name.chars().count() <= MAX_COUNTRY_LENGTH && resolve_issuer(name).is_some()
            });
        }
        issuer = country.as_deref().and_then(resolve_issuer);
    }
    (country, issuer.map(|issuer| issuer.code.to_string()))
}

/// Returns the Gregorian year and the year label.
pub fn read_year(
    reader: &mut RowReader,
    country_code: Option<&str>,
    current_year: i32,
) -> (Option<i32>, Option<String>) {
    let (mut year, mut label) = read_stated_year(reader, current_year);

    if let Some(star) = reader.get_cell(ImportField::StarYear) {
        let shown_year = year.filter(|_| matches!(country_code, Some("ES") | None));
        let star_year = shown_year.and_then(|shown_year| parse_star_year(star.text, shown_year));
        match shown_year.zip(star_year) {
            Some((shown_year, star_year)) => {
                year = Some(star_year);
                label.get_or_insert_with(|| format!("{shown_year}*{:02}", star_year % 100));
            }
            None => reader.add_note(star),
        }
    }

    let issue_cells = [ImportField::FirstIssueYear, ImportField::LastIssueYear]
        .map(|field| reader.get_cell(field));
    let issue_years = issue_cells.map(|cell| parse_year(cell?.text, current_year));
    let is_undated = year.is_none() && label.is_none();
    match issue_years {
        [Some(first), Some(last)] if is_undated && first == last => year = Some(first),
        [Some(first), Some(last)] if is_undated => label = Some(format!("{first}-{last}")),
        [Some(first), None] if is_undated && issue_cells[1].is_none() => {
            label = Some(format!("{first}-"))
        }
        _ => issue_cells
            .into_iter()
            .flatten()
            .for_each(|cell| reader.add_note(cell)),
    }
    (year, label)
}

fn read_stated_year(reader: &mut RowReader, current_year: i32) -> (Option<i32>, Option<String>) {
    let allows_inference = reader.allows_inference();
    let (year, label) =
        read_value_and_label(reader, ImportField::Year, ImportField::YearLabel, |text| {
            // The API accepts year 0, so an export can contain it.
            if text == "0" && !allows_inference {
                Some(0)
            } else {
                parse_year(text, current_year)
            }
        });
    if !allows_inference {
        return (year, label);
    }
    // A number format can turn a year into "1.957" or "1957.0".
    let label = label.map(|text| parse_quantity(&text).map_or(text, |number| number.to_string()));
    let is_redundant = label == year.map(|year| year.to_string());
    (year, label.filter(|_| !is_redundant))
}

/// Returns the condition and the grade label.
pub fn read_grade(reader: &mut RowReader) -> (Option<Condition>, Option<String>) {
    read_value_and_label(
        reader,
        ImportField::Condition,
        ImportField::GradeLabel,
        parse_grade,
    )
}

/// Reads a parsed value and its original text. A file has a column for either
/// of them, or for both.
fn read_value_and_label<Value>(
    reader: &mut RowReader,
    value_field: ImportField,
    label_field: ImportField,
    parse_text: impl Fn(&str) -> Option<Value>,
) -> (Option<Value>, Option<String>) {
    let mut value_cell = reader.get_cell(value_field);
    let mut label_cell = reader.get_cell(label_field);
    let shares_cell = reader.allows_inference() && (value_cell.is_none() || label_cell.is_none());
    if shares_cell {
        value_cell = value_cell.or(label_cell);
        label_cell = value_cell;
    }

    let value = value_cell.and_then(|cell| parse_text(cell.text));
    if let Some(cell) = value_cell.filter(|_| value.is_none()) {
        let code = if value_field == ImportField::Year {
            UnknownYear
        } else {
            UnknownGrade
        };
        if shares_cell {
            reader.add_warning(cell, code);
        } else {
            reader.reject_cell(cell, code);
        }
    }
    (
        value,
        label_cell.map(|cell| reader.limit_text(cell, MAX_LABEL_LENGTH)),
    )
}
