use serde_json::{Value, json};
use sqlx::PgPool;
use trawers_server::jobs::{refresh_aerodromes, refresh_ourairports};
use wiremock::ResponseTemplate;

use crate::support::*;

const CSV_PATH: &str = "/ourairports/airports.csv";
const CSV: &str = "\
id,ident,type,name,latitude_deg,longitude_deg,elevation_ft,iso_country,icao_code,gps_code,home_link
1,PL-0001,small_airport,Polana,52.25,20.5,300,PL,,EPXA,https://polana.example
2,CZ-0001,small_airport,\"Louka, North\",49.9,17.1,,CZ,,LKXA,
3,LKXB,small_airport,Bad Row,north,17.1,,CZ,,,
4,KXYZ,large_airport,Far Away,40.0,-74.0,10,US,KXYZ,,
5,CZ-0002,closed,Closed Field,49.8,17.0,,CZ,,,
";

fn build_airport() -> Value {
    let build_direction = |designator: &str, heading: u16| {
        json!({
            "designator": designator, "trueHeading": heading, "surface": {"mainComposite": 2},
            "dimension": {"length": {"value": 800, "unit": 0}},
        })
    };
    build_point_feature(json!({
        "_id": "a1", "name": "POLANA/GÓRKI", "type": 2, "icaoCode": "EPXA",
        "elevation": {"value": 100, "unit": 0},
        "frequencies": [{"value": "122.300", "type": 16}],
        "runways": [build_direction("27", 274), build_direction("09", 94)],
        "telephoneServices": null,
    }))
}

async fn start_with_aerodromes(pool: PgPool) -> TestApp {
    let app = TestApp::start(pool).await;
    app.mock_provider(CSV_PATH, ResponseTemplate::new(200).set_body_string(CSV))
        .await;
    app.mock_features(
        AIRPORT_PATH,
        &[build_airport(), json!({"properties": {"name": "BAD"}})],
    )
    .await;
    app.run_job(&refresh_ourairports::JOB).await.unwrap();
    app.run_job(&refresh_aerodromes::JOB).await.unwrap();
    app
}

#[sqlx::test]
async fn merges_openaip_record_with_ourairports_website(pool: PgPool) {
    let reply = start_with_aerodromes(pool)
        .await
        .get_json("/aerodromes")
        .await;

    let expected = json!({
        "id": "a1", "icao": "EPXA", "name": "Polana-Górki", "kind": "CIVIL", "country": "PL",
        "lat": 52.25, "lon": 20.5, "elevationFt": 328,
        "runways": [{"designator": "09/27", "lengthM": 800, "surface": "GRASS", "trueHeadingDeg": 94}],
        "frequencies": [{"label": "Radio", "mhz": "122.300"}], "phones": [],
        "website": "https://polana.example", "registryNo": null, "charts": [],
    });
    assert_eq!(reply["aerodromes"][0], expected);
}

#[sqlx::test]
async fn adds_only_open_neighbouring_aerodromes(pool: PgPool) {
    let reply = start_with_aerodromes(pool)
        .await
        .get_json("/aerodromes")
        .await;

    let codes: Vec<_> = reply["aerodromes"]
        .as_array()
        .unwrap()
        .iter()
        .map(|aerodrome| &aerodrome["icao"])
        .collect();
    assert_eq!(codes, ["EPXA", "LKXA"]);
}

#[sqlx::test]
async fn serves_correction_without_restart(pool: PgPool) {
    let app = start_with_aerodromes(pool.clone()).await;
    app.get_json("/aerodromes").await;

    sqlx::query(
        "INSERT INTO aerodrome_corrections (aerodrome_key, registry_no) VALUES ('EPXA', '42')",
    )
    .execute(&pool)
    .await
    .unwrap();

    wait_until("the correction is served", async || {
        app.get_json("/aerodromes").await["aerodromes"][0]["registryNo"] == "42"
    })
    .await;
}

#[sqlx::test]
async fn keeps_correction_across_import(pool: PgPool) {
    let app = start_with_aerodromes(pool.clone()).await;
    let frequencies = json!([{"label": "Polana Radio", "mhz": "118.005"}]);
    sqlx::query("INSERT INTO aerodrome_corrections (aerodrome_key, frequencies) VALUES ('a1', $1)")
        .bind(&frequencies)
        .execute(&pool)
        .await
        .unwrap();

    app.run_job(&refresh_aerodromes::JOB).await.unwrap();

    assert_eq!(
        app.get_json("/aerodromes").await["aerodromes"][0]["frequencies"],
        frequencies
    );
}

#[sqlx::test]
async fn database_refuses_malformed_frequency_correction(pool: PgPool) {
    for frequencies in [
        json!([{"label": "Radio", "mhz": 118.005}]),
        json!([{"mhz": "118.005"}]),
        json!(["118.005"]),
    ] {
        let insert = sqlx::query(
            "INSERT INTO aerodrome_corrections (aerodrome_key, frequencies) VALUES ('a1', $1)",
        );

        let error = insert.bind(&frequencies).execute(&pool).await.unwrap_err();

        assert!(
            error
                .to_string()
                .contains("frequencies_have_string_label_and_mhz"),
            "{error}"
        );
    }
}

#[sqlx::test]
async fn survives_openaip_failures(pool: PgPool) {
    let app = start_with_aerodromes(pool).await;
    let export = build_feature_collection(&[build_airport()]).to_string();

    assert_survives_provider_failures(
        &app,
        &refresh_aerodromes::JOB,
        AIRPORT_PATH,
        export.as_bytes(),
        "/aerodromes",
    )
    .await;
}

#[sqlx::test]
async fn survives_ourairports_failures(pool: PgPool) {
    let app = start_with_aerodromes(pool).await;
    let expected = app.get_json("/aerodromes").await;

    for failure in ProviderFailure::ALL {
        failure
            .assert_job_fails(&app, &refresh_ourairports::JOB, CSV_PATH, CSV.as_bytes())
            .await;
        app.run_job(&refresh_aerodromes::JOB).await.unwrap();

        assert_eq!(
            app.get_json("/aerodromes").await["aerodromes"],
            expected["aerodromes"],
            "after {failure:?}"
        );
    }
}
