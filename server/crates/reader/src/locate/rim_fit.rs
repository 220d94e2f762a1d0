//! Fits an ellipse to the edges around an approximate one, by sample consensus.
//!
//! In the frame where the approximate ellipse is the unit circle, a nearby ellipse has the radius
//! `r(t) = c0 + c1 cos t + c2 sin t + c3 cos 2t + c4 sin 2t`: a scale, a shift and a stretch. The
//! model is linear, and evenly spaced rays give its coefficients as a Fourier sum.

use std::ops::Range;

use nalgebra::{Matrix2, Matrix5, Vector5};

use super::geometry::{Ellipse, Point};
use super::pyramid::Pyramid;
use super::rays::{RAY_COUNT, Ray, RayEdge, cast_rays};

/// Background texture rarely reaches this support.
pub(super) const HIGH_SUPPORT: f32 = 0.85;
/// An edge within this many sampling steps of a contour supports it.
const INLIER_STEP_COUNT: f32 = 1.3;
/// A sampling step is never shorter than this many photo pixels.
const MIN_STEP_LENGTH: f32 = 0.7;
const LEAST_SQUARES_ITERATION_COUNT: usize = 3;
/// A contour that is mostly outside the photo is scored as if this fraction of it were visible.
const MIN_VISIBLE_FRACTION: f32 = 0.7;

/// The coefficients `c0` to `c4`.
type Contour = Vector5<f32>;

#[derive(Clone, Copy, Debug)]
pub(super) struct Rim {
    pub ellipse: Ellipse,
    /// The fraction of the visible rays that have an edge on `ellipse`.
    pub support: f32,
}

/// Fits the best supported ellipse between the relative `radii` of `initial`.
/// `step` is the relative distance between samples, and sets the precision.
pub(super) fn fit_rim(
    pyramid: &Pyramid,
    initial: &Ellipse,
    radii: Range<f32>,
    step: f32,
) -> Option<Rim> {
    let step = step.max(MIN_STEP_LENGTH / initial.minor_radius);
    let fit = ContourFit {
        rays: cast_rays(pyramid, initial, radii, step),
        tolerance: INLIER_STEP_COUNT * step,
    };
    let (_, mut contour) = fit
        .propose_contours()
        .map(|contour| (fit.score_contour(&contour), contour))
        .max_by(|first, second| first.0.total_cmp(&second.0))?;
    for _ in 0..LEAST_SQUARES_ITERATION_COUNT {
        contour = fit.refit_to_inliers(&contour)?;
    }

    let [scale, shift_x, shift_y, stretch, shear]: [f32; 5] = contour.into();
    let ellipse = Ellipse::from_shape(
        initial.center() + initial.shape() * Point::new(shift_x, shift_y),
        initial.shape() * Matrix2::new(scale + stretch, shear, shear, scale - stretch),
    );
    Some(Rim {
        ellipse,
        support: fit.measure_support(&contour),
    })
}

struct ContourFit {
    rays: Vec<Ray>,
    tolerance: f32,
}

impl ContourFit {
    /// Circles through the 3 strongest edges of 3 rays, and ellipses through the 2 strongest of 5.
    fn propose_contours(&self) -> impl Iterator<Item = Contour> {
        self.interpolate_edges(3, 3)
            .chain(self.interpolate_edges(5, 2))
    }

    /// Returns the contour through every combination of the `edge_count` strongest edges on
    /// `ray_count` evenly spaced rays, for every second starting ray.
    fn interpolate_edges(
        &self,
        ray_count: usize,
        edge_count: usize,
    ) -> impl Iterator<Item = Contour> {
        let spacing = RAY_COUNT / ray_count;
        let mut weights = Contour::new(1.0, 2.0, 2.0, 2.0, 2.0) / ray_count as f32;
        weights.as_mut_slice()[ray_count..].fill(0.0);
        (0..spacing).step_by(2).flat_map(move |first_index| {
            let mut contours = vec![Contour::zeros()];
            for ray in self.rays[first_index..].iter().step_by(spacing) {
                let term = evaluate_basis(ray).component_mul(&weights);
                contours = (ray.edges.iter().take(edge_count))
                    .flat_map(|edge| contours.iter().map(move |sum| sum + term * edge.radius))
                    .collect();
            }
            contours
        })
    }

    /// Rewards edges for being close to `contour` and strong on their ray.
    fn score_contour(&self, contour: &Contour) -> f32 {
        let score_ray = |ray: &Ray| {
            let (edge, residual) = self.find_inlier(ray, contour)?;
            let closeness = 1.0 - (residual / self.tolerance).powi(2) / 2.0;
            Some(closeness * (1.0 + edge.magnitude / ray.edges[0].magnitude))
        };
        self.rays.iter().step_by(2).filter_map(score_ray).sum()
    }

    fn refit_to_inliers(&self, contour: &Contour) -> Option<Contour> {
        let mut normal_matrix = Matrix5::zeros();
        let mut moments = Vector5::zeros();
        for ray in &self.rays {
            if let Some((edge, _)) = self.find_inlier(ray, contour) {
                let basis = evaluate_basis(ray);
                normal_matrix += basis * basis.transpose();
                moments += basis * edge.radius;
            }
        }
        Some(normal_matrix.cholesky()?.solve(&moments))
    }

    fn measure_support(&self, contour: &Contour) -> f32 {
        let (inliers, outliers): (Vec<&Ray>, Vec<&Ray>) = self
            .rays
            .iter()
            .partition(|ray| self.find_inlier(ray, contour).is_some());
        let is_visible = |ray: &&Ray| evaluate_basis(ray).dot(contour) < ray.max_visible_radius;
        let visible_count = inliers.len() + outliers.into_iter().filter(is_visible).count();
        inliers.len() as f32 / (visible_count as f32).max(MIN_VISIBLE_FRACTION * RAY_COUNT as f32)
    }

    /// Returns the strongest edge of `ray` that lies on `contour`, with its radial residual.
    fn find_inlier<'a>(&self, ray: &'a Ray, contour: &Contour) -> Option<(&'a RayEdge, f32)> {
        let radius = evaluate_basis(ray).dot(contour);
        let mut residuals = ray.edges.iter().map(|edge| (edge, edge.radius - radius));
        residuals.find(|(_, residual)| residual.abs() <= self.tolerance)
    }
}

fn evaluate_basis(ray: &Ray) -> Vector5<f32> {
    let (cos, sin) = (ray.direction.x, ray.direction.y);
    Vector5::new(1.0, cos, sin, cos * cos - sin * sin, 2.0 * sin * cos)
}
