//! Composes a phone-like photo from a tightly cropped piece, so that its true outline is known.

use std::f32::consts::{PI, TAU};

use exergo_photos::{Region, resize_region};
use image::{Rgb, RgbImage, imageops};
use nalgebra::{Matrix2, Rotation2, Vector2, Vector3};

const SCENE_WIDTH: u32 = 1600;
const SCENE_HEIGHT: u32 = 1200;

type Point = Vector2<f32>;
type Color = Vector3<f32>;

#[derive(Clone, Copy, Debug)]
pub enum Surface {
    Wood,
    Paper,
    Fabric,
    Granite,
    Tiles,
    GreyDesk,
}

pub const SURFACES: [Surface; 6] = [
    Surface::Wood,
    Surface::Paper,
    Surface::Fabric,
    Surface::Granite,
    Surface::Tiles,
    Surface::GreyDesk,
];

pub struct Scene {
    pub image: RgbImage,
    pub center: Point,
    /// Maps the unit circle of a coin, or the square from (-1, -1) to (1, 1) of a banknote, to
    /// offsets from `center`.
    pub shape: Matrix2<f32>,
}

/// Places `piece` rotated, tilted and with a shadow on an unevenly lit `surface`.
pub fn compose_scene(piece: &RgbImage, is_coin: bool, surface: Surface, seed: u32) -> Scene {
    let sample_range =
        |stream: i32, low: f32, high: f32| low + (high - low) * hash_to_unit(stream, -1, seed);
    let half_width = if is_coin {
        sample_range(0, 80.0, 350.0)
    } else {
        sample_range(0, 250.0, 500.0)
    };
    let half_size = Point::new(
        half_width,
        half_width * piece.height() as f32 / piece.width() as f32,
    );
    let tilt = Rotation2::new(sample_range(1, 0.0, PI))
        * Matrix2::new(1.0, 0.0, 0.0, sample_range(2, 0.86, 1.0));
    let shape =
        tilt * Rotation2::new(sample_range(3, 0.0, TAU)) * Matrix2::from_diagonal(&half_size);
    let margin = half_size.norm();
    let center = Point::new(
        sample_range(4, margin, SCENE_WIDTH as f32 - margin),
        sample_range(5, margin, SCENE_HEIGHT as f32 - margin),
    );
    let light_direction = Rotation2::new(sample_range(6, 0.0, TAU)) * Point::x();
    let shadow_length = if is_coin {
        sample_range(7, 0.03, 0.12)
    } else {
        0.01
    };
    let surface_rotation = Rotation2::new(sample_range(8, 0.0, PI));

    let region = Region {
        x: 0.0,
        y: 0.0,
        width: piece.width().into(),
        height: piece.height().into(),
    };
    let piece = resize_region(
        piece,
        region,
        2 * half_size.x as u32,
        2 * half_size.y as u32,
    );
    let inverse = shape.try_inverse().expect("shape has a positive area");
    let measure_radius = |local: Point| if is_coin { local.norm() } else { local.amax() };
    let image = RgbImage::from_fn(SCENE_WIDTH, SCENE_HEIGHT, |x, y| {
        let offset = Point::new(x as f32 + 0.5, y as f32 + 0.5) - center;
        let local = inverse * offset;
        let piece_color =
            imageops::sample_bilinear(&piece, (local.x + 1.0) / 2.0, (local.y + 1.0) / 2.0);
        let color = match piece_color.filter(|_| measure_radius(local) <= 1.0) {
            Some(pixel) => Color::from(pixel.0.map(f32::from)),
            None => {
                let shadow_radius = measure_radius(
                    inverse * (offset + light_direction * shadow_length * half_width),
                );
                let shadow = (0.5 + (1.0 - shadow_radius) / shadow_length).clamp(0.0, 1.0);
                paint_surface(surface, surface_rotation * offset, seed) * (1.0 - 0.5 * shadow)
            }
        };
        let illumination = 0.95 + 0.25 * offset.dot(&light_direction) / SCENE_WIDTH as f32;
        let sensor_noise = 8.0 * (hash_to_unit(x as i32, y as i32, seed) - 0.5);
        Rgb([color.x, color.y, color.z].map(|value| (value * illumination + sensor_noise) as u8))
    });
    Scene {
        image,
        center,
        shape,
    }
}

fn paint_surface(surface: Surface, point: Point, seed: u32) -> Color {
    let sample_texture =
        |length_x: f32, length_y: f32| sample_noise(point.x / length_x, point.y / length_y, seed);
    match surface {
        Surface::Wood => {
            Color::new(170.0, 120.0, 75.0)
                * (0.6 + 0.4 * sample_texture(500.0, 30.0) + 0.3 * sample_texture(150.0, 5.0))
        }
        Surface::Paper => Color::new(238.0, 235.0, 228.0),
        Surface::Fabric => {
            Color::new(40.0, 50.0, 85.0)
                * (0.5 + 0.7 * sample_texture(3.0, 3.0) + 0.3 * sample_texture(200.0, 120.0))
        }
        Surface::Granite => {
            Color::new(150.0, 142.0, 135.0)
                * (0.4 + 0.7 * sample_texture(7.0, 7.0) + 0.4 * sample_texture(25.0, 25.0))
        }
        Surface::Tiles => {
            let is_joint = point
                .iter()
                .any(|value| (value + 130.0).rem_euclid(520.0) < 12.0);
            Color::new(205.0, 195.0, 175.0) * if is_joint { 0.6 } else { 1.0 }
        }
        Surface::GreyDesk => {
            Color::new(135.0, 135.0, 132.0) * (0.95 + 0.1 * sample_texture(90.0, 90.0))
        }
    }
}

/// Value noise from 0 to 1 with a cell size of 1.
fn sample_noise(x: f32, y: f32, seed: u32) -> f32 {
    let (left, top) = (x.floor(), y.floor());
    let interpolate_row = |row: i32| {
        let [start, end] =
            [0, 1].map(|column| hash_to_unit(left as i32 + column, top as i32 + row, seed));
        start + (end - start) * (x - left)
    };
    interpolate_row(0) * (top + 1.0 - y) + interpolate_row(1) * (y - top)
}

fn hash_to_unit(x: i32, y: i32, seed: u32) -> f32 {
    let hash =
        [x as u32, y as u32, 0]
            .into_iter()
            .fold(seed.wrapping_mul(0x85EB_CA6B), |hash, value| {
                let product = (hash ^ value).wrapping_mul(0x9E37_79B1);
                product ^ (product >> 15)
            });
    hash as f32 / u32::MAX as f32
}
