use axum::http::StatusCode;
use utoipa::openapi::security::{Http, HttpAuthScheme, SecurityScheme};
use utoipa::openapi::{self, Content, Ref, RefOr, ResponseBuilder, Responses};
use utoipa::{OpenApi, ToSchema};

use super::collect_routes;
use super::events::EventsHandshake;
use crate::error::ErrorBody;
use crate::models::page::PageSize;
use crate::models::shop_item::ShopSort;

#[derive(OpenApi)]
#[openapi(
    info(title = "Exergo API", description = "Collections of coins and banknotes, and a shop."),
    security(("accessToken" = [])),
    // Handlers register the schemas of their bodies. These appear in none.
    components(schemas(ErrorBody, EventsHandshake, PageSize, ShopSort))
)]
struct BaseDocument;

/// The bytes of a file.
#[derive(ToSchema)]
#[schema(value_type = String, format = Binary)]
#[expect(dead_code, reason = "only its schema is used")]
pub struct BinaryFile(Vec<u8>);

pub fn build_openapi() -> openapi::OpenApi {
    let mut document = BaseDocument::openapi().merge_from(collect_routes().into_openapi());
    document.info.license = None;
    let bearer_scheme = SecurityScheme::Http(Http::new(HttpAuthScheme::Bearer));
    let components = document.components.get_or_insert_default();
    components.add_security_scheme("accessToken", bearer_scheme);
    for path in document.paths.paths.values_mut() {
        let operations = [
            &mut path.get,
            &mut path.post,
            &mut path.patch,
            &mut path.delete,
        ];
        for operation in operations.into_iter().flatten() {
            add_missing_descriptions(&mut operation.responses);
            add_error_response(&mut operation.responses);
        }
    }
    document
}

/// OpenAPI 3.1 requires a description for every response.
fn add_missing_descriptions(responses: &mut Responses) {
    for (status, response) in &mut responses.responses {
        if let RefOr::T(response) = response
            && response.description.is_empty()
            && let Ok(status) = status.parse::<StatusCode>()
        {
            response.description = status.canonical_reason().unwrap_or_default().to_owned();
        }
    }
}

fn add_error_response(responses: &mut Responses) {
    let error_schema = Ref::from_schema_name(ErrorBody::name());
    let response = ResponseBuilder::new()
        .description("An error")
        .content("application/json", Content::new(Some(error_schema)));
    responses
        .responses
        .insert("default".to_owned(), response.into());
}
