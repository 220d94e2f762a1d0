//! Reads a piece from its photos, with a bound on the CPU and memory that analyses use.

use std::fs::File;
use std::num::NonZeroUsize;
use std::sync::Arc;
use std::time::Duration;

use exergo_catalog::Language;
use exergo_reader::{MAX_INPUT_EDGE, OcrReader};
use image::RgbImage;
use tokio::sync::Semaphore;
use tokio::time::timeout;

use crate::blocking::{BlockingPermit, BlockingPool, read_file};
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::models::piece::Suggestion;

/// An analysis reads the obverse and the reverse.
pub const MAX_PHOTOS_PER_ANALYSIS: usize = 2;
/// Leaves time to read the photos within the app's request timeout of 15 seconds.
const QUEUE_TIMEOUT: Duration = Duration::from_secs(10);

pub trait PieceReader: Send + Sync {
    /// Returns `None` when `images` show nothing legible. Blocks the calling thread.
    fn read_images(
        &self,
        images: &[RgbImage],
        language: Language,
    ) -> anyhow::Result<Option<Suggestion>>;
}

impl PieceReader for OcrReader {
    fn read_images(
        &self,
        images: &[RgbImage],
        language: Language,
    ) -> anyhow::Result<Option<Suggestion>> {
        let reading = self.read_piece(images, language)?;
        Ok(reading.map(|reading| Suggestion {
            piece_type: reading.piece_type,
            denomination: reading.denomination,
            country: reading.country,
            country_code: reading.country_code,
            year: reading.year,
            condition: reading.condition,
        }))
    }
}

#[derive(Clone)]
pub struct Analyzer {
    reader: Arc<dyn PieceReader>,
    pool: BlockingPool,
    queue_slots: Arc<Semaphore>,
}

impl Analyzer {
    pub fn new(
        reader: Arc<dyn PieceReader>,
        concurrency: NonZeroUsize,
        queue_capacity: usize,
    ) -> Self {
        Self {
            reader,
            pool: BlockingPool::new(concurrency),
            queue_slots: Arc::new(Semaphore::new(queue_capacity)),
        }
    }

    /// Waits for the reader without a time limit.
    pub async fn analyze_photos(
        &self,
        files: Vec<File>,
        language: Language,
    ) -> ApiResult<Option<Suggestion>> {
        let permit = self.pool.acquire_permit().await;
        self.read_files(permit, files, language).await
    }

    /// Fails with `reader_busy` when the queue is full or does not advance in time.
    pub async fn try_analyze_photos(
        &self,
        files: Vec<File>,
        language: Language,
    ) -> ApiResult<Option<Suggestion>> {
        let Ok(_queue_slot) = self.queue_slots.try_acquire() else {
            return Err(ApiError::new(
                ErrorCode::ReaderBusy,
                "the analysis queue is full",
            ));
        };
        let Ok(permit) = timeout(QUEUE_TIMEOUT, self.pool.acquire_permit()).await else {
            let message = format!("the analysis did not start within {QUEUE_TIMEOUT:?}");
            return Err(ApiError::new(ErrorCode::ReaderBusy, message));
        };
        self.read_files(permit, files, language).await
    }

    async fn read_files(
        &self,
        permit: BlockingPermit,
        files: Vec<File>,
        language: Language,
    ) -> ApiResult<Option<Suggestion>> {
        let reader = self.reader.clone();
        let task = move || {
            let images = files
                .into_iter()
                .map(decode_file)
                .collect::<ApiResult<Vec<_>>>()?;
            Ok(reader.read_images(&images, language)?)
        };
        permit.run_task(task).await?
    }
}

fn decode_file(file: File) -> ApiResult<RgbImage> {
    Ok(exergo_photos::decode_photo(
        &read_file(file)?,
        MAX_INPUT_EDGE,
    )?)
}
