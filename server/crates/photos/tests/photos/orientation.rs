use exergo_photos::{Crop, CropShape, decode_photo, process_photo};
use image::ImageFormat;

use crate::fixtures::*;

/// Each EXIF orientation with the displayed size and quadrants of a 96x64 `create_quadrants`.
const ORIENTATIONS: [(u8, [u32; 2], [[u8; 3]; 4]); 8] = [
    (1, [96, 64], [RED, GREEN, BLUE, WHITE]),
    (2, [96, 64], [GREEN, RED, WHITE, BLUE]),
    (3, [96, 64], [WHITE, BLUE, GREEN, RED]),
    (4, [96, 64], [BLUE, WHITE, RED, GREEN]),
    (5, [64, 96], [RED, BLUE, GREEN, WHITE]),
    (6, [64, 96], [BLUE, RED, WHITE, GREEN]),
    (7, [64, 96], [WHITE, GREEN, BLUE, RED]),
    (8, [64, 96], [GREEN, WHITE, RED, BLUE]),
];

#[test]
fn medium_is_upright_in_every_orientation() {
    for (orientation, _, quadrants) in ORIENTATIONS {
        let photo = process_uncropped(&add_exif(create_jpeg(96, 64), orientation));

        assert_quadrants(&load_pixels(&photo.medium), quadrants);
    }
}

#[test]
fn size_is_the_displayed_size_in_every_orientation() {
    for (orientation, size, _) in ORIENTATIONS {
        let photo = process_uncropped(&add_exif(create_jpeg(96, 64), orientation));

        assert_eq!(
            [photo.width, photo.height],
            size,
            "orientation {orientation}"
        );
    }
}

#[test]
fn crop_selects_the_displayed_region_in_every_orientation() {
    let top_right = Crop {
        shape: CropShape::Rectangle,
        x: 52,
        y: 4,
        width: 8,
        height: 24,
    };
    for (orientation, _, quadrants) in ORIENTATIONS {
        let upload = add_exif(create_jpeg(96, 64), orientation);

        let photo = process_photo(&upload, |_| Some(top_right)).unwrap();

        assert_color(&load_pixels(&photo.thumbnail), quadrants[1]);
    }
}

fn assert_original_keeps_every_orientation(format: ImageFormat) {
    for (orientation, _, quadrants) in ORIENTATIONS {
        let photo = process_uncropped(&add_exif(create_file(format), orientation));

        assert_quadrants(&decode_photo(&photo.original, 96).unwrap(), quadrants);
    }
}

#[test]
fn jpeg_original_keeps_its_orientation() {
    assert_original_keeps_every_orientation(ImageFormat::Jpeg);
}

#[test]
fn png_original_keeps_its_orientation() {
    assert_original_keeps_every_orientation(ImageFormat::Png);
}

#[test]
fn webp_original_keeps_its_orientation() {
    assert_original_keeps_every_orientation(ImageFormat::WebP);
}

#[test]
fn invalid_orientation_is_ignored() {
    let photo = process_uncropped(&add_exif(create_jpeg(96, 64), 0));

    assert_quadrants(&load_pixels(&photo.medium), [RED, GREEN, BLUE, WHITE]);
}

#[test]
fn downscaled_original_has_upright_pixels() {
    let photo = process_uncropped(&add_exif(create_jpeg(5000, 100), 6));

    assert_quadrants(&load_pixels(&photo.original), [BLUE, RED, WHITE, GREEN]);
}
