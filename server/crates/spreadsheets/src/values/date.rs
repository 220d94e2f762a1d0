use std::ops::RangeInclusive;
use std::sync::LazyLock;

use calamine::{ExcelDateTime, ExcelDateTimeType};
use chrono::NaiveDate;
use regex::Regex;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::FormatEvidence;
use super::text::fold_text;

/// Excel's day numbers from 1954 to 2064. Smaller numbers could be years.
const SERIAL_RANGE: RangeInclusive<u32> = 20_000..=60_000;
/// Two-digit years below this value are in the 21st century.
const TWO_DIGIT_YEAR_PIVOT: i32 = 50;

const MONTH_NAMES: [[&str; 2]; 12] = [
    ["january", "enero"],
    ["february", "febrero"],
    ["march", "marzo"],
    ["april", "abril"],
    ["may", "mayo"],
    ["june", "junio"],
    ["july", "julio"],
    ["august", "agosto"],
    ["september", "septiembre"],
    ["october", "octubre"],
    ["november", "noviembre"],
    ["december", "diciembre"],
];
const STOP_WORDS: &[&str] = &["de", "del", "of", "st", "nd", "rd", "th"];

static TIME_SUFFIX: LazyLock<Regex> =
    LazyLock::new(|| Regex::new(r"[t ][0-9]{1,2}:[0-9]{2}.*$").unwrap());
static TOKEN: LazyLock<Regex> = LazyLock::new(|| Regex::new(r"[0-9]+|[a-z]+").unwrap());

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum DateOrder {
    DayFirst,
    MonthFirst,
}

/// A date before the order of its day and month is known.
#[derive(Default)]
pub struct DateText {
    day_first: Option<NaiveDate>,
    month_first: Option<NaiveDate>,
}

impl DateText {
    pub fn from_text(text: &str) -> Self {
        let text = fold_text(text);
        let text = TIME_SUFFIX.replace(&text, "");
        let tokens: Vec<&str> = TOKEN
            .find_iter(&text)
            .map(|token| token.as_str())
            .filter(|token| !STOP_WORDS.contains(token))
            .take(4)
            .collect();
        match tokens[..] {
            [number] => Self::from_unambiguous(parse_single_number(number)),
            [year, month, day] if year.len() == 4 && year.parse::<u32>().is_ok() => {
                Self::from_unambiguous(build_date(year, month, day))
            }
            [month, day, year] | [day, month, year] if month.starts_with(char::is_alphabetic) => {
                Self::from_unambiguous(build_date(year, month, day))
            }
            [first, second, year] => Self {
                day_first: build_date(year, second, first),
                month_first: build_date(year, first, second),
            },
            _ => Self::default(),
        }
    }

    fn from_unambiguous(date: Option<NaiveDate>) -> Self {
        Self {
            day_first: date,
            month_first: date,
        }
    }

    pub fn get_evidence(&self) -> FormatEvidence<DateOrder> {
        match (self.day_first, self.month_first) {
            (Some(_), None) => FormatEvidence::Requires(DateOrder::DayFirst),
            (None, Some(_)) => FormatEvidence::Requires(DateOrder::MonthFirst),
            (Some(first), Some(second)) if first != second => FormatEvidence::Ambiguous,
            _ => FormatEvidence::Neutral,
        }
    }

    /// `order` decides only when the text is valid in both orders.
    pub fn to_date(&self, order: DateOrder) -> Option<NaiveDate> {
        match order {
            DateOrder::DayFirst => self.day_first.or(self.month_first),
            DateOrder::MonthFirst => self.month_first.or(self.day_first),
        }
    }
}

/// Parses `YYYYMMDD` or an Excel day number.
fn parse_single_number(text: &str) -> Option<NaiveDate> {
    if text.len() == 8 {
        return build_date(&text[..4], &text[4..6], &text[6..]);
    }
    let serial: u32 = text
        .parse()
        .ok()
        .filter(|serial| SERIAL_RANGE.contains(serial))?;
    let datetime = ExcelDateTime::new(serial.into(), ExcelDateTimeType::DateTime, false);
    Some(datetime.as_datetime()?.date())
}

fn build_date(year: &str, month: &str, day: &str) -> Option<NaiveDate> {
    let number: i32 = year.parse().ok()?;
    let full_year = match year.len() {
        4 if number > 0 => number,
        2 if number < TWO_DIGIT_YEAR_PIVOT => 2000 + number,
        2 => 1900 + number,
        _ => return None,
    };
    NaiveDate::from_ymd_opt(full_year, parse_month(month)?, day.parse().ok()?)
}

fn parse_month(text: &str) -> Option<u32> {
    if let Ok(number) = text.parse() {
        return Some(number);
    }
    let index = MONTH_NAMES
        .iter()
        .position(|names| text.len() >= 3 && names.iter().any(|name| name.starts_with(text)))?;
    Some(index as u32 + 1)
}
