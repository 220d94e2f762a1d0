use exergo_photos::{PhotoError, decode_photo, process_photo};
use image::ImageFormat;
use img_parts::png::{Png, PngChunk};
use proptest::prelude::*;
use proptest::sample::{Index, select};
use proptest::test_runner::RngSeed;

use crate::fixtures::*;

fn get_error(file: &[u8]) -> PhotoError {
    process_photo(file, |_| None).unwrap_err()
}

fn create_valid_files() -> Vec<Vec<u8>> {
    let progressive = encode_jpeg(&create_quadrants(96, 64), |encoder| {
        encoder.set_progressive(true)
    });
    let files = [ImageFormat::Jpeg, ImageFormat::Png, ImageFormat::WebP].map(create_file);
    files
        .into_iter()
        .chain([progressive])
        .map(|file| add_exif(file, 6))
        .collect()
}

#[test]
fn empty_file_is_unsupported() {
    assert_eq!(get_error(b""), PhotoError::UnsupportedFormat);
}

#[test]
fn text_file_is_unsupported() {
    assert_eq!(
        get_error(b"country,year\nSpain,1957\n"),
        PhotoError::UnsupportedFormat
    );
}

#[test]
fn heic_file_is_unsupported() {
    assert_eq!(
        get_error(b"\0\0\0\x18ftypheic\0\0\0\0mif1heic"),
        PhotoError::UnsupportedFormat
    );
}

#[test]
fn jpeg_with_half_its_scan_and_an_end_marker_is_corrupt() {
    let jpeg = create_jpeg(960, 640);

    let error = get_error(&[&jpeg[..jpeg.len() / 2], &[0xFF, 0xD9]].concat());

    assert!(matches!(error, PhotoError::Corrupt(_)), "{error}");
}

#[test]
fn jpeg_header_with_too_many_pixels_is_refused() {
    let mut jpeg = create_jpeg(96, 64);
    let size_offset = memchr::memmem::find(&jpeg, &[0xFF, 0xC0]).unwrap() + 5;
    jpeg[size_offset..][..4]
        .copy_from_slice([30_000_u16, 40_000].map(u16::to_be_bytes).as_flattened());

    assert_eq!(
        get_error(&jpeg),
        PhotoError::TooManyPixels {
            width: 40_000,
            height: 30_000
        }
    );
}

#[test]
fn png_header_with_too_many_pixels_is_refused() {
    let mut png = Png::from_bytes(create_file(ImageFormat::Png).into()).unwrap();
    let mut header = png.chunks()[0].contents().to_vec();
    header[..8].copy_from_slice([9000_u32, 8000].map(u32::to_be_bytes).as_flattened());
    png.chunks_mut()[0] = PngChunk::new(*b"IHDR", header.into());

    let error = get_error(&png.encoder().bytes());

    assert_eq!(
        error,
        PhotoError::TooManyPixels {
            width: 9000,
            height: 8000
        }
    );
}

proptest! {
    #![proptest_config(ProptestConfig {
        rng_seed: RngSeed::Fixed(1),
        failure_persistence: None,
        ..ProptestConfig::default()
    })]

    #[test]
    fn truncated_file_is_corrupt(file in select(create_valid_files()), length_index: Index) {
        const SIGNATURE_LENGTH: usize = 12;
        let length = SIGNATURE_LENGTH + length_index.index(file.len() - SIGNATURE_LENGTH);

        prop_assert!(matches!(get_error(&file[..length]), PhotoError::Corrupt(_)));
    }

    #[test]
    fn damaged_file_is_refused_or_stored_decodable(
        mut file in select(create_valid_files()),
        offset: Index,
        value: u8,
    ) {
        *offset.get_mut(&mut file) = value;

        if let Ok(photo) = process_photo(&file, |_| None) {
            let stored = decode_photo(&photo.original, u32::MAX)?;
            prop_assert_eq!(stored.dimensions(), (photo.width, photo.height));
        }
    }
}
