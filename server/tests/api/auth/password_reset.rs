use serde_json::json;
use sqlx::PgPool;

use crate::harness::{PASSWORD, TestApp, TestResponse, TestUser, wait_until};

const NEW_PASSWORD: &str = "a different password";

async fn request_reset_code(app: &TestApp, user: &TestUser) -> String {
    user.request_password_reset(&user.email)
        .await
        .assert_status(204);
    app.wait_for_jobs().await;
    let mail = app.mailer.list_mails_to(&user.email).pop().unwrap();
    let code_line = mail.body.lines().find(|line| line.parse::<u32>().is_ok());
    code_line.unwrap().to_owned()
}

async fn confirm_reset(user: &TestUser, reset_code: &str) -> TestResponse {
    let body = json!({ "email": user.email, "resetCode": reset_code, "password": NEW_PASSWORD });
    user.post("/auth/reset/confirm", body).await
}

#[sqlx::test]
async fn mailed_code_replaces_the_password(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.create_user().await;
    let reset_code = request_reset_code(&app, &user).await;

    confirm_reset(&user, &reset_code).await.assert_status(204);

    user.log_in(&user.email, NEW_PASSWORD)
        .await
        .assert_status(200);
    user.log_in(&user.email, PASSWORD).await.assert_status(401);
}

#[sqlx::test]
async fn reset_revokes_every_session(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.create_user().await;
    let reset_code = request_reset_code(&app, &user).await;

    confirm_reset(&user, &reset_code).await.assert_status(204);

    user.get("/account").await.assert_status(401);
    user.refresh_session().await.assert_status(401);
}

#[sqlx::test]
async fn new_password_is_accepted_after_ten_failed_logins(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.create_user().await;
    for _ in 0..10 {
        user.log_in(&user.email, "incorrect")
            .await
            .assert_status(401);
    }
    let reset_code = request_reset_code(&app, &user).await;

    confirm_reset(&user, &reset_code).await.assert_status(204);

    user.log_in(&user.email, NEW_PASSWORD)
        .await
        .assert_status(200);
}

#[sqlx::test]
async fn code_works_once(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.create_user().await;
    let reset_code = request_reset_code(&app, &user).await;
    confirm_reset(&user, &reset_code).await.assert_status(204);

    let response = confirm_reset(&user, &reset_code).await;

    response.assert_error(422, "invalid_reset_code");
}

#[sqlx::test]
async fn code_expires_after_15_minutes(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.create_user().await;
    let reset_code = request_reset_code(&app, &user).await;
    app.execute_sql("UPDATE reset_codes SET expires_at = expires_at - interval '15 minutes'")
        .await;

    let response = confirm_reset(&user, &reset_code).await;

    response.assert_error(422, "invalid_reset_code");
}

#[sqlx::test]
async fn code_is_unusable_after_five_wrong_attempts(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.create_user().await;
    let reset_code = request_reset_code(&app, &user).await;
    for _ in 0..5 {
        confirm_reset(&user, "incorrect").await.assert_status(422);
    }

    let response = confirm_reset(&user, &reset_code).await;

    response.assert_error(422, "invalid_reset_code");
}

#[sqlx::test]
async fn new_code_replaces_the_previous_one(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.create_user().await;
    let previous_code = request_reset_code(&app, &user).await;
    request_reset_code(&app, &user).await;

    let response = confirm_reset(&user, &previous_code).await;

    response.assert_error(422, "invalid_reset_code");
}

#[sqlx::test]
async fn code_that_cannot_be_sent_does_not_replace_the_previous_one(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.create_user().await;
    let previous_code = request_reset_code(&app, &user).await;
    app.mailer.fail_next_sends(usize::MAX);
    user.request_password_reset(&user.email)
        .await
        .assert_status(204);
    let is_retry_scheduled = async || app.count_rows("apalis.jobs").await > 2;
    wait_until("a retry is scheduled", is_retry_scheduled).await;

    let response = confirm_reset(&user, &previous_code).await;

    response.assert_status(204);
}

#[sqlx::test]
async fn code_of_another_account_is_refused(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.create_user().await;
    let other_user = app.create_user().await;
    request_reset_code(&app, &user).await;
    let foreign_code = request_reset_code(&app, &other_user).await;

    let response = confirm_reset(&user, &foreign_code).await;

    response.assert_error(422, "invalid_reset_code");
}

#[sqlx::test]
async fn unknown_email_gets_the_same_response_and_no_mail(pool: PgPool) {
    let app = TestApp::start(pool).await;

    let response = app
        .anonymous
        .request_password_reset("unknown@example.com")
        .await;

    response.assert_status(204);
    assert_eq!(app.count_rows("apalis.jobs").await, 0);
}

#[sqlx::test]
async fn fourth_mail_in_an_hour_is_refused(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.create_user().await;
    for _ in 0..3 {
        user.request_password_reset(&user.email)
            .await
            .assert_status(204);
    }

    let response = user.request_password_reset(&user.email).await;

    response.assert_error(429, "rate_limited");
}

#[sqlx::test]
async fn mail_is_in_the_language_of_the_account(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.anonymous.sign_up(json!({ "language": "es" })).await;

    request_reset_code(&app, &user).await;

    let mails = app.mailer.list_mails_to(&user.email);
    assert!(mails[0].subject.contains("contraseña"));
}
