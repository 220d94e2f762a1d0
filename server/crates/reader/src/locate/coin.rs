use std::ops::Range;

use super::edges::EdgeMap;
use super::geometry::Ellipse;
use super::hough_circles::propose_circles;
use super::pyramid::Pyramid;
use super::rim_fit::{Rim, fit_rim};
use super::statistics::compute_mean;

/// Sampling steps, as a share of the radius. The coarse one tolerates a polygonal rim.
const COARSE_STEP: f32 = 1.0 / 36.0;
const FINE_STEP: f32 = 1.0 / 100.0;

// The relative radii that each fit searches around the preceding ellipse.
const FIRST_FIT_RADII: Range<f32> = 0.75..1.3;
const SECOND_FIT_RADII: Range<f32> = 0.88..1.12;
const BIMETALLIC_RING_RADII: Range<f32> = 1.2..1.65;
/// Mostly inwards, because a coarse fit can include the shadow.
const FINE_FIT_RADII: Range<f32> = 0.88..1.05;
const BORDER_RADII: Range<f32> = 1.015..1.25;

const MIN_FIRST_FIT_SUPPORT: f32 = 0.5;
const MIN_SUPPORT: f32 = 0.7;
/// An outer ring needs less support, because the inner one is already evidence of a coin.
const MIN_OUTER_SUPPORT: f32 = 0.6;
/// Background texture never reaches this support.
const CERTAIN_SUPPORT: f32 = 0.85;
/// Minor radius over major radius of a coin that is tilted by about 50 degrees.
const MIN_AXIS_RATIO: f32 = 0.65;
/// Bounds the steps outwards over a bead circle and the raised border.
const MAX_RING_COUNT: usize = 3;
/// Largest distance between the centres of two rings of one coin, as a share of the radius.
const MAX_RING_OFFSET: f32 = 0.03;
/// Smallest coin, as a share of the short edge of the photo.
const MIN_DIAMETER_SHARE: f32 = 0.07;
/// A round object with a smaller share of the radius of the largest one is not a second coin.
const MIN_RELATIVE_RADIUS: f32 = 0.5;
/// Below the ratio of a bimetallic core to its ring.
const MAX_COIN_TO_PLATE_RATIO: f32 = 0.55;
/// Mean gradient on a plate over that on the coin that lies on it.
const MAX_PLATE_DETAIL: f32 = 0.25;
/// Share of the radius on both sides of a rim that does not count as surface detail.
const RIM_MARGIN: f32 = 0.2;

/// Returns the outer rims of the round objects in the photo, largest first.
pub(super) fn find_rims(pyramid: &Pyramid, edge_maps: &[EdgeMap]) -> Vec<Rim> {
    let center = pyramid.size / 2.0;
    let mut circles = propose_circles(edge_maps, MIN_DIAMETER_SHARE * center.min());
    // A tightly cropped coin has too little background around it to collect votes.
    circles.push(Ellipse::from_circle(center.x, center.y, center.min()));

    let mut coarse_rims: Vec<Rim> = circles
        .iter()
        .filter_map(|circle| fit_coarse_rim(pyramid, circle))
        .collect();
    coarse_rims.sort_by(|first, second| {
        second
            .ellipse
            .minor_radius
            .total_cmp(&first.ellipse.minor_radius)
    });

    let mut rims: Vec<Rim> = Vec::new();
    for rim in &coarse_rims {
        let min_radius = rims.first().map_or(0.0, |largest| {
            MIN_RELATIVE_RADIUS * largest.ellipse.major_radius
        });
        let is_nested = rims
            .iter()
            .any(|outer| outer.ellipse.measure_distance(rim.ellipse.center()) < 0.0);
        let is_superseded_by =
            |other| is_misfit_of(rim, other) || is_plate_under(edge_maps, rim, other);
        if rim.ellipse.major_radius >= min_radius
            && !is_nested
            && !coarse_rims.iter().any(is_superseded_by)
        {
            rims.push(refine_to_outer_edge(pyramid, *rim));
        }
    }
    rims
}

