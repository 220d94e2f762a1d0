//! Live events over LISTEN/NOTIFY. A notification is delivered when its transaction commits.

use std::time::Duration;

use anyhow::Context;
use sqlx::postgres::{PgListener, PgPoolOptions};
use sqlx::types::Json;
use sqlx::{Executor, PgConnection, query, query_scalar};
use tokio::time::timeout;
use uuid::Uuid;

use super::{ACQUIRE_TIMEOUT, Database};
use crate::models::event::{Audience, Notification, ServerEvent, Signal};
use crate::models::piece_edit::Visibility;

const CHANNEL: &str = "exergo_events";
/// How long the listener may receive nothing before it checks its connection.
const PROBE_INTERVAL: Duration = Duration::from_secs(30);

pub async fn publish_event(
    connection: &mut PgConnection,
    user_ids: &[Uuid],
    event: ServerEvent,
) -> sqlx::Result<()> {
    let audiences = user_ids.iter().copied().map(Audience::User);
    publish_signal(connection, audiences, Signal::Event(event)).await
}

pub async fn publish_shop_change(connection: &mut PgConnection) -> sqlx::Result<()> {
    publish_signal(
        connection,
        [Audience::Everyone],
        Signal::Event(ServerEvent::ShopItems),
    )
    .await
}

pub async fn publish_session_revocation(
    connection: &mut PgConnection,
    user_id: Uuid,
) -> sqlx::Result<()> {
    publish_signal(
        connection,
        [Audience::User(user_id)],
        Signal::SessionsRevoked,
    )
    .await
}

/// Tells the owner's devices that pieces changed, and the viewers if they can see the change.
pub async fn publish_piece_change(
    connection: &mut PgConnection,
    owner_id: Uuid,
    visibility: Visibility,
) -> sqlx::Result<()> {
    publish_event(connection, &[owner_id], ServerEvent::Pieces).await?;
    publish_to_viewers(connection, owner_id, visibility).await
}

pub async fn publish_to_viewers(
    connection: &mut PgConnection,
    owner_id: Uuid,
    visibility: Visibility,
) -> sqlx::Result<()> {
    if visibility == Visibility::Owner {
        return Ok(());
    }
    let viewer_ids = query_scalar!(
        "SELECT viewer_id
         FROM share_accesses
         JOIN share_codes USING (owner_id, code)
         WHERE owner_id = $1 AND active AND ($2 OR show_selling_price)",
        owner_id,
        visibility == Visibility::Viewers,
    )
    .fetch_all(&mut *connection)
    .await?;
    publish_event(connection, &viewer_ids, ServerEvent::SharedCollections).await
}

/// Tells the users whose sharing screens list this user, as an owner or as a viewer.
pub async fn publish_to_sharing_peers(
    connection: &mut PgConnection,
    user_id: Uuid,
) -> sqlx::Result<()> {
    let owner_ids = query_scalar!(
        "SELECT owner_id FROM share_accesses WHERE viewer_id = $1",
        user_id
    )
    .fetch_all(&mut *connection)
    .await?;
    publish_event(connection, &owner_ids, ServerEvent::ShareCode).await?;
    publish_to_viewers(connection, user_id, Visibility::Viewers).await
}

async fn publish_signal(
    connection: &mut PgConnection,
    audiences: impl IntoIterator<Item = Audience>,
    signal: Signal,
) -> sqlx::Result<()> {
    let payloads: Vec<_> = audiences
        .into_iter()
        .map(|audience| Json(Notification { audience, signal }))
        .collect();
    if payloads.is_empty() {
        return Ok(());
    }
    query!(
        "SELECT pg_notify($1, payload::text) FROM unnest($2::jsonb[]) AS payload",
        CHANNEL,
        payloads as _
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub struct NotificationListener(PgListener);

impl NotificationListener {
    /// Opens a dedicated connection, so that listening occupies no slot of the shared pools.
    pub async fn connect(database: &Database) -> sqlx::Result<Self> {
        let options = database.privileged_pool.connect_options();
        let pool = PgPoolOptions::new()
            .max_connections(1)
            .acquire_timeout(ACQUIRE_TIMEOUT)
            .connect_lazy_with(options.as_ref().clone());
        let mut listener = PgListener::connect_with(&pool).await?;
        listener.eager_reconnect(false);
        listener.listen(CHANNEL).await?;
        Ok(Self(listener))
    }

    /// After an error, notifications may have been missed and the listener must be replaced.
    pub async fn receive_notification(&mut self) -> anyhow::Result<Notification> {
        loop {
            if let Ok(result) = timeout(PROBE_INTERVAL, self.0.try_recv()).await {
                let notification = result?.context("the connection was closed")?;
                return Ok(serde_json::from_str(notification.payload())?);
            }
            // After a failover or a NAT timeout the connection is silent, not closed.
            timeout(ACQUIRE_TIMEOUT, self.0.execute("SELECT")).await??;
        }
    }
}
