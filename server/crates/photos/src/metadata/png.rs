use img_parts::Bytes;
use img_parts::png::{Png, PngChunk};

use crate::PhotoError;

/// Image data, transparency, colour description and pixel density.
const RENDERING_CHUNKS: [&[u8; 4]; 12] = [
    b"IHDR", b"PLTE", b"IDAT", b"IEND", b"tRNS", b"iCCP", b"sRGB", b"gAMA", b"cHRM", b"cICP",
    b"sBIT", b"pHYs",
];

pub(super) fn replace_metadata(bytes: &[u8], exif: Option<Vec<u8>>) -> Result<Vec<u8>, PhotoError> {
    let mut png = Png::from_bytes(Bytes::copy_from_slice(bytes)).map_err(PhotoError::from_cause)?;
    if png.chunk_by_type(*b"IEND").is_none() {
        return Err(PhotoError::from_cause("PNG ends before its IEND chunk"));
    }
    let chunks = png.chunks_mut();
    chunks.retain(|chunk| RENDERING_CHUNKS.contains(&&chunk.kind()));
    if let Some(exif) = exif {
        // IHDR must stay first, and eXIf must precede the image data.
        chunks.insert(1, PngChunk::new(*b"eXIf", exif.into()));
    }
    Ok(png.encoder().bytes().into())
}
