//! Issuers of coins and banknotes. The app's country picker imports the same data file.

use std::collections::HashMap;
use std::sync::LazyLock;

use serde::Deserialize;
use unicode_normalization::UnicodeNormalization;

use crate::Language;

#[derive(Debug, PartialEq, Eq, Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct Issuer {
    /// ISO 3166-1 alpha-2 where one exists or existed, otherwise up to 8 uppercase letters.
    pub code: String,
    name: LocalizedName,
    pub aliases: Vec<String>,
    pub is_former: bool,
}

#[derive(Debug, PartialEq, Eq, Deserialize)]
struct LocalizedName {
    en: String,
    es: String,
}

impl Issuer {
    pub fn name(&self, language: Language) -> &str {
        match language {
            Language::En => &self.name.en,
            Language::Es => &self.name.es,
        }
    }

    fn list_names(&self) -> impl Iterator<Item = &String> {
        [&self.code, &self.name.en, &self.name.es]
            .into_iter()
            .chain(&self.aliases)
    }
}

static ISSUERS: LazyLock<Vec<Issuer>> = LazyLock::new(|| {
    serde_json::from_str(include_str!("../data/issuers.json"))
        .expect("data/issuers.json is an array of issuers")
});

static ISSUERS_BY_CODE: LazyLock<HashMap<&str, &Issuer>> = LazyLock::new(|| {
    ISSUERS
        .iter()
        .map(|issuer| (issuer.code.as_str(), issuer))
        .collect()
});

static ISSUERS_BY_NAME: LazyLock<HashMap<String, &Issuer>> = LazyLock::new(|| {
    ISSUERS
        .iter()
        .flat_map(|issuer| {
            issuer
                .list_names()
                .map(move |name| (normalize_name(name), issuer))
        })
        .collect()
});

pub fn list_issuers() -> &'static [Issuer] {
    &ISSUERS
}

/// Returns the issuer whose code is exactly `code`.
pub fn find_issuer(code: &str) -> Option<&'static Issuer> {
    ISSUERS_BY_CODE.get(code).copied()
}

/// Returns the issuer whose English name, Spanish name, alias or code is `name`, ignoring case,
/// accents and punctuation.
pub fn resolve_issuer(name: &str) -> Option<&'static Issuer> {
    ISSUERS_BY_NAME.get(&normalize_name(name)).copied()
}

fn normalize_name(name: &str) -> String {
    name.replace('&', "and")
        .nfd()
        .filter(|character| character.is_alphanumeric())
        .flat_map(char::to_lowercase)
        .collect()
}

#[cfg(test)]
mod tests {
    use super::*;

    fn resolve_code(name: &str) -> Option<&'static str> {
        resolve_issuer(name).map(|issuer| issuer.code.as_str())
    }

    #[test]
    fn issuer_is_named_in_the_requested_language() {
        let issuer = find_issuer("ES").unwrap();

        assert_eq!(issuer.name(Language::En), "Spain");
        assert_eq!(issuer.name(Language::Es), "España");
    }

    #[test]
    fn resolve_ignores_case_and_accents() {
        assert_eq!(resolve_code("ESPANA"), Some("ES"));
    }

    #[test]
    fn resolve_ignores_punctuation_in_an_alias() {
        assert_eq!(resolve_code("EE. UU."), Some("US"));
    }

    #[test]
    fn resolve_unknown_name_returns_none() {
        assert_eq!(resolve_code("Atlantis"), None);
    }

    #[test]
    fn no_two_issuers_share_a_name_or_code() {
        for issuer in list_issuers() {
            for name in issuer.list_names() {
                assert_eq!(resolve_issuer(name), Some(issuer), "name {name}");
            }
        }
    }

    #[test]
    fn every_code_has_2_to_8_uppercase_letters() {
        for Issuer { code, .. } in list_issuers() {
            assert!((2..=8).contains(&code.len()), "code {code}");
            assert!(
                code.bytes().all(|byte| byte.is_ascii_uppercase()),
                "code {code}"
            );
        }
    }
}
