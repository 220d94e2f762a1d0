//! The apalis job tables.

use std::time::Duration;

use apalis::prelude::TaskBuilder;
use apalis_postgres::queries::push_tasks;
use apalis_postgres::{Config, PostgresStorage};
use serde::Serialize;
use sqlx::PgConnection;

use super::Database;

const HEARTBEAT_INTERVAL: Duration = Duration::from_secs(5);
/// After this many missed heartbeats, another worker takes over a worker's jobs.
const MAX_MISSED_HEARTBEATS: usize = 4;

pub fn open_queue<Payload>(database: &Database, queue_name: &str) -> PostgresStorage<Payload> {
    let config = Config::default()
        .queue(queue_name)
        // A worker that prefetched jobs would keep them from idle instances.
        .batch_size(1)
        .heartbeat_interval(HEARTBEAT_INTERVAL)
        .missed_heartbeats(MAX_MISSED_HEARTBEATS);
    PostgresStorage::new(&database.privileged_pool).with_config(config)
}

pub async fn insert_job(
    connection: &mut PgConnection,
    queue_name: &str,
    payload: &impl Serialize,
    delay: Duration,
) -> anyhow::Result<()> {
    let task = TaskBuilder::new(serde_json::to_vec(payload)?)
        .run_after(delay)
        .build();
    Ok(push_tasks(connection, queue_name, vec![task]).await?)
}

/// Deletes finished jobs and the records of stopped workers, which apalis would keep forever.
pub async fn delete_finished_jobs(connection: &mut PgConnection) -> sqlx::Result<()> {
    // Not compile-checked, because these tables come from apalis's own migrations.
    sqlx::query("DELETE FROM apalis.jobs WHERE status IN ('Done', 'Killed')")
        .execute(&mut *connection)
        .await?;
    sqlx::query(
        "DELETE FROM apalis.workers
         WHERE last_seen < now() - interval '1 day'
             AND NOT EXISTS (SELECT FROM apalis.jobs WHERE lock_by = workers.id)",
    )
    .execute(connection)
    .await?;
    Ok(())
}
