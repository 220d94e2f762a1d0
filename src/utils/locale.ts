import type { Language } from '../types/api';

/** en-GB writes "US$", which tells the dollars of a collection apart. */
export const LOCALES: Record<Language, string> = { en: 'en-GB', es: 'es-ES' };

export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  es: 'Español',
};

export function resolveLanguage(languageCode: string): Language {
  return languageCode === 'es' ? 'es' : 'en';
}
