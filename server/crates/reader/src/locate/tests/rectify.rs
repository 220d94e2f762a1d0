use image::{Rgb, RgbImage};

use super::scene::*;
use super::{BANKNOTE, COIN, TILTED_COIN};
use crate::locate::{Ellipse, rectify_banknote, rectify_coin};

#[track_caller]
fn assert_similar(actual: &RgbImage, expected: &RgbImage) {
    assert_eq!(actual.dimensions(), expected.dimensions());
    let differences = actual
        .iter()
        .zip(expected.iter())
        .map(|(first, second)| f32::from(first.abs_diff(*second)));
    let mean_difference = differences.sum::<f32>() / actual.len() as f32;
    assert!(mean_difference < 6.0, "mean difference {mean_difference}");
}

#[test]
fn tilted_coin_becomes_the_inscribed_circle_without_rotation() {
    let mut image = create_surface(800, 600, NAVY);
    draw_coin(&mut image, &TILTED_COIN);
    let mut expected = create_surface(200, 200, NAVY);
    draw_coin(&mut expected, &Ellipse::from_circle(100.0, 100.0, 100.0));

    assert_similar(&rectify_coin(&image, &TILTED_COIN, 200), &expected);
}

#[test]
fn shrinking_a_coin_does_not_alias() {
    let stripes = RgbImage::from_fn(800, 600, |x, _| Rgb([if x % 2 == 0 { 0 } else { 200 }; 3]));

    assert_similar(
        &rectify_coin(&stripes, &COIN, 50),
        &create_surface(50, 50, [100.0; 3]),
    );
}

#[test]
fn part_outside_the_photo_takes_the_border_color() {
    let image = create_surface(520, 260, BRASS);

    assert_similar(
        &rectify_coin(&image, &COIN, 50),
        &create_surface(50, 50, BRASS),
    );
}

#[test]
fn rotated_banknote_becomes_a_landscape_image_of_max_edge() {
    let mut image = create_wood(800, 600);
    draw_banknote(&mut image, &BANKNOTE);

    assert_similar(
        &rectify_banknote(&image, &BANKNOTE, 300),
        &create_banknote_scan(300, 150),
    );
}

#[test]
fn banknote_is_not_enlarged() {
    assert_eq!(
        rectify_banknote(&create_wood(800, 600), &BANKNOTE, 960).dimensions(),
        (400, 200)
    );
}
