//! Fits a condition model to graded photos, prints its cross-validated scores and rewrites its
//! file in `src/condition/`.
//!
//!     cargo run --example condition_fit -- coin|banknote TRAINING_CSV [HOLDOUT_CSV]
//!
//! Each CSV has the columns `file` (relative to the CSV), `type` and `condition`.

mod regression;
mod samples;

use std::path::Path;

use anyhow::{Result, bail};
use exergo_reader::condition::{ConditionModel, Features, GRADES};

use regression::{FOLD_COUNT, fit_model, split_fold};
use samples::{Sample, VARIANTS, load_samples};

fn main() -> Result<()> {
    let arguments: Vec<String> = std::env::args().skip(1).collect();
    let [piece_type, training_path, holdout_paths @ ..] = arguments.as_slice() else {
        bail!("usage: condition_fit coin|banknote TRAINING_CSV [HOLDOUT_CSV]");
    };
    let samples = load_samples(Path::new(training_path), piece_type)?;
    let samples: Vec<&Sample> = samples.iter().collect();

    let mut predictions = Vec::new();
    for fold_index in 0..FOLD_COUNT {
        let (training, validation) = split_fold(&samples, fold_index);
        let model = fit_model(&training);
        predictions.extend(
            validation
                .iter()
                .map(|sample| Prediction::new(&model, sample)),
        );
    }
    print_scores("Cross-validated", &predictions);

    let model = fit_model(&samples);
    for path in holdout_paths {
        let holdout = load_samples(Path::new(path), piece_type)?;
        let predictions: Vec<_> = holdout
            .iter()
            .map(|sample| Prediction::new(&model, sample))
            .collect();
        print_scores("Held out", &predictions);
    }

    let model_path = format!(
        "{}/src/condition/{piece_type}_model.json",
        env!("CARGO_MANIFEST_DIR")
    );
    std::fs::write(&model_path, serde_json::to_string(&model)? + "\n")?;
    println!("Wrote {model_path}");
    Ok(())
}

/// Grades rounded to the scale, as the user sees them.
struct Prediction {
    expected_grade: f32,
    grade: f32,
    variant_grades: Vec<f32>,
}

impl Prediction {
    fn new(model: &ConditionModel, sample: &Sample) -> Self {
        let predict_grade = |features: &Features| model.predict_grade(features).round();
        Self {
            expected_grade: sample.grade,
            grade: predict_grade(&sample.features),
            variant_grades: sample.variant_features.iter().map(predict_grade).collect(),
        }
    }
}

fn print_scores(title: &str, predictions: &[Prediction]) {
    let compute_mean = |measure_prediction: &dyn Fn(&Prediction) -> f32| {
        predictions.iter().map(measure_prediction).sum::<f32>() / predictions.len() as f32
    };
    let format_scores = |get_grade: &dyn Fn(&Prediction) -> f32| {
        let measure_error =
            |prediction: &Prediction| (get_grade(prediction) - prediction.expected_grade).abs();
        format!(
            "within one grade {:3.0}%   exact {:3.0}%   mean error {:.2}",
            100.0 * compute_mean(&|prediction| f32::from(measure_error(prediction) <= 1.0)),
            100.0 * compute_mean(&|prediction| f32::from(measure_error(prediction) == 0.0)),
            compute_mean(&measure_error),
        )
    };

    println!("{title}, {} photos", predictions.len());
    println!(
        "  {:22}{}",
        "estimate",
        format_scores(&|prediction| prediction.grade)
    );
    for (index, variant) in VARIANTS.iter().enumerate() {
        let scores = format_scores(&|prediction| prediction.variant_grades[index]);
        let shift =
            compute_mean(&|prediction| (prediction.variant_grades[index] - prediction.grade).abs());
        println!("  {:22}{scores}   mean shift {shift:.2}", variant.name);
    }
    for (grade, condition) in GRADES.iter().enumerate() {
        println!(
            "  {:22}{}",
            format!("always {condition:?}"),
            format_scores(&|_| grade as f32)
        );
    }
}
