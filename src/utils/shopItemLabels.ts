import type { TFunction } from 'i18next';
import type { Language, ShopItem } from '../types/api';
import { formatYear, getCountryName } from './pieceLabels';
import { joinParts } from './text';

/**
 * "1885 · XF · Spain", or the seller's name for an item without such data. The
 * country is last, so that truncation keeps the year and the grade.
 */
export function formatItemCaption(
  item: ShopItem,
  language: Language,
  t: TFunction,
) {
  const caption = joinParts([
    formatYear(item.year, t),
    item.condition && t(`piece.grades.${item.condition}`),
    getCountryName(item, language),
  ]);
  return caption || item.sellerName;
}

/** Writes the decimal string `value` with the language's decimal separator. */
export function formatMeasurement(value: string | null, language: Language) {
  return value === null
    ? ''
    : String(Number(value)).replace('.', language === 'es' ? ',' : '.');
}
