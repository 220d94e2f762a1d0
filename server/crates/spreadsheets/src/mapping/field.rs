use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

/// The meaning of a spreadsheet column.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum ImportField {
    Type,
    Denomination,
    /// Appended to the denomination: "100" and "Pesetas".
    Unit,
    Title,
    Country,
    CountryCode,
    Year,
    YearLabel,
    /// The digits in the stars of a Spanish coin.
    StarYear,
    /// First year of the catalogue type.
    FirstIssueYear,
    /// Last year of the catalogue type.
    LastIssueYear,
    Condition,
    GradeLabel,
    MintMark,
    CatalogReference,
    Composition,
    Quantity,
    PricePaid,
    /// Multiplied by the quantity to give the price paid.
    UnitPricePaid,
    SellingPrice,
    Currency,
    AcquiredFrom,
    AcquiredAt,
    StorageLocation,
    SerialNumber,
    CreatedAt,
    /// Whether the piece is owned, sold or on a wish list.
    Status,
    /// Marks a row that Exergo exported. No field of such a row is inferred.
    ExportedId,
    Notes,
    /// Appended to the notes as "header: value".
    LabeledNote,
    Ignore,
}

impl ImportField {
    pub(crate) fn names_piece(self) -> bool {
        matches!(
            self,
            Self::Denomination | Self::Unit | Self::Title | Self::ExportedId
        )
    }

    pub(crate) fn is_repeatable(self) -> bool {
        matches!(self, Self::Notes | Self::LabeledNote | Self::Ignore)
    }

    pub(crate) fn is_amount(self) -> bool {
        matches!(
            self,
            Self::PricePaid | Self::UnitPricePaid | Self::SellingPrice
        )
    }

    pub(crate) fn is_date(self) -> bool {
        matches!(self, Self::AcquiredAt | Self::CreatedAt)
    }
}
