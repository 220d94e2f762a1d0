//! The headers of Numista, Colnect, uCoin, OpenNumismat and home-made files.

use super::ImportField::{self, *};

/// What must hold, besides the header, for a rule to apply to a column.
#[derive(Clone, Copy)]
pub enum Requirement {
    Always,
    /// More than half of the sampled values are of this kind.
    Values(ValueKind),
    /// An earlier rule assigned this field to another column.
    Assigned(ImportField),
}

#[derive(Clone, Copy)]
pub enum ValueKind {
    CurrencyCode,
    FullDenomination,
    Grade,
    NonNumeric,
    OwnershipStatus,
    TypeName,
    UnitName,
    YearWithoutDay,
}

use Requirement::*;
use ValueKind::*;

/// Rules apply in order, and each assigns its field to one unassigned column.
/// Headers are separated by `|`, the preferred one first.
#[rustfmt::skip]
pub const RULES: &[(ImportField, Requirement, &str)] = &[
    (ExportedId, Always, "exergo id|id de exergo"),
    (Type, Values(TypeName), "type|tipo|category|categoría|kind|clase|tipo de pieza|object type"),
    (Country, Always, "country|país|issuer|emisor|país emisor|issuing country|nation|nación|país de origen"),
    (CountryCode, Always, "country code|código de país"),

    (Denomination, Always, "denomination|denominación|valor facial|face value|facial|nominal|valor nominal|denom"),
    (Denomination, Values(FullDenomination), "moneda|coin|billete|banknote|pieza|piece|valor|value"),
    (Denomination, Always, "valor|value"),
    (Unit, Values(UnitName), "unit|unidad|unidad monetaria|currency unit"),
    (Title, Always, "title|título|name|nombre|coin name|item|description|descripción"),

    (LastIssueYear, Always, "fecha última emisión|last issue date|last issued|last year|último año"),
    (FirstIssueYear, Assigned(LastIssueYear), "fecha de emisión|issued on|first year|primer año"),
    (Year, Always, "gregorian year|año gregoriano|year|año|anio|anyo|yr|año de acuñación|año de emisión|\
                    year of issue|mint year|fecha de emisión|issued on|date of issue|issue date"),
    (Year, Values(YearWithoutDay), "date|fecha"),
    (YearLabel, Always, "year label|year on the piece|año en la pieza|year|año"),
    (StarYear, Always, "estrella|estrellas|star|star year|año estrella|var"),

    (Status, Values(OwnershipStatus), "status|estatus|list|listado|lista|estado|situación|owned|tengo|la tengo"),
    (Condition, Values(Grade), "grade|grado|conservación|estado de conservación|condition|condición|estado|\
                                calidad|quality"),
    (Condition, Always, "grade|grado|conservación|estado de conservación|condition|condición"),
    (GradeLabel, Always, "grade label|detailed grade|grado detallado"),

    (MintMark, Always, "mint mark|marca de ceca|ceca|mint"),
    (CatalogReference, Always, "catalog reference|catalogue reference|referencia de catálogo|reference|referencia|\
                                código de catálogo|códigos de catálogo|catalog codes|catalog code|catalog number|\
                                número de catálogo|catalog|catalogue|catálogo|km|km#|km number|krause|pick|pick#|\
                                ref|1#|references|referencias|n# number|número n#"),
    (CatalogReference, Values(NonNumeric), "number|número"),
    (Composition, Always, "composition|composición|material|metal|aleación|alloy"),
    (Quantity, Always, "quantity|qty|unidades|uds|ejemplares|cantidad|cant|count|copies|piezas|pieces"),
    (SerialNumber, Always, "serial number|número de serie|nº de serie|n° de serie|serial|serial no|numeración"),

    (PricePaid, Always, "price paid|precio pagado|paid|pagado|total paid|total pagado|buying price|purchase price|\
                         precio de compra|precio de adquisición|valor de compra|cost|coste|costo|price|precio|importe"),
    (UnitPricePaid, Always, "unit price|price each|unit cost|precio unitario|precio por unidad|coste unitario"),
    (SellingPrice, Always, "selling price|precio de venta|sale price|sell price|asking price|valor de venta|pvp"),
    (Currency, Values(CurrencyCode), "divisa|price currency|currency|moneda"),
    (Unit, Values(UnitName), "moneda|currency|divisa"),
    (Title, Values(NonNumeric), "coin|moneda|billete|banknote|medal|medalla|pieza|piece|subject|motivo"),

    (AcquiredFrom, Always, "acquired from|acquisition place|lugar de adquisición|lugar de compra|comprado en|\
                            comprada en|adquirido en|adquirida en|bought from|purchased from|procedencia|\
                            seller|vendedor|dealer|source|tienda|place|lugar"),
    (AcquiredAt, Always, "acquisition date|fecha de adquisición|purchase date|date of purchase|fecha de compra|\
                          acquired on|acquired at|date acquired|date purchased|date bought|acquired|purchased|\
                          bought|date|fecha"),
    (StorageLocation, Always, "storage location|lugar de almacenamiento|ubicación|storage|almacenamiento|\
                               location|localización|álbum"),
    (CreatedAt, Always, "date added|created at|fecha de alta"),
    (Notes, Always, "notes|notas|note|nota|comment|comments|comentario|comentarios|observaciones|remarks|otros|\
                     private comment|public comment|comentario privado|comentario público|\
                     private note|public note|nota privada|nota pública"),
];
