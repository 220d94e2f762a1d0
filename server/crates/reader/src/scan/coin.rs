//! Scans a coin whose rim is the inscribed circle of its image. Each pass after the first few runs
//! only while a field is missing.

use super::Scanner;
use super::coin_layout::*;
use super::follow_up::{list_date_crops, list_value_crops};
use super::orientation::{align_region, estimate_rim_rotation, is_on_rim, measure_field_rotation};
use super::scanner::Line;
use crate::ReaderError;
use crate::region::{Region, measure_angle_difference};
use crate::resolve::resolve_side;
use crate::side::Side;

pub const COIN_IMAGE_SIZE: u32 = 768;
const DETECTOR_EDGE: u32 = 416;
const MAX_LINE_COUNT: usize = 8;
/// A wider box on the rim is a part of the legend, which the arcs read better.
const MAX_RIM_BOX_WIDTH: f32 = 0.8;
const MIN_LINE_HEIGHT: f32 = 0.07;
/// The detector finds fewer lines on a coin that is rotated further.
const MAX_DETECTOR_ROTATION: f32 = 20_f32.to_radians();

pub fn scan_coin(mut scanner: Scanner) -> Result<Side, ReaderError> {
    scanner.read_regions(list_rim_arcs(RIM_BAND))?;
    let mut blocks = read_field(&mut scanner, 0.0)?;
    scanner.read_regions(list_date_crops(&scanner.side.tokens))?;

    let mut rotation = find_rotation(&mut scanner)?;
    if measure_angle_difference(rotation, 0.0) > MAX_DETECTOR_ROTATION {
        blocks = read_field(&mut scanner, rotation)?;
        rotation = measure_field_rotation(&scanner.side.tokens).unwrap_or(rotation);
    }
    let rotate_region = |region: Region| region.rotate_about_origin(rotation);
    scanner.read_regions(blocks.iter().map(|block| align_region(block, rotation)))?;
    scanner.read_regions(list_central_value_windows().map(rotate_region))?;
    scanner.read_regions(list_date_arcs().map(rotate_region))?;

    let fields = resolve_side(&scanner.side);
    if fields.value.is_none() || fields.unit.is_none() || fields.year.is_none() {
        scanner.read_regions(list_field_rows().map(rotate_region))?;
        scanner.read_regions(list_rim_arcs(INNER_BAND).take(2).map(rotate_region))?;
    }
    if resolve_side(&scanner.side).value.is_none() {
        scanner.read_regions(list_value_crops(&scanner.side.tokens))?;
    }
    if resolve_side(&scanner.side).value.is_none() {
        scanner.read_regions(list_offset_value_windows().map(rotate_region))?;
    }
    if resolve_side(&scanner.side).year.is_none() {
        scanner.read_regions(list_split_date_windows().map(rotate_region))?;
    }
    scanner.read_regions(list_date_crops(&scanner.side.tokens))?;
    Ok(scanner.side)
}

/// Reads the lines that the detector finds on the coin turned by `rotation`. Returns the boxes that
/// are too square to have a reading direction.
fn read_field(scanner: &mut Scanner, rotation: f32) -> Result<Vec<Region>, ReaderError> {
    let area = scanner.canvas.get_bounds().rotate_about_origin(rotation);
    let (lines, blocks): (Vec<Region>, Vec<Region>) = scanner
        .detect_lines(area, DETECTOR_EDGE)?
        .into_iter()
        .filter(|region| {
            region.height >= MIN_LINE_HEIGHT
                && !(is_on_rim(region) && region.width > MAX_RIM_BOX_WIDTH)
        })
        .take(MAX_LINE_COUNT)
        .partition(Region::is_elongated);
    let lines: Vec<Region> = lines
        .iter()
        .map(|line| line.pad_width(0.3 * line.height))
        .collect();
    let lines: Vec<Line> = scanner
        .recognize_both_directions(&lines)?
        .into_iter()
        .map(|(forward, reversed)| {
            if reversed.legibility > forward.legibility {
                reversed
            } else {
                forward
            }
        })
        .collect();
    scanner.keep_lines(&lines);
    Ok(blocks)
}

fn find_rotation(scanner: &mut Scanner) -> Result<f32, ReaderError> {
    let tokens = &scanner.side.tokens;
    if let Some(rotation) = measure_field_rotation(tokens).or_else(|| estimate_rim_rotation(tokens))
    {
        return Ok(rotation);
    }
    let sweep = scanner.recognize_lines(list_sweep_windows())?;
    let tokens: Vec<_> = sweep.into_iter().flat_map(|line| line.tokens).collect();
    Ok(estimate_rim_rotation(&tokens).unwrap_or(0.0))
}
