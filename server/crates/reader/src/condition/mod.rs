//! Estimates the condition of a piece from its surface. Each feature is a ratio of pixel values,
//! so the exposure of the photo cancels out.

mod banknote_features;
mod coin_features;
mod model;
mod plane;

use std::sync::LazyLock;

use exergo_catalog::Condition;
use image::RgbImage;

use crate::locate::{Outline, RotatedRectangle};

pub use banknote_features::measure_banknote_features;
pub use coin_features::measure_coin_features;
pub use model::{ConditionModel, FeatureScale, Features, GRADES, Reference};

// The `condition_fit` example writes both files.
static COIN_MODEL: LazyLock<ConditionModel> =
    LazyLock::new(|| parse_model(include_str!("coin_model.json")));
static BANKNOTE_MODEL: LazyLock<ConditionModel> =
    LazyLock::new(|| parse_model(include_str!("banknote_model.json")));

/// Without an `outline`, `image` is a banknote that fills the frame. Returns `None` when the piece
/// has too few pixels, or is too dark, to show its wear.
pub fn estimate_condition(image: &RgbImage, outline: Option<&Outline>) -> Option<Condition> {
    let full_frame = Outline::Banknote(RotatedRectangle::from_image(image));
    let grade = match outline.unwrap_or(&full_frame) {
        Outline::Coin(ellipse) => COIN_MODEL.predict_grade(&measure_coin_features(image, ellipse)?),
        Outline::Banknote(rectangle) => {
            BANKNOTE_MODEL.predict_grade(&measure_banknote_features(image, rectangle)?)
        }
    };
    Some(GRADES[grade.round() as usize])
}

fn parse_model(json: &str) -> ConditionModel {
    serde_json::from_str(json).expect("embedded condition model must be valid JSON")
}

#[cfg(test)]
mod tests;
