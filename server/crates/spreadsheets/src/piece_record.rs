use chrono::{DateTime, NaiveDate, Utc};
use exergo_catalog::{Condition, PieceType};
use rust_decimal::Decimal;
use uuid::Uuid;

/// The fields of a piece that one spreadsheet row holds.
#[derive(Clone, Debug, PartialEq)]
pub struct PieceRecord {
    /// Id in the exported collection. `None` in files from other sources.
    pub exported_id: Option<Uuid>,
    pub piece_type: PieceType,
    pub denomination: Option<String>,
    pub title: Option<String>,
    pub country: Option<String>,
    pub country_code: Option<String>,
    pub year: Option<i32>,
    pub year_label: Option<String>,
    pub condition: Option<Condition>,
    pub grade_label: Option<String>,
    pub mint_mark: Option<String>,
    pub catalog_reference: Option<String>,
    pub composition: Option<String>,
    pub quantity: i32,
    pub price_paid: Option<Decimal>,
    pub selling_price: Option<Decimal>,
    pub currency: String,
    pub acquired_from: Option<String>,
    pub acquired_at: Option<NaiveDate>,
    pub storage_location: Option<String>,
    pub serial_number: Option<String>,
    pub notes: Option<String>,
    /// `None` if the file does not state when the piece was added.
    pub created_at: Option<DateTime<Utc>>,
}
