//! Draws synthetic photos with a known outline.

use std::f32::consts::TAU;

use image::{Rgb, RgbImage};
use nalgebra::Matrix2;

use crate::locate::geometry::{Ellipse, Point, RotatedRectangle};

type Color = [f32; 3];

pub const SILVER: Color = [175.0, 175.0, 180.0];
pub const BRASS: Color = [190.0, 155.0, 70.0];
pub const WHITE: Color = [240.0, 238.0, 232.0];
pub const NAVY: Color = [25.0, 30.0, 60.0];
const PAPER: Color = [225.0, 220.0, 195.0];
const INK: Color = [40.0, 90.0, 60.0];

pub fn create_surface(width: u32, height: u32, color: Color) -> RgbImage {
    RgbImage::from_pixel(width, height, convert_to_pixel(color))
}

pub fn create_wood(width: u32, height: u32) -> RgbImage {
    RgbImage::from_fn(width, height, |x, y| {
        let position = y as f32 + 0.2 * x as f32;
        let grain = 1.0 + 0.08 * (position / 2.3).sin() + 0.08 * (position / 7.1).sin();
        convert_to_pixel([130.0, 85.0, 50.0].map(|value| value * grain))
    })
}

/// A banknote that fills the image.
pub fn create_banknote_scan(width: u32, height: u32) -> RgbImage {
    let mut image = RgbImage::new(width, height);
    let bounds = RotatedRectangle::from_image(&image);
    draw_banknote(&mut image, &bounds);
    image
}

/// Draws a coin whose centre has `core_color` and whose outer third has `ring_color`.
pub fn draw_bimetallic_coin(
    image: &mut RgbImage,
    ellipse: &Ellipse,
    core_color: Color,
    ring_color: Color,
) {
    draw_shape(image, ellipse.center(), ellipse.shape(), |point, _| {
        let color = if point.norm() < 0.68 {
            core_color
        } else {
            ring_color
        };
        (point.norm() <= 1.0).then(|| add_relief(color, point))
    });
}

pub fn draw_coin(image: &mut RgbImage, ellipse: &Ellipse) {
    draw_bimetallic_coin(image, ellipse, SILVER, SILVER);
}

/// Draws a coin whose relative radius in each direction is `get_radius(angle)`.
pub fn draw_shaped_coin(image: &mut RgbImage, ellipse: &Ellipse, get_radius: impl Fn(f32) -> f32) {
    draw_shape(image, ellipse.center(), ellipse.shape(), |point, _| {
        (point.norm() <= get_radius(point.y.atan2(point.x))).then(|| add_relief(SILVER, point))
    });
}

/// The radius of a regular polygon around the unit circle.
pub fn compute_polygon_radius(corner_count: f32, angle: f32) -> f32 {
    let sector = TAU / corner_count;
    1.0 / (angle.rem_euclid(sector) - sector / 2.0).cos()
}

pub fn draw_disc(image: &mut RgbImage, ellipse: &Ellipse, color: Color) {
    draw_shape(image, ellipse.center(), ellipse.shape(), |point, _| {
        (point.norm() <= 1.0).then_some(color)
    });
}

/// Halves the light inside `ellipse`, with a soft edge.
pub fn draw_shadow(image: &mut RgbImage, ellipse: &Ellipse) {
    draw_shape(
        image,
        ellipse.center(),
        ellipse.shape(),
        |point, background| {
            let light = (0.75 + 5.0 * (point.norm() - 1.0)).clamp(0.5, 1.0);
            Some(background.map(|value| value * light))
        },
    );
}

pub fn draw_card(image: &mut RgbImage, rectangle: &RotatedRectangle) {
    draw_shape(image, rectangle.center(), rectangle.shape(), |point, _| {
        (point.amax() <= 1.0).then_some(WHITE)
    });
}

/// Draws paper with a printed frame, blocks of lettering on the left and a round seal on the right.
pub fn draw_banknote(image: &mut RgbImage, rectangle: &RotatedRectangle) {
    let aspect_ratio = rectangle.width / rectangle.height;
    draw_shape(image, rectangle.center(), rectangle.shape(), |point, _| {
        let is_frame = (0.8..0.88).contains(&point.amax());
        let is_seal = ((point.x - 0.5) * aspect_ratio).hypot(point.y) < 0.3;
        let is_lettering = point.amax() < 0.65
            && point.x < 0.2
            && (point.x * 31.0).sin() * (point.y * 11.0).sin() > 0.2;
        (point.amax() <= 1.0).then_some(if is_frame || is_seal || is_lettering {
            INK
        } else {
            PAPER
        })
    });
}

/// Adds a design and the dark line inside the raised border.
fn add_relief(color: Color, point: Point) -> Color {
    let light = match point.norm() {
        ..0.8 => 1.0 + 0.2 * (point.x * 23.0).sin() * (point.y * 17.0 + point.x * 5.0).sin(),
        0.89..0.92 => 0.55,
        _ => 1.0,
    };
    color.map(|value| value * light)
}

/// `paint_point` receives each point in the frame of the shape, and the colour below it.
fn draw_shape(
    image: &mut RgbImage,
    center: Point,
    shape: Matrix2<f32>,
    paint_point: impl Fn(Point, Color) -> Option<Color>,
) {
    let inverse = shape.try_inverse().unwrap();
    for (x, y, pixel) in image.enumerate_pixels_mut() {
        let point = inverse * (Point::new(x as f32 + 0.5, y as f32 + 0.5) - center);
        if let Some(color) = paint_point(point, pixel.0.map(f32::from)) {
            *pixel = convert_to_pixel(color);
        }
    }
}

fn convert_to_pixel(color: Color) -> Rgb<u8> {
    Rgb(color.map(|value| value as u8))
}
