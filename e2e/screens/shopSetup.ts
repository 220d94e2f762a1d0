import type { Page } from '@playwright/test';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { SHOP_ITEMS } from '../../dev/demo/data/shopItems';
import { DEMO_PHOTO_DIRECTORY } from '../../dev/stack/paths';
import { type Account } from '../support/Account';
import { getText } from '../support/actions';
import { addShopItem, submitOrder } from '../support/shop';

export const CATALOG_URL = /\/shop\/items\?/;
export const ITEM_URL = /\/shop\/items\/[\da-f-]+$/;
export const ORDERS_URL = /\/orders$/;
export const ORDER_URL = /\/orders\/[^/]+$/;
export const SELLER_ITEMS_URL = /\/seller\/items\?/;
export const COIN = 'coin-argentina-8-reales-1813';
const CONTACT = {
  contactEmail: 'andres.molina@example.com',
  contactPhone: '+34 600 123 456',
  message: 'Could you send it by registered post to Cádiz?',
};

export async function addDemoItem(seller: Account, name: string, fields = {}) {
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
export function limitCatalog(page: Page, seller: Account) {
  return page.route(CATALOG_URL, async route => {
    const { search } = new URL(route.request().url());
    const json = await seller.fetchJson(
      'GET',
      `/seller/items${search}&status=active`,
    );
    await route.fulfill({ json });
  });
}

export function pressText(page: Page, text: string) {
  return getText(page, text).last().click();
}

export function waitForToastToClose(page: Page, message: string) {
  return getText(page, message).waitFor({ state: 'hidden' });
}

/** One order in each status, the submitted one last. */
export async function addOrders(buyer: Account, seller: Account) {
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
