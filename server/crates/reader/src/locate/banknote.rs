//! Finds the quadrilateral of straight edges that best outlines a banknote.

use std::ops::RangeInclusive;

use super::edges::EdgeMap;
use super::geometry::{Point, RotatedRectangle};
use super::hough_lines::{Line, propose_lines};

/// Long side over short side, with an allowance for foreshortening.
const ASPECT_RATIOS: RangeInclusive<f32> = 1.25..=3.2;
/// Shortest side, as a fraction of the long edge of the photo.
const MIN_SIDE_FRACTION: f32 = 0.1;
/// Sine of the largest deviation of opposite sides from parallel, and of adjacent sides from
/// perpendicular, under perspective.
const MAX_SKEW: f32 = 0.26;
/// The fraction of each side that must lie on an edge.
const MIN_SIDE_SUPPORT: f32 = 0.55;
/// Score lost per pixel of a side that lies on no edge; a pixel on an edge gains 1.
const GAP_PENALTY: f32 = 2.0;
/// An edge that continues for this many pixels past a corner belongs to the table, not the paper.
const OVERSHOOT_LENGTH: f32 = 12.0;
const OVERSHOOT_PENALTY: f32 = 3.0;

type LinePair<'a> = [&'a Line; 2];

pub(super) fn find_rectangle(map: &EdgeMap) -> Option<RotatedRectangle> {
    let lines = propose_lines(map);
    let parallel_pairs: Vec<LinePair> = iter_pairs(&lines)
        .filter(|[first, second]| first.normal.perp(&second.normal).abs() <= MAX_SKEW)
        .collect();
    let (score, rectangle) = iter_pairs(&parallel_pairs)
        .filter(|[first, second]| first[0].normal.dot(&second[0].normal).abs() <= MAX_SKEW)
        .filter_map(|[first, second]| {
            score_quadrilateral(map, [first[0], second[0], first[1], second[1]])
        })
        .max_by(|first, second| first.0.total_cmp(&second.0))?;
    (score > 0.0).then_some(rectangle)
}

fn iter_pairs<T>(items: &[T]) -> impl Iterator<Item = [&T; 2]> {
    (items.iter().enumerate())
        .flat_map(|(index, first)| items[index + 1..].iter().map(move |second| [first, second]))
}

/// Returns the score of the quadrilateral with consecutive `sides`, and its enclosing rectangle in
/// photo pixels. Returns `None` when it cannot be a banknote.
fn score_quadrilateral(map: &EdgeMap, sides: [&Line; 4]) -> Option<(f32, RotatedRectangle)> {
    let min_length = MIN_SIDE_FRACTION * map.width.max(map.height) as f32;
    let corners = [0, 1, 2, 3].map(|index| sides[index].intersect_line(sides[(index + 3) % 4]));
    let score = (0..4)
        .map(|index| {
            score_side(
                sides[index],
                [corners[index], corners[(index + 1) % 4]],
                min_length,
            )
        })
        .sum::<Option<f32>>()?;

    let first_axis = corners[1] - corners[0] + corners[2] - corners[3];
    let second_axis = corners[2] - corners[1] + corners[3] - corners[0];
    let long_axis = if first_axis.norm() > second_axis.norm() {
        first_axis
    } else {
        second_axis
    };
    let rectangle = RotatedRectangle::from_points(
        &corners.map(|corner| corner * map.pixel_size),
        long_axis.normalize(),
    );
    ASPECT_RATIOS
        .contains(&(rectangle.width / rectangle.height))
        .then_some((score, rectangle))
}

fn score_side(line: &Line, corners: [Point; 2], min_length: f32) -> Option<f32> {
    let [first, second] = corners.map(|corner| corner.dot(&line.direction()));
    let (start, end) = (first.min(second), first.max(second));
    let length = end - start;
    let support = line.measure_support(start, end);
    if length < min_length || support < MIN_SIDE_SUPPORT * length {
        return None;
    }
    let overshoot = line.measure_support(start - OVERSHOOT_LENGTH, start)
        + line.measure_support(end, end + OVERSHOOT_LENGTH);
    Some(support - GAP_PENALTY * (length - support) - OVERSHOOT_PENALTY * overshoot)
}
