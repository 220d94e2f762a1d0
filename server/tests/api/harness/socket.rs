use futures_util::{SinkExt, StreamExt};
use serde_json::{Value, json};
use tokio::net::TcpStream;
use tokio_tungstenite::tungstenite::Message;
use tokio_tungstenite::{MaybeTlsStream, WebSocketStream, connect_async};

use super::{Client, WAIT_TIMEOUT};

/// A client of `/events`.
pub struct EventSocket {
    client: Client,
    stream: WebSocketStream<MaybeTlsStream<TcpStream>>,
}

impl EventSocket {
    /// Connects and sends the client's access token.
    pub async fn connect(client: &Client) -> Self {
        let (mut stream, _) = connect_async(format!("ws://{}/events", client.address))
            .await
            .unwrap();
        let handshake = json!({ "accessToken": client.access_token }).to_string();
        stream.send(Message::text(handshake)).await.unwrap();
        Self {
            client: client.clone(),
            stream,
        }
    }

    /// Connects and waits for `ready`. Discards the events of earlier requests that are still
    /// in transit.
    pub async fn subscribe(client: &Client) -> Self {
        let mut socket = Self::connect(client).await;
        assert_eq!(socket.receive_event().await, "ready");
        socket.drain_events().await;
        socket
    }

    /// Returns the type of the next event.
    pub async fn receive_event(&mut self) -> String {
        let message = self.receive_message().await;
        let event: Value = serde_json::from_str(message.to_text().unwrap()).unwrap();
        event["type"].as_str().unwrap().to_owned()
    }

    /// Returns the types of all events published so far. Events arrive in commit order, so it
    /// causes an `account` event and reads up to that one.
    pub async fn drain_events(&mut self) -> Vec<String> {
        self.client
            .patch("/account", json!({}))
            .await
            .assert_status(200);
        let mut events = Vec::new();
        loop {
            let event = self.receive_event().await;
            if event == "account" {
                return events;
            }
            events.push(event);
        }
    }

    pub async fn receive_close_code(&mut self) -> u16 {
        match self.receive_message().await {
            Message::Close(Some(frame)) => frame.code.into(),
            message => panic!("expected a close frame, received {message:?}"),
        }
    }

    async fn receive_message(&mut self) -> Message {
        let result = tokio::time::timeout(WAIT_TIMEOUT, self.stream.next()).await;
        let message = result.expect("timed out waiting for a message");
        message.expect("the socket is open").unwrap()
    }
}
