import type { Page } from '@playwright/test';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { SHOP_ITEMS } from '../../dev/demo/data/shopItems';
import { DEMO_PHOTO_DIRECTORY } from '../../dev/stack/paths';
import { type Account, PHOTOS } from '../support/Account';
import {
  choosePhotos,
  failRequests,
  getButton,
  getField,
  getText,
  holdRequests,
  muteLiveEvents,
  openTab,
  pressButton,
  selectOption,
  signIn,
} from '../support/actions';
import {
  addShopItem,
  createSeller,
  submitOrder,
  updateShopItem,
} from '../support/shop';
import { scrollBy, test } from './fixtures';

const CATALOG_URL = /\/shop\/items\?/;
const ITEM_URL = /\/shop\/items\/[\da-f-]+$/;
const ORDERS_URL = /\/orders$/;
const ORDER_URL = /\/orders\/[^/]+$/;
const SELLER_ITEMS_URL = /\/seller\/items\?/;
const COIN = 'coin-argentina-8-reales-1813';
const CONTACT = {
  contactEmail: 'andres.molina@example.com',
  contactPhone: '+34 600 123 456',
  message: 'Could you send it by registered post to Cádiz?',
};

async function addDemoItem(seller: Account, name: string, fields = {}) {
  const item = await addShopItem(seller, { ...SHOP_ITEMS[name], ...fields });
  for (const fileName of readdirSync(DEMO_PHOTO_DIRECTORY)) {
    if (fileName.startsWith(name)) {
      await seller.uploadPhoto(
        { shopItemId: item.id },
        path.join(DEMO_PHOTO_DIRECTORY, fileName),
      );
    }
  }
  return item;
}

/** Hides the items of other tests and projects, which share the database. */
function limitCatalog(page: Page, seller: Account) {
  return page.route(CATALOG_URL, async route => {
    const { search } = new URL(route.request().url());
    const json = await seller.fetchJson(
      'GET',
      `/seller/items${search}&status=active`,
    );
    await route.fulfill({ json });
  });
}

function pressText(page: Page, text: string) {
  return getText(page, text).last().click();
}

function waitForToastToClose(page: Page, message: string) {
  return getText(page, message).waitFor({ state: 'hidden' });
}

/** One order in each status, the submitted one last. */
async function addOrders(buyer: Account, seller: Account) {
  const coin = await addDemoItem(seller, COIN);
  const album = await addDemoItem(seller, 'material-album');
  const banknote = await addDemoItem(seller, 'banknote-peru-10-soles-1968');
  const penny = await addDemoItem(seller, 'coin-uk-1-penny-1891', { stock: 2 });
  for (const [status, item] of Object.entries({
    cancelled: album,
    completed: penny,
    contacted: banknote,
  })) {
    const { id } = await submitOrder(buyer, [item]);
    await seller.fetchJson('PATCH', `/orders/${id}`, { status });
  }
  return submitOrder(buyer, [coin, album], CONTACT);
}

test('catalog', async ({ page, account, t, captureScreen }) => {
  const seller = await createSeller();
  await limitCatalog(page, seller);
  await signIn(page, account);
  await openTab(page, t('common.tabs.Shop'));
  await getText(page, t('shop.emptyTitle')).waitFor();
  await captureScreen('shop-empty');

  for (const name of Object.keys(SHOP_ITEMS).reverse()) {
    await addDemoItem(seller, name, name.includes('penny') ? { stock: 0 } : {});
  }
  const title = 'Catálogo general de la moneda española, tomo IV: los Borbones';
  const book = await addShopItem(seller, {
    category: 'publication',
    title,
    price: '1234567.89',
  });
  await getText(page, SHOP_ITEMS[COIN].title).waitFor();
  await captureScreen('shop-coins');
  await scrollBy(page, 260);
  await captureScreen('shop-scrolled');
  await pressButton(page, t('shop.sortBy'));
  await captureScreen('shop-sort');
  await pressButton(page, t('common.close'));

  await pressText(page, SHOP_ITEMS[COIN].title);
  await captureScreen('shop-item');
  await pressButton(page, t('shop.item.addToCart'));
  await scrollBy(page, 2000);
  await captureScreen('shop-item-data');
  await pressButton(page, t('common.back'));

  for (const category of ['banknote', 'material', 'publication'] as const) {
    await openTab(page, t(`shop.tabs.${category}`));
    await captureScreen(`shop-${category}s`);
  }
  await pressText(page, title);
  await updateShopItem(seller, book, { stock: 0 });
  await captureScreen('shop-item-sold-out');
  await updateShopItem(seller, book, { status: 'archived' });
  await getText(page, t('shop.item.removedTitle')).waitFor();
  await captureScreen('shop-item-removed');
  await pressButton(page, t('shop.browse'));

  await page
    .getByPlaceholder(t('shop.searchPlaceholders.publication'))
    .fill('denario');
  await getText(page, t('common.noResultsTitle')).waitFor();
  await captureScreen('shop-no-results');
});

