use std::str::FromStr;

use serde::Deserialize;
use serde_with::DeserializeFromStr;
use utoipa::ToSchema;

const MAX_EMAIL_BYTES: usize = 254;
const MIN_PASSWORD_CHARACTERS: usize = 8;
/// bcrypt reads 72 bytes, including a terminator.
pub const MAX_PASSWORD_BYTES: usize = 71;

/// An email address. It is trimmed and stored in lower case.
#[derive(Clone, Debug, DeserializeFromStr, ToSchema)]
#[schema(format = Email, max_length = 254)]
pub struct Email(String);

/// From 8 characters to 71 UTF-8 bytes.
#[derive(Deserialize, ToSchema)]
#[serde(try_from = "String")]
#[schema(min_length = 8, max_length = 71)]
pub struct Password(String);

impl Email {
    pub fn as_str(&self) -> &str {
        &self.0
    }
}

impl FromStr for Email {
    type Err = String;

    fn from_str(text: &str) -> Result<Self, String> {
        let email = text.trim().to_lowercase();
        // lettre also accepts quoted local parts, address literals and bare host names.
        let is_valid = email.len() <= MAX_EMAIL_BYTES
            && !email.contains(['"', '['])
            && !email
                .contains(|character: char| character.is_whitespace() || character.is_control())
            && lettre::Address::from_str(&email)
                .is_ok_and(|address| address.domain().contains('.'));
        if is_valid {
            Ok(Self(email))
        } else {
            Err(format!(
                "must be an email address of at most {MAX_EMAIL_BYTES} bytes"
            ))
        }
    }
}

impl Password {
    pub fn as_str(&self) -> &str {
        &self.0
    }
}

impl TryFrom<String> for Password {
    type Error = String;

    fn try_from(password: String) -> Result<Self, String> {
        if password.chars().count() < MIN_PASSWORD_CHARACTERS {
            return Err(format!(
                "must have at least {MIN_PASSWORD_CHARACTERS} characters"
            ));
        }
        if password.len() > MAX_PASSWORD_BYTES {
            return Err(format!(
                "must have at most {MAX_PASSWORD_BYTES} UTF-8 bytes"
            ));
        }
        Ok(Self(password))
    }
}
