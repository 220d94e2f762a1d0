use std::sync::Arc;

use image::RgbImage;
use moxcms::{ColorProfile, DataColorSpace, Layout, Transform8BitExecutor, TransformOptions};

use crate::PhotoError;
use crate::resize::Size;

/// An embedded RGB or CMYK ICC profile with its transform to sRGB.
pub(crate) struct IccProfile {
    pub bytes: Vec<u8>,
    pub color_space: DataColorSpace,
    srgb_transform: Arc<Transform8BitExecutor>,
}

impl IccProfile {
    /// Returns `None` for a greyscale or malformed profile. Such a photo is treated as sRGB.
    pub fn from_bytes(bytes: Vec<u8>) -> Option<Self> {
        let profile = ColorProfile::new_from_slice(&bytes).ok()?;
        let layout = match profile.color_space {
            DataColorSpace::Rgb => Layout::Rgb,
            // moxcms uses `Rgba` for every 4-channel layout.
            DataColorSpace::Cmyk => Layout::Rgba,
            _ => return None,
        };
        let srgb = ColorProfile::new_srgb();
        let srgb_transform = profile
            .create_transform_8bit(layout, &srgb, Layout::Rgb, TransformOptions::default())
            .ok()?;
        Some(Self {
            bytes,
            color_space: profile.color_space,
            srgb_transform,
        })
    }

    /// Converts interleaved `samples` in the colour space of the profile to an sRGB image.
    pub fn convert_to_srgb(&self, samples: &[u8], size: Size) -> Result<RgbImage, PhotoError> {
        let mut image = RgbImage::new(size.width, size.height);
        self.srgb_transform
            .transform(samples, &mut image)
            .map_err(PhotoError::from_cause)?;
        Ok(image)
    }
}
