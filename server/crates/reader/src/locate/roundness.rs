//! Detects polygonal and scalloped coins: the radius of their silhouette is periodic in the angle.

use std::f32::consts::TAU;
use std::ops::{Range, RangeInclusive};

use super::edges::convert_to_opponent;
use super::geometry::{Ellipse, Point, create_unit_vector};
use super::pyramid::{Pyramid, sample_color};
use crate::statistics::compute_quantile;

const CORNER_COUNTS: RangeInclusive<u32> = 4..=16;
const RAY_COUNT: usize = 180;
const ANGLE_STEP: f32 = TAU / RAY_COUNT as f32;
/// Relative radii that are searched for the silhouette.
const SILHOUETTE_RADII: Range<f32> = 0.92..1.2;
const RADIUS_STEP: f32 = 0.008;
/// The silhouette is the outermost edge with this fraction of the strongest gradient on its ray.
const MIN_RELATIVE_MAGNITUDE: f32 = 0.5;
const MEDIAN_FILTER_LENGTH: usize = 5;
/// Amplitude of the radius, as a fraction of it. A dodecagon has 0.014.
const MIN_AMPLITUDE: f32 = 0.005;
/// A shadow or a tight crop also gives 4 lobes, but shallow ones.
const MIN_SQUARE_AMPLITUDE: f32 = 0.03;
/// How many times the amplitude of one corner count must exceed the noise.
const MIN_PROMINENCE: f32 = 4.0;

pub(super) fn has_protruding_corners(pyramid: &Pyramid, ellipse: &Ellipse) -> bool {
    let radii = trace_silhouette(pyramid, ellipse);
    let amplitudes: Vec<f32> = CORNER_COUNTS
        .map(|count| measure_amplitude(&radii, count))
        .collect();
    // The amplitudes of an irregular silhouette are inversely proportional to the frequency.
    let mut slopes: Vec<f32> = CORNER_COUNTS
        .zip(&amplitudes)
        .map(|(count, amplitude)| count as f32 * amplitude)
        .collect();
    let noise_slope = compute_quantile(&mut slopes, 0.5);
    CORNER_COUNTS
        .zip(amplitudes)
        .any(|(corner_count, amplitude)| {
            let noise_amplitude = noise_slope / corner_count as f32;
            let min_amplitude = if corner_count == 4 {
                MIN_SQUARE_AMPLITUDE
            } else {
                MIN_AMPLITUDE
            };
            amplitude >= min_amplitude.max(MIN_PROMINENCE * noise_amplitude)
        })
}

/// Returns the relative radius of the silhouette on each ray.
fn trace_silhouette(pyramid: &Pyramid, ellipse: &Ellipse) -> Vec<f32> {
    let radii: Vec<f32> = (0..RAY_COUNT + MEDIAN_FILTER_LENGTH - 1)
        .map(|index| find_outermost_edge(pyramid, ellipse, index as f32 * ANGLE_STEP))
        .collect();
    radii
        .windows(MEDIAN_FILTER_LENGTH)
        .map(|window| compute_quantile(&mut window.to_vec(), 0.5))
        .collect()
}

fn find_outermost_edge(pyramid: &Pyramid, ellipse: &Ellipse, angle: f32) -> f32 {
    let level = pyramid.select_level(2.0 * RADIUS_STEP * ellipse.minor_radius);
    let ray = ellipse.shape() * create_unit_vector(angle);
    let rim_point = ellipse.center() + ray;
    if rim_point.min() < 0.0 || (pyramid.size - rim_point).min() < 0.0 {
        return 1.0;
    }
    let get_radius = |index: usize| SILHOUETTE_RADII.start + index as f32 * RADIUS_STEP;
    let colors: Vec<_> = (0..)
        .map(get_radius)
        .take_while(|radius| SILHOUETTE_RADII.contains(radius))
        .map(|radius| {
            sample_color(
                &level.image,
                (ellipse.center() + ray * radius) / level.pixel_size,
            )
        })
        .map(convert_to_opponent)
        .collect();
    let magnitudes: Vec<f32> = colors
        .array_windows()
        .map(|[inner, _, outer]| (outer - inner).norm())
        .collect();
    let min_magnitude = MIN_RELATIVE_MAGNITUDE * magnitudes.iter().copied().fold(0.0, f32::max);
    get_radius(
        1 + magnitudes
            .iter()
            .rposition(|&magnitude| magnitude >= min_magnitude)
            .unwrap_or(0),
    )
}

fn measure_amplitude(radii: &[f32], frequency: u32) -> f32 {
    let terms = (0..).zip(radii).map(|(index, &radius)| {
        radius * create_unit_vector((index * frequency) as f32 * ANGLE_STEP)
    });
    2.0 * terms.sum::<Point>().norm() / radii.len() as f32
}
