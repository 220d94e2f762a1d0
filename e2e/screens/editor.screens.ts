import { PHOTOS } from '../support/Account';
import {
  choosePhotos,
  getField,
  getText,
  holdRequests,
  openTab,
  pressButton,
  signIn,
} from '../support/actions';
import { scrollBy, test } from './fixtures';

test('editor', async ({ page, account, t, captureScreen }) => {
  await signIn(page, account);
  await pressButton(page, t('editor.newTitle'));
  await captureScreen('editor-empty');
  await page.evaluate(() => localStorage.setItem('cameraPermission', 'denied'));
  await pressButton(page, t('photos.camera'));
  await captureScreen('editor-permission-denied');
  await pressButton(page, t('photos.openSettings'));

  const releaseAnalysis = await holdRequests(page, '**/pieces/analyze');
  await pressButton(page, t('photos.camera'));
  await choosePhotos(page, [PHOTOS.banknote]);
  await captureScreen('editor-reading');
  releaseAnalysis();
  await getText(page, t('editor.suggested')).first().waitFor();
  await captureScreen('editor-suggested');
  await account.addPiece({
    denomination: '100 pesetas',
    countryCode: 'ES',
    year: 1965,
  });
  await getText(page, t('editor.duplicateNotice', { count: 1 })).waitFor();
  await captureScreen('editor-duplicate');

  const sheetLabels = {
    country: t('piece.fields.country'),
    currency: t('piece.fields.currency'),
    menu: t('common.moreActions'),
    photo: t('photos.position', { position: 1, total: 1 }),
  };
  for (const [name, label] of Object.entries(sheetLabels)) {
    await pressButton(page, label);
    await captureScreen(`editor-sheet-${name}`);
    await pressButton(page, t('common.close'));
  }

  await getField(page, t('piece.fields.year')).fill('3000');
  await getField(page, t('piece.fields.pricePaid')).fill('-5');
  await pressButton(page, t('common.save'));
  await captureScreen('editor-invalid');
  await pressButton(page, t('editor.moreDetails'));
  await scrollBy(page, 2000);
  await captureScreen('editor-details');
  await pressButton(page, t('common.cancel'));
  await captureScreen('editor-discard');
});

test('editor offline', async ({ page, context, account, t, captureScreen }) => {
  await signIn(page, account);
  await context.setOffline(true);
  await pressButton(page, t('editor.newTitle'));
  await pressButton(page, t('photos.gallery'));
  await choosePhotos(page, [PHOTOS.coinObverse, PHOTOS.coinReverse]);
  await captureScreen('editor-offline');
  await context.setOffline(false);
  await getText(page, t('editor.suggested')).first().waitFor();
  await getText(page, t('editor.readFailed')).waitFor({ state: 'hidden' });
  await captureScreen('editor-second-side');
});

test('batch upload', async ({ page, account, t, captureScreen }) => {
  await signIn(page, account);
  await openTab(page, t('common.tabs.Settings'));
  await pressButton(page, t('batch.title'));
  await captureScreen('batch-empty');
  await account.addPiece({ aiStatus: 'failed', year: 1975 }, [
    PHOTOS.coinReverse,
  ]);
  const releaseUploads = await holdRequests(page, '**/api/photos');
  await pressButton(page, t('batch.addMore'));
  await choosePhotos(page, [PHOTOS.mexicanCoin, PHOTOS.banknote]);
  await captureScreen('batch-uploading');
  releaseUploads();
  await getText(page, t('batch.reviewHint')).waitFor();
  await captureScreen('batch-review');
  await pressButton(page, t('common.back'));
  await openTab(page, t('common.tabs.Collection'));
  await captureScreen('collection-suggestions');
  await pressButton(page, /1975/);
  await captureScreen('detail-unread');
  await pressButton(page, t('common.back'));
  await pressButton(page, t('piece.unidentified'));
  await captureScreen('detail-suggestion');
  await pressButton(page, t('common.edit'));
  await captureScreen('editor-review');
});
