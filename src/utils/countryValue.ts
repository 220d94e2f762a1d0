import type { Language } from '../types/api';
import type { CountryValue } from '../types/draft';
import type { CountryFields } from '../types/piece';
import { getCountryName } from './pieceLabels';

export function toCountryValue(
  fields: CountryFields,
  language: Language,
): CountryValue {
  return {
    name: fields.country ?? getCountryName(fields, language) ?? '',
    code: fields.countryCode,
  };
}

export function toCountryFields({ name, code }: CountryValue): CountryFields {
  return { country: name || null, countryCode: code };
}
