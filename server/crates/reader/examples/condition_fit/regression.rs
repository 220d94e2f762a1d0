use exergo_reader::condition::{ConditionModel, FeatureScale, Features, Reference};
use nalgebra::{DMatrix, DVector};

use crate::samples::Sample;

pub const FOLD_COUNT: usize = 10;
const GAMMAS: [f32; 3] = [0.1, 0.3, 0.6];
const PENALTIES: [f32; 3] = [0.03, 0.1, 0.3];

/// Returns the training and validation samples of one fold.
pub fn split_fold<'a>(
    samples: &[&'a Sample],
    fold_index: usize,
) -> (Vec<&'a Sample>, Vec<&'a Sample>) {
    let (mut training, mut validation) = (Vec::new(), Vec::new());
    for (index, &sample) in samples.iter().enumerate() {
        let subset = if index % FOLD_COUNT == fold_index {
            &mut validation
        } else {
            &mut training
        };
        subset.push(sample);
    }
    (training, validation)
}

/// Fits the model whose gamma and ridge penalty are best in a cross-validation within `samples`.
pub fn fit_model(samples: &[&Sample]) -> ConditionModel {
    let (_, gamma, penalty) = GAMMAS
        .into_iter()
        .flat_map(|gamma| {
            PENALTIES.map(|penalty| {
                (
                    measure_validation_error(samples, gamma, penalty),
                    gamma,
                    penalty,
                )
            })
        })
        .min_by(|first, second| first.0.total_cmp(&second.0))
        .expect("GAMMAS and PENALTIES are not empty");
    fit_kernel_ridge(samples, gamma, penalty)
}

fn measure_validation_error(samples: &[&Sample], gamma: f32, penalty: f32) -> f32 {
    let mut squared_error = 0.0;
    for fold_index in 0..FOLD_COUNT {
        let (training, validation) = split_fold(samples, fold_index);
        let model = fit_kernel_ridge(&training, gamma, penalty);
        for sample in validation {
            squared_error += (model.predict_grade(&sample.features) - sample.grade).powi(2);
        }
    }
    squared_error
}

fn fit_kernel_ridge(samples: &[&Sample], gamma: f32, penalty: f32) -> ConditionModel {
    let sample_count = samples.len();
    let rows: Vec<&Features> = samples.iter().map(|sample| &sample.mean_features).collect();
    let grades = DVector::from_iterator(sample_count, samples.iter().map(|sample| sample.grade));
    let mut model = ConditionModel {
        mean_grade: grades.mean(),
        gamma,
        scales: rows[0]
            .keys()
            .map(|feature| measure_scale(&rows, feature))
            .collect(),
        references: Vec::new(),
    };

    // Two decimals keep the model file small.
    let round_score = |score: f32| (score * 100.0).round() / 100.0;
    let scores: Vec<Vec<f32>> = rows
        .iter()
        .map(|row| {
            model
                .standardize_features(row)
                .into_iter()
                .map(round_score)
                .collect()
        })
        .collect();
    let kernel = DMatrix::from_fn(sample_count, sample_count, |row, column| {
        model.measure_similarity(&scores[row], &scores[column])
    });
    let weights = (kernel + DMatrix::identity(sample_count, sample_count) * penalty)
        .cholesky()
        .expect("a regularised kernel matrix is positive definite")
        .solve(&grades.add_scalar(-model.mean_grade));
    for (&weight, standard_scores) in weights.iter().zip(scores) {
        model.references.push(Reference {
            weight,
            standard_scores,
        });
    }
    model
}

fn measure_scale(rows: &[&Features], feature: &str) -> FeatureScale {
    let values = DVector::from_iterator(rows.len(), rows.iter().map(|features| features[feature]));
    FeatureScale {
        feature: feature.to_owned(),
        mean: values.mean(),
        deviation: values.variance().sqrt().max(f32::EPSILON),
    }
}
