use std::path::Path;

use exergo_catalog::{Condition, Language, PieceType};
use image::RgbImage;

use crate::condition::estimate_condition;
use crate::locate::{Outline, locate_coins, locate_piece, rectify_banknote, rectify_coin};
use crate::ocr::{Detector, Recognizer};
use crate::resolve::{resolve_fields, select_fields};
use crate::scan::{COIN_IMAGE_SIZE, Models, Scanner, scan_banknote, scan_coin, scan_whole_image};
use crate::side::{Shape, Side};
use crate::{ReaderError, Reading};

/// Decode photos to at most this many pixels on the long side; more detail is not used.
pub const MAX_INPUT_EDGE: u32 = 2000;
/// A photo without an outline that is at least this elongated is a banknote that fills the frame.
const MIN_BANKNOTE_ASPECT_RATIO: f32 = 1.45;
/// In heights of the banknote. The outline may follow the printed frame instead of the paper.
const BANKNOTE_MARGIN: f32 = 0.05;
// Two coins are the sides of one when the image is a montage and they are the same size.
const MIN_PAIR_ASPECT_RATIO: f32 = 1.6;
const MIN_PAIR_SIZE_RATIO: f32 = 0.93;

/// One side of a piece in a photo.
struct View<'a> {
    photo: &'a RgbImage,
    outline: Option<Outline>,
}

pub struct OcrReader {
    models: Models,
}

impl OcrReader {
    /// Loads the PP-OCRv4 detector, recogniser and key list from `model_directory`.
    pub fn from_directory(model_directory: &Path) -> Result<Self, ReaderError> {
        let models = Models {
            detector: Detector::from_directory(model_directory)?,
            recognizer: Recognizer::from_directory(model_directory)?,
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
            let views: Vec<View> = photos.iter().flat_map(locate_views).collect();
            let sides: Vec<Side> = views
                .iter()
                .map(|view| self.scan_side(view))
                .collect::<Result<_, _>>()?;
            Ok(
                Reading::from_fields(resolve_fields(&sides), language).map(|reading| Reading {
                    condition: grade_piece(&views, reading.piece_type),
                    ..reading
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
        Ok(Reading::from_fields(select_fields(&[side]), language))
    }

    fn scan_side(&self, &View { photo, outline }: &View) -> Result<Side, ReaderError> {
        let create_scanner = |image, shape| Scanner::new(&self.models, image, shape);
        match outline {
            Some(Outline::Coin(ellipse)) => {
                let image = rectify_coin(photo, &ellipse, COIN_IMAGE_SIZE);
                scan_coin(create_scanner(image, Shape::Round))
            }
            Some(Outline::Banknote(mut rectangle)) => {
                rectangle.width += BANKNOTE_MARGIN * rectangle.height;
                rectangle.height += BANKNOTE_MARGIN * rectangle.height;
                let image = rectify_banknote(photo, &rectangle, MAX_INPUT_EDGE);
                scan_banknote(create_scanner(image, Shape::Rectangular))
            }
            None => scan_banknote(create_scanner(photo.clone(), infer_frame_shape(photo))),
        }
    }
}

/// Returns one view, or two when `photo` shows obverse and reverse beside each other.
fn locate_views(photo: &RgbImage) -> Vec<View<'_>> {
    let outline = locate_piece(photo);
    if matches!(outline, Some(Outline::Coin(_)))
        && measure_aspect_ratio(photo) >= MIN_PAIR_ASPECT_RATIO
        && let [larger, smaller] = locate_coins(photo)[..]
        && smaller.major_radius >= MIN_PAIR_SIZE_RATIO * larger.major_radius
    {
        return [larger, smaller]
            .map(|ellipse| View {
                photo,
                outline: Some(Outline::Coin(ellipse)),
            })
            .into();
    }
    vec![View { photo, outline }]
}

/// A piece is graded by its worse side. Without an outline, only a banknote can be graded.
fn grade_piece(views: &[View], piece_type: Option<PieceType>) -> Option<Condition> {
    views
        .iter()
        .filter(|view| view.outline.is_some() || piece_type == Some(PieceType::Banknote))
        .filter_map(|view| estimate_condition(view.photo, view.outline.as_ref()))
        .min()
}

fn infer_frame_shape(photo: &RgbImage) -> Shape {
    if measure_aspect_ratio(photo) >= MIN_BANKNOTE_ASPECT_RATIO {
        Shape::Rectangular
    } else {
        Shape::Unknown
    }
}

fn measure_aspect_ratio(photo: &RgbImage) -> f32 {
    let (width, height) = photo.dimensions();
    width.max(height) as f32 / width.min(height) as f32
}
