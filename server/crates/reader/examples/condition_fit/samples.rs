use std::path::Path;

use anyhow::{Context, Result, ensure};
use exergo_catalog::Condition;
use exergo_photos::{MEDIUM_EDGE, decode_photo};
use exergo_reader::condition::{
    Features, GRADES, measure_banknote_features, measure_coin_features,
};
use exergo_reader::locate::{Outline, RotatedRectangle, locate_piece};
use image::{RgbImage, imageops};
use serde::Deserialize;

/// A change of the photo that must not change the grade.
pub struct Variant {
    pub name: &'static str,
    gain: f32,
    /// Gaussian sigma, as a fraction of the long edge of the photo.
    blur: f32,
}

pub const VARIANTS: [Variant; 3] = [
    Variant {
        name: "30% darker",
        gain: 0.7,
        blur: 0.0,
    },
    Variant {
        name: "20% brighter",
        gain: 1.2,
        blur: 0.0,
    },
    Variant {
        name: "slightly out of focus",
        gain: 1.0,
        blur: 0.002,
    },
];

pub struct Sample {
    pub grade: f32,
    pub features: Features,
    /// In the order of `VARIANTS`.
    pub variant_features: Vec<Features>,
    /// The mean over the photo and its variants, on which the model is fitted.
    pub mean_features: Features,
}

#[derive(Deserialize)]
struct Label {
    file: String,
    #[serde(rename = "type")]
    piece_type: String,
    condition: Option<Condition>,
}

/// Measures every photo of `piece_type` that has a condition in the CSV at `labels_path`.
pub fn load_samples(labels_path: &Path, piece_type: &str) -> Result<Vec<Sample>> {
    let mut samples = Vec::new();
    for label in csv::Reader::from_path(labels_path)?.deserialize() {
        let label: Label = label?;
        let grade = GRADES
            .iter()
            .position(|&condition| Some(condition) == label.condition);
        let Some(grade) = grade.filter(|_| label.piece_type == piece_type) else {
            continue;
        };
        let path = labels_path.with_file_name(&label.file);
        let bytes =
            std::fs::read(&path).with_context(|| format!("cannot read {}", path.display()))?;
        match measure_sample(
            &decode_photo(&bytes, MEDIUM_EDGE)?,
            piece_type,
            grade as f32,
        ) {
            Some(sample) => samples.push(sample),
            None => println!("No estimate for {}", label.file),
        }
    }
    ensure!(
        !samples.is_empty(),
        "{} has no graded photo of type {piece_type}",
        labels_path.display()
    );
    Ok(samples)
}

fn measure_sample(image: &RgbImage, piece_type: &str, grade: f32) -> Option<Sample> {
    let variant_features: Vec<Features> = VARIANTS
        .iter()
        .map(|variant| measure_features(&apply_variant(image, variant), piece_type))
        .collect::<Option<_>>()?;
    let features = measure_features(image, piece_type)?;
    let mut mean_features = features.clone();
    for (name, value) in &mut mean_features {
        let variant_sum: f32 = variant_features.iter().map(|features| features[name]).sum();
        *value = (*value + variant_sum) / (1 + VARIANTS.len()) as f32;
    }
    Some(Sample {
        grade,
        features,
        variant_features,
        mean_features,
    })
}

fn measure_features(image: &RgbImage, piece_type: &str) -> Option<Features> {
    match (piece_type, locate_piece(image)) {
        ("coin", Some(Outline::Coin(ellipse))) => measure_coin_features(image, &ellipse),
        ("banknote", Some(Outline::Banknote(rectangle))) => {
            measure_banknote_features(image, &rectangle)
        }
        ("banknote", None) => {
            measure_banknote_features(image, &RotatedRectangle::from_image(image))
        }
        _ => None,
    }
}

fn apply_variant(image: &RgbImage, variant: &Variant) -> RgbImage {
    let sigma = variant.blur * image.width().max(image.height()) as f32;
    let mut changed = if sigma > 0.0 {
        imageops::blur(image, sigma)
    } else {
        image.clone()
    };
    for value in changed.iter_mut() {
        *value = (f32::from(*value) * variant.gain + 0.5) as u8;
    }
    changed
}
