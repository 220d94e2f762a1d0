use serde::{Deserialize, Serialize};
use uuid::Uuid;

use super::piece::Piece;

/// A point in the history of one owner's collection.
#[derive(Clone, Copy, Debug, Serialize, Deserialize)]
pub struct SyncPosition {
    pub epoch: Uuid,
    pub revision: i64,
}

impl SyncPosition {
    /// False for a position that a database restore has removed from the history of `head`.
    pub fn is_ancestor_of(self, head: Self) -> bool {
        self.epoch == head.epoch && self.revision <= head.revision
    }
}

pub enum PieceChange {
    Saved(Box<Piece>),
    Deleted { piece_id: Uuid, revision: i64 },
}

impl PieceChange {
    pub fn revision(&self) -> i64 {
        match self {
            Self::Saved(piece) => piece.revision,
            Self::Deleted { revision, .. } => *revision,
        }
    }
}
