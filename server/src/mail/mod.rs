//! Outgoing mail. Only jobs send it, so an SMTP outage fails no request.

pub(crate) mod templates;

use std::time::Duration;

use anyhow::Context;
use futures_util::future::BoxFuture;
use lettre::message::Mailbox;
use lettre::message::header::ContentType;
use lettre::{AsyncSmtpTransport, AsyncTransport, Message, Tokio1Executor};

const SEND_TIMEOUT: Duration = Duration::from_secs(30);

/// A plain-text mail. Text that users wrote belongs in `body` only.
#[derive(Clone, Debug)]
pub struct Mail {
    pub to: String,
    pub reply_to: Option<String>,
    pub subject: String,
    pub body: String,
}

pub trait Mailer: Send + Sync {
    fn send_mail(&self, mail: Mail) -> BoxFuture<'_, anyhow::Result<()>>;
}

pub struct SmtpMailer {
    transport: Option<AsyncSmtpTransport<Tokio1Executor>>,
    sender: Mailbox,
}

impl SmtpMailer {
    pub fn new(smtp_url: Option<&str>, sender: &str) -> anyhow::Result<Self> {
        let builder = smtp_url
            .map(AsyncSmtpTransport::<Tokio1Executor>::from_url)
            .transpose()
            .context("SMTP_URL is not an SMTP URL")?;
        Ok(Self {
            transport: builder.map(|builder| builder.build()),
            sender: sender.parse().context("MAIL_FROM is not a mailbox")?,
        })
    }

    fn build_message(&self, mail: Mail) -> anyhow::Result<Message> {
        let mut builder = Message::builder()
            .message_id(None)
            .from(self.sender.clone())
            .to(Mailbox::new(None, mail.to.parse()?))
            .subject(mail.subject)
            .header(ContentType::TEXT_PLAIN);
        if let Some(reply_to) = mail.reply_to {
            builder = builder.reply_to(Mailbox::new(None, reply_to.parse()?));
        }
        Ok(builder.body(mail.body)?)
    }
}

impl Mailer for SmtpMailer {
    fn send_mail(&self, mail: Mail) -> BoxFuture<'_, anyhow::Result<()>> {
        Box::pin(async move {
            let transport = self.transport.as_ref().context("SMTP_URL is not set")?;
            let message = self.build_message(mail)?;
            tokio::time::timeout(SEND_TIMEOUT, transport.send(message))
                .await
                .with_context(|| {
                    format!("the SMTP server did not accept the mail within {SEND_TIMEOUT:?}")
                })??;
            Ok(())
        })
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn line_breaks_cannot_start_a_header() {
        let mailer = SmtpMailer::new(None, "Exergo <exergo@example.com>").unwrap();
        let mail = Mail {
            to: "seller@example.com".to_owned(),
            reply_to: None,
            subject: "Ana\r\nBcc: third@example.com".to_owned(),
            body: "Bcc: third@example.com".to_owned(),
        };

        let headers = mailer.build_message(mail).unwrap().headers().to_string();

        assert!(!headers.contains("\nBcc:"), "{headers}");
    }
}
