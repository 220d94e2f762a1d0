use serde::Deserialize;
use utoipa::openapi::schema::SchemaType;
use utoipa::openapi::{ObjectBuilder, RefOr, Schema, Type};
use utoipa::{PartialSchema, ToSchema};

use super::IntoValue;

/// Trimmed text of `MIN` to `MAX` Unicode characters.
#[derive(Clone, Debug, Deserialize)]
#[serde(try_from = "String")]
pub struct Text<const MIN: usize, const MAX: usize>(String);

/// Trimmed text of at most `MAX` Unicode characters. Blank text is the same as `null`.
#[derive(Debug, Default, Deserialize)]
pub struct NullableText<const MAX: usize>(Option<Text<0, MAX>>);

impl<const MIN: usize, const MAX: usize> TryFrom<String> for Text<MIN, MAX> {
    type Error = String;

    fn try_from(text: String) -> Result<Self, String> {
        let text = text.trim();
        let length = text.chars().count();
        if !(MIN..=MAX).contains(&length) {
            return Err(format!("must have {MIN} to {MAX} characters, not {length}"));
        }
        // PostgreSQL cannot store it.
        if text.contains('\0') {
            return Err("must not contain a NUL character".to_owned());
        }
        Ok(Self(text.to_owned()))
    }
}

impl<const MIN: usize, const MAX: usize> IntoValue for Text<MIN, MAX> {
    type Value = String;

    fn into_value(self) -> String {
        self.0
    }
}

impl<const MAX: usize> IntoValue for NullableText<MAX> {
    type Value = Option<String>;

    fn into_value(self) -> Option<String> {
        self.0.into_value().filter(|text| !text.is_empty())
    }
}

impl<const MIN: usize, const MAX: usize> PartialSchema for Text<MIN, MAX> {
    fn schema() -> RefOr<Schema> {
        ObjectBuilder::new()
            .schema_type(Type::String)
            .min_length((MIN > 0).then_some(MIN))
            .max_length(Some(MAX))
            .into()
    }
}

impl<const MAX: usize> PartialSchema for NullableText<MAX> {
    fn schema() -> RefOr<Schema> {
        ObjectBuilder::new()
            .schema_type(SchemaType::from_iter([Type::String, Type::Null]))
            .max_length(Some(MAX))
            .into()
    }
}

impl<const MIN: usize, const MAX: usize> ToSchema for Text<MIN, MAX> {}
impl<const MAX: usize> ToSchema for NullableText<MAX> {}
