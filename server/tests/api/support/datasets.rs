use std::path::PathBuf;

/// Returns `relative_path` under the directory that `npm run test:datasets` was given.
pub fn get_dataset_path(relative_path: &str) -> PathBuf {
    let directory = std::env::var("DATASET_DIRECTORY").expect("DATASET_DIRECTORY must be set");
    PathBuf::from(directory).join(relative_path)
}

pub fn read_dataset_file(relative_path: &str) -> Vec<u8> {
    let path = get_dataset_path(relative_path);
    std::fs::read(&path).unwrap_or_else(|error| panic!("cannot read {}: {error}", path.display()))
}
