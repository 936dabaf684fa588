//! The autorouter NOTAM API, which serves Eurocontrol's EAD data.

mod row;

use chrono::{DateTime, TimeDelta, Utc};
use serde::Deserialize;
use serde_json::{Value, json};

pub use row::NotamRow;

use super::{ProviderError, parse_records};
use crate::config::AutorouterCredentials;
use crate::state::AppState;

/// The service drops further codes without an error.
const MAX_CODES_PER_REQUEST: usize = 40;
const PAGE_SIZE: usize = 100;
/// Bounds the paging; the FIR has fewer than 1,000 NOTAMs.
const MAX_ROW_COUNT: usize = 20_000;

pub struct AccessToken {
    pub value: String,
    pub issued_at: DateTime<Utc>,
    pub expires_at: DateTime<Utc>,
}

#[derive(Deserialize)]
struct TokenReply {
    access_token: String,
    expires_in: u32,
}

#[derive(Deserialize)]
struct Page {
    total: usize,
    rows: Vec<Value>,
}

pub async fn request_token(
    state: &AppState,
    credentials: &AutorouterCredentials,
) -> Result<AccessToken, ProviderError> {
    let client = &state.provider_client;
    let request = client
        .post(&state.config.autorouter_base_url.join("/oauth2/token"))
        .form(&[
            ("grant_type", "client_credentials"),
            ("client_id", &credentials.client_id),
            ("client_secret", &credentials.client_secret),
        ]);
    let issued_at = Utc::now();
    let reply: TokenReply = client.fetch_json(request).await?;
    Ok(AccessToken {
        value: reply.access_token,
        issued_at,
        expires_at: issued_at + TimeDelta::seconds(reply.expires_in.into()),
    })
}

/// Returns every row whose item A has one of `codes`. A row with several codes can repeat.
pub async fn fetch_rows(
    state: &AppState,
    token: &AccessToken,
    codes: &[String],
) -> Result<Vec<NotamRow>, ProviderError> {
    let mut records = Vec::new();
    for batch in codes.chunks(MAX_CODES_PER_REQUEST) {
        records.extend(fetch_all_pages(state, token, batch).await?);
    }
    Ok(parse_rows(records))
}

pub fn parse_rows(records: Vec<Value>) -> Vec<NotamRow> {
    parse_records("NOTAM", records, Ok)
}

async fn fetch_all_pages(
    state: &AppState,
    token: &AccessToken,
    codes: &[String],
) -> Result<Vec<Value>, ProviderError> {
    let Page { total, mut rows } = fetch_page(state, token, codes, 0).await?;
    if total > MAX_ROW_COUNT {
        return Err(ProviderError::Malformed(format!(
            "total {total} exceeds {MAX_ROW_COUNT}"
        )));
    }
    while rows.len() < total {
        let page = fetch_page(state, token, codes, rows.len()).await?;
        // A list that changes between pages shifts the offsets, which can skip a row.
        if page.total != total || page.rows.is_empty() {
            return Err(ProviderError::Malformed(format!(
                "page at offset {} has {} rows of {}, expected a total of {total}",
                rows.len(),
                page.rows.len(),
                page.total
            )));
        }
        rows.extend(page.rows);
    }
    Ok(rows)
}

/// Sends no `startvalidity`, which would hide a NOTAM whose estimated end has passed.
async fn fetch_page(
    state: &AppState,
    token: &AccessToken,
    codes: &[String],
    offset: usize,
) -> Result<Page, ProviderError> {
    let client = &state.provider_client;
    let request = client
        .get(&state.config.autorouter_base_url.join("/notam"))
        .bearer_auth(&token.value)
        .query(&[("itemas", json!(codes).to_string())])
        .query(&[("offset", offset), ("limit", PAGE_SIZE)]);
    client.fetch_json(request).await
}
