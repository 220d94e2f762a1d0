use axum::extract::State;
use exergo_catalog::Condition;
use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{Description, DiameterMillimeters, Mintage, Stock, Title, WeightGrams, load_own_item};
use crate::db;
use crate::error::ApiResult;
use crate::models::input::{
    CatalogReference, Composition, CountryCode, CountryName, CurrencyCode, Denomination, IntoValue,
    MintMark, Price, Year,
};
use crate::models::photo::PhotoList;
use crate::models::shop_item::{ShopCategory, ShopItem, ShopItemStatus};
use crate::models::timestamp::Timestamp;
use crate::models::user::User;
use crate::routes::account::load_user;
use crate::routes::extract::{Created, Json, Seller};
use crate::routes::guards::begin_write;
use crate::state::AppState;

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CreateShopItemRequest {
    /// When the client generates it, a retry creates no duplicate.
    id: Option<Uuid>,
    category: ShopCategory,
    #[schema(inline)]
    title: Title,
    #[schema(inline)]
    description: Description,
    #[schema(inline)]
    price: Price,
    currency: CurrencyCode,
    #[schema(inline)]
    stock: Stock,
    /// Defaults to `active`.
    #[serde(default)]
    status: ShopItemStatus,
    #[serde(default)]
    #[schema(inline)]
    denomination: Denomination,
    #[serde(default)]
    #[schema(inline)]
    country: CountryName,
    country_code: Option<CountryCode>,
    year: Option<Year>,
    condition: Option<Condition>,
    #[serde(default)]
    #[schema(inline)]
    catalog_reference: CatalogReference,
    #[serde(default)]
    #[schema(inline)]
    mint_mark: MintMark,
    #[serde(default)]
    #[schema(inline)]
    composition: Composition,
    #[schema(inline)]
    weight_grams: Option<WeightGrams>,
    #[schema(inline)]
    diameter_millimeters: Option<DiameterMillimeters>,
    #[schema(inline)]
    mintage: Option<Mintage>,
}

impl CreateShopItemRequest {
    fn into_item(self, seller: User) -> ShopItem {
        ShopItem {
            id: self.id.unwrap_or_else(Uuid::new_v4),
            seller_id: seller.id,
            seller_name: seller.display_name,
            category: self.category,
            title: self.title.into_value(),
            description: self.description.into_value(),
            price: self.price.into_value(),
            currency: self.currency.into_value(),
            stock: self.stock.into_value(),
            status: self.status,
            denomination: self.denomination.into_value(),
            country: self.country.into_value(),
            country_code: self.country_code.into_value(),
            year: self.year.into_value(),
            condition: self.condition,
            catalog_reference: self.catalog_reference.into_value(),
            mint_mark: self.mint_mark.into_value(),
            composition: self.composition.into_value(),
            weight_grams: self.weight_grams.into_value(),
            diameter_millimeters: self.diameter_millimeters.into_value(),
            mintage: self.mintage.into_value(),
            photos: PhotoList::default(),
            created_at: Timestamp::now(),
        }
    }
}

/// Create an item. Sellers only. A replay changes nothing and returns the stored item.
#[utoipa::path(
    post,
    path = "/shop/items",
    operation_id = "createShopItem",
    responses((status = CREATED, body = ShopItem))
)]
pub async fn create_item(
    State(state): State<AppState>,
    Seller(seller): Seller,
    Json(request): Json<CreateShopItemRequest>,
) -> ApiResult<Created<ShopItem>> {
    let mut transaction = begin_write(&state, seller.id).await?;
    let item = request.into_item(load_user(&mut transaction, seller.id).await?);
    if db::shop_items::insert_item(&mut transaction, &item).await? {
        db::events::publish_shop_change(&mut transaction).await?;
    }
    let stored_item = load_own_item(&mut transaction, seller.id, item.id).await?;
    transaction.commit().await?;
    Ok(Created(stored_item))
}
