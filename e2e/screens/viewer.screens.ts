import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import path from 'node:path';
import { DEMO_PHOTO_DIRECTORY } from '../../dev/stack/paths';
import { PHOTOS } from '../support/Account';
import {
  failRequests,
  getField,
  getText,
  holdRequests,
  pressButton,
  signIn,
} from '../support/actions';
import { test } from './fixtures';

const FULL_FILE_URL = /\/photos\/[\w-]+$/;
const LARGE_FILE_URL = /\/photos\/[\w-]+(\/medium)?$/;
const ANY_FILE_URL = /\/photos\//;
const SPAIN = { country: 'España', countryCode: 'ES' };
const COIN = {
  ...SPAIN,
  denomination: '5 pesetas',
  year: 1975,
  condition: 'xf',
};
const COIN_PHOTOS = [PHOTOS.coinObverse, PHOTOS.coinReverse];
const BANKNOTE = {
  ...SPAIN,
  type: 'banknote',
  denomination: '100 pesetas',
  year: 1965,
  condition: 'unc',
};
const MEDAL = {
  ...SPAIN,
  type: 'medal',
  title: 'Exposición Iberoamericana de Sevilla, premio de honor',
  year: 1929,
  condition: 'vf',
};
const MEDAL_PHOTO = path.join(
  DEMO_PHOTO_DIRECTORY,
  'medal-spain-seville-exposition-1929-obverse.jpg',
);

async function openShareImage(
  page: Page,
  t: TFunction,
  menuItem: 'shareAsImage' | 'sendWithWatermark',
) {
  await pressButton(page, t('common.share'));
  await pressButton(page, new RegExp(`^${t(`collection.${menuItem}`)}`));
}

async function rotatePhone(page: Page, safeArea) {
  const { width, height } = page.viewportSize();
  const notchInset = safeArea.bottom > 0 ? safeArea.top : 0;
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', {
    insets: { top: 0, bottom: 0, left: notchInset, right: notchInset },
  });
  await page.setViewportSize({ width: height, height: width });
}

test('photo viewer', async ({ page, account, t, safeArea, captureScreen }) => {
  await account.addPiece(COIN, COIN_PHOTOS);
  await account.addPiece(BANKNOTE, [
    PHOTOS.banknote,
    PHOTOS.banknote.replace('obverse', 'reverse'),
  ]);
  await signIn(page, account);
  const { width, height } = page.viewportSize();
  const magnifier = page.getByRole('switch');

  await pressButton(page, /5 pesetas/);
  const releaseRequests = await holdRequests(page, FULL_FILE_URL);
  await pressButton(page, t('photos.openViewer'));
  await magnifier.click();
  await captureScreen('viewer-downloading');
  releaseRequests();
  await page.mouse.click(width / 2, height / 2 + width * 0.37);
  await captureScreen('viewer-magnifier');
  await magnifier.click();
  await captureScreen('viewer');
  await page.mouse.dblclick(width / 2, height / 2);
  await captureScreen('viewer-zoomed');

  await failRequests(page, FULL_FILE_URL);
  await pressButton(page, t('viewer.next'));
  await captureScreen('viewer-failed');
  await page.unrouteAll();
  await page.context().setOffline(true);
  await captureScreen('viewer-offline');
  await page.context().setOffline(false);
  await pressButton(page, t('common.close'));
  await pressButton(page, t('common.back'));

  await pressButton(page, /100 pesetas/);
  await pressButton(page, t('photos.openViewer'));
  await rotatePhone(page, safeArea);
  await captureScreen('viewer-landscape');
  await magnifier.click();
  await page.mouse.click(height * 0.7, width * 0.4);
  await captureScreen('viewer-landscape-magnifier');
  await page.context().setOffline(true);
  await pressButton(page, t('viewer.next'));
  await captureScreen('viewer-landscape-offline');
});

test('share as image', async ({ page, account, t, captureScreen }) => {
  await account.addPiece({ denomination: '8 reales', country: 'Potosí' });
  await account.addPiece(MEDAL, [MEDAL_PHOTO]);
  await account.addPiece(BANKNOTE, [PHOTOS.banknote]);
  await account.addPiece(COIN, COIN_PHOTOS);
  await signIn(page, account);

  async function captureCard(tileName: RegExp, screenName: string) {
    await pressButton(page, tileName);
    await openShareImage(page, t, 'shareAsImage');
    await captureScreen(screenName);
    await pressButton(page, t('common.back'));
    await pressButton(page, t('common.back'));
  }

  await failRequests(page, LARGE_FILE_URL);
  await captureCard(/5 pesetas/, 'share-card-reduced');
  await page.unrouteAll();
  const releaseRequests = await holdRequests(page, FULL_FILE_URL);
  await captureCard(/5 pesetas/, 'share-card-loading');
  releaseRequests();
  await captureCard(/5 pesetas/, 'share-card');
  await captureCard(/100 pesetas/, 'share-card-banknote');
  await captureCard(/Exposición/, 'share-card-medal');
  await captureCard(/8 reales/, 'share-card-no-photo');
});

test('an unavailable photo', async ({ page, account, t, captureScreen }) => {
  const piece = await account.addPiece(COIN, COIN_PHOTOS);
  await failRequests(page, ANY_FILE_URL);
  await signIn(page, account);
  await pressButton(page, /5 pesetas/);

  await pressButton(page, t('photos.openViewer'));
  await captureScreen('viewer-no-photo');
  await pressButton(page, t('common.close'));

  await openShareImage(page, t, 'shareAsImage');
  await captureScreen('share-card-photo-failed');
  await account.fetchJson('DELETE', `/pieces/${piece.id}`);
  await getText(page, t('shareImage.removedTitle')).waitFor();
  await captureScreen('share-card-removed');
});

test('photo with watermark', async ({ page, account, t, captureScreen }) => {
  await account.addPiece(COIN, COIN_PHOTOS);
  await signIn(page, account);

  await failRequests(page, LARGE_FILE_URL);
  await pressButton(page, /5 pesetas/);
  await openShareImage(page, t, 'sendWithWatermark');
  await captureScreen('watermark-failed');
  await page.unrouteAll();
  await pressButton(page, t('common.retry'));
  await captureScreen('watermark-text');
  await pressButton(page, t('common.close'));
  await captureScreen('watermark-no-text');
  await pressButton(page, t('shareImage.addWatermark'));
  await getField(page, t('settings.watermarkText.label')).fill(
    'Colección Lucía Ferrer',
  );
  await pressButton(page, t('common.save'));
  await captureScreen('watermark');
});
