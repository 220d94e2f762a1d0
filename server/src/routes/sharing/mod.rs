mod owner;
mod viewer;

use serde::Deserialize;
use utoipa::IntoParams;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use crate::models::page::{Cursor, PageSize};
use crate::models::sharing::RecencyKey;
use crate::state::AppState;

#[derive(Deserialize, IntoParams)]
pub struct SharingQuery {
    /// From the previous page.
    #[param(value_type = Option<String>)]
    cursor: Option<Cursor<RecencyKey>>,
    #[serde(default)]
    limit: PageSize,
}

impl SharingQuery {
    fn after_key(&self) -> Option<RecencyKey> {
        self.cursor.map(|Cursor(key)| key)
    }
}

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::default()
        .routes(routes!(
            owner::get_code,
            owner::issue_code,
            owner::update_code,
            owner::revoke_code
        ))
        .routes(routes!(owner::list_viewers))
        .routes(routes!(viewer::redeem_code))
        .routes(routes!(viewer::list_collections))
        .routes(routes!(viewer::get_collection, viewer::leave_collection))
        .routes(routes!(viewer::list_pieces))
}
