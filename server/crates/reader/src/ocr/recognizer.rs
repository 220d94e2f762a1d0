use std::fs;
use std::path::Path;

use image::RgbImage;
use rten_tensor::prelude::*;

use super::alphabet::{BLANK, CLASS_COUNT, Class, SEPARATOR, classify_character};
use super::network::Network;
use super::{Frame, Lattice};
use crate::ReaderError;

const MODEL_FILE: &str = "ch_PP-OCRv4_rec_infer.onnx";
const KEYS_FILE: &str = "ppocr_keys_v1.txt";
const PIXEL_SCALE: f32 = 127.5;

pub struct Recognizer {
    network: Network,
    /// The class of each model output: the blank, one output a key, then the space.
    output_classes: Vec<Option<Class>>,
}

impl Recognizer {
    pub const INPUT_HEIGHT: u32 = 48;
    /// Input pixels per output frame.
    pub const FRAME_WIDTH: u32 = 8;

    pub fn from_directory(model_directory: &Path) -> Result<Self, ReaderError> {
        let path = model_directory.join(KEYS_FILE);
        let keys = fs::read_to_string(&path).map_err(|source| ReaderError::ModelFile {
            path,
            source: source.into(),
        })?;
        let mut output_classes = vec![Some(BLANK)];
        output_classes.extend(
            keys.lines()
                .map(|key| key.chars().next().and_then(classify_character)),
        );
        output_classes.push(Some(SEPARATOR));
        Ok(Self {
            network: Network::from_file(&model_directory.join(MODEL_FILE))?,
            output_classes,
        })
    }

    /// Recognises one line of text. `line` is `INPUT_HEIGHT` pixels high.
    pub fn recognize_line(&self, line: &RgbImage) -> Result<Lattice, ReaderError> {
        let output = self.network.run_inference(line, PIXEL_SCALE)?;
        let frames = output
            .to_slice()
            .chunks_exact(self.output_classes.len())
            .map(|row| self.fold_outputs(row))
            .collect();
        Ok(Lattice::new(frames))
    }

    fn fold_outputs(&self, probabilities: &[f32]) -> Frame {
        let mut frame = [0.0; CLASS_COUNT];
        for (probability, class) in probabilities.iter().zip(&self.output_classes) {
            if let Some(class) = class {
                frame[*class] += probability;
            }
        }
        frame
    }
}
