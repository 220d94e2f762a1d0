//! Runs the real models on the demo artwork.

use std::path::{Path, PathBuf};
use std::sync::LazyLock;
use std::{env, fs};

use exergo_catalog::{Language, PieceType};
use exergo_photos::decode_photo;
use exergo_reader::{MAX_INPUT_EDGE, OcrReader, ReaderError, Reading};
use image::imageops::{rotate90, rotate180};
use image::{Rgb, RgbImage};

const BANKNOTE: &str = "banknote-spain-100-pesetas-1965-obverse.jpg";
const COIN_OBVERSE: &str = "coin-spain-5-pesetas-1975-obverse.jpg";
const COIN_REVERSE: &str = "coin-spain-5-pesetas-1975-reverse.jpg";

static READER: LazyLock<OcrReader> = LazyLock::new(|| {
    let model_directory = env::var("OCR_MODEL_DIRECTORY").expect("OCR_MODEL_DIRECTORY is set");
    OcrReader::from_directory(Path::new(&model_directory)).unwrap()
});

fn load_photo(file_name: &str) -> RgbImage {
    let path: PathBuf = [
        env!("CARGO_MANIFEST_DIR"),
        "../../../dev/demo/photos",
        file_name,
    ]
    .iter()
    .collect();
    decode_photo(&fs::read(path).unwrap(), MAX_INPUT_EDGE).unwrap()
}

fn read_photos(photos: &[RgbImage]) -> Option<Reading> {
    READER.read_piece(photos, Language::Es).unwrap()
}

#[test]
fn load_without_model_files_names_the_missing_file() {
    let result = OcrReader::from_directory(Path::new("no-such-directory"));

    assert!(
        matches!(result, Err(ReaderError::ModelFile { path, .. }) if path.starts_with("no-such-directory"))
    );
}

#[test]
#[ignore = "needs OCR_MODEL_DIRECTORY"]
fn banknote_gives_every_field() {
    let reading = read_photos(&[load_photo(BANKNOTE)]).unwrap();

    assert_eq!(reading.piece_type, Some(PieceType::Banknote));
    assert_eq!(reading.denomination.as_deref(), Some("100 pesetas"));
    assert_eq!(reading.country.as_deref(), Some("España"));
    assert_eq!(reading.year, Some(1965));
    assert!(reading.condition.is_some());
}

#[test]
#[ignore = "needs OCR_MODEL_DIRECTORY"]
fn upside_down_banknote_is_read() {
    let reading = read_photos(&[rotate180(&load_photo(BANKNOTE))]).unwrap();

    assert_eq!(reading.denomination.as_deref(), Some("100 pesetas"));
}

#[test]
#[ignore = "needs OCR_MODEL_DIRECTORY"]
fn both_sides_of_a_coin_give_every_field() {
    let reading = read_photos(&[load_photo(COIN_OBVERSE), load_photo(COIN_REVERSE)]).unwrap();

    assert_eq!(reading.piece_type, Some(PieceType::Coin));
    assert_eq!(reading.denomination.as_deref(), Some("5 pesetas"));
    assert_eq!(reading.country_code.as_deref(), Some("ES"));
    assert_eq!(reading.year, Some(1975));
}

#[test]
#[ignore = "needs OCR_MODEL_DIRECTORY"]
fn sideways_coin_is_read() {
    let reading = read_photos(&[rotate90(&load_photo(COIN_REVERSE))]).unwrap();

    assert_eq!(reading.denomination.as_deref(), Some("5 pesetas"));
}

#[test]
#[ignore = "needs OCR_MODEL_DIRECTORY"]
fn disc_without_text_gives_no_reading() {
    let disc = RgbImage::from_fn(600, 600, |x, y| {
        let is_inside = x.abs_diff(300).pow(2) + y.abs_diff(300).pow(2) < 200 * 200;
        Rgb([if is_inside { 190 } else { 40 }; 3])
    });

    assert_eq!(read_photos(&[disc]), None);
}

#[test]
#[ignore = "needs OCR_MODEL_DIRECTORY"]
fn photo_of_one_pixel_gives_no_reading() {
    assert_eq!(read_photos(&[RgbImage::new(1, 1)]), None);
}

#[test]
#[ignore = "needs OCR_MODEL_DIRECTORY"]
fn photo_one_pixel_high_gives_no_reading() {
    let stripes = RgbImage::from_fn(MAX_INPUT_EDGE, 1, |x, _| Rgb([(x % 7 * 40) as u8; 3]));

    assert_eq!(read_photos(&[stripes]), None);
}
