import type { Language } from '../types/api';
import currencies from './currencies.json';
import { createMatcher, normalizeText } from './text';

export const DEFAULT_CURRENCY = 'EUR';

const COMMON_CODES = ['EUR', 'USD', 'GBP', 'MXN', 'ARS', 'COP', 'CLP', 'PEN'];

const commonFirst = [
  ...COMMON_CODES.flatMap(code =>
    currencies.filter(currency => currency.code === code),
  ),
  ...currencies.filter(currency => !COMMON_CODES.includes(currency.code)),
];

export function searchCurrencies(searchText: string, language: Language) {
  const matchesSearch = createMatcher(searchText);
  return commonFirst
    .filter(({ code, en, es }) =>
      matchesSearch(normalizeText(`${code} ${en} ${es}`)),
    )
    .map(currency => ({ code: currency.code, name: currency[language] }));
}
