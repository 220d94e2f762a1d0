use futures_util::future::join_all;
use serde_json::json;
use sqlx::PgPool;

use crate::harness::{EventSocket, PASSWORD, TestApp};

#[sqlx::test]
async fn event_crosses_to_the_other_instance(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.create_user().await;
    let other_app = app.start_second_instance().await;
    let mut socket = EventSocket::subscribe(&user.connect_to(other_app.anonymous.address)).await;

    user.create_piece(json!({})).await;

    assert_eq!(socket.receive_event().await, "pieces");
}

#[sqlx::test]
async fn photo_is_served_by_the_other_instance(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.create_user().await;
    let other_app = app.start_second_instance().await;

    let (_, photo) = user.create_piece_with_photo().await;

    let other_client = user.connect_to(other_app.anonymous.address);
    assert_eq!(other_client.get_rendition_statuses(&photo).await, [200; 3]);
}

#[sqlx::test]
async fn each_job_runs_on_one_instance(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let other_app = app.start_second_instance().await;
    let users = join_all((0..20).map(|_| app.create_user())).await;

    join_all(
        users
            .iter()
            .map(|user| user.request_password_reset(&user.email)),
    )
    .await;

    app.wait_for_jobs().await;
    for user in users {
        let mails = [&app, &other_app].map(|app| app.mailer.list_mails_to(&user.email));
        assert_eq!(mails.concat().len(), 1);
    }
}

#[sqlx::test]
async fn failed_attempts_count_on_both_instances(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.create_user().await;
    let other_app = app.start_second_instance().await;
    for client in [&app.anonymous, &other_app.anonymous].repeat(5) {
        client
            .log_in(&user.email, "incorrect")
            .await
            .assert_status(401);
    }

    let response = other_app.anonymous.log_in(&user.email, PASSWORD).await;

    response.assert_error(429, "rate_limited");
}
