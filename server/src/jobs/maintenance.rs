//! Periodic cleanup. Every instance runs it; concurrent runs are harmless.

use std::time::{Duration, SystemTime};

use anyhow::ensure;

use super::remove_photo_files;
use crate::db;
use crate::state::AppState;

const MAINTENANCE_INTERVAL: Duration = Duration::from_hours(1);
/// A younger file may belong to an upload whose row is not committed yet.
const MIN_ORPHAN_AGE: Duration = Duration::from_hours(1);

pub(super) async fn run_maintenance(state: &AppState) {
    loop {
        if let Err(error) = delete_expired_rows(state).await {
            tracing::warn!("cannot delete expired rows: {error}");
        }
        if let Err(error) = sweep_orphan_files(state).await {
            tracing::warn!("cannot sweep orphan files: {error:#}");
        }
        tokio::time::sleep(MAINTENANCE_INTERVAL).await;
    }
}

pub async fn delete_expired_rows(state: &AppState) -> sqlx::Result<()> {
    let mut connection = state.database.acquire_privileged_connection().await?;
    db::sessions::delete_expired_tokens(&mut connection).await?;
    db::rate_limits::delete_expired_windows(&mut connection).await?;
    db::jobs::delete_finished_jobs(&mut connection).await
}

/// Removes the files that no photo row refers to, which an interrupted upload leaves behind.
pub async fn sweep_orphan_files(state: &AppState) -> anyhow::Result<()> {
    let mut connection = state.database.acquire_privileged_connection().await?;
    // With a mistaken DATABASE_URL, every file would look like an orphan.
    let installation_id = db::installation::get_installation_id(&mut connection).await?;
    ensure!(
        state.storage.is_paired_with(installation_id).await?,
        "STORAGE_DIRECTORY is not paired with this database (installation id {installation_id})"
    );

    let cutoff = SystemTime::now() - MIN_ORPHAN_AGE;
    for shard in 0..=u8::MAX {
        let storage_keys = state.storage.list_keys(shard, cutoff).await?;
        if !storage_keys.is_empty() {
            let orphan_keys =
                db::photos::filter_unreferenced_keys(&mut connection, &storage_keys).await?;
            remove_photo_files(state, &orphan_keys).await?;
        }
    }
    Ok(())
}
