//! The server binary under restarts, outages and a second instance.

use std::time::Duration;

use serde_json::Value;
use sqlx::PgPool;
use tokio::net::{TcpListener, TcpStream};
use wiremock::matchers::path;
use wiremock::{Mock, ResponseTemplate};

use crate::support::*;

const WEST_TILE_PATH: &str = "/skadi/N50/N50E019.hgt.gz";
const EAST_TILE_PATH: &str = "/skadi/N50/N50E020.hgt.gz";

/// The database and the providers of a process; `app` itself runs no job.
async fn start_with_providers(pool: PgPool) -> TestApp {
    let app = TestApp::start_with(pool, &[("TERRAIN_BOUNDS", "50,19,51,21")]).await;
    app.mock_features(AIRSPACE_PATH, &[build_airspace("z1", "EPTS1", 9)])
        .await;
    app.mock_skadi_tile(WEST_TILE_PATH, 300).await;
    app.mock_skadi_tile(EAST_TILE_PATH, 400).await;
    app
}

async fn stall_first_request(app: &TestApp, provider_path: &str) {
    let response = ResponseTemplate::new(503).set_delay(Duration::from_mins(10));
    Mock::given(path(provider_path))
        .respond_with(response)
        .up_to_n_times(1)
        .with_priority(1)
        .mount(&app.providers)
        .await;
}

async fn wait_for_import(server: &ServerProcess, api_path: &str) -> Value {
    wait_until("the import ends", async || {
        server.get_json(api_path).await["asOfUtc"].is_string()
    })
    .await;
    server.get_json(api_path).await
}

/// Blocks the queries of `table` until the returned transaction ends.
async fn lock_table(pool: &PgPool, table: &str) -> sqlx::PgTransaction<'static> {
    let mut transaction = pool.begin().await.unwrap();
    sqlx::query(sqlx::AssertSqlSafe(format!("LOCK TABLE {table}")))
        .execute(&mut *transaction)
        .await
        .unwrap();
    transaction
}

async fn wait_for_blocked_query(pool: &PgPool, table: &str) {
    let query = "SELECT EXISTS (
        SELECT FROM pg_locks JOIN pg_database ON pg_database.oid = database
        WHERE datname = current_database() AND relation = $1::regclass AND NOT granted)";
    wait_until("a query waits for the lock", async || {
        sqlx::query_scalar(query)
            .bind(table)
            .fetch_one(pool)
            .await
            .unwrap()
    })
    .await;
}

#[sqlx::test]
async fn two_instances_fetch_once_and_both_announce(pool: PgPool) {
    let app = start_with_providers(pool.clone()).await;
    let lock = lock_table(&pool, "zones").await;
    let servers = [
        ServerProcess::start(&app, &[]).await,
        ServerProcess::start(&app, &[]).await,
    ];
    let mut clients = [
        EventClient::connect(&servers[0].address).await,
        EventClient::connect(&servers[1].address).await,
    ];
    lock.rollback().await.unwrap();

    for (server, client) in servers.iter().zip(&mut clients) {
        client.wait_for_dataset("zones").await;
        assert_eq!(server.get_json("/zones").await["zones"][0]["id"], "z1");
        wait_for_import(server, "/terrain").await;
    }

    assert_eq!(app.count_provider_requests(AIRSPACE_PATH).await, 1);
    assert_eq!(app.count_provider_requests(WEST_TILE_PATH).await, 1);
}

#[sqlx::test]
async fn resumes_terrain_import_after_kill(pool: PgPool) {
    let app = start_with_providers(pool).await;
    stall_first_request(&app, EAST_TILE_PATH).await;
    let server = ServerProcess::start(&app, &[]).await;
    wait_until("the second tile is requested", async || {
        app.count_provider_requests(EAST_TILE_PATH).await == 1
    })
    .await;

    server.kill().await;
    let terrain = wait_for_import(&ServerProcess::start(&app, &[]).await, "/terrain").await;

    assert_eq!(terrain["tiles"].as_array().unwrap().len(), 2);
    assert_eq!(app.count_provider_requests(WEST_TILE_PATH).await, 1);
}

#[sqlx::test]
async fn repeats_import_that_was_killed_in_its_transaction(pool: PgPool) {
    let app = start_with_providers(pool.clone()).await;
    let lock = lock_table(&pool, "zones").await;
    let server = ServerProcess::start(&app, &[]).await;
    wait_for_blocked_query(&pool, "zones").await;

    server.kill().await;
    lock.rollback().await.unwrap();
    let zones = wait_for_import(&ServerProcess::start(&app, &[]).await, "/zones").await;

    assert_eq!(zones["zones"][0]["id"], "z1");
}

