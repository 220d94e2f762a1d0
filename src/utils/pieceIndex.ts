import type { LocalPiece } from '../types/piece';
import { toCents } from './money';
import {
  compareValues,
  findLowerBound,
  insertSorted,
  removeSorted,
} from './sortedArray';

/** Cents by currency code. */
export type Totals = Record<string, bigint>;

/**
 * An immutable collection whose orders and totals are updated by difference,
 * so that an edit does not sort or sum every piece again.
 */
export interface PieceIndex {
  sortedById: LocalPiece[];
  newestFirst: LocalPiece[];
  investedTotals: Totals;
  sellingTotals: Totals;
}

export const EMPTY_INDEX: PieceIndex = {
  sortedById: [],
  newestFirst: [],
  investedTotals: {},
  sellingTotals: {},
};

function compareIds(left: { id: string }, right: { id: string }) {
  return compareValues(left.id, right.id);
}

function compareNewestFirst(left: LocalPiece, right: LocalPiece) {
  return (
    compareValues(right.createdAt, left.createdAt) || compareIds(right, left)
  );
}

export function findPiece({ sortedById }: PieceIndex, id: string) {
  const piece = sortedById[findLowerBound(sortedById, { id }, compareIds)];
  return piece?.id === id ? piece : undefined;
}

function addAmount(
  totals: Totals,
  currency: string,
  amount: string | null,
  sign: bigint,
) {
  if (amount !== null) {
    totals[currency] = (totals[currency] ?? 0n) + sign * toCents(amount);
  }
}

function addPrices(index: PieceIndex, piece: LocalPiece, sign: 1n | -1n) {
  addAmount(index.investedTotals, piece.currency, piece.pricePaid, sign);
  addAmount(index.sellingTotals, piece.currency, piece.sellingPrice, sign);
}

function removePiece(index: PieceIndex, pieceId: string) {
  const piece = findPiece(index, pieceId);
  if (piece) {
    removeSorted(index.sortedById, piece, compareIds);
    removeSorted(index.newestFirst, piece, compareNewestFirst);
    addPrices(index, piece, -1n);
  }
}

function upsertPiece(index: PieceIndex, piece: LocalPiece) {
  removePiece(index, piece.id);
  insertSorted(index.sortedById, piece, compareIds);
  insertSorted(index.newestFirst, piece, compareNewestFirst);
  addPrices(index, piece, 1n);
}

export function updateIndex(
  index: PieceIndex,
  upsertedPieces: LocalPiece[],
  removedIds: string[],
): PieceIndex {
  if (upsertedPieces.length === 0 && removedIds.length === 0) {
    return index;
  }
  const copy = {
    sortedById: index.sortedById.slice(),
    newestFirst: index.newestFirst.slice(),
    investedTotals: { ...index.investedTotals },
    sellingTotals: { ...index.sellingTotals },
  };
  upsertedPieces.forEach(piece => upsertPiece(copy, piece));
  removedIds.forEach(pieceId => removePiece(copy, pieceId));
  // Immer visits every piece of an index that is not frozen already.
  return Object.freeze(copy);
}

/** The non-zero totals, `defaultCurrency` first; its zero when there is none. */
export function listTotals(totals: Totals, defaultCurrency: string) {
  const getSortKey = (currency: string) =>
    currency === defaultCurrency ? '' : currency;
  const lines = Object.entries(totals)
    .map(([currency, cents]) => ({ currency, cents }))
    .filter(line => line.cents !== 0n)
    .sort((left, right) =>
      compareValues(getSortKey(left.currency), getSortKey(right.currency)),
    );
  return lines.length > 0 ? lines : [{ currency: defaultCurrency, cents: 0n }];
}
