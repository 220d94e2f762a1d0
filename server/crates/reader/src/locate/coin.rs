use super::edges::{EdgeMap, select_edge_map};
use super::geometry::{Ellipse, Point};
use super::hough_circles::propose_circles;
use super::pyramid::Pyramid;
use super::rim_fit::{Rim, fit_rim};
use super::statistics::compute_quantile;

/// Sampling steps, as a share of the radius. The coarse one tolerates a polygonal rim.
const COARSE_STEP: f32 = 1.0 / 36.0;
const FINE_STEP: f32 = 1.0 / 100.0;
const MIN_SUPPORT: f32 = 0.7;
/// An outer ring needs less support, because the inner one is already evidence of a coin.
const MIN_OUTER_SUPPORT: f32 = 0.6;
/// Minor radius over major radius of a coin that is tilted by about 50 degrees.
const MIN_AXIS_RATIO: f32 = 0.65;
/// Bounds the steps outwards from a bimetallic core over a bead circle and the raised border.
const MAX_RING_COUNT: usize = 4;

/// Returns the outer rims of the round objects in the photo, largest first.
pub(super) fn find_rims(pyramid: &Pyramid, edge_maps: &[EdgeMap]) -> Vec<Rim> {
    // A tightly cropped coin has too little background around it to collect votes.
    let center = pyramid.size / 2.0;
    let mut circles = propose_circles(edge_maps);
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
    for rim in coarse_rims {
        if !rims
            .iter()
            .any(|outer| outer.ellipse.contains(rim.ellipse.center()))
        {
            rims.push(Rim {
                ellipse: refine_to_outer_edge(pyramid, rim.ellipse),
                ..rim
            });
        }
    }
    rims
}

fn fit_coarse_rim(pyramid: &Pyramid, circle: &Ellipse) -> Option<Rim> {
    let first_fit = fit_rim(pyramid, circle, 0.75..1.3, COARSE_STEP)?;
    if !is_plausible(&first_fit, MIN_SUPPORT * 0.7) {
        return None;
    }
    fit_rim(pyramid, &first_fit.ellipse, 0.88..1.12, COARSE_STEP)
        .filter(|rim| is_plausible(rim, MIN_SUPPORT))
}

/// The strongest ring of a coin is often the inner edge of its raised border.
fn refine_to_outer_edge(pyramid: &Pyramid, coarse_ellipse: Ellipse) -> Ellipse {
    let fit_ring = |ellipse: &Ellipse, radii| {
        let rim = fit_rim(pyramid, ellipse, radii, FINE_STEP)?;
        is_plausible(&rim, MIN_OUTER_SUPPORT).then_some(rim.ellipse)
    };
    let mut ellipse = fit_ring(&coarse_ellipse, 0.95..1.05).unwrap_or(coarse_ellipse);
    for _ in 0..MAX_RING_COUNT {
        match fit_ring(&ellipse, 1.015..1.25) {
            Some(outer_ellipse) => ellipse = outer_ellipse,
            None => break,
        }
    }
    ellipse
}

fn is_plausible(rim: &Rim, min_support: f32) -> bool {
    rim.support >= min_support
        && rim.ellipse.minor_radius >= MIN_AXIS_RATIO * rim.ellipse.major_radius
}

/// Returns the strength of the edges around `ellipse` over the strength of its rim, at a
/// resolution that blurs away wood grain and fabric but not the print of a banknote.
pub(super) fn measure_clutter(edge_maps: &[EdgeMap], ellipse: &Ellipse) -> f32 {
    let map = select_edge_map(edge_maps, ellipse.minor_radius / 8.0);
    let measure_distance = |point: Point| (point - ellipse.center()).norm();
    let rim_distances =
        ellipse.minor_radius - map.pixel_size..ellipse.major_radius + map.pixel_size;
    let outer_distances = 1.3 * ellipse.major_radius..4.0 * ellipse.major_radius;
    let mut rim = map.collect_magnitudes(|point| rim_distances.contains(&measure_distance(point)));
    let mut outer =
        map.collect_magnitudes(|point| outer_distances.contains(&measure_distance(point)));
    compute_quantile(&mut outer, 0.85) / compute_quantile(&mut rim, 0.6).max(f32::EPSILON)
}
