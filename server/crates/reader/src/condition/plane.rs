use image::{ImageBuffer, Luma, RgbImage, imageops};

/// Median lightness below which quantisation noise hides the surface.
pub(super) const MIN_LIGHTNESS: f32 = 0.04;
/// Keeps ratios and logarithms finite on a black or perfectly flat surface.
pub(super) const EPSILON: f32 = 0.001;

/// One channel of floating-point samples.
pub(super) type Plane = ImageBuffer<Luma<f32>, Vec<f32>>;

/// Applies `convert_pixel` to the red, green and blue of each pixel, each from 0 to 1.
pub(super) fn extract_plane(image: &RgbImage, convert_pixel: impl Fn([f32; 3]) -> f32) -> Plane {
    Plane::from_fn(image.width(), image.height(), |x, y| {
        Luma([convert_pixel(
            image
                .get_pixel(x, y)
                .0
                .map(|value| f32::from(value) / 255.0),
        )])
    })
}

pub(super) fn compute_lightness([red, green, blue]: [f32; 3]) -> f32 {
    0.299 * red + 0.587 * green + 0.114 * blue
}

/// 0.5 is neutral.
pub(super) fn compute_redness([red, green, _]: [f32; 3]) -> f32 {
    (red + EPSILON) / (red + green + 2.0 * EPSILON)
}

/// 0.5 is neutral.
pub(super) fn compute_yellowness([_, green, blue]: [f32; 3]) -> f32 {
    (green + EPSILON) / (green + blue + 2.0 * EPSILON)
}

/// Splits `plane` into frequency bands. Each band is the difference between the Gaussian blur of
/// one of the increasing `sigmas` and the preceding one, relative to the local mean.
pub(super) fn split_into_bands(plane: &Plane, sigmas: &[f32]) -> Vec<Plane> {
    let mut finer = plane.clone();
    let mut bands = Vec::new();
    for &sigma in sigmas {
        let coarser = imageops::blur(plane, sigma);
        for (value, mean) in finer.iter_mut().zip(coarser.iter()) {
            *value = (*value - mean) / (mean + EPSILON);
        }
        bands.push(std::mem::replace(&mut finer, coarser));
    }
    bands
}

pub(super) fn compute_logarithm(amplitude: f32) -> f32 {
    (amplitude + EPSILON).ln()
}
