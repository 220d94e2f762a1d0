use reqwest::{RequestBuilder, Response};
use sqlx::{AssertSqlSafe, PgPool, PgTransaction};
use tokio::task::JoinHandle;

use super::wait_until;

/// Sends `request` and returns once it waits to write to `table`, which the returned
/// transaction keeps locked.
pub async fn block_before_write(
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
