//! Imitates a phone photo: the piece lies small, off centre and rotated on a wooden table.

use std::f32::consts::TAU;
use std::ops::Range;

use exergo_reader::locate::{Outline, locate_piece, rectify_banknote, rectify_coin};
use image::imageops::{FilterType, interpolate_bilinear, resize};
use image::{Rgb, RgbImage};
use nalgebra::{Rotation2, Vector2};
use rand::rngs::StdRng;
use rand::{RngExt, SeedableRng};

// Sizes of the piece's long side, as fractions of the scene's height.
const COIN_SIZES: Range<f32> = 0.3..0.55;
const OTHER_SIZES: Range<f32> = 0.62..0.8;
const CENTER_OFFSETS: Range<f32> = -0.04..0.04;
const WOOD_COLOR: [f32; 3] = [150.0, 112.0, 78.0];

/// Returns a 4:3 scene that is `width` pixels wide. The same `seed` gives the same layout.
pub fn compose_table_scene(photo: &RgbImage, width: u32, seed: u64) -> RgbImage {
    let mut random = StdRng::seed_from_u64(seed);
    let height = width * 3 / 4;
    let outline = locate_piece(photo);
    let is_round = matches!(outline, Some(Outline::Coin(_)));
    let size = random.random_range(if is_round { COIN_SIZES } else { OTHER_SIZES });
    let piece = cut_out_piece(photo, outline, (size * height as f32) as u32);

    let piece_center = Vector2::new(piece.width() as f32, piece.height() as f32) / 2.0;
    let scene_center = Vector2::new(width as f32, height as f32)
        .map(|side| side * (0.5 + random.random_range(CENTER_OFFSETS)));
    let rotation = Rotation2::new(random.random_range(0.0..TAU));
    let table_brightness = random.random_range(0.5..1.4);
    RgbImage::from_fn(width, height, |x, y| {
        let position = Vector2::new(x as f32, y as f32);
        let offset = rotation * (position - scene_center);
        let source = piece_center + offset;
        interpolate_bilinear(&piece, source.x, source.y)
            .filter(|_| !is_round || offset.norm() <= piece_center.x)
            .unwrap_or_else(|| {
                let brightness = table_brightness * compute_grain(position / height as f32)
                    + random.random_range(-0.03..0.03);
                Rgb(WOOD_COLOR.map(|channel| (channel * brightness) as u8))
            })
    })
}

/// Returns the piece without its background, or the whole photo when it has no outline.
fn cut_out_piece(photo: &RgbImage, outline: Option<Outline>, long_edge: u32) -> RgbImage {
    let piece = match outline {
        Some(Outline::Coin(ellipse)) => return rectify_coin(photo, &ellipse, long_edge),
        Some(Outline::Banknote(rectangle)) => &rectify_banknote(photo, &rectangle, long_edge),
        None => photo,
    };
    let scale_side = |side: u32| side * long_edge / piece.width().max(piece.height());
    resize(
        piece,
        scale_side(piece.width()),
        scale_side(piece.height()),
        FilterType::CatmullRom,
    )
}

fn compute_grain(position: Vector2<f32>) -> f32 {
    let ring = position.y + 0.02 * (5.0 * position.x).sin();
    1.0 + 0.07 * (60.0 * ring).sin() + 0.04 * (290.0 * ring).sin()
}
