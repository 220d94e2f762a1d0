//! Where coins usually carry their inscriptions. The detector misses curved text, very large
//! numerals and low relief, so these regions go straight to the recogniser.

use std::f32::consts::{PI, TAU};

use crate::region::{Point, Region};

/// Inner and outer radius.
type Band = (f32, f32);

const RIM_BAND: Band = (0.68, 0.97);
/// For large or widely spaced letters.
const WIDE_BAND: Band = (0.6, 1.0);
/// The second line of a legend, and the core of a bimetallic coin.
const INNER_BAND: Band = (0.5, 0.78);
/// Upside-down text in a strip disturbs the rest of it, so the rim is read in overlapping arcs.
const RIM_ARC_COUNT: usize = 3;
const RIM_ARC_SWEEP: f32 = 195_f32.to_radians();
const CIRCLE_SWEEP: f32 = 400_f32.to_radians();

const DATE_BANDS: [Band; 4] = [(0.67, 0.9), (0.68, 0.98), (0.77, 0.99), (0.55, 0.8)];
const DATE_SWEEP: f32 = 75_f32.to_radians();

/// Centre x, centre y, width and height on an upright coin.
type Window = (f32, f32, f32, f32);

const CENTRAL_VALUE_WINDOWS: [Window; 6] = [
    (0.0, -0.2, 1.15, 0.8),
    (0.0, -0.2, 1.0, 1.1),
    (0.0, 0.0, 1.3, 1.4),
    (0.0, -0.4, 0.9, 0.55),
    (0.0, 0.0, 1.0, 0.7),
    (0.0, -0.1, 1.55, 1.05),
];
const OFFSET_VALUE_WINDOWS: [Window; 9] = [
    (0.0, -0.05, 1.8, 0.5),
    (-0.4, -0.1, 0.9, 1.25),
    (-0.35, -0.2, 0.8, 1.0),
    (0.35, -0.2, 1.0, 0.85),
    (0.35, 0.35, 0.9, 0.65),
    (0.0, 0.3, 1.1, 0.75),
    (0.0, 0.65, 0.8, 0.45),
    (-0.65, 0.0, 0.55, 0.5),
    (0.65, 0.0, 0.55, 0.5),
];
/// Heights of the rows on both sides of a crest in which a split date is looked for.
const SPLIT_DATE_ROWS: [f32; 3] = [-0.45, -0.1, 0.05];
const FIELD_ROWS: [f32; 6] = [-0.45, -0.2, 0.05, 0.25, 0.42, 0.58];
const ROW_HEIGHT: f32 = 0.3;
const FIELD_RADIUS: f32 = 0.92;
const CREST_HALF_WIDTH: f32 = 0.3;
const SWEEP_STEP_COUNT: usize = 12;
const SWEEP_WINDOW: Window = (0.0, -0.15, 1.4, 1.0);

/// Returns arcs that cover the rim in both reading directions.
pub fn list_rim_arcs() -> impl Iterator<Item = Region> {
    list_rotations(RIM_ARC_COUNT)
        .flat_map(|angle| create_opposite_arcs(RIM_BAND).map(|arc| arc.rotate_about_origin(angle)))
}

pub fn list_wide_arcs() -> impl Iterator<Item = Region> {
    create_opposite_arcs(WIDE_BAND).into_iter()
}

pub fn list_inner_arcs() -> impl Iterator<Item = Region> {
    create_opposite_arcs(INNER_BAND).into_iter()
}

pub fn extend_to_circle(arc: Region) -> Region {
    Region {
        width: arc.center.norm() * CIRCLE_SWEEP,
        ..arc
    }
}

pub fn list_date_arcs() -> impl Iterator<Item = Region> {
    DATE_BANDS
        .into_iter()
        .map(|band| Region::from_arc(band, PI, DATE_SWEEP).reverse_direction())
}

pub fn list_central_value_windows() -> impl Iterator<Item = Region> {
    CENTRAL_VALUE_WINDOWS.into_iter().map(convert_window)
}

pub fn list_offset_value_windows() -> impl Iterator<Item = Region> {
    OFFSET_VALUE_WINDOWS.into_iter().map(convert_window)
}

pub fn list_split_date_windows() -> impl Iterator<Item = Region> {
    SPLIT_DATE_ROWS.into_iter().flat_map(|y| {
        let outer_x = measure_half_chord(y);
        [-1.0, 1.0].map(|side| {
            convert_window((
                side * outer_x.midpoint(CREST_HALF_WIDTH),
                y,
                outer_x - CREST_HALF_WIDTH,
                ROW_HEIGHT,
            ))
        })
    })
}

pub fn list_field_rows() -> impl Iterator<Item = Region> {
    FIELD_ROWS
        .into_iter()
        .map(|y| convert_window((0.0, y, 2.0 * measure_half_chord(y), ROW_HEIGHT)))
}

/// Returns the central window at every rotation, for a coin whose orientation is unknown.
pub fn list_sweep_windows() -> impl Iterator<Item = Region> {
    list_rotations(SWEEP_STEP_COUNT)
        .map(|angle| convert_window(SWEEP_WINDOW).rotate_about_origin(angle))
}

/// Returns the top and the bottom arc of an upright coin, both read from left to right.
fn create_opposite_arcs(band: Band) -> [Region; 2] {
    [
        Region::from_arc(band, 0.0, RIM_ARC_SWEEP),
        Region::from_arc(band, PI, RIM_ARC_SWEEP).reverse_direction(),
    ]
}

fn list_rotations(count: usize) -> impl Iterator<Item = f32> {
    (0..count).map(move |index| TAU * index as f32 / count as f32)
}

fn measure_half_chord(y: f32) -> f32 {
    (FIELD_RADIUS.powi(2) - y.powi(2)).sqrt()
}

fn convert_window((x, y, width, height): Window) -> Region {
    Region::from_box(Point::new(x, y), width, height)
}
