//! Sessions and their access tokens. Privileged.

use sqlx::{PgConnection, query, query_as, query_scalar};
use uuid::Uuid;

use super::{events, hash_secret};
use crate::models::session::{
    ACCESS_TOKEN_LIFETIME_MINUTES, AuthenticatedUser, SESSION_LIFETIME_DAYS,
};

pub struct SessionRow {
    pub id: Uuid,
    pub user_id: Uuid,
}

pub async fn insert_session(
    connection: &mut PgConnection,
    user_id: Uuid,
    refresh_token: &str,
) -> sqlx::Result<SessionRow> {
    query_as!(
        SessionRow,
        "INSERT INTO sessions (user_id, refresh_token_hash, expires_at)
         VALUES ($1, $2, now() + make_interval(days => $3))
         RETURNING id, user_id",
        user_id,
        hash_secret(refresh_token),
        SESSION_LIFETIME_DAYS,
    )
    .fetch_one(connection)
    .await
}

/// Restarts the lifetime of the session. Returns `None` when it is revoked or expired.
pub async fn extend_session(
    connection: &mut PgConnection,
    refresh_token: &str,
) -> sqlx::Result<Option<SessionRow>> {
    query_as!(
        SessionRow,
        "UPDATE sessions
         SET expires_at = now() + make_interval(days => $2)
         WHERE refresh_token_hash = $1 AND expires_at > now()
         RETURNING id, user_id",
        hash_secret(refresh_token),
        SESSION_LIFETIME_DAYS,
    )
    .fetch_optional(connection)
    .await
}

pub async fn insert_access_token(
    connection: &mut PgConnection,
    session_id: Uuid,
    access_token: &str,
) -> sqlx::Result<()> {
    query!(
        "INSERT INTO access_tokens (session_id, token_hash, expires_at)
         VALUES ($1, $2, now() + make_interval(mins => $3))",
        session_id,
        hash_secret(access_token),
        ACCESS_TOKEN_LIFETIME_MINUTES,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn authenticate_user(
    connection: &mut PgConnection,
    access_token: &str,
) -> sqlx::Result<Option<AuthenticatedUser>> {
    query_as!(
        AuthenticatedUser,
        r#"SELECT users.id, sessions.id AS session_id, users.role AS "role: _",
               users.language AS "language: _"
           FROM access_tokens
           JOIN sessions ON sessions.id = access_tokens.session_id
           JOIN users ON users.id = sessions.user_id
           WHERE token_hash = $1 AND access_tokens.expires_at > now()"#,
        hash_secret(access_token),
    )
    .fetch_optional(connection)
    .await
}

pub async fn has_session(connection: &mut PgConnection, session_id: Uuid) -> sqlx::Result<bool> {
    query_scalar!(
        r#"SELECT EXISTS (SELECT FROM sessions WHERE id = $1) AS "exists!""#,
        session_id
    )
    .fetch_one(connection)
    .await
}

pub async fn revoke_session(
    connection: &mut PgConnection,
    refresh_token: &str,
) -> sqlx::Result<()> {
    let user_id = query_scalar!(
        "DELETE FROM sessions WHERE refresh_token_hash = $1 RETURNING user_id",
        hash_secret(refresh_token)
    )
    .fetch_optional(&mut *connection)
    .await?;
    if let Some(user_id) = user_id {
        events::publish_session_revocation(connection, user_id).await?;
    }
    Ok(())
}

pub async fn revoke_all_sessions(
    connection: &mut PgConnection,
    user_id: Uuid,
    kept_session_id: Option<Uuid>,
) -> sqlx::Result<()> {
    query!(
        "DELETE FROM sessions WHERE user_id = $1 AND id IS DISTINCT FROM $2",
        user_id,
        kept_session_id
    )
    .execute(&mut *connection)
    .await?;
    events::publish_session_revocation(connection, user_id).await
}

pub async fn delete_expired_tokens(connection: &mut PgConnection) -> sqlx::Result<()> {
    query!("DELETE FROM sessions WHERE expires_at <= now()")
        .execute(&mut *connection)
        .await?;
    query!("DELETE FROM access_tokens WHERE expires_at <= now()")
        .execute(connection)
        .await?;
    Ok(())
}
