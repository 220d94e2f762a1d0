use futures_util::future::join_all;
use reqwest::Method;
use serde_json::json;
use sqlx::PgPool;

use crate::harness::{PASSWORD, TestApp, TestResponse, TestUser};

async fn log_in_from(user: &TestUser, forwarded_for: &str, password: &str) -> TestResponse {
    let request = user
        .build_request(Method::POST, "/auth/login")
        .header("x-forwarded-for", forwarded_for)
        .json(&json!({ "email": user.email, "password": password }));
    user.send(request).await
}

async fn exhaust_login_attempts(user: &TestUser, forwarded_for: &str) {
    for _ in 0..10 {
        let response = log_in_from(user, forwarded_for, "incorrect").await;
        response.assert_error(401, "invalid_credentials");
    }
}

#[sqlx::test]
async fn login_ignores_the_case_of_the_email(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.create_user().await;

    let response = user.log_in(&user.email.to_uppercase(), PASSWORD).await;

    assert_eq!(response.json()["user"]["id"], json!(user.id));
}

#[sqlx::test]
async fn unknown_email_gets_the_same_response_as_a_wrong_password(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.create_user().await;

    let wrong_password = user.log_in(&user.email, "incorrect").await;
    let unknown_email = user.log_in("unknown@example.com", PASSWORD).await;

    wrong_password.assert_error(401, "invalid_credentials");
    assert_eq!(unknown_email.text(), wrong_password.text());
}

#[sqlx::test]
async fn longest_password_is_compared_in_full(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let password = "p".repeat(71);
    let user = app.anonymous.sign_up(json!({ "password": password })).await;

    let exact = user.log_in(&user.email, &password).await;
    let extended = user.log_in(&user.email, &format!("{password}\0x")).await;

    exact.assert_status(200);
    extended.assert_error(401, "invalid_credentials");
}

#[sqlx::test]
async fn correct_password_is_refused_after_ten_failures(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.create_user().await;
    exhaust_login_attempts(&user, "192.0.2.1").await;

    let response = log_in_from(&user, "192.0.2.1", PASSWORD).await;

    response.assert_error(429, "rate_limited");
    assert!(response.headers.contains_key("retry-after"));
}

#[sqlx::test]
async fn concurrent_attempts_cannot_exceed_the_limit(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.create_user().await;

    let responses = join_all((0..30).map(|_| user.log_in(&user.email, "incorrect"))).await;

    let verified = responses.iter().filter(|response| response.status == 401);
    assert_eq!(verified.count(), 10);
}

#[sqlx::test]
async fn successful_logins_do_not_count_towards_the_limit(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.create_user().await;
    for _ in 0..10 {
        user.create_second_session().await;
    }

    user.log_in(&user.email, PASSWORD).await.assert_status(200);
}

#[sqlx::test]
async fn login_works_again_after_the_window(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.create_user().await;
    exhaust_login_attempts(&user, "192.0.2.1").await;

    app.execute_sql("UPDATE rate_limits SET expires_at = expires_at - interval '15 minutes'")
        .await;

    user.log_in(&user.email, PASSWORD).await.assert_status(200);
}

#[sqlx::test]
async fn forwarded_header_of_an_untrusted_peer_does_not_reset_the_limit(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.create_user().await;
    exhaust_login_attempts(&user, "192.0.2.1").await;

    let response = log_in_from(&user, "192.0.2.2", PASSWORD).await;

    response.assert_error(429, "rate_limited");
}

#[sqlx::test]
async fn clients_behind_a_trusted_proxy_have_separate_limits(pool: PgPool) {
    let loopback = "127.0.0.0/8".parse().unwrap();
    let app = TestApp::start_with(pool, |config| config.trusted_proxies = vec![loopback]).await;
    let user = app.create_user().await;
    exhaust_login_attempts(&user, "192.0.2.1").await;

    let response = log_in_from(&user, "192.0.2.2", PASSWORD).await;

    response.assert_status(200);
}

#[sqlx::test]
async fn addresses_of_one_ipv6_network_share_a_limit(pool: PgPool) {
    let loopback = "127.0.0.0/8".parse().unwrap();
    let app = TestApp::start_with(pool, |config| config.trusted_proxies = vec![loopback]).await;
    let user = app.create_user().await;
    exhaust_login_attempts(&user, "2001:db8::1").await;

    let response = log_in_from(&user, "2001:db8::2", PASSWORD).await;

    response.assert_error(429, "rate_limited");
}
