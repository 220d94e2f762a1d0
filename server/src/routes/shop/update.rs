use axum::extract::State;
use exergo_catalog::Condition;
use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{Description, DiameterMillimeters, Mintage, Stock, Title, WeightGrams, load_own_item};
use crate::db;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::models::input::{
    CatalogReference, Composition, CountryCode, CountryName, CurrencyCode, Denomination, IntoValue,
    MintMark, Price, Year, deserialize_present,
};
use crate::models::photo::sort_photo_ids;
use crate::models::shop_item::{ShopCategory, ShopItem, ShopItemStatus};
use crate::routes::extract::{Json, Path, Seller};
use crate::routes::guards::begin_write;
use crate::state::AppState;

/// An absent field keeps its value, and `null` clears one. Send `stock` only when the seller
/// changed it, since a stale value would undo the reservations made in the meantime.
#[serde_with::apply(Option => #[serde(default, deserialize_with = "deserialize_present")])]
#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct UpdateShopItemRequest {
    #[schema(nullable = false)]
    category: Option<ShopCategory>,
    #[schema(inline, nullable = false)]
    title: Option<Title>,
    #[schema(inline, nullable = false)]
    description: Option<Description>,
    #[schema(inline, nullable = false)]
    price: Option<Price>,
    #[schema(nullable = false)]
    currency: Option<CurrencyCode>,
    #[schema(inline, nullable = false)]
    stock: Option<Stock>,
    /// The stock that the seller saw. If it is no longer current, the edit fails with
    /// `stock_changed`.
    #[schema(nullable = false)]
    expected_stock: Option<i32>,
    #[schema(nullable = false)]
    status: Option<ShopItemStatus>,
    #[schema(inline, nullable = false)]
    denomination: Option<Denomination>,
    #[schema(inline, nullable = false)]
    country: Option<CountryName>,
    country_code: Option<Option<CountryCode>>,
    year: Option<Option<Year>>,
    condition: Option<Option<Condition>>,
    #[schema(inline, nullable = false)]
    catalog_reference: Option<CatalogReference>,
    #[schema(inline, nullable = false)]
    mint_mark: Option<MintMark>,
    #[schema(inline, nullable = false)]
    composition: Option<Composition>,
    #[schema(inline)]
    weight_grams: Option<Option<WeightGrams>>,
    #[schema(inline)]
    diameter_millimeters: Option<Option<DiameterMillimeters>>,
    #[schema(inline)]
    mintage: Option<Option<Mintage>>,
    /// The new order of the photos. Unknown ids are ignored, and unlisted photos go last.
    #[schema(nullable = false)]
    photo_ids: Option<Vec<Uuid>>,
}

impl UpdateShopItemRequest {
    fn apply_fields(self, item: &mut ShopItem) {
        set_field(&mut item.category, self.category);
        set_field(&mut item.title, self.title.into_value());
        set_field(&mut item.description, self.description.into_value());
        set_field(&mut item.price, self.price.into_value());
        set_field(&mut item.currency, self.currency.into_value());
        set_field(&mut item.stock, self.stock.into_value());
        set_field(&mut item.status, self.status);
        set_field(&mut item.denomination, self.denomination.into_value());
        set_field(&mut item.country, self.country.into_value());
        set_field(&mut item.country_code, self.country_code.into_value());
        set_field(&mut item.year, self.year.into_value());
        set_field(&mut item.condition, self.condition);
        set_field(
            &mut item.catalog_reference,
            self.catalog_reference.into_value(),
        );
        set_field(&mut item.mint_mark, self.mint_mark.into_value());
        set_field(&mut item.composition, self.composition.into_value());
        set_field(&mut item.weight_grams, self.weight_grams.into_value());
        set_field(
            &mut item.diameter_millimeters,
            self.diameter_millimeters.into_value(),
        );
        set_field(&mut item.mintage, self.mintage.into_value());
    }
}

fn set_field<T>(field: &mut T, new_value: Option<T>) {
    if let Some(new_value) = new_value {
        *field = new_value;
    }
}

/// Edit, archive or restore one of the caller's items. Sellers only.
#[utoipa::path(
    patch,
    path = "/shop/items/{id}",
    operation_id = "updateShopItem",
    responses((status = OK, body = ShopItem))
)]
pub async fn update_item(
    State(state): State<AppState>,
    Seller(seller): Seller,
    Path(id): Path<Uuid>,
    Json(request): Json<UpdateShopItemRequest>,
) -> ApiResult<Json<ShopItem>> {
    let mut transaction = begin_write(&state, seller.id).await?;
    db::shop_items::lock_own_item(&mut transaction, seller.id, id).await?;
    let mut item = load_own_item(&mut transaction, seller.id, id).await?;
    if let Some(expected_stock) = request.expected_stock
        && expected_stock != item.stock
    {
        let message = format!("expectedStock: the stock is now {}", item.stock);
        return Err(ApiError::new(ErrorCode::StockChanged, message));
    }

    if let Some(requested_ids) = &request.photo_ids {
        let photo_ids = sort_photo_ids(&item.photos, requested_ids);
        db::photos::update_positions(&mut transaction, seller.id, &photo_ids).await?;
    }
    request.apply_fields(&mut item);
    db::shop_items::update_item(&mut transaction, &item).await?;

    db::events::publish_shop_change(&mut transaction).await?;
    let stored_item = load_own_item(&mut transaction, seller.id, id).await?;
    transaction.commit().await?;
    Ok(Json(stored_item))
}
