use std::io::Cursor;

use image::codecs::jpeg::JpegEncoder;
use image::{ImageEncoder, ImageFormat, Rgb, RgbImage};
use reqwest::multipart::Part;

/// Appears in the GPS directory of [`build_rotated_jpeg_with_gps`].
pub const GPS_MARKER: &[u8; 16] = b"40.4168N 3.7038W";

pub fn encode_image(image: &RgbImage, format: ImageFormat) -> Vec<u8> {
    let mut bytes = Cursor::new(Vec::new());
    image.write_to(&mut bytes, format).unwrap();
    bytes.into_inner()
}

/// A uniform image, in which no piece is located.
pub fn build_image(width: u32, height: u32) -> RgbImage {
    RgbImage::from_pixel(width, height, Rgb([180, 150, 90]))
}

pub fn build_jpeg() -> Vec<u8> {
    encode_image(&build_image(64, 48), ImageFormat::Jpeg)
}

/// 64×48 stored pixels, with EXIF data that rotates them by 90° and holds a location.
pub fn build_rotated_jpeg_with_gps() -> Vec<u8> {
    let exif: [&[u8]; 8] = [
        b"MM\0\x2a\0\0\0\x08\0\x02", // TIFF header and a directory of two entries
        b"\x01\x12\0\x03\0\0\0\x01\0\x06\0\0", // Orientation 6
        b"\x88\x25\0\x04\0\0\0\x01\0\0\0\x26", // GPS directory at offset 38
        b"\0\0\0\0",
        b"\0\x01",
        b"\0\x1c\0\x07\0\0\0\x10\0\0\0\x38", // GPSAreaInformation at offset 56
        b"\0\0\0\0",
        GPS_MARKER,
    ];
    let mut bytes = Vec::new();
    let mut encoder = JpegEncoder::new(&mut bytes);
    encoder.set_exif_metadata(exif.concat()).unwrap();
    build_image(64, 48).write_with_encoder(encoder).unwrap();
    bytes
}

pub fn build_file_part(bytes: Vec<u8>) -> Part {
    Part::bytes(bytes).file_name("upload")
}
