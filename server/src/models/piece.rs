use chrono::NaiveDate;
use exergo_catalog::{Condition, PieceType};
use rust_decimal::Decimal;
use serde::{Deserialize, Serialize};
use sqlx::types::Json;
use utoipa::ToSchema;
use uuid::Uuid;

use super::money;
use super::photo::{Photo, PhotoList};
use super::timestamp::Timestamp;

/// A piece as its owner sees it.
#[serde_with::apply(Option => #[schema(required)])]
#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Piece {
    pub id: Uuid,
    #[serde(skip)]
    pub revision: i64,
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
    pub notes: Option<String>,
    /// For the whole record, whatever its quantity.
    #[serde(serialize_with = "money::serialize_optional_amount")]
    pub price_paid: Option<Decimal>,
    /// For the whole record, whatever its quantity.
    #[serde(serialize_with = "money::serialize_optional_amount")]
    pub selling_price: Option<Decimal>,
    pub currency: String,
    pub acquired_from: Option<String>,
    pub acquired_at: Option<NaiveDate>,
    pub storage_location: Option<String>,
    pub serial_number: Option<String>,
    pub ai_status: AiStatus,
    #[schema(value_type = Option<Suggestion>)]
    pub analysis_suggestion: Option<Json<Suggestion>>,
    #[schema(value_type = Vec<Photo>)]
    pub photos: PhotoList,
    pub created_at: Timestamp,
    /// The newest field timestamp.
    pub updated_at: Timestamp,
}

#[derive(
    Clone, Copy, Debug, Default, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type,
)]
#[serde(rename_all = "lowercase")]
#[sqlx(type_name = "ai_status", rename_all = "lowercase")]
pub enum AiStatus {
    #[default]
    None,
    /// The server analyses the piece as soon as it has a photo.
    Pending,
    Done,
    Failed,
}

/// What the reader found in the photos. It changes no field until the user accepts it.
#[serde_with::apply(Option => #[schema(required)])]
#[derive(Clone, Debug, Default, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Suggestion {
    #[serde(rename = "type")]
    pub piece_type: Option<PieceType>,
    pub denomination: Option<String>,
    pub country: Option<String>,
    pub country_code: Option<String>,
    pub year: Option<i32>,
    pub condition: Option<Condition>,
}
