//! Decides between the round and the rectangular outlines of a photo. A banknote has round seals
//! and zeros, and a coin can lie in a rectangular holder.

use super::banknote::{find_banknote, has_banknote_proportions};
use super::coin::{find_rims, measure_clutter};
use super::edges::compute_edge_maps;
use super::geometry::RotatedRectangle;
use super::pyramid::Pyramid;
use super::rim_fit::Rim;

/// Clutter up to which a round object stands alone, and is a coin wherever it lies.
const MAX_ISOLATED_CLUTTER: f32 = 0.45;
/// Clutter up to which a round object is a coin when it cannot be part of a banknote.
const MAX_CLUTTER: f32 = 1.2;
/// A round object with a smaller share of the radius of the largest coin is not a second coin.
const MIN_RELATIVE_RADIUS: f32 = 0.4;

pub(super) enum Detection {
    /// At least one rim, largest first.
    Coins(Vec<Rim>),
    Banknote(RotatedRectangle),
}

pub(super) fn detect_pieces(pyramid: &Pyramid) -> Option<Detection> {
    let edge_maps = compute_edge_maps(pyramid);
    if edge_maps.is_empty() {
        return None;
    }
    let mut rims = find_rims(pyramid, &edge_maps);
    let Some(&Rim {
        ellipse: largest, ..
    }) = rims.first()
    else {
        return find_banknote(pyramid, &edge_maps).map(Detection::Banknote);
    };
    rims.retain(|rim| rim.ellipse.major_radius >= MIN_RELATIVE_RADIUS * largest.major_radius);

    let clutter = measure_clutter(&edge_maps, &largest);
    if clutter <= MAX_ISOLATED_CLUTTER {
        return Some(Detection::Coins(rims));
    }
    match find_banknote(pyramid, &edge_maps) {
        Some(rectangle) if rectangle.height > 2.0 * largest.major_radius => {
            Some(Detection::Banknote(rectangle))
        }
        _ if clutter <= MAX_CLUTTER && !has_banknote_proportions(pyramid.size) => {
            Some(Detection::Coins(rims))
        }
        _ => None,
    }
}
