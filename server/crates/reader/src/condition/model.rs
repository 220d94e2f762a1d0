use std::collections::BTreeMap;

use exergo_catalog::Condition;
use serde::{Deserialize, Serialize};

/// A numeric grade is an index into this scale. `Poor` is absent because no graded photo has it.
pub const GRADES: [Condition; 6] = [
    Condition::Fair,
    Condition::Good,
    Condition::Vf,
    Condition::Xf,
    Condition::Au,
    Condition::Unc,
];

/// Limits the influence of a feature on a photo that is unlike the graded ones.
const MAX_STANDARD_SCORE: f32 = 2.5;

pub type Features = BTreeMap<String, f32>;

/// A kernel ridge regression: the grade of a photo is the mean grade, corrected by each graded
/// photo in proportion to its similarity.
#[derive(Debug, Deserialize, Serialize)]
pub struct ConditionModel {
    pub mean_grade: f32,
    /// How fast similarity falls with the mean squared difference of the standard scores.
    pub gamma: f32,
    pub scales: Vec<FeatureScale>,
    pub references: Vec<Reference>,
}

#[derive(Debug, Deserialize, Serialize)]
pub struct FeatureScale {
    pub feature: String,
    pub mean: f32,
    pub deviation: f32,
}

/// One graded photo.
#[derive(Debug, Deserialize, Serialize)]
pub struct Reference {
    pub weight: f32,
    /// In the order of `ConditionModel::scales`.
    pub standard_scores: Vec<f32>,
}

impl ConditionModel {
    /// Returns a grade within the index range of [`GRADES`].
    pub fn predict_grade(&self, features: &Features) -> f32 {
        let standard_scores = self.standardize_features(features);
        let corrections = self.references.iter().map(|reference| {
            reference.weight * self.measure_similarity(&reference.standard_scores, &standard_scores)
        });
        (self.mean_grade + corrections.sum::<f32>()).clamp(0.0, (GRADES.len() - 1) as f32)
    }

    pub fn standardize_features(&self, features: &Features) -> Vec<f32> {
        self.scales
            .iter()
            .map(|scale| (features[&scale.feature] - scale.mean) / scale.deviation)
            .map(|score| score.clamp(-MAX_STANDARD_SCORE, MAX_STANDARD_SCORE))
            .collect()
    }

    /// The Gaussian kernel of two lists of standard scores.
    pub fn measure_similarity(&self, first: &[f32], second: &[f32]) -> f32 {
        let squared_distance: f32 = first
            .iter()
            .zip(second)
            .map(|(first, second)| (first - second).powi(2))
            .sum();
        (-self.gamma * squared_distance / first.len() as f32).exp()
    }
}
