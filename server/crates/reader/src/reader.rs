use std::path::Path;

use exergo_catalog::Language;
use image::RgbImage;

use crate::condition::estimate_condition;
use crate::locate::{Outline, locate_piece, rectify_banknote, rectify_coin};
use crate::ocr::{Detector, Recognizer};
use crate::resolve::{resolve_fields, resolve_side};
use crate::scan::{COIN_IMAGE_SIZE, Models, Scanner, scan_banknote, scan_coin, scan_whole_image};
use crate::side::{Shape, Side};
use crate::{ReaderError, Reading};

/// Decode photos to at most this many pixels on the long side; more detail is not used.
pub const MAX_INPUT_EDGE: u32 = 2000;
/// A photo without an outline that is at least this elongated is a banknote that fills the frame.
const MIN_BANKNOTE_ASPECT_RATIO: f32 = 1.45;

pub struct OcrReader {
    models: Models,
}

impl OcrReader {
    /// Loads the PP-OCRv4 detector, recogniser and key list from `model_directory`.
    pub fn load(model_directory: &Path) -> Result<Self, ReaderError> {
        let models = Models {
            detector: Detector::load(model_directory)?,
            recognizer: Recognizer::load(model_directory)?,
        };
        Ok(Self { models })
    }

    /// Reads `photos` as sides of one piece. Returns `None` when they show no legible piece.
    ///
    /// Blocks while the work runs on rten's thread pool.
    pub fn read_piece(
        &self,
        photos: &[RgbImage],
        language: Language,
    ) -> Result<Option<Reading>, ReaderError> {
        rten::thread_pool().run(|| {
            let located: Vec<(&RgbImage, Option<Outline>)> = photos
                .iter()
                .map(|photo| (photo, locate_piece(photo)))
                .collect();
            let sides: Vec<Side> = located
                .iter()
                .map(|&(photo, outline)| self.scan_side(photo, outline))
                .collect::<Result<_, _>>()?;
            Ok(
                Reading::from_fields(resolve_fields(&sides), language).map(|reading| {
                    // A piece is graded by its worse side.
                    let conditions = located
                        .iter()
                        .filter_map(|(photo, outline)| estimate_condition(photo, outline.as_ref()));
                    Reading {
                        condition: conditions.min(),
                        ..reading
                    }
                }),
            )
        })
    }

    /// The baseline of the evaluation: stock OCR of the whole photo, with the same lexicon. The
    /// detector sees at most `max_detector_edge` pixels on the long side.
    pub fn read_whole_image(
        &self,
        photo: &RgbImage,
        max_detector_edge: u32,
        language: Language,
    ) -> Result<Option<Reading>, ReaderError> {
        let detector_edge = photo.width().max(photo.height()).min(max_detector_edge);
        let scanner = Scanner::new(&self.models, photo.clone(), Shape::Unknown);
        let side = rten::thread_pool().run(|| scan_whole_image(scanner, detector_edge))?;
        Ok(Reading::from_fields(resolve_side(&side), language))
    }

    fn scan_side(&self, photo: &RgbImage, outline: Option<Outline>) -> Result<Side, ReaderError> {
        let create_scanner = |image, shape| Scanner::new(&self.models, image, shape);
        match outline {
            Some(Outline::Coin(ellipse)) => scan_coin(create_scanner(
                rectify_coin(photo, &ellipse, COIN_IMAGE_SIZE),
                Shape::Round,
            )),
            Some(Outline::Banknote(rectangle)) => scan_banknote(create_scanner(
                rectify_banknote(photo, &rectangle, MAX_INPUT_EDGE),
                Shape::Rectangular,
            )),
            None => scan_banknote(create_scanner(photo.clone(), infer_frame_shape(photo))),
        }
    }
}

fn infer_frame_shape(photo: &RgbImage) -> Shape {
    let (width, height) = photo.dimensions();
    let aspect_ratio = width.max(height) as f32 / width.min(height) as f32;
    if aspect_ratio >= MIN_BANKNOTE_ASPECT_RATIO {
        Shape::Rectangular
    } else {
        Shape::Unknown
    }
}
