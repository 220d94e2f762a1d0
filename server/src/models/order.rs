use rust_decimal::Decimal;
use serde::{Deserialize, Serialize};
use sqlx::types::Json;
use utoipa::ToSchema;
use uuid::Uuid;

use super::money;
use super::photo::Photo;
use super::timestamp::Timestamp;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "lowercase")]
#[sqlx(type_name = "order_status", rename_all = "lowercase")]
pub enum OrderStatus {
    Submitted,
    Contacted,
    Completed,
    Cancelled,
}

/// A request to buy from one seller in one currency.
#[serde_with::apply(Option => #[schema(required)])]
#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Order {
    pub id: Uuid,
    /// The short number that buyer and seller quote.
    pub number: i32,
    pub buyer_id: Uuid,
    /// Null once the seller's account is deleted.
    pub seller_id: Option<Uuid>,
    /// Null once the seller's account is deleted.
    pub seller_name: Option<String>,
    #[schema(value_type = Vec<OrderLine>)]
    pub lines: Json<Vec<OrderLine>>,
    #[serde(serialize_with = "money::serialize_amount")]
    pub total: Decimal,
    pub currency: String,
    pub contact_name: String,
    pub contact_email: String,
    pub contact_phone: Option<String>,
    /// Empty when the buyer wrote none.
    pub message: String,
    pub status: OrderStatus,
    pub created_at: Timestamp,
    /// When the status last changed.
    pub updated_at: Timestamp,
}

/// `title` and the unit `price` are those of the item when the order was submitted.
#[derive(Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct OrderLine {
    pub item_id: Uuid,
    pub title: String,
    #[serde(serialize_with = "money::serialize_amount")]
    pub price: Decimal,
    #[serde(rename = "qty")]
    pub quantity: i32,
    /// The item's current first photo.
    #[schema(required)]
    pub photo: Option<Photo>,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub enum OrderParty {
    Buyer,
    Seller,
}

impl Order {
    pub fn find_party(&self, user_id: Uuid) -> Option<OrderParty> {
        if self.seller_id == Some(user_id) {
            Some(OrderParty::Seller)
        } else if self.buyer_id == user_id {
            Some(OrderParty::Buyer)
        } else {
            None
        }
    }

    pub fn find_counterparty_id(&self, party: OrderParty) -> Option<Uuid> {
        match party {
            OrderParty::Buyer => self.seller_id,
            OrderParty::Seller => Some(self.buyer_id),
        }
    }
}

impl OrderParty {
    pub fn can_change_status(self, current: OrderStatus, next: OrderStatus) -> bool {
        use OrderStatus::*;
        matches!(
            (self, current, next),
            (Self::Buyer, Submitted, Cancelled)
                | (Self::Seller, Submitted, Contacted)
                | (Self::Seller, Submitted | Contacted, Completed | Cancelled)
        )
    }
}
