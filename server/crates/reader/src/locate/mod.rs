//! Finds the coin or banknote in a photo from its edges, and straightens it.

mod banknote;
mod clutter;
mod coin;
mod crop;
mod detection;
mod edges;
mod geometry;
mod hough_circles;
mod hough_lines;
mod nested_rims;
mod pyramid;
mod rays;
mod rectify;
mod rim_fit;
mod roundness;

use image::RgbImage;

pub use crop::locate_crop;
pub use geometry::{Ellipse, Outline, RotatedRectangle};
pub use rectify::{rectify_banknote, rectify_coin};

use detection::{Detection, detect_pieces};
use pyramid::Pyramid;

/// Returns the outline of the largest piece. There is none for a banknote that fills the photo.
pub fn locate_piece(image: &RgbImage) -> Option<Outline> {
    match detect_pieces(&Pyramid::new(image))? {
        Detection::Coins(rims) => rims.first().map(|rim| Outline::Coin(rim.ellipse)),
        Detection::Banknote(banknote) => Some(Outline::Banknote(banknote.rectangle)),
    }
}

/// Returns every coin, largest first. Dealers often show both sides of a coin in one image.
pub fn locate_coins(image: &RgbImage) -> Vec<Ellipse> {
    match detect_pieces(&Pyramid::new(image)) {
        Some(Detection::Coins(rims)) => rims.iter().map(|rim| rim.ellipse).collect(),
        _ => Vec::new(),
    }
}

#[cfg(test)]
pub(crate) mod tests;
