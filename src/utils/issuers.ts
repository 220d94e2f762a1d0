import { weakMapMemoize } from '@reduxjs/toolkit';
import issuers from '../../server/crates/catalog/data/issuers.json';
import type { Language } from '../types/api';
import { compareValues } from './sortedArray';
import { createMatcher, normalizeText } from './text';

type Issuer = (typeof issuers)[number];

const issuersByCode = new Map(issuers.map(issuer => [issuer.code, issuer]));

export function findIssuer(code: string | null) {
  return code === null ? undefined : issuersByCode.get(code);
}

/** The issuer's normalised names in both languages, and its aliases. */
export const listSearchNames = weakMapMemoize(({ name, aliases }: Issuer) =>
  [name.en, name.es, ...aliases].map(normalizeText),
);

const listIssuers = weakMapMemoize((language: Language) =>
  issuers
    .map(issuer => ({ issuer, sortKey: normalizeText(issuer.name[language]) }))
    .sort((left, right) => compareValues(left.sortKey, right.sortKey))
    .map(({ issuer }) => issuer),
);

/** The matching issuers in alphabetical order, after any exact match. */
export function searchIssuers(searchText: string, language: Language) {
  const matchesSearch = createMatcher(searchText);
  const normalizedSearch = normalizeText(searchText);
  const matches = listIssuers(language).filter(issuer =>
    listSearchNames(issuer).some(matchesSearch),
  );
  const exactMatch = matches.find(issuer =>
    listSearchNames(issuer).includes(normalizedSearch),
  );
  return {
    issuers: exactMatch
      ? [exactMatch, ...matches.filter(issuer => issuer !== exactMatch)]
      : matches,
    hasExactMatch: exactMatch !== undefined,
  };
}
