/** The API's limit for a `search` parameter. */
export const MAX_SEARCH_LENGTH = 100;

const COMBINING_MARKS = /[\u0300-\u036f]/g;
const THOUSANDS_SEPARATOR = /(\d)[.,](?=\d{3}(?!\d))/g;
/** A run of digits, or a run of letters in any script. */
const WORD = /\d+|[a-z\u00df-\u1fff\u2c00-\uffff]+/g;

/** Lower-case words without accents: "KM#797 España" is km, 797, espana. */
export function splitWords(text: string): string[] {
  return (
    text
      .normalize('NFKD')
      .replace(COMBINING_MARKS, '')
      .toLowerCase()
      .replace(THOUSANDS_SEPARATOR, '$1')
      .match(WORD) ?? []
  );
}

/** The words of `text`, each after a space. */
export function normalizeText(text: string) {
  return ` ${splitWords(text).join(' ')}`;
}

/** Tests that each word of `searchText` starts a word of a normalised text. */
export function createMatcher(searchText: string) {
  const prefixes = splitWords(searchText).map(word => ` ${word}`);
  return (normalizedText: string) =>
    prefixes.every(prefix => normalizedText.includes(prefix));
}

/** Joins the parts that are present with a middle dot. */
export function joinParts(parts: (string | null | undefined | false)[]) {
  return parts.filter(Boolean).join(' · ');
}
