use image::imageops;

use super::*;
use crate::locate::Ellipse;
use crate::locate::tests::scene::{NAVY, WHITE, create_banknote_scan, create_surface, draw_coin};

const COIN: Ellipse = Ellipse {
    center_x: 200.0,
    center_y: 200.0,
    major_radius: 180.0,
    minor_radius: 180.0,
    angle: 0.0,
};

fn create_coin_photo(background: [f32; 3]) -> RgbImage {
    let mut image = create_surface(400, 400, background);
    draw_coin(&mut image, &COIN);
    image
}

/// Multiplies each pixel by `get_gain(x, y)`.
fn apply_gain(mut image: RgbImage, get_gain: impl Fn(f32, f32) -> f32) -> RgbImage {
    for (x, y, pixel) in image.enumerate_pixels_mut() {
        pixel.0 = pixel
            .0
            .map(|value| (f32::from(value) * get_gain(x as f32, y as f32)).round() as u8);
    }
    image
}

/// Compares features and not grades, because every synthetic coin gets a grade near the mean.
#[track_caller]
fn assert_same_coin_features(first: &RgbImage, second: &RgbImage) {
    let [first, second] = [first, second].map(|image| {
        COIN_MODEL.standardize_features(&measure_coin_features(image, &COIN).unwrap())
    });
    let similarity = COIN_MODEL.measure_similarity(&first, &second);
    assert!(similarity > 0.95, "similarity {similarity}");
}

fn get_feature_names(model: &ConditionModel) -> Vec<&String> {
    model.scales.iter().map(|scale| &scale.feature).collect()
}

#[test]
fn coin_model_is_fitted_on_the_current_features() {
    let features = measure_coin_features(&create_coin_photo(NAVY), &COIN).unwrap();

    assert_eq!(
        get_feature_names(&COIN_MODEL),
        Vec::from_iter(features.keys())
    );
}

#[test]
fn banknote_model_is_fitted_on_the_current_features() {
    let scan = create_banknote_scan(800, 400);

    let features = measure_banknote_features(&scan, &RotatedRectangle::from_image(&scan)).unwrap();

    assert_eq!(
        get_feature_names(&BANKNOTE_MODEL),
        Vec::from_iter(features.keys())
    );
}

#[test]
fn darker_photo_gives_the_same_coin_features() {
    assert_same_coin_features(
        &create_coin_photo(NAVY),
        &apply_gain(create_coin_photo(NAVY), |_, _| 0.7),
    );
}

#[test]
fn rotated_photo_gives_the_same_coin_features() {
    assert_same_coin_features(
        &create_coin_photo(NAVY),
        &imageops::rotate90(&create_coin_photo(NAVY)),
    );
}

#[test]
fn background_does_not_change_the_coin_features() {
    assert_same_coin_features(&create_coin_photo(NAVY), &create_coin_photo(WHITE));
}

#[test]
fn coin_with_too_few_pixels_has_no_estimate() {
    let outline = Outline::Coin(Ellipse::from_circle(200.0, 200.0, 40.0));

    assert_eq!(
        estimate_condition(&create_coin_photo(NAVY), Some(&outline)),
        None
    );
}

#[test]
fn underexposed_coin_has_no_estimate() {
    let image = apply_gain(create_coin_photo(NAVY), |_, _| 0.03);

    assert_eq!(estimate_condition(&image, Some(&Outline::Coin(COIN))), None);
}

#[test]
fn wrinkled_banknote_grades_below_a_flat_one() {
    let wrinkled = apply_gain(create_banknote_scan(800, 400), |x, y| {
        0.9 + 0.05 * (x / 2.5 + (y / 60.0).sin()).sin() + 0.04 * (x / 6.1).sin()
    });

    let conditions = [wrinkled, create_banknote_scan(800, 400)]
        .map(|image| estimate_condition(&image, None).unwrap());

    assert!(conditions[0] < conditions[1], "conditions {conditions:?}");
}

#[test]
fn portrait_scan_gives_the_same_banknote_condition() {
    let scan = create_banknote_scan(800, 400);

    assert_eq!(
        estimate_condition(&imageops::rotate90(&scan), None),
        estimate_condition(&scan, None)
    );
}

#[test]
fn single_pixel_has_no_estimate() {
    assert_eq!(estimate_condition(&create_surface(1, 1, WHITE), None), None);
}
