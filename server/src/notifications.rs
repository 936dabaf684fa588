//! Turns PostgreSQL notifications into cache invalidations and `/events` messages.

use std::sync::Arc;
use std::time::Duration;

use serde::Deserialize;
use serde::de::value::{Error as ValueError, StrDeserializer};
use sqlx::postgres::{PgListener, PgNotification};
use tokio::time::timeout;

use crate::models::DatasetName;
use crate::state::AppState;

/// Table triggers name a dataset whose content changed.
const DATASET_CHANGED_CHANNEL: &str = "dataset_changed";
/// The job runner names a dataset whose `asOfUtc` or status changed, which clients are not told.
pub const STATUS_CHANGED_CHANNEL: &str = "status_changed";

const RECONNECT_DELAY: Duration = Duration::from_secs(1);
const PING_INTERVAL: Duration = Duration::from_secs(30);

pub async fn connect_listener(state: &AppState) -> sqlx::Result<PgListener> {
    let mut listener = PgListener::connect_with(&state.pool).await?;
    listener.eager_reconnect(false);
    listener
        .listen_all([DATASET_CHANGED_CHANNEL, STATUS_CHANGED_CHANNEL])
        .await?;
    Ok(listener)
}

/// Runs until its task is aborted. During a database outage the cached replies stay in service.
pub async fn forward_notifications(state: Arc<AppState>, mut listener: PgListener) {
    loop {
        receive_until_disconnected(&state, listener).await;
        tracing::warn!("lost the database connection; serving cached replies until it returns");
        listener = loop {
            tokio::time::sleep(RECONNECT_DELAY).await;
            if let Ok(listener) = connect_listener(&state).await {
                break listener;
            }
        };
        tracing::info!("reconnected to the database");
        // Notifications sent during the outage are lost, so any dataset may have changed.
        for dataset in DatasetName::ALL {
            announce_change(&state, dataset);
        }
    }
}

async fn receive_until_disconnected(state: &AppState, mut listener: PgListener) {
    loop {
        match timeout(PING_INTERVAL, listener.try_recv()).await {
            Ok(Ok(Some(notification))) => handle_notification(state, &notification),
            Ok(Ok(None) | Err(_)) => return,
            Err(_elapsed) => {
                // A connection that the network dropped silently looks idle until it is used.
                let ping = sqlx::query("SELECT 1").execute(&mut listener);
                if !matches!(timeout(PING_INTERVAL, ping).await, Ok(Ok(_))) {
                    return;
                }
            }
        }
    }
}

fn handle_notification(state: &AppState, notification: &PgNotification) {
    match DatasetName::deserialize(StrDeserializer::<ValueError>::new(notification.payload())) {
        Ok(dataset) if notification.channel() == DATASET_CHANGED_CHANNEL => {
            announce_change(state, dataset)
        }
        Ok(dataset) => state.cache.invalidate(dataset),
        Err(error) => tracing::warn!(%error, "ignored a notification that names no dataset"),
    }
}

fn announce_change(state: &AppState, dataset: DatasetName) {
    state.cache.invalidate(dataset);
    // Sending fails only when no client is connected.
    let _ = state.events.send(dataset);
}
