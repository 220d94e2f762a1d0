use axum::extract::State;
use serde::Deserialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::load_order;
use crate::db;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::jobs::{self, Job};
use crate::models::event::ServerEvent;
use crate::models::order::{Order, OrderParty, OrderStatus};
use crate::models::session::AuthenticatedUser;
use crate::routes::extract::{Json, Path};
use crate::routes::guards::begin_privileged_write;
use crate::state::AppState;

#[derive(Deserialize, ToSchema)]
pub struct UpdateOrderRequest {
    status: OrderStatus,
}

/// Change the status of an order. Setting the current status changes nothing.
///
/// The seller moves an order from `submitted` through `contacted`, which may be skipped, to
/// `completed`, or cancels it before that. The buyer may only cancel a submitted order.
#[utoipa::path(
    patch,
    path = "/orders/{id}",
    operation_id = "updateOrder",
    responses((status = OK, body = Order))
)]
pub async fn update_order(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Path(id): Path<Uuid>,
    Json(request): Json<UpdateOrderRequest>,
) -> ApiResult<Json<Order>> {
    let UpdateOrderRequest { status } = request;
    let mut transaction = begin_privileged_write(&state, user.id).await?;
    let order = load_order(&mut transaction, id).await?;
    let Some(party) = order.find_party(user.id) else {
        return Err(ApiError::new_not_found_error("order"));
    };
    if party == OrderParty::Buyer && status != OrderStatus::Cancelled {
        return Err(ApiError::new(
            ErrorCode::Forbidden,
            "status: a buyer can only cancel",
        ));
    }

    let item_ids: Vec<_> = order.lines.iter().map(|line| line.item_id).collect();
    db::stock::lock_items(&mut transaction, &item_ids).await?;
    let Some(current_status) = db::orders::lock_order(&mut transaction, id).await? else {
        return Err(ApiError::new_not_found_error("order"));
    };
    if party.can_change_status(current_status, status) {
        change_status(&mut transaction, &order, party, status).await?;
    } else if status != current_status {
        let message = format!("status: cannot change from {current_status:?} to {status:?}");
        return Err(ApiError::new(ErrorCode::InvalidStatusTransition, message));
    }

    let stored_order = load_order(&mut transaction, id).await?;
    transaction.commit().await?;
    Ok(Json(stored_order))
}

async fn change_status(
    connection: &mut PgConnection,
    order: &Order,
    acting_party: OrderParty,
    status: OrderStatus,
) -> ApiResult<()> {
    db::orders::update_status(connection, order.id, status).await?;
    if status == OrderStatus::Cancelled {
        db::stock::release_stock(connection, &[order.id]).await?;
        db::events::publish_shop_change(connection).await?;
    }
    if let Some(recipient_id) = order.find_counterparty_id(acting_party) {
        let job = Job::SendOrderStatusMail {
            order_id: order.id,
            recipient_id,
            status,
        };
        jobs::enqueue_job(connection, job).await?;
    }
    let party_ids: Vec<_> = order
        .seller_id
        .into_iter()
        .chain([order.buyer_id])
        .collect();
    Ok(db::events::publish_event(connection, &party_ids, ServerEvent::Orders).await?)
}
