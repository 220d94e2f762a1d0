use std::ops::RangeInclusive;

use nalgebra::{Matrix2, Vector3};

use super::geometry::{Point, PrincipalAxes};
use super::pyramid::{Level, Pyramid};
use crate::statistics::compute_quantile;

/// Edge maps are computed for the pyramid levels whose width and height are in this range.
const MAP_SIZES: RangeInclusive<u32> = 12..=400;
/// Chroma outweighs lightness because a shadow changes only the latter.
const CHROMA_GAIN: f32 = 1.5;
/// Weakest gradient that is an edge and not sensor noise, in 8-bit levels per pixel.
pub(super) const MIN_EDGE_MAGNITUDE: f32 = 1.5;

/// Converts RGB to lightness, red-green and yellow-blue channels.
pub(super) fn convert_to_opponent(rgb: Vector3<f32>) -> Vector3<f32> {
    let [red, green, blue]: [f32; 3] = rgb.into();
    Vector3::new(
        (red + green + blue) / 3.0,
        CHROMA_GAIN * (red - green),
        CHROMA_GAIN * ((red + green) / 2.0 - blue),
    )
}

#[derive(Clone, Copy, Default)]
pub(super) struct Gradient {
    pub magnitude: f32,
    /// Unit vector across the edge. Its sign is arbitrary.
    pub normal: Point,
}

/// A local maximum of the gradient magnitude across an edge.
pub(super) struct EdgePixel {
    /// In pixels of the edge map.
    pub position: Point,
    pub normal: Point,
    /// From 0 to 1: how far the magnitude exceeds the texture of the photo.
    pub weight: f32,
}

/// The colour gradients of one pyramid level.
pub(super) struct EdgeMap {
    pub width: usize,
    pub height: usize,
    /// Photo pixels per pixel of the map.
    pub pixel_size: f32,
    /// The median gradient magnitude, which is that of the background in most photos.
    pub texture_magnitude: f32,
    pub edge_pixels: Vec<EdgePixel>,
    colors: Vec<Vector3<f32>>,
    gradients: Vec<Gradient>,
}

impl EdgeMap {
    fn from_level(level: &Level) -> Self {
        let (width, height) = (level.image.width() as usize, level.image.height() as usize);
        let colors: Vec<_> = level
            .image
            .pixels()
            .map(|pixel| convert_to_opponent(pixel.0.map(f32::from).into()))
            .collect();
        let gradients = compute_gradients(&colors, width, height);
        let mut magnitudes: Vec<f32> = gradients
            .iter()
            .map(|gradient| gradient.magnitude)
            .collect();
        let mut map = Self {
            width,
            height,
            pixel_size: level.pixel_size,
            texture_magnitude: compute_quantile(&mut magnitudes, 0.5),
            edge_pixels: Vec::new(),
            colors,
            gradients,
        };
        map.edge_pixels = map.find_edge_pixels();
        map
    }

    /// Returns the row-major index of the pixel that contains `position`.
    pub fn get_index(&self, position: Point) -> Option<usize> {
        let (x, y) = (position.x as u32 as usize, position.y as u32 as usize);
        (position.x >= 0.0 && position.y >= 0.0 && x < self.width && y < self.height)
            .then(|| y * self.width + x)
    }

    /// The gradient is zero outside the map.
    pub fn get_gradient(&self, position: Point) -> Gradient {
        self.get_index(position)
            .map_or_else(Gradient::default, |index| self.gradients[index])
    }

    /// Returns the colour difference between two positions, or 0 when one is outside the map.
    pub fn measure_contrast(&self, first: Point, second: Point) -> f32 {
        let indices = self.get_index(first).zip(self.get_index(second));
        indices.map_or(0.0, |(first, second)| {
            (self.colors[first] - self.colors[second]).norm()
        })
    }

    pub fn iter_gradients(&self) -> impl Iterator<Item = (Point, &Gradient)> {
        self.gradients
            .chunks_exact(self.width)
            .enumerate()
            .flat_map(|(y, row)| {
                let positions = (0..).map(move |x| Point::new(x as f32 + 0.5, y as f32 + 0.5));
                positions.zip(row)
            })
    }

    fn find_edge_pixels(&self) -> Vec<EdgePixel> {
        let half_weight_magnitude = MIN_EDGE_MAGNITUDE + 2.0 * self.texture_magnitude;
        self.iter_gradients()
            .filter(|&(position, &Gradient { magnitude, normal })| {
                magnitude >= MIN_EDGE_MAGNITUDE
                    && magnitude > self.get_gradient(position + normal).magnitude
                    && magnitude >= self.get_gradient(position - normal).magnitude
            })
            .map(|(position, &Gradient { magnitude, normal })| EdgePixel {
                position,
                normal,
                weight: magnitude.powi(2) / (magnitude.powi(2) + half_weight_magnitude.powi(2)),
            })
            .collect()
    }
}

/// Returns the edge maps of the small pyramid levels, finest first. A tiny or very narrow photo
/// has none.
pub(super) fn compute_edge_maps(pyramid: &Pyramid) -> Vec<EdgeMap> {
    pyramid
        .levels
        .iter()
        .filter(|level| {
            MAP_SIZES.contains(&level.image.width()) && MAP_SIZES.contains(&level.image.height())
        })
        .map(EdgeMap::from_level)
        .collect()
}

/// Sobel derivatives of each channel, combined through the colour structure tensor.
fn compute_gradients(colors: &[Vector3<f32>], width: usize, height: usize) -> Vec<Gradient> {
    let mut gradients = vec![Gradient::default(); colors.len()];
    for y in 1..height - 1 {
        let [above, row, below] = [y - 1, y, y + 1].map(|y| &colors[y * width..][..width]);
        for x in 1..width - 1 {
            let main_diagonal = below[x + 1] - above[x - 1];
            let antidiagonal = above[x + 1] - below[x - 1];
            let dx = (main_diagonal + antidiagonal + 2.0 * (row[x + 1] - row[x - 1])) / 8.0;
            let dy = (main_diagonal - antidiagonal + 2.0 * (below[x] - above[x])) / 8.0;
            let tensor = Matrix2::new(dx.dot(&dx), dx.dot(&dy), dx.dot(&dy), dy.dot(&dy));
            let axes = PrincipalAxes::from_tensor(tensor);
            gradients[y * width + x] = Gradient {
                magnitude: axes.major_value.sqrt(),
                normal: axes.direction,
            };
        }
    }
    gradients
}
