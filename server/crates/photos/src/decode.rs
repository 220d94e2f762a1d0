//! Header and pixel decoding for each format. Nothing here applies the orientation.

use std::io::Cursor;

use image::metadata::Orientation;
use image::{DynamicImage, ImageDecoder, ImageReader, Rgb, RgbImage};
use zune_jpeg::zune_core::bytestream::ZCursor;
use zune_jpeg::zune_core::colorspace::ColorSpace;
use zune_jpeg::zune_core::options::DecoderOptions;
use zune_jpeg::{JpegDecoder, JpegScale};

use crate::PhotoError;
use crate::color::IccProfile;
use crate::metadata::parse_orientation;
use crate::resize::Size;

/// The DCT scales with a fast inverse transform, smallest first.
const JPEG_SCALES: [JpegScale; 3] = [JpegScale::Eighth, JpegScale::Quarter, JpegScale::Half];

pub(crate) struct Header {
    /// The size before `orientation` is applied.
    pub size: Size,
    pub orientation: Orientation,
    pub icc_profile: Option<IccProfile>,
}

pub(crate) fn read_jpeg_header(bytes: &[u8]) -> Result<Header, PhotoError> {
    let decoder = open_jpeg(bytes)?;
    Ok(Header {
        size: convert_jpeg_dimensions(decoder.dimensions())?,
        orientation: parse_orientation(decoder.exif().map(Vec::as_slice)),
        icc_profile: decoder.icc_profile().and_then(IccProfile::from_bytes),
    })
}

pub(crate) fn read_png_or_webp_header(bytes: &[u8]) -> Result<Header, PhotoError> {
    let mut decoder = open_png_or_webp(bytes)?;
    let (width, height) = decoder.dimensions();
    let exif = decoder.exif_metadata().map_err(PhotoError::from_cause)?;
    let icc_profile = decoder.icc_profile().map_err(PhotoError::from_cause)?;
    Ok(Header {
        size: Size::new(width, height),
        orientation: parse_orientation(exif.as_deref()),
        icc_profile: icc_profile.and_then(IccProfile::from_bytes),
    })
}

/// Decodes at the smallest DCT scale whose long edge is at least `min_edge`.
pub(crate) fn decode_jpeg(
    bytes: &[u8],
    min_edge: u32,
    cmyk_profile: Option<&IccProfile>,
) -> Result<RgbImage, PhotoError> {
    let mut decoder = open_jpeg(bytes)?;
    let scale = JPEG_SCALES.into_iter().find(|&scale| {
        decoder
            .scaled_dimensions(scale)
            .is_some_and(|(width, height)| width.max(height) >= min_edge as usize)
    });
    let is_cmyk = matches!(
        decoder.input_colorspace(),
        Some(ColorSpace::CMYK | ColorSpace::YCCK)
    );
    let cmyk_profile = cmyk_profile.filter(|_| is_cmyk);
    let color_space = cmyk_profile.map_or(ColorSpace::RGB, |_| ColorSpace::CMYK);
    // Without strict mode the decoder fills a damaged scan with grey and reports success.
    let options = decoder.options().set_strict_mode(true);
    decoder.set_options(
        options
            .jpeg_set_scale(scale)
            .jpeg_set_out_colorspace(color_space),
    );

    let samples = decoder.decode().map_err(PhotoError::from_cause)?;
    let size = convert_jpeg_dimensions(decoder.output_dimensions())?;
    match cmyk_profile {
        Some(profile) => {
            // A JPEG stores CMYK inverted: 255 is no ink.
            let ink_samples: Vec<u8> = samples.into_iter().map(|sample| 255 - sample).collect();
            profile.convert_to_srgb(&ink_samples, size)
        }
        None => RgbImage::from_raw(size.width, size.height, samples)
            .ok_or_else(|| PhotoError::from_cause("JPEG has fewer samples than its frame size")),
    }
}

/// Decodes at full size, 8 bits per channel, with transparency flattened onto white.
pub(crate) fn decode_png_or_webp(bytes: &[u8]) -> Result<RgbImage, PhotoError> {
    let image =
        DynamicImage::from_decoder(open_png_or_webp(bytes)?).map_err(PhotoError::from_cause)?;
    if !image.has_alpha() {
        return Ok(image.into_rgb8());
    }
    let image = image.into_rgba8();
    Ok(RgbImage::from_fn(image.width(), image.height(), |x, y| {
        let [red, green, blue, alpha] = image.get_pixel(x, y).0.map(u32::from);
        Rgb([red, green, blue].map(|value| (255 - (255 - value) * alpha / 255) as u8))
    }))
}

fn open_jpeg(bytes: &[u8]) -> Result<JpegDecoder<ZCursor<&[u8]>>, PhotoError> {
    // The caller limits the pixel count, so each edge may reach the maximum of the format.
    let options = DecoderOptions::default()
        .set_max_width(u16::MAX.into())
        .set_max_height(u16::MAX.into());
    let mut decoder = JpegDecoder::new_with_options(ZCursor::new(bytes), options);
    decoder.decode_headers().map_err(PhotoError::from_cause)?;
    Ok(decoder)
}

fn open_png_or_webp(bytes: &[u8]) -> Result<impl ImageDecoder, PhotoError> {
    ImageReader::new(Cursor::new(bytes))
        .with_guessed_format()
        .map_err(PhotoError::from_cause)?
        .into_decoder()
        .map_err(PhotoError::from_cause)
}

fn convert_jpeg_dimensions(dimensions: Option<(usize, usize)>) -> Result<Size, PhotoError> {
    dimensions
        .filter(|&(width, height)| width > 0 && height > 0)
        .map(|(width, height)| Size::new(width as u32, height as u32))
        .ok_or_else(|| PhotoError::from_cause("JPEG frame header has no width or height"))
}
