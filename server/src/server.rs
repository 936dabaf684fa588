//! Start-up and shutdown.

use std::io;
use std::net::SocketAddr;
use std::sync::Arc;

use axum::serve::ListenerExt;
use tokio::net::TcpListener;
use tokio::signal::unix::{SignalKind, signal};
use tokio_cron_scheduler::JobSchedulerError;

use crate::auth::AuthSetupError;
use crate::config::Config;
use crate::state::AppState;
use crate::{db, http, jobs, notifications};

#[derive(Debug, thiserror::Error)]
pub enum StartError {
    #[error("cannot use the database at DATABASE_URL: {0}")]
    Database(#[from] sqlx::Error),
    #[error("cannot migrate the database: {0}")]
    Migration(#[from] sqlx::migrate::MigrateError),
    #[error("cannot create STORAGE_DIRECTORY: {0}")]
    Storage(io::Error),
    #[error("cannot listen on BIND_ADDRESS {0}: {1}")]
    Bind(SocketAddr, io::Error),
    #[error("cannot create the provider HTTP client: {0}")]
    ProviderClient(reqwest::Error),
    #[error("cannot start the job scheduler: {0}")]
    Scheduler(#[from] JobSchedulerError),
    #[error(transparent)]
    Auth(#[from] AuthSetupError),
    #[error(transparent)]
    Io(#[from] io::Error),
}

/// Serves requests and runs the jobs until SIGTERM or SIGINT, then finishes the open requests.
/// A running job is abandoned: its transaction rolls back and the next start repeats it.
pub async fn run(config: Config) -> Result<(), StartError> {
    let address = config.bind_address;
    let listener = TcpListener::bind(address)
        .await
        .map_err(|error| StartError::Bind(address, error))?;
    let pool = db::connect_and_migrate(&config.database).await?;
    let state = Arc::new(AppState::new(config, pool)?);
    spawn_signal_handler(state.clone())?;
    #[cfg(all(target_os = "linux", target_env = "gnu"))]
    tokio::spawn(crate::memory::trim_heap_periodically());
    let mut scheduler = jobs::start_scheduler(state.clone()).await?;
    serve(state, listener).await?;
    Ok(scheduler.shutdown().await?)
}

/// Serves the API on `listener` until `state.is_shutting_down` turns true.
pub async fn serve(state: Arc<AppState>, listener: TcpListener) -> Result<(), StartError> {
    // Subscribing comes first: a reply cached before it could miss its invalidation.
    let database_listener = notifications::connect_listener(&state).await?;
    tracing::info!("listening on {}", listener.local_addr()?);

    let listener = listener.tap_io(|stream| {
        if let Err(error) = stream.set_nodelay(true) {
            tracing::debug!(%error, "cannot set TCP_NODELAY");
        }
    });
    let service =
        http::build_router(state.clone()).into_make_service_with_connect_info::<SocketAddr>();
    let shutdown_state = state.clone();
    let server = axum::serve(listener, service)
        .with_graceful_shutdown(async move { shutdown_state.wait_for_shutdown().await });
    // A client that stalls in the middle of its headers would otherwise block the exit.
    let drain_deadline = async {
        state.wait_for_shutdown().await;
        tokio::time::sleep(state.config.request_timeout).await;
    };
    tokio::select! {
        result = server => result?,
        () = drain_deadline => tracing::warn!("closed connections that outlasted the request timeout"),
        () = notifications::forward_notifications(state.clone(), database_listener) => {}
    }
    Ok(())
}

fn spawn_signal_handler(state: Arc<AppState>) -> io::Result<()> {
    let mut terminate = signal(SignalKind::terminate())?;
    let mut interrupt = signal(SignalKind::interrupt())?;
    tokio::spawn(async move {
        tokio::select! {
            _ = terminate.recv() => {}
            _ = interrupt.recv() => {}
        }
        tracing::info!("shutting down after the open requests");
        state.is_shutting_down.send_replace(true);
    });
    Ok(())
}
