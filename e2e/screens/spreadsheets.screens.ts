import { PHOTOS } from '../support/Account';
import {
  failRequests,
  getField,
  getText,
  holdRequests,
  openTab,
  pressButton,
  selectOption,
  signIn,
} from '../support/actions';
import {
  buildCsvFile,
  chooseSpreadsheet,
  SPREADSHEETS,
} from '../support/spreadsheets';
import { test } from './fixtures';

const IMPORT_BUTTON = /^Import(ar)? \d/;
const IMPORT_URL = /\/imports\/[\da-f-]+$/;
const AMBIGUOUS_FILE = buildCsvFile(
  'Monedas y billetes del abuelo (2025).csv',
  [
    'País;Valor facial;Año;Estado;Precio;Fecha de compra;Tirada',
    'España;5 pesetas;1871*71;MBC+;1.250;03/02/2025;13.641.000',
    'México;8 reales;1821;BC;180;;',
    ...Array(14).fill('Perú;1 sol;1950;EBC;regalo;;'),
    ...Array(7).fill('Chile;;1933;;;;'),
  ],
);

test('import', async ({ page, account, t, captureScreen }) => {
  await signIn(page, account);
  await pressButton(page, t('collection.importSpreadsheet'));
  await captureScreen('import-start');

  const releasePreview = await holdRequests(page, /imports\/preview$/);
  await chooseSpreadsheet(
    page,
    t('spreadsheets.start.chooseFile'),
    AMBIGUOUS_FILE,
  );
  await captureScreen('import-reading');
  releasePreview();
  await getText(page, t('spreadsheets.mapping.columns')).waitFor();
  await captureScreen('import-mapping');

  await pressButton(page, IMPORT_BUTTON);
  await captureScreen('import-number-question');
  await selectOption(page, /^1250/);
  await pressButton(page, IMPORT_BUTTON);
  await captureScreen('import-date-question');
  await selectOption(page, /^3 /);

  await pressButton(page, /^Valor facial/);
  await captureScreen('import-field-picker');
  await selectOption(page, t('spreadsheets.fields.ignore'));
  await getText(
    page,
    t('spreadsheets.mapping.notesHint'),
  ).scrollIntoViewIfNeeded();
  await captureScreen('import-mapping-invalid');
  await pressButton(page, /^Valor facial/);
  await selectOption(page, t('piece.fields.denomination'));

  const releaseImport = await holdRequests(page, /imports$/);
  await pressButton(page, IMPORT_BUTTON);
  await captureScreen('import-progress');
  releaseImport();
  await getText(page, t('spreadsheets.report.title')).waitFor();
  await captureScreen('import-report');
  await getText(page, t('spreadsheets.report.showMore', { itemCount: 2 }))
    .last()
    .scrollIntoViewIfNeeded();
  await captureScreen('import-report-warnings');

  await pressButton(page, t('spreadsheets.undo.action'));
  await captureScreen('import-undo');
  await failRequests(page, IMPORT_URL);
  await pressButton(page, t('spreadsheets.undo.confirm', { count: 16 }));
  await page.getByRole('alert').waitFor();
  await captureScreen('import-undo-failed');
});

test('repeated import', async ({ page, account, t, captureScreen }) => {
  async function importFile() {
    await chooseSpreadsheet(
      page,
      t('spreadsheets.start.chooseFile'),
      SPREADSHEETS.numista,
    );
    await pressButton(page, IMPORT_BUTTON);
  }
  await signIn(page, account);
  await pressButton(page, t('collection.importSpreadsheet'));
  await importFile();
  await getText(page, t('spreadsheets.report.title')).waitFor();
  await captureScreen('import-report-clean');

  await pressButton(page, t('common.back'));
  await captureScreen('import-history');
  await importFile();
  await getText(page, t('spreadsheets.duplicate.title')).waitFor();
  await captureScreen('import-duplicate');

  await failRequests(page, /imports$/);
  await pressButton(page, t('spreadsheets.duplicate.confirm'));
  await captureScreen('import-failed');
});

test('report requests', async ({ page, account, t, captureScreen }) => {
  await signIn(page, account);
  await pressButton(page, t('collection.importSpreadsheet'));
  await chooseSpreadsheet(
    page,
    t('spreadsheets.start.chooseFile'),
    SPREADSHEETS.numista,
  );
  await pressButton(page, IMPORT_BUTTON);
  await getText(page, t('spreadsheets.report.title')).waitFor();
  await page.reload();
  await openTab(page, t('common.tabs.Settings'));
  await pressButton(page, t('settings.import'));

  await failRequests(page, IMPORT_URL);
  await pressButton(page, /^numista\.csv/);
  await getText(page, t('common.errorTitle')).waitFor();
  await captureScreen('import-report-error');
  await holdRequests(page, IMPORT_URL);
  await pressButton(page, t('common.retry'));
  await captureScreen('import-report-loading');
});

test('import problems', async ({
  page,
  context,
  account,
  t,
  captureScreen,
}) => {
  await signIn(page, account);
  await failRequests(page, /imports$/);
  await pressButton(page, t('collection.importSpreadsheet'));
  await captureScreen('import-history-failed');

  await chooseSpreadsheet(
    page,
    t('spreadsheets.start.chooseFile'),
    PHOTOS.banknote,
  );
  await getText(page, t('spreadsheets.rejectedTitle')).waitFor();
  await captureScreen('import-rejected');

  await pressButton(page, t('common.back'));
  await context.setOffline(true);
  await captureScreen('import-offline');
});

test('export', async ({ page, context, account, t, captureScreen }) => {
  await signIn(page, account);
  await openTab(page, t('common.tabs.Settings'));
  await pressButton(page, t('settings.export'));
  await captureScreen('export-empty');

  await account.addPiece({ denomination: '5 pesetas' }, [
    PHOTOS.coinObverse,
    PHOTOS.coinReverse,
  ]);
  await getText(page, t('common.photoCount', { count: 2 })).waitFor();
  await captureScreen('export');

  const releaseExport = await holdRequests(page, /exports/);
  await pressButton(page, t('spreadsheets.export.submit'));
  await captureScreen('export-progress');
  releaseExport();

  await failRequests(page, /exports/);
  await pressButton(page, t('spreadsheets.export.submit'));
  await captureScreen('export-failed');

  await context.setOffline(true);
  await captureScreen('export-offline');
});

test('export with unsent edits', async ({
  page,
  account,
  t,
  captureScreen,
}) => {
  await signIn(page, account);
  await failRequests(page, /pieces$/);
  await openTab(page, t('common.tabs.Settings'));
  await pressButton(page, t('settings.export'));
  await pressButton(page, t('spreadsheets.export.addPiece'));
  await getField(page, t('piece.fields.denomination')).fill('1 sol');
  await pressButton(page, t('common.save'));

  await pressButton(page, t('spreadsheets.export.submit'));
  await captureScreen('export-unsent');
});
