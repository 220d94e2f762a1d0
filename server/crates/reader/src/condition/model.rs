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

/// A linear regression from standardised features to a numeric grade.
#[derive(Debug, Deserialize, Serialize)]
pub struct ConditionModel {
    pub intercept: f32,
    pub terms: Vec<Term>,
}

#[derive(Debug, Deserialize, Serialize)]
pub struct Term {
    pub feature: String,
    pub mean: f32,
    pub deviation: f32,
    pub weight: f32,
}

impl ConditionModel {
    pub fn predict_grade(&self, features: &Features) -> f32 {
        let contributions = self
            .terms
            .iter()
            .map(|term| term.weight * term.compute_standard_score(features));
        self.intercept + contributions.sum::<f32>()
    }
}

impl Term {
    pub fn compute_standard_score(&self, features: &Features) -> f32 {
        ((features[&self.feature] - self.mean) / self.deviation)
            .clamp(-MAX_STANDARD_SCORE, MAX_STANDARD_SCORE)
    }
}

pub fn convert_to_condition(grade: f32) -> Condition {
    GRADES[(grade.round() as usize).min(GRADES.len() - 1)]
}
