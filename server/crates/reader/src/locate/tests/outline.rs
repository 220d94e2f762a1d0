use image::RgbImage;

use super::scene::*;
use super::{BANKNOTE, COIN, TILTED_COIN};
use crate::locate::{Ellipse, Outline, RotatedRectangle, locate_coins, locate_piece};

#[track_caller]
fn assert_locates_coin(image: &RgbImage, expected: &Ellipse) {
    let outline = locate_piece(image);
    let Some(Outline::Coin(actual)) = outline else {
        panic!("expected a coin, got {outline:?}");
    };
    let error =
        (actual.center() - expected.center()).norm() + (actual.shape() - expected.shape()).amax();
    assert!(
        error <= 0.015 * expected.major_radius,
        "expected {expected:?}, got {actual:?}"
    );
}

#[test]
fn small_coin_on_wood_is_located() {
    let coin = Ellipse::from_circle(1200.0, 300.0, 70.0);
    let mut image = create_wood(1600, 1200);
    draw_coin(&mut image, &coin);

    assert_locates_coin(&image, &coin);
}

#[test]
fn coin_in_a_widescreen_photo_is_located() {
    let mut image = create_wood(1280, 720);
    draw_coin(&mut image, &COIN);

    assert_locates_coin(&image, &COIN);
}

#[test]
fn tilted_coin_is_an_ellipse() {
    let mut image = create_wood(800, 600);
    draw_coin(&mut image, &TILTED_COIN);

    assert_locates_coin(&image, &TILTED_COIN);
}

#[test]
fn coin_that_touches_every_border_is_located() {
    let coin = Ellipse::from_circle(250.0, 250.0, 250.0);
    let mut image = create_surface(500, 500, NAVY);
    draw_coin(&mut image, &coin);

    assert_locates_coin(&image, &coin);
}

#[test]
fn outline_excludes_the_shadow() {
    let mut image = create_surface(800, 600, WHITE);
    draw_shadow(
        &mut image,
        &Ellipse {
            center_x: COIN.center_x + 12.0,
            ..COIN
        },
    );
    draw_coin(&mut image, &COIN);

    assert_locates_coin(&image, &COIN);
}

#[test]
fn bimetallic_coin_includes_its_ring() {
    let mut image = create_surface(800, 600, [200.0; 3]);
    draw_bimetallic_coin(&mut image, &COIN, BRASS, SILVER);

    assert_locates_coin(&image, &COIN);
}

#[test]
fn holed_coin_is_outlined_at_its_rim() {
    let mut image = create_surface(800, 600, NAVY);
    draw_coin(&mut image, &COIN);
    draw_disc(
        &mut image,
        &Ellipse::from_circle(COIN.center_x, COIN.center_y, 30.0),
        NAVY,
    );

    assert_locates_coin(&image, &COIN);
}

#[test]
fn scalloped_coin_is_a_coin() {
    let mut image = create_surface(800, 600, NAVY);
    draw_shaped_coin(&mut image, &COIN, |angle| {
        0.84 + 0.04 * (12.0 * angle).cos()
    });

    assert_eq!(locate_coins(&image).len(), 1);
}

#[test]
fn coin_on_a_card_is_a_coin() {
    let mut image = create_surface(800, 600, NAVY);
    draw_card(
        &mut image,
        &RotatedRectangle {
            center_x: 420.0,
            center_y: 280.0,
            width: 600.0,
            height: 400.0,
            angle: 0.1,
        },
    );
    draw_coin(&mut image, &COIN);

    assert_locates_coin(&image, &COIN);
}

#[test]
fn coin_on_a_plate_is_outlined_and_the_plate_is_not() {
    let mut image = create_surface(800, 600, NAVY);
    draw_disc(
        &mut image,
        &Ellipse::from_circle(440.0, 300.0, 280.0),
        WHITE,
    );
    draw_coin(&mut image, &COIN);

    assert_locates_coin(&image, &COIN);
}

#[test]
fn both_sides_in_one_image_are_two_coins() {
    let mut image = create_surface(820, 400, WHITE);
    draw_coin(&mut image, &Ellipse::from_circle(205.0, 200.0, 190.0));
    draw_coin(&mut image, &Ellipse::from_circle(615.0, 200.0, 170.0));

    let centers: Vec<f32> = locate_coins(&image)
        .iter()
        .map(|coin| coin.center_x.round())
        .collect();

    assert_eq!(centers, [205.0, 615.0]);
}

#[test]
fn rotated_banknote_is_outlined_at_its_paper_edge() {
    let mut image = create_wood(800, 600);
    draw_banknote(&mut image, &BANKNOTE);

    let outline = locate_piece(&image);

    let Some(Outline::Banknote(actual)) = outline else {
        panic!("expected a banknote, got {outline:?}");
    };
    let error =
        (actual.center() - BANKNOTE.center()).norm() + (actual.shape() - BANKNOTE.shape()).amax();
    assert!(error <= 4.0, "got {actual:?}");
}

#[test]
fn banknote_that_fills_the_photo_has_no_outline() {
    assert_eq!(locate_piece(&create_banknote_scan(800, 400)), None);
}

#[test]
fn empty_table_has_no_outline() {
    assert_eq!(locate_piece(&create_wood(800, 600)), None);
}

#[test]
fn single_pixel_has_no_outline() {
    assert_eq!(locate_piece(&create_wood(1, 1)), None);
}

#[test]
fn narrow_strip_has_no_outline() {
    assert_eq!(locate_piece(&create_wood(1600, 30)), None);
}
