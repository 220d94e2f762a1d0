//! The domain's types and rules. Nothing here performs I/O.

pub mod checkout;
pub mod event;
pub mod import;
pub mod input;
mod money;
pub mod order;
pub mod page;
pub mod photo;
pub mod piece;
pub mod piece_edit;
pub mod rate_limit;
pub mod session;
pub mod sharing;
pub mod shop_item;
pub mod sync;
pub mod timestamp;
pub mod user;
