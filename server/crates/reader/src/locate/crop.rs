use exergo_photos::{Crop, CropShape};
use image::RgbImage;

use super::detection::{Banknote, Detection, detect_pieces};
use super::geometry::Point;
use super::pyramid::Pyramid;
use super::rim_fit::Rim;
use super::roundness::has_protruding_corners;

/// A wrong crop hides the piece, so a disc needs more edge support than an outline.
const MIN_DISC_SUPPORT: f32 = 0.8;
/// How far a disc may extend past the photo, as a fraction of its radius.
const MAX_DISC_OVERFLOW: f32 = 0.05;
/// Margin around a banknote, as a fraction of its height.
const BANKNOTE_MARGIN: f32 = 0.05;
/// A rectangular crop that keeps more than this fraction of the photo is not applied.
const MAX_RECTANGLE_AREA_FRACTION: f32 = 0.85;

/// Returns the part of `image` for its thumbnail, or `None` when the whole photo should be shown:
/// there is no piece or more than one, or a disc would clip the coin.
pub fn locate_crop(image: &RgbImage) -> Option<Crop> {
    let pyramid = Pyramid::new(image);
    match detect_pieces(&pyramid)? {
        Detection::Coins(rims) => match rims.as_slice() {
            [rim] => crop_coin(&pyramid, rim),
            _ => None,
        },
        Detection::Banknote(banknote) => crop_banknote(&banknote, pyramid.size),
    }
}

fn crop_coin(pyramid: &Pyramid, rim: &Rim) -> Option<Crop> {
    let (center, half_extent) = (rim.ellipse.center(), rim.ellipse.half_extent());
    let overflow = (half_extent - center)
        .sup(&(center + half_extent - pyramid.size))
        .max();
    let is_whole_disc = rim.support >= MIN_DISC_SUPPORT
        && overflow <= MAX_DISC_OVERFLOW * rim.ellipse.major_radius
        && !has_protruding_corners(pyramid, &rim.ellipse);
    is_whole_disc.then(|| create_crop(CropShape::Disc, center, half_extent, pyramid.size))
}

fn crop_banknote(banknote: &Banknote, image_size: Point) -> Option<Crop> {
    let rectangle = banknote.rectangle;
    let half_extent = rectangle
        .half_extent()
        .add_scalar(BANKNOTE_MARGIN * rectangle.height);
    let crop = create_crop(
        CropShape::Rectangle,
        rectangle.center(),
        half_extent,
        image_size,
    );
    let area_fraction = crop.width as f32 * crop.height as f32 / image_size.product();
    (banknote.is_isolated && area_fraction <= MAX_RECTANGLE_AREA_FRACTION).then_some(crop)
}

fn create_crop(shape: CropShape, center: Point, half_extent: Point, image_size: Point) -> Crop {
    let clip_point = |point: Point| point.inf(&image_size).map(|value| value.round() as u32);
    let (start, end) = (
        clip_point(center - half_extent),
        clip_point(center + half_extent),
    );
    Crop {
        shape,
        x: start.x,
        y: start.y,
        width: end.x - start.x,
        height: end.y - start.y,
    }
}
