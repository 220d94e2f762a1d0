//! Background jobs. A job is enqueued in the transaction that makes it necessary. It runs at
//! least once, so it must be safe to repeat, and its payload holds no personal data.

mod analysis;
mod mail;
pub mod maintenance;
mod worker;

use std::time::Duration;

use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use uuid::Uuid;
pub(crate) use worker::run_workers;

use crate::db;
use crate::models::order::OrderStatus;
use crate::models::piece::{AiStatus, Piece};
use crate::state::AppState;

/// Keeps each job short when a large collection is deleted.
const MAX_PHOTOS_PER_REMOVAL_JOB: usize = 500;

#[derive(Debug, Serialize, Deserialize)]
#[serde(tag = "kind", rename_all = "snake_case")]
pub enum Job {
    AnalyzePiece {
        owner_id: Uuid,
        piece_id: Uuid,
    },
    RemovePhotoFiles {
        storage_keys: Vec<Uuid>,
    },
    SendResetCode {
        user_id: Uuid,
    },
    SendNewOrderMail {
        order_id: Uuid,
        seller_id: Uuid,
    },
    SendOrderStatusMail {
        order_id: Uuid,
        recipient_id: Uuid,
        status: OrderStatus,
    },
}

/// Each queue has its own worker, so that a backlog in one delays no other.
#[derive(Clone, Copy)]
enum Queue {
    Analysis,
    Files,
    Mail,
}

/// The payload of an apalis task.
#[derive(Debug, Serialize, Deserialize)]
struct JobAttempt {
    job: Job,
    failure_count: u32,
}

impl Job {
    fn queue(&self) -> Queue {
        match self {
            Self::AnalyzePiece { .. } => Queue::Analysis,
            Self::RemovePhotoFiles { .. } => Queue::Files,
            Self::SendResetCode { .. }
            | Self::SendNewOrderMail { .. }
            | Self::SendOrderStatusMail { .. } => Queue::Mail,
        }
    }

    async fn run(&self, state: &AppState) -> anyhow::Result<()> {
        match *self {
            Self::AnalyzePiece { owner_id, piece_id } => {
                analysis::analyze_piece(state, owner_id, piece_id).await
            }
            Self::RemovePhotoFiles { ref storage_keys } => {
                remove_photo_files(state, storage_keys).await
            }
            Self::SendResetCode { user_id } => mail::send_reset_code(state, user_id).await,
            Self::SendNewOrderMail {
                order_id,
                seller_id,
            } => mail::send_new_order(state, order_id, seller_id).await,
            Self::SendOrderStatusMail {
                order_id,
                recipient_id,
                status,
            } => mail::send_order_status(state, order_id, recipient_id, status).await,
        }
    }
}

impl Queue {
    fn name(self) -> &'static str {
        match self {
            Self::Analysis => "analysis",
            Self::Files => "files",
            Self::Mail => "mail",
        }
    }
}

impl JobAttempt {
    async fn schedule_task(
        &self,
        connection: &mut PgConnection,
        delay: Duration,
    ) -> anyhow::Result<()> {
        db::jobs::insert_job(connection, self.job.queue().name(), self, delay).await
    }
}

pub async fn enqueue_job(connection: &mut PgConnection, job: Job) -> anyhow::Result<()> {
    let attempt = JobAttempt {
        job,
        failure_count: 0,
    };
    attempt.schedule_task(connection, Duration::ZERO).await
}

pub async fn enqueue_file_removal(
    connection: &mut PgConnection,
    storage_keys: &[Uuid],
) -> anyhow::Result<()> {
    for chunk in storage_keys.chunks(MAX_PHOTOS_PER_REMOVAL_JOB) {
        let storage_keys = chunk.to_vec();
        enqueue_job(connection, Job::RemovePhotoFiles { storage_keys }).await?;
    }
    Ok(())
}

pub async fn enqueue_analysis_if_due(
    connection: &mut PgConnection,
    owner_id: Uuid,
    piece: &Piece,
) -> anyhow::Result<()> {
    if is_analysis_due(piece) {
        let piece_id = piece.id;
        enqueue_job(connection, Job::AnalyzePiece { owner_id, piece_id }).await?;
    }
    Ok(())
}

fn is_analysis_due(piece: &Piece) -> bool {
    piece.ai_status == AiStatus::Pending && !piece.photos.is_empty()
}

async fn remove_photo_files(state: &AppState, storage_keys: &[Uuid]) -> anyhow::Result<()> {
    for &storage_key in storage_keys {
        state.storage.remove_files(storage_key).await?;
    }
    Ok(())
}
