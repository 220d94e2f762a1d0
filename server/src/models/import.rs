use exergo_spreadsheets::{Conversion, ImportReport};
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::timestamp::Timestamp;

pub struct NewImport {
    pub id: Uuid,
    pub file_name: String,
    pub file_hash: Vec<u8>,
    pub conversion: Conversion,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ImportSummary {
    pub id: Uuid,
    pub file_name: String,
    pub imported_count: i32,
    /// The imported pieces that still exist, which an undo would delete.
    pub remaining_count: i32,
    /// The remaining pieces that have been edited or have photos.
    pub edited_count: i32,
    pub created_at: Timestamp,
}

#[derive(Serialize, ToSchema)]
pub struct ImportResult {
    #[serde(flatten)]
    pub summary: ImportSummary,
    #[serde(flatten)]
    pub report: ImportReport,
}