test('catalog requests', async ({
  page,
  context,
  account,
  t,
  captureScreen,
}) => {
  // The items of other tests would refetch the failed catalog.
  await muteLiveEvents(page);
  await signIn(page, account);
  const releaseRequests = await holdRequests(page, CATALOG_URL);
  await openTab(page, t('common.tabs.Shop'));
  await captureScreen('shop-loading');
  releaseRequests();
  await failRequests(page, CATALOG_URL);
  await openTab(page, t('shop.tabs.banknote'));
  await getText(page, t('common.errorTitle')).waitFor();
  await captureScreen('shop-error');
  await context.setOffline(true);
  await captureScreen('shop-offline');
});

test('item requests', async ({ page, account, t, captureScreen }) => {
  const seller = await createSeller();
  const { title } = await addShopItem(seller);
  await muteLiveEvents(page);
  await limitCatalog(page, seller);
  await signIn(page, account);
  await openTab(page, t('common.tabs.Shop'));
  await pressText(page, title);
  await pressButton(page, t('shop.item.addToCart'));
  await pressButton(page, t('common.back'));
  // An item of the open category would show its listed copy while it loads.
  await openTab(page, t('shop.tabs.material'));
  await pressButton(page, t('shop.cart.withCount', { count: 1 }));

  await failRequests(page, ITEM_URL);
  await pressText(page, title);
  await getText(page, t('common.errorTitle')).waitFor();
  await captureScreen('shop-item-error');
  await holdRequests(page, ITEM_URL);
  await pressButton(page, t('common.retry'));
  await captureScreen('shop-item-loading');
});

test('cart and checkout', async ({
  page,
  context,
  account,
  t,
  captureScreen,
}) => {
  const seller = await createSeller();
  const supplier = await createSeller({ displayName: 'Collector Supplies' });
  const coin = await addDemoItem(seller, COIN);
  const penny = await addDemoItem(seller, 'coin-uk-1-penny-1891');
  const album = await addDemoItem(supplier, 'material-album', {
    currency: 'USD',
  });
  await limitCatalog(page, seller);
  await signIn(page, account);
  await openTab(page, t('common.tabs.Shop'));
  await pressButton(page, t('shop.cart.title'));
  await captureScreen('cart-empty');
  await pressButton(page, t('shop.browse'));

  for (const { title } of [coin, penny]) {
    await pressText(page, title);
    await pressButton(page, t('shop.item.addToCart'));
    await pressButton(page, t('common.back'));
  }
  await limitCatalog(page, supplier);
  await openTab(page, t('shop.tabs.material'));
  await pressText(page, album.title);
  await pressButton(page, t('shop.item.addToCart'));
  await pressButton(page, t('shop.item.addAnother'));
  await captureScreen('shop-item-in-cart');
  await pressButton(page, t('shop.item.viewCart', { quantity: 2 }));
  await captureScreen('cart');

  await updateShopItem(seller, coin, { price: '920.00' });
  await updateShopItem(seller, penny, { stock: 0 });
  await getText(page, t('shop.conflicts.soldOut')).waitFor();
  await captureScreen('cart-conflicts');
  await pressButton(page, t('shop.conflicts.accept'));
  await pressButton(page, t('shop.conflicts.remove'));

  await pressButton(page, t('shop.cart.submit'));
  await captureScreen('checkout');
  await scrollBy(page, 2000);
  await captureScreen('checkout-summary');
  await updateShopItem(supplier, album, { stock: 1 });
  await getText(page, t('shop.conflicts.title')).waitFor();
  await captureScreen('checkout-conflict');
  await pressButton(page, t('shop.conflicts.keepStock', { stock: 1 }));
  await getField(page, t('common.email')).fill('lucia@');
  await pressButton(page, t('shop.checkout.send'));
  await captureScreen('checkout-invalid');

  await getField(page, t('common.email')).fill(account.email);
  await failRequests(page, ORDERS_URL, 409, 'open_order_limit_reached');
  await pressButton(page, t('shop.checkout.send'));
  await getText(page, t('errors.open_order_limit_reached')).waitFor();
  await captureScreen('checkout-rejected');
  await page.unroute(ORDERS_URL);

  await context.setOffline(true);
  await pressButton(page, t('shop.checkout.send'));
  await captureScreen('checkout-unconfirmed');
  await pressButton(page, t('common.back'));
  await captureScreen('cart-unconfirmed');
  await context.setOffline(false);
  await pressButton(page, t('shop.cart.submit'));
  const releaseRequests = await holdRequests(page, ORDERS_URL);
  await pressButton(page, t('shop.checkout.sendAgain'));
  await captureScreen('checkout-sending');
  releaseRequests();
  await getButton(page, t('shop.browse')).waitFor();
  await captureScreen('checkout-confirmation');
});

