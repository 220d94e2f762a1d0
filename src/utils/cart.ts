import type { ShopItem } from '../types/api';
import type { CartLine } from '../types/cart';
import { toCents } from './money';

/** What the buyer must resolve before a line can be ordered. */
export type CartConflict =
  | { kind: 'unavailable' | 'soldOut' }
  | { kind: 'insufficientStock' | 'priceChanged'; currentItem: ShopItem };

export interface CheckedCartLine extends CartLine {
  maxQuantity: number;
  conflict: CartConflict | null;
}

export interface Subtotal {
  amount: string;
  currency: string;
}

function findConflict(
  { item, quantity }: CartLine,
  currentItem: ShopItem | null,
): CartConflict | null {
  if (currentItem === null) {
    return { kind: 'unavailable' };
  }
  if (currentItem.stock === 0) {
    return { kind: 'soldOut' };
  }
  if (currentItem.stock < quantity) {
    return { kind: 'insufficientStock', currentItem };
  }
  const isSamePrice =
    toCents(currentItem.price) === toCents(item.price) &&
    currentItem.currency === item.currency;
  return isSamePrice ? null : { kind: 'priceChanged', currentItem };
}

/**
 * Compares `line` with `currentItem`, which is null when the item has left the
 * shop and undefined while its state is unknown.
 */
export function checkCartLine(
  line: CartLine,
  currentItem: ShopItem | null | undefined,
): CheckedCartLine {
  if (currentItem === undefined) {
    return { ...line, maxQuantity: line.item.stock, conflict: null };
  }
  return {
    ...line,
    maxQuantity: currentItem?.stock ?? 0,
    conflict: findConflict(line, currentItem),
  };
}

export function isLineInStock({ conflict }: CheckedCartLine) {
  return conflict?.kind !== 'soldOut' && conflict?.kind !== 'unavailable';
}

function toAmount(cents: bigint) {
  return `${cents / 100n}.${String(cents % 100n).padStart(2, '0')}`;
}

export function multiplyPrice(price: string, quantity: number) {
  return toAmount(toCents(price) * BigInt(quantity));
}

/** One subtotal per currency, in the order of `lines`. */
export function calculateSubtotals(lines: CartLine[]): Subtotal[] {
  const centsByCurrency = new Map<string, bigint>();
  for (const { item, quantity } of lines) {
    const previousCents = centsByCurrency.get(item.currency) ?? 0n;
    const lineCents = toCents(item.price) * BigInt(quantity);
    centsByCurrency.set(item.currency, previousCents + lineCents);
  }
  return Array.from(centsByCurrency, ([currency, cents]) => ({
    amount: toAmount(cents),
    currency,
  }));
}

export function groupLinesBySeller<Line extends CartLine>(lines: Line[]) {
  const namesBySellerId = new Map(
    lines.map(({ item }) => [item.sellerId, item.sellerName]),
  );
  return Array.from(namesBySellerId, ([sellerId, sellerName]) => ({
    sellerId,
    sellerName,
    lines: lines.filter(line => line.item.sellerId === sellerId),
  }));
}

/** The server creates one order per seller and currency. */
export function countOrders(lines: CartLine[]) {
  return new Set(lines.map(({ item }) => `${item.sellerId}/${item.currency}`))
    .size;
}
