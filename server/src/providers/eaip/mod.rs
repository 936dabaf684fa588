//! PANSA's electronic AIP. PDFs are linked and never downloaded.

mod issue;
mod pages;
mod tree;

use std::collections::BTreeSet;

use chrono::NaiveDate;
use reqwest::{StatusCode, Url};

pub use pages::IfrPoint;

use super::ProviderError;
use crate::location_code::is_polish_code;
use crate::models::{AipVolume, AipVolumeKind, Chart};
use crate::state::AppState;
use issue::{Issue, list_candidate_issues};

const IFR_POINT_SECTION: &str = "ENR 4.4";

/// The issue of a volume that is in force.
pub struct CurrentIssue {
    pub volume: AipVolume,
    url: Url,
    sections: BTreeSet<String>,
}

/// The text page of an aerodrome, which lists its charts.
pub struct AerodromePage {
    pub icao: String,
    section: String,
}

impl CurrentIssue {
    pub async fn fetch(
        state: &AppState,
        kind: AipVolumeKind,
        today: NaiveDate,
    ) -> Result<Self, ProviderError> {
        let (issue, url) = find_published_issue(state, kind, today).await?;
        let script = fetch_text(state, &join_url(&url, "v2/js/datasource.js")?).await?;
        let tree = tree::parse_tree(&script, &url, &format!("{kind:?}").to_uppercase())?;
        let volume = AipVolume {
            kind,
            issue: issue.name,
            effective_date: issue.effective_date,
            nodes: tree.nodes,
        };
        Ok(Self {
            volume,
            url,
            sections: tree.sections,
        })
    }

    pub fn list_aerodrome_pages(&self) -> Vec<AerodromePage> {
        let parse_section = |section: &String| match section.split(' ').collect::<Vec<_>>()[..] {
            ["AD", _, icao, "1"] if is_polish_code(icao) => Some(AerodromePage {
                icao: icao.to_owned(),
                section: section.clone(),
            }),
            _ => None,
        };
        self.sections.iter().filter_map(parse_section).collect()
    }

    pub async fn fetch_charts(
        &self,
        state: &AppState,
        page: &AerodromePage,
    ) -> Result<Vec<Chart>, ProviderError> {
        let (url, html) = self.fetch_page(state, &page.section).await?;
        if !html.contains(&page.icao) {
            return Err(ProviderError::Malformed(format!(
                "page {} does not name {}",
                page.section, page.icao
            )));
        }
        Ok(pages::parse_charts(&html, &url, self.volume.effective_date))
    }

    /// Returns the points of ENR 4.4, sorted and distinct by code. Only the IFR volume has them.
    pub async fn fetch_ifr_points(&self, state: &AppState) -> Result<Vec<IfrPoint>, ProviderError> {
        let mut points = Vec::new();
        for section in self
            .sections
            .iter()
            .filter(|section| section.starts_with(IFR_POINT_SECTION))
        {
            points.extend(pages::parse_ifr_points(
                &self.fetch_page(state, section).await?.1,
            ));
        }
        points.sort_by(|first, second| first.code.cmp(&second.code));
        points.dedup_by(|point, previous| point.code == previous.code);
        Ok(points)
    }

    async fn fetch_page(
        &self,
        state: &AppState,
        section: &str,
    ) -> Result<(Url, String), ProviderError> {
        let url = join_url(&self.url, &format!("eAIP/{section}{}", tree::PAGE_SUFFIX))?;
        let html = fetch_text(state, &url).await?;
        // An HTML parser accepts a truncated page without an error.
        if !html.to_ascii_lowercase().contains("</html>") {
            return Err(ProviderError::Malformed(format!(
                "page {section} is truncated"
            )));
        }
        Ok((url, html))
    }
}

/// Old issues stay online, so the newest one that exists is the one in force.
async fn find_published_issue(
    state: &AppState,
    kind: AipVolumeKind,
    today: NaiveDate,
) -> Result<(Issue, Url), ProviderError> {
    for issue in list_candidate_issues(kind, today) {
        let url = Url::parse(&state.config.eaip_base_url.join(&issue.path))
            .expect("the base URL was validated at start");
        if is_published(state, &join_url(&url, "index-v2.html")?).await? {
            return Ok((issue, url));
        }
    }
    Err(ProviderError::Malformed(format!(
        "no recent issue of volume {kind:?} exists"
    )))
}

/// The host answers a missing issue with a 4xx or a redirect.
async fn is_published(state: &AppState, index_url: &Url) -> Result<bool, ProviderError> {
    let response = state.provider_client.get(index_url.as_str()).send().await?;
    let status = response.status();
    if status.is_server_error() || status == StatusCode::TOO_MANY_REQUESTS {
        return Err(ProviderError::Status(status));
    }
    Ok(status.is_success() && response.url() == index_url)
}

async fn fetch_text(state: &AppState, url: &Url) -> Result<String, ProviderError> {
    let client = &state.provider_client;
    Ok(String::from_utf8_lossy(&client.fetch_bytes(client.get(url.as_str())).await?).into_owned())
}

fn join_url(base: &Url, path: &str) -> Result<Url, ProviderError> {
    base.join(path)
        .map_err(|error| ProviderError::Malformed(format!("path {path:?}: {error}")))
}
