import {
  failRequests,
  getButton,
  getText,
  holdRequests,
  pressButton,
  signIn,
} from '../support/actions';
import { scrollBy, test } from './fixtures';

test('empty collection', async ({ page, account, t, captureScreen }) => {
  const releasePull = await holdRequests(page, /\/pieces\?/);
  const signedIn = signIn(page, account);
  await page.getByRole('tablist').waitFor();
  await captureScreen('collection-loading');
  await pressButton(page, t('insights.title'));
  await captureScreen('insights-loading');
  await failRequests(page, /\/pieces\?/);
  await page.reload();
  await getText(page, t('collection.unavailable')).waitFor();
  await captureScreen('collection-error');
  await pressButton(page, t('insights.title'));
  await captureScreen('insights-error');
  await pressButton(page, t('common.back'));
  releasePull();
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await signedIn;
  await captureScreen('collection-empty');
  await pressButton(page, t('insights.title'));
  await captureScreen('insights-empty');
});

test('demo collection', async ({ page, account, t, captureScreen }) => {
  await account.addDemoPieces();
  await signIn(page, account);
  await page
    .getByTestId('piece-tile')
    .nth(3)
    .locator('img')
    .waitFor({ state: 'attached' });
  await captureScreen('collection');
  await scrollBy(page, 420);
  await captureScreen('collection-scrolled');
  await pressButton(page, t('collection.sortAndFilter'));
  await captureScreen('collection-filters');
  await pressButton(page, t('common.close'));
  await scrollBy(page, 600);
  await page.getByRole('searchbox').fill('espana');
  await captureScreen('collection-search');
  await page.getByRole('searchbox').fill('tetradrachm');
  await captureScreen('collection-no-results');
  await pressButton(page, t('common.clearSearch'));

  await page.getByTestId('piece-tile').first().click();
  await captureScreen('detail');
  await scrollBy(page, 600);
  await captureScreen('detail-scrolled');
  await pressButton(page, t('common.edit'));
  await captureScreen('editor-edit');
  await pressButton(page, t('common.cancel'));
  await pressButton(page, t('common.share'));
  await captureScreen('detail-share');
  await pressButton(page, t('common.close'));
  await pressButton(page, t('common.moreActions'));
  await captureScreen('detail-menu');
  await pressButton(page, t('collection.deletePiece'));
  await captureScreen('detail-delete');
  await pressButton(page, t('common.cancel'));
  await pressButton(page, t('common.back'));

  await pressButton(page, t('insights.title'));
  await captureScreen('insights');
  await scrollBy(page, 560);
  await captureScreen('insights-middle');
  await scrollBy(page, 3000);
  await captureScreen('insights-end');
});

test('long values', async ({ page, account, t, captureScreen }) => {
  const piece = await account.addPiece({
    type: 'banknote',
    denomination: '100.000.000 marks',
    title: 'Reichsbanknote of the hyperinflation, with an oak leaf watermark',
    country: 'Free City of Danzig and its districts',
    year: 1923,
    condition: 'xf',
    pricePaid: '1234567.89',
    sellingPrice: '987654.32',
  });
  await signIn(page, account);
  await captureScreen('collection-long-values');
  await pressButton(page, t('insights.title'));
  await captureScreen('insights-long-values');
  await scrollBy(page, 3000);
  await captureScreen('insights-long-values-end');
  await pressButton(page, t('common.back'));
  await getButton(page, /marks/).click();
  await captureScreen('detail-long-values');
  await account.fetchJson('DELETE', `/pieces/${piece.id}`);
  await getText(page, t('collection.pieceGoneTitle')).waitFor();
  await captureScreen('detail-deleted');
});
