use exergo_catalog::Language;
use serde_json::{Value, json};
use sqlx::PgPool;

use crate::harness::{EventSocket, TestApp, TestUser, assert_fields};

async fn create_pending_piece_with_photo(user: &TestUser) -> Value {
    let piece = user.create_piece(json!({ "aiStatus": "pending" })).await;
    user.create_photo(&piece).await;
    piece
}

async fn wait_for_analysis(app: &TestApp, user: &TestUser, piece: &Value) -> Value {
    app.wait_for_jobs().await;
    user.get_piece(piece).await
}

#[sqlx::test]
async fn first_photo_of_a_pending_piece_stores_a_suggestion(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.create_user().await;
    let piece = create_pending_piece_with_photo(&user).await;

    let analyzed_piece = wait_for_analysis(&app, &user, &piece).await;

    assert_eq!(analyzed_piece["aiStatus"], "done");
    assert_eq!(
        analyzed_piece["analysisSuggestion"]["denomination"],
        "100 pesetas"
    );
}

#[sqlx::test]
async fn suggestion_changes_no_field(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.create_user().await;
    let piece = create_pending_piece_with_photo(&user).await;

    let analyzed_piece = wait_for_analysis(&app, &user, &piece).await;

    assert_fields(
        &analyzed_piece,
        json!({ "denomination": null, "updatedAt": piece["updatedAt"] }),
    );
}

#[sqlx::test]
async fn piece_that_is_not_pending_is_not_analyzed(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.create_user().await;

    user.create_piece_with_photo().await;

    assert_eq!(app.count_rows("apalis.jobs").await, 0);
}

#[sqlx::test]
async fn setting_pending_reads_two_of_three_photos(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.create_user().await;
    let piece = user.create_piece(json!({})).await;
    for _ in 0..3 {
        user.create_photo(&piece).await;
    }

    user.edit_piece(&piece, json!({ "aiStatus": "pending" }))
        .await
        .assert_status(200);

    app.wait_for_jobs().await;
    assert_eq!(app.reader.calls()[0].image_count, 2);
}

#[sqlx::test]
async fn photos_are_read_in_the_language_of_the_owner(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.anonymous.sign_up(json!({ "language": "es" })).await;

    create_pending_piece_with_photo(&user).await;

    app.wait_for_jobs().await;
    assert_eq!(app.reader.calls()[0].language, Language::Es);
}

#[sqlx::test]
async fn illegible_photo_marks_the_piece_as_failed(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.create_user().await;
    app.reader.set_result(|| Ok(None));
    let piece = create_pending_piece_with_photo(&user).await;

    let analyzed_piece = wait_for_analysis(&app, &user, &piece).await;

    assert_fields(
        &analyzed_piece,
        json!({ "aiStatus": "failed", "analysisSuggestion": null }),
    );
}

#[sqlx::test]
async fn reader_error_marks_the_piece_as_failed(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.create_user().await;
    app.reader
        .set_result(|| anyhow::bail!("simulated reader failure"));
    let piece = create_pending_piece_with_photo(&user).await;

    let analyzed_piece = wait_for_analysis(&app, &user, &piece).await;

    assert_eq!(analyzed_piece["aiStatus"], "failed");
}

#[sqlx::test]
async fn stored_suggestion_reaches_other_devices(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.create_user().await;
    let pause = app.reader.pause_calls().await;
    create_pending_piece_with_photo(&user).await;
    let cursor = user.get("/pieces").await.json()["cursor"].take();
    let mut socket = EventSocket::subscribe(&user).await;

    drop(pause);

    assert_eq!(socket.receive_event().await, "pieces");
    let page = user
        .get(&format!("/pieces?cursor={}", cursor.as_str().unwrap()))
        .await;
    assert_eq!(page.json()["pieces"][0]["aiStatus"], "done");
}

#[sqlx::test]
async fn edit_during_the_analysis_is_kept(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.create_user().await;
    let pause = app.reader.pause_calls().await;
    let piece = create_pending_piece_with_photo(&user).await;
    app.reader.wait_for_call().await;

    user.edit_piece(&piece, json!({ "year": 1966 }))
        .await
        .assert_status(200);
    drop(pause);

    let analyzed_piece = wait_for_analysis(&app, &user, &piece).await;
    assert_fields(&analyzed_piece, json!({ "year": 1966, "aiStatus": "done" }));
}

#[sqlx::test]
async fn result_is_discarded_when_the_piece_is_no_longer_pending(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.create_user().await;
    let pause = app.reader.pause_calls().await;
    let piece = create_pending_piece_with_photo(&user).await;
    app.reader.wait_for_call().await;

    user.edit_piece(&piece, json!({ "aiStatus": "none" }))
        .await
        .assert_status(200);
    drop(pause);

    let stored_piece = wait_for_analysis(&app, &user, &piece).await;
    assert_fields(
        &stored_piece,
        json!({ "aiStatus": "none", "analysisSuggestion": null }),
    );
}

#[sqlx::test]
async fn piece_deleted_during_the_analysis_stays_deleted(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.create_user().await;
    let pause = app.reader.pause_calls().await;
    let piece = create_pending_piece_with_photo(&user).await;
    app.reader.wait_for_call().await;

    user.delete_piece(&piece).await.assert_status(204);
    drop(pause);

    app.wait_for_jobs().await;
    assert_eq!(app.count_rows("pieces").await, 0);
}

#[sqlx::test]
async fn second_photo_during_the_analysis_is_read_too(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.create_user().await;
    let pause = app.reader.pause_calls().await;
    let piece = create_pending_piece_with_photo(&user).await;
    app.reader.wait_for_call().await;

    user.create_photo(&piece).await;
    drop(pause);

    app.wait_for_jobs().await;
    assert_eq!(app.reader.calls().last().unwrap().image_count, 2);
}

#[sqlx::test]
async fn null_dismisses_the_suggestion(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.create_user().await;
    let piece = create_pending_piece_with_photo(&user).await;
    app.wait_for_jobs().await;

    let response = user
        .edit_piece(&piece, json!({ "analysisSuggestion": null }))
        .await;

    assert_fields(
        &response.json(),
        json!({ "aiStatus": "done", "analysisSuggestion": null }),
    );
}

#[sqlx::test]
async fn other_edits_keep_the_suggestion(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.create_user().await;
    let piece = create_pending_piece_with_photo(&user).await;
    app.wait_for_jobs().await;

    let response = user.edit_piece(&piece, json!({ "year": 1966 })).await;

    assert!(response.json()["analysisSuggestion"].is_object());
}
