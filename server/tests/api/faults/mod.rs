//! Failures of the server's dependencies and of the server itself.

mod crashes;
mod instances;
mod maintenance;
mod outages;

use std::fs::File;
use std::time::{Duration, SystemTime};

use exergo_server::jobs::maintenance::sweep_orphan_files;

use crate::harness::TestApp;

/// Runs the orphan sweep as if every file had been written two hours ago.
async fn sweep_aged_files(app: &TestApp) -> anyhow::Result<()> {
    let two_hours_ago = SystemTime::now() - Duration::from_hours(2);
    for path in app.list_photo_files() {
        File::open(path)?.set_modified(two_hours_ago)?;
    }
    sweep_orphan_files(&app.state).await
}
