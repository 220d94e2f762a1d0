use chrono::{DateTime, Datelike, SecondsFormat, SubsecRound, Utc};
use serde::{Deserialize, Serialize, Serializer};
use utoipa::ToSchema;

/// RFC 3339, truncated to milliseconds. Responses are in UTC and always have three decimals.
#[derive(Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord, Deserialize, ToSchema)]
#[serde(try_from = "String")]
pub struct Timestamp(DateTime<Utc>);

impl Timestamp {
    pub fn now() -> Self {
        Utc::now().into()
    }

    /// A device whose clock is ahead must not win against every later edit.
    pub fn clamp_to_now(self) -> Self {
        self.min(Self::now())
    }

    pub fn to_utc(self) -> DateTime<Utc> {
        self.0
    }
}

impl From<DateTime<Utc>> for Timestamp {
    fn from(time: DateTime<Utc>) -> Self {
        Self(time.trunc_subsecs(3))
    }
}

impl TryFrom<String> for Timestamp {
    type Error = String;

    fn try_from(text: String) -> Result<Self, String> {
        let time = DateTime::parse_from_rfc3339(&text)
            .map_err(|error| format!("must be an RFC 3339 timestamp: {error}"))?;
        check_four_digit_year(time.to_utc()).map(Self::from)
    }
}

impl Serialize for Timestamp {
    fn serialize<S: Serializer>(&self, serializer: S) -> Result<S::Ok, S::Error> {
        serializer.serialize_str(&self.0.to_rfc3339_opts(SecondsFormat::Millis, true))
    }
}

/// chrono accepts years that RFC 3339 cannot represent.
pub(super) fn check_four_digit_year<T: Datelike>(date: T) -> Result<T, String> {
    match date.year() {
        1..=9999 => Ok(date),
        year => Err(format!("must have a year between 1 and 9999, not {year}")),
    }
}
