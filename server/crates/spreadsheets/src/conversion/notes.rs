//! Assembles the private notes of an imported piece.

use crate::mapping::ResolvedColumn;
use crate::reading::Cell;
use crate::values::text::truncate_text;

const MAX_NOTES_LENGTH: usize = 1000;

/// Ordered by position in the notes, so that catalogue data is truncated first.
#[derive(Clone, Copy, PartialEq, Eq, PartialOrd, Ord)]
pub enum NoteKind<'a> {
    /// The collector's own comment, written without its header.
    Comment,
    /// A value that its field could not store.
    RejectedValue,
    /// A value for another Colnect list, with the name of that list.
    OtherList(&'a str),
    /// A value of a column without a field.
    Unmapped,
}

pub struct Note<'a> {
    pub kind: NoteKind<'a>,
    pub cell: Cell<'a>,
}

/// Returns one line per note, and the cell at which the length limit was reached.
pub fn join_notes<'a>(
    mut notes: Vec<Note<'a>>,
    columns: &[ResolvedColumn],
) -> (String, Option<Cell<'a>>) {
    notes.sort_by_key(|note| note.kind);
    let mut text = String::new();
    for Note { kind, cell } in notes {
        if !text.is_empty() {
            text.push('\n');
        }
        match (kind, columns[cell.column_index].header) {
            (NoteKind::Comment, _) | (_, "") => {}
            (NoteKind::OtherList(list_name), header) => {
                text.extend([header, " (", list_name, "): "])
            }
            (_, header) => text.extend([header, ": "]),
        }
        text.push_str(cell.text);
        if text.len() > MAX_NOTES_LENGTH && text.chars().count() > MAX_NOTES_LENGTH {
            return (
                format!("{}…", truncate_text(&text, MAX_NOTES_LENGTH - 1)),
                Some(cell),
            );
        }
    }
    (text, None)
}
