//! Chooses the regions of a photo that go to the recogniser.

mod banknote;
mod canvas;
mod coin;
mod coin_layout;
mod contrast;
mod orientation;
mod scanner;
mod token_crops;
mod whole_image;

pub use banknote::scan_banknote;
pub use coin::{COIN_IMAGE_SIZE, scan_coin};
pub use scanner::{Models, Scanner};
pub use whole_image::scan_whole_image;
