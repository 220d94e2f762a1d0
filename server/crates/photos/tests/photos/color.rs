use image::{ImageFormat, Rgb, RgbImage};
use img_parts::ImageICC;
use jpeg_encoder::ColorType;
use moxcms::{
    ColorProfile, DataColorSpace, LutDataType, LutStore, LutType, LutWarehouse, Matrix3d,
    ProfileClass,
};

use crate::fixtures::*;

const COPPER_IN_DISPLAY_P3: [u8; 3] = [200, 100, 50];
const COPPER_IN_SRGB: [u8; 3] = [215, 93, 31];

fn create_display_p3_profile() -> Vec<u8> {
    ColorProfile::new_display_p3().encode().unwrap()
}

/// A CMYK profile in which every ink prints neutral: no ink is white, and any full ink is black.
fn create_neutral_ink_profile() -> Vec<u8> {
    const LAB_WHITE: [u16; 3] = [0xFF00, 0x8000, 0x8000];
    const LAB_BLACK: [u16; 3] = [0, 0x8000, 0x8000];
    let mut profile = ColorProfile::default();
    profile.profile_class = ProfileClass::InputDevice;
    profile.color_space = DataColorSpace::Cmyk;
    profile.pcs = DataColorSpace::Lab;
    profile.lut_a_to_b_perceptual = Some(LutWarehouse::Lut(LutDataType {
        num_input_channels: 4,
        num_output_channels: 3,
        num_clut_grid_points: 2,
        matrix: Matrix3d::IDENTITY,
        num_input_table_entries: 2,
        num_output_table_entries: 2,
        input_table: LutStore::Store16([0, u16::MAX].repeat(4)),
        clut_table: LutStore::Store16([LAB_WHITE.to_vec(), LAB_BLACK.repeat(15)].concat()),
        output_table: LutStore::Store16([0, u16::MAX].repeat(3)),
        lut_type: LutType::Lut16,
    }));
    profile.encode().unwrap()
}

fn create_copper_file(width: u32, format: ImageFormat, icc_profile: &[u8]) -> Vec<u8> {
    let image = RgbImage::from_pixel(width, 16, Rgb(COPPER_IN_DISPLAY_P3));
    add_icc_profile(encode_image(image, format), icc_profile)
}

#[track_caller]
fn assert_original_keeps_profile(width: u32, format: ImageFormat) {
    let icc_profile = create_display_p3_profile();

    let photo = process_uncropped(&create_copper_file(width, format, &icc_profile));

    assert_eq!(
        parse_container(photo.original).icc_profile(),
        Some(icc_profile.into())
    );
}

#[test]
fn jpeg_original_keeps_its_profile() {
    assert_original_keeps_profile(64, ImageFormat::Jpeg);
}

#[test]
fn png_original_keeps_its_profile() {
    assert_original_keeps_profile(64, ImageFormat::Png);
}

#[test]
fn webp_original_keeps_its_profile() {
    assert_original_keeps_profile(64, ImageFormat::WebP);
}

#[test]
fn downscaled_original_keeps_its_profile() {
    assert_original_keeps_profile(5000, ImageFormat::Jpeg);
}

#[test]
fn downscaled_original_keeps_its_wide_gamut_values() {
    let photo = process_uncropped(&create_copper_file(
        5000,
        ImageFormat::Jpeg,
        &create_display_p3_profile(),
    ));

    assert_color(&load_pixels(&photo.original), COPPER_IN_DISPLAY_P3);
}

#[test]
fn renditions_of_a_wide_gamut_photo_are_srgb() {
    let photo = process_uncropped(&create_copper_file(
        64,
        ImageFormat::Jpeg,
        &create_display_p3_profile(),
    ));

    assert_color(&load_pixels(&photo.medium), COPPER_IN_SRGB);
    assert_color(&load_pixels(&photo.thumbnail), COPPER_IN_SRGB);
}

#[test]
fn malformed_profile_is_treated_as_srgb() {
    let photo = process_uncropped(&create_copper_file(64, ImageFormat::Jpeg, b"not a profile"));

    assert_color(&load_pixels(&photo.medium), COPPER_IN_DISPLAY_P3);
}

#[test]
fn cmyk_ink_is_converted_through_its_profile() {
    let cyan = encode_uniform_jpeg(&[255, 0, 0, 0], ColorType::Cmyk);

    let photo = process_uncropped(&add_icc_profile(cyan, &create_neutral_ink_profile()));

    assert_color(&load_pixels(&photo.medium), [0, 0, 0]);
}

#[test]
fn blank_ycck_paper_with_a_profile_is_white() {
    let blank = encode_uniform_jpeg(&[0, 0, 0, 0], ColorType::CmykAsYcck);

    let photo = process_uncropped(&add_icc_profile(blank, &create_neutral_ink_profile()));

    assert_color(&load_pixels(&photo.medium), WHITE);
}
