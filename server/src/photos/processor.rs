use std::fs::File;
use std::num::NonZeroUsize;

use exergo_photos::{Crop, process_photo};
use exergo_reader::locate_crop;
use uuid::Uuid;

use super::PhotoStorage;
use crate::blocking::{BlockingPool, read_file};
use crate::error::ApiResult;
use crate::models::photo::{CropShape, PhotoCrop, StoredImage};

/// Turns uploads into stored renditions. Only the uploads being processed are in memory.
#[derive(Clone)]
pub struct PhotoProcessor(BlockingPool);

impl PhotoProcessor {
    pub fn new(concurrency: NonZeroUsize) -> Self {
        Self(BlockingPool::new(concurrency))
    }

    /// Writes the renditions of `upload` durably to `storage`, under a new storage key.
    pub async fn store_upload(
        &self,
        upload: File,
        should_crop: bool,
        storage: PhotoStorage,
    ) -> ApiResult<StoredImage> {
        let task = move || {
            let bytes = read_file(upload)?;
            let photo = if should_crop {
                process_photo(&bytes, locate_crop)?
            } else {
                process_photo(&bytes, |_| None)?
            };
            let storage_key = Uuid::new_v4();
            storage.write_renditions(storage_key, &photo)?;
            Ok(StoredImage {
                storage_key,
                content_type: photo.content_type,
                width: photo.width.cast_signed(),
                height: photo.height.cast_signed(),
                crop: photo.crop.map(convert_crop),
            })
        };
        self.0.run_task(task).await?
    }
}

fn convert_crop(crop: Crop) -> PhotoCrop {
    PhotoCrop {
        shape: match crop.shape {
            exergo_photos::CropShape::Disc => CropShape::Disc,
            exergo_photos::CropShape::Rectangle => CropShape::Rectangle,
        },
        x: crop.x,
        y: crop.y,
        width: crop.width,
        height: crop.height,
    }
}
