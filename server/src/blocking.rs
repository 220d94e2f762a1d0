use std::num::NonZeroUsize;
use std::sync::Arc;

use anyhow::Context;
use tokio::sync::{OwnedSemaphorePermit, Semaphore};

/// Runs CPU-bound closures off the async threads, a bounded number at a time, in FIFO order.
#[derive(Clone)]
pub struct BlockingPool(Arc<Semaphore>);

/// The right to run one closure on a [`BlockingPool`].
pub struct BlockingPermit(OwnedSemaphorePermit);

impl BlockingPool {
    pub fn new(concurrency: NonZeroUsize) -> Self {
        Self(Arc::new(Semaphore::new(concurrency.get())))
    }

    pub async fn acquire_permit(&self) -> BlockingPermit {
        let permit = self.0.clone().acquire_owned().await;
        BlockingPermit(permit.expect("the semaphore is never closed"))
    }

    pub async fn run_task<T: Send + 'static>(
        &self,
        task: impl FnOnce() -> T + Send + 'static,
    ) -> anyhow::Result<T> {
        self.acquire_permit().await.run_task(task).await
    }
}

impl BlockingPermit {
    pub async fn run_task<T: Send + 'static>(
        self,
        task: impl FnOnce() -> T + Send + 'static,
    ) -> anyhow::Result<T> {
        // The thread owns the permit, because it keeps running when the request is cancelled.
        let handle = tokio::task::spawn_blocking(move || {
            let _permit = self.0;
            task()
        });
        handle.await.context("blocking task panicked")
    }
}
