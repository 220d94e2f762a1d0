//! Scans a banknote, or a photo in which no outline was found.

use std::f32::consts::{FRAC_PI_2, PI};

use super::Scanner;
use super::orientation::{align_region, is_perpendicular, orient_line};
use super::scanner::Line;
use super::token_crops::{list_date_crops, list_month_crops, list_title_crops, list_value_crops};
use crate::ReaderError;
use crate::region::{Point, Region};
use crate::resolve::resolve_side;
use crate::side::Side;

const DETECTOR_EDGE: u32 = 960;
/// The detector finds very large numerals only in a small image.
const NUMERAL_DETECTOR_EDGE: u32 = 480;
/// For a date in small print.
const FINE_DETECTOR_EDGE: u32 = 1344;
/// An image with fewer pixels has no detail that the first detection missed.
const MIN_FINE_PIXELS_PER_UNIT: f32 = 190.0;
const MAX_DATE_LINE_HEIGHT: f32 = 0.1;
const MAX_DATE_LINE_WIDTH: f32 = 1.2;
const MAX_LINE_COUNT: usize = 48;
/// The number of lines that are read both ways to find which way is up.
const PROBE_LINE_COUNT: usize = 4;
/// A known word of this length cannot be upside down.
const MIN_DECISIVE_WORD_LENGTH: f32 = 7.5;
const MIN_NUMERAL_HEIGHT: f32 = 0.1;
/// Distance of the centre from the edge, and height.
const BORDER_ROWS: [(f32, f32); 2] = [(0.2, 0.28), (0.36, 0.28)];
/// Width and height.
const CORNER_WINDOWS: [(f32, f32); 2] = [(0.6, 0.45), (0.8, 0.7)];
const CORNER_MARGIN: f32 = 0.07;

pub fn scan_banknote(mut scanner: Scanner) -> Result<Side, ReaderError> {
    let bounds = scanner.canvas.get_bounds();
    let regions = detect_regions(&scanner, DETECTOR_EDGE)?;
    let directions = Directions {
        horizontal: probe_direction(&mut scanner, &regions, 0.0)?,
        vertical: probe_direction(&mut scanner, &regions, -FRAC_PI_2)?,
    };
    scanner.read_regions(directions.orient_regions(&regions))?;

    if is_incomplete(&scanner.side) {
        let mut regions = detect_regions(&scanner, NUMERAL_DETECTOR_EDGE)?;
        regions.retain(|region| region.height >= MIN_NUMERAL_HEIGHT);
        scanner.read_regions(directions.orient_regions(&regions))?;
    }
    if is_incomplete(&scanner.side) {
        let windows = list_border_windows(bounds).into_iter();
        scanner.read_regions(
            windows.map(|window| window.rotate_about_origin(directions.horizontal)),
        )?;
    }
    let fields = resolve_side(&scanner.side);
    if fields.value.is_none() {
        scanner.read_regions(list_value_crops(&scanner.side.tokens))?;
    }
    if fields.issuer.is_none() {
        scanner.read_regions(list_title_crops(&scanner.side.tokens))?;
    }
    read_date(&mut scanner, &directions)?;
    Ok(scanner.side)
}

fn read_date(scanner: &mut Scanner, directions: &Directions) -> Result<(), ReaderError> {
    let fields = resolve_side(&scanner.side);
    let has_fine_detail = scanner.canvas.get_pixels_per_unit() >= MIN_FINE_PIXELS_PER_UNIT;
    if fields.piece_type.is_some() && fields.year.is_none() && has_fine_detail {
        let mut regions = detect_regions(scanner, FINE_DETECTOR_EDGE)?;
        regions.retain(|line| {
            line.height <= MAX_DATE_LINE_HEIGHT && line.width <= MAX_DATE_LINE_WIDTH
        });
        scanner.read_regions(directions.orient_regions(&regions))?;
    }
    scanner.read_regions(list_month_crops(&scanner.side.tokens))?;
    scanner.read_regions(list_date_crops(&scanner.side.tokens))
}

fn is_incomplete(side: &Side) -> bool {
    let fields = resolve_side(side);
    fields.value.is_none() || fields.unit.is_none() || fields.issuer.is_none()
}

fn detect_regions(scanner: &Scanner, input_edge: u32) -> Result<Vec<Region>, ReaderError> {
    let mut regions = scanner.detect_lines(scanner.canvas.get_bounds(), input_edge)?;
    regions.truncate(MAX_LINE_COUNT);
    Ok(regions)
}

/// Returns `angle` or its opposite: the one at which the largest lines along it are more legible.
fn probe_direction(
    scanner: &mut Scanner,
    regions: &[Region],
    angle: f32,
) -> Result<f32, ReaderError> {
    let probes = regions
        .iter()
        .filter(|region| region.is_elongated() && !is_perpendicular(region, angle))
        .take(PROBE_LINE_COUNT);
    let recognize_probes =
        |angle| scanner.recognize_lines(probes.clone().map(|probe| orient_line(probe, angle)));
    let sum_legibility = |lines: &[Line]| lines.iter().map(|line| line.legibility).sum::<f32>();

    let forward = recognize_probes(angle)?;
    let has_long_word = forward.iter().flat_map(|line| &line.tokens).any(|token| {
        token.count_legible_symbols() >= MIN_DECISIVE_WORD_LENGTH
            && token.phrase.get_numeral().is_none()
    });
    let reversed = if has_long_word {
        Vec::new()
    } else {
        recognize_probes(angle + PI)?
    };
    let is_reversed = sum_legibility(&reversed) > sum_legibility(&forward);
    scanner.keep_lines(if is_reversed { &reversed } else { &forward });
    Ok(if is_reversed { angle + PI } else { angle })
}

/// The reading directions of the text that is horizontal and vertical in the image.
struct Directions {
    horizontal: f32,
    vertical: f32,
}

impl Directions {
    fn orient_regions(&self, regions: &[Region]) -> Vec<Region> {
        regions
            .iter()
            .flat_map(|region| self.orient_region(region))
            .collect()
    }

    /// Returns `region` in each direction in which it may be read.
    fn orient_region(&self, region: &Region) -> Vec<Region> {
        let angles = [self.horizontal, self.vertical].into_iter();
        if region.is_elongated() {
            angles
                .filter(|&angle| !is_perpendicular(region, angle))
                .map(|angle| orient_line(region, angle))
                .collect()
        } else if region.height >= MIN_NUMERAL_HEIGHT {
            angles.map(|angle| align_region(region, angle)).collect()
        } else {
            Vec::new()
        }
    }
}

/// Returns windows on the corners and along the top and the bottom, where the detector misses
/// ornate lettering.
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
