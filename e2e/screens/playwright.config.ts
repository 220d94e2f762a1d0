import { defineConfig } from '@playwright/test';
import baseConfig from '../../playwright.config';

const PHONES = [
  { viewport: { width: 390, height: 844 }, safeArea: { top: 47, bottom: 34 } },
  { viewport: { width: 320, height: 568 }, safeArea: { top: 20, bottom: 0 } },
];

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  testMatch: '*.screens.ts',
  outputDir: '../../.dev/test-results',
  globalSetup: '../support/startStack.ts',
  reporter: 'dot',
  timeout: 300_000,
  projects: PHONES.flatMap(phone =>
    ['en-GB', 'es-ES'].flatMap(locale =>
      (['light', 'dark'] as const).map(colorScheme => ({
        name: `${locale.slice(0, 2)}-${colorScheme}-${phone.viewport.width}`,
        use: { ...phone, locale, colorScheme, deviceScaleFactor: 2 },
      })),
    ),
  ),
});
