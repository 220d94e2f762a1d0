use exergo_photos::decode_photo;
use image::{GrayImage, ImageBuffer, ImageFormat, Luma, Rgb, Rgba, RgbaImage};
use jpeg_encoder::{ColorType, SamplingFactor};

use crate::fixtures::*;

/// Decodes at full size and at a quarter, which take different paths through the JPEG decoder.
#[track_caller]
fn assert_decodes_to(file: &[u8], expected: [[u8; 3]; 4]) {
    let image = decode_photo(file, u32::MAX).unwrap();
    assert_quadrants(&image, expected);
    assert_quadrants(&decode_photo(file, image.width() / 4).unwrap(), expected);
}

#[test]
fn progressive_jpeg_is_decoded() {
    let jpeg = encode_jpeg(&create_quadrants(203, 131), |encoder| {
        encoder.set_progressive(true)
    });

    assert_decodes_to(&jpeg, [RED, GREEN, BLUE, WHITE]);
}

#[test]
fn jpeg_with_restart_markers_is_decoded() {
    let jpeg = encode_jpeg(&create_quadrants(203, 131), |encoder| {
        encoder.set_restart_interval(3)
    });

    assert_decodes_to(&jpeg, [RED, GREEN, BLUE, WHITE]);
}

#[test]
fn jpeg_with_422_subsampling_is_decoded() {
    let jpeg = encode_jpeg(&create_quadrants(203, 131), |encoder| {
        encoder.set_sampling_factor(SamplingFactor::R_4_2_2)
    });

    assert_decodes_to(&jpeg, [RED, GREEN, BLUE, WHITE]);
}

#[test]
fn greyscale_jpeg_is_decoded() {
    assert_decodes_to(&encode_uniform_jpeg(&[90], ColorType::Luma), [[90; 3]; 4]);
}

#[test]
fn cmyk_jpeg_is_decoded() {
    assert_decodes_to(
        &encode_uniform_jpeg(&[0, 255, 255, 55], ColorType::Cmyk),
        [[200, 0, 0]; 4],
    );
}

#[test]
fn ycck_jpeg_is_decoded() {
    assert_decodes_to(
        &encode_uniform_jpeg(&[0, 255, 255, 55], ColorType::CmykAsYcck),
        [[200, 0, 0]; 4],
    );
}

#[test]
fn greyscale_png_is_decoded() {
    let png = encode_image(GrayImage::from_pixel(64, 64, Luma([90])), ImageFormat::Png);

    assert_decodes_to(&png, [[90; 3]; 4]);
}

#[test]
fn sixteen_bit_png_is_decoded() {
    let pixel = Rgb(RED.map(|value| u16::from(value) * 257));
    let png = encode_image(ImageBuffer::from_pixel(64, 64, pixel), ImageFormat::Png);

    assert_decodes_to(&png, [RED; 4]);
}

#[test]
fn transparent_png_is_flattened_onto_white() {
    let png = encode_image(
        RgbaImage::from_pixel(64, 64, Rgba([0, 0, 0, 0])),
        ImageFormat::Png,
    );

    assert_decodes_to(&png, [WHITE; 4]);
}

#[test]
fn translucent_webp_is_blended_with_white() {
    let webp = encode_image(
        RgbaImage::from_pixel(64, 64, Rgba([255, 0, 0, 128])),
        ImageFormat::WebP,
    );

    assert_decodes_to(&webp, [[255, 127, 127]; 4]);
}
