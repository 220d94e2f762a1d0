use std::time::Duration;

use serde_json::json;
use sqlx::PgPool;

use crate::harness::{EventSocket, TestApp};

const CLOSE_UNAUTHORIZED: u16 = 4401;
const CLOSE_GOING_AWAY: u16 = 1001;
const NO_EVENTS: [&str; 0] = [];

#[sqlx::test]
async fn second_device_is_notified_about_a_new_piece(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.create_user().await;
    let mut socket = EventSocket::subscribe(&user.create_second_session().await).await;

    user.create_piece(json!({})).await;

    assert_eq!(socket.receive_event().await, "pieces");
}

#[sqlx::test]
async fn other_user_is_not_notified(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.create_user().await;
    let other_user = app.create_user().await;
    let mut socket = EventSocket::subscribe(&other_user).await;

    user.create_piece_with_photo().await;

    assert_eq!(socket.drain_events().await, NO_EVENTS);
}

#[sqlx::test]
async fn idle_socket_receives_repeated_heartbeats(pool: PgPool) {
    let interval = Duration::from_millis(10);
    let app = TestApp::start_with(pool, |config| config.heartbeat_interval = interval).await;
    let user = app.create_user().await;

    let mut socket = EventSocket::connect(&user).await;

    assert_eq!(socket.receive_event().await, "ready");
    assert_eq!(socket.receive_event().await, "heartbeat");
    assert_eq!(socket.receive_event().await, "heartbeat");
}

#[sqlx::test]
async fn unknown_token_closes_the_socket(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let client = app
        .anonymous
        .with_session(&json!({ "accessToken": "unknown" }));

    let mut socket = EventSocket::connect(&client).await;

    assert_eq!(socket.receive_close_code().await, CLOSE_UNAUTHORIZED);
}

#[sqlx::test]
async fn missing_token_closes_the_socket(pool: PgPool) {
    let app = TestApp::start(pool).await;

    let mut socket = EventSocket::connect(&app.anonymous).await;

    assert_eq!(socket.receive_close_code().await, CLOSE_UNAUTHORIZED);
}

#[sqlx::test]
async fn logout_closes_only_the_socket_of_its_session(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.create_user().await;
    let mut socket = EventSocket::subscribe(&user).await;
    let mut other_socket = EventSocket::connect(&user.create_second_session().await).await;
    assert_eq!(other_socket.receive_event().await, "ready");

    user.log_out().await;

    assert_eq!(socket.receive_close_code().await, CLOSE_UNAUTHORIZED);
    assert_eq!(other_socket.drain_events().await, NO_EVENTS);
}

#[sqlx::test]
async fn account_deletion_closes_the_socket(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.create_user().await;
    let mut socket = EventSocket::subscribe(&user).await;

    user.delete_account().await;

    assert_eq!(socket.receive_close_code().await, CLOSE_UNAUTHORIZED);
}

#[sqlx::test]
async fn shutdown_closes_the_socket(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.create_user().await;
    let mut socket = EventSocket::subscribe(&user).await;

    app.state.shutdown.cancel();

    assert_eq!(socket.receive_close_code().await, CLOSE_GOING_AWAY);
}

#[sqlx::test]
async fn viewer_is_notified_about_a_visible_change(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let (owner, viewer) = app.create_owner_and_viewer().await;
    let piece = owner.create_piece(json!({})).await;
    let mut socket = EventSocket::subscribe(&viewer).await;

    owner
        .edit_piece(&piece, json!({ "year": 1870 }))
        .await
        .assert_status(200);

    assert_eq!(socket.drain_events().await, ["shared_collections"]);
}

#[sqlx::test]
async fn viewer_is_not_notified_about_a_private_change(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let (owner, viewer) = app.create_owner_and_viewer().await;
    let piece = owner.create_piece(json!({})).await;
    let mut socket = EventSocket::subscribe(&viewer).await;
    let changes = json!({
        "pricePaid": "10",
        "sellingPrice": "20",
        "currency": "USD",
        "notes": "Private",
        "acquiredFrom": "Private",
        "acquiredAt": "2020-01-01",
        "storageLocation": "Private",
        "serialNumber": "Private",
        "aiStatus": "done",
        "type": piece["type"],
    });

    owner.edit_piece(&piece, changes).await.assert_status(200);

    assert_eq!(socket.drain_events().await, NO_EVENTS);
}

#[sqlx::test]
async fn viewer_is_notified_about_a_selling_price_that_is_shown(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let (owner, viewer) = app.create_owner_and_viewer().await;
    owner.show_selling_prices().await;
    let piece = owner.create_piece(json!({})).await;
    let mut socket = EventSocket::subscribe(&viewer).await;

    owner
        .edit_piece(&piece, json!({ "sellingPrice": "20" }))
        .await
        .assert_status(200);

    assert_eq!(socket.drain_events().await, ["shared_collections"]);
}

#[sqlx::test]
async fn revocation_is_the_last_event_that_a_viewer_receives(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let (owner, viewer) = app.create_owner_and_viewer().await;
    let mut socket = EventSocket::subscribe(&viewer).await;

    owner.delete("/share/code").await.assert_status(204);
    owner.create_piece(json!({})).await;

    assert_eq!(socket.drain_events().await, ["shared_collections"]);
}

#[sqlx::test]
async fn owner_is_notified_about_a_new_viewer(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let owner = app.create_user().await;
    let user = app.create_user().await;
    let code = owner.issue_share_code().await;
    let mut socket = EventSocket::subscribe(&owner).await;

    user.redeem_code(&code).await.assert_status(200);

    assert_eq!(socket.drain_events().await, ["share_code"]);
}

#[sqlx::test]
async fn seller_is_notified_about_a_new_order(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let seller = app.create_seller().await;
    let buyer = app.create_user().await;
    let item = seller.create_item(json!({})).await;
    let mut socket = EventSocket::subscribe(&seller).await;

    buyer.create_order(&item).await;

    assert_eq!(socket.drain_events().await, ["orders", "shop_items"]);
}

#[sqlx::test]
async fn other_shoppers_are_notified_only_that_the_stock_changed(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let seller = app.create_seller().await;
    let buyer = app.create_user().await;
    let other_user = app.create_user().await;
    let item = seller.create_item(json!({})).await;
    let mut socket = EventSocket::subscribe(&other_user).await;

    buyer.create_order(&item).await;

    assert_eq!(socket.drain_events().await, ["shop_items"]);
}
