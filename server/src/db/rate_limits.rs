//! Attempt counters that all instances share. Privileged.

use sqlx::{PgConnection, query, query_as};

use super::hash_secret;
use crate::models::rate_limit::RateLimit;

pub struct RateLimitWindow {
    pub attempt_count: i32,
    pub remaining_seconds: i32,
}

pub async fn record_attempt(
    connection: &mut PgConnection,
    limit: &RateLimit,
) -> sqlx::Result<RateLimitWindow> {
    query_as!(
        RateLimitWindow,
        r#"INSERT INTO rate_limits AS stored (key_hash, attempt_count, expires_at)
           VALUES ($1, 1, now() + make_interval(mins => $2))
           ON CONFLICT (key_hash) DO UPDATE
           SET attempt_count = CASE WHEN stored.expires_at > now()
                   THEN stored.attempt_count + 1 ELSE 1 END,
               expires_at = CASE WHEN stored.expires_at > now()
                   THEN stored.expires_at ELSE excluded.expires_at END
           RETURNING attempt_count,
               ceil(extract(epoch FROM expires_at - now()))::integer AS "remaining_seconds!""#,
        hash_secret(&limit.key),
        limit.window_minutes,
    )
    .fetch_one(connection)
    .await
}

/// Uncounts an attempt that succeeded. Earlier failures stay counted.
pub async fn decrement_attempt_count(
    connection: &mut PgConnection,
    limit: &RateLimit,
) -> sqlx::Result<()> {
    query!(
        "UPDATE rate_limits SET attempt_count = attempt_count - 1
         WHERE key_hash = $1 AND attempt_count > 0",
        hash_secret(&limit.key),
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn delete_window(connection: &mut PgConnection, limit: &RateLimit) -> sqlx::Result<()> {
    query!(
        "DELETE FROM rate_limits WHERE key_hash = $1",
        hash_secret(&limit.key)
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn delete_expired_windows(connection: &mut PgConnection) -> sqlx::Result<()> {
    query!("DELETE FROM rate_limits WHERE expires_at <= now()")
        .execute(connection)
        .await?;
    Ok(())
}
