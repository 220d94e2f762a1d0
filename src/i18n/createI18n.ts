import { createInstance } from 'i18next';
import type { Language } from '../types/api';
import { en } from './en';
import { es } from './es';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export function createI18n(language: Language) {
  const i18n = createInstance();
  i18n.init({
    lng: language,
    resources: { en: { translation: en }, es: { translation: es } },
    initAsync: false,
    // React renders values as text, so they need no escaping.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
