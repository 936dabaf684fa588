use argon2::Argon2;
use argon2::password_hash::{self, PasswordHasher, PasswordVerifier, phc::PasswordHash};
use chrono::TimeDelta;
use rand::Rng;
use tokio::sync::Semaphore;

pub const CODE_LIFETIME: TimeDelta = TimeDelta::minutes(10);
pub const MAX_ATTEMPT_COUNT: i32 = 5;

/// One argon2 hash allocates 19 MiB, so a burst of requests must queue.
static HASH_PERMITS: Semaphore = Semaphore::const_new(2);

/// Returns six decimal digits from a cryptographically secure generator.
pub fn generate_code() -> String {
    format!("{:06}", rand::rng().random_range(0..1_000_000))
}

pub async fn hash_code(code: String) -> Result<String, password_hash::Error> {
    run_blocking(move || {
        Ok(Argon2::default()
            .hash_password(code.as_bytes())?
            .to_string())
    })
    .await
}

pub async fn verify_code(code: String, code_hash: String) -> bool {
    run_blocking(move || {
        PasswordHash::new(&code_hash).is_ok_and(|parsed_hash| {
            Argon2::default()
                .verify_password(code.as_bytes(), &parsed_hash)
                .is_ok()
        })
    })
    .await
}

async fn run_blocking<T: Send + 'static>(task: impl FnOnce() -> T + Send + 'static) -> T {
    let permit = HASH_PERMITS
        .acquire()
        .await
        .expect("HASH_PERMITS is never closed");
    tokio::task::spawn_blocking(move || {
        // The task owns the permit, because it keeps running when the client disconnects.
        let _permit = permit;
        task()
    })
    .await
    .expect("the argon2 task panicked")
}
