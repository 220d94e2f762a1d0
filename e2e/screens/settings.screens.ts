import type { Page } from '@playwright/test';
import { PHOTOS } from '../support/Account';
import {
  choosePhotos,
  failRequests,
  getButton,
  getField,
  getText,
  holdRequests,
  openTab,
  pressButton,
  signIn,
} from '../support/actions';
import { scrollBy, test } from './fixtures';

const UPLOAD_URL = '**/api/photos';
const UPLOAD_BYTES_PER_SECOND = 20_000;

async function throttleUploads(page: Page) {
  const session = await page.context().newCDPSession(page);
  await session.send('Network.emulateNetworkConditions', {
    offline: false,
    latency: 0,
    downloadThroughput: -1,
    uploadThroughput: UPLOAD_BYTES_PER_SECOND,
  });
}

test('settings', async ({ page, account, t, captureScreen }) => {
  await account.addPiece();
  await signIn(page, account);
  await openTab(page, t('common.tabs.Settings'));
  await captureScreen('settings');

  const sheetLabels = {
    language: t('settings.language'),
    appearance: t('settings.appearance'),
    currency: t('piece.fields.currency'),
    watermark: t('settings.watermarkText.title'),
    name: t('settings.displayName.title'),
    'sign-out': t('settings.signOut'),
  };
  for (const [name, label] of Object.entries(sheetLabels)) {
    await pressButton(page, new RegExp(`^${label}`));
    await captureScreen(`settings-sheet-${name}`);
    await pressButton(page, t('common.close'));
  }
  await pressButton(page, new RegExp(`^${sheetLabels.name}`));
  await getField(page, t('settings.displayName.label')).clear();
  await pressButton(page, t('common.save'));
  await captureScreen('settings-sheet-name-invalid');
  await pressButton(page, t('common.close'));
  await scrollBy(page, 2000);
  await captureScreen('settings-end');

  await pressButton(page, t('auth.changePassword'));
  await captureScreen('settings-password');
  await pressButton(page, t('common.back'));
  await pressButton(page, t('settings.deletion.title'));
  await captureScreen('settings-deletion');
  await failRequests(page, '**/api/account');
  await page.getByRole('textbox').fill(t('settings.deletion.word'));
  await pressButton(page, t('settings.deletion.confirm'));
  await captureScreen('settings-deletion-error');
});

test('settings of a seller', async ({ page, account, t, captureScreen }) => {
  await account.grantSeller();
  await account.fetchJson('PATCH', '/account', {
    displayName: 'María de los Ángeles Fernández de Córdoba',
    watermarkText: 'Numismática Fernández de Córdoba, Madrid',
  });
  await signIn(page, account);
  await openTab(page, t('common.tabs.Settings'));
  await captureScreen('settings-seller');
  await pressButton(page, t('settings.deletion.title'));
  await captureScreen('settings-seller-deletion');
});

test('sync of a new piece', async ({ page, account, t, captureScreen }) => {
  await signIn(page, account);
  await failRequests(page, '**/api/pieces/analyze');
  await failRequests(page, UPLOAD_URL);
  await pressButton(page, t('editor.newTitle'));
  await pressButton(page, t('photos.gallery'));
  await choosePhotos(page, [PHOTOS.coinObverse, PHOTOS.coinReverse]);
  await getButton(
    page,
    t('photos.position', { position: 2, total: 2 }),
  ).waitFor();
  await getField(page, t('piece.fields.denomination')).fill('5 pesetas');
  await pressButton(page, t('common.save'));
  await openTab(page, t('common.tabs.Settings'));
  await page.getByRole('status').waitFor({ state: 'hidden' });
  await pressButton(page, t('settings.signOut'));
  await captureScreen('settings-sheet-sign-out-unsent');
  await pressButton(page, t('common.cancel'));

  await pressButton(page, new RegExp(`^${t('sync.title')}`));
  await getText(page, t('sync.explanations.retrying')).waitFor();
  await captureScreen('sync-retrying');
  await throttleUploads(page);
  await page.unrouteAll();
  await page.getByRole('progressbar', { name: t('sync.uploading') }).waitFor();
  await captureScreen('sync-uploading');
});

test('sync in progress', async ({ page, account, t, captureScreen }) => {
  await signIn(page, account);
  await holdRequests(page, '**/api/pieces');
  await pressButton(page, t('editor.newTitle'));
  await getField(page, t('piece.fields.denomination')).fill('5 pesetas');
  await pressButton(page, t('common.save'));
  await openTab(page, t('common.tabs.Settings'));
  await pressButton(page, new RegExp(`^${t('sync.title')}`));
  await captureScreen('sync-syncing');
});

test('sync of a rejected edit', async ({
  page,
  context,
  account,
  t,
  captureScreen,
}) => {
  const piece = await account.addPiece(
    { denomination: '1 peso', countryCode: 'MX' },
    [PHOTOS.mexicanCoin],
  );
  await signIn(page, account);
  await getButton(page, /^1 peso/)
    .locator('img')
    .waitFor({ state: 'attached' });
  await context.setOffline(true);
  await pressButton(page, /^1 peso/);
  await pressButton(page, t('common.edit'));
  await getField(page, t('piece.fields.year')).fill('1962');
  await pressButton(page, t('common.save'));
  await captureScreen('sync-detail-pending');
  await pressButton(page, t('common.back'));
  await page.getByRole('status').waitFor({ state: 'hidden' });
  await captureScreen('sync-collection-offline');
  await openTab(page, t('common.tabs.Settings'));
  await pressButton(page, new RegExp(`^${t('sync.title')}`));
  await captureScreen('sync-waiting');

  await account.fetchJson('DELETE', `/pieces/${piece.id}`);
  await context.setOffline(false);
  await getText(page, t('errors.piece_deleted')).waitFor();
  await captureScreen('sync-rejected');
  await pressButton(page, t('common.back'));
  await openTab(page, t('common.tabs.Collection'));
  await captureScreen('sync-collection-rejected');
  await pressButton(page, t('common.review'));
  await pressButton(page, t('common.discard'));
  await captureScreen('sync-discard');
  await pressButton(page, t('sync.discardChange'));
  await captureScreen('sync-up-to-date');
});
