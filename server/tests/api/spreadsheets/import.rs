use futures_util::FutureExt;
use reqwest::Method;
use serde_json::json;
use sqlx::PgPool;
use uuid::Uuid;

use super::{AMBIGUOUS_FILE, FILE, build_form, import_file, list_pieces};
use crate::harness::{
    EventSocket, TestApp, assert_fields, block_before_write, build_path, collect_field,
};

#[sqlx::test]
async fn preview_describes_the_columns(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.create_user().await;

    let response = user.post_form("/imports/preview", build_form(FILE)).await;

    assert_eq!(
        collect_field(&response.json()["columns"], "field"),
        json!(["country", "denomination", "year", "pricePaid"])
    );
}

#[sqlx::test]
async fn preview_stores_no_piece(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.create_user().await;

    let response = user.post_form("/imports/preview", build_form(FILE)).await;

    response.assert_status(200);
    assert_eq!(app.count_rows("pieces").await, 0);
}

#[sqlx::test]
async fn imported_pieces_appear_in_the_pull(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.create_user().await;

    import_file(&user, FILE).await.assert_status(201);

    assert_fields(
        &list_pieces(&user).await[0],
        json!({
            "denomination": "5 pesetas",
            "countryCode": "ES",
            "year": 1974,
            "yearLabel": "1957*74",
            "pricePaid": "1.50",
        }),
    );
}

#[sqlx::test]
async fn report_names_the_skipped_row_and_its_reason(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.create_user().await;

    let result = import_file(&user, FILE).await.json();

    assert_eq!(result["importedCount"], 2);
    assert_fields(
        &result["skippedRows"][0],
        json!({ "rowNumber": 3, "reason": "missing_denomination" }),
    );
}

#[sqlx::test]
async fn report_can_be_read_again(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.create_user().await;

    let result = import_file(&user, FILE).await.json();

    assert_eq!(
        user.get(&build_path("/imports", &result)).await.json(),
        result
    );
}

#[sqlx::test]
async fn prices_without_a_currency_use_the_account_default(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app
        .anonymous
        .sign_up(json!({ "defaultCurrency": "MXN" }))
        .await;

    let result = import_file(&user, FILE).await.json();

    assert_eq!(
        result["investedTotals"],
        json!([{ "currency": "MXN", "amount": "1.50" }])
    );
}

#[sqlx::test]
async fn column_mapping_resolves_an_ambiguous_price(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.create_user().await;
    let mapping = json!([{ "columnIndex": 1, "field": "pricePaid", "decimalSeparator": "comma" }]);
    let form = build_form(AMBIGUOUS_FILE).text("columnMapping", mapping.to_string());

    user.post_form("/imports", form).await.assert_status(201);

    assert_eq!(list_pieces(&user).await[0]["pricePaid"], "1250.00");
}

#[sqlx::test]
async fn first_row_becomes_the_newest_piece(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.create_user().await;

    import_file(&user, FILE).await.assert_status(201);

    let pieces = list_pieces(&user).await;
    assert!(pieces[0]["createdAt"].as_str() > pieces[1]["createdAt"].as_str());
}

#[sqlx::test]
async fn concurrent_retry_with_the_same_id_imports_once(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.create_user().await;
    let import_id = Uuid::new_v4().to_string();
    let send_import = || user.post_form("/imports", build_form(FILE).text("id", import_id.clone()));

    let (first, second) = tokio::join!(send_import(), send_import());

    assert_eq!(first.json(), second.json());
    assert_eq!(app.count_rows("pieces").await, 2);
}

#[sqlx::test]
async fn same_file_again_is_refused(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.create_user().await;
    import_file(&user, FILE).await.assert_status(201);

    import_file(&user, FILE)
        .await
        .assert_error(409, "duplicate_import");
}

#[sqlx::test]
async fn same_file_again_is_imported_when_confirmed(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.create_user().await;
    import_file(&user, FILE).await.assert_status(201);

    let form = build_form(FILE).text("allowDuplicate", "true");
    user.post_form("/imports", form).await.assert_status(201);

    assert_eq!(app.count_rows("pieces").await, 4);
}

#[sqlx::test]
async fn another_user_can_import_the_same_file(pool: PgPool) {
    let app = TestApp::start(pool).await;
    import_file(&*app.create_user().await, FILE)
        .await
        .assert_status(201);

    import_file(&*app.create_user().await, FILE)
        .await
        .assert_status(201);
}

#[sqlx::test]
async fn failure_in_the_last_row_imports_nothing(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.create_user().await;
    app.execute_sql("ALTER TABLE pieces ADD CHECK (country <> 'Chile')")
        .await;
    let rows = "Peru,1 sol\n".repeat(6000);

    let response = import_file(&user, format!("Country,Denomination\n{rows}Chile,1 peso\n")).await;

    response.assert_error(500, "internal_error");
    assert_eq!(
        (
            app.count_rows("pieces").await,
            app.count_rows("imports").await
        ),
        (0, 0)
    );
}

#[sqlx::test]
async fn import_holds_one_of_two_permits_until_its_pieces_are_inserted(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.create_user().await;
    let _first_permit = app.state.spreadsheet_pool.acquire_permit().await;
    let request = user
        .build_request(Method::POST, "/imports")
        .multipart(build_form(FILE));

    let (_lock, _response) = block_before_write(&app.pool, request, "pieces").await;

    let third_permit = app.state.spreadsheet_pool.acquire_permit().now_or_never();
    assert!(third_permit.is_none());
}

#[sqlx::test]
async fn import_notifies_the_other_devices(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.create_user().await;
    let mut socket = EventSocket::subscribe(&user).await;

    import_file(&user, FILE).await.assert_status(201);

    assert_eq!(socket.drain_events().await, ["pieces"]);
}

#[sqlx::test]
async fn account_deletion_removes_the_imports(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.create_user().await;
    import_file(&user, FILE).await.assert_status(201);

    user.delete_account().await;

    assert_eq!(app.count_rows("imports").await, 0);
}
