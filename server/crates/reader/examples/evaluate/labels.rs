use std::path::Path;

use anyhow::Context;
use serde::Deserialize;

/// One row of `labels.csv`. An empty field is unknown.
#[derive(Debug, Default, Deserialize)]
pub struct Label {
    pub file: String,
    /// `coin`, `banknote`, `medal`, or `none` for an object that is no piece.
    #[serde(rename = "type")]
    pub object_type: String,
    pub country_code: Option<String>,
    pub face_value: Option<f64>,
    /// The English singular, without accents.
    pub unit: Option<String>,
    pub year: Option<i32>,
    /// 1 where the fact is legible in the photo, otherwise 0.
    pub country_visible: u8,
    pub value_visible: u8,
    pub year_visible: u8,
    pub split: Option<String>,
}

pub fn read_labels(directory: &Path) -> anyhow::Result<Vec<Label>> {
    let path = directory.join("labels.csv");
    csv::Reader::from_path(&path)
        .and_then(|mut reader| reader.deserialize().collect())
        .with_context(|| format!("cannot read {}", path.display()))
}