test('my orders', async ({ page, account, t, captureScreen }) => {
  await signIn(page, account);
  await openTab(page, t('common.tabs.Shop'));
  const releaseRequests = await holdRequests(page, ORDERS_URL);
  await pressButton(page, t('shop.orders.title'));
  await captureScreen('orders-loading');
  releaseRequests();
  await getText(page, t('shop.orders.emptyTitle')).waitFor();
  await captureScreen('orders-empty');

  const { number } = await addOrders(account, await createSeller());
  await getText(page, t('shop.orders.number', { number })).waitFor();
  await captureScreen('orders');
  await pressText(page, t('shop.orders.number', { number }));
  await captureScreen('order');
  await pressButton(page, t('shop.orders.actions.cancelled'));
  await captureScreen('order-cancel');
  await pressButton(page, t('shop.orders.confirm.cancelled.action'));
  await getText(
    page,
    t('shop.orders.statuses.cancelled'),
  ).scrollIntoViewIfNeeded();
  await captureScreen('order-cancelled');
  await pressButton(page, t('common.back'));
  await pressText(page, t('shop.orders.statuses.contacted'));
  await waitForToastToClose(page, t('shop.orders.statusChanged.cancelled'));
  await captureScreen('order-contacted');
});

test('order requests', async ({ page, context, account, t, captureScreen }) => {
  const item = await addShopItem(await createSeller());
  const order = await submitOrder(account, [item]);
  await signIn(page, account);
  await openTab(page, t('common.tabs.Shop'));
  await failRequests(page, ORDERS_URL);
  await pressButton(page, t('shop.orders.title'));
  await getText(page, t('common.errorTitle')).waitFor();
  await captureScreen('orders-error');
  await page.route(ORDERS_URL, route =>
    route.fulfill({
      json: { orders: [order], cursor: order.id, hasMore: true },
    }),
  );
  await failRequests(page, /\/orders\?cursor/);
  await pressButton(page, t('common.retry'));
  await getText(page, t('shop.nextPageFailed')).waitFor();
  await captureScreen('orders-next-page-failed');

  await holdRequests(page, ORDER_URL);
  await pressText(page, t('shop.orders.number', { number: order.number }));
  await captureScreen('order-loading');
  await failRequests(page, ORDER_URL, 404, 'not_found');
  // The live event of another order refetches the open one.
  await submitOrder(account, [await addShopItem(await createSeller())]);
  await getText(page, t('shop.orders.removedTitle')).waitFor();
  await captureScreen('order-removed');

  await pressButton(page, t('shop.orders.backToList'));
  await context.setOffline(true);
  await captureScreen('orders-offline');
});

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
