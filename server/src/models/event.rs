use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

/// A WebSocket message. Apart from `ready` and `heartbeat`, it names a resource to fetch again.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(tag = "type", rename_all = "snake_case")]
pub enum ServerEvent {
    Ready,
    Heartbeat,
    Pieces,
    Account,
    ShareCode,
    SharedCollections,
    ShopItems,
    Orders,
}

impl ServerEvent {
    pub const ALL_RESOURCES: [Self; 6] = [
        Self::Pieces,
        Self::Account,
        Self::ShareCode,
        Self::SharedCollections,
        Self::ShopItems,
        Self::Orders,
    ];
}

/// An instruction to the WebSockets of an [`Audience`], on every instance.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize)]
pub enum Signal {
    /// Forward the event.
    Event(ServerEvent),
    /// Close, unless the socket's session still exists.
    SessionsRevoked,
    /// Signals may have been lost: check the session and report every resource as changed.
    Resynchronize,
}

#[derive(Clone, Copy, Debug, Serialize, Deserialize)]
pub enum Audience {
    User(Uuid),
    Everyone,
}

#[derive(Debug, Serialize, Deserialize)]
pub struct Notification {
    pub audience: Audience,
    pub signal: Signal,
}
