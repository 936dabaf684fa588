//! Serialised and compressed replies, kept until their dataset changes.

use std::collections::HashMap;
use std::sync::{Arc, RwLock};

use axum::body::Bytes;
use axum::http::HeaderValue;
use chrono::{DateTime, SecondsFormat, Utc};
use serde::Serialize;
use tokio::sync::OnceCell;

use crate::encoding::{compress_gzip, hash_content};
use crate::models::DatasetName;

/// Bounds the memory that replies keyed by request parameters can take, per dataset.
const MAX_VARIANT_COUNT: usize = 64;
const POISONED_LOCK: &str = "no code panics while it holds the cache lock";

pub struct CachedResponse {
    pub json: Bytes,
    pub gzip: Bytes,
    pub etag: HeaderValue,
    pub as_of: Option<HeaderValue>,
}

impl CachedResponse {
    /// Encodes a reply whose `ETag` covers the whole body.
    pub async fn encode<T: Serialize + Send + 'static>(body: T) -> Self {
        Self::encode_with(body, None, None).await
    }

    /// Encodes a reply whose `ETag` is `version` alone, so that a refresh without changes still
    /// gives a 304. The `X-As-Of-Utc` header then tells the client the new `as_of`.
    pub async fn encode_versioned<T: Serialize + Send + 'static>(
        body: T,
        version: String,
        as_of: Option<DateTime<Utc>>,
    ) -> Self {
        Self::encode_with(body, Some(version), as_of).await
    }

    async fn encode_with<T: Serialize + Send + 'static>(
        body: T,
        version: Option<String>,
        as_of: Option<DateTime<Utc>>,
    ) -> Self {
        let encode = move || {
            let json = serialize_model(&body);
            let version = version.unwrap_or_else(|| hash_content(&json));
            Self {
                gzip: compress_gzip(&json).into_boxed_slice().into(),
                json: json.into_boxed_slice().into(),
                etag: build_header_value(format!("W/\"{version}\"")),
                as_of: as_of.map(|time| {
                    build_header_value(time.to_rfc3339_opts(SecondsFormat::AutoSi, true))
                }),
            }
        };
        tokio::task::spawn_blocking(encode)
            .await
            .expect("encoding does not panic")
    }
}

/// Returns the `version` of a dataset with this `content`.
pub fn compute_version(content: &impl Serialize) -> String {
    hash_content(&serialize_model(content))
}

fn serialize_model(model: &impl Serialize) -> Vec<u8> {
    serde_json::to_vec(model).expect("API models have only string keys")
}

fn build_header_value(text: String) -> HeaderValue {
    HeaderValue::try_from(text).expect("digests and timestamps are ASCII")
}

type Entry = Arc<OnceCell<Arc<CachedResponse>>>;

#[derive(Default)]
pub struct ResponseCache {
    entries: RwLock<HashMap<DatasetName, HashMap<String, Entry>>>,
}

impl ResponseCache {
    /// Returns the reply for `variant` of `dataset`, where `variant` encodes the request's
    /// parameters. Concurrent misses share one call of `build`, and an error is not cached.
    pub async fn get_or_build<Error>(
        &self,
        dataset: DatasetName,
        variant: &str,
        build: impl Future<Output = Result<CachedResponse, Error>>,
    ) -> Result<Arc<CachedResponse>, Error> {
        // A build that overlaps an invalidation fills an entry that has left the map, so it cannot
        // leave a stale reply behind.
        let entry = self
            .find_entry(dataset, variant)
            .unwrap_or_else(|| self.insert_entry(dataset, variant));
        entry
            .get_or_try_init(|| async { build.await.map(Arc::new) })
            .await
            .cloned()
    }

    pub fn invalidate(&self, dataset: DatasetName) {
        self.entries.write().expect(POISONED_LOCK).remove(&dataset);
    }

    fn find_entry(&self, dataset: DatasetName, variant: &str) -> Option<Entry> {
        self.entries
            .read()
            .expect(POISONED_LOCK)
            .get(&dataset)?
            .get(variant)
            .cloned()
    }

    fn insert_entry(&self, dataset: DatasetName, variant: &str) -> Entry {
        let mut entries = self.entries.write().expect(POISONED_LOCK);
        let variants = entries.entry(dataset).or_default();
        if variants.len() >= MAX_VARIANT_COUNT {
            variants.retain(|variant, _| variant.is_empty());
        }
        variants.entry(variant.to_owned()).or_default().clone()
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    async fn get_body(
        cache: &ResponseCache,
        variant: &str,
        body: Result<u32, ()>,
    ) -> Result<Bytes, ()> {
        let build = async { Ok::<_, ()>(CachedResponse::encode(body?).await) };
        Ok(cache
            .get_or_build(DatasetName::Zones, variant, build)
            .await?
            .json
            .clone())
    }

    #[tokio::test]
    async fn builds_once_for_concurrent_misses() {
        let cache = ResponseCache::default();

        let (first, second) =
            tokio::join!(get_body(&cache, "", Ok(1)), get_body(&cache, "", Ok(2)));

        assert_eq!(first, second);
    }

    #[tokio::test]
    async fn does_not_cache_error() {
        let cache = ResponseCache::default();
        get_body(&cache, "", Err(())).await.unwrap_err();

        assert_eq!(get_body(&cache, "", Ok(2)).await.unwrap(), "2");
    }

    #[tokio::test]
    async fn discards_build_that_overlaps_invalidation() {
        let cache = ResponseCache::default();
        let build = async {
            cache.invalidate(DatasetName::Zones);
            Ok::<_, ()>(CachedResponse::encode(1).await)
        };
        cache
            .get_or_build(DatasetName::Zones, "", build)
            .await
            .unwrap();

        assert_eq!(get_body(&cache, "", Ok(2)).await.unwrap(), "2");
    }

    #[tokio::test]
    async fn evicts_parameter_variants_but_not_whole_dataset() {
        let cache = ResponseCache::default();
        get_body(&cache, "", Ok(1)).await.unwrap();
        for index in 0..MAX_VARIANT_COUNT {
            get_body(&cache, &index.to_string(), Ok(1)).await.unwrap();
        }

        assert_eq!(get_body(&cache, "0", Ok(2)).await.unwrap(), "2");
        assert_eq!(get_body(&cache, "", Ok(2)).await.unwrap(), "1");
    }
}
