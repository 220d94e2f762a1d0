//! An export, imported into a new account, reproduces every field.

use proptest::prelude::*;
use proptest::strategy::ValueTree;
use proptest::test_runner::TestRunner;
use proptest::{collection, option};
use serde_json::{Map, Value, json};
use sqlx::PgPool;

use super::{import_file, list_pieces};
use crate::harness::{Client, TestApp};

const PIECE_COUNT: usize = 40;
const TEXT: &str = r#"(=1\+1|[-=+@',;"\t\r\n ñ🪙]|007|\PC){0,8}"#;
const AMOUNT: &str = r"[1-9][0-9]{0,11}\.[0-9]{2}";

/// Each field with a pattern of its valid values.
const OPTIONAL_FIELDS: [(&str, &str); 17] = [
    ("denomination", TEXT),
    ("country", TEXT),
    ("title", TEXT),
    ("yearLabel", TEXT),
    ("gradeLabel", TEXT),
    ("mintMark", TEXT),
    ("catalogReference", TEXT),
    ("composition", TEXT),
    ("notes", TEXT),
    ("acquiredFrom", TEXT),
    ("storageLocation", TEXT),
    ("serialNumber", TEXT),
    ("countryCode", "ES|MX|NA|ROME"),
    ("condition", "poor|fair|good|vf|xf|au|unc"),
    ("pricePaid", AMOUNT),
    ("sellingPrice", AMOUNT),
    ("acquiredAt", "(189|201)[0-9]-0[1-9]-0[1-9]"),
];
const REQUIRED_FIELDS: [(&str, &str); 2] =
    [("type", "coin|banknote|medal"), ("currency", "EUR|USD|ESP")];

fn generate_piece() -> impl Strategy<Value = Value> {
    let mut fields = vec![
        generate_field("year", option::of(-500..=2025)),
        generate_field("quantity", 1..=99_999),
    ];
    fields.extend(
        OPTIONAL_FIELDS.map(|(name, pattern)| generate_field(name, option::weighted(0.8, pattern))),
    );
    fields.extend(REQUIRED_FIELDS.map(|(name, pattern)| generate_field(name, pattern)));
    fields.prop_map(|entries| Map::from_iter(entries).into())
}

fn generate_field(
    name: &'static str,
    values: impl Strategy<Value: Into<Value>> + 'static,
) -> BoxedStrategy<(String, Value)> {
    values
        .prop_map(move |value| (name.to_owned(), value.into()))
        .boxed()
}

/// Leaves out the two fields that an import assigns anew.
async fn list_comparable_pieces(client: &Client) -> Vec<Value> {
    let mut pieces = list_pieces(client).await.as_array().unwrap().clone();
    for piece in &mut pieces {
        piece["id"].take();
        piece["updatedAt"].take();
    }
    pieces.sort_by_key(Value::to_string);
    pieces
}

async fn assert_round_trip(pool: PgPool, export_path: &str, language: &str) {
    let app = TestApp::start(pool).await;
    let source_user = app.anonymous.sign_up(json!({ "language": language })).await;
    let target_user = app.create_user().await;
    let pieces =
        collection::vec(generate_piece(), PIECE_COUNT).new_tree(&mut TestRunner::deterministic());
    for piece in pieces.unwrap().current() {
        source_user.create_piece(piece).await;
    }

    let file = source_user.get(export_path).await.body;
    let result = import_file(&target_user, file).await.json();

    assert_eq!(result["importedCount"], PIECE_COUNT);
    assert_eq!(
        list_comparable_pieces(&target_user).await,
        list_comparable_pieces(&source_user).await
    );
}

#[sqlx::test]
async fn english_csv_reproduces_every_field(pool: PgPool) {
    assert_round_trip(pool, "/exports/collection.csv", "en").await;
}

#[sqlx::test]
async fn spanish_csv_reproduces_every_field(pool: PgPool) {
    assert_round_trip(pool, "/exports/collection.csv", "es").await;
}

#[sqlx::test]
async fn xlsx_reproduces_every_field(pool: PgPool) {
    assert_round_trip(pool, "/exports/collection.xlsx", "es").await;
}
