//! A gradient Hough transform that proposes the sides of a banknote.

use std::f32::consts::PI;

use nalgebra::Matrix2;

use super::edges::{EdgeMap, EdgePixel, MIN_EDGE_MAGNITUDE};
use super::geometry::{Point, PrincipalAxes, create_unit_vector, rotate_quarter_turn};

const ANGLE_BIN_COUNT: usize = 120;
/// In pixels of the edge map, like every length in this module.
const OFFSET_BIN_SIZE: f32 = 2.0;
/// An edge pixel votes for this many angle bins on each side of its own.
const ANGLE_BIN_SPREAD: usize = 4;
const MIN_VOTE_WEIGHT: f32 = 6.0;
const MAX_LINE_COUNT: usize = 44;
/// Keeps wood grain from using up `MAX_LINE_COUNT`.
const MAX_PARALLEL_LINE_COUNT: usize = 14;
/// Cosine of the largest angle between a line and an edge that belongs to it.
const MIN_ALIGNMENT: f32 = 0.95;
const INLIER_DISTANCE: f32 = 1.6;
/// An edge with the same colour at this distance on both sides is a thin line.
const STEP_DISTANCE: f32 = 4.0;
/// A thin line is more often a joint between tiles than the shadow of white paper on a white table.
const THIN_LINE_SUPPORT: f32 = 0.6;

/// The points whose projection on `normal` is `offset`.
pub(super) struct Line {
    pub normal: Point,
    offset: f32,
    /// Running count of the pixels along the line that lie on an edge. The middle entry is at
    /// the point closest to the origin.
    cumulative_support: Vec<f32>,
}

impl Line {
    fn from_inliers(map: &EdgeMap, inliers: &[&EdgePixel]) -> Self {
        let total_weight: f32 = inliers.iter().map(|pixel| pixel.weight).sum();
        let centroid = inliers
            .iter()
            .map(|pixel| pixel.position * pixel.weight)
            .sum::<Point>()
            / total_weight;
        let scatter: Matrix2<f32> = inliers
            .iter()
            .map(|pixel| {
                (pixel.position - centroid) * (pixel.position - centroid).transpose() * pixel.weight
            })
            .sum();
        let normal = rotate_quarter_turn(PrincipalAxes::from_tensor(scatter).direction);
        let offset = centroid.dot(&normal);
        Self {
            normal,
            offset,
            cumulative_support: accumulate_support(map, normal, offset),
        }
    }

    pub fn direction(&self) -> Point {
        rotate_quarter_turn(self.normal)
    }

    /// The lines must not be parallel.
    pub fn intersect_line(&self, other: &Line) -> Point {
        (self.direction() * other.offset - other.direction() * self.offset)
            / self.normal.perp(&other.normal)
    }

    /// Returns the length that lies on an edge between two projections on `direction`.
    pub fn measure_support(&self, start: f32, end: f32) -> f32 {
        let last_index = self.cumulative_support.len() - 1;
        let get_count = |projection: f32| {
            self.cumulative_support
                [((projection + last_index as f32 / 2.0) as usize).min(last_index)]
        };
        get_count(end) - get_count(start)
    }
}

/// Returns the most voted lines. The votes of each line's pixels are subtracted, so that one edge
/// yields one line.
pub(super) fn propose_lines(map: &EdgeMap) -> Vec<Line> {
    let mut accumulator = Accumulator::new(measure_diagonal(map));
    let mut pixels: Vec<&EdgePixel> = map.edge_pixels.iter().collect();
    for pixel in &pixels {
        accumulator.add_votes(pixel, pixel.weight);
    }

    let mut lines = Vec::new();
    while lines.len() < MAX_LINE_COUNT
        && let Some((normal, offset)) = accumulator.take_peak()
    {
        let is_inlier = |pixel: &mut &EdgePixel| {
            (pixel.position.dot(&normal) - offset).abs() <= INLIER_DISTANCE
                && pixel.normal.dot(&normal).abs() >= MIN_ALIGNMENT
        };
        let inliers: Vec<&EdgePixel> = pixels.extract_if(.., is_inlier).collect();
        for pixel in &inliers {
            accumulator.add_votes(pixel, -pixel.weight);
        }
        lines.push(Line::from_inliers(map, &inliers));
    }
    lines
}

