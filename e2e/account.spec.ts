import type { Page } from '@playwright/test';
import { readdirSync } from 'node:fs';
import { en } from '../src/i18n/en';
import { es } from '../src/i18n/es';
import type { Piece } from '../src/types/api';
import { PHOTOS } from './support/Account';
import {
  getField,
  getText,
  openApp,
  openTab,
  pressButton,
  selectOption,
  signIn,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { getStack, listMail } from './support/stack';

function listStoredFiles(piece: Piece) {
  return readdirSync(getStack().storageDirectory, {
    encoding: 'utf8',
    recursive: true,
  }).filter(path =>
    piece.photos.some(photo => path.includes(photo.storageKey)),
  );
}

function listTranslations(resource: object): string[] {
  return Object.values(resource).flatMap(value =>
    typeof value === 'string' ? value : listTranslations(value),
  );
}

/** Opens each tab, and returns the texts, placeholders and accessible labels. */
async function collectLabels(page: Page, tabNames: string[]) {
  const labels = new Set<string>();
  for (const tabName of tabNames) {
    await openTab(page, tabName);
    const tabLabels = await page
      .locator('#root *')
      .evaluateAll(elements =>
        elements.flatMap(element => [
          element.textContent ?? '',
          element.getAttribute('placeholder') ?? '',
          element.getAttribute('aria-label') ?? '',
        ]),
      );
    tabLabels.forEach(label => labels.add(label));
  }
  return labels;
}

test('switching to Spanish changes every label without a restart', async ({
  page,
  account,
}) => {
  const spanishTexts = listTranslations(es);
  const englishTexts = listTranslations(en).filter(
    text => !spanishTexts.includes(text),
  );
  await signIn(page, account);
  const labelsBefore = await collectLabels(page, Object.values(en.common.tabs));
  expect(englishTexts.filter(text => labelsBefore.has(text))).toContain(
    'No pieces yet',
  );

  await pressButton(page, /^Language/);
  await selectOption(page, 'Español');

  await expect(getText(page, 'Cerrar sesión')).toBeVisible();
  const labelsAfter = await collectLabels(page, Object.values(es.common.tabs));
  expect(labelsAfter).toContain('Aún no hay piezas');
  expect(englishTexts.filter(text => labelsAfter.has(text))).toEqual([]);
});

test('deleting the account signs out, refuses a new sign-in and removes the photos', async ({
  page,
  account,
}) => {
  const pieces = await Promise.all(
    Array.from({ length: 5 }, () => account.addPiece({}, [PHOTOS.coinObverse])),
  );
  expect(pieces.map(listStoredFiles)).not.toContainEqual([]);
  await signIn(page, account);

  await openTab(page, 'Settings');
  await pressButton(page, 'Delete account');
  await getField(page, 'Type DELETE to confirm').fill('DELETE');
  await pressButton(page, 'Delete my account');

  await pressButton(page, 'Sign in');
  await getField(page, 'Email').fill(account.email);
  await getField(page, 'Password').fill(account.password);
  await pressButton(page, 'Sign in');
  await expect(
    getText(page, 'The email or password is not correct.'),
  ).toBeVisible();
  await expect.poll(() => pieces.flatMap(listStoredFiles)).toEqual([]);
});

test('a mailed code resets the password', async ({ page, account }) => {
  await openApp(page);
  await pressButton(page, 'Sign in');
  await getField(page, 'Email').fill(account.email);
  await pressButton(page, 'Forgot your password?');
  await pressButton(page, 'Send code');
  await expect.poll(() => listMail(account.email)).toHaveLength(1);
  const [code] = listMail(account.email)[0]!.text.match(/\d{8}/)!;

  await getField(page, 'Code').fill(code);
  await getField(page, 'New password').fill('a new password');
  await pressButton(page, 'Save password');

  await expect(getText(page, 'No pieces yet')).toBeVisible();
});
