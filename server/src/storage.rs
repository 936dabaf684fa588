//! Files with content-hash names, which `/files` serves.

use std::io;
use std::path::{Path, PathBuf};

use tokio::io::AsyncWriteExt;
use uuid::Uuid;

use crate::encoding::hash_content;

pub const URL_PREFIX: &str = "/files";

pub struct Storage {
    directory: PathBuf,
}

impl Storage {
    pub fn open(directory: &Path) -> io::Result<Self> {
        std::fs::create_dir_all(directory)?;
        Ok(Self {
            directory: directory.to_owned(),
        })
    }

    /// Stores `content` atomically and returns its file name, `<content hash>.<extension>`.
    pub async fn write_file(&self, extension: &str, content: &[u8]) -> io::Result<String> {
        let file_name = format!("{}.{extension}", hash_content(content));
        let temporary_path = self.directory.join(format!("{}.partial", Uuid::new_v4()));
        let mut file = tokio::fs::File::create(&temporary_path).await?;
        file.write_all(content).await?;
        file.sync_all().await?;
        tokio::fs::rename(temporary_path, self.directory.join(&file_name)).await?;
        Ok(file_name)
    }

    pub async fn has_file(&self, file_name: &str) -> io::Result<bool> {
        tokio::fs::try_exists(self.directory.join(file_name)).await
    }

    /// Succeeds also if the file is already absent.
    pub async fn remove_file(&self, file_name: &str) -> io::Result<()> {
        match tokio::fs::remove_file(self.directory.join(file_name)).await {
            Err(error) if error.kind() == io::ErrorKind::NotFound => Ok(()),
            result => result,
        }
    }
}

/// Returns the path of `file_name` under the API address. A `.gz` file is addressed without that
/// suffix and served with `Content-Encoding: gzip`.
pub fn build_file_url(file_name: &str) -> String {
    format!("{URL_PREFIX}/{}", file_name.trim_end_matches(".gz"))
}
