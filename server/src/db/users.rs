use exergo_catalog::Language;
use sqlx::{PgConnection, query, query_as, query_scalar};
use uuid::Uuid;

use super::events;
use crate::models::event::ServerEvent;
use crate::models::input::Email;
use crate::models::user::User;

pub struct NewUser {
    pub email: Email,
    pub password_hash: String,
    pub display_name: String,
    pub language: Language,
    pub default_currency: String,
}

/// A field that is `None` keeps its value.
pub struct ProfileChanges {
    pub display_name: Option<String>,
    pub language: Option<Language>,
    pub watermark_text: Option<String>,
    pub default_currency: Option<String>,
}

pub struct Credentials {
    pub user_id: Uuid,
    pub password_hash: String,
}

/// Returns `None` when the email is taken.
pub async fn insert_user(
    connection: &mut PgConnection,
    user: &NewUser,
) -> sqlx::Result<Option<Uuid>> {
    query_scalar!(
        "INSERT INTO users (email, password_hash, display_name, language, default_currency)
         VALUES ($1, $2, $3, $4, $5)
         ON CONFLICT (email) DO NOTHING
         RETURNING id",
        user.email.as_str(),
        user.password_hash,
        user.display_name,
        user.language as Language,
        user.default_currency,
    )
    .fetch_optional(connection)
    .await
}

pub async fn find_user(connection: &mut PgConnection, user_id: Uuid) -> sqlx::Result<Option<User>> {
    query_as!(
        User,
        r#"SELECT id, email, display_name, role AS "role: _", language AS "language: _",
                  watermark_text, default_currency, created_at
           FROM users
           WHERE id = $1"#,
        user_id,
    )
    .fetch_optional(connection)
    .await
}

pub async fn find_credentials(
    connection: &mut PgConnection,
    email: &Email,
) -> sqlx::Result<Option<Credentials>> {
    query_as!(
        Credentials,
        "SELECT id AS user_id, password_hash FROM users WHERE email = $1",
        email.as_str()
    )
    .fetch_optional(connection)
    .await
}

pub async fn find_password_hash(
    connection: &mut PgConnection,
    user_id: Uuid,
) -> sqlx::Result<Option<String>> {
    query_scalar!("SELECT password_hash FROM users WHERE id = $1", user_id)
        .fetch_optional(connection)
        .await
}

/// Serialises the writes of one user, including the deletion of the account, until the
/// transaction ends. Returns false when the account no longer exists.
pub async fn lock_user(connection: &mut PgConnection, user_id: Uuid) -> sqlx::Result<bool> {
    let row = query!(
        "SELECT id FROM users WHERE id = $1 FOR NO KEY UPDATE",
        user_id
    )
    .fetch_optional(connection)
    .await?;
    Ok(row.is_some())
}

pub async fn update_profile(
    connection: &mut PgConnection,
    user_id: Uuid,
    changes: &ProfileChanges,
) -> sqlx::Result<()> {
    query!(
        "UPDATE users
         SET display_name = coalesce($2, display_name),
             language = coalesce($3, language),
             watermark_text = coalesce($4, watermark_text),
             default_currency = coalesce($5, default_currency)
         WHERE id = $1",
        user_id,
        changes.display_name,
        changes.language as Option<Language>,
        changes.watermark_text,
        changes.default_currency,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn update_password_hash(
    connection: &mut PgConnection,
    user_id: Uuid,
    password_hash: &str,
) -> sqlx::Result<()> {
    query!(
        "UPDATE users SET password_hash = $2 WHERE id = $1",
        user_id,
        password_hash
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Returns false when no account has `email`.
pub async fn grant_seller_role(connection: &mut PgConnection, email: &Email) -> sqlx::Result<bool> {
    let user_ids = query_scalar!(
        "UPDATE users SET role = 'seller' WHERE email = $1 RETURNING id",
        email.as_str()
    )
    .fetch_all(&mut *connection)
    .await?;
    events::publish_event(connection, &user_ids, ServerEvent::Account).await?;
    Ok(!user_ids.is_empty())
}
