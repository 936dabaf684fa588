use sqlx::PgExecutor;
use sqlx::types::Json;

use crate::models::{AipNode, AipVolume, AipVolumeKind, Chart, NavPoint, NavPointKind};
use crate::providers::eaip::IfrPoint;

/// Returns the volumes in the order VFR, IFR, MIL.
pub async fn list_volumes(executor: impl PgExecutor<'_>) -> sqlx::Result<Vec<AipVolume>> {
    sqlx::query!(
        r#"SELECT kind AS "kind: AipVolumeKind", issue, effective_date, nodes AS "nodes: Json<Vec<AipNode>>"
           FROM aip_volumes ORDER BY kind <> 'VFR', kind"#
    )
    .map(|row| AipVolume { kind: row.kind, issue: row.issue, effective_date: row.effective_date, nodes: row.nodes.0 })
    .fetch_all(executor)
    .await
}

pub async fn store_volume(executor: impl PgExecutor<'_>, volume: &AipVolume) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO aip_volumes (kind, issue, effective_date, nodes) VALUES ($1, $2, $3, $4)
         ON CONFLICT (kind) DO UPDATE SET issue = $2, effective_date = $3, nodes = $4
         WHERE aip_volumes IS DISTINCT FROM excluded",
        volume.kind as AipVolumeKind,
        volume.issue,
        volume.effective_date,
        Json(&volume.nodes) as _
    )
    .execute(executor)
    .await?;
    Ok(())
}

pub async fn store_charts(
    executor: impl PgExecutor<'_>,
    volume: AipVolumeKind,
    icao: &str,
    charts: &[Chart],
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO aerodrome_charts (volume, icao, charts) VALUES ($1, $2, $3)
         ON CONFLICT (icao, volume) DO UPDATE SET charts = $3 WHERE aerodrome_charts.charts <> $3",
        volume as AipVolumeKind,
        icao,
        Json(charts) as _
    )
    .execute(executor)
    .await?;
    Ok(())
}

pub async fn delete_charts_except(
    executor: impl PgExecutor<'_>,
    volume: AipVolumeKind,
    icao_codes: &[String],
) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM aerodrome_charts WHERE volume = $1 AND icao <> ALL($2)",
        volume as AipVolumeKind,
        icao_codes
    )
    .execute(executor)
    .await?;
    Ok(())
}

pub async fn list_ifr_points(executor: impl PgExecutor<'_>) -> sqlx::Result<Vec<NavPoint>> {
    sqlx::query!("SELECT code, lat, lon FROM ifr_points ORDER BY code")
        .map(|row| NavPoint {
            id: format!("ifr-{}", row.code),
            name: row.code.clone(),
            code: row.code,
            kind: NavPointKind::Ifr,
            lat: row.lat,
            lon: row.lon,
            // ENR 4.4 does not say whether a point is compulsory.
            compulsory: false,
            aerodrome_ids: Vec::new(),
            navaid_type: None,
            frequency: None,
        })
        .fetch_all(executor)
        .await
}

pub async fn count_ifr_points(executor: impl PgExecutor<'_>) -> sqlx::Result<i64> {
    sqlx::query_scalar!(r#"SELECT count(*) AS "count!" FROM ifr_points"#)
        .fetch_one(executor)
        .await
}

pub async fn replace_ifr_points(
    executor: impl PgExecutor<'_>,
    points: &[IfrPoint],
) -> sqlx::Result<()> {
    sqlx::query!(
        "WITH received AS (
             SELECT * FROM jsonb_populate_recordset(NULL::ifr_points, $1)
         ), deleted AS (
             DELETE FROM ifr_points WHERE code NOT IN (SELECT code FROM received)
         )
         INSERT INTO ifr_points SELECT * FROM received
         ON CONFLICT (code) DO UPDATE SET lat = excluded.lat, lon = excluded.lon
         WHERE ifr_points IS DISTINCT FROM excluded",
        Json(points) as _
    )
    .execute(executor)
    .await?;
    Ok(())
}
