//! Finds which way is up on a piece.

use crate::region::{Baseline, Point, Region, measure_angle_difference};
use crate::side::{Side, Token};

const MIN_CONFIDENCE: f32 = 0.35;
/// In line heights.
const LINE_MARGIN: f32 = 0.3;
/// Straight text farther from the centre may be a fragment of the rim legend.
const MAX_FIELD_RADIUS: f32 = 0.66;
const MAX_TANGENT_ANGLE: f32 = 20_f32.to_radians();
const MAX_PARALLEL_ANGLE: f32 = 15_f32.to_radians();
// Weights are in legible symbols.
const MIN_FIELD_WEIGHT: f32 = 1.4;
const MIN_RIM_WEIGHT: f32 = 1.5;
/// A date or a value on the rim is centred more often than a word is.
const RIM_NUMERAL_FACTOR: f32 = 4.0;

/// Whether `region` is closer to perpendicular than to parallel to `angle`.
pub fn is_perpendicular(region: &Region, angle: f32) -> bool {
    (region.angle - angle).tan().abs() > 1.0
}

/// Returns a detected line in the direction that is closer to `angle`, with a margin, because the
/// detector often cuts the first or last symbol.
pub fn orient_line(line: &Region, angle: f32) -> Region {
    let padded = line.pad_width(LINE_MARGIN * line.height);
    if (line.angle - angle).cos() >= 0.0 {
        padded
    } else {
        padded.reverse_direction()
    }
}

/// Returns the box that covers about the same area as `region` and is read at `angle`.
pub fn align_region(region: &Region, angle: f32) -> Region {
    let (width, height) = if is_perpendicular(region, angle) {
        (region.height, region.width)
    } else {
        (region.width, region.height)
    };
    Region {
        angle,
        width,
        height,
        ..*region
    }
}

/// Whether a straight `region` follows the rim of a coin.
pub fn is_on_rim(region: &Region) -> bool {
    let radial_angle = region.get_down_vector().angle(&region.center);
    region.center.norm() > MAX_FIELD_RADIUS && radial_angle.sin() < MAX_TANGENT_ANGLE.sin()
}

/// Returns the rotation of a coin from the straight lines of its field, which are horizontal.
pub fn measure_field_rotation(side: &Side) -> Option<f32> {
    let tokens = side.discount_overlaps().tokens;
    let field_tokens = tokens
        .iter()
        .filter(|token| token.region.baseline == Baseline::Straight && !is_on_rim(&token.region));
    let sum_parallel_tokens = |token: &Token| -> Point {
        field_tokens
            .clone()
            .filter(|other| {
                measure_angle_difference(token.region.angle, other.region.angle)
                    < MAX_PARALLEL_ANGLE
            })
            .map(weigh_direction)
            .sum()
    };
    let direction = field_tokens
        .clone()
        .map(sum_parallel_tokens)
        .max_by(|a, b| a.norm().total_cmp(&b.norm()))?;
    (direction.norm() >= MIN_FIELD_WEIGHT).then(|| direction.y.atan2(direction.x))
}

/// Returns the rotation of a coin from the mean reading direction of all its text, since a rim
/// legend is about symmetric.
pub fn estimate_mean_rotation(tokens: &[Token]) -> Option<f32> {
    let get_factor = |token: &Token| match token.phrase.get_numeral() {
        Some(_) => RIM_NUMERAL_FACTOR,
        None => 1.0,
    };
    let direction: Point = tokens
        .iter()
        .map(|token| weigh_direction(token) * get_factor(token))
        .sum();
    (direction.norm() >= MIN_RIM_WEIGHT).then(|| direction.y.atan2(direction.x))
}

/// Returns the sum of the reading directions of the symbols of `token`.
fn weigh_direction(token: &Token) -> Point {
    let symbol_count = token.phrase.classes.len();
    if symbol_count == 1 || token.confidence < MIN_CONFIDENCE {
        return Point::zeros();
    }
    let get_direction = |index: usize| {
        let fraction = (index as f32 + 0.5) / symbol_count as f32;
        let angle = token.region.slice_width(fraction, fraction).angle;
        Point::new(angle.cos(), angle.sin())
    };
    (0..symbol_count).map(get_direction).sum::<Point>() * token.confidence
}

#[cfg(test)]
mod tests {
    use super::*;
    use crate::ocr::Lattice;
    use crate::side::{Shape, extract_tokens};
    use crate::test_support::{build_frames, build_side};

    const ROTATION: f32 = 2.0;

    fn build_rim_tokens(text: &str, bearing: f32) -> Vec<Token> {
        extract_tokens(
            &Lattice::new(build_frames(text)),
            Region::from_arc((0.7, 0.95), bearing, 3.0),
        )
    }

    #[test]
    fn straight_word_gives_the_rotation() {
        let mut side = build_side(Shape::Round, &["CENTAVOS"]);
        for token in &mut side.tokens {
            token.region = token.region.rotate_about_origin(ROTATION);
        }

        let rotation = measure_field_rotation(&side).unwrap();

        assert!(
            measure_angle_difference(rotation, ROTATION) < 0.01,
            "{rotation}"
        );
    }

    #[test]
    fn middle_of_the_rim_legend_is_the_top() {
        let rotation = estimate_mean_rotation(&build_rim_tokens(" GUATEMALA ", ROTATION)).unwrap();

        assert!(
            measure_angle_difference(rotation, ROTATION) < 0.05,
            "{rotation}"
        );
    }

    #[test]
    fn single_digit_gives_no_rotation() {
        assert_eq!(
            measure_field_rotation(&build_side(Shape::Round, &["6"])),
            None
        );
    }
}
