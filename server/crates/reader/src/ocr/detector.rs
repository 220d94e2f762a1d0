use std::f32::consts::{FRAC_PI_2, PI};
use std::path::Path;

use image::RgbImage;
use rten_imageproc::{Point, PointF, RetrievalMode, RotatedRect, find_contours, min_area_rect};
use rten_tensor::prelude::*;

use super::network::Network;
use crate::ReaderError;

const MODEL_FILE: &str = "ch_PP-OCRv4_det_infer.onnx";
/// The ImageNet standard deviation, with which the model was trained.
const PIXEL_SCALE: f32 = 57.6;
const MIN_TEXT_PROBABILITY: f32 = 0.2;
const MIN_KERNEL_THICKNESS: f32 = 2.0;
/// The model marks a shrunken kernel of each line, which this ratio expands to the whole line.
const UNCLIP_RATIO: f32 = 1.6;

/// A line of text, in pixels of the detector's input.
#[derive(Clone, Copy, Debug)]
pub struct TextBox {
    pub center_x: f32,
    pub center_y: f32,
    /// Length of the long side.
    pub width: f32,
    pub height: f32,
    /// Clockwise angle of the long side, from -π/2 to π/2.
    pub angle: f32,
}

pub struct Detector {
    network: Network,
}

impl Detector {
    /// Both sides of an input are multiples of this.
    pub const INPUT_STEP: u32 = 32;

    pub fn from_directory(model_directory: &Path) -> Result<Self, ReaderError> {
        Ok(Self {
            network: Network::from_file(&model_directory.join(MODEL_FILE))?,
        })
    }

    /// Returns the text lines of `image`, largest first.
    pub fn detect_lines(&self, image: &RgbImage) -> Result<Vec<TextBox>, ReaderError> {
        let probabilities = self.network.run_inference(image, PIXEL_SCALE)?;
        let mask = probabilities
            .map(|probability| *probability > MIN_TEXT_PROBABILITY)
            .into_shape([image.height() as usize, image.width() as usize]);
        let mut boxes: Vec<TextBox> = find_contours(mask.view(), RetrievalMode::External)
            .iter()
            .filter_map(fit_kernel)
            .map(expand_kernel)
            .collect();
        boxes.sort_by(|a, b| (b.width * b.height).total_cmp(&(a.width * a.height)));
        Ok(boxes)
    }
}

fn fit_kernel(contour: &[Point]) -> Option<RotatedRect> {
    let points: Vec<PointF> = contour.iter().map(|point| point.to_f32()).collect();
    min_area_rect(&points)
        .filter(|kernel| kernel.width().min(kernel.height()) >= MIN_KERNEL_THICKNESS)
}

fn expand_kernel(kernel: RotatedRect) -> TextBox {
    // Contour points are pixel indices, so the kernel is one pixel larger than their rectangle.
    let (width, height) = (kernel.width() + 1.0, kernel.height() + 1.0);
    let margin = UNCLIP_RATIO * width * height / (width + height);
    let up_angle = kernel.up_axis().y.atan2(kernel.up_axis().x);
    let angle = if width >= height {
        up_angle + FRAC_PI_2
    } else {
        up_angle
    };
    TextBox {
        center_x: kernel.center().x + 0.5,
        center_y: kernel.center().y + 0.5,
        width: width.max(height) + margin,
        height: width.min(height) + margin,
        angle: (angle + FRAC_PI_2).rem_euclid(PI) - FRAC_PI_2,
    }
}
