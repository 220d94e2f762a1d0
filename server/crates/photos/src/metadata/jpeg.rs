//! img-parts treats everything after the first scan as image data. Motion-photo videos, gain maps
//! and vendor trailers live there and carry their own GPS tags, so this module reads the markers
//! itself and stops at the end of the primary image.

use super::EXIF_IDENTIFIER;
use crate::PhotoError;

const MARKER_PREFIX: u8 = 0xFF;
const FIRST_RESTART: u8 = 0xD0;
const LAST_RESTART: u8 = 0xD7;
const START_OF_IMAGE: u8 = 0xD8;
const END_OF_IMAGE: u8 = 0xD9;
const START_OF_SCAN: u8 = 0xDA;
const APP0: u8 = 0xE0;
const APP1: u8 = 0xE1;
const APP2: u8 = 0xE2;
const APP14: u8 = 0xEE;
const APP15: u8 = 0xEF;
const COMMENT: u8 = 0xFE;

/// Payload length of a JFIF segment without an embedded thumbnail.
const JFIF_PAYLOAD_LENGTH: usize = 14;

struct Segment<'a> {
    marker: u8,
    payload: &'a [u8],
    /// The entropy-coded data after a scan header; empty for other segments.
    scan_data: &'a [u8],
}

impl Segment<'_> {
    fn affects_rendering(&self) -> bool {
        match self.marker {
            APP0 => {
                self.payload.starts_with(b"JFIF\0") && self.payload.len() == JFIF_PAYLOAD_LENGTH
            }
            APP2 => self.payload.starts_with(b"ICC_PROFILE\0"),
            APP14 => self.payload.starts_with(b"Adobe"),
            COMMENT => false,
            marker => !(APP0..=APP15).contains(&marker),
        }
    }
}

pub(super) fn replace_metadata(bytes: &[u8], exif: Option<Vec<u8>>) -> Result<Vec<u8>, PhotoError> {
    let exif_payload = exif.map(|exif| [EXIF_IDENTIFIER, &exif].concat());
    let mut segments = read_segments(bytes)
        .ok_or_else(|| PhotoError::from_cause("JPEG ends before its end-of-image marker"))?;
    segments.retain(Segment::affects_rendering);
    if let Some(payload) = &exif_payload {
        let index = segments
            .iter()
            .take_while(|segment| segment.marker == APP0)
            .count();
        segments.insert(
            index,
            Segment {
                marker: APP1,
                payload,
                scan_data: &[],
            },
        );
    }

    let mut output = Vec::with_capacity(bytes.len());
    output.extend([MARKER_PREFIX, START_OF_IMAGE]);
    for segment in segments {
        output.extend([MARKER_PREFIX, segment.marker]);
        output.extend((segment.payload.len() as u16 + 2).to_be_bytes());
        output.extend(segment.payload);
        output.extend(segment.scan_data);
    }
    output.extend([MARKER_PREFIX, END_OF_IMAGE]);
    Ok(output)
}

/// Reads the segments of the primary image. Returns `None` when the file is truncated.
fn read_segments(bytes: &[u8]) -> Option<Vec<Segment<'_>>> {
    let mut segments = Vec::new();
    let mut remaining = bytes.strip_prefix(&[MARKER_PREFIX, START_OF_IMAGE])?;
    loop {
        let (&[_, marker], body) = remaining[find_marker(remaining)?..].split_first_chunk()?;
        if marker == END_OF_IMAGE {
            return Some(segments);
        }
        // The length field counts its own 2 bytes.
        let length = usize::from(u16::from_be_bytes(*body.first_chunk()?));
        let payload = body.get(2..length)?;
        remaining = &body[length..];
        let scan_length = if marker == START_OF_SCAN {
            find_marker(remaining)?
        } else {
            0
        };
        let scan_data = remaining.split_off(..scan_length)?;
        segments.push(Segment {
            marker,
            payload,
            scan_data,
        });
    }
}

/// Returns the offset of the next marker, skipping stuffed bytes, fill bytes and restart markers.
fn find_marker(bytes: &[u8]) -> Option<usize> {
    memchr::memchr_iter(MARKER_PREFIX, bytes).find(|&offset| {
        !matches!(
            bytes.get(offset + 1).copied(),
            None | Some(0 | MARKER_PREFIX | FIRST_RESTART..=LAST_RESTART)
        )
    })
}
