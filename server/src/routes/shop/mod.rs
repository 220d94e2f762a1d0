mod create;
mod read;
mod update;

use sqlx::PgConnection;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use crate::db;
use crate::error::{ApiError, ApiResult};
use crate::models::input::{BoundedDecimal, BoundedInteger, Text};
use crate::models::shop_item::ShopItem;
use crate::state::AppState;

type Title = Text<1, 200>;
type Description = Text<0, 4000>;
type Stock = BoundedInteger<0, 99_999>;
type WeightGrams = BoundedDecimal<6, 4>;
type DiameterMillimeters = BoundedDecimal<4, 2>;
type Mintage = BoundedDecimal<12, 0>;

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::default()
        .routes(routes!(read::list_items, create::create_item))
        .routes(routes!(read::get_item, update::update_item))
        .routes(routes!(read::look_up_items))
        .routes(routes!(read::list_seller_items))
}

pub async fn load_own_item(
    connection: &mut PgConnection,
    seller_id: Uuid,
    item_id: Uuid,
) -> ApiResult<ShopItem> {
    db::shop_items::find_item(connection, item_id)
        .await?
        .filter(|item| item.seller_id == seller_id)
        .ok_or_else(|| ApiError::new_not_found_error("shop item"))
}
