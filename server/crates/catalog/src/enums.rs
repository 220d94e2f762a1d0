use serde::{Deserialize, Serialize};
use sqlx::Type;
use utoipa::ToSchema;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash, Serialize, Deserialize, ToSchema, Type)]
#[serde(rename_all = "lowercase")]
#[sqlx(type_name = "piece_type", rename_all = "lowercase")]
pub enum PieceType {
    Coin,
    Banknote,
    Medal,
}

/// State of preservation, ordered from worst to best.
#[derive(
    Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord, Hash, Serialize, Deserialize, ToSchema, Type,
)]
#[serde(rename_all = "lowercase")]
#[sqlx(type_name = "piece_condition", rename_all = "lowercase")]
pub enum Condition {
    Poor,
    Fair,
    Good,
    Vf,
    Xf,
    Au,
    Unc,
}

impl Condition {
    /// Every condition, from worst to best.
    pub const ALL: [Self; 7] = [
        Self::Poor,
        Self::Fair,
        Self::Good,
        Self::Vf,
        Self::Xf,
        Self::Au,
        Self::Unc,
    ];
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash, Serialize, Deserialize, ToSchema, Type)]
#[serde(rename_all = "lowercase")]
#[sqlx(type_name = "language", rename_all = "lowercase")]
pub enum Language {
    Es,
    En,
}
