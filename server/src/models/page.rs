//! Keyset pagination.

use base64::prelude::{BASE64_URL_SAFE_NO_PAD, Engine};
use serde::de::{DeserializeOwned, Error};
use serde::{Deserialize, Deserializer, Serialize};
use utoipa::ToSchema;

use super::input::{BoundedInteger, IntoValue};

const DEFAULT_PAGE_SIZE: i32 = 200;

/// The sort key of the last row of a page. Clients see it as an opaque string.
#[derive(Clone, Copy, Debug)]
pub struct Cursor<Key>(pub Key);

impl<Key: Serialize> Cursor<Key> {
    pub fn encode(&self) -> String {
        let json = serde_json::to_vec(&self.0).expect("a sort key serialises to JSON");
        BASE64_URL_SAFE_NO_PAD.encode(json)
    }
}

impl<'de, Key: DeserializeOwned> Deserialize<'de> for Cursor<Key> {
    fn deserialize<D: Deserializer<'de>>(deserializer: D) -> Result<Self, D::Error> {
        let json = BASE64_URL_SAFE_NO_PAD.decode(String::deserialize(deserializer)?);
        let key = json
            .ok()
            .and_then(|json| serde_json::from_slice(&json).ok());
        key.map(Self)
            .ok_or_else(|| D::Error::custom("must be a cursor that this route returned"))
    }
}

/// The maximum number of rows in a page. Defaults to 200.
#[derive(Clone, Copy, Debug, Default, Deserialize, ToSchema)]
#[serde(transparent)]
#[schema(value_type = i32, minimum = 1, maximum = 1000)]
pub struct PageSize(Option<BoundedInteger<1, 1000>>);

impl PageSize {
    /// The `LIMIT` of a page query. The extra row shows whether another page follows.
    pub fn query_limit(self) -> i64 {
        i64::from(self.get()) + 1
    }

    fn get(self) -> i32 {
        self.0.into_value().unwrap_or(DEFAULT_PAGE_SIZE)
    }
}

pub struct Page<Row> {
    pub rows: Vec<Row>,
    pub has_more: bool,
}

impl<Row> Page<Row> {
    /// Builds a page from the result of a query that used [`PageSize::query_limit`].
    pub fn new(mut rows: Vec<Row>, size: PageSize) -> Self {
        let max_row_count = size.get() as usize;
        let has_more = rows.len() > max_row_count;
        rows.truncate(max_row_count);
        Self { rows, has_more }
    }

    /// Returns `None` for the last page.
    pub fn encode_next_cursor<Key: Serialize>(
        &self,
        get_key: impl Fn(&Row) -> Key,
    ) -> Option<String> {
        let last_row = self.rows.last().filter(|_| self.has_more)?;
        Some(Cursor(get_key(last_row)).encode())
    }
}
