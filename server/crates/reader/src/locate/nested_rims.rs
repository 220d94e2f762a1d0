//! Relations between two fitted rims when one lies inside the other.

use super::edges::EdgeMap;
use super::rim_fit::{HIGH_SUPPORT, Rim};
use crate::statistics::compute_mean;

/// Largest distance between the centres of two rings of one coin, as a fraction of the radius.
const MAX_RING_OFFSET: f32 = 0.03;
/// The same distance up to which a disc can be the core of a coin, although one fit is imprecise.
const MAX_CORE_OFFSET: f32 = 0.09;
/// A spurious fit has at least this much less support than the rim that it follows.
const MIN_SPURIOUS_SUPPORT_GAP: f32 = 0.1;
/// Radius of that rim over the radius of the spurious fit; a smaller one is part of the design.
const MIN_SPURIOUS_RADIUS_RATIO: f32 = 0.65;
/// Radius of a coin over that of its plate. A larger centred disc is a bimetallic core.
const MAX_CENTERED_COIN_RATIO: f32 = 0.55;
const MAX_OFF_CENTER_COIN_RATIO: f32 = 0.75;
/// Mean gradient on a plate over that on the coin that lies on it.
const MAX_PLATE_DETAIL: f32 = 0.25;
/// Fraction of the radius on both sides of a rim that does not count as surface detail.
const RIM_MARGIN: f32 = 0.2;

/// Whether `rim` follows an arc of the better supported `other` and then the background.
pub(super) fn is_spurious_fit_of(rim: &Rim, other: &Rim) -> bool {
    other.support > rim.support + MIN_SPURIOUS_SUPPORT_GAP
        && other.ellipse.major_radius > MIN_SPURIOUS_RADIUS_RATIO * rim.ellipse.major_radius
        && rim.ellipse.measure_distance(other.ellipse.center()) < 0.0
        && !is_concentric(rim, other)
}

/// Whether `rim` is a plate, a coaster or a capsule: blank except for the detailed `other` on it.
pub(super) fn is_plate_under(edge_maps: &[EdgeMap], rim: &Rim, other: &Rim) -> bool {
    let (plate, coin) = (rim.ellipse, other.ellipse);
    let is_centered =
        (coin.center() - plate.center()).norm() < MAX_CORE_OFFSET * plate.major_radius;
    let max_ratio = if is_centered {
        MAX_CENTERED_COIN_RATIO
    } else {
        MAX_OFF_CENTER_COIN_RATIO
    };
    if other.support < HIGH_SUPPORT
        || coin.major_radius > max_ratio * plate.major_radius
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

pub(super) fn is_concentric(first: &Rim, second: &Rim) -> bool {
    let (first, second) = (first.ellipse, second.ellipse);
    let shape_difference =
        first.shape() / first.major_radius - second.shape() / second.major_radius;
    (first.center() - second.center()).norm() <= MAX_RING_OFFSET * first.major_radius
        && shape_difference.amax() <= MAX_RING_OFFSET
}
