//! Combines the detected mapping with the user's corrections.

use std::collections::HashSet;

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::formats::{self, AmbiguousValue};
use super::{ImportField, detection};
use crate::error::ImportError;
use crate::table::Table;
use crate::values::amount::DecimalSeparator;
use crate::values::currency::has_currency_code_format;
use crate::values::date::DateOrder;
use crate::values::text::abbreviate_text;

/// The user's choice for one column. An omitted option is inferred.
#[derive(Clone, Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase", deny_unknown_fields)]
pub struct ColumnMapping {
    pub column_index: u32,
    pub field: ImportField,
    pub decimal_separator: Option<DecimalSeparator>,
    pub date_order: Option<DateOrder>,
    /// Currency of the amounts that state none.
    pub currency: Option<String>,
}

pub struct ResolvedColumn<'a> {
    pub header: &'a str,
    pub field: ImportField,
    pub decimal_separator: DecimalSeparator,
    pub date_order: DateOrder,
    pub currency: String,
}

pub fn resolve_columns<'a>(
    table: &'a Table,
    corrections: &[ColumnMapping],
    default_currency: &str,
) -> Result<Vec<ResolvedColumn<'a>>, ImportError> {
    let samples = detection::sample_columns(table);
    let fields = resolve_fields(&table.headers, &samples, corrections)?;
    if !fields.iter().any(|field| field.names_piece()) {
        let cause = "no column has the field denomination, unit or title";
        return Err(ImportError::InvalidMapping(cause.to_owned()));
    }

    let currencies = formats::infer_currencies(&table.headers, &samples, &fields, default_currency);
    let separators = formats::infer_decimal_separators(table, |index| fields[index].is_amount());
    let date_orders = formats::infer_date_orders(table, |index| fields[index].is_date());

    let mut columns = Vec::new();
    for (index, (header, currency)) in table.headers.iter().zip(currencies).enumerate() {
        let correction = corrections
            .iter()
            .find(|mapping| mapping.column_index as usize == index);
        let build_error = |value: AmbiguousValue, option_name| ImportError::AmbiguousColumn {
            column_index: index,
            header: header.clone(),
            row_number: value.row_number,
            value: value.text,
            option_name,
        };
        let decimal_separator = match correction.and_then(|mapping| mapping.decimal_separator) {
            None => separators[index]
                .resolve_format()
                .map_err(|value| build_error(value, "decimalSeparator"))?,
            chosen => chosen,
        };
        let date_order = match correction.and_then(|mapping| mapping.date_order) {
            None => date_orders[index]
                .resolve_format()
                .map_err(|value| build_error(value, "dateOrder"))?,
            chosen => chosen,
        };
        // A format that is still `None` affects no value of the column.
        columns.push(ResolvedColumn {
            header,
            field: fields[index],
            decimal_separator: decimal_separator.unwrap_or(DecimalSeparator::Point),
            date_order: date_order.unwrap_or(DateOrder::DayFirst),
            currency: correction
                .and_then(|mapping| mapping.currency.clone())
                .unwrap_or(currency),
        });
    }
    Ok(columns)
}

fn validate_corrections(corrections: &[ColumnMapping], column_count: usize) -> Result<(), String> {
    let mut indexes = HashSet::new();
    let mut fields = HashSet::new();
    for ColumnMapping {
        column_index,
        field,
        currency,
        ..
    } in corrections
    {
        if *column_index as usize >= column_count {
            return Err(format!(
                "columnIndex {column_index} must be less than {column_count}"
            ));
        }
        if !indexes.insert(column_index) {
            return Err(format!("columnIndex {column_index} occurs twice"));
        }
        if !field.is_repeatable() && !fields.insert(field) {
            return Err(format!("field {field:?} is assigned to two columns"));
        }
        if let Some(currency) = currency
            .as_deref()
            .filter(|code| !has_currency_code_format(code))
        {
            return Err(format!(
                "currency {:?} must be three uppercase letters",
                abbreviate_text(currency)
            ));
        }
    }
    Ok(())
}

/// A detected column whose field a correction takes becomes a labeled note.
pub fn resolve_fields(
    headers: &[String],
    samples: &[Vec<&str>],
    corrections: &[ColumnMapping],
) -> Result<Vec<ImportField>, ImportError> {
    validate_corrections(corrections, headers.len()).map_err(ImportError::InvalidMapping)?;
    let mut fields = detection::detect_fields(headers, samples);
    for field in fields.iter_mut().filter(|field| !field.is_repeatable()) {
        if corrections.iter().any(|mapping| mapping.field == *field) {
            *field = ImportField::LabeledNote;
        }
    }
    for mapping in corrections {
        fields[mapping.column_index as usize] = mapping.field;
    }
    Ok(fields)
}
