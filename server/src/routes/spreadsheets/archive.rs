//! Streams a ZIP archive, with one photo in memory at a time.

use std::io::{self, ErrorKind};

use async_zip::tokio::write::ZipFileWriter;
use async_zip::{Compression, ZipEntryBuilder};
use axum::body::{Body, Bytes};
use chrono::Utc;
use futures_util::{StreamExt, stream};
use tokio::io::{AsyncReadExt, DuplexStream};
use tokio_util::io::ReaderStream;

use crate::db::spreadsheets::exports::ExportedPhoto;
use crate::photos::{PhotoStorage, Rendition};

const BUFFER_BYTES: usize = 256 * 1024;
/// With four bytes a character, a file name stays within the usual limit of 255 bytes.
const MAX_PIECE_NAME_LENGTH: usize = 50;
/// Lists the photos without a file, such as those deleted during the download.
const MISSING_PHOTOS_FILE_NAME: &str = "missing-photos.txt";
const REGULAR_FILE_MODE: u16 = 0o100_644;

pub struct ArchiveContent {
    /// File names with their bytes.
    pub spreadsheets: Vec<(&'static str, Vec<u8>)>,
    pub photos: Vec<ExportedPhoto>,
}

pub fn stream_archive(content: ArchiveContent, storage: PhotoStorage) -> Body {
    let (writer, reader) = tokio::io::duplex(BUFFER_BYTES);
    let task = tokio::spawn(write_archive(writer, content, storage));
    // An error aborts the response, so that the client does not keep a truncated archive.
    let task_result = stream::once(async {
        task.await?.map(|()| Bytes::new()).map_err(|error| {
            tracing::error!("cannot write the export archive: {error:#}");
            io::Error::other(error)
        })
    });
    Body::from_stream(ReaderStream::with_capacity(reader, BUFFER_BYTES).chain(task_result))
}

async fn write_archive(
    writer: DuplexStream,
    content: ArchiveContent,
    storage: PhotoStorage,
) -> anyhow::Result<()> {
    let mut archive = ZipFileWriter::with_tokio(writer);
    for (file_name, bytes) in content.spreadsheets {
        archive
            .write_entry_whole(build_entry(file_name), &bytes)
            .await?;
    }

    let mut missing_paths = Vec::new();
    for photo in content.photos {
        let path = build_photo_path(&photo);
        match read_original(&storage, &photo).await {
            Err(error) if error.kind() == ErrorKind::NotFound => missing_paths.push(path),
            bytes => {
                archive
                    .write_entry_whole(build_entry(&path), &bytes?)
                    .await?
            }
        }
    }
    if !missing_paths.is_empty() {
        let entry = build_entry(MISSING_PHOTOS_FILE_NAME);
        archive
            .write_entry_whole(entry, missing_paths.join("\n").as_bytes())
            .await?;
    }
    archive.close().await?;
    Ok(())
}

async fn read_original(storage: &PhotoStorage, photo: &ExportedPhoto) -> io::Result<Vec<u8>> {
    let mut file = storage
        .open_file(photo.storage_key, Rendition::Original)
        .await?;
    let mut bytes = Vec::new();
    file.read_to_end(&mut bytes).await?;
    Ok(bytes)
}

/// Entries are not compressed, since photos already are.
fn build_entry(path: &str) -> ZipEntryBuilder {
    ZipEntryBuilder::new(path.into(), Compression::Stored)
        .last_modification_date(Utc::now().into())
        .unix_permissions(REGULAR_FILE_MODE)
}

/// For example `photos/Spain-100-pesetas-1966_<piece id>_1.jpg`.
fn build_photo_path(photo: &ExportedPhoto) -> String {
    let piece_name: String = photo
        .piece_name
        .chars()
        .take(MAX_PIECE_NAME_LENGTH)
        .collect();
    let words: Vec<&str> = piece_name
        .split(|character: char| !character.is_alphanumeric())
        .filter(|word| !word.is_empty())
        .collect();
    let extension = match photo.content_type.as_str() {
        "image/png" => "png",
        "image/webp" => "webp",
        _ => "jpg",
    };
    format!(
        "photos/{}_{}_{}.{extension}",
        words.join("-"),
        photo.piece_id,
        photo.position + 1
    )
}
