//! Checks the parts of a workbook before calamine, which has no limits of its own, loads them.

use std::collections::HashSet;
use std::io::{self, BufReader, Cursor, Read};

use quick_xml::escape::unescape;
use quick_xml::events::{BytesStart, Event};
use zip::ZipArchive;

use crate::error::{ImportError, check_limit};
use crate::limits::{
    MAX_COPIED_TAG_BYTES, MAX_EXPANDED_BYTES, MAX_METADATA_PART_BYTES, MAX_SHARED_STRINGS_BYTES,
};

const PART_SIZE_UNIT: &str = "decompressed bytes in one workbook part";
/// calamine copies a number format and a font name for each style that refers
/// to it, and the target of a relationship for each sheet.
const COPIED_TAG_NAMES: [&str; 3] = ["numFmt", "name", "Relationship"];

type Archive<'a> = ZipArchive<Cursor<&'a [u8]>>;

pub fn check_parts(bytes: &[u8]) -> Result<(), ImportError> {
    let mut archive = ZipArchive::new(Cursor::new(bytes)).map_err(ImportError::from_cause)?;
    check_expanded_size(&mut archive)?;

    // The package relationships name the workbook part, which is usually workbook.xml.
    let mut metadata_names = HashSet::from(["styles.xml".to_owned()]);
    check_metadata_parts(
        &mut archive,
        |file_name| file_name == ".rels",
        |tag| {
            if let Some(name) = find_workbook_name(tag) {
                metadata_names.extend([format!("{name}.rels"), name]);
            }
        },
    )?;
    check_metadata_parts(
        &mut archive,
        |file_name| metadata_names.contains(file_name),
        |_| {},
    )
}

/// Decompresses every part into a sink, since the declared sizes can be false.
fn check_expanded_size(archive: &mut Archive) -> Result<(), ImportError> {
    let mut total_bytes = 0;
    for index in 0..archive.len() {
        let part = archive.by_index(index).map_err(ImportError::from_cause)?;
        let part_limit = match extract_file_name(part.name_raw()).as_str() {
            "sharedstrings.xml" => MAX_SHARED_STRINGS_BYTES,
            _ => MAX_EXPANDED_BYTES,
        };
        let part_bytes = io::copy(&mut part.take(part_limit as u64 + 1), &mut io::sink())
            .map_err(ImportError::from_cause)? as usize;
        total_bytes += part_bytes;
        check_limit(part_bytes, part_limit, PART_SIZE_UNIT)?;
        check_limit(total_bytes, MAX_EXPANDED_BYTES, "decompressed bytes")?;
    }
    Ok(())
}

/// Checks the parts whose file name passes `includes_part`, and passes their
/// start tags to `visit_tag`.
fn check_metadata_parts(
    archive: &mut Archive,
    includes_part: impl Fn(&str) -> bool,
    mut visit_tag: impl FnMut(&BytesStart),
) -> Result<(), ImportError> {
    for index in 0..archive.len() {
        let part = archive.by_index(index).map_err(ImportError::from_cause)?;
        if includes_part(&extract_file_name(part.name_raw())) {
            check_metadata_xml(part, &mut visit_tag)?;
        }
    }
    Ok(())
}

fn check_metadata_xml(
    part: impl Read,
    mut visit_tag: impl FnMut(&BytesStart),
) -> Result<(), ImportError> {
    let mut reader = quick_xml::Reader::from_reader(BufReader::new(part));
    // calamine accepts mismatched end tags.
    reader.config_mut().check_end_names = false;
    let mut buffer = Vec::new();
    loop {
        buffer.clear();
        let event = reader
            .read_event_into(&mut buffer)
            .map_err(ImportError::from_cause)?;
        let offset = reader.buffer_position() as usize;
        check_limit(offset, MAX_METADATA_PART_BYTES, PART_SIZE_UNIT)?;
        match event {
            Event::Start(tag) | Event::Empty(tag) => {
                if COPIED_TAG_NAMES.contains(&tag.local_name().as_ref()) {
                    check_limit(tag.len(), MAX_COPIED_TAG_BYTES, "bytes in one XML tag")?;
                }
                visit_tag(&tag);
            }
            Event::Eof => return Ok(()),
            _ => {}
        }
    }
}

fn find_workbook_name(relationship: &BytesStart) -> Option<String> {
    let get_attribute = |name| Some(relationship.try_get_attribute(name).ok()??.value);
    if !get_attribute("Type")?.ends_with("/officeDocument") {
        return None;
    }
    let target = get_attribute("Target")?;
    Some(extract_file_name(unescape(&target).ok()?.as_bytes()))
}

/// Lowercase, because part names are case-insensitive.
fn extract_file_name(part_name: &[u8]) -> String {
    let part_name = String::from_utf8_lossy(part_name);
    let file_name = part_name.rsplit(['/', '\\']).next().unwrap_or_default();
    file_name.to_ascii_lowercase()
}
