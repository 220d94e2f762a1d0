//! One server instance: the HTTP listener, the event listener and the job workers.

use std::io;
use std::net::SocketAddr;
use std::num::NonZeroUsize;
use std::sync::Arc;
use std::time::Duration;

use anyhow::Context;
use axum::serve::ListenerExt;
use tokio::net::TcpListener;
use tokio_util::sync::CancellationToken;

use crate::blocking::BlockingPool;
use crate::config::Config;
use crate::credentials::PasswordHasher;
use crate::db::events::NotificationListener;
use crate::db::{self, Database};
use crate::events::{self, EventHub};
use crate::mail::Mailer;
use crate::photos::{PhotoProcessor, PhotoStorage};
use crate::reader::{Analyzer, PieceReader};
use crate::state::AppState;
use crate::{jobs, routes};

/// How long running requests and jobs may continue after the shutdown signal.
const SHUTDOWN_TIMEOUT: Duration = Duration::from_secs(20);
/// Number of spreadsheets that are previewed, imported or exported at a time.
const SPREADSHEET_CONCURRENCY: NonZeroUsize = NonZeroUsize::new(2).unwrap();

pub struct Server {
    state: AppState,
    tcp_listener: TcpListener,
    notification_listener: NotificationListener,
}

impl Server {
    pub async fn bind(
        config: Config,
        database: Database,
        reader: Arc<dyn PieceReader>,
        mailer: Arc<dyn Mailer>,
    ) -> anyhow::Result<Self> {
        let installation_id = db::installation::get_installation_id(
            &mut *database.acquire_privileged_connection().await?,
        )
        .await?;
        let storage_directory = &config.storage_directory;
        let storage = PhotoStorage::open(storage_directory, installation_id)
            .await
            .with_context(|| format!("cannot open STORAGE_DIRECTORY {storage_directory:?}"))?;
        let notification_listener = NotificationListener::connect(&database).await?;
        let tcp_listener = TcpListener::bind(config.bind_address)
            .await
            .with_context(|| format!("cannot listen on BIND_ADDRESS {}", config.bind_address))?;

        let state = AppState {
            database,
            storage,
            photo_processor: PhotoProcessor::new(config.photo_concurrency),
            analyzer: Analyzer::new(
                reader,
                config.analysis_concurrency,
                config.analysis_queue_capacity,
            ),
            password_hasher: PasswordHasher::new(config.bcrypt_cost),
            spreadsheet_pool: BlockingPool::new(SPREADSHEET_CONCURRENCY),
            mailer,
            events: EventHub::default(),
            shutdown: CancellationToken::new(),
            config: Arc::new(config),
        };
        Ok(Self {
            state,
            tcp_listener,
            notification_listener,
        })
    }

    pub fn local_address(&self) -> io::Result<SocketAddr> {
        self.tcp_listener.local_addr()
    }

    pub fn state(&self) -> &AppState {
        &self.state
    }

    /// Serves until `shutdown_signal` completes, then waits for running requests and jobs.
    pub async fn run_until(self, shutdown_signal: impl Future<Output = ()>) -> anyhow::Result<()> {
        let shutdown = self.state.shutdown.clone();
        let shutdown_deadline = async {
            shutdown_signal.await;
            shutdown.cancel();
            tokio::time::sleep(SHUTDOWN_TIMEOUT).await;
        };
        tokio::select! {
            result = self.run_services() => result?,
            () = shutdown_deadline => tracing::warn!("shutdown exceeded {SHUTDOWN_TIMEOUT:?}"),
        }
        Ok(())
    }

    async fn run_services(self) -> anyhow::Result<()> {
        let state = self.state;
        let relay = tokio::spawn(events::relay_notifications(
            state.clone(),
            self.notification_listener,
        ));
        let workers = tokio::spawn(jobs::run_workers(state.clone()));

        let tcp_listener = self.tcp_listener.tap_io(|stream| {
            // Nagle's algorithm would delay the last chunk of a streamed photo by 40 ms.
            if let Err(error) = stream.set_nodelay(true) {
                tracing::debug!("cannot set TCP_NODELAY: {error}");
            }
        });
        let service =
            routes::build_router(state.clone()).into_make_service_with_connect_info::<SocketAddr>();
        axum::serve(tcp_listener, service)
            .with_graceful_shutdown(state.shutdown.clone().cancelled_owned())
            .await?;

        relay.await?;
        workers.await?;
        state.database.close().await;
        Ok(())
    }
}
