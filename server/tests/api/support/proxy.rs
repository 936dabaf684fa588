use sqlx::postgres::PgConnectOptions;
use sqlx::{ConnectOptions, PgPool};
use tokio::io::copy_bidirectional;
use tokio::net::{TcpListener, TcpStream};
use tokio::sync::watch;

/// A TCP proxy in front of the test database, to simulate an outage.
pub struct DatabaseProxy {
    pub database_url: String,
    is_connected: watch::Sender<bool>,
}

impl DatabaseProxy {
    pub async fn start(pool: &PgPool) -> Self {
        let options = PgConnectOptions::clone(&pool.connect_options());
        let target = (options.get_host().to_owned(), options.get_port());
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let database_url = options
            .host("127.0.0.1")
            .port(listener.local_addr().unwrap().port())
            .to_url_lossy()
            .to_string();
        let (is_connected, receiver) = watch::channel(true);
        tokio::spawn(async move {
            while let Ok((client, _)) = listener.accept().await {
                tokio::spawn(forward_connection(client, target.clone(), receiver.clone()));
            }
        });
        Self {
            database_url,
            is_connected,
        }
    }

    /// Closes the open connections, and each new one until [`Self::reconnect`].
    pub fn disconnect(&self) {
        self.is_connected.send_replace(false);
    }

    pub fn reconnect(&self) {
        self.is_connected.send_replace(true);
    }
}

async fn forward_connection(
    mut client: TcpStream,
    target: (String, u16),
    mut is_connected: watch::Receiver<bool>,
) {
    let mut database = TcpStream::connect(target).await.unwrap();
    tokio::select! {
        biased;
        _ = is_connected.wait_for(|&value| !value) => {}
        _ = copy_bidirectional(&mut client, &mut database) => {}
    }
}
