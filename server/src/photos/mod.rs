//! Photo processing and the photo files.

mod processor;
mod storage;

pub use processor::PhotoProcessor;
pub use storage::{PhotoStorage, Rendition};
