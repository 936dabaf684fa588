//! A minimal SMTP server on a loopback port that records the messages it accepts.

use std::sync::{Arc, Mutex};

use tokio::io::{AsyncBufReadExt, AsyncWriteExt, BufReader};
use tokio::net::{TcpListener, TcpStream};

/// The server answers 550 to a recipient in this domain.
pub const REFUSED_DOMAIN: &str = "refused.test";

#[derive(Clone, Debug)]
pub struct ReceivedMail {
    pub recipient: String,
    /// Headers and body as transmitted.
    pub content: String,
}

pub struct SmtpServer {
    pub url: String,
    mails: Arc<Mutex<Vec<ReceivedMail>>>,
}

impl SmtpServer {
    pub async fn start() -> Self {
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let url = format!("smtp://{}", listener.local_addr().unwrap());
        let mails = Arc::default();
        let shared_mails = Arc::clone(&mails);
        tokio::spawn(async move {
            while let Ok((stream, _)) = listener.accept().await {
                tokio::spawn(serve_connection(stream, Arc::clone(&shared_mails)));
            }
        });
        Self { url, mails }
    }

    pub fn list_mails(&self, recipient: &str) -> Vec<ReceivedMail> {
        let mails = self.mails.lock().unwrap();
        mails
            .iter()
            .filter(|mail| mail.recipient == recipient)
            .cloned()
            .collect()
    }

    pub fn get_latest_code(&self, recipient: &str) -> String {
        let mail = self
            .list_mails(recipient)
            .pop()
            .expect("no mail for recipient");
        let pattern = regex::Regex::new(r"Subject: (\d{6}) ").unwrap();
        pattern
            .captures(&mail.content)
            .expect("no code in the subject")[1]
            .to_owned()
    }
}

async fn serve_connection(
    stream: TcpStream,
    mails: Arc<Mutex<Vec<ReceivedMail>>>,
) -> std::io::Result<()> {
    let (reader, mut writer) = stream.into_split();
    let mut lines = BufReader::new(reader).lines();
    let mut recipient = String::new();
    writer.write_all(b"220 ready\r\n").await?;
    while let Some(command) = lines.next_line().await? {
        let mut reply = "250 OK\r\n";
        if let Some(address) = command.strip_prefix("RCPT TO:") {
            recipient = address.trim_matches(['<', '>']).to_owned();
            if recipient.ends_with(REFUSED_DOMAIN) {
                reply = "550 mailbox unavailable\r\n";
            }
        } else if command == "DATA" {
            writer.write_all(b"354 continue\r\n").await?;
            let mut content = String::new();
            while let Some(line) = lines.next_line().await?.filter(|line| line != ".") {
                content.push_str(&line);
                content.push('\n');
            }
            mails.lock().unwrap().push(ReceivedMail {
                recipient: recipient.clone(),
                content,
            });
        } else if command == "QUIT" {
            reply = "221 closing\r\n";
        }
        writer.write_all(reply.as_bytes()).await?;
    }
    Ok(())
}
