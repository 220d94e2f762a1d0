//! Password reset codes, at most one for each user. Privileged.

use sqlx::{PgConnection, query, query_scalar};
use uuid::Uuid;

use super::hash_secret;
use crate::models::session::{MAX_RESET_CODE_ATTEMPTS, RESET_CODE_LIFETIME_MINUTES};

pub async fn replace_code(
    connection: &mut PgConnection,
    user_id: Uuid,
    reset_code: &str,
) -> sqlx::Result<()> {
    query!(
        "INSERT INTO reset_codes (user_id, code_hash, expires_at)
         VALUES ($1, $2, now() + make_interval(mins => $3))
         ON CONFLICT (user_id) DO UPDATE
         SET code_hash = excluded.code_hash, expires_at = excluded.expires_at, attempt_count = 0",
        user_id,
        hash_secret(reset_code),
        RESET_CODE_LIFETIME_MINUTES,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Counts an attempt and returns whether `reset_code` is the user's current, usable code.
pub async fn record_attempt(
    connection: &mut PgConnection,
    user_id: Uuid,
    reset_code: &str,
) -> sqlx::Result<bool> {
    let is_match = query_scalar!(
        r#"UPDATE reset_codes
           SET attempt_count = attempt_count + 1
           WHERE user_id = $1 AND attempt_count < $3 AND expires_at > now()
           RETURNING code_hash = $2 AS "is_match!""#,
        user_id,
        hash_secret(reset_code),
        MAX_RESET_CODE_ATTEMPTS,
    )
    .fetch_optional(connection)
    .await?;
    Ok(is_match == Some(true))
}

pub async fn delete_code(connection: &mut PgConnection, user_id: Uuid) -> sqlx::Result<()> {
    query!("DELETE FROM reset_codes WHERE user_id = $1", user_id)
        .execute(connection)
        .await?;
    Ok(())
}
