import {
  failRequests,
  getText,
  holdRequests,
  openTab,
  pressButton,
  signIn,
} from '../support/actions';
import { addShopItem, createSeller, submitOrder } from '../support/shop';
import { test } from './fixtures';
import {
  addOrders,
  ORDER_URL,
  ORDERS_URL,
  pressText,
  waitForToastToClose,
} from './shopSetup';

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
