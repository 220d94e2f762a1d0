use std::ops::Range;

use super::edges::EdgeMap;
use super::geometry::Ellipse;
use super::hough_circles::propose_circles;
use super::nested_rims::{is_concentric, is_plate_under, is_spurious_fit_of};
use super::pyramid::Pyramid;
use super::rim_fit::{HIGH_SUPPORT, Rim, fit_rim};

/// Sampling steps, as a fraction of the radius. The coarse one tolerates a polygonal rim.
const SCALLOPED_STEP: f32 = 1.0 / 8.0;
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
/// Minor radius over major radius of a coin that is tilted by about 50 degrees.
const MIN_AXIS_RATIO: f32 = 0.65;
/// Steps outwards over a bead circle and the raised border. Further rings belong to a holder.
const MAX_RING_COUNT: usize = 2;
/// Smallest coin, as a fraction of the short edge of the photo.
const MIN_DIAMETER_FRACTION: f32 = 0.07;
/// A round object with a smaller fraction of the radius of the largest one is not a second coin.
const MIN_RELATIVE_RADIUS: f32 = 0.5;

/// Returns the outer rims of the round objects in the photo, largest first.
pub(super) fn find_rims(pyramid: &Pyramid, edge_maps: &[EdgeMap]) -> Vec<Rim> {
    let center = pyramid.size / 2.0;
    let mut circles = propose_circles(edge_maps, MIN_DIAMETER_FRACTION * center.min());
    // A tightly cropped coin has too little background around it to collect votes.
    circles.push(Ellipse::from_circle(center.x, center.y, center.min()));

    let mut coarse_rims: Vec<Rim> = circles
        .iter()
        .filter_map(|circle| fit_coarse_rim(pyramid, circle))
        .collect();
    if coarse_rims.is_empty() {
        return Vec::from_iter(fit_scalloped_rim(pyramid, &circles));
    }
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
            |other| is_spurious_fit_of(rim, other) || is_plate_under(edge_maps, rim, other);
        if rim.ellipse.major_radius >= min_radius
            && !is_nested
            && !coarse_rims.iter().any(is_superseded_by)
        {
            rims.push(refine_to_outer_edge(pyramid, *rim));
        }
    }
    rims
}

fn fit_coarse_rim(pyramid: &Pyramid, circle: &Ellipse) -> Option<Rim> {
    let first_fit = fit_rim(pyramid, circle, FIRST_FIT_RADII, COARSE_STEP)?;
    if !is_plausible(&first_fit, MIN_FIRST_FIT_SUPPORT) {
        return None;
    }
    fit_rim(pyramid, &first_fit.ellipse, SECOND_FIT_RADII, COARSE_STEP)
        .filter(|rim| is_plausible(rim, MIN_SUPPORT))
}

/// Fits at a resolution that blurs the lobes away. So wide a tolerance inflates the support, so
/// `MIN_SUPPORT` is reported instead.
fn fit_scalloped_rim(pyramid: &Pyramid, circles: &[Ellipse]) -> Option<Rim> {
    circles
        .iter()
        .filter_map(|circle| fit_rim(pyramid, circle, FIRST_FIT_RADII, SCALLOPED_STEP))
        .filter(|rim| is_plausible(rim, MIN_SUPPORT))
        .max_by(|first, second| first.support.total_cmp(&second.support))
        .map(|rim| Rim {
            support: MIN_SUPPORT,
            ..rim
        })
}

/// The strongest ring of a coin is often a bimetallic core or the inner edge of the raised border.
fn refine_to_outer_edge(pyramid: &Pyramid, inner_rim: Rim) -> Rim {
    let fit_ring = |rim: &Rim, radii, step| {
        fit_rim(pyramid, &rim.ellipse, radii, step)
            .filter(|ring| is_plausible(ring, MIN_OUTER_SUPPORT))
    };
    let coarse_rim = fit_ring(&inner_rim, BIMETALLIC_RING_RADII, COARSE_STEP)
        .filter(|ring| ring.support >= HIGH_SUPPORT || is_concentric(ring, &inner_rim))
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
