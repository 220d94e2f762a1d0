use image::RgbImage;
use rayon::prelude::*;

use super::canvas::Canvas;
use super::contrast::normalize_contrast;
use crate::ReaderError;
use crate::ocr::{Detector, Recognizer, TextBox};
use crate::region::{Baseline, Point, Region};
use crate::side::{Shape, Side, Token, extract_tokens};

const MIN_LINE_WIDTH: u32 = 32;
const MAX_LINE_WIDTH: u32 = 1600;
/// Rim legends are widely spaced, and read better and faster when condensed.
const ARC_WIDTH_SCALE: f32 = 0.72;
// Standard deviations of the pixel values in the inputs from a coin.
const DETECTOR_DEVIATION: f32 = 52.0;
const RECOGNIZER_DEVIATION: f32 = 42.0;

pub struct Models {
    pub detector: Detector,
    pub recognizer: Recognizer,
}

/// Runs the models on regions of one image and collects the tokens.
pub struct Scanner<'a> {
    models: &'a Models,
    pub canvas: Canvas,
    pub side: Side,
    /// Reading a region twice would double its votes.
    visited_regions: Vec<Region>,
}

pub struct Line {
    pub region: Region,
    pub tokens: Vec<Token>,
    /// Grows with the symbols that were read with certainty and those that form a known phrase.
    pub legibility: f32,
}

impl<'a> Scanner<'a> {
    pub fn new(models: &'a Models, image: RgbImage, shape: Shape) -> Self {
        Self {
            models,
            canvas: Canvas::new(image),
            side: Side {
                shape,
                tokens: Vec::new(),
            },
            visited_regions: Vec::new(),
        }
    }

    /// Returns the text lines in `area`, largest first. The detector sees the long side of `area`
    /// at `input_edge` pixels.
    pub fn detect_lines(&self, area: Region, input_edge: u32) -> Result<Vec<Region>, ReaderError> {
        let pixels_per_unit = input_edge as f32 / area.width.max(area.height);
        let [width, height] = [area.width, area.height]
            .map(|side| round_to_multiple(side * pixels_per_unit, Detector::INPUT_STEP));
        let image = self.prepare_input(&area, width, height, DETECTOR_DEVIATION);
        let boxes = self.models.detector.detect_lines(&image)?;
        let pixel_size = Point::new(area.width / width as f32, area.height / height as f32);
        Ok(boxes
            .iter()
            .map(|text_box| convert_box(text_box, area, pixel_size))
            .collect())
    }

    /// Recognises `regions` in parallel without keeping their tokens.
    pub fn recognize_lines(
        &self,
        regions: impl IntoIterator<Item = Region>,
    ) -> Result<Vec<Line>, ReaderError> {
        let regions: Vec<Region> = regions.into_iter().collect();
        regions
            .into_par_iter()
            .map(|region| self.recognize_line(region))
            .collect()
    }

    /// Recognises `regions` and keeps their tokens.
    pub fn read_regions(
        &mut self,
        regions: impl IntoIterator<Item = Region>,
    ) -> Result<(), ReaderError> {
        let lines = self.recognize_lines(
            regions
                .into_iter()
                .filter(|region| !self.visited_regions.contains(region)),
        )?;
        self.keep_lines(&lines);
        Ok(())
    }

    pub fn keep_lines(&mut self, lines: &[Line]) {
        self.visited_regions
            .extend(lines.iter().map(|line| line.region));
        self.side
            .tokens
            .extend(lines.iter().flat_map(|line| &line.tokens));
    }

    fn recognize_line(&self, region: Region) -> Result<Line, ReaderError> {
        let width_scale = if region.baseline == Baseline::Straight {
            1.0
        } else {
            ARC_WIDTH_SCALE
        };
        let scaled_width =
            width_scale * Recognizer::INPUT_HEIGHT as f32 * region.width / region.height;
        let width = round_to_multiple(scaled_width, Recognizer::FRAME_WIDTH)
            .clamp(MIN_LINE_WIDTH, MAX_LINE_WIDTH);
        let image = self.prepare_input(
            &region,
            width,
            Recognizer::INPUT_HEIGHT,
            RECOGNIZER_DEVIATION,
        );
        let lattice = self.models.recognizer.recognize_line(&image)?;
        let tokens = extract_tokens(&lattice, region);
        let known_symbol_count: f32 = tokens
            .iter()
            .map(|token| token.confidence.powi(2) * token.phrase.classes.len() as f32)
            .sum();
        Ok(Line {
            region,
            tokens,
            legibility: lattice.measure_legibility() + known_symbol_count,
        })
    }

    fn prepare_input(&self, region: &Region, width: u32, height: u32, deviation: f32) -> RgbImage {
        let mut image = self.canvas.sample_region(region, width, height);
        if self.side.shape == Shape::Round {
            normalize_contrast(&mut image, deviation);
        }
        image
    }
}

fn round_to_multiple(length: f32, step: u32) -> u32 {
    ((length / step as f32).round() as u32).max(1) * step
}

/// Maps a box in the image of the straight `area` back to the piece.
fn convert_box(text_box: &TextBox, area: Region, pixel_size: Point) -> Region {
    let column = area.advance_by(text_box.center_x * pixel_size.x - area.width / 2.0);
    let center = column.center
        + column.get_down_vector() * (text_box.center_y * pixel_size.y - area.height / 2.0);
    let (sine, cosine) = text_box.angle.sin_cos();
    let long_side = Point::new(cosine, sine).component_mul(&pixel_size) * text_box.width;
    let short_side = Point::new(-sine, cosine).component_mul(&pixel_size) * text_box.height;
    Region {
        center,
        angle: area.angle + long_side.y.atan2(long_side.x),
        width: long_side.norm(),
        height: short_side.norm(),
        ..area
    }
}
