//! Checks a cart against the current items and splits it into orders.

use rust_decimal::Decimal;
use uuid::Uuid;

use super::shop_item::ShopItemStatus;

pub const MAX_CART_LINE_COUNT: usize = 50;
/// For each buyer. It bounds the stock that one account can hold in reserve.
pub const MAX_OPEN_ORDER_COUNT: usize = 10;

pub struct Checkout {
    pub id: Uuid,
    pub buyer_id: Uuid,
    pub lines: Vec<CartLine>,
    pub contact_name: String,
    pub contact_email: String,
    pub contact_phone: Option<String>,
    pub message: String,
}

/// `price` and `currency` are what the buyer was shown.
pub struct CartLine {
    pub item_id: Uuid,
    pub quantity: i32,
    pub price: Decimal,
    pub currency: Option<String>,
}

/// The current state of a shop item whose row the transaction has locked.
pub struct LockedItem {
    pub id: Uuid,
    pub seller_id: Uuid,
    pub price: Decimal,
    pub currency: String,
    pub stock: i32,
    pub status: ShopItemStatus,
}

/// The lines of a cart that have the same seller and currency.
pub struct OrderDraft<'a> {
    pub seller_id: Uuid,
    pub currency: &'a str,
    pub lines: Vec<&'a CartLine>,
}

pub enum CartConflict {
    OutOfStock(Vec<Uuid>),
    PriceChanged(Vec<Uuid>),
}

impl OrderDraft<'_> {
    pub fn compute_total(&self) -> Decimal {
        self.lines
            .iter()
            .map(|line| line.price * Decimal::from(line.quantity))
            .sum()
    }
}

impl LockedItem {
    fn can_supply(&self, line: &CartLine) -> bool {
        self.id == line.item_id
            && self.status == ShopItemStatus::Active
            && self.stock >= line.quantity
    }

    fn has_price_of(&self, line: &CartLine) -> bool {
        let expected_currency = line.currency.as_ref().unwrap_or(&self.currency);
        self.price == line.price && self.currency == *expected_currency
    }
}

pub fn split_cart<'a>(
    lines: &'a [CartLine],
    items: &'a [LockedItem],
) -> Result<Vec<OrderDraft<'a>>, CartConflict> {
    let mut drafts = Vec::new();
    let mut unavailable_ids = Vec::new();
    let mut repriced_ids = Vec::new();
    for line in lines {
        match items.iter().find(|item| item.can_supply(line)) {
            Some(item) if item.has_price_of(line) => add_to_drafts(&mut drafts, line, item),
            Some(_) => repriced_ids.push(line.item_id),
            None => unavailable_ids.push(line.item_id),
        }
    }

    if !unavailable_ids.is_empty() {
        return Err(CartConflict::OutOfStock(unavailable_ids));
    }
    if !repriced_ids.is_empty() {
        return Err(CartConflict::PriceChanged(repriced_ids));
    }
    Ok(drafts)
}

fn add_to_drafts<'a>(drafts: &mut Vec<OrderDraft<'a>>, line: &'a CartLine, item: &'a LockedItem) {
    let draft = drafts
        .iter_mut()
        .find(|draft| draft.seller_id == item.seller_id && draft.currency == item.currency);
    match draft {
        Some(draft) => draft.lines.push(line),
        None => drafts.push(OrderDraft {
            seller_id: item.seller_id,
            currency: &item.currency,
            lines: vec![line],
        }),
    }
}
