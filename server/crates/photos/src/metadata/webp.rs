use img_parts::riff::{RiffChunk, RiffContent};
use img_parts::webp::{CHUNK_VP8X, WebP};
use img_parts::{Bytes, ImageEXIF};

use crate::PhotoError;

/// Image data, transparency, animation frames and colour profile.
const RENDERING_CHUNKS: [&[u8; 4]; 7] = [
    b"VP8X", b"VP8 ", b"VP8L", b"ALPH", b"ANIM", b"ANMF", b"ICCP",
];
/// The bit of the first VP8X byte that announces an XMP chunk.
const XMP_FLAG: u8 = 0b100;

pub(super) fn replace_metadata(bytes: &[u8], exif: Option<Vec<u8>>) -> Result<Vec<u8>, PhotoError> {
    let mut webp =
        WebP::from_bytes(Bytes::copy_from_slice(bytes)).map_err(PhotoError::from_cause)?;
    let chunks = webp.chunks_mut();
    chunks.retain(|chunk| RENDERING_CHUNKS.contains(&&chunk.id()));
    chunks
        .iter_mut()
        .filter(|chunk| chunk.id() == CHUNK_VP8X)
        .for_each(clear_xmp_flag);
    webp.set_exif(exif.map(Bytes::from));
    Ok(webp.encoder().bytes().into())
}

/// Decoders reject a file that announces a missing chunk, and img-parts updates only the EXIF
/// and ICC flags.
fn clear_xmp_flag(header_chunk: &mut RiffChunk) {
    if let RiffContent::Data(payload) = header_chunk.content_mut()
        && let Some((flags, remaining)) = payload.split_first()
    {
        *payload = [&[flags & !XMP_FLAG], remaining].concat().into();
    }
}
