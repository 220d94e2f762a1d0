mod download;
mod write;

use axum::extract::DefaultBodyLimit;
use utoipa_axum::router::{OpenApiRouter, UtoipaMethodRouterExt};
use utoipa_axum::routes;

use super::extract::MAX_PHOTO_FORM_BYTES;
use crate::state::AppState;

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::default()
        .routes(routes!(write::upload_photo).layer(DefaultBodyLimit::max(MAX_PHOTO_FORM_BYTES)))
        .routes(routes!(download::get_original, write::delete_photo))
        .routes(routes!(download::get_medium))
        .routes(routes!(download::get_thumbnail))
}
