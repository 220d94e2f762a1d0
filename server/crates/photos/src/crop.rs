use crate::resize::{Region, Size};

#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub enum CropShape {
    /// The piece is the ellipse inscribed in the crop. Its thumbnail is square.
    Disc,
    Rectangle,
}

/// The bounding box of the piece, in pixels of an oriented image.
#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub struct Crop {
    pub shape: CropShape,
    pub x: u32,
    pub y: u32,
    pub width: u32,
    pub height: u32,
}

impl Crop {
    /// Maps the crop from an image of `source_size` to the same image at `target_size` and
    /// clips it to the image. Returns `None` when the clipped crop is empty.
    pub(crate) fn map_to_size(self, source_size: Size, target_size: Size) -> Option<Self> {
        let region = self.to_region().map_to_size(source_size, target_size);
        let clip_coordinate = |value: f64, limit: u32| (value.round() as u32).min(limit);
        let x = clip_coordinate(region.x, target_size.width);
        let y = clip_coordinate(region.y, target_size.height);
        let width = clip_coordinate(region.x + region.width, target_size.width) - x;
        let height = clip_coordinate(region.y + region.height, target_size.height) - y;
        (width > 0 && height > 0).then_some(Self {
            shape: self.shape,
            x,
            y,
            width,
            height,
        })
    }

    pub(crate) fn to_region(self) -> Region {
        Region {
            x: self.x.into(),
            y: self.y.into(),
            width: self.width.into(),
            height: self.height.into(),
        }
    }

    /// The size at which the crop is displayed. A disc is square, which undoes the
    /// foreshortening of a coin photographed at an angle.
    pub(crate) fn display_size(self) -> Size {
        let size = Size::new(self.width, self.height);
        match self.shape {
            CropShape::Disc => Size::new(size.long_edge(), size.long_edge()),
            CropShape::Rectangle => size,
        }
    }
}
