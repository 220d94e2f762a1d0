use image::RgbImage;

use crate::encode::{ORIGINAL_QUALITY, RENDITION_QUALITY, encode_jpeg};
use crate::format::PhotoFormat;
use crate::resize::Size;
use crate::source::SourcePhoto;
use crate::{Crop, MAX_ORIGINAL_EDGE, MEDIUM_EDGE, PhotoError, THUMBNAIL_EDGE};

#[derive(Debug)]
pub struct ProcessedPhoto {
    /// The uploaded file without metadata, or a downscaled JPEG when it exceeds
    /// [`MAX_ORIGINAL_EDGE`]. It is never cropped.
    pub original: Vec<u8>,
    /// MIME type of `original`.
    pub content_type: &'static str,
    /// Width of `original` after its orientation is applied.
    pub width: u32,
    /// Height of `original` after its orientation is applied.
    pub height: u32,
    /// The whole photo as an oriented sRGB JPEG.
    pub medium: Vec<u8>,
    /// `crop`, or the whole photo without one, as an oriented sRGB JPEG.
    pub thumbnail: Vec<u8>,
    /// The bounding box of the piece within `width` x `height`.
    pub crop: Option<Crop>,
}

/// Decodes `bytes` to an oriented sRGB image whose long edge is at most `max_edge`.
pub fn decode_photo(bytes: &[u8], max_edge: u32) -> Result<RgbImage, PhotoError> {
    let source = SourcePhoto::from_bytes(bytes)?;
    let full_size = source.oriented_size();
    let pixels = source.decode_pixels(max_edge)?;
    source.render_region(
        &pixels,
        full_size.to_region(),
        full_size.fit_within(max_edge),
    )
}

/// Validates an upload and produces the three files to store.
///
/// `locate_crop` receives the medium rendition and returns a crop in pixels of that image.
pub fn process_photo(
    bytes: &[u8],
    locate_crop: impl Fn(&RgbImage) -> Option<Crop>,
) -> Result<ProcessedPhoto, PhotoError> {
    let source = SourcePhoto::from_bytes(bytes)?;
    let full_size = source.oriented_size();
    let full_region = full_size.to_region();
    let original_size = full_size.fit_within(MAX_ORIGINAL_EDGE);
    let medium_size = full_size.fit_within(MEDIUM_EDGE);
    let is_oversized = original_size != full_size;
    let pixels = source.decode_pixels(if is_oversized {
        MAX_ORIGINAL_EDGE
    } else {
        MEDIUM_EDGE
    })?;

    let medium = source.render_region(&pixels, full_region, medium_size)?;
    let crop = locate_crop(&medium).and_then(|crop| crop.map_to_size(medium_size, full_size));
    let thumbnail = match crop {
        Some(crop) => render_cropped_thumbnail(&source, &pixels, crop)?,
        None => source.render_region(&pixels, full_region, full_size.fit_within(THUMBNAIL_EDGE))?,
    };

    let (original, format) = if is_oversized {
        let image = source.resample_region(&pixels, full_region, original_size);
        let icc_profile = source.rgb_profile().map(|profile| profile.bytes.as_slice());
        (
            encode_jpeg(&image, ORIGINAL_QUALITY, icc_profile)?,
            PhotoFormat::Jpeg,
        )
    } else {
        (source.stripped_bytes, source.format)
    };
    Ok(ProcessedPhoto {
        original,
        content_type: format.content_type(),
        width: original_size.width,
        height: original_size.height,
        medium: encode_jpeg(&medium, RENDITION_QUALITY, None)?,
        thumbnail: encode_jpeg(&thumbnail, RENDITION_QUALITY, None)?,
        crop: crop.and_then(|crop| crop.map_to_size(full_size, original_size)),
    })
}

/// Renders `crop`, in pixels of the full-size photo. When the DCT-scaled `pixels` lack the
/// resolution for it, the photo is decoded again at a larger scale.
fn render_cropped_thumbnail(
    source: &SourcePhoto,
    pixels: &RgbImage,
    crop: Crop,
) -> Result<RgbImage, PhotoError> {
    let crop_size = crop.display_size();
    let size = crop_size.fit_within(THUMBNAIL_EDGE);
    let scale = f64::from(size.long_edge()) / f64::from(crop_size.long_edge());
    let required_edge = (f64::from(source.oriented_size().long_edge()) * scale) as u32;
    if Size::from_image(pixels).long_edge() >= required_edge {
        source.render_region(pixels, crop.to_region(), size)
    } else {
        source.render_region(
            &source.decode_pixels(required_edge)?,
            crop.to_region(),
            size,
        )
    }
}
