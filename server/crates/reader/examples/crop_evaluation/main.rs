//! Counts the outlines and crops of labelled photos, as they are and composed on varied surfaces,
//! and writes a contact sheet for each group.
//!
//!     cargo run --example crop_evaluation -- LABELS_CSV OUTPUT_DIRECTORY [SPLIT]
//!
//! The CSV has the columns `file` (relative to the CSV) and `type`, and optionally `split`.

mod contact_sheet;
mod scene;

use std::collections::BTreeMap;
use std::path::Path;
use std::time::Instant;

use anyhow::{Result, bail};
use exergo_photos::{MEDIUM_EDGE, decode_photo};
use exergo_reader::locate::{
    Outline, RotatedRectangle, locate_crop, locate_piece, rectify_banknote, rectify_coin,
};
use image::RgbImage;
use nalgebra::{Matrix2, Rotation2, Vector2};
use serde::Deserialize;

use contact_sheet::{draw_tile, get_center_and_shape, save_contact_sheet};
use scene::{SURFACES, Scene, compose_scene};

const CUTOUT_SIZE: u32 = 1000;

#[derive(Deserialize)]
struct Label {
    file: String,
    #[serde(rename = "type")]
    piece_type: String,
    split: Option<String>,
}

struct Trial {
    outline: Option<Outline>,
    is_cropped: bool,
    /// The result of `measure_error`, for an outline in a composed scene.
    error: Option<f32>,
    crop_milliseconds: f32,
    tile: RgbImage,
}

fn main() -> Result<()> {
    let arguments: Vec<String> = std::env::args().skip(1).collect();
    let [labels_path, output_directory, splits @ ..] = arguments.as_slice() else {
        bail!("usage: crop_evaluation LABELS_CSV OUTPUT_DIRECTORY [SPLIT]");
    };

    let mut groups: BTreeMap<String, Vec<Trial>> = BTreeMap::new();
    for (index, label) in csv::Reader::from_path(labels_path)?
        .deserialize()
        .enumerate()
    {
        let label: Label = label?;
        if !splits.is_empty() && label.split.as_ref() != splits.first() {
            continue;
        }
        let bytes = std::fs::read(Path::new(labels_path).with_file_name(&label.file))?;
        let image = decode_photo(&bytes, MEDIUM_EDGE)?;
        let trial = run_trial(&image);
        if let Some(cutout) = cut_out_piece(&image, &label.piece_type, trial.outline) {
            let surface = SURFACES[index % SURFACES.len()];
            let scene = compose_scene(&cutout, label.piece_type == "coin", surface, index as u32);
            groups
                .entry(format!("{}-composed", label.piece_type))
                .or_default()
                .push(run_scene_trial(&scene));
        }
        groups.entry(label.piece_type).or_default().push(trial);
    }

    std::fs::create_dir_all(output_directory)?;
    for (name, trials) in &groups {
        print_counts(name, trials);
        let tiles: Vec<&RgbImage> = trials.iter().map(|trial| &trial.tile).collect();
        save_contact_sheet(
            &tiles,
            &Path::new(output_directory).join(format!("{name}.png")),
        )?;
    }
    Ok(())
}

fn run_trial(image: &RgbImage) -> Trial {
    let start_time = Instant::now();
    let is_cropped = locate_crop(image).is_some();
    let crop_milliseconds = start_time.elapsed().as_secs_f32() * 1000.0;
    let outline = locate_piece(image);
    let tile = draw_tile(image, outline.as_ref(), is_cropped);
    Trial {
        outline,
        is_cropped,
        error: None,
        crop_milliseconds,
        tile,
    }
}

fn run_scene_trial(scene: &Scene) -> Trial {
    let trial = run_trial(&scene.image);
    Trial {
        error: trial.outline.map(|outline| measure_error(scene, &outline)),
        ..trial
    }
}

fn cut_out_piece(image: &RgbImage, piece_type: &str, outline: Option<Outline>) -> Option<RgbImage> {
    match (
        piece_type,
        outline.unwrap_or(Outline::Banknote(RotatedRectangle::from_image(image))),
    ) {
        ("coin", Outline::Coin(ellipse)) => Some(rectify_coin(image, &ellipse, CUTOUT_SIZE)),
        ("banknote", Outline::Banknote(rectangle)) => {
            Some(rectify_banknote(image, &rectangle, CUTOUT_SIZE))
        }
        _ => None,
    }
}

/// Returns the Hausdorff distance from `outline` to the true outline, relative to half its width.
/// For convex shapes it is the largest difference between their extents in any direction.
fn measure_error(scene: &Scene, outline: &Outline) -> f32 {
    let (center, shape) = get_center_and_shape(outline);
    let measure_difference = |degrees: u16| {
        let direction = Rotation2::new(f32::from(degrees).to_radians()) * Vector2::x();
        let measure_extent = |shape: &Matrix2<f32>| match outline {
            Outline::Coin(_) => shape.tr_mul(&direction).norm(),
            Outline::Banknote(_) => shape.tr_mul(&direction).abs().sum(),
        };
        ((center - scene.center).dot(&direction) + measure_extent(&shape)
            - measure_extent(&scene.shape))
        .abs()
    };
    (0..360).map(measure_difference).fold(0.0, f32::max) / scene.shape.column(0).norm()
}

fn print_counts(name: &str, trials: &[Trial]) {
    let count_trials =
        |is_counted: fn(&Trial) -> bool| trials.iter().filter(|trial| is_counted(trial)).count();
    let mut durations: Vec<f32> = trials.iter().map(|trial| trial.crop_milliseconds).collect();
    durations.sort_by(f32::total_cmp);
    print!(
        "{name:18} photos {:3}   coin {:3}   banknote {:3}   cropped {:3}   median {:4.1} ms",
        trials.len(),
        count_trials(|trial| matches!(trial.outline, Some(Outline::Coin(_)))),
        count_trials(|trial| matches!(trial.outline, Some(Outline::Banknote(_)))),
        count_trials(|trial| trial.is_cropped),
        durations[durations.len() / 2],
    );
    let mut errors: Vec<f32> = trials.iter().filter_map(|trial| trial.error).collect();
    errors.sort_by(f32::total_cmp);
    if !errors.is_empty() {
        let [median, p90, max] =
            [50, 90, 100].map(|percentile| 100.0 * errors[(errors.len() - 1) * percentile / 100]);
        print!("   outline error: median {median:.1}%, p90 {p90:.1}%, max {max:.1}%");
    }
    println!();
}
