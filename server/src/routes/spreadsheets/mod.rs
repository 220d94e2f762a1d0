//! Spreadsheet imports and exports.

mod archive;
mod export;
mod form;
mod history;
mod import;

use axum::extract::DefaultBodyLimit;
use utoipa_axum::router::{OpenApiRouter, UtoipaMethodRouterExt};
use utoipa_axum::routes;

use crate::state::AppState;

pub fn build_router() -> OpenApiRouter<AppState> {
    let body_limit = DefaultBodyLimit::max(form::MAX_SPREADSHEET_FORM_BYTES);
    OpenApiRouter::default()
        .routes(routes!(import::preview_import).layer(body_limit))
        .routes(routes!(import::create_import, history::list_imports).layer(body_limit))
        .routes(routes!(history::get_import, history::undo_import))
        .routes(routes!(export::export_csv))
        .routes(routes!(export::export_xlsx))
        .routes(routes!(export::export_zip))
}
