//! Last write wins, decided separately for each field of a piece.

use std::collections::BTreeMap;

use serde::{Deserialize, Serialize};

use super::timestamp::Timestamp;

/// Who can see a field or a change, from the narrowest audience to the widest.
#[derive(Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord)]
pub enum Visibility {
    Owner,
    /// Viewers too, while the owner shows selling prices.
    PriceViewers,
    Viewers,
}

/// The serialised names are the keys of the `pieces.field_timestamps` column.
#[derive(Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord, Serialize, Deserialize)]
#[serde(rename_all = "snake_case")]
pub enum PieceField {
    Type,
    Denomination,
    Country,
    CountryCode,
    Year,
    Condition,
    Title,
    YearLabel,
    GradeLabel,
    MintMark,
    CatalogReference,
    Composition,
    Quantity,
    PhotoOrder,
    SellingPrice,
    Currency,
    PricePaid,
    Notes,
    AcquiredFrom,
    AcquiredAt,
    StorageLocation,
    SerialNumber,
    AiStatus,
    AnalysisSuggestion,
}

impl PieceField {
    /// Decides who is told about a change. The `shared_pieces` view decides who can read it.
    fn visibility(self) -> Visibility {
        use PieceField::*;
        match self {
            Type | Denomination | Country | CountryCode | Year | Condition | Title | YearLabel
            | GradeLabel | MintMark | CatalogReference | Composition | Quantity | PhotoOrder => {
                Visibility::Viewers
            }
            SellingPrice | Currency => Visibility::PriceViewers,
            PricePaid | Notes | AcquiredFrom | AcquiredAt | StorageLocation | SerialNumber
            | AiStatus | AnalysisSuggestion => Visibility::Owner,
        }
    }
}

/// When each field of a piece was last written.
pub struct FieldTimestamps {
    /// Applies to the fields that are not in `edited`.
    pub initial: Timestamp,
    pub edited: BTreeMap<PieceField, Timestamp>,
}

impl FieldTimestamps {
    pub fn new(initial: Timestamp) -> Self {
        Self {
            initial,
            edited: BTreeMap::new(),
        }
    }

    pub fn find_newest_timestamp(&self) -> Timestamp {
        self.edited
            .values()
            .copied()
            .fold(self.initial, Timestamp::max)
    }

    fn get_timestamp(&self, field: PieceField) -> Timestamp {
        self.edited.get(&field).copied().unwrap_or(self.initial)
    }
}

/// One edit, made at one time, that is being merged into a stored piece.
pub struct PieceEdit {
    edited_at: Timestamp,
    pub timestamps: FieldTimestamps,
    /// The widest visibility among the fields whose value has changed.
    pub visibility: Visibility,
}

impl PieceEdit {
    pub fn new(timestamps: FieldTimestamps, edited_at: Timestamp) -> Self {
        Self {
            edited_at: edited_at.clamp_to_now(),
            timestamps,
            visibility: Visibility::Owner,
        }
    }

    /// Writes `new_value` to `stored_value`, unless it is `None` or `field` has a newer write.
    pub fn merge_field<T: PartialEq>(
        &mut self,
        field: PieceField,
        stored_value: &mut T,
        new_value: Option<T>,
    ) {
        let Some(new_value) = new_value else { return };
        if self.edited_at < self.timestamps.get_timestamp(field) {
            return;
        }
        self.timestamps.edited.insert(field, self.edited_at);
        if *stored_value != new_value {
            *stored_value = new_value;
            self.visibility = self.visibility.max(field.visibility());
        }
    }
}
