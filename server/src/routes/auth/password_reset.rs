use axum::extract::State;
use axum::http::StatusCode;
use serde::Deserialize;
use utoipa::ToSchema;

use crate::db;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::jobs::{self, Job};
use crate::models::input::{Email, Password};
use crate::models::rate_limit::RateLimit;
use crate::routes::extract::{ClientAddress, Json};
use crate::routes::guards::enforce_rate_limit;
use crate::state::AppState;

#[derive(Deserialize, ToSchema)]
pub struct PasswordResetRequest {
    email: Email,
}

/// Mail a single-use reset code, which replaces any earlier one.
#[utoipa::path(
    post,
    path = "/auth/reset",
    operation_id = "requestPasswordReset",
    security(),
    responses((status = NO_CONTENT, description = "Also for an unknown email"))
)]
pub async fn request_password_reset(
    State(state): State<AppState>,
    Json(request): Json<PasswordResetRequest>,
) -> ApiResult<StatusCode> {
    enforce_rate_limit(&state, &RateLimit::for_reset_mail(&request.email)).await?;

    let mut connection = state.database.acquire_privileged_connection().await?;
    if let Some(credentials) = db::users::find_credentials(&mut connection, &request.email).await? {
        let user_id = credentials.user_id;
        jobs::enqueue_job(&mut connection, Job::SendResetCode { user_id }).await?;
    }
    Ok(StatusCode::NO_CONTENT)
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ConfirmPasswordResetRequest {
    email: Email,
    #[schema(pattern = "^[0-9]{8}$")]
    reset_code: String,
    password: Password,
}

/// Set a new password with a reset code, and revoke every session.
#[utoipa::path(
    post,
    path = "/auth/reset/confirm",
    operation_id = "confirmPasswordReset",
    security(),
    responses((status = NO_CONTENT))
)]
pub async fn confirm_password_reset(
    State(state): State<AppState>,
    ClientAddress(client_address): ClientAddress,
    Json(request): Json<ConfirmPasswordResetRequest>,
) -> ApiResult<StatusCode> {
    let refusal = ApiError::new(
        ErrorCode::InvalidResetCode,
        "resetCode: is incorrect, used or expired",
    );
    let password_hash = state
        .password_hasher
        .hash_password(request.password)
        .await?;

    let mut transaction = state.database.begin_privileged_transaction().await?;
    let credentials = db::users::find_credentials(&mut transaction, &request.email).await?;
    let Some(user_id) = credentials.map(|credentials| credentials.user_id) else {
        return Err(refusal);
    };
    db::users::lock_user(&mut transaction, user_id).await?;
    let reset_code = request.reset_code.trim();
    if !db::reset_codes::record_attempt(&mut transaction, user_id, reset_code).await? {
        // The failed attempt must stay counted.
        transaction.commit().await?;
        return Err(refusal);
    }

    db::reset_codes::delete_code(&mut transaction, user_id).await?;
    db::users::update_password_hash(&mut transaction, user_id, &password_hash).await?;
    db::sessions::revoke_all_sessions(&mut transaction, user_id, None).await?;
    // The failed logins that led to the reset must not block the new password.
    let login_limit = RateLimit::for_login(&request.email, client_address);
    db::rate_limits::delete_window(&mut transaction, &login_limit).await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}
