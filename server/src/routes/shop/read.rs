use axum::extract::State;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use crate::db::shop_items;
use crate::error::{ApiError, ApiResult};
use crate::models::input::{IntoValue, Text};
use crate::models::page::{Cursor, PageSize};
use crate::models::session::AuthenticatedUser;
use crate::models::shop_item::{
    ShopCategory, ShopItem, ShopItemFilter, ShopItemKey, ShopItemStatus, ShopSort,
};
use crate::routes::extract::{Json, Path, Query, Seller};
use crate::state::AppState;

const MAX_LOOKUP_COUNT: usize = 200;

type SearchText = Text<0, 100>;

#[derive(Deserialize, IntoParams)]
pub struct ShopItemQuery {
    category: Option<ShopCategory>,
    /// Each word must start a word of the title, denomination, country, year, catalog reference
    /// or composition. Case and accents are ignored.
    #[param(inline)]
    search: Option<SearchText>,
    /// Defaults to `newest`.
    #[serde(default)]
    sort: ShopSort,
    /// From the previous page.
    #[param(value_type = Option<String>)]
    cursor: Option<Cursor<ShopItemKey>>,
    #[serde(default)]
    limit: PageSize,
}

#[derive(Deserialize, IntoParams)]
pub struct StatusQuery {
    /// Without it, active and archived items are listed together.
    status: Option<ShopItemStatus>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ShopItemPage {
    items: Vec<ShopItem>,
    #[schema(required)]
    cursor: Option<String>,
    has_more: bool,
}

/// List the active items of all sellers, sold-out ones included.
#[utoipa::path(
    get,
    path = "/shop/items",
    operation_id = "listShopItems",
    params(ShopItemQuery),
    responses((status = OK, body = ShopItemPage))
)]
pub async fn list_items(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Query(query): Query<ShopItemQuery>,
) -> ApiResult<Json<ShopItemPage>> {
    let filter = ShopItemFilter {
        status: Some(ShopItemStatus::Active),
        ..query.to_filter()
    };
    load_page(&state, user.id, &filter, &query).await.map(Json)
}

/// List the caller's own items. Sellers only.
#[utoipa::path(
    get,
    path = "/seller/items",
    operation_id = "listSellerItems",
    params(StatusQuery, ShopItemQuery),
    responses((status = OK, body = ShopItemPage))
)]
pub async fn list_seller_items(
    State(state): State<AppState>,
    Seller(seller): Seller,
    Query(status_query): Query<StatusQuery>,
    Query(query): Query<ShopItemQuery>,
) -> ApiResult<Json<ShopItemPage>> {
    let filter = ShopItemFilter {
        seller_id: Some(seller.id),
        status: status_query.status,
        ..query.to_filter()
    };
    load_page(&state, seller.id, &filter, &query)
        .await
        .map(Json)
}

impl ShopItemQuery {
    fn to_filter(&self) -> ShopItemFilter {
        let search = self.search.clone().into_value();
        ShopItemFilter {
            seller_id: None,
            status: None,
            category: self.category,
            search: search.filter(|text| !text.is_empty()),
        }
    }
}

async fn load_page(
    state: &AppState,
    user_id: Uuid,
    filter: &ShopItemFilter,
    query: &ShopItemQuery,
) -> ApiResult<ShopItemPage> {
    let after_key = query.cursor.map(|Cursor(key)| key);
    let mut transaction = state.database.begin_user_transaction(user_id).await?;
    let keys =
        shop_items::list_keys(&mut transaction, filter, query.sort, after_key, query.limit).await?;
    let item_ids: Vec<_> = keys.rows.iter().map(|key| key.id).collect();
    let items = shop_items::find_items(&mut transaction, &item_ids).await?;
    transaction.commit().await?;
    Ok(ShopItemPage {
        items,
        cursor: keys.encode_next_cursor(|&key| key),
        has_more: keys.has_more,
    })
}

/// Read an item. An archived item is found only by its seller.
#[utoipa::path(
    get,
    path = "/shop/items/{id}",
    operation_id = "getShopItem",
    responses((status = OK, body = ShopItem))
)]
pub async fn get_item(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<ShopItem>> {
    let mut transaction = state.database.begin_user_transaction(user.id).await?;
    let item = shop_items::find_item(&mut transaction, id).await?;
    transaction.commit().await?;
    item.map(Json)
        .ok_or_else(|| ApiError::new_not_found_error("shop item"))
}

#[derive(Deserialize, ToSchema)]
pub struct LookUpShopItemsRequest {
    #[schema(max_items = 200)]
    ids: Vec<Uuid>,
}

#[derive(Serialize, ToSchema)]
pub struct ShopItemList {
    items: Vec<ShopItem>,
}

/// Read the current state of the items in a cart. Unknown and archived items are left out.
#[utoipa::path(
    post,
    path = "/shop/items/lookup",
    operation_id = "lookUpShopItems",
    responses((status = OK, body = ShopItemList))
)]
pub async fn look_up_items(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Json(request): Json<LookUpShopItemsRequest>,
) -> ApiResult<Json<ShopItemList>> {
    if request.ids.len() > MAX_LOOKUP_COUNT {
        let message = format!("ids: must have at most {MAX_LOOKUP_COUNT} elements");
        return Err(ApiError::new_validation_error(message));
    }
    let mut transaction = state.database.begin_user_transaction(user.id).await?;
    let mut items = shop_items::find_items(&mut transaction, &request.ids).await?;
    transaction.commit().await?;
    items.retain(|item| item.status == ShopItemStatus::Active);
    Ok(Json(ShopItemList { items }))
}
