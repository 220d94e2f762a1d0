//! Detects polygonal and scalloped coins. Their corners protrude from the fitted ellipse at regular
//! angles, so the colour on a ring just outside it is periodic.

use std::f32::consts::TAU;
use std::ops::RangeInclusive;

use nalgebra::{Matrix3x2, Vector3};

use super::edges::convert_to_opponent;
use super::geometry::{Ellipse, create_unit_vector};
use super::pyramid::{Pyramid, sample_color};

const CORNER_COUNTS: RangeInclusive<u32> = 4..=16;
/// Relative radii of the sampled rings.
const RING_RADII: [f32; 6] = [1.01, 1.02, 1.035, 1.06, 1.1, 1.15];
const RING_SAMPLE_COUNT: usize = 180;
/// Share of the colour variance on a ring that one corner count must explain.
const MIN_PERIODIC_SHARE: f32 = 0.25;
/// Standard deviation of the periodic component, in 8-bit levels, below which it is texture.
const MIN_PERIODIC_DEVIATION: f32 = 6.0;

pub(super) fn has_protruding_corners(pyramid: &Pyramid, ellipse: &Ellipse) -> bool {
    RING_RADII
        .iter()
        .any(|&radius| is_periodic(&sample_ring(pyramid, ellipse, radius)))
}

/// Returns the angle and colour of each ring point that is inside the photo.
fn sample_ring(pyramid: &Pyramid, ellipse: &Ellipse, radius: f32) -> Vec<(f32, Vector3<f32>)> {
    let level = pyramid.select_level(ellipse.minor_radius / 64.0);
    let shape = ellipse.shape() * radius;
    (0..RING_SAMPLE_COUNT)
        .filter_map(|index| {
            let angle = TAU * index as f32 / RING_SAMPLE_COUNT as f32;
            let point = ellipse.center() + shape * create_unit_vector(angle);
            let is_inside = point.min() >= 0.0 && (pyramid.size - point).min() >= 0.0;
            let color = sample_color(&level.image, point / level.pixel_size);
            is_inside.then_some((angle, convert_to_opponent(color)))
        })
        .collect()
}

fn is_periodic(ring: &[(f32, Vector3<f32>)]) -> bool {
    if ring.len() < RING_SAMPLE_COUNT * 3 / 4 {
        return false;
    }
    let sample_count = ring.len() as f32;
    let mean = ring.iter().map(|(_, color)| color).sum::<Vector3<f32>>() / sample_count;
    let measure_harmonic_variance = |frequency: u32| {
        let coefficients: Matrix3x2<f32> = ring
            .iter()
            .map(|(angle, color)| {
                (color - mean) * create_unit_vector(frequency as f32 * angle).transpose()
            })
            .sum();
        2.0 * (coefficients / sample_count).norm_squared()
    };
    let total_variance = ring
        .iter()
        .map(|(_, color)| (color - mean).norm_squared())
        .sum::<f32>()
        / sample_count;
    // The lowest frequencies are the shadow and the lighting.
    let shading_variance: f32 = (1..*CORNER_COUNTS.start())
        .map(measure_harmonic_variance)
        .sum();
    let periodic_variance = CORNER_COUNTS
        .map(measure_harmonic_variance)
        .fold(0.0, f32::max);
    periodic_variance >= MIN_PERIODIC_DEVIATION.powi(2)
        && periodic_variance >= MIN_PERIODIC_SHARE * (total_variance - shading_variance)
}
