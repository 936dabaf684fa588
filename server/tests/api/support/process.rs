use std::process::{ExitStatus, Stdio};
use std::time::Duration;

use serde_json::Value;
use tokio::io::{AsyncBufReadExt, BufReader};
use tokio::process::{Child, Command};

use super::TestApp;

const EXIT_TIMEOUT: Duration = Duration::from_secs(60);

/// The server binary with its scheduler, on the database, storage and providers of a [`TestApp`].
pub struct ServerProcess {
    pub address: String,
    child: Child,
}

/// Runs the binary outside the checkout, with no environment other than the app's settings.
pub fn build_server_command(app: &TestApp, overrides: &[(&str, &str)]) -> Command {
    let mut command = Command::new(env!("CARGO_BIN_EXE_trawers-server"));
    command
        .env_clear()
        .envs(app.settings.iter().cloned())
        .env("BIND_ADDRESS", "127.0.0.1:0")
        .envs(overrides.iter().copied())
        .current_dir(std::env::temp_dir())
        .kill_on_drop(true);
    command
}

impl ServerProcess {
    pub async fn start(app: &TestApp, overrides: &[(&str, &str)]) -> Self {
        let mut child = build_server_command(app, overrides)
            .stdout(Stdio::piped())
            .spawn()
            .unwrap();
        let mut lines = BufReader::new(child.stdout.take().unwrap()).lines();
        let address = loop {
            let line = lines
                .next_line()
                .await
                .unwrap()
                .expect("the server exited before it listened");
            if let Some((_, address)) = line.split_once("listening on ") {
                break address.to_owned();
            }
        };
        // The server would block on a full pipe.
        tokio::spawn(async move { while let Ok(Some(_)) = lines.next_line().await {} });
        Self { address, child }
    }

    pub async fn get(&self, path: &str) -> reqwest::Response {
        reqwest::get(format!("http://{}{path}", self.address))
            .await
            .unwrap()
    }

    pub async fn get_json(&self, path: &str) -> Value {
        self.get(path).await.json().await.unwrap()
    }

    pub async fn kill(mut self) {
        self.child.kill().await.unwrap();
    }

    pub async fn send_signal(&self, signal_name: &str) {
        let script = format!("kill -{signal_name} {}", self.child.id().unwrap());
        assert!(
            Command::new("sh")
                .args(["-c", &script])
                .status()
                .await
                .unwrap()
                .success()
        );
    }

    pub async fn wait_for_exit(mut self) -> ExitStatus {
        tokio::time::timeout(EXIT_TIMEOUT, self.child.wait())
            .await
            .expect("the server did not exit")
            .unwrap()
    }
}
