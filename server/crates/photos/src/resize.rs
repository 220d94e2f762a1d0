use fast_image_resize::images::{TypedImage, TypedImageRef};
use fast_image_resize::pixels::U8x3;
use fast_image_resize::{ResizeOptions, Resizer};
use image::RgbImage;

#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub(crate) struct Size {
    pub width: u32,
    pub height: u32,
}

impl Size {
    pub fn new(width: u32, height: u32) -> Self {
        Self { width, height }
    }

    pub fn from_image(image: &RgbImage) -> Self {
        Self::new(image.width(), image.height())
    }

    pub fn long_edge(self) -> u32 {
        self.width.max(self.height)
    }

    /// Scales the size down, never up, until its long edge is at most `max_edge`.
    pub fn fit_within(self, max_edge: u32) -> Self {
        let scale = (f64::from(max_edge) / f64::from(self.long_edge())).min(1.0);
        let scale_edge = |edge: u32| ((f64::from(edge) * scale).round() as u32).max(1);
        Self::new(scale_edge(self.width), scale_edge(self.height))
    }

    pub fn to_region(self) -> Region {
        Region {
            x: 0.0,
            y: 0.0,
            width: self.width.into(),
            height: self.height.into(),
        }
    }
}

/// An axis-aligned part of an image, with sub-pixel bounds.
#[derive(Clone, Copy, Debug, PartialEq)]
pub struct Region {
    pub x: f64,
    pub y: f64,
    pub width: f64,
    pub height: f64,
}

impl Region {
    /// Maps the region from an image of `source_size` to the same image at `target_size`.
    pub(crate) fn map_to_size(self, source_size: Size, target_size: Size) -> Self {
        let scale_x = f64::from(target_size.width) / f64::from(source_size.width);
        let scale_y = f64::from(target_size.height) / f64::from(source_size.height);
        Self {
            x: self.x * scale_x,
            y: self.y * scale_y,
            width: self.width * scale_x,
            height: self.height * scale_y,
        }
    }
}

/// Resamples `region` of `image` to `width` x `height` pixels with a Lanczos filter.
///
/// # Panics
///
/// When the origin of `region` lies outside `image`.
pub fn resize_region(image: &RgbImage, region: Region, width: u32, height: u32) -> RgbImage {
    // Rounding can leave a scaled region a fraction of a pixel past the image bounds.
    let options = ResizeOptions::new().crop(
        region.x,
        region.y,
        region.width.min(f64::from(image.width()) - region.x),
        region.height.min(f64::from(image.height()) - region.y),
    );
    let mut resized = RgbImage::new(width, height);
    let source = TypedImageRef::<U8x3>::from_buffer(image.width(), image.height(), image)
        .expect("an RgbImage has 3 bytes per pixel");
    let mut target = TypedImage::<U8x3>::from_buffer(width, height, &mut resized)
        .expect("an RgbImage has 3 bytes per pixel");
    Resizer::new()
        .resize_typed(&source, &mut target, &options)
        .expect("region must start inside image");
    resized
}
