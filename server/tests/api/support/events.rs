use std::time::Duration;

use futures_util::StreamExt;
use serde_json::Value;
use tokio::net::TcpStream;
use tokio_tungstenite::tungstenite::Message;
use tokio_tungstenite::{MaybeTlsStream, WebSocketStream, connect_async};

const RECEIVE_TIMEOUT: Duration = Duration::from_secs(60);

/// A WebSocket client of `/events`.
pub struct EventClient(WebSocketStream<MaybeTlsStream<TcpStream>>);

impl EventClient {
    /// `address` is a host and port, with or without `http://`.
    pub async fn connect(address: &str) -> Self {
        let url = format!("ws://{}/events", address.trim_start_matches("http://"));
        Self(connect_async(url).await.unwrap().0)
    }

    /// Returns the dataset of the next event, or `None` when the server closes the connection.
    pub async fn receive_dataset(&mut self) -> Option<String> {
        loop {
            let message = tokio::time::timeout(RECEIVE_TIMEOUT, self.0.next())
                .await
                .expect("no event arrived");
            match message?.ok()? {
                Message::Text(text) => {
                    let event: Value = serde_json::from_str(&text).unwrap();
                    return Some(event["dataset"].as_str().unwrap().to_owned());
                }
                Message::Close(_) => return None,
                _ => {}
            }
        }
    }

    pub async fn wait_for_dataset(&mut self, dataset: &str) {
        while self.receive_dataset().await.expect("the connection closed") != dataset {}
    }
}
