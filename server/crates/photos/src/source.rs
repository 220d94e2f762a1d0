use image::metadata::Orientation;
use image::{DynamicImage, RgbImage};
use moxcms::DataColorSpace;

use crate::color::IccProfile;
use crate::decode::{self, Header};
use crate::format::PhotoFormat;
use crate::metadata::strip_metadata;
use crate::resize::{Region, Size, resize_region};
use crate::{MAX_PIXEL_COUNT, PhotoError};

/// An upload with a complete container and an acceptable pixel count, not yet decoded.
pub(crate) struct SourcePhoto {
    pub format: PhotoFormat,
    /// The file without its metadata. Pixels are decoded from these bytes, so a stored original
    /// is known to be decodable.
    pub stripped_bytes: Vec<u8>,
    header: Header,
}

impl SourcePhoto {
    pub fn from_bytes(bytes: &[u8]) -> Result<Self, PhotoError> {
        let format = PhotoFormat::from_signature(bytes)?;
        let header = match format {
            PhotoFormat::Jpeg => decode::read_jpeg_header(bytes)?,
            PhotoFormat::Png | PhotoFormat::WebP => decode::read_png_or_webp_header(bytes)?,
        };
        let Size { width, height } = header.size;
        if u64::from(width) * u64::from(height) > MAX_PIXEL_COUNT {
            return Err(PhotoError::TooManyPixels { width, height });
        }
        let stripped_bytes = strip_metadata(bytes, format, header.orientation)?;
        Ok(Self {
            format,
            stripped_bytes,
            header,
        })
    }

    pub fn oriented_size(&self) -> Size {
        self.swap_edges_if_transposed(self.header.size)
    }

    /// The profile of the RGB values that `decode_pixels` returns; `None` means sRGB.
    pub fn rgb_profile(&self) -> Option<&IccProfile> {
        self.find_profile(DataColorSpace::Rgb)
    }

    /// Decodes the pixels as the file stores them, with a long edge of at least `min_edge` if
    /// the photo has one. Orientation and colour conversion are cheaper after downscaling.
    pub fn decode_pixels(&self, min_edge: u32) -> Result<RgbImage, PhotoError> {
        let bytes = &self.stripped_bytes;
        match self.format {
            PhotoFormat::Jpeg => {
                decode::decode_jpeg(bytes, min_edge, self.find_profile(DataColorSpace::Cmyk))
            }
            PhotoFormat::Png | PhotoFormat::WebP => decode::decode_png_or_webp(bytes),
        }
    }

    /// Resamples `region` of the oriented full-size photo to an oriented image of `size`.
    /// `pixels` is a result of `decode_pixels`.
    pub fn resample_region(&self, pixels: &RgbImage, region: Region, size: Size) -> RgbImage {
        let region = self
            .undo_orientation(region)
            .map_to_size(self.header.size, Size::from_image(pixels));
        let Size { width, height } = self.swap_edges_if_transposed(size);
        let mut image = DynamicImage::from(resize_region(pixels, region, width, height));
        image.apply_orientation(self.header.orientation);
        image.into_rgb8()
    }

    /// Like `resample_region`, with the result converted to sRGB.
    pub fn render_region(
        &self,
        pixels: &RgbImage,
        region: Region,
        size: Size,
    ) -> Result<RgbImage, PhotoError> {
        let image = self.resample_region(pixels, region, size);
        match self.rgb_profile() {
            Some(profile) => profile.convert_to_srgb(&image, size),
            None => Ok(image),
        }
    }

    fn find_profile(&self, color_space: DataColorSpace) -> Option<&IccProfile> {
        self.header
            .icc_profile
            .as_ref()
            .filter(|profile| profile.color_space == color_space)
    }

    fn is_transposed(&self) -> bool {
        use Orientation::*;
        matches!(
            self.header.orientation,
            Rotate90 | Rotate270 | Rotate90FlipH | Rotate270FlipH
        )
    }

    fn swap_edges_if_transposed(&self, size: Size) -> Size {
        if self.is_transposed() {
            Size::new(size.height, size.width)
        } else {
            size
        }
    }

    /// Maps a region of the oriented photo to the same region of the stored pixels.
    fn undo_orientation(&self, region: Region) -> Region {
        use Orientation::*;
        let Header {
            size, orientation, ..
        } = self.header;
        let Region {
            mut x,
            mut y,
            mut width,
            mut height,
        } = region;
        if self.is_transposed() {
            (x, y, width, height) = (y, x, height, width);
        }
        if matches!(
            orientation,
            FlipHorizontal | Rotate180 | Rotate270 | Rotate270FlipH
        ) {
            x = f64::from(size.width) - x - width;
        }
        if matches!(
            orientation,
            FlipVertical | Rotate180 | Rotate90 | Rotate270FlipH
        ) {
            y = f64::from(size.height) - y - height;
        }
        Region {
            x,
            y,
            width,
            height,
        }
    }
}