struct Accumulator {
    normals: Vec<Point>,
    max_offset: f32,
    offset_bin_count: usize,
    votes: Vec<f32>,
    peak_angle_bins: Vec<usize>,
}

impl Accumulator {
    fn new(max_offset: f32) -> Self {
        let offset_bin_count = (2.0 * max_offset / OFFSET_BIN_SIZE) as usize + 1;
        let angles = (0..ANGLE_BIN_COUNT).map(|bin| PI * bin as f32 / ANGLE_BIN_COUNT as f32);
        Self {
            normals: angles.map(create_unit_vector).collect(),
            max_offset,
            offset_bin_count,
            votes: vec![0.0; ANGLE_BIN_COUNT * offset_bin_count],
            peak_angle_bins: Vec::new(),
        }
    }

    fn add_votes(&mut self, pixel: &EdgePixel, weight: f32) {
        // The added full turn keeps the bin numbers positive.
        let half_turns = pixel.normal.y.atan2(pixel.normal.x) / PI + 2.0;
        let center_bin = (half_turns * ANGLE_BIN_COUNT as f32 + 0.5) as usize;
        for bin in center_bin - ANGLE_BIN_SPREAD..=center_bin + ANGLE_BIN_SPREAD {
            let angle_bin = bin % ANGLE_BIN_COUNT;
            let offset = pixel.position.dot(&self.normals[angle_bin]);
            let offset_bin = ((offset + self.max_offset) / OFFSET_BIN_SIZE) as usize;
            self.votes[angle_bin * self.offset_bin_count + offset_bin] += weight;
        }
    }

    /// Returns the normal and offset of the most voted line in a direction that is not exhausted.
    fn take_peak(&mut self) -> Option<(Point, f32)> {
        let (weight, angle_bin, row) = (self.votes.chunks_exact(self.offset_bin_count).enumerate())
            .filter(|&(angle_bin, _)| {
                self.count_parallel_peaks(angle_bin) < MAX_PARALLEL_LINE_COUNT
            })
            .map(|(angle_bin, row)| (row.iter().copied().fold(0.0, f32::max), angle_bin, row))
            .filter(|&(weight, ..)| weight >= MIN_VOTE_WEIGHT)
            .max_by(|first, second| first.0.total_cmp(&second.0))?;
        let offset_bin = row.iter().position(|&value| value == weight)?;
        self.peak_angle_bins.push(angle_bin);
        Some((
            self.normals[angle_bin],
            (offset_bin as f32 + 0.5) * OFFSET_BIN_SIZE - self.max_offset,
        ))
    }

    fn count_parallel_peaks(&self, angle_bin: usize) -> usize {
        let distances = self
            .peak_angle_bins
            .iter()
            .map(|peak_bin| peak_bin.abs_diff(angle_bin));
        distances
            .filter(|&distance| distance.min(ANGLE_BIN_COUNT - distance) <= 2 * ANGLE_BIN_SPREAD)
            .count()
    }
}

fn accumulate_support(map: &EdgeMap, normal: Point, offset: f32) -> Vec<f32> {
    let min_magnitude = MIN_EDGE_MAGNITUDE.max(map.texture_magnitude);
    let measure_point_support = |point: Point| {
        let gradients =
            [0.0, -1.0, 1.0].map(|distance| map.get_gradient(point + normal * distance));
        let magnitude = (gradients.iter())
            .filter(|gradient| gradient.normal.dot(&normal).abs() >= MIN_ALIGNMENT)
            .fold(0.0, |magnitude, gradient| gradient.magnitude.max(magnitude));
        let step = normal * STEP_DISTANCE;
        if magnitude < min_magnitude {
            0.0
        } else if map.measure_contrast(point - step, point + step) < magnitude {
            THIN_LINE_SUPPORT
        } else {
            1.0
        }
    };
    let half_length = measure_diagonal(map) as i32;
    (-half_length..=half_length)
        .scan(0.0, |count, projection| {
            let point = normal * offset + rotate_quarter_turn(normal) * projection as f32;
            *count += measure_point_support(point);
            Some(*count)
        })
        .collect()
}

fn measure_diagonal(map: &EdgeMap) -> f32 {
    (map.width as f32).hypot(map.height as f32)
}
