import { weakMapMemoize } from '@reduxjs/toolkit';
import type { Condition, Language, PieceType } from '../types/api';
import type { DisplayPiece } from '../types/piece';
import { findIssuer, listSearchNames } from './issuers';
import { toCents } from './money';
import { getCountryKey, getCountryName } from './pieceLabels';
import { compareValues } from './sortedArray';
import { normalizeText, splitWords } from './text';

export const SORT_ORDERS = ['dateAdded', 'country', 'year', 'value'] as const;
export type SortOrder = (typeof SORT_ORDERS)[number];

export interface PieceQuery {
  searchText: string;
  type: PieceType | null;
  countryKey: string | null;
  condition: Condition | null;
  sortOrder: SortOrder;
}

export const DEFAULT_QUERY: PieceQuery = {
  searchText: '',
  type: null,
  countryKey: null,
  condition: null,
  sortOrder: 'dateAdded',
};

const searchTextCache = new WeakMap<DisplayPiece, string>();

function getSearchText(piece: DisplayPiece) {
  let text = searchTextCache.get(piece);
  if (text === undefined) {
    const {
      denomination,
      country,
      year,
      yearLabel,
      title,
      catalogReference,
      notes,
    } = piece;
    const issuer = findIssuer(piece.countryCode);
    text =
      normalizeText(
        [
          denomination,
          country,
          year,
          yearLabel,
          title,
          catalogReference,
          notes,
        ].join(' '),
      ) + (issuer ? listSearchNames(issuer).join('') : '');
    searchTextCache.set(piece, text);
  }
  return text;
}

/** Memoised, so a keystroke scans only the matches of the keystroke before it. */
const filterByWordPrefix = weakMapMemoize(
  (pieces: DisplayPiece[], prefix: string): DisplayPiece[] => {
    if (prefix === '') {
      return pieces;
    }
    const wordStart = ` ${prefix}`;
    return filterByWordPrefix(pieces, prefix.slice(0, -1)).filter(piece =>
      getSearchText(piece).includes(wordStart),
    );
  },
);

export function filterPieces(
  pieces: DisplayPiece[],
  { searchText, type, countryKey, condition }: PieceQuery,
) {
  let matches = pieces;
  for (const word of splitWords(searchText)) {
    matches = filterByWordPrefix(matches, word);
  }
  if (type) {
    matches = matches.filter(piece => piece.type === type);
  }
  if (condition) {
    matches = matches.filter(piece => piece.condition === condition);
  }
  if (countryKey) {
    matches = matches.filter(piece => getCountryKey(piece) === countryKey);
  }
  return matches;
}

interface CountryCount {
  key: string;
  name: string;
  pieceCount: number;
}

/** The countries of `pieces` in alphabetical order. */
export function countCountries(pieces: DisplayPiece[], language: Language) {
  const countsByKey = new Map<string, CountryCount>();
  for (const piece of pieces) {
    const key = getCountryKey(piece);
    if (key !== null) {
      const count = countsByKey.get(key) ?? {
        key,
        name: getCountryName(piece, language) ?? key,
        pieceCount: 0,
      };
      count.pieceCount += 1;
      countsByKey.set(key, count);
    }
  }
  return [...countsByKey.values()].sort((left, right) =>
    compareValues(normalizeText(left.name), normalizeText(right.name)),
  );
}

/** Pieces sort by the first number, then by the second. */
type SortKey = [number, number];

const UNKNOWN = Infinity;

function sortByKey(
  pieces: DisplayPiece[],
  getSortKey: (piece: DisplayPiece) => SortKey,
) {
  return pieces
    .map((piece, index) => ({ piece, index, key: getSortKey(piece) }))
    .sort(
      (left, right) =>
        compareValues(left.key[0], right.key[0]) ||
        compareValues(left.key[1], right.key[1]) ||
        left.index - right.index,
    )
    .map(({ piece }) => piece);
}

function sortByCountry(pieces: DisplayPiece[], language: Language) {
  const ranks = new Map<string | null, number>(
    countCountries(pieces, language).map(({ key }, rank) => [key, rank]),
  );
  return sortByKey(pieces, piece => [
    ranks.get(getCountryKey(piece)) ?? UNKNOWN,
    piece.year ?? UNKNOWN,
  ]);
}

/** Amounts are compared within one currency only; `defaultCurrency` leads. */
function sortByValue(pieces: DisplayPiece[], defaultCurrency: string) {
  const currencies = [
    ...new Set([defaultCurrency, ...pieces.map(piece => piece.currency)]),
  ];
  return sortByKey(pieces, piece => {
    const amount = piece.sellingPrice ?? piece.pricePaid;
    return amount
      ? [currencies.indexOf(piece.currency), -Number(toCents(amount))]
      : [UNKNOWN, UNKNOWN];
  });
}

export function sortPieces(
  newestFirst: DisplayPiece[],
  sortOrder: SortOrder,
  language: Language,
  defaultCurrency: string,
) {
  switch (sortOrder) {
    case 'dateAdded':
      return newestFirst;
    case 'country':
      return sortByCountry(newestFirst, language);
    case 'year':
      return sortByKey(newestFirst, piece => [piece.year ?? UNKNOWN, 0]);
    case 'value':
      return sortByValue(newestFirst, defaultCurrency);
  }
}
