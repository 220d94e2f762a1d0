use image::RgbImage;

/// Limits the amplification of noise in a blank image.
const MAX_GAIN: f32 = 8.0;
/// The statistics ignore `1 / MARGIN_DIVISOR` of the image at each edge, which may be background.
const MARGIN_DIVISOR: u32 = 6;

/// Centres each channel on mid-grey and scales the image to the standard `deviation`. A relief has
/// no ink, so its contrast depends only on the light.
pub fn normalize_contrast(image: &mut RgbImage, deviation: f32) {
    let get_interior = |size: u32| size / MARGIN_DIVISOR..size - size / MARGIN_DIVISOR;
    let (mut sums, mut square_sum, mut pixel_count) = ([0_u64; 3], 0_u64, 0.0);
    for y in get_interior(image.height()) {
        for x in get_interior(image.width()) {
            for (sum, value) in sums.iter_mut().zip(image[(x, y)].0) {
                *sum += u64::from(value);
                square_sum += u64::from(value).pow(2);
            }
            pixel_count += 1.0;
        }
    }
    let means = sums.map(|sum| sum as f32 / pixel_count);
    let variance =
        (square_sum as f32 / pixel_count - means.iter().map(|mean| mean * mean).sum::<f32>()) / 3.0;
    let gain = (deviation / variance.sqrt()).min(MAX_GAIN);
    for pixel in image.pixels_mut() {
        for (value, mean) in pixel.0.iter_mut().zip(&means) {
            *value = (128.0 + (f32::from(*value) - mean) * gain) as u8;
        }
    }
}
