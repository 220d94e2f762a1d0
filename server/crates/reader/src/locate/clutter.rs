//! A piece on a table has most of the strong edges of its photo. A seal or a panel printed on a
//! banknote has fewer than the rest of the design.

use super::edges::EdgeMap;
use super::geometry::{Outline, RotatedRectangle};
use crate::statistics::compute_quantile;

/// Minimum pixels across the piece. So coarse a map blurs away wood grain and fabric.
const MIN_PIECE_RESOLUTION: f32 = 18.0;
/// An edge is strong from this fraction of the typical magnitude along the outline.
const STRONG_EDGE_FRACTION: f32 = 0.7;
/// How far the gradient of an outline spreads, in pixels of the edge map.
const EDGE_SPREAD: f32 = 2.0;

/// Returns the count of strong edge pixels outside `outlines` over the count on and inside them.
/// With a `container`, only its interior is counted. `outlines` must not be empty.
pub(super) fn measure_clutter(
    edge_maps: &[EdgeMap],
    outlines: &[Outline],
    container: Option<RotatedRectangle>,
) -> f32 {
    let max_pixel_size = outlines[0].short_side() / MIN_PIECE_RESOLUTION;
    let map = edge_maps
        .iter()
        .rfind(|map| map.pixel_size <= max_pixel_size)
        .unwrap_or(&edge_maps[0]);
    let margin = EDGE_SPREAD * map.pixel_size;

    let (mut on_outline, mut inside, mut outside) = (Vec::new(), Vec::new(), Vec::new());
    for (position, gradient) in map.iter_gradients() {
        let point = position * map.pixel_size;
        let distance = outlines
            .iter()
            .map(|outline| outline.measure_distance(point))
            .fold(f32::INFINITY, f32::min);
        if distance.abs() <= map.pixel_size {
            on_outline.push(gradient.magnitude);
        }
        if distance <= margin {
            inside.push(gradient.magnitude);
        } else if container.is_none_or(|container| container.measure_distance(point) < -margin) {
            outside.push(gradient.magnitude);
        }
    }

    let min_magnitude = STRONG_EDGE_FRACTION * compute_quantile(&mut on_outline, 0.7);
    let count_strong = |magnitudes: &[f32]| {
        magnitudes
            .iter()
            .filter(|&&value| value >= min_magnitude)
            .count()
    };
    count_strong(&outside) as f32 / count_strong(&inside).max(1) as f32
}
