use exergo_catalog::find_issuer;
use serde::Deserialize;
use utoipa::ToSchema;

use super::IntoValue;

/// Three upper-case letters, as in ISO 4217.
#[derive(Clone, Debug, Deserialize, ToSchema)]
#[serde(try_from = "String")]
#[schema(pattern = "^[A-Z]{3}$")]
pub struct CurrencyCode(String);

/// The code of an issuer in the catalog: ISO 3166-1 alpha-2 for a current country.
#[derive(Clone, Debug, Deserialize, ToSchema)]
#[serde(try_from = "String")]
pub struct CountryCode(String);

impl TryFrom<String> for CurrencyCode {
    type Error = &'static str;

    fn try_from(code: String) -> Result<Self, Self::Error> {
        if code.len() == 3 && code.bytes().all(|byte| byte.is_ascii_uppercase()) {
            Ok(Self(code))
        } else {
            Err("must be three upper-case letters")
        }
    }
}

impl IntoValue for CurrencyCode {
    type Value = String;

    fn into_value(self) -> String {
        self.0
    }
}

impl TryFrom<String> for CountryCode {
    type Error = &'static str;

    fn try_from(code: String) -> Result<Self, Self::Error> {
        let issuer = find_issuer(&code).ok_or("must be the code of a known issuer")?;
        Ok(Self(issuer.code.clone()))
    }
}

impl IntoValue for CountryCode {
    type Value = String;

    fn into_value(self) -> String {
        self.0
    }
}
