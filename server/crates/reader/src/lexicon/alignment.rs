//! Viterbi alignment of every phrase with the frames of a line (CTC keyword spotting).
//!
//! A cost is a negative natural logarithm of a probability.

use std::ops::Range;
use std::sync::LazyLock;

use super::phrases::Phrase;
use super::trie::{Node, TRIE};
use crate::ocr::Frame;
use crate::ocr::alphabet::{BLANK, CLASS_COUNT, CONFUSIONS, Class, SEPARATOR, classify_character};

/// The cost of a symbol that is worn away or misread, and of a spurious one.
const MAX_FRAME_COST: f32 = 6.5;
/// Keeps the symbols of a phrase close together.
const GAP_FRAME_COST: f32 = 0.02;
/// A prefix is abandoned above one misread symbol plus this cost per symbol.
const MAX_COST_PER_SYMBOL: f32 = 1.8;

static CONFUSED_CLASSES: LazyLock<Vec<(Class, Class, f32)>> = LazyLock::new(|| {
    let get_class =
        |symbol| classify_character(symbol).expect("CONFUSIONS holds symbols of the alphabet");
    CONFUSIONS
        .iter()
        .flat_map(|&(symbol, outputs, fraction)| {
            outputs
                .chars()
                .map(move |output| (get_class(symbol), get_class(output), fraction))
        })
        .collect()
});

pub struct Alignment {
    pub phrase: &'static Phrase,
    pub frames: Range<usize>,
    pub cost: f32,
}

/// The cheapest way to match a prefix up to some frame.
#[derive(Clone, Copy)]
struct Path {
    start_frame: usize,
    cost: f32,
}

impl Path {
    const IMPOSSIBLE: Self = Self {
        start_frame: 0,
        cost: f32::INFINITY,
    };

    fn add_cost(self, cost: f32) -> Self {
        Self {
            cost: self.cost + cost,
            ..self
        }
    }

    fn select_cheaper(self, other: Self) -> Self {
        if self.cost <= other.cost { self } else { other }
    }
}

/// The symbols from the root of the trie to one node.
struct Prefix {
    last_class: Class,
    /// Element `i` matches the prefix before frame `i`.
    paths: Vec<Path>,
    /// The same, with at least one frame after the last symbol.
    gap_paths: Vec<Path>,
    max_cost: f32,
}

struct CostTable {
    /// By class, then by frame.
    symbol_costs: Vec<Vec<f32>>,
    /// By frame: the cost of reading no symbol.
    gap_costs: Vec<f32>,
}

pub fn align_phrases(frames: &[Frame]) -> Vec<Alignment> {
    let paths: Vec<Path> = (0..frames.len())
        .map(|start_frame| Path {
            start_frame,
            cost: 0.0,
        })
        .collect();
    let empty_prefix = Prefix {
        last_class: BLANK,
        gap_paths: paths.clone(),
        paths,
        max_cost: MAX_FRAME_COST,
    };
    let mut alignments = Vec::new();
    CostTable::new(frames).align_children(&TRIE, &empty_prefix, &mut alignments);
    alignments
}

impl CostTable {
    fn new(frames: &[Frame]) -> Self {
        let to_cost = |probability: f32| (-probability.ln()).clamp(0.0, MAX_FRAME_COST);
        let mut table = Self {
            symbol_costs: vec![Vec::new(); CLASS_COUNT],
            gap_costs: Vec::new(),
        };
        for frame in frames {
            let mut probabilities = *frame;
            for &(class, output, fraction) in CONFUSED_CLASSES.iter() {
                probabilities[class] += fraction * frame[output];
            }
            for (costs, probability) in table.symbol_costs.iter_mut().zip(probabilities) {
                costs.push(to_cost(probability));
            }
            let max_probability = frame.iter().copied().fold(f32::MIN_POSITIVE, f32::max);
            table.gap_costs.push(
                to_cost((frame[BLANK] + frame[SEPARATOR]) / max_probability) + GAP_FRAME_COST,
            );
        }
        table
    }

    fn align_children(&self, node: &Node, prefix: &Prefix, alignments: &mut Vec<Alignment>) {
        let mut endings = vec![Path::IMPOSSIBLE; self.gap_costs.len()];
        let mut extended = Prefix {
            last_class: BLANK,
            paths: endings.clone(),
            gap_paths: endings.clone(),
            max_cost: prefix.max_cost + MAX_COST_PER_SYMBOL,
        };
        for (&class, child) in &node.children {
            // CTC separates a doubled symbol with a blank.
            let previous_paths = if class == prefix.last_class {
                &prefix.gap_paths
            } else {
                &prefix.paths
            };
            let (mut in_symbol, mut in_gap) = (Path::IMPOSSIBLE, Path::IMPOSSIBLE);
            for (frame, &symbol_cost) in self.symbol_costs[class].iter().enumerate() {
                let matched = in_symbol.select_cheaper(in_gap);
                extended.paths[frame] = matched;
                extended.gap_paths[frame] = in_gap;
                in_gap = matched.add_cost(self.gap_costs[frame]);
                in_symbol = in_symbol
                    .select_cheaper(previous_paths[frame])
                    .add_cost(symbol_cost);
                endings[frame] = in_symbol;
            }
            if endings.iter().all(|path| path.cost > extended.max_cost) {
                continue;
            }
            if let Some(phrase) = child.phrase {
                alignments.extend(select_occurrences(phrase, &endings, extended.max_cost));
            }
            extended.last_class = class;
            self.align_children(child, &extended, alignments);
        }
    }
}

/// Keeps the cheapest of each group of overlapping paths. `endings[i]` ends at frame `i`.
fn select_occurrences(phrase: &'static Phrase, endings: &[Path], max_cost: f32) -> Vec<Alignment> {
    let mut occurrences: Vec<Alignment> = Vec::new();
    for (frame, path) in endings
        .iter()
        .enumerate()
        .filter(|(_, path)| path.cost <= max_cost)
    {
        let alignment = Alignment {
            phrase,
            frames: path.start_frame..frame + 1,
            cost: path.cost,
        };
        match occurrences.last_mut() {
            Some(last) if path.start_frame < last.frames.end => {
                if path.cost < last.cost {
                    *last = alignment;
                }
            }
            _ => occurrences.push(alignment),
        }
    }
    occurrences
}
