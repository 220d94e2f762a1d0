use futures_util::future::join_all;
use sqlx::PgPool;

use crate::harness::TestApp;

#[sqlx::test]
async fn seller_moves_an_order_through_contacted_to_completed(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let (seller, _, _, order) = app.create_order_with_parties().await;

    let contacted_order = seller.set_order_status(&order, "contacted").await.json();
    let completed_order = seller.set_order_status(&order, "completed").await.json();

    assert_eq!(contacted_order["status"], "contacted");
    assert_eq!(completed_order["status"], "completed");
}

#[sqlx::test]
async fn completed_order_cannot_be_cancelled(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let (seller, _, item, order) = app.create_order_with_parties().await;
    seller
        .set_order_status(&order, "completed")
        .await
        .assert_status(200);

    let response = seller.set_order_status(&order, "cancelled").await;

    response.assert_error(409, "invalid_status_transition");
    assert_eq!(seller.get_item(&item).await["stock"], 0);
}

#[sqlx::test]
async fn cancelled_order_cannot_be_reopened(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let (seller, buyer, _, order) = app.create_order_with_parties().await;
    buyer
        .set_order_status(&order, "cancelled")
        .await
        .assert_status(200);

    let response = seller.set_order_status(&order, "submitted").await;

    response.assert_error(409, "invalid_status_transition");
}

#[sqlx::test]
async fn concurrent_cancellations_restore_the_stock_once(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let (seller, buyer, item, order) = app.create_order_with_parties().await;
    let users = [&buyer, &seller].repeat(5);

    let responses = join_all(
        users
            .iter()
            .map(|user| user.set_order_status(&order, "cancelled")),
    )
    .await;

    assert!(responses.iter().all(|response| response.status == 200));
    assert_eq!(seller.get_item(&item).await["stock"], 1);
}

#[sqlx::test]
async fn buyer_cannot_cancel_after_being_contacted(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let (seller, buyer, _, order) = app.create_order_with_parties().await;
    seller
        .set_order_status(&order, "contacted")
        .await
        .assert_status(200);

    let response = buyer.set_order_status(&order, "cancelled").await;

    response.assert_error(409, "invalid_status_transition");
}

#[sqlx::test]
async fn buyer_cannot_complete_an_order(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let (_, buyer, _, order) = app.create_order_with_parties().await;

    let response = buyer.set_order_status(&order, "completed").await;

    response.assert_error(403, "forbidden");
}

#[sqlx::test]
async fn other_seller_cannot_change_an_order(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let (_, _, _, order) = app.create_order_with_parties().await;
    let other_seller = app.create_seller().await;

    let response = other_seller.set_order_status(&order, "cancelled").await;

    response.assert_error(404, "not_found");
}
