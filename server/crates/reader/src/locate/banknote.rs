//! Finds the quadrilateral of straight edges that best outlines a banknote.

use std::ops::RangeInclusive;

use super::edges::{EdgeMap, select_edge_map};
use super::geometry::{Point, RotatedRectangle};
use super::hough_lines::{Line, propose_lines};
use super::pyramid::Pyramid;
use super::statistics::{compute_mean, compute_quantile};

/// Long side over short side, with an allowance for foreshortening.
const ASPECT_RATIOS: RangeInclusive<f32> = 1.25..=3.2;
/// Shortest side, as a share of the long edge of the photo.
const MIN_SIDE_SHARE: f32 = 0.07;
/// Sine of the largest deviation of opposite sides from parallel, and of adjacent sides from
/// perpendicular, under perspective.
const MAX_SKEW: f32 = 0.26;
/// The share of each side that must lie on an edge.
const MIN_SIDE_SUPPORT: f32 = 0.55;
/// Score lost per pixel of a side that lies on no edge; a pixel on an edge gains 1.
const GAP_PENALTY: f32 = 2.0;
/// An edge that continues for this many pixels past a corner belongs to the table, not the paper.
const OVERSHOOT_LENGTH: f32 = 12.0;
const OVERSHOOT_PENALTY: f32 = 3.0;
/// Edge strength outside the rectangle over that inside, above which it is a printed panel.
const MAX_CLUTTER: f32 = 0.7;
/// Smallest height of a printed frame, as a share of the short edge of its banknote.
const MIN_FRAME_SHARE: f32 = 0.6;
/// Just above the 4:3 of a phone camera.
const MIN_CROPPED_ASPECT_RATIO: f32 = 1.4;

type LinePair<'a> = [&'a Line; 2];

pub(super) fn find_banknote(pyramid: &Pyramid, edge_maps: &[EdgeMap]) -> Option<RotatedRectangle> {
    let map = edge_maps.first()?;
    let lines = propose_lines(map);
    let parallel_pairs: Vec<LinePair> = iter_pairs(&lines)
        .filter(|[first, second]| first.normal.perp(&second.normal).abs() <= MAX_SKEW)
        .collect();
    let (_, rectangle) = iter_pairs(&parallel_pairs)
        .filter(|[first, second]| first[0].normal.dot(&second[0].normal).abs() <= MAX_SKEW)
        .filter_map(|[first, second]| {
            score_quadrilateral(map, [first[0], second[0], first[1], second[1]])
        })
        .max_by(|first, second| first.0.total_cmp(&second.0))?;
    (measure_clutter(edge_maps, &rectangle) <= MAX_CLUTTER
        && !is_printed_frame(pyramid, &rectangle))
    .then_some(rectangle)
}

fn iter_pairs<T>(items: &[T]) -> impl Iterator<Item = [&T; 2]> {
    (items.iter().enumerate())
        .flat_map(|(index, first)| items[index + 1..].iter().map(move |second| [first, second]))
}

/// Returns the score of the quadrilateral with consecutive `sides`, and its enclosing rectangle in
/// photo pixels. Returns `None` when it cannot be a banknote.
fn score_quadrilateral(map: &EdgeMap, sides: [&Line; 4]) -> Option<(f32, RotatedRectangle)> {
    let min_length = MIN_SIDE_SHARE * map.width.max(map.height) as f32;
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

fn measure_clutter(edge_maps: &[EdgeMap], rectangle: &RotatedRectangle) -> f32 {
    let map = select_edge_map(edge_maps, rectangle.height / 14.0);
    let margin = 1.5 * map.pixel_size;
    let inside = map.collect_magnitudes(|point| rectangle.measure_distance(point) < margin);
    let outside = map.collect_magnitudes(|point| {
        (margin..rectangle.height).contains(&rectangle.measure_distance(point))
    });
    compute_mean(&outside) / compute_mean(&inside)
}

/// Whether `rectangle` is the printed frame of a banknote that fills the photo: it spans most of
/// the photo, and the paper margin around it is lighter than the print.
fn is_printed_frame(pyramid: &Pyramid, rectangle: &RotatedRectangle) -> bool {
    if !has_banknote_proportions(pyramid.size)
        || rectangle.height < MIN_FRAME_SHARE * pyramid.size.min()
    {
        return false;
    }
    let level = pyramid.select_level(rectangle.height / 40.0);
    let (mut inside, mut outside) = (Vec::new(), Vec::new());
    for (x, y, pixel) in level.image.enumerate_pixels() {
        let point = Point::new(x as f32 + 0.5, y as f32 + 0.5) * level.pixel_size;
        let lightnesses = if rectangle.measure_distance(point) < 0.0 {
            &mut inside
        } else {
            &mut outside
        };
        lightnesses.push(compute_mean(&pixel.0.map(f32::from)));
    }
    compute_quantile(&mut outside, 0.5) > compute_quantile(&mut inside, 0.5)
}

/// Whether a photo of `size` can be a banknote that is cropped to its edges.
pub(super) fn has_banknote_proportions(size: Point) -> bool {
    size.max() >= MIN_CROPPED_ASPECT_RATIO * size.min()
}
