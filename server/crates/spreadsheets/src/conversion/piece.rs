use chrono::{DateTime, Datelike, NaiveTime, Utc};

use super::ImportOptions;
use super::ImportWarningCode::{InvalidDate, InvalidQuantity};
use super::row_reader::RowReader;
use super::{identity, prices};
use crate::mapping::ImportField;
use crate::piece_record::PieceRecord;
use crate::table::DataSheet;
use crate::values::amount::parse_quantity;
use crate::values::date::DateText;

const MAX_MINT_MARK_LENGTH: usize = 40;
const MAX_SERIAL_NUMBER_LENGTH: usize = 60;
const MAX_DETAIL_LENGTH: usize = 120;

pub fn read_piece(
    reader: &mut RowReader,
    sheet: &DataSheet,
    options: &ImportOptions,
) -> PieceRecord {
    let (denomination, title) = identity::read_denomination_and_title(reader);
    let (country, country_code) = identity::read_country(reader, sheet);
    let (year, year_label) =
        identity::read_year(reader, country_code.as_deref(), options.now.year());
    let (condition, grade_label) = identity::read_grade(reader);
    let quantity = read_quantity(reader).unwrap_or(1);
    let prices = prices::read_prices(reader, quantity, &options.default_currency);

    PieceRecord {
        exported_id: reader.exported_id,
        piece_type: identity::read_piece_type(reader, sheet),
        denomination,
        title,
        country,
        country_code,
        year,
        year_label,
        condition,
        grade_label,
        mint_mark: reader.read_text(ImportField::MintMark, MAX_MINT_MARK_LENGTH),
        catalog_reference: reader.read_text(ImportField::CatalogReference, MAX_DETAIL_LENGTH),
        composition: reader.read_text(ImportField::Composition, MAX_DETAIL_LENGTH),
        quantity,
        price_paid: prices.price_paid,
        selling_price: prices.selling_price,
        currency: prices.currency,
        acquired_from: reader.read_text(ImportField::AcquiredFrom, MAX_DETAIL_LENGTH),
        acquired_at: reader.parse_cell(ImportField::AcquiredAt, InvalidDate, |cell, column| {
            DateText::from_text(cell.text).to_date(column.date_order)
        }),
        storage_location: reader.read_text(ImportField::StorageLocation, MAX_DETAIL_LENGTH),
        serial_number: reader.read_text(ImportField::SerialNumber, MAX_SERIAL_NUMBER_LENGTH),
        created_at: read_created_at(reader).map(|created_at| created_at.min(options.now)),
        notes: reader.take_notes(),
    }
}

fn read_quantity(reader: &mut RowReader) -> Option<i32> {
    reader.parse_cell(ImportField::Quantity, InvalidQuantity, |cell, _| {
        let is_fraction = cell.is_number && cell.text.contains('.');
        parse_quantity(cell.text).filter(|quantity| *quantity > 0 && !is_fraction)
    })
}

fn read_created_at(reader: &mut RowReader) -> Option<DateTime<Utc>> {
    reader.parse_cell(ImportField::CreatedAt, InvalidDate, |cell, column| {
        if let Ok(timestamp) = DateTime::parse_from_rfc3339(cell.text) {
            return Some(timestamp.to_utc()).filter(|timestamp| timestamp.year() > 0);
        }
        // Noon UTC falls on the same date in almost every time zone.
        let date = DateText::from_text(cell.text).to_date(column.date_order)?;
        Some(date.and_time(NaiveTime::from_hms_opt(12, 0, 0)?).and_utc())
    })
}
