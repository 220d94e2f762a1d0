//! Mail jobs. Each sends nothing when its recipient or order has been deleted.

use uuid::Uuid;

use crate::credentials::generate_reset_code;
use crate::db;
use crate::mail::templates;
use crate::models::order::{Order, OrderStatus};
use crate::models::user::User;
use crate::state::AppState;

/// Generates the code here, so that it is never stored in clear. Only a sent code is stored:
/// each retry would otherwise replace the current code and restart its attempt count.
pub async fn send_reset_code(state: &AppState, user_id: Uuid) -> anyhow::Result<()> {
    let mut connection = state.database.acquire_privileged_connection().await?;
    let Some(user) = db::users::find_user(&mut connection, user_id).await? else {
        return Ok(());
    };
    drop(connection);

    let reset_code = generate_reset_code();
    let mail = templates::render_reset_code(&user, &reset_code);
    state.mailer.send_mail(mail).await?;

    let mut connection = state.database.acquire_privileged_connection().await?;
    Ok(db::reset_codes::replace_code(&mut connection, user_id, &reset_code).await?)
}

pub async fn send_new_order(
    state: &AppState,
    order_id: Uuid,
    seller_id: Uuid,
) -> anyhow::Result<()> {
    let Some((seller, order)) = find_user_and_order(state, seller_id, order_id).await? else {
        return Ok(());
    };
    let mail = templates::render_new_order(&seller, &order);
    state.mailer.send_mail(mail).await
}

pub async fn send_order_status(
    state: &AppState,
    order_id: Uuid,
    recipient_id: Uuid,
    status: OrderStatus,
) -> anyhow::Result<()> {
    let Some((recipient, order)) = find_user_and_order(state, recipient_id, order_id).await? else {
        return Ok(());
    };
    let mail = templates::render_status_change(&recipient, &order, status);
    state.mailer.send_mail(mail).await
}

async fn find_user_and_order(
    state: &AppState,
    user_id: Uuid,
    order_id: Uuid,
) -> sqlx::Result<Option<(User, Order)>> {
    let mut connection = state.database.acquire_privileged_connection().await?;
    let user = db::users::find_user(&mut connection, user_id).await?;
    let order = db::orders::find_order(&mut connection, order_id).await?;
    Ok(user.zip(order))
}
