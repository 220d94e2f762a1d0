use std::fs;
use std::net::{Ipv4Addr, SocketAddr};
use std::num::NonZeroUsize;
use std::path::{Path, PathBuf};
use std::sync::Arc;
use std::time::Duration;

use exergo_server::config::Config;
use exergo_server::db::{self, Database};
use exergo_server::server::Server;
use exergo_server::state::AppState;
use serde_json::{Value, json};
use sqlx::{AssertSqlSafe, PgPool};
use tempfile::TempDir;
use tokio_util::sync::{CancellationToken, DropGuard};

use super::fakes::{FakeMailer, FakeReader};
use super::{Client, TestUser, wait_until};

const POOL_SIZE: u32 = 4;
const MIN_BCRYPT_COST: u32 = 4;

/// A server on a free local port, with a fake reader and mailer. It stops when dropped.
pub struct TestApp {
    /// A superuser's connection to the test database.
    pub pool: PgPool,
    pub state: AppState,
    /// Sends no access token.
    pub anonymous: Client,
    pub reader: Arc<FakeReader>,
    pub mailer: Arc<FakeMailer>,
    temporary_directory: Arc<TempDir>,
    _shutdown_guard: DropGuard,
}

impl TestApp {
    pub async fn start(pool: PgPool) -> Self {
        Self::start_with(pool, |_| {}).await
    }

    pub async fn start_with(pool: PgPool, configure: impl FnOnce(&mut Config)) -> Self {
        Self::start_in(pool, TempDir::new().unwrap(), configure).await
    }

    pub async fn start_in(
        pool: PgPool,
        temporary_directory: TempDir,
        configure: impl FnOnce(&mut Config),
    ) -> Self {
        let mut config = Config {
            bind_address: SocketAddr::from((Ipv4Addr::LOCALHOST, 0)),
            storage_directory: temporary_directory.path().join("storage"),
            trusted_proxies: Vec::new(),
            photo_concurrency: NonZeroUsize::MIN,
            analysis_concurrency: NonZeroUsize::MIN,
            analysis_queue_capacity: 8,
            bcrypt_cost: MIN_BCRYPT_COST,
            job_poll_interval: Duration::from_millis(100),
            // Longer than any test, so that no heartbeat appears among the expected events.
            heartbeat_interval: Duration::from_hours(1),
        };
        configure(&mut config);
        Self::spawn(pool, config, Arc::new(temporary_directory)).await
    }

    /// Starts another server on the same database and storage directory.
    pub async fn start_second_instance(&self) -> Self {
        let config = Config::clone(&self.state.config);
        Self::spawn(self.pool.clone(), config, self.temporary_directory.clone()).await
    }

    async fn spawn(pool: PgPool, config: Config, temporary_directory: Arc<TempDir>) -> Self {
        let reader = Arc::new(FakeReader::default());
        let mailer = Arc::new(FakeMailer::default());
        let options = pool.connect_options().as_ref().clone();
        let database = Database::open(options, POOL_SIZE).await.unwrap();
        let server = Server::bind(config, database, reader.clone(), mailer.clone())
            .await
            .unwrap();

        let shutdown = CancellationToken::new();
        let app = Self {
            pool,
            state: server.state().clone(),
            anonymous: Client::new(server.local_address().unwrap()),
            reader,
            mailer,
            temporary_directory,
            _shutdown_guard: shutdown.clone().drop_guard(),
        };
        tokio::spawn(server.run_until(shutdown.cancelled_owned()));
        app
    }

    pub async fn create_user(&self) -> TestUser {
        self.anonymous.sign_up(json!({})).await
    }

    pub async fn create_seller(&self) -> TestUser {
        let seller = self
            .anonymous
            .sign_up(json!({ "displayName": "Numismática Sol" }))
            .await;
        let mut connection = self.pool.acquire().await.unwrap();
        db::users::grant_seller_role(&mut connection, &seller.email.parse().unwrap())
            .await
            .unwrap();
        seller
    }

    /// Returns an owner and a viewer who has redeemed the owner's code.
    pub async fn create_owner_and_viewer(&self) -> (TestUser, TestUser) {
        let owner = self
            .anonymous
            .sign_up(json!({ "displayName": "Olga" }))
            .await;
        let viewer = self
            .anonymous
            .sign_up(json!({ "displayName": "Víctor" }))
            .await;
        viewer
            .redeem_code(&owner.issue_share_code().await)
            .await
            .assert_status(200);
        (owner, viewer)
    }

    /// Returns a seller, a buyer, an item, and the submitted order that took its only unit.
    pub async fn create_order_with_parties(&self) -> (TestUser, TestUser, Value, Value) {
        let seller = self.create_seller().await;
        let buyer = self.create_user().await;
        let item = seller.create_item(json!({})).await;
        let order = buyer.create_order(&item).await;
        (seller, buyer, item, order)
    }

    /// Waits until every enqueued job has succeeded, including its retries.
    pub async fn wait_for_jobs(&self) {
        let is_idle = async || self.count_rows("apalis.jobs WHERE status <> 'Done'").await == 0;
        wait_until("every job is done", is_idle).await;
    }

    /// `source` is a table name with an optional WHERE clause.
    pub async fn count_rows(&self, source: &str) -> i64 {
        let query = sqlx::query_scalar(AssertSqlSafe(format!("SELECT count(*) FROM {source}")));
        query.fetch_one(&self.pool).await.unwrap()
    }

    pub async fn execute_sql(&self, sql: &str) {
        sqlx::raw_sql(AssertSqlSafe(sql))
            .execute(&self.pool)
            .await
            .unwrap();
    }

    pub fn storage_directory(&self) -> &Path {
        &self.state.config.storage_directory
    }

    /// A stored photo is three of these files.
    pub fn list_photo_files(&self) -> Vec<PathBuf> {
        let shards = list_directory(self.storage_directory())
            .into_iter()
            .filter(|path| path.is_dir());
        shards.flat_map(|shard| list_directory(&shard)).collect()
    }
}

fn list_directory(directory: &Path) -> Vec<PathBuf> {
    let entries = fs::read_dir(directory).unwrap();
    entries.map(|entry| entry.unwrap().path()).collect()
}
