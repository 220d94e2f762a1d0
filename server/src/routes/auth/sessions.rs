use axum::extract::State;
use axum::http::StatusCode;
use exergo_catalog::Language;
use serde::Deserialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::credentials::generate_token;
use crate::db;
use crate::db::sessions::SessionRow;
use crate::db::users::NewUser;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::models::input::{CurrencyCode, DisplayName, Email, IntoValue, Password};
use crate::models::rate_limit::RateLimit;
use crate::models::session::Session;
use crate::models::user::DEFAULT_CURRENCY;
use crate::routes::account::load_user;
use crate::routes::extract::{ClientAddress, Created, Json};
use crate::routes::guards::{begin_privileged_write, enforce_rate_limit};
use crate::state::AppState;

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SignUpRequest {
    email: Email,
    password: Password,
    #[schema(inline)]
    display_name: DisplayName,
    language: Language,
    /// Defaults to EUR.
    default_currency: Option<CurrencyCode>,
}

/// Create a collector's account and its first session.
#[utoipa::path(
    post,
    path = "/auth/signup",
    operation_id = "signUp",
    security(),
    responses((status = CREATED, body = Session))
)]
pub async fn sign_up(
    State(state): State<AppState>,
    Json(request): Json<SignUpRequest>,
) -> ApiResult<Created<Session>> {
    let default_currency = request.default_currency.into_value();
    let new_user = NewUser {
        email: request.email,
        password_hash: state
            .password_hasher
            .hash_password(request.password)
            .await?,
        display_name: request.display_name.into_value(),
        language: request.language,
        default_currency: default_currency.unwrap_or(DEFAULT_CURRENCY.to_owned()),
    };

    let mut transaction = state.database.begin_privileged_transaction().await?;
    let Some(user_id) = db::users::insert_user(&mut transaction, &new_user).await? else {
        return Err(ApiError::new(
            ErrorCode::EmailTaken,
            "email: already has an account",
        ));
    };
    let session = create_session(&mut transaction, user_id).await?;
    transaction.commit().await?;
    Ok(Created(session))
}

#[derive(Deserialize, ToSchema)]
pub struct LogInRequest {
    email: Email,
    password: String,
}

/// Create a session.
#[utoipa::path(
    post,
    path = "/auth/login",
    operation_id = "logIn",
    security(),
    responses((status = OK, body = Session))
)]
pub async fn log_in(
    State(state): State<AppState>,
    ClientAddress(client_address): ClientAddress,
    Json(request): Json<LogInRequest>,
) -> ApiResult<Json<Session>> {
    let LogInRequest { email, password } = request;
    let refusal = ApiError::new(
        ErrorCode::InvalidCredentials,
        "email or password is incorrect",
    );
    let limit = RateLimit::for_login(&email, client_address);
    enforce_rate_limit(&state, &limit).await?;

    let credentials = db::users::find_credentials(
        &mut *state.database.acquire_privileged_connection().await?,
        &email,
    )
    .await?;
    let password_hash = credentials.as_ref().map(|row| row.password_hash.clone());
    let is_correct = state
        .password_hasher
        .verify_password(password, password_hash)
        .await?;
    let Some(credentials) = credentials.filter(|_| is_correct) else {
        return Err(refusal);
    };

    // A password reset during the verification must not be outlived by this session.
    let mut transaction = begin_privileged_write(&state, credentials.user_id).await?;
    let current_hash = db::users::find_password_hash(&mut transaction, credentials.user_id).await?;
    if current_hash != Some(credentials.password_hash) {
        return Err(refusal);
    }
    db::rate_limits::decrement_attempt_count(&mut transaction, &limit).await?;
    let session = create_session(&mut transaction, credentials.user_id).await?;
    transaction.commit().await?;
    Ok(Json(session))
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RefreshTokenRequest {
    refresh_token: String,
}

/// Issue a new access token.
///
/// The refresh token stays the same, so a request whose response was lost can be repeated.
#[utoipa::path(
    post,
    path = "/auth/refresh",
    operation_id = "refreshSession",
    security(),
    responses((status = OK, body = Session))
)]
pub async fn refresh_session(
    State(state): State<AppState>,
    Json(request): Json<RefreshTokenRequest>,
) -> ApiResult<Json<Session>> {
    let mut transaction = state.database.begin_privileged_transaction().await?;
    let Some(row) = db::sessions::extend_session(&mut transaction, &request.refresh_token).await?
    else {
        let message = "refreshToken: is revoked, expired or unknown";
        return Err(ApiError::new(ErrorCode::Unauthorized, message));
    };
    let session = issue_access_token(&mut transaction, row, request.refresh_token).await?;
    transaction.commit().await?;
    Ok(Json(session))
}

/// Revoke a session and its access tokens.
#[utoipa::path(
    post,
    path = "/auth/logout",
    operation_id = "logOut",
    security(),
    responses((status = NO_CONTENT, description = "Also for an unknown token"))
)]
pub async fn log_out(
    State(state): State<AppState>,
    Json(request): Json<RefreshTokenRequest>,
) -> ApiResult<StatusCode> {
    let mut transaction = state.database.begin_privileged_transaction().await?;
    db::sessions::revoke_session(&mut transaction, &request.refresh_token).await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}

async fn create_session(connection: &mut PgConnection, user_id: Uuid) -> ApiResult<Session> {
    let refresh_token = generate_token();
    let row = db::sessions::insert_session(connection, user_id, &refresh_token).await?;
    issue_access_token(connection, row, refresh_token).await
}

async fn issue_access_token(
    connection: &mut PgConnection,
    row: SessionRow,
    refresh_token: String,
) -> ApiResult<Session> {
    let access_token = generate_token();
    db::sessions::insert_access_token(connection, row.id, &access_token).await?;
    Ok(Session {
        access_token,
        refresh_token,
        user: load_user(connection, row.user_id).await?,
    })
}
