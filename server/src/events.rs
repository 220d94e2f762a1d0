//! Relays PostgreSQL notifications to the WebSockets that are connected to this instance.

use std::collections::HashMap;
use std::sync::{Arc, Mutex, MutexGuard};
use std::time::Duration;

use tokio::sync::broadcast;
use uuid::Uuid;

use crate::db::Database;
use crate::db::events::NotificationListener;
use crate::models::event::{Audience, Signal};
use crate::state::AppState;

/// The number of signals that a socket may fall behind before it is resynchronised.
const CHANNEL_CAPACITY: usize = 32;
const RECONNECT_DELAY: Duration = Duration::from_secs(1);

type Channels = HashMap<Uuid, broadcast::Sender<Signal>>;

/// One broadcast channel for each connected user.
#[derive(Clone, Default)]
pub struct EventHub(Arc<Mutex<Channels>>);

pub struct Subscription {
    hub: EventHub,
    user_id: Uuid,
    receiver: broadcast::Receiver<Signal>,
}

impl EventHub {
    pub fn subscribe(&self, user_id: Uuid) -> Subscription {
        let receiver = self
            .lock_channels()
            .entry(user_id)
            .or_insert_with(|| broadcast::Sender::new(CHANNEL_CAPACITY))
            .subscribe();
        Subscription {
            hub: self.clone(),
            user_id,
            receiver,
        }
    }

    fn dispatch_signal(&self, audience: Audience, signal: Signal) {
        let channels = self.lock_channels();
        let senders = match audience {
            Audience::User(user_id) => Vec::from_iter(channels.get(&user_id)),
            Audience::Everyone => Vec::from_iter(channels.values()),
        };
        for sender in senders {
            // Fails only when the last subscriber has just disconnected.
            sender.send(signal).ok();
        }
    }

    fn lock_channels(&self) -> MutexGuard<'_, Channels> {
        self.0.lock().expect("no holder of the lock panics")
    }
}

impl Subscription {
    pub async fn receive_signal(&mut self) -> Signal {
        // The sender outlives its receivers, so an error means that this receiver lagged.
        self.receiver.recv().await.unwrap_or(Signal::Resynchronize)
    }
}

impl Drop for Subscription {
    fn drop(&mut self) {
        let mut channels = self.hub.lock_channels();
        let sender = channels.get(&self.user_id);
        if sender.is_some_and(|sender| sender.receiver_count() == 1) {
            channels.remove(&self.user_id);
        }
    }
}

pub async fn relay_notifications(state: AppState, mut listener: NotificationListener) {
    let relay = async {
        loop {
            match listener.receive_notification().await {
                Ok(notification) => state
                    .events
                    .dispatch_signal(notification.audience, notification.signal),
                Err(error) => {
                    tracing::warn!("LISTEN was interrupted: {error:#}");
                    listener = reconnect_listener(&state.database).await;
                    state
                        .events
                        .dispatch_signal(Audience::Everyone, Signal::Resynchronize);
                }
            }
        }
    };
    state.shutdown.run_until_cancelled(relay).await;
}

async fn reconnect_listener(database: &Database) -> NotificationListener {
    loop {
        match NotificationListener::connect(database).await {
            Ok(listener) => return listener,
            Err(error) => tracing::warn!("cannot resume LISTEN: {error}"),
        }
        tokio::time::sleep(RECONNECT_DELAY).await;
    }
}

#[cfg(test)]
mod tests {
    use super::*;
    use crate::models::event::ServerEvent;

    #[tokio::test]
    async fn lagging_subscriber_is_resynchronized() {
        let hub = EventHub::default();
        let mut subscription = hub.subscribe(Uuid::new_v4());

        for _ in 0..=CHANNEL_CAPACITY {
            hub.dispatch_signal(Audience::Everyone, Signal::Event(ServerEvent::ShopItems));
        }

        assert_eq!(subscription.receive_signal().await, Signal::Resynchronize);
    }

    #[test]
    fn channel_is_removed_with_its_last_subscriber() {
        let hub = EventHub::default();
        let user_id = Uuid::new_v4();
        let (first, second) = (hub.subscribe(user_id), hub.subscribe(user_id));

        drop(first);
        assert_eq!(hub.lock_channels().len(), 1);
        drop(second);
        assert_eq!(hub.lock_channels().len(), 0);
    }
}
