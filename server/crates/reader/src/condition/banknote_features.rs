//! Circulation folds a banknote, wrinkles and soils its blank paper, and wears its edges and corners.

use std::ops::Range;

use image::{GenericImageView, Luma, RgbImage, imageops};

use super::Features;
use super::plane::{
    EPSILON, MIN_LIGHTNESS, Plane, compute_lightness, compute_logarithm, extract_plane,
    split_into_bands,
};
use crate::locate::{RotatedRectangle, rectify_banknote};
use crate::statistics::{compute_mean, compute_quantile};

const BANKNOTE_WIDTH: u32 = 560;
const MIN_HEIGHT: u32 = 100;
const WRINKLE_SIGMAS: [f32; 3] = [1.0, 2.0, 4.0];
const TILE_SIZE: u32 = 14;
/// Fraction of the tiles, flattest first, that counts as blank paper.
const BLANK_FRACTION: f32 = 0.125;
/// Where the centre fold lies, as fractions of the width.
const FOLD_ZONE: Range<f32> = 0.47..0.53;
/// Distance from the edge of the paper at which its margin is sampled, in pixels.
const MARGIN_INSET: u32 = 3;

/// Returns `None` when the banknote is too small or too dark to measure.
pub fn measure_banknote_features(
    image: &RgbImage,
    rectangle: &RotatedRectangle,
) -> Option<Features> {
    let lightness = extract_plane(
        &rectify_banknote(image, rectangle, BANKNOTE_WIDTH),
        compute_lightness,
    );
    if lightness.height() < MIN_HEIGHT
        || compute_quantile(&mut lightness.to_vec(), 0.5) < MIN_LIGHTNESS
    {
        return None;
    }

    let mut features = Features::new();
    for (band, sigma) in split_into_bands(&lightness, &WRINKLE_SIGMAS)
        .iter()
        .zip(WRINKLE_SIGMAS)
    {
        let roughness = average_tiles(band, |x, y| band[(x, y)][0].abs());
        let ridges = detect_vertical_ridges(&lightness, sigma);
        let blank_roughness = compute_quantile(&mut roughness.clone(), BLANK_FRACTION / 2.0);
        features.insert(
            format!("soiling_{sigma}px"),
            compute_logarithm(blank_roughness),
        );
        features.insert(
            format!("wrinkles_{sigma}px"),
            measure_wrinkles(&ridges, &roughness, sigma),
        );
        features.insert(
            format!("center_fold_{sigma}px"),
            measure_center_fold(&ridges),
        );
    }
    features.insert("edge_wear".to_owned(), measure_edge_wear(&lightness));
    features.insert("corner_wear".to_owned(), measure_corner_wear(&lightness));
    Some(features)
}

/// Returns the fraction of the curvature that is horizontal: near 1 on a dark vertical line, near
/// -1 on a light one, whatever its contrast.
fn detect_vertical_ridges(lightness: &Plane, sigma: f32) -> Plane {
    let blurred = imageops::blur(lightness, sigma);
    let (width, height) = blurred.dimensions();
    Plane::from_fn(width, height, |x, y| {
        let (x, y) = (x.clamp(1, width - 2), y.clamp(1, height - 2));
        let center = blurred[(x, y)][0];
        let horizontal = blurred[(x - 1, y)][0] + blurred[(x + 1, y)][0] - 2.0 * center;
        let vertical = blurred[(x, y - 1)][0] + blurred[(x, y + 1)][0] - 2.0 * center;
        let noise = 2.0 * EPSILON * (center + EPSILON) / sigma.powi(2);
        Luma([horizontal / (horizontal.abs() + vertical.abs() + noise)])
    })
}

/// How far the ridges on blank paper continue vertically, as wrinkles do and noise does not.
fn measure_wrinkles(ridges: &Plane, roughness: &[f32], sigma: f32) -> f32 {
    let half_length = (6.0 * sigma) as u32;
    let coherences = average_tiles(ridges, |x, y| {
        average_column(
            ridges,
            x,
            y.saturating_sub(half_length)..(y + half_length).min(ridges.height()),
        )
        .abs()
    });
    let max_roughness = compute_quantile(&mut roughness.to_vec(), BLANK_FRACTION);
    let blank_tiles = coherences
        .into_iter()
        .zip(roughness)
        .filter(|&(_, &roughness)| roughness <= max_roughness);
    compute_mean(
        &blank_tiles
            .map(|(coherence, _)| coherence)
            .collect::<Vec<_>>(),
    )
}

/// The strength of a vertical line near the centre, in the third of the height where it is weakest.
fn measure_center_fold(ridges: &Plane) -> f32 {
    let [start, end] =
        [FOLD_ZONE.start, FOLD_ZONE.end].map(|fraction| (fraction * ridges.width() as f32) as u32);
    let third_height = ridges.height() / 3;
    let measure_third = |index: u32| {
        let rows = index * third_height..(index + 1) * third_height;
        (start..end)
            .map(|x| average_column(ridges, x, rows.clone()).abs())
            .fold(0.0, f32::max)
    };
    (0..3).map(measure_third).fold(1.0, f32::min)
}

/// How uneven the margin is along the two long edges.
fn measure_edge_wear(lightness: &Plane) -> f32 {
    let mut amplitudes = Vec::new();
    for y in [MARGIN_INSET, lightness.height() - 1 - MARGIN_INSET] {
        let row = lightness.view(0, y, lightness.width(), 1).to_image();
        amplitudes.extend(
            split_into_bands(&row, &[1.5, 10.0])[1]
                .iter()
                .map(|contrast| contrast.abs()),
        );
    }
    compute_logarithm(compute_quantile(&mut amplitudes, 0.5))
}

/// How much the tip of each corner differs from the paper beside it. A rounded or folded corner
/// shows the background.
fn measure_corner_wear(lightness: &Plane) -> f32 {
    let read_corners = |inset: u32| {
        let (right, bottom) = (
            lightness.width() - 1 - inset,
            lightness.height() - 1 - inset,
        );
        [
            (inset, inset),
            (right, inset),
            (inset, bottom),
            (right, bottom),
        ]
        .map(|position| lightness[position][0])
    };
    let (tip_lightness, paper_lightness) = (read_corners(0), read_corners(2 * MARGIN_INSET));
    let mean_lightness = compute_mean(lightness);
    compute_mean(&[0, 1, 2, 3].map(|corner| {
        ((tip_lightness[corner] - paper_lightness[corner]).abs() / mean_lightness).sqrt()
    }))
}

/// Returns the mean of `measure_pixel` over each whole tile of `plane`.
fn average_tiles(plane: &Plane, measure_pixel: impl Fn(u32, u32) -> f32) -> Vec<f32> {
    let (column_count, row_count) = (plane.width() / TILE_SIZE, plane.height() / TILE_SIZE);
    let mut means = vec![0.0; (column_count * row_count) as usize];
    for y in 0..row_count * TILE_SIZE {
        for x in 0..column_count * TILE_SIZE {
            let tile_index = y / TILE_SIZE * column_count + x / TILE_SIZE;
            means[tile_index as usize] += measure_pixel(x, y) / TILE_SIZE.pow(2) as f32;
        }
    }
    means
}

fn average_column(plane: &Plane, x: u32, rows: Range<u32>) -> f32 {
    let row_count = rows.len() as f32;
    rows.map(|y| plane[(x, y)][0]).sum::<f32>() / row_count
}