/// Whether `rim` follows an arc of the better supported `other` and then strays into the background.
fn is_misfit_of(rim: &Rim, other: &Rim) -> bool {
    other.support > rim.support + 0.1
        && other.ellipse.major_radius > 0.65 * rim.ellipse.major_radius
        && rim.ellipse.measure_distance(other.ellipse.center()) < 0.0
        && !is_concentric(rim, other)
}

/// Whether `rim` is a plate, a coaster or a capsule: blank except for the detailed `other` on it.
fn is_plate_under(edge_maps: &[EdgeMap], rim: &Rim, other: &Rim) -> bool {
    let (plate, coin) = (rim.ellipse, other.ellipse);
    if other.support < CERTAIN_SUPPORT
        || coin.major_radius > MAX_COIN_TO_PLATE_RATIO * plate.major_radius
        || plate.measure_distance(coin.center()) > 0.0
    {
        return false;
    }
    let map = &edge_maps[0];
    let (mut coin_magnitudes, mut plate_magnitudes) = (Vec::new(), Vec::new());
    for (position, gradient) in map.iter_gradients() {
        let [plate_distance, coin_distance] = [plate, coin].map(|ellipse| {
            ellipse.measure_distance(position * map.pixel_size) / ellipse.minor_radius
        });
        if coin_distance < -RIM_MARGIN {
            coin_magnitudes.push(gradient.magnitude);
        } else if coin_distance > RIM_MARGIN && plate_distance < -RIM_MARGIN {
            plate_magnitudes.push(gradient.magnitude);
        }
    }
    compute_mean(&plate_magnitudes) < MAX_PLATE_DETAIL * compute_mean(&coin_magnitudes)
}

fn is_concentric(first: &Rim, second: &Rim) -> bool {
    let (first, second) = (first.ellipse, second.ellipse);
    let shape_difference =
        first.shape() / first.major_radius - second.shape() / second.major_radius;
    (first.center() - second.center()).norm() <= MAX_RING_OFFSET * first.major_radius
        && shape_difference.amax() <= MAX_RING_OFFSET
}

fn fit_coarse_rim(pyramid: &Pyramid, circle: &Ellipse) -> Option<Rim> {
    let first_fit = fit_rim(pyramid, circle, FIRST_FIT_RADII, COARSE_STEP)?;
    if !is_plausible(&first_fit, MIN_FIRST_FIT_SUPPORT) {
        return None;
    }
    fit_rim(pyramid, &first_fit.ellipse, SECOND_FIT_RADII, COARSE_STEP)
        .filter(|rim| is_plausible(rim, MIN_SUPPORT))
}

/// The strongest ring of a coin is often a bimetallic core or the inner edge of the raised border.
fn refine_to_outer_edge(pyramid: &Pyramid, inner_rim: Rim) -> Rim {
    let fit_ring = |rim: &Rim, radii, step| {
        fit_rim(pyramid, &rim.ellipse, radii, step)
            .filter(|ring| is_plausible(ring, MIN_OUTER_SUPPORT))
    };
    let coarse_rim = fit_ring(&inner_rim, BIMETALLIC_RING_RADII, COARSE_STEP)
        .filter(|ring| ring.support >= CERTAIN_SUPPORT || is_concentric(ring, &inner_rim))
        .unwrap_or(inner_rim);
    let mut rim = fit_ring(&coarse_rim, FINE_FIT_RADII, FINE_STEP).unwrap_or(coarse_rim);
    for _ in 0..MAX_RING_COUNT {
        match fit_ring(&rim, BORDER_RADII, FINE_STEP) {
            Some(ring) if is_concentric(&ring, &rim) => rim = ring,
            _ => break,
        }
    }
    Rim {
        support: rim.support.max(coarse_rim.support),
        ..rim
    }
}

fn is_plausible(rim: &Rim, min_support: f32) -> bool {
    rim.support >= min_support
        && rim.ellipse.minor_radius >= MIN_AXIS_RATIO * rim.ellipse.major_radius
}
