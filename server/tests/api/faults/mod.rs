//! Failures of the server's dependencies and of the server itself.

mod crashes;
mod instances;
mod maintenance;
mod outages;

use std::fs::File;
use std::time::{Duration, SystemTime};

use exergo_server::jobs::maintenance::sweep_orphan_files;
use reqwest::{RequestBuilder, Response};
use sqlx::{AssertSqlSafe, PgPool, PgTransaction};
use tokio::task::JoinHandle;

use crate::harness::{TestApp, wait_until};

/// Sends `request` and returns once it waits to write to `table`, which the returned
/// transaction keeps locked.
async fn block_before_write(
    pool: &PgPool,
    request: RequestBuilder,
    table: &str,
) -> (
    PgTransaction<'static>,
    JoinHandle<reqwest::Result<Response>>,
) {
    let mut lock = pool.begin().await.unwrap();
    let lock_statement = sqlx::query(AssertSqlSafe(format!("LOCK TABLE {table} IN SHARE MODE")));
    lock_statement.execute(&mut *lock).await.unwrap();

    let response = tokio::spawn(request.send());
    let is_blocked = async || {
        let query = sqlx::query(
            "SELECT FROM pg_stat_activity
             WHERE datname = current_database() AND backend_type = 'client backend'
                 AND wait_event = 'relation'",
        );
        query.fetch_optional(pool).await.unwrap().is_some()
    };
    wait_until("the request is blocked", is_blocked).await;
    (lock, response)
}

/// Runs the orphan sweep as if every file had been written two hours ago.
async fn sweep_aged_files(app: &TestApp) -> anyhow::Result<()> {
    let two_hours_ago = SystemTime::now() - Duration::from_hours(2);
    for path in app.list_photo_files() {
        File::open(path)?.set_modified(two_hours_ago)?;
    }
    sweep_orphan_files(&app.state).await
}
