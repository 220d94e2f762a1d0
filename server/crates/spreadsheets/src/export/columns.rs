use std::borrow::Cow;

use chrono::{NaiveDate, SecondsFormat};
use exergo_catalog::{Condition, Language, PieceType};
use rust_decimal::Decimal;

use crate::mapping::ImportField::{self, *};
use crate::piece_record::PieceRecord;

pub enum ExportValue<'a> {
    Text(Cow<'a, str>),
    Integer(i32),
    Amount(Decimal),
    Date(NaiveDate),
}

type ValueGetter = fn(&PieceRecord, Language) -> Option<ExportValue<'_>>;

pub struct ExportColumn {
    pub field: ImportField,
    pub english_header: &'static str,
    pub spanish_header: &'static str,
    /// In characters.
    pub width: u16,
    pub get_value: ValueGetter,
}

impl ExportColumn {
    const fn new(
        field: ImportField,
        english_header: &'static str,
        spanish_header: &'static str,
        width: u16,
        get_value: ValueGetter,
    ) -> Self {
        Self {
            field,
            english_header,
            spanish_header,
            width,
            get_value,
        }
    }

    pub fn get_header(&self, language: Language) -> &'static str {
        select_translation(language, (self.english_header, self.spanish_header))
    }
}

#[rustfmt::skip]
pub const EXPORT_COLUMNS: [ExportColumn; 23] = [
    ExportColumn::new(Type, "Type", "Tipo", 11,
        |piece, language| Some(ExportValue::Text(translate_type(piece.piece_type, language).into()))),
    ExportColumn::new(Denomination, "Denomination", "Valor facial", 20,
        |piece, _| wrap_text(&piece.denomination)),
    ExportColumn::new(Country, "Country", "País", 20,
        |piece, _| wrap_text(&piece.country)),
    ExportColumn::new(Year, "Year", "Año", 8,
        |piece, _| piece.year.map(ExportValue::Integer)),
    ExportColumn::new(YearLabel, "Year on the piece", "Año en la pieza", 18,
        |piece, _| wrap_text(&piece.year_label)),
    ExportColumn::new(Title, "Title", "Título", 32,
        |piece, _| wrap_text(&piece.title)),
    ExportColumn::new(ImportField::Condition, "Condition", "Conservación", 15,
        |piece, language| Some(ExportValue::Text(translate_condition(piece.condition?, language).into()))),
    ExportColumn::new(GradeLabel, "Detailed grade", "Grado detallado", 18,
        |piece, _| wrap_text(&piece.grade_label)),
    ExportColumn::new(MintMark, "Mint mark", "Marca de ceca", 16,
        |piece, _| wrap_text(&piece.mint_mark)),
    ExportColumn::new(CatalogReference, "Catalog reference", "Referencia de catálogo", 24,
        |piece, _| wrap_text(&piece.catalog_reference)),
    ExportColumn::new(Composition, "Composition", "Composición", 18,
        |piece, _| wrap_text(&piece.composition)),
    ExportColumn::new(Quantity, "Quantity", "Cantidad", 11,
        |piece, _| Some(ExportValue::Integer(piece.quantity))),
    ExportColumn::new(PricePaid, "Price paid", "Precio pagado", 16,
        |piece, _| piece.price_paid.map(ExportValue::Amount)),
    ExportColumn::new(SellingPrice, "Selling price", "Precio de venta", 17,
        |piece, _| piece.selling_price.map(ExportValue::Amount)),
    ExportColumn::new(Currency, "Currency", "Divisa", 11,
        |piece, _| Some(ExportValue::Text(piece.currency.as_str().into()))),
    ExportColumn::new(AcquiredFrom, "Acquired from", "Lugar de adquisición", 24,
        |piece, _| wrap_text(&piece.acquired_from)),
    ExportColumn::new(AcquiredAt, "Acquisition date", "Fecha de adquisición", 22,
        |piece, _| piece.acquired_at.map(ExportValue::Date)),
    ExportColumn::new(StorageLocation, "Storage location", "Ubicación", 20,
        |piece, _| wrap_text(&piece.storage_location)),
    ExportColumn::new(SerialNumber, "Serial number", "Número de serie", 18,
        |piece, _| wrap_text(&piece.serial_number)),
    ExportColumn::new(Notes, "Notes", "Notas", 40,
        |piece, _| wrap_text(&piece.notes)),
    ExportColumn::new(CountryCode, "Country code", "Código de país", 16,
        |piece, _| wrap_text(&piece.country_code)),
    // Text, because a workbook's timestamps have no time zone.
    ExportColumn::new(CreatedAt, "Date added", "Fecha de alta", 28,
        |piece, _| Some(ExportValue::Text(piece.created_at?.to_rfc3339_opts(SecondsFormat::AutoSi, true).into()))),
    ExportColumn::new(ExportedId, "Exergo ID", "ID de Exergo", 38,
        |piece, _| Some(ExportValue::Text(piece.exported_id?.to_string().into()))),
];

fn wrap_text(text: &Option<String>) -> Option<ExportValue<'_>> {
    Some(ExportValue::Text(text.as_deref()?.into()))
}

fn select_translation(
    language: Language,
    (english, spanish): (&'static str, &'static str),
) -> &'static str {
    match language {
        Language::En => english,
        Language::Es => spanish,
    }
}

fn translate_type(piece_type: PieceType, language: Language) -> &'static str {
    let names = match piece_type {
        PieceType::Coin => ("Coin", "Moneda"),
        PieceType::Banknote => ("Banknote", "Billete"),
        PieceType::Medal => ("Medal", "Medalla"),
    };
    select_translation(language, names)
}

fn translate_condition(condition: Condition, language: Language) -> &'static str {
    let names = match condition {
        Condition::Poor => ("Poor", "MC"),
        Condition::Fair => ("Fair", "RC"),
        Condition::Good => ("Good", "BC"),
        Condition::Vf => ("VF", "MBC"),
        Condition::Xf => ("XF", "EBC"),
        Condition::Au => ("AU", "SC-"),
        Condition::Unc => ("UNC", "SC"),
    };
    select_translation(language, names)
}
