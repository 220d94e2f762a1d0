import { PHOTOS } from './support/Account';
import {
  choosePhotos,
  getButton,
  getField,
  getText,
  pressButton,
  signIn,
} from './support/actions';
import { expect, test } from './support/fixtures';

test('a piece added offline is marked pending, then reaches a second device', async ({
  page,
  context,
  secondPage,
  account,
}) => {
  await signIn(page, account);
  await signIn(secondPage, account);
  await context.setOffline(true);

  await pressButton(page, 'New piece');
  await pressButton(page, 'Camera');
  await choosePhotos(page, [PHOTOS.coinObverse]);
  await getField(page, 'Denomination').fill('5 pesetas');
  await pressButton(page, 'Save');
  await expect(getButton(page, '5 pesetas, Waiting to sync')).toBeVisible();
  await context.setOffline(false);

  await expect(
    getButton(secondPage, '5 pesetas').locator('img'),
  ).toBeAttached();
  await expect(getButton(page, '5 pesetas')).toBeVisible();
});

test('the collection opens with its thumbnails after a restart without a server', async ({
  page,
  account,
}) => {
  await account.addPiece({ denomination: '5 pesetas' }, [PHOTOS.coinObverse]);
  await signIn(page, account);
  const thumbnail = getButton(page, '5 pesetas').locator('img');
  await expect(thumbnail).toBeAttached();
  await page.route('**/api/**', route => route.abort());

  await page.reload();

  await expect(getText(page, /You're offline/)).toBeVisible();
  await expect(thumbnail).toBeAttached();
});
