use axum::extract::State;
use axum::http::StatusCode;
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::SharingQuery;
use crate::db::{events, rate_limits, share_codes, shared_collections};
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::models::event::ServerEvent;
use crate::models::input::{IntoValue, Text};
use crate::models::rate_limit::RateLimit;
use crate::models::session::AuthenticatedUser;
use crate::models::sharing::{RecencyKey, SharedCollection, SharedPiece, normalize_share_code};
use crate::routes::extract::{Json, Path, Query};
use crate::routes::guards::{begin_privileged_write, begin_write, enforce_rate_limit};
use crate::state::AppState;

type EnteredCode = Text<1, 64>;

/// Case, spaces and hyphens in `code` are ignored.
#[derive(Deserialize, ToSchema)]
pub struct RedeemShareCodeRequest {
    #[schema(inline)]
    code: EnteredCode,
}

/// Gain access to the collection that a code shares.
///
/// Fails with `invalid_share_code` for an unknown or inactive code, and with `own_share_code`.
#[utoipa::path(
    post,
    path = "/share/redeem",
    operation_id = "redeemShareCode",
    responses((status = OK, body = SharedCollection))
)]
pub async fn redeem_code(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Json(request): Json<RedeemShareCodeRequest>,
) -> ApiResult<Json<SharedCollection>> {
    let code = normalize_share_code(&request.code.into_value());
    let limit = RateLimit::for_redemption(user.id);
    enforce_rate_limit(&state, &limit).await?;

    let mut transaction = begin_privileged_write(&state, user.id).await?;
    let Some(owner_id) = share_codes::lock_active_code(&mut transaction, &code).await? else {
        return Err(ApiError::new(
            ErrorCode::InvalidShareCode,
            "code: is unknown or inactive",
        ));
    };
    if owner_id == user.id {
        return Err(ApiError::new(
            ErrorCode::OwnShareCode,
            "code: belongs to the caller",
        ));
    }
    share_codes::grant_access(&mut transaction, user.id, owner_id, &code).await?;
    rate_limits::decrement_attempt_count(&mut transaction, &limit).await?;
    publish_access_change(&mut transaction, user.id, owner_id).await?;
    transaction.commit().await?;

    load_collection(&state, user.id, owner_id).await.map(Json)
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SharedCollectionPage {
    collections: Vec<SharedCollection>,
    #[schema(required)]
    cursor: Option<String>,
    has_more: bool,
}

/// List the collections that the caller may view, the most recent redemption first.
#[utoipa::path(
    get,
    path = "/share/collections",
    operation_id = "listSharedCollections",
    params(SharingQuery),
    responses((status = OK, body = SharedCollectionPage))
)]
pub async fn list_collections(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Query(query): Query<SharingQuery>,
) -> ApiResult<Json<SharedCollectionPage>> {
    let mut transaction = state.database.begin_user_transaction(user.id).await?;
    let page =
        shared_collections::list_collections(&mut transaction, query.after_key(), query.limit)
            .await?;
    transaction.commit().await?;
    Ok(Json(SharedCollectionPage {
        cursor: page.encode_next_cursor(|collection| RecencyKey {
            timestamp: collection.redeemed_at,
            id: collection.owner_id,
        }),
        has_more: page.has_more,
        collections: page.rows,
    }))
}

/// Read the summary of a shared collection. Fails with `not_found` once access has ended.
#[utoipa::path(
    get,
    path = "/share/collections/{ownerId}",
    operation_id = "getSharedCollection",
    params(("ownerId" = Uuid, Path)),
    responses((status = OK, body = SharedCollection))
)]
pub async fn get_collection(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Path(owner_id): Path<Uuid>,
) -> ApiResult<Json<SharedCollection>> {
    load_collection(&state, user.id, owner_id).await.map(Json)
}

/// Give up access to a shared collection.
#[utoipa::path(
    delete,
    path = "/share/collections/{ownerId}",
    operation_id = "leaveSharedCollection",
    params(("ownerId" = Uuid, Path)),
    responses((status = NO_CONTENT, description = "Also when the caller has no access"))
)]
pub async fn leave_collection(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Path(owner_id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    let mut transaction = begin_write(&state, user.id).await?;
    if shared_collections::delete_access(&mut transaction, user.id, owner_id).await? {
        publish_access_change(&mut transaction, user.id, owner_id).await?;
    }
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SharedPiecePage {
    pieces: Vec<SharedPiece>,
    #[schema(required)]
    cursor: Option<String>,
    has_more: bool,
}

/// List the pieces of a shared collection, the newest first.
#[utoipa::path(
    get,
    path = "/share/collections/{ownerId}/pieces",
    operation_id = "listSharedPieces",
    params(("ownerId" = Uuid, Path), SharingQuery),
    responses((status = OK, body = SharedPiecePage))
)]
pub async fn list_pieces(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Path(owner_id): Path<Uuid>,
    Query(query): Query<SharingQuery>,
) -> ApiResult<Json<SharedPiecePage>> {
    let mut transaction = state.database.begin_user_transaction(user.id).await?;
    let page =
        shared_collections::list_pieces(&mut transaction, owner_id, query.after_key(), query.limit)
            .await?;
    if page.rows.is_empty() && !shared_collections::has_access(&mut transaction, owner_id).await? {
        return Err(ApiError::new_not_found_error("shared collection"));
    }
    transaction.commit().await?;
    Ok(Json(SharedPiecePage {
        cursor: page.encode_next_cursor(|piece| RecencyKey {
            timestamp: piece.created_at,
            id: piece.id,
        }),
        has_more: page.has_more,
        pieces: page.rows,
    }))
}

async fn load_collection(
    state: &AppState,
    viewer_id: Uuid,
    owner_id: Uuid,
) -> ApiResult<SharedCollection> {
    let mut transaction = state.database.begin_user_transaction(viewer_id).await?;
    let collection = shared_collections::find_collection(&mut transaction, owner_id).await?;
    transaction.commit().await?;
    collection.ok_or_else(|| ApiError::new_not_found_error("shared collection"))
}

async fn publish_access_change(
    connection: &mut PgConnection,
    viewer_id: Uuid,
    owner_id: Uuid,
) -> sqlx::Result<()> {
    events::publish_event(connection, &[viewer_id], ServerEvent::SharedCollections).await?;
    events::publish_event(connection, &[owner_id], ServerEvent::ShareCode).await
}
