use std::io::{self, IsTerminal};
use std::sync::Arc;

use anyhow::{Context, ensure};
use clap::Parser;
use exergo_reader::OcrReader;
use exergo_server::config::{DatabaseArguments, ServeArguments};
use exergo_server::db::{self, Database};
use exergo_server::mail::SmtpMailer;
use exergo_server::models::input::Email;
use exergo_server::routes;
use exergo_server::server::Server;
use tokio::signal::unix::{SignalKind, signal};
use tracing_subscriber::EnvFilter;

const DEFAULT_LOG_FILTER: &str = "warn,exergo_server=info";

/// The Exergo API server.
#[derive(Parser)]
#[command(version)]
enum Command {
    /// Migrate the database, then serve the API and run the background jobs.
    Serve(ServeArguments),
    /// Give the seller role to an existing account.
    GrantSeller {
        email: Email,
        #[command(flatten)]
        database: DatabaseArguments,
    },
    /// Make every device resynchronise its collection. Run it after restoring a backup.
    RotateSyncEpoch(DatabaseArguments),
    /// Print the OpenAPI document.
    PrintOpenapi,
}

#[tokio::main]
async fn main() -> anyhow::Result<()> {
    tracing_subscriber::fmt()
        .with_env_filter(EnvFilter::try_from_default_env().unwrap_or(DEFAULT_LOG_FILTER.into()))
        .with_ansi(io::stderr().is_terminal())
        .with_writer(io::stderr)
        .init();

    match Command::parse() {
        Command::Serve(arguments) => run_server(arguments).await?,
        Command::GrantSeller { email, database } => grant_seller(&email, &database).await?,
        Command::RotateSyncEpoch(database) => rotate_sync_epoch(&database).await?,
        Command::PrintOpenapi => println!("{}", routes::build_openapi().to_pretty_json()?),
    }
    Ok(())
}

async fn run_server(arguments: ServeArguments) -> anyhow::Result<()> {
    let model_directory = &arguments.ocr_model_directory;
    let reader = OcrReader::from_directory(model_directory)
        .with_context(|| format!("cannot load OCR_MODEL_DIRECTORY {model_directory:?}"))?;
    let mailer = SmtpMailer::new(arguments.smtp_url.as_deref(), &arguments.mail_from)?;
    let database = open_database(&arguments.database).await?;
    let server = Server::bind(
        arguments.config,
        database,
        Arc::new(reader),
        Arc::new(mailer),
    )
    .await?;

    let mut interrupt = signal(SignalKind::interrupt())?;
    let mut terminate = signal(SignalKind::terminate())?;
    let shutdown_signal = async move {
        tokio::select! {
            _ = interrupt.recv() => {}
            _ = terminate.recv() => {}
        }
        tracing::info!("shutting down");
    };
    tracing::info!("listening on http://{}", server.local_address()?);
    server.run_until(shutdown_signal).await
}

async fn grant_seller(email: &Email, arguments: &DatabaseArguments) -> anyhow::Result<()> {
    let mut connection = open_database(arguments)
        .await?
        .acquire_privileged_connection()
        .await?;
    let is_granted = db::users::grant_seller_role(&mut connection, email).await?;
    ensure!(is_granted, "no account has the email {}", email.as_str());
    println!("{} is now a seller", email.as_str());
    Ok(())
}

async fn rotate_sync_epoch(arguments: &DatabaseArguments) -> anyhow::Result<()> {
    let mut connection = open_database(arguments)
        .await?
        .acquire_privileged_connection()
        .await?;
    let sync_epoch = db::installation::rotate_sync_epoch(&mut connection).await?;
    println!("the sync epoch is now {sync_epoch}");
    Ok(())
}

async fn open_database(arguments: &DatabaseArguments) -> anyhow::Result<Database> {
    let options = arguments
        .database_url
        .parse()
        .context("DATABASE_URL is not a PostgreSQL URL")?;
    Database::open(options, arguments.database_pool_size.get()).await
}
