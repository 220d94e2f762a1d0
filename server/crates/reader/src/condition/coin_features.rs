//! Wear flattens the fine relief, dulls the lustre, roughens the fields and leaves dirt in the
//! recesses. Each shows in the contrast of a frequency band, whatever the rotation of the coin.

use std::ops::Range;

use image::RgbImage;

use super::Features;
use super::plane::{
    EPSILON, MIN_LIGHTNESS, Plane, compute_lightness, compute_logarithm, compute_redness,
    compute_yellowness, extract_plane, split_into_bands,
};
use crate::locate::{Ellipse, rectify_coin};
use crate::statistics::{compute_mean, compute_quantile};

const COIN_SIZE: u32 = 320;
const MIN_DIAMETER: f32 = 120.0;
const RELIEF_SIGMAS: [f32; 4] = [1.0, 2.0, 4.0, 8.0];
const COLOR_SIGMAS: [f32; 2] = [2.0, 8.0];

// Zones, as fractions of the radius. The face ends short of the rim to exclude the background.
const FACE: Range<f32> = 0.0..0.93;
const CENTER: Range<f32> = 0.0..0.62;
const LEGEND: Range<f32> = 0.62..0.93;
const BACKGROUND_RADIUS: f32 = 0.96;

/// Returns `None` when the coin is too small or too dark to measure.
pub fn measure_coin_features(image: &RgbImage, ellipse: &Ellipse) -> Option<Features> {
    if 2.0 * ellipse.major_radius < MIN_DIAMETER {
        return None;
    }
    let coin = rectify_coin(image, ellipse, COIN_SIZE);
    let (lightness, median_lightness) = extract_face(&coin, compute_lightness);
    if median_lightness < MIN_LIGHTNESS {
        return None;
    }

    let mut features = Features::new();
    let mut face_lightness = collect_zone(&lightness, FACE);
    for (name, fraction) in [
        ("shadows", 0.03),
        ("dark_tones", 0.25),
        ("light_tones", 0.75),
        ("highlights", 0.99),
    ] {
        let ratio = compute_quantile(&mut face_lightness, fraction) / median_lightness;
        features.insert(name.to_owned(), compute_logarithm(ratio));
    }
    for (band, sigma) in split_into_bands(&lightness, &RELIEF_SIGMAS)
        .iter()
        .zip(RELIEF_SIGMAS)
    {
        add_relief_features(
            &mut features,
            &format!("center_{sigma}px"),
            &collect_zone(band, CENTER),
        );
        add_relief_features(
            &mut features,
            &format!("legend_{sigma}px"),
            &collect_zone(band, LEGEND),
        );
    }
    let lightness_bands = split_into_bands(&lightness, &COLOR_SIGMAS);
    add_color_features(
        &mut features,
        "redness",
        extract_face(&coin, compute_redness),
        &lightness_bands,
    );
    add_color_features(
        &mut features,
        "yellowness",
        extract_face(&coin, compute_yellowness),
        &lightness_bands,
    );
    Some(features)
}

fn add_relief_features(features: &mut Features, prefix: &str, contrasts: &[f32]) {
    let mut amplitudes: Vec<f32> = contrasts.iter().map(|contrast| contrast.abs()).collect();
    let field = compute_logarithm(compute_quantile(&mut amplitudes, 0.25));
    let median = compute_logarithm(compute_quantile(&mut amplitudes, 0.6));
    let relief = compute_logarithm(compute_quantile(&mut amplitudes, 0.95));
    let mut signed_contrasts = contrasts.to_vec();
    let highlights = compute_logarithm(compute_quantile(&mut signed_contrasts, 0.98).abs());
    let recesses = compute_logarithm(compute_quantile(&mut signed_contrasts, 0.02).abs());
    features.insert(format!("{prefix}_contrast"), median);
    features.insert(format!("{prefix}_field_roughness"), field - median);
    features.insert(format!("{prefix}_relief"), relief - median);
    features.insert(format!("{prefix}_skew"), highlights - recesses);
}

fn add_color_features(
    features: &mut Features,
    name: &str,
    (plane, median): (Plane, f32),
    lightness_bands: &[Plane],
) {
    features.insert(name.to_owned(), median);
    let bands = split_into_bands(&plane, &COLOR_SIGMAS);
    for ((band, lightness_band), sigma) in bands.iter().zip(lightness_bands).zip(COLOR_SIGMAS) {
        let (color, lightness) = (collect_zone(band, FACE), collect_zone(lightness_band, FACE));
        let deviation = compute_mean_product(&color, &color).sqrt();
        let correlation = compute_mean_product(&color, &lightness)
            / ((deviation + EPSILON)
                * (compute_mean_product(&lightness, &lightness).sqrt() + EPSILON));
        features.insert(
            format!("{name}_{sigma}px_contrast"),
            compute_logarithm(deviation),
        );
        features.insert(format!("{name}_{sigma}px_correlation"), correlation);
    }
}

fn compute_mean_product(first: &[f32], second: &[f32]) -> f32 {
    compute_mean(
        &first
            .iter()
            .zip(second)
            .map(|(first, second)| first * second)
            .collect::<Vec<_>>(),
    )
}

/// Returns one channel of `coin` and its median, which also replaces the background.
fn extract_face(coin: &RgbImage, convert_pixel: fn([f32; 3]) -> f32) -> (Plane, f32) {
    let mut plane = extract_plane(coin, convert_pixel);
    let median = compute_quantile(&mut collect_zone(&plane, FACE), 0.5);
    for (x, y, pixel) in plane.enumerate_pixels_mut() {
        if measure_radius(x, y) > BACKGROUND_RADIUS {
            pixel.0 = [median];
        }
    }
    (plane, median)
}

fn collect_zone(plane: &Plane, zone: Range<f32>) -> Vec<f32> {
    plane
        .enumerate_pixels()
        .filter(|&(x, y, _)| zone.contains(&measure_radius(x, y)))
        .map(|(_, _, pixel)| pixel[0])
        .collect()
}

fn measure_radius(x: u32, y: u32) -> f32 {
    let [x, y] = [x, y].map(|index| (2 * index + 1) as f32 / COIN_SIZE as f32 - 1.0);
    (x * x + y * y).sqrt()
}
