//! SIGMETs: identity, hazard, area and cancellation.

use std::sync::LazyLock;

use chrono::{DateTime, Utc};
use regex::Regex;

use super::flatten_message;
use crate::models::{Geometry, Ring, Sigmet};
use crate::providers::geojson::RawArea;

/// The phenomena of ICAO Annex 3.
static HAZARD: LazyLock<Regex> = LazyLock::new(|| {
    Regex::new(r"\b(?:(?:(?:OBSC|EMBD|FRQ|SQL) )?TS(?:GR)?|(?:SEV )?(?:TURB|ICE|MTW)|HVY (?:DS|SS)|VA|TC|RDOACT CLD)\b")
        .expect("HAZARD is a valid pattern")
});
static CANCELLATION: LazyLock<Regex> = LazyLock::new(|| {
    Regex::new(r"\bCNL SIGMET (\w+) ([0-9]{6})/[0-9]{6}").expect("CANCELLATION is a valid pattern")
});

/// What both providers say about a SIGMET.
pub struct SigmetBulletin {
    pub fir_code: String,
    /// For example `T01`. It restarts daily.
    pub sequence: String,
    pub message: String,
    pub valid_from: DateTime<Utc>,
    pub valid_to: DateTime<Utc>,
    /// Possibly unclosed outlines; empty if the area is unknown.
    pub rings: Vec<Ring>,
}

/// Returns the SIGMETs that are neither expired at `now` nor cancelled, ordered by id.
pub fn build_sigmets(bulletins: Vec<SigmetBulletin>, now: DateTime<Utc>) -> Vec<Sigmet> {
    let (cancellations, mut warnings): (Vec<_>, Vec<_>) = bulletins
        .into_iter()
        .map(|bulletin| SigmetBulletin {
            message: flatten_message(&bulletin.message),
            ..bulletin
        })
        .partition(|bulletin| CANCELLATION.is_match(&bulletin.message));
    warnings.retain(|warning| {
        warning.valid_to > now
            && !cancellations
                .iter()
                .any(|cancellation| is_cancelled_by(warning, cancellation))
    });
    let mut sigmets: Vec<Sigmet> = warnings.into_iter().map(convert_bulletin).collect();
    sigmets.sort_by(|first, second| first.id.cmp(&second.id));
    sigmets.dedup_by(|sigmet, previous| sigmet.id == previous.id);
    sigmets
}

fn is_cancelled_by(warning: &SigmetBulletin, cancellation: &SigmetBulletin) -> bool {
    CANCELLATION
        .captures(&cancellation.message)
        .is_some_and(|captures| {
            warning.fir_code == cancellation.fir_code
                && warning.sequence == captures[1]
                && warning.valid_from.format("%d%H%M").to_string() == captures[2]
        })
}

fn convert_bulletin(bulletin: SigmetBulletin) -> Sigmet {
    Sigmet {
        id: format!(
            "{}-{}-{}",
            bulletin.fir_code,
            bulletin.valid_from.format("%Y%m%d%H%M"),
            bulletin.sequence
        ),
        hazard: HAZARD
            .find(&bulletin.message)
            .map_or("UNKNOWN", |found| found.as_str())
            .to_owned(),
        fir_code: bulletin.fir_code,
        raw: bulletin.message,
        valid_from: bulletin.valid_from,
        valid_to: bulletin.valid_to,
        geometry: build_geometry(bulletin.rings),
    }
}

/// Part of an area would understate the hazard, so one degenerate ring makes the whole unknown.
fn build_geometry(rings: Vec<Ring>) -> Option<Geometry> {
    let convert_ring = |ring: Ring| ring.into_iter().map(Vec::from).collect();
    let mut polygons: Vec<_> = rings
        .into_iter()
        .map(|ring| vec![convert_ring(ring)])
        .collect();
    let area = match polygons.len() {
        1 => RawArea::Polygon {
            coordinates: polygons.remove(0),
        },
        _ => RawArea::MultiPolygon {
            coordinates: polygons,
        },
    };
    area.to_geometry().ok()
}

#[cfg(test)]
mod tests {
    use chrono::TimeDelta;

    use super::*;

    fn build_bulletin(sequence: &str, valid_from: &str, body: &str) -> SigmetBulletin {
        let valid_from: DateTime<Utc> = valid_from.parse().unwrap();
        SigmetBulletin {
            fir_code: "EPWW".to_owned(),
            sequence: sequence.to_owned(),
            message: format!("EPWW WARSZAWA FIR {body}="),
            valid_from,
            valid_to: valid_from + TimeDelta::hours(4),
            rings: vec![vec![[20.0, 52.0], [21.0, 52.0], [21.0, 53.0]]],
        }
    }

    fn build_at_midnight(bulletins: Vec<SigmetBulletin>) -> Vec<Sigmet> {
        build_sigmets(bulletins, "2027-01-12T00:00:00Z".parse().unwrap())
    }

    #[test]
    fn keeps_equal_sequence_numbers_of_two_days() {
        let sigmets = build_at_midnight(vec![
            build_bulletin("T01", "2027-01-11T22:00:00Z", "FRQ\nTS OBS"),
            build_bulletin("T01", "2027-01-12T00:10:00Z", "EMBD TSGR FCST"),
        ]);
        let hazards: Vec<&str> = sigmets
            .iter()
            .map(|sigmet| sigmet.hazard.as_str())
            .collect();
        assert_eq!(hazards, ["FRQ TS", "EMBD TSGR"]);
    }

    #[test]
    fn cancellation_removes_only_its_target() {
        let sigmets = build_at_midnight(vec![
            build_bulletin("T01", "2027-01-11T22:00:00Z", "FRQ TS OBS"),
            build_bulletin("T01", "2027-01-12T00:10:00Z", "EMBD TS FCST"),
            build_bulletin(
                "T02",
                "2027-01-11T23:00:00Z",
                "CNL SIGMET T01 112200/120200",
            ),
        ]);
        assert_eq!(
            sigmets.iter().map(|sigmet| &sigmet.id).collect::<Vec<_>>(),
            ["EPWW-202701120010-T01"]
        );
    }

    #[test]
    fn drops_expired_sigmet() {
        assert!(
            build_at_midnight(vec![build_bulletin(
                "I01",
                "2027-01-11T20:00:00Z",
                "SEV ICE"
            )])
            .is_empty()
        );
    }

    #[test]
    fn closes_open_ring() {
        let geometry = build_geometry(vec![vec![[20.0, 52.0], [21.0, 52.0], [21.0, 53.0]]]);
        let coordinates = vec![vec![[20.0, 52.0], [21.0, 52.0], [21.0, 53.0], [20.0, 52.0]]];
        assert_eq!(geometry, Some(Geometry::Polygon { coordinates }));
    }
}
