use std::error::Error;
use std::path::PathBuf;

#[derive(Debug, thiserror::Error)]
pub enum ReaderError {
    #[error("cannot load OCR model file {path}: {source}")]
    ModelFile {
        path: PathBuf,
        source: Box<dyn Error + Send + Sync>,
    },
    #[error("OCR inference failed: {0}")]
    Inference(#[from] rten::RunError),
    #[error("OCR model output is not a float tensor: {0}")]
    OutputType(#[from] rten::TryFromValueError),
}
