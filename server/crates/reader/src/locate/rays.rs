//! Finds the edges along rays cast from the centre of an ellipse. A position on a ray is a
//! relative radius: 1 is on the ellipse.

use std::f32::consts::TAU;
use std::ops::Range;

use nalgebra::Vector3;

use super::edges::{MIN_EDGE_MAGNITUDE, convert_to_opponent};
use super::geometry::{Ellipse, Point, create_unit_vector, rotate_quarter_turn};
use super::pyramid::{Pyramid, sample_color};

/// Divisible by 3 and 5, so that evenly spaced rays determine a circle or an ellipse.
pub(super) const RAY_COUNT: usize = 120;
/// An edge weaker than this fraction of the strongest one on its ray is ringing or a soft shadow.
const MIN_RELATIVE_MAGNITUDE: f32 = 0.15;
/// Tangent of the largest angle between the normal of an edge and its ray.
const MAX_EDGE_SLOPE: f32 = 0.45;

pub(super) struct RayEdge {
    pub radius: f32,
    pub magnitude: f32,
}

pub(super) struct Ray {
    /// Unit vector in the frame where the ellipse is the unit circle.
    pub direction: Point,
    /// The edges that are perpendicular to the ray, strongest first.
    pub edges: Vec<RayEdge>,
    /// Beyond this radius the photo has ended and no edge can be seen.
    pub max_visible_radius: f32,
}

/// Samples `radii` of each ray at intervals of `step`.
pub(super) fn cast_rays(
    pyramid: &Pyramid,
    ellipse: &Ellipse,
    radii: Range<f32>,
    step: f32,
) -> Vec<Ray> {
    let level = pyramid.select_level(1.5 * step * ellipse.minor_radius);
    let (center, shape) = (ellipse.center(), ellipse.shape());
    let sample_point = |point: Point| {
        convert_to_opponent(sample_color(
            &level.image,
            (center + shape * point) / level.pixel_size,
        ))
    };
    (0..RAY_COUNT)
        .map(|index| {
            let direction = create_unit_vector(TAU * index as f32 / RAY_COUNT as f32);
            Ray {
                direction,
                edges: find_edges(sample_point, direction, radii.clone(), step),
                max_visible_radius: measure_exit_radius(center, shape * direction, pyramid.size)
                    - step,
            }
        })
        .collect()
}

fn find_edges(
    sample_point: impl Fn(Point) -> Vector3<f32>,
    direction: Point,
    radii: Range<f32>,
    step: f32,
) -> Vec<RayEdge> {
    // The derivative consumes 3 samples at both ends, and the peak search 1.
    let sample_count = ((radii.end - radii.start) / step) as usize + 9;
    let colors: Vec<_> = (0..sample_count)
        .map(|index| sample_point(direction * (radii.start + (index as f32 - 4.0) * step)))
        .collect();
    let magnitudes: Vec<f32> = colors.array_windows().map(measure_sharp_gradient).collect();
    let max_magnitude = magnitudes.iter().copied().fold(0.0, f32::max);
    let min_magnitude = MIN_EDGE_MAGNITUDE.max(MIN_RELATIVE_MAGNITUDE * max_magnitude);
    let tangent_step = rotate_quarter_turn(direction) * step;

    let mut edges = Vec::new();
    for (index, &[before, magnitude, after]) in magnitudes.array_windows().enumerate() {
        if magnitude < min_magnitude || magnitude <= before || magnitude < after {
            continue;
        }
        let parabola_vertex = (before - after) / (2.0 * (before - 2.0 * magnitude + after));
        let radius = radii.start + (index as f32 + parabola_vertex) * step;
        let point = direction * radius;
        let tangent_magnitude =
            (sample_point(point + tangent_step) - sample_point(point - tangent_step)).norm() / 2.0;
        if tangent_magnitude <= MAX_EDGE_SLOPE * magnitude {
            edges.push(RayEdge { radius, magnitude });
        }
    }
    edges.sort_by(|first, second| second.magnitude.total_cmp(&first.magnitude));
    edges
}

/// The gradient at the middle sample, less the part that a wider baseline also sees. The penumbra
/// of a shadow is a ramp and cancels out, while the rim is a step and remains.
fn measure_sharp_gradient(colors: &[Vector3<f32>; 7]) -> f32 {
    let narrow = (colors[4] - colors[2]) / 2.0;
    let wide = (colors[6] - colors[0]) / 6.0;
    narrow.norm().min(1.5 * (narrow - wide).norm())
}

/// Returns the multiple of `vector` at which a ray from `origin` leaves an image of `size`.
fn measure_exit_radius(origin: Point, vector: Point, size: Point) -> f32 {
    let measure_axis = |axis: usize| {
        let distance = if vector[axis] > 0.0 {
            size[axis] - origin[axis]
        } else {
            origin[axis]
        };
        distance / vector[axis].abs()
    };
    measure_axis(0).min(measure_axis(1))
}
