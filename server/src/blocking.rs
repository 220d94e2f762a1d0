use std::fs::File;
use std::io::{self, Read};
use std::num::NonZeroUsize;
use std::sync::Arc;

use anyhow::Context;
use tokio::sync::{OwnedSemaphorePermit, Semaphore};

/// Runs CPU-bound closures off the async threads, a bounded number at a time, in FIFO order.
#[derive(Clone)]
pub struct BlockingPool(Arc<Semaphore>);

/// One slot of a [`BlockingPool`], which is released when the permit is dropped and its task
/// has returned.
pub struct BlockingPermit(Arc<OwnedSemaphorePermit>);

impl BlockingPool {
    pub fn new(concurrency: NonZeroUsize) -> Self {
        Self(Arc::new(Semaphore::new(concurrency.get())))
    }

    pub async fn acquire_permit(&self) -> BlockingPermit {
        let permit = self.0.clone().acquire_owned().await;
        BlockingPermit(Arc::new(permit.expect("the semaphore is never closed")))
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
        &self,
        task: impl FnOnce() -> T + Send + 'static,
    ) -> anyhow::Result<T> {
        // The thread shares the permit, because it keeps running when the request is cancelled.
        let permit = self.0.clone();
        let handle = tokio::task::spawn_blocking(move || {
            let _permit = permit;
            task()
        });
        handle.await.context("blocking task panicked")
    }
}

/// Blocks the calling thread, so it belongs in a task of a [`BlockingPool`].
pub fn read_file(mut file: File) -> io::Result<Vec<u8>> {
    let mut bytes = Vec::new();
    file.read_to_end(&mut bytes)?;
    Ok(bytes)
}

#[cfg(test)]
mod tests {
    use std::sync::mpsc;

    use futures_util::FutureExt;

    use super::*;

    #[tokio::test]
    async fn task_keeps_its_slot_after_the_caller_is_cancelled() {
        let pool = BlockingPool::new(NonZeroUsize::MIN);
        let (_sender, receiver) = mpsc::channel::<()>();

        // Polls the future once, which starts the task, and drops it.
        pool.run_task(move || receiver.recv()).now_or_never();

        assert!(pool.acquire_permit().now_or_never().is_none());
    }
}
