//! Validated request values. Each type declares its rule once, for deserialisation and for the
//! OpenAPI document, so a handler never sees invalid input.

mod codes;
mod credentials;
mod decimal;
mod number;
mod text;

pub use codes::{CountryCode, CurrencyCode};
pub use credentials::{Email, MAX_PASSWORD_BYTES, Password};
pub use decimal::{BoundedDecimal, Price};
pub use number::{BoundedInteger, CalendarDate, Quantity, Year};
use serde::{Deserialize, Deserializer};
pub use text::{NullableText, Text};

pub type DisplayName = Text<1, 60>;
pub type Denomination = NullableText<60>;
pub type CountryName = NullableText<60>;
pub type MintMark = NullableText<40>;
pub type CatalogReference = NullableText<120>;
pub type Composition = NullableText<120>;

/// Deserialises a field of a PATCH body. Together with `#[serde(default)]` an absent field is
/// `None`, while `null` is passed on to `T`, which accepts or refuses it.
pub fn deserialize_present<'de, T, D>(deserializer: D) -> Result<Option<T>, D::Error>
where
    T: Deserialize<'de>,
    D: Deserializer<'de>,
{
    T::deserialize(deserializer).map(Some)
}

/// Unwraps a validated value into the type that the models store.
pub trait IntoValue {
    type Value;

    fn into_value(self) -> Self::Value;
}

impl<T: IntoValue> IntoValue for Option<T> {
    type Value = Option<T::Value>;

    fn into_value(self) -> Self::Value {
        self.map(T::into_value)
    }
}
