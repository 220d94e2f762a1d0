use exergo_photos::{Crop, CropShape, ProcessedPhoto, decode_photo, process_photo};
use image::{ImageFormat, Rgb, RgbImage};

use crate::fixtures::*;

fn build_crop(shape: CropShape, [x, y, width, height]: [u32; 4]) -> Crop {
    Crop {
        shape,
        x,
        y,
        width,
        height,
    }
}

/// `bounds` are in pixels of the medium rendition.
fn process_cropped(file: &[u8], shape: CropShape, bounds: [u32; 4]) -> ProcessedPhoto {
    process_photo(file, |_| Some(build_crop(shape, bounds))).unwrap()
}

#[test]
fn renditions_fit_their_maximum_edges() {
    let photo = process_uncropped(&create_jpeg(4000, 1000));

    assert_eq!(load_pixels(&photo.medium).dimensions(), (1600, 400));
    assert_eq!(load_pixels(&photo.thumbnail).dimensions(), (480, 120));
}

#[test]
fn small_photo_is_not_enlarged() {
    let photo = process_uncropped(&create_jpeg(96, 64));

    assert_eq!(load_pixels(&photo.medium).dimensions(), (96, 64));
    assert_eq!(load_pixels(&photo.thumbnail).dimensions(), (96, 64));
}

#[test]
fn one_pixel_high_photo_has_a_thumbnail() {
    let photo = process_uncropped(&create_jpeg(3999, 1));

    assert_eq!(load_pixels(&photo.thumbnail).dimensions(), (480, 1));
}

#[test]
fn content_type_follows_the_file_signature() {
    let content_types = [ImageFormat::Jpeg, ImageFormat::Png, ImageFormat::WebP]
        .map(|format| process_uncropped(&create_file(format)).content_type);

    assert_eq!(content_types, ["image/jpeg", "image/png", "image/webp"]);
}

#[test]
fn original_of_4000_pixels_is_not_reencoded() {
    let jpeg = create_jpeg(4000, 100);

    assert_eq!(process_uncropped(&jpeg).original, jpeg);
}

#[test]
fn original_above_4000_pixels_is_downscaled() {
    let photo = process_uncropped(&create_jpeg(5000, 100));

    assert_eq!((photo.width, photo.height), (4000, 80));
    assert_eq!(load_pixels(&photo.original).dimensions(), (4000, 80));
}

#[test]
fn downscaled_png_is_stored_as_jpeg() {
    let photo = process_uncropped(&encode_image(create_quadrants(5000, 100), ImageFormat::Png));

    assert_eq!(photo.content_type, "image/jpeg");
    assert_eq!(
        image::guess_format(&photo.original).unwrap(),
        ImageFormat::Jpeg
    );
}

#[test]
fn decoded_photo_fits_max_edge() {
    assert_eq!(
        decode_photo(&create_jpeg(900, 600), 300)
            .unwrap()
            .dimensions(),
        (300, 200)
    );
}

#[test]
fn crop_is_reported_in_pixels_of_the_original() {
    let photo = process_cropped(
        &create_jpeg(4000, 1000),
        CropShape::Disc,
        [100, 40, 200, 200],
    );

    assert_eq!(
        photo.crop,
        Some(build_crop(CropShape::Disc, [250, 100, 500, 500]))
    );
}

#[test]
fn crop_is_reported_in_pixels_of_the_downscaled_original() {
    let photo = process_cropped(&create_jpeg(8000, 500), CropShape::Disc, [100, 20, 40, 40]);

    assert_eq!(
        photo.crop,
        Some(build_crop(CropShape::Disc, [250, 50, 100, 100]))
    );
}

#[test]
fn only_the_thumbnail_is_cropped() {
    let jpeg = create_jpeg(96, 64);

    let photo = process_cropped(&jpeg, CropShape::Rectangle, [0, 32, 48, 32]);

    assert_color(&load_pixels(&photo.thumbnail), BLUE);
    assert_quadrants(&load_pixels(&photo.medium), [RED, GREEN, BLUE, WHITE]);
    assert_eq!(photo.original, jpeg);
}

#[test]
fn thumbnail_of_a_tilted_coin_is_square() {
    let photo = process_cropped(&create_jpeg(96, 64), CropShape::Disc, [10, 10, 50, 44]);

    assert_eq!(load_pixels(&photo.thumbnail).dimensions(), (50, 50));
}

#[test]
fn thumbnail_of_a_small_coin_keeps_single_pixel_detail() {
    let stripes = RgbImage::from_fn(4000, 1000, |x, _| {
        Rgb([if x % 2 == 0 { 40 } else { 215 }; 3])
    });

    let photo = process_cropped(
        &encode_jpeg(&stripes, |_| {}),
        CropShape::Disc,
        [800, 100, 160, 160],
    );

    let thumbnail = load_pixels(&photo.thumbnail);
    assert_eq!(thumbnail.dimensions(), (400, 400));
    assert!(thumbnail[(200, 200)][0].abs_diff(thumbnail[(201, 200)][0]) > 150);
}

#[test]
fn crop_past_the_border_is_clipped() {
    let photo = process_cropped(&create_jpeg(96, 64), CropShape::Rectangle, [90, 60, 50, 50]);

    assert_eq!(
        photo.crop,
        Some(build_crop(CropShape::Rectangle, [90, 60, 6, 4]))
    );
}

#[test]
fn crop_outside_the_photo_is_ignored() {
    let photo = process_cropped(&create_jpeg(96, 64), CropShape::Rectangle, [200, 0, 50, 50]);

    assert_eq!(photo.crop, None);
}
