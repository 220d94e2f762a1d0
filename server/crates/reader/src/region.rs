//! Where a line of text lies on a piece.
//!
//! The origin is the centre of the piece, y points down, and the unit is half its short side (the
//! radius of a coin). Angles are in radians, clockwise.

use std::f32::consts::{PI, TAU};

use nalgebra::{Rotation2, Vector2};

pub type Point = Vector2<f32>;

const MIN_LINE_ASPECT_RATIO: f32 = 1.6;

#[derive(Clone, Copy, Debug, PartialEq)]
pub enum Baseline {
    Straight,
    /// Around the origin, with the tops of the letters outwards.
    Clockwise,
    /// Around the origin, with the tops of the letters inwards.
    Counterclockwise,
}

#[derive(Clone, Copy, Debug, PartialEq)]
pub struct Region {
    pub baseline: Baseline,
    pub center: Point,
    /// Reading direction at `center`.
    pub angle: f32,
    /// Length along the baseline.
    pub width: f32,
    pub height: f32,
}

impl Region {
    pub fn from_box(center: Point, width: f32, height: f32) -> Self {
        Self {
            baseline: Baseline::Straight,
            center,
            angle: 0.0,
            width,
            height,
        }
    }

    /// Returns the clockwise arc between two radii that is centred `bearing` from the top.
    pub fn from_arc((inner_radius, outer_radius): (f32, f32), bearing: f32, sweep: f32) -> Self {
        let radius = inner_radius.midpoint(outer_radius);
        let top = Self::from_box(
            Point::new(0.0, -radius),
            radius * sweep,
            outer_radius - inner_radius,
        );
        Self {
            baseline: Baseline::Clockwise,
            ..top
        }
        .rotate_about_origin(bearing)
    }

    pub fn rotate_about_origin(self, angle: f32) -> Self {
        Self {
            center: Rotation2::new(angle) * self.center,
            angle: self.angle + angle,
            ..self
        }
    }

    /// Returns the same area, read upside down.
    pub fn reverse_direction(self) -> Self {
        let baseline = match self.baseline {
            Baseline::Straight => Baseline::Straight,
            Baseline::Clockwise => Baseline::Counterclockwise,
            Baseline::Counterclockwise => Baseline::Clockwise,
        };
        Self {
            baseline,
            angle: self.angle + PI,
            ..self
        }
    }

    /// Moves the region `distance` along its baseline.
    pub fn advance_by(self, distance: f32) -> Self {
        match self.baseline {
            Baseline::Straight => Self {
                center: self.center + Rotation2::new(self.angle) * Point::new(distance, 0.0),
                ..self
            },
            Baseline::Clockwise => self.rotate_about_origin(distance / self.center.norm()),
            Baseline::Counterclockwise => self.rotate_about_origin(-distance / self.center.norm()),
        }
    }

    /// Moves the region `distance` towards the bottom of its letters.
    pub fn shift_down(self, distance: f32) -> Self {
        Self {
            center: self.center + self.get_down_vector() * distance,
            ..self
        }
    }

    /// Adds `margin` at both ends of the baseline.
    pub fn pad_width(self, margin: f32) -> Self {
        Self {
            width: self.width + 2.0 * margin,
            ..self
        }
    }

    /// Whether the width is clearly the reading direction. A squarer box may hold one tall digit.
    pub fn is_elongated(&self) -> bool {
        self.width >= MIN_LINE_ASPECT_RATIO * self.height
    }

    /// Returns the part between two fractions of the width.
    pub fn slice_width(self, start: f32, end: f32) -> Self {
        Self {
            width: self.width * (end - start),
            ..self.advance_by((start.midpoint(end) - 0.5) * self.width)
        }
    }

    /// Returns the unit vector from the top of the letters to their bottom, at `center`.
    pub fn get_down_vector(&self) -> Point {
        Rotation2::new(self.angle) * Point::y()
    }

    /// Returns the offset of `point` from `center`: x along the baseline, y below it.
    pub fn measure_offset(&self, point: Point) -> Point {
        let radius = self.center.norm();
        let arc_length = radius * self.center.perp(&point).atan2(self.center.dot(&point));
        match self.baseline {
            Baseline::Straight => Rotation2::new(-self.angle) * (point - self.center),
            Baseline::Clockwise => Point::new(arc_length, radius - point.norm()),
            Baseline::Counterclockwise => Point::new(-arc_length, point.norm() - radius),
        }
    }

    pub fn contains_point(&self, point: Point) -> bool {
        let offset = self.measure_offset(point);
        offset.x.abs() <= self.width / 2.0 && offset.y.abs() <= self.height / 2.0
    }
}

/// Returns the difference between two angles, from 0 to π.
pub fn measure_angle_difference(first: f32, second: f32) -> f32 {
    ((first - second + PI).rem_euclid(TAU) - PI).abs()
}

#[cfg(test)]
mod tests {
    use std::f32::consts::FRAC_PI_2;

    use super::*;

    fn assert_near(actual: Point, expected: Point) {
        assert!(
            (actual - expected).norm() < 1e-4,
            "{actual:?} is not {expected:?}"
        );
    }

    #[test]
    fn clockwise_arc_over_the_top_ends_on_the_right() {
        let arc = Region::from_arc((0.9, 1.1), 0.0, PI);

        assert_near(arc.slice_width(1.0, 1.0).center, Point::new(1.0, 0.0));
    }

    #[test]
    fn counterclockwise_arc_under_the_bottom_ends_on_the_right() {
        let arc = Region::from_arc((0.9, 1.1), PI, PI).reverse_direction();

        assert_near(arc.slice_width(1.0, 1.0).center, Point::new(1.0, 0.0));
    }

    #[test]
    fn offset_from_an_arc_is_measured_along_the_arc() {
        let arc = Region::from_arc((0.9, 1.1), 0.0, PI);

        assert_near(
            arc.measure_offset(Point::new(0.5, 0.0)),
            Point::new(FRAC_PI_2, 0.5),
        );
    }
}
