//! Removes metadata without re-encoding. Each format has an allowlist of the segments or chunks
//! that affect rendering, so an unknown vendor block is removed too.

mod jpeg;
mod png;
mod webp;

use image::metadata::Orientation;

use crate::PhotoError;
use crate::format::PhotoFormat;

/// Precedes the TIFF header in a JPEG, and in the WebP files of some encoders.
const EXIF_IDENTIFIER: &[u8] = b"Exif\0\0";

/// Returns the file with only its image data, colour profile and `orientation`.
pub(crate) fn strip_metadata(
    bytes: &[u8],
    format: PhotoFormat,
    orientation: Orientation,
) -> Result<Vec<u8>, PhotoError> {
    let exif = (orientation != Orientation::NoTransforms).then(|| build_exif(orientation));
    match format {
        PhotoFormat::Jpeg => jpeg::replace_metadata(bytes, exif),
        PhotoFormat::Png => png::replace_metadata(bytes, exif),
        PhotoFormat::WebP => webp::replace_metadata(bytes, exif),
    }
}

pub(crate) fn parse_orientation(exif: Option<&[u8]>) -> Orientation {
    exif.map(|exif| exif.strip_prefix(EXIF_IDENTIFIER).unwrap_or(exif))
        .and_then(Orientation::from_exif_chunk)
        .unwrap_or(Orientation::NoTransforms)
}

/// Builds an EXIF block whose only tag is the orientation.
#[rustfmt::skip]
fn build_exif(orientation: Orientation) -> Vec<u8> {
    vec![
        b'M', b'M', 0, 42, 0, 0, 0, 8,  // big-endian TIFF header, first IFD at offset 8
        0, 1,                           // entry count
        0x01, 0x12, 0, 3, 0, 0, 0, 1,   // tag Orientation, type SHORT, count 1
        0, orientation.to_exif(), 0, 0, // value
        0, 0, 0, 0,                     // no next IFD
    ]
}
