use anyhow::Context;
use axum::extract::State;
use axum::http::StatusCode;
use exergo_catalog::Language;
use serde::Deserialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use super::extract::Json;
use super::guards::{begin_privileged_write, begin_write, enforce_rate_limit};
use crate::db;
use crate::db::users::ProfileChanges;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::jobs::{self, Job};
use crate::models::event::ServerEvent;
use crate::models::input::{
    CurrencyCode, DisplayName, IntoValue, Password, Text, deserialize_present,
};
use crate::models::order::OrderStatus;
use crate::models::rate_limit::RateLimit;
use crate::models::session::AuthenticatedUser;
use crate::models::user::User;
use crate::state::AppState;

type WatermarkText = Text<0, 40>;

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::default()
        .routes(routes!(get_account, update_account, delete_account))
        .routes(routes!(change_password))
}

pub async fn load_user(connection: &mut PgConnection, user_id: Uuid) -> ApiResult<User> {
    let user = db::users::find_user(connection, user_id).await?;
    user.ok_or_else(ApiError::new_account_deleted_error)
}

/// Read the caller's account.
#[utoipa::path(
    get,
    path = "/account",
    operation_id = "getAccount",
    responses((status = OK, body = User))
)]
async fn get_account(
    State(state): State<AppState>,
    user: AuthenticatedUser,
) -> ApiResult<Json<User>> {
    let mut transaction = state.database.begin_user_transaction(user.id).await?;
    let account = load_user(&mut transaction, user.id).await?;
    transaction.commit().await?;
    Ok(Json(account))
}

#[serde_with::apply(Option => #[serde(default, deserialize_with = "deserialize_present")])]
#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct UpdateAccountRequest {
    #[schema(inline, nullable = false)]
    display_name: Option<DisplayName>,
    #[schema(nullable = false)]
    language: Option<Language>,
    #[schema(inline, nullable = false)]
    watermark_text: Option<WatermarkText>,
    #[schema(nullable = false)]
    default_currency: Option<CurrencyCode>,
}

/// Change the given settings.
#[utoipa::path(
    patch,
    path = "/account",
    operation_id = "updateAccount",
    responses((status = OK, body = User))
)]
async fn update_account(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Json(request): Json<UpdateAccountRequest>,
) -> ApiResult<Json<User>> {
    let changes = ProfileChanges {
        display_name: request.display_name.into_value(),
        language: request.language,
        watermark_text: request.watermark_text.into_value(),
        default_currency: request.default_currency.into_value(),
    };

    let mut transaction = begin_write(&state, user.id).await?;
    db::users::update_profile(&mut transaction, user.id, &changes).await?;
    db::events::publish_event(&mut transaction, &[user.id], ServerEvent::Account).await?;
    if changes.display_name.is_some() {
        db::events::publish_to_sharing_peers(&mut transaction, user.id).await?;
    }
    let account = load_user(&mut transaction, user.id).await?;
    transaction.commit().await?;
    Ok(Json(account))
}

/// Delete the account and all its data in one transaction. A job then removes the photo files.
#[utoipa::path(
    delete,
    path = "/account",
    operation_id = "deleteAccount",
    responses((status = NO_CONTENT))
)]
async fn delete_account(
    State(state): State<AppState>,
    user: AuthenticatedUser,
) -> ApiResult<StatusCode> {
    // A task outlives the request, so a deletion that takes longer than the client's timeout
    // still completes.
    let deletion = tokio::spawn(delete_user_data(state, user.id));
    deletion.await.context("the deletion task panicked")??;
    Ok(StatusCode::NO_CONTENT)
}

async fn delete_user_data(state: AppState, user_id: Uuid) -> ApiResult<()> {
    let mut transaction = begin_privileged_write(&state, user_id).await?;
    let deleted_account = db::account_deletion::delete_account(&mut transaction, user_id).await?;
    jobs::enqueue_file_removal(&mut transaction, &deleted_account.storage_keys).await?;
    for order in deleted_account.cancelled_orders {
        let job = Job::SendOrderStatusMail {
            order_id: order.id,
            recipient_id: order.buyer_id,
            status: OrderStatus::Cancelled,
        };
        jobs::enqueue_job(&mut transaction, job).await?;
    }
    transaction.commit().await?;
    Ok(())
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct ChangePasswordRequest {
    current_password: String,
    new_password: Password,
}

/// Change the password and revoke every other session.
#[utoipa::path(
    post,
    path = "/account/password",
    operation_id = "changePassword",
    responses((status = NO_CONTENT))
)]
async fn change_password(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Json(request): Json<ChangePasswordRequest>,
) -> ApiResult<StatusCode> {
    let refusal = ApiError::new(ErrorCode::WrongPassword, "currentPassword: is incorrect");
    let limit = RateLimit::for_password_change(user.id);
    enforce_rate_limit(&state, &limit).await?;

    let hasher = &state.password_hasher;
    let old_hash = db::users::find_password_hash(
        &mut *state.database.acquire_privileged_connection().await?,
        user.id,
    )
    .await?;
    let is_correct = hasher
        .verify_password(request.current_password, old_hash.clone())
        .await?;
    if !is_correct {
        return Err(refusal);
    }
    let new_hash = hasher.hash_password(request.new_password).await?;

    // A password reset during the verification must not be overwritten.
    let mut transaction = begin_privileged_write(&state, user.id).await?;
    if db::users::find_password_hash(&mut transaction, user.id).await? != old_hash {
        return Err(refusal);
    }
    db::users::update_password_hash(&mut transaction, user.id, &new_hash).await?;
    db::reset_codes::delete_code(&mut transaction, user.id).await?;
    db::sessions::revoke_all_sessions(&mut transaction, user.id, Some(user.session_id)).await?;
    db::rate_limits::decrement_attempt_count(&mut transaction, &limit).await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}
