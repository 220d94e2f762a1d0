import { weakMapMemoize } from '@reduxjs/toolkit';
import type { Language } from '../types/api';
import { LOCALES } from './locale';

const MAX_INTEGER_DIGIT_COUNT = 12;

/** Each captures the integer part and the decimals. */
const AMOUNT_PATTERNS = [
  /^(\d*)(?:[.,](\d{0,2}))?$/, // 12, 12.50, 12,50
  /^(\d{1,3}(?:\.\d{3})+),(\d{1,2})$/, // 1.234,56
  /^(\d{1,3}(?:,\d{3})+)\.(\d{1,2})$/, // 1,234.56
  /^(\d{1,3}(?:(?:\.\d{3}){2,}|(?:,\d{3}){2,}))$/, // 1.234.567
];

/**
 * Converts typed `text` to a decimal string with two decimals. Returns null for
 * anything else, including "1.234", whose separator could mean either.
 */
export function parseMoney(text: string): string | null {
  const amount = text.replace(/[\s€$£]/g, '');
  const match = AMOUNT_PATTERNS.map(pattern => pattern.exec(amount)).find(
    Boolean,
  );
  if (!match || !/\d/.test(amount)) {
    return null;
  }
  const [, integerPart = '', decimals = ''] = match;
  const digits = BigInt(integerPart.replace(/[.,]/g, '') || '0').toString();
  return digits.length > MAX_INTEGER_DIGIT_COUNT
    ? null
    : `${digits}.${decimals.padEnd(2, '0')}`;
}

/** `amount` is a decimal string with at most two decimals. */
export function toCents(amount: string): bigint {
  const [integerPart, decimals = ''] = amount.split('.');
  return BigInt(integerPart + decimals.padEnd(2, '0'));
}

const getCurrencyFormat = weakMapMemoize(
  (language: Language, currency: string, decimalCount: number) =>
    new Intl.NumberFormat(LOCALES[language], {
      style: 'currency',
      currency,
      minimumFractionDigits: decimalCount,
      maximumFractionDigits: decimalCount,
    }),
);

/** Formats the decimal string `amount` with two decimals. */
export function formatPrice(
  amount: string,
  currency: string,
  language: Language,
) {
  return getCurrencyFormat(language, currency, 2).format(Number(amount));
}

/** Formats `cents` without rounding; a whole amount has no decimals. */
export function formatTotal(
  cents: bigint,
  currency: string,
  language: Language,
) {
  const decimalCount = cents % 100n === 0n ? 0 : 2;
  return getCurrencyFormat(language, currency, decimalCount).format(
    Number(cents) / 100,
  );
}

/** Formats `amount` for a text field, with the language's decimal separator. */
export function formatMoneyInput(amount: string | null, language: Language) {
  return (amount ?? '').replace('.', language === 'es' ? ',' : '.');
}

/** The whole-number percentage gained; null when nothing was paid. */
export function calculateGainPercent(paidCents: bigint, sellingCents: bigint) {
  return paidCents === 0n
    ? null
    : Math.round((Number(sellingCents - paidCents) * 100) / Number(paidCents));
}