#[sqlx::test]
async fn serves_cache_during_database_outage_and_catches_up(pool: PgPool) {
    let app = start_with_providers(pool.clone()).await;
    let proxy = DatabaseProxy::start(&pool).await;
    let server = ServerProcess::start(&app, &[("DATABASE_URL", &proxy.database_url)]).await;
    let mut client = EventClient::connect(&server.address).await;
    // Notifications arrive in order, so after this event none can still invalidate the zones.
    wait_for_import(&server, "/zones").await;
    sqlx::query("SELECT pg_notify('dataset_changed', 'sigwx')")
        .execute(&pool)
        .await
        .unwrap();
    client.wait_for_dataset("sigwx").await;
    let expected = server.get_json("/zones").await;

    proxy.disconnect();
    sqlx::query(r#"UPDATE zones SET data = data || '{"name": "EDITED"}'"#)
        .execute(&pool)
        .await
        .unwrap();
    assert_eq!(server.get("/health").await.status(), 503);
    assert_eq!(server.get_json("/zones").await, expected);
    assert_eq!(
        server.get_json("/aerodromes").await["code"],
        "database_unavailable"
    );

    proxy.reconnect();
    client.wait_for_dataset("zones").await;
    assert_eq!(
        server.get_json("/zones").await["zones"][0]["name"],
        "EDITED"
    );
}

#[sqlx::test]
async fn repeats_import_that_lost_database(pool: PgPool) {
    let app = start_with_providers(pool.clone()).await;
    let proxy = DatabaseProxy::start(&pool).await;
    let lock = lock_table(&pool, "zones").await;
    let server = ServerProcess::start(&app, &[("DATABASE_URL", &proxy.database_url)]).await;
    wait_for_blocked_query(&pool, "zones").await;

    proxy.disconnect();
    assert_eq!(server.get("/health").await.status(), 503);
    lock.rollback().await.unwrap();
    proxy.reconnect();

    assert_eq!(
        wait_for_import(&server, "/zones").await["zones"][0]["id"],
        "z1"
    );
}

#[sqlx::test]
async fn sigterm_finishes_open_request_and_closes_event_streams(pool: PgPool) {
    let app = start_with_providers(pool.clone()).await;
    let server = ServerProcess::start(&app, &[("REQUEST_TIMEOUT_SECONDS", "600")]).await;
    let event_stream = server.get("/events").await;
    let lock = lock_table(&pool, "aerodrome_corrections").await;

    let (response, ()) = tokio::join!(server.get("/aerodromes"), async {
        wait_for_blocked_query(&pool, "aerodrome_corrections").await;
        server.send_signal("TERM").await;
        wait_until("the port closes", async || {
            TcpStream::connect(&server.address).await.is_err()
        })
        .await;
        lock.rollback().await.unwrap();
    });

    assert_eq!(response.status(), 200);
    assert!(server.wait_for_exit().await.success());
    assert!(event_stream.bytes().await.is_ok());
}

#[sqlx::test]
async fn names_setting_that_prevents_start(pool: PgPool) {
    let app = TestApp::start(pool.clone()).await;
    let proxy = DatabaseProxy::start(&pool).await;
    proxy.disconnect();
    let busy_port = TcpListener::bind("127.0.0.1:0").await.unwrap();
    let busy_address = busy_port.local_addr().unwrap().to_string();

    for (name, value) in [
        ("DATABASE_URL", ""),
        ("DATABASE_URL", &proxy.database_url),
        ("BIND_ADDRESS", &busy_address),
        ("PANSA_BASE_URL", "pansa.example"),
        ("TERRAIN_BOUNDS", "56,13,48,25"),
        ("REFRESH_INTERVAL_SECONDS", "0"),
    ] {
        let output = build_server_command(&app, &[(name, value)])
            .output()
            .await
            .unwrap();

        let message = String::from_utf8_lossy(&output.stderr);
        assert!(
            !output.status.success() && message.contains(name),
            "{name}: {message}"
        );
    }
}

#[sqlx::test]
async fn keeps_refreshing_after_stall_longer_than_poll_interval(pool: PgPool) {
    let app = start_with_providers(pool).await;
    let server = ServerProcess::start(&app, &[("REFRESH_INTERVAL_SECONDS", "1")]).await;
    wait_for_import(&server, "/zones").await;

    server.send_signal("STOP").await;
    tokio::time::sleep(Duration::from_secs(4)).await;
    let request_count = app.count_provider_requests(AIRSPACE_PATH).await;
    server.send_signal("CONT").await;

    wait_until("three more refreshes start", async || {
        app.count_provider_requests(AIRSPACE_PATH).await >= request_count + 3
    })
    .await;
}
