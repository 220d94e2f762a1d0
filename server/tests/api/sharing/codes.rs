use serde_json::json;
use sqlx::PgPool;

use crate::harness::{TestApp, assert_fields, collect_field};

#[sqlx::test]
async fn collection_is_private_by_default(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.create_user().await;

    let share_code = user.get("/share/code").await.json();

    assert_fields(
        &share_code,
        json!({ "code": null, "showSellingPrice": false, "viewerCount": 0 }),
    );
}

#[sqlx::test]
async fn code_is_eight_characters_of_crockford_base32(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.create_user().await;

    let code = user.issue_share_code().await;

    assert_eq!(code.len(), 8);
    assert!(
        code.chars()
            .all(|character| "0123456789ABCDEFGHJKMNPQRSTVWXYZ".contains(character))
    );
}

#[sqlx::test]
async fn redeem_ignores_case_spaces_and_hyphens(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let owner = app.create_user().await;
    let user = app.create_user().await;
    let code = owner.issue_share_code().await.to_lowercase();

    let response = user
        .redeem_code(&format!(" {} - {} ", &code[..4], &code[4..]))
        .await;

    assert_fields(
        &response.json(),
        json!({ "ownerId": owner.id, "displayName": "Ana" }),
    );
}

#[sqlx::test]
async fn redeem_can_be_repeated(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let owner = app.create_user().await;
    let user = app.create_user().await;
    let code = owner.issue_share_code().await;
    let first_result = user.redeem_code(&code).await.json();

    assert_eq!(user.redeem_code(&code).await.json(), first_result);
}

#[sqlx::test]
async fn redeem_unknown_code_returns_404(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.create_user().await;

    user.redeem_code("00000000")
        .await
        .assert_error(404, "invalid_share_code");
}

#[sqlx::test]
async fn redeem_own_code_returns_409(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.create_user().await;
    let code = user.issue_share_code().await;

    user.redeem_code(&code)
        .await
        .assert_error(409, "own_share_code");
}

#[sqlx::test]
async fn valid_code_is_refused_after_ten_wrong_attempts(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let owner = app.create_user().await;
    let user = app.create_user().await;
    let code = owner.issue_share_code().await;
    for _ in 0..10 {
        user.redeem_code("00000000").await.assert_status(404);
    }

    user.redeem_code(&code)
        .await
        .assert_error(429, "rate_limited");
}

#[sqlx::test]
async fn successful_redemption_does_not_reset_the_attempt_count(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let owner = app.create_user().await;
    let user = app.create_user().await;
    for _ in 0..9 {
        user.redeem_code("00000000").await.assert_status(404);
    }

    user.redeem_code(&owner.issue_share_code().await)
        .await
        .assert_status(200);

    user.redeem_code("00000000").await.assert_status(404);
    user.redeem_code("00000000").await.assert_status(429);
}

#[sqlx::test]
async fn regeneration_invalidates_the_old_code(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let owner = app.create_user().await;
    let user = app.create_user().await;
    let old_code = owner.issue_share_code().await;

    owner.issue_share_code().await;

    user.redeem_code(&old_code)
        .await
        .assert_error(404, "invalid_share_code");
}

#[sqlx::test]
async fn regeneration_ends_access_to_pieces_and_photos(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let (owner, viewer) = app.create_owner_and_viewer().await;
    let (_, photo) = owner.create_piece_with_photo().await;

    owner.issue_share_code().await;

    viewer
        .get_shared_pieces(&owner)
        .await
        .assert_error(404, "not_found");
    assert_eq!(viewer.get_rendition_statuses(&photo).await, [404; 3]);
    assert_eq!(app.count_rows("share_accesses").await, 0);
}

#[sqlx::test]
async fn regeneration_keeps_the_selling_price_setting(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let owner = app.create_user().await;
    owner.issue_share_code().await;
    owner.show_selling_prices().await;

    let share_code = owner.post("/share/code", json!({})).await.json();

    assert_eq!(share_code["showSellingPrice"], true);
}

#[sqlx::test]
async fn concurrent_regenerations_leave_one_active_code(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let owner = app.create_user().await;

    futures_util::future::join_all((0..8).map(|_| owner.issue_share_code())).await;

    assert_eq!(app.count_rows("share_codes WHERE active").await, 1);
}

#[sqlx::test]
async fn revocation_ends_access_to_pieces_and_photos(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let (owner, viewer) = app.create_owner_and_viewer().await;
    let (_, photo) = owner.create_piece_with_photo().await;

    owner.delete("/share/code").await.assert_status(204);

    viewer
        .get_shared_pieces(&owner)
        .await
        .assert_error(404, "not_found");
    assert_eq!(viewer.get_rendition_statuses(&photo).await, [404; 3]);
}

#[sqlx::test]
async fn revocation_issues_no_new_code(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let owner = app.create_user().await;
    let user = app.create_user().await;
    let code = owner.issue_share_code().await;

    owner.delete("/share/code").await.assert_status(204);

    assert!(owner.get("/share/code").await.json()["code"].is_null());
    user.redeem_code(&code).await.assert_status(404);
}

#[sqlx::test]
async fn selling_price_setting_needs_an_active_code(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.create_user().await;

    let response = user
        .patch("/share/code", json!({ "showSellingPrice": true }))
        .await;

    response.assert_error(404, "not_found");
}

#[sqlx::test]
async fn owner_lists_the_viewers_newest_first(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let owner = app.create_user().await;
    let code = owner.issue_share_code().await;
    for name in ["First", "Second", "Third"] {
        let viewer = app.anonymous.sign_up(json!({ "displayName": name })).await;
        viewer.redeem_code(&code).await.assert_status(200);
    }

    let viewers = owner
        .get_all_pages("/share/viewers?limit=2", "viewers")
        .await;

    assert_eq!(
        collect_field(&viewers, "displayName"),
        json!(["Third", "Second", "First"])
    );
}
