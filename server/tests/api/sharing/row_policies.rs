//! SQL that runs directly under the request role, as a handler without any filter would.

use serde_json::json;
use sqlx::{AssertSqlSafe, PgPool};

use super::{PRIVATE_MARKER, build_private_fields};
use crate::harness::{TestApp, TestUser, get_id};

const INSUFFICIENT_PRIVILEGE: &str = "42501";

/// Returns every value of every table and view column that the request role may select.
async fn dump_readable_values(app: &TestApp, user: &TestUser) -> String {
    let mut transaction = app
        .state
        .database
        .begin_user_transaction(user.id)
        .await
        .unwrap();
    let statements: Vec<String> = sqlx::query_scalar(
        "SELECT format('SELECT %I::text FROM %I.%I', column_name, table_schema, table_name)
         FROM information_schema.columns
         WHERE table_schema NOT IN ('pg_catalog', 'information_schema')
             AND has_column_privilege(
                 format('%I.%I', table_schema, table_name), column_name, 'SELECT'
             )",
    )
    .fetch_all(&mut *transaction)
    .await
    .unwrap();

    let query = sqlx::query_scalar(AssertSqlSafe(statements.join(" UNION ALL ")));
    let values: Vec<Option<String>> = query.fetch_all(&mut *transaction).await.unwrap();
    values.into_iter().flatten().collect::<Vec<_>>().join("\n")
}

/// Returns the number of affected rows, or the SQLSTATE of the error.
async fn execute_sql_as(app: &TestApp, user: &TestUser, sql: &str) -> Result<u64, String> {
    let mut transaction = app
        .state
        .database
        .begin_user_transaction(user.id)
        .await
        .unwrap();
    match sqlx::query(AssertSqlSafe(sql))
        .execute(&mut *transaction)
        .await
    {
        Ok(result) => Ok(result.rows_affected()),
        Err(error) => Err(error
            .as_database_error()
            .unwrap()
            .code()
            .unwrap()
            .into_owned()),
    }
}

#[sqlx::test]
async fn owner_can_select_private_values(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let owner = app.create_user().await;
    owner.create_piece(build_private_fields()).await;

    let values = dump_readable_values(&app, &owner).await;

    assert_eq!(values.matches(PRIVATE_MARKER).count(), 6);
}

#[sqlx::test]
async fn viewer_cannot_select_private_values_from_any_relation(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let (owner, viewer) = app.create_owner_and_viewer().await;
    owner.create_piece(build_private_fields()).await;

    let values = dump_readable_values(&app, &viewer).await;

    assert!(values.contains("5 pesetas"));
    assert!(!values.contains(PRIVATE_MARKER));
}

#[sqlx::test]
async fn selling_price_setting_makes_one_private_value_selectable(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let (owner, viewer) = app.create_owner_and_viewer().await;
    owner.create_piece(build_private_fields()).await;
    owner.show_selling_prices().await;

    let values = dump_readable_values(&app, &viewer).await;

    assert_eq!(values.matches(PRIVATE_MARKER).count(), 1);
}

#[sqlx::test]
async fn viewer_cannot_select_the_email_of_the_owner(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let (owner, viewer) = app.create_owner_and_viewer().await;

    let values = dump_readable_values(&app, &viewer).await;

    assert!(!values.contains(&owner.email));
}

#[sqlx::test]
async fn other_user_cannot_select_any_row_of_the_owner(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let other_user = app.create_user().await;
    let (owner, _) = app.create_owner_and_viewer().await;
    let (piece, photo) = owner.create_piece_with_photo().await;

    let values = dump_readable_values(&app, &other_user).await;

    assert!(!values.contains(&owner.id.to_string()));
    assert!(!values.contains(get_id(&piece)));
    assert!(!values.contains(get_id(&photo)));
}

#[sqlx::test]
async fn access_row_of_an_inactive_code_selects_nothing(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let (owner, viewer) = app.create_owner_and_viewer().await;
    owner.create_piece(build_private_fields()).await;
    app.execute_sql("UPDATE share_codes SET active = false")
        .await;

    let values = dump_readable_values(&app, &viewer).await;

    assert!(!values.contains("5 pesetas"));
}

#[sqlx::test]
async fn other_user_cannot_select_an_order(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let seller = app.create_seller().await;
    let buyer = app.create_user().await;
    let other_user = app.create_user().await;
    let item = seller.create_item(json!({})).await;
    let order = buyer.create_order(&item).await;

    let values = dump_readable_values(&app, &other_user).await;

    assert!(!values.contains(get_id(&order)));
}

#[sqlx::test]
async fn viewer_cannot_update_a_piece(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let (owner, viewer) = app.create_owner_and_viewer().await;
    owner.create_piece(json!({})).await;

    let result = execute_sql_as(&app, &viewer, "UPDATE pieces SET year = 1870").await;

    assert_eq!(result, Ok(0));
}

#[sqlx::test]
async fn viewer_cannot_turn_selling_prices_on(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let (_, viewer) = app.create_owner_and_viewer().await;

    let result = execute_sql_as(
        &app,
        &viewer,
        "UPDATE share_codes SET show_selling_price = true",
    )
    .await;

    assert_eq!(result, Ok(0));
}

#[sqlx::test]
async fn request_role_cannot_grant_access(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let owner = app.create_user().await;
    let user = app.create_user().await;
    let code = owner.issue_share_code().await;
    let sql = format!(
        "INSERT INTO share_accesses VALUES ('{}', '{}', '{code}')",
        user.id, owner.id
    );

    let result = execute_sql_as(&app, &user, &sql).await;

    assert_eq!(result.unwrap_err(), INSUFFICIENT_PRIVILEGE);
}

#[sqlx::test]
async fn request_role_cannot_change_a_role(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.create_user().await;

    let result = execute_sql_as(&app, &user, "UPDATE users SET role = 'seller'").await;

    assert_eq!(result.unwrap_err(), INSUFFICIENT_PRIVILEGE);
}

#[sqlx::test]
async fn request_role_cannot_select_a_password_hash(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let user = app.create_user().await;

    let result = execute_sql_as(&app, &user, "SELECT password_hash FROM users").await;

    assert_eq!(result.unwrap_err(), INSUFFICIENT_PRIVILEGE);
}

#[sqlx::test]
async fn every_table_of_user_data_that_requests_can_read_has_row_security(pool: PgPool) {
    let app = TestApp::start(pool).await;

    let unprotected_tables = "pg_tables
        WHERE schemaname = 'public' AND tablename <> 'installation' AND NOT rowsecurity
            AND has_any_column_privilege('exergo_request', schemaname || '.' || tablename, 'SELECT')";

    assert_eq!(app.count_rows(unprotected_tables).await, 0);
}
