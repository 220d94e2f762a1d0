//! Converts the rows of a table to pieces.

mod identity;
mod notes;
mod piece;
mod prices;
mod report;
mod row_reader;
mod skipping;

use std::collections::{BTreeMap, HashSet};

use chrono::{DateTime, Utc};
use rust_decimal::Decimal;
use uuid::Uuid;

pub use report::{
    ImportReport, ImportWarning, ImportWarningCode, InvestedTotal, SkipReason, SkippedRow,
};

use crate::error::ImportError;
use crate::mapping::{ColumnMapping, ResolvedColumn, resolve_columns};
use crate::piece_record::PieceRecord;
use crate::reading::Row;
use crate::table::{DataSheet, Table};
use crate::values::text::abbreviate_text;
use row_reader::RowReader;

const EXCERPT_CELL_COUNT: usize = 4;

pub struct ImportOptions {
    /// Corrections to the detected mapping.
    pub column_mapping: Vec<ColumnMapping>,
    /// Currency of the prices in a file that states none.
    pub default_currency: String,
    /// Rows that are exports of these pieces are skipped.
    pub existing_piece_ids: HashSet<Uuid>,
    pub now: DateTime<Utc>,
}

#[derive(Debug, Default)]
pub struct Conversion {
    pub pieces: Vec<PieceRecord>,
    pub report: ImportReport,
}

pub fn convert_table(table: &Table, options: &ImportOptions) -> Result<Conversion, ImportError> {
    let columns = resolve_columns(table, &options.column_mapping, &options.default_currency)?;
    let mut conversion = Conversion::default();
    for sheet in &table.sheets {
        conversion.add_sheet(sheet, &columns, options);
    }
    conversion.report.skipped_sheet_names = table.skipped_sheet_names().to_vec();
    conversion.report.invested_totals = sum_prices_paid(&conversion.pieces);
    Ok(conversion)
}

impl Conversion {
    fn add_sheet(
        &mut self,
        sheet: &DataSheet,
        columns: &[ResolvedColumn],
        options: &ImportOptions,
    ) {
        let mut warnings = BTreeMap::new();
        for row in &sheet.rows {
            let mut reader = RowReader::new(row, columns);
            if let Some(reason) = skipping::find_skip_reason(row, &reader, options) {
                self.report.skipped_rows.push(SkippedRow {
                    sheet_name: sheet.name.clone(),
                    row_number: row.number,
                    reason,
                    excerpt: build_excerpt(row),
                });
                continue;
            }

            self.pieces
                .push(piece::read_piece(&mut reader, sheet, options));
            for (code, cell) in reader.into_warnings() {
                let warning = warnings
                    .entry((code, cell.column_index))
                    .or_insert_with(|| ImportWarning {
                        code,
                        sheet_name: sheet.name.clone(),
                        column_index: cell.column_index as u32,
                        header: columns[cell.column_index].header.to_owned(),
                        sample_value: abbreviate_text(cell.text),
                        row_numbers: Vec::new(),
                    });
                warning.row_numbers.push(row.number);
            }
        }
        self.report.warnings.extend(warnings.into_values());
    }
}

fn build_excerpt(row: &Row) -> String {
    let values: Vec<&str> = row
        .cells()
        .take(EXCERPT_CELL_COUNT)
        .map(|cell| cell.text)
        .collect();
    abbreviate_text(&values.join(" · "))
}

fn sum_prices_paid(pieces: &[PieceRecord]) -> Vec<InvestedTotal> {
    let mut totals = BTreeMap::<&str, Decimal>::new();
    for piece in pieces {
        if let Some(price) = piece.price_paid {
            *totals.entry(&piece.currency).or_default() += price;
        }
    }
    totals
        .into_iter()
        .map(|(currency, amount)| InvestedTotal {
            currency: currency.to_owned(),
            amount,
        })
        .collect()
}
