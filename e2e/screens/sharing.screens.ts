import path from 'node:path';
import { DEMO_PHOTO_DIRECTORY } from '../../dev/stack/paths';
import { Account } from '../support/Account';
import {
  failRequests,
  getField,
  getText,
  holdRequests,
  openTab,
  pressButton,
  signIn,
} from '../support/actions';
import { shareCollection } from '../support/sharing';
import { test } from './fixtures';

const LONG_NAME = 'María de los Ángeles Fernández de Córdoba';
const CODE_URL = '**/share/code';
const VIEWERS_URL = '**/share/viewers?*';
const COLLECTIONS_URL = /\/share\/collections\?/;
const PIECES_URL = /\/share\/collections\/.*\/pieces/;
const LATER_PAGE_URL = /\/share\/collections\/.*cursor=/;

/** Photo name, denomination, country code and year. */
const PIECES = [
  ['coin-uk-1-penny-1891', '1 penny', 'GB', 1891],
  ['coin-peru-1-sol-1965', '1 sol', 'PE', 1965],
  ['banknote-mexico-5-pesos-1963', '5 pesos', 'MX', 1963],
  ['coin-cuba-1-peso-1934', '1 peso', 'CU', 1934],
  ['coin-spain-10-centimos-1870', '10 céntimos', 'ES', 1870],
  ['banknote-spain-100-pesetas-1965', '100 pesetas', 'ES', 1965],
  ['coin-france-20-francs-1907', '20 francs', 'FR', 1907],
  ['coin-mexico-8-reales-1761', '8 reales', 'MX', 1761],
] as const;

async function createOwner(displayName: string, viewer: Account, pieces = []) {
  const owner = await Account.create({ displayName });
  for (const [photoName, denomination, countryCode, year] of pieces) {
    await owner.addPiece(
      {
        type: photoName.split('-')[0],
        denomination,
        country: countryCode,
        countryCode,
        year,
        condition: 'xf',
        catalogReference: 'KM# 105',
        pricePaid: '240.00',
        sellingPrice: '385.00',
      },
      [path.join(DEMO_PHOTO_DIRECTORY, `${photoName}-obverse.jpg`)],
    );
  }
  await shareCollection(owner, [viewer]);
  return owner;
}

test('Share Collection', async ({ page, account, t, captureScreen }) => {
  await page.context().grantPermissions(['clipboard-write']);
  await signIn(page, account);
  const releaseRequests = await holdRequests(page, CODE_URL);
  await pressButton(page, t('collection.share'));
  await captureScreen('share-loading');
  releaseRequests();
  await getText(page, t('sharing.private.title')).waitFor();
  await captureScreen('share-private');

  await pressButton(page, t('sharing.private.createCode'));
  await pressButton(page, t('sharing.code.copy'));
  await captureScreen('share-copied');

  const { code } = await account.fetchJson('GET', '/share/code');
  for (const displayName of [LONG_NAME, 'Marta', 'Andrés']) {
    const viewer = await Account.create({ displayName });
    await viewer.fetchJson('POST', '/share/redeem', { code });
  }
  await page.getByRole('switch').click();
  await page.getByRole('status').waitFor({ state: 'hidden' });
  await captureScreen('share-active');
  await getText(page, LONG_NAME).scrollIntoViewIfNeeded();
  await captureScreen('share-viewers');

  for (const mode of ['regenerate', 'revoke'] as const) {
    await pressButton(page, t(`sharing.${mode}.action`));
    await captureScreen(`share-${mode}`);
    await pressButton(page, t('common.cancel'));
  }

  await pressButton(page, t('common.back'));
  await failRequests(page, VIEWERS_URL);
  await pressButton(page, t('collection.share'));
  await getText(page, t('sharing.viewers.failed')).scrollIntoViewIfNeeded();
  await captureScreen('share-viewers-error');

  await pressButton(page, t('common.back'));
  await failRequests(page, CODE_URL);
  await pressButton(page, t('collection.share'));
  await captureScreen('share-error');
  await page.context().setOffline(true);
  await captureScreen('share-offline');
});

