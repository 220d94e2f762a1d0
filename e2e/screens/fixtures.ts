import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import path from 'node:path';
import { OUTPUT_DIRECTORY } from '../../dev/stack/paths';
import { createI18n } from '../../src/i18n/createI18n';
import { resolveLanguage } from '../../src/utils/locale';
import { test as base } from '../support/fixtures';

/** Lets sheets slide in and photos decode. Nothing is asserted on a capture. */
const SETTLE_TIME_MS = 700;

interface Fixtures {
  safeArea: { top: number; bottom: number };
  /** Translates into the language of the project. */
  t: TFunction;
  /** Saves .dev/screenshots/<project>/<name>.png. */
  captureScreen: (name: string) => Promise<void>;
}

export const test = base.extend<Fixtures>({
  safeArea: [{ top: 0, bottom: 0 }, { option: true }],
  page: async ({ page, safeArea }, provide) => {
    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', {
      insets: safeArea,
    });
    await provide(page);
  },
  t: ({ locale }, provide) =>
    provide(createI18n(resolveLanguage(locale.slice(0, 2))).t),
  captureScreen: ({ page }, provide, { project }) =>
    provide(async name => {
      await page.waitForTimeout(SETTLE_TIME_MS);
      await page.screenshot({
        path: path.join(
          OUTPUT_DIRECTORY,
          'screenshots',
          project.name,
          `${name}.png`,
        ),
      });
    }),
});

export async function scrollBy(page: Page, distance: number) {
  await page.mouse.move(10, page.viewportSize().height * 0.7);
  await page.mouse.wheel(0, distance);
}
