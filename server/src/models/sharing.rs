use exergo_catalog::{Condition, PieceType};
use rust_decimal::Decimal;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::money;
use super::photo::{Photo, PhotoList};
use super::timestamp::Timestamp;

/// Crockford's base32.
const CODE_ALPHABET: &[u8; 32] = b"0123456789ABCDEFGHJKMNPQRSTVWXYZ";
const CODE_LENGTH: usize = 8;

/// How the caller's collection is shared.
#[serde_with::apply(Option => #[schema(required)])]
#[derive(Debug, Default, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ShareCode {
    /// Null while the collection is private.
    pub code: Option<String>,
    pub show_selling_price: bool,
    pub viewer_count: i32,
    pub created_at: Option<Timestamp>,
}

/// A user who has redeemed the caller's active code.
#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Viewer {
    pub viewer_id: Uuid,
    pub display_name: String,
    pub redeemed_at: Timestamp,
}

/// Another user's collection that the caller may view.
#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SharedCollection {
    pub owner_id: Uuid,
    pub display_name: String,
    pub show_selling_price: bool,
    pub piece_count: i32,
    /// The first photo of up to four pieces, the most recently uploaded first.
    #[schema(value_type = Vec<Photo>)]
    pub preview_photos: PhotoList,
    pub redeemed_at: Timestamp,
}

/// A piece as a viewer sees it.
#[serde_with::apply(Option => #[schema(required)])]
#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SharedPiece {
    pub id: Uuid,
    #[serde(rename = "type")]
    pub piece_type: PieceType,
    pub denomination: Option<String>,
    pub country: Option<String>,
    pub country_code: Option<String>,
    pub year: Option<i32>,
    pub condition: Option<Condition>,
    pub title: Option<String>,
    pub year_label: Option<String>,
    pub grade_label: Option<String>,
    pub mint_mark: Option<String>,
    pub catalog_reference: Option<String>,
    pub composition: Option<String>,
    pub quantity: i32,
    /// Present only while the owner shows selling prices and the piece has one.
    #[serde_with(skip_apply)]
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    #[serde(serialize_with = "money::serialize_optional_amount")]
    pub selling_price: Option<Decimal>,
    /// Present only while the owner shows selling prices.
    #[serde_with(skip_apply)]
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub currency: Option<String>,
    #[schema(value_type = Vec<Photo>)]
    pub photos: PhotoList,
    pub created_at: Timestamp,
}

/// The sort key of the sharing lists, which put the newest row first.
#[derive(Clone, Copy, Debug, Serialize, Deserialize)]
pub struct RecencyKey {
    pub timestamp: Timestamp,
    pub id: Uuid,
}

pub fn generate_share_code() -> String {
    let generate_character =
        |_| char::from(CODE_ALPHABET[rand::random_range(0..CODE_ALPHABET.len())]);
    (0..CODE_LENGTH).map(generate_character).collect()
}

/// Ignores case, spaces and hyphens, and reads the letters that the alphabet omits as the
/// digits that they resemble.
pub fn normalize_share_code(input: &str) -> String {
    input
        .chars()
        .filter(|&character| !character.is_whitespace() && character != '-')
        .map(|character| match character.to_ascii_uppercase() {
            'O' => '0',
            'I' | 'L' => '1',
            character => character,
        })
        .collect()
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn letters_that_resemble_digits_are_read_as_digits() {
        assert_eq!(normalize_share_code("oOiI-lL9z"), "0011119Z");
    }

    #[test]
    fn normalization_keeps_every_character_of_the_alphabet() {
        let alphabet = str::from_utf8(CODE_ALPHABET).unwrap();

        assert_eq!(normalize_share_code(alphabet), alphabet);
    }
}
