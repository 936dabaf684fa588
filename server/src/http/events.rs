use std::sync::Arc;
use std::time::Duration;

use axum::body::Bytes;
use axum::extract::State;
use axum::extract::ws::rejection::WebSocketUpgradeRejection;
use axum::extract::ws::{CloseFrame, Message, WebSocket, WebSocketUpgrade, close_code};
use axum::response::sse::{Event, KeepAlive, Sse};
use axum::response::{IntoResponse, Response};
use futures_util::{Stream, StreamExt, stream};
use tokio::sync::broadcast::error::RecvError;
use tokio::time::{Instant, interval_at, timeout};

use crate::models::{DatasetEvent, DatasetName};
use crate::state::AppState;

/// Clients send only control frames. The default read buffer would take 128 KiB per connection.
const SOCKET_BUFFER_BYTES: usize = 1024;
/// Keeps proxies from closing an idle connection, and reveals a client that has gone.
const KEEP_ALIVE_INTERVAL: Duration = Duration::from_secs(30);
const SEND_TIMEOUT: Duration = Duration::from_secs(30);

/// One JSON message per changed dataset, over WebSocket if the request asks for the upgrade and as
/// server-sent events otherwise.
#[utoipa::path(get, path = "/events", responses(
    (status = 101, description = "WebSocket with one text message per change"),
    (status = 200, body = DatasetEvent, content_type = "text/event-stream"),
))]
pub async fn stream_events(
    State(state): State<Arc<AppState>>,
    upgrade: Result<WebSocketUpgrade, WebSocketUpgradeRejection>,
) -> Response {
    let messages = subscribe_to_changes(state);
    match upgrade {
        Ok(upgrade) => upgrade
            .read_buffer_size(SOCKET_BUFFER_BYTES)
            .max_frame_size(SOCKET_BUFFER_BYTES)
            .max_message_size(SOCKET_BUFFER_BYTES)
            .on_upgrade(|socket| forward_to_socket(messages, socket)),
        Err(_) => {
            Sse::new(messages.map(|message| Ok::<_, axum::Error>(Event::default().data(message))))
                .keep_alive(KeepAlive::new().interval(KEEP_ALIVE_INTERVAL))
                .into_response()
        }
    }
}

/// Returns the serialised events from now until the server shuts down.
fn subscribe_to_changes(state: Arc<AppState>) -> impl Stream<Item = String> {
    stream::unfold(state.events.subscribe(), |mut receiver| async {
        let datasets = match receiver.recv().await {
            Ok(dataset) => vec![dataset],
            // The client missed events, so any dataset may have changed.
            Err(RecvError::Lagged(_)) => DatasetName::ALL.to_vec(),
            Err(RecvError::Closed) => return None,
        };
        Some((stream::iter(datasets), receiver))
    })
    .flatten()
    .map(|dataset| serde_json::json!(DatasetEvent { dataset }).to_string())
    .take_until(async move { state.wait_for_shutdown().await })
}

async fn forward_to_socket(messages: impl Stream<Item = String>, mut socket: WebSocket) {
    let mut messages = std::pin::pin!(messages);
    let mut keep_alive = interval_at(Instant::now() + KEEP_ALIVE_INTERVAL, KEEP_ALIVE_INTERVAL);
    loop {
        let outgoing = tokio::select! {
            message = messages.next() => match message {
                Some(text) => Message::text(text),
                None => Message::Close(Some(CloseFrame {
                    code: close_code::RESTART,
                    reason: "server shutdown".into(),
                })),
            },
            _ = keep_alive.tick() => Message::Ping(Bytes::new()),
            incoming = socket.recv() => match incoming {
                Some(Ok(_)) => continue,
                Some(Err(_)) | None => return,
            },
        };
        let is_closing = matches!(outgoing, Message::Close(_));
        let is_sent = matches!(
            timeout(SEND_TIMEOUT, socket.send(outgoing)).await,
            Ok(Ok(()))
        );
        if is_closing || !is_sent {
            return;
        }
    }
}
