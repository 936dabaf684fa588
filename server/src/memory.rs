//! glibc keeps freed memory for reuse, so without trimming the process would stay at the size of
//! its largest import.

use std::time::Duration;

const TRIM_INTERVAL: Duration = Duration::from_secs(10);

/// Returns free heap pages to the operating system until the task is dropped.
pub async fn trim_heap_periodically() {
    loop {
        tokio::time::sleep(TRIM_INTERVAL).await;
        // SAFETY: `malloc_trim` is thread-safe and takes no pointer.
        tokio::task::spawn_blocking(|| unsafe { libc::malloc_trim(0) });
    }
}
