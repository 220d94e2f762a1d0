use serde::{Deserialize, Serialize};
use sqlx::types::Json;
use utoipa::ToSchema;
use uuid::Uuid;

/// For each piece and each shop item.
pub const MAX_PHOTO_COUNT: usize = 8;

#[derive(Clone, Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Photo {
    pub id: Uuid,
    pub storage_key: Uuid,
    /// In pixels of the full image, after its orientation is applied.
    pub width: i32,
    pub height: i32,
    /// From 0, without gaps.
    pub position: i32,
    #[schema(required)]
    pub crop: Option<PhotoCrop>,
}

/// The photos of a record in position order, as a query embeds them.
pub type PhotoList = Json<Vec<Photo>>;

/// Where the piece is, in pixels of the oriented full image. The thumbnail shows this region.
#[derive(Clone, Copy, Debug, Serialize, Deserialize, ToSchema)]
pub struct PhotoCrop {
    pub shape: CropShape,
    pub x: u32,
    pub y: u32,
    pub width: u32,
    pub height: u32,
}

#[derive(Clone, Copy, Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "lowercase")]
pub enum CropShape {
    Disc,
    Rectangle,
}

/// An upload whose files are in storage and which has no row yet.
pub struct StoredImage {
    pub storage_key: Uuid,
    pub content_type: &'static str,
    pub width: i32,
    pub height: i32,
    pub crop: Option<PhotoCrop>,
}

/// The record that a photo belongs to.
#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub enum PhotoParent {
    Piece(Uuid),
    ShopItem(Uuid),
}

impl PhotoParent {
    /// Returns `None` unless exactly one id is given.
    pub fn from_ids(piece_id: Option<Uuid>, shop_item_id: Option<Uuid>) -> Option<Self> {
        match (piece_id, shop_item_id) {
            (Some(id), None) => Some(Self::Piece(id)),
            (None, Some(id)) => Some(Self::ShopItem(id)),
            _ => None,
        }
    }

    pub fn piece_id(self) -> Option<Uuid> {
        match self {
            Self::Piece(id) => Some(id),
            Self::ShopItem(_) => None,
        }
    }

    pub fn shop_item_id(self) -> Option<Uuid> {
        match self {
            Self::Piece(_) => None,
            Self::ShopItem(id) => Some(id),
        }
    }
}

pub fn list_photo_ids(photos: &[Photo]) -> Vec<Uuid> {
    photos.iter().map(|photo| photo.id).collect()
}

/// Returns the ids of `photos` in the order of `requested_ids`. Unknown ids are ignored, and
/// unlisted photos go last in their current order.
pub fn sort_photo_ids(photos: &[Photo], requested_ids: &[Uuid]) -> Vec<Uuid> {
    let mut photo_ids = list_photo_ids(photos);
    photo_ids.sort_by_cached_key(|photo_id| {
        let index = requested_ids.iter().position(|id| id == photo_id);
        index.unwrap_or(usize::MAX)
    });
    photo_ids
}
