//! Scans a banknote, or a photo in which no outline was found.

use super::Scanner;
use super::follow_up::list_date_crops;
use super::orientation::align_region;
use super::scanner::Line;
use crate::ReaderError;
use crate::region::{Point, Region};
use crate::resolve::resolve_side;
use crate::side::Side;

const DETECTOR_EDGE: u32 = 960;
/// The detector finds very large numerals only in a small image.
const NUMERAL_DETECTOR_EDGE: u32 = 480;
const MAX_LINE_COUNT: usize = 48;
/// The number of lines that are read both ways to find which way is up.
const PROBE_LINE_COUNT: usize = 4;
const MIN_NUMERAL_HEIGHT: f32 = 0.1;
/// Distance of the centre from the edge, and height.
const BORDER_ROWS: [(f32, f32); 2] = [(0.2, 0.28), (0.36, 0.28)];
/// Width and height.
const CORNER_WINDOWS: [(f32, f32); 2] = [(0.6, 0.45), (0.8, 0.7)];
const CORNER_MARGIN: f32 = 0.07;

pub fn scan_banknote(mut scanner: Scanner) -> Result<Side, ReaderError> {
    let bounds = scanner.canvas.get_bounds();
    let regions = scanner.detect_lines(bounds, DETECTOR_EDGE)?;
    let (lines, blocks): (Vec<Region>, Vec<Region>) = regions
        .into_iter()
        .take(MAX_LINE_COUNT)
        .partition(Region::is_elongated);
    let (horizontal, vertical): (Vec<Region>, Vec<Region>) = lines
        .iter()
        .map(|line| line.pad_width(0.3 * line.height))
        .partition(|line| line.angle.tan().abs() <= 1.0);
    let vertical: Vec<Region> = vertical
        .into_iter()
        .map(|line| {
            if line.angle < 0.0 {
                line.reverse_direction()
            } else {
                line
            }
        })
        .collect();

    let horizontal = read_parallel_lines(&mut scanner, &horizontal)?;
    let vertical = read_parallel_lines(&mut scanner, &vertical)?;
    let mut angles = vec![horizontal.first().map_or(0.0, |line| line.region.angle)];
    angles.extend(vertical.first().map(|line| line.region.angle));
    let align_blocks = |blocks: Vec<Region>| -> Vec<Region> {
        let large_blocks = blocks
            .iter()
            .filter(|block| block.height >= MIN_NUMERAL_HEIGHT);
        large_blocks
            .flat_map(|block| angles.iter().map(|&angle| align_region(block, angle)))
            .collect()
    };
    scanner.read_regions(align_blocks(blocks))?;
    scanner.read_regions(list_date_crops(&scanner.side.tokens))?;

    let is_incomplete = |side: &Side| {
        let fields = resolve_side(side);
        fields.value.is_none() || fields.unit.is_none() || fields.issuer.is_none()
    };
    if is_incomplete(&scanner.side) {
        scanner.read_regions(align_blocks(
            scanner.detect_lines(bounds, NUMERAL_DETECTOR_EDGE)?,
        ))?;
    }
    if is_incomplete(&scanner.side) {
        scanner.read_regions(
            list_border_windows(bounds)
                .into_iter()
                .map(|window| window.rotate_about_origin(angles[0])),
        )?;
    }
    Ok(scanner.side)
}

/// Returns windows on the corners and along the top and the bottom, where ornate lettering hides
/// from the detector.
fn list_border_windows(bounds: Region) -> Vec<Region> {
    let mut windows = Vec::new();
    for y_sign in [-1.0, 1.0] {
        for (inset, height) in BORDER_ROWS {
            let center = Point::new(0.0, y_sign * (bounds.height / 2.0 - inset));
            windows.push(Region::from_box(center, 0.7 * bounds.width, height));
        }
        for x_sign in [-1.0, 1.0] {
            for (width, height) in CORNER_WINDOWS {
                let center = Point::new(
                    x_sign * ((bounds.width - width) / 2.0 - CORNER_MARGIN),
                    y_sign * ((bounds.height - height) / 2.0 - CORNER_MARGIN),
                );
                windows.push(Region::from_box(center, width, height));
            }
        }
    }
    windows
}

/// Reads all `regions` in the direction in which the first few are more legible, and returns those.
fn read_parallel_lines(
    scanner: &mut Scanner,
    regions: &[Region],
) -> Result<Vec<Line>, ReaderError> {
    let (probes, others) = regions.split_at(regions.len().min(PROBE_LINE_COUNT));
    let (forward, reversed): (Vec<Line>, Vec<Line>) = scanner
        .recognize_both_directions(probes)?
        .into_iter()
        .unzip();
    let sum_legibility = |lines: &[Line]| lines.iter().map(|line| line.legibility).sum::<f32>();
    let is_reversed = sum_legibility(&reversed) > sum_legibility(&forward);
    let lines = if is_reversed { reversed } else { forward };
    scanner.keep_lines(&lines);
    scanner.read_regions(others.iter().map(|&region| {
        if is_reversed {
            region.reverse_direction()
        } else {
            region
        }
    }))?;
    Ok(lines)
}
