//! Locks and limits that several handlers need before they act.

use sqlx::PgTransaction;
use uuid::Uuid;

use crate::db;
use crate::error::{ApiError, ApiResult};
use crate::models::rate_limit::RateLimit;
use crate::state::AppState;

/// Begins a transaction under the user's row policies that holds [`db::users::lock_user`].
pub async fn begin_write(state: &AppState, user_id: Uuid) -> ApiResult<PgTransaction<'static>> {
    lock_user(
        state.database.begin_user_transaction(user_id).await?,
        user_id,
    )
    .await
}

/// Like [`begin_write`], without row policies.
pub async fn begin_privileged_write(
    state: &AppState,
    user_id: Uuid,
) -> ApiResult<PgTransaction<'static>> {
    lock_user(
        state.database.begin_privileged_transaction().await?,
        user_id,
    )
    .await
}

async fn lock_user(
    mut transaction: PgTransaction<'static>,
    user_id: Uuid,
) -> ApiResult<PgTransaction<'static>> {
    if !db::users::lock_user(&mut transaction, user_id).await? {
        return Err(ApiError::new_account_deleted_error());
    }
    Ok(transaction)
}

/// Counts an attempt before it is made, so that concurrent attempts cannot exceed `limit`.
pub async fn enforce_rate_limit(state: &AppState, limit: &RateLimit) -> ApiResult<()> {
    let mut connection = state.database.acquire_privileged_connection().await?;
    let window = db::rate_limits::record_attempt(&mut connection, limit).await?;
    if window.attempt_count > limit.max_attempts {
        return Err(ApiError::RateLimited {
            retry_after_seconds: window.remaining_seconds,
        });
    }
    Ok(())
}
