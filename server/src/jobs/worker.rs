use std::time::Duration;

use apalis::prelude::{
    BackendExt, BoxDynError, Data, WorkerBuilder, WorkerBuilderExt, WorkerError,
};
use futures_util::FutureExt;
use futures_util::future::BoxFuture;
use tokio::time::sleep;
use uuid::Uuid;

use super::{JobAttempt, Queue, maintenance};
use crate::db;
use crate::state::AppState;

const RESTART_DELAY: Duration = Duration::from_secs(1);
const MAX_RETRY_DELAY: Duration = Duration::from_secs(120);
/// About a day of retries.
const MAX_FAILURE_COUNT: u32 = 720;

/// Runs every queue and the periodic maintenance until the server shuts down.
pub async fn run_workers(state: AppState) {
    tokio::join!(
        supervise_worker(&state, Queue::Analysis),
        supervise_worker(&state, Queue::Files),
        supervise_worker(&state, Queue::Mail),
        state
            .shutdown
            .run_until_cancelled(maintenance::run_maintenance(&state)),
    );
}

/// An apalis worker stops at its first database error, so it is replaced until shutdown.
async fn supervise_worker(state: &AppState, queue: Queue) {
    while !state.shutdown.is_cancelled() {
        if let Err(error) = run_worker(state, queue).await {
            tracing::warn!(queue = queue.name(), "worker stopped: {error}");
        }
        state
            .shutdown
            .run_until_cancelled(sleep(RESTART_DELAY))
            .await;
    }
}

fn run_worker(state: &AppState, queue: Queue) -> BoxFuture<'static, Result<(), WorkerError>> {
    let backend = db::jobs::open_queue::<JobAttempt>(&state.database, queue.name())
        .poll_with_interval(state.config.job_poll_interval);
    let shutdown = state.shutdown.clone();
    let shutdown_signal = async move {
        shutdown.cancelled().await;
        Ok::<(), WorkerError>(())
    };
    // The name is never reused: a stopped worker's jobs are released only if its heartbeat ends.
    WorkerBuilder::new(format!("{}-{}", queue.name(), Uuid::new_v4()))
        .backend(backend)
        .data(state.clone())
        .catch_panic()
        .concurrency(1)
        .build(run_attempt)
        .run_until(shutdown_signal)
        .boxed()
}

/// apalis retries a failed task without a delay, so the retry is scheduled here as a new task.
async fn run_attempt(mut attempt: JobAttempt, state: Data<AppState>) -> Result<(), BoxDynError> {
    let Err(error) = attempt.job.run(&state).await else {
        return Ok(());
    };
    attempt.failure_count += 1;
    let queue = attempt.job.queue().name();
    if attempt.failure_count >= MAX_FAILURE_COUNT {
        tracing::error!(
            queue,
            "job abandoned after {MAX_FAILURE_COUNT} failures: {error:#}"
        );
        return Ok(());
    }

    let delay = compute_retry_delay(attempt.failure_count);
    tracing::warn!(queue, "job failed and is retried in {delay:?}: {error:#}");
    let mut connection = state.database.acquire_privileged_connection().await?;
    Ok(attempt.schedule_task(&mut connection, delay).await?)
}

fn compute_retry_delay(failure_count: u32) -> Duration {
    Duration::from_secs(2_u64.saturating_pow(failure_count - 1)).min(MAX_RETRY_DELAY)
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn retry_delay_doubles_up_to_the_maximum() {
        let delays =
            [1, 2, 3, 8, MAX_FAILURE_COUNT].map(|count| compute_retry_delay(count).as_secs());

        assert_eq!(delays, [1, 2, 4, 120, 120]);
    }
}
