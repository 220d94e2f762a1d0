use std::time::Duration;

use axum::extract::State;
use axum::extract::ws::rejection::WebSocketUpgradeRejection;
use axum::extract::ws::{CloseCode, CloseFrame, Message, WebSocket, WebSocketUpgrade, close_code};
use axum::response::Response;
use serde::Deserialize;
use tokio::time::{Instant, interval_at, timeout};
use utoipa::ToSchema;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use crate::db;
use crate::error::{ApiError, ApiResult};
use crate::models::event::{ServerEvent, Signal};
use crate::models::session::AuthenticatedUser;
use crate::state::AppState;

const HANDSHAKE_TIMEOUT: Duration = Duration::from_secs(10);
const MAX_MESSAGE_BYTES: usize = 1024;
/// The token is invalid or its session has ended. Codes from 4000 are for applications.
const CLOSE_UNAUTHORIZED: CloseCode = 4401;

/// The first message that a client sends on `/events`.
#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct EventsHandshake {
    access_token: String,
}

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::default().routes(routes!(subscribe_to_events))
}

/// Open a WebSocket that reports which resources change.
///
/// The client sends an `EventsHandshake`. The server answers `ready`, sends `heartbeat` every
/// 25 seconds, and closes with code 4401 when the token is invalid or its session ends.
#[utoipa::path(
    get,
    path = "/events",
    operation_id = "subscribeToEvents",
    security(),
    responses((status = SWITCHING_PROTOCOLS, description = "Each message", body = ServerEvent))
)]
async fn subscribe_to_events(
    State(state): State<AppState>,
    upgrade: Result<WebSocketUpgrade, WebSocketUpgradeRejection>,
) -> ApiResult<Response> {
    let upgrade =
        upgrade.map_err(|rejection| ApiError::new_validation_error(rejection.body_text()))?;
    Ok(upgrade
        .read_buffer_size(MAX_MESSAGE_BYTES)
        .max_frame_size(MAX_MESSAGE_BYTES)
        .max_message_size(MAX_MESSAGE_BYTES)
        .on_upgrade(|socket| serve_socket(state, socket)))
}

async fn serve_socket(state: AppState, mut socket: WebSocket) {
    let code = stream_events(&state, &mut socket)
        .await
        .unwrap_or_else(|error| {
            tracing::debug!("event socket failed: {error:#}");
            close_code::ERROR
        });
    let frame = CloseFrame {
        code,
        reason: "".into(),
    };
    // Fails when the client has already disconnected.
    socket.send(Message::Close(Some(frame))).await.ok();
}

async fn stream_events(state: &AppState, socket: &mut WebSocket) -> anyhow::Result<CloseCode> {
    let Some(user) = authenticate_socket(state, socket).await? else {
        return Ok(CLOSE_UNAUTHORIZED);
    };
    let mut subscription = state.events.subscribe(user.id);
    // A revocation just before the subscription started was not signalled to it.
    if is_session_revoked(state, user).await? {
        return Ok(CLOSE_UNAUTHORIZED);
    }
    send_event(socket, ServerEvent::Ready).await?;

    let heartbeat_interval = state.config.heartbeat_interval;
    let mut heartbeat = interval_at(Instant::now() + heartbeat_interval, heartbeat_interval);
    loop {
        let signal = tokio::select! {
            signal = subscription.receive_signal() => signal,
            _ = heartbeat.tick() => Signal::Event(ServerEvent::Heartbeat),
            () = wait_for_disconnect(socket) => return Ok(close_code::NORMAL),
            () = state.shutdown.cancelled() => return Ok(close_code::AWAY),
        };
        match signal {
            Signal::Event(event) => send_event(socket, event).await?,
            Signal::SessionsRevoked | Signal::Resynchronize
                if is_session_revoked(state, user).await? =>
            {
                return Ok(CLOSE_UNAUTHORIZED);
            }
            Signal::SessionsRevoked => {}
            Signal::Resynchronize => {
                for event in ServerEvent::ALL_RESOURCES {
                    send_event(socket, event).await?;
                }
            }
        }
    }
}

async fn authenticate_socket(
    state: &AppState,
    socket: &mut WebSocket,
) -> anyhow::Result<Option<AuthenticatedUser>> {
    let Some(message) = timeout(HANDSHAKE_TIMEOUT, socket.recv()).await? else {
        return Ok(None);
    };
    let Ok(handshake) = serde_json::from_slice::<EventsHandshake>(&message?.into_data()) else {
        return Ok(None);
    };
    let mut connection = state.database.acquire_privileged_connection().await?;
    Ok(db::sessions::authenticate_user(&mut connection, &handshake.access_token).await?)
}

async fn is_session_revoked(state: &AppState, user: AuthenticatedUser) -> sqlx::Result<bool> {
    let mut connection = state.database.acquire_privileged_connection().await?;
    Ok(!db::sessions::has_session(&mut connection, user.session_id).await?)
}

async fn wait_for_disconnect(socket: &mut WebSocket) {
    while let Some(Ok(_)) = socket.recv().await {}
}

async fn send_event(socket: &mut WebSocket, event: ServerEvent) -> anyhow::Result<()> {
    let message = Message::text(serde_json::to_string(&event)?);
    Ok(socket.send(message).await?)
}
