import type { Page } from '@playwright/test';
import type { ShopItem } from '../src/types/api';
import { Account, PHOTOS } from './support/Account';
import {
  choosePhotos,
  getButton,
  getField,
  getText,
  muteLiveEvents,
  openTab,
  pressButton,
  selectOption,
  signIn,
} from './support/actions';
import { expect, test } from './support/fixtures';
import {
  addShopItem,
  createSeller,
  createUniqueTitle,
  submitOrder,
  updateShopItem,
} from './support/shop';
import { listMail } from './support/stack';

const LOOKUP_URL = '**/shop/items/lookup';

async function openShop(page: Page, account: Account) {
  await signIn(page, account);
  await openTab(page, 'Shop');
}

async function openItem(page: Page, title: string) {
  await page.getByPlaceholder('Search coins').fill(title);
  await pressButton(page, new RegExp(title));
}

async function openOrderForm(page: Page, account: Account, items: ShopItem[]) {
  await openShop(page, account);
  for (const { title } of items) {
    await openItem(page, title);
    await pressButton(page, 'Add to cart');
    await pressButton(page, 'Back');
  }
  // Both screens look the items up; a test changes an item only after that.
  const cartLookup = page.waitForResponse(LOOKUP_URL);
  await pressButton(page, /^Cart/);
  await (await cartLookup).finished();
  const formLookup = page.waitForResponse(LOOKUP_URL);
  await pressButton(page, 'Submit order');
  await formLookup;
}

test('an order needs a valid email and then reaches the seller inbox as submitted', async ({
  page,
  secondPage,
  account,
}) => {
  const seller = await createSeller();
  const items = [
    await addShopItem(seller),
    await addShopItem(seller, { price: '4.50' }),
  ];
  await openShop(secondPage, seller);
  await pressButton(secondPage, 'Seller Console');
  await openTab(secondPage, 'Orders');
  await openOrderForm(page, account, items);

  await getField(page, 'Email').fill('lucia@');
  await pressButton(page, 'Send request');
  await expect(page.getByRole('alert')).toContainText('Enter a valid email');
  expect(await account.listOrders()).toEqual([]);

  await getField(page, 'Email').fill('lucia@example.com');
  await pressButton(page, 'Send request');
  await expect(getText(page, 'Request sent')).toBeVisible();
  const orders = await account.listOrders();
  expect(orders).toMatchObject([
    { status: 'submitted', total: '14.50', contactEmail: 'lucia@example.com' },
  ]);
  const orderTitle = `Order #${orders[0]!.number}`;
  await expect(getText(page, orderTitle)).toBeVisible();
  // The inbox labels a submitted order "New".
  await expect(
    getButton(secondPage, new RegExp(`^${orderTitle} New`)),
  ).toBeVisible();
});

test('an order is mailed to its seller', async ({ account }) => {
  const seller = await createSeller();

  await submitOrder(account, [await addShopItem(seller)]);

  await expect.poll(() => listMail(seller.email)).toHaveLength(1);
});

test('an item that sells out before the submit is flagged and must be removed', async ({
  page,
  account,
}) => {
  const seller = await createSeller();
  const soldItem = await addShopItem(seller);
  const otherItem = await addShopItem(seller);
  await muteLiveEvents(page);
  await openOrderForm(page, account, [soldItem, otherItem]);
  await submitOrder(await Account.create(), [soldItem]);

  await pressButton(page, 'Send request');
  await expect(getText(page, 'Sold out. Remove it to continue.')).toBeVisible();
  await expect(getButton(page, 'Send request')).toBeDisabled();

  await pressButton(page, 'Remove');
  await pressButton(page, 'Send request');
  await expect(getText(page, 'Request sent')).toBeVisible();
  expect(await account.listOrders()).toMatchObject([
    { lines: [{ itemId: otherItem.id }] },
  ]);
});

test('a changed price is shown and ordered only after it is accepted', async ({
  page,
  account,
}) => {
  const seller = await createSeller();
  const item = await addShopItem(seller);
  await muteLiveEvents(page);
  await openOrderForm(page, account, [item]);
  await updateShopItem(seller, item, { price: '12.00' });

  await pressButton(page, 'Send request');
  await expect(
    getText(page, 'The price changed from €10.00 to €12.00.'),
  ).toBeVisible();
  expect(await account.listOrders()).toEqual([]);

  await pressButton(page, 'Accept');
  await pressButton(page, 'Send request');
  await expect(getText(page, 'Request sent')).toBeVisible();
  expect(await account.listOrders()).toMatchObject([{ total: '12.00' }]);
});

test('a retry after a lost response and a restart returns the first order', async ({
  page,
  account,
}) => {
  const item = await addShopItem(await createSeller(), { stock: 2 });
  await openOrderForm(page, account, [item]);
  await page.route(
    '**/orders',
    route => route.fetch().then(() => route.abort()),
    { times: 1 },
  );
  await pressButton(page, 'Send request');
  await expect(getButton(page, 'Send again')).toBeVisible();

  await page.reload();
  await openTab(page, 'Shop');
  await pressButton(page, 'Cart, 1 item');
  await pressButton(page, 'Submit order');
  await pressButton(page, 'Send again');

  await expect(getText(page, 'Request sent')).toBeVisible();
  expect(await account.listOrders()).toHaveLength(1);
});

test('cancelling an order puts its item back on sale', async ({
  page,
  account,
}) => {
  const item = await addShopItem(await createSeller());
  await submitOrder(account, [item]);
  await openShop(page, account);
  await pressButton(page, 'My orders');
  await pressButton(page, /^Order #/);

  await pressButton(page, 'Cancel order');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Cancel order' })
    .click();

  await expect(getText(page, 'Cancelled')).toBeVisible();
  expect(
    await account.fetchJson('GET', `/shop/items/${item.id}`),
  ).toMatchObject({ stock: 1 });
});

test('an item that a seller creates is in the shop with its photos and data', async ({
  page,
  secondPage,
  account,
}) => {
  const title = createUniqueTitle();
  await openShop(page, await createSeller());
  await pressButton(page, 'Seller Console');

  await pressButton(page, 'Add an item');
  await pressButton(page, 'Gallery');
  await choosePhotos(page, [PHOTOS.coinObverse, PHOTOS.coinReverse]);
  await expect(getButton(page, 'Photo 2 of 2')).toBeVisible();
  await getField(page, 'Title').fill(title);
  await getField(page, 'Price').fill('32,50');
  await getField(page, 'Weight (g)').fill('5.75');
  await selectOption(page, 'Extremely fine');
  await pressButton(page, 'Publish');
  await expect(getText(page, 'Item published')).toBeVisible();

  await openShop(secondPage, account);
  await openItem(secondPage, title);
  await expect(getButton(secondPage, 'Add to cart')).toBeEnabled();
  await expect(getText(secondPage, '€32.50')).toBeVisible();
  await expect(getText(secondPage, 'XF · Extremely fine')).toBeVisible();
  await expect(getText(secondPage, '5.75 g')).toBeVisible();
  await expect(
    secondPage.getByRole('img', { name: /^Photo \d of 2$/ }),
  ).toHaveCount(2);
});

test("the photo viewer shows a buyer the full file of an item's photo", async ({
  page,
  account,
}) => {
  const seller = await createSeller();
  const item = await addShopItem(seller);
  const photo = await seller.uploadPhoto(
    { shopItemId: item.id },
    PHOTOS.coinObverse,
  );
  await openShop(page, account);
  await openItem(page, item.title);

  const download = page.waitForResponse(`**/photos/${photo.id}`);
  await pressButton(page, 'View full screen');

  expect((await download).status()).toBe(200);
});
