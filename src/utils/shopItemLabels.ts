import type { TFunction } from 'i18next';
import type { Language, ShopItem } from '../types/api';
import { formatOrigin } from './pieceLabels';
import { joinParts } from './text';

/** "Spain · 1885 · XF", or the seller's name for an item without such data. */
export function formatItemCaption(
  item: ShopItem,
  language: Language,
  t: TFunction,
) {
  const caption = joinParts([
    formatOrigin(item, language, t),
    item.condition && t(`piece.grades.${item.condition}`),
  ]);
  return caption || item.sellerName;
}

/** Writes the decimal string `value` with the language's decimal separator. */
export function formatMeasurement(value: string | null, language: Language) {
  return value === null
    ? ''
    : String(Number(value)).replace('.', language === 'es' ? ',' : '.');
}
