//! Everything that can be inscribed on a piece, and the search for it in the recogniser's output.

mod alignment;
pub mod data;
pub mod numerals;
mod phrases;
mod scoring;
#[cfg(test)]
mod tests;
mod trie;

pub use phrases::{Meaning, Phrase, UnitForm};
pub use scoring::{MIN_CONFIDENCE, PhraseMatch, find_phrases};
