use std::sync::LazyLock;

use exergo_catalog::PieceType;
use regex::Regex;

use super::text::normalize_words;

/// Ordered by preference, for a row that is on several lists.
#[derive(Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord)]
pub enum Ownership {
    Owned,
    /// Owned, and offered for sale or exchange.
    Offered,
    Unknown,
    NotOwned,
}

static OWNED: LazyLock<Regex> = LazyLock::new(|| {
    Regex::new("^(owned|(in )?collection|(en )?(coleccion|propiedad|posesion)|propi[ao]|(l[ao] )?tengo|yes|si|true)$").unwrap()
});
static OFFERED: LazyLock<Regex> = LazyLock::new(|| {
    Regex::new(r"\b(swap|sell|sale|duplicate|intercambio|cambio|venta|(repetid|duplicad)[ao])\b")
        .unwrap()
});
static NOT_OWNED: LazyLock<Regex> = LazyLock::new(|| {
    Regex::new(concat!(
        r"\b(wish|wishlist|want|wanted|buy|sold|missing|lost|demo|pass|ordered|bidding|ignore|not owned",
        r"|deseos?|busco|falta|faltante|(desead|vendid|perdid|pedid)[ao]s?|no (l[ao] )?tengo)\b",
        "|^(no|false)$",
    ))
    .unwrap()
});

pub fn parse_ownership(text: &str) -> Ownership {
    let words = normalize_words(text);
    if OWNED.is_match(&words) {
        Ownership::Owned
    } else if NOT_OWNED.is_match(&words) {
        Ownership::NotOwned
    } else if OFFERED.is_match(&words) {
        Ownership::Offered
    } else {
        Ownership::Unknown
    }
}

/// Parses text that is exactly the name of a type.
pub fn parse_piece_type(text: &str) -> Option<PieceType> {
    match_type_word(&normalize_words(text))
}

/// Finds the only type that `text` mentions: "Monedas y billetes" gives `None`.
pub fn find_piece_type(text: &str) -> Option<PieceType> {
    let words = normalize_words(text)
        .replace("papel moneda", "billete")
        .replace("paper money", "banknote")
        .replace("bank note", "banknote");
    let mut types = words.split(' ').filter_map(match_type_word);
    let first_type = types.next()?;
    types.all(|other| other == first_type).then_some(first_type)
}

fn match_type_word(word: &str) -> Option<PieceType> {
    match word.strip_suffix('s').unwrap_or(word) {
        "coin" | "moneda" => Some(PieceType::Coin),
        "banknote" | "billete" => Some(PieceType::Banknote),
        "medal" | "medallion" | "medalla" | "token" | "ficha" | "jeton" | "exonumia" => {
            Some(PieceType::Medal)
        }
        _ => None,
    }
}

pub fn is_total_label(text: &str) -> bool {
    matches!(
        normalize_words(text).as_str(),
        "total"
            | "totals"
            | "totales"
            | "subtotal"
            | "grand total"
            | "total general"
            | "sum"
            | "suma"
    )
}
