use exergo_catalog::Language;
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::timestamp::Timestamp;

pub const DEFAULT_CURRENCY: &str = "EUR";

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "lowercase")]
#[sqlx(type_name = "user_role", rename_all = "lowercase")]
pub enum Role {
    Collector,
    Seller,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct User {
    pub id: Uuid,
    pub email: String,
    pub display_name: String,
    pub role: Role,
    pub language: Language,
    /// Empty when unset.
    pub watermark_text: String,
    pub default_currency: String,
    pub created_at: Timestamp,
}
