use std::io::Cursor;

use exergo_photos::{ProcessedPhoto, process_photo};
use image::{DynamicImage, ImageFormat, Rgb, RgbImage};
use img_parts::{DynImage, ImageEXIF, ImageICC};
use jpeg_encoder::{ColorType, Encoder};

pub const RED: [u8; 3] = [200, 30, 30];
pub const GREEN: [u8; 3] = [30, 200, 30];
pub const BLUE: [u8; 3] = [30, 30, 200];
pub const WHITE: [u8; 3] = [255, 255, 255];
/// Stands for a location or any other private value in a metadata block.
pub const PRIVATE_TEXT: &[u8] = b"40.4168N 3.7038W";

/// Red and green above, blue and white below.
pub fn create_quadrants(width: u32, height: u32) -> RgbImage {
    RgbImage::from_fn(width, height, |x, y| {
        Rgb([[RED, GREEN], [BLUE, WHITE]][usize::from(y >= height / 2)]
            [usize::from(x >= width / 2)])
    })
}

pub fn create_file(format: ImageFormat) -> Vec<u8> {
    encode_image(create_quadrants(96, 64), format)
}

pub fn create_jpeg(width: u32, height: u32) -> Vec<u8> {
    encode_jpeg(&create_quadrants(width, height), |_| {})
}

pub fn encode_image(image: impl Into<DynamicImage>, format: ImageFormat) -> Vec<u8> {
    let mut cursor = Cursor::new(Vec::new());
    image.into().write_to(&mut cursor, format).unwrap();
    cursor.into_inner()
}

pub fn encode_jpeg(
    image: &RgbImage,
    configure_encoder: impl Fn(&mut Encoder<&mut Vec<u8>>),
) -> Vec<u8> {
    let mut bytes = Vec::new();
    let mut encoder = Encoder::new(&mut bytes, 89);
    configure_encoder(&mut encoder);
    encoder
        .encode(
            image,
            image.width() as u16,
            image.height() as u16,
            ColorType::Rgb,
        )
        .unwrap();
    bytes
}

/// Encodes a 64x64 JPEG in which every pixel is `pixel`.
pub fn encode_uniform_jpeg(pixel: &[u8], color_type: ColorType) -> Vec<u8> {
    let mut bytes = Vec::new();
    Encoder::new(&mut bytes, 95)
        .encode(&pixel.repeat(64 * 64), 64, 64, color_type)
        .unwrap();
    bytes
}

/// Adds a little-endian EXIF block with `orientation` and a GPS directory holding `PRIVATE_TEXT`.
#[rustfmt::skip]
pub fn add_exif(file: Vec<u8>, orientation: u8) -> Vec<u8> {
    let directories = [
        b'I', b'I', 42, 0, 8, 0, 0, 0,
        2, 0,
        0x12, 0x01, 3, 0, 1, 0, 0, 0, orientation, 0, 0, 0, // Orientation
        0x25, 0x88, 4, 0, 1, 0, 0, 0, 38, 0, 0, 0,          // GPSInfo
        0, 0, 0, 0,
        1, 0,
        0x1C, 0x00, 7, 0, 16, 0, 0, 0, 56, 0, 0, 0,         // GPSAreaInformation
        0, 0, 0, 0,
    ];
    let mut container = parse_container(file);
    container.set_exif(Some([&directories, PRIVATE_TEXT].concat().into()));
    container.encoder().bytes().into()
}

pub fn add_icc_profile(file: Vec<u8>, icc_profile: &[u8]) -> Vec<u8> {
    let mut container = parse_container(file);
    container.set_icc_profile(Some(icc_profile.to_vec().into()));
    container.encoder().bytes().into()
}

pub fn parse_container(file: Vec<u8>) -> DynImage {
    DynImage::from_bytes(file.into()).unwrap().unwrap()
}

pub fn process_uncropped(file: &[u8]) -> ProcessedPhoto {
    process_photo(file, |_| None).unwrap()
}

/// Decodes without applying orientation or colour profile.
pub fn load_pixels(file: &[u8]) -> RgbImage {
    image::load_from_memory(file).unwrap().into_rgb8()
}

/// Asserts the colour at the centre of each quadrant, in reading order.
#[track_caller]
pub fn assert_quadrants(image: &RgbImage, expected: [[u8; 3]; 4]) {
    let actual = [(1, 1), (3, 1), (1, 3), (3, 3)]
        .map(|(x, y)| image[(image.width() * x / 4, image.height() * y / 4)].0);
    let mut channel_pairs = actual.as_flattened().iter().zip(expected.as_flattened());
    assert!(
        channel_pairs.all(|(actual, expected)| actual.abs_diff(*expected) <= 6),
        "expected quadrants {expected:?}, got {actual:?}"
    );
}

#[track_caller]
pub fn assert_color(image: &RgbImage, expected: [u8; 3]) {
    assert_quadrants(image, [expected; 4]);
}
