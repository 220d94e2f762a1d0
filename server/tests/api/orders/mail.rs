use serde_json::json;
use sqlx::PgPool;

use crate::harness::{TestApp, build_checkout, build_line};

async fn list_subjects(app: &TestApp, email: &str) -> Vec<String> {
    app.wait_for_jobs().await;
    let mails = app.mailer.list_mails_to(email);
    mails.into_iter().map(|mail| mail.subject).collect()
}

#[sqlx::test]
async fn seller_is_mailed_the_lines_and_contact_of_a_new_order(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let seller = app.create_seller().await;
    let buyer = app.create_user().await;
    let item = seller.create_item(json!({})).await;

    buyer.create_order(&item).await;

    app.wait_for_jobs().await;
    let body = &app.mailer.list_mails_to(&seller.email)[0].body;
    assert!(body.contains("1 × 5 pesetas 1870: 45.00 EUR"), "{body}");
    assert!(body.contains("Ana Ruiz\ncontact@example.com"), "{body}");
}

#[sqlx::test]
async fn status_mail_goes_to_the_account_and_not_to_the_contact_email(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let (seller, buyer, _, order) = app.create_order_with_parties().await;

    seller
        .set_order_status(&order, "completed")
        .await
        .assert_status(200);

    assert_eq!(
        list_subjects(&app, &buyer.email).await,
        ["Order #1001: completed"]
    );
    assert!(list_subjects(&app, "contact@example.com").await.is_empty());
}

#[sqlx::test]
async fn status_mail_is_in_the_language_of_the_buyer(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let seller = app.create_seller().await;
    let item = seller.create_item(json!({})).await;
    let buyer = app.anonymous.sign_up(json!({ "language": "es" })).await;
    let order = buyer.create_order(&item).await;

    seller
        .set_order_status(&order, "cancelled")
        .await
        .assert_status(200);

    assert_eq!(
        list_subjects(&app, &buyer.email).await,
        ["Pedido n.º 1001: cancelado"]
    );
}

#[sqlx::test]
async fn seller_is_mailed_once_about_a_repeated_cancellation(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let (seller, buyer, _, order) = app.create_order_with_parties().await;
    app.wait_for_jobs().await;

    buyer
        .set_order_status(&order, "cancelled")
        .await
        .assert_status(200);
    buyer
        .set_order_status(&order, "cancelled")
        .await
        .assert_status(200);

    assert_eq!(
        list_subjects(&app, &seller.email).await,
        ["New order request #1001", "Order #1001: cancelled"]
    );
}

#[sqlx::test]
async fn line_breaks_in_a_name_reach_no_header(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let seller = app.create_seller().await;
    let buyer = app.create_user().await;
    let item = seller.create_item(json!({})).await;
    let contact = json!({ "contactName": "Ana\r\nBcc: third@example.com" });
    let checkout = build_checkout(&[build_line(&item, 1)], contact);

    buyer.post("/orders", checkout).await.assert_status(201);

    app.wait_for_jobs().await;
    let mail = &app.mailer.list_mails_to(&seller.email)[0];
    assert_eq!(mail.subject, "New order request #1001");
    assert_eq!(mail.reply_to.as_deref(), Some("contact@example.com"));
}
