//! Turns an uploaded JPEG, PNG or WebP file into what the server stores: the original without
//! its metadata, a medium rendition and a thumbnail.
//!
//! Every function is CPU-bound and runs on the calling thread.

mod color;
mod crop;
mod decode;
mod encode;
mod error;
mod format;
mod metadata;
mod process;
mod resize;
mod source;

pub use crop::{Crop, CropShape};
pub use error::PhotoError;
pub use process::{ProcessedPhoto, decode_photo, process_photo};
pub use resize::{Region, resize_region};

/// A photo with more pixels is refused before it is decoded.
pub const MAX_PIXEL_COUNT: u64 = 64 * 1024 * 1024;
/// An original with a longer edge is downscaled to this length.
pub const MAX_ORIGINAL_EDGE: u32 = 4000;
/// Maximum long edge of the medium rendition.
pub const MEDIUM_EDGE: u32 = 1600;
/// Maximum long edge of the thumbnail.
pub const THUMBNAIL_EDGE: u32 = 480;
