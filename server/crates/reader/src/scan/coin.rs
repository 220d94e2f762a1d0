//! Scans a coin whose rim is the inscribed circle of its image. Each pass after the first few runs
//! only while a field is missing.

use std::cmp::max_by;

use super::Scanner;
use super::coin_layout::{
    extend_to_circle, list_central_value_windows, list_date_arcs, list_field_rows, list_inner_arcs,
    list_offset_value_windows, list_rim_arcs, list_split_date_windows, list_sweep_windows,
    list_wide_arcs,
};
use super::orientation::{
    align_region, estimate_mean_rotation, is_on_rim, measure_field_rotation, orient_line,
};
use super::scanner::Line;
use super::token_crops::{list_date_crops, list_value_crops};
use crate::ReaderError;
use crate::region::{Region, measure_angle_difference};
use crate::resolve::resolve_side;
use crate::side::Side;

pub const COIN_IMAGE_SIZE: u32 = 768;
const DETECTOR_EDGE: u32 = 416;
const FINE_DETECTOR_EDGE: u32 = 640;
const MAX_SMALL_LINE_HEIGHT: f32 = 0.25;
const MAX_LINE_COUNT: usize = 8;
/// A wider box on the rim is a part of the legend, which the arcs read better.
const MAX_RIM_BOX_WIDTH: f32 = 0.8;
const MIN_LINE_HEIGHT: f32 = 0.07;
/// The detector finds fewer lines on a coin that is rotated further.
const MAX_DETECTOR_ROTATION: f32 = 20_f32.to_radians();
/// The rim gives only a rough rotation, and most photos are upright.
const MAX_IGNORED_ROTATION: f32 = 25_f32.to_radians();
/// For a coin on which nothing was read.
const TRIAL_ROTATIONS: [f32; 2] = [120_f32.to_radians(), 240_f32.to_radians()];

pub fn scan_coin(mut scanner: Scanner) -> Result<Side, ReaderError> {
    read_rim(&mut scanner)?;
    let mut blocks = read_field(&mut scanner, 0.0)?;
    scanner.read_regions(list_date_crops(&scanner.side.tokens))?;

    let mut rotation = find_rotation(&mut scanner)?;
    if measure_angle_difference(rotation, 0.0) > MAX_DETECTOR_ROTATION {
        blocks = read_field(&mut scanner, rotation)?;
        rotation = measure_field_rotation(&scanner.side).unwrap_or(rotation);
    }
    scanner.read_regions(blocks.iter().map(|block| align_region(block, rotation)))?;
    scanner.read_regions(list_wide_arcs().map(|arc| arc.rotate_about_origin(rotation)))?;
    read_primary_regions(&mut scanner, rotation)?;
    read_fallback_regions(&mut scanner, rotation)?;
    if measure_field_rotation(&scanner.side).is_none() {
        read_as_upright(&mut scanner)?;
    }
    if resolve_side(&scanner.side).year.is_none() {
        read_small_lines(&mut scanner, rotation)?;
        scanner.read_regions(list_date_crops(&scanner.side.tokens))?;
    }
    Ok(scanner.side)
}

/// Reads the rim in arcs, then in one strip around the most legible arc, which cuts no word.
fn read_rim(scanner: &mut Scanner) -> Result<(), ReaderError> {
    let arcs = scanner.recognize_lines(list_rim_arcs())?;
    scanner.keep_lines(&arcs);
    let best_arc = arcs
        .iter()
        .max_by(|a, b| a.legibility.total_cmp(&b.legibility));
    scanner.read_regions(best_arc.map(|arc| extend_to_circle(arc.region)))
}

fn read_primary_regions(scanner: &mut Scanner, rotation: f32) -> Result<(), ReaderError> {
    let regions = list_central_value_windows().chain(list_date_arcs());
    scanner.read_regions(regions.map(|region| region.rotate_about_origin(rotation)))
}

