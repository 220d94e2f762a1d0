//! Photo processing and the photo files.

mod processor;
mod storage;

use std::fs::File;
use std::io::{self, Read};

pub use processor::PhotoProcessor;
pub use storage::{PhotoStorage, Rendition};

pub(crate) fn read_file(mut file: File) -> io::Result<Vec<u8>> {
    let mut bytes = Vec::new();
    file.read_to_end(&mut bytes)?;
    Ok(bytes)
}
