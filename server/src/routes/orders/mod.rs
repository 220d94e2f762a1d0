mod checkout;
mod read;
mod update;

use sqlx::PgConnection;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use crate::db;
use crate::error::{ApiError, ApiResult};
use crate::models::order::Order;
use crate::state::AppState;

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::default()
        .routes(routes!(read::list_orders, checkout::submit_checkout))
        .routes(routes!(read::get_order, update::update_order))
        .routes(routes!(read::list_seller_orders))
        .routes(routes!(read::get_seller_summary))
}

async fn load_order(connection: &mut PgConnection, order_id: Uuid) -> ApiResult<Order> {
    let order = db::orders::find_order(connection, order_id).await?;
    order.ok_or_else(|| ApiError::new_not_found_error("order"))
}