fn read_fallback_regions(scanner: &mut Scanner, rotation: f32) -> Result<(), ReaderError> {
    let rotate_region = |region: Region| region.rotate_about_origin(rotation);
    let fields = resolve_side(&scanner.side);
    let is_plain_obverse =
        fields.issuer.is_some() && fields.year.is_some() && fields.value.is_none();
    if fields.unit.is_none() && !is_plain_obverse {
        scanner.read_regions(
            list_field_rows()
                .chain(list_inner_arcs())
                .map(rotate_region),
        )?;
    }
    if resolve_side(&scanner.side).value.is_none() {
        scanner.read_regions(list_value_crops(&scanner.side.discount_overlaps().tokens))?;
    }
    if resolve_side(&scanner.side).value.is_none() {
        scanner.read_regions(list_offset_value_windows().map(rotate_region))?;
    }
    if resolve_side(&scanner.side).year.is_none() {
        scanner.read_regions(list_split_date_windows().map(rotate_region))?;
    }
    Ok(())
}

/// Guards against a rotation that was estimated from a partly read rim legend.
fn read_as_upright(scanner: &mut Scanner) -> Result<(), ReaderError> {
    read_primary_regions(scanner, 0.0)?;
    let fields = resolve_side(&scanner.side);
    if fields.unit.is_some() && fields.value.is_none() {
        scanner.read_regions(list_offset_value_windows())?;
    }
    Ok(())
}

/// Reads the lines that the detector finds on the coin turned by `rotation`. Returns the boxes that
/// are too square to have a reading direction.
fn read_field(scanner: &mut Scanner, rotation: f32) -> Result<Vec<Region>, ReaderError> {
    let regions = detect_field_lines(scanner, rotation, DETECTOR_EDGE)?;
    let (lines, blocks): (Vec<Region>, Vec<Region>) =
        regions.into_iter().partition(Region::is_elongated);
    let forward =
        scanner.recognize_lines(lines.iter().map(|line| orient_line(line, line.angle)))?;
    let reversed =
        scanner.recognize_lines(forward.iter().map(|line| line.region.reverse_direction()))?;
    let lines: Vec<Line> = forward
        .into_iter()
        .zip(reversed)
        .map(|(forward, reversed)| {
            max_by(reversed, forward, |a, b| {
                a.legibility.total_cmp(&b.legibility)
            })
        })
        .collect();
    scanner.keep_lines(&lines);
    Ok(blocks)
}

/// Looks for a date that is too small for the first detection.
fn read_small_lines(scanner: &mut Scanner, rotation: f32) -> Result<(), ReaderError> {
    let regions = detect_field_lines(scanner, rotation, FINE_DETECTOR_EDGE)?;
    let lines = regions
        .iter()
        .filter(|region| region.is_elongated() && region.height <= MAX_SMALL_LINE_HEIGHT);
    scanner.read_regions(lines.map(|line| orient_line(line, rotation)))
}

fn detect_field_lines(
    scanner: &Scanner,
    rotation: f32,
    input_edge: u32,
) -> Result<Vec<Region>, ReaderError> {
    let area = scanner.canvas.get_bounds().rotate_about_origin(rotation);
    let is_rim_legend = |region: &Region| is_on_rim(region) && region.width > MAX_RIM_BOX_WIDTH;
    let mut regions = scanner.detect_lines(area, input_edge)?;
    regions.retain(|region| region.height >= MIN_LINE_HEIGHT && !is_rim_legend(region));
    regions.truncate(MAX_LINE_COUNT);
    Ok(regions)
}

fn find_rotation(scanner: &mut Scanner) -> Result<f32, ReaderError> {
    if let Some(rotation) = measure_field_rotation(&scanner.side) {
        return Ok(rotation);
    }
    if let Some(rotation) = estimate_mean_rotation(&scanner.side.discount_overlaps().tokens) {
        return Ok(snap_to_upright(rotation));
    }
    for trial_rotation in TRIAL_ROTATIONS {
        read_field(scanner, trial_rotation)?;
        if let Some(rotation) = measure_field_rotation(&scanner.side) {
            return Ok(rotation);
        }
    }
    let sweep = scanner.recognize_lines(list_sweep_windows())?;
    let tokens: Vec<_> = sweep.into_iter().flat_map(|line| line.tokens).collect();
    Ok(estimate_mean_rotation(&tokens).map_or(0.0, snap_to_upright))
}

fn snap_to_upright(rotation: f32) -> f32 {
    if rotation.abs() > MAX_IGNORED_ROTATION {
        rotation
    } else {
        0.0
    }
}