test('Shared With Me', async ({ page, account, t, captureScreen }) => {
  const releaseRequests = await holdRequests(page, COLLECTIONS_URL);
  await signIn(page, account);
  await openTab(page, t('common.tabs.Shared'));
  await captureScreen('shared-list-loading');
  releaseRequests();
  await getText(page, t('sharing.list.emptyTitle')).waitFor();
  await captureScreen('shared-list-empty');

  await createOwner(LONG_NAME, account);
  await createOwner('Marta', account, PIECES.slice(0, 3));
  await createOwner('Andrés', account, PIECES.slice(4));
  await getText(page, 'Andrés').waitFor();
  await captureScreen('shared-list');

  await pressButton(page, t('sharing.list.menu', { name: 'Andrés' }));
  await captureScreen('shared-list-menu');
  await pressButton(page, t('sharing.leave.menuItem'));
  await captureScreen('shared-list-leave');
  await pressButton(page, t('common.cancel'));

  await getField(page, t('sharing.redeem.label')).fill('K7QM 4XRD');
  await pressButton(page, t('sharing.redeem.submit'));
  await page.getByRole('alert').waitFor();
  await captureScreen('shared-list-invalid-code');
  await getField(page, t('sharing.redeem.label')).clear();

  await page.context().setOffline(true);
  await captureScreen('shared-list-offline');
  await failRequests(page, COLLECTIONS_URL);
  await page.context().setOffline(false);
  await getText(page, t('common.errorTitle')).waitFor();
  await captureScreen('shared-list-error');
});

test('a shared collection', async ({ page, account, t, captureScreen }) => {
  const owner = await createOwner('Andrés', account, [...PIECES]);
  await owner.fetchJson('PATCH', '/share/code', { showSellingPrice: true });
  await signIn(page, account);
  await openTab(page, t('common.tabs.Shared'));
  const releaseRequests = await holdRequests(page, PIECES_URL);
  await pressButton(page, /^Andrés,/);
  await captureScreen('shared-collection-loading');
  releaseRequests();
  await getText(page, '8 reales').waitFor();
  await captureScreen('shared-collection');

  await page.getByRole('searchbox').fill('thaler');
  await captureScreen('shared-collection-no-results');
  await pressButton(page, t('common.clearSearch'));

  await page.context().setOffline(true);
  await captureScreen('shared-collection-offline');
  await page.context().setOffline(false);

  await pressButton(page, /^8 reales/);
  await captureScreen('shared-piece');
  await page.context().setOffline(true);
  await captureScreen('shared-piece-offline');
  await page.context().setOffline(false);
  const piece = (await owner.listPieces()).find(({ year }) => year === 1761);
  await owner.fetchJson('DELETE', `/pieces/${piece.id}`);
  await getText(page, t('sharing.piece.deletedTitle')).waitFor();
  await captureScreen('shared-piece-deleted');

  await owner.fetchJson('DELETE', '/share/code');
  await getText(page, t('sharing.list.lostAccess')).waitFor();
  await captureScreen('shared-list-lost-access');
});

test('an incomplete collection', async ({
  page,
  account,
  t,
  captureScreen,
}) => {
  const owner = await createOwner(LONG_NAME, account);
  await signIn(page, account);
  await openTab(page, t('common.tabs.Shared'));
  await failRequests(page, PIECES_URL);
  await pressButton(page, /^María/);
  await captureScreen('shared-collection-error');
  await page.unroute(PIECES_URL);
  await pressButton(page, t('common.retry'));
  await getText(page, t('collection.emptyTitle')).waitFor();
  await captureScreen('shared-collection-empty');

  await pressButton(page, t('common.back'));
  for (let year = 1880; year < 2000; year += 1) {
    await owner.addPiece({ denomination: '1 peseta', year });
  }
  await failRequests(page, LATER_PAGE_URL);
  await pressButton(page, /^María.*120/);
  await getText(page, t('sharing.collection.incomplete')).waitFor();
  await captureScreen('shared-collection-incomplete');
  await holdRequests(page, LATER_PAGE_URL);
  await pressButton(page, t('common.retry'));
  await captureScreen('shared-collection-loading-more');
});
