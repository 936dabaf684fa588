fn main() {
    // `sqlx::migrate!` does not notice a new migration file by itself.
    println!("cargo:rerun-if-changed=migrations");
}
