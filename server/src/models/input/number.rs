use chrono::{Datelike, NaiveDate, TimeDelta, Utc};
use serde::Deserialize;
use utoipa::openapi::{ObjectBuilder, RefOr, Schema, Type};
use utoipa::{PartialSchema, ToSchema};

use super::IntoValue;
use crate::models::timestamp::check_four_digit_year;

const MIN_YEAR: i32 = -500;
/// The offset of the time zone in which a new year starts first.
const MAX_UTC_OFFSET: TimeDelta = TimeDelta::hours(14);

pub type Quantity = BoundedInteger<1, 99_999>;

#[derive(Clone, Copy, Debug, Deserialize)]
#[serde(try_from = "i32")]
pub struct BoundedInteger<const MIN: i32, const MAX: i32>(i32);

/// From -500 to the current year. Years BC are negative.
#[derive(Clone, Copy, Debug, Deserialize, ToSchema)]
#[serde(try_from = "i32")]
#[schema(minimum = -500, maximum = 9999)]
pub struct Year(i32);

#[derive(Clone, Copy, Debug, Deserialize, ToSchema)]
#[serde(try_from = "NaiveDate")]
pub struct CalendarDate(NaiveDate);

fn check_range(value: i32, min: i32, max: i32) -> Result<i32, String> {
    if (min..=max).contains(&value) {
        Ok(value)
    } else {
        Err(format!("must be between {min} and {max}, not {value}"))
    }
}

impl<const MIN: i32, const MAX: i32> TryFrom<i32> for BoundedInteger<MIN, MAX> {
    type Error = String;

    fn try_from(value: i32) -> Result<Self, String> {
        check_range(value, MIN, MAX).map(Self)
    }
}

impl<const MIN: i32, const MAX: i32> IntoValue for BoundedInteger<MIN, MAX> {
    type Value = i32;

    fn into_value(self) -> i32 {
        self.0
    }
}

impl<const MIN: i32, const MAX: i32> PartialSchema for BoundedInteger<MIN, MAX> {
    fn schema() -> RefOr<Schema> {
        ObjectBuilder::new()
            .schema_type(Type::Integer)
            .minimum(Some(MIN))
            .maximum(Some(MAX))
            .into()
    }
}

impl<const MIN: i32, const MAX: i32> ToSchema for BoundedInteger<MIN, MAX> {}

impl TryFrom<i32> for Year {
    type Error = String;

    fn try_from(year: i32) -> Result<Self, String> {
        let current_year = (Utc::now() + MAX_UTC_OFFSET).year();
        check_range(year, MIN_YEAR, current_year).map(Self)
    }
}

impl IntoValue for Year {
    type Value = i32;

    fn into_value(self) -> i32 {
        self.0
    }
}

impl TryFrom<NaiveDate> for CalendarDate {
    type Error = String;

    fn try_from(date: NaiveDate) -> Result<Self, String> {
        check_four_digit_year(date).map(Self)
    }
}

impl IntoValue for CalendarDate {
    type Value = NaiveDate;

    fn into_value(self) -> NaiveDate {
        self.0
    }
}
