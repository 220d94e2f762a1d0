use std::sync::Arc;

use tokio_util::sync::CancellationToken;

use crate::blocking::BlockingPool;
use crate::config::Config;
use crate::credentials::PasswordHasher;
use crate::db::Database;
use crate::events::EventHub;
use crate::mail::Mailer;
use crate::photos::{PhotoProcessor, PhotoStorage};
use crate::reader::Analyzer;

/// The services that handlers and jobs share. Cloning is cheap.
#[derive(Clone)]
pub struct AppState {
    pub config: Arc<Config>,
    pub database: Database,
    pub storage: PhotoStorage,
    pub photo_processor: PhotoProcessor,
    pub analyzer: Analyzer,
    pub password_hasher: PasswordHasher,
    pub spreadsheet_pool: BlockingPool,
    pub mailer: Arc<dyn Mailer>,
    pub events: EventHub,
    /// Cancelled when the server starts to shut down.
    pub shutdown: CancellationToken,
}
