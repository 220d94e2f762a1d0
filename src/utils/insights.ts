import type { LocalPiece } from '../types/piece';
import { toCents } from './money';
import { compareValues, insertSorted } from './sortedArray';

/** Counts the pieces by key, leaving out those whose key is null. */
export function countPieces<Key>(
  pieces: LocalPiece[],
  getKey: (piece: LocalPiece) => Key | null,
) {
  const counts = new Map<Key, number>();
  for (const piece of pieces) {
    const key = getKey(piece);
    if (key !== null) {
      counts.set(key, (counts.get(key) ?? 0) + 1);
    }
  }
  return counts;
}

/** 1966 is in decade 1960, and 44 BC in decade -40. */
export function getDecade({ year }: LocalPiece) {
  return year === null ? null : year - (year % 10);
}

/** Months since year 0 of an ISO date or timestamp. */
function getMonthIndex(date: string) {
  return Number(date.slice(0, 4)) * 12 + Number(date.slice(5, 7)) - 1;
}

/**
 * The running total paid in `currency` for every month, from the one before the
 * first acquisition. A piece without `acquiredAt` counts from when it was added.
 */
export function accumulateInvestment(pieces: LocalPiece[], currency: string) {
  const centsByMonth = new Map<number, bigint>();
  for (const piece of pieces) {
    if (piece.currency === currency && piece.pricePaid !== null) {
      const monthIndex = getMonthIndex(piece.acquiredAt ?? piece.createdAt);
      centsByMonth.set(
        monthIndex,
        (centsByMonth.get(monthIndex) ?? 0n) + toCents(piece.pricePaid),
      );
    }
  }

  const firstIndex = Math.min(...centsByMonth.keys()) - 1;
  const lastIndex = Math.max(...centsByMonth.keys());
  const months = [];
  let totalCents = 0n;
  for (let index = firstIndex; index <= lastIndex; index += 1) {
    totalCents += centsByMonth.get(index) ?? 0n;
    months.push({
      month: new Date(Date.UTC(Math.floor(index / 12), index % 12)),
      totalCents,
    });
  }
  return months;
}

/** Sums the pieces in `currency` that have both prices, and no others. */
export function sumComparablePrices(pieces: LocalPiece[], currency: string) {
  const sums = { pieceCount: 0, paidCents: 0n, sellingCents: 0n };
  for (const piece of pieces) {
    if (piece.currency === currency && piece.pricePaid && piece.sellingPrice) {
      sums.pieceCount += 1;
      sums.paidCents += toCents(piece.pricePaid);
      sums.sellingCents += toCents(piece.sellingPrice);
    }
  }
  return sums;
}

/** By selling price, or by price paid where there is none. */
export function listMostValuable(
  pieces: LocalPiece[],
  currency: string,
  limit: number,
) {
  const ranking: { piece: LocalPiece; amount: string; cents: bigint }[] = [];
  for (const piece of pieces) {
    const amount = piece.sellingPrice ?? piece.pricePaid;
    if (piece.currency === currency && amount) {
      insertSorted(
        ranking,
        { piece, amount, cents: toCents(amount) },
        (left, right) => compareValues(right.cents, left.cents),
      );
      ranking.splice(limit);
    }
  }
  return ranking;
}

/** The currencies that any price is in, `defaultCurrency` first. */
export function listPricedCurrencies(
  pieces: LocalPiece[],
  defaultCurrency: string,
) {
  const counts = countPieces(pieces, piece =>
    (piece.pricePaid ?? piece.sellingPrice) ? piece.currency : null,
  );
  return [...new Set([defaultCurrency, ...counts.keys()])].filter(currency =>
    counts.has(currency),
  );
}
