//! The storage directory. A photo is three immutable files named
//! `<shard>/<storage key>.<rendition>`, where the shard is the first byte of the key.

use std::io::{self, ErrorKind, Write};
use std::path::{Path, PathBuf};
use std::sync::Arc;
use std::time::SystemTime;

use exergo_photos::ProcessedPhoto;
use tokio::fs;
use uuid::Uuid;

/// Holds the installation id of the database that the directory belongs to.
const INSTALLATION_FILE_NAME: &str = "installation-id";
/// The extension of the rendition that is being written.
const PARTIAL_EXTENSION: &str = "partial";

#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub enum Rendition {
    Original,
    Medium,
    Thumbnail,
}

impl Rendition {
    const ALL: [Self; 3] = [Self::Original, Self::Medium, Self::Thumbnail];

    fn extension(self) -> &'static str {
        match self {
            Self::Original => "original",
            Self::Medium => "medium",
            Self::Thumbnail => "thumbnail",
        }
    }
}

#[derive(Clone)]
pub struct PhotoStorage {
    directory: Arc<Path>,
}

impl PhotoStorage {
    /// Creates `directory` if needed, and pairs it with `installation_id` on first use.
    pub async fn open(directory: &Path, installation_id: Uuid) -> io::Result<Self> {
        fs::create_dir_all(directory).await?;
        let installation_file = directory.join(INSTALLATION_FILE_NAME);
        if !fs::try_exists(&installation_file).await? {
            fs::write(installation_file, installation_id.to_string()).await?;
        }
        Ok(Self {
            directory: directory.into(),
        })
    }

    pub async fn is_paired_with(&self, installation_id: Uuid) -> io::Result<bool> {
        let paired_id = fs::read_to_string(self.directory.join(INSTALLATION_FILE_NAME)).await?;
        Ok(paired_id.trim() == installation_id.to_string())
    }

    pub async fn open_file(&self, storage_key: Uuid, rendition: Rendition) -> io::Result<fs::File> {
        fs::File::open(self.build_file_path(storage_key, rendition.extension())).await
    }

    /// Writes and syncs every rendition, so that a row committed afterwards never lacks a file.
    /// Blocks the calling thread.
    pub(super) fn write_renditions(
        &self,
        storage_key: Uuid,
        photo: &ProcessedPhoto,
    ) -> io::Result<()> {
        let shard_directory = self.build_shard_path(get_shard(storage_key));
        if !shard_directory.try_exists()? {
            std::fs::create_dir_all(&shard_directory)?;
            sync_directory(&self.directory)?;
        }

        let partial_path = self.build_file_path(storage_key, PARTIAL_EXTENSION);
        for (rendition, bytes) in [
            (Rendition::Original, &photo.original),
            (Rendition::Medium, &photo.medium),
            (Rendition::Thumbnail, &photo.thumbnail),
        ] {
            let mut file = std::fs::File::create(&partial_path)?;
            file.write_all(bytes)?;
            file.sync_all()?;
            std::fs::rename(
                &partial_path,
                self.build_file_path(storage_key, rendition.extension()),
            )?;
        }
        sync_directory(&shard_directory)
    }

    /// Removes the files of `storage_key` that exist.
    pub async fn remove_files(&self, storage_key: Uuid) -> io::Result<()> {
        let extensions = Rendition::ALL.map(Rendition::extension);
        for extension in extensions.into_iter().chain([PARTIAL_EXTENSION]) {
            ignore_not_found(fs::remove_file(self.build_file_path(storage_key, extension)).await)?;
        }
        Ok(())
    }

    /// Lists the storage keys in `shard` that have a file written before `cutoff`.
    pub async fn list_keys(&self, shard: u8, cutoff: SystemTime) -> io::Result<Vec<Uuid>> {
        let mut storage_keys = Vec::new();
        let Some(mut entries) = ignore_not_found(fs::read_dir(self.build_shard_path(shard)).await)?
        else {
            return Ok(storage_keys);
        };
        while let Some(entry) = entries.next_entry().await? {
            if let Some(storage_key) = parse_storage_key(&entry.path())
                && let Some(metadata) = ignore_not_found(entry.metadata().await)?
                && metadata.modified()? < cutoff
            {
                storage_keys.push(storage_key);
            }
        }
        storage_keys.sort();
        storage_keys.dedup();
        Ok(storage_keys)
    }

    fn build_shard_path(&self, shard: u8) -> PathBuf {
        self.directory.join(format!("{shard:02x}"))
    }

    fn build_file_path(&self, storage_key: Uuid, extension: &str) -> PathBuf {
        self.build_shard_path(get_shard(storage_key))
            .join(format!("{storage_key}.{extension}"))
    }
}

fn get_shard(storage_key: Uuid) -> u8 {
    storage_key.as_bytes()[0]
}

fn parse_storage_key(path: &Path) -> Option<Uuid> {
    path.file_stem()?.to_str()?.parse().ok()
}

fn sync_directory(directory: &Path) -> io::Result<()> {
    std::fs::File::open(directory)?.sync_all()
}

fn ignore_not_found<T>(result: io::Result<T>) -> io::Result<Option<T>> {
    match result {
        Err(error) if error.kind() == ErrorKind::NotFound => Ok(None),
        result => result.map(Some),
    }
}
