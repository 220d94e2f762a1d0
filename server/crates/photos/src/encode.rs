use image::RgbImage;
use jpeg_encoder::{ChromaSubsamplingMethod, ColorType, Encoder, SamplingFactor};

use crate::PhotoError;

pub(crate) const RENDITION_QUALITY: u8 = 82;
pub(crate) const ORIGINAL_QUALITY: u8 = 92;

/// Encodes a baseline 4:2:0 JPEG whose only metadata is `icc_profile`.
pub(crate) fn encode_jpeg(
    image: &RgbImage,
    quality: u8,
    icc_profile: Option<&[u8]>,
) -> Result<Vec<u8>, PhotoError> {
    let width = u16::try_from(image.width()).map_err(PhotoError::from_cause)?;
    let height = u16::try_from(image.height()).map_err(PhotoError::from_cause)?;
    let mut bytes = Vec::new();
    let mut encoder = Encoder::new(&mut bytes, quality);
    encoder.set_sampling_factor(SamplingFactor::R_4_2_0);
    encoder.set_chroma_subsampling_method(ChromaSubsamplingMethod::Average);
    if let Some(icc_profile) = icc_profile {
        encoder
            .add_icc_profile(icc_profile)
            .map_err(PhotoError::from_cause)?;
    }
    encoder
        .encode(image, width, height, ColorType::Rgb)
        .map_err(PhotoError::from_cause)?;
    Ok(bytes)
}
