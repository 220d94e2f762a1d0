use exergo_catalog::Language;
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::user::{Role, User};

pub const ACCESS_TOKEN_LIFETIME_MINUTES: i32 = 15;
/// Counted from the last refresh.
pub const SESSION_LIFETIME_DAYS: i32 = 365;
pub const RESET_CODE_LIFETIME_MINUTES: i32 = 15;
pub const MAX_RESET_CODE_ATTEMPTS: i32 = 5;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Session {
    pub access_token: String,
    pub refresh_token: String,
    pub user: User,
}

/// The user that an access token identifies. As a handler argument it requires a valid token.
#[derive(Clone, Copy, Debug)]
pub struct AuthenticatedUser {
    pub id: Uuid,
    pub session_id: Uuid,
    pub role: Role,
    pub language: Language,
}
