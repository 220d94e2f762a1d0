//! PP-OCRv4 text detection and recognition on the rten runtime.

pub mod alphabet;
mod detector;
mod lattice;
mod network;
mod recognizer;

pub use detector::{Detector, TextBox};
pub use lattice::{Character, Frame, Lattice};
pub use recognizer::Recognizer;
