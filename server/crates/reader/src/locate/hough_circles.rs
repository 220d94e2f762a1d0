//! A gradient Hough transform that proposes circles. Each pyramid level covers one octave of small
//! radii, so the cost is low and a tilted or polygonal coin still votes for one centre.

use std::f32::consts::TAU;

use super::edges::EdgeMap;
use super::geometry::Ellipse;

/// In pixels of an edge map.
const RADII: [f32; 5] = [6.0, 6.9, 7.9, 9.1, 10.4];
/// Minimum sum of vote weights per pixel of circumference.
const MIN_VOTE_RATIO: f32 = 0.15;
const MAX_CIRCLE_COUNT: usize = 8;
/// Circles whose centres and radii differ by less than this fraction of the radius are duplicates.
const DUPLICATE_DISTANCE: f32 = 0.25;

/// Returns approximate circles in photo pixels, most voted first.
pub(super) fn propose_circles(edge_maps: &[EdgeMap], min_radius: f32) -> Vec<Ellipse> {
    let mut peaks: Vec<(f32, Ellipse)> = edge_maps
        .iter()
        .flat_map(|map| RADII.map(|radius| (map, radius)))
        .filter(|(map, radius)| radius * map.pixel_size >= min_radius)
        .flat_map(|(map, radius)| find_vote_peaks(map, radius))
        .collect();
    peaks.sort_by(|first, second| second.0.total_cmp(&first.0));

    let mut circles: Vec<Ellipse> = Vec::new();
    for (_, circle) in peaks {
        if circles.len() < MAX_CIRCLE_COUNT
            && !circles.iter().any(|kept| is_duplicate(kept, &circle))
        {
            circles.push(circle);
        }
    }
    circles
}

fn is_duplicate(first: &Ellipse, second: &Ellipse) -> bool {
    let tolerance = DUPLICATE_DISTANCE * first.major_radius;
    (first.center() - second.center()).norm() < tolerance
        && (first.major_radius - second.major_radius).abs() < tolerance
}

/// Returns each circle of `radius` with enough votes, with its vote ratio.
fn find_vote_peaks(map: &EdgeMap, radius: f32) -> Vec<(f32, Ellipse)> {
    let mut votes = vec![0.0; map.width * map.height];
    for pixel in &map.edge_pixels {
        for offset in [radius, -radius] {
            if let Some(index) = map.get_index(pixel.position + pixel.normal * offset) {
                votes[index] += pixel.weight / (TAU * radius);
            }
        }
    }

    let mut peaks = Vec::new();
    for y in 1..map.height - 1 {
        let rows = [y - 1, y, y + 1].map(|y| &votes[y * map.width..][..map.width]);
        // The maximum of a 3x3 window holds at least a ninth of its sum.
        for x in (1..map.width - 1).filter(|&x| rows[1][x] >= MIN_VOTE_RATIO / 9.0) {
            let window = rows.iter().flat_map(|row| &row[x - 1..=x + 1]);
            let vote_ratio: f32 = window.clone().sum();
            if vote_ratio >= MIN_VOTE_RATIO && window.clone().all(|&vote| vote <= rows[1][x]) {
                let [x, y, radius] =
                    [x as f32 + 0.5, y as f32 + 0.5, radius].map(|value| value * map.pixel_size);
                peaks.push((vote_ratio, Ellipse::from_circle(x, y, radius)));
            }
        }
    }
    peaks
}
