/// Returns the value below which `fraction` of `values` lie, or 0 for an empty slice.
/// Reorders `values`.
pub fn compute_quantile(values: &mut [f32], fraction: f32) -> f32 {
    if values.is_empty() {
        return 0.0;
    }
    let index = ((values.len() - 1) as f32 * fraction).round() as usize;
    *values.select_nth_unstable_by(index, f32::total_cmp).1
}

/// Returns 0 for an empty slice.
pub fn compute_mean(values: &[f32]) -> f32 {
    values.iter().sum::<f32>() / values.len().max(1) as f32
}
