//! Coordinates are continuous: pixel `i` covers `i..i + 1`. Angles are in radians, clockwise on
//! screen from the x axis.

use image::RgbImage;
use nalgebra::{Matrix2, Rotation2, Vector2};

pub(super) type Point = Vector2<f32>;

/// The outer edge of a piece, in pixels of its photo.
#[derive(Clone, Copy, Debug, PartialEq)]
pub enum Outline {
    Coin(Ellipse),
    Banknote(RotatedRectangle),
}

impl Outline {
    pub(super) fn short_side(&self) -> f32 {
        match self {
            Self::Coin(ellipse) => 2.0 * ellipse.minor_radius,
            Self::Banknote(rectangle) => rectangle.height,
        }
    }

    pub(super) fn measure_distance(&self, point: Point) -> f32 {
        match self {
            Self::Coin(ellipse) => ellipse.measure_distance(point),
            Self::Banknote(rectangle) => rectangle.measure_distance(point),
        }
    }
}

#[derive(Clone, Copy, Debug, PartialEq)]
pub struct Ellipse {
    pub center_x: f32,
    pub center_y: f32,
    pub major_radius: f32,
    pub minor_radius: f32,
    /// Direction of the major axis.
    pub angle: f32,
}

impl Ellipse {
    pub fn from_circle(center_x: f32, center_y: f32, radius: f32) -> Self {
        Self {
            center_x,
            center_y,
            major_radius: radius,
            minor_radius: radius,
            angle: 0.0,
        }
    }

    /// The image of the unit circle under `shape`, translated to `center`.
    pub(super) fn from_shape(center: Point, shape: Matrix2<f32>) -> Self {
        let axes = PrincipalAxes::from_tensor(shape * shape.transpose());
        Self {
            center_x: center.x,
            center_y: center.y,
            major_radius: axes.major_value.sqrt(),
            minor_radius: axes.minor_value.sqrt(),
            angle: axes.direction.y.atan2(axes.direction.x),
        }
    }

    pub(super) fn center(&self) -> Point {
        Point::new(self.center_x, self.center_y)
    }

    /// The symmetric matrix that stretches the unit circle to this ellipse without rotating it.
    pub(super) fn shape(&self) -> Matrix2<f32> {
        let rotation = Rotation2::new(self.angle).into_inner();
        rotation
            * Matrix2::new(self.major_radius, 0.0, 0.0, self.minor_radius)
            * rotation.transpose()
    }

    /// Half the width and height of the bounding box.
    pub(super) fn half_extent(&self) -> Point {
        let shape = self.shape();
        Point::new(shape.row(0).norm(), shape.row(1).norm())
    }

    /// Approximate distance from the ellipse to `point`; negative inside.
    pub(super) fn measure_distance(&self, point: Point) -> f32 {
        let local = Rotation2::new(-self.angle) * (point - self.center());
        Point::new(local.x * self.minor_radius / self.major_radius, local.y).norm()
            - self.minor_radius
    }
}

#[derive(Clone, Copy, Debug, PartialEq)]
pub struct RotatedRectangle {
    pub center_x: f32,
    pub center_y: f32,
    /// Length of the long side.
    pub width: f32,
    pub height: f32,
    /// Direction of the long side, within a quarter turn of the x axis.
    pub angle: f32,
}

impl RotatedRectangle {
    /// The bounds of `image`.
    pub fn from_image(image: &RgbImage) -> Self {
        Self::from_points(&[Point::zeros(), get_image_size(image)], Point::x())
    }

    /// The smallest rectangle with a side along the unit vector `direction` that contains `points`.
    pub(super) fn from_points(points: &[Point], direction: Point) -> Self {
        let project_points = |axis: Point| {
            let offsets = points.iter().map(|point| point.dot(&axis));
            let start = offsets.clone().fold(f32::INFINITY, f32::min);
            let end = offsets.fold(f32::NEG_INFINITY, f32::max);
            (axis * (start + end) / 2.0, axis * (end - start))
        };
        let (first_center, first_side) = project_points(direction);
        let (second_center, second_side) = project_points(rotate_quarter_turn(direction));
        let (long_side, short_side) = if first_side.norm() >= second_side.norm() {
            (first_side, second_side)
        } else {
            (second_side, first_side)
        };
        let center = first_center + second_center;
        Self {
            center_x: center.x,
            center_y: center.y,
            width: long_side.norm(),
            height: short_side.norm(),
            angle: (long_side.y / long_side.x).atan(),
        }
    }

    pub(super) fn center(&self) -> Point {
        Point::new(self.center_x, self.center_y)
    }

    /// The matrix that maps the square from (-1, -1) to (1, 1) to this rectangle.
    pub(super) fn shape(&self) -> Matrix2<f32> {
        Rotation2::new(self.angle) * Matrix2::new(self.width, 0.0, 0.0, self.height) / 2.0
    }

    /// Half the width and height of the bounding box.
    pub(super) fn half_extent(&self) -> Point {
        self.shape().abs().column_sum()
    }

    /// Distance from `point` to the farthest side that it lies beyond; negative inside.
    pub(super) fn measure_distance(&self, point: Point) -> f32 {
        let local = Rotation2::new(-self.angle) * (point - self.center());
        (local.x.abs() - self.width / 2.0).max(local.y.abs() - self.height / 2.0)
    }
}

/// The eigendecomposition of a positive semi-definite 2x2 matrix, in closed form because it runs
/// for every pixel of an edge map.
pub(super) struct PrincipalAxes {
    pub major_value: f32,
    pub minor_value: f32,
    /// Unit eigenvector of `major_value`.
    pub direction: Point,
}

impl PrincipalAxes {
    pub fn from_tensor(tensor: Matrix2<f32>) -> Self {
        let (xx, xy, yy) = (tensor.m11, tensor.m12, tensor.m22);
        let mean = (xx + yy) / 2.0;
        let deviation = ((xx - mean).powi(2) + xy * xy).sqrt();
        let major_value = mean + deviation;
        let direction = if xx >= yy {
            Point::new(major_value - yy, xy)
        } else {
            Point::new(xy, major_value - xx)
        };
        Self {
            major_value,
            minor_value: (mean - deviation).max(0.0),
            direction: direction.try_normalize(0.0).unwrap_or_else(Point::x),
        }
    }
}

pub(super) fn rotate_quarter_turn(vector: Point) -> Point {
    Point::new(-vector.y, vector.x)
}

pub(super) fn create_unit_vector(angle: f32) -> Point {
    Point::new(angle.cos(), angle.sin())
}

pub(super) fn get_image_size(image: &RgbImage) -> Point {
    Point::new(image.width() as f32, image.height() as f32)
}
