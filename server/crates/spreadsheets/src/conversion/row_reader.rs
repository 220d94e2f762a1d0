use uuid::Uuid;

use super::ImportWarningCode;
use super::notes::{Note, NoteKind, join_notes};
use crate::mapping::{ImportField, ResolvedColumn};
use crate::reading::{Cell, Row};
use crate::values::keywords::{Ownership, parse_ownership};
use crate::values::lists::{split_list_items, split_list_names};
use crate::values::text::truncate_text;

/// Gives access to the cells of one row by field, and collects the row's
/// notes and warnings.
pub struct RowReader<'a> {
    pub columns: &'a [ResolvedColumn<'a>],
    pub ownership: Ownership,
    pub exported_id: Option<Uuid>,
    cells: Vec<(ImportField, Cell<'a>)>,
    notes: Vec<Note<'a>>,
    warnings: Vec<(ImportWarningCode, Cell<'a>)>,
}

impl<'a> RowReader<'a> {
    pub fn new(row: &'a Row, columns: &'a [ResolvedColumn<'a>]) -> Self {
        let mut reader = Self {
            columns,
            ownership: Ownership::Owned,
            exported_id: None,
            cells: row
                .cells()
                .map(|cell| (columns[cell.column_index].field, cell))
                .filter(|(field, _)| *field != ImportField::Ignore)
                .collect(),
            notes: Vec::new(),
            warnings: Vec::new(),
        };
        if let Some(cell) = reader.get_cell(ImportField::ExportedId) {
            match cell.text.parse() {
                Ok(id) => reader.exported_id = Some(id),
                Err(_) => reader.add_note(cell),
            }
        }
        if let Some(status) = reader.get_cell(ImportField::Status) {
            reader.select_owned_list(status);
        }
        reader
    }

    /// A status can name several lists ("Collection,Swap"). The items for the
    /// owned list become the row's values, and the other items become notes.
    fn select_owned_list(&mut self, status: Cell<'a>) {
        let list_names: Vec<&str> = split_list_names(status.text).collect();
        let ownerships = list_names.iter().map(|name| parse_ownership(name));
        let (ownership, selected_index) = ownerships
            .zip(0..)
            .min()
            .expect("a status has at least one name");
        self.ownership = ownership;
        if ownership != Ownership::Owned || list_names.len() > 1 {
            self.add_note(status);
        }

        for (_, cell) in &mut self.cells {
            let items = split_list_items(cell.text).filter(|items| items.len() == list_names.len());
            for (index, text) in items.into_iter().flatten().enumerate() {
                if index == selected_index {
                    cell.text = text;
                } else if !text.is_empty() {
                    let kind = NoteKind::OtherList(list_names[index]);
                    self.notes.push(Note {
                        kind,
                        cell: Cell { text, ..*cell },
                    });
                }
            }
        }
        self.cells.retain(|(_, cell)| !cell.text.is_empty());
    }

    /// Exported rows are stored as written; in other rows, an empty field is
    /// derived from related cells.
    pub fn allows_inference(&self) -> bool {
        self.exported_id.is_none()
    }

    pub fn get_cell(&self, field: ImportField) -> Option<Cell<'a>> {
        self.get_cells(field).next()
    }

    pub fn get_cells(&self, field: ImportField) -> impl Iterator<Item = Cell<'a>> {
        self.cells
            .iter()
            .filter_map(move |&(cell_field, cell)| (cell_field == field).then_some(cell))
    }

    pub fn read_text(&mut self, field: ImportField, max_length: usize) -> Option<String> {
        let cell = self.get_cell(field)?;
        Some(self.limit_text(cell, max_length))
    }

    /// Abbreviates text longer than `max_length`, and keeps the whole text in the notes.
    pub fn limit_text(&mut self, cell: Cell<'a>, max_length: usize) -> String {
        if truncate_text(cell.text, max_length).len() == cell.text.len() {
            return cell.text.to_owned();
        }
        self.reject_cell(cell, ImportWarningCode::TextTooLong);
        format!("{}…", truncate_text(cell.text, max_length - 1))
    }

    /// Parses the cell of `field`. If `parse_value` fails, the cell is rejected with `code`.
    pub fn parse_cell<Value>(
        &mut self,
        field: ImportField,
        code: ImportWarningCode,
        parse_value: impl FnOnce(Cell, &ResolvedColumn) -> Option<Value>,
    ) -> Option<Value> {
        let cell = self.get_cell(field)?;
        let value = parse_value(cell, &self.columns[cell.column_index]);
        if value.is_none() {
            self.reject_cell(cell, code);
        }
        value
    }

    /// Keeps the cell's text in the notes and reports it.
    pub fn reject_cell(&mut self, cell: Cell<'a>, code: ImportWarningCode) {
        self.notes.push(Note {
            kind: NoteKind::RejectedValue,
            cell,
        });
        self.add_warning(cell, code);
    }

    pub fn add_warning(&mut self, cell: Cell<'a>, code: ImportWarningCode) {
        self.warnings.push((code, cell));
    }

    pub fn add_note(&mut self, cell: Cell<'a>) {
        self.notes.push(Note {
            kind: NoteKind::Unmapped,
            cell,
        });
    }

    /// Call after all other fields are read, since reading them adds notes.
    pub fn take_notes(&mut self) -> Option<String> {
        let mut notes = std::mem::take(&mut self.notes);
        // Numista repeats the country as the issuer in most rows.
        let country = self.get_cell(ImportField::Country).map(|cell| cell.text);
        for &(field, cell) in &self.cells {
            let kind = match field {
                ImportField::Notes => NoteKind::Comment,
                ImportField::LabeledNote if Some(cell.text) != country => NoteKind::Unmapped,
                _ => continue,
            };
            notes.push(Note { kind, cell });
        }

        let (text, truncated_cell) = join_notes(notes, self.columns);
        if let Some(cell) = truncated_cell {
            self.add_warning(cell, ImportWarningCode::NotesTruncated);
        }
        (!text.is_empty()).then_some(text)
    }

    pub fn into_warnings(self) -> Vec<(ImportWarningCode, Cell<'a>)> {
        self.warnings
    }
}
