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
const MAX_LINE_COUNT: usize = 40;
/// Cosine of the largest angle between a line and an edge that belongs to it.
const MIN_ALIGNMENT: f32 = 0.95;
const INLIER_DISTANCE: f32 = 1.6;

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

/// Returns the most voted lines. The pixels of each line withdraw their votes, so that one edge
/// yields one line.
pub(super) fn propose_lines(map: &EdgeMap) -> Vec<Line> {
    let mut accumulator = Accumulator::new(measure_diagonal(map));
    let mut pixels: Vec<&EdgePixel> = map.edge_pixels.iter().collect();
    for pixel in &pixels {
        accumulator.add_votes(pixel, pixel.weight);
    }

    let mut lines = Vec::new();
    while lines.len() < MAX_LINE_COUNT
        && let Some((normal, offset)) = accumulator.find_peak()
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

    /// Returns the normal and offset of the most voted line.
    fn find_peak(&self) -> Option<(Point, f32)> {
        let (index, _) = (self.votes.iter().enumerate())
            .filter(|&(_, &weight)| weight >= MIN_VOTE_WEIGHT)
            .max_by(|first, second| first.1.total_cmp(second.1))?;
        let offset_bin = (index % self.offset_bin_count) as f32;
        let offset = (offset_bin + 0.5) * OFFSET_BIN_SIZE - self.max_offset;
        Some((self.normals[index / self.offset_bin_count], offset))
    }
}

fn accumulate_support(map: &EdgeMap, normal: Point, offset: f32) -> Vec<f32> {
    let min_magnitude = MIN_EDGE_MAGNITUDE.max(map.texture_magnitude);
    let is_on_edge = |point: Point| {
        [0.0, -1.0, 1.0].iter().any(|&distance| {
            let gradient = map.get_gradient(point + normal * distance);
            gradient.magnitude >= min_magnitude
                && gradient.normal.dot(&normal).abs() >= MIN_ALIGNMENT
        })
    };
    let half_length = measure_diagonal(map) as i32;
    (-half_length..=half_length)
        .scan(0.0, |count, projection| {
            let point = normal * offset + rotate_quarter_turn(normal) * projection as f32;
            *count += f32::from(is_on_edge(point));
            Some(*count)
        })
        .collect()
}

fn measure_diagonal(map: &EdgeMap) -> f32 {
    (map.width as f32).hypot(map.height as f32)
}
