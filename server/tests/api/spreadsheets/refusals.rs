use exergo_spreadsheets::limits::MAX_FILE_BYTES;
use reqwest::multipart::Form;
use sqlx::PgPool;

use super::{AMBIGUOUS_FILE, FILE, build_form};
use crate::harness::{TestApp, TestResponse, build_jpeg};

async fn send_import(pool: PgPool, form: Form) -> TestResponse {
    let app = TestApp::start(pool).await;
    app.create_user().await.post_form("/imports", form).await
}

#[sqlx::test]
async fn ambiguous_price_is_refused_with_its_value_and_the_option_to_set(pool: PgPool) {
    let response = send_import(pool, build_form(AMBIGUOUS_FILE)).await;

    let message = response.assert_error(422, "ambiguous_column")["message"].to_string();
    assert!(
        message.contains("1.250") && message.contains("decimalSeparator"),
        "{message}"
    );
}

#[sqlx::test]
async fn photo_is_refused_as_unreadable(pool: PgPool) {
    let response = send_import(pool, build_form(build_jpeg())).await;

    response.assert_error(415, "spreadsheet_unreadable");
}

#[sqlx::test]
async fn oversized_file_is_refused(pool: PgPool) {
    let response = send_import(pool, build_form(vec![b'x'; MAX_FILE_BYTES + 1])).await;

    response.assert_error(413, "spreadsheet_too_large");
}

#[sqlx::test]
async fn empty_file_is_refused(pool: PgPool) {
    let response = send_import(pool, build_form("")).await;

    response.assert_error(422, "spreadsheet_empty");
}

#[sqlx::test]
async fn unknown_field_in_the_mapping_is_refused(pool: PgPool) {
    let form = build_form(FILE).text("columnMapping", r#"[{"columnIndex":0,"field":"owner"}]"#);

    send_import(pool, form)
        .await
        .assert_error(422, "invalid_column_mapping");
}

#[sqlx::test]
async fn form_without_a_file_is_refused(pool: PgPool) {
    let response = send_import(pool, Form::new().text("allowDuplicate", "true")).await;

    response.assert_invalid_field("file");
}
