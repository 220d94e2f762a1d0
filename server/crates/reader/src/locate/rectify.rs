use exergo_photos::{Region, resize_region};
use image::{Rgb, RgbImage};
use nalgebra::Matrix2;

use super::geometry::{Ellipse, Point, RotatedRectangle, get_image_size};
use super::pyramid::sample_color;

/// Returns a `size` x `size` image whose inscribed circle is `ellipse`. The coin is not rotated.
pub fn rectify_coin(image: &RgbImage, ellipse: &Ellipse, size: u32) -> RgbImage {
    warp_parallelogram(image, ellipse.center(), ellipse.shape(), size, size)
}

/// Returns `rectangle` as a landscape image whose width is at most `max_edge`. The banknote can be
/// upside down.
pub fn rectify_banknote(image: &RgbImage, rectangle: &RotatedRectangle, max_edge: u32) -> RgbImage {
    let scale = (max_edge as f32 / rectangle.width).min(1.0);
    let [width, height] =
        [rectangle.width, rectangle.height].map(|side| ((side * scale).round() as u32).max(1));
    warp_parallelogram(image, rectangle.center(), rectangle.shape(), width, height)
}

/// Resamples the parallelogram that `shape` and `center` make of the square from (-1, -1) to (1, 1).
fn warp_parallelogram(
    image: &RgbImage,
    center: Point,
    shape: Matrix2<f32>,
    width: u32,
    height: u32,
) -> RgbImage {
    let image_size = get_image_size(image);
    let half_extent = shape.abs().column_sum();
    let start = (center - half_extent)
        .inf(&image_size.add_scalar(-1.0))
        .sup(&Point::zeros());
    let end = (center + half_extent)
        .inf(&image_size)
        .sup(&start.add_scalar(1.0));
    let extent = end - start;

    // Bilinear sampling aliases when it shrinks and blurs when it enlarges, so the bounding box is
    // first resampled to the output resolution.
    let scale = width as f32 / (2.0 * shape.column(0).norm());
    let patch_size = (extent * scale).map(f32::ceil);
    let region = Region {
        x: start.x.into(),
        y: start.y.into(),
        width: extent.x.into(),
        height: extent.y.into(),
    };
    let patch = resize_region(image, region, patch_size.x as u32, patch_size.y as u32);

    let patch_scale = patch_size.component_div(&extent);
    RgbImage::from_fn(width, height, |x, y| {
        let unit_point = Point::new(
            (2 * x + 1) as f32 / width as f32 - 1.0,
            (2 * y + 1) as f32 / height as f32 - 1.0,
        );
        let color = sample_color(
            &patch,
            (center + shape * unit_point - start).component_mul(&patch_scale),
        );
        Rgb([color.x, color.y, color.z].map(|value| (value + 0.5) as u8))
    })
}
