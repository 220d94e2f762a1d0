//! The HTTP API. A handler declares its route and its OpenAPI entry together.

mod account;
mod auth;
mod events;
mod extract;
mod guards;
mod openapi;
mod orders;
mod photos;
mod pieces;
mod sharing;
mod shop;
mod spreadsheets;

use std::time::Duration;

use axum::Router;
use axum::extract::{DefaultBodyLimit, Request};
use axum::http::{HeaderValue, StatusCode, header};
use axum::response::IntoResponse;
pub use openapi::build_openapi;
use tower_http::catch_panic::CatchPanicLayer;
use tower_http::set_header::SetResponseHeaderLayer;
use tower_http::timeout::RequestBodyTimeoutLayer;
use tower_http::trace::TraceLayer;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use crate::error::{ApiError, ErrorCode};
use crate::state::AppState;

/// Routes that take files raise it.
const MAX_JSON_BODY_BYTES: usize = 64 * 1024;
/// How long a request body may stall between two chunks.
const BODY_IDLE_TIMEOUT: Duration = Duration::from_secs(60);

pub fn build_router(state: AppState) -> Router {
    let no_store = HeaderValue::from_static("no-store");
    let no_sniff = HeaderValue::from_static("nosniff");
    Router::from(collect_routes())
        .fallback(async || ApiError::new_not_found_error("route"))
        .method_not_allowed_fallback(async || {
            ApiError::new(
                ErrorCode::MethodNotAllowed,
                "the route does not support this method",
            )
        })
        .layer(DefaultBodyLimit::max(MAX_JSON_BODY_BYTES))
        .layer(RequestBodyTimeoutLayer::new(BODY_IDLE_TIMEOUT))
        .layer(CatchPanicLayer::custom(|_| {
            ApiError::from(anyhow::anyhow!("the handler panicked")).into_response()
        }))
        .layer(SetResponseHeaderLayer::overriding(
            header::CACHE_CONTROL,
            no_store,
        ))
        .layer(SetResponseHeaderLayer::overriding(
            header::X_CONTENT_TYPE_OPTIONS,
            no_sniff,
        ))
        .layer(
            TraceLayer::new_for_http()
                .make_span_with(create_request_span)
                .on_failure(()),
        )
        .with_state(state)
}

fn collect_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::default()
        .routes(routes!(check_health))
        .merge(account::build_router())
        .merge(auth::build_router())
        .merge(events::build_router())
        .merge(orders::build_router())
        .merge(photos::build_router())
        .merge(pieces::build_router())
        .merge(sharing::build_router())
        .merge(shop::build_router())
        .merge(spreadsheets::build_router())
}

/// Leaves out the query string and the headers, which hold search text and tokens.
fn create_request_span(request: &Request) -> tracing::Span {
    tracing::info_span!("request", method = %request.method(), path = request.uri().path())
}

/// Check that the server is reachable.
#[utoipa::path(
    get,
    path = "/health",
    operation_id = "checkHealth",
    security(),
    responses((status = NO_CONTENT))
)]
async fn check_health() -> StatusCode {
    StatusCode::NO_CONTENT
}
