//! Checks of weather and NOTAM imports on recorded provider replies.

use chrono::DateTime;
use serde_json::Value;
use sqlx::PgPool;
use trawers_server::jobs::refresh_notams;
use trawers_server::models::{Notam, WeatherReportKind};
use trawers_server::notam::build_notams;
use trawers_server::providers::{autorouter, aviationweather, imgw};
use trawers_server::weather::sigmet::build_sigmets;

use crate::support::{
    TestApp, get_dataset_path, mock_autorouter, read_dataset_file, start_with_autorouter,
};

const NOTAM_SNAPSHOT_DATES: [&str; 2] = ["2026-06-10", "2026-11-22"];
const REPORT_KINDS: [(WeatherReportKind, &str); 2] = [
    (WeatherReportKind::Metar, "metar"),
    (WeatherReportKind::Taf, "taf"),
];

/// Returns the name and content of each file of `provider` that starts with `prefix`; at least one.
fn read_recordings(provider: &str, prefix: &str) -> Vec<(String, Value)> {
    let recordings: Vec<_> = std::fs::read_dir(get_dataset_path(&format!("poland/{provider}")))
        .unwrap()
        .map(|entry| entry.unwrap().file_name().into_string().unwrap())
        .filter(|name| name.starts_with(prefix))
        .map(|name| {
            let content =
                serde_json::from_slice(&read_dataset_file(&format!("poland/{provider}/{name}")))
                    .unwrap();
            (name, content)
        })
        .collect();
    assert!(
        !recordings.is_empty(),
        "poland/{provider} has no {prefix} file"
    );
    recordings
}

fn list_items(array: &Value) -> Vec<Value> {
    array.as_array().unwrap().clone()
}

fn read_notam_records(date: &str) -> Vec<Value> {
    list_items(&read_recordings("autorouter", &format!("notam_{date}"))[0].1["rows"])
}

/// Builds each record by itself and before its start, so that none is paired or dropped.
fn build_each_notam(date: &str) -> Vec<Notam> {
    autorouter::parse_rows(read_notam_records(date))
        .chunks(1)
        .flat_map(|row| build_notams(row, DateTime::UNIX_EPOCH))
        .collect()
}

fn build_all_notams() -> Vec<Notam> {
    NOTAM_SNAPSHOT_DATES
        .into_iter()
        .flat_map(build_each_notam)
        .collect()
}

#[sqlx::test]
#[ignore = "needs DATASET_DIRECTORY"]
async fn imports_every_imgw_report(pool: PgPool) {
    let app = TestApp::start(pool).await;
    for (kind, prefix) in REPORT_KINDS {
        for (name, reply) in read_recordings("imgw", prefix) {
            app.providers.reset().await;
            app.mock_provider_json("/imgw/data/last", &reply).await;

            let reports = imgw::fetch_reports(&app.state, kind).await.unwrap();

            assert_eq!(
                reports.len(),
                reply.to_string().matches("\"message\":").count(),
                "{name}"
            );
        }
    }
}

#[test]
#[ignore = "needs DATASET_DIRECTORY"]
fn imports_every_imgw_sigmet() {
    for (name, reply) in read_recordings("imgw", "sigmet") {
        let sigmets = build_sigmets(
            imgw::parse_sigmets(list_items(&reply)).unwrap(),
            DateTime::UNIX_EPOCH,
        );

        assert_eq!(sigmets.len(), list_items(&reply).len(), "{name}");
        assert!(
            sigmets
                .iter()
                .all(|sigmet| sigmet.geometry.is_some() && sigmet.hazard != "UNKNOWN"),
            "{name}"
        );
    }
}

#[test]
#[ignore = "needs DATASET_DIRECTORY"]
fn imports_every_aviationweather_report() {
    for (kind, prefix) in REPORT_KINDS {
        for (name, reply) in read_recordings("aviationweather", prefix) {
            assert_eq!(
                aviationweather::parse_reports(kind, list_items(&reply)).len(),
                list_items(&reply).len(),
                "{name}"
            );
        }
    }
}

