use image::ImageFormat;
use img_parts::png::{Png, PngChunk};
use img_parts::riff::{RiffChunk, RiffContent};
use img_parts::webp::WebP;

use crate::fixtures::*;

fn insert_jpeg_segment(jpeg: &[u8], offset: usize, marker: u8, identifier: &[u8]) -> Vec<u8> {
    let length = (2 + identifier.len() + PRIVATE_TEXT.len()) as u16;
    let (head, tail) = jpeg.split_at(offset);
    [
        head,
        &[0xFF, marker],
        &length.to_be_bytes(),
        identifier,
        PRIVATE_TEXT,
        tail,
    ]
    .concat()
}

fn contains_private_text(file: &[u8]) -> bool {
    memchr::memmem::find(file, PRIVATE_TEXT).is_some()
}

#[test]
fn jpeg_without_metadata_is_stored_byte_for_byte() {
    let jpeg = create_jpeg(96, 64);

    assert_eq!(process_uncropped(&jpeg).original, jpeg);
}

#[test]
fn jpeg_exif_is_removed() {
    let jpeg = create_jpeg(96, 64);

    assert_eq!(process_uncropped(&add_exif(jpeg.clone(), 1)).original, jpeg);
}

#[test]
fn rotated_jpeg_loses_its_gps_tags() {
    let upload = add_exif(create_jpeg(96, 64), 6);

    let photo = process_uncropped(&upload);

    assert!(contains_private_text(&upload));
    assert!(!contains_private_text(
        &[photo.original, photo.medium, photo.thumbnail].concat()
    ));
}

#[test]
fn jpeg_xmp_is_removed() {
    let jpeg = create_jpeg(96, 64);
    let upload = insert_jpeg_segment(&jpeg, 2, 0xE1, b"http://ns.adobe.com/xap/1.0/\0");

    assert_eq!(process_uncropped(&upload).original, jpeg);
}

#[test]
fn jpeg_iptc_is_removed() {
    let jpeg = create_jpeg(96, 64);
    let upload = insert_jpeg_segment(&jpeg, 2, 0xED, b"Photoshop 3.0\0");

    assert_eq!(process_uncropped(&upload).original, jpeg);
}

#[test]
fn comment_between_progressive_scans_is_removed() {
    let jpeg = encode_jpeg(&create_quadrants(96, 64), |encoder| {
        encoder.set_progressive(true)
    });
    let last_scan_offset = memchr::memmem::rfind(&jpeg, &[0xFF, 0xDA]).unwrap();
    let upload = insert_jpeg_segment(&jpeg, last_scan_offset, 0xFE, b"");

    assert_eq!(process_uncropped(&upload).original, jpeg);
}

#[test]
fn padding_between_jpeg_segments_is_removed() {
    let jpeg = create_jpeg(96, 64);
    let (head, tail) = jpeg.split_at(memchr::memmem::find(&jpeg, &[0xFF, 0xDA]).unwrap());

    assert_eq!(
        process_uncropped(&[head, &[0; 9], tail].concat()).original,
        jpeg
    );
}

#[test]
fn motion_photo_video_is_removed() {
    let jpeg = create_jpeg(96, 64);
    let upload = [
        &jpeg[..],
        b"\0\0\0\x18ftypmp42",
        PRIVATE_TEXT,
        &[0xFF, 0xD9],
    ]
    .concat();

    assert_eq!(process_uncropped(&upload).original, jpeg);
}

#[test]
fn appended_gain_map_and_its_index_are_removed() {
    let jpeg = create_jpeg(96, 64);
    let gain_map = add_exif(create_jpeg(48, 32), 1);
    let upload = [insert_jpeg_segment(&jpeg, 2, 0xE2, b"MPF\0"), gain_map].concat();

    assert_eq!(process_uncropped(&upload).original, jpeg);
}

#[test]
fn png_exif_is_removed() {
    let png = create_file(ImageFormat::Png);

    assert_eq!(process_uncropped(&add_exif(png.clone(), 1)).original, png);
}

#[test]
fn png_xmp_is_removed() {
    let png = create_file(ImageFormat::Png);
    let mut upload = Png::from_bytes(png.clone().into()).unwrap();
    let xmp = [b"XML:com.adobe.xmp\0\0\0\0\0", PRIVATE_TEXT].concat();
    upload
        .chunks_mut()
        .insert(1, PngChunk::new(*b"iTXt", xmp.into()));

    assert_eq!(process_uncropped(&upload.encoder().bytes()).original, png);
}

#[test]
fn png_trailer_is_removed() {
    let png = create_file(ImageFormat::Png);

    assert_eq!(
        process_uncropped(&[&png, PRIVATE_TEXT].concat()).original,
        png
    );
}

#[test]
fn webp_exif_is_removed() {
    let webp = create_file(ImageFormat::WebP);

    assert_eq!(process_uncropped(&add_exif(webp.clone(), 1)).original, webp);
}

#[test]
fn webp_trailer_is_removed() {
    let webp = create_file(ImageFormat::WebP);

    assert_eq!(
        process_uncropped(&[&webp, PRIVATE_TEXT].concat()).original,
        webp
    );
}

#[test]
fn webp_xmp_and_its_flag_are_removed() {
    const FLAGS_OFFSET: usize = 20;
    const XMP_FLAG: u8 = 0b100;
    let mut webp = WebP::from_bytes(add_exif(create_file(ImageFormat::WebP), 6).into()).unwrap();
    webp.chunks_mut().push(RiffChunk::new(
        *b"XMP ",
        RiffContent::Data(PRIVATE_TEXT.into()),
    ));
    let mut upload = webp.encoder().bytes().to_vec();
    upload[FLAGS_OFFSET] |= XMP_FLAG;

    let original = process_uncropped(&upload).original;

    assert!(!contains_private_text(&original));
    assert_eq!(original[FLAGS_OFFSET] & XMP_FLAG, 0);
}
