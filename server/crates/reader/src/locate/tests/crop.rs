use exergo_photos::{Crop, CropShape};

use super::scene::*;
use super::{BANKNOTE, COIN};
use crate::locate::{Ellipse, RotatedRectangle, locate_crop};

fn crop_shaped_coin(get_radius: impl Fn(f32) -> f32) -> Option<Crop> {
    let mut image = create_wood(800, 600);
    draw_shaped_coin(&mut image, &COIN, get_radius);
    locate_crop(&image)
}

#[test]
fn round_coin_is_cropped_to_its_bounding_box() {
    let expected = Crop {
        shape: CropShape::Disc,
        x: 380,
        y: 130,
        width: 240,
        height: 240,
    };

    assert_eq!(crop_shaped_coin(|_| 1.0), Some(expected));
}

#[test]
fn square_coin_is_not_cropped() {
    assert_eq!(
        crop_shaped_coin(|angle| compute_polygon_radius(4.0, angle).min(1.25)),
        None
    );
}

#[test]
fn heptagonal_coin_is_not_cropped() {
    assert_eq!(
        crop_shaped_coin(|angle| compute_polygon_radius(7.0, angle)),
        None
    );
}

#[test]
fn dodecagonal_coin_is_not_cropped() {
    assert_eq!(
        crop_shaped_coin(|angle| compute_polygon_radius(12.0, angle)),
        None
    );
}

#[test]
fn scalloped_coin_is_not_cropped() {
    assert_eq!(
        crop_shaped_coin(|angle| 1.05 + 0.05 * (8.0 * angle).cos()),
        None
    );
}

#[test]
fn two_coins_are_not_cropped() {
    let mut image = create_wood(800, 600);
    draw_coin(&mut image, &COIN);
    draw_coin(&mut image, &Ellipse::from_circle(180.0, 380.0, 90.0));

    assert_eq!(locate_crop(&image), None);
}

#[test]
fn coin_cut_by_the_border_is_not_cropped() {
    let mut image = create_wood(800, 600);
    draw_coin(
        &mut image,
        &Ellipse {
            center_y: 100.0,
            ..COIN
        },
    );

    assert_eq!(locate_crop(&image), None);
}

#[test]
fn banknote_is_cropped_with_a_small_margin() {
    let mut image = create_wood(800, 600);
    draw_banknote(&mut image, &BANKNOTE);

    let crop = locate_crop(&image).unwrap();

    let start = BANKNOTE.center() - BANKNOTE.half_extent();
    let end = BANKNOTE.center() + BANKNOTE.half_extent();
    let margins = [
        start.x - crop.x as f32,
        start.y - crop.y as f32,
        (crop.x + crop.width) as f32 - end.x,
        (crop.y + crop.height) as f32 - end.y,
    ];
    assert_eq!(crop.shape, CropShape::Rectangle);
    assert!(
        margins.iter().all(|margin| (5.0..15.0).contains(margin)),
        "margins {margins:?}"
    );
}

#[test]
fn two_banknotes_are_not_cropped() {
    let mut image = create_wood(1200, 900);
    draw_banknote(&mut image, &BANKNOTE);
    draw_banknote(
        &mut image,
        &RotatedRectangle {
            center_x: 850.0,
            center_y: 650.0,
            angle: -0.2,
            ..BANKNOTE
        },
    );

    assert_eq!(locate_crop(&image), None);
}