#[test]
#[ignore = "needs DATASET_DIRECTORY"]
fn imports_every_aviationweather_sigmet() {
    for (name, reply) in read_recordings("aviationweather", "isigmet") {
        let expected_count = reply.to_string().matches("\"rawSigmet\":").count();

        assert_eq!(
            aviationweather::parse_sigmets(list_items(&reply)).len(),
            expected_count,
            "{name}"
        );
    }
}

#[test]
#[ignore = "needs DATASET_DIRECTORY"]
fn imports_all_notams_with_expected_headers() {
    let mut notam_count = 0;
    for date in NOTAM_SNAPSHOT_DATES {
        let reference = read_dataset_file(&format!("messages/notam-epww-{date}.expected.jsonl"));
        let expected_headers = serde_json::Deserializer::from_slice(&reference)
            .into_iter::<Value>()
            .map(Result::unwrap);
        for (notam, expected) in build_each_notam(date).iter().zip(expected_headers) {
            let actual = serde_json::to_value(notam).unwrap();
            for (key, expected_key) in [
                ("id", "id"),
                ("qCode", "q_code"),
                ("locations", "locations"),
                ("fromUtc", "from_utc"),
                ("toUtc", "to_utc"),
                ("permanent", "is_permanent"),
                ("estimatedEnd", "is_estimated"),
            ] {
                assert_eq!(actual[key], expected[expected_key], "{key} of {}", notam.id);
            }
            for key in ["lat", "lon"] {
                let error_deg =
                    actual["qCircle"][key].as_f64().unwrap() - expected[key].as_f64().unwrap();
                assert!(error_deg.abs() < 1e-4, "{key} of {}", notam.id);
            }
            notam_count += 1;
        }
    }
    assert_eq!(notam_count, 1137);
}

#[test]
#[ignore = "needs DATASET_DIRECTORY"]
fn expands_all_notam_schedules() {
    let scheduled: Vec<Notam> = build_all_notams()
        .into_iter()
        .filter(|notam| notam.schedule.is_some())
        .collect();
    let unexpanded: Vec<_> = scheduled
        .iter()
        .filter(|notam| notam.periods.is_none())
        .map(|notam| &notam.schedule)
        .collect();

    assert_eq!(scheduled.len(), 106);
    assert!(unexpanded.is_empty(), "{unexpanded:?}");
}

#[test]
#[ignore = "needs DATASET_DIRECTORY"]
fn finds_exact_area_of_most_notams_with_lateral_limits() {
    let notams = build_all_notams();
    let (exact, approximate): (Vec<_>, Vec<_>) = notams
        .iter()
        .filter(|notam| {
            notam.text.contains("LATERAL LIMITS") || notam.text.contains("GRANICE POZIOME")
        })
        .partition(|notam| notam.exact_geometry);

    println!(
        "{} exact areas, {} Q-line circles",
        exact.len(),
        approximate.len()
    );
    assert!(exact.len() >= 9 * approximate.len());
}

#[sqlx::test]
#[ignore = "needs DATASET_DIRECTORY"]
async fn serves_snapshot_with_268_language_pairs(pool: PgPool) {
    let mut records = read_notam_records("2026-11-22");
    let mut codes: Vec<String> = records
        .iter()
        .map(|record| record["itema"][0].as_str().unwrap().to_owned())
        .collect();
    codes.sort();
    codes.dedup();
    // An estimated end keeps the recorded NOTAMs in force today.
    for record in &mut records {
        record["estimation"] = "EST".into();
    }
    let app = start_with_autorouter(pool, &codes).await;
    mock_autorouter(&app, records).await;

    app.run_job(&refresh_notams::JOB).await.unwrap();

    let notams = list_items(&app.get_json("/notams").await["notams"]);
    assert_eq!(
        notams
            .iter()
            .filter(|notam| notam["idPl"].is_string())
            .count(),
        268
    );
    assert_eq!(notams.len(), 620 - 268);
}
