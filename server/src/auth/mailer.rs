use std::time::Duration;

use lettre::message::Mailbox;
use lettre::message::header::ContentType;
use lettre::transport::smtp;
use lettre::{Address, AsyncSmtpTransport, AsyncTransport, Message, Tokio1Executor};

use super::code::CODE_LIFETIME;
use crate::models::Language;

/// Shorter than the app's 10 s request timeout, so that the app receives the cause.
const SEND_TIMEOUT: Duration = Duration::from_secs(8);

#[derive(Debug, thiserror::Error)]
pub enum MailError {
    #[error("cannot build the message: {0}")]
    Build(#[from] lettre::error::Error),
    #[error("SMTP exchange failed: {0}")]
    Smtp(#[from] smtp::Error),
    #[error("SMTP exchange exceeded {SEND_TIMEOUT:?}")]
    Timeout(#[from] tokio::time::error::Elapsed),
}

pub struct Mailer {
    transport: AsyncSmtpTransport<Tokio1Executor>,
    sender: Mailbox,
}

impl Mailer {
    pub fn new(smtp_url: &str, sender: Mailbox) -> Result<Self, smtp::Error> {
        let transport = AsyncSmtpTransport::<Tokio1Executor>::from_url(smtp_url)?.build();
        Ok(Self { transport, sender })
    }

    pub async fn send_code(
        &self,
        recipient: Address,
        code: &str,
        language: Language,
    ) -> Result<(), MailError> {
        let (subject, body) = format_mail(code, language);
        let message = Message::builder()
            .from(self.sender.clone())
            .to(recipient.into())
            .subject(subject)
            .header(ContentType::TEXT_PLAIN)
            .body(body)?;
        tokio::time::timeout(SEND_TIMEOUT, self.transport.send(message)).await??;
        Ok(())
    }
}

/// Returns the subject and the body.
fn format_mail(code: &str, language: Language) -> (String, String) {
    let lifetime_minutes = CODE_LIFETIME.num_minutes();
    match language {
        Language::En => (
            format!("{code} is your Trawers code"),
            format!(
                "Your Trawers sign-in code: {code}\n\n\
                 It works once, within {lifetime_minutes} minutes.\n\
                 If you did not ask for it, ignore this message.\n"
            ),
        ),
        Language::Pl => (
            format!("{code} to Twój kod do aplikacji Trawers"),
            format!(
                "Kod logowania do aplikacji Trawers: {code}\n\n\
                 Działa jeden raz, przez {lifetime_minutes} minut.\n\
                 Jeśli to nie Ty prosisz o kod, zignoruj tę wiadomość.\n"
            ),
        ),
    }
}
