import { createDeviceLocale } from './createDeviceLocale';

function setUpLocale(languageCodes: string[], currencyCodes: string[]) {
  return createDeviceLocale({
    getLocales: () =>
      languageCodes.map(languageCode => ({
        languageCode,
        countryCode: 'MX',
        languageTag: `${languageCode}-MX`,
        isRTL: false,
      })),
    getCurrencies: () => currencyCodes,
  });
}

it('returns the first preferred language', () => {
  expect(setUpLocale(['es', 'en'], []).getLanguageCode()).toBe('es');
});

it('returns the first currency', () => {
  expect(setUpLocale(['es'], ['MXN', 'USD']).getCurrencyCode()).toBe('MXN');
});

it('returns null when the region has no currency', () => {
  expect(setUpLocale(['es'], []).getCurrencyCode()).toBeNull();
});
