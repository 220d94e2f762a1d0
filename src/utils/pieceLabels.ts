import type { TFunction } from 'i18next';
import type { Condition, Language } from '../types/api';
import type { CountryFields, DisplayPiece } from '../types/piece';
import { findIssuer } from './issuers';
import { joinParts } from './text';

export function getCountryName(
  { country, countryCode }: CountryFields,
  language: Language,
) {
  return findIssuer(countryCode)?.name[language] ?? country;
}

const SHORT_COUNTRY_NAMES: Record<string, Record<Language, string>> = {
  AE: { en: 'UAE', es: 'EAU' },
  DD: { en: 'GDR', es: 'RDA' },
  GB: { en: 'UK', es: 'R. Unido' },
  SU: { en: 'USSR', es: 'URSS' },
  US: { en: 'USA', es: 'EE. UU.' },
};

/** The country's name for a tile, abbreviated where that is customary. */
export function getShortCountryName(piece: CountryFields, language: Language) {
  return (
    SHORT_COUNTRY_NAMES[piece.countryCode ?? '']?.[language] ??
    getCountryName(piece, language)
  );
}

/** Equal for the pieces of one country, be it a known issuer or free text. */
export function getCountryKey({ country, countryCode }: CountryFields) {
  return countryCode ?? country?.toLowerCase() ?? null;
}

export function formatYear(year: number | null, t: TFunction) {
  if (year === null) {
    return null;
  }
  return year < 0 ? t('piece.yearBc', { year: -year }) : String(year);
}

type NameFields = Pick<
  DisplayPiece,
  'denomination' | 'title' | 'type' | 'country'
>;

/** The type is never empty; it counts as unset on a coin without a name. */
export function hasDefaultType(piece: Omit<NameFields, 'country'>) {
  return piece.type === 'coin' && !piece.denomination && !piece.title;
}

export function isUnidentified(piece: NameFields) {
  return hasDefaultType(piece) && !piece.country;
}

export function getPieceName(piece: NameFields, t: TFunction) {
  return isUnidentified(piece)
    ? t('piece.unidentified')
    : (piece.denomination ?? piece.title ?? t(`piece.types.${piece.type}`));
}

/** "Spain · 1966". */
export function formatOrigin(
  piece: CountryFields & { year: number | null; yearLabel?: string | null },
  language: Language,
  t: TFunction,
) {
  return joinParts([
    getCountryName(piece, language),
    formatYear(piece.year, t) ?? piece.yearLabel,
  ]);
}

/** "XF · Extremely fine", or "Good" where the grade has no abbreviation. */
export function formatCondition(condition: Condition, t: TFunction) {
  const abbreviation = t(`piece.grades.${condition}`);
  const name = t(`piece.conditions.${condition}`);
  return abbreviation === name ? name : joinParts([abbreviation, name]);
}

/** The number in a denomination: "25" of "25 pesetas". */
export function getFaceValue(denomination: string | null) {
  return denomination?.match(/[\d¼½¾]+(?:[.,/]\d+)*/)?.[0] ?? null;
}
