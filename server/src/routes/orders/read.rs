use axum::extract::State;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::load_order;
use crate::db::orders::{self, OrderFilter};
use crate::error::ApiResult;
use crate::models::order::{Order, OrderParty, OrderStatus};
use crate::models::page::{Cursor, PageSize};
use crate::models::session::AuthenticatedUser;
use crate::routes::extract::{Json, Path, Query, Seller};
use crate::state::AppState;

#[derive(Deserialize, IntoParams)]
pub struct OrderQuery {
    status: Option<OrderStatus>,
    /// From the previous page.
    #[param(value_type = Option<String>)]
    cursor: Option<Cursor<i32>>,
    #[serde(default)]
    limit: PageSize,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct OrderPage {
    orders: Vec<Order>,
    #[schema(required)]
    cursor: Option<String>,
    has_more: bool,
}

/// List the orders that the caller submitted, the newest first.
#[utoipa::path(
    get,
    path = "/orders",
    operation_id = "listOrders",
    params(OrderQuery),
    responses((status = OK, body = OrderPage))
)]
pub async fn list_orders(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Query(query): Query<OrderQuery>,
) -> ApiResult<Json<OrderPage>> {
    let page = load_page(&state, user.id, OrderParty::Buyer, query).await?;
    Ok(Json(page))
}

/// List the orders that the caller received, the newest first. Sellers only.
#[utoipa::path(
    get,
    path = "/seller/orders",
    operation_id = "listSellerOrders",
    params(OrderQuery),
    responses((status = OK, body = OrderPage))
)]
pub async fn list_seller_orders(
    State(state): State<AppState>,
    Seller(seller): Seller,
    Query(query): Query<OrderQuery>,
) -> ApiResult<Json<OrderPage>> {
    let page = load_page(&state, seller.id, OrderParty::Seller, query).await?;
    Ok(Json(page))
}

async fn load_page(
    state: &AppState,
    user_id: Uuid,
    party: OrderParty,
    query: OrderQuery,
) -> ApiResult<OrderPage> {
    let filter = OrderFilter {
        user_id,
        party,
        status: query.status,
    };
    let before_number = query.cursor.map(|Cursor(number)| number);

    let mut transaction = state.database.begin_user_transaction(user_id).await?;
    let keys = orders::list_keys(&mut transaction, &filter, before_number, query.limit).await?;
    let order_ids: Vec<_> = keys.rows.iter().map(|key| key.id).collect();
    let orders = orders::find_orders(&mut transaction, &order_ids).await?;
    transaction.commit().await?;
    Ok(OrderPage {
        orders,
        cursor: keys.encode_next_cursor(|key| key.number),
        has_more: keys.has_more,
    })
}

/// Read an order, as its buyer or its seller.
#[utoipa::path(
    get,
    path = "/orders/{id}",
    operation_id = "getOrder",
    responses((status = OK, body = Order))
)]
pub async fn get_order(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<Order>> {
    let mut transaction = state.database.begin_user_transaction(user.id).await?;
    let order = load_order(&mut transaction, id).await?;
    transaction.commit().await?;
    Ok(Json(order))
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SellerSummary {
    /// The received orders whose status is `submitted`.
    new_order_count: i32,
}

/// Count the caller's new orders. Sellers only.
#[utoipa::path(
    get,
    path = "/seller/summary",
    operation_id = "getSellerSummary",
    responses((status = OK, body = SellerSummary))
)]
pub async fn get_seller_summary(
    State(state): State<AppState>,
    Seller(seller): Seller,
) -> ApiResult<Json<SellerSummary>> {
    let mut transaction = state.database.begin_user_transaction(seller.id).await?;
    let new_order_count = orders::count_new_orders(&mut transaction, seller.id).await?;
    transaction.commit().await?;
    Ok(Json(SellerSummary { new_order_count }))
}
