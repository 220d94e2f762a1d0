//! Stock OCR, the baseline of the evaluation: detect lines in the whole photo, recognise each once.

use super::Scanner;
use crate::ReaderError;
use crate::side::Side;

pub fn scan_whole_image(mut scanner: Scanner, detector_edge: u32) -> Result<Side, ReaderError> {
    let regions = scanner.detect_lines(scanner.canvas.get_bounds(), detector_edge)?;
    scanner.read_regions(regions)?;
    Ok(scanner.side)
}
