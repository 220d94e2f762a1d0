use axum::RequestExt;
use axum::extract::{FromRequest, FromRequestParts, Request};
use axum::http::header::AUTHORIZATION;
use axum::http::request::Parts;
use futures_util::StreamExt;

use crate::db;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::models::session::AuthenticatedUser;
use crate::models::user::Role;
use crate::state::AppState;

/// As a handler argument it requires a valid token of a user with the seller role.
pub struct Seller(pub AuthenticatedUser);

/// The user and the body of a request that carries files. When the token is refused, the body is
/// still read and discarded: a phone that is still sending would otherwise see a network error
/// instead of the 401, and never refresh its token.
pub struct AuthenticatedUpload<Body>(pub AuthenticatedUser, pub Body);

impl FromRequestParts<AppState> for AuthenticatedUser {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let Some(access_token) = parse_bearer_token(parts) else {
            let message = "the Authorization header must hold a bearer token";
            return Err(ApiError::new(ErrorCode::Unauthorized, message));
        };
        let mut connection = state.database.acquire_privileged_connection().await?;
        let user = db::sessions::authenticate_user(&mut connection, access_token).await?;
        user.ok_or_else(|| {
            ApiError::new(
                ErrorCode::Unauthorized,
                "the access token is expired or unknown",
            )
        })
    }
}

impl TryFrom<AuthenticatedUser> for Seller {
    type Error = ApiError;

    fn try_from(user: AuthenticatedUser) -> ApiResult<Self> {
        match user.role {
            Role::Seller => Ok(Self(user)),
            Role::Collector => Err(ApiError::new(
                ErrorCode::Forbidden,
                "the seller role is required",
            )),
        }
    }
}

impl FromRequestParts<AppState> for Seller {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        Self::try_from(AuthenticatedUser::from_request_parts(parts, state).await?)
    }
}

impl<Body> FromRequest<AppState> for AuthenticatedUpload<Body>
where
    Body: FromRequest<AppState, Rejection = ApiError>,
{
    type Rejection = ApiError;

    async fn from_request(mut request: Request, state: &AppState) -> ApiResult<Self> {
        match request.extract_parts_with_state(state).await {
            Ok(user) => Ok(Self(user, Body::from_request(request, state).await?)),
            Err(error) => {
                let mut chunks = request.into_limited_body().into_data_stream();
                while let Some(Ok(_)) = chunks.next().await {}
                Err(error)
            }
        }
    }
}

fn parse_bearer_token(parts: &Parts) -> Option<&str> {
    let authorization = parts.headers.get(AUTHORIZATION)?.to_str().ok()?;
    let (scheme, token) = authorization.split_once(' ')?;
    scheme.eq_ignore_ascii_case("bearer").then_some(token)
}
