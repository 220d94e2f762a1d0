import { SHOP_ITEMS } from '../../dev/demo/data/shopItems';
import {
  failRequests,
  getButton,
  getField,
  getText,
  holdRequests,
  muteLiveEvents,
  openTab,
  pressButton,
  signIn,
} from '../support/actions';
import { addShopItem, createSeller, updateShopItem } from '../support/shop';
import { scrollBy, test } from './fixtures';
import {
  addDemoItem,
  CATALOG_URL,
  COIN,
  ITEM_URL,
  limitCatalog,
  ORDERS_URL,
  pressText,
} from './shopSetup';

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
