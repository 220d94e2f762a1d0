use std::path::Path;

use image::RgbImage;
use rten::{Model, ModelOptions};
use rten_tensor::{NdTensor, Tensor};

use crate::ReaderError;

/// An ONNX model that takes one image.
pub struct Network(Model);

impl Network {
    pub fn from_file(path: &Path) -> Result<Self, ReaderError> {
        ModelOptions::with_all_ops()
            .prepack_weights(true)
            .load_file(path)
            .map(Self)
            .map_err(|source| ReaderError::ModelFile {
                path: path.to_owned(),
                source: source.into(),
            })
    }

    /// `pixel_scale` is the difference in pixel value that the model takes as 1.
    pub fn run_inference(
        &self,
        image: &RgbImage,
        pixel_scale: f32,
    ) -> Result<Tensor<f32>, ReaderError> {
        let output = self
            .0
            .run_one(build_input(image, pixel_scale).into(), None)?;
        Ok(output.try_into()?)
    }
}

/// Both models take NCHW tensors in BGR order, centred on mid-grey.
fn build_input(image: &RgbImage, pixel_scale: f32) -> NdTensor<f32, 4> {
    let mut values = Vec::with_capacity(image.len());
    for channel in [2, 1, 0] {
        values.extend(
            image
                .pixels()
                .map(|pixel| (f32::from(pixel[channel]) - 127.5) / pixel_scale),
        );
    }
    NdTensor::from_data(
        [1, 3, image.height() as usize, image.width() as usize],
        values,
    )
}
