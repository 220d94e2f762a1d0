use axum::extract::State;
use axum::http::StatusCode;
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::SharingQuery;
use crate::db::{events, share_codes};
use crate::error::{ApiError, ApiResult};
use crate::models::event::ServerEvent;
use crate::models::piece_edit::Visibility;
use crate::models::session::AuthenticatedUser;
use crate::models::sharing::{RecencyKey, ShareCode, Viewer, generate_share_code};
use crate::routes::extract::{Created, Json, Query};
use crate::routes::guards::begin_write;
use crate::state::AppState;

/// Read how the caller's collection is shared.
#[utoipa::path(
    get,
    path = "/share/code",
    operation_id = "getShareCode",
    responses((status = OK, body = ShareCode))
)]
pub async fn get_code(
    State(state): State<AppState>,
    user: AuthenticatedUser,
) -> ApiResult<Json<ShareCode>> {
    let mut transaction = state.database.begin_user_transaction(user.id).await?;
    let share_code = share_codes::get_current_code(&mut transaction, user.id).await?;
    transaction.commit().await?;
    Ok(Json(share_code))
}

/// Issue a code, or replace the active one and remove its viewers.
///
/// A replacement keeps `showSellingPrice`. A first code starts with it off.
#[utoipa::path(
    post,
    path = "/share/code",
    operation_id = "issueShareCode",
    responses((status = CREATED, body = ShareCode))
)]
pub async fn issue_code(
    State(state): State<AppState>,
    user: AuthenticatedUser,
) -> ApiResult<Created<ShareCode>> {
    let mut transaction = begin_write(&state, user.id).await?;
    let previous_code = share_codes::get_current_code(&mut transaction, user.id).await?;
    deactivate_code(&mut transaction, user.id).await?;
    insert_unused_code(&mut transaction, user.id, previous_code.show_selling_price).await?;
    let share_code = share_codes::get_current_code(&mut transaction, user.id).await?;
    transaction.commit().await?;
    Ok(Created(share_code))
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct UpdateShareCodeRequest {
    show_selling_price: bool,
}

/// Show or hide selling prices. Fails with `not_found` while the collection is private.
#[utoipa::path(
    patch,
    path = "/share/code",
    operation_id = "updateShareCode",
    responses((status = OK, body = ShareCode))
)]
pub async fn update_code(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Json(request): Json<UpdateShareCodeRequest>,
) -> ApiResult<Json<ShareCode>> {
    let UpdateShareCodeRequest { show_selling_price } = request;
    let mut transaction = begin_write(&state, user.id).await?;
    if !share_codes::update_price_visibility(&mut transaction, user.id, show_selling_price).await? {
        return Err(ApiError::new_not_found_error("active share code"));
    }
    events::publish_event(&mut transaction, &[user.id], ServerEvent::ShareCode).await?;
    events::publish_to_viewers(&mut transaction, user.id, Visibility::Viewers).await?;
    let share_code = share_codes::get_current_code(&mut transaction, user.id).await?;
    transaction.commit().await?;
    Ok(Json(share_code))
}

/// Make the collection private: deactivate the code and remove its viewers.
#[utoipa::path(
    delete,
    path = "/share/code",
    operation_id = "revokeShareCode",
    responses((status = NO_CONTENT, description = "Also when it is already private"))
)]
pub async fn revoke_code(
    State(state): State<AppState>,
    user: AuthenticatedUser,
) -> ApiResult<StatusCode> {
    let mut transaction = begin_write(&state, user.id).await?;
    deactivate_code(&mut transaction, user.id).await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ViewerPage {
    viewers: Vec<Viewer>,
    #[schema(required)]
    cursor: Option<String>,
    has_more: bool,
}

/// List who can view the caller's collection, the most recent redemption first.
#[utoipa::path(
    get,
    path = "/share/viewers",
    operation_id = "listViewers",
    params(SharingQuery),
    responses((status = OK, body = ViewerPage))
)]
pub async fn list_viewers(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Query(query): Query<SharingQuery>,
) -> ApiResult<Json<ViewerPage>> {
    let mut transaction = state.database.begin_user_transaction(user.id).await?;
    let page = share_codes::list_viewers(&mut transaction, user.id, query.after_key(), query.limit)
        .await?;
    transaction.commit().await?;
    Ok(Json(ViewerPage {
        cursor: page.encode_next_cursor(|viewer| RecencyKey {
            timestamp: viewer.redeemed_at,
            id: viewer.viewer_id,
        }),
        has_more: page.has_more,
        viewers: page.rows,
    }))
}

async fn deactivate_code(connection: &mut PgConnection, owner_id: Uuid) -> sqlx::Result<()> {
    let viewer_ids = share_codes::deactivate_code(connection, owner_id).await?;
    events::publish_event(connection, &viewer_ids, ServerEvent::SharedCollections).await?;
    events::publish_event(connection, &[owner_id], ServerEvent::ShareCode).await
}

async fn insert_unused_code(
    connection: &mut PgConnection,
    owner_id: Uuid,
    show_selling_price: bool,
) -> sqlx::Result<()> {
    loop {
        let code = generate_share_code();
        if share_codes::insert_code(connection, owner_id, &code, show_selling_price).await? {
            return Ok(());
        }
    }
}
