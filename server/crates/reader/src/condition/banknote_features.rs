//! Circulation folds a banknote, wrinkles and soils its blank paper, and rounds its corners.

use image::{RgbImage, imageops};

use super::Features;
use super::plane::{
    MIN_LIGHTNESS, Plane, compute_lightness, compute_logarithm, compute_yellowness, extract_plane,
    split_into_bands,
};
use crate::locate::statistics::{compute_mean, compute_quantile};
use crate::locate::{RotatedRectangle, rectify_banknote};

const BANKNOTE_WIDTH: u32 = 560;
const MIN_HEIGHT: u32 = 100;
const BAND_SIGMAS: [f32; 3] = [1.0, 2.0, 4.0];
const TILE_SIZE: u32 = 14;
/// Share of each side that is ignored, because it can show the background.
const BORDER_SHARE: f32 = 0.04;

/// Returns `None` when the banknote is too small or too dark to measure.
pub fn measure_banknote_features(
    image: &RgbImage,
    rectangle: &RotatedRectangle,
) -> Option<Features> {
    let border = 2.0 * BORDER_SHARE * rectangle.height;
    let interior = RotatedRectangle {
        width: rectangle.width - border,
        height: rectangle.height - border,
        ..*rectangle
    };
    let banknote = rectify_banknote(image, &interior, BANKNOTE_WIDTH);
    let lightness = extract_plane(&banknote, compute_lightness);
    if banknote.height() < MIN_HEIGHT
        || compute_quantile(&mut lightness.to_vec(), 0.5) < MIN_LIGHTNESS
    {
        return None;
    }

    let mut features = Features::new();
    for (band, sigma) in split_into_bands(&lightness, &BAND_SIGMAS)
        .iter()
        .zip(BAND_SIGMAS)
    {
        let mut t = average_tile_amplitudes(band);
        for q in [0.02, 0.1, 0.3, 0.8] {
            features.insert(
                format!("wrinkles_{sigma}px_{q}"),
                compute_logarithm(compute_quantile(&mut t, q)),
            );
        }
        let mut c: Vec<f32> = (0..band.width())
            .map(|x| {
                compute_quantile(
                    &mut (0..band.height())
                        .map(|y| band[(x, y)][0])
                        .collect::<Vec<_>>(),
                    0.5,
                )
                .abs()
            })
            .collect();
        let n = c.len();
        features.insert(
            format!("fold_{sigma}px"),
            compute_logarithm(compute_quantile(&mut c[n * 46 / 100..n * 54 / 100], 1.0)),
        );
        features.insert(
            format!("columns_{sigma}px"),
            compute_logarithm(compute_quantile(&mut c, 0.3)),
        );
        let dx = Plane::from_fn(band.width() - 1, band.height() - 1, |x, y| {
            image::Luma([band[(x + 1, y)][0] - band[(x, y)][0]])
        });
        let dy = Plane::from_fn(band.width() - 1, band.height() - 1, |x, y| {
            image::Luma([band[(x, y + 1)][0] - band[(x, y)][0]])
        });
        let mut p: Vec<(f32, f32)> = average_tile_amplitudes(&dx)
            .into_iter()
            .zip(average_tile_amplitudes(&dy))
            .collect();
        p.sort_by(|a, b| (a.0 + a.1).total_cmp(&(b.0 + b.1)));
        let r: Vec<f32> = p[..p.len() / 6]
            .iter()
            .map(|p| compute_logarithm(p.0 * sigma) - compute_logarithm(p.1 * sigma))
            .collect();
        features.insert(format!("aniso_{sigma}px"), compute_mean(&r));
        features.insert(
            format!("absaniso_{sigma}px"),
            compute_mean(&r.iter().map(|v| v.abs()).collect::<Vec<_>>()),
        );
    }
    let l = average_tile_amplitudes(&lightness);
    let y = average_tile_amplitudes(&extract_plane(&banknote, compute_yellowness));
    let t = compute_quantile(&mut l.clone(), 0.85);
    features.insert(
        "yellowness".into(),
        compute_mean(
            &l.iter()
                .zip(&y)
                .filter(|p| *p.0 >= t)
                .map(|p| *p.1)
                .collect::<Vec<_>>(),
        ),
    );
    let mut v = lightness.to_vec();
    features.insert(
        "unevenness".into(),
        compute_logarithm(
            0.01 + 1.0 - compute_quantile(&mut v, 0.9) / compute_quantile(&mut v, 0.99),
        ),
    );
    Some(features)
}

fn average_tile_amplitudes(plane: &Plane) -> Vec<f32> {
    let mut means = Vec::new();
    for row in 0..plane.height() / TILE_SIZE {
        for column in 0..plane.width() / TILE_SIZE {
            let tile = imageops::crop_imm(
                plane,
                column * TILE_SIZE,
                row * TILE_SIZE,
                TILE_SIZE,
                TILE_SIZE,
            )
            .to_image();
            means.push(tile.iter().map(|value| value.abs()).sum::<f32>() / tile.len() as f32);
        }
    }
    means
}
