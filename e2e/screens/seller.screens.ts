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
  selectOption,
  signIn,
} from '../support/actions';
import { createSeller, updateShopItem } from '../support/shop';
import { scrollBy, test } from './fixtures';
import {
  addDemoItem,
  addOrders,
  COIN,
  limitCatalog,
  pressText,
  SELLER_ITEMS_URL,
  waitForToastToClose,
} from './shopSetup';

test('seller console', async ({ page, locale, account, t, captureScreen }) => {
  const seller = await createSeller({ language: locale.slice(0, 2) });
  await signIn(page, seller);
  await openTab(page, t('common.tabs.Shop'));
  await pressButton(page, t('seller.title'));
  await getText(page, t('seller.items.emptyTitle')).waitFor();
  await captureScreen('seller-items-empty');
  await openTab(page, t('seller.orders.title'));
  await getText(page, t('seller.orders.emptyTitle')).waitFor();
  await captureScreen('seller-orders-empty');

  const { number } = await addOrders(account, seller);
  await getText(page, t('shop.orders.number', { number })).waitFor();
  await captureScreen('seller-orders');
  await pressText(page, t('shop.orders.number', { number }));
  await captureScreen('seller-order');
  await pressButton(page, t('shop.orders.actions.contacted'));
  await getText(page, t('shop.orders.explanations.seller.contacted')).waitFor();
  await pressButton(page, t('shop.orders.actions.completed'));
  await captureScreen('seller-order-complete');
  await pressButton(page, t('common.notNow'));
  await pressButton(page, t('common.back'));

  await openTab(page, t('seller.items.title'));
  await waitForToastToClose(page, t('shop.orders.statusChanged.contacted'));
  await captureScreen('seller-items');
  await pressButton(page, t('seller.items.menu', { title: 'Victorian penny' }));
  await captureScreen('seller-item-menu');
  await pressButton(page, t('common.edit'));
  await captureScreen('seller-editor');
  await scrollBy(page, 2000);
  await captureScreen('seller-editor-details');
  await pressButton(page, t('common.cancel'));

  await pressButton(page, t('seller.editor.newTitle'));
  await captureScreen('seller-editor-new');
  await pressButton(page, t('seller.editor.publish'));
  await captureScreen('seller-editor-invalid');
  await getField(page, t('piece.fields.title')).fill('5 pesetas, 1975');
  await getField(page, t('seller.fields.price')).fill('4');
  await pressButton(page, t('photos.gallery'));
  await choosePhotos(page, [PHOTOS.coinObverse, PHOTOS.coinReverse]);
  await getButton(
    page,
    t('photos.position', { position: 2, total: 2 }),
  ).waitFor();
  await failRequests(page, /\/photos$/);
  await pressButton(page, t('seller.editor.publish'));
  await page.getByRole('alert').waitFor();
  await captureScreen('seller-editor-upload-failed');
  await holdRequests(page, /\/photos$/);
  await pressButton(page, t('seller.editor.publish'));
  await captureScreen('seller-editor-uploading');
});

test('seller items', async ({ page, locale, t, captureScreen }) => {
  const seller = await createSeller({ language: locale.slice(0, 2) });
  const coin = await addDemoItem(seller, COIN);
  const menuLabel = t('seller.items.menu', { title: coin.title });
  await limitCatalog(page, seller);
  await signIn(page, seller);
  await openTab(page, t('common.tabs.Shop'));
  await captureScreen('shop-as-seller');
  const releaseRequests = await holdRequests(page, SELLER_ITEMS_URL);
  await pressButton(page, t('seller.title'));
  await captureScreen('seller-items-loading');
  releaseRequests();

  await pressButton(page, menuLabel);
  await pressButton(page, t('seller.items.view'));
  await captureScreen('seller-item-listing');
  await pressButton(page, t('seller.editor.editTitle'));
  await getField(page, t('seller.fields.stock')).fill('5');
  await updateShopItem(seller, coin, { stock: 3 });
  await pressButton(page, t('common.save'));
  await page.getByRole('alert').waitFor();
  await captureScreen('seller-editor-stock-conflict');
  await getField(page, t('seller.fields.stock')).fill('3');
  await selectOption(page, t('shop.categories.publication'));
  await captureScreen('seller-editor-publication');
  await pressButton(page, t('common.cancel'));
  await pressButton(page, t('common.discard'));
  await pressButton(page, t('common.back'));

  await selectOption(page, t('seller.items.filters.archived'));
  await captureScreen('seller-archive-empty');
  await updateShopItem(seller, coin, { status: 'archived' });
  await getButton(page, menuLabel).waitFor();
  await captureScreen('seller-archive');
  const searchField = page.getByPlaceholder(
    t('seller.items.searchPlaceholder'),
  );
  await searchField.fill('denario');
  await getText(page, t('common.noResultsTitle')).waitFor();
  await captureScreen('seller-items-no-results');
  await failRequests(page, SELLER_ITEMS_URL);
  await searchField.fill('duro');
  await getText(page, t('common.errorTitle')).waitFor();
  await captureScreen('seller-items-error');

  await openTab(page, t('seller.orders.title'));
  await selectOption(page, t('seller.orders.filters.cancelled'));
  await captureScreen('seller-orders-no-results');
});
