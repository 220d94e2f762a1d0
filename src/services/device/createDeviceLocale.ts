import type * as Localize from 'react-native-localize';

import type { DeviceLocale } from '../types';

type LocalizeLibrary = Pick<typeof Localize, 'getCurrencies' | 'getLocales'>;

export function createDeviceLocale(library: LocalizeLibrary): DeviceLocale {
  return {
    getLanguageCode: () => library.getLocales()[0]?.languageCode ?? 'en',
    getCurrencyCode: () => library.getCurrencies()[0] ?? null,
  };
}
