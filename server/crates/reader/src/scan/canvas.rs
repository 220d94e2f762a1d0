//! Resamples regions of a piece into the rectangular images that the models take.

use image::{Rgb, RgbImage};

use crate::halving::halve_image;
use crate::region::{Point, Region};

const MIN_MIPMAP_EDGE: u32 = 48;

pub struct Canvas {
    /// The image of the piece, then copies of half the previous size, which prevent aliasing.
    mipmaps: Vec<RgbImage>,
}

impl Canvas {
    pub fn new(image: RgbImage) -> Self {
        let mipmaps = std::iter::successors(Some(image), |image| {
            (image.width().min(image.height()) >= 2 * MIN_MIPMAP_EDGE).then(|| halve_image(image))
        });
        Self {
            mipmaps: mipmaps.collect(),
        }
    }

    pub fn get_pixels_per_unit(&self) -> f32 {
        self.mipmaps[0].width().min(self.mipmaps[0].height()) as f32 / 2.0
    }

    /// Returns the region that covers the whole image.
    pub fn get_bounds(&self) -> Region {
        let size = self.get_size() / self.get_pixels_per_unit();
        Region::from_box(Point::zeros(), size.x, size.y)
    }

    pub fn sample_region(&self, region: &Region, width: u32, height: u32) -> RgbImage {
        let pixels_per_unit = self.get_pixels_per_unit();
        let reduction = region.height * pixels_per_unit / height as f32;
        let level = (reduction.log2().round() as usize).min(self.mipmaps.len() - 1);
        let level_scale = 0.5_f32.powi(level as i32);

        let mut output = RgbImage::new(width, height);
        for x in 0..width {
            let column = region.advance_by(((x as f32 + 0.5) / width as f32 - 0.5) * region.width);
            let center = column.center * pixels_per_unit + self.get_size() / 2.0;
            let row_step = column.get_down_vector() * reduction;
            for y in 0..height {
                let position = center + row_step * (y as f32 + 0.5 - height as f32 / 2.0);
                output.put_pixel(
                    x,
                    y,
                    interpolate_pixel(&self.mipmaps[level], position * level_scale),
                );
            }
        }
        output
    }

    fn get_size(&self) -> Point {
        Point::new(
            self.mipmaps[0].width() as f32,
            self.mipmaps[0].height() as f32,
        )
    }
}

/// Bilinear interpolation that repeats the border. Pixel `i` covers positions `i..i + 1`.
fn interpolate_pixel(image: &RgbImage, position: Point) -> Rgb<u8> {
    let split_coordinate = |coordinate: f32, size: u32| {
        let clamped = (coordinate - 0.5).clamp(0.0, (size - 1) as f32);
        let index = clamped as u32;
        (index, (index + 1).min(size - 1), clamped - index as f32)
    };
    let (left, right, x_weight) = split_coordinate(position.x, image.width());
    let (top, bottom, y_weight) = split_coordinate(position.y, image.height());
    let mut sums = [0.5; 3];
    for (y, row_weight) in [(top, 1.0 - y_weight), (bottom, y_weight)] {
        let (left_pixel, right_pixel) = (image.get_pixel(left, y).0, image.get_pixel(right, y).0);
        for channel in 0..3 {
            let (left_value, right_value) = (
                f32::from(left_pixel[channel]),
                f32::from(right_pixel[channel]),
            );
            sums[channel] += row_weight * (left_value + (right_value - left_value) * x_weight);
        }
    }
    Rgb([sums[0] as u8, sums[1] as u8, sums[2] as u8])
}
