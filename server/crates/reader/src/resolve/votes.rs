/// Weighted votes for the value of one field.
#[derive(Clone, Debug)]
pub struct Votes<T>(Vec<(T, f32)>);

impl<T: Copy + PartialEq> Votes<T> {
    pub fn new() -> Self {
        Self(Vec::new())
    }

    pub fn add_vote(&mut self, candidate: T, weight: f32) {
        match self
            .0
            .iter_mut()
            .find(|(existing, _)| *existing == candidate)
        {
            Some((_, total)) => *total += weight,
            None => self.0.push((candidate, weight)),
        }
    }

    pub fn iter(&self) -> impl Iterator<Item = (T, f32)> {
        self.0.iter().copied()
    }

    /// Multiplies each total by the factor of its candidate.
    pub fn scale_totals(&self, get_factor: impl Fn(T) -> f32) -> Self {
        Self(
            self.iter()
                .map(|(candidate, total)| (candidate, total * get_factor(candidate)))
                .collect(),
        )
    }

    /// Returns the candidate with the highest total; of equals, the one that was added first.
    fn find_maximum(&self) -> Option<(T, f32)> {
        self.iter()
            .reduce(|best, entry| if entry.1 > best.1 { entry } else { best })
    }

    /// Returns the maximum if its total reaches `min_total`, and `min_ratio` times any other.
    pub fn select_winner(&self, min_total: f32, min_ratio: f32) -> Option<T> {
        let (best, best_total) = self.find_maximum()?;
        let has_margin = self
            .iter()
            .all(|(candidate, total)| candidate == best || best_total >= min_ratio * total);
        (best_total >= min_total && has_margin).then_some(best)
    }
}
