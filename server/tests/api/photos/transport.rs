//! Uploads sent as a phone sends them: the whole body first, and only then reading the response.

use sqlx::PgPool;
use tokio::io::{AsyncReadExt, AsyncWriteExt};
use tokio::net::TcpStream;

use crate::harness::{Client, TestApp};

/// Larger than the socket buffers.
const BODY_LENGTH: usize = 24 * 1024 * 1024;

async fn send_large_upload(client: &Client) -> String {
    let head = format!(
        "POST /photos HTTP/1.1\r\n\
         Host: localhost\r\n\
         Connection: close\r\n\
         Authorization: Bearer {}\r\n\
         Content-Type: multipart/form-data; boundary=x\r\n\
         Content-Length: {BODY_LENGTH}\r\n\r\n",
        client.access_token.as_ref().unwrap()
    );
    let mut stream = TcpStream::connect(client.address).await.unwrap();
    stream.write_all(head.as_bytes()).await.unwrap();
    stream.write_all(&vec![0; BODY_LENGTH]).await.unwrap();
    let mut response = String::new();
    stream.read_to_string(&mut response).await.unwrap();
    response
}

#[sqlx::test]
async fn large_upload_with_an_expired_token_receives_the_401(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.create_user().await;
    app.execute_sql("UPDATE access_tokens SET expires_at = now()")
        .await;

    let response = send_large_upload(&user).await;

    assert!(response.starts_with("HTTP/1.1 401"), "{response}");
}
