use std::process::Stdio;

use sqlx::{ConnectOptions, PgPool};
use tempfile::TempDir;
use tokio::io::{AsyncBufReadExt, BufReader};
use tokio::process::{Child, Command};

use super::Client;

/// The real binary, which loads the OCR models from `OCR_MODEL_DIRECTORY`.
pub struct ServerProcess {
    pub pool: PgPool,
    pub anonymous: Client,
    child: Child,
    temporary_directory: TempDir,
}

pub fn build_server_command(pool: &PgPool) -> Command {
    let mut command = Command::new(env!("CARGO_BIN_EXE_exergo-server"));
    command
        .env(
            "DATABASE_URL",
            pool.connect_options().to_url_lossy().as_str(),
        )
        .env_remove("RUST_LOG")
        .env_remove("SMTP_URL")
        .kill_on_drop(true);
    command
}

impl ServerProcess {
    pub async fn start(pool: PgPool) -> Self {
        let temporary_directory = TempDir::new().unwrap();
        let mut child = build_server_command(&pool)
            .arg("serve")
            .env("BIND_ADDRESS", "127.0.0.1:0")
            .env(
                "STORAGE_DIRECTORY",
                temporary_directory.path().join("storage"),
            )
            .stderr(Stdio::piped())
            .spawn()
            .unwrap();
        let address = read_address(&mut child).await;
        Self {
            pool,
            anonymous: Client::new(address),
            child,
            temporary_directory,
        }
    }

    /// Returns the directory that holds the storage directory.
    pub async fn kill(mut self) -> TempDir {
        self.child.kill().await.unwrap();
        self.temporary_directory
    }
}

async fn read_address(child: &mut Child) -> std::net::SocketAddr {
    let mut log_lines = BufReader::new(child.stderr.as_mut().unwrap()).lines();
    while let Some(line) = log_lines.next_line().await.unwrap() {
        eprintln!("{line}");
        if let Some((_, address)) = line.split_once("listening on http://") {
            return address.parse().unwrap();
        }
    }
    panic!("the server exited before it listened");
}
