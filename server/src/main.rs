use std::io::IsTerminal;
use std::process::ExitCode;

use tracing_subscriber::EnvFilter;
use trawers_server::config::{Config, Environment};
use trawers_server::{http, server};

const USAGE: &str = "usage: trawers-server [openapi]";

#[tokio::main]
async fn main() -> ExitCode {
    let result = match std::env::args().nth(1).as_deref() {
        None => run_server().await,
        Some("openapi") => print_openapi(),
        Some(_) => Err(USAGE.into()),
    };
    match result {
        Ok(()) => ExitCode::SUCCESS,
        Err(error) => {
            eprintln!("{error}");
            ExitCode::FAILURE
        }
    }
}

async fn run_server() -> Result<(), Box<dyn std::error::Error>> {
    let filter = EnvFilter::try_from_default_env()
        .unwrap_or_else(|_| EnvFilter::new("warn,trawers_server=info"));
    tracing_subscriber::fmt()
        .with_env_filter(filter)
        .with_ansi(std::io::stdout().is_terminal())
        .init();
    let config = Config::from_environment(&Environment::from_iter(std::env::vars()))?;
    Ok(server::run(config).await?)
}

fn print_openapi() -> Result<(), Box<dyn std::error::Error>> {
    println!("{}", http::build_openapi().to_pretty_json()?);
    Ok(())
}
