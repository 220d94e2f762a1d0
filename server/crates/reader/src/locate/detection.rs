//! Decides between the round and the rectangular outlines of a photo. A banknote has round seals
//! and rectangular panels, and a coin can lie in a rectangular holder.

use super::banknote::find_rectangle;
use super::clutter::measure_clutter;
use super::coin::find_rims;
use super::edges::{EdgeMap, compute_edge_maps};
use super::geometry::{Outline, Point, RotatedRectangle};
use super::pyramid::Pyramid;
use super::rim_fit::Rim;
use crate::statistics::{compute_mean, compute_quantile};

/// Clutter up to which an outline is the only object in view.
const MAX_ISOLATED_CLUTTER: f32 = 0.4;
/// Clutter up to which a rectangle is a banknote on a patterned surface.
const MAX_BANKNOTE_CLUTTER: f32 = 3.0;
/// On a patterned surface a coin must span this fraction of the short edge of the photo.
const MIN_CLUTTERED_COIN_FRACTION: f32 = 0.15;
const MIN_CLUTTERED_COIN_SUPPORT: f32 = 0.75;
/// Largest seal or portrait medallion, as a fraction of the short edge of its banknote.
const MAX_SEAL_FRACTION: f32 = 0.7;
/// From this aspect ratio, just above the 4:3 of a camera, a photo can be a cropped banknote.
const MIN_BANKNOTE_ASPECT_RATIO: f32 = 1.4;
/// Smallest height of a printed frame, as a fraction of the short edge of its banknote.
const MIN_FRAME_FRACTION: f32 = 0.6;

pub(super) enum Detection {
    /// At least one rim, largest first.
    Coins(Vec<Rim>),
    Banknote(Banknote),
}

pub(super) struct Banknote {
    pub rectangle: RotatedRectangle,
    /// False on a patterned surface or beside another banknote.
    pub is_isolated: bool,
}

pub(super) fn detect_pieces(pyramid: &Pyramid) -> Option<Detection> {
    let edge_maps = compute_edge_maps(pyramid);
    if edge_maps.is_empty() {
        return None;
    }
    let rims = find_rims(pyramid, &edge_maps);
    let Some(coin) = rims.first().copied() else {
        return find_banknote(pyramid, &edge_maps).map(Detection::Banknote);
    };
    let coins: Vec<Outline> = rims.iter().map(|rim| Outline::Coin(rim.ellipse)).collect();
    let is_isolated =
        |container| measure_clutter(&edge_maps, &coins, container) <= MAX_ISOLATED_CLUTTER;
    if is_isolated(None) {
        return Some(Detection::Coins(rims));
    }
    match find_banknote(pyramid, &edge_maps) {
        Some(holder) if is_isolated(Some(holder.rectangle)) => Some(Detection::Coins(rims)),
        Some(banknote) => Some(Detection::Banknote(banknote)),
        None => is_coin_despite_clutter(&coin, pyramid.size).then_some(Detection::Coins(rims)),
    }
}

fn is_coin_despite_clutter(coin: &Rim, photo_size: Point) -> bool {
    let min_fraction = if has_banknote_proportions(photo_size) {
        MAX_SEAL_FRACTION
    } else {
        MIN_CLUTTERED_COIN_FRACTION
    };
    coin.support >= MIN_CLUTTERED_COIN_SUPPORT
        && 2.0 * coin.ellipse.minor_radius >= min_fraction * photo_size.min()
}

fn find_banknote(pyramid: &Pyramid, edge_maps: &[EdgeMap]) -> Option<Banknote> {
    let rectangle = find_rectangle(&edge_maps[0])?;
    let clutter = measure_clutter(edge_maps, &[Outline::Banknote(rectangle)], None);
    let is_isolated = clutter <= MAX_ISOLATED_CLUTTER;
    let is_banknote = if has_banknote_proportions(pyramid.size) {
        is_isolated && !is_printed_frame(pyramid, &rectangle)
    } else {
        clutter <= MAX_BANKNOTE_CLUTTER
    };
    is_banknote.then_some(Banknote {
        rectangle,
        is_isolated,
    })
}

/// Whether `rectangle` is the printed frame of a banknote that fills the photo: it spans most of
/// the photo, and the paper margin around it is lighter than the print.
fn is_printed_frame(pyramid: &Pyramid, rectangle: &RotatedRectangle) -> bool {
    if rectangle.height < MIN_FRAME_FRACTION * pyramid.size.min() {
        return false;
    }
    let level = pyramid.select_level(rectangle.height / 40.0);
    let (mut inside, mut outside) = (Vec::new(), Vec::new());
    for (x, y, pixel) in level.image.enumerate_pixels() {
        let point = Point::new(x as f32 + 0.5, y as f32 + 0.5) * level.pixel_size;
        let lightnesses = if rectangle.measure_distance(point) < 0.0 {
            &mut inside
        } else {
            &mut outside
        };
        lightnesses.push(compute_mean(&pixel.0.map(f32::from)));
    }
    compute_quantile(&mut outside, 0.5) > compute_mean(&inside)
}

fn has_banknote_proportions(photo_size: Point) -> bool {
    photo_size.max() >= MIN_BANKNOTE_ASPECT_RATIO * photo_size.min()
}
