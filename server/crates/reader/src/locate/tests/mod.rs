mod crop;
mod outline;
mod rectify;
pub(crate) mod scene;

use super::{Ellipse, RotatedRectangle};

const COIN: Ellipse = Ellipse {
    center_x: 500.0,
    center_y: 250.0,
    major_radius: 120.0,
    minor_radius: 120.0,
    angle: 0.0,
};
const TILTED_COIN: Ellipse = Ellipse {
    minor_radius: 95.0,
    angle: 0.6,
    ..COIN
};
const BANKNOTE: RotatedRectangle = RotatedRectangle {
    center_x: 380.0,
    center_y: 310.0,
    width: 400.0,
    height: 200.0,
    angle: 0.5,
};
