//! Assigns a field and a format to each column.

mod detection;
mod field;
mod formats;
mod resolution;
mod rules;

use serde::Serialize;
use utoipa::ToSchema;

pub(crate) use detection::list_candidate_fields;
pub use field::ImportField;
pub use resolution::ColumnMapping;
pub(crate) use resolution::{ResolvedColumn, resolve_columns};

use crate::error::ImportError;
use crate::table::Table;
use crate::values::text::abbreviate_text;

const SAMPLE_VALUE_COUNT: usize = 3;

/// A column with the detected mapping. The ambiguities are given for every
/// column, so that a client can change `field` without another upload.
#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ColumnDescription {
    pub column_index: u32,
    /// Empty if the column has no header.
    pub header: String,
    pub sample_values: Vec<String>,
    pub field: ImportField,
    /// Currency of the amounts that state none.
    pub currency: String,
    /// A value that needs `decimalSeparator` if the column holds a price.
    #[schema(required)]
    pub ambiguous_amount: Option<String>,
    /// A value that needs `dateOrder` if the column holds a date.
    #[schema(required)]
    pub ambiguous_date: Option<String>,
}

/// Describes the columns that have at least one value.
pub fn describe_columns(
    table: &Table,
    corrections: &[ColumnMapping],
    default_currency: &str,
) -> Result<Vec<ColumnDescription>, ImportError> {
    let samples = detection::sample_columns(table);
    let fields = resolution::resolve_fields(&table.headers, &samples, corrections)?;
    let currencies = formats::infer_currencies(&table.headers, &samples, &fields, default_currency);
    let separators = formats::infer_decimal_separators(table, |_| true);
    let date_orders = formats::infer_date_orders(table, |_| true);

    Ok((0..table.headers.len())
        .filter(|index| !samples[*index].is_empty())
        .map(|index| ColumnDescription {
            column_index: index as u32,
            header: table.headers[index].clone(),
            sample_values: select_distinct_values(&samples[index]),
            field: fields[index],
            currency: currencies[index].clone(),
            ambiguous_amount: separators[index]
                .resolve_format()
                .err()
                .map(|value| value.text),
            ambiguous_date: date_orders[index]
                .resolve_format()
                .err()
                .map(|value| value.text),
        })
        .collect())
}

fn select_distinct_values(values: &[&str]) -> Vec<String> {
    let mut distinct_values = Vec::new();
    for value in values.iter().map(|text| abbreviate_text(text)) {
        if distinct_values.len() < SAMPLE_VALUE_COUNT && !distinct_values.contains(&value) {
            distinct_values.push(value);
        }
    }
    distinct_values
}
