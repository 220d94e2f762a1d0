use exergo_catalog::Language;
use futures_util::future::join_all;
use reqwest::multipart::Form;
use serde_json::json;
use sqlx::PgPool;

use crate::harness::{TestApp, TestResponse, TestUser, assert_fields, build_file_part, build_jpeg};

fn build_form(file_count: usize) -> Form {
    let add_file = |form: Form, _| form.part("file", build_file_part(build_jpeg()));
    (0..file_count).fold(Form::new(), add_file)
}

async fn analyze_photos(user: &TestUser, file_count: usize) -> TestResponse {
    user.post_form("/pieces/analyze", build_form(file_count))
        .await
}

/// Sends `request` while another analysis is blocked in the reader.
async fn run_during_analysis(
    app: &TestApp,
    user: &TestUser,
    request: impl Future<Output = TestResponse>,
) -> TestResponse {
    let pause = app.reader.pause_calls().await;
    let send_request = async {
        app.reader.wait_for_call().await;
        let response = request.await;
        drop(pause);
        response
    };
    let (analysis_response, response) = tokio::join!(analyze_photos(user, 1), send_request);
    analysis_response.assert_status(200);
    response
}

#[sqlx::test]
async fn analysis_returns_the_suggestion(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.create_user().await;

    let suggestion = analyze_photos(&user, 1).await.json();

    assert_fields(
        &suggestion,
        json!({ "type": "coin", "denomination": "100 pesetas", "year": null }),
    );
}

#[sqlx::test]
async fn both_sides_are_read_together(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.create_user().await;

    analyze_photos(&user, 2).await.assert_status(200);

    assert_eq!(app.reader.calls()[0].image_count, 2);
}

#[sqlx::test]
async fn photos_are_read_in_the_requested_language(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.create_user().await;
    let form = build_form(1).text("language", "es");

    user.post_form("/pieces/analyze", form)
        .await
        .assert_status(200);

    assert_eq!(app.reader.calls()[0].language, Language::Es);
}

#[sqlx::test]
async fn third_file_is_refused(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.create_user().await;

    analyze_photos(&user, 3).await.assert_invalid_field("file");
}

#[sqlx::test]
async fn illegible_photo_returns_nothing_read(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.create_user().await;
    app.reader.set_result(|| Ok(None));

    analyze_photos(&user, 1)
        .await
        .assert_error(422, "nothing_read");
}

#[sqlx::test]
async fn file_that_is_no_image_is_refused(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.create_user().await;
    let form = Form::new().part("file", build_file_part(b"plain text".to_vec()));

    let response = user.post_form("/pieces/analyze", form).await;

    response.assert_error(415, "unsupported_image");
}

#[sqlx::test]
async fn panic_in_the_reader_does_not_block_the_next_analysis(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.create_user().await;
    app.reader.set_result(|| panic!("simulated reader failure"));
    analyze_photos(&user, 1)
        .await
        .assert_error(500, "internal_error");
    app.reader.set_result(|| Ok(None));

    analyze_photos(&user, 1)
        .await
        .assert_error(422, "nothing_read");
}

#[sqlx::test]
async fn burst_within_the_queue_capacity_is_served(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.create_user().await;

    let responses = join_all((0..8).map(|_| analyze_photos(&user, 1))).await;

    assert!(responses.iter().all(|response| response.status == 200));
}

#[sqlx::test]
async fn analysis_beyond_the_queue_capacity_is_refused(pool: PgPool) {
    let app = TestApp::start_with(pool, |config| config.analysis_queue_capacity = 1).await;
    let user = app.create_user().await;

    let excess_response = run_during_analysis(&app, &user, analyze_photos(&user, 1)).await;

    excess_response.assert_error(503, "reader_busy");
}

#[sqlx::test]
async fn running_analysis_does_not_stall_other_requests(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.create_user().await;

    let response = run_during_analysis(&app, &user, user.get("/pieces")).await;

    response.assert_status(200);
}
