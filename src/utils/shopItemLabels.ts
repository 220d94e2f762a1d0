import type { Language } from '../types/api';

/** Writes the decimal string `value` with the language's decimal separator. */
export function formatMeasurement(value: string | null, language: Language) {
  return value === null
    ? ''
    : String(Number(value)).replace('.', language === 'es' ? ',' : '.');
}
