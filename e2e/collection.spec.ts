import type { Page } from '@playwright/test';
import { PHOTOS } from './support/Account';
import {
  choosePhotos,
  failRequests,
  getButton,
  getField,
  getText,
  holdRequests,
  pressButton,
  selectOption,
  signIn,
} from './support/actions';
import { expect, test } from './support/fixtures';

async function addFirstPhoto(page: Page, photoPath: string) {
  await pressButton(page, 'New piece');
  await pressButton(page, 'Gallery');
  await choosePhotos(page, [photoPath]);
}

function getSelectedCondition(page: Page) {
  return page
    .getByRole('radiogroup', { name: 'Condition' })
    .getByRole('radio', { checked: true });
}

test('a new account shows "No pieces yet" and totals of zero', async ({
  page,
  account,
}) => {
  await signIn(page, account);

  await expect(getText(page, 'No pieces yet')).toBeVisible();
  await expect(page.getByLabel('Invested: €0', { exact: true })).toBeVisible();
  await expect(
    page.getByLabel('Selling value: €0', { exact: true }),
  ).toBeVisible();
});

test('the reader fills the fields of a banknote, and they stay editable', async ({
  page,
  account,
}) => {
  await signIn(page, account);
  const releaseAnalysis = await holdRequests(page, '**/pieces/analyze');

  await addFirstPhoto(page, PHOTOS.banknote);
  await expect(page.getByRole('progressbar')).toBeVisible();
  releaseAnalysis();

  await expect(getField(page, 'Denomination')).toHaveValue('100 pesetas');
  await expect(getButton(page, 'Country')).toHaveText('Spain');
  await expect(getField(page, 'Year')).toHaveValue('1965');
  await expect(getSelectedCondition(page)).toBeVisible();

  await getField(page, 'Denomination').fill('20 duros');
  await pressButton(page, 'Country');
  await selectOption(page, 'Andorra');
  await getField(page, 'Year').fill('1970');
  await selectOption(page, 'Poor');
  await pressButton(page, 'Save');
  await expect
    .poll(() => account.listPieces())
    .toMatchObject([
      {
        denomination: '20 duros',
        countryCode: 'AD',
        year: 1970,
        condition: 'poor',
      },
    ]);
});

test('accepted suggestions are saved with the photo', async ({
  page,
  account,
}) => {
  await signIn(page, account);
  await addFirstPhoto(page, PHOTOS.banknote);
  await expect(getText(page, /^Estimate: /)).toBeVisible();

  await pressButton(page, 'Save');

  await expect
    .poll(() => account.listPieces())
    .toMatchObject([
      {
        type: 'banknote',
        denomination: '100 pesetas',
        countryCode: 'ES',
        year: 1965,
        aiStatus: 'done',
        photos: [{}],
      },
    ]);
});

test('a failed analysis shows a toast and leaves the fields to be filled manually', async ({
  page,
  account,
}) => {
  await signIn(page, account);
  await failRequests(page, '**/pieces/analyze');

  await addFirstPhoto(page, PHOTOS.banknote);

  await expect(
    getText(page, "Couldn't read the image — fill in manually"),
  ).toBeVisible();
  await expect(getField(page, 'Denomination')).toHaveValue('');
  await expect(getButton(page, 'Country')).toHaveText('Choose');
  await expect(getField(page, 'Year')).toHaveValue('');
  await expect(getSelectedCondition(page)).toHaveCount(0);

  await getField(page, 'Denomination').fill('20 duros');
  await pressButton(page, 'Save');
  await expect
    .poll(() => account.listPieces())
    .toMatchObject([{ denomination: '20 duros' }]);
});

test('prices paid of 10 and 15 EUR give an invested total of 25 EUR', async ({
  page,
  account,
}) => {
  await account.addPiece({ pricePaid: '10' });
  await account.addPiece({ pricePaid: '15' });

  await signIn(page, account);

  await expect(page.getByLabel('Invested: €25', { exact: true })).toBeVisible();
});

test('a search narrows the grid to its matches', async ({ page, account }) => {
  await account.addPiece({ denomination: '5 pesetas', countryCode: 'ES' });
  await account.addPiece({ denomination: '1 peso', countryCode: 'MX' });
  await signIn(page, account);

  await page.getByRole('searchbox').pressSequentially('espana');

  await expect(page.getByTestId('piece-tile')).toHaveText([/5 pesetas/]);
});

test('a batch of photos is read in the background and accepted', async ({
  page,
  account,
}) => {
  await signIn(page, account);
  await pressButton(page, 'New piece');
  await pressButton(page, 'More actions');
  await pressButton(page, /Add many photos/);

  await pressButton(page, 'Choose photos');
  await choosePhotos(page, [PHOTOS.banknote, PHOTOS.mexicanCoin]);
  await expect(getText(page, '2 of 2 photos processed')).toBeVisible();
  await pressButton(page, 'Accept all');
  await pressButton(page, 'Back');

  await expect(getButton(page, '100 pesetas, Spain, 1965')).toBeVisible();
  await expect(getButton(page, /Mexico/)).toBeVisible();
});

test('the grid mounts a bounded number of tiles', async ({ page, account }) => {
  for (let index = 0; index < 200; index += 1) {
    await account.addPiece();
  }

  await signIn(page, account);

  await expect(page.getByTestId('piece-tile').first()).toBeVisible();
  expect(await page.getByTestId('piece-tile').count()).toBeLessThan(50);
});
