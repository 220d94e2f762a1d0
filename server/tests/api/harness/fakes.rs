use std::sync::Mutex;
use std::sync::atomic::{AtomicUsize, Ordering};

use anyhow::bail;
use exergo_catalog::{Language, PieceType};
use exergo_server::mail::{Mail, Mailer};
use exergo_server::models::piece::Suggestion;
use exergo_server::reader::PieceReader;
use futures_util::future::BoxFuture;
use image::RgbImage;
use tokio::sync::{RwLock, RwLockWriteGuard};

use super::wait_until;

type ReadFunction = fn() -> anyhow::Result<Option<Suggestion>>;

#[derive(Clone, Debug, PartialEq, Eq)]
pub struct ReaderCall {
    pub image_count: usize,
    pub language: Language,
}

/// Reads every photo as a coin of 100 pesetas, unless [`FakeReader::set_result`] is called.
#[derive(Default)]
pub struct FakeReader {
    read_function: Mutex<Option<ReadFunction>>,
    calls: Mutex<Vec<ReaderCall>>,
    pause_lock: RwLock<()>,
}

impl FakeReader {
    pub fn set_result(&self, read_function: ReadFunction) {
        *self.read_function.lock().unwrap() = Some(read_function);
    }

    /// Calls block until the guard is dropped.
    pub async fn pause_calls(&self) -> RwLockWriteGuard<'_, ()> {
        self.pause_lock.write().await
    }

    pub fn calls(&self) -> Vec<ReaderCall> {
        self.calls.lock().unwrap().clone()
    }

    pub async fn wait_for_call(&self) {
        wait_until("the reader is called", async || !self.calls().is_empty()).await;
    }
}

impl PieceReader for FakeReader {
    fn read_images(
        &self,
        images: &[RgbImage],
        language: Language,
    ) -> anyhow::Result<Option<Suggestion>> {
        self.calls.lock().unwrap().push(ReaderCall {
            image_count: images.len(),
            language,
        });
        drop(self.pause_lock.blocking_read());
        let read_function = *self.read_function.lock().unwrap();
        match read_function {
            Some(read_function) => read_function(),
            None => Ok(Some(Suggestion {
                piece_type: Some(PieceType::Coin),
                denomination: Some("100 pesetas".to_owned()),
                ..Suggestion::default()
            })),
        }
    }
}

#[derive(Default)]
pub struct FakeMailer {
    mails: Mutex<Vec<Mail>>,
    remaining_failure_count: AtomicUsize,
}

impl FakeMailer {
    pub fn fail_next_sends(&self, count: usize) {
        self.remaining_failure_count.store(count, Ordering::SeqCst);
    }

    pub fn list_mails_to(&self, email: &str) -> Vec<Mail> {
        let mails = self.mails.lock().unwrap();
        mails
            .iter()
            .filter(|mail| mail.to == email)
            .cloned()
            .collect()
    }
}

impl Mailer for FakeMailer {
    fn send_mail(&self, mail: Mail) -> BoxFuture<'_, anyhow::Result<()>> {
        Box::pin(async move {
            if self.remaining_failure_count.load(Ordering::SeqCst) > 0 {
                self.remaining_failure_count.fetch_sub(1, Ordering::SeqCst);
                bail!("connection refused");
            }
            self.mails.lock().unwrap().push(mail);
            Ok(())
        })
    }
}
