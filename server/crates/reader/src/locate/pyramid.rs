use std::borrow::Cow;
use std::iter::successors;

use image::RgbImage;
use nalgebra::Vector3;

use super::geometry::{Point, get_image_size};
use crate::halving::halve_image;

/// A level is halved only while both edges of the result have at least this many pixels.
const MIN_LEVEL_EDGE: u32 = 12;

/// The photo at one resolution.
pub(super) struct Level<'a> {
    pub image: Cow<'a, RgbImage>,
    /// Photo pixels per pixel of `image`.
    pub pixel_size: f32,
}

/// The photo at successively halved resolutions, finest first.
pub(super) struct Pyramid<'a> {
    pub levels: Vec<Level<'a>>,
    /// Width and height of the photo.
    pub size: Point,
}

impl<'a> Pyramid<'a> {
    pub fn new(image: &'a RgbImage) -> Self {
        let finest = Level {
            image: Cow::Borrowed(image),
            pixel_size: 1.0,
        };
        let levels = successors(Some(finest), |level| {
            (level.image.width().min(level.image.height()) >= 2 * MIN_LEVEL_EDGE).then(|| Level {
                image: Cow::Owned(halve_image(&level.image)),
                pixel_size: 2.0 * level.pixel_size,
            })
        });
        Self {
            levels: levels.collect(),
            size: get_image_size(image),
        }
    }

    /// Returns the coarsest level whose pixels are no larger than `max_pixel_size`, or the finest.
    pub fn select_level(&self, max_pixel_size: f32) -> &Level<'a> {
        let coarsest = self
            .levels
            .iter()
            .rfind(|level| level.pixel_size <= max_pixel_size);
        coarsest.unwrap_or(&self.levels[0])
    }
}

/// Interpolates bilinearly. A `point` outside the image takes the nearest border colour.
#[inline]
pub(super) fn sample_color(image: &RgbImage, point: Point) -> Vector3<f32> {
    let (left, right, right_weight) = find_neighbors(point.x, image.width());
    let (top, bottom, bottom_weight) = find_neighbors(point.y, image.height());
    let (pixels, _) = image.as_chunks::<3>();
    let interpolate_row = |y: usize| {
        let read_pixel = |x: usize| {
            let [red, green, blue] = pixels[y * image.width() as usize + x];
            Vector3::new(f32::from(red), f32::from(green), f32::from(blue))
        };
        read_pixel(left) * (1.0 - right_weight) + read_pixel(right) * right_weight
    };
    interpolate_row(top) * (1.0 - bottom_weight) + interpolate_row(bottom) * bottom_weight
}

/// Returns the pixel indices on both sides of `coordinate`, and the weight of the second.
fn find_neighbors(coordinate: f32, pixel_count: u32) -> (usize, usize, f32) {
    let position = (coordinate - 0.5).max(0.0);
    let first = (position as u32).min(pixel_count - 1);
    let second = (first + 1).min(pixel_count - 1);
    (
        first as usize,
        second as usize,
        (position - first as f32).min(1.0),
    )
}
