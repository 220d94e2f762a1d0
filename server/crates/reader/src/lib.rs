//! Reads the type, issuer, denomination, year and condition of a piece from its photos.
//!
//! `locate` finds and straightens the piece, `scan` chooses the regions that `ocr` recognises,
//! `lexicon` finds known phrases in the output, and `resolve` votes on each field.

pub mod condition;
mod error;
mod halving;
mod lexicon;
pub mod locate;
mod ocr;
mod reader;
mod reading;
mod region;
mod resolve;
mod scan;
mod side;
mod statistics;
#[cfg(test)]
mod test_support;

pub use error::ReaderError;
pub use locate::locate_crop;
pub use reader::{MAX_INPUT_EDGE, OcrReader};
pub use reading::Reading;
