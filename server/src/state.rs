use sqlx::PgPool;
use tokio::sync::{broadcast, watch};

use crate::auth::Auth;
use crate::cache::ResponseCache;
use crate::config::Config;
use crate::models::DatasetName;
use crate::providers::ProviderClient;
use crate::server::StartError;
use crate::storage::Storage;

const EVENT_CHANNEL_CAPACITY: usize = 64;

/// What handlers and jobs share. It holds nothing that a restart would lose.
pub struct AppState {
    pub config: Config,
    pub pool: PgPool,
    pub auth: Auth,
    pub cache: ResponseCache,
    pub provider_client: ProviderClient,
    pub storage: Storage,
    /// Carries the name of each changed dataset to the clients of `/events`.
    pub events: broadcast::Sender<DatasetName>,
    /// Turns true when the server stops accepting requests.
    pub is_shutting_down: watch::Sender<bool>,
}

impl AppState {
    pub fn new(config: Config, pool: PgPool) -> Result<Self, StartError> {
        Ok(Self {
            pool,
            auth: Auth::new(&config.auth)?,
            cache: ResponseCache::default(),
            provider_client: ProviderClient::new(config.provider_timeout)
                .map_err(StartError::ProviderClient)?,
            storage: Storage::open(&config.storage_directory).map_err(StartError::Storage)?,
            events: broadcast::Sender::new(EVENT_CHANNEL_CAPACITY),
            is_shutting_down: watch::Sender::new(false),
            config,
        })
    }

    pub async fn wait_for_shutdown(&self) {
        // The sender is a field of `self`, so the channel cannot close.
        let _ = self
            .is_shutting_down
            .subscribe()
            .wait_for(|&value| value)
            .await;
    }
}
