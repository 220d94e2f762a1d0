import type { Page } from '@playwright/test';
import { Account, PHOTOS } from './support/Account';
import {
  getText,
  openTab,
  pressButton,
  selectOption,
  signIn,
} from './support/actions';
import { expect, test } from './support/fixtures';
import {
  buildCsvFile,
  chooseSpreadsheet,
  type InputFile,
  SPREADSHEETS,
} from './support/spreadsheets';

const IMPORT_BUTTON = /^Import [\d,]+ rows?$/;

async function openMapping(page: Page, account: Account, file: InputFile) {
  await signIn(page, account);
  await pressButton(page, 'Import a spreadsheet');
  await chooseSpreadsheet(page, 'Choose a file', file);
}

/** One row, whose price is under a header that the import does not recognise. */
function buildOutlayFile(price: string) {
  return buildCsvFile('coins.csv', [
    'Country;Denomination;Outlay',
    `Peru;8 reales;${price}`,
  ]);
}

function getInvestedTotal(page: Page) {
  return page.getByRole('group', { name: /^Invested/ });
}

test('the report counts the imported pieces and names the row with a problem', async ({
  page,
  account,
}) => {
  await openMapping(page, account, SPREADSHEETS.homemade);

  await pressButton(page, IMPORT_BUTTON);

  await expect(getText(page, '4 pieces imported')).toBeVisible();
  await expect(getText(page, 'Row 5')).toBeVisible();
});

test('imported prices add up to the invested total', async ({
  page,
  account,
}) => {
  await openMapping(page, account, SPREADSHEETS.homemade);

  await pressButton(page, IMPORT_BUTTON);
  await pressButton(page, 'View collection');

  await expect(getInvestedTotal(page)).toContainText('€2,109.90');
});

test('a column is imported as the field that the user selects', async ({
  page,
  account,
}) => {
  await openMapping(page, account, buildOutlayFile('12'));

  await pressButton(page, /^Outlay/);
  await selectOption(page, 'Price paid');
  await pressButton(page, IMPORT_BUTTON);

  await expect(getText(page, '1 piece imported')).toBeVisible();
  expect(await account.listPieces()).toMatchObject([{ pricePaid: '12.00' }]);
});

test('an ambiguous number is imported in the format that the user selects', async ({
  page,
  account,
}) => {
  await openMapping(page, account, buildOutlayFile('1.250'));
  await pressButton(page, /^Outlay/);
  await selectOption(page, 'Price paid');
  await pressButton(page, IMPORT_BUTTON);

  await selectOption(page, /^1250/);
  await pressButton(page, IMPORT_BUTTON);

  await expect(getText(page, '1 piece imported')).toBeVisible();
  expect(await account.listPieces()).toMatchObject([{ pricePaid: '1250.00' }]);
});

test('4,000 imported rows reach the collection', async ({ page, account }) => {
  const rows = Array(4000).fill('Peru,1 sol,2');
  await openMapping(
    page,
    account,
    buildCsvFile('coins.csv', ['Country,Denomination,Price', ...rows]),
  );

  await pressButton(page, IMPORT_BUTTON);
  await pressButton(page, 'View collection');

  await expect(getInvestedTotal(page)).toContainText('€8,000');
});

test('undoing an import empties the collection again', async ({
  page,
  account,
}) => {
  await openMapping(page, account, SPREADSHEETS.numista);
  await pressButton(page, IMPORT_BUTTON);

  await pressButton(page, 'Undo');
  await pressButton(page, 'Delete 5 pieces');

  await expect(getText(page, 'Bring your collection')).toBeVisible();
  await pressButton(page, 'Back');
  await expect(getText(page, 'No pieces yet')).toBeVisible();
});

test('a photo is refused as a spreadsheet', async ({ page, account }) => {
  await openMapping(page, account, PHOTOS.banknote);

  await expect(getText(page, /is not a CSV or XLSX/)).toBeVisible();
});

test('a shared export imports into another account', async ({
  page,
  secondPage,
  account,
}) => {
  const fields = {
    denomination: '5 pesetas',
    notes: '=1+1, "rara"\n🪙',
    pricePaid: '12.50',
  };
  const otherAccount = await Account.create();
  await account.addPiece(fields);
  await signIn(page, account);
  await openTab(page, 'Settings');
  await pressButton(page, 'Export');

  const download = page.waitForEvent('download');
  await pressButton(page, 'Export collection');
  await openMapping(secondPage, otherAccount, await (await download).path());
  await pressButton(secondPage, IMPORT_BUTTON);

  await expect(getText(secondPage, '1 piece imported')).toBeVisible();
  expect(await otherAccount.listPieces()).toMatchObject([fields]);
});
