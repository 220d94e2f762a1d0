use exergo_catalog::{Condition, Language, find_issuer};
use rust_decimal::Decimal;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::money;
use super::photo::{Photo, PhotoList};
use super::timestamp::Timestamp;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "lowercase")]
#[sqlx(type_name = "shop_category", rename_all = "lowercase")]
pub enum ShopCategory {
    Coin,
    Banknote,
    Material,
    Publication,
}

#[derive(
    Clone, Copy, Debug, Default, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type,
)]
#[serde(rename_all = "lowercase")]
#[sqlx(type_name = "shop_item_status", rename_all = "lowercase")]
pub enum ShopItemStatus {
    #[default]
    Active,
    Archived,
}

#[serde_with::apply(Option => #[schema(required)])]
#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ShopItem {
    pub id: Uuid,
    pub seller_id: Uuid,
    pub seller_name: String,
    pub category: ShopCategory,
    pub title: String,
    /// Empty when unset.
    pub description: String,
    #[serde(serialize_with = "money::serialize_amount")]
    pub price: Decimal,
    pub currency: String,
    /// The units that no order has reserved.
    pub stock: i32,
    pub status: ShopItemStatus,
    pub denomination: Option<String>,
    pub country: Option<String>,
    pub country_code: Option<String>,
    pub year: Option<i32>,
    pub condition: Option<Condition>,
    pub catalog_reference: Option<String>,
    pub mint_mark: Option<String>,
    pub composition: Option<String>,
    pub weight_grams: Option<Decimal>,
    pub diameter_millimeters: Option<Decimal>,
    /// A string of digits, since a mintage can exceed 32 bits.
    pub mintage: Option<Decimal>,
    #[schema(value_type = Vec<Photo>)]
    pub photos: PhotoList,
    pub created_at: Timestamp,
}

impl ShopCategory {
    pub fn is_coin_or_banknote(self) -> bool {
        matches!(self, Self::Coin | Self::Banknote)
    }
}

impl ShopItem {
    /// Returns the issuer's name in both languages, for the search index.
    pub fn join_issuer_names(&self) -> String {
        match self.country_code.as_deref().and_then(find_issuer) {
            Some(issuer) => [issuer.name(Language::En), issuer.name(Language::Es)].join(" "),
            None => String::new(),
        }
    }
}

/// Prices are compared as numbers, whatever their currency.
#[derive(Clone, Copy, Debug, Default, PartialEq, Eq, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum ShopSort {
    #[default]
    Newest,
    PriceAscending,
    PriceDescending,
}

/// The position of an item in any [`ShopSort`] order.
#[derive(Clone, Copy, Debug, Serialize, Deserialize)]
pub struct ShopItemKey {
    pub id: Uuid,
    #[serde(serialize_with = "money::serialize_amount")]
    pub price: Decimal,
    pub created_at: Timestamp,
}

/// A field that is `None` matches every item.
pub struct ShopItemFilter {
    pub seller_id: Option<Uuid>,
    pub status: Option<ShopItemStatus>,
    pub category: Option<ShopCategory>,
    pub search: Option<String>,
}
