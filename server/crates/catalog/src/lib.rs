//! Numismatic vocabulary shared by the server, the reader and the spreadsheet import.

mod enums;
mod issuers;

pub use enums::{Condition, Language, PieceType};
pub use issuers::{Issuer, find_issuer, list_issuers, resolve_issuer};
