//! Password hashing and the generation of secrets. `rand`'s thread generator is a CSPRNG.

use std::num::NonZeroUsize;
use std::thread;

use base64::prelude::{BASE64_URL_SAFE_NO_PAD, Engine};

use crate::blocking::BlockingPool;
use crate::models::input::{MAX_PASSWORD_BYTES, Password};

#[derive(Clone)]
pub struct PasswordHasher {
    cost: u32,
    pool: BlockingPool,
}

impl PasswordHasher {
    pub fn new(cost: u32) -> Self {
        let core_count = thread::available_parallelism().unwrap_or(NonZeroUsize::MIN);
        Self {
            cost,
            pool: BlockingPool::new(core_count),
        }
    }

    pub async fn hash_password(&self, password: Password) -> anyhow::Result<String> {
        let cost = self.cost;
        let task = move || bcrypt::non_truncating_hash(password.as_str(), cost);
        Ok(self.pool.run_task(task).await??)
    }

    /// Without a `password_hash` this returns false after the same amount of work, so that
    /// the response time does not reveal whether an account exists.
    pub async fn verify_password(
        &self,
        password: String,
        password_hash: Option<String>,
    ) -> anyhow::Result<bool> {
        if password.len() > MAX_PASSWORD_BYTES {
            return Ok(false);
        }
        let cost = self.cost;
        let task = move || match password_hash {
            Some(password_hash) => bcrypt::non_truncating_verify(password, &password_hash),
            None => bcrypt::non_truncating_hash(password, cost).map(|_| false),
        };
        Ok(self.pool.run_task(task).await??)
    }
}

/// Returns 256 random bits as URL-safe text.
pub fn generate_token() -> String {
    BASE64_URL_SAFE_NO_PAD.encode(rand::random::<[u8; 32]>())
}

/// Returns eight random digits.
pub fn generate_reset_code() -> String {
    format!("{:08}", rand::random_range(0..100_000_000))
}
