use std::borrow::Cow;
use std::iter::successors;

use image::RgbImage;
use nalgebra::Vector3;

use super::geometry::{Point, get_image_size};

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
pub(super) fn sample_color(image: &RgbImage, point: Point) -> Vector3<f32> {
    let (last_x, last_y) = (image.width() - 1, image.height() - 1);
    let x = (point.x - 0.5).clamp(0.0, last_x as f32);
    let y = (point.y - 0.5).clamp(0.0, last_y as f32);
    let (left, top) = (x as u32, y as u32);
    let (right, bottom) = ((left + 1).min(last_x), (top + 1).min(last_y));
    let read_pixel = |x, y| image.get_pixel(x, y).0.map(f32::from);
    let upper = blend_colors(
        read_pixel(left, top),
        read_pixel(right, top),
        x - left as f32,
    );
    let lower = blend_colors(
        read_pixel(left, bottom),
        read_pixel(right, bottom),
        x - left as f32,
    );
    blend_colors(upper, lower, y - top as f32).into()
}

fn blend_colors(start: [f32; 3], end: [f32; 3], weight: f32) -> [f32; 3] {
    [0, 1, 2].map(|channel| start[channel] + (end[channel] - start[channel]) * weight)
}

/// Averages each 2x2 block. An odd last row or column is dropped.
fn halve_image(image: &RgbImage) -> RgbImage {
    let mut halved = RgbImage::new(image.width() / 2, image.height() / 2);
    let source_stride = 3 * image.width() as usize;
    let target_stride = 3 * halved.width() as usize;
    let row_pairs = image.chunks_exact(2 * source_stride);
    for (target_row, row_pair) in halved.chunks_exact_mut(target_stride).zip(row_pairs) {
        let (upper_row, lower_row) = row_pair.split_at(source_stride);
        let blocks = upper_row
            .as_chunks::<6>()
            .0
            .iter()
            .zip(lower_row.as_chunks::<6>().0);
        for (pixel, (upper, lower)) in target_row.as_chunks_mut::<3>().0.iter_mut().zip(blocks) {
            for channel in 0..3 {
                let block = [
                    upper[channel],
                    upper[channel + 3],
                    lower[channel],
                    lower[channel + 3],
                ];
                pixel[channel] = ((block.map(u16::from).iter().sum::<u16>() + 2) / 4) as u8;
            }
        }
    }
    halved
}
