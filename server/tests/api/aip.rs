use chrono::{NaiveDate, TimeDelta};
use serde_json::{Value, json};
use sqlx::PgPool;
use trawers_server::jobs::refresh_aip::JOB;
use wiremock::matchers::path_regex;
use wiremock::{Mock, ResponseTemplate};

use crate::support::{TestApp, assert_survives_provider_failures, list_field_values};

const DATASOURCE: &str = r#"const DATASOURCE = {"tabs": [{"contents": {"en-GB": {"menu": [
    {"id": "ENR", "title": "Significant points", "href": "ENR 4.4-en-GB.html#top"},
    {"id": "AD", "title": "Aerodromes", "children": [
        {"id": "EPBC", "title": "EPBC", "href": "AD 4 EPBC 1-en-GB.html"},
        {"id": "EPKP", "title": "EPKP", "href": "AD 4 EPKP 1-en-GB.html"},
    ]},
]}}}]};"#;
const POINT_PAGE: &str = "<html><table>
    <tr><td>TESTA</td><td>523000N 0201500E</td></tr>
    <tr><td>TESTB</td><td>illegible</td></tr>
    <tr><td>TESTC</td><td>510000N 0190000E</td></tr>
</table></html>";
const AERODROME_PAGE: &str = r#"<html><p>EPBC EPKP</p><table>
    <tr><td>AERODROME CHART</td><td><a href="../documents/AIP VFR/2-1.pdf"></a></td></tr>
</table></html>"#;
const RESOURCES: [(&str, &str); 4] = [
    ("index-v2.html$", "<html></html>"),
    ("datasource.js$", DATASOURCE),
    ("eAIP/ENR", POINT_PAGE),
    ("eAIP/AD", AERODROME_PAGE),
];

async fn start_with_aip(pool: PgPool) -> TestApp {
    let aerodrome = json!({
        "id": "babice", "icao": "EPBC", "name": "Babice", "kind": "CIVIL", "country": "PL", "lat": 52.27, "lon": 20.91,
        "runways": [], "frequencies": [], "phones": [], "charts": [],
    });
    sqlx::query("INSERT INTO aerodromes (id, data) VALUES ('babice', $1)")
        .bind(aerodrome)
        .execute(&pool)
        .await
        .unwrap();
    let app = TestApp::start(pool).await;
    for (pattern, body) in RESOURCES {
        Mock::given(path_regex(pattern))
            .respond_with(ResponseTemplate::new(200).set_body_string(body))
            .mount(&app.providers)
            .await;
    }
    app.run_job(&JOB).await.unwrap();
    app
}

async fn override_resource(app: &TestApp, pattern: &str, response: ResponseTemplate) {
    Mock::given(path_regex(pattern))
        .respond_with(response)
        .with_priority(1)
        .mount(&app.providers)
        .await;
}

async fn get_vfr_effective_date(app: &TestApp) -> NaiveDate {
    app.get_json("/aip").await["volumes"][0]["effectiveDate"]
        .as_str()
        .unwrap()
        .parse()
        .unwrap()
}

/// Makes the VFR issue that is stored disappear from the provider, and returns its date.
async fn withdraw_vfr_issue(app: &TestApp) -> NaiveDate {
    let effective_date = get_vfr_effective_date(app).await;
    let pattern = format!("eaipvfr/.*{}", effective_date.format("%Y_%m_%d"));
    override_resource(app, &pattern, ResponseTemplate::new(404)).await;
    effective_date
}

async fn get_charts(app: &TestApp) -> Value {
    app.get_json("/aerodromes").await["aerodromes"][0]["charts"].take()
}

#[sqlx::test]
async fn serves_tree_of_each_volume(pool: PgPool) {
    let volumes = start_with_aip(pool).await.get_json("/aip").await["volumes"].take();

    assert_eq!(list_field_values(&volumes, "kind"), ["VFR", "IFR", "MIL"]);
    assert_eq!(
        list_field_values(&volumes[0]["nodes"], "id"),
        ["VFR.0", "VFR.1", "VFR.1.0", "VFR.1.1"]
    );
}

#[sqlx::test]
async fn adds_readable_ifr_points_to_nav_points(pool: PgPool) {
    let nav_points = start_with_aip(pool).await.get_json("/navpoints").await["navPoints"].take();

    assert_eq!(list_field_values(&nav_points, "code"), ["TESTA", "TESTC"]);
    assert_eq!(
        ["kind", "lat", "lon"].map(|key| nav_points[0][key].clone()),
        [json!("IFR"), json!(52.5), json!(20.25)]
    );
}

#[sqlx::test]
async fn adds_charts_to_aerodrome_with_vfr_volume_first(pool: PgPool) {
    let app = start_with_aip(pool).await;

    let charts = get_charts(&app).await;

    assert_eq!(list_field_values(&charts, "title"), ["AERODROME CHART"; 3]);
    let url = charts[0]["url"].as_str().unwrap();
    assert!(
        url.contains("/eaipvfr/AIRAC%20AMDT%20VFR%20")
            && url.ends_with("/documents/AIP%20VFR/2-1.pdf"),
        "{url}"
    );
}

#[sqlx::test]
async fn uses_previous_issue_when_cycle_has_no_amendment(pool: PgPool) {
    let app = start_with_aip(pool.clone()).await;
    let current_cycle_date = withdraw_vfr_issue(&app).await;
    sqlx::query("TRUNCATE aip_volumes CASCADE")
        .execute(&pool)
        .await
        .unwrap();

    app.run_job(&JOB).await.unwrap();

    assert_eq!(
        get_vfr_effective_date(&app).await,
        current_cycle_date - TimeDelta::days(28)
    );
}

#[sqlx::test]
async fn never_returns_to_older_issue(pool: PgPool) {
    let app = start_with_aip(pool).await;
    let expected_date = withdraw_vfr_issue(&app).await;

    assert!(app.run_job(&JOB).await.is_err());
    assert_eq!(get_vfr_effective_date(&app).await, expected_date);
}

#[sqlx::test]
async fn one_failed_aerodrome_page_keeps_its_charts(pool: PgPool) {
    let app = start_with_aip(pool).await;
    let expected = get_charts(&app).await;
    override_resource(&app, "EPBC", ResponseTemplate::new(404)).await;

    app.run_job(&JOB).await.unwrap();

    assert_eq!(get_charts(&app).await, expected);
}

#[sqlx::test]
async fn aip_survives_failures_of_each_resource(pool: PgPool) {
    let app = start_with_aip(pool).await;
    let expected = (app.get_json("/navpoints").await, get_charts(&app).await);

    for (pattern, body) in &RESOURCES[1..] {
        assert_survives_provider_failures(&app, &JOB, pattern, body.as_bytes(), "/aip").await;

        assert_eq!(
            (app.get_json("/navpoints").await, get_charts(&app).await),
            expected,
            "{pattern}"
        );
    }
}
