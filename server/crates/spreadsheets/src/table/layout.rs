//! Decides which sheets list pieces, and where their data starts.

use std::cmp::Reverse;
use std::collections::HashSet;

use crate::limits::HEADER_SEARCH_ROW_COUNT;
use crate::mapping::{ImportField, list_candidate_fields};
use crate::reading::{Row, Sheet};
use crate::values::text::{contains_phrase, normalize_words};

/// One known word can be a value: "Moneda" is both a header and a type.
const MIN_KNOWN_HEADER_COUNT: usize = 2;
const MAX_HEADER_WORD_COUNT: usize = 5;

const EXCLUDED_SHEET_WORDS: &[&str] = &[
    "summary",
    "resumen",
    "totals",
    "totales",
    "statistics",
    "stats",
    "estadisticas",
    "wish",
    "wishlist",
    "wanted",
    "deseos",
    "faltas",
    "faltantes",
    "sold",
    "vendidas",
    "vendidos",
];

#[derive(Clone, Copy)]
pub struct Layout {
    /// Index into `Sheet::rows`.
    pub first_data_index: usize,
    /// The row before the first data row is a header.
    pub has_header: bool,
}

struct KnownHeader {
    row_index: usize,
    known_count: usize,
    fields: HashSet<ImportField>,
}

/// Returns the layout of each sheet, or `None` for a sheet that is not imported.
pub fn detect_layouts(sheets: &[Sheet]) -> Vec<Option<Layout>> {
    let is_candidate = |sheet: &Sheet| sheets.len() == 1 || !has_excluded_name(sheet);
    let headers: Vec<Option<KnownHeader>> = sheets
        .iter()
        .map(|sheet| find_known_header(&sheet.rows).filter(|_| is_candidate(sheet)))
        .collect();

    match headers
        .iter()
        .flatten()
        .map(|header| header.known_count)
        .max()
    {
        Some(best_count) => headers
            .into_iter()
            .map(|header| {
                let header = header?;
                (header.known_count == best_count || header.describes_pieces()).then_some(Layout {
                    first_data_index: header.row_index + 1,
                    has_header: true,
                })
            })
            .collect(),
        None => sheets
            .iter()
            .map(|sheet| detect_layout_by_shape(&sheet.rows).filter(|_| is_candidate(sheet)))
            .collect(),
    }
}

fn has_excluded_name(sheet: &Sheet) -> bool {
    let name = normalize_words(sheet.name.as_deref().unwrap_or_default());
    EXCLUDED_SHEET_WORDS
        .iter()
        .any(|word| contains_phrase(&name, word))
}

impl KnownHeader {
    fn from_row(row_index: usize, row: &Row) -> Self {
        let mut header = Self {
            row_index,
            known_count: 0,
            fields: HashSet::new(),
        };
        for cell in row.cells() {
            let fields = list_candidate_fields(cell.text);
            header.known_count += usize::from(!fields.is_empty());
            header.fields.extend(fields);
        }
        header
    }

    /// A summary by country or by year never has both a name and a year column.
    fn describes_pieces(&self) -> bool {
        self.fields.contains(&ImportField::Year)
            && self.fields.iter().any(|field| field.names_piece())
    }
}

/// Returns the first of the leading rows with the most known headers.
fn find_known_header(rows: &[Row]) -> Option<KnownHeader> {
    rows.iter()
        .take(HEADER_SEARCH_ROW_COUNT)
        .enumerate()
        .map(|(row_index, row)| KnownHeader::from_row(row_index, row))
        .filter(|header| header.known_count >= MIN_KNOWN_HEADER_COUNT)
        .min_by_key(|header| Reverse(header.known_count))
}

/// Finds a table with unknown or no headers, which the user maps manually.
/// Returns `None` for irregular text such as prose or markup.
fn detect_layout_by_shape(rows: &[Row]) -> Option<Layout> {
    let rows = &rows[..rows.len().min(HEADER_SEARCH_ROW_COUNT)];
    let column_count = rows.iter().map(|row| row.cells().len()).max()?;
    let is_table_row = |row: &Row| row.cells().len() * 2 > column_count;
    let table_row_count = rows.iter().filter(|row| is_table_row(row)).count();
    if table_row_count < 2 || table_row_count * 2 < rows.len() {
        return None;
    }

    let first_index = rows.iter().position(is_table_row)?;
    let first_row: Vec<&str> = rows[first_index].cells().map(|cell| cell.text).collect();
    let is_header = match first_row[..] {
        [header] => !list_candidate_fields(header).is_empty(),
        _ => first_row.len() == column_count && first_row.iter().all(|text| is_header_text(text)),
    };
    if is_header {
        return Some(Layout {
            first_data_index: first_index + 1,
            has_header: true,
        });
    }
    let has_number = first_row.iter().any(|text| text.parse::<u32>().is_ok());
    (column_count > 1 && has_number).then_some(Layout {
        first_data_index: 0,
        has_header: false,
    })
}

fn is_header_text(text: &str) -> bool {
    text.starts_with(|character: char| character.is_alphabetic() || character == '#')
        && text.split_whitespace().count() <= MAX_HEADER_WORD_COUNT
}
