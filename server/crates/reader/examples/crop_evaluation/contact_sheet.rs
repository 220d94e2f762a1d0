use std::f32::consts::TAU;
use std::path::Path;

use anyhow::Result;
use exergo_reader::locate::Outline;
use image::{Rgb, RgbImage, imageops};
use nalgebra::{Matrix2, Rotation2, Vector2};

const TILE_SIZE: u32 = 200;
const COLUMN_COUNT: u32 = 10;
const OUTLINE_POINT_COUNT: usize = 720;
const CROPPED_COLOR: Rgb<u8> = Rgb([0, 255, 0]);
const UNCROPPED_COLOR: Rgb<u8> = Rgb([255, 0, 255]);

/// Returns the centre of `outline` and the matrix that maps the unit circle or square to it.
pub fn get_center_and_shape(outline: &Outline) -> (Vector2<f32>, Matrix2<f32>) {
    let (center, radii, angle) = match outline {
        Outline::Coin(coin) => (
            [coin.center_x, coin.center_y],
            [coin.major_radius, coin.minor_radius],
            coin.angle,
        ),
        Outline::Banknote(banknote) => (
            [banknote.center_x, banknote.center_y],
            [banknote.width / 2.0, banknote.height / 2.0],
            banknote.angle,
        ),
    };
    (
        center.into(),
        Rotation2::new(angle) * Matrix2::from_diagonal(&radii.into()),
    )
}

/// Returns a thumbnail of `image` with `outline` in green when it is cropped, or else in magenta.
pub fn draw_tile(image: &RgbImage, outline: Option<&Outline>, is_cropped: bool) -> RgbImage {
    let scale = TILE_SIZE as f32 / image.width().max(image.height()) as f32;
    let [width, height] =
        [image.width(), image.height()].map(|edge| (edge as f32 * scale).round() as u32);
    let mut tile = imageops::thumbnail(image, width, height);
    let Some(outline) = outline else {
        return tile;
    };
    let (center, shape) = get_center_and_shape(outline);
    for index in 0..OUTLINE_POINT_COUNT {
        let mut unit_point =
            Rotation2::new(TAU * index as f32 / OUTLINE_POINT_COUNT as f32) * Vector2::x();
        if let Outline::Banknote(_) = outline {
            unit_point /= unit_point.amax();
        }
        let point = (center + shape * unit_point) * scale;
        if let Some(pixel) = tile.get_pixel_mut_checked(point.x as u32, point.y as u32) {
            *pixel = if is_cropped {
                CROPPED_COLOR
            } else {
                UNCROPPED_COLOR
            };
        }
    }
    tile
}

pub fn save_contact_sheet(tiles: &[&RgbImage], path: &Path) -> Result<()> {
    let row_count = (tiles.len() as u32).div_ceil(COLUMN_COUNT);
    let mut sheet = RgbImage::new(COLUMN_COUNT * TILE_SIZE, row_count * TILE_SIZE);
    for (index, &tile) in (0..).zip(tiles) {
        let [x, y] =
            [index % COLUMN_COUNT, index / COLUMN_COUNT].map(|cell| i64::from(cell * TILE_SIZE));
        imageops::replace(&mut sheet, tile, x, y);
    }
    Ok(sheet.save(path)?)
}
